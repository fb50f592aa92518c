package finding_test

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/finding"
	"zapas/internal/jobs"
	"zapas/internal/testassert"
	"zapas/internal/testposting"
)

// listFindings returns the open findings of kind by item name.
func listFindings(f testposting.Fixture, kind api.FindingKind) map[string]api.Finding {
	f.T.Helper()
	findings, err := finding.List(f.T.Context(), f.Pool, f.Manager)
	f.RequireNoError(err)
	findingsByName := map[string]api.Finding{}
	for _, found := range findings {
		if found.Kind == kind {
			findingsByName[found.ItemName] = found
		}
	}
	return findingsByName
}

func expectFindings(f testposting.Fixture, kind api.FindingKind, expectedNames ...string) map[string]api.Finding {
	f.T.Helper()
	findings := listFindings(f, kind)
	if actual := slices.Sorted(maps.Keys(findings)); !slices.Equal(actual, expectedNames) {
		f.T.Fatalf("%s findings = %v, expected %v", kind, actual, expectedNames)
	}
	return findings
}

func receiveTwice(f testposting.Fixture, name, secondPrice string) (api.Item, api.Document) {
	item := f.CreateItem(name, api.UnitKg)
	f.Receive(f.GetTime(10, 9), item, "1", "100")
	return item, f.Receive(f.GetTime(5, 9), item, "1", secondPrice)
}

func TestPriceRiseNeedsMoreThan5Percent(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	receiveTwice(f, "At the threshold", "105")
	receiveTwice(f, "Just above", "105.01")
	receiveTwice(f, "Ten percent", "110")

	findings := expectFindings(f, api.FindingKindPriceRise, "Just above", "Ten percent")

	f.ExpectDecimal("percent", findings["Ten percent"].Detail.Percent, "10")
}

func TestAveragePriceIsWeightedOver90Days(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	cod := f.CreateItem("Cod", api.UnitKg)
	f.ReceiveFrom("Harbour", f.GetTime(92, 9), cod, "100", "10")
	f.ReceiveFrom("Market", f.GetTime(88, 9), cod, "9", "100")
	f.ReceiveFrom("Harbour", f.GetTime(20, 9), cod, "1", "200")
	f.ReceiveFrom("Harbour", f.GetTime(10, 9), cod, "5", "0")
	f.ReceiveFrom("Harbour", f.GetTime(2, 9), cod, "4", "121")

	actual := expectFindings(f, api.FindingKindPriceRise, "Cod")["Cod"]

	f.ExpectDecimal("average price", actual.Detail.AveragePrice, "110")
	f.ExpectDecimal("extra cost of the month's 5 kg", &actual.Amount, "55")
	f.ExpectDecimal("Market's price", actual.Detail.CheaperPrice, "100")
}

func TestLineWarningStartsAt5PercentOverTheAverage(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	receiveTwice(f, "Cod", "120")

	prices, err := finding.ListAveragePrices(t.Context(), f.Pool, f.Merchandiser)
	f.RequireNoError(err)

	f.ExpectDecimal("max price", &prices[0].MaxPrice, "115.5")
}

func TestIdleStockNeeds30DaysInStockWithoutOutflow(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	threshold, longAgo := time.Now().AddDate(0, 0, -30), f.GetTime(60, 9)
	before, after := threshold.Add(-time.Hour), threshold.Add(time.Hour)
	receiveItem := func(name string, at time.Time) api.Item {
		item := f.CreateItem(name, api.UnitL)
		f.Receive(at, item, "2", "500")
		return item
	}
	receiveItem("Received before", before)
	receiveItem("Received after", after)
	f.Consume(before, receiveItem("Used before", longAgo), "1")
	f.Consume(after, receiveItem("Used after", longAgo), "1")
	f.Consume(before, receiveItem("Used up", longAgo), "2")
	f.Consume(before, receiveItem("Restocked", longAgo), "2")
	receiveItem("Restocked", after)
	f.Count(after, receiveItem("Counted short", longAgo), "1.9")

	findings := expectFindings(f, api.FindingKindIdleStock, "Counted short", "Received before", "Used before")

	f.ExpectDecimal("amount", new(findings["Used before"].Amount), "500")
}

