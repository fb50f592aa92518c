package waybill

import (
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"zapas/internal/amount"
	"zapas/internal/recognition/layout"
)

// item is a row of goods while the document is being read.
type item struct {
	record
	row  layout.Row
	name layout.Words
	// line holds the text fields; buildLine adds the numbers.
	line Line
	// solutions[0] is the current choice.
	solutions []solution
	// addedRate is set if the document adds VAT only in its totals.
	addedRate *decimal.Decimal
	// mayExcludeVAT is set if the printed amount may be net and no total decides it.
	mayExcludeVAT  bool
	hasGrossHeader bool
}

// splitRows returns the goods of table and its rows of totals.
func splitRows(table *cellTable, c columns) (items []*item, totalRows []*item) {
	nameColumn := findNameColumn(table, c)
	for index := table.firstRecord; index < len(table.rows); index++ {
		current := &item{record: record{columns: c}, row: table.rows[index]}
		for of, column := range c.indexes {
			current.cells[of] = getCell(table.cells[index], column)
		}
		if rate := current.cells[roleRate]; rate != nil {
			current.cells[roleRate] = newRateCell(rate.words, rate.isExact)
		}
		if nameColumn != noColumn {
			current.name = current.row[nameColumn]
		}
		current.solutions = current.listSolutions()

		switch {
		case current.isTotalRow():
			totalRows = append(totalRows, current)
		case current.isGoodsRow():
			items = append(items, current)
		}
	}
	describeItems(table, items, nameColumn)
	return items, totalRows
}

// getLabel returns the text to the left of the row's amounts.
func (it *item) getLabel() string {
	return it.row[:it.columns.indexes[it.columns.getAmountRole()]].Words().Text()
}

func (it *item) isTotalRow() bool {
	if it.isSatisfied(it.solutions[0]) {
		return false
	}
	hasTotalLabel := slices.ContainsFunc(strings.Fields(it.getLabel()), func(word string) bool {
		return countLetters(word) <= 6 && containsKeyword(word, "итого", "всего", "оплате") || containsExactly(word, "числе")
	})
	if it.cells[rolePrice].hasValue() {
		return hasTotalLabel && !it.cells[roleQty].hasValue()
	}
	hasAmount := it.cells[roleSum].hasValue() || it.cells[roleGross].hasValue()
	return hasTotalLabel || hasAmount && countLetters(it.name.Text()) < 3
}

func (it *item) isGoodsRow() bool {
	numberCount := 0
	for _, of := range []role{roleQty, rolePrice, roleSum, roleGross} {
		if it.cells[of].hasValue() {
			numberCount++
		}
	}
	return it.isSatisfied(it.solutions[0]) && it.solutions[0].isProductExact || numberCount >= 2 && isRecordRow(it.row) ||
		numberCount >= 1 && countLetters(it.name.Text()) >= 4 && it.cells[it.columns.getAmountRole()].hasValue()
}

// findNameColumn returns the column with the most letters among those left of the amounts.
func findNameColumn(table *cellTable, c columns) int {
	best, bestCount := noColumn, 0
	for column := range min(c.indexes[roleQty], c.indexes[rolePrice]) {
		count := 0
		for _, row := range table.rows[table.firstRecord:] {
			if len(row[c.indexes[rolePrice]]) > 0 && countDigits(row[c.indexes[rolePrice]].Text()) > 0 {
				count += countLetters(row[column].Text())
			}
		}
		if containsKeyword(table.headers[column], "наименование", "товары") && !containsExactly(table.headers[column], "код") {
			count *= 2
		}
		if count > bestCount {
			best, bestCount = column, count
		}
	}
	return best
}

