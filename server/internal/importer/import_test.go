package importer_test

import (
	"errors"
	"slices"
	"sync"
	"testing"

	openapi "github.com/oapi-codegen/runtime/types"

	"zapas/api"
	"zapas/internal/catalog"
	"zapas/internal/importer"
	"zapas/internal/ledger"
	"zapas/internal/posting"
	"zapas/internal/problem"
	"zapas/internal/testassert"
	"zapas/internal/testposting"
)

// createKitchen has 10 kg of beef at 1,000, and a burger that takes 0.2 kg.
func createKitchen(t *testing.T) (testposting.Fixture, api.Item) {
	f := testposting.Create(t)
	beef := f.CreateItem("Beef", api.UnitKg)
	f.CreateDish("Burger", beef, "0.2")
	f.Receive(f.GetTime(10, 9), beef, "10", "1000")
	return f, beef
}

func importSales(f testposting.Fixture, rows string, params api.ImportSalesParams) error {
	params.StoreID = f.KitchenID
	_, err := importer.ImportSales(f.T.Context(), f.Pool, f.Manager, []byte("date;dish;qty;revenue\n"+rows), params)
	return err
}

func importItems(f testposting.Fixture, content string, params api.ImportItemsParams) api.ImportResult {
	f.T.Helper()
	params.StoreID = f.KitchenID
	result, err := importer.ImportItems(f.T.Context(), f.Pool, f.Manager, []byte(content), params)
	f.RequireNoError(err)
	return result
}

func expectStockAndRevenue(f testposting.Fixture, item api.Item, expectedQty, expectedRevenue string) {
	f.T.Helper()
	f.ExpectDecimal("stock", f.ComputeReport(api.ReportKindStockBalance, api.ReportFilters{ItemID: &item.ID}).Totals.ClosingQty, expectedQty)
	f.ExpectDecimal("revenue", f.ComputeReport(api.ReportKindSales, api.ReportFilters{}).Totals.Revenue, expectedRevenue)
}

func TestSalesConsumeGrossQuantitiesNetOfRefunds(t *testing.T) {
	t.Parallel()
	f, beef := createKitchen(t)

	f.ImportSales(2, "Burger;6;3600", "burger;5;3000", "Burger;-1;-600")

	expectStockAndRevenue(f, beef, "8", "6000")
}

func TestImportingADayAgainReplacesOnlyThatDay(t *testing.T) {
	t.Parallel()
	f, beef := createKitchen(t)
	f.ImportSales(3, "Burger;5;3000")
	f.ImportSales(2, "Burger;40;24000")

	f.ImportSales(2, "Burger;20;12000")

	expectStockAndRevenue(f, beef, "5", "15000")
}

func TestConcurrentImportsOfADayConsumeOnce(t *testing.T) {
	t.Parallel()
	f, beef := createKitchen(t)

	var group sync.WaitGroup
	errs := make([]error, 3)
	for index := range errs {
		group.Go(func() { errs[index] = importSales(f, f.GetDate(2)+";Burger;10;6000", api.ImportSalesParams{}) })
	}
	group.Wait()

	f.RequireNoError(errors.Join(errs...))
	expectStockAndRevenue(f, beef, "8", "6000")
}

func TestCancellingTheConsumptionWithdrawsItsSales(t *testing.T) {
	t.Parallel()
	f, beef := createKitchen(t)
	f.ImportSales(2, "Burger;10;6000")

	f.Cancel(*f.ComputeReport(api.ReportKindProductMovement, api.ReportFilters{ItemID: &beef.ID}).Entries[0].DocumentID)

	expectStockAndRevenue(f, beef, "10", "0")
}

func TestBadRowSavesNothingUnlessSkipped(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct {
		params                       api.ImportSalesParams
		expectedError                error
		expectedQty, expectedRevenue string
	}{
		"preview":     {api.ImportSalesParams{IsPreview: true, SkipInvalidRows: true}, nil, "10", "0"},
		"not skipped": {api.ImportSalesParams{}, importer.ErrHasProblems, "10", "0"},
		"skipped":     {api.ImportSalesParams{SkipInvalidRows: true}, nil, "8", "6000"},
	} {
		t.Run(name, func(t *testing.T) {
			f, beef := createKitchen(t)

			err := importSales(f, f.GetDate(2)+";Burger;10;6000\n"+f.GetDate(2)+";Delivery fee;1;300", test.params)

			f.ExpectError(err, test.expectedError)
			expectStockAndRevenue(f, beef, test.expectedQty, test.expectedRevenue)
		})
	}
}

func TestNegativeStockOfAllDaysIsConfirmedOnce(t *testing.T) {
	t.Parallel()
	f, beef := createKitchen(t)
	rows := f.GetDate(3) + ";Burger;55;1\n" + f.GetDate(2) + ";Burger;10;1"

	refusal, _ := errors.AsType[*problem.Error](importSales(f, rows, api.ImportSalesParams{}))
	f.ExpectError(refusal, posting.ErrNegativeStock)
	f.ExpectDecimal("deficit", &refusal.Params["deficits"].([]api.StockDeficit)[0].DeficitQty, "3")
	expectStockAndRevenue(f, beef, "10", "0")

	f.RequireNoError(importSales(f, rows, api.ImportSalesParams{ConfirmNegativeStock: true}))
	expectStockAndRevenue(f, beef, "-3", "2")
}

