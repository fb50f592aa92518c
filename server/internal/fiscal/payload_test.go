package fiscal_test

import (
	"errors"
	"strings"
	"testing"

	"zapas/internal/fiscal"
	"zapas/internal/problem"
)

const canonicalPayload = "t=20260302T093000&s=1250.50&fn=9999078900001234&i=4321&fp=123456789&n=1"

var payloadSpellings = map[string]string{
	"no seconds":          "t=20260302T0930&s=1250.50&fn=9999078900001234&i=4321&fp=123456789&n=1",
	"leading zeros":       "t=20260302T0930&s=1250.5&fn=9999078900001234&i=004321&fp=0123456789&n=1",
	"lower-case t":        "t=20260302t0930&s=1250.50&fn=9999078900001234&i=4321&fp=123456789&n=1",
	"order, fd and comma": "fn=9999078900001234&fd=4321&fp=123456789&s=1250,50&t=20260302T0930&extra=%zz",
	"upper case in a URL": "https://example.com/check?T=20260302T0930&S=1250%2C50&FN=9999078900001234&I=4321&FPD=123456789\n",
}

func TestParsePayloadAcceptsSpellings(t *testing.T) {
	for name, text := range payloadSpellings {
		payload, err := fiscal.ParsePayload(text)

		if err != nil || payload.String() != canonicalPayload {
			t.Errorf("%s: payload = %s, error = %v, expected %s", name, payload, err, canonicalPayload)
		}
	}
}

func TestParsePayloadNamesInvalidField(t *testing.T) {
	for _, test := range []struct{ field, valid, invalid string }{
		{"fn", "fn=9999", "fn=999"},
		{"i", "i=4321", "i=0"},
		{"fp", "fp=123456789", "fp=4294967296"},
		{"t", "0302T", "0230T"},
		{"s", "1250.50", "1250.505"},
		{"s", "s=1250.50", "s=1250.50&s=1.00"},
		{"n", "&n=1", "&n=5"},
	} {
		_, err := fiscal.ParsePayload(strings.Replace(canonicalPayload, test.valid, test.invalid, 1))

		if refusal := problem.ToJobError(err); refusal == nil || refusal.Params["field"] != test.field {
			t.Errorf("%s: error = %v, expected the field %s", test.invalid, err, test.field)
		}
	}
}

// FuzzParsePayload expects any text to be refused, or to give a payload whose canonical text parses to itself.
func FuzzParsePayload(f *testing.F) {
	for _, text := range payloadSpellings {
		f.Add(text)
	}
	f.Add("")
	f.Fuzz(func(t *testing.T, text string) {
		payload, err := fiscal.ParsePayload(text)
		if errors.Is(err, fiscal.ErrInvalidPayload) {
			return
		}

		if reparsed, err := fiscal.ParsePayload(payload.String()); err != nil || reparsed != payload {
			t.Errorf("reparsed = %s, error = %v, expected %s", reparsed, err, payload)
		}
	})
}
