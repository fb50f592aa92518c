package iiko

import (
	"cmp"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/shopspring/decimal"

	"zapas/internal/connector/inventory"
)

const (
	layoutSeconds = "2006-01-02T15:04:05"
	layoutMinutes = "2006-01-02T15:04"
	layoutMillis  = "2006-01-02T15:04:05.000"
	layoutReport  = "02.01.2006"

	statusNew       = "NEW"
	statusProcessed = "PROCESSED"
)

// guid is an id in lower case; the server uses either case.
type guid string

func (g *guid) UnmarshalText(text []byte) error {
	*g = guid(strings.ToLower(strings.TrimSpace(string(text))))
	return nil
}

// xmlDecimal is zero for an empty element.
type xmlDecimal struct{ decimal.Decimal }

func (d *xmlDecimal) UnmarshalText(text []byte) (err error) {
	d.Decimal, err = decimal.NewFromString(cmp.Or(strings.TrimSpace(string(text)), "0"))
	return err
}

func toNumber(value decimal.Decimal) json.Number {
	return json.Number(value.String())
}

// parseTime reads any date format of a response. hasTime is false for a bare date, which is midnight.
func (c *Client) parseTime(text string) (value time.Time, hasTime bool, err error) {
	for _, layout := range []string{time.RFC3339, layoutSeconds, layoutMinutes, layoutReport + " 15:04:05", layoutReport + " 15:04", time.DateOnly, layoutReport} {
		if value, err = time.ParseInLocation(layout, text, c.config.TimeZone); err == nil {
			return value, strings.Contains(layout, ":"), nil
		}
	}
	return value, false, fmt.Errorf("date %q has an unknown format", text)
}

// envelope is the answer to a JSON write, which can be a refusal although the status is 200.
type envelope[Response any] struct {
	Result   string
	Errors   []envelopeError
	Response Response
}

// envelopeError is an object with a code and a value, or a string.
type envelopeError struct{ Code, Value string }

func (e *envelopeError) UnmarshalJSON(data []byte) error {
	if json.Unmarshal(data, &e.Value) == nil {
		return nil
	}
	type fields envelopeError
	return json.Unmarshal(data, (*fields)(e))
}

func (e envelope[Response]) check() error {
	switch e.Result {
	case "SUCCESS":
		return nil
	case "ERROR":
		var texts []string
		for _, element := range e.Errors {
			texts = append(texts, cmp.Or(element.Value, element.Code))
		}
		return newRefusal(texts...)
	default:
		return fmt.Errorf("response has result %q, expected SUCCESS or ERROR", e.Result)
	}
}

// validationResult is the answer to an XML write, which can be a refusal although the status is 200.
type validationResult struct {
	Valid          *bool  `xml:"valid"`
	ErrorMessage   string `xml:"errorMessage"`
	AdditionalInfo string `xml:"additionalInfo"`
}

func (r validationResult) check() error {
	switch {
	case r.Valid == nil:
		return fmt.Errorf("response has no element %q", "valid")
	case *r.Valid:
		return nil
	default:
		return newRefusal(r.ErrorMessage, r.AdditionalInfo)
	}
}

func newRefusal(texts ...string) error {
	text := strings.TrimSpace(strings.Join(texts, "\n"))
	return &inventory.Refusal{Text: fmt.Sprintf("%.*s", maxErrorTextLength, text)}
}
