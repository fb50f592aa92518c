package assistant

import (
	"cmp"
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/ledger"
	"zapas/internal/report"
)

func getStockValue(balance api.StockBalance) *decimal.Decimal { return &balance.StockValue }

// answerBalance gives quantities to every employee, as the Stock screen does, and money only with analytics.
func (t *tools) answerBalance(ctx context.Context) (answer, error) {
	s := t.newSelection(defaultDayCount)
	s.filters.SupplierID = nil
	data := t.describe(s)
	filter := ledger.BalanceFilter{LocationID: t.principal.LocationID, ItemID: s.filters.ItemID}
	if day := s.period.To; day.Before(t.today) {
		filter.At = new(time.Date(day.Year(), day.Month(), day.Day()+1, 0, 0, 0, -int(time.Microsecond), t.principal.TimeZone))
		data["Day"] = t.format("date", day)
	}
	everywhere, err := ledger.ListBalances(ctx, t.db, t.principal.FacilityID, filter)
	if err != nil {
		return answer{}, err
	}
	everywhere = slices.DeleteFunc(everywhere, func(balance api.StockBalance) bool { return balance.Qty.IsZero() || !s.includes(balance.ItemID) })
	balances := slices.DeleteFunc(slices.Clone(everywhere), func(balance api.StockBalance) bool {
		return s.filters.StoreID != nil && balance.StoreID != *s.filters.StoreID
	})
	if t.principal.HasSection(api.SectionAnalytics) && len(balances) > 0 {
		data["Value"] = t.formatMoney(sumValues(balances, getStockValue))
	}

	var result answer
	if s.filters.ItemID != nil {
		result = t.describeItemBalance(t.index.ItemsByID[*s.filters.ItemID], balances, everywhere, data)
	} else {
		result = t.describeBalances(balances, data)
	}
	return t.withReport(result, api.ReportKindStockBalance, s.filters), nil
}

func (t *tools) describeItemBalance(item api.Item, balances, everywhere []api.StockBalance, data values) answer {
	data["Figure"] = t.formatQty(sumValues(balances, func(balance api.StockBalance) *decimal.Decimal { return &balance.Qty }), item.Unit)
	if len(everywhere) == 1 && len(balances) == 1 {
		data["Store"] = t.getStoreName(&balances[0].StoreID)
		return t.formatAnswer("balance.item", data)
	}
	result := t.formatAnswer("balance.item", data)
	result.details.Rows = listRows(everywhere, func(balance api.StockBalance) api.AssistantRow {
		return api.AssistantRow{Label: t.getStoreName(&balance.StoreID), Value: t.formatQty(balance.Qty, item.Unit)}
	})
	return result
}

func (t *tools) describeBalances(balances []api.StockBalance, data values) answer {
	totalsByItem := map[uuid.UUID]api.StockBalance{}
	for _, balance := range balances {
		total := totalsByItem[balance.ItemID]
		totalsByItem[balance.ItemID] = api.StockBalance{ItemID: balance.ItemID, Qty: total.Qty.Add(balance.Qty), StockValue: total.StockValue.Add(balance.StockValue)}
	}
	totals := slices.SortedFunc(maps.Values(totalsByItem), func(a, b api.StockBalance) int {
		return cmp.Or(b.StockValue.Cmp(a.StockValue), cmp.Compare(t.index.ItemsByID[a.ItemID].Name, t.index.ItemsByID[b.ItemID].Name))
	})
	if t.plan.HasAspect("least") {
		slices.Reverse(totals)
	}
	data["Count"], data["Figure"] = len(totals), data["Value"]
	result := t.formatAnswer("balance.list", data)
	result.details.Rows = listRows(totals, func(total api.StockBalance) api.AssistantRow {
		item := t.index.ItemsByID[total.ItemID]
		return api.AssistantRow{Label: item.Name, Value: t.formatQty(total.Qty, item.Unit)}
	})
	return result
}

func (t *tools) answerMovement(ctx context.Context) (answer, error) {
	choices := t.narrowToClosestItem()
	s := t.newSelection(defaultDayCount)
	describeMovement := t.describeMovement
	if t.plan.HasAspect("write_off") && !t.plan.HasAspect("use") {
		describeMovement = t.describeWriteOffs
	}
	result, err := describeMovement(ctx, s)
	result.details.Choices = choices
	return t.withReport(result, api.ReportKindProductMovement, s.filters), err
}

