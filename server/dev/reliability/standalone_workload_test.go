package reliability

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/shopspring/decimal"
	"golang.org/x/sync/errgroup"

	"zapas/api"
	"zapas/dev/cluster"
	"zapas/dev/demo"
	"zapas/dev/simulator/taxservice"
	"zapas/internal/finding"
	"zapas/internal/scan"
	"zapas/internal/testassert"
)

const (
	phonesPerFacility = 3
	// itemCount is small, so that concurrent documents meet in the same balances.
	itemCount = 12
)

// standaloneWorkload is one facility and the phones that write to it.
type standaloneWorkload struct {
	pool        *pgxpool.Pool
	facility    demo.Facility
	reader      *cluster.Phone
	itemIDs     []uuid.UUID
	stocktakeID uuid.UUID
	writers     []*writer

	retriedBillCount int
}

func createStandaloneWorkload(t *testing.T, c *cluster.Cluster, taxServiceURL string, counters *requestCounters, seed uint64) *standaloneWorkload {
	ctx, facility := t.Context(), createFacility(t, c)
	testassert.RequireNoError(t, c.Services.Connections.Save(ctx, facility.Manager, taxservice.DescribeConnection(taxServiceURL)))
	w := &standaloneWorkload{pool: c.Services.Pool, facility: facility, stocktakeID: uuid.New()}
	for index := range uint64(phonesPerFacility) {
		phoneClient := createClient(t, c, facility, counters, seed*phonesPerFacility+index)
		w.writers = append(w.writers, &writer{client: phoneClient, workload: w, billFiles: map[uuid.UUID][]byte{}})
	}
	w.reader = w.writers[0].phone
	for index := range itemCount {
		var item api.Item
		testassert.RequireNoError(t, w.reader.Send(ctx, http.MethodPost, "/items", api.ItemInput{Name: fmt.Sprint("Item ", index), Unit: api.UnitKg}, &item))
		w.itemIDs = append(w.itemIDs, item.ID)
	}
	testassert.RequireNoError(t, w.reader.Send(ctx, http.MethodPost, "/stocktakes", api.StocktakeInput{ID: w.stocktakeID, StoreID: facility.BarID}, nil))
	return w
}

func (w *standaloneWorkload) runWrites(ctx context.Context, done <-chan struct{}) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, writer := range w.writers {
		group.Go(func() error { return writer.runWrites(ctx, done) })
	}
	return group.Wait()
}

func (w *standaloneWorkload) checkJobsFinished(ctx context.Context) error {
	if err := w.retryAbandonedBills(ctx); err != nil {
		return err
	}
	var unfinished []string
	err := w.pool.QueryRow(ctx, `SELECT array(
		SELECT 'scan ' || status FROM scans WHERE facility_id = $1 AND status <> 'done'
		UNION ALL SELECT 'cash receipt ' || status FROM cash_receipts WHERE facility_id = $1 AND status <> 'fetched'
		UNION ALL SELECT 'findings' WHERE $1 IN (`+finding.StaleFacilitiesQuery+`))`, w.facility.ID).Scan(&unfinished)
	if len(unfinished) > 0 {
		return fmt.Errorf("unfinished jobs of facility %s: %q", w.facility.ID, unfinished)
	}
	return err
}

// retryAbandonedBills presses Retry on each bill during which the worker was killed three times.
// The worker cannot tell that from a file that crashes it, and gives up.
func (w *standaloneWorkload) retryAbandonedBills(ctx context.Context) error {
	var bills api.PhotoBillList
	err := w.reader.Send(ctx, http.MethodGet, "/photo-bills?limit=2000", nil, &bills)
	for _, bill := range bills.Items {
		if bill.Error != nil && bill.Error.Code == scan.ErrFailed.Code {
			w.retriedBillCount++
			err = errors.Join(err, w.reader.Send(ctx, http.MethodPost, "/photo-bills/"+bill.ID.String()+"/retry", nil, nil))
		}
	}
	return err
}

