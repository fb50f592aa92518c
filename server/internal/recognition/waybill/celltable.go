package waybill

import "zapas/internal/recognition/layout"

// cellTable is a table parsed as numbers, with the header text of each column.
type cellTable struct {
	rows    layout.Table
	cells   [][]*cell
	headers []string
	// headerScores holds scoreRoles of each header.
	headerScores [][roleCount]float64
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