func (t *tools) describeMovement(ctx context.Context, s selection) (answer, error) {
	movement, err := t.computeReport(ctx, api.ReportKindProductMovement, s)
	if err != nil {
		return answer{}, err
	}
	data := t.describe(s)
	if s.filters.ItemID != nil {
		return t.describeItemMovement(movement, data), nil
	}
	rows := movement.Items
	if t.plan.HasAspect("days_left") {
		rows = slices.DeleteFunc(rows, func(row api.ReportRow) bool { return row.DaysLeft == nil })
		sortRows(rows, true, func(row api.ReportRow) *decimal.Decimal { return row.DaysLeft })
		data["Count"] = len(rows)
		result := t.formatAnswer("movement.days_list", data)
		result.details.Rows = listRows(rows, func(row api.ReportRow) api.AssistantRow {
			return api.AssistantRow{Label: row.Name, Caption: t.formatQty(*row.ClosingQty, *row.Unit), Value: t.formatDays(row.DaysLeft)}
		})
		return result, nil
	}
	data["Figure"] = t.formatMoney(sumValues(rows, func(row api.ReportRow) *decimal.Decimal { return row.OutValue }))
	data["In"] = t.formatMoney(sumValues(rows, func(row api.ReportRow) *decimal.Decimal { return row.InValue }))
	result := t.formatAnswer("movement.list", data)
	result.details.Rows = listRows(rows, func(row api.ReportRow) api.AssistantRow {
		return api.AssistantRow{Label: row.Name, Caption: t.formatQty(*row.OutQty, *row.Unit), Value: t.formatRowMoney(*row.OutValue)}
	})
	return result, nil
}

func (t *tools) describeItemMovement(movement api.Report, data values) answer {
	totals, unit := movement.Totals, t.index.ItemsByID[*movement.Filters.ItemID].Unit
	if totals.Unit == nil {
		return t.formatAnswer("movement.none", data)
	}
	data["In"], data["Closing"], data["Figure"] = t.formatQty(*totals.InQty, unit), t.formatQty(*totals.ClosingQty, unit), t.formatQty(*totals.OutQty, unit)
	if t.plan.HasAspect("days_left") {
		data["Figure"] = t.formatDays(totals.DaysLeft)
		return t.formatAnswer("movement.days", data)
	}

	type outflow struct {
		cause string
		qty   decimal.Decimal
	}
	var outflows []outflow
	for _, entry := range movement.Entries {
		if !entry.Qty.IsNegative() {
			continue
		}
		cause := t.format("cause", values{"Cause": *cmp.Or(entry.Reason, &entry.Kind)})
		index := slices.IndexFunc(outflows, func(current outflow) bool { return current.cause == cause })
		if index < 0 {
			index, outflows = len(outflows), append(outflows, outflow{cause: cause})
		}
		outflows[index].qty = outflows[index].qty.Sub(*entry.Qty)
	}
	sortRows(outflows, false, func(current outflow) *decimal.Decimal { return &current.qty })
	result := t.formatAnswer("movement.item", data)
	result.details.Rows = listRows(outflows, func(current outflow) api.AssistantRow {
		return api.AssistantRow{Label: current.cause, Value: t.formatQty(current.qty, unit)}
	})
	return result
}

// formatDays returns "" for nil.
func (t *tools) formatDays(dayCount *decimal.Decimal) string {
	if dayCount == nil {
		return ""
	}
	return t.format("days", int(dayCount.Round(0).IntPart()))
}

// describeWriteOffs covers the reason that the question names, or else every reason but sales.
func (t *tools) describeWriteOffs(ctx context.Context, s selection) (answer, error) {
	data := t.describe(s)
	reasons := []api.ConsumptionReason{api.ConsumptionReasonKitchenUse, api.ConsumptionReasonSpoilage, api.ConsumptionReasonStaffMeal, api.ConsumptionReasonBreakage}
	if t.plan.Reason != "" {
		reasons, data["Cause"] = []api.ConsumptionReason{t.plan.Reason}, string(t.plan.Reason)
	}
	rows, err := report.ListWriteOffs(ctx, t.db, t.principal, s.filters, reasons...)
	rows = s.selectRows(rows)
	data["Figure"] = t.formatMoney(sumValues(rows, getAmount))
	if s.filters.ItemID != nil && len(rows) == 1 {
		data["Qty"], rows = t.formatQty(*rows[0].Qty, *rows[0].Unit), nil
	}
	result := t.formatAnswer("movement.write_offs", data)
	result.details.Rows = listRows(rows, t.toAmountRow)
	return result, err
}
