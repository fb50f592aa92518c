package waybill

import (
	"slices"
	"strings"
)

// units maps the spellings of a unit, frequent OCR errors included, to its abbreviation.
var units = map[string]string{
	"шт": "шт", "штук": "шт", "штука": "шт", "шг": "шт", "щт": "шт", "ш": "шт", "wт": "шт", "шп": "шт",
	"кг": "кг", "кт": "кг", "кr": "кг", "килограмм": "кг", "г": "г", "гр": "г", "т": "т",
	"л": "л", "литр": "л", "мл": "мл", "м": "м", "пог": "м", "погм": "м",
	"уп": "уп", "упак": "упак", "улак": "упак", "упаковка": "упак", "кор": "кор", "короб": "кор", "ящ": "ящ",
	"бут": "бут", "бан": "бан", "банка": "бан", "пач": "пач", "пачка": "пач", "пак": "пак", "меш": "меш",
	"рул": "рул", "компл": "компл", "пар": "пар", "пара": "пар", "набор": "набор", "дес": "дес", "порц": "порц",
}

// unitsByCode maps codes of the national classifier (ОКЕИ) to units.
var unitsByCode = map[string]string{
	"796": "шт", "166": "кг", "163": "г", "112": "л", "111": "мл", "006": "м", "778": "упак", "868": "бут", "839": "компл",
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

// describeItems sets the article and unit of each item.
func describeItems(table *cellTable, items []*item, nameColumn int) {
	codeColumn := findColumnOfValues(table, items, nameColumn, func(text string) bool { return unitsByCode[text] != "" })
	unitColumn := findColumnOfValues(table, items, nameColumn, func(text string) bool { return units[extractLetters(text)] != "" })
	if unitColumn == noColumn {
		unitColumn = slices.IndexFunc(table.headers, func(header string) bool {
			return slices.Contains([]string{"ед", "едизм", "единица"}, extractLetters(header))
		})
	}
	articleColumn := findArticleColumn(table, nameColumn)

	for _, it := range items {
		getText := func(column int) string {
			if column == noColumn {
				return ""
			}
			return it.row[column].Text()
		}
		it.hasGrossHeader = isGrossHeader(table.headers[it.columns.indexes[it.columns.getAmountRole()]])
		it.line.Article = strings.Trim(getText(articleColumn), " -—–|_")
		it.line.Unit = chooseUnit(getText(unitColumn), getText(codeColumn))
	}
}

// findColumnOfValues returns the column with the most known texts. The kind of packaging on a
// ТОРГ-12 looks like a unit and is not one.
func findColumnOfValues(table *cellTable, items []*item, nameColumn int, isKnown func(text string) bool) int {
	best, bestCount := noColumn, 0
	for column, header := range table.headers {
		count := 0
		for _, it := range items {
			if isKnown(it.row[column].Text()) {
				count++
			}
		}
		if count > bestCount && column != nameColumn && !containsKeyword(header, "упаковки") {
			best, bestCount = column, count
		}
	}
	return best
}

// findArticleColumn prefers "Артикул" to a "Код" beside the name.
func findArticleColumn(table *cellTable, nameColumn int) int {
	best := noColumn
	for column, header := range table.headers {
		isCode := containsExactly(header, "код") && !containsExactly(header, "вида", "океи", "един", "измер")
		if column != nameColumn && (containsKeyword(header, "артикул") || isCode && best == noColumn && column <= nameColumn+1) {
			best = column
		}
	}
	return best
}

// chooseUnit reads a unit cell, which may also hold the quantity. A single letter is easily
// misread, so the unit's code overrules it.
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
