package inventorysync_test

import (
	"net/http/httptest"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/dev/simulator/iiko"
	"zapas/internal/catalog"
	"zapas/internal/connection"
	"zapas/internal/document"
	"zapas/internal/inventorysync"
	"zapas/internal/ledger"
	"zapas/internal/posting"
	"zapas/internal/recipe"
	"zapas/internal/testassert"
	"zapas/internal/testrecords"
)

const encryptionKey = "test key"

var loopbackOnly = connection.Allowlist{"http://127.0.0.1:*"}

// fixture is a facility that is connected to its own simulator with the sample state.
type fixture struct {
	*testrecords.Fixture
	simulator *iiko.Simulator
	server    *httptest.Server
	service   inventorysync.Service
	// items are the facility's items by name, as of the last sync.
	items map[string]api.Item
}

// createUnsyncedFixture returns a facility that has not been synced yet.
func createUnsyncedFixture(t testing.TB, options iiko.Options) *fixture {
	f := &fixture{Fixture: testrecords.Create(t)}
	options.TimeZone = f.Manager.TimeZone
	f.simulator = iiko.New(iiko.CreateSampleState(), options)
	f.server = httptest.NewServer(f.simulator)
	t.Cleanup(f.server.Close)
	t.Cleanup(func() { testassert.ExpectEqual(t, "violations", strings.Join(f.simulator.ListViolations(), "; "), "") })
	connections, err := connection.NewService(f.Pool, encryptionKey, loopbackOnly)
	f.RequireNoError(err)
	f.service = inventorysync.Service{Pool: f.Pool, Connections: connections}
	f.saveConnection(true)
	return f
}

// createFixture returns a synced facility whose kitchen received 100 l of milk and 100 kg of flour
// yesterday. Its history is two weeks long, to keep syncs short.
func createFixture(t testing.TB, options iiko.Options) *fixture {
	f := createUnsyncedFixture(t, options)
	f.execSQL(`UPDATE facilities SET lock_date = current_date - 16`)
	f.simulator.AddDocument(iiko.TypeInvoice, "1", getPastTime(1), iiko.MilkID, 100, 9000)
	f.simulator.AddDocument(iiko.TypeInvoice, "2", getPastTime(1), iiko.FlourID, 100, 5000)
	f.runSync()
	return f
}

func getPastTime(dayCount int) time.Time {
	return time.Now().AddDate(0, 0, -dayCount)
}

func (f *fixture) execSQL(query string, arguments ...any) {
	f.T.Helper()
	_, err := f.Pool.Exec(f.T.Context(), query, arguments...)
	f.RequireNoError(err)
}

// queryText returns the single value of query as text, or "" for NULL.
func (f *fixture) queryText(query string, arguments ...any) (text string) {
	f.T.Helper()
	f.RequireNoError(f.Pool.QueryRow(f.T.Context(), `SELECT coalesce((`+query+`)::text, '')`, arguments...).Scan(&text))
	return text
}

func (f *fixture) saveConnection(hasCloud bool) {
	account := f.simulator.DescribeConnection(f.server.URL, hasCloud)
	account.Settings[inventorysync.SettingDefaultSupplierID] = iiko.FarmID
	f.RequireNoError(f.service.Connections.Save(f.T.Context(), f.Manager, account))
}

func (f *fixture) runSync() {
	f.T.Helper()
	f.RequireNoError(f.service.Sync(f.T.Context(), f.ID))
	items, err := catalog.ListAllItems(f.T.Context(), f.Pool, f.ID)
	f.RequireNoError(err)
	f.items = map[string]api.Item{}
	for _, item := range items {
		f.items[item.Name] = item
	}
}

func (f *fixture) getStatus() api.InventorySync {
	status, err := inventorysync.GetStatus(f.T.Context(), f.Pool, f.ID)
	f.RequireNoError(err)
	return status
}

// sendDocuments runs the next attempt of every request, without waiting for its time.
func (f *fixture) sendDocuments() {
	f.T.Helper()
	f.execSQL(`UPDATE inventory_documents SET next_attempt_at = now() WHERE next_attempt_at IS NOT NULL`)
	f.RequireNoError(f.service.SendDocuments(f.T.Context(), f.ID))
}

// buildInput returns a document of the kitchen with qty of itemName at 100. A transfer goes to the
// bar, and a production makes dough whatever itemName is.
func (f *fixture) buildInput(documentType api.DocumentType, itemName, qty string, occurredAt time.Time) api.DocumentInput {
	input := api.DocumentInput{
		Type: documentType, Date: openapi.Date{Time: occurredAt.In(f.Manager.TimeZone)}, OccurredAt: &occurredAt,
		StoreFromID: &f.KitchenID, StoreToID: &f.KitchenID, Lines: []api.DocumentLine{testrecords.BuildLine(f.items[itemName], qty, "100")},
	}
	switch documentType {
	case api.DocumentTypeTransfer:
		input.StoreToID = &f.BarID
	case api.DocumentTypeStocktake:
		input.Lines[0].Price = nil
	case api.DocumentTypeProduction:
		book, err := recipe.LoadBook(f.T.Context(), f.Pool, f.ID)
		f.RequireNoError(err)
		input.Lines = book[f.items["Dough"].ID].BuildProductionLines(uuid.New(), decimal.RequireFromString(qty))
	default:
	}
	return input
}

