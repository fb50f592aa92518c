// Package importer turns spreadsheets into sales and into items with opening balances. The formats
// are in docs/imports.md.
package importer

import (
	"regexp"
	"slices"
	"strings"

	"zapas/internal/catalog"
	"zapas/internal/problem"
	"zapas/internal/spreadsheet"
)

// Refusals of a whole file.
var (
	ErrMissingColumns  = problem.Invalid("import_missing_columns", "no row names all required columns")
	ErrDuplicateColumn = problem.Invalid("import_duplicate_column", "two columns have the same header")
	ErrSeveralSheets   = problem.Invalid("import_several_sheets", "more than one sheet has the required columns")
	ErrNoRows          = problem.Invalid("import_no_rows", "the file has no valid rows")
	ErrHasProblems     = problem.Invalid("import_has_problems", "the file has invalid rows, and skip_invalid_rows is not set")
)

// column is one field of an import.
type column struct {
	field      string
	isRequired bool
	// headers are normalised spellings, the most specific first.
	headers []string
}

var (
	storeColumn = column{"store", false, []string{"склад", "со склада", "место приготовления", "store", "warehouse", "storage"}}

	// headerNoisePattern matches what follows a header's name, such as ", руб." or " (kg)".
	headerNoisePattern = regexp.MustCompile(`(?s)[,(\[].*| (руб|р|₽|rub|шт|pcs)\.?$`)
	headerScalePattern = regexp.MustCompile(`%|тыс|млн|коп|thousand|000`)
	headerMarkPattern  = regexp.MustCompile(`[\s_.:*#№/-]+`)
	totalPattern       = regexp.MustCompile(`(?i)^(итого?|всего|общий итог|(grand |sub)?totals?)(:|$| (по|за|for) )|\s(всего|итог|total):?$`)
)

// table is the rows below the header of one sheet.
type table struct {
	spreadsheet.Sheet
	indexes map[string]int
	// width is the number of cells in the header.
	width     int
	header    spreadsheet.Row
	titleRows []spreadsheet.Row
}

func (t table) getCell(row spreadsheet.Row, field string) string {
	if index, ok := t.indexes[field]; ok {
		return row.GetCell(index)
	}
	return ""
}

func (t table) listCells(fields ...string) []string {
	var cells []string
	for _, row := range t.Rows {
		for _, field := range fields {
			cells = append(cells, t.getCell(row, field))
		}
	}
	return cells
}

// readTable finds the header, and drops titles, repeated headers and totals. The first two columns
// must be those that only a row of totals leaves without a value.
func readTable(content []byte, columns []column) (table, error) {
	sheets, err := spreadsheet.Read(content)
	if err != nil {
		return table{}, err
	}
	return findTable(sheets, columns)
}

// findTable is readTable for sheets that are read already.
func findTable(sheets []spreadsheet.Sheet, columns []column) (table, error) {
	var tables []table
	var sheetNames []string
	missingFields := listMissingFields(nil, columns)
	for _, sheet := range sheets {
		for headerIndex, header := range sheet.Rows[:min(len(sheet.Rows), spreadsheet.MaxHeaderIndex+1)] {
			indexes, duplicate := matchHeader(header, columns)
			missing := listMissingFields(indexes, columns)
			if len(missing) > 0 {
				if len(missing) < len(missingFields) {
					missingFields = missing
				}
				continue
			}
			if duplicate != "" {
				return table{}, ErrDuplicateColumn.With("header", duplicate)
			}
			found := table{Sheet: sheet, indexes: indexes, width: len(header.Cells), header: header, titleRows: sheet.Rows[:headerIndex]}
			found.Rows = slices.DeleteFunc(slices.Clone(sheet.Rows[headerIndex+1:]), func(row spreadsheet.Row) bool {
				return slices.Equal(row.Cells, header.Cells) || found.isTotal(row, columns[:2])
			})
			tables, sheetNames = append(tables, found), append(sheetNames, sheet.Name)
			break
		}
	}

	switch {
	case len(tables) == 0:
		return table{}, ErrMissingColumns.With("columns", missingFields)
	case len(tables) > 1:
		return table{}, ErrSeveralSheets.With("sheets", sheetNames)
	case len(tables[0].Rows) > spreadsheet.MaxRowCount:
		return table{}, spreadsheet.ErrTooManyRows
	}
	return tables[0], nil
}

func (t table) isTotal(row spreadsheet.Row, keyColumns []column) bool {
	lacksKey := slices.ContainsFunc(keyColumns, func(c column) bool { return t.getCell(row, c.field) == "" })
	return lacksKey && slices.ContainsFunc(row.Cells, totalPattern.MatchString) ||
		slices.Contains([]string{"итого", "всего", "total"}, normalizeHeader(t.getCell(row, "name")))
}

// matchHeader returns the index of each field's cell, and a header that two cells have, if any.
func matchHeader(row spreadsheet.Row, columns []column) (indexes map[string]int, duplicate string) {
	names := make([]string, len(row.Cells))
	for index, cell := range row.Cells {
		names[index] = normalizeHeader(cell)
	}
	indexes = map[string]int{}
	for _, c := range columns {
		for _, header := range c.headers {
			index := slices.Index(names, header)
			if index < 0 {
				continue
			}
			if slices.Contains(names[index+1:], header) {
				duplicate = row.Cells[index]
			}
			indexes[c.field] = index
			break
		}
	}
	return indexes, duplicate
}

// normalizeHeader keeps a scale, so that "Revenue, %" or "Выручка, тыс. руб." is not taken for the revenue.
func normalizeHeader(cell string) string {
	name := catalog.GetNameKey(cell)
	if !headerScalePattern.MatchString(name) {
		name = headerNoisePattern.ReplaceAllString(name, "")
	}
	return strings.TrimSpace(headerMarkPattern.ReplaceAllString(name, " "))
}

func listMissingFields(indexes map[string]int, columns []column) []string {
	var fields []string
	for _, c := range columns {
		if _, ok := indexes[c.field]; c.isRequired && !ok {
			fields = append(fields, c.field)
		}
	}
	return fields
}