func TestIdleStockSuggestsTheStoreThatUsesIt(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	oil := f.CreateItem("Truffle oil", api.UnitL)
	f.Receive(f.GetTime(50, 9), oil, "3", "3600")
	transfer := f.Transfer(f.GetTime(41, 0), oil, "1.5")
	f.Consume(f.GetTime(3, 9), oil, "0.1")

	actual := expectFindings(f, api.FindingKindIdleStock, "Truffle oil")["Truffle oil"]

	if *actual.StoreID != f.BarID || *actual.Detail.TargetStoreID != f.KitchenID || actual.Suggestion != api.FindingSuggestionDraftTransfer {
		t.Errorf("finding = %+v, expected a transfer from the bar to the kitchen", actual)
	}
	if *actual.Detail.IdleDayCount != 41 || actual.Documents[0].ID != transfer.ID {
		t.Errorf("finding = %+v, expected 41 days since the transfer", actual)
	}
}

// sellTenKilograms gives each named item a norm of 10 kg at 100, which the sales have written off.
func sellTenKilograms(f testposting.Fixture, names ...string) (items []api.Item) {
	var rows []string
	for _, name := range names {
		item := f.CreateItem(name, api.UnitKg)
		f.Receive(f.GetTime(20, 9), item, "50", "100")
		items, rows = append(items, item), append(rows, f.CreateDish("Dish of "+name, item, "0.2").Name+";50;9000")
	}
	f.ImportSales(3, rows...)
	return items
}

func TestMismatchNeedsMoreThan10PercentEitherWay(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	items := sellTenKilograms(f, "Over at", "Over above", "Under at", "Under above", "Shortage", "Last week")
	f.Consume(f.GetTime(2, 9), items[0], "1")
	f.Consume(f.GetTime(2, 9), items[1], "1.001")
	f.Count(f.GetTime(2, 8), items[2], "41")
	f.Count(f.GetTime(2, 8), items[3], "41.001")
	f.Count(f.GetTime(2, 8), items[4], "38.2")
	f.Consume(f.GetTime(7, 23), items[5], "5")

	findings := expectFindings(f, api.FindingKindWriteoffMismatch, "Over above", "Shortage", "Under above")

	f.ExpectDecimal("percent", findings["Shortage"].Detail.Percent, "18")
	f.ExpectDecimal("amount", new(findings["Shortage"].Amount), "180")
}

func TestItemInNoCardHasNoNorm(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	sellTenKilograms(f, "Butter")
	napkins := f.CreateItem("Napkins", api.UnitPcs)
	f.Receive(f.GetTime(5, 9), napkins, "100", "1")

	f.Consume(f.GetTime(2, 9), napkins, "50")

	expectFindings(f, api.FindingKindWriteoffMismatch)
}

func TestProducedPreparationIsNotCountedTwice(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	bones := f.CreateItem("Bones", api.UnitKg)
	broth := f.CreateDish("Broth", bones, "0.5")
	f.CreateDish("Soup", broth, "1")
	f.Receive(f.GetTime(20, 9), bones, "50", "100")
	f.Produce(f.GetTime(4, 9), broth, "10")

	f.ImportSales(3, "Soup;16;8000")

	expectFindings(f, api.FindingKindWriteoffMismatch)
	f.ExpectDecimal("bones used", f.ComputeReport(api.ReportKindStockBalance, api.ReportFilters{ItemID: &bones.ID}).Totals.OutQty, "8")
}

func TestEstimatedVarianceRaisesNoFinding(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	items := sellTenKilograms(f, "During trading", "Before opening")

	f.Count(f.GetTime(3, 15), items[0], "30")
	f.Count(f.GetTime(3, 8), items[1], "30")

	expectFindings(f, api.FindingKindWriteoffMismatch, "Before opening")
}

func TestOpeningBalanceIsNotASurplus(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	butter := f.CreateItem("Butter", api.UnitKg)
	f.CreateDish("Cake", butter, "0.2")
	f.Count(f.GetTime(4, 8), butter, "50")

	f.ImportSales(3, "Cake;50;9000")

	expectFindings(f, api.FindingKindWriteoffMismatch)
}

