// Package testposting posts documents and saves recipe cards for tests that read the ledger.
package testposting

import (
	"testing"
	"time"

	"github.com/google/uuid"
	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/importer"
	"zapas/internal/posting"
	"zapas/internal/recipe"
	"zapas/internal/report" //nolint:depguard // A test helper may import any layer, as tests do.
	"zapas/internal/testrecords"
)

// Fixture adds posting to testrecords.Fixture. The manager does everything, by default in the kitchen.
type Fixture struct {
	*testrecords.Fixture
}

// Create returns a facility with an empty ledger.
func Create(t testing.TB) Fixture {
	return Fixture{testrecords.Create(t)}
}

// GetTime returns hour o'clock in the facility, daysAgo days before today.
func (f Fixture) GetTime(daysAgo, hour int) time.Time {
	now := time.Now().In(f.Manager.TimeZone)
	return time.Date(now.Year(), now.Month(), now.Day()-daysAgo, hour, 0, 0, 0, now.Location())
}

// GetDate returns the day that is daysAgo days before today, as in "2026-03-02".
func (f Fixture) GetDate(daysAgo int) string {
	return f.GetTime(daysAgo, 0).Format(time.DateOnly)
}

// Post saves input with the movement time occurredAt and posts it, even into negative stock.
func (f Fixture) Post(occurredAt time.Time, input api.DocumentInput) api.Document {
	f.T.Helper()
	input.Date, input.OccurredAt = openapi.Date{Time: occurredAt.In(f.Manager.TimeZone)}, &occurredAt
	posted, err := posting.Post(f.T.Context(), f.Pool, f.Manager, f.Save(input).ID, api.PostingRequest{ConfirmNegativeStock: true})
	f.RequireNoError(err)
	return posted
}

// Cancel cancels the document id, even into negative stock.
func (f Fixture) Cancel(id uuid.UUID) {
	f.T.Helper()
	_, err := posting.Cancel(f.T.Context(), f.Pool, f.Manager, id, api.PostingRequest{ConfirmNegativeStock: true})
	f.RequireNoError(err)
}

// Receive posts a receipt without a supplier.
func (f Fixture) Receive(occurredAt time.Time, item api.Item, qty, price string) api.Document {
	f.T.Helper()
	return f.Post(occurredAt, f.BuildReceipt(testrecords.BuildLine(item, qty, price)))
}

// ReceiveFrom posts a receipt from the supplier with supplierName.
func (f Fixture) ReceiveFrom(supplierName string, occurredAt time.Time, item api.Item, qty, price string) api.Document {
	f.T.Helper()
	input := f.BuildReceipt(testrecords.BuildLine(item, qty, price))
	input.SupplierID = new(f.CreateSupplier(supplierName).ID)
	return f.Post(occurredAt, input)
}

// Consume posts a consumption for kitchen use.
func (f Fixture) Consume(occurredAt time.Time, item api.Item, qty string) api.Document {
	f.T.Helper()
	return f.Post(occurredAt, api.DocumentInput{Type: api.DocumentTypeConsumption, StoreFromID: &f.KitchenID, Lines: buildLines(item, qty)})
}

// Transfer posts a transfer to the bar.
func (f Fixture) Transfer(occurredAt time.Time, item api.Item, qty string) api.Document {
	f.T.Helper()
	return f.Post(occurredAt, api.DocumentInput{
		Type: api.DocumentTypeTransfer, StoreFromID: &f.KitchenID, StoreToID: &f.BarID, Lines: buildLines(item, qty),
	})
}

// Count posts a stocktake of one item.
func (f Fixture) Count(occurredAt time.Time, item api.Item, qty string) api.Document {
	f.T.Helper()
	return f.Post(occurredAt, api.DocumentInput{Type: api.DocumentTypeStocktake, StoreToID: &f.KitchenID, Lines: buildLines(item, qty)})
}

// Produce posts a production by the active card of dish.
func (f Fixture) Produce(occurredAt time.Time, dish api.Item, portions string) api.Document {
	f.T.Helper()
	book, err := recipe.LoadBook(f.T.Context(), f.Pool, f.ID)
	f.RequireNoError(err)
	lines := book[dish.ID].BuildProductionLines(uuid.New(), decimal.RequireFromString(portions))
	return f.Post(occurredAt, api.DocumentInput{Type: api.DocumentTypeProduction, StoreFromID: &f.KitchenID, Lines: lines})
}

// CreateDish returns an item whose card takes grossQty of ingredient per piece, half of it trimmed off.
func (f Fixture) CreateDish(name string, ingredient api.Item, grossQty string) api.Item {
	f.T.Helper()
	dish, gross := f.CreateItem(name, api.UnitPcs), decimal.RequireFromString(grossQty)
	f.RequireNoError(recipe.Save(f.T.Context(), f.Pool, f.Manager, uuid.New(), api.RecipeInput{
		DishItemID: dish.ID, OutputQty: decimal.NewFromInt(1),
		Lines: []api.RecipeLineInput{{ItemID: ingredient.ID, GrossQty: gross, NetQty: gross.Div(decimal.NewFromInt(2))}},
	}))
	return dish
}

// ImportSales imports rows, each of the form "dish;qty;revenue", as the sales of one day.
func (f Fixture) ImportSales(daysAgo int, rows ...string) {
	f.T.Helper()
	content := "date;dish;qty;revenue"
	for _, row := range rows {
		content += "\n" + f.GetDate(daysAgo) + ";" + row
	}
	_, err := importer.ImportSales(f.T.Context(), f.Pool, f.Manager, []byte(content), api.ImportSalesParams{StoreID: f.KitchenID})
	f.RequireNoError(err)
}

// ComputeReport returns the manager's report.
func (f Fixture) ComputeReport(kind api.ReportKind, filters api.ReportFilters) api.Report {
	f.T.Helper()
	result, err := report.Compute(f.T.Context(), f.Pool, f.Manager, kind, filters)
	f.RequireNoError(err)
	return result
}

// ExpectDecimal fails the test unless actual, which name describes, is present and equals expected.
func (f Fixture) ExpectDecimal(name string, actual *decimal.Decimal, expected string) {
	f.T.Helper()
	if actual == nil || !actual.Equal(decimal.RequireFromString(expected)) {
		f.T.Errorf("%s = %v, expected %s", name, actual, expected)
	}
}

func buildLines(item api.Item, qty string) []api.DocumentLine {
	return []api.DocumentLine{{ID: uuid.New(), ItemID: &item.ID, Qty: decimal.RequireFromString(qty)}}
}
