// Package sales stores daily totals of dishes sold, with their revenue and cost.
package sales

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/live"
	"zapas/internal/recipe"
)

// Sale is one day's total of one dish.
type Sale struct {
	// Date is a calendar day; its time and zone are ignored.
	Date time.Time
	// StoreID is the store that the dish was made from, or nil if that is unknown.
	StoreID      *uuid.UUID
	ItemID       uuid.UUID
	Qty, Revenue decimal.Decimal
	// Cost is stated by an inventory control system. A sale with a DocumentID gets it from the ledger.
	Cost decimal.Decimal
	// DocumentID is the consumption that holds Ingredients. Both are nil for a synced sale.
	DocumentID  *uuid.UUID
	Ingredients recipe.Quantities
}

// Replace makes sales the only sales at principal's location on the days from from to to, inclusive.
// It moves no stock.
func Replace(ctx context.Context, tx database.Querier, principal auth.Principal, from, to time.Time, sales []Sale) error {
	_, err := tx.Exec(ctx, `DELETE FROM sales WHERE facility_id = $1 AND location_id = $2 AND date BETWEEN $3 AND $4`,
		principal.FacilityID, principal.LocationID, from, to)
	if err != nil {
		return fmt.Errorf("delete sales from %s: %w", from.Format(time.DateOnly), err)
	}
	_, err = tx.CopyFrom(ctx, pgx.Identifier{"sales"},
		[]string{"facility_id", "location_id", "date", "store_id", "item_id", "qty", "revenue", "cost", "document_id", "ingredients"},
		pgx.CopyFromSlice(len(sales), func(index int) ([]any, error) {
			s := sales[index]
			return []any{principal.FacilityID, principal.LocationID, s.Date, s.StoreID, s.ItemID, s.Qty, s.Revenue, s.Cost, s.DocumentID, s.Ingredients}, nil
		}))
	if err != nil {
		return fmt.Errorf("insert %d sales: %w", len(sales), err)
	}
	return live.Notify(ctx, tx, live.Event{Resource: "reports", FacilityID: principal.FacilityID, LocationID: principal.LocationID})
}

// ExpandIngredients fills the Ingredients of sales by recipe card, and returns their sum. prepared
// is as in recipe.Book.Expand.
func ExpandIngredients(sales []Sale, book recipe.Book, prepared recipe.Quantities) recipe.Quantities {
	total := recipe.Quantities{}
	for index := range sales {
		sale := &sales[index]
		sale.Ingredients = book.Expand(recipe.Quantities{sale.ItemID: sale.Qty}, prepared)
		for itemID, qty := range sale.Ingredients {
			total[itemID] = total[itemID].Add(qty)
		}
	}
	return total
}

// StoredDay is a day that has sales, with its posted consumptions.
type StoredDay struct {
	Date        time.Time
	DocumentIDs []uuid.UUID
}

// ListStoredDays returns those of dates that have posted sales at principal's location, in date order.
func ListStoredDays(ctx context.Context, db database.Querier, principal auth.Principal, dates []time.Time) ([]StoredDay, error) {
	rows, _ := db.Query(ctx, `
		SELECT date, array_remove(array_agg(DISTINCT document_id), NULL) FROM posted_sales
		WHERE facility_id = $1 AND location_id = $2 AND date = ANY ($3) GROUP BY date ORDER BY date`,
		principal.FacilityID, principal.LocationID, dates)
	days, err := pgx.CollectRows(rows, pgx.RowToStructByPos[StoredDay])
	if err != nil {
		return nil, fmt.Errorf("list days with sales: %w", err)
	}
	return days, nil
}
