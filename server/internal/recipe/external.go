package recipe

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/database"
	"zapas/internal/live"
)

// UnsentCondition selects the rows of recipe_cards that an inventory control system has yet to receive.
const UnsentCondition = `status = 'active' AND synced_version IS DISTINCT FROM version`

const markSynced = `UPDATE recipe_cards SET external_id = $3, synced_version = $4 WHERE facility_id = $1 AND id = $2`

// ListUnsent returns the active cards that were created or changed in Zapas since their last sync.
func ListUnsent(ctx context.Context, db database.Querier, facilityID uuid.UUID) ([]Card, error) {
	rows, _ := db.Query(ctx, `SELECT id FROM recipe_cards WHERE facility_id = $1 AND `+UnsentCondition, facilityID)
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return nil, fmt.Errorf("list unsent recipe cards: %w", err)
	}
	if len(ids) == 0 {
		return nil, nil
	}
	cards, err := loadCards(ctx, db, facilityID, nil)
	return slices.DeleteFunc(cards, func(card Card) bool { return !slices.Contains(ids, card.ID) }), err
}

// MarkSent records that the system holds card.Version as externalID.
func MarkSent(ctx context.Context, db database.Querier, facilityID uuid.UUID, card Card, externalID string) error {
	if _, err := db.Exec(ctx, markSynced, facilityID, card.ID, externalID, card.Version); err != nil {
		return fmt.Errorf("mark recipe card %s as sent: %w", card.ID, err)
	}
	return live.Notify(ctx, db, live.Event{Resource: "recipes", FacilityID: facilityID})
}

// Import makes imported, the system's whole list, the active cards. An unsent card stays unless
// replacesUnsent is true. A card that is empty or would close a cycle is left out.
func Import(ctx context.Context, tx database.Querier, facilityID uuid.UUID, imported []Card, replacesUnsent bool) error {
	cards, err := lockCards(ctx, tx, facilityID)
	if err != nil {
		return err
	}
	unsentCards, err := ListUnsent(ctx, tx, facilityID)
	if err != nil {
		return err
	}
	stored, unsent, book := newBook(cards), newBook(unsentCards), newBook(unsentCards)

	batch := &pgx.Batch{}
	for _, card := range imported {
		card = normalizeImported(card)
		previous, exists := stored[card.DishItemID]
		_, isUnsent := unsent[card.DishItemID]
		isSame := exists && haveSameContent(previous, card)
		if isUnsent && !isSame && !replacesUnsent || len(card.Lines) == 0 || !card.OutputQty.IsPositive() || book.findCycle(card) != nil {
			continue
		}
		card.ID, card.Version, card.Status = previous.ID, previous.Version, api.RecipeStatusActive
		if !exists {
			card.ID = uuid.New()
		}
		if !isSame {
			batch.QueuedQueries = append(batch.QueuedQueries, buildWrite(facilityID, card).QueuedQueries...)
			card.Version++
		}
		if !isSame || isUnsent {
			batch.Queue(markSynced, facilityID, card.ID, card.ExternalID, card.Version)
		}
		book[card.DishItemID] = card
	}
	for dishItemID, card := range stored {
		if _, isKept := book[dishItemID]; !isKept {
			batch.Queue(`DELETE FROM recipe_cards WHERE facility_id = $1 AND id = $2`, facilityID, card.ID)
		}
	}

	if batch.Len() == 0 {
		return nil
	}
	live.Queue(batch, live.Event{Resource: "recipes", FacilityID: facilityID})
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("import %d recipe cards: %w", len(imported), err)
	}
	return nil
}

// normalizeImported applies the limits of a saved card. The system allows a net quantity above the gross one.
func normalizeImported(card Card) Card {
	card.OutputQty, card.Instructions = amount.RoundQty(card.OutputQty), strings.TrimSpace(card.Instructions)
	var lines []api.RecipeLineInput
	for _, line := range card.Lines {
		line.GrossQty = line.GrossQty.Round(cardPlaces)
		line.NetQty = decimal.Min(line.NetQty.Round(cardPlaces), line.GrossQty)
		if line.GrossQty.IsPositive() {
			lines = append(lines, line)
		}
	}
	card.Lines = lines
	return card
}
