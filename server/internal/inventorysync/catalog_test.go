package inventorysync_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/dev/simulator/iiko"
	"zapas/internal/catalog"
	"zapas/internal/inventorysync"
	"zapas/internal/recipe"
	"zapas/internal/testassert"
)

const selectDoughCard = `
	SELECT string_agg(concat_ws(' ', i.name, trim_scale(gross_qty), trim_scale(net_qty)), ', ' ORDER BY position)
	FROM recipe_lines l JOIN items i ON i.id = l.item_id`

func (f *fixture) saveDoughCard(ingredient api.Item) {
	book, err := recipe.LoadBook(f.T.Context(), f.Pool, f.ID)
	f.RequireNoError(err)
	card, one := book[f.items["Dough"].ID], decimal.NewFromInt(1)
	f.RequireNoError(recipe.Save(f.T.Context(), f.Pool, f.Manager, card.ID, api.RecipeInput{
		Version: &card.Version, DishItemID: card.DishItemID, OutputQty: one,
		Lines: []api.RecipeLineInput{{ItemID: ingredient.ID, GrossQty: one, NetQty: one}},
	}))
}

func (f *fixture) countCatalog() (productCount, chartCount int) {
	f.simulator.Read(func(state *iiko.State) { productCount, chartCount = len(state.Products), len(state.Charts) })
	return productCount, chartCount
}

func TestSyncImportsItemsPacksBarcodesAndCards(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})

	testassert.ExpectEqual(t, "items", f.queryText(`SELECT string_agg(name || ' ' || unit, ', ' ORDER BY name) FROM items`), "Dough kg, Flour kg, Milk l, Saffron kg")
	testassert.ExpectEqual(t, "pack", f.items["Milk"].Packs[0].Name+" "+f.items["Milk"].Packs[0].Factor.String(), "box 12")
	testassert.ExpectEqual(t, "barcodes", f.queryText(`SELECT string_agg(barcode || ' ' || trim_scale(pack_qty), ', ' ORDER BY barcode) FROM barcode_links`),
		"04600990100122 1, 14600990100129 12")

	testassert.ExpectEqual(t, "card", f.queryText(selectDoughCard), "Flour 0.6 0.5, Milk 0.4 0.4")
}

func TestSyncLinksExistingRecordsInsteadOfCopyingThem(t *testing.T) {
	t.Parallel()
	f := createUnsyncedFixture(t, iiko.Options{})
	milk := f.CreateItem("milk", api.UnitL)
	supplier, err := catalog.CreateSupplier(t.Context(), f.Pool, f.ID, api.SupplierInput{Name: "Farm", TaxID: "0099010012"})
	f.RequireNoError(err)

	f.runSync()

	testassert.ExpectEqual(t, "id of milk", f.items["Milk"].ID, milk.ID)
	testassert.ExpectEqual(t, "supplier", f.queryText(`SELECT id FROM suppliers`), supplier.ID.String())
	testassert.ExpectEqual(t, "kitchen", f.queryText(`SELECT external_id FROM stores WHERE id = $1`, f.KitchenID), iiko.KitchenID)
}

func TestSyncFollowsRenamedAndDeletedRecords(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.simulator.Change(func(state *iiko.State) {
		state.Products[0].Name, state.Products[2].IsDeleted, state.Charts = "Whole milk", true, nil
		state.Stores[1].Name = "Warehouse"
	})

	f.runSync()

	testassert.ExpectEqual(t, "active items", f.queryText(`SELECT string_agg(name, ', ' ORDER BY name) FROM items WHERE NOT is_archived`), "Dough, Flour, Whole milk")
	testassert.ExpectEqual(t, "card", f.queryText(selectDoughCard), "")
	testassert.ExpectEqual(t, "store with a taken name", f.queryText(`SELECT name FROM stores WHERE id = $1`, f.BarID), "Warehouse ("+iiko.BarID[:4]+")")
}

func TestImportedItemIsReadOnly(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})

	_, err := catalog.UpdateItem(t.Context(), f.Pool, f.ID, f.items["Flour"].ID, api.ItemInput{Name: "Rye flour", Unit: api.UnitKg})

	f.ExpectError(err, catalog.ErrExternallyOwned)
}

func TestNewItemAndCardAreSentOnceDespiteLostResponses(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.saveDoughCard(f.CreateItem("Rye flour", api.UnitKg))
	testassert.ExpectEqual(t, "due facilities", f.queryText(inventorysync.SelectFacilitiesDueForSync), f.ID.String())
	f.simulator.PlanFaults(iiko.Fault{Kind: iiko.FaultLostResponse, Path: "/save", Count: 2})

	for range 2 {
		if err := f.service.Sync(t.Context(), f.ID); err == nil {
			t.Fatal("Sync error = nil, expected a lost response")
		}
	}
	f.runSync()

	productCount, chartCount := f.countCatalog()
	testassert.ExpectEqual(t, "products", productCount, 5)
	testassert.ExpectEqual(t, "charts", chartCount, 2)
	testassert.ExpectEqual(t, "card", f.queryText(selectDoughCard), "Rye flour 1 1")
	testassert.ExpectEqual(t, "due facilities", f.queryText(inventorysync.SelectFacilitiesDueForSync), "")
}

func TestProposedCardIsNotSent(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	one := decimal.NewFromInt(1)
	_, err := recipe.Propose(t.Context(), f.Pool, f.Manager, api.RecipeInput{
		DishItemID: f.items["Dough"].ID, OutputQty: one, Lines: []api.RecipeLineInput{{ItemID: f.items["Flour"].ID, GrossQty: one, NetQty: one}},
	})
	f.RequireNoError(err)

	f.runSync()

	_, chartCount := f.countCatalog()
	testassert.ExpectEqual(t, "charts", chartCount, 1)
	testassert.ExpectEqual(t, "proposed cards", f.queryText(`SELECT count(*) FROM recipe_cards WHERE status = 'proposed'`), "1")
}

func TestRefusedCardIsKeptAndReportedWithoutStoppingSync(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{RejectsWithStatusOK: true})
	f.saveDoughCard(f.items["Flour"])
	f.simulator.PlanFaults(iiko.Fault{Kind: iiko.FaultRefusal, Path: "assemblyCharts/save", Text: "Нет прав", Count: 1})
	f.simulator.AddDocument(iiko.TypeWriteoff, "3", getPastTime(0), iiko.MilkID, 1, 0)

	f.runSync()

	testassert.ExpectEqual(t, "error_text", *f.getStatus().ErrorText, "Dough: Нет прав")
	testassert.ExpectEqual(t, "card", f.queryText(selectDoughCard), "Flour 1 1")
	f.expectKitchenStock("Milk", "99")
}

func TestCyclicCardIsLeftOut(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	one := decimal.NewFromInt(1)
	f.simulator.Change(func(state *iiko.State) {
		state.Charts = append(state.Charts, iiko.Chart{
			ID: uuid.NewString(), ProductID: iiko.FlourID, DateFrom: "2019-01-01", Amount: one,
			Items: []iiko.ChartItem{{ProductID: iiko.DoughID, AmountIn: one, AmountMiddle: one}},
		})
	})

	f.runSync()

	testassert.ExpectEqual(t, "cards", f.queryText(`SELECT count(*) FROM recipe_cards`), "1")
}
