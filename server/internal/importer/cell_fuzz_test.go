package importer

import (
	"testing"

	"zapas/internal/amount"
	"zapas/internal/document"
)

func FuzzParseCell(f *testing.F) {
	for _, cell := range []string{"1 234,50 ₽", "(1,234.5)", "1.5E+3", "31.12.2026 23:59", "5 марта 2026 г.", "46082.5"} {
		f.Add(cell, false)
	}
	f.Fuzz(func(t *testing.T, cell string, isWorkbook bool) {
		if value, code := (numberParser{isWorkbook: isWorkbook}).parse(cell); code == "" && !amount.IsInRange(new(value.Abs())) {
			t.Errorf("number of %q = %s, expected a problem or a value in range", cell, value)
		}
		if date, code := (dateParser{hasEpoch1904: isWorkbook}).parse(cell); code == "" && !document.IsYearInRange(date) {
			t.Errorf("date of %q = %s, expected a problem or a year in range", cell, date)
		}
	})
}
