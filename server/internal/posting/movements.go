package posting

import (
	"context"
	"slices"

	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/database"
	"zapas/internal/document"
	"zapas/internal/ledger"
)

// buildPostings returns the document's posting for the target state, followed
// by the sales consumptions that a stocktake divides differently.
func (o *Operation) buildPostings(ctx context.Context) ([]ledger.Posting, error) {
	movements, err := BuildMovements(ctx, o.tx, o.Document, o.principal.ReclaimsVAT)
	if err != nil {
		return nil, err
	}
	posting := ledger.Posting{DocumentID: &o.Document.ID}
	if o.target == api.DocumentStatePosted {
		posting.Movements = movements
	}

	switch {
	case o.Document.Type == api.DocumentTypeStocktake && len(movements) == 0:
		return nil, ErrEmpty
	case o.Document.Type == api.DocumentTypeStocktake:
		change := countChange{stocktakeID: o.Document.ID, counts: movements, isPost: o.target == api.DocumentStatePosted}
		sales, err := splitPostedSales(ctx, o.tx, o.writer, o.Document.FacilityID, o.Document.LocationID, change)
		return append(sales, posting), err
	case isDailySales(o.Document) && o.target == api.DocumentStatePosted:
		posting, err = splitSales(ctx, o.tx, o.Document, countChange{})
	}
	return []ledger.Posting{posting}, err
}

// BuildMovements returns what a valid document moves.
func BuildMovements(ctx context.Context, db database.Querier, d api.Document, reclaimsVAT bool) ([]ledger.Movement, error) {
	switch {
	case document.IsPurchase(d.Type):
		return buildPurchase(d, reclaimsVAT), nil
	case d.Type == api.DocumentTypeTransfer:
		return buildTransfer(d), nil
	case d.Type == api.DocumentTypeConsumption:
		return buildConsumption(d), nil
	case d.Type == api.DocumentTypeProduction:
		return buildProduction(d), nil
	default:
		return buildStocktake(ctx, db, d)
	}
}

func getMovingLines(d api.Document) []api.DocumentLine {
	return slices.DeleteFunc(slices.Clone(d.Lines), func(line api.DocumentLine) bool { return line.StockQty.IsZero() })
}

func newInflow(d api.Document, line api.DocumentLine, kind ledger.Kind) ledger.Movement {
	key := ledger.Key{StoreID: *d.StoreToID, ItemID: *line.ItemID}
	return ledger.Movement{Key: key, Kind: kind, OccurredAt: d.OccurredAt, Qty: *line.StockQty}
}

func newOutflow(d api.Document, line api.DocumentLine, kind ledger.Kind, targetIndex *int) ledger.Movement {
	key := ledger.Key{StoreID: *d.StoreFromID, ItemID: *line.ItemID}
	return ledger.Movement{Key: key, Kind: kind, OccurredAt: d.OccurredAt, Qty: line.StockQty.Neg(), TargetIndex: targetIndex}
}

func buildPurchase(d api.Document, reclaimsVAT bool) []ledger.Movement {
	var movements []ledger.Movement
	for _, line := range getMovingLines(d) {
		movement := newInflow(d, line, ledger.KindReceipt)
		movement.SupplierID = d.SupplierID
		movement.PurchaseAmount = decimal.NewNullDecimal(line.StockAmount)
		movement.Value = movement.PurchaseAmount
		if reclaimsVAT {
			movement.Value.Decimal = line.StockAmount.Sub(line.StockVat)
		}
		movements = append(movements, movement)
	}
	return movements
}

func buildTransfer(d api.Document) []ledger.Movement {
	var movements []ledger.Movement
	for _, line := range getMovingLines(d) {
		outflow := newOutflow(d, line, ledger.KindTransferOut, new(len(movements)+1))
		movements = append(movements, outflow, newInflow(d, line, ledger.KindTransferIn))
	}
	return movements
}

func buildConsumption(d api.Document) []ledger.Movement {
	var movements []ledger.Movement
	for _, line := range getMovingLines(d) {
		movement := newOutflow(d, line, ledger.KindConsumption, nil)
		movement.Reason = (*string)(d.Reason)
		movements = append(movements, movement)
	}
	return movements
}

// buildProduction puts the single output last, so that it receives the cost of all other lines.
func buildProduction(d api.Document) []ledger.Movement {
	lines := getMovingLines(d)
	outputIndex := len(lines) - 1
	var movements []ledger.Movement
	var output ledger.Movement
	for _, line := range lines {
		switch line.Kind {
		case api.LineKindOutput:
			output = newInflow(d, line, ledger.KindProductionOutput)
		case api.LineKindTrimLoss:
			movements = append(movements, newOutflow(d, line, ledger.KindTrimLoss, &outputIndex))
		default:
			movements = append(movements, newOutflow(d, line, ledger.KindProductionInput, &outputIndex))
		}
	}
	return append(movements, output)
}
