package finding

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
)

const idleDayCount = 30

type idleBalance struct {
	StoreID, ItemID uuid.UUID
	StoreName       string
	Qty, Value      decimal.Decimal
	// IdleSince is the last outflow, or the inflow that started the present stock.
	IdleSince   time.Time
	DocumentIDs []uuid.UUID
	// ReceivedQty is what arrived after IdleSince.
	ReceivedQty decimal.Decimal
}

type store struct {
	id   uuid.UUID
	name string
}

// detectIdleStock works per store. A count's shortage is not an outflow: nobody used the goods.
func detectIdleStock(ctx context.Context, db database.Querier, principal auth.Principal, now time.Time) ([]detection, error) {
	threshold := now.AddDate(0, 0, -idleDayCount)
	rows, _ := db.Query(ctx, `
		SELECT b.store_id, b.item_id, s.name, b.qty, b.value, idle.occurred_at, since.document_ids, since.received_qty
		FROM stores s JOIN balances b ON b.store_id = s.id AND b.qty > 0
		CROSS JOIN LATERAL (
			SELECT occurred_at FROM movements
			WHERE balance_id = b.id AND (qty < 0 AND kind NOT IN ('count', 'snapshot') OR balance_qty <= qty)
			ORDER BY occurred_at DESC LIMIT 1) idle
		CROSS JOIN LATERAL (
			SELECT array_remove(array_agg(document_id ORDER BY occurred_at DESC, posting_order DESC), NULL) AS document_ids,
				coalesce(sum(qty) FILTER (WHERE qty > 0 AND kind NOT IN ('count', 'snapshot')), 0) AS received_qty
			FROM movements WHERE balance_id = b.id AND occurred_at >= idle.occurred_at) since
		WHERE s.facility_id = $1 AND s.location_id = $2 AND idle.occurred_at <= $3`,
		principal.FacilityID, principal.LocationID, threshold)
	balances, err := pgx.CollectRows(rows, pgx.RowToStructByPos[idleBalance])
	if err != nil {
		return nil, fmt.Errorf("find idle stock: %w", err)
	}
	if len(balances) == 0 {
		return nil, nil
	}
	targetsByItem, err := findUsingStores(ctx, db, principal, threshold)
	if err != nil {
		return nil, err
	}

	var detections []detection
	for _, balance := range balances {
		detail := createDetail(balance.IdleSince, now)
		detail.Qty, detail.StoreName = &balance.Qty, balance.StoreName
		detail.IdleDayCount = new(max(idleDayCount, int(now.Sub(balance.IdleSince).Hours()/24)))
		suggestion := api.FindingSuggestionViewMovement
		if target, isUsed := targetsByItem[balance.ItemID]; isUsed {
			detail.TargetStoreID, detail.TargetStoreName = &target.id, target.name
			suggestion = api.FindingSuggestionDraftTransfer
		}
		detections = append(detections, detection{
			Kind: api.FindingKindIdleStock, ItemID: balance.ItemID, StoreID: &balance.StoreID, Amount: balance.Value,
			Detail: detail, Suggestion: suggestion, DocumentIDs: balance.DocumentIDs,
			EvidenceKey: fmt.Sprint(balance.IdleSince.Unix(), " ", balance.ReceivedQty),
		})
	}
	return detections, nil
}

// findUsingStores returns, by item id, the store of principal's location that used the most of it after since.
func findUsingStores(ctx context.Context, db database.Querier, principal auth.Principal, since time.Time) (map[uuid.UUID]store, error) {
	rows, _ := db.Query(ctx, `
		SELECT DISTINCT ON (m.item_id) m.item_id, s.id, s.name
		FROM (
			SELECT item_id, store_id, sum(qty) AS qty FROM movements
			WHERE facility_id = $1 AND occurred_at > $3 AND kind IN ('consumption', 'production_input')
				AND coalesce(reason, '') NOT IN ('spoilage', 'breakage')
			GROUP BY item_id, store_id) m
		JOIN stores s ON s.id = m.store_id AND s.location_id = $2
		ORDER BY m.item_id, m.qty, s.id`, pgx.QueryExecModeCacheDescribe, principal.FacilityID, principal.LocationID, since)
	storesByItem := map[uuid.UUID]store{}
	var itemID uuid.UUID
	var usingStore store
	_, err := pgx.ForEachRow(rows, []any{&itemID, &usingStore.id, &usingStore.name}, func() error {
		storesByItem[itemID] = usingStore
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("sum use per store since %s: %w", since, err)
	}
	return storesByItem, nil
}
