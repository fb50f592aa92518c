package importer

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/calendar"
	"zapas/internal/catalog"
	"zapas/internal/database"
	"zapas/internal/document"
	"zapas/internal/ledger"
	"zapas/internal/posting"
	"zapas/internal/problem"
	"zapas/internal/spreadsheet"
	"zapas/internal/vocabulary"
)

const (
	maxItemRowCount   = 10_000
	maxNameLength     = 300
	maxCategoryLength = 100
)

// ErrTooManyItems bounds the items that one request creates.
var ErrTooManyItems = problem.TooLarge("too_many_rows", "the file has too many items", maxItemRowCount)

var itemColumns = []column{
	{"name", true, []string{
		"наименование", "название", "наименование товара", "товар", "номенклатура", "продукт", "позиция",
		"name", "item", "item name", "product", "product name",
	}},
	{"unit", true, []string{"ед изм", "единица измерения", "единица", "ед измерения", "едизм", "ед", "unit", "unit of measure", "uom", "units"}},
	{"category", false, []string{"категория", "группа", "category", "group"}},
	{"qty", false, []string{
		"начальный остаток", "остаток", "количество", "кол во", "колво", "opening balance", "opening qty", "quantity", "qty", "balance", "stock", "on hand",
	}},
	{"price", false, []string{"цена", "цена за единицу", "цена за ед", "себестоимость", "price", "unit price", "unit cost", "cost"}},
	{"amount", false, []string{"сумма", "стоимость", "amount", "stock value", "value", "total"}},
	{"min_stock", false, []string{"минимальный остаток", "мин остаток", "минимум", "minimum stock", "min stock", "minimum", "min"}},
	storeColumn,
}

// itemRow is a valid row, with quantities in the item's stock unit.
type itemRow struct {
	input   api.ItemInput
	storeID uuid.UUID
	// qty is nil for an item without an opening balance, and value for one without a cost.
	qty, value *decimal.Decimal
}

type balanceKey struct {
	nameKey string
	storeID uuid.UUID
}

type itemChecker struct {
	*checker
	// unitsByName holds the catalogue and the rows so far.
	unitsByName map[string][]api.Unit
	isListed    map[balanceKey]bool
	isCounted   map[string]bool
}

// ImportItems checks content and, unless params.IsPreview, creates its new items and posts its
// quantities as one stocktake per store. Existing items keep their fields. A refusal saves nothing.
func ImportItems(ctx context.Context, db database.Querier, principal auth.Principal, content []byte, params api.ImportItemsParams) (api.ImportResult, error) {
	countedAt := time.Now().In(principal.TimeZone)
	if params.Date != nil {
		start := calendar.GetDayStart(params.Date.Time, principal.TimeZone)
		if start.After(countedAt) {
			return api.ImportResult{}, problem.InvalidField("date", "range")
		}
		countedAt = start
	}
	base, err := createChecker(ctx, db, principal, content, itemColumns, params.StoreID)
	if err != nil {
		return api.ImportResult{}, err
	}
	if len(base.Rows) > maxItemRowCount {
		return api.ImportResult{}, ErrTooManyItems
	}
	base.numbers = createNumberParser(base.table, params.DecimalMark, "qty", "price", "amount", "min_stock")
	items, err := catalog.ListAllItems(ctx, db, principal.FacilityID)
	if err != nil {
		return api.ImportResult{}, err
	}
	c := itemChecker{checker: base, unitsByName: map[string][]api.Unit{}, isListed: map[balanceKey]bool{}, isCounted: map[string]bool{}}
	for _, item := range items {
		key := catalog.GetNameKey(item.Name)
		c.unitsByName[key] = append(c.unitsByName[key], item.Unit)
	}

	var rows []itemRow
	for _, source := range c.Rows {
		if row, ok := c.readRow(source); ok {
			rows = append(rows, row)
		}
	}
	if params.IsPreview {
		return c.result, nil
	}
	if err := c.checkSavable(params.SkipInvalidRows); err != nil {
		return api.ImportResult{}, err
	}
	return c.result, pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error { return saveItems(ctx, tx, principal, rows, countedAt) })
}

