package report

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"
)

// usageDayCount is whole weeks, so that every weekday weighs the same.
const usageDayCount = 14

// usage is an item's stock now and what was used of it over the last dayCount days.
type usage struct {
	stockQty, usedQty decimal.Decimal
	dayCount          int64
}

// loadUsages covers every item that has a balance. A transfer is use only from a selected store.
func (s *scope) loadUsages(ctx context.Context, now time.Time) (map[uuid.UUID]usage, error) {
	arguments := s.getArguments()
	arguments["since"] = now.AddDate(0, 0, -usageDayCount)
	arguments["kinds"] = []string{"consumption", "production_input", "trim_loss"}
	if s.filters.StoreID != nil {
		arguments["kinds"] = []string{"consumption", "production_input", "trim_loss", "transfer_out"}
	}
	// first_at is set for an item that had no stock when the window began.
	rows, _ := s.db.Query(ctx, `
		SELECT item_id, b.qty, coalesce(m.used_qty, 0), CASE WHEN b.qty <= m.qty THEN m.first_at END
		FROM (SELECT item_id, sum(qty) AS qty FROM balances WHERE `+s.buildMovementCondition()+` GROUP BY item_id) b
		LEFT JOIN (
			SELECT item_id, sum(qty) AS qty, -sum(qty) FILTER (WHERE kind = ANY (@kinds)) AS used_qty, min(occurred_at) AS first_at
			FROM movements WHERE `+s.buildMovementCondition()+` AND occurred_at >= @since GROUP BY item_id
		) m USING (item_id)`, pgx.QueryExecModeCacheDescribe, arguments)

	usages := make(map[uuid.UUID]usage, len(s.items))
	var itemID uuid.UUID
	var row usage
	var firstAt *time.Time
	_, err := pgx.ForEachRow(rows, []any{&itemID, &row.stockQty, &row.usedQty, &firstAt}, func() error {
		row.dayCount = usageDayCount
		if firstAt != nil {
			row.dayCount = max(1, int64(math.Round(now.Sub(*firstAt).Hours()/24)))
		}
		usages[itemID] = row
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("read recent use: %w", err)
	}
	return usages, nil
}

// computeDaysLeft returns nil for an item that is not being used.
func (u usage) computeDaysLeft() *decimal.Decimal {
	if !u.usedQty.IsPositive() {
		return nil
	}
	if !u.stockQty.IsPositive() {
		return new(decimal.Zero)
	}
	return new(u.stockQty.Mul(decimal.NewFromInt(u.dayCount)).DivRound(u.usedQty, 1))
}

// projectUse returns the quantity that dayCount more days take at the same rate.
func (u usage) projectUse(dayCount int64) decimal.Decimal {
	if !u.usedQty.IsPositive() {
		return decimal.Zero
	}
	return u.usedQty.Mul(decimal.NewFromInt(dayCount)).Div(decimal.NewFromInt(u.dayCount))
}
