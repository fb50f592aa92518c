package report

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/sales"
)

// buildSalesCondition selects the scope's sales on any day. A sale without a store belongs to the whole location.
func (s *scope) buildSalesCondition() string {
	condition := `facility_id = @facility_id AND location_id = @location_id` + s.buildItemCondition()
	if s.filters.StoreID != nil {
		condition += ` AND store_id = ANY (@store_ids)`
	}
	return condition
}

func (s *scope) fillSales(ctx context.Context, report *api.Report) error {
	if err := s.fillSalesFigures(ctx, report, api.AbcBasisRevenue); err != nil || s.filters.ItemID == nil {
		return err
	}
	rows, _ := s.db.Query(ctx, `
		SELECT s.document_id, d.type, coalesce(d.number, '') AS number, 'sale' AS kind, '' AS counterpart,
			coalesce(d.occurred_at, (s.date + time '12:00') AT TIME ZONE f.timezone) AS occurred_at,
			coalesce(store.name, '') AS store_name, s.qty, s.revenue AS amount
		FROM (SELECT * FROM posted_sales WHERE `+s.buildSalesCondition()+` AND date >= @from AND date < @until) s
		JOIN facilities f ON f.id = s.facility_id
		LEFT JOIN documents d ON d.id = s.document_id
		LEFT JOIN stores store ON store.id = s.store_id
		ORDER BY s.date DESC, store.name`, s.getArguments())
	var err error
	if report.Entries, err = pgx.CollectRows(rows, pgx.RowToStructByNameLax[api.ReportEntry]); err != nil {
		return fmt.Errorf("list days of the sales report: %w", err)
	}
	return nil
}

// fillSalesFigures uses basis, revenue or margin, for the headline, the chart and each row's amount.
func (s *scope) fillSalesFigures(ctx context.Context, report *api.Report, basis api.AbcBasis) error {
	if err := sales.RefreshCosts(ctx, s.db, s.principal, s.period.getPrevious().from, s.period.getLastDay()); err != nil {
		return err
	}
	amountExpression := `revenue`
	if basis == api.AbcBasisMargin {
		amountExpression = `revenue - cost`
	}

	report.Series = s.period.createSeries()
	var date time.Time
	var value decimal.Decimal
	err := s.forEachRow(ctx, `
		SELECT date, sum(`+amountExpression+`) FROM posted_sales
		WHERE `+s.buildSalesCondition()+` AND date >= @previous_from AND date < @until GROUP BY date`,
		[]any{&date, &value}, func() {
			if date.Before(s.filters.From.Time) {
				report.Headline.PreviousValue = report.Headline.PreviousValue.Add(value)
				return
			}
			report.Headline.Value = report.Headline.Value.Add(value)
			s.period.addToSeries(report.Series, date, value)
		})
	if err != nil {
		return err
	}

	var itemID uuid.UUID
	var qty, revenue, cost, totalQty, totalRevenue, totalCost decimal.Decimal
	err = s.forEachRow(ctx, `
		SELECT item_id, sum(qty), sum(revenue), sum(cost) FROM posted_sales
		WHERE `+s.buildSalesCondition()+` AND date >= @from AND date < @until GROUP BY item_id`,
		[]any{&itemID, &qty, &revenue, &cost}, func() {
			row := addSalesColumns(s.createItemRow(itemID), qty, revenue, cost, basis)
			row.Share = ComputePercent(*row.Amount, report.Headline.Value)
			report.Items = append(report.Items, row)
			totalQty, totalRevenue, totalCost = totalQty.Add(qty), totalRevenue.Add(revenue), totalCost.Add(cost)
		})
	report.Totals = addSalesColumns(s.createTotals(), totalQty, totalRevenue, totalCost, basis)
	sortRows(report.Items, getAmount)
	return err
}

func addSalesColumns(row api.ReportRow, qty, revenue, cost decimal.Decimal, basis api.AbcBasis) api.ReportRow {
	row.Revenue, row.Cost, row.Margin, row.FoodCostPercent = &revenue, &cost, new(revenue.Sub(cost)), ComputePercent(cost, revenue)
	row.Amount = row.Revenue
	if basis == api.AbcBasisMargin {
		row.Amount = row.Margin
	}
	if row.Unit != nil {
		row.Qty = &qty
	}
	return row
}
