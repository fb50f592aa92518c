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
	"zapas/internal/recipe"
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
	if err := principal.RequireSection(api.SectionAnalytics); err != nil {
		return nil, err
	}
	s, err := loadScope(ctx, db, principal, api.ReportFilters{})
	if err != nil {
		return nil, err
	}
	usages, err := s.loadUsages(ctx, time.Now())
	if err != nil {
		return nil, err
	}
	items, err := catalog.ListAllItems(ctx, db, principal.FacilityID)
	if err != nil {
		return nil, err
	}
	book, err := recipe.LoadBook(ctx, db, principal.FacilityID)
	if err != nil {
		return nil, err
	}

	reorders := []api.ReorderItem{}
	for _, item := range items {
		if _, isProduced := book[item.ID]; !isProduced && !item.IsArchived && needsReorder(item, usages[item.ID]) {
			reorders = append(reorders, buildReorder(item, usages[item.ID]))
		}
	}
	unused := decimal.NewFromInt(leadDayCount)
	slices.SortStableFunc(reorders, func(a, b api.ReorderItem) int {
		return cmp.Or(a.DaysLeft, &unused).Cmp(*cmp.Or(b.DaysLeft, &unused))
	})
	return reorders, s.fillLastPurchases(ctx, reorders)
}

func needsReorder(item api.Item, u usage) bool {
	return item.MinStock != nil && item.MinStock.IsPositive() && u.stockQty.LessThan(*item.MinStock) ||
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
