package waybill

import (
	"slices"

	"github.com/shopspring/decimal"

	"zapas/internal/amount"
)

// reconciliation compares the lines with the printed totals.
type reconciliation struct {
	total, vat *decimal.Decimal
	lineSum    decimal.Decimal
	// isExact means that total equals lineSum, and isMatched that it differs only by rounding.
	isExact, isMatched bool
	// isVATConfirmed means that vat fits the lines.
	isVATConfirmed bool
	// rate applies to the lines that have none of their own.
	rate *decimal.Decimal
}

// reconcile chooses among the readings of the totals. It also decides whether the line amounts
// exclude VAT, and switches one line to another solution if that makes the sum match.
func reconcile(items []*item, totals []printedTotal) reconciliation {
	for _, it := range items {
		it.solutions, it.addedRate, it.mayExcludeVAT = it.listSolutions(), nil, false
	}
	tolerance := kopeck.Mul(decimal.NewFromInt(int64(len(items))))
	total := chooseTotal(totals, sumAmounts(items))
	vatTotals := listVATTotals(totals)

	isVATAdded := false
	if total == nil || !total.Equal(sumAmounts(items)) {
		isVATAdded = applyAddedVAT(items, totals, tolerance)
		total = chooseTotal(totals, sumAmounts(items))
	}
	if total != nil && len(vatTotals) > 0 && total.Add(vatTotals[0]).Equal(sumAmounts(items)) {
		total = new(total.Add(vatTotals[0]))
	}
	if total != nil && !total.Equal(sumAmounts(items)) {
		switchSolution(items, totals)
		total = chooseTotal(totals, sumAmounts(items))
	}

	result := reconciliation{total: total, lineSum: sumAmounts(items)}
	if total != nil {
		result.isExact = total.Equal(result.lineSum)
		// Rounding explains a difference only if no line is in doubt.
		result.isMatched = result.isExact || isWithin(*total, result.lineSum, tolerance) && (isVATAdded || areAllVerified(items))
	}
	result.vat, result.rate = findMatchingVAT(items, totals, tolerance)
	result.isVATConfirmed = result.vat != nil
	if result.vat == nil && len(vatTotals) > 0 {
		result.vat = &vatTotals[0]
		// Lines that add up to the total are better evidence than readings that disagree.
		isDisputed := !slices.ContainsFunc(totals, func(total printedTotal) bool { return total.kind == kindVAT && total.cell.isCertain() })
		if isDisputed && result.isExact && len(items) > 0 && items[0].columns.has(roleVAT) {
			result.vat = new(sumVAT(items))
		}
	}
	if result.vat == nil && areAllUntaxed(items, totals) {
		result.vat = &decimal.Decimal{}
	}
	return result
}

func sumAmounts(items []*item) decimal.Decimal {
	var sum decimal.Decimal
	for _, it := range items {
		sum = sum.Add(it.getAmount())
	}
	return sum
}

func sumVAT(items []*item) decimal.Decimal {
	var sum decimal.Decimal
	for _, it := range items {
		switch s := it.solutions[0]; {
		case it.columns.has(roleVAT):
			sum = sum.Add(s.values[roleVAT])
		case it.addedRate != nil:
			sum = sum.Add(computeAddedVAT(s.values[roleGross], *it.addedRate))
		default:
			sum = sum.Add(amount.ComputeVAT(it.getAmount(), s.values[roleRate]))
		}
	}
	return sum
}

func areAllVerified(items []*item) bool {
	return !slices.ContainsFunc(items, func(it *item) bool { return !it.isVerified(it.solutions[0], false) })
}

// areAllUntaxed reports whether the totals or the cells of every line say that there is no VAT.
func areAllUntaxed(items []*item, totals []printedTotal) bool {
	return slices.ContainsFunc(totals, func(total printedTotal) bool { return total.kind == kindNoVAT }) ||
		!slices.ContainsFunc(items, func(it *item) bool { return !it.solutions[0].hasRate || !it.solutions[0].values[roleRate].IsZero() })
}

