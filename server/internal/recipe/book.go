// Package recipe holds recipe cards and derives cost, nutrition, consumption and production from them.
package recipe

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/database"
)

// Card is a stored recipe card. Its lines make OutputQty of the dish item.
type Card struct {
	ID           uuid.UUID
	Version      int
	Status       api.RecipeStatus
	DishItemID   uuid.UUID
	OutputQty    decimal.Decimal
	Instructions string
	ExternalID   *string
	Lines        []api.RecipeLineInput
}

// Book holds a facility's active cards by dish item id.
type Book map[uuid.UUID]Card

// Quantities maps an item id to a quantity in the item's unit.
type Quantities = map[uuid.UUID]decimal.Decimal

// LoadBook returns the facility's active cards.
func LoadBook(ctx context.Context, db database.Querier, facilityID uuid.UUID) (Book, error) {
	cards, err := loadCards(ctx, db, facilityID, nil)
	return newBook(cards), err
}

func newBook(cards []Card) Book {
	book := Book{}
	for _, card := range cards {
		if card.Status == api.RecipeStatusActive {
			book[card.DishItemID] = card
		}
	}
	return book
}

// loadCards returns the facility's cards of any status, or only the card id if it is not nil.
func loadCards(ctx context.Context, db database.Querier, facilityID uuid.UUID, id *uuid.UUID) ([]Card, error) {
	rows, _ := db.Query(ctx, `
		SELECT id, version, status, dish_item_id, output_qty, instructions, external_id,
			(SELECT json_agg(json_build_object('item_id', item_id, 'gross_qty', gross_qty, 'net_qty', net_qty) ORDER BY position)
			FROM recipe_lines WHERE recipe_id = c.id) AS lines
		FROM recipe_cards c WHERE facility_id = $1 AND ($2::uuid IS NULL OR id = $2)`, facilityID, id)
	cards, err := pgx.CollectRows(rows, pgx.RowToStructByName[Card])
	if err != nil {
		return nil, fmt.Errorf("load recipe cards: %w", err)
	}
	return cards, nil
}

// Expand returns the gross quantities that leave stock to serve demand. An item without a card
// leaves as itself. An item with a card is first taken from prepared, which may be nil and holds
// what production has put in stock, because its ingredients have left already; the remainder is
// expanded through its card. prepared is reduced by what was taken.
func (book Book) Expand(demand, prepared Quantities) Quantities {
	result, pending := Quantities{}, Quantities{}
	maps.Copy(pending, demand)
	// A card is expanded once, for the sum of what all its users need.
	for _, card := range book.sortTopologically(demand) {
		qty := pending[card.DishItemID]
		delete(pending, card.DishItemID)
		if taken := decimal.Min(qty, prepared[card.DishItemID]); taken.IsPositive() {
			result[card.DishItemID] = taken
			prepared[card.DishItemID] = prepared[card.DishItemID].Sub(taken)
			qty = qty.Sub(taken)
		}
		for _, line := range card.Lines {
			pending[line.ItemID] = pending[line.ItemID].Add(line.GrossQty.Mul(qty).Div(card.OutputQty))
		}
	}
	for itemID, qty := range pending {
		result[itemID] = result[itemID].Add(qty)
	}

	for itemID, qty := range result {
		result[itemID] = amount.RoundQty(qty)
	}
	maps.DeleteFunc(result, func(_ uuid.UUID, qty decimal.Decimal) bool { return qty.IsZero() })
	return result
}

// sortTopologically returns the cards that demand reaches, each before the cards of its ingredients.
func (book Book) sortTopologically(demand Quantities) []Card {
	var cards []Card
	visited := map[uuid.UUID]bool{}
	var visitItem func(itemID uuid.UUID)
	visitItem = func(itemID uuid.UUID) {
		card, hasCard := book[itemID]
		if !hasCard || visited[itemID] {
			return
		}
		visited[itemID] = true
		for _, line := range card.Lines {
			visitItem(line.ItemID)
		}
		cards = append(cards, card)
	}
	for itemID := range demand {
		visitItem(itemID)
	}
	slices.Reverse(cards)
	return cards
}

// findCycle returns the item ids from card's dish back to itself if card were active, or nil.
func (book Book) findCycle(card Card) []uuid.UUID {
	visited := map[uuid.UUID]bool{}
	var searchLines func(lines []api.RecipeLineInput, path []uuid.UUID) []uuid.UUID
	searchLines = func(lines []api.RecipeLineInput, path []uuid.UUID) []uuid.UUID {
		for _, line := range lines {
			if line.ItemID == card.DishItemID {
				return append(path, line.ItemID)
			}
			if visited[line.ItemID] {
				continue
			}
			visited[line.ItemID] = true
			if cycle := searchLines(book[line.ItemID].Lines, append(path, line.ItemID)); cycle != nil {
				return cycle
			}
		}
		return nil
	}
	return searchLines(card.Lines, []uuid.UUID{card.DishItemID})
}
