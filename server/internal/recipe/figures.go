package recipe

import (
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/catalog"
)

const nutritionPlaces = 1

// portionsOf100gPerKg converts a value per 100 g to a value per kilogram.
var portionsOf100gPerKg = decimal.NewFromInt(10)

// nutrients are kcal, protein, fat and carbs. A nil element is missing.
type nutrients [4]*decimal.Decimal

// figures describe one unit of an item, unrounded.
type figures struct {
	cost decimal.Decimal
	// weight is in kilograms, and nil if unknown.
	weight                *decimal.Decimal
	nutrients             nutrients
	itemsWithoutCost      []string
	itemsWithoutNutrition []string
}

// calculator derives the figures of cards from those of their ingredients, at any depth.
type calculator struct {
	book      Book
	items     catalog.Items
	unitCosts map[uuid.UUID]decimal.Decimal
	computed  map[uuid.UUID]figures
}

func (c *calculator) describeCard(card Card) api.Recipe {
	dish := c.items[card.DishItemID]
	portion := c.computeCard(card)
	recipe := api.Recipe{
		ID:                    card.ID,
		Version:               card.Version,
		Status:                card.Status,
		DishItemID:            dish.ID,
		DishName:              dish.Name,
		Category:              dish.Category,
		Unit:                  dish.Unit,
		OutputQty:             card.OutputQty,
		Instructions:          card.Instructions,
		ExternalID:            card.ExternalID,
		Lines:                 make([]api.RecipeLine, len(card.Lines)),
		ItemsWithoutCost:      portion.itemsWithoutCost,
		ItemsWithoutNutrition: portion.itemsWithoutNutrition,
	}
	perPortion := portion.nutrients.toNutrition()
	recipe.Kcal, recipe.Protein, recipe.Fat, recipe.Carbs = perPortion.Kcal, perPortion.Protein, perPortion.Fat, perPortion.Carbs
	if portion.weight != nil && portion.weight.IsPositive() {
		recipe.NutritionPer100G = portion.nutrients.divide(portion.weight.Mul(portionsOf100gPerKg)).toNutrition()
	}
	// The total sums the rounded lines, so that the card adds up as it is shown.
	for index, line := range card.Lines {
		recipe.Lines[index] = c.describeLine(line)
		if cost := recipe.Lines[index].Cost; cost != nil {
			recipe.Cost = recipe.Cost.Add(*cost)
		}
	}
	recipe.CostPerPortion = recipe.Cost.DivRound(card.OutputQty, amount.MoneyPlaces)
	return recipe
}

func (c *calculator) describeLine(line api.RecipeLineInput) api.RecipeLine {
	item := c.items[line.ItemID]
	result := api.RecipeLine{ItemID: item.ID, ItemName: item.Name, Unit: item.Unit, GrossQty: line.GrossQty, NetQty: line.NetQty}
	if ingredient := c.getFigures(item.ID); len(ingredient.itemsWithoutCost) == 0 || ingredient.cost.IsPositive() {
		result.Cost = new(amount.RoundMoney(ingredient.cost.Mul(line.GrossQty)))
	}
	if card, ok := c.book[item.ID]; ok {
		result.RecipeID = &card.ID
	}
	return result
}

// getFigures prefers an item's card to its own cost and nutrition.
func (c *calculator) getFigures(itemID uuid.UUID) figures {
	if result, ok := c.computed[itemID]; ok {
		return result
	}
	// Storing the item's own figures first ends the recursion even if the cards had a cycle.
	c.computed[itemID] = c.computeItem(c.items[itemID])
	if card, ok := c.book[itemID]; ok {
		c.computed[itemID] = c.computeCard(card)
	}
	return c.computed[itemID]
}

func (c *calculator) computeItem(item api.Item) figures {
	cost, hasCost := c.unitCosts[item.ID]
	result := figures{cost: cost, weight: getUnitWeight(item)}
	if !hasCost {
		result.itemsWithoutCost = []string{item.Name}
	}
	if result.weight != nil {
		per100g := nutrients{item.Nutrition.Kcal, item.Nutrition.Protein, item.Nutrition.Fat, item.Nutrition.Carbs}
		result.nutrients = createZeroNutrients().add(per100g, result.weight.Mul(portionsOf100gPerKg))
	}
	if slices.Contains(result.nutrients[:], nil) {
		result.itemsWithoutNutrition = []string{item.Name}
	}
	return result
}

// computeCard takes cost from gross quantities and nutrition from net ones.
func (c *calculator) computeCard(card Card) figures {
	result := figures{weight: new(decimal.Zero), nutrients: createZeroNutrients()}
	for _, line := range card.Lines {
		ingredient := c.getFigures(line.ItemID)
		result.cost = result.cost.Add(ingredient.cost.Mul(line.GrossQty))
		result.itemsWithoutCost = append(result.itemsWithoutCost, ingredient.itemsWithoutCost...)
		if line.NetQty.IsPositive() {
			result.weight = addProduct(result.weight, ingredient.weight, line.NetQty)
			result.nutrients = result.nutrients.add(ingredient.nutrients, line.NetQty)
			result.itemsWithoutNutrition = append(result.itemsWithoutNutrition, ingredient.itemsWithoutNutrition...)
		}
	}

	result.cost = result.cost.Div(card.OutputQty)
	result.nutrients = result.nutrients.divide(card.OutputQty)
	// Cooking changes weight, so the dish's own is better than the sum of its ingredients.
	if dishWeight := getUnitWeight(c.items[card.DishItemID]); dishWeight != nil {
		result.weight = dishWeight
	} else if result.weight != nil {
		result.weight = new(result.weight.Div(card.OutputQty))
	}
	result.itemsWithoutCost = toSortedSet(result.itemsWithoutCost)
	result.itemsWithoutNutrition = toSortedSet(result.itemsWithoutNutrition)
	return result
}

// getUnitWeight returns kilograms per unit. A litre weighs 1 kg unless the item says otherwise.
func getUnitWeight(item api.Item) *decimal.Decimal {
	if item.Unit == api.UnitKg || item.Unit == api.UnitL && item.UnitWeight == nil {
		return new(decimal.NewFromInt(1))
	}
	return item.UnitWeight
}

// addProduct returns sum + value × factor, or nil if sum or value is missing.
func addProduct(sum, value *decimal.Decimal, factor decimal.Decimal) *decimal.Decimal {
	if sum == nil || value == nil {
		return nil
	}
	return new(sum.Add(value.Mul(factor)))
}

func createZeroNutrients() nutrients {
	zero := new(decimal.Zero)
	return nutrients{zero, zero, zero, zero}
}

func (n nutrients) add(other nutrients, factor decimal.Decimal) nutrients {
	for index := range n {
		n[index] = addProduct(n[index], other[index], factor)
	}
	return n
}

func (n nutrients) divide(divisor decimal.Decimal) nutrients {
	for index, value := range n {
		if value != nil {
			n[index] = new(value.Div(divisor))
		}
	}
	return n
}

func (n nutrients) toNutrition() api.Nutrition {
	for index, value := range n {
		if value != nil {
			n[index] = new(value.Round(nutritionPlaces))
		}
	}
	return api.Nutrition{Kcal: n[0], Protein: n[1], Fat: n[2], Carbs: n[3]}
}

// toSortedSet never returns nil, which JSON would spell as null.
func toSortedSet(names []string) []string {
	slices.Sort(names)
	return append([]string{}, slices.Compact(names)...)
}
