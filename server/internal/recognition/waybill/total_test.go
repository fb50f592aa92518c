package waybill

import (
	"fmt"
	"slices"
	"testing"
)

const torg12Header = "№|Товар|Масса брутто|Количество|Цена|Сумма без учета НДС|ставка, %|НДС сумма|Сумма с учетом НДС"

var threeLines = []string{"1|Соль|4|кг|30,00|120,00", "2|Рис|2|кг|55,00|110,00", "3|Мука|1|кг|10,00|10,00"}

func TestTotals(t *testing.T) {
	buildPlainPage := func(footer ...string) []string { return slices.Concat([]string{plainHeader}, threeLines, footer) }
	torg12Line := "1|Соль||2|50,00|100,00|10%|10,00|110,00"
	tests := map[string]struct {
		page []string
		// expected is the total, the VAT and whether the lines match.
		expected string
	}{
		"included VAT":           {buildPlainPage("Итого: 240,00", "В т.ч. НДС (20%): 40,00"), "240 40 true"},
		"VAT for each rate":      {buildPlainPage("Итого: 240,00", "В т.ч. НДС 10%: 10,00", "В т.ч. НДС 20%: 21,67"), "240 31.67 true"},
		"no VAT":                 {buildPlainPage("Итого: 240,00", "Без налога (НДС)"), "240 0 true"},
		"a total in a sentence":  {buildPlainPage("Всего наименований 3, на сумму 240,00 руб."), "240 <nil> true"},
		"a dropped line shows":   {buildPlainPage("Всего к оплате: 1 240,00"), "1240 <nil> false"},
		"a missing total shows":  {buildPlainPage(), "<nil> <nil> false"},
		"a page total is no end": {[]string{torg12Header, torg12Line, "|Итого||2|Х|100,00|Х|10,00|110,00"}, "<nil> <nil> false"},
		"the grand total outranks a matching page total": {
			[]string{torg12Header, torg12Line, "|Итого||2|Х|100,00|Х|10,00|110,00", "|Всего по накладной||9|Х|900,00|Х|90,00|990,00"},
			"990 90 false",
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			document := readText(t, test.page...)

			if actual := fmt.Sprint(document.Total, document.VAT, document.IsTotalMatched); actual != test.expected {
				t.Errorf("totals = %s, expected %s", actual, test.expected)
			}
		})
	}
}

func TestRateIsDerivedFromVATTotal(t *testing.T) {
	document := readText(t, plainHeader, threeLines[0], "Итого: 120,00", "В том числе НДС: 20,00")

	if actual := fmt.Sprint(document.Lines[0].VATRate); actual != "20" {
		t.Errorf("VATRate = %s, expected 20", actual)
	}
}

func TestTableContinuesWithoutHeader(t *testing.T) {
	document := readPages(t, buildTextPage(plainHeader, threeLines[0]), buildTextPage(threeLines[2], "Всего к оплате: 130,00"))

	expectLines(t, document, "4 120.00 verified", "1 10.00 verified")
}

func TestRepeatedPageIsSkipped(t *testing.T) {
	page := append([]string{plainHeader}, threeLines...)

	document := readPages(t, buildTextPage(page...), buildTextPage(page...))

	if len(document.Lines) != 3 || !slices.Equal(document.SkippedPages, []int{2}) {
		t.Errorf("%d lines and SkippedPages %v, expected 3 and [2]", len(document.Lines), document.SkippedPages)
	}
}

func TestSecondDocumentIsSkipped(t *testing.T) {
	first := buildTextPage(plainHeader, threeLines[0], "Всего к оплате: 120,00")
	second := buildTextPage(plainHeader, threeLines[1], "Всего к оплате: 110,00")

	document := readPages(t, first, second)

	if !document.IsTotalMatched || !slices.Equal(document.SkippedPages, []int{2}) {
		t.Errorf("IsTotalMatched %v and SkippedPages %v, expected true and [2]", document.IsTotalMatched, document.SkippedPages)
	}
}
