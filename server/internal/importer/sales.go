package importer

import (
	"cmp"
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/auth"
	"zapas/internal/calendar"
	"zapas/internal/catalog"
	"zapas/internal/database"
	"zapas/internal/ledger"
	"zapas/internal/problem"
	"zapas/internal/recipe"
	"zapas/internal/sales"
	"zapas/internal/spreadsheet"
)

const (
	maxDayCount = 366
	// maxSearchCount bounds the distinct names that are not spelled as in the catalogue and so need the matcher.
	maxSearchCount = 2000
)

// ErrTooManyDays bounds the documents that one request posts.
var ErrTooManyDays = problem.TooLarge("import_too_many_days", "the file has sales of too many days", maxDayCount)

var salesColumns = []column{
	{"date", true, []string{"учетный день", "дата продажи", "дата", "день", "business date", "sale date", "date", "day"}},
	{"name", true, []string{
		"блюдо", "название блюда", "наименование блюда", "наименование", "название", "товар", "номенклатура", "позиция",
		"dish", "dish name", "menu item", "item", "item name", "product", "product name", "name",
	}},
	{"qty", true, []string{
		"количество блюд", "количество", "кол во", "колво", "кол", "продано", "порций",
		"quantity sold", "qty sold", "quantity", "qty", "sold", "portions", "count",
	}},
	{"revenue", true, []string{
		"сумма со скидкой", "выручка", "сумма продаж", "сумма", "revenue", "net sales", "sales", "amount", "total", "sum",
	}},
	storeColumn,
}

// salesChecker sums the valid rows of a till's file per day, store and dish.
type salesChecker struct {
	*checker
	dates    dateParser
	today    time.Time
	lockDate *time.Time
	matcher  *catalog.Matcher
	// matches holds the catalogue's own names, and then each name that the matcher was asked for.
	matches     map[string]catalog.Match
	searchCount int
}

type saleKey struct {
	date            time.Time
	storeID, itemID uuid.UUID
}

type saleRow struct {
	saleKey
	source       spreadsheet.Row
	item         api.Item
	qty, revenue decimal.Decimal
}

// ImportSales checks content and, unless params.IsPreview, replaces the sales of its days at
// principal's location and posts their consumption. A refusal saves nothing.
func ImportSales(ctx context.Context, db database.Querier, principal auth.Principal, content []byte, params api.ImportSalesParams) (api.ImportResult, error) {
	c, err := createSalesChecker(ctx, db, principal, content, params)
	if err != nil {
		return api.ImportResult{}, err
	}
	book, err := recipe.LoadBook(ctx, db, principal.FacilityID)
	if err != nil {
		return api.ImportResult{}, err
	}
	salesByDate := c.sumRows(book)
	dates := slices.SortedFunc(maps.Keys(salesByDate), time.Time.Compare)
	if len(dates) > maxDayCount {
		return api.ImportResult{}, ErrTooManyDays
	}
	storedDays, err := sales.ListStoredDays(ctx, db, principal, dates)
	if err != nil {
		return api.ImportResult{}, err
	}
	c.result.DayCount, c.result.ReplacedDayCount = len(dates), len(storedDays)
	if len(dates) > 0 {
		c.result.From, c.result.To = &openapi.Date{Time: dates[0]}, &openapi.Date{Time: dates[len(dates)-1]}
	}
	if params.IsPreview {
		return c.result, nil
	}

	if err := c.checkSavable(params.SkipInvalidRows); err != nil {
		return api.ImportResult{}, err
	}
	return c.result, pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		writer := salesWriter{tx: tx, principal: principal, book: book, withdrawals: map[ledger.Key][]withdrawal{}}
		return writer.replaceDays(ctx, dates, salesByDate, params.ConfirmNegativeStock)
	})
}

