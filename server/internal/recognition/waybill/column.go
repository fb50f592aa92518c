package waybill

import (
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"zapas/internal/amount"
)

type role int

// A line satisfies qty × price − discount = sum. Unless sum includes VAT, sum + vat = gross.
const (
	roleQty role = iota
	rolePrice
	roleDiscount
	roleSum
	roleRate
	roleVAT
	roleGross
	roleCount
)

const noColumn = -1

// columns holds the column index of each role in a table, or noColumn.
type columns struct {
	indexes [roleCount]int
	// isVATIncluded means that the VAT column is a part of the sum column.
	isVATIncluded bool
	// matchCount is the number of rows whose arithmetic confirms the columns.
	matchCount int
	// isTrusted means that more than a chance product identifies the columns, and no header objects.
	isTrusted bool
}

func (c columns) has(r role) bool {
	return c.indexes[r] != noColumn
}

// getAmountRole returns the role of the column that holds the line's final printed amount.
func (c columns) getAmountRole() role {
	if c.has(roleGross) {
		return roleGross
	}
	return roleSum
}

func (table *cellTable) getHeaderScore(column int, r role) float64 {
	return table.headerScores[column][r]
}

// scoreRoles returns 1 for each role that header suggests, -1 for each that it excludes, and otherwise 0.
func scoreRoles(header string) (headerScores [roleCount]float64) {
	isQty := containsKeyword(header, "количество", "колво", "нетто", "объем") || extractLetters(header) == "кол"
	isPrice := containsExactly(header, "цена", "тариф")
	isMoney := !isPrice && containsKeyword(header, "сумма", "стоимость", "всего", "итого")
	isNet := containsExactly(header, "безндс", "безнал", "безуч")
	isGross := !isNet && isGrossHeader(header)
	isRate := containsKeyword(header, "ставка") || containsExactly(header, "ндс") && strings.Contains(header, "%") && !isMoney
	isVAT := !isRate && !isNet && !isGross && !isPrice && containsExactly(header, "ндс", "налога")
	isDiscount := containsExactly(header, "скидк") && !isPrice && !containsExactly(header, "безскидк", "соскидк", "учетомскидк")
	isOther := containsExactly(header, "код", "артикул", "номер", "пп", "брутто", "мест", "акциз", "безскидк") && !isPrice ||
		strings.Contains(header, "№")

	isSuggested := [roleCount]bool{
		roleQty: isQty, rolePrice: isPrice, roleDiscount: isDiscount, roleRate: isRate, roleVAT: isVAT,
		roleSum: isMoney && !isVAT && !isDiscount, roleGross: isMoney && !isVAT && !isDiscount && !isNet,
	}
	for r := range roleCount {
		if isSuggested[r] && !isOther {
			headerScores[r] = 1
		} else if isOther || isQty || isPrice || isMoney || isRate || isVAT || isDiscount {
			headerScores[r] = -1
		}
	}
	return headerScores
}

func isGrossHeader(header string) bool {
	return containsExactly(header, "сндс", "сналог", "сучет")
}

// inferColumns finds the roles of the columns, by arithmetic first and by header text second.
func (table *cellTable) inferColumns() (columns, bool) {
	table.headerScores = nil
	for _, header := range table.headers {
		table.headerScores = append(table.headerScores, scoreRoles(header))
	}
	var result columns
	for r := range roleCount {
		result.indexes[r] = noColumn
	}
	var numeric []int
	for column := range table.headers {
		if table.getHeaderScore(column, roleDiscount) > 0 {
			result.indexes[roleDiscount] = column
		} else if table.countRows(func(row []*cell) bool { return row[column].mayBeNumber() }) > 0 {
			numeric = append(numeric, column)
		}
	}
	if !table.inferProductColumns(&result, numeric) {
		return result, false
	}
	numeric = slices.DeleteFunc(numeric, func(column int) bool {
		return column <= max(result.indexes[roleQty], result.indexes[rolePrice]) || slices.Contains(result.indexes[:], column)
	})
	table.inferTaxColumns(&result, numeric)
	return result, true
}

