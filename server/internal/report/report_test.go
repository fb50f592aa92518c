package report_test

import (
	"slices"
	"testing"
	"time"

	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/catalog"
	"zapas/internal/problem"
	"zapas/internal/report"
	"zapas/internal/testassert"
	"zapas/internal/testdb"
	"zapas/internal/testposting"
	"zapas/internal/testrecords"
)

func createFilters(from, to time.Time) api.ReportFilters {
	return api.ReportFilters{From: &openapi.Date{Time: from}, To: &openapi.Date{Time: to}}
}

func TestPurchasesCountOnlyPostedDocuments(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	milk := f.CreateItem("Milk", api.UnitL)
	f.Receive(f.GetTime(3, 9), milk, "10", "90")
	f.Cancel(f.Receive(f.GetTime(2, 9), milk, "5", "100").ID)
	draft := f.BuildReceipt(testrecords.BuildLine(milk, "7", "100"))
	draft.Date = openapi.Date{Time: f.GetTime(1, 0)}
	f.Save(draft)

	actual := f.ComputeReport(api.ReportKindPurchasesByItem, api.ReportFilters{})

	f.ExpectDecimal("total amount", actual.Totals.Amount, "900")
}

func TestDaysFollowTheFacilityTimeZone(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	milk, midnight := f.CreateItem("Milk", api.UnitL), f.GetTime(3, 0)
	f.Receive(midnight.Add(-time.Second), milk, "1", "1")
	f.Receive(midnight, milk, "1", "20")
	f.Receive(midnight.Add(24*time.Hour-time.Second), milk, "1", "300")
	f.Receive(midnight.Add(24*time.Hour), milk, "1", "4000")

	actual := f.ComputeReport(api.ReportKindPurchasesBySupplier, createFilters(midnight, midnight))

	f.ExpectDecimal("headline", &actual.Headline.Value, "320")
	f.ExpectDecimal("previous headline", &actual.Headline.PreviousValue, "1")
	f.ExpectDecimal("chart point", &actual.Series[0].Value, "320")
}

func TestWholeMonthIsComparedWithTheMonthBefore(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	march := time.Date(2026, time.March, 1, 0, 0, 0, 0, time.UTC)

	headline := f.ComputeReport(api.ReportKindSales, createFilters(march, march.AddDate(0, 1, -1))).Headline

	if actual := headline.PreviousFrom.String() + " " + headline.PreviousTo.String(); actual != "2026-02-01 2026-02-28" {
		t.Errorf("previous period = %s, expected February", actual)
	}
}

func TestOneItemHasPricesPerSupplier(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	milk := f.CreateItem("Milk", api.UnitL)
	f.ReceiveFrom("Farm", f.GetTime(5, 9), milk, "30", "80")
	f.ReceiveFrom("Market", f.GetTime(4, 9), milk, "1", "70")
	latest := f.ReceiveFrom("Farm", f.GetTime(3, 9), milk, "10", "100")

	actual := f.ComputeReport(api.ReportKindPurchasesByItem, api.ReportFilters{ItemID: &milk.ID})

	f.ExpectDecimal("Farm's average price", actual.Suppliers[0].Price, "85")
	f.ExpectDecimal("Farm's last price", actual.Suppliers[0].LastPrice, "100")
	f.ExpectDecimal("Market's last price", actual.Suppliers[1].LastPrice, "70")
	if len(actual.Entries) != 3 || *actual.Entries[0].DocumentID != latest.ID {
		t.Errorf("entries = %+v, expected 3 with the latest receipt first", actual.Entries)
	}
}

func TestFiltersNarrowPurchases(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	milk := f.CreateItem("Milk", api.UnitL)
	cod, err := catalog.CreateItem(t.Context(), f.Pool, f.ID, api.ItemInput{Name: "Cod", Unit: api.UnitKg, Category: "Fish"})
	f.RequireNoError(err)
	f.ReceiveFrom("Farm", f.GetTime(5, 9), milk, "1", "1")
	f.ReceiveFrom("Market", f.GetTime(4, 9), milk, "1", "20")
	f.ReceiveFrom("Market", f.GetTime(3, 9), cod, "1", "300")

	for expected, filters := range map[string]api.ReportFilters{
		"1": {SupplierID: new(f.CreateSupplier("Farm").ID)}, "21": {ItemID: &milk.ID}, "300": {Category: new("fish")}, "0": {StoreID: &f.BarID},
	} {
		f.ExpectDecimal("total amount", f.ComputeReport(api.ReportKindPurchasesByItem, filters).Totals.Amount, expected)
	}
}

