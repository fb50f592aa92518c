package importer

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/catalog"
	"zapas/internal/connection"
	"zapas/internal/database"
	"zapas/internal/document"
	"zapas/internal/problem"
	"zapas/internal/spreadsheet"
)

const (
	maxProblemCount = 10_000
	sampleRowCount  = 5
	// maxValueLength is the characters of a cell that a problem quotes.
	maxValueLength = 100
)

// ErrConnectedFacility refuses an import where an inventory control system supplies the same data.
var ErrConnectedFacility = problem.Conflict("import_in_connected_facility", "the inventory control system supplies items and sales")

// checker reads the cells of a table and collects the result of its preview.
type checker struct {
	table
	numbers        numberParser
	defaultStoreID uuid.UUID
	storeIDsByName map[string]uuid.UUID
	result         api.ImportResult
	invalidRows    map[int]bool
}

func createChecker(ctx context.Context, db database.Querier, principal auth.Principal, content []byte, columns []column, storeID uuid.UUID) (*checker, error) {
	isConnected, err := connection.IsConfigured(ctx, db, principal.FacilityID, api.ConnectionKindIiko)
	if err != nil {
		return nil, err
	}
	if isConnected {
		return nil, ErrConnectedFacility
	}
	c := &checker{
		storeIDsByName: map[string]uuid.UUID{}, invalidRows: map[int]bool{},
		result: api.ImportResult{Problems: []api.ImportProblem{}, Sample: []api.ImportRow{}, NamesWithoutRecipe: []string{}},
	}
	rows, _ := db.Query(ctx, `SELECT id, name FROM stores WHERE facility_id = $1 AND location_id = $2`, principal.FacilityID, principal.LocationID)
	var id uuid.UUID
	var name string
	_, err = pgx.ForEachRow(rows, []any{&id, &name}, func() error {
		c.storeIDsByName[catalog.GetNameKey(name)] = id
		if id == storeID {
			c.defaultStoreID = id
		}
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("list stores of location %s: %w", principal.LocationID, err)
	}
	if c.defaultStoreID == uuid.Nil {
		return nil, document.ErrUnknownStore.With("store_id", storeID)
	}
	c.table, err = readTable(content, columns)
	return c, err
}

// reject marks row as invalid. suggestion may be empty.
func (c *checker) reject(row spreadsheet.Row, field, code, suggestion string) {
	c.invalidRows[row.Number] = true
	c.result.InvalidRowCount = len(c.invalidRows)
	if len(c.result.Problems) < maxProblemCount {
		value := []rune(c.getCell(row, field))
		c.result.Problems = append(c.result.Problems, api.ImportProblem{
			RowNumber: row.Number, Column: field, Code: code, Value: string(value[:min(len(value), maxValueLength)]), Suggestion: suggestion,
		})
	}
}

// checkWidth rejects a csv row that an unquoted separator has divided into more cells than the header.
func (c *checker) checkWidth(row spreadsheet.Row) bool {
	if !c.IsWorkbook && len(row.Cells) > c.width {
		c.reject(row, "name", "extra_cells", "")
		return false
	}
	return true
}

// readRequired rejects the row if its cell of field is empty.
func (c *checker) readRequired(row spreadsheet.Row, field string) string {
	cell := c.getCell(row, field)
	if cell == "" {
		c.reject(row, field, "missing_value", "")
	}
	return cell
}

// readNumber returns nil for an empty or invalid cell.
func (c *checker) readNumber(row spreadsheet.Row, field string) *decimal.Decimal {
	cell := c.getCell(row, field)
	if cell == "" {
		return nil
	}
	value, code := c.numbers.parse(cell)
	if code != "" {
		c.reject(row, field, code, "")
		return nil
	}
	return &value
}

func (c *checker) readStoreID(row spreadsheet.Row) uuid.UUID {
	name := c.getCell(row, "store")
	if name == "" {
		return c.defaultStoreID
	}
	id, ok := c.storeIDsByName[catalog.GetNameKey(name)]
	if !ok {
		c.reject(row, "store", "unknown_store", "")
	}
	return id
}

// accept counts a valid row.
func (c *checker) accept(row api.ImportRow) {
	c.result.RowCount++
	c.result.Amount = c.result.Amount.Add(row.Amount)
	if len(c.result.Sample) < sampleRowCount {
		c.result.Sample = append(c.result.Sample, row)
	}
}

// checkSavable returns the reason why the valid rows must not be saved, if there is one.
func (c *checker) checkSavable(skipsInvalidRows bool) error {
	switch {
	case c.result.InvalidRowCount > 0 && !skipsInvalidRows:
		return ErrHasProblems.With("count", c.result.InvalidRowCount)
	case c.result.RowCount == 0:
		return ErrNoRows
	}
	return nil
}
