package catalog

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/database"
	"zapas/internal/live"
	"zapas/internal/problem"
)

// Errors of item operations.
var (
	ErrUnknownItem = problem.Invalid("unknown_item", "item_id is not an item of the facility")
	ErrItemExists  = problem.Conflict("item_exists", "another item has this name and unit")
	ErrUnitInUse   = problem.Conflict("unit_in_use", "unit cannot change after the item is used in a document or recipe card")
)

const (
	itemColumns = `id, name, unit, category, packs, nutrition, unit_weight, min_stock, marked, is_archived, external_id`
	selectItems = `SELECT ` + itemColumns + ` FROM items WHERE facility_id = $1`
)

// Items maps a requested id, which can be an alias, to its item.
type Items map[uuid.UUID]api.Item

// Get returns ErrUnknownItem if id is not in items.
func (items Items) Get(id uuid.UUID) (api.Item, error) {
	item, ok := items[id]
	if !ok {
		return item, ErrUnknownItem.With("item_id", id)
	}
	return item, nil
}

// ListItems returns a page of the facility's items in name order, archived ones included.
func ListItems(ctx context.Context, db database.Querier, facilityID uuid.UUID, cursor *string, limit *int) (api.ItemList, error) {
	getID := func(item api.Item) uuid.UUID { return item.ID }
	items, nextCursor, err := listPage(ctx, db, "items", itemColumns, getID, facilityID, cursor, limit)
	return api.ItemList{Items: items, NextCursor: nextCursor}, err
}

// ListAllItems returns the facility's items in name order, archived ones included.
func ListAllItems(ctx context.Context, db database.Querier, facilityID uuid.UUID) ([]api.Item, error) {
	rows, _ := db.Query(ctx, selectItems+` ORDER BY name_key, id`, facilityID)
	items, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.Item])
	if err != nil {
		return nil, fmt.Errorf("list items: %w", err)
	}
	return items, nil
}

// ResolveItems returns the items of ids, following aliases. An unknown id is absent from the result.
func ResolveItems(ctx context.Context, db database.Querier, facilityID uuid.UUID, ids []uuid.UUID) (Items, error) {
	batch := &pgx.Batch{}
	items := QueueResolveItems(batch, facilityID, ids)
	if err := db.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("resolve items: %w", err)
	}
	return items, nil
}

// QueueResolveItems is ResolveItems as a statement of batch. The result is filled when batch runs.
func QueueResolveItems(batch *pgx.Batch, facilityID uuid.UUID, ids []uuid.UUID) Items {
	items := make(Items, len(ids))
	// LIMIT keeps the subquery a primary key lookup per id, whatever the table statistics say.
	batch.Queue(`
		SELECT requested_id, `+itemColumns+` FROM unnest($2::uuid[]) requested_id,
		LATERAL (SELECT * FROM items WHERE id = `+followAlias("requested_id")+` LIMIT 1) item
		WHERE facility_id = $1`, facilityID, ids,
	).Query(func(rows pgx.Rows) error {
		resolved, err := pgx.CollectRows(rows, pgx.RowToStructByName[struct {
			RequestedID uuid.UUID
			api.Item
		}])
		for _, row := range resolved {
			items[row.RequestedID] = row.Item
		}
		return err
	})
	return items
}

// CreateItem returns the item with input's id, or with its name and unit, and creates it only if
// there is none. input.ID is valid for the result from then on. An archived match is restored.
func CreateItem(ctx context.Context, tx database.Querier, facilityID uuid.UUID, input api.ItemInput) (api.Item, error) {
	item, err := buildItem(getOrCreateID(input.ID), input)
	if err != nil {
		return item, err
	}
	nameKey := GetNameKey(item.Name)
	if err := lockName(ctx, tx, facilityID, nameKey); err != nil {
		return item, err
	}
	if existing, err := findItem(ctx, tx, facilityID, item.ID); err != nil || existing != nil {
		return getValue(existing), err
	}
	existing, err := findRecord[api.Item](ctx, tx, selectItems+` AND name_key = $2 AND unit = $3 ORDER BY is_archived`,
		facilityID, nameKey, item.Unit)
	if err != nil {
		return item, fmt.Errorf("find item %q: %w", item.Name, err)
	}
	if existing != nil {
		existing.IsArchived = false
		if existing.ExternalID == nil {
			existing.Packs = mergePacks(existing.Packs, item.Packs)
		}
		item = *existing
	}
	if err := writeItem(ctx, tx, facilityID, item); err != nil {
		return item, err
	}
	return item, addAlias(ctx, tx, facilityID, input.ID, item.ID)
}

// UpdateItem replaces the editable fields of the item id. Documents keep the pack factors that they used.
func UpdateItem(ctx context.Context, tx database.Querier, facilityID, id uuid.UUID, input api.ItemInput) (api.Item, error) {
	existing, err := findItem(ctx, tx, facilityID, id)
	if err != nil {
		return api.Item{}, err
	}
	if existing == nil {
		return api.Item{}, problem.ErrNotFound
	}
	item, err := buildItem(existing.ID, input)
	if err != nil {
		return item, err
	}
	item.ExternalID = existing.ExternalID
	if item.ExternalID != nil && !haveSameOwnedFields(item, *existing) {
		return item, ErrExternallyOwned
	}
	if item.Unit != existing.Unit {
		if err := checkItemUnused(ctx, tx, facilityID, item.ID); err != nil {
			return item, err
		}
	}
	return item, writeItem(ctx, tx, facilityID, item)
}

