package layout

import (
	"cmp"
	"image"
	"regexp"
	"slices"
)

// Row holds one cell for each column of its table.
type Row []Words

// Table is a sequence of rows of equal length.
type Table []Row

// Page is the arranged text of one page.
type Page struct {
	// Lines holds every word, including those in tables.
	Lines []Words
	// Tables holds the ruled tables from top to bottom.
	Tables []Table
	// TextHeight is the height of a typical lower-case letter.
	TextHeight int
}

var (
	numberPattern = regexp.MustCompile(`^\d[\d .,'=-]*\D{0,5}$`)
	moneyPattern  = regexp.MustCompile(`\d[.,=-]\d\d\D{0,5}$`)
	datePattern   = regexp.MustCompile(`\d\.\d\d\.\d\d`)
)

func isMoney(text string) bool {
	return numberPattern.MatchString(text) && moneyPattern.MatchString(text) && !datePattern.MatchString(text)
}

// Words returns the words of all cells.
func (row Row) Words() Words {
	return slices.Concat(row...)
}

// Words returns the words of all rows.
func (table Table) Words() Words {
	return slices.Concat(table...).Words()
}

// ArrangePage assigns words to text lines and to the cells that rules form.
func ArrangePage(words []Word, rules Rules, textHeight int) Page {
	page := Page{Lines: GroupLines(words), TextHeight: textHeight}
	remaining := slices.Clone(words)
	for _, g := range findGrids(rules, textHeight) {
		cells := make(Table, len(g.rows)-1)
		for index := range cells {
			cells[index] = make(Row, len(g.columns)-1)
		}
		remaining = slices.DeleteFunc(remaining, func(word Word) bool {
			row, column, isInside := g.locateCell(GetCenter(word.Box))
			if isInside {
				cells[row][column] = append(cells[row][column], word)
			}
			return isInside
		})
		var table Table
		for _, row := range cells {
			if len(row.Words()) > 0 {
				table = append(table, splitRow(row)...)
			}
		}
		if len(table) > 0 {
			page.Tables = append(page.Tables, deleteEmptyColumns(table))
		}
	}
	slices.SortFunc(page.Tables, func(a, b Table) int { return cmp.Compare(a.Words().Box().Min.Y, b.Words().Box().Min.Y) })
	return page
}

func deleteEmptyColumns(table Table) Table {
	for column := len(table[0]) - 1; column >= 0; column-- {
		if !slices.ContainsFunc(table, func(row Row) bool { return len(row[column]) > 0 }) {
			for index, row := range table {
				table[index] = slices.Delete(row, column, column+1)
			}
		}
	}
	return table
}

// splitRow separates records that no rule separates, and sorts each cell. A record is a text
// line with money beside another number or above other money; other lines are wrapped text.
func splitRow(row Row) []Row {
	anchors := findRecordPositions(row)
	if len(anchors) < 2 {
		anchors = []int{0}
	}
	top, bottom := row.Words().Box().Min.Y, row.Words().Box().Max.Y
	rows := make([]Row, len(anchors))
	for index := range rows {
		rows[index] = make(Row, len(row))
	}
	for column, cell := range row {
		for _, word := range sortInReadingOrder(cell) {
			index := findRecordIndex(anchors, word.Box, top, bottom)
			rows[index][column] = append(rows[index][column], word)
		}
	}
	return rows
}

// findRecordPositions returns the sorted y coordinates of the records in row.
func findRecordPositions(row Row) []int {
	var numbers []Word
	hasStackedMoney := false
	for _, cell := range row {
		moneyCount := 0
		for _, line := range GroupLines(cell) {
			if text := line.Text(); numberPattern.MatchString(text) {
				numbers = append(numbers, Word{Text: text, Box: line.Box()})
				if isMoney(text) {
					moneyCount++
				}
			}
		}
		hasStackedMoney = hasStackedMoney || moneyCount >= 2
	}
	var positions []int
	for _, line := range GroupLines(numbers) {
		if (len(line) >= 2 || hasStackedMoney) && slices.ContainsFunc(line, func(number Word) bool { return isMoney(number.Text) }) {
			positions = append(positions, GetCenter(line.Box()).Y)
		}
	}
	return positions
}

// findRecordIndex returns the index of the anchor that owns box. Wrapped text follows its record
// if the first record is at the top of the row, and precedes it if the last is at the bottom.
func findRecordIndex(anchors []int, box image.Rectangle, top, bottom int) int {
	y, tolerance := GetCenter(box).Y, box.Dy()/2
	isTopAligned := anchors[0]-top <= box.Dy()
	isBottomAligned := bottom-anchors[len(anchors)-1] <= box.Dy()
	for index := range len(anchors) - 1 {
		boundary := (anchors[index] + anchors[index+1]) / 2
		if isTopAligned {
			boundary = anchors[index+1] - tolerance
		} else if isBottomAligned {
			boundary = anchors[index] + tolerance
		}
		if y < boundary {
			return index
		}
	}
	return len(anchors) - 1
}

// ListRows returns the rows of the tables and the other text lines, cut into phrases, from top to bottom.
func (page Page) ListRows() []Row {
	rows := slices.Concat(page.Tables...)
	isInTable := map[Word]bool{}
	for _, word := range rows.Words() {
		isInTable[word] = true
	}
	for _, line := range page.Lines {
		if outside := slices.DeleteFunc(slices.Clone(line), func(word Word) bool { return isInTable[word] }); len(outside) > 0 {
			rows = append(rows, SplitPhrases(outside))
		}
	}
	slices.SortStableFunc(rows, func(a, b Row) int { return cmp.Compare(a.Words().Box().Min.Y, b.Words().Box().Min.Y) })
	return rows
}
