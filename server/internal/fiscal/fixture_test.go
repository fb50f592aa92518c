package fiscal_test

import (
	"fmt"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	taxsimulator "zapas/dev/simulator/taxservice"
	"zapas/internal/connection"
	"zapas/internal/document"
	"zapas/internal/fiscal"
	"zapas/internal/page"
	"zapas/internal/testrecords"
)

const validSign = 123456789

type fixture struct {
	*testrecords.Fixture
	simulator *taxsimulator.Simulator
	fetcher   fiscal.Fetcher
	account   connection.Connection
}

func createUnconnectedFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{Fixture: testrecords.Create(t), simulator: taxsimulator.New()}
	server := httptest.NewServer(f.simulator)
	t.Cleanup(server.Close)
	connections, err := connection.NewService(f.Pool, "test encryption key", connection.Allowlist{server.URL})
	f.RequireNoError(err)
	f.fetcher, f.account = fiscal.Fetcher{Pool: f.Pool, Connections: connections}, taxsimulator.DescribeConnection(server.URL)
	return f
}

func createFixture(t *testing.T) *fixture {
	f := createUnconnectedFixture(t)
	f.saveConnection()
	return f
}

func (f *fixture) saveConnection() {
	f.RequireNoError(f.fetcher.Connections.Save(f.T.Context(), f.Manager, f.account))
}

// buildPayload returns a purchase of two days ago, for which the simulator gives lines of 675.50, 360 and 215.
func buildPayload(fiscalSign int) string {
	return fmt.Sprintf("t=%sT0930&s=1250.50&fn=9999078900001234&i=4321&fp=%d", time.Now().AddDate(0, 0, -2).Format("20060102"), fiscalSign)
}

func (f *fixture) addReceipt(id uuid.UUID, payload string) error {
	return pgx.BeginFunc(f.T.Context(), f.Pool, func(tx pgx.Tx) error {
		_, err := fiscal.Add(f.T.Context(), tx, f.Merchandiser, id, payload)
		return err
	})
}

func (f *fixture) addAndFetchReceipt(payload string) api.CashReceipt {
	f.RequireNoError(f.addReceipt(uuid.New(), payload))
	return f.fetchReceipts()
}

// fetchReceipts runs the due requests and returns the newest receipt.
func (f *fixture) fetchReceipts() api.CashReceipt {
	f.RequireNoError(f.fetcher.FetchDue(f.T.Context(), f.ID))
	return f.listReceipts()[0]
}

func (f *fixture) listReceipts() []api.CashReceipt {
	receipts, err := fiscal.List(f.T.Context(), f.Pool, f.Merchandiser, page.Request{Size: 50})
	f.RequireNoError(err)
	return receipts.Items
}

func (f *fixture) tryConfirmReceipt(id uuid.UUID, excludedIndexes ...int) api.CashPurchaseResult {
	results, err := fiscal.Confirm(f.T.Context(), f.Pool, f.Merchandiser, []api.CashReceiptSelection{{ID: id, ExcludedLineIndexes: excludedIndexes}})
	f.RequireNoError(err)
	return results.Items[0]
}

func (f *fixture) confirmReceipt(id uuid.UUID, excludedIndexes ...int) api.Document {
	result := f.tryConfirmReceipt(id, excludedIndexes...)
	if result.Error != nil {
		f.T.Fatalf("confirmation error = %+v, expected none", result.Error)
	}
	purchase, err := document.Get(f.T.Context(), f.Pool, f.Merchandiser, *result.DocumentID)
	f.RequireNoError(err)
	return purchase
}

func (f *fixture) expectStatus(receipt api.CashReceipt, expectedStatus api.CashReceiptStatus, expectedCode string) {
	f.T.Helper()
	if code := getCode(receipt.Error); receipt.Status != expectedStatus || code != expectedCode {
		f.T.Errorf("status = %s, error = %q, expected %s and %q", receipt.Status, code, expectedStatus, expectedCode)
	}
}

func getCode(failure *api.JobError) string {
	if failure == nil {
		return ""
	}
	return failure.Code
}
