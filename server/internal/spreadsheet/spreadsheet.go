// Package spreadsheet reads xlsx and csv files into rows of text, within fixed limits.
package spreadsheet

import (
	"bytes"
	"slices"
	"strings"

	"zapas/internal/problem"
)

// Limits of one file, over all of its sheets.
const (
	MaxRowCount    = 100_000
	maxColumnCount = 256
	maxCellCount   = 5_000_000
	// maxExpandedSize bounds the bytes that an xlsx archive unpacks to.
	maxExpandedSize = 128 << 20
	// MaxHeaderIndex is how many rows a title may take above the header. They do not count towards MaxRowCount.
	MaxHeaderIndex = 30
)

// Refusals of Read.
var (
	ErrUnreadable     = problem.Invalid("spreadsheet_unreadable", "the file is not a readable xlsx or csv file")
	ErrLegacyFormat   = problem.Invalid("spreadsheet_legacy_format", "the file is an xls workbook or has a password; save it as xlsx without one")
	ErrTooManyRows    = problem.TooLarge("too_many_rows", "the spreadsheet has too many rows", MaxRowCount)
	ErrTooManyColumns = problem.TooLarge("too_many_columns", "a row has too many columns", maxColumnCount)
	ErrTooManyCells   = problem.TooLarge("too_many_cells", "the spreadsheet has too many cells", maxCellCount)
	ErrTooLarge       = problem.TooLarge("spreadsheet_too_large", "the workbook unpacks to too many bytes", maxExpandedSize)
)

var (
	zipSignature      = []byte("PK\x03\x04")
	compoundSignature = []byte("\xd0\xcf\x11\xe0")
)

// Sheet is a csv file or a visible sheet of a workbook.
type Sheet struct {
	Name string
	// IsWorkbook means that number cells have a decimal point, and that date cells are serial numbers.
	IsWorkbook bool
	// HasEpoch1904 means that serial numbers count days from 1904.
	HasEpoch1904 bool
	// Rows has no empty rows.
	Rows []Row
}

// Row holds trimmed cells, without the empty ones at its end.
type Row struct {
	// Number counts from 1, as a spreadsheet program shows it.
	Number int
	Cells  []string
}

// GetCell returns "" for an index outside the row.
func (r Row) GetCell(index int) string {
	if index < 0 || index >= len(r.Cells) {
		return ""
	}
	return r.Cells[index]
}

// Read returns the sheets of content, or one of this package's refusals.
func Read(content []byte) ([]Sheet, error) {
	switch {
	case bytes.HasPrefix(content, zipSignature):
		return readWorkbook(content)
	case bytes.HasPrefix(content, compoundSignature):
		return nil, ErrLegacyFormat
	default:
		sheet, err := readCSV(content)
		return []Sheet{sheet}, err
	}
}

// rowCollector counts what one file has yielded so far.
type rowCollector struct {
	rowCount, cellCount int
}

// add appends a copy of cells to sheet, unless they are all empty.
func (c *rowCollector) add(sheet *Sheet, number int, cells []string) error {
	for len(cells) > 0 && strings.TrimSpace(cells[len(cells)-1]) == "" {
		cells = cells[:len(cells)-1]
	}
	if len(cells) == 0 {
		return nil
	}
	c.rowCount, c.cellCount = c.rowCount+1, c.cellCount+len(cells)
	switch {
	case c.rowCount > MaxRowCount+MaxHeaderIndex+1:
		return ErrTooManyRows
	case len(cells) > maxColumnCount:
		return ErrTooManyColumns
	case c.cellCount > maxCellCount:
		return ErrTooManyCells
	}

	cells = slices.Clone(cells)
	for index, cell := range cells {
		if strings.ContainsRune(cell, 0) {
			return ErrUnreadable
		}
		cells[index] = strings.TrimSpace(cell)
	}
	sheet.Rows = append(sheet.Rows, Row{Number: number, Cells: cells})
	return nil
}
