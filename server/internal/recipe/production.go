package recipe

import (
	"context"
	"strconv"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/document"
	"zapas/internal/problem"
)

// ErrUnknownRecipe refuses a production whose lines cannot be computed.
var ErrUnknownRecipe = problem.Invalid("unknown_recipe", "recipe_id is not an active card of the facility")

// SaveDocument is document.Save that first computes the lines of a production which has a card and
// portions but no lines. Lines that the input has are kept: they record what the cook really took.
func SaveDocument(ctx context.Context, tx database.Querier, principal auth.Principal, id uuid.UUID, input api.DocumentInput) (api.Document, error) {
	if input.Type == api.DocumentTypeProduction && len(input.Lines) == 0 && input.RecipeID != nil && input.Portions != nil {
		cards, err := loadCards(ctx, tx, principal.FacilityID, input.RecipeID)
		if err != nil {
			return api.Document{}, err
		}
		if len(cards) == 0 || cards[0].Status != api.RecipeStatusActive {
			return api.Document{}, ErrUnknownRecipe
		}
		input.Lines = cards[0].BuildProductionLines(id, *input.Portions)
	}
	return document.Save(ctx, tx, principal, id, input)
}

// BuildProductionLines returns the output line, then each ingredient followed by its trim loss.
// Line ids derive from documentID, so that a repeated request is an identical write.
func (card Card) BuildProductionLines(documentID uuid.UUID, portions decimal.Decimal) []api.DocumentLine {
	var lines []api.DocumentLine
	addLine := func(kind api.LineKind, itemID uuid.UUID, qty decimal.Decimal) {
		if qty.IsPositive() {
			id := uuid.NewSHA1(documentID, []byte(strconv.Itoa(len(lines))))
			lines = append(lines, api.DocumentLine{ID: id, Kind: kind, ItemID: &itemID, Qty: qty})
		}
	}
	addLine(api.LineKindOutput, card.DishItemID, portions)
	for _, line := range card.Lines {
		ingredientQty, trimLossQty := amount.ScaleIngredient(line.GrossQty, line.NetQty, portions, card.OutputQty)
		addLine(api.LineKindIngredient, line.ItemID, ingredientQty)
		addLine(api.LineKindTrimLoss, line.ItemID, trimLossQty)
	}
	return lines
}
