package waybill

import "testing"

func TestNumberAndDate(t *testing.T) {
	tests := map[string]struct {
		page     []string
		expected string
	}{
		"a written date":        {[]string{"Счет на оплату № УТ-42 от 10 сентября 2025 г."}, "УТ-42 2025-09-10"},
		"a title above":         {[]string{"РАСХОДНАЯ НАКЛАДНАЯ", "№77/10 от 13.10.26", "Договор № 12 от 01.03.2026"}, "77/10 2026-10-13"},
		"a date below":          {[]string{"Накладная № 15", "от «3» мая 2026 года"}, "15 2026-05-03"},
		"a decree comes first":  {[]string{"Приложение № 1 к постановлению от 26.12.2011", "Счет-фактура № 5 от 02.02.2026"}, "5 2026-02-02"},
		"the boxes of ТОРГ-12":  {[]string{"|Номер документа|Дата составления", "ТОВАРНАЯ НАКЛАДНАЯ|36|25.11.2021"}, "36 2021-11-25"},
		"zeros read as letters": {[]string{"Накладная № РНО00123 от 01.02.2026"}, "РН000123 2026-02-01"},
		"a misread month":       {[]string{"Накладная № 1 от 5 сентабря 2026"}, "1 2026-09-05"},
		"an impossible date":    {[]string{"Накладная № 1 от 31.02.2026"}, "1 "},
		"a bank account":        {[]string{"Сч. № 40702810900000012345"}, " "},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			document := readPhoto(t, test.page...)

			if actual := document.Number + " " + document.Date; actual != test.expected {
				t.Errorf("number and date = %q, expected %q", actual, test.expected)
			}
		})
	}
}

func TestSupplierTaxID(t *testing.T) {
	const supplier, buyer = "7700000023", "7700000016"
	tests := map[string]struct {
		page     []string
		expected string
	}{
		"the buyer is printed first": {[]string{"Покупатель: ИНН " + buyer, "Поставщик: ИНН " + supplier}, supplier},
		"two parties on one line":    {[]string{"ИНН/КПП продавца: " + supplier + "/770101001 ИНН/КПП покупателя: " + buyer}, supplier},
		"labels below their text": {
			[]string{`|ООО "Кафе", ИНН ` + buyer, "Грузополучатель|БИК 1", `|ООО "Ферма", ИНН ` + supplier, "Поставщик|БИК 2"}, supplier,
		},
		"a sole trader":                       {[]string{"Продавец: ИП Иванов, ИНН 500100732259"}, "500100732259"},
		"a second reading passes the check":   {[]string{"Поставщик: ИНН 7700000028→" + supplier}, supplier},
		"the buyer never replaces a bad read": {[]string{"Поставщик: ИНН 7700000028", "Покупатель: ИНН " + buyer}, ""},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			if actual := readPhoto(t, test.page...).SupplierTaxID; actual != test.expected {
				t.Errorf("SupplierTaxID = %q, expected %q", actual, test.expected)
			}
		})
	}
}

func TestSupplierNameEndsBeforeDetails(t *testing.T) {
	document := readPhoto(t, `Поставщик: 000 "Северная ферма", ИНН 7700000023, г. Москва`)

	if expected := `ООО "Северная ферма"`; document.SupplierName != expected {
		t.Errorf("SupplierName = %q, expected %q", document.SupplierName, expected)
	}
}
