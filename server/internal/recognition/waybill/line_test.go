package waybill

import (
	"fmt"
	"strings"
	"testing"

	"github.com/shopspring/decimal"
	"pgregory.net/rapid"

	"zapas/internal/amount"
)

func TestLinesOfTextPages(t *testing.T) {
	tests := map[string]struct{ page, expected []string }{
		"an official form gives the amount with VAT": {
			[]string{updHeader, "1|2|2а|2б|3|4|5|7|8|9", "1|Томаты|166|кг|2,500|100,00|250,00|10%|25,00|275,00"},
			[]string{"2.5 275.00 verified"},
		},
		"a printed arithmetic error is kept and flagged": {
			[]string{updHeader, "1|Сыр|166|кг|12|100,00|1 300,00|10%|130,00|1 430,00"},
			[]string{"12 1430.00 contradictory"},
		},
		"a rounded price passes": {
			[]string{plainHeader, "1|Пакеты|400|шт|3,97|1 586,44", "Всего к оплате: 1 586,44"},
			[]string{"400 1586.44 verified"},
		},
		"a net price and a gross amount pass without a net column": {
			[]string{"№|Товар|Кол-во|Цена без НДС|НДС|Сумма с НДС", "1|Хлеб|150|31,00|10%|5 115,00"},
			[]string{"150 5115.00 verified"},
		},
		"arithmetic finds the columns without a header": {
			[]string{"1|Томаты|166|4|50,00|200,00|10%|20,00|220,00", "2|Лимоны|166|3|70,00|210,00|22%|46,20|256,20"},
			[]string{"4 220.00 verified", "3 256.20 verified"},
		},
		"the header may put the price before the quantity": {
			[]string{"№|Товар|Цена|Кол-во|Сумма", "1|Соль|30|4|120", "Итого: 120"},
			[]string{"4 120.00 verified"},
		},
		"a discount is subtracted": {
			[]string{"№|Товар|Кол-во|Цена|Сумма без скидки|Скидка|Сумма", "1|Соль|4|30,00|120,00|12,00|108,00", "Итого: 108,00"},
			[]string{"4 108.00 verified"},
		},
		"a VAT column beside a net sum is added": {
			[]string{"№|Товар|Кол-во|Цена|Сумма|Сумма НДС", "1|Соль|4|30,00|120,00|24,00"},
			[]string{"4 144.00 verified"},
		},
		"VAT that only the totals add goes into the lines": {
			[]string{plainHeader, "1|Соль|4|кг|30,00|120,00", "Итого: 120,00", "Сумма НДС: 24,00", "Всего к оплате: 144,00"},
			[]string{"4 144.00 verified"},
		},
		"a line is not verified while its VAT is unknown": {
			[]string{plainHeader, "1|Соль|4|кг|30,00|120,00"},
			[]string{"4 120.00"},
		},
		"an empty amount is derived": {
			[]string{plainHeader, "1|Соль|4|кг|30,00|", "2|Рис|2|кг|5,00|10,00", "Итого: 130,00"},
			[]string{"4 120.00 derived:amount", "2 10.00 verified"},
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			expectLines(t, readText(t, test.page...), test.expected...)
		})
	}
}

