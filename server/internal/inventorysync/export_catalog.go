package inventorysync

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/catalog"
	"zapas/internal/connector/inventory"
	"zapas/internal/recipe"
)

// unsentItemCondition leaves out an archived item unless a card or a pending document needs it.
const unsentItemCondition = `external_id IS NULL AND (NOT is_archived
	OR EXISTS (SELECT FROM recipe_cards c JOIN recipe_lines l ON l.recipe_id = c.id
		WHERE c.facility_id = items.facility_id AND items.id IN (c.dish_item_id, l.item_id))
	OR EXISTS (SELECT FROM inventory_documents d JOIN document_lines l USING (document_id)
		WHERE d.next_attempt_at IS NOT NULL AND l.item_id = items.id))`

// refusals holds the system's refusal of each item, or of the recipe card of each dish item.
type refusals map[uuid.UUID]error

// syncCatalog imports before it exports. The import links what an export with a lost response
// created, so nothing is created twice. A refused record stays unsent and does not stop the others.
func (s *session) syncCatalog(ctx context.Context) (refusals, error) {
	if err := s.importCatalog(ctx); err != nil {
		return nil, err
	}
	refused := refusals{}
	if err := s.exportItems(ctx, refused); err != nil {
		return nil, err
	}
	return refused, s.exportRecipes(ctx, refused)
}

// add records err under the item's name if it is a refusal, and otherwise returns it.
func (r refusals) add(itemID uuid.UUID, itemName string, err error) error {
	if refusal, ok := errors.AsType[*inventory.Refusal](err); ok {
		r[itemID] = &inventory.Refusal{Text: strings.TrimSuffix(itemName+": "+refusal.Text, ": ")}
		return nil
	}
	return err
}

func (s *session) exportItems(ctx context.Context, refused refusals) error {
	type unsentItem struct {
		ID      uuid.UUID
		Name    string
		Unit    api.Unit
		HasCard bool
	}
	rows, _ := s.pool.Query(ctx, `
		SELECT id, name, unit, EXISTS (SELECT FROM recipe_cards WHERE facility_id = $1 AND dish_item_id = items.id)
		FROM items WHERE facility_id = $1 AND `+unsentItemCondition+` ORDER BY name_key`, s.principal.FacilityID)
	items, err := pgx.CollectRows(rows, pgx.RowToStructByPos[unsentItem])
	if err != nil {
		return fmt.Errorf("list unsent items: %w", err)
	}
	for _, item := range items {
		product := inventory.NewProduct{Name: item.Name, Unit: string(item.Unit), Role: inventory.RoleGoods}
		switch {
		case item.HasCard && item.Unit == api.UnitPcs:
			product.Role = inventory.RoleDish
		case item.HasCard:
			product.Role = inventory.RolePreparation
		}
		externalID, err := s.system.CreateProduct(ctx, product)
		if err == nil {
			err = catalog.LinkItem(ctx, s.pool, s.principal.FacilityID, item.ID, externalID)
		}
		if err := refused.add(item.ID, item.Name, err); err != nil {
			return err
		}
	}
	return nil
}

func (s *session) exportRecipes(ctx context.Context, refused refusals) error {
	facilityID := s.principal.FacilityID
	cards, err := recipe.ListUnsent(ctx, s.pool, facilityID)
	if err != nil {
		return err
	}
	links, err := s.getLinks(ctx)
	if err != nil {
		return err
	}
	for _, card := range cards {
		external, unlinkedItemID := buildRecipe(card, links)
		if unlinkedItemID != uuid.Nil {
			if refusal, exists := refused[unlinkedItemID]; exists {
				refused[card.DishItemID] = refusal
			}
			continue
		}
		dishes, err := catalog.ResolveItems(ctx, s.pool, facilityID, []uuid.UUID{card.DishItemID})
		if err != nil {
			return err
		}
		externalID, err := s.system.SaveRecipe(ctx, external)
		if err == nil {
			err = recipe.MarkSent(ctx, s.pool, facilityID, card, externalID)
		}
		if err := refused.add(card.DishItemID, dishes[card.DishItemID].Name, err); err != nil {
			return err
		}
	}
	return nil
}

// buildRecipe returns the id of an item that the system lacks, or uuid.Nil with the recipe.
func buildRecipe(card recipe.Card, links *links) (external inventory.Recipe, unlinkedItemID uuid.UUID) {
	dish, isLinked := links.items.byID[card.DishItemID]
	if !isLinked {
		return external, card.DishItemID
	}
	external = inventory.Recipe{ProductID: dish.ExternalID, OutputQty: dish.exportQty(card.OutputQty), Instructions: card.Instructions}
	for _, line := range card.Lines {
		item, isLinked := links.items.byID[line.ItemID]
		if !isLinked {
			return external, line.ItemID
		}
		external.Lines = append(external.Lines, inventory.RecipeLine{
			ProductID: item.ExternalID, GrossQty: item.exportQty(line.GrossQty), NetQty: item.exportQty(line.NetQty),
		})
	}
	return external, uuid.Nil
}
