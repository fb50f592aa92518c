package xmllimit_test

import (
	"encoding/xml"
	"errors"
	"strings"
	"testing"

	"zapas/internal/xmllimit"
)

func TestGuardRefusesOnlyExcessiveStructure(t *testing.T) {
	const maxElementCount = 1000
	for name, test := range map[string]struct {
		content  string
		expected error
	}{
		"elements at the limit":   {"<a>" + strings.Repeat(`<b c="d"/>`, maxElementCount-1) + "</a>", nil},
		"elements past the limit": {"<a>" + strings.Repeat("<b/>", maxElementCount) + "</a>", xmllimit.ErrTooComplex},
		"deep nesting":            {strings.Repeat("<a>", 101), xmllimit.ErrTooComplex},
		"many attributes":         {"<a" + strings.Repeat(` b=""`, 201) + "/>", xmllimit.ErrTooComplex},
		"a tag without an end":    {"<a" + strings.Repeat(` b=""`, 100_000), xmllimit.ErrTooComplex},
	} {
		guard := xmllimit.NewGuard(strings.NewReader(test.content), maxElementCount)

		if err := xml.NewTokenDecoder(guard).Decode(&struct{}{}); !errors.Is(err, test.expected) {
			t.Errorf("%s: error = %v, expected %v", name, err, test.expected)
		}
	}
}
