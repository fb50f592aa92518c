package catalog_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/catalog"
	"zapas/internal/document"
	"zapas/internal/testrecords"
)

// mappingFixture has a draft in which a user mapped the supplier's "шт" of buns to a box of 36.
type mappingFixture struct {
	*testrecords.Fixture
	buns  api.Item
	draft api.Document
}

func createMappingFixture(t *testing.T) mappingFixture {
	t.Parallel()
	f := mappingFixture{Fixture: testrecords.Create(t)}
	f.buns = f.CreateItem("Buns", api.UnitPcs, api.Pack{Name: "box", Factor: decimal.NewFromInt(36)})
	input := f.BuildReceipt(api.DocumentLine{
		ID: uuid.New(), RawText: "Бриошь 80 г", Article: "B-17", Gtin: "4600000000015", Unit: "шт", Qty: decimal.NewFromInt(3),
	})
	input.SupplierID = new(f.CreateSupplier("Bakery").ID)
	f.draft = f.mapFirstLine(f.Save(input), f.buns, "box")
	return f
}

func (f mappingFixture) mapFirstLine(draft api.Document, item api.Item, unit string) api.Document {
	input := document.ToInput(draft)
	input.Lines[0].ItemID, input.Lines[0].Unit, input.Lines[0].Factor = &item.ID, unit, nil
	saved, err := f.TrySave(f.Manager, draft.ID, input)
	f.RequireNoError(err)
	return saved
}

func (f mappingFixture) match(supplierID *uuid.UUID, line api.DocumentLine) api.DocumentLine {
	line.ID = uuid.New()
	lines := []api.DocumentLine{line}
	f.RequireNoError(catalog.MatchLines(f.T.Context(), f.Pool, f.ID, supplierID, lines))
	return lines[0]
}

func (f mappingFixture) expectBoxOfBuns(line api.DocumentLine) {
	f.T.Helper()
	if line.ItemID == nil || *line.ItemID != f.buns.ID || line.Factor == nil || line.Factor.String() != "36" {
		f.T.Errorf("line = %+v, expected buns with factor 36", line)
	}
}

func TestNextDocumentMapsItselfByTextOrArticle(t *testing.T) {
	f := createMappingFixture(t)

	f.expectBoxOfBuns(f.match(f.draft.SupplierID, api.DocumentLine{RawText: "БРИОШЬ  80 г", Unit: "шт."}))
	f.expectBoxOfBuns(f.match(f.draft.SupplierID, api.DocumentLine{RawText: "Renamed", Article: "b-17", Unit: "pcs"}))
}

func TestMappingSurvivesADocumentThatUsedIt(t *testing.T) {
	f := createMappingFixture(t)
	printed := api.DocumentLine{RawText: "Бриошь 80 г", Unit: "шт"}
	second := f.BuildReceipt(f.match(f.draft.SupplierID, printed))
	second.SupplierID = f.draft.SupplierID

	f.Save(second)

	f.expectBoxOfBuns(f.match(f.draft.SupplierID, printed))
}

func TestOnlyAGTINCarriesOverToAnotherSupplier(t *testing.T) {
	f := createMappingFixture(t)
	otherID := f.CreateSupplier("Wholesaler").ID

	f.expectBoxOfBuns(f.match(&otherID, api.DocumentLine{RawText: "Roll", Gtin: "04600000000015", Unit: "шт"}))
	if actual := f.match(&otherID, api.DocumentLine{RawText: "Бриошь 80 г", Article: "B-17", Unit: "шт"}); actual.ItemID != nil {
		t.Errorf("item = %s, expected none", actual.ItemID)
	}
}

func TestRememberedPackIsOnlySuggestedForAnotherUnit(t *testing.T) {
	f := createMappingFixture(t)

	actual := f.match(f.draft.SupplierID, api.DocumentLine{Article: "B-17", Unit: "упак"})

	if actual.ItemID != nil || !slices.Equal(actual.SuggestedItemIds, []uuid.UUID{f.buns.ID}) {
		t.Errorf("line = %+v, expected buns as a suggestion", actual)
	}
}

func TestCorrectionReplacesTheMapping(t *testing.T) {
	f := createMappingFixture(t)
	brioche := f.CreateItem("Brioche", api.UnitPcs)

	f.mapFirstLine(f.draft, brioche, "pcs")

	actual := f.match(f.draft.SupplierID, api.DocumentLine{Article: "B-17", Unit: "шт"})
	if actual.ItemID == nil || *actual.ItemID != brioche.ID || actual.Factor.String() != "1" {
		t.Errorf("line = %+v, expected brioche with factor 1", actual)
	}
}
