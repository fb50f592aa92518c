package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/dev/demo/restaurant"
	"zapas/internal/finding"
	"zapas/internal/recipe"
	"zapas/internal/sales"
)

// The step needs the history, which has posted the consumptions of these sales.
func init() {
	registerStep(step{name: "sales", order: 25, run: func(ctx context.Context, environment Environment, facility Facility) error {
		if facility.HasInventoryConnection {
			return nil
		}
		seeded, err := ensureRestaurant(ctx, environment, facility)
		if err != nil {
			return err
		}
		if err := pgx.BeginFunc(ctx, environment.Pool, func(tx pgx.Tx) error { return seedSales(ctx, tx, seeded) }); err != nil {
			return err
		}
		return finding.Refresh(ctx, environment.Pool, facility.ID, time.Now())
	}})
}

func seedSales(ctx context.Context, tx pgx.Tx, seeded *restaurant.Restaurant) error {
	manager, days := seeded.Manager, seeded.Days[:restaurant.HistoryDayCount]
	book, err := recipe.LoadBook(ctx, tx, manager.FacilityID)
	if err != nil {
		return err
	}
	type consumption struct {
		ID, StoreID uuid.UUID
		Date        time.Time
		Quantities  recipe.Quantities
	}
	rows, _ := tx.Query(ctx, `
		SELECT id, store_from_id, date, (SELECT json_object_agg(item_id, qty) FROM document_lines WHERE document_id = d.id)
		FROM documents d WHERE location_id = $1 AND reason = 'sales' AND state = 'posted'`, manager.LocationID)
	consumptions, err := pgx.CollectRows(rows, pgx.RowToStructByPos[consumption])
	if err != nil {
		return fmt.Errorf("list consumptions of sales: %w", err)
	}
	plannedByDate := map[string][]restaurant.Sale{}
	for _, day := range days {
		plannedByDate[day.Date.Format(time.DateOnly)] = day.Sales
	}

	var all []sales.Sale
	for _, c := range consumptions {
		var storeSales []sales.Sale
		for _, planned := range plannedByDate[c.Date.Format(time.DateOnly)] {
			if planned.StoreID == c.StoreID {
				storeSales = append(storeSales, sales.Sale{
					Date: c.Date, StoreID: &c.StoreID, ItemID: planned.ItemID, Qty: planned.Qty, Revenue: planned.Revenue, DocumentID: &c.ID,
				})
			}
		}
		sales.ExpandIngredients(storeSales, book, c.Quantities)
		all = append(all, storeSales...)
	}
	from, to := days[0].Date, days[len(days)-1].Date
	if err := sales.Replace(ctx, tx, manager, from, to, all); err != nil {
		return err
	}
	return sales.RefreshCosts(ctx, tx, manager, from, to)
}
