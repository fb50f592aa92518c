package report

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
)

// ListWriteOffs returns the Qty and Amount per item of the period's consumption for reasons, the
// largest amount first. principal needs the analytics section.
func ListWriteOffs(ctx context.Context, db database.Querier, principal auth.Principal, filters api.ReportFilters, reasons ...api.ConsumptionReason) ([]api.ReportRow, error) {
	s, err := loadScope(ctx, db, principal, filters)
	if err != nil {
		return nil, err
	}
	arguments := s.getArguments()
	arguments["reasons"] = reasons
	rows, _ := db.Query(ctx, `
		SELECT item_id, -sum(qty), -sum(value) FROM movements
		WHERE `+s.buildMovementCondition()+` AND kind = 'consumption' AND coalesce(reason, 'kitchen_use') = ANY (@reasons)
			AND occurred_at >= @from AND occurred_at < @until
		GROUP BY item_id`, pgx.QueryExecModeCacheDescribe, arguments)
	writeOffs, err := pgx.CollectRows(rows, func(source pgx.CollectableRow) (api.ReportRow, error) {
		var itemID uuid.UUID
		var qty, value decimal.Decimal
		err := source.Scan(&itemID, &qty, &value)
		row := s.createItemRow(itemID)
		row.Qty, row.Amount = &qty, &value
		return row, err
	})
	if err != nil {
		return nil, fmt.Errorf("sum write-offs for reasons %v: %w", reasons, err)
	}
	sortRows(writeOffs, getAmount)
	return writeOffs, nil
}
