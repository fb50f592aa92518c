package posting

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/database"
	"zapas/internal/ledger"
	"zapas/internal/stocktake"
)

// buildStocktake sets each item's balance to its count at the time of its last entry.
func buildStocktake(ctx context.Context, db database.Querier, d api.Document) ([]ledger.Movement, error) {
	counts, err := stocktake.ListCounts(ctx, db, d.FacilityID, d.ID)
	if err != nil {
		return nil, err
	}
	statedValues := map[uuid.UUID]decimal.Decimal{}
	for _, line := range d.Lines {
		statedValues[*line.ItemID] = statedValues[*line.ItemID].Add(line.StockAmount)
	}
	movements := make([]ledger.Movement, len(counts))
	for index, count := range counts {
		movements[index] = count.ToMovement(*d.StoreToID)
		// A line's amount, as in opening balances, sets the value of the stock.
		if value := statedValues[count.ItemID]; value.IsPositive() {
			movements[index].Value = decimal.NewNullDecimal(value)
		}
	}
	return movements, nil
}
