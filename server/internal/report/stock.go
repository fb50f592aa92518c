package report

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/ledger"
)

// fillStockBalance has a row for each item that had stock or moved in the period.
func (s *scope) fillStockBalance(ctx context.Context, report *api.Report) error {
	filter := ledger.BalanceFilter{StoreIDs: s.storeIDs, ItemID: s.filters.ItemID}
	turnovers, err := ledger.ListTurnovers(ctx, s.db, s.principal.FacilityID, filter, s.period.from, s.period.until)
	if err != nil {
		return err
	}
	turnoversByItem := make(map[uuid.UUID]*ledger.Turnover, len(s.items))
	for index := range turnovers {
		turnover := &turnovers[index]
		if _, isSelected := s.items[turnover.ItemID]; !isSelected || isEmpty(turnover) {
			continue
		}
		if sum := turnoversByItem[turnover.ItemID]; sum != nil {
			addQuantities(sum, turnover)
			addValues(sum, turnover)
		} else {
			turnoversByItem[turnover.ItemID] = turnover
		}
	}

	var total ledger.Turnover
	report.Totals = s.createTotals()
	for itemID, turnover := range turnoversByItem {
		report.Items = append(report.Items, addTurnoverColumns(s.createItemRow(itemID), turnover))
		addValues(&total, turnover)
		if report.Totals.Unit != nil {
			addQuantities(&total, turnover)
		}
	}
	sortRows(report.Items, func(row *api.ReportRow) *decimal.Decimal { return row.ClosingValue })
	report.Totals = addTurnoverColumns(report.Totals, &total)
	report.Headline.Value, report.Headline.PreviousValue = total.ClosingValue, total.OpeningValue
	if report.Totals.Unit == nil {
		return nil
	}
	return s.fillItemHistory(ctx, report)
}

// fillProductMovement is the balance sheet with days of stock left, which are as of now.
func (s *scope) fillProductMovement(ctx context.Context, report *api.Report) error {
	if err := s.fillStockBalance(ctx, report); err != nil {
		return err
	}
	usages, err := s.loadUsages(ctx, time.Now())
	if err != nil {
		return err
	}
	for index := range report.Items {
		report.Items[index].DaysLeft = usages[*report.Items[index].ItemID].computeDaysLeft()
	}
	sortRows(report.Items, func(row *api.ReportRow) *decimal.Decimal { return row.OutValue })
	if totals := &report.Totals; totals.Unit != nil {
		totals.DaysLeft = usages[*totals.ItemID].computeDaysLeft()
		report.Headline.Value, report.Headline.PreviousValue = *totals.ClosingQty, *totals.OpeningQty
	}
	return nil
}

// fillItemHistory adds one item's documents and its quantity at the end of each step.
func (s *scope) fillItemHistory(ctx context.Context, report *api.Report) (err error) {
	condition := `balance_id = ANY (ARRAY(SELECT id FROM balances WHERE ` + s.buildMovementCondition() + `))`
	if report.Entries, err = s.listEntries(ctx, condition, `value + cost_correction`); err != nil {
		return err
	}
	report.Series = s.period.createSeries()
	for _, entry := range report.Entries {
		s.period.addToSeries(report.Series, entry.OccurredAt.In(s.principal.TimeZone), *entry.Qty)
	}
	qty := *report.Totals.OpeningQty
	for index := range report.Series {
		qty = qty.Add(report.Series[index].Value)
		report.Series[index].Value = qty
	}
	return nil
}

func isEmpty(t *ledger.Turnover) bool {
	return t.OpeningQty.IsZero() && t.InQty.IsZero() && t.OutQty.IsZero() && t.OutValue.IsZero()
}

func addQuantities(sum, t *ledger.Turnover) {
	sum.OpeningQty, sum.InQty = sum.OpeningQty.Add(t.OpeningQty), sum.InQty.Add(t.InQty)
	sum.OutQty, sum.ClosingQty = sum.OutQty.Add(t.OutQty), sum.ClosingQty.Add(t.ClosingQty)
}

func addValues(sum, t *ledger.Turnover) {
	sum.OpeningValue, sum.InValue = sum.OpeningValue.Add(t.OpeningValue), sum.InValue.Add(t.InValue)
	sum.OutValue, sum.ClosingValue = sum.OutValue.Add(t.OutValue), sum.ClosingValue.Add(t.ClosingValue)
}

// addTurnoverColumns leaves out the quantities of a row without a unit.
func addTurnoverColumns(row api.ReportRow, t *ledger.Turnover) api.ReportRow {
	row.OpeningValue, row.InValue, row.OutValue, row.ClosingValue = &t.OpeningValue, &t.InValue, &t.OutValue, &t.ClosingValue
	if row.Unit != nil {
		row.OpeningQty, row.InQty, row.OutQty, row.ClosingQty = &t.OpeningQty, &t.InQty, &t.OutQty, &t.ClosingQty
	}
	return row
}
