package waybill

import (
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"zapas/internal/amount"
)

// inferTaxColumns sets the rate, VAT and gross columns. numeric lists the unassigned columns to
// the right of the price.
func (table *cellTable) inferTaxColumns(result *columns, numeric []int) {
	table.inferRateColumn(result)
	numeric = slices.DeleteFunc(numeric, func(column int) bool { return column == result.indexes[roleRate] })

	base := result.indexes[result.getAmountRole()]
	countMatches := func(column int, compute func(base, rate decimal.Decimal) decimal.Decimal) int {
		return table.countRows(func(row []*cell) bool { return matchesAnyRate(row[base], row[column], compute) })
	}
	countIncluded := func(column int) int { return countMatches(column, amount.ComputeVAT) }
	countAdded := func(column int) int { return countMatches(column, computeAddedVAT) }

	vat := table.selectColumn(numeric, roleVAT, func(column int) int { return max(countIncluded(column), countAdded(column)) })
	result.indexes[roleVAT] = vat
	if result.has(roleGross) {
		return
	}
	if vat != noColumn && countIncluded(vat) > countAdded(vat) {
		result.isVATIncluded = true
		return
	}
	numeric = slices.DeleteFunc(numeric, func(column int) bool { return column <= max(base, vat) })
	result.indexes[roleGross] = table.selectColumn(numeric, roleGross, func(column int) int {
		return countMatches(column, amount.AddVAT) + table.countRows(func(row []*cell) bool {
			return row[base].hasValue() && row[column].countVotes(row[base].getBestValue()) > 0
		})
	})
	// With nothing to go by, a VAT column is more often a part of the sum.
	result.isVATIncluded = vat != noColumn && !result.has(roleGross) && countAdded(vat) == 0
}

func computeAddedVAT(net, rate decimal.Decimal) decimal.Decimal {
	return amount.AddVAT(net, rate).Sub(net)
}

// matchesAnyRate reports whether a reading of result follows from a reading of base at a positive rate.
func matchesAnyRate(base, result *cell, compute func(base, rate decimal.Decimal) decimal.Decimal) bool {
	for _, baseValue := range base.listValues() {
		for _, rate := range vatRates {
			expected := compute(baseValue, rate)
			if rate.IsPositive() && expected.IsPositive() && slices.ContainsFunc(result.listValues(), func(actual decimal.Decimal) bool {
				return isWithin(expected, actual, vatTolerance)
			}) {
				return true
			}
		}
	}
	return false
}

// selectColumn returns the column that its matching rows and its header support best, or noColumn.
func (table *cellTable) selectColumn(candidates []int, r role, countMatches func(column int) int) int {
	best, bestScore := noColumn, 0.0
	for _, column := range candidates {
		if score := float64(countMatches(column)) + 0.9*table.getHeaderScore(column, r); score > bestScore {
			best, bestScore = column, score
		}
	}
	return best
}

func (table *cellTable) inferRateColumn(result *columns) {
	var candidates []int
	for column, header := range table.headers {
		isAfterQty := column > min(result.indexes[roleQty], result.indexes[rolePrice])
		if !slices.Contains(result.indexes[:], column) && (isAfterQty || containsExactly(header, "ндс")) {
			candidates = append(candidates, column)
		}
	}
	result.indexes[roleRate] = table.selectColumn(candidates, roleRate, func(column int) int {
		return 2 * table.countRows(func(row []*cell) bool {
			text := row[column].words.Text()
			rate, isRate := parseRate(text)
			if isWithoutVAT(text) || strings.Contains(text, "%") {
				return isRate
			}
			// Without a percent sign, "10,00" is more likely money and "10" a code or a number of days.
			isBare := countDigits(text) <= 2 && column > result.indexes[rolePrice] && table.getHeaderScore(column, roleRate) == 0 &&
				!containsKeyword(table.headers[column], "срок", "страна")
			return isRate && (table.getHeaderScore(column, roleRate) > 0 || isBare && rate.IsPositive())
		})
	})
}
