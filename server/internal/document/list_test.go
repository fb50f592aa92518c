package document_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/document"
	"zapas/internal/problem"
	"zapas/internal/testdb"
	"zapas/internal/testrecords"
)

// listIDs reads all pages, two documents at a time.
func listIDs(f *testrecords.Fixture, principal auth.Principal, filter document.Filter) (ids []uuid.UUID) {
	var cursor *string
	for {
		page, err := document.List(f.T.Context(), f.Pool, principal, filter, cursor, new(2))
		f.RequireNoError(err)
		for _, summary := range page.Items {
			ids = append(ids, summary.ID)
		}
		if cursor = page.NextCursor; cursor == nil {
			return ids
		}
	}
}

func TestPagesCoverDocumentsWithEqualTimes(t *testing.T) {
	f := createFixture(t)
	var expected []uuid.UUID
	for range 5 {
		expected = append(expected, f.Save(f.BuildReceipt()).ID)
	}
	slices.SortFunc(expected, func(a, b uuid.UUID) int { return slices.Compare(b[:], a[:]) })

	if actual := listIDs(f, f.Manager, document.Filter{}); !slices.Equal(actual, expected) {
		t.Errorf("ids = %v, expected %v", actual, expected)
	}
}

func TestEachFilterSelectsItsDocument(t *testing.T) {
	f := createFixture(t)
	f.Save(api.DocumentInput{Type: api.DocumentTypeConsumption, Date: testrecords.Date, StoreFromID: &f.BarID})
	input := f.BuildReceipt(testrecords.BuildLine(f.CreateItem("Свёкла", api.UnitKg), "1", "40"))
	input.Number, input.Comment, input.SupplierID = "А-58", "Скидка 5%", new(f.CreateSupplier("Green Row").ID)
	input.OccurredAt = new(time.Date(2026, time.March, 2, 21, 30, 0, 0, time.UTC))
	expected := []uuid.UUID{f.Save(input).ID}
	nextDay := testrecords.Date.AddDate(0, 0, 1)

	for _, filter := range []document.Filter{
		{Search: "a-58"}, {Search: "GREEN"}, {Search: "свекл"}, {Search: "скидка"}, {Search: "%"},
		{Type: &input.Type}, {SupplierID: input.SupplierID}, {StoreID: &f.KitchenID}, {ItemID: input.Lines[0].ItemID},
		{From: &nextDay, To: &nextDay},
	} {
		if actual := listIDs(f, f.Manager, filter); !slices.Equal(actual, expected) {
			t.Errorf("filter %+v selects %v, expected %v", filter, actual, expected)
		}
	}
}

func TestSearchThatMatchesManyItemsSelectsTheirDocument(t *testing.T) {
	f := createFixture(t)
	var item api.Item
	for index := range 30 {
		item = f.CreateItem(fmt.Sprintf("Tea %d", index), api.UnitKg)
	}
	expected := []uuid.UUID{f.Save(f.BuildReceipt(testrecords.BuildLine(item, "1", "40"))).ID}
	f.Save(f.BuildReceipt(testrecords.BuildLine(f.CreateItem("Rice", api.UnitKg), "1", "40")))

	if actual := listIDs(f, f.Manager, document.Filter{Search: "tea"}); !slices.Equal(actual, expected) {
		t.Errorf("search selects %v, expected %v", actual, expected)
	}
}

func TestEmployeeReadsOnlyTheirSections(t *testing.T) {
	f := createFixture(t)
	counter := f.Merchandiser
	counter.Sections = []api.Section{api.SectionStocktake}
	receipt, stocktake := f.Save(f.BuildReceipt()), f.Save(api.DocumentInput{Type: api.DocumentTypeStocktake, Date: testrecords.Date})

	_, err := document.Get(t.Context(), f.Pool, counter, receipt.ID)

	f.ExpectError(err, problem.ErrForbidden)
	if actual := listIDs(f, counter, document.Filter{}); !slices.Equal(actual, []uuid.UUID{stocktake.ID}) {
		t.Errorf("ids = %v, expected only the stocktake", actual)
	}
}

func TestDeviceSeesOnlyItsLocation(t *testing.T) {
	f := createFixture(t)
	visitor := testdb.CreateLocation(t, f.Pool, f.ID).Manager
	draft := f.Save(f.BuildReceipt())

	_, err := document.Get(t.Context(), f.Pool, visitor, draft.ID)

	f.ExpectError(err, problem.ErrNotFound)
	if actual := listIDs(f, visitor, document.Filter{}); actual != nil {
		t.Errorf("ids = %v, expected none", actual)
	}
}

func TestAccountantEditsOnlyReceiptsFromElectronicDocuments(t *testing.T) {
	f := createFixture(t)
	for source, expected := range map[api.DocumentSource]error{api.DocumentSourceEdi: nil, api.DocumentSourceManual: problem.ErrForbidden} {
		input := f.BuildReceipt()
		input.Source = &source
		draft := f.Save(input)
		draft.Comment, draft.Source = "checked", api.DocumentSourceEdi

		_, err := f.TrySave(f.Accountant, draft.ID, document.ToInput(draft))

		f.ExpectError(err, expected)
	}
}
