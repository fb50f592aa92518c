package waybill

import (
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"zapas/internal/amount"
	"zapas/internal/recognition/layout"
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

// cellTable is a table parsed as numbers, with the header text of each column.
type cellTable struct {
	rows    layout.Table
	cells   [][]*cell
	headers []string
	// firstRecord is the index of the first row below the header.
	firstRecord int
}

func newCellTable(rows layout.Table, isExact bool) *cellTable {
	table := &cellTable{rows: rows, headers: make([]string, len(rows[0]))}
	for table.firstRecord < len(rows) && !isRecordRow(rows[table.firstRecord]) {
		for column, words := range rows[table.firstRecord] {
			table.headers[column] += " " + words.Text()
		}
		table.firstRecord++
	}
	table.cells = make([][]*cell, len(rows))
	for column := range table.headers {
		decimalCount := findDecimalCount(rows[table.firstRecord:], column)
		for index, row := range rows {
			table.cells[index] = append(table.cells[index], newCell(row[column], isExact, decimalCount))
		}
	}
	return table
}

// isRecordRow tells a row of goods or totals from a header row and from a row of column numbers.
func isRecordRow(row layout.Row) bool {
	numberCount, shortCount, filledCount, hasDecimals, hasText := 0, 0, 0, false, false
	for _, words := range row {
		text := words.Text()
		if number, isNumber := parseNumber(text); isNumber {
			numberCount++
			hasDecimals = hasDecimals || number.decimalCount >= 2
		}
		hasText = hasText || countLetters(text) >= 4
		if text != "" {
			filledCount++
			if len([]rune(text)) <= 3 {
				shortCount++
			}
		}
	}
	if filledCount >= 9 && 5*shortCount >= 4*filledCount {
		return false
	}
	return numberCount >= 2 && hasDecimals ||
		numberCount >= 3 && hasText && !containsKeyword(row.Words().Text(), "наименование", "количество")
}

// findDecimalCount returns the number of decimals that most numbers of column have, or 0 if none
// prevails. Quantities that mix "2" and "2,500" have none.
func findDecimalCount(rows layout.Table, column int) int {
	counts := map[int]int{}
	total := 0
	for _, row := range rows {
		text := row[column].Text()
		if number, isNumber := parseNumber(text); isNumber {
			if number.decimalCount == 0 && countDigits(text) <= 2 {
				total += 2
			}
			counts[number.decimalCount]++
			total++
		}
	}
	for _, decimalCount := range []int{2, 3} {
		if counts[decimalCount] > 0 && 2*counts[decimalCount] >= total {
			return decimalCount
		}
	}
	return 0
}

// listSampleRows returns the records that column inference tests.
func (table *cellTable) listSampleRows() [][]*cell {
	const maxSampleCount = 16
	records := table.cells[table.firstRecord:]
	return records[:min(len(records), maxSampleCount)]
}

func (table *cellTable) countRows(isMatch func(row []*cell) bool) int {
	count := 0
	for _, row := range table.listSampleRows() {
		if isMatch(row) {
			count++
		}
	}
	return count
}

// rateHeader returns 1 if the header of column suggests r, -1 if it excludes r, and otherwise 0.
func (table *cellTable) rateHeader(column int, r role) float64 {
	header := table.headers[column]
	isQty := containsKeyword(header, "количество", "колво", "нетто", "объем") || extractLetters(header) == "кол"
	isPrice := containsExactly(header, "цена", "тариф")
	isMoney := !isPrice && containsKeyword(header, "сумма", "стоимость", "всего", "итого")
	isNet := containsExactly(header, "безндс", "безнал", "безуч")
	isGross := !isNet && containsExactly(header, "сндс", "сналог", "сучет")
	isRate := containsKeyword(header, "ставка") || containsExactly(header, "ндс") && strings.Contains(header, "%") && !isMoney
	isVAT := !isRate && !isNet && !isGross && !isPrice && containsExactly(header, "ндс", "налога")
	isDiscount := containsExactly(header, "скидк") && !isPrice && !containsExactly(header, "безскидк", "соскидк", "учетомскидк")
	isOther := containsExactly(header, "код", "артикул", "номер", "пп", "брутто", "мест", "акциз", "безскидк") && !isPrice ||
		strings.Contains(header, "№")

	isSuggested := map[role]bool{
		roleQty: isQty, rolePrice: isPrice, roleDiscount: isDiscount, roleRate: isRate, roleVAT: isVAT,
		roleSum: isMoney && !isVAT && !isDiscount, roleGross: isMoney && !isVAT && !isDiscount && !isNet,
	}
	switch {
	case isOther:
		return -1
	case isSuggested[r]:
		return 1
	case isQty || isPrice || isMoney || isRate || isVAT || isDiscount:
		return -1
	}
	return 0
}

// inferColumns finds the roles of the columns, by arithmetic first and by header text second.
func (table *cellTable) inferColumns() (columns, bool) {
	var result columns
	for r := range roleCount {
		result.indexes[r] = noColumn
	}
	var numeric []int
	for column := range table.headers {
		if table.rateHeader(column, roleDiscount) > 0 {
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
				if qty == price || product <= max(qty, price) {
					continue
				}
				plainCount, taxedCount := table.countProducts(qty, price, result.indexes[roleDiscount], product)
				r, matchCount, score := roleSum, plainCount, 2*float64(plainCount)
				if 3*plainCount < taxedCount {
					r, matchCount, score = roleGross, taxedCount, 1.2*float64(taxedCount)
				}
				weight := 0.7 + 0.1*float64(len(table.listSampleRows()))
				score += weight * (table.rateHeader(qty, roleQty) + table.rateHeader(price, rolePrice) + table.rateHeader(product, r))
				// Ties go to the usual order and to neighbouring columns.
				score -= 0.02 * float64(product-min(qty, price))
				if qty > price {
					score -= 0.1
				}
				if table.cells[0][price].decimalCount == 2 {
					score += 0.15
				}
				if score > bestScore {
					bestScore, result.matchCount = score, matchCount
					result.indexes[roleQty], result.indexes[rolePrice] = qty, price
					result.indexes[roleSum], result.indexes[roleGross] = noColumn, noColumn
					result.indexes[r] = product
				}
			}
		}
	}
	return bestScore > minScore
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
