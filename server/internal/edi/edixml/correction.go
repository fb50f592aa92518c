package edixml

import (
	"cmp"
	"strings"

	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/amount"
)

type correctionHeader struct {
	Number    string `xml:"НомерКСчФ,attr"`
	Date      string `xml:"ДатаКСчФ,attr"`
	Currency  string `xml:"КодОКВ,attr"`
	Originals []struct {
		Number string `xml:"НомерСчФ,attr"`
		Date   string `xml:"ДатаСчФ,attr"`
	} `xml:"СчФ"`
	Revision struct {
		Number string `xml:"НомИспрКСчФ,attr"`
	} `xml:"ИспрКСчФ"`
	Seller partyElement `xml:"СвПрод"`
	Buyer  partyElement `xml:"СвПокуп"`
}

type correctionTable struct {
	Lines    lineList[correctionLine] `xml:"СведТов"`
	Increase correctionTotals         `xml:"ВсегоУвел"`
	Decrease correctionTotals         `xml:"ВсегоУм"`
}

type correctionTotals struct {
	NetAmount string     `xml:"СтТовБезНДСВсего,attr"`
	Amount    string     `xml:"СтТовУчНалВсего,attr"`
	VAT       vatElement `xml:"СумНал"`
}

type correctionLine struct {
	Name      string `xml:"НаимТов,attr"`
	UnitCode  string `xml:"ОКЕИ_ТовПосле,attr"`
	QtyBefore string `xml:"КолТовДо,attr"`
	Qty       string `xml:"КолТовПосле,attr"`
	VATRate   string `xml:"НалСтПосле,attr"`
	Amounts   struct {
		Before string `xml:"СтоимДоИзм,attr"`
		After  string `xml:"СтоимПослеИзм,attr"`
	} `xml:"СтТовУчНал"`
	VAT     vatElement `xml:"СумНалПосле"`
	Details struct {
		UnitName string `xml:"НаимЕдИзмПосле,attr"`
		Article  string `xml:"АртикулТов,attr"`
		ItemCode string `xml:"КодТов,attr"`
	} `xml:"ДопСведТов"`
	Markings []markingElement `xml:"НомСредИдентТовПосле"`
}

func readCorrection(reader *valueReader, file *fileElement) api.EdiContent {
	header, table := file.Document.CorrectionHeader, file.Document.CorrectionTable
	increase, decrease := readCorrectionTotals(reader, table.Increase), readCorrectionTotals(reader, table.Decrease)
	document := api.EdiContent{
		Kind:           api.EdiKindTransferDoc,
		Form:           api.EdiFormCorrection,
		Function:       file.Document.Function,
		Number:         reader.readRequiredText("НомерКСчФ", header.Number),
		Date:           reader.readDate("ДатаКСчФ", header.Date),
		RevisionNumber: reader.readRevisionNumber("НомИспрКСчФ", header.Revision.Number),
		SupplierName:   header.Seller.getName(),
		SupplierTaxID:  header.Seller.getTaxID(),
		BuyerName:      header.Buyer.getName(),
		BuyerTaxID:     header.Buyer.getTaxID(),
		CurrencyCode:   cmp.Or(header.Currency, RoubleCode),
		Total:          new(amount.RoundMoney(increase.amount.Sub(decrease.amount))),
		Vat:            new(amount.RoundMoney(increase.vat.Sub(decrease.vat))),
		References:     []api.EdiReference{},
		Lines:          make([]api.EdiLine, 0, len(table.Lines)),
	}
	for _, original := range header.Originals {
		document.References = append(document.References, api.EdiReference{
			Number: cleanText(original.Number),
			Date:   parseOptionalDate(original.Date),
		})
	}
	for index, element := range table.Lines {
		reader.lineNumber = index + 1
		document.Lines = append(document.Lines, api.EdiLine{
			RawText:      cleanText(element.Name),
			Article:      cleanText(cmp.Or(element.Details.Article, element.Details.ItemCode)),
			UnitCode:     strings.TrimSpace(element.UnitCode),
			UnitName:     cleanText(element.Details.UnitName),
			QtyBefore:    reader.readDecimal("КолТовДо", element.QtyBefore),
			Qty:          reader.readDecimal("КолТовПосле", element.Qty),
			AmountBefore: reader.readMoney("СтоимДоИзм", element.Amounts.Before),
			Amount:       reader.readMoney("СтоимПослеИзм", element.Amounts.After),
			Vat:          reader.readVAT(element.VAT),
			VatRate:      reader.readVATRate("НалСтПосле", element.VATRate),
			MarkCodes:    readMarkCodes(element.Markings),
		})
	}
	return document
}

type correctionSums struct{ amount, vat decimal.Decimal }

func readCorrectionTotals(reader *valueReader, totals correctionTotals) correctionSums {
	vat := getOrZero(reader.readVAT(totals.VAT))
	if statedAmount := reader.readMoney("СтТовУчНалВсего", totals.Amount); statedAmount != nil {
		return correctionSums{amount: *statedAmount, vat: vat}
	}
	return correctionSums{amount: getOrZero(reader.readMoney("СтТовБезНДСВсего", totals.NetAmount)).Add(vat), vat: vat}
}
