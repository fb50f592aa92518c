package posting

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/database"
	"zapas/internal/ledger"
)

func buildStocktake(_ context.Context, _ database.Querier, d api.Document) ([]ledger.Movement, error) {
	return buildStatedBalances(d), nil
}

// buildStatedBalances reads the lines of a stocktake, such as opening balances,
// as counts at the document's time. A line's amount sets the value of the stock.
func buildStatedBalances(d api.Document) []ledger.Movement {
	var movements []ledger.Movement
	indexes := map[uuid.UUID]int{}
	for _, line := range d.Lines {
		index, isRepeated := indexes[*line.ItemID]
		if isRepeated {
			movements[index].Qty = movements[index].Qty.Add(*line.StockQty)
		} else {
			index = len(movements)
			indexes[*line.ItemID] = index
			movements = append(movements, newInflow(d, line, ledger.KindCount))
		}
		if line.StockAmount.IsPositive() {
			movements[index].Value = decimal.NewNullDecimal(movements[index].Value.Decimal.Add(line.StockAmount))
		}
	}
	return movements
}
