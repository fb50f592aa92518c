package assistant

import (
	"context"
	"slices"

	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/assistant/planner"
	"zapas/internal/catalog"
	"zapas/internal/problem"
	"zapas/internal/recipe"
	"zapas/internal/vocabulary"
)

var errNotInRecipe = problem.Invalid("not_in_recipe", "the card does not have the ingredient")

// answerRecipe describes a card, for its own output or the one asked about, or a plain item's nutrition.
func (t *tools) answerRecipe(ctx context.Context) (answer, error) {
	if len(t.plan.Dish.ItemIDs) != 1 {
		return t.ask(planner.Gap{Kind: planner.GapDish}), nil
	}
	dish := t.index.ItemsByID[t.plan.Dish.ItemIDs[0]]
	if !t.index.HasRecipe[dish.ID] && t.plan.HasAspect("nutrition") {
		return t.formatAnswer("recipe.item", values{"Item": dish.Name, "Nutrition": t.formatNutrition(dish.Nutrition)}), nil
	}
	card, err := t.loadCard(ctx, dish)
	if err != nil {
		return answer{}, err
	}
	figures, err := recipe.Get(ctx, t.db, t.principal, card.ID)
	if err != nil {
		return answer{}, err
	}
	output := t.getScaledOutput(card, dish)
	scale := func(value decimal.Decimal) decimal.Decimal { return value.Mul(output).Div(card.OutputQty) }
	data := values{
		"Item": dish.Name, "Output": t.formatQty(output, dish.Unit), "Cost": t.formatMoney(scale(figures.Cost)), "Unit": t.formatQty(decimal.NewFromInt(1), dish.Unit),
		"Nutrition": t.formatNutrition(api.Nutrition{Kcal: figures.Kcal, Protein: figures.Protein, Fat: figures.Fat, Carbs: figures.Carbs}),
		"LacksCost": len(figures.ItemsWithoutCost) > 0,
	}
	if data["Figure"] = data["Cost"]; t.plan.HasAspect("nutrition") {
		data["Figure"] = data["Nutrition"]
	}
	result := t.formatAnswer("recipe.card", data)
	for _, line := range figures.Lines {
		result.details.Rows = append(result.details.Rows, api.AssistantRow{Label: line.ItemName, Value: t.formatQty(scale(line.GrossQty), line.Unit)})
	}
	return result, nil
}

// formatNutrition returns "" unless all four values are known.
func (t *tools) formatNutrition(nutrition api.Nutrition) string {
	figures := []*decimal.Decimal{nutrition.Kcal, nutrition.Protein, nutrition.Fat, nutrition.Carbs}
	if slices.Contains(figures, nil) {
		return ""
	}
	var texts []string
	for _, figure := range figures {
		texts = append(texts, t.formatNumber(*figure, 1))
	}
	return t.format("nutrition", texts)
}

func (t *tools) getScaledOutput(card recipe.Card, dish api.Item) decimal.Decimal {
	if output := t.plan.Dish.GetStockQty(dish); output.IsPositive() {
		return output
	}
	if t.plan.ScaleFactor != nil {
		return card.OutputQty.Mul(*t.plan.ScaleFactor)
	}
	return card.OutputQty
}

// proposeRecipe creates a dish that is not an item yet as an archived one, which approval restores.
func (t *tools) proposeRecipe(ctx context.Context) (result answer, err error) {
	var dish api.Item
	if len(t.plan.Dish.ItemIDs) == 1 {
		dish = t.index.ItemsByID[t.plan.Dish.ItemIDs[0]]
	} else if dish, err = t.findOrCreateDish(ctx); err != nil {
		return result, err
	}
	input := api.RecipeInput{DishItemID: dish.ID, OutputQty: decimal.NewFromInt(1)}
	if output := t.plan.Dish.GetStockQty(dish); output.IsPositive() {
		input.OutputQty = output
	}
	for _, line := range t.plan.Lines {
		item, netLine := t.index.ItemsByID[line.ItemIDs[0]], line
		if line.NetQty != nil {
			netLine.Qty = *line.NetQty
		}
		input.Lines = append(input.Lines, api.RecipeLineInput{ItemID: item.ID, GrossQty: line.GetStockQty(item), NetQty: netLine.GetStockQty(item)})
	}
	return t.saveProposal(ctx, dish, input)
}

