package catalog_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"
	"golang.org/x/sync/errgroup"

	"zapas/api"
	"zapas/internal/catalog"
	"zapas/internal/problem"
	"zapas/internal/testassert"
	"zapas/internal/testrecords"
)

func TestSameItemFromSeveralPhonesIsOneItem(t *testing.T) {
	t.Parallel()
	f := testrecords.Create(t)
	var group errgroup.Group
	var phoneIDs []uuid.UUID

	for _, name := range []string{"Свёкла молодая", "свекла  молодая ", "СВЕКЛА\u00a0МОЛОДАЯ"} {
		id := uuid.New()
		phoneIDs = append(phoneIDs, id)
		group.Go(func() error {
			return pgx.BeginFunc(t.Context(), f.Pool, func(tx pgx.Tx) error {
				_, err := catalog.CreateItem(t.Context(), tx, f.ID, api.ItemInput{ID: &id, Name: name, Unit: api.UnitKg})
				return err
			})
		})
	}
	f.RequireNoError(group.Wait())

	items, err := catalog.ResolveItems(t.Context(), f.Pool, f.ID, phoneIDs)
	f.RequireNoError(err)
	if len(items) != 3 || items[phoneIDs[0]].ID != items[phoneIDs[1]].ID || items[phoneIDs[0]].ID != items[phoneIDs[2]].ID {
		t.Errorf("items = %+v, expected one item under three ids", items)
	}
}

func TestReplayedCreationKeepsALaterRename(t *testing.T) {
	t.Parallel()
	f := testrecords.Create(t)
	item := f.CreateItem("Buter", api.UnitKg)
	_, err := catalog.UpdateItem(t.Context(), f.Pool, f.ID, item.ID, api.ItemInput{Name: "Butter", Unit: api.UnitKg})
	f.RequireNoError(err)

	actual, err := catalog.CreateItem(t.Context(), f.Pool, f.ID, api.ItemInput{ID: &item.ID, Name: "Buter", Unit: api.UnitKg})

	if err != nil || actual.Name != "Butter" {
		t.Errorf("CreateItem = %q, %v; expected Butter", actual.Name, err)
	}
}

func TestUpdateItemRefusals(t *testing.T) {
	t.Parallel()
	f := testrecords.Create(t)
	milk := f.CreateItem("Milk", api.UnitL)
	f.Save(f.BuildReceipt(testrecords.BuildLine(milk, "1", "90")))
	box := api.Pack{Name: "box", Factor: decimal.NewFromInt(12)}

	for index, test := range []struct {
		input        api.ItemInput
		expectedCode string
	}{
		{api.ItemInput{Name: "Milk", Unit: api.UnitPcs}, "unit_in_use"},
		{api.ItemInput{Name: " ", Unit: api.UnitL}, "validation_failed"},
		{api.ItemInput{Name: "Milk", Unit: api.UnitL, Packs: []api.Pack{{Name: "box"}}}, "validation_failed"},
		{api.ItemInput{Name: "Milk", Unit: api.UnitL, Packs: []api.Pack{box, box}}, "validation_failed"},
		{api.ItemInput{Name: "Milk", Unit: api.UnitL, Nutrition: &api.Nutrition{Fat: new(decimal.NewFromInt(101))}}, "validation_failed"},
	} {
		if _, err := catalog.UpdateItem(t.Context(), f.Pool, f.ID, milk.ID, test.input); problem.GetCode(err) != test.expectedCode {
			t.Errorf("case %d: error = %v, expected %s", index, err, test.expectedCode)
		}
	}
}

func TestRenameToAnExistingItemIsRefused(t *testing.T) {
	t.Parallel()
	f := testrecords.Create(t)
	f.CreateItem("Salt", api.UnitKg)

	_, err := catalog.UpdateItem(t.Context(), f.Pool, f.ID, f.CreateItem("Sugar", api.UnitKg).ID, api.ItemInput{Name: "salt", Unit: api.UnitKg})

	f.ExpectError(err, catalog.ErrItemExists)
}

func TestItemPagesCoverTheCatalogueInNameOrder(t *testing.T) {
	t.Parallel()
	f := testrecords.Create(t)
	var expected, actual []string
	for index := range 5 {
		expected = append(expected, f.CreateItem(fmt.Sprint("Item ", 4-index), api.UnitKg).Name)
	}
	slices.Reverse(expected)

	for page := (api.ItemList{}); actual == nil || page.NextCursor != nil; {
		var err error
		page, err = catalog.ListItems(t.Context(), f.Pool, f.ID, page.NextCursor, new(2))
		f.RequireNoError(err)
		for _, item := range page.Items {
			actual = append(actual, item.Name)
		}
	}

	testassert.ExpectEqual(t, "names", actual, expected)
}

func createSupplier(f *testrecords.Fixture, name, taxID string) api.Supplier {
	supplier, err := catalog.CreateSupplier(f.T.Context(), f.Pool, f.ID, api.SupplierInput{Name: name, TaxID: taxID})
	f.RequireNoError(err)
	return supplier
}

func TestSupplierWithoutATaxIDIsFoundByNameAndGetsOne(t *testing.T) {
	t.Parallel()
	f := testrecords.Create(t)
	expected := createSupplier(f, "Northern Farm", "")
	expected.TaxID = "0099010012"

	actual := createSupplier(f, "northern farm", "0099 010012")

	testassert.ExpectEqual(t, "supplier", actual, expected)
}

func TestSupplierIsFoundByTaxIDUnderAnotherName(t *testing.T) {
	t.Parallel()
	f := testrecords.Create(t)
	expected := createSupplier(f, "Northern Farm", "0099010012")

	actual := createSupplier(f, "Northern Farm LLC", "0099010012")

	testassert.ExpectEqual(t, "supplier", actual, expected)
}

func TestNamesakeWithAnotherTaxIDIsANewSupplier(t *testing.T) {
	t.Parallel()
	f := testrecords.Create(t)
	first := createSupplier(f, "Northern Farm", "0099010012")

	if actual := createSupplier(f, "Northern Farm", "0099010020"); actual.ID == first.ID {
		t.Errorf("supplier = %+v, expected a new one", actual)
	}
}

func TestTypedTaxIDNeedsItsCheckDigit(t *testing.T) {
	t.Parallel()
	f := testrecords.Create(t)

	_, err := catalog.CreateSupplier(t.Context(), f.Pool, f.ID, api.SupplierInput{Name: "Northern Farm", TaxID: "0099010013"})

	f.ExpectError(err, catalog.ErrInvalidTaxID)
}
