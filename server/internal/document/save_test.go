package document_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/catalog"
	"zapas/internal/document"
	"zapas/internal/problem"
	"zapas/internal/testdb"
	"zapas/internal/testrecords"
)

func createFixture(t *testing.T) *testrecords.Fixture {
	t.Parallel()
	return testrecords.Create(t)
}

func getDocument(f *testrecords.Fixture, id uuid.UUID) api.Document {
	f.T.Helper()
	stored, err := document.Get(f.T.Context(), f.Pool, f.Manager, id)
	f.RequireNoError(err)
	return stored
}

func TestEveryFieldIsStored(t *testing.T) {
	f := createFixture(t)
	line := testrecords.BuildLine(f.CreateItem("Tomatoes", api.UnitKg), "24", "250")
	line.RawText, line.QtyExpr, line.Article, line.Gtin, line.ShortageReason = `Томаты "люкс" \ 1`, "20+4", "T-1", "04600000000015", "Bruised"
	line.VatRate, line.PrintedVat, line.AcceptedQty = new(decimal.NewFromInt(10)), new(decimal.New(54545, -2)), new(decimal.New(226, -1))
	line.Confidence, line.IsVerified = new(float32(0.93)), true
	line.Region = &api.LineRegion{AttachmentID: uuid.New(), X: 0.1, Y: 0.2, Width: 0.8, Height: 0.05}
	input := f.BuildReceipt(line, api.DocumentLine{ID: uuid.New(), RawText: "Unknown", SuggestedItemIds: []uuid.UUID{*line.ItemID}})
	input.Number, input.Comment, input.Source = "А-58", "Back door", new(api.DocumentSourcePhoto)
	input.SupplierID, input.AttachmentIds = new(f.CreateSupplier("Green Row").ID), []uuid.UUID{uuid.New()}
	input.PrintedTotal, input.PrintedVat = new(decimal.NewFromInt(6000)), new(decimal.NewFromInt(600))

	saved := f.Save(input)

	expected, _ := json.Marshal(saved)
	actual, _ := json.Marshal(getDocument(f, saved.ID))
	if string(actual) != string(expected) {
		t.Errorf("stored = %s\nexpected %s", actual, expected)
	}
}

func TestHeaderSummarisesItsLines(t *testing.T) {
	f := createFixture(t)
	line := testrecords.BuildLine(f.CreateItem("Tomatoes", api.UnitKg), "24", "250")
	line.VatRate, line.AcceptedQty = new(decimal.NewFromInt(10)), new(decimal.New(226, -1))
	input := f.BuildReceipt(line, api.DocumentLine{ID: uuid.New(), RawText: "Unknown"})
	input.PrintedTotal, input.PrintedVat = new(decimal.NewFromInt(6000)), new(decimal.NewFromInt(600))

	saved := f.Save(input)

	if saved.ClaimTotal.String() != "350" || saved.UnmappedLineCount != 1 || !saved.HasVatMismatch || saved.HasTotalMismatch {
		t.Errorf("saved = %+v, expected a claim of 350, 1 unmapped line and only a VAT mismatch", saved)
	}
}

func TestLineKeepsThePackFactorThatItUsed(t *testing.T) {
	f := createFixture(t)
	cream := f.CreateItem("Cream", api.UnitL, api.Pack{Name: "case", Factor: decimal.New(114, -1)})
	line := testrecords.BuildLine(cream, "2", "4560")
	line.Unit = "cases"
	draft := f.Save(f.BuildReceipt(line))
	_, err := catalog.UpdateItem(t.Context(), f.Pool, f.ID, cream.ID, api.ItemInput{
		Name: "Cream", Unit: api.UnitL, Packs: []api.Pack{{Name: "case", Factor: decimal.NewFromInt(6)}},
	})
	f.RequireNoError(err)

	draft.Comment = "Edited after the case changed"
	actual, err := f.TrySave(f.Manager, draft.ID, document.ToInput(draft))

	if err != nil || actual.Lines[0].StockQty.String() != "22.8" || actual.Total.String() != "9120" {
		t.Errorf("Save = %+v, %v; expected 22.8 l for 9120", actual, err)
	}
}

func TestUnknownConversionCountsAsUnmapped(t *testing.T) {
	f := createFixture(t)
	line := testrecords.BuildLine(f.CreateItem("Cream", api.UnitL), "2", "100")
	line.Unit = "case"

	actual := f.Save(f.BuildReceipt(line))

	if actual.UnmappedLineCount != 1 || actual.Lines[0].StockQty != nil {
		t.Errorf("draft = %+v, expected a line without stock_qty", actual)
	}
}

