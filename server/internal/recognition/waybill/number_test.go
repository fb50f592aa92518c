package waybill

import (
	"strings"
	"testing"
	"time"

	"zapas/internal/taxid"
)

func TestParseNumber(t *testing.T) {
	for text, expected := range map[string]string{
		"1 234,56": "1234.56", "1,234.56": "1234.56", "1.234,56": "1234.56", "1234-56": "1234.56", "1,234,567": "1234567",
		"2,500": "2.5", "5 шт": "5", "1О5,ЗО": "105.3", "| 12,00": "12", "без акциза": "", "--": "", "40702810900000012345": "",
	} {
		actual := ""
		if number, isNumber := parseNumber(text); isNumber {
			actual = number.value.String()
		}
		if actual != expected {
			t.Errorf("parseNumber(%q) = %q, expected %q", text, actual, expected)
		}
	}
}

func FuzzParseFields(f *testing.F) {
	for _, seed := range []string{"1 234,56", "«03» мая 2026", "7700000023/770101001", "20/120", "31.02.26"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if number, isNumber := parseNumber(text); isNumber && number.value.IsNegative() {
			t.Errorf("parseNumber(%q) = %s, expected no sign", text, number.value)
		}
		if rate, isRate := parseRate(text); isRate && rate.IntPart() > 22 {
			t.Errorf("parseRate(%q) = %s, expected a known rate", text, rate)
		}
		if date := parseDate(text); date != "" {
			if _, err := time.Parse(time.DateOnly, date); err != nil {
				t.Errorf("parseDate(%q) = %q: %v", text, date, err)
			}
		}
		if taxID := parseTaxID(text); taxID != "" && !taxid.IsValid(taxID) {
			t.Errorf("parseTaxID(%q) = %q, expected valid check digits", text, taxID)
		}
	})
}

func FuzzReader(f *testing.F) {
	f.Add("Накладная № 1 от 01.02.2026\nПоставщик: ИНН 7700000023\n"+plainHeader+"\n"+threeLines[0]+"\nИтого: 120,00", true)
	f.Add(updHeader+"\n1|Сыр|166|кг|8→3|120,00|360,00|10%|36,00|396,00\n|Всего|||||360,00||36,00|396,00", false)
	f.Add("№|Товар|Кол-во|Цена|Скидка|Сумма\n1|Соль|0|0,00|12,00|108,00\n|Дата составления\n5|1.01.2026", false)
	f.Fuzz(func(t *testing.T, text string, isExact bool) {
		page, _ := buildPage(strings.Split(text[:min(len(text), 1500)], "\n")...)
		if isExact {
			page.Rereader = nil
		}

		for _, line := range readPages(t, page).Lines {
			isMarked := line.HasArithmeticError || len(line.DerivedFields)+len(line.RepairedFields) > 0
			if line.IsVerified && (isMarked || !line.Qty.IsPositive()) || line.Amount.IsNegative() {
				t.Errorf("invalid line %+v", line)
			}
		}
	})
}
