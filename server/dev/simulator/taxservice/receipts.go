package taxservice

import (
	"net/http"

	"zapas/api"
	"zapas/internal/connection"
	"zapas/internal/fiscal"
)

type product struct {
	name string
	// price is in kopecks for one unit of measure.
	price            int64
	measure, vatCode int
}

type seller struct {
	name, taxID string
	products    []product
}

var sellers = []seller{
	{`ООО "Гастроном у дома"`, "0099010076", []product{{"Лимоны", 22900, 11, 11}, {"Кефир 1 л", 10500, 0, 2}, {"Жевательная резинка", 5900, 0, 11}}},
	{`ООО "Овощной рынок"`, "0099010083", []product{{"Томаты", 44000, 11, 2}, {"Чеснок", 36000, 11, 2}, {"Огурцы", 21500, 11, 2}}},
}

// DescribeConnection returns the connection to a simulator that is served at url.
func DescribeConnection(url string) connection.Connection {
	return connection.Connection{Kind: api.ConnectionKindTaxService, URL: url, Secrets: connection.Secrets{fiscal.SecretMasterToken: MasterToken}}
}

// GenerateAnswer invents up to three lines that add up to the requested sum, so that any QR code
// can be tried. A fiscal sign from 201 to 999 is answered with itself as the result code.
func GenerateAnswer(info TicketInfo) Answer {
	if info.FiscalSign > http.StatusOK && info.FiscalSign < 1000 {
		return Answer{Code: int(info.FiscalSign)}
	}
	shop := sellers[info.DocumentNumber%int64(len(sellers))]
	var items []map[string]any
	remainder := info.Sum
	for _, goods := range shop.products[1:] {
		if goods.price < remainder {
			items = append(items, goods.buildItem(goods.price))
			remainder -= goods.price
		}
	}
	// The first product is sold by weight, so it can take any remainder.
	items = append([]map[string]any{shop.products[0].buildItem(remainder)}, items...)
	return Answer{Code: http.StatusOK, Content: map[string]any{
		"user": shop.name, "userInn": shop.taxID + "  ", "operationType": info.TypeOperation, "totalSum": info.Sum,
		"fiscalDriveNumber": info.Fn, "fiscalDocumentNumber": info.DocumentNumber, "fiscalSign": info.FiscalSign, "items": items,
	}}
}

func (p product) buildItem(sum int64) map[string]any {
	return map[string]any{
		"name": p.name, "price": p.price, "quantity": float64(max(1, sum*1000/p.price)) / 1000, "sum": sum,
		"nds": p.vatCode, "itemsQuantityMeasure": p.measure, "paymentType": 4,
	}
}
