package posting_test

import (
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/document"
	"zapas/internal/ledger"
	"zapas/internal/posting"
	"zapas/internal/problem"
	"zapas/internal/testrecords"
)

// fixture is a facility with one item.
type fixture struct {
	*testrecords.Fixture
	itemID uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{Fixture: testrecords.Create(t)}
	f.itemID = f.createItem("Halibut")
	return f
}

func (f *fixture) createItem(name string) uuid.UUID {
	return f.CreateItem(name, api.UnitKg).ID
}

func (f *fixture) createSupplier(name string) *uuid.UUID {
	return new(f.CreateSupplier(name).ID)
}

// getTime returns an hour in Moscow on a day of March 2026.
func getTime(day, hour int) time.Time {
	return time.Date(2026, time.March, day, hour-3, 0, 0, 0, time.UTC)
}

func parseDecimal(text string) *decimal.Decimal {
	return new(decimal.RequireFromString(text))
}

func (f *fixture) newLine(qty string) api.DocumentLine {
	return api.DocumentLine{ID: uuid.New(), ItemID: &f.itemID, Qty: *parseDecimal(qty)}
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
	input.Lines[0].Price = parseDecimal(price)
	return input
}

func (f *fixture) save(input api.DocumentInput) uuid.UUID {
	f.T.Helper()
	return f.Save(input).ID
}

func (f *fixture) tryPost(id uuid.UUID, request api.PostingRequest) (api.Document, error) {
	return posting.Post(f.T.Context(), f.Pool, f.Manager, id, request)
}

func (f *fixture) tryCancel(id uuid.UUID, request api.PostingRequest) (api.Document, error) {
	return posting.Cancel(f.T.Context(), f.Pool, f.Manager, id, request)
}

func (f *fixture) post(input api.DocumentInput) uuid.UUID {
	f.T.Helper()
	id := f.save(input)
	_, err := f.tryPost(id, api.PostingRequest{})
	f.RequireNoError(err)
	return id
}

func (f *fixture) cancel(id uuid.UUID) {
	f.T.Helper()
	_, err := f.tryCancel(id, api.PostingRequest{})
	f.RequireNoError(err)
}

func (f *fixture) load(id uuid.UUID) api.Document {
	stored, err := document.Load(f.T.Context(), f.Pool, f.ID, id)
	f.RequireNoError(err)
	return stored
}

// expectStock compares "qty worth value" of the item, and verifies the whole ledger.
func (f *fixture) expectStock(storeID uuid.UUID, expected string) {
	f.T.Helper()
	balances, err := ledger.ListBalances(f.T.Context(), f.Pool, f.ID, ledger.BalanceFilter{StoreIDs: []uuid.UUID{storeID}, ItemID: &f.itemID})
	f.RequireNoError(err)
	actual := "0 worth 0"
	if len(balances) > 0 {
		actual = fmt.Sprintf("%s worth %s", balances[0].Qty, balances[0].StockValue)
	}
	if actual != expected {
		f.T.Errorf("stock = %s, expected %s", actual, expected)
	}
	if messages, err := posting.Verify(f.T.Context(), f.Pool, f.ID); err != nil || len(messages) > 0 {
		f.T.Errorf("Verify = %q, %v, expected no difference", messages, err)
	}
}

// expectProblem returns the parameters of err, which must have the code of expected.
func (f *fixture) expectProblem(err error, expected *problem.Error) map[string]any {
	f.T.Helper()
	actual, isProblem := errors.AsType[*problem.Error](err)
	if !isProblem || actual.Code != expected.Code {
		f.T.Fatalf("error = %v, expected %s", err, expected.Code)
	}
	return actual.Params
}

func (f *fixture) expectDeficit(err error, expectedQty string) {
	f.T.Helper()
	deficits := f.expectProblem(err, posting.ErrNegativeStock)["deficits"].([]api.StockDeficit)
	if len(deficits) != 1 || deficits[0].DeficitQty.String() != expectedQty || deficits[0].ItemName != "Halibut" {
		f.T.Errorf("deficits = %+v, expected %s of Halibut", deficits, expectedQty)
	}
}

func (f *fixture) postCount(day, hour int, qty string) uuid.UUID {
	return f.post(f.newInput(api.DocumentTypeStocktake, getTime(day, hour), qty))
}
