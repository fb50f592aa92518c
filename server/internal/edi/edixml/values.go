package edixml

import (
	"cmp"
	"regexp"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	openapitypes "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/internal/amount"
)

const (
	dateLayout = "02.01.2006"
	// maxTextLength is the schemas' limit for a document number.
	maxTextLength = 1000
	// maxKeyBytes holds maxTextLength Cyrillic letters.
	maxKeyBytes = 2 * maxTextLength
)

var (
	decimalPattern = regexp.MustCompile(`^[+-]?(\d{1,15}(\.\d{0,20})?|\.\d{1,20})$`)
	vatRatePattern = regexp.MustCompile(`^(\d{1,2})(%|/1\d\d)?$`)

	// inclusiveVATRates maps the rates that are stated as a share of the gross amount to their base rates.
	inclusiveVATRates = map[string]string{"9,09%": "10%", "15,25%": "18%", "16,67%": "20%", "18,03%": "22%"}
)

// valueReader converts attribute texts and keeps the first error, so that a format's reader is a flat list of fields.
type valueReader struct {
	// lineNumber is the table line being read, or zero outside the table.
	lineNumber int
	err        error
}

func (r *valueReader) recordError(field, text string) {
	if r.err == nil {
		r.err = ErrInvalidValue.With("field", field).With("value", shortenText(text)).With("line", r.lineNumber)
	}
}

func (r *valueReader) readRequiredText(field, text string) string {
	text = cleanText(text)
	if text == "" || utf8.RuneCountInString(text) > maxTextLength {
		r.recordError(field, text)
	}
	return text
}

// checkKeyLength refuses a value that is too long for a database index.
func (r *valueReader) checkKeyLength(field, text string) {
	if len(text) > maxKeyBytes {
		r.recordError(field, text)
	}
}

func (r *valueReader) readDate(field, text string) openapitypes.Date {
	date := parseOptionalDate(text)
	if date == nil {
		r.recordError(field, text)
		return openapitypes.Date{}
	}
	return *date
}

func (r *valueReader) readRevisionNumber(field, text string) int {
	if isAbsent(text) {
		return 0
	}
	number, err := strconv.ParseUint(strings.TrimSpace(text), 10, 16)
	if err != nil {
		r.recordError(field, text)
	}
	return int(number)
}

// readDecimal returns nil for an absent value.
func (r *valueReader) readDecimal(field, text string) *decimal.Decimal {
	if isAbsent(text) {
		return nil
	}
	text = strings.TrimSpace(text)
	value, err := decimal.NewFromString(decimalPattern.FindString(text))
	if err != nil {
		r.recordError(field, text)
		return nil
	}
	return &value
}

func (r *valueReader) readMoney(field, text string) *decimal.Decimal {
	value := r.readDecimal(field, text)
	if value == nil {
		return nil
	}
	return new(amount.RoundMoney(*value))
}

// readVATRate returns nil when the seller charges no VAT, which differs from a rate of zero.
func (r *valueReader) readVATRate(field, text string) *decimal.Decimal {
	if isAbsent(text) || strings.Contains(strings.ToUpper(text), "НДС") {
		return nil
	}
	rate := strings.Join(strings.Fields(text), "")
	match := vatRatePattern.FindStringSubmatch(cmp.Or(inclusiveVATRates[rate], rate))
	if match == nil {
		r.recordError(field, text)
		return nil
	}
	return new(decimal.RequireFromString(match[1]))
}

// vatElement holds either an amount or the statement that there is no VAT.
type vatElement struct {
	Amount           string `xml:"СумНал"`
	CorrectionAmount string `xml:"СумНДС"`
	WithoutVAT       string `xml:"БезНДС"`
}

func (r *valueReader) readVAT(element vatElement) *decimal.Decimal {
	if element.WithoutVAT != "" {
		return new(amount.RoundMoney(decimal.Zero))
	}
	return r.readMoney("СумНал", cmp.Or(element.Amount, element.CorrectionAmount))
}

func parseOptionalDate(text string) *openapitypes.Date {
	date, err := time.Parse(dateLayout, strings.TrimSpace(text))
	if err != nil {
		return nil
	}
	return &openapitypes.Date{Time: date}
}

func isAbsent(text string) bool {
	text = strings.TrimSpace(text)
	return text == "" || text == "-"
}

func cleanText(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

func getOrZero(value *decimal.Decimal) decimal.Decimal {
	if value == nil {
		return decimal.Zero
	}
	return *value
}
