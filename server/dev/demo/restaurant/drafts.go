package restaurant

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/catalog"
	"zapas/internal/recipe"
)

// createDrafts leaves today's unfinished work: a receipt with a short delivery and an unmapped
// line, a transfer and a production.
func (r *Restaurant) createDrafts(ctx context.Context, tx pgx.Tx) error {
	supplierID := r.Suppliers["northern"].ID
	buildLine := func(english, russian, unit string, qty, price int64) api.DocumentLine {
		return api.DocumentLine{
			ID: uuid.New(), RawText: r.translate(english, russian), Unit: unit,
			Qty: decimal.NewFromInt(qty), Price: new(decimal.NewFromInt(price)), VatRate: new(decimal.NewFromInt(10)),
		}
	}
	receiptLines := []api.DocumentLine{
		buildLine("Milk 3.2%", "Молоко 3,2%", "l", 24, 89),
		buildLine("Cottage cheese", "Творог", "kg", 6, 380),
		buildLine("Whipping cream UHT 33% 1 l", "Сливки питьевые ультрапаст. 33% 1 л", "pcs", 12, 390),
	}
	receiptLines[1].AcceptedQty = new(decimal.New(54, -1))
	receiptLines[1].ShortageReason = r.translate("One tub was open", "Одна упаковка вскрыта")
	if err := catalog.MatchLines(ctx, tx, r.Manager.FacilityID, &supplierID, receiptLines); err != nil {
		return err
	}

	transferLines := r.buildLines(recipe.Quantities{r.Items["lemons"].ID: decimal.New(5, -1), r.Items["milk"].ID: decimal.NewFromInt(4)})
	for _, input := range []api.DocumentInput{
		{Type: api.DocumentTypeReceipt, Number: "4399", SupplierID: &supplierID, StoreToID: &r.KitchenID, Lines: receiptLines},
		{Type: api.DocumentTypeTransfer, StoreFromID: &r.KitchenID, StoreToID: &r.BarID, Lines: transferLines},
		{
			Type: api.DocumentTypeProduction, StoreFromID: &r.KitchenID,
			RecipeID: new(r.book[r.Items["tomato_sauce"].ID].ID), Portions: new(decimal.NewFromInt(2)),
		},
	} {
		input.Date = openapi.Date{Time: r.Days[HistoryDayCount].Date}
		if _, err := recipe.SaveDocument(ctx, tx, r.Receiver, uuid.New(), input); err != nil {
			return fmt.Errorf("save draft %s: %w", input.Type, err)
		}
	}
	return nil
}