func (c itemChecker) readRow(source spreadsheet.Row) (row itemRow, ok bool) {
	if !c.checkWidth(source) {
		return row, false
	}
	c.readRequired(source, "name")
	row.input = api.ItemInput{Name: c.readText(source, "name", maxNameLength), Category: c.readText(source, "category", maxCategoryLength)}
	measure := c.readMeasure(source)
	qty, price := c.readFigure(source, "qty"), c.readFigure(source, "price")
	row.value, row.storeID = c.readFigure(source, "amount"), c.readStoreID(source)
	if minStock := c.readFigure(source, "min_stock"); minStock != nil {
		row.input.MinStock = new(amount.RoundQty(minStock.Mul(measure.Factor)))
	}
	if c.invalidRows[source.Number] {
		return row, false
	}

	row.input.Unit = measure.Unit
	if qty != nil {
		row.qty = new(amount.RoundQty(qty.Mul(measure.Factor)))
		if row.value == nil && price != nil {
			row.value = new(qty.Mul(*price))
		}
	}
	value := amount.RoundMoney(*cmp.Or(row.value, &decimal.Zero))
	stockQty := *cmp.Or(row.qty, &decimal.Zero)
	key := balanceKey{catalog.GetNameKey(row.input.Name), row.storeID}
	units := c.unitsByName[key.nameKey]
	switch {
	case !amount.IsInRange(&value):
		c.reject(source, "price", "number_out_of_range", "")
	case value.IsPositive() && stockQty.IsZero():
		c.reject(source, "qty", "amount_without_qty", "")
	case len(units) > 0 && !slices.Contains(units, measure.Unit):
		c.reject(source, "unit", "unit_conflict", string(units[0]))
	case c.isListed[key]:
		c.reject(source, "name", "duplicate_row", "")
	default:
		if len(units) == 0 {
			c.unitsByName[key.nameKey] = []api.Unit{measure.Unit}
			c.result.NewItemCount++
		}
		c.isListed[key], c.isCounted[key.nameKey] = true, true
		c.result.ItemCount = len(c.isCounted)
		c.accept(api.ImportRow{Name: row.input.Name, Unit: measure.Unit, Qty: stockQty, Amount: value})
		return row, true
	}
	return row, false
}

// readText joins the words of a cell with single spaces.
func (c itemChecker) readText(row spreadsheet.Row, field string, maxLength int) string {
	text := strings.Join(strings.Fields(c.getCell(row, field)), " ")
	if utf8.RuneCountInString(text) > maxLength {
		c.reject(row, field, "text_too_long", "")
	}
	return text
}

// readMeasure counts packs, such as bottles, as pieces.
func (c itemChecker) readMeasure(row spreadsheet.Row) vocabulary.Measure {
	word := c.readRequired(row, "unit")
	if measure, ok := vocabulary.FindMeasure(word); ok {
		return measure
	}
	if _, isPack := vocabulary.FindPackKind(word); !isPack && word != "" {
		c.reject(row, "unit", "unknown_unit", "")
	}
	return vocabulary.Measure{Unit: api.UnitPcs, Factor: decimal.NewFromInt(1)}
}

func (c itemChecker) readFigure(row spreadsheet.Row, field string) *decimal.Decimal {
	value := c.readNumber(row, field)
	if value != nil && value.IsNegative() {
		c.reject(row, field, "negative_number", "")
	}
	return value
}

// saveItems posts counts rather than receipts, so that a repeated import does not double the stock
// and opening balances are not purchases.
func saveItems(ctx context.Context, tx pgx.Tx, principal auth.Principal, rows []itemRow, countedAt time.Time) error {
	if _, err := ledger.Lock(ctx, tx, principal.FacilityID); err != nil {
		return err
	}
	linesByStore := map[uuid.UUID][]api.DocumentLine{}
	for _, row := range rows {
		item, err := catalog.CreateItem(ctx, tx, principal.FacilityID, row.input)
		if err != nil {
			return err
		}
		if row.qty != nil {
			line := api.DocumentLine{ID: uuid.New(), ItemID: &item.ID, Qty: *row.qty, Amount: row.value}
			linesByStore[row.storeID] = append(linesByStore[row.storeID], line)
		}
	}
	for storeID, storeLines := range linesByStore {
		for lines := range slices.Chunk(storeLines, document.MaxLineCount) {
			draft, err := document.Save(ctx, tx, principal, uuid.New(), api.DocumentInput{
				Type: api.DocumentTypeStocktake, StoreToID: &storeID, Date: openapi.Date{Time: countedAt}, OccurredAt: &countedAt, Lines: lines,
			})
			if err != nil {
				return err
			}
			if _, err := posting.Post(ctx, tx, principal, draft.ID, api.PostingRequest{}); err != nil {
				return err
			}
		}
	}
	return audit.Record(ctx, tx, principal, "items.imported", principal.LocationID, audit.Details{"row_count": len(rows)})
}
