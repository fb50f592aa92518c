package importer

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"

	"zapas/api"
	"zapas/internal/document"
)

// century completes a year of two digits.
const century = 2000

var (
	// dateSuffixPattern matches a time of day, or the "г." after a Russian year.
	dateSuffixPattern  = regexp.MustCompile(`(?i)(,?\s+|t)\d{1,2}:\d\d(:\d\d([.,]\d+)?)?\s*([ap]m|z|[-+]\d\d:?\d\d)?$|\s*(г\.?|года)$`)
	yearFirstPattern   = regexp.MustCompile(`^(\d{4})(?:[-./](\d{1,2})[-./](\d{1,2})|(\d\d)(\d\d))$`)
	yearLastPattern    = regexp.MustCompile(`^(\d{1,2})([-./])(\d{1,2})[-./](\d{4}|\d\d)$`)
	dayAndMonthPattern = regexp.MustCompile(`^(\d{1,2})[-./\s]+(\pL{3,})[-./,\s]+(\d{4}|\d\d)$`)
	monthAndDayPattern = regexp.MustCompile(`^(\pL{3,})[.\s]+(\d{1,2}),?\s+(\d{4})$`)
	serialPattern      = regexp.MustCompile(`^(\d{5})([.,]\d+)?$`)

	monthPrefixes = [12][]string{
		{"jan", "янв"}, {"feb", "фев"}, {"mar", "мар"}, {"apr", "апр"}, {"may", "май", "мая"}, {"jun", "июн"},
		{"jul", "июл"}, {"aug", "авг"}, {"sep", "сен"}, {"oct", "окт"}, {"nov", "ноя"}, {"dec", "дек"},
	}
)

// dateParser reads the dates of one column, which are assumed to share an order of day and month.
type dateParser struct {
	// order is "" if the column does not show it.
	order        api.DateOrder
	hasEpoch1904 bool
}

// createDateParser takes the order from chosenOrder, or else from the dates with a day above 12.
func createDateParser(t table, chosenOrder api.DateOrder) dateParser {
	parser := dateParser{order: chosenOrder, hasEpoch1904: t.HasEpoch1904}
	var hasDayFirst, hasMonthFirst bool
	for _, cell := range slices.Compact(t.listCells("date")) {
		if match := yearLastPattern.FindStringSubmatch(cleanDate(cell)); match != nil && match[2] != "." {
			hasDayFirst, hasMonthFirst = hasDayFirst || parseDigits(match[1]) > 12, hasMonthFirst || parseDigits(match[3]) > 12
		}
	}
	if chosenOrder == "" && hasDayFirst != hasMonthFirst {
		parser.order = api.DateOrderMonthFirst
		if hasDayFirst {
			parser.order = api.DateOrderDayFirst
		}
	}
	return parser
}

func cleanDate(cell string) string {
	return strings.ToLower(dateSuffixPattern.ReplaceAllString(spaceReplacer.Replace(cell), ""))
}

// parse returns midnight UTC of the day in cell, or the code of its problem. Dates with points have the day first.
func (p dateParser) parse(cell string) (date time.Time, code string) {
	text := cleanDate(cell)
	if match := yearFirstPattern.FindStringSubmatch(text); match != nil {
		return buildDate(match[1], parseDigits(match[2]+match[4]), parseDigits(match[3]+match[5]))
	}
	if match := yearLastPattern.FindStringSubmatch(text); match != nil {
		first, second := parseDigits(match[1]), parseDigits(match[3])
		switch {
		case match[2] == "." || p.order == api.DateOrderDayFirst || first == second:
			return buildDate(match[4], second, first)
		case p.order == api.DateOrderMonthFirst:
			return buildDate(match[4], first, second)
		default:
			return date, "ambiguous_date"
		}
	}
	if match := dayAndMonthPattern.FindStringSubmatch(text); match != nil {
		return buildDate(match[3], findMonth(match[2]), parseDigits(match[1]))
	}
	if match := monthAndDayPattern.FindStringSubmatch(text); match != nil {
		return buildDate(match[3], findMonth(match[1]), parseDigits(match[2]))
	}
	if match := serialPattern.FindStringSubmatch(text); match != nil {
		if date, err := excelize.ExcelDateToTime(float64(parseDigits(match[1])), p.hasEpoch1904); err == nil {
			return buildDate(strconv.Itoa(date.Year()), int(date.Month()), date.Day())
		}
	}
	return date, "invalid_date"
}

func buildDate(yearText string, month, day int) (date time.Time, code string) {
	year := parseDigits(yearText)
	if len(yearText) == 2 {
		year += century
	}
	date = time.Date(year, time.Month(month), day, 0, 0, 0, 0, time.UTC)
	if !document.IsYearInRange(date) || int(date.Month()) != month || date.Day() != day {
		return time.Time{}, "invalid_date"
	}
	return date, ""
}

// findMonth returns 1 to 12, or 0 for an unknown name.
func findMonth(name string) int {
	prefix := string([]rune(name)[:3])
	return 1 + slices.IndexFunc(monthPrefixes[:], func(prefixes []string) bool { return slices.Contains(prefixes, prefix) })
}

// parseDigits takes text that a pattern has matched as a few digits.
func parseDigits(text string) int {
	value, _ := strconv.Atoi(text)
	return value
}