func TestSecondPhonesIDsReferToTheExistingRecords(t *testing.T) {
	f := createFixture(t)
	item, supplier := f.CreateItem("Dill", api.UnitKg), f.CreateSupplier("Green Row")
	itemAlias, supplierAlias := uuid.New(), uuid.New()
	_, err := catalog.CreateItem(t.Context(), f.Pool, f.ID, api.ItemInput{ID: &itemAlias, Name: "dill", Unit: api.UnitKg})
	f.RequireNoError(err)
	_, err = catalog.CreateSupplier(t.Context(), f.Pool, f.ID, api.SupplierInput{ID: &supplierAlias, Name: "green row"})
	f.RequireNoError(err)
	input := f.BuildReceipt(testrecords.BuildLine(api.Item{ID: itemAlias}, "1", "1"))
	input.SupplierID = &supplierAlias

	actual := f.Save(input)

	if *actual.Lines[0].ItemID != item.ID || *actual.SupplierID != supplier.ID {
		t.Errorf("draft = %+v, expected item %s and supplier %s", actual, item.ID, supplier.ID)
	}
}

func TestMovementTimeDefaultsToCreationOrNoon(t *testing.T) {
	f := createFixture(t)
	parseTime := func(text string) *time.Time {
		value, err := time.Parse(time.RFC3339, text)
		f.RequireNoError(err)
		return &value
	}
	for name, test := range map[string]struct {
		createdAt, occurredAt, expected *time.Time
	}{
		"creation on that day in the facility's zone": {parseTime("2026-03-01T22:30:00Z"), nil, parseTime("2026-03-01T22:30:00Z")},
		"noon if created on another day":              {parseTime("2026-03-02T21:30:00Z"), nil, parseTime("2026-03-02T09:00:00Z")},
		"the user's time":                             {nil, parseTime("2026-03-03T08:00:00+03:00"), parseTime("2026-03-03T05:00:00Z")},
	} {
		input := f.BuildReceipt()
		input.CreatedAt, input.OccurredAt = test.createdAt, test.occurredAt

		actual := f.Save(input)

		if !actual.OccurredAt.Equal(*test.expected) || actual.IsTimeDefaulted != (test.occurredAt == nil) {
			t.Errorf("%s: occurred_at = %s, defaulted %t; expected %s", name, actual.OccurredAt, actual.IsTimeDefaulted, test.expected)
		}
	}
}

func TestInternalDocumentsAreNumberedPerType(t *testing.T) {
	f := createFixture(t)
	actual := ""

	for _, documentType := range []api.DocumentType{api.DocumentTypeTransfer, api.DocumentTypeTransfer, api.DocumentTypeConsumption, api.DocumentTypeReceipt} {
		actual += f.Save(api.DocumentInput{Type: documentType, Date: testrecords.Date}).Number + ";"
	}

	if actual != "1;2;1;;" {
		t.Errorf("numbers = %q, expected 1;2;1;;", actual)
	}
}

func TestInvalidInputIsRefused(t *testing.T) {
	f := createFixture(t)
	otherLocation := testdb.CreateLocation(t, f.Pool, f.ID)
	item := f.CreateItem("Salt", api.UnitKg)
	for index, test := range []struct {
		expectedCode string
		change       func(input *api.DocumentInput)
	}{
		{"validation_failed", func(input *api.DocumentInput) { input.Lines[0].Qty = decimal.NewFromInt(-1) }},
		{"validation_failed", func(input *api.DocumentInput) { input.Lines[0].AcceptedQty = new(decimal.NewFromInt(3)) }},
		{"validation_failed", func(input *api.DocumentInput) { input.Lines[0].VatRate = new(decimal.NewFromInt(-100)) }},
		{"validation_failed", func(input *api.DocumentInput) { input.Lines = append(input.Lines, input.Lines[0]) }},
		{"validation_failed", func(input *api.DocumentInput) { input.Date = openapi.Date{} }},
		{"too_many_lines", func(input *api.DocumentInput) { input.Lines = make([]api.DocumentLine, document.MaxLineCount+1) }},
		{"unknown_item", func(input *api.DocumentInput) { input.Lines[0].ItemID = new(uuid.New()) }},
		{"unknown_supplier", func(input *api.DocumentInput) { input.SupplierID = new(uuid.New()) }},
		{"unknown_store", func(input *api.DocumentInput) { input.StoreToID = &otherLocation.KitchenID }},
		{"same_store", func(input *api.DocumentInput) {
			input.Type, input.StoreFromID = api.DocumentTypeTransfer, input.StoreToID
		}},
	} {
		input := f.BuildReceipt(testrecords.BuildLine(item, "2", "30"))
		test.change(&input)

		if _, err := f.TrySave(f.Manager, uuid.New(), input); problem.GetCode(err) != test.expectedCode {
			t.Errorf("case %d: error = %v, expected %s", index, err, test.expectedCode)
		}
	}
}
