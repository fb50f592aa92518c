package importer

import (
	"regexp"
	"strings"

	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/amount"
)

// maxNumberLength is above any figure that a spreadsheet writes, and keeps patterns off long texts.
const maxNumberLength = 64

var (
	currencyPattern = regexp.MustCompile(`(?i)^(₽|rub)\s*|\s*(₽|руб\.?|р\.?|rub)$`)
	spaceReplacer   = strings.NewReplacer("\u00a0", " ", "\u202f", " ", "\u2009", " ", "'", " ", "’", " ", "−", "-")
	// ambiguousPattern matches 1,250 and 1.250, in which the mark may separate thousands.
	ambiguousPattern = regexp.MustCompile(`^-?[1-9]\d{0,2}[.,]\d{3}$`)
	groupedPattern   = regexp.MustCompile(`^-?[1-9]\d{0,2}((,\d{3})+(\.\d+)?|(\.\d{3})+(,\d+)?)$`)
	exponentPattern  = regexp.MustCompile(`^-?\d([.,]\d+)?[eE][-+]?\d{1,2}$`)
)

// numberParser reads the numbers of one table, which are assumed to share a decimal mark.
type numberParser struct {
	// decimalMark is "." or ",", or "" if the table does not show which.
	decimalMark string
	isWorkbook  bool
}

// createNumberParser takes the mark from chosenMark, or else from the unambiguous numbers in fields.
func createNumberParser(t table, chosenMark api.DecimalMark, fields ...string) numberParser {
	parser := numberParser{isWorkbook: t.IsWorkbook}
	if chosenMark != "" {
		parser.decimalMark = map[api.DecimalMark]string{api.DecimalMarkPoint: ".", api.DecimalMarkComma: ","}[chosenMark]
		return parser
	}
	marks := map[string]bool{}
	for _, cell := range t.listCells(fields...) {
		marks[findDecimalMark(cleanNumber(cell))] = true
	}
	// A workbook stores every number with a point, which says nothing about its text cells.
	hasPoint := marks["."] && !t.IsWorkbook
	if marks[","] && !hasPoint {
		parser.decimalMark = ","
	} else if hasPoint && !marks[","] {
		parser.decimalMark = "."
	}
	return parser
}

// cleanNumber removes a currency, and turns accounting brackets into a minus.
func cleanNumber(cell string) string {
	if len(cell) > maxNumberLength {
		return ""
	}
	text := strings.TrimSpace(spaceReplacer.Replace(cell))
	if strings.HasPrefix(text, "(") && strings.HasSuffix(text, ")") {
		return "-" + currencyPattern.ReplaceAllString(text[1:len(text)-1], "")
	}
	return currencyPattern.ReplaceAllString(text, "")
}

// findDecimalMark returns the mark that text proves, or "" if it proves none.
func findDecimalMark(text string) string {
	index := strings.LastIndexAny(text, ".,")
	if index < 0 || ambiguousPattern.MatchString(text) {
		return ""
	}
	mark := text[index : index+1]
	if groupedPattern.MatchString(text) {
		if strings.Count(text, mark) > 1 {
			return getOtherMark(mark)
		}
		return mark
	}
	if _, err := amount.Parse(text); err != nil {
		return ""
	}
	return mark
}

func getOtherMark(mark string) string {
	if mark == "." {
		return ","
	}
	return "."
}

// parse returns the value of cell, or the code of its problem.
func (p numberParser) parse(cell string) (value decimal.Decimal, code string) {
	text := cleanNumber(cell)
	mark := findDecimalMark(text)
	if ambiguousPattern.MatchString(text) {
		mark = p.decimalMark
		if p.isWorkbook && strings.Contains(text, ".") {
			mark = "."
		}
		if mark == "" {
			return value, "ambiguous_number"
		}
	}
	if groupedPattern.MatchString(text) {
		text = strings.ReplaceAll(text, getOtherMark(mark), "")
	}

	var err error
	if exponentPattern.MatchString(text) {
		value, err = decimal.NewFromString(strings.Replace(text, ",", ".", 1))
	} else {
		value, err = amount.Parse(strings.TrimPrefix(text, "+"))
	}
	if err != nil {
		return value, "invalid_number"
	}
	if !amount.IsInRange(new(value.Abs())) {
		return value, "number_out_of_range"
	}
	return value, ""
}
