package report

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/catalog"
)

// supplierTotal sums the deliveries of one supplier in the period.
type supplierTotal struct {
	qty, amount         decimal.Decimal
	lastQty, lastAmount decimal.Decimal
	documentCount       int
}

func (s *scope) buildPurchaseCondition() string {
	condition := s.buildMovementCondition() + ` AND kind = 'receipt'`
	if s.filters.SupplierID != nil {
		condition += ` AND supplier_id = @supplier_id`
	}
	return condition
}

func (s *scope) fillPurchasesByItem(ctx context.Context, report *api.Report) error {
	suppliers, err := s.fillDeliveries(ctx, report)
	if err != nil {
		return err
	}
	if s.filters.ItemID != nil {
		report.Suppliers = suppliers
	}

	var itemID uuid.UUID
	var qty, value decimal.Decimal
	err = s.forEachRow(ctx, `
		SELECT item_id, sum(qty), coalesce(sum(purchase_amount), 0) FROM movements
		WHERE `+s.buildPurchaseCondition()+` AND occurred_at >= @from AND occurred_at < @until GROUP BY item_id`,
		[]any{&itemID, &qty, &value}, func() {
			row := s.createItemRow(itemID)
			row.Qty, row.Amount, row.Price = new(qty), new(value), computePrice(value, qty)
			row.Share = ComputePercent(value, report.Headline.Value)
			report.Items = append(report.Items, row)
		})
	sortRows(report.Items, getAmount)
	return err
}

func (s *scope) fillPurchasesBySupplier(ctx context.Context, report *api.Report) (err error) {
	report.Items, err = s.fillDeliveries(ctx, report)
	return err
}

// fillDeliveries fills all of a purchase report but its rows, and returns a row per supplier.
// Purchases without a supplier share a row that has no id and no name.
func (s *scope) fillDeliveries(ctx context.Context, report *api.Report) ([]api.ReportRow, error) {
	report.Series = s.period.createSeries()
	totalsBySupplier := map[uuid.UUID]supplierTotal{}
	var overall supplierTotal

	var supplierID uuid.UUID
	var occurredAt time.Time
	var qty, value decimal.Decimal
	err := s.forEachRow(ctx, `
		SELECT supplier_id, occurred_at, sum(qty), coalesce(sum(purchase_amount), 0) FROM movements
		WHERE `+s.buildPurchaseCondition()+` AND occurred_at >= @previous_from AND occurred_at < @until
		GROUP BY occurred_at, document_id, supplier_id ORDER BY occurred_at`,
		[]any{&supplierID, &occurredAt, &qty, &value}, func() {
			if occurredAt.Before(s.period.from) {
				report.Headline.PreviousValue = report.Headline.PreviousValue.Add(value)
				return
			}
			s.period.addToSeries(report.Series, occurredAt.In(s.principal.TimeZone), value)
			totalsBySupplier[supplierID] = totalsBySupplier[supplierID].add(qty, value)
			overall = overall.add(qty, value)
		})
	if err != nil {
		return nil, err
	}
	report.Headline.Value = overall.amount
	report.Totals = s.createPurchaseRow(overall)

	if s.filters.ItemID != nil || s.filters.SupplierID != nil {
		if report.Entries, err = s.listEntries(ctx, s.buildPurchaseCondition(), `purchase_amount`); err != nil {
			return nil, err
		}
	}
	return s.createSupplierRows(ctx, totalsBySupplier, overall.amount)
}

// add must be called in the order of time.
func (total supplierTotal) add(qty, value decimal.Decimal) supplierTotal {
	return supplierTotal{
		qty: total.qty.Add(qty), amount: total.amount.Add(value), lastQty: qty, lastAmount: value, documentCount: total.documentCount + 1,
	}
}

func (s *scope) createPurchaseRow(total supplierTotal) api.ReportRow {
	row := s.createTotals()
	row.Amount, row.DocumentCount = &total.amount, &total.documentCount
	if row.Unit != nil {
		row.Qty, row.Price, row.LastPrice = &total.qty, computePrice(total.amount, total.qty), computePrice(total.lastAmount, total.lastQty)
	}
	return row
}

func (s *scope) createSupplierRows(ctx context.Context, totals map[uuid.UUID]supplierTotal, overallAmount decimal.Decimal) ([]api.ReportRow, error) {
	suppliers, err := catalog.ListAllSuppliers(ctx, s.db, s.principal.FacilityID)
	if err != nil {
		return nil, err
	}
	rows := []api.ReportRow{}
	for _, supplier := range append(suppliers, api.Supplier{}) {
		total, ok := totals[supplier.ID]
		if !ok {
			continue
		}
		row := s.createPurchaseRow(total)
		row.Name, row.Share = supplier.Name, ComputePercent(total.amount, overallAmount)
		if supplier.ID != uuid.Nil {
			row.SupplierID = &supplier.ID
		}
		rows = append(rows, row)
	}
	sortRows(rows, getAmount)
	return rows, nil
}
