package report

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/calendar"
	"zapas/internal/catalog"
	"zapas/internal/database"
	"zapas/internal/document"
)

// scope is the filters of one report, resolved against the catalogue.
type scope struct {
	db        database.Querier
	principal auth.Principal
	filters   api.ReportFilters
	period    period
	storeIDs  []uuid.UUID
	// items holds the items that the filters select.
	items map[uuid.UUID]itemLabel
}

type itemLabel struct {
	name string
	unit api.Unit
}

// loadScope returns problem.ErrForbidden unless principal has the analytics section.
func loadScope(ctx context.Context, db database.Querier, principal auth.Principal, filters api.ReportFilters) (*scope, error) {
	if err := principal.RequireSection(api.SectionAnalytics); err != nil {
		return nil, err
	}
	resolved, err := resolvePeriod(filters, principal.TimeZone)
	if err != nil {
		return nil, err
	}
	filters.From, filters.To = new(calendar.GetDate(resolved.from)), new(calendar.GetDate(resolved.getLastDay()))
	s := &scope{db: db, principal: principal, filters: filters, period: resolved}
	if err := s.resolveAliases(ctx); err != nil {
		return nil, err
	}

	err = db.QueryRow(ctx, `
		SELECT ARRAY(SELECT id FROM stores WHERE facility_id = $1 AND location_id = $2 AND id = coalesce($3, id))`,
		principal.FacilityID, principal.LocationID, filters.StoreID).Scan(&s.storeIDs)
	if err != nil {
		return nil, fmt.Errorf("list stores of location %s: %w", principal.LocationID, err)
	}
	if filters.StoreID != nil && len(s.storeIDs) == 0 {
		return nil, document.ErrUnknownStore.With("store_id", filters.StoreID)
	}
	return s, s.loadItems(ctx)
}

// resolveAliases replaces the ids that a phone chose offline, and refuses unknown ones.
func (s *scope) resolveAliases(ctx context.Context) error {
	if id := s.filters.ItemID; id != nil {
		items, err := catalog.ResolveItems(ctx, s.db, s.principal.FacilityID, []uuid.UUID{*id})
		if err != nil {
			return err
		}
		item, err := items.Get(*id)
		if err != nil {
			return err
		}
		s.filters.ItemID = &item.ID
	}
	if id := s.filters.SupplierID; id != nil {
		supplier, err := catalog.FindSupplier(ctx, s.db, s.principal.FacilityID, *id)
		if err != nil {
			return err
		}
		if supplier == nil {
			return catalog.ErrUnknownSupplier.With("supplier_id", id)
		}
		s.filters.SupplierID = &supplier.ID
	}
	return nil
}

func (s *scope) loadItems(ctx context.Context) error {
	query := `SELECT id, name, unit FROM items WHERE facility_id = @facility_id`
	if s.filters.ItemID != nil {
		query += ` AND id = @item_id`
	}
	if s.filters.Category != nil {
		query += ` AND lower(category) = lower(@category)`
	}
	if s.filters.SupplierID != nil {
		query += ` AND id IN (
			SELECT item_id FROM movements WHERE facility_id = @facility_id AND kind = 'receipt' AND supplier_id = @supplier_id)`
	}
	rows, _ := s.db.Query(ctx, query, s.getArguments())

	items := map[uuid.UUID]itemLabel{}
	var id uuid.UUID
	var name, unit string
	_, err := pgx.ForEachRow(rows, []any{&id, &name, &unit}, func() error {
		items[id] = itemLabel{name, api.Unit(unit)}
		return nil
	})
	if err != nil {
		return fmt.Errorf("list items of the report: %w", err)
	}
	s.items = items
	return nil
}

func (s *scope) hasItemRestriction() bool {
	return s.filters.ItemID != nil || s.filters.Category != nil || s.filters.SupplierID != nil
}

// getArguments returns the values of all named parameters that this package's queries use.
func (s *scope) getArguments() pgx.NamedArgs {
	arguments := pgx.NamedArgs{
		"facility_id": s.principal.FacilityID, "location_id": s.principal.LocationID, "store_ids": s.storeIDs,
		"item_id": s.filters.ItemID, "supplier_id": s.filters.SupplierID, "category": s.filters.Category,
		"from": s.period.from, "until": s.period.until, "previous_from": s.period.getPrevious().from,
	}
	if s.hasItemRestriction() {
		arguments["item_ids"] = slices.AppendSeq([]uuid.UUID{}, maps.Keys(s.items))
	}
	return arguments
}

func (s *scope) buildItemCondition() string {
	if s.hasItemRestriction() {
		return ` AND item_id = ANY (@item_ids)`
	}
	return ""
}

// buildMovementCondition selects the movements of the scope's stores and items, at any time.
func (s *scope) buildMovementCondition() string {
	return `facility_id = @facility_id AND store_id = ANY (@store_ids)` + s.buildItemCondition()
}

// forEachRow plans query for its actual arguments: a plan cached for a week would be wrong for a year.
func (s *scope) forEachRow(ctx context.Context, query string, targets []any, visit func()) error {
	rows, _ := s.db.Query(ctx, query, pgx.QueryExecModeCacheDescribe, s.getArguments())
	_, err := pgx.ForEachRow(rows, targets, func() error {
		visit()
		return nil
	})
	if err != nil {
		return fmt.Errorf("read report rows: %w", err)
	}
	return nil
}

func (s *scope) createItemRow(itemID uuid.UUID) api.ReportRow {
	label := s.items[itemID]
	return api.ReportRow{ItemID: &itemID, Name: label.name, Unit: &label.unit}
}

// createTotals returns empty totals, which have a unit in a report on one item.
func (s *scope) createTotals() api.ReportRow {
	if s.filters.ItemID == nil || len(s.items) == 0 {
		return api.ReportRow{}
	}
	return s.createItemRow(*s.filters.ItemID)
}
