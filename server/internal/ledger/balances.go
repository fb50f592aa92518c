package ledger

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/database"
)

// BalanceFilter selects balances. A zero field does not restrict.
type BalanceFilter struct {
	LocationID uuid.UUID
	StoreIDs   []uuid.UUID
	ItemID     *uuid.UUID
	ItemIDs    []uuid.UUID
	// At counts only the movements up to and including this instant.
	At *time.Time
	// IsNegative keeps only balances below zero. ListTurnovers ignores it.
	IsNegative bool
	// After and Limit select a page in the order of store id and item id.
	After Key
	Limit int
}

// buildQuery returns a query of the selected rows of balances, in key order, and its arguments.
// Each combination of filters has its own text, and so its own plan.
func (filter BalanceFilter) buildQuery(facilityID uuid.UUID) (string, pgx.NamedArgs) {
	arguments := pgx.NamedArgs{
		"facility_id": facilityID, "location_id": filter.LocationID, "store_ids": filter.StoreIDs,
		"item_id": filter.ItemID, "item_ids": filter.ItemIDs, "after_store_id": filter.After.StoreID, "after_item_id": filter.After.ItemID,
	}
	stores := `SELECT id FROM stores WHERE facility_id = @facility_id`
	if filter.LocationID != uuid.Nil {
		stores += ` AND location_id = @location_id`
	}
	if filter.StoreIDs != nil {
		stores += ` AND id = ANY (@store_ids)`
	}
	query := `SELECT * FROM balances WHERE store_id = ANY (ARRAY(` + stores + `))`
	if filter.ItemID != nil {
		query += ` AND item_id = @item_id`
	}
	if filter.ItemIDs != nil {
		query += ` AND item_id = ANY (@item_ids)`
	}
	if filter.After != (Key{}) {
		query += ` AND (store_id, item_id) > (@after_store_id, @after_item_id)`
	}
	return query + ` ORDER BY store_id, item_id`, arguments
}

// buildBalanceQuery returns a query of the fields of api.StockBalance, and its arguments.
func (filter BalanceFilter) buildBalanceQuery(facilityID uuid.UUID) (string, pgx.NamedArgs) {
	source, arguments := filter.buildQuery(facilityID)
	if filter.At != nil {
		arguments["at"] = filter.At
		source = `
			SELECT b.store_id, b.item_id, m.balance_qty AS qty, m.balance_value AS value, m.last_cost
			FROM (` + source + `) b, LATERAL (
				SELECT balance_qty, balance_value, last_cost FROM movements WHERE balance_id = b.id AND occurred_at <= @at
				ORDER BY ` + reverseLedgerOrder + ` LIMIT 1) m`
	}
	if filter.IsNegative {
		source = `SELECT * FROM (` + source + `) b WHERE qty < 0`
	}
	arguments["limit"] = filter.Limit
	return `
		SELECT store_id, item_id, qty, coalesce(round(value / nullif(qty, 0), 4), last_cost, 0), value,
			qty <> 0 AND value = 0 AND last_cost IS NULL
		FROM (` + source + `) s ORDER BY store_id, item_id LIMIT nullif(@limit, 0)`, arguments
}

// ListBalances returns the balances that filter selects, in the order of store id and item id.
// An item that ran out has a zero row, whose AvgCost is its last cost.
func ListBalances(ctx context.Context, querier database.Querier, facilityID uuid.UUID, filter BalanceFilter) ([]api.StockBalance, error) {
	query, arguments := filter.buildBalanceQuery(facilityID)
	rows, _ := querier.Query(ctx, query, arguments)
	balances := []api.StockBalance{}
	var row api.StockBalance
	_, err := pgx.ForEachRow(rows, []any{&row.StoreID, &row.ItemID, &row.Qty, &row.AvgCost, &row.StockValue, &row.HasNoCost}, func() error {
		balances = append(balances, row)
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("list balances of facility %s: %w", facilityID, err)
	}
	return balances, nil
}

// Turnover is one balance over a period: opening + in − out = closing.
// OutValue includes cost corrections.
type Turnover struct {
	Key
	OpeningQty, OpeningValue decimal.Decimal
	InQty, InValue           decimal.Decimal
	OutQty, OutValue         decimal.Decimal
	ClosingQty, ClosingValue decimal.Decimal
}

// ListTurnovers covers the period [from, until) for the balances that had a
// movement before until. It reads two movements per balance, whatever the
// period's length, and ignores filter.At and filter.Limit.
func ListTurnovers(ctx context.Context, querier database.Querier, facilityID uuid.UUID, filter BalanceFilter, from, until time.Time) ([]Turnover, error) {
	source, arguments := filter.buildQuery(facilityID)
	arguments["from"], arguments["until"] = from, until
	const columns = `balance_qty, balance_value, total_in_qty, total_in_value`
	rows, _ := querier.Query(ctx, `
		SELECT b.store_id, b.item_id, coalesce(o.balance_qty, 0), coalesce(o.balance_value, 0),
			c.total_in_qty - coalesce(o.total_in_qty, 0), c.total_in_value - coalesce(o.total_in_value, 0),
			c.balance_qty, c.balance_value
		FROM (`+source+`) b
		CROSS JOIN LATERAL (SELECT `+columns+` FROM movements WHERE balance_id = b.id AND occurred_at < @until
			ORDER BY `+reverseLedgerOrder+` LIMIT 1) c
		LEFT JOIN LATERAL (SELECT `+columns+` FROM movements WHERE balance_id = b.id AND occurred_at < @from
			ORDER BY `+reverseLedgerOrder+` LIMIT 1) o ON true`, arguments)

	var turnovers []Turnover
	var row Turnover
	_, err := pgx.ForEachRow(rows, []any{
		&row.StoreID, &row.ItemID, &row.OpeningQty, &row.OpeningValue, &row.InQty, &row.InValue, &row.ClosingQty, &row.ClosingValue,
	}, func() error {
		row.OutQty = row.OpeningQty.Add(row.InQty).Sub(row.ClosingQty)
		row.OutValue = row.OpeningValue.Add(row.InValue).Sub(row.ClosingValue)
		turnovers = append(turnovers, row)
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("list turnovers of facility %s: %w", facilityID, err)
	}
	return turnovers, nil
}
