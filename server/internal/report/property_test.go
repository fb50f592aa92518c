package report_test

import (
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/testposting"
)

const (
	historyDayCount = 20
	operationCount  = 50
	periodCount     = 12
)

// postRandomHistory posts in no order of time, so that backdating and negative stock occur.
func postRandomHistory(f testposting.Fixture, random *rand.Rand) []api.Item {
	items := []api.Item{f.CreateItem("Beef", api.UnitKg), f.CreateItem("Milk", api.UnitL)}
	dish := f.CreateDish("Burger", items[0], "0.2")
	for range operationCount {
		at, item := f.GetTime(1+random.IntN(historyDayCount), random.IntN(24)), items[random.IntN(len(items))]
		qty := decimal.New(1+random.Int64N(9000), -3).String()
		var posted api.Document
		switch random.IntN(7) {
		case 0, 1, 2:
			posted = f.ReceiveFrom(fmt.Sprint("Supplier ", random.IntN(3)), at, item, qty, decimal.New(1+random.Int64N(99999), -2).String())
		case 3:
			posted = f.Consume(at, item, qty)
		case 4:
			posted = f.Transfer(at, item, qty)
		case 5:
			posted = f.Count(at, item, qty)
		default:
			posted = f.Produce(at, dish, qty)
		}
		if random.IntN(8) == 0 {
			f.Cancel(posted.ID)
		}
	}
	return append(items, dish)
}

// sumMovements adds up the ledger's rows, where reports read its running balances.
func sumMovements(f testposting.Fixture, storeID, itemID *uuid.UUID, condition string, from, until time.Time) (qty, value string) {
	f.RequireNoError(f.Pool.QueryRow(f.T.Context(), `
		SELECT coalesce(sum(qty), 0)::text, coalesce(sum(value + CASE WHEN $5 THEN cost_correction ELSE 0 END), 0)::text FROM movements
		WHERE store_id = coalesce($1, store_id) AND item_id = coalesce($2, item_id) AND occurred_at >= $3 AND occurred_at < $4 AND `+condition,
		storeID, itemID, from, until, from.IsZero()).Scan(&qty, &value))
	return qty, value
}

func TestBalanceSheetAddsUpAndEqualsTheLedger(t *testing.T) {
	t.Parallel()
	for seed := range uint64(3) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			t.Parallel()
			f, random := testposting.Create(t), rand.New(rand.NewPCG(seed, 0))
			items := postRandomHistory(f, random)

			for range periodCount {
				firstDaysAgo := 1 + random.IntN(historyDayCount)
				lastDaysAgo := random.IntN(firstDaysAgo + 1)
				from, until := f.GetTime(firstDaysAgo, 0), f.GetTime(lastDaysAgo-1, 0)
				filters := createFilters(from, f.GetTime(lastDaysAgo, 0))
				filters.StoreID = []*uuid.UUID{nil, &f.KitchenID, &f.BarID}[random.IntN(3)]

				sheet := f.ComputeReport(api.ReportKindStockBalance, filters)
				for _, row := range append(sheet.Items, sheet.Totals) {
					checkRow(f, row, filters.StoreID, from, until)
				}
				checkPurchases(f, filters, from, until)
				filters.ItemID = &items[random.IntN(len(items))].ID
				checkItemMovement(f, filters, until)
			}
		})
	}
}

func checkRow(f testposting.Fixture, row api.ReportRow, storeID *uuid.UUID, from, until time.Time) {
	openingQty, openingValue := sumMovements(f, storeID, row.ItemID, "true", time.Time{}, from)
	inQty, inValue := sumMovements(f, storeID, row.ItemID, "qty > 0", from, until)
	closingQty, closingValue := sumMovements(f, storeID, row.ItemID, "true", time.Time{}, until)

	f.ExpectDecimal("opening value", row.OpeningValue, openingValue)
	f.ExpectDecimal("value in", row.InValue, inValue)
	f.ExpectDecimal("closing value", row.ClosingValue, closingValue)
	f.ExpectDecimal("opening + in − out, in money", new(row.OpeningValue.Add(*row.InValue).Sub(*row.OutValue)), closingValue)
	if row.ItemID != nil {
		f.ExpectDecimal("opening qty", row.OpeningQty, openingQty)
		f.ExpectDecimal("qty in", row.InQty, inQty)
		f.ExpectDecimal("closing qty", row.ClosingQty, closingQty)
		f.ExpectDecimal("opening + in − out", new(row.OpeningQty.Add(*row.InQty).Sub(*row.OutQty)), closingQty)
	}
}

// checkPurchases compares the total, the rows and the chart of each report on purchases with the receipts.
func checkPurchases(f testposting.Fixture, filters api.ReportFilters, from, until time.Time) {
	_, expected := sumMovements(f, filters.StoreID, nil, "kind = 'receipt'", from, until)
	filters.Basis = new(api.AbcBasisPurchases)
	for _, kind := range []api.ReportKind{api.ReportKindPurchasesByItem, api.ReportKindPurchasesBySupplier, api.ReportKindAbc} {
		actual := f.ComputeReport(kind, filters)
		var rowSum, chartSum decimal.Decimal
		for _, row := range actual.Items {
			rowSum = rowSum.Add(*row.Amount)
		}
		for _, point := range actual.Series {
			chartSum = chartSum.Add(point.Value)
		}
		f.ExpectDecimal(string(kind)+" total", actual.Totals.Amount, expected)
		f.ExpectDecimal(string(kind)+" rows", &rowSum, expected)
		f.ExpectDecimal(string(kind)+" chart", &chartSum, expected)
	}
}

func checkItemMovement(f testposting.Fixture, filters api.ReportFilters, until time.Time) {
	closingQty, closingValue := sumMovements(f, filters.StoreID, filters.ItemID, "true", time.Time{}, until)
	actual := f.ComputeReport(api.ReportKindProductMovement, filters)
	value := *actual.Totals.OpeningValue
	for _, entry := range actual.Entries {
		value = value.Add(entry.Amount)
	}
	f.ExpectDecimal("headline", &actual.Headline.Value, closingQty)
	f.ExpectDecimal("last chart point", &actual.Series[len(actual.Series)-1].Value, closingQty)
	f.ExpectDecimal("opening value + documents", &value, closingValue)
}
