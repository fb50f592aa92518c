package paper

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"strconv"
	"strings"
)

const (
	buyerName       = `ООО "Ресторан на набережной"`
	buyerTaxID      = "7700000016"
	buyerAddress    = "119019, г. Москва, ул. Речная, д. 7"
	supplierAddress = "115201, г. Москва, Складской проезд, д. 12, стр. 3"
	bankDetails     = `р/с 40702810900000012345, в банке АО "Пример Банк", БИК 044525000, к/с 30101810400000000000`
)

var (
	unitCodes  = map[string]string{"кг": "166", "л": "112", "шт": "796", "упак": "778"}
	monthNames = strings.Fields("января февраля марта апреля мая июня июля августа сентября октября ноября декабря")
)

// form draws one Waybill.
type form struct {
	sheet
	Waybill
	random *rand.Rand
	// isQtyPadded prints every quantity with three decimals.
	isQtyPadded bool
}

// RenderPDF returns w as a PDF with a text layer.
func RenderPDF(w Waybill) []byte {
	random := rand.New(rand.NewPCG(w.StyleSeed, 2))
	f := &form{Waybill: w, random: random, isQtyPadded: w.Form != FormPlain && random.IntN(3) > 0}
	f.canvas = canvas{width: a4Long, height: a4Short, face: typefaces[random.IntN(3)/2]}
	f.text.size = pickItem(random, []float64{7.5, 8, 8.5})
	f.ruleWidth, f.padding = pickItem(random, []float64{0.4, 0.6, 0.9}), pickItem(random, []float64{1.2, 1.8, 2.5})
	f.verticalAlign = pickItem(random, []alignment{alignLeft, alignCenter, alignRight})
	f.y = pageMargin
	f.addPage()
	switch w.Form {
	case FormTorg12:
		f.drawTorg12()
	case FormUPD, FormInvoice:
		f.drawInvoice()
	case FormPlain:
		f.width, f.height, f.text.size = a4Short, a4Long, f.text.size+1
		f.drawPlain()
	}
	f.drawText(pageMargin, f.y+22, "Отпустил ______________________                    Получил ______________________", f.text)
	return f.encode()
}

func (f *form) formatWrittenDate() string {
	return fmt.Sprintf("%d %s %d г.", f.Date.Day(), monthNames[f.Date.Month()-1], f.Date.Year())
}

func getPosition(index int, _ Line) string { return strconv.Itoa(index + 1) }
func getName(_ int, line Line) string      { return line.Name }
func getArticle(_ int, line Line) string   { return line.Article }
func getUnit(_ int, line Line) string      { return line.Unit }
func getUnitCode(_ int, line Line) string  { return unitCodes[line.Unit] }
func getPrice(_ int, line Line) string     { return formatMoney(line.Price) }
func getRate(_ int, line Line) string      { return fmt.Sprintf("%d%%", line.VATRate) }

func repeatText(text string) func(int, Line) string {
	return func(int, Line) string { return text }
}

func (f *form) getQty(_ int, line Line) string {
	if f.isQtyPadded {
		return formatNumber(line.Qty, 3)
	}
	return strings.ReplaceAll(line.Qty.String(), ".", ",")
}

func (f *form) getNet(_ int, line Line) string {
	gross, vat := f.ComputeLine(line)
	return formatMoney(gross.Sub(vat))
}

func (f *form) getVAT(_ int, line Line) string {
	_, vat := f.ComputeLine(line)
	return formatMoney(vat)
}

func (f *form) getGross(_ int, line Line) string {
	gross, _ := f.ComputeLine(line)
	return formatMoney(gross)
}

// drawField draws a label and its underlined value. The label is level with the value's last line.
func (f *form) drawField(x, labelWidth, valueWidth float64, label, value string) {
	f.y = f.drawParagraph(x+labelWidth, f.y, valueWidth, value, f.text)
	f.drawText(x, f.y-lineSpacing*f.text.size, label, f.text)
	f.fillBox(x+labelWidth, f.y, valueWidth, f.ruleWidth)
	f.y += 3
}

