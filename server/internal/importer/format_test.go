package importer_test

import (
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"zapas/api"
	"zapas/internal/importer"
	"zapas/internal/testassert"
	"zapas/internal/testposting"
)

const (
	cleanSales = "Date,Dish,Quantity,Revenue\n2026-03-02,Борщ,12,5400.5\n2026-03-14,Olives,1.125,1250\n"
	// russianSales is cleanSales as Excel saves it on a Russian system.
	russianSales = "Дата;Блюдо;Кол-во;Выручка, руб.\r\n02.03.2026;Борщ;12;5\u00a0400,50\r\n14.03.2026;Olives;1,125;1\u00a0250,00\r\n"
)

func createMenu(t *testing.T) testposting.Fixture {
	f := testposting.Create(t)
	f.CreateItem("Борщ", api.UnitPcs)
	f.CreateItem("Olives", api.UnitKg)
	return f
}

func previewSales(f testposting.Fixture, content string, params api.ImportSalesParams) (api.ImportResult, error) {
	params.StoreID, params.IsPreview = f.KitchenID, true
	return importer.ImportSales(f.T.Context(), f.Pool, f.Manager, []byte(content), params)
}

func listProblems(result api.ImportResult) (problems []string) {
	for _, p := range result.Problems {
		problems = append(problems, fmt.Sprintf("%d %s %s", p.RowNumber, p.Column, p.Code))
	}
	return problems
}

// createSalesWorkbook has a title, typed cells and a cover sheet.
func createSalesWorkbook(f testposting.Fixture, hasEpoch1904 bool) string {
	workbook := excelize.NewFile()
	f.RequireNoError(workbook.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: &hasEpoch1904}))
	f.RequireNoError(workbook.SetCellValue("Sheet1", "A1", "Cover"))
	_, err := workbook.NewSheet("Sales")
	f.RequireNoError(err)
	for cell, row := range map[string][]any{
		"B1": {"Sales for March"},
		"B3": {"Учетный день", "Блюдо", "Количество блюд", "Сумма без скидки, р.", "Сумма со скидкой, р."},
		"B4": {time.Date(2026, time.March, 2, 21, 30, 0, 0, time.UTC), "Борщ", 12, 6000, "5 400,50"},
		"B5": {time.Date(2026, time.March, 14, 0, 0, 0, 0, time.UTC), "Olives", 1.125, 1300, 1250.0000000000002},
		"B6": {"Итого", nil, 13.125, 7300, 6650.5},
	} {
		f.RequireNoError(workbook.SetSheetRow("Sales", cell, &row))
	}
	buffer, err := workbook.WriteToBuffer()
	f.RequireNoError(err)
	return buffer.String()
}

func TestSpellingsOfAFileGiveTheSameSales(t *testing.T) {
	t.Parallel()
	f := createMenu(t)
	replace := func(pairs ...string) string { return strings.NewReplacer(pairs...).Replace(cleanSales) }
	windows1251, err := charmap.Windows1251.NewEncoder().String(russianSales)
	f.RequireNoError(err)
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(replace(",", "\t"))
	f.RequireNoError(err)
	const expected = `[{"amount":"5400.5","date":"2026-03-02","name":"Борщ","qty":"12","unit":"pcs"},` +
		`{"amount":"1250","date":"2026-03-14","name":"Olives","qty":"1.125","unit":"kg"}]`

	for name, content := range map[string]string{
		"clean":               cleanSales,
		"semicolons":          replace(",", ";"),
		"separator line":      "sep=|\n" + replace(",", "|"),
		"Russian":             russianSales,
		"Windows-1251":        windows1251,
		"UTF-8 with a BOM":    "\ufeff" + russianSales,
		"UTF-16 with tabs":    utf16,
		"carriage returns":    replace("\n", "\r"),
		"quoted commas":       replace("5400.5", `"5400,5"`, "1.125", `"1,125"`),
		"thousands commas":    replace("5400.5", `"5,400.50"`, "1250", `"1,250"`),
		"thousands points":    replace(",", ";", "5400.5", "5.400,50 ₽", "1.125", "1,125", "1250", "1.250"),
		"day first":           replace("2026-03-02", "2/3/26", "2026-03-14", "14/3/26"),
		"month first":         replace("2026-03-02", "3/2/2026 9:30 PM", "2026-03-14", "3/14/2026"),
		"month names":         replace("2026-03-02", "2 марта 2026 г.", "2026-03-14", `"Mar 14, 2026"`),
		"upper case":          strings.ToUpper(cleanSales),
		"lower case":          strings.ToLower(russianSales),
		"empty rows":          replace("\n", "\n\n,,,\n"),
		"title and total":     "Продажи, март\nРесторан;;;\n\n" + russianSales + "Итого;;13,125;6 650,50\n",
		"other column order":  "Revenue,Note,Dish,Date,Qty\n5400.5,,Борщ,2026-03-02,12\n1250,x,Olives,2026-03-14,1.125",
		"workbook":            createSalesWorkbook(f, false),
		"workbook from a Mac": createSalesWorkbook(f, true),
	} {
		result, err := previewSales(f, content, api.ImportSalesParams{})

		if actual, _ := json.Marshal(result.Sample); err != nil || len(result.Problems) > 0 || string(actual) != expected {
			t.Errorf("%s: rows = %s, problems = %v, error = %v; expected %s", name, actual, result.Problems, err, expected)
		}
	}
}