func (w *standaloneWorkload) expectAcknowledgedWrites(t *testing.T) {
	var documents []*expectedDocument
	var countEntryIDs, cashReceiptIDs []uuid.UUID
	for _, writer := range w.writers {
		documents = append(documents, writer.documents...)
		countEntryIDs = append(countEntryIDs, writer.countEntryIDs...)
		cashReceiptIDs = append(cashReceiptIDs, writer.cashReceiptIDs...)
		for id, content := range writer.billFiles {
			w.expectPhotoBill(t, id, content)
		}
	}
	t.Logf("%d documents; %d photo bills needed Retry", len(documents), w.retriedBillCount)
	// One kill interrupts at most one scan of a facility, and each run of the schedule has one kill.
	if maxCount := (*faultCountFlag + faultKindCount - 1) / faultKindCount / 3; w.retriedBillCount > maxCount {
		t.Errorf("%d photo bills needed Retry, expected at most %d", w.retriedBillCount, maxCount)
	}
	w.expectDocuments(t, documents)
	w.expectStock(t, documents)
	expectSameIDs(t, readResource[api.Stocktake](t, w.reader, "/stocktakes/"+w.stocktakeID.String()).Entries,
		func(entry api.CountEntry) uuid.UUID { return entry.ID }, countEntryIDs)
	expectSameIDs(t, readResource[api.CashReceiptList](t, w.reader, "/cash-receipts?limit=2000").Items,
		func(receipt api.CashReceipt) uuid.UUID { return receipt.ID }, cashReceiptIDs)
}

// expectDocuments relies on each change raising the version and adding one step to the history.
func (w *standaloneWorkload) expectDocuments(t *testing.T, documents []*expectedDocument) {
	for _, expected := range documents {
		path := "/documents/" + expected.id.String()
		actual := readResource[api.Document](t, w.reader, path)
		if actual.State != expected.state || actual.Version != expected.version || len(actual.Lines) != len(expected.input.Lines) {
			t.Errorf("document %s is %s at version %d with %d lines, expected %s at version %d with %d", expected.id,
				actual.State, actual.Version, len(actual.Lines), expected.state, expected.version, len(expected.input.Lines))
		}
		history := readResource[struct{ Items []api.AuditEntry }](t, w.reader, path+"/history").Items
		changes := slices.DeleteFunc(history, func(entry api.AuditEntry) bool { return entry.Action == "document.negative_stock_confirmed" })
		if len(changes) != expected.version {
			t.Errorf("document %s has %d changes in its history, expected %d", expected.id, len(changes), expected.version)
		}
	}
}

// expectStock sums the posted documents without the ledger's code.
func (w *standaloneWorkload) expectStock(t *testing.T, documents []*expectedDocument) {
	type balanceKey struct{ storeID, itemID uuid.UUID }
	differences := map[balanceKey]decimal.Decimal{}
	addQty := func(storeID *uuid.UUID, itemID uuid.UUID, qty decimal.Decimal) {
		if storeID != nil {
			key := balanceKey{*storeID, itemID}
			differences[key] = differences[key].Add(qty)
		}
	}
	for _, balance := range readResource[struct{ Items []api.StockBalance }](t, w.reader, "/stock").Items {
		addQty(&balance.StoreID, balance.ItemID, balance.Qty)
	}
	for _, document := range documents {
		if document.state != api.DocumentStatePosted {
			continue
		}
		for _, line := range document.input.Lines {
			addQty(document.input.StoreToID, *line.ItemID, line.Qty.Neg())
			addQty(document.input.StoreFromID, *line.ItemID, line.Qty)
		}
	}
	for key, difference := range differences {
		if !difference.IsZero() {
			t.Errorf("stock of item %s in store %s differs from the acknowledged documents by %s", key.itemID, key.storeID, difference)
		}
	}
}

func (w *standaloneWorkload) expectPhotoBill(t *testing.T, id uuid.UUID, expectedContent []byte) {
	if bill := readResource[api.PhotoBill](t, w.reader, "/photo-bills/"+id.String()); bill.Result == nil || len(bill.Result.Draft.Lines) != 3 {
		t.Errorf("result of photo bill %s = %+v, expected 3 lines", id, bill.Result)
	}
	if file := readResource[bytes.Buffer](t, w.reader, "/attachments/"+id.String()); !bytes.Equal(file.Bytes(), expectedContent) {
		t.Errorf("attachment %s differs from its upload", id)
	}
}