func TestLinesOfPhotos(t *testing.T) {
	tests := map[string]struct{ page, expected []string }{
		"a second reading corrects a digit": {
			[]string{updHeader, "1|Сыр|166|кг|8→3|120,00|360,00|10%|36,00|396,00"},
			[]string{"3 396.00 verified"},
		},
		"a quantity that every reading gets wrong is repaired": {
			[]string{updHeader, "1|Сыр|166|кг|8→9|120,00|360,00|10%|36,00|396,00"},
			[]string{"3 396.00 repaired:qty"},
		},
		"an unreadable quantity is derived": {
			[]string{updHeader, "1|Сыр|166|кг|→~|120,00|360,00|10%|36,00|396,00"},
			[]string{"3 396.00 derived:qty"},
		},
		"a lost comma is restored from the column's format": {
			[]string{plainHeader, "1|Соль|4|кг|30,00|12000", "2|Рис|2|кг|5,00|10,00", "Итого: 130,00"},
			[]string{"4 120.00 verified", "2 10.00 verified"},
		},
		"the total decides which cell is wrong": {
			[]string{plainHeader, "1|Крупа|80|кг|92,00|7 860,00", "2|Рис|2|кг|5,00|10,00", "Всего к оплате: 7 370,00"},
			[]string{"80 7360.00 repaired:amount", "2 10.00 verified"},
		},
		"readings that differ within the tolerance verify nothing": {
			[]string{plainHeader, "1|Пакеты|400|шт|3,97|1 586,94→586,44", "В том числе НДС: 0,00"},
			[]string{"400 1586.44"},
		},
		"the same misreading of VAT and amount is not verified": {
			[]string{updHeader, "1|Говядина|166|кг|5,7|2 280,00|12 996,00|22%|2 859,17|15 855,17"},
			[]string{"5.7 15855.17"},
		},
		"the same misreading of price and amount is not verified": {
			[]string{plainHeader, "1|Нож|1|шт|868,12→868,42|868,12→868,92", "В том числе НДС: 0,00"},
			[]string{"1 868.12"},
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			expectLines(t, readPhoto(t, test.page...), test.expected...)
		})
	}
}

func TestPageThatAddsUpIsReadOnce(t *testing.T) {
	page, rereader := buildPage(plainHeader, "1|Соль|4|кг|30,00|120,00", "Всего к оплате: 120,00")

	readPages(t, page)

	if rereader.readCount != 0 {
		t.Errorf("readCount = %d, expected 0", rereader.readCount)
	}
}

func TestLineDescription(t *testing.T) {
	document := readText(t, "№|Артикул|Товар|Количество|Цена|Ставка НДС|Сумма НДС|Сумма",
		"1|А-17|Сливки 33% Штрихкод 2000000000039|3 шт|110,00|10%|30,00|330,00")

	line := document.Lines[0]

	actual := fmt.Sprintln(line.RawText, line.Article, line.GTIN, line.Unit, line.Price, line.VATRate, line.VAT)
	if expected := "Сливки 33% А-17 2000000000039 шт 110 10 30\n"; actual != expected {
		t.Errorf("line = %q, expected %q", actual, expected)
	}
}

func TestWithoutVATIsNotZeroRate(t *testing.T) {
	document := readText(t, updHeader, "1|Соль|166|кг|2|10,00|20,00|Без НДС|--|20,00", "2|Рис|166|кг|3|10,00|30,00|0%|0,00|30,00")

	if actual := fmt.Sprint(document.Lines[0].VATRate, document.Lines[1].VATRate); actual != "<nil> 0" {
		t.Errorf("rates = %s, expected <nil> 0", actual)
	}
}

func TestOneMisreadDigitNeverVerifiesWrongValues(t *testing.T) {
	rapid.Check(t, func(random *rapid.T) {
		qty := decimal.New(drawInt64(random, "qty", 1, 500), -int32(drawInt64(random, "qtyDecimals", 0, 2)))
		price := decimal.New(drawInt64(random, "price", 2000, 300000), -2)
		net := amount.RoundMoney(qty.Mul(price))
		gross := amount.AddVAT(net, decimal.NewFromInt(22))
		cells := []string{qty.String(), price.StringFixed(2), net.StringFixed(2), gross.Sub(net).StringFixed(2), gross.StringFixed(2)}
		column := drawInt64(random, "column", 0, 4)
		misread := []byte(cells[column])
		misread[drawInt64(random, "position", 0, int64(len(misread)-1))] = byte('0' + drawInt64(random, "digit", 0, 9))
		cells[column] = string(misread)

		document := readPhoto(t, updHeader, "1|Товар|166|кг|"+strings.Join(cells[:3], "|")+"|22%|"+strings.Join(cells[3:], "|"))

		for _, line := range document.Lines {
			if line.IsVerified && (!line.Qty.Equal(qty) || !line.Amount.Equal(gross)) {
				random.Fatalf("cells %v verified as qty %s, amount %s; expected %s, %s", cells, line.Qty, line.Amount, qty, gross)
			}
		}
	})
}

func drawInt64(random *rapid.T, label string, low, high int64) int64 {
	return rapid.Int64Range(low, high).Draw(random, label)
}
