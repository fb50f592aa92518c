package restaurant

import (
	"embed"
	"encoding/csv"
	"fmt"

	"github.com/shopspring/decimal"
)

// The tables are invented for the demo: prices and nutrition values are plausible, not reference data.
//
//go:embed *.csv
var tableFiles embed.FS

// row maps a column's header to its cell.
type row map[string]string

func readTable(fileName string) ([]row, error) {
	file, err := tableFiles.Open(fileName)
	if err != nil {
		return nil, fmt.Errorf("open %s: %w", fileName, err)
	}
	defer func() { _ = file.Close() }()
	records, err := csv.NewReader(file).ReadAll()
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", fileName, err)
	}
	rows := make([]row, len(records)-1)
	for index, record := range records[1:] {
		rows[index] = row{}
		for column, header := range records[0] {
			rows[index][header] = record[column]
		}
	}
	return rows, nil
}

func (r row) getDecimal(column string) decimal.Decimal {
	return decimal.RequireFromString(r[column])
}

// findDecimal returns nil for an empty cell.
func (r row) findDecimal(column string) *decimal.Decimal {
	if r[column] == "" {
		return nil
	}
	return new(r.getDecimal(column))
}
