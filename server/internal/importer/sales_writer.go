package importer

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/document"
	"zapas/internal/ledger"
	"zapas/internal/posting"
	"zapas/internal/recipe"
	"zapas/internal/sales"
)

// salesWriter saves checked sales in one transaction. It drafts every day's consumption and then
// posts them together.
type salesWriter struct {
	tx        pgx.Tx
	principal auth.Principal
	book      recipe.Book
	draftIDs  []uuid.UUID
	// withdrawals holds what the drafts take, which the ledger does not show yet.
	withdrawals map[ledger.Key][]withdrawal
}

type withdrawal struct {
	occurredAt time.Time
	qty        decimal.Decimal
}

// replaceDays needs dates in ascending order.
func (w *salesWriter) replaceDays(ctx context.Context, dates []time.Time, salesByDate map[time.Time][]sales.Sale, confirmsNegativeStock bool) error {
	// The lock comes before the read of stored days, so that concurrent imports of a day replace each other.
	if _, err := ledger.Lock(ctx, w.tx, w.principal.FacilityID); err != nil {
		return err
	}
	storedDays, err := sales.ListStoredDays(ctx, w.tx, w.principal, dates)
	if err != nil {
		return err
	}
	var replacedIDs []uuid.UUID
	for _, day := range storedDays {
		replacedIDs = append(replacedIDs, day.DocumentIDs...)
	}
	if err := posting.ChangeStates(ctx, w.tx, w.principal, replacedIDs, api.DocumentStateCancelled, confirmsNegativeStock); err != nil {
		return err
	}

	for _, date := range dates {
		if err := w.saveDay(ctx, date, salesByDate[date]); err != nil {
			return err
		}
	}
	if err := posting.ChangeStates(ctx, w.tx, w.principal, w.draftIDs, api.DocumentStatePosted, confirmsNegativeStock); err != nil {
		return err
	}

	first, last := dates[0], dates[len(dates)-1]
	if err := sales.RefreshCosts(ctx, w.tx, w.principal, first, last); err != nil {
		return err
	}
	return audit.Record(ctx, w.tx, w.principal, "sales.imported", w.principal.LocationID, audit.Details{
		"from": first.Format(time.DateOnly), "to": last.Format(time.DateOnly), "replaced_day_count": len(storedDays),
	})
}

func (w *salesWriter) saveDay(ctx context.Context, date time.Time, daySales []sales.Sale) error {
	// Sales are booked at closing time, but within their own day and not in the future.
	var occurredAt time.Time
	err := w.tx.QueryRow(ctx, `
		SELECT least(($2::date + CASE WHEN closes_at > opens_at THEN closes_at ELSE '23:59:59' END) AT TIME ZONE timezone, clock_timestamp())
		FROM facilities WHERE id = $1`, w.principal.FacilityID, date).Scan(&occurredAt)
	if err != nil {
		return fmt.Errorf("read closing time of %s: %w", date.Format(time.DateOnly), err)
	}

	salesByStore := map[uuid.UUID][]sales.Sale{}
	for _, sale := range daySales {
		salesByStore[*sale.StoreID] = append(salesByStore[*sale.StoreID], sale)
	}
	var expanded []sales.Sale
	for storeID, storeSales := range salesByStore {
		if err := w.draftConsumption(ctx, storeID, storeSales, occurredAt); err != nil {
			return err
		}
		expanded = append(expanded, storeSales...)
	}
	return sales.Replace(ctx, w.tx, w.principal, date, date, expanded)
}

// draftConsumption takes the sales of one day and store, and fills in their ingredients and document.
func (w *salesWriter) draftConsumption(ctx context.Context, storeID uuid.UUID, storeSales []sales.Sale, occurredAt time.Time) error {
	prepared, err := w.loadPrepared(ctx, storeID, occurredAt)
	if err != nil {
		return err
	}
	quantities := sales.ExpandIngredients(storeSales, w.book, prepared)
	if len(quantities) == 0 {
		return nil
	}
	lines, err := w.buildLines(ctx, quantities)
	if err != nil {
		return err
	}
	draft, err := document.Save(ctx, w.tx, w.principal, uuid.New(), api.DocumentInput{
		Type: api.DocumentTypeConsumption, Reason: new(api.ConsumptionReasonSales), StoreFromID: &storeID,
		Date: openapi.Date{Time: storeSales[0].Date}, OccurredAt: &occurredAt, Lines: lines,
	})
	if err != nil {
		return err
	}

	w.draftIDs = append(w.draftIDs, draft.ID)
	for itemID, qty := range quantities {
		key := ledger.Key{StoreID: storeID, ItemID: itemID}
		w.withdrawals[key] = append(w.withdrawals[key], withdrawal{occurredAt, qty})
	}
	for index := range storeSales {
		storeSales[index].DocumentID = &draft.ID
	}
	return nil
}

// loadPrepared returns the store's stock of items with a recipe card at occurredAt, less what the
// drafts take after the item's last count.
func (w *salesWriter) loadPrepared(ctx context.Context, storeID uuid.UUID, occurredAt time.Time) (recipe.Quantities, error) {
	rows, _ := w.tx.Query(ctx, `
		SELECT b.item_id, m.balance_qty,
			(SELECT max(occurred_at) FROM movements WHERE balance_id = b.id AND occurred_at <= $4 AND kind = 'count')
		FROM balances b, LATERAL (
			SELECT balance_qty FROM movements WHERE balance_id = b.id AND occurred_at <= $4
			ORDER BY occurred_at DESC, posting_order DESC, line_index DESC LIMIT 1) m
		WHERE b.facility_id = $1 AND b.store_id = $2 AND b.item_id = ANY ($3)`,
		w.principal.FacilityID, storeID, slices.Collect(maps.Keys(w.book)), occurredAt)

	prepared := recipe.Quantities{}
	var itemID uuid.UUID
	var qty decimal.Decimal
	var countedAt *time.Time
	_, err := pgx.ForEachRow(rows, []any{&itemID, &qty, &countedAt}, func() error {
		for _, taken := range w.withdrawals[ledger.Key{StoreID: storeID, ItemID: itemID}] {
			if countedAt == nil || !taken.occurredAt.Before(*countedAt) {
				qty = qty.Sub(taken.qty)
			}
		}
		prepared[itemID] = qty
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("read prepared stock of store %s: %w", storeID, err)
	}
	return prepared, nil
}

// buildLines returns a line per item, in the order of their names.
func (w *salesWriter) buildLines(ctx context.Context, quantities recipe.Quantities) ([]api.DocumentLine, error) {
	rows, _ := w.tx.Query(ctx, `SELECT id FROM items WHERE facility_id = $1 AND id = ANY ($2) ORDER BY name_key`,
		w.principal.FacilityID, slices.Collect(maps.Keys(quantities)))
	lines, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (api.DocumentLine, error) {
		var itemID uuid.UUID
		err := row.Scan(&itemID)
		return api.DocumentLine{ID: uuid.New(), ItemID: &itemID, Qty: quantities[itemID]}, err
	})
	if err != nil {
		return nil, fmt.Errorf("order %d ingredients: %w", len(quantities), err)
	}
	return lines, nil
}
