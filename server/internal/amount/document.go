package amount

import (
	"github.com/shopspring/decimal"

	"zapas/api"
)

// Totals are the sums of a document's lines. A mismatch is a difference from the printed figure
// that rounding does not explain.
type Totals struct {
	Total            decimal.Decimal `json:"total"`
	VAT              decimal.Decimal `json:"vat"`
	ClaimTotal       decimal.Decimal `json:"claim_total"`
	HasTotalMismatch bool            `json:"has_total_mismatch"`
	HasVATMismatch   bool            `json:"has_vat_mismatch"`
}

// ComputeDocument fills the derived fields of lines in place. The largest line absorbs a difference
// from printedTotal or printedVAT of up to 0.01 per line; both may be nil. Computing the result
// again changes nothing.
func ComputeDocument(lines []api.DocumentLine, printedTotal, printedVAT *decimal.Decimal) Totals {
	var totals Totals
	for index := range lines {
		computeAmount(&lines[index])
	}
	if printedTotal != nil {
		line, value, isExplained := absorbDifference(lines, *printedTotal, getAmount)
		totals.HasTotalMismatch = !isExplained
		if line != nil {
			line.Amount = &value
			computeAmount(line)
		}
	}
	if printedVAT != nil {
		line, value, isExplained := absorbDifference(lines, *printedVAT, getVAT)
		totals.HasVATMismatch = !isExplained
		if line != nil {
			line.Vat = value
		}
	}
	for index := range lines {
		line := &lines[index]
		computeAcceptedPart(line)
		totals.Total = totals.Total.Add(getAmount(line))
		totals.VAT = totals.VAT.Add(line.Vat)
		totals.ClaimTotal = totals.ClaimTotal.Add(line.ClaimAmount)
	}
	return totals
}

// computeAmount keeps a given amount, and a given price if it yields that amount.
func computeAmount(line *api.DocumentLine) {
	line.Qty = RoundQty(line.Qty)
	line.Price = roundOptional(line.Price, PricePlaces)
	line.Amount = roundOptional(line.Amount, MoneyPlaces)
	line.PrintedVat = roundOptional(line.PrintedVat, MoneyPlaces)

	switch {
	case line.Amount == nil && line.Price != nil:
		line.Amount = new(RoundMoney(line.Qty.Mul(*line.Price)))
	case line.Amount == nil || line.Qty.IsZero():
	case line.Price == nil || !RoundMoney(line.Qty.Mul(*line.Price)).Equal(*line.Amount):
		line.Price = new(line.Amount.DivRound(line.Qty, PricePlaces))
	}

	switch {
	case line.PrintedVat != nil:
		line.Vat = *line.PrintedVat
	case line.VatRate != nil:
		line.Vat = ComputeVAT(getAmount(line), *line.VatRate)
	default:
		line.Vat = decimal.Zero
	}
}

func computeAcceptedPart(line *api.DocumentLine) {
	line.AcceptedQty = roundOptional(line.AcceptedQty, QtyPlaces)
	acceptedQty := line.Qty
	line.StockAmount, line.StockVat, line.ClaimAmount = getAmount(line), line.Vat, decimal.Zero
	if line.AcceptedQty != nil && line.AcceptedQty.LessThan(line.Qty) {
		acceptedQty = *line.AcceptedQty
		line.StockAmount = getAmount(line).Mul(acceptedQty).DivRound(line.Qty, MoneyPlaces)
		line.StockVat = line.Vat.Mul(acceptedQty).DivRound(line.Qty, MoneyPlaces)
		line.ClaimAmount = getAmount(line).Sub(line.StockAmount)
	}
	line.StockQty = nil
	if line.Factor != nil {
		line.StockQty = new(RoundQty(acceptedQty.Mul(*line.Factor)))
	}
}

// absorbDifference returns the first line with the largest value, and the value that makes the sum
// equal printed. The line is nil if there is no difference or rounding does not explain it.
func absorbDifference(
	lines []api.DocumentLine, printed decimal.Decimal, getValue func(*api.DocumentLine) decimal.Decimal,
) (largest *api.DocumentLine, value decimal.Decimal, isExplained bool) {
	difference := RoundMoney(printed)
	for index := range lines {
		line := &lines[index]
		difference = difference.Sub(getValue(line))
		if largest == nil || getValue(line).GreaterThan(getValue(largest)) {
			largest = line
		}
	}
	tolerance := decimal.New(int64(len(lines)), -MoneyPlaces)
	if difference.IsZero() || difference.Abs().GreaterThan(tolerance) {
		return nil, decimal.Zero, difference.IsZero()
	}
	value = getValue(largest).Add(difference)
	if value.IsNegative() {
		return nil, decimal.Zero, false
	}
	return largest, value, true
}

func getAmount(line *api.DocumentLine) decimal.Decimal {
	if line.Amount == nil {
		return decimal.Zero
	}
	return *line.Amount
}

func getVAT(line *api.DocumentLine) decimal.Decimal { return line.Vat }