func (f *form) drawTorg12() {
	f.drawText(500, f.y-10, "Унифицированная форма № ТОРГ-12. Утверждена постановлением Госкомстата России от 25.12.98 № 132", textStyle{size: 6})
	for index, code := range []string{"Коды", "0330212", "51234567", "", "58765432", "51234567"} {
		f.drawCell(750, f.y+float64(index)*16, 64, 16, code, f.text, alignCenter)
	}
	supplier := fmt.Sprintf("%s, ИНН %s, %s, %s", f.SupplierName, f.SupplierTaxID, supplierAddress, bankDetails)
	buyer := fmt.Sprintf("%s, ИНН %s, %s, %s", buyerName, buyerTaxID, buyerAddress, bankDetails)
	for _, field := range [][2]string{
		{"Грузоотправитель", supplier}, {"Грузополучатель", buyer}, {"Поставщик", supplier}, {"Плательщик", buyer},
		{"Основание", "Договор поставки № 17 от 12.01.2025"},
	} {
		f.drawField(pageMargin, 85, 590, field[0], field[1])
	}
	f.y += 6
	f.drawText(190, f.y+16, "ТОВАРНАЯ НАКЛАДНАЯ", textStyle{10, true})
	for index, box := range [][2]string{{"Номер документа", f.Number}, {"Дата составления", f.Date.Format("02.01.2006")}} {
		f.drawCell(330+90*float64(index), f.y, 90, 14, box[0], f.text, alignCenter)
		f.drawCell(330+90*float64(index), f.y+14, 90, 15, box[1], textStyle{f.text.size, true}, alignCenter)
	}
	f.y += 38
	f.setColumns([]column{
		{"", "Номер по по- рядку", "1", 30, alignRight, getPosition},
		{"Товар", "наименование, характеристика, сорт, артикул товара", "2", 170, alignLeft, getName},
		{"Товар", "код", "3", 40, alignLeft, getArticle},
		{"Единица измерения", "наиме- нование", "4", 42, alignCenter, getUnit},
		{"Единица измерения", "код по ОКЕИ", "5", 40, alignCenter, getUnitCode},
		{"", "Вид упаков- ки", "6", 36, alignCenter, repeatText("")},
		{"Количество", "в одном месте", "7", 34, alignRight, repeatText("")},
		{"Количество", "мест, штук", "8", 34, alignRight, repeatText("")},
		{"", "Масса брутто", "9", 36, alignRight, repeatText("")},
		{"", "Коли- чество (масса нетто)", "10", 46, alignRight, f.getQty},
		{"", "Цена, руб. коп.", "11", 52, alignRight, getPrice},
		{"", "Сумма без учета НДС, руб. коп.", "12", 62, alignRight, f.getNet},
		{"НДС", "ставка, %", "13", 38, alignCenter, getRate},
		{"НДС", "сумма, руб. коп.", "14", 56, alignRight, f.getVAT},
		{"", "Сумма с учетом НДС, руб. коп.", "15", 64, alignRight, f.getGross},
	})
	drawTotals := func(label string, lines []Line) {
		total, vat := Waybill{Form: f.Form, Lines: lines}.ComputeTotals()
		f.drawTotalRow(label, 7, "", "", "", "X", formatMoney(total.Sub(vat)), "X", formatMoney(vat), formatMoney(total))
	}
	f.drawLines(f.Lines, func(pageLines []Line) { drawTotals("Итого", pageLines) })
	drawTotals("Всего по накладной", f.Lines)
}

