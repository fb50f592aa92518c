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
	"zapas/internal/testassert"
	"zapas/internal/testdb"
	"zapas/internal/testrecords"
)

// listIDs reads all pages, two documents at a time.
func listIDs(f *testrecords.Fixture, principal auth.Principal, filter document.Filter) (ids []uuid.UUID) {
	var cursor *string
	for {
		list, err := document.List(f.T.Context(), f.Pool, principal, filter, cursor, new(2))
		f.RequireNoError(err)
		for _, summary := range list.Items {
			ids = append(ids, summary.ID)
		}
		if cursor = list.NextCursor; cursor == nil {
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

	testassert.ExpectEqual(t, "ids", listIDs(f, f.Manager, document.Filter{}), expected)
}

func TestEachFilterSelectsItsDocument(t *testing.T) {
	f := createFixture(t)
	f.Save(api.DocumentInput{Type: api.DocumentTypeConsumption, Date: testrecords.Date, StoreFromID: &f.BarID})
	input := f.BuildReceipt(testrecords.BuildLine(f.CreateItem("Свёкла", api.UnitKg), "1", "40"))
	input.Number, input.Comment, input.SupplierID = "А-58", "Скидка 5% за объём", new(f.CreateSupplier("Green Row").ID)
	input.OccurredAt = new(time.Date(2026, time.March, 2, 21, 30, 0, 0, time.UTC))
	expected := []uuid.UUID{f.Save(input).ID}
	nextDay := testrecords.Date.AddDate(0, 0, 1)

	for _, filter := range []document.Filter{
		{Search: "a-58"}, {Search: "GREEN"}, {Search: "свекл"}, {Search: "скидка"}, {Search: "%"}, {Search: "5% з"}, {Search: "58"}, {Search: "объём"},
		{Search: "green", ItemID: input.Lines[0].ItemID},
		{Type: &input.Type}, {SupplierID: input.SupplierID}, {StoreID: &f.KitchenID}, {ItemID: input.Lines[0].ItemID},
		{From: &nextDay, To: &nextDay},
	} {
		if actual := listIDs(f, f.Manager, filter); !slices.Equal(actual, expected) {
			t.Errorf("filter %+v selects %v, expected %v", filter, actual, expected)
		}
	}
}

func TestStateFilterSelectsItsDocument(t *testing.T) {
	f := createFixture(t)
	f.Save(f.BuildReceipt())
	posted := postReceipt(f)

	testassert.ExpectEqual(t, "ids", listIDs(f, f.Manager, document.Filter{State: &posted.State}), []uuid.UUID{posted.ID})
}

// saveDaily saves inputs on consecutive days that go back in time, and so returns their ids in list order.
func saveDaily(f *testrecords.Fixture, inputs ...api.DocumentInput) (ids []uuid.UUID) {
	for index, input := range inputs {
		input.Date.Time = testrecords.Date.AddDate(0, 0, -index)
		ids = append(ids, f.Save(input).ID)
	}
	return ids
}

func TestSearchMergesItsMatchesInListOrder(t *testing.T) {
	f := createFixture(t)
	byItem := f.BuildReceipt(testrecords.BuildLine(f.CreateItem("Green tea", api.UnitKg), "1", "40"))
	bySupplier, byComment, byAll := f.BuildReceipt(), f.BuildReceipt(), byItem
	bySupplier.SupplierID, byComment.Comment = new(f.CreateSupplier("Green Row").ID), "Green crates"
	byAll.SupplierID, byAll.Comment = bySupplier.SupplierID, byComment.Comment

	expected := saveDaily(f, byItem, bySupplier, byAll, byComment, byItem, byItem, byComment, bySupplier)

	testassert.ExpectEqual(t, "ids", listIDs(f, f.Manager, document.Filter{Search: "green"}), expected)
}

func TestSearchForManyItemsFindsRecentAndOldDocuments(t *testing.T) {
	f := createFixture(t)
	var tea api.Item
	for index := range 30 {
		tea = f.CreateItem(fmt.Sprintf("Tea %d", index), api.UnitKg)
	}
	match := f.BuildReceipt(testrecords.BuildLine(tea, "1", "40"))
	others := slices.Repeat([]api.DocumentInput{f.BuildReceipt()}, 15)

	ids := saveDaily(f, slices.Concat([]api.DocumentInput{match, match, match}, others, []api.DocumentInput{match})...)

	testassert.ExpectEqual(t, "ids", listIDs(f, f.Manager, document.Filter{Search: "tea"}), []uuid.UUID{ids[0], ids[1], ids[2], ids[18]})
}

func TestSearchForNumberSignDoesNotMatchEveryDocument(t *testing.T) {
	f := createFixture(t)
	withSign := f.BuildReceipt()
	withSign.Number = "№ 58"

	ids := saveDaily(f, withSign, f.BuildReceipt())

	testassert.ExpectEqual(t, "ids", listIDs(f, f.Manager, document.Filter{Search: "№"}), ids[:1])
}

func TestItemListsADocumentOnceForAllItsLines(t *testing.T) {
	f := createFixture(t)
	salt := f.CreateItem("Salt", api.UnitKg)
	input := f.BuildReceipt(testrecords.BuildLine(salt, "1", "40"), testrecords.BuildLine(salt, "2", "40"))

	expected := saveDaily(f, input, input, input, input)

	testassert.ExpectEqual(t, "ids", listIDs(f, f.Manager, document.Filter{ItemID: &salt.ID}), expected)
}

// Post moves a document's time when the user puts it before or after a count.
func TestItemListFollowsAChangeOfTime(t *testing.T) {
	f := createFixture(t)
	salt := f.CreateItem("Salt", api.UnitKg)
	input := f.BuildReceipt(testrecords.BuildLine(salt, "1", "40"))
	ids := saveDaily(f, input, input)

	_, err := f.Pool.Exec(t.Context(), `UPDATE documents SET occurred_at = now() WHERE id = $1`, ids[1])
	f.RequireNoError(err)

	filter := document.Filter{ItemID: &salt.ID, From: new(testrecords.Date.AddDate(0, 0, 1))}
	testassert.ExpectEqual(t, "ids", listIDs(f, f.Manager, filter), ids[1:])
}

func TestEmployeeReadsOnlyTheirSections(t *testing.T) {
	f := createFixture(t)
	employee := f.Merchandiser
	employee.Sections = []api.Section{api.SectionStocktake}
	receipt, stocktake := f.Save(f.BuildReceipt()), f.Save(api.DocumentInput{Type: api.DocumentTypeStocktake, Date: testrecords.Date})

	_, err := document.Get(t.Context(), f.Pool, employee, receipt.ID)

	f.ExpectError(err, problem.ErrForbidden)
	if actual := listIDs(f, employee, document.Filter{}); !slices.Equal(actual, []uuid.UUID{stocktake.ID}) {
		t.Errorf("ids = %v, expected only the stocktake", actual)
	}
}

func TestDeviceSeesOnlyItsLocation(t *testing.T) {
	f := createFixture(t)
	otherManager := testdb.CreateLocation(t, f.Pool, f.ID).Manager
	draft := f.Save(f.BuildReceipt())

	_, err := document.Get(t.Context(), f.Pool, otherManager, draft.ID)

	f.ExpectError(err, problem.ErrNotFound)
	if actual := listIDs(f, otherManager, document.Filter{}); actual != nil {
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
