package waybill

import (
	"regexp"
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
		for cellRole, column := range c.indexes {
			current.cells[cellRole] = getCell(table.cells[index], column)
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
	end := it.columns.indexes[it.columns.getAmountRole()]
	if it.columns.has(roleSum) {
		end = it.columns.indexes[roleSum]
	}
	return it.row[:end].Words().Text()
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
	for _, cellRole := range []role{roleQty, rolePrice, roleSum, roleGross} {
		if it.cells[cellRole].hasValue() {
			numberCount++
		}
	}
	return it.isSatisfied(it.solutions[0]) && it.solutions[0].isProductExact || numberCount >= 2 && isRecordRow(it.row) ||
		numberCount >= 1 && countLetters(it.name.Text()) >= 4 && it.cells[it.columns.getAmountRole()].hasValue()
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

var barcodePattern = regexp.MustCompile(`(?i)[ ,;(]*(?:штрих-?код|шк|gtin|ean):? ?(\d{13,14}|\d{8})\b\)?`)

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
	line.RawText = it.name.Text()
	if match := barcodePattern.FindStringSubmatch(line.RawText); match != nil {
		line.RawText, line.GTIN = strings.Replace(line.RawText, match[0], "", 1), match[1]
	}
	line.RawText = strings.Trim(line.RawText, " |_'‚")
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
	for index, cellRole := range []role{roleQty, rolePrice, it.columns.getAmountRole()} {
		switch {
		case it.isRead(s, cellRole) || s.values[cellRole].IsZero():
		case it.cells[cellRole].hasValue():
			line.RepairedFields = append(line.RepairedFields, fields[index])
		default:
			line.DerivedFields = append(line.DerivedFields, fields[index])
		}
	}

	line.HasArithmeticError = !s.isConsistent
	line.IsVerified = it.isVerified(s, isTotalMatched) && (isTotalMatched || !it.mayExcludeVAT && it.columns.isTrusted)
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
