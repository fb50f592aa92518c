// Package paper generates waybills and cash receipts with known values, as PDFs and as damaged
// phone photos, for tests, the demo and the accuracy measurement. Photos need Poppler.
package paper

import (
	"fmt"
	"math/rand/v2"
	"strconv"
	"time"

	"github.com/shopspring/decimal"

	"zapas/internal/amount"
	"zapas/internal/taxid"
)

// Form is a printed layout.
type Form string

// The four forms. FormPlain is the table that 1C prints for a delivery note, with VAT in the prices.
const (
	FormTorg12  Form = "torg12"
	FormUPD     Form = "upd"
	FormInvoice Form = "invoice"
	FormPlain   Form = "plain"
)

// Forms lists every Form.
var Forms = []Form{FormTorg12, FormUPD, FormInvoice, FormPlain}

// Waybill is the content of a document. Callers may build or change one before rendering it.
type Waybill struct {
	Form                        Form
	SupplierName, SupplierTaxID string
	Number                      string
	Date                        time.Time
	Lines                       []Line
	// StyleSeed selects the typeface, text size, rule thickness and optional columns.
	StyleSeed uint64
}

// Line is a row of goods.
type Line struct {
	Name, Article, Unit string
	Qty                 decimal.Decimal
	// Price is as printed: with VAT on FormPlain and without it on the other forms.
	Price   decimal.Decimal
	VATRate int64
}

// ComputeLine returns the amount of line with VAT, and the VAT in it.
func (w Waybill) ComputeLine(line Line) (gross, vat decimal.Decimal) {
	product, rate := amount.RoundMoney(line.Qty.Mul(line.Price)), decimal.NewFromInt(line.VATRate)
	if w.Form == FormPlain {
		return product, amount.ComputeVAT(product, rate)
	}
	gross = amount.AddVAT(product, rate)
	return gross, gross.Sub(product)
}

// ComputeTotals returns the amount to pay and the VAT in it.
func (w Waybill) ComputeTotals() (total, vat decimal.Decimal) {
	for _, line := range w.Lines {
		lineGross, lineVAT := w.ComputeLine(line)
		total, vat = total.Add(lineGross), vat.Add(lineVAT)
	}
	return total, vat
}

// CreateThreeLineWaybill returns a fixed delivery note with a total of 12 715.00.
func CreateThreeLineWaybill() Waybill {
	return Waybill{
		Form: FormPlain, SupplierName: `ООО "Северная ферма"`, SupplierTaxID: "7700000023",
		Number: "418", Date: time.Date(2027, time.January, 8, 0, 0, 0, 0, time.UTC),
		Lines: []Line{
			{"Томаты", "1021", "кг", decimal.New(125, -1), decimal.NewFromInt(310), 10},
			{"Молоко 3,2%", "2040", "л", decimal.NewFromInt(24), decimal.New(925, -1), 10},
			{"Сыр Моцарелла", "3317", "кг", decimal.NewFromInt(8), decimal.New(8275, -1), 10},
		},
	}
}

type product struct {
	name, unit string
	// price is typical, in roubles.
	price   int
	vatRate int64
}

var products = []product{
	{"Томаты сливовидные", "кг", 280, 10},
	{"Огурцы короткоплодные тепличные", "кг", 190, 10},
	{"Картофель мытый", "кг", 48, 10},
	{"Лук репчатый", "кг", 39, 10},
	{"Шампиньоны свежие", "кг", 310, 22},
	{"Лимоны", "кг", 210, 22},
	{"Филе грудки цыплёнка-бройлера охлаждённое, без кожи, в вакуумной упаковке", "кг", 420, 10},
	{"Говядина вырезка зачищенная охл.", "кг", 2350, 22},
	{"Лосось атлантический потрошёный с головой 5-6 кг, охлаждённый (Мурманск)", "кг", 1690, 22},
	{"Палтус филе с/м", "кг", 1280, 10},
	{"Креветки тигровые 16/20 б/г с/м", "кг", 1450, 22},
	{"Молоко ультрапастеризованное 3,2% 1 л", "шт", 92, 10},
	{"Сливки для взбивания 33% 1 л", "шт", 480, 10},
	{"Масло сливочное 82,5% 500 г", "шт", 560, 10},
	{"Сыр Моцарелла для пиццы 45%", "кг", 790, 10},
	{"Сыр творожный Cream Cheese 65% 2,2 кг", "шт", 1520, 10},
	{"Яйцо куриное С1, 30 шт", "упак", 290, 10},
	{"Мука пшеничная хлебопекарная высший сорт", "кг", 46, 10},
	{"Рис для суши круглозёрный", "кг", 135, 10},
	{"Масло подсолнечное рафинированное дезодорированное для фритюра", "л", 142, 10},
	{"Масло оливковое Extra Virgin 1 л", "шт", 1190, 22},
	{"Соус соевый классический", "л", 230, 22},
	{"Кофе в зёрнах Espresso Blend, арабика 100%, средняя обжарка, пакет 1 кг", "упак", 2100, 22},
	{"Вода минеральная негазированная 0,5 л стекло", "шт", 58, 22},
	{"Салфетки бумажные 24х24 белые, 400 шт", "упак", 165, 22},
	{"Контейнер с крышкой 500 мл", "шт", 9, 22},
}

var (
	supplierNames = []string{`ООО "Северная ферма"`, `ООО "Продторг-Опт"`, `АО "Рыбный двор"`, `ООО "Овощная база № 4"`}
	numberFormats = []string{"%d", "%d", "УТ-%d", "РН%06d", "%d/2", "0000-%06d"}
)

// GenerateWaybill returns a random document. The same arguments give the same document.
func GenerateWaybill(seed uint64, form Form, lineCount int) Waybill {
	random := rand.New(rand.NewPCG(seed, 1))
	w := Waybill{
		Form: form, StyleSeed: seed,
		SupplierName: pickItem(random, supplierNames), SupplierTaxID: generateTaxID(random),
		Number: fmt.Sprintf(pickItem(random, numberFormats), 1+random.IntN(9000)),
		Date:   time.Date(2026, time.January, 1+random.IntN(365), 0, 0, 0, 0, time.UTC),
	}
	for range lineCount {
		p := pickItem(random, products)
		qty := decimal.NewFromInt(1 + random.Int64N(pickItem(random, []int64{3, 12, 60})))
		if p.unit == "кг" && random.IntN(3) > 0 {
			qty = decimal.New(200+random.Int64N(25000), -3).Round(pickItem(random, []int32{1, 2, 3}))
		}
		price := decimal.New(int64(p.price)*(80+random.Int64N(40))+random.Int64N(100), -2).Round(pickItem(random, []int32{0, 2, 2}))
		w.Lines = append(w.Lines, Line{p.name, strconv.Itoa(1000 + random.IntN(90000)), p.unit, qty, price, p.vatRate})
	}
	return w
}

func pickItem[T any](random *rand.Rand, items []T) T {
	return items[random.IntN(len(items))]
}

func generateTaxID(random *rand.Rand) string {
	for {
		if candidate := fmt.Sprintf("77%08d", random.IntN(1e8)); taxid.IsValid(candidate) {
			return candidate
		}
	}
}