func TestReportsLeaveOutOtherLocations(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	f.Receive(f.GetTime(3, 9), f.CreateItem("Milk", api.UnitL), "10", "90")
	f.ImportSales(2, "Milk;1;150")
	other := testdb.CreateLocation(t, f.Pool, f.ID).Manager

	for _, kind := range []api.ReportKind{api.ReportKindPurchasesByItem, api.ReportKindProductMovement, api.ReportKindSales} {
		actual, err := report.Compute(t.Context(), f.Pool, other, kind, api.ReportFilters{})
		if err != nil || len(actual.Items) > 0 {
			t.Errorf("%s has rows %+v and error %v, expected neither", kind, actual.Items, err)
		}
	}
}

func TestReportNeedsTheAnalyticsSection(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)

	_, err := report.Compute(t.Context(), f.Pool, f.Merchandiser, api.ReportKindSales, api.ReportFilters{})

	f.ExpectError(err, problem.ErrForbidden)
}

func TestDaysLeftFollowRecentUse(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct {
		receivedDaysAgo int
		expected        string
	}{"two weeks of stock": {40, "42"}, "a new item": {4, "12"}} {
		t.Run(name, func(t *testing.T) {
			f := testposting.Create(t)
			milk := f.CreateItem("Milk", api.UnitL)
			f.Receive(time.Now().AddDate(0, 0, -test.receivedDaysAgo), milk, "28", "90")
			f.Transfer(f.GetTime(3, 9), milk, "10")
			f.Consume(f.GetTime(2, 9), milk, "7")

			actual := f.ComputeReport(api.ReportKindProductMovement, api.ReportFilters{ItemID: &milk.ID})

			f.ExpectDecimal("days left", actual.Totals.DaysLeft, test.expected)
		})
	}
}

func TestSalesCostFollowsABackdatedReceipt(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	beef := f.CreateItem("Beef", api.UnitKg)
	f.CreateDish("Burger", beef, "0.2")
	f.CreateDish("Steak", beef, "0.3")
	f.Receive(f.GetTime(5, 9), beef, "10", "1000")
	f.ImportSales(2, "Burger;10;6000", "Steak;10;12000")

	f.Receive(f.GetTime(4, 9), beef, "10", "2000")
	actual := f.ComputeReport(api.ReportKindSales, api.ReportFilters{})

	f.ExpectDecimal("steak's cost", actual.Items[0].Cost, "4500")
	f.ExpectDecimal("burger's food cost", actual.Items[1].FoodCostPercent, "50")
	f.ExpectDecimal("total margin", actual.Totals.Margin, "10500")
}

func TestSalesCostEqualsTheStockThatLeft(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	beef := f.CreateItem("Beef", api.UnitKg)
	for _, name := range []string{"Burger", "Steak", "Stew"} {
		f.CreateDish(name, beef, "1")
	}
	f.Receive(f.GetTime(5, 9), beef, "3", "33.3333")

	f.ImportSales(2, "Burger;1;50", "Steak;1;50", "Stew;1;50")

	f.ExpectDecimal("cost of sales", f.ComputeReport(api.ReportKindSales, api.ReportFilters{}).Totals.Cost, "100")
	f.ExpectDecimal("value out", f.ComputeReport(api.ReportKindStockBalance, api.ReportFilters{}).Totals.OutValue, "100")
}

func TestABCSplitsAt80And95Percent(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	for _, price := range []string{"50", "30", "11", "4", "3", "2"} {
		f.Receive(f.GetTime(2, 9), f.CreateItem("Item "+price, api.UnitKg), "1", price)
	}

	rows := f.ComputeReport(api.ReportKindAbc, api.ReportFilters{Basis: new(api.AbcBasisPurchases)}).Items

	var actual string
	for _, row := range rows {
		actual += string(*row.Class)
	}
	if actual != "AABBCC" {
		t.Errorf("classes = %s, expected AABBCC", actual)
	}
}

