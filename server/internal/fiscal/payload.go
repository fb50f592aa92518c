package fiscal

import (
	"cmp"
	"fmt"
	"net/url"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/shopspring/decimal"

	"zapas/internal/connector/taxservice"
	"zapas/internal/problem"
)

const (
	timeLayout = "20060102T150405"
	// Fiscal QR codes did not exist before minYear.
	minYear, maxYear = 2016, 2100
)

// ErrInvalidPayload has the parameter "field": the key that is missing, malformed or given twice.
var ErrInvalidPayload = problem.Invalid("cash_receipt_invalid", "payload is not the text of a fiscal QR code")

var (
	drivePattern     = regexp.MustCompile(`^\d{16}$`)
	sumPattern       = regexp.MustCompile(`^\d{1,12}([.,]\d{1,2})?$`)
	timePattern      = regexp.MustCompile(`^\d{8}T\d{4}(\d\d)?$`)
	operationPattern = regexp.MustCompile(`^[1-4]$`)
	keyAliases       = map[string]string{"fd": "i", "fpd": "fp"}
)

// Payload is the content of a receipt's QR code.
type Payload taxservice.Query

// ParsePayload reads the keys t, s, fn, i, fp and n in any order and case, also as the query of a
// URL. Other keys are ignored, and a missing n is a sale.
func ParsePayload(text string) (Payload, error) {
	values := splitPayload(text)
	timeText := strings.ToUpper(values["t"])
	localTime, timeError := time.Parse(timeLayout[:min(len(timeText), len(timeLayout))], timeText)
	documentNumber, numberError := strconv.ParseUint(values["i"], 10, 32)
	fiscalSign, signError := strconv.ParseUint(values["fp"], 10, 32)
	operation := cmp.Or(values["n"], "1")

	var invalidField string
	switch {
	case !drivePattern.MatchString(values["fn"]):
		invalidField = "fn"
	case numberError != nil || documentNumber == 0:
		invalidField = "i"
	case signError != nil || fiscalSign == 0:
		invalidField = "fp"
	case !timePattern.MatchString(timeText) || timeError != nil || localTime.Year() < minYear || localTime.Year() >= maxYear:
		invalidField = "t"
	case !sumPattern.MatchString(values["s"]):
		invalidField = "s"
	case !operationPattern.MatchString(operation):
		invalidField = "n"
	}
	if invalidField != "" {
		return Payload{}, ErrInvalidPayload.With("field", invalidField)
	}
	return Payload{
		LocalTime:      localTime,
		SumKopecks:     decimal.RequireFromString(strings.Replace(values["s"], ",", ".", 1)).Shift(2).IntPart(),
		DriveNumber:    values["fn"],
		DocumentNumber: uint32(documentNumber),
		FiscalSign:     uint32(fiscalSign),
		Operation:      int(operation[0] - '0'),
	}, nil
}

// splitPayload joins the different values of a repeated key, which then fails its format.
func splitPayload(text string) map[string]string {
	query := text[strings.IndexByte(text, '?')+1:]
	// A malformed pair is skipped, and matters only if it is a required one.
	pairs, _ := url.ParseQuery(strings.TrimSpace(query))
	values := map[string]string{}
	for key, keyValues := range pairs {
		key = strings.ToLower(strings.TrimSpace(key))
		key = cmp.Or(keyAliases[key], key)
		for _, value := range keyValues {
			value = strings.TrimSpace(value)
			if previous, isRepeated := values[key]; isRepeated && previous != value {
				value = previous + "&" + value
			}
			values[key] = value
		}
	}
	return values
}

// GetFiscalKey identifies the receipt however its code is spelled.
func (p Payload) GetFiscalKey() string {
	return fmt.Sprintf("%s-%d-%d", p.DriveNumber, p.DocumentNumber, p.FiscalSign)
}

// GetSum returns the total in roubles.
func (p Payload) GetSum() decimal.Decimal {
	return decimal.New(p.SumKopecks, -2)
}

// GetTime returns the printed time as an instant in timeZone.
func (p Payload) GetTime(timeZone *time.Location) time.Time {
	t := p.LocalTime
	return time.Date(t.Year(), t.Month(), t.Day(), t.Hour(), t.Minute(), t.Second(), 0, timeZone)
}

// String returns the canonical QR text.
func (p Payload) String() string {
	return fmt.Sprintf("t=%s&s=%s&fn=%s&i=%d&fp=%d&n=%d",
		p.LocalTime.Format(timeLayout), p.GetSum().StringFixed(2), p.DriveNumber, p.DocumentNumber, p.FiscalSign, p.Operation)
}