// inferProductColumns sets the quantity, the price, and either the sum or, in a table that adds
// VAT without printing the sum, the gross column.
func (table *cellTable) inferProductColumns(result *columns, numeric []int) bool {
	const minScore = 1.3
	bestScore := minScore
	for _, qty := range numeric {
		for _, price := range numeric {
			for _, product := range numeric {
				if product <= max(qty, price) || !table.isPlausibleOrder(qty, price) {
					continue
				}
				plainCount, taxedCount := table.countProducts(qty, price, result.indexes[roleDiscount], product)
				r, matchCount, score := roleSum, plainCount, 2*float64(plainCount)
				if 3*plainCount < taxedCount {
					r, matchCount, score = roleGross, taxedCount, 1.2*float64(taxedCount)
				}
				weight := 0.7 + 0.1*float64(len(table.listSampleRows()))
				headerScores := []float64{table.getHeaderScore(qty, roleQty), table.getHeaderScore(price, rolePrice), table.getHeaderScore(product, r)}
				score += weight * (headerScores[0] + headerScores[1] + headerScores[2])
				// Ties go to neighbouring columns.
				score -= 0.02 * float64(product-min(qty, price))
				isMoney := table.cells[0][price].decimalCount == 2
				if isMoney {
					score += 0.15
				}
				if score > bestScore {
					bestScore, result.matchCount = score, matchCount
					result.indexes[roleQty], result.indexes[rolePrice] = qty, price
					result.indexes[roleSum], result.indexes[roleGross] = noColumn, noColumn
					result.indexes[r] = product
					result.isTrusted = slices.Min(headerScores) >= 0 && (slices.Max(headerScores) > 0 || isMoney && matchCount >= 2)
				}
			}
		}
	}
	return bestScore > minScore
}

// isPlausibleOrder requires a column of names on the left. Arithmetic cannot tell a quantity from
// a price, so the price comes first only if the headers say so.
func (table *cellTable) isPlausibleOrder(qty, price int) bool {
	qtyScore, priceScore := table.getHeaderScore(qty, roleQty), table.getHeaderScore(price, rolePrice)
	if qty == price || qty > price && qtyScore+priceScore <= 0 || table.getHeaderScore(qty, rolePrice) > 0 {
		return false
	}
	return table.countRows(func(row []*cell) bool {
		return slices.ContainsFunc(row[:min(qty, price)], func(c *cell) bool { return countLetters(c.texts[0]) >= 3 })
	}) > 0
}

// countProducts counts the rows in which the product column is qty × price, and those in which it
// is that plus VAT at some rate, 0 included.
func (table *cellTable) countProducts(qty, price, discount, product int) (plainCount, taxedCount int) {
	for _, row := range table.listSampleRows() {
		isPlain, isTaxed := false, false
		for _, qtyValue := range row[qty].listValues() {
			for _, priceValue := range row[price].listValues() {
				for _, expected := range listProducts(qtyValue, priceValue, getCell(row, discount)) {
					tolerance := decimal.Min(getProductTolerance(qtyValue), expected.Shift(-2))
					for _, actual := range row[product].listValues() {
						if !actual.IsPositive() || actual.GreaterThan(expected.Add(expected)) {
							continue
						}
						isPlain = isPlain || isWithin(expected, actual, tolerance)
						isTaxed = isTaxed || slices.ContainsFunc(vatRates, func(rate decimal.Decimal) bool {
							return isWithin(amount.AddVAT(expected, rate), actual, tolerance)
						})
					}
				}
			}
		}
		if isPlain {
			plainCount++
		}
		if isTaxed {
			taxedCount++
		}
	}
	return plainCount, taxedCount
}

func getCell(row []*cell, column int) *cell {
	if column == noColumn {
		return nil
	}
	return row[column]
}
