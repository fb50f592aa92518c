package posting_test

import (
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/catalog"
	"zapas/internal/document"
	"zapas/internal/ledger"
	"zapas/internal/posting"
	"zapas/internal/problem"
	"zapas/internal/testdb"
)

// fixture is a facility with one item.
type fixture struct {
	testdb.Facility
	t      *testing.T
	pool   *pgxpool.Pool
	itemID uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	pool := testdb.Create(t)
	f := &fixture{Facility: testdb.CreateFacility(t, pool), t: t, pool: pool}
	f.itemID = f.createItem("Halibut")
	return f
}

func (f *fixture) check(err error) {
	f.t.Helper()
	if err != nil {
		f.t.Fatal(err)
	}
}

func (f *fixture) createItem(name string) uuid.UUID {
	item, err := catalog.CreateItem(f.t.Context(), f.pool, f.ID, api.ItemInput{Name: name, Unit: "kg"})
	f.check(err)
	return item.ID
}

func (f *fixture) createSupplier(name string) *uuid.UUID {
	supplier, err := catalog.CreateSupplier(f.t.Context(), f.pool, f.ID, api.SupplierInput{Name: name})
	f.check(err)
	return &supplier.ID
}

// getTime returns an hour in Moscow on a day of March 2026.
func getTime(day, hour int) time.Time {
	return time.Date(2026, time.March, day, hour-3, 0, 0, 0, time.UTC)
}

func toDecimal(text string) *decimal.Decimal {
	return new(decimal.RequireFromString(text))
}

func (f *fixture) newLine(qty string) api.DocumentLine {
	return api.DocumentLine{ID: uuid.New(), ItemID: &f.itemID, Qty: *toDecimal(qty)}
}

// newInput returns a document with a line of the item per quantity. Goods
// arrive in the kitchen and leave from it; a transfer goes to the bar.
func (f *fixture) newInput(documentType api.DocumentType, at time.Time, quantities ...string) api.DocumentInput {
	input := api.DocumentInput{Type: documentType, Date: openapi.Date{Time: at}, OccurredAt: &at, StoreFromID: &f.KitchenID, StoreToID: &f.KitchenID}
	if documentType == api.DocumentTypeTransfer {
		input.StoreToID = &f.BarID
	}
	for _, qty := range quantities {
		input.Lines = append(input.Lines, f.newLine(qty))
	}
	return input
}

func (f *fixture) newReceipt(at time.Time, qty, price string) api.DocumentInput {
	input := f.newInput(api.DocumentTypeReceipt, at, qty)
	input.Lines[0].Price = toDecimal(price)
	return input
}

func (f *fixture) save(input api.DocumentInput) uuid.UUID {
	f.t.Helper()
	id := uuid.New()
	f.check(pgx.BeginFunc(f.t.Context(), f.pool, func(tx pgx.Tx) error {
		_, err := document.Save(f.t.Context(), tx, f.Manager, id, input)
		return err
	}))
	return id
}

func (f *fixture) tryPost(id uuid.UUID, request api.PostingRequest) (api.Document, error) {
	return posting.Post(f.t.Context(), f.pool, f.Manager, id, request)
}

func (f *fixture) tryCancel(id uuid.UUID, request api.PostingRequest) (api.Document, error) {
	return posting.Cancel(f.t.Context(), f.pool, f.Manager, id, request)
}

func (f *fixture) post(input api.DocumentInput) uuid.UUID {
	f.t.Helper()
	id := f.save(input)
	_, err := f.tryPost(id, api.PostingRequest{})
	f.check(err)
	return id
}

func (f *fixture) cancel(id uuid.UUID) {
	f.t.Helper()
	_, err := f.tryCancel(id, api.PostingRequest{})
	f.check(err)
}

func (f *fixture) load(id uuid.UUID) api.Document {
	stored, err := document.Load(f.t.Context(), f.pool, f.ID, id)
	f.check(err)
	return stored
}

// expectStock compares "qty worth value" of the item, and verifies the whole ledger.
func (f *fixture) expectStock(storeID uuid.UUID, expected string) {
	f.t.Helper()
	balances, err := ledger.ListBalances(f.t.Context(), f.pool, f.ID, ledger.BalanceFilter{StoreIDs: []uuid.UUID{storeID}, ItemID: &f.itemID})
	f.check(err)
	actual := "0 worth 0"
	if len(balances) > 0 {
		actual = fmt.Sprintf("%s worth %s", balances[0].Qty, balances[0].StockValue)
	}
	if actual != expected {
		f.t.Errorf("stock = %s, expected %s", actual, expected)
	}
	if messages, err := posting.Verify(f.t.Context(), f.pool, f.ID); err != nil || len(messages) > 0 {
		f.t.Errorf("Verify = %q, %v, expected no difference", messages, err)
	}
}

// expectProblem returns the parameters of err, which must have the code of expected.
func (f *fixture) expectProblem(err error, expected *problem.Error) map[string]any {
	f.t.Helper()
	actual, isProblem := errors.AsType[*problem.Error](err)
	if !isProblem || actual.Code != expected.Code {
		f.t.Fatalf("error = %v, expected %s", err, expected.Code)
	}
	return actual.Params
}

func (f *fixture) expectDeficit(err error, expectedQty string) {
	f.t.Helper()
	deficits := f.expectProblem(err, posting.ErrNegativeStock)["deficits"].([]api.StockDeficit)
	if len(deficits) != 1 || deficits[0].DeficitQty.String() != expectedQty || deficits[0].ItemName != "Halibut" {
		f.t.Errorf("deficits = %+v, expected %s of Halibut", deficits, expectedQty)
	}
}