func TestDaysOfOneFileShareThePreparedStock(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct{ countedQty, expectedBeefQty string }{
		"10 burgers serve 10 of 12":                   {"", "7.6"},
		"a count of 7 after the first day serves all": {"7", "8"},
	} {
		t.Run(name, func(t *testing.T) {
			f, beef := createKitchen(t)
			burger := f.CreateItem("Burger", api.UnitPcs)
			f.Produce(f.GetTime(4, 9), burger, "10")
			if test.countedQty != "" {
				f.Count(f.GetTime(2, 8), burger, test.countedQty)
			}

			f.RequireNoError(importSales(f, f.GetDate(3)+";Burger;6;1\n"+f.GetDate(2)+";Burger;6;1", api.ImportSalesParams{}))

			expectStockAndRevenue(f, beef, test.expectedBeefQty, "2")
		})
	}
}

func TestLockedDayIsABadRow(t *testing.T) {
	t.Parallel()
	f, _ := createKitchen(t)
	f.RequireNoError(ledger.SetLockDate(t.Context(), f.Pool, f.Manager, new(f.GetTime(3, 0))))

	result, err := previewSales(f, "date;dish;qty;revenue\n"+f.GetDate(3)+";Burger;1;1\n"+f.GetDate(2)+";Burger;1;1", api.ImportSalesParams{})
	f.RequireNoError(err)

	if actual := listProblems(result); !slices.Equal(actual, []string{"2 date locked_date"}) {
		t.Errorf("problems = %v, expected only row 2 to be locked", actual)
	}
}

func TestCountDuringTradingHoursSplitsTheDaysSales(t *testing.T) {
	t.Parallel()
	f, beef := createKitchen(t)
	// Trading hours are 10:00 to 23:00, so 8 of 13 hours are left after the count.
	f.Count(f.GetTime(2, 15), beef, "9")

	f.ImportSales(2, "Burger;13;7800")

	expectStockAndRevenue(f, beef, "7.4", "7800")
}

const openingBalances = `Остатки на 1 марта
Наименование;Ед. изм.;Группа;Остаток;Цена, руб;Сумма;Мин. остаток;Склад
Молоко 3,2%;л;Молочные;24;89,50;;12;
Шафран;г;;50;300;;;
Кола;бут.;;3;;100;;Bar
Стейк;шт;;;;;;`

func TestItemsGetTheirOpeningBalancesOnce(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)

	first := importItems(f, openingBalances, api.ImportItemsParams{})
	second := importItems(f, openingBalances, api.ImportItemsParams{})

	var actual []string
	for _, row := range f.ComputeReport(api.ReportKindStockBalance, api.ReportFilters{}).Items {
		actual = append(actual, row.Name+" "+row.ClosingQty.String()+" "+string(*row.Unit)+" "+row.ClosingValue.String())
	}
	if expected := []string{"Шафран 0.05 kg 15000", "Молоко 3,2% 24 l 2148", "Кола 3 pcs 100"}; !slices.Equal(actual, expected) {
		t.Errorf("balances = %v, expected %v", actual, expected)
	}
	if first.NewItemCount != 4 || second.NewItemCount != 0 {
		t.Errorf("new items = %d and then %d, expected 4 and then 0", first.NewItemCount, second.NewItemCount)
	}
}

func TestOpeningBalancesCanBeBackdated(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)

	importItems(f, openingBalances, api.ImportItemsParams{Date: &openapi.Date{Time: f.GetTime(5, 0)}})

	yesterday := api.ReportFilters{To: &openapi.Date{Time: f.GetTime(1, 0)}}
	f.ExpectDecimal("yesterday's stock", f.ComputeReport(api.ReportKindStockBalance, yesterday).Totals.ClosingValue, "17248")
}

func TestOpeningBalancesAreNotPurchases(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)

	importItems(f, openingBalances, api.ImportItemsParams{})

	f.ExpectDecimal("purchases", f.ComputeReport(api.ReportKindPurchasesByItem, api.ReportFilters{}).Totals.Amount, "0")
}

func TestItemPreviewNamesEachBadRow(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)

	result := importItems(f, "Name,Unit,Qty,Amount\nSalt,kg,1,20\nSALT,kg,2,40\nSalt,l\nRice,furlong\nOil,l,-1\n,kg\nTea,kg,,50", api.ImportItemsParams{IsPreview: true})

	expected := []string{
		"3 name duplicate_row", "4 unit unit_conflict", "5 unit unknown_unit", "6 qty negative_number", "7 name missing_value", "8 qty amount_without_qty",
	}
	testassert.ExpectEqual(t, "problems", listProblems(result), expected)
}

func TestItemPreviewSavesNothing(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)

	importItems(f, openingBalances, api.ImportItemsParams{IsPreview: true})

	if items, err := catalog.ListAllItems(t.Context(), f.Pool, f.ID); err != nil || len(items) > 0 {
		t.Errorf("items = %v with error %v, expected none", items, err)
	}
}
