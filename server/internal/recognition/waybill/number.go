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
		"О", "0", "о", "0", "O", "0", "o", "0", "З", "3", "з", "3", "б", "6", "l", "1", "I", "1", "S", "5", "$", "8", "В", "8", "B", "8", "‚", ",")
	numberPattern = regexp.MustCompile(`\d(?:[\d '’]|[.,=:;-] ?\d)*`)
	ratePattern   = regexp.MustCompile(`^\D*(\d{1,2})(?:[.,]0+)?(?: ?%|/1\d\d|9[06]|\D*$)`)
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
