package recipe

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/catalog"
	"zapas/internal/database"
	"zapas/internal/live"
	"zapas/internal/problem"
)

// cardPlaces is finer than a stock quantity, because a portion can hold a fraction of a gram.
const cardPlaces = 6

// Errors of card operations.
var (
	ErrCycle           = problem.Invalid("recipe_cycle", "the card would contain its own dish")
	ErrCardExists      = problem.Conflict("recipe_exists", "dish_item_id already has an active card")
	ErrVersionConflict = problem.Conflict("recipe_version_conflict", "version is not the card's current version")
)

// Save creates the active card id or replaces its content, in tx. A proposed card stays proposed.
// Saving the stored content again succeeds whatever input.Version is.
func Save(ctx context.Context, tx database.Querier, principal auth.Principal, id uuid.UUID, input api.RecipeInput) error {
	if err := principal.RequireSection(api.SectionCatalog); err != nil {
		return err
	}
	return saveCard(ctx, tx, principal, id, input, api.RecipeStatusActive)
}

// Propose creates a card that nothing uses until Approve, and returns its id. The dish may have an active card.
func Propose(ctx context.Context, tx database.Querier, principal auth.Principal, input api.RecipeInput) (uuid.UUID, error) {
	id := uuid.New()
	return id, saveCard(ctx, tx, principal, id, input, api.RecipeStatusProposed)
}

// Approve activates the card id in place of its dish's active card. Approving it again succeeds.
func Approve(ctx context.Context, tx database.Querier, principal auth.Principal, id uuid.UUID) error {
	if err := principal.RequireSection(api.SectionCatalog); err != nil {
		return err
	}
	cards, err := lockCards(ctx, tx, principal.FacilityID)
	if err != nil {
		return err
	}
	card, exists := findCard(cards, id)
	if !exists {
		return problem.ErrNotFound
	}
	if card.Status == api.RecipeStatusActive {
		return nil
	}
	book := newBook(cards)
	if err := checkNoCycle(ctx, tx, principal.FacilityID, book, card); err != nil {
		return err
	}

	replaced := book[card.DishItemID]
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM recipe_cards WHERE facility_id = $1 AND id = $2`, principal.FacilityID, replaced.ID)
	batch.Queue(`
		UPDATE recipe_cards SET status = 'active', version = version + 1, external_id = $3, updated_at = now()
		WHERE facility_id = $1 AND id = $2`, principal.FacilityID, id, replaced.ExternalID)
	// A dish that was created for a proposal is archived until now.
	batch.Queue(`UPDATE items SET is_archived = false WHERE facility_id = $1 AND id = $2 AND is_archived`, principal.FacilityID, card.DishItemID)
	live.Queue(batch, live.Event{Resource: "items", FacilityID: principal.FacilityID})
	return sendChange(ctx, tx, batch, principal, "recipe.approved", id)
}

// Delete deletes the card id. Rejecting a proposed card does not need the catalog section.
func Delete(ctx context.Context, tx database.Querier, principal auth.Principal, id uuid.UUID) error {
	cards, err := lockCards(ctx, tx, principal.FacilityID)
	if err != nil {
		return err
	}
	card, exists := findCard(cards, id)
	if !exists {
		return problem.ErrNotFound
	}
	if card.Status == api.RecipeStatusActive {
		if err := principal.RequireSection(api.SectionCatalog); err != nil {
			return err
		}
	}
	if card.ExternalID != nil {
		return catalog.ErrExternallyOwned
	}

	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM recipe_cards WHERE facility_id = $1 AND id = $2`, principal.FacilityID, id)
	return sendChange(ctx, tx, batch, principal, "recipe.deleted", id)
}

// lockCards returns all cards and makes tx their only writer, so that two edits cannot close a cycle together.
func lockCards(ctx context.Context, tx database.Querier, facilityID uuid.UUID) ([]Card, error) {
	if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, "recipes:"+facilityID.String()); err != nil {
		return nil, fmt.Errorf("lock recipe cards: %w", err)
	}
	return loadCards(ctx, tx, facilityID, nil)
}

func saveCard(ctx context.Context, tx database.Querier, principal auth.Principal, id uuid.UUID, input api.RecipeInput, initialStatus api.RecipeStatus) error {
	cards, err := lockCards(ctx, tx, principal.FacilityID)
	if err != nil {
		return err
	}
	stored, exists := findCard(cards, id)
	if !exists && input.Version != nil {
		return problem.ErrNotFound
	}
	if !exists {
		stored = Card{ID: id, Status: initialStatus}
	}
	card, err := applyInput(ctx, tx, principal.FacilityID, stored, input)
	if err != nil || exists && haveSameContent(stored, card) {
		return err
	}
	if exists && (input.Version == nil || *input.Version != stored.Version) {
		return ErrVersionConflict.With("version", stored.Version)
	}

	book := newBook(cards)
	if stored.Status == api.RecipeStatusActive {
		delete(book, stored.DishItemID)
	}
	if other, ok := book[card.DishItemID]; ok && card.Status == api.RecipeStatusActive {
		return ErrCardExists.With("recipe_id", other.ID)
	}
	if err := checkNoCycle(ctx, tx, principal.FacilityID, book, card); err != nil {
		return err
	}
	err = sendChange(ctx, tx, buildWrite(principal.FacilityID, card), principal, "recipe.saved", id)
	if database.IsUniqueViolation(err, "recipe_cards_pkey") {
		return problem.ErrNotFound
	}
	return err
}