func findItem(ctx context.Context, db database.Querier, facilityID, id uuid.UUID) (*api.Item, error) {
	item, err := findRecord[api.Item](ctx, db, selectItems+` AND id = `+followAlias("$2"), facilityID, id)
	if err != nil {
		return nil, fmt.Errorf("find item %s: %w", id, err)
	}
	return item, nil
}

func buildItem(id uuid.UUID, input api.ItemInput) (api.Item, error) {
	item := api.Item{
		ID:         id,
		Name:       cleanText(input.Name),
		Unit:       input.Unit,
		Category:   cleanText(input.Category),
		Packs:      []api.Pack{},
		Nutrition:  getValue(input.Nutrition),
		UnitWeight: input.UnitWeight,
		MinStock:   input.MinStock,
		Marked:     input.Marked,
		IsArchived: input.IsArchived,
	}
	if item.Name == "" {
		return item, problem.InvalidField("name", "required")
	}
	for _, pack := range input.Packs {
		pack.Name = cleanText(pack.Name)
		if pack.Name == "" || !pack.Factor.IsPositive() || !amount.IsInRange(&pack.Factor) {
			return item, problem.InvalidField("packs", "range")
		}
		if hasPack(item.Packs, pack.Name) {
			return item, problem.InvalidField("packs", "unique")
		}
		item.Packs = append(item.Packs, pack)
	}
	if !amount.IsInRange(item.MinStock) {
		return item, problem.InvalidField("min_stock", "range")
	}
	if !amount.IsInRange(item.UnitWeight) || item.UnitWeight != nil && item.UnitWeight.IsZero() {
		return item, problem.InvalidField("unit_weight", "range")
	}
	return item, validateNutrition(item.Nutrition)
}

// validateNutrition refuses values that 100 g cannot hold.
func validateNutrition(nutrition api.Nutrition) error {
	for _, field := range []struct {
		name    string
		value   *decimal.Decimal
		maximum int64
	}{
		{"kcal", nutrition.Kcal, 1000}, {"protein", nutrition.Protein, 100},
		{"fat", nutrition.Fat, 100}, {"carbs", nutrition.Carbs, 100},
	} {
		if !amount.IsInRange(field.value) || getValue(field.value).GreaterThan(decimal.NewFromInt(field.maximum)) {
			return problem.InvalidField("nutrition."+field.name, "range")
		}
	}
	return nil
}

func hasPack(packs []api.Pack, name string) bool {
	return slices.ContainsFunc(packs, func(pack api.Pack) bool { return GetNameKey(pack.Name) == GetNameKey(name) })
}

func mergePacks(packs, additions []api.Pack) []api.Pack {
	for _, pack := range additions {
		if !hasPack(packs, pack.Name) {
			packs = append(packs, pack)
		}
	}
	return packs
}

func haveSameOwnedFields(a, b api.Item) bool {
	isSamePack := func(a, b api.Pack) bool { return cleanText(a.Name) == cleanText(b.Name) && a.Factor.Equal(b.Factor) }
	return cleanText(a.Name) == cleanText(b.Name) && a.Unit == b.Unit && slices.EqualFunc(a.Packs, b.Packs, isSamePack)
}

func checkItemUnused(ctx context.Context, db database.Querier, facilityID, itemID uuid.UUID) error {
	var isUsed bool
	err := db.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM recipe_cards WHERE facility_id = $1 AND dish_item_id = $2)
			OR EXISTS (SELECT FROM recipe_lines WHERE facility_id = $1 AND item_id = $2)
			OR EXISTS (SELECT FROM document_lines WHERE facility_id = $1 AND item_id = $2)`, facilityID, itemID).Scan(&isUsed)
	if err != nil {
		return fmt.Errorf("check use of item %s: %w", itemID, err)
	}
	if isUsed {
		return ErrUnitInUse
	}
	return nil
}

func writeItem(ctx context.Context, tx database.Querier, facilityID uuid.UUID, item api.Item) error {
	result, err := tx.Exec(ctx, `
		INSERT INTO items (facility_id, name_key, `+itemColumns+`)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
		ON CONFLICT (id) DO UPDATE
		SET (name_key, name, unit, category, packs, nutrition, unit_weight, min_stock, marked, is_archived)
			= ($2, $4, $5, $6, $7, $8, $9, $10, $11, $12)
		WHERE items.facility_id = $1`,
		facilityID, GetNameKey(item.Name), item.ID, item.Name, item.Unit, item.Category, item.Packs, item.Nutrition,
		item.UnitWeight, item.MinStock, item.Marked, item.IsArchived, item.ExternalID)
	switch {
	case database.IsUniqueViolation(err, "items_name_key"):
		return ErrItemExists.With("name", item.Name)
	case err != nil:
		return fmt.Errorf("write item %s: %w", item.ID, err)
	case result.RowsAffected() == 0:
		return problem.ErrNotFound
	}
	return live.Notify(ctx, tx, live.Event{Resource: "items", FacilityID: facilityID})
}

// getValue returns the zero value for a nil pointer.
func getValue[Value any](pointer *Value) (value Value) {
	if pointer != nil {
		value = *pointer
	}
	return value
}