// requestPost saves a document with qty of milk, dated ten minutes ago, and leaves its Post pending.
func (f *fixture) requestPost(documentType api.DocumentType, qty string) uuid.UUID {
	f.T.Helper()
	return f.saveAndRequestPost(f.buildInput(documentType, "Milk", qty, time.Now().Add(-10*time.Minute)))
}

func (f *fixture) saveAndRequestPost(input api.DocumentInput) uuid.UUID {
	f.T.Helper()
	id := f.Save(input).ID
	f.requestState(id, api.DocumentStatePosted)
	return id
}

func (f *fixture) requestState(id uuid.UUID, target api.DocumentState) {
	f.T.Helper()
	change := posting.Post
	if target == api.DocumentStateCancelled {
		change = posting.Cancel
	}
	_, err := change(f.T.Context(), f.Pool, f.Manager, id, api.PostingRequest{ConfirmNegativeStock: true})
	f.RequireNoError(err)
}

func (f *fixture) postDocument(documentType api.DocumentType, qty string) uuid.UUID {
	f.T.Helper()
	id := f.requestPost(documentType, qty)
	f.sendDocuments()
	f.expectState(id, "posted idle")
	return id
}

func (f *fixture) loadDocument(id uuid.UUID) api.Document {
	f.T.Helper()
	loaded, err := document.Load(f.T.Context(), f.Pool, f.ID, id)
	f.RequireNoError(err)
	return loaded
}

// expectState compares with "state posting_status posting_error".
func (f *fixture) expectState(id uuid.UUID, expected string) {
	f.T.Helper()
	testassert.ExpectEqual(f.T, "state", f.queryText(`SELECT concat_ws(' ', state, posting_status, posting_error) FROM documents WHERE id = $1`, id), expected)
}

func (f *fixture) expectKitchenStock(itemName, expectedQty string) {
	f.T.Helper()
	actual := f.queryText(`SELECT trim_scale(qty) FROM balances WHERE store_id = $1 AND item_id = $2`, f.KitchenID, f.items[itemName].ID)
	testassert.ExpectEqual(f.T, "kitchen stock of "+itemName, actual, expectedQty)
}

// countPosted returns how many posted documents of the simulator were sent for the document id.
func (f *fixture) countPosted(id uuid.UUID) (count int) {
	f.simulator.Read(func(state *iiko.State) {
		for _, external := range state.Documents {
			if external.Status == iiko.StatusProcessed && strings.HasPrefix(external.Comment, "zapas:"+id.String()) {
				count++
			}
		}
	})
	return count
}

// countRequests returns how many paths since the last call contain part.
func (f *fixture) countRequests(part string) int {
	return len(slices.DeleteFunc(f.simulator.TakePaths(), func(path string) bool { return !strings.Contains(path, part) }))
}

// expectNoAdjustment fails if a snapshot had to correct a quantity, which is how a movement that was
// missed or counted twice would show.
func (f *fixture) expectNoAdjustment() {
	f.T.Helper()
	testassert.ExpectEqual(f.T, "adjusted quantities", f.queryText(`SELECT array_agg(qty) FROM movements WHERE kind = 'snapshot' AND qty <> 0`), "")
}

// expectEqualBalances compares quantity and value with the simulator's, and checks the ledger's invariant.
func (f *fixture) expectEqualBalances() {
	f.T.Helper()
	expected := f.simulator.ListBalances(time.Now().Add(time.Hour))
	balances, err := ledger.ListBalances(f.T.Context(), f.Pool, f.ID, ledger.BalanceFilter{})
	f.RequireNoError(err)
	for _, actual := range balances {
		key := iiko.StockKey{
			StoreID:   f.queryText(`SELECT external_id FROM stores WHERE id = $1`, actual.StoreID),
			ProductID: f.queryText(`SELECT external_id FROM items WHERE id = $1`, actual.ItemID),
		}
		if !actual.Qty.Equal(expected[key].Amount) || !actual.Qty.IsZero() && !actual.StockValue.Equal(expected[key].Sum) {
			f.T.Errorf("balance %v = %s worth %s, expected %v", key, actual.Qty, actual.StockValue, expected[key])
		}
		delete(expected, key)
	}
	testassert.ExpectEqual(f.T, "balances that only iiko has", len(expected), 0)
	differences, err := posting.Verify(f.T.Context(), f.Pool, f.ID)
	f.RequireNoError(err)
	testassert.ExpectEqual(f.T, "ledger differences", strings.Join(differences, "; "), "")
}