// describeItems sets the name, article and unit of each item.
func describeItems(table *cellTable, items []*item, nameColumn int) {
	findColumn := func(values map[string]string, getKey func(string) string) int {
		best, bestCount := noColumn, 0
		for column, header := range table.headers {
			count := 0
			for _, it := range items {
				if column != nameColumn && values[getKey(it.row[column].Text())] != "" {
					count++
				}
			}
			if count > bestCount && !containsKeyword(header, "упаковки") {
				best, bestCount = column, count
			}
		}
		return best
	}
	unitColumn := findColumn(units, extractLetters)
	codeColumn := findColumn(unitsByCode, strings.TrimSpace)
	if unitColumn == noColumn {
		unitColumn = slices.IndexFunc(table.headers, func(header string) bool {
			return slices.Contains([]string{"ед", "едизм", "единица"}, extractLetters(header))
		})
	}
	articleColumn := noColumn
	for column, header := range table.headers {
		isCode := containsExactly(header, "код") && !containsExactly(header, "вида", "океи", "един", "цифр", "стран")
		if column != nameColumn && column != codeColumn && (containsKeyword(header, "артикул") || isCode && articleColumn == noColumn && column <= nameColumn+1) {
			articleColumn = column
		}
	}

	for _, it := range items {
		getText := func(column int) string {
			if column == noColumn {
				return ""
			}
			return it.row[column].Text()
		}
		it.hasGrossHeader = containsExactly(table.headers[it.columns.indexes[it.columns.getAmountRole()]], "сндс", "сналог", "сучет")
		it.line.Article = strings.Trim(getText(articleColumn), " -—–|_")
		it.line.Unit = chooseUnit(getText(unitColumn), getText(codeColumn))
	}
}

func chooseUnit(text, code string) string {
	unit, unitOfCode := units[extractLetters(text)], unitsByCode[code]
	switch {
	case unitOfCode != "" && (unit == "" || countLetters(text) == 1):
		return unitOfCode
	case unit != "" && !strings.ContainsAny(strings.TrimLeft(text, "0123456789., "), "23²³"):
		return unit
	}
	return strings.ToLower(strings.Trim(strings.TrimLeft(text, "0123456789., "), " .-—|"))
}

// getAmount returns the amount with VAT under the current solution.
func (it *item) getAmount() decimal.Decimal {
	return it.getAmountOf(it.solutions[0])
}

func (it *item) getAmountOf(s solution) decimal.Decimal {
	if it.addedRate != nil {
		return amount.AddVAT(s.values[roleGross], *it.addedRate)
	}
	return s.values[roleGross]
}

// Confidence of a line by the outcome of its checks.
const (
	confidenceVerified  = 0.99
	confidenceSatisfied = 0.85
	confidenceComputed  = 0.6
	confidenceUnchecked = 0.2
	totalMatchedBonus   = 0.2
)

func (it *item) buildLine(isTotalMatched bool) Line {
	s, line := it.solutions[0], it.line
	line.RawText = strings.Trim(it.name.Text(), " |_")
	line.Qty, line.PrintedPrice, line.Amount = s.values[roleQty], s.values[rolePrice], it.getAmount()
	if line.Qty.IsPositive() {
		line.Price = line.Amount.DivRound(line.Qty, amount.PricePlaces)
	}
	if it.addedRate != nil {
		line.VATRate = it.addedRate
	} else if s.hasRate && (s.values[roleRate].IsPositive() || it.hasZeroRate()) {
		line.VATRate = &s.values[roleRate]
	}
	if it.columns.has(roleVAT) {
		line.VAT = &s.values[roleVAT]
	}

	fields := []Field{FieldQty, FieldPrice, FieldAmount}
	for index, of := range []role{roleQty, rolePrice, it.columns.getAmountRole()} {
		switch {
		case it.isRead(s, of) || s.values[of].IsZero():
		case it.cells[of].hasValue():
			line.RepairedFields = append(line.RepairedFields, fields[index])
		default:
			line.DerivedFields = append(line.DerivedFields, fields[index])
		}
	}

	line.HasArithmeticError = !s.isConsistent
	line.IsVerified = it.isVerified(s, isTotalMatched) && (isTotalMatched || !it.mayExcludeVAT)
	switch {
	case line.IsVerified:
		line.Confidence = confidenceVerified
	case it.isSatisfied(s):
		line.Confidence = confidenceSatisfied
	case s.isConsistent && isTotalMatched:
		line.Confidence = confidenceComputed + totalMatchedBonus
	case s.isConsistent:
		line.Confidence = confidenceComputed
	default:
		line.Confidence = confidenceUnchecked
	}
	return line
}

// hasZeroRate tells a printed "0%" from "Без НДС" and from an empty cell.
func (it *item) hasZeroRate() bool {
	rate := it.cells[roleRate]
	return rate.hasValue() && !isWithoutVAT(rate.words.Text())
}
