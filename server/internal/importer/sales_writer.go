package importer

import (
	"context"
	"errors"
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
	"zapas/internal/problem"
	"zapas/internal/recipe"
	"zapas/internal/sales"
)

// salesWriter saves checked sales in one transaction.
type salesWriter struct {
	tx                    pgx.Tx
	principal             auth.Principal
	book                  recipe.Book
	confirmsNegativeStock bool
	// deficits are the unconfirmed ones of all days, so that the manager is asked once.
	deficits deficitList
}

// replaceDays needs dates in ascending order.
func (w *salesWriter) replaceDays(ctx context.Context, dates []time.Time, salesByDate map[time.Time][]sales.Sale) error {
	// The lock comes before the read of stored days, so that concurrent imports of a day replace each other.
	if _, err := ledger.Lock(ctx, w.tx, w.principal.FacilityID); err != nil {
		return err
	}
	storedDays, err := sales.ListStoredDays(ctx, w.tx, w.principal, dates)
	if err != nil {
		return err
	}
	for _, day := range storedDays {
		for _, id := range day.DocumentIDs {
			if _, err := posting.Cancel(ctx, w.tx, w.principal, id, api.PostingRequest{}); err != nil {
				return err
			}
		}
	}
	for _, date := range dates {
		if err := w.saveDay(ctx, date, salesByDate[date]); err != nil {
			return err
		}
	}
	if len(w.deficits) > 0 {
		return posting.ErrNegativeStock.With("deficits", []api.StockDeficit(w.deficits)).With("can_confirm", true)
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

	slices.SortStableFunc(daySales, func(a, b sales.Sale) int { return slices.Compare(a.StoreID[:], b.StoreID[:]) })
	for start := 0; start < len(daySales); {
		end := start + 1
		for end < len(daySales) && *daySales[end].StoreID == *daySales[start].StoreID {
			end++
		}
		if err := w.postConsumption(ctx, daySales[start:end], occurredAt); err != nil {
			return err
		}
		start = end
	}
	return sales.Replace(ctx, w.tx, w.principal, date, date, daySales)
}

// postConsumption takes the sales of one day and store, and fills in their ingredients and document.
func (w *salesWriter) postConsumption(ctx context.Context, storeSales []sales.Sale, occurredAt time.Time) error {
	storeID := *storeSales[0].StoreID
	balances, err := ledger.ListBalances(ctx, w.tx, w.principal.FacilityID, ledger.BalanceFilter{StoreIDs: []uuid.UUID{storeID}, At: &occurredAt})
	if err != nil {
		return err
	}
	prepared := recipe.Quantities{}
	for _, balance := range balances {
		prepared[balance.ItemID] = balance.Qty
	}
	lines, err := w.buildLines(ctx, sales.ExpandIngredients(storeSales, w.book, prepared))
	if err != nil || len(lines) == 0 {
		return err
	}

	draft, err := document.Save(ctx, w.tx, w.principal, uuid.New(), api.DocumentInput{
		Type: api.DocumentTypeConsumption, Reason: new(api.ConsumptionReasonSales), StoreFromID: &storeID,
		Date: openapi.Date{Time: storeSales[0].Date}, OccurredAt: &occurredAt, Lines: lines,
	})
	if err != nil {
		return err
	}
	_, err = posting.Post(ctx, w.tx, w.principal, draft.ID, api.PostingRequest{ConfirmNegativeStock: w.confirmsNegativeStock})
	if w.deficits.collect(err) {
		// Later days must see this one. replaceDays refuses the whole import at its end.
		_, err = posting.Post(ctx, w.tx, w.principal, draft.ID, api.PostingRequest{ConfirmNegativeStock: true})
	}
	for index := range storeSales {
		storeSales[index].DocumentID = &draft.ID
	}
	return err
}

// buildLines returns a line per item, in the order of their names.
func (w *salesWriter) buildLines(ctx context.Context, quantities recipe.Quantities) ([]api.DocumentLine, error) {
	itemIDs := slices.Collect(maps.Keys(quantities))
	rows, _ := w.tx.Query(ctx, `SELECT id FROM items WHERE facility_id = $1 AND id = ANY ($2) ORDER BY name_key`, w.principal.FacilityID, itemIDs)
	lines, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (api.DocumentLine, error) {
		var itemID uuid.UUID
		err := row.Scan(&itemID)
		return api.DocumentLine{ID: uuid.New(), ItemID: &itemID, Qty: quantities[itemID]}, err
	})
	if err != nil {
		return nil, fmt.Errorf("order %d ingredients: %w", len(itemIDs), err)
	}
	return lines, nil
}

// deficitList keeps the largest deficit of each balance over several postings.
type deficitList []api.StockDeficit

// collect returns false, and adds nothing, unless err is a refusal for negative stock.
func (list *deficitList) collect(err error) bool {
	refusal, ok := errors.AsType[*problem.Error](err)
	if !ok || !errors.Is(err, posting.ErrNegativeStock) {
		return false
	}
	deficits, _ := refusal.Params["deficits"].([]api.StockDeficit)
	for _, deficit := range deficits {
		index := slices.IndexFunc(*list, func(known api.StockDeficit) bool {
			return known.StoreID == deficit.StoreID && known.ItemID == deficit.ItemID
		})
		if index < 0 {
			*list = append(*list, deficit)
		} else {
			(*list)[index].DeficitQty = decimal.Max((*list)[index].DeficitQty, deficit.DeficitQty)
		}
	}
	return true
}