// applyAddedVAT handles a table of net amounts whose VAT appears only in the totals. It reports
// whether a printed total confirms that; if none decides, the lines are marked as uncertain.
func applyAddedVAT(items []*item, totals []printedTotal, tolerance decimal.Decimal) bool {
	if slices.ContainsFunc(items, func(it *item) bool { return it.columns.has(roleVAT) || it.columns.has(roleGross) }) {
		return false
	}
	isPrinted := func(value decimal.Decimal) bool {
		return slices.ContainsFunc(totals, func(total printedTotal) bool {
			return total.kind >= kindUnlabelled && slices.ContainsFunc(total.cell.listValues(), func(read decimal.Decimal) bool {
				return isWithin(read, value, tolerance)
			})
		})
	}
	netSum := sumAmounts(items)
	for _, rate := range vatRates {
		for _, it := range items {
			it.addedRate = &rate
			if s := it.solutions[0]; s.hasRate {
				it.addedRate = &s.values[roleRate]
			}
		}
		if sum := sumAmounts(items); sum.GreaterThan(netSum) && isPrinted(sum) {
			return true
		}
	}

	// A total within 4% of the sum leaves no room for VAT at the lowest rate.
	isVATStatedAsIncluded := slices.ContainsFunc(totals, func(total printedTotal) bool {
		return total.kind == kindNoVAT || total.kind == kindVAT && containsKeyword(total.label, "числе", "втч", "включ") ||
			total.kind == kindGrandTotal && isWithin(total.cell.getBestValue(), netSum, netSum.Mul(decimal.New(4, -2)))
	})
	for _, it := range items {
		it.addedRate, it.mayExcludeVAT = nil, !isVATStatedAsIncluded && !it.hasGrossHeader
	}
	return false
}

// switchSolution looks for one unverified line with another solution that a printed total confirms.
func switchSolution(items []*item, totals []printedTotal) {
	lineSum := sumAmounts(items)
	var bestItem *item
	bestIndex, bestLoss := 0, 2.5
	for _, it := range items {
		if it.isVerified(it.solutions[0], false) {
			continue
		}
		for index, s := range it.solutions {
			sum := lineSum.Sub(it.getAmount()).Add(it.getAmountOf(s))
			total := chooseTotal(totals, sum)
			if loss := it.solutions[0].score - s.score; total != nil && total.Equal(sum) && loss < bestLoss {
				bestItem, bestIndex, bestLoss = it, index, loss
			}
		}
	}
	if bestItem != nil {
		bestItem.solutions[0], bestItem.solutions[bestIndex] = bestItem.solutions[bestIndex], bestItem.solutions[0]
	}
}

// findMatchingVAT returns the reading of the VAT total that fits the lines, and the single rate
// that explains it, if there is one.
func findMatchingVAT(items []*item, totals []printedTotal, tolerance decimal.Decimal) (vat, rate *decimal.Decimal) {
	vatTotals, lineSum := listVATTotals(totals), sumAmounts(items)
	lineVAT := sumVAT(items)
	// Any printed amount that equals the sum serves, even if its label is unreadable.
	isPrinted := slices.ContainsFunc(totals, func(total printedTotal) bool { return total.cell.countVotes(lineVAT) > 0 })
	if isPrinted && lineVAT.IsPositive() || slices.ContainsFunc(vatTotals, lineVAT.Equal) {
		return &lineVAT, nil
	}
	for _, value := range vatTotals {
		for _, candidate := range vatRates {
			if value.IsPositive() && isWithin(amount.ComputeVAT(lineSum, candidate), value, tolerance) {
				return &value, &candidate
			}
		}
		if isWithin(value, lineVAT, tolerance) {
			return &value, nil
		}
	}
	return nil, nil
}