func createSalesChecker(ctx context.Context, db database.Querier, principal auth.Principal, content []byte, params api.ImportSalesParams) (*salesChecker, error) {
	base, err := createChecker(ctx, db, principal, content, salesColumns, params.StoreID)
	if err != nil {
		return nil, err
	}
	base.numbers = createNumberParser(base.table, params.DecimalMark, "qty", "revenue")
	items, err := catalog.ListAllItems(ctx, db, principal.FacilityID)
	if err != nil {
		return nil, err
	}
	c := &salesChecker{
		checker: base, dates: createDateParser(base.table, params.DateOrder), today: calendar.GetDate(time.Now().In(principal.TimeZone)).Time,
		matcher: catalog.NewMatcher(items), matches: map[string]catalog.Match{},
	}
	for _, item := range slices.DeleteFunc(slices.Clone(items), func(item api.Item) bool { return item.IsArchived }) {
		key := catalog.GetNameKey(item.Name)
		if _, isShared := c.matches[key]; isShared {
			c.matches[key] = catalog.Match{}
		} else {
			c.matches[key] = catalog.Match{Item: &item}
		}
	}
	c.lockDate, err = ledger.GetLockDate(ctx, db, principal.FacilityID)
	return c, err
}

// sumRows nets refunds against the same day's sales, and returns each day's sales in the order of the file.
func (c *salesChecker) sumRows(book recipe.Book) map[time.Time][]sales.Sale {
	var rows []saleRow
	totals := map[saleKey]sales.Sale{}
	for _, source := range c.Rows {
		if row, ok := c.readRow(source); ok {
			rows = append(rows, row)
			total := totals[row.saleKey]
			totals[row.saleKey] = sales.Sale{
				Date: row.date, StoreID: new(row.storeID), ItemID: row.itemID, Qty: total.Qty.Add(row.qty), Revenue: total.Revenue.Add(row.revenue),
			}
		}
	}

	salesByDate := map[time.Time][]sales.Sale{}
	isAdded, isCounted := map[saleKey]bool{}, map[uuid.UUID]bool{}
	for _, row := range rows {
		if totals[row.saleKey].Qty.IsNegative() {
			c.reject(row.source, "qty", "refund_above_sales", "")
			continue
		}
		c.accept(api.ImportRow{Name: row.item.Name, Unit: row.item.Unit, Date: &openapi.Date{Time: row.date}, Qty: row.qty, Amount: row.revenue})
		if !isAdded[row.saleKey] {
			salesByDate[row.date] = append(salesByDate[row.date], totals[row.saleKey])
		}
		if _, hasCard := book[row.itemID]; !hasCard && !isCounted[row.itemID] {
			c.result.NamesWithoutRecipe = append(c.result.NamesWithoutRecipe, row.item.Name)
		}
		isAdded[row.saleKey], isCounted[row.itemID] = true, true
	}
	c.result.ItemCount = len(isCounted)
	slices.SortStableFunc(c.result.Problems, func(a, b api.ImportProblem) int { return cmp.Compare(a.RowNumber, b.RowNumber) })
	return salesByDate
}

func (c *salesChecker) readRow(source spreadsheet.Row) (row saleRow, ok bool) {
	if !c.checkWidth(source) {
		return row, false
	}
	date, item := c.readDate(source), c.readItem(source)
	c.readRequired(source, "qty")
	c.readRequired(source, "revenue")
	qty, revenue, storeID := c.readNumber(source, "qty"), c.readNumber(source, "revenue"), c.readStoreID(source)
	if c.invalidRows[source.Number] {
		return row, false
	}
	return saleRow{saleKey{date, storeID, item.ID}, source, *item, amount.RoundQty(*qty), amount.RoundMoney(*revenue)}, true
}

func (c *salesChecker) readDate(row spreadsheet.Row) time.Time {
	cell := c.readRequired(row, "date")
	date, code := c.dates.parse(cell)
	switch {
	case cell == "":
	case code != "":
		c.reject(row, "date", code, "")
	case date.After(c.today):
		c.reject(row, "date", "future_date", "")
	case c.lockDate != nil && !date.After(*c.lockDate):
		c.reject(row, "date", "locked_date", "")
	}
	return date
}

func (c *salesChecker) readItem(row spreadsheet.Row) *api.Item {
	name := c.readRequired(row, "name")
	if name == "" {
		return nil
	}
	key := catalog.GetNameKey(name)
	match, isKnown := c.matches[key]
	if !isKnown && len(name) <= 4*maxNameLength {
		if c.searchCount++; c.searchCount > maxSearchCount {
			c.reject(row, "name", "unknown_item", "")
			return nil
		}
		match = c.matcher.Match(name)
		c.matches[key] = match
	}
	if match.Item == nil {
		var suggestion string
		if len(match.Suggestions) > 0 {
			suggestion = match.Suggestions[0].Name
		}
		c.reject(row, "name", "unknown_item", suggestion)
	}
	return match.Item
}
