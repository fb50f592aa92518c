package waybill

import (
	"regexp"
	"slices"
	"strings"

	"github.com/shopspring/decimal"
)

// vatRates lists the current and former rates, the most common first.
var vatRates = []decimal.Decimal{
	decimal.NewFromInt(22), decimal.NewFromInt(20), decimal.NewFromInt(10), decimal.NewFromInt(0),
	decimal.NewFromInt(5), decimal.NewFromInt(7), decimal.NewFromInt(18),
}

var (
	digitReplacer = strings.NewReplacer(
		"О", "0", "о", "0", "O", "0", "o", "0", "З", "3", "з", "3", "б", "6", "l", "1", "I", "1", "S", "5", "В", "8", "B", "8", "‚", ",")
	numberPattern = regexp.MustCompile(`\d(?:[\d '’]|[.,=:;-] ?\d)*`)
	ratePattern   = regexp.MustCompile(`^\D*(\d{1,2})(?:[.,]0+)?(?: ?%|/1\d\d|9[06]|\D*$)`)
	// A number may touch its unit, as in "5шт".
	unitSuffixPattern = regexp.MustCompile(`\p{L}{2,}.*$`)
)

// printedNumber is a number and how many decimals it was printed with.
type printedNumber struct {
	value        decimal.Decimal
	decimalCount int
}

// parseNumber reads the number in a cell. The last separator is the decimal one, unless it repeats
// between groups of three digits. Letters that resemble digits count as digits inside a number.
func parseNumber(text string) (printedNumber, bool) {
	const maxDigitCount = 15
	var tokens []string
	for _, token := range strings.Fields(text) {
		if replaced := digitReplacer.Replace(token); countDigits(token) > 0 && countLetters(replaced) == 0 || replaced == "3" {
			token = replaced
		}
		tokens = append(tokens, token)
	}
	text = strings.Join(tokens, " ")
	match := ""
	for _, candidate := range numberPattern.FindAllString(text, -1) {
		if countDigits(candidate) > countDigits(match) {
			match = candidate
		}
	}
	digits := keepRunes(match, isDigit)
	if digits == "" || len(digits) > maxDigitCount || countLetters(text) > len(digits)+5 {
		return printedNumber{}, false
	}

	decimalCount := 0
	if index := strings.LastIndexAny(match, ".,=:;-"); index >= 0 {
		decimalCount = countDigits(match[index:])
		if decimalCount == 3 && strings.Count(match, match[index:index+1]) > 1 {
			decimalCount = 0
		}
	}
	value, err := decimal.NewFromString(digits)
	return printedNumber{value.Shift(int32(-decimalCount)), decimalCount}, err == nil
}

// parseRate reads a known VAT rate. "Без НДС" counts as 0 here; see isWithoutVAT.
func parseRate(text string) (decimal.Decimal, bool) {
	if isWithoutVAT(text) {
		return decimal.Zero, true
	}
	match := ratePattern.FindStringSubmatch(digitReplacer.Replace(text))
	if match == nil || countDigits(text) == 0 {
		return decimal.Zero, false
	}
	rate := decimal.RequireFromString(match[1])
	return rate, slices.ContainsFunc(vatRates, rate.Equal)
}

func isWithoutVAT(text string) bool {
	return containsKeyword(text, "безндс", "безналога", "необлаг") || extractLetters(text) == "без"
}

func isWithin(a, b, tolerance decimal.Decimal) bool {
	return a.Sub(b).Abs().LessThanOrEqual(tolerance)
}

// units maps the spellings of a unit, frequent OCR errors included, to its abbreviation.
var units = map[string]string{
	"шт": "шт", "штук": "шт", "штука": "шт", "шг": "шт", "щт": "шт", "ш": "шт", "wт": "шт", "шп": "шт",
	"кг": "кг", "кт": "кг", "кr": "кг", "килограмм": "кг", "г": "г", "гр": "г", "т": "т",
	"л": "л", "литр": "л", "мл": "мл", "м": "м", "пог": "м", "погм": "м",
	"уп": "уп", "упак": "упак", "улак": "упак", "упаковка": "упак", "кор": "кор", "короб": "кор", "ящ": "ящ",
	"бут": "бут", "бан": "бан", "банка": "бан", "пач": "пач", "пачка": "пач", "пак": "пак", "меш": "меш",
	"рул": "рул", "компл": "компл", "пар": "пар", "пара": "пар", "набор": "набор", "дес": "дес", "порц": "порц",
}

// unitsByCode maps codes of the national classifier (ОКЕИ) to units.
var unitsByCode = map[string]string{
	"796": "шт", "166": "кг", "163": "г", "112": "л", "111": "мл", "006": "м", "778": "упак", "868": "бут", "839": "компл",
}
