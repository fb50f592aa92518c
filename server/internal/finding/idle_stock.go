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
	ReceivedQty     decimal.Decimal
	TargetStoreID   *uuid.UUID
	TargetStoreName string
}

// detectIdleStock works per store. A count's shortage is not an outflow: nobody used the goods.
func detectIdleStock(ctx context.Context, db database.Querier, principal auth.Principal, now time.Time) ([]detection, error) {
	rows, _ := db.Query(ctx, `
		SELECT b.store_id, b.item_id, s.name, b.qty, b.value, idle.occurred_at, since.document_ids, since.received_qty,
			target.id, coalesce(target.name, '')
		FROM stores s JOIN balances b ON b.store_id = s.id AND b.qty > 0
		CROSS JOIN LATERAL (
			SELECT occurred_at FROM movements
			WHERE balance_id = b.id AND (qty < 0 AND kind NOT IN ('count', 'snapshot') OR balance_qty <= qty)
			ORDER BY occurred_at DESC LIMIT 1) idle
		CROSS JOIN LATERAL (
			SELECT array_remove(array_agg(document_id ORDER BY occurred_at DESC), NULL) AS document_ids,
				coalesce(sum(qty) FILTER (WHERE qty > 0 AND kind NOT IN ('count', 'snapshot')), 0) AS received_qty
			FROM movements WHERE balance_id = b.id AND occurred_at >= idle.occurred_at) since
		LEFT JOIN LATERAL (
			SELECT other.id, other.name FROM stores other
			JOIN balances ob ON ob.store_id = other.id AND ob.item_id = b.item_id
			JOIN movements m ON m.balance_id = ob.id AND m.occurred_at > $3 AND m.kind IN ('consumption', 'production_input')
				AND coalesce(m.reason, '') NOT IN ('spoilage', 'breakage')
			WHERE other.location_id = $2 GROUP BY other.id ORDER BY sum(m.qty) LIMIT 1) target ON true
		WHERE s.facility_id = $1 AND s.location_id = $2 AND idle.occurred_at <= $3`,
		principal.FacilityID, principal.LocationID, now.AddDate(0, 0, -idleDayCount))
	balances, err := pgx.CollectRows(rows, pgx.RowToStructByPos[idleBalance])
	if err != nil {
		return nil, fmt.Errorf("find idle stock: %w", err)
	}

	var detections []detection
	for _, balance := range balances {
		detail := createDetail(balance.IdleSince, now)
		detail.Qty, detail.StoreName = &balance.Qty, balance.StoreName
		detail.IdleDayCount = new(max(idleDayCount, int(now.Sub(balance.IdleSince).Hours()/24)))
		detail.TargetStoreID, detail.TargetStoreName = balance.TargetStoreID, balance.TargetStoreName
		suggestion := api.FindingSuggestionViewMovement
		if balance.TargetStoreID != nil {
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