// drawInvoice draws a счёт-фактура, or the УПД that extends it.
func (f *form) drawInvoice() {
	left := pageMargin
	if f.Form == FormUPD {
		f.drawParagraph(left, f.y, 70, "Универсальный передаточный документ", f.text)
		f.drawText(left, f.y+42, "Статус: 1", f.text)
		f.drawParagraph(left, f.y+60, 70, "1 – счет-фактура и передаточный документ (акт) 2 – передаточный документ (акт)", textStyle{size: 6})
		f.fillBox(left+74, f.y, 1.4, 140)
		left += 82
	}
	f.drawText(560, f.y, "Приложение № 1 к постановлению Правительства Российской Федерации", textStyle{size: 6})
	f.drawText(560, f.y+7, "от 26 декабря 2011 г. № 1137", textStyle{size: 6})
	f.drawText(left, f.y, fmt.Sprintf("Счет-фактура № %s от %s", f.Number, f.formatWrittenDate()), textStyle{f.text.size + 1, f.Form == FormInvoice})
	f.drawText(left, f.y+12, "Исправление № -- от --", f.text)
	f.y += 28
	for _, field := range [][2]string{
		{"Продавец:", f.SupplierName}, {"Адрес:", supplierAddress}, {"ИНН/КПП продавца:", f.SupplierTaxID + "/770101001"},
		{"Грузоотправитель и его адрес:", "он же"}, {"К платежно-расчетному документу", "№ 55 от 03.12.2025"},
		{"Покупатель:", buyerName}, {"Адрес:", buyerAddress}, {"ИНН/КПП покупателя:", buyerTaxID + "/770401001"},
		{"Валюта: наименование, код", "Российский рубль, 643"},
	} {
		f.drawField(left, 160, 450, field[0], field[1])
	}
	f.y += 6
	columns := []column{
		{"", "№ п/п", "1", 22, alignCenter, getPosition},
		{"", "Наименование товара (описание выполненных работ, оказанных услуг), имущественного права", "1а", 150, alignLeft, getName},
		{"", "Код вида товара", "1б", 32, alignCenter, repeatText("--")},
		{"Единица измерения", "код", "2", 30, alignCenter, getUnitCode},
		{"Единица измерения", "условное обозна- чение", "2а", 52, alignCenter, getUnit},
		{"", "Коли- чество (объем)", "3", 44, alignRight, f.getQty},
		{"", "Цена (тариф) за единицу измерения", "4", 52, alignRight, getPrice},
		{"", "Стоимость товаров (работ, услуг) без налога - всего", "5", 62, alignRight, f.getNet},
		{"", "В том числе сумма акциза", "6", 54, alignCenter, repeatText("без акциза")},
		{"", "Нало- говая ставка", "7", 34, alignCenter, getRate},
		{"", "Сумма налога, предъяв- ляемая покупателю", "8", 56, alignRight, f.getVAT},
		{"", "Стоимость товаров (работ, услуг) с налогом - всего", "9", 62, alignRight, f.getGross},
		{"Страна", "цифро- вой код", "10", 34, alignCenter, repeatText("--")},
		{"Страна", "краткое наиме- нование", "10а", 42, alignCenter, repeatText("--")},
	}
	if f.Form == FormUPD {
		columns = slices.Insert(columns, 0, column{"", "Код товара/ работ, услуг", "А", 44, alignLeft, getArticle})
	}
	f.setColumns(columns)
	f.drawLines(f.Lines, nil)
	total, vat := f.ComputeTotals()
	f.drawTotalRow("Всего к оплате (9)", len(columns)-7, formatMoney(total.Sub(vat)), "X", "", formatMoney(vat), formatMoney(total))
}

func (f *form) drawPlain() {
	bold := textStyle{f.text.size, true}
	name := pickItem(f.random, []string{"Расходная накладная", "Накладная", "Счет на оплату"})
	f.drawText(pageMargin, f.y, fmt.Sprintf("%s № %s от %s", name, f.Number, f.formatWrittenDate()), textStyle{14, true})
	f.fillBox(pageMargin, f.y+20, f.width-2*pageMargin, 1.4)
	f.y += 30
	for _, field := range [][2]string{
		{"Поставщик:", fmt.Sprintf("%s, ИНН %s, КПП 770101001, %s", f.SupplierName, f.SupplierTaxID, supplierAddress)},
		{"Покупатель:", fmt.Sprintf("%s, ИНН %s, КПП 770401001, %s", buyerName, buyerTaxID, buyerAddress)},
	} {
		f.drawText(pageMargin, f.y, field[0], f.text)
		f.y = f.drawParagraph(pageMargin+70, f.y, 460, field[1], bold) + 8
	}
	columns := []column{
		{"", "№", "", 22, alignCenter, getPosition},
		{"", "Артикул", "", 48, alignLeft, getArticle},
		{"", "Товары (работы, услуги)", "", 220, alignLeft, getName},
		{"", "Кол-во", "", 48, alignRight, f.getQty},
		{"", "Ед.", "", 32, alignLeft, getUnit},
		{"", "Цена", "", 60, alignRight, getPrice},
		{"", "Сумма", "", 70, alignRight, f.getGross},
	}
	if f.random.IntN(2) == 0 {
		columns = slices.Insert(columns, 6,
			column{"", "Ставка НДС", "", 44, alignRight, getRate}, column{"", "Сумма НДС", "", 58, alignRight, f.getVAT})
	}
	f.setColumns(columns)
	f.drawLines(f.Lines, nil)

	total, vat := f.ComputeTotals()
	f.y += 6
	for _, field := range [][2]string{{"Итого:", formatMoney(total)}, {"В том числе НДС:", formatMoney(vat)}} {
		f.drawText(f.width-pageMargin-75-f.measureText(field[0], bold), f.y, field[0], bold)
		f.drawText(f.width-pageMargin-f.measureText(field[1], bold), f.y, field[1], bold)
		f.y += 13
	}
	f.drawText(pageMargin, f.y, fmt.Sprintf("Всего наименований %d, на сумму %s руб.", len(f.Lines), formatMoney(total)), f.text)
}
