package reliability

import (
	"context"
	"fmt"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/dev/cluster"
	"zapas/dev/simulator/iiko"
	"zapas/internal/inventorysync"
	"zapas/internal/testassert"
)

// connectedWorkload posts receipts in a facility whose Posts the worker sends to the iiko simulator.
type connectedWorkload struct {
	*client
	simulator *iiko.Simulator
	milkID    uuid.UUID
}

func createConnectedWorkload(t *testing.T, c *cluster.Cluster, counters *requestCounters, seed uint64) *connectedWorkload {
	ctx, facility := t.Context(), createFacility(t, c)
	w := &connectedWorkload{
		client:    createClient(t, c, facility, counters, seed),
		simulator: iiko.New(iiko.CreateSampleState(), iiko.Options{TimeZone: facility.Manager.TimeZone}),
	}
	server := httptest.NewServer(w.simulator)
	t.Cleanup(server.Close)
	account := w.simulator.DescribeConnection(server.URL, false)
	account.Settings[inventorysync.SettingDefaultSupplierID] = iiko.FarmID
	testassert.RequireNoError(t, c.Services.Connections.Save(ctx, facility.Manager, account))
	testassert.RequireNoError(t, inventorysync.Service{Pool: c.Services.Pool, Connections: c.Services.Connections}.Sync(ctx, facility.ID))
	items := readResource[struct{ Items []api.Item }](t, w.phone, "/items").Items
	w.milkID = items[slices.IndexFunc(items, func(item api.Item) bool { return item.Name == "Milk" })].ID
	return w
}

func (w *connectedWorkload) runWrites(ctx context.Context, done <-chan struct{}) (err error) {
	for err == nil && w.waitForNextWrite(done, maxWritePause) {
		now := time.Now().In(w.facility.Manager.TimeZone)
		line := api.DocumentLine{ID: uuid.New(), Kind: api.LineKindGoods, ItemID: &w.milkID, Qty: w.generateQty(), Price: new(decimal.NewFromInt(90))}
		err = w.saveAndPost(ctx, api.DocumentInput{
			Type: api.DocumentTypeReceipt, Date: openapi.Date{Time: now}, OccurredAt: &now,
			StoreToID: &w.facility.KitchenID, Lines: []api.DocumentLine{line},
		})
	}
	return err
}

func (w *connectedWorkload) checkJobsFinished(ctx context.Context) error {
	var drafts struct{ Items []api.DocumentSummary }
	err := w.phone.Send(ctx, http.MethodGet, "/documents?state=draft", nil, &drafts)
	if len(drafts.Items) > 0 {
		return fmt.Errorf("%d documents have not reached iiko, such as %+v", len(drafts.Items), drafts.Items[0])
	}
	return err
}

func (w *connectedWorkload) expectAcknowledgedWrites(t *testing.T) {
	for _, document := range w.documents {
		copyCount := 0
		w.simulator.Read(func(state *iiko.State) {
			for _, external := range state.Documents {
				if external.Status == iiko.StatusProcessed && strings.Contains(external.Comment, document.id.String()) {
					copyCount++
				}
			}
		})
		if copyCount != 1 {
			t.Errorf("iiko has %d posted copies of document %s, expected 1", copyCount, document.id)
		}
	}
	t.Logf("%d documents were posted in iiko", len(w.documents))
}