func TestFindingsAreSortedByMoney(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	receiveTwice(f, "Cheap", "110")
	receiveTwice(f, "Expensive", "900")
	f.Receive(f.GetTime(40, 9), f.CreateItem("Idle", api.UnitKg), "1", "300")

	findings, err := finding.List(t.Context(), f.Pool, f.Manager)
	f.RequireNoError(err)

	if len(findings) != 3 || !slices.IsSortedFunc(findings, func(a, b api.Finding) int { return b.Amount.Cmp(a.Amount) }) {
		t.Errorf("findings = %+v, expected 3 with the largest amount first", findings)
	}
}

func TestFindingResolvesWhenItsConditionEnds(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	_, receipt := receiveTwice(f, "Cod", "110")
	expectFindings(f, api.FindingKindPriceRise, "Cod")

	f.Cancel(receipt.ID)

	expectFindings(f, api.FindingKindPriceRise)
}

func TestDismissedFindingReturnsOnlyOnNewEvidence(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	cod, _ := receiveTwice(f, "Cod", "150")
	f.RequireNoError(finding.SetDismissal(t.Context(), f.Pool, f.Manager, listFindings(f, api.FindingKindPriceRise)["Cod"].ID, true))

	f.Receive(f.GetTime(4, 9), cod, "1", "150")
	expectFindings(f, api.FindingKindPriceRise)

	f.Receive(f.GetTime(3, 9), cod, "1", "170")
	expectFindings(f, api.FindingKindPriceRise, "Cod")
}

func TestStoredListDoesNotComputeFindings(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	receiveTwice(f, "Cod", "110")
	expectFindings(f, api.FindingKindPriceRise, "Cod")
	receiveTwice(f, "Eel", "110")

	findings, err := finding.ListStored(t.Context(), f.Pool, f.Manager)
	f.RequireNoError(err)

	testassert.ExpectEqual(t, "finding count", len(findings), 1)
}

func TestResolvedFindingReopensWhenItsConditionReturns(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	cod, _ := receiveTwice(f, "Cod", "110")
	expectFindings(f, api.FindingKindPriceRise, "Cod")
	cheaper := f.Receive(f.GetTime(4, 9), cod, "1", "90")
	expectFindings(f, api.FindingKindPriceRise)

	f.Cancel(cheaper.ID)

	expectFindings(f, api.FindingKindPriceRise, "Cod")
}

func TestRefreshLeavesAnUnchangedFindingUnwritten(t *testing.T) {
	t.Parallel()
	f := testposting.Create(t)
	receiveTwice(f, "Cod", "110")
	now := time.Now()
	refreshFindings := func() (transactionID string) {
		f.RequireNoError(finding.Refresh(t.Context(), f.Pool, f.ID, now))
		f.RequireNoError(f.Pool.QueryRow(t.Context(), `SELECT xmin::text FROM findings`).Scan(&transactionID))
		return transactionID
	}
	expected := refreshFindings()

	testassert.ExpectEqual(t, "writing transaction", refreshFindings(), expected)
}

func TestJobsComputeFindings(t *testing.T) {
	t.Parallel()
	for name, kind := range map[string]*jobs.Kind{"after posting": jobs.RefreshFindings, "nightly": jobs.RefreshFindingsNightly} {
		t.Run(name, func(t *testing.T) {
			f := testposting.Create(t)
			cod, _ := receiveTwice(f, "Cod", "110")

			f.RequireNoError(kind.RunPending(t.Context(), jobs.Resources{Pool: f.Pool}))

			var itemID uuid.UUID
			var amount decimal.Decimal
			f.RequireNoError(f.Pool.QueryRow(t.Context(), `SELECT item_id, amount FROM findings`).Scan(&itemID, &amount))
			if itemID != cod.ID || amount.String() != "20" {
				t.Errorf("finding = %s for %s, expected 20 for %s", amount, itemID, cod.ID)
			}
		})
	}
}