func TestABCByMarginPutsALossInClassC(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	f.Receive(f.GetTime(5, 9), f.CreateItem("Caviar", api.UnitPcs), "1", "900")
	f.Receive(f.GetTime(5, 9), f.CreateItem("Water", api.UnitPcs), "1", "20")
	f.ImportSales(2, "Caviar;1;800", "Water;1;100")

	rows := f.ComputeReport(api.ReportKindAbc, api.ReportFilters{Basis: new(api.AbcBasisMargin)}).Items

	f.ExpectDecimal("water's share", rows[0].Share, "100")
	if *rows[0].Class != api.AbcClassA || *rows[1].Class != api.AbcClassC {
		t.Errorf("classes = %s and %s, expected A and C", *rows[0].Class, *rows[1].Class)
	}
}

func TestReorderListsWhatRunsOutOrIsBelowItsMinimum(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	milk := f.CreateItem("Milk", api.UnitL, api.Pack{Name: "box", Factor: decimal.NewFromInt(12)})
	flour := f.CreateItem("Flour", api.UnitKg)
	_, err := catalog.CreateItem(t.Context(), f.Pool, f.ID, api.ItemInput{Name: "Salt", Unit: api.UnitKg, MinStock: new(decimal.NewFromInt(2))})
	f.RequireNoError(err)
	f.ReceiveFrom("Market", f.GetTime(30, 9), milk, "10", "80")
	f.ReceiveFrom("Farm", f.GetTime(20, 9), milk, "20", "90")
	f.Receive(f.GetTime(20, 9), flour, "34", "50")
	f.Consume(f.GetTime(2, 9), milk, "28")
	f.Consume(f.GetTime(2, 9), flour, "28")

	reorders, err := report.ListReorders(t.Context(), f.Pool, f.Manager)
	f.RequireNoError(err)

	var actual []string
	for _, reorder := range reorders {
		actual = append(actual, reorder.Name+" "+reorder.OrderQty.String())
	}
	if expected := []string{"Milk 12", "Salt 2"}; !slices.Equal(actual, expected) {
		t.Fatalf("orders = %v, expected %v", actual, expected)
	}
	if *reorders[0].SupplierName != "Farm" || reorders[0].LastPrice.String() != "90" {
		t.Errorf("last purchase = %s at %s, expected Farm at 90", *reorders[0].SupplierName, reorders[0].LastPrice)
	}
}

func TestReorderLeavesOutDishesWithACard(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	burger := f.CreateDish("Burger", f.CreateItem("Beef", api.UnitKg), "0.2")
	f.Consume(f.GetTime(2, 9), burger, "5")

	reorders, err := report.ListReorders(t.Context(), f.Pool, f.Manager)
	f.RequireNoError(err)

	testassert.ExpectEqual(t, "reorder count", len(reorders), 0)
}

func TestWriteOffsSumOnlyTheGivenReasons(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	milk := f.CreateItem("Milk", api.UnitL)
	f.Receive(f.GetTime(5, 9), milk, "10", "90")
	for reason, qty := range map[api.ConsumptionReason]string{
		api.ConsumptionReasonSpoilage: "1", api.ConsumptionReasonBreakage: "2", api.ConsumptionReasonStaffMeal: "4",
	} {
		f.Post(f.GetTime(2, 9), api.DocumentInput{
			Type: api.DocumentTypeConsumption, Reason: &reason, StoreFromID: &f.KitchenID, Lines: []api.DocumentLine{testrecords.BuildLine(milk, qty, "0")},
		})
	}

	rows, err := report.ListWriteOffs(t.Context(), f.Pool, f.Manager, api.ReportFilters{}, api.ConsumptionReasonSpoilage, api.ConsumptionReasonBreakage)
	f.RequireNoError(err)

	f.ExpectDecimal("amount", rows[0].Amount, "270")
}

func TestMonthEndLooksOnlyUpToItsDate(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	milk := f.CreateItem("Milk", api.UnitL)
	f.Consume(f.GetTime(10, 9), milk, "2")
	f.Receive(f.GetTime(4, 9), milk, "5", "90")
	for _, daysAgo := range []int{5, 4} {
		for _, documentType := range []api.DocumentType{api.DocumentTypeReceipt, api.DocumentTypeStocktake} {
			f.Save(api.DocumentInput{Type: documentType, Date: openapi.Date{Time: f.GetTime(daysAgo, 0)}})
		}
	}

	actual, err := report.GetMonthEnd(t.Context(), f.Pool, f.Accountant, openapi.Date{Time: f.GetTime(5, 0)})
	f.RequireNoError(err)

	if actual.DraftDocuments != 1 || actual.OpenStocktakes != 1 || len(actual.NegativeBalances) != 1 {
		t.Errorf("checklist = %+v, expected one draft, one count and one negative balance", actual)
	}
}
