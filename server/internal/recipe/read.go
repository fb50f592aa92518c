package recipe

import (
	"cmp"
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/catalog"
	"zapas/internal/database"
	"zapas/internal/ledger"
	"zapas/internal/problem"
)

// List returns the facility's cards in order of dish name, with the costs of principal's location.
// status may be nil.
func List(ctx context.Context, db database.Querier, principal auth.Principal, status *api.RecipeStatus) ([]api.Recipe, error) {
	cards, err := loadCards(ctx, db, principal.FacilityID, nil)
	if err != nil {
		return nil, err
	}
	calculator, err := loadCalculator(ctx, db, principal, cards)
	if err != nil {
		return nil, err
	}
	recipes := []api.Recipe{}
	for _, card := range cards {
		if status == nil || card.Status == *status {
			recipes = append(recipes, calculator.describeCard(card))
		}
	}
	slices.SortFunc(recipes, func(a, b api.Recipe) int {
		return cmp.Or(cmp.Compare(catalog.GetNameKey(a.DishName), catalog.GetNameKey(b.DishName)), slices.Compare(a.ID[:], b.ID[:]))
	})
	return recipes, nil
}

// Get returns the card id with the costs of principal's location, or problem.ErrNotFound.
func Get(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID) (api.Recipe, error) {
	cards, err := loadCards(ctx, db, principal.FacilityID, nil)
	if err != nil {
		return api.Recipe{}, err
	}
	card, ok := findCard(cards, id)
	if !ok {
		return api.Recipe{}, problem.ErrNotFound
	}
	ingredients := Quantities{}
	for _, line := range card.Lines {
		ingredients[line.ItemID] = line.GrossQty
	}
	calculator, err := loadCalculator(ctx, db, principal, append(newBook(cards).sortTopologically(ingredients), card))
	if err != nil {
		return api.Recipe{}, err
	}
	return calculator.describeCard(card), nil
}

func findCard(cards []Card, id uuid.UUID) (Card, bool) {
	index := slices.IndexFunc(cards, func(card Card) bool { return card.ID == id })
	if index < 0 {
		return Card{}, false
	}
	return cards[index], true
}

// loadCalculator can describe cards, which must include every active card that they reach.
func loadCalculator(ctx context.Context, db database.Querier, principal auth.Principal, cards []Card) (*calculator, error) {
	itemIDs := listItemIDs(cards)
	items, err := catalog.ResolveItems(ctx, db, principal.FacilityID, itemIDs)
	if err != nil {
		return nil, err
	}
	balances, err := ledger.ListBalances(ctx, db, principal.FacilityID, ledger.BalanceFilter{LocationID: principal.LocationID, ItemIDs: itemIDs})
	if err != nil {
		return nil, err
	}
	return &calculator{book: newBook(cards), items: items, unitCosts: computeUnitCosts(balances), computed: map[uuid.UUID]figures{}}, nil
}

// listItemIDs returns each dish and ingredient of cards once.
func listItemIDs(cards []Card) []uuid.UUID {
	ids := map[uuid.UUID]bool{}
	for _, card := range cards {
		ids[card.DishItemID] = true
		for _, line := range card.Lines {
			ids[line.ItemID] = true
		}
	}
	return slices.AppendSeq([]uuid.UUID{}, maps.Keys(ids))
}

// computeUnitCosts averages over the stores that hold an item. An item that no store holds has the
// highest of the stores' last costs.
func computeUnitCosts(balances []api.StockBalance) map[uuid.UUID]decimal.Decimal {
	costs, quantities, values := Quantities{}, Quantities{}, Quantities{}
	for _, balance := range balances {
		if !balance.AvgCost.IsPositive() {
			continue
		}
		costs[balance.ItemID] = decimal.Max(costs[balance.ItemID], balance.AvgCost)
		if balance.Qty.IsPositive() {
			quantities[balance.ItemID] = quantities[balance.ItemID].Add(balance.Qty)
			values[balance.ItemID] = values[balance.ItemID].Add(balance.StockValue)
		}
	}
	for itemID, qty := range quantities {
		costs[itemID] = values[itemID].Div(qty)
	}
	return costs
}
