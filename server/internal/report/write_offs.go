package report

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
)

// ListWriteOffs returns the Qty and Amount per item of the period's consumption for reasons, the
// largest amount first. principal needs the analytics section.
func ListWriteOffs(ctx context.Context, db database.Querier, principal auth.Principal, filters api.ReportFilters, reasons ...api.ConsumptionReason) ([]api.ReportRow, error) {
	if err := principal.RequireSection(api.SectionAnalytics); err != nil {
		return nil, err
	}
	s, err := loadScope(ctx, db, principal, filters)
	if err != nil {
		return nil, err
	}
	var rows []api.ReportRow
	var itemID uuid.UUID
	var qty, value decimal.Decimal
	var reason api.ConsumptionReason
	indexesByItem := map[uuid.UUID]int{}
	err = s.forEachRow(ctx, `
		SELECT item_id, coalesce(reason, 'kitchen_use'), -sum(qty), -sum(value) FROM movements
		WHERE `+s.buildMovementCondition()+` AND kind = 'consumption' AND occurred_at >= @from AND occurred_at < @until GROUP BY 1, 2`,
		[]any{&itemID, &reason, &qty, &value}, func() {
			if !slices.Contains(reasons, reason) {
				return
			}
			if _, ok := indexesByItem[itemID]; !ok {
				row := s.createItemRow(itemID)
				row.Qty, row.Amount = new(decimal.Zero), new(decimal.Zero)
				indexesByItem[itemID], rows = len(rows), append(rows, row)
			}
			row := rows[indexesByItem[itemID]]
			*row.Qty, *row.Amount = row.Qty.Add(qty), row.Amount.Add(value)
		})
	sortRows(rows, getAmount)
	return rows, err
}
