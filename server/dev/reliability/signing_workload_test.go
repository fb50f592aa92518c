package reliability

import (
	"context"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/shopspring/decimal"

	"zapas/dev/cluster"
	diadocsimulator "zapas/dev/simulator/diadoc"
	"zapas/dev/simulator/supplierxml"
	"zapas/internal/connector/diadoc"
	"zapas/internal/database"
	"zapas/internal/testassert"
)

// signerScript prints the signature of package signing, which the simulator accepts.
const signerScript = "#!/bin/sh\nprintf 'detached:%.64s' \"$(openssl dgst -sha256 -r)\"\n"

func createSignerProgram(t *testing.T) (path string) {
	path = filepath.Join(t.TempDir(), "signer")
	testassert.RequireNoError(t, os.WriteFile(path, []byte(signerScript), 0o700))
	return path
}

// signingWorkload signs the documents that a supplier sends through the Diadoc simulator.
type signingWorkload struct {
	*client
	pool         *pgxpool.Pool
	box          *diadocsimulator.Box
	deliveries   []diadoc.DocumentKey
	requestedIDs []uuid.UUID
}

func createSigningWorkload(t *testing.T, c *cluster.Cluster, counters *requestCounters, seed uint64) *signingWorkload {
	simulator := diadocsimulator.New()
	server := httptest.NewServer(simulator)
	t.Cleanup(server.Close)
	w := &signingWorkload{client: createClient(t, c, createFacility(t, c), counters, seed), pool: c.Services.Pool, box: simulator.OpenBox("box")}
	w.box.SetFaults(diadocsimulator.Faults{LoseResponseEvery: 5, VerificationDelay: 200 * time.Millisecond})
	testassert.RequireNoError(t, c.Services.Connections.Save(t.Context(), w.facility.Manager, w.box.DescribeConnection(server.URL, "director")))
	return w
}

func (w *signingWorkload) runWrites(ctx context.Context, done <-chan struct{}) (err error) {
	for err == nil && w.waitForNextWrite(done, time.Second) {
		w.deliverDocument()
		if err = w.syncInbox(ctx); err == nil {
			err = w.signArrivedDocuments(ctx)
		}
	}
	if err != nil {
		return err
	}
	// A fault may have lost the last request's task, and the scheduled sync is a minute away.
	return w.syncInbox(ctx)
}

func (w *signingWorkload) deliverDocument() {
	w.deliveries = append(w.deliveries, w.box.Deliver(supplierxml.Document{
		Number:   fmt.Sprint(len(w.deliveries) + 1),
		Date:     time.Now(),
		Supplier: supplierxml.Party{Name: "Farm", TaxID: "7700000016"},
		Buyer:    supplierxml.Party{Name: "Cafe", TaxID: "7700000023"},
		Lines:    []supplierxml.Line{{Name: "Milk", UnitName: "л", Qty: w.generateQty(), Amount: decimal.NewFromInt(1220), VATRate: 22}},
	}.Encode()))
}

func (w *signingWorkload) syncInbox(ctx context.Context) error {
	return w.sendWrite(ctx, http.MethodPost, "/edi-inbox/sync", nil)
}

// signArrivedDocuments asks once for each document, so a request that the server loses leaves it unsigned.
func (w *signingWorkload) signArrivedDocuments(ctx context.Context) error {
	const maxSelectionSize = 200
	var ids []uuid.UUID
	err := w.pool.QueryRow(ctx, `
		SELECT array(SELECT id FROM edi_documents WHERE facility_id = $1 AND id <> ALL (coalesce($2::uuid[], '{}')) LIMIT $3)`,
		w.facility.ID, w.requestedIDs, maxSelectionSize).Scan(&ids)
	if database.IsUnavailable(err) {
		return nil
	}
	if err != nil || len(ids) == 0 {
		return err
	}
	w.requestedIDs = append(w.requestedIDs, ids...)
	return w.sendWrite(ctx, http.MethodPost, "/edi-inbox/sign", object{"ids": ids})
}

func (w *signingWorkload) checkJobsFinished(ctx context.Context) error {
	if err := w.signArrivedDocuments(ctx); err != nil {
		return err
	}
	var unsigned []string
	err := w.pool.QueryRow(ctx, `
		SELECT array(SELECT concat_ws(' ', signature, signature_error) FROM edi_documents WHERE facility_id = $1 AND signature <> 'signed')`,
		w.facility.ID).Scan(&unsigned)
	if len(unsigned) > 0 || len(w.requestedIDs) < len(w.deliveries) {
		return fmt.Errorf("%d of %d electronic documents have arrived; unsigned: %q", len(w.requestedIDs), len(w.deliveries), unsigned)
	}
	return err
}

// expectAcknowledgedWrites also counts operation ids, because the simulator hides a second signature by refusing it.
func (w *signingWorkload) expectAcknowledgedWrites(t *testing.T) {
	for _, key := range w.deliveries {
		testassert.ExpectEqual(t, "signature count of message "+key.MessageID, len(w.box.ListAnswers(key)), 1)
	}
	operationIDs := slices.Compact(slices.Sorted(slices.Values(w.box.ListOperationIDs())))
	testassert.ExpectEqual(t, "operation id count", len(operationIDs), len(w.deliveries))
	testassert.ExpectEqual(t, "electronic document count", len(w.requestedIDs), len(w.deliveries))
	t.Logf("%d electronic documents were signed", len(w.deliveries))
}