func (t *tools) findOrCreateDish(ctx context.Context) (api.Item, error) {
	input := api.ItemInput{Name: t.plan.Dish.Text, Unit: api.UnitPcs, IsArchived: true}
	if measure, ok := vocabulary.FindMeasure(t.plan.Dish.Unit); ok {
		input.Unit = measure.Unit
	}
	for _, item := range t.index.Items {
		if catalog.GetNameKey(item.Name) == catalog.GetNameKey(input.Name) && (item.Unit == input.Unit || t.plan.Dish.Unit == "") {
			return item, nil
		}
	}
	return catalog.CreateItem(ctx, t.db, t.principal.FacilityID, input)
}

// proposeRecipeChange scales the active card first, so that edited quantities are for the new output.
func (t *tools) proposeRecipeChange(ctx context.Context) (answer, error) {
	dish := t.index.ItemsByID[t.plan.Dish.ItemIDs[0]]
	card, err := t.loadCard(ctx, dish)
	if err != nil {
		return answer{}, err
	}
	input := api.RecipeInput{DishItemID: dish.ID, OutputQty: t.getScaledOutput(card, dish), Instructions: card.Instructions}
	for _, line := range card.Lines {
		line.GrossQty, line.NetQty = line.GrossQty.Mul(input.OutputQty).Div(card.OutputQty), line.NetQty.Mul(input.OutputQty).Div(card.OutputQty)
		input.Lines = append(input.Lines, line)
	}
	var replacedQty decimal.Decimal
	for _, edit := range t.plan.Lines {
		item := t.index.ItemsByID[edit.ItemIDs[0]]
		if edit.Qty.IsZero() {
			edit.Qty = replacedQty
		}
		if input.Lines, replacedQty, err = applyEdit(input.Lines, edit, item); err != nil {
			return answer{}, err
		}
	}
	return t.saveProposal(ctx, dish, input)
}

// applyEdit keeps an ingredient's ratio of net to gross. previousQty is its gross quantity before the edit.
func applyEdit(lines []api.RecipeLineInput, edit planner.Line, item api.Item) (result []api.RecipeLineInput, previousQty decimal.Decimal, err error) {
	qty := edit.GetStockQty(item)
	index := slices.IndexFunc(lines, func(line api.RecipeLineInput) bool { return line.ItemID == item.ID })
	if index < 0 {
		if edit.Edit != planner.EditSet && edit.Edit != planner.EditAdd {
			return nil, previousQty, errNotInRecipe.With("Item", item.Name)
		}
		return append(lines, api.RecipeLineInput{ItemID: item.ID, GrossQty: qty, NetQty: qty}), previousQty, nil
	}
	line := &lines[index]
	previousQty = line.GrossQty
	switch edit.Edit {
	case planner.EditAdd:
		qty = previousQty.Add(qty)
	case planner.EditSubtract:
		qty = previousQty.Sub(qty)
	case planner.EditRemove, planner.EditReplace:
		qty = decimal.Zero
	}
	if !qty.IsPositive() {
		return slices.Delete(lines, index, index+1), previousQty, nil
	}
	line.GrossQty, line.NetQty = qty, line.NetQty.Mul(qty).Div(previousQty)
	return lines, previousQty, nil
}

func (t *tools) saveProposal(ctx context.Context, dish api.Item, input api.RecipeInput) (answer, error) {
	id, err := recipe.Propose(ctx, t.db, t.principal, input)
	result := t.formatAnswer("recipe.proposal", values{"Item": dish.Name, "ReplacesCard": t.index.HasRecipe[dish.ID]})
	result.action = &api.AssistantAction{Type: api.AssistantActionTypeRecipeProposal, RecipeID: &id}
	return result, err
}
