package importer

import (
	"cmp"
	"slices"
	"strings"
	"unicode"

	"github.com/shopspring/decimal"

	"zapas/internal/spreadsheet"
	"zapas/internal/vocabulary"
)

// Figure is a numeric column of a table of goods.
type Figure string

// FigureCounted is a quantity whose header says that it was counted.
const (
	FigureQty     Figure = "qty"
	FigureCounted Figure = "counted"
	FigureGross   Figure = "gross"
	FigureNet     Figure = "net"
	FigurePrice   Figure = "price"
	FigureAmount  Figure = "amount"
)

var figureColumns = []column{
	{string(FigureQty), false, []string{"количество", "кол во", "колво", "кол", "вес", "масса", "qty", "quantity", "weight"}},
	{string(FigureCounted), false, []string{
		"факт", "фактически", "фактический остаток", "остаток факт", "фактическое наличие", "фактическое количество", "количество факт", "кол во факт",
		"остаток", "counted", "count", "actual", "counted qty", "actual qty", "on hand",
	}},
	{string(FigureGross), false, []string{"брутто", "вес брутто", "gross", "gross weight", "gross qty"}},
	{string(FigureNet), false, []string{"нетто", "вес нетто", "net", "net weight", "net qty"}},
	{string(FigurePrice), false, []string{
		"цена с ндс", "цена", "цена за ед", "цена за единицу", "цена за кг", "новая цена", "price", "unit price", "price per unit", "price per kg", "new price",
	}},
	{string(FigureAmount), false, []string{"сумма с ндс", "сумма", "стоимость", "amount", "total", "sum"}},
}

// GoodsTable is a list of goods with figures, such as a count sheet, a recipe or a price list.
type GoodsTable struct {
	// Title holds the rows above the header, each as one line.
	Title []string
	// NameHeader is the header of the column of names.
	NameHeader string
	Rows       []GoodsRow
	// InvalidRowNumbers are the rows with a figure that is no number, or is ambiguous or negative.
	InvalidRowNumbers []int
}

// GoodsRow has the figures whose cells are not empty. Unit comes from its own column, from a
// quantity such as "200 g", or from a header such as "Брутто, г".
type GoodsRow struct {
	Name, Unit string
	Figures    map[Figure]decimal.Decimal
}

// HasFigure reports whether a row has one of figures.
func (t GoodsTable) HasFigure(figures ...Figure) bool {
	return slices.ContainsFunc(t.Rows, func(row GoodsRow) bool { return row.FindFigure(figures...) != nil })
}

// FindFigure returns the first of figures that the row has, or nil.
func (r GoodsRow) FindFigure(figures ...Figure) *decimal.Decimal {
	for _, figure := range figures {
		if value, ok := r.Figures[figure]; ok {
			return &value
		}
	}
	return nil
}

// ReadGoodsTable returns the rows of sheets that have a name and a figure, or a refusal of the whole file.
func ReadGoodsTable(sheets []spreadsheet.Sheet) (GoodsTable, error) {
	nameColumn, unitColumn := itemColumns[0], itemColumns[1]
	nameColumn.headers = slices.Concat(nameColumn.headers, []string{
		"ингредиент", "ингредиенты", "продукты", "сырье", "наименование сырья", "наименование продукта", "ingredient", "ingredients", "description",
	})
	unitColumn.isRequired = false
	source, err := findTable(sheets, slices.Concat([]column{nameColumn}, figureColumns, []column{unitColumn}))
	if err != nil {
		return GoodsTable{}, err
	}
	result := GoodsTable{NameHeader: source.getCell(source.header, "name")}
	for _, row := range source.titleRows {
		result.Title = append(result.Title, strings.TrimSpace(strings.Join(row.Cells, " ")))
	}
	var fields []string
	for _, c := range figureColumns {
		fields = append(fields, c.field)
	}
	parser := createNumberParser(source, "", fields...)
	for _, row := range source.Rows {
		goods, isValid := readGoodsRow(source, row, parser)
		if goods.Name != "" && !isValid {
			result.InvalidRowNumbers = append(result.InvalidRowNumbers, row.Number)
		} else if goods.Name != "" && len(goods.Figures) > 0 {
			result.Rows = append(result.Rows, goods)
		}
	}
	return result, nil
}

func readGoodsRow(source table, row spreadsheet.Row, parser numberParser) (goods GoodsRow, isValid bool) {
	goods = GoodsRow{Name: source.getCell(row, "name"), Unit: source.getCell(row, "unit"), Figures: map[Figure]decimal.Decimal{}}
	for _, c := range figureColumns {
		text, unit := cutUnit(source.getCell(row, c.field))
		if text == "" || text == "-" {
			continue
		}
		value, code := parser.parse(text)
		if code != "" || value.IsNegative() {
			return goods, false
		}
		goods.Figures[Figure(c.field)] = value
		if _, headerUnit := cutUnit(strings.TrimRight(source.getCell(source.header, c.field), ").")); goods.Unit == "" {
			goods.Unit = cmp.Or(unit, headerUnit)
		}
	}
	return goods, true
}

// cutUnit splits the measure word from the end of text.
func cutUnit(text string) (rest, unit string) {
	rest = strings.TrimRightFunc(strings.TrimSuffix(text, "."), unicode.IsLetter)
	if _, isMeasure := vocabulary.FindMeasure(text[len(rest):]); !isMeasure {
		return text, ""
	}
	return strings.TrimSpace(rest), text[len(rest):]
}