const ambiguousSales = "Date;Dish;Qty;Revenue\n03/02/2026;Борщ;2;1,250"

func TestAmbiguousValuesAreProblems(t *testing.T) {
	t.Parallel()
	f := createMenu(t)

	result, err := previewSales(f, ambiguousSales, api.ImportSalesParams{})
	f.RequireNoError(err)

	testassert.ExpectEqual(t, "problems", listProblems(result), []string{"2 date ambiguous_date", "2 revenue ambiguous_number"})
}

func TestAnswersDecideAmbiguousValues(t *testing.T) {
	t.Parallel()
	f := createMenu(t)

	result, err := previewSales(f, ambiguousSales, api.ImportSalesParams{DateOrder: api.DateOrderMonthFirst, DecimalMark: api.DecimalMarkPoint})
	f.RequireNoError(err)

	testassert.ExpectEqual(t, "first day", result.From.String(), "2026-03-02")
	f.ExpectDecimal("amount", &result.Amount, "1250")
}

func TestPreviewNamesEachBadRow(t *testing.T) {
	t.Parallel()
	f := createMenu(t)

	result, err := previewSales(f, `Date;Dish;Qty;Revenue;Store
		02.03.2026;Борщ;1;450;bar
		31.02.2026;Борщ;1;450
		02.03.2099;Борщ;1;450
		02.03.2026;Pizza;1;450
		02.03.2026;Борщ;2,5,0;
		02.03.2026;Olives;-1;-450
		02.03.2026;Борщ;1;450;Attic
		02.03.2026;Борщ;1;450;Bar;extra
		02.03.2026;Борщ;1E+30;450`, api.ImportSalesParams{})
	f.RequireNoError(err)

	expected := []string{
		"3 date invalid_date", "4 date future_date", "5 name unknown_item", "6 revenue missing_value", "6 qty invalid_number",
		"7 qty refund_above_sales", "8 store unknown_store", "9 name extra_cells", "10 qty number_out_of_range",
	}
	if actual := listProblems(result); !slices.Equal(actual, expected) || result.RowCount != 1 || result.InvalidRowCount != 8 {
		t.Errorf("problems = %v with %d valid rows, expected %v with 1", actual, result.RowCount, expected)
	}
}

func TestUnusableHeaderRefusesTheFile(t *testing.T) {
	t.Parallel()
	f := createMenu(t)

	for content, expected := range map[string]error{
		"": importer.ErrMissingColumns,
		"Дата;Блюдо;Кол-во;Сумма, тыс. ₽":  importer.ErrMissingColumns,
		"Date;Dish;Qty;Revenue, %":         importer.ErrMissingColumns,
		"Date;Dish;Qty;Revenue;Revenue, ₽": importer.ErrDuplicateColumn,
	} {
		_, err := previewSales(f, content, api.ImportSalesParams{})

		f.ExpectError(err, expected)
	}
}
