package edi

import (
	"testing"

	"zapas/api"
)

func FuzzClassifyCode(f *testing.F) {
	for _, code := range []string{"0104600000000008215abcde", "02046000000000083712", "00046000000000000017"} {
		f.Add(code)
	}
	f.Fuzz(func(t *testing.T, code string) {
		actual := classifyCode(code)

		hasValidGTIN := actual.Gtin == "" || len(actual.Gtin) == 14
		if actual.Code != code || !hasValidGTIN || (actual.Qty != nil) != (actual.Kind == api.MarkCodeKindVolume) {
			t.Errorf("classifyCode(%q) = %+v, expected the same code, no GTIN or 14 digits, and a quantity only for a volume", code, actual)
		}
	})
}
