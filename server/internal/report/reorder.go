package report

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/catalog"
	"zapas/internal/database"
)

const (
	// leadDayCount is how soon an item must run out to be listed.
	leadDayCount = 3
	// coverDayCount is the days of use that an order covers, on top of the minimum stock.
	coverDayCount = 7
)

// ListReorders returns the purchased items at principal's location that are below their minimum
// stock or run out within three days, the most urgent first. principal needs the analytics section.
func ListReorders(ctx context.Context, db database.Querier, principal auth.Principal) ([]api.ReorderItem, error) {
	s, err := loadScope(ctx, db, principal, api.ReportFilters{})
	if err != nil {
		return nil, err
	}
	usages, err := s.loadUsages(ctx, time.Now())
	if err != nil {
		return nil, err
	}
	itemIDs, err := s.listLowItemIDs(ctx, usages)
	if err != nil {
		return nil, err
	}
	items, err := catalog.ResolveItems(ctx, db, principal.FacilityID, itemIDs)
	if err != nil {
		return nil, err
	}

	reorders := make([]api.ReorderItem, len(itemIDs))
	for index, id := range itemIDs {
		reorders[index] = buildReorder(items[id], usages[id])
	}
	unusedDaysLeft := decimal.NewFromInt(leadDayCount)
	slices.SortStableFunc(reorders, func(a, b api.ReorderItem) int {
		return cmp.Or(a.DaysLeft, &unusedDaysLeft).Cmp(*cmp.Or(b.DaysLeft, &unusedDaysLeft))
	})
	return reorders, s.fillLastPurchases(ctx, reorders)
}

// listLowItemIDs returns the items without a recipe card that need an order, in the order of their names.
func (s *scope) listLowItemIDs(ctx context.Context, usages map[uuid.UUID]usage) (itemIDs []uuid.UUID, err error) {
	var id uuid.UUID
	var minStock decimal.Decimal
	err = s.forEachRow(ctx, `
		SELECT id, coalesce(min_stock, 0) FROM items i
		WHERE facility_id = @facility_id AND NOT is_archived
			AND NOT EXISTS (SELECT FROM recipe_cards WHERE facility_id = @facility_id AND dish_item_id = i.id AND status = 'active')
		ORDER BY name_key, id`, []any{&id, &minStock}, func() {
		if needsReorder(minStock, usages[id]) {
			itemIDs = append(itemIDs, id)
		}
	})
	return itemIDs, err
}

func needsReorder(minStock decimal.Decimal, u usage) bool {
	return minStock.IsPositive() && u.stockQty.LessThan(minStock) ||
		u.usedQty.IsPositive() && u.stockQty.LessThan(u.projectUse(leadDayCount))
}

// buildReorder rounds the order up to the item's first pack, to a piece, or to 0.1 kg or l.
func buildReorder(item api.Item, u usage) api.ReorderItem {
	reorder := api.ReorderItem{
		ItemID: item.ID, Name: item.Name, Unit: item.Unit, Qty: u.stockQty, MinStock: item.MinStock, DaysLeft: u.computeDaysLeft(),
	}
	missingQty := u.projectUse(coverDayCount).Add(*cmp.Or(item.MinStock, &decimal.Zero)).Sub(decimal.Max(u.stockQty, decimal.Zero))
	switch {
	case len(item.Packs) > 0:
		pack := item.Packs[0]
		reorder.PackName, reorder.PackCount = &pack.Name, new(missingQty.Div(pack.Factor).Ceil())
		reorder.OrderQty = reorder.PackCount.Mul(pack.Factor)
	case item.Unit == api.UnitPcs:
		reorder.OrderQty = missingQty.Ceil()
	default:
		reorder.OrderQty = missingQty.RoundCeil(1)
	}
	return reorder
}

func (s *scope) fillLastPurchases(ctx context.Context, reorders []api.ReorderItem) error {
	itemIDs := make([]uuid.UUID, len(reorders))
	for index, reorder := range reorders {
		itemIDs[index] = reorder.ItemID
	}
	rows, _ := s.db.Query(ctx, `
		SELECT i.position - 1, m.supplier_id, supplier.name, round(m.purchase_amount / nullif(m.qty, 0), 4)
		FROM unnest($3::uuid[]) WITH ORDINALITY i (id, position)
		CROSS JOIN LATERAL (
			SELECT supplier_id, qty, purchase_amount FROM movements
			WHERE facility_id = $1 AND item_id = i.id AND kind = 'receipt' AND store_id = ANY ($2) AND purchase_amount > 0
			ORDER BY occurred_at DESC LIMIT 1) m
		LEFT JOIN suppliers supplier ON supplier.id = m.supplier_id`, s.principal.FacilityID, s.storeIDs, itemIDs)
	var index int
	var last api.ReorderItem
	_, err := pgx.ForEachRow(rows, []any{&index, &last.SupplierID, &last.SupplierName, &last.LastPrice}, func() error {
		reorders[index].SupplierID, reorders[index].SupplierName, reorders[index].LastPrice = last.SupplierID, last.SupplierName, last.LastPrice
		return nil
	})
	if err != nil {
		return fmt.Errorf("read last purchases of %d items: %w", len(itemIDs), err)
	}
	return nil
}