// applyInput returns card with the validated content of input, and with aliases replaced.
func applyInput(ctx context.Context, db database.Querier, facilityID uuid.UUID, card Card, input api.RecipeInput) (Card, error) {
	card.DishItemID, card.Lines = input.DishItemID, slices.Clone(input.Lines)
	card.OutputQty, card.Instructions = amount.RoundQty(input.OutputQty), strings.TrimSpace(input.Instructions)
	if !card.OutputQty.IsPositive() || !amount.IsInRange(&card.OutputQty) {
		return card, problem.InvalidField("output_qty", "range")
	}
	if len(card.Lines) == 0 {
		return card, problem.InvalidField("lines", "required")
	}
	items, err := catalog.ResolveItems(ctx, db, facilityID, listItemIDs([]Card{card}))
	if err != nil {
		return card, err
	}
	dish, err := items.Get(card.DishItemID)
	if err != nil {
		return card, err
	}
	card.DishItemID = dish.ID

	for index, line := range card.Lines {
		item, err := items.Get(line.ItemID)
		if err != nil {
			return card, err
		}
		line = api.RecipeLineInput{ItemID: item.ID, GrossQty: line.GrossQty.Round(cardPlaces), NetQty: line.NetQty.Round(cardPlaces)}
		if !line.GrossQty.IsPositive() || !amount.IsInRange(&line.GrossQty) {
			return card, problem.InvalidField(fmt.Sprintf("lines.%d.gross_qty", index), "range")
		}
		if line.NetQty.IsNegative() || line.NetQty.GreaterThan(line.GrossQty) {
			return card, problem.InvalidField(fmt.Sprintf("lines.%d.net_qty", index), "range")
		}
		card.Lines[index] = line
	}
	return card, nil
}

func haveSameContent(a, b Card) bool {
	isSameLine := func(a, b api.RecipeLineInput) bool {
		return a.ItemID == b.ItemID && a.GrossQty.Equal(b.GrossQty) && a.NetQty.Equal(b.NetQty)
	}
	return a.DishItemID == b.DishItemID && a.OutputQty.Equal(b.OutputQty) && a.Instructions == b.Instructions &&
		slices.EqualFunc(a.Lines, b.Lines, isSameLine)
}

// checkNoCycle returns ErrCycle with the item names along the cycle as its path parameter.
func checkNoCycle(ctx context.Context, db database.Querier, facilityID uuid.UUID, book Book, card Card) error {
	cycle := book.findCycle(card)
	if cycle == nil {
		return nil
	}
	items, err := catalog.ResolveItems(ctx, db, facilityID, cycle)
	if err != nil {
		return err
	}
	names := make([]string, len(cycle))
	for index, itemID := range cycle {
		names[index] = items[itemID].Name
	}
	return ErrCycle.With("path", strings.Join(names, " → "))
}

// buildWrite replaces the card's rows; a card at version 0 is new.
func buildWrite(facilityID uuid.UUID, card Card) *pgx.Batch {
	batch := &pgx.Batch{}
	if card.Version == 0 {
		batch.Queue(`
			INSERT INTO recipe_cards (facility_id, id, dish_item_id, output_qty, instructions, status) VALUES ($1, $2, $3, $4, $5, $6)`,
			facilityID, card.ID, card.DishItemID, card.OutputQty, card.Instructions, card.Status)
	} else {
		batch.Queue(`
			UPDATE recipe_cards SET dish_item_id = $3, output_qty = $4, instructions = $5, version = version + 1, updated_at = now()
			WHERE facility_id = $1 AND id = $2`, facilityID, card.ID, card.DishItemID, card.OutputQty, card.Instructions)
		batch.Queue(`DELETE FROM recipe_lines WHERE facility_id = $1 AND recipe_id = $2`, facilityID, card.ID)
	}
	batch.Queue(`
		INSERT INTO recipe_lines (facility_id, recipe_id, position, item_id, gross_qty, net_qty)
		SELECT $1, $2, ordinality, item_id, gross_qty, net_qty FROM json_populate_recordset(NULL::recipe_lines, $3) WITH ORDINALITY`,
		facilityID, card.ID, card.Lines)
	return batch
}

// sendChange runs batch together with the audit entry and the notification of action.
func sendChange(ctx context.Context, tx database.Querier, batch *pgx.Batch, principal auth.Principal, action string, id uuid.UUID) error {
	audit.Queue(batch, principal, action, id, nil)
	live.Queue(batch, live.Event{Resource: "recipes", FacilityID: principal.FacilityID})
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("write %s of %s: %w", action, id, err)
	}
	return nil
}
