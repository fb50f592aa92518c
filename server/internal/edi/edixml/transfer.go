package edixml

import (
	"cmp"
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/amount"
)

// RoubleCode is the ISO 4217 numeric code of the Russian rouble.
const RoubleCode = "643"

var formsByFunction = map[string]api.EdiForm{
	"СЧФДОП": api.EdiFormTransfer,
	"ДОП":    api.EdiFormTransfer,
	"СЧФ":    api.EdiFormInvoiceOnly,
	"СвРК":   api.EdiFormCommissionReport,
	"СвЗК":   api.EdiFormCommissionReport,
}

// Fields whose name ends in 501 belong to format 5.01; later formats renamed or moved them.
type transferHeader struct {
	Number      string `xml:"НомерДок,attr"`
	Number501   string `xml:"НомерСчФ,attr"`
	Date        string `xml:"ДатаДок,attr"`
	Date501     string `xml:"ДатаСчФ,attr"`
	Currency501 string `xml:"КодОКВ,attr"`
	Currency    struct {
		Code string `xml:"КодОКВ,attr"`
	} `xml:"ДенИзм"`
	Revision    revisionElement `xml:"ИспрДок"`
	Revision501 struct {
		Number string `xml:"НомИспрСчФ,attr"`
	} `xml:"ИспрСчФ"`
	Sellers    []partyElement `xml:"СвПрод"`
	Buyers     []partyElement `xml:"СвПокуп"`
	References []struct {
		Number string        `xml:"РеквНомерДок,attr"`
		Date   string        `xml:"РеквДатаДок,attr"`
		FileID string        `xml:"РеквИдФайлДок,attr"`
		Issuer issuerElement `xml:"РеквИдРекСост"`
	} `xml:"ДопСвФХЖ1>СопрДокФХЖ"`
	Notes []noteElement `xml:"ИнфПолФХЖ1>ТекстИнф"`
}

type revisionElement struct {
	Number string `xml:"НомИспр,attr"`
}

type noteElement struct {
	Key string `xml:"Идентиф,attr"`
}

type waybillNumber struct {
	Number string `xml:"НомТранНакл,attr"`
	Date   string `xml:"ДатаТранНакл,attr"`
}

type transferTable struct {
	Lines  lineList[transferLine] `xml:"СведТов"`
	Totals struct {
		Amount string     `xml:"СтТовУчНалВсего,attr"`
		VAT    vatElement `xml:"СумНалВсего"`
	} `xml:"ВсегоОпл"`
}

type transferLine struct {
	Name      string     `xml:"НаимТов,attr"`
	UnitCode  string     `xml:"ОКЕИ_Тов,attr"`
	UnitName  string     `xml:"НаимЕдИзм,attr"`
	Qty       string     `xml:"КолТов,attr"`
	NetPrice  string     `xml:"ЦенаТов,attr"`
	NetAmount string     `xml:"СтТовБезНДС,attr"`
	VATRate   string     `xml:"НалСт,attr"`
	Amount    string     `xml:"СтТовУчНал,attr"`
	VAT       vatElement `xml:"СумНал"`
	Details   struct {
		UnitName501 string           `xml:"НаимЕдИзм,attr"`
		Article     string           `xml:"АртикулТов,attr"`
		ItemCode    string           `xml:"КодТов,attr"`
		GTIN        string           `xml:"ГТИН,attr"`
		Markings    []markingElement `xml:"НомСредИдентТов"`
	} `xml:"ДопСведТов"`
}

type markingElement struct {
	TransportPackage string   `xml:"ИдентТрансУпак,attr"`
	MarkedQty        string   `xml:"КолВедМарк,attr"`
	UnitCodes        []string `xml:"КИЗ"`
	PackageCodes     []string `xml:"НомУпак"`
}

func readTransfer(reader *valueReader, file *fileElement) api.EdiContent {
	header, table := file.Document.TransferHeader, file.Document.TransferTable
	form, isKnownFunction := formsByFunction[file.Document.Function]
	if !isKnownFunction {
		reader.recordError("Функция", file.Document.Function)
	}
	seller, buyer := getFirstParty(header.Sellers), getFirstParty(header.Buyers)
	document := api.EdiContent{
		Kind:           api.EdiKindTransferDoc,
		Form:           form,
		Function:       file.Document.Function,
		Number:         reader.readRequiredText("НомерДок", cmp.Or(header.Number, header.Number501)),
		Date:           reader.readDate("ДатаДок", cmp.Or(header.Date, header.Date501)),
		RevisionNumber: reader.readRevisionNumber("НомИспр", cmp.Or(header.Revision.Number, header.Revision501.Number)),
		SupplierName:   seller.getName(),
		SupplierTaxID:  seller.getTaxID(),
		BuyerName:      buyer.getName(),
		BuyerTaxID:     buyer.getTaxID(),
		CurrencyCode:   cmp.Or(header.Currency.Code, header.Currency501, RoubleCode),
		Total:          reader.readMoney("СтТовУчНалВсего", table.Totals.Amount),
		Vat:            reader.readVAT(table.Totals.VAT),
		References:     readTransferReferences(file),
		Lines:          make([]api.EdiLine, 0, len(table.Lines)),

		IsWithdrawingCodes: slices.Contains(header.Notes, noteElement{Key: "СвВыбытияМАРК"}),
	}

	var amountSum, vatSum decimal.Decimal
	for index, element := range table.Lines {
		reader.lineNumber = index + 1
		line := readTransferLine(reader, element)
		amountSum, vatSum = amountSum.Add(getOrZero(line.Amount)), vatSum.Add(getOrZero(line.Vat))
		document.Lines = append(document.Lines, line)
	}
	if len(document.Lines) > 0 {
		document.Total = cmp.Or(document.Total, new(amount.RoundMoney(amountSum)))
		document.Vat = cmp.Or(document.Vat, new(amount.RoundMoney(vatSum)))
	}
	return document
}

func readTransferLine(reader *valueReader, element transferLine) api.EdiLine {
	details := element.Details
	line := api.EdiLine{
		RawText:   cleanText(element.Name),
		Article:   cleanText(cmp.Or(details.Article, details.ItemCode)),
		Gtin:      strings.TrimSpace(details.GTIN),
		UnitCode:  strings.TrimSpace(element.UnitCode),
		UnitName:  cleanText(cmp.Or(element.UnitName, details.UnitName501)),
		Qty:       reader.readDecimal("КолТов", element.Qty),
		Amount:    reader.readMoney("СтТовУчНал", element.Amount),
		Vat:       reader.readVAT(element.VAT),
		VatRate:   reader.readVATRate("НалСт", element.VATRate),
		MarkCodes: readMarkCodes(details.Markings),
	}
	for _, marking := range details.Markings {
		if markedQty := reader.readDecimal("КолВедМарк", marking.MarkedQty); markedQty != nil {
			line.MarkedQty = new(getOrZero(line.MarkedQty).Add(*markedQty))
		}
	}
	if line.Amount == nil {
		deriveAmount(reader, element, &line)
	}
	return line
}

// deriveAmount completes a line that states its value only without VAT.
func deriveAmount(reader *valueReader, element transferLine, line *api.EdiLine) {
	netAmount := reader.readMoney("СтТовБезНДС", element.NetAmount)
	if netAmount == nil {
		netPrice := reader.readDecimal("ЦенаТов", element.NetPrice)
		if netPrice == nil || line.Qty == nil {
			return
		}
		netAmount = new(amount.RoundMoney(netPrice.Mul(*line.Qty)))
	}
	if line.Vat == nil && line.VatRate != nil {
		line.Vat = new(amount.AddVAT(*netAmount, *line.VatRate).Sub(*netAmount))
	}
	line.Amount = new(netAmount.Add(getOrZero(line.Vat)))
}

func readMarkCodes(markings []markingElement) []string {
	codes := []string{}
	for _, marking := range markings {
		for _, code := range slices.Concat([]string{marking.TransportPackage}, marking.UnitCodes, marking.PackageCodes) {
			// Suppliers' scanners leak the symbology prefix and FNC1 (byte 232) into documents.
			code = strings.TrimLeft(strings.TrimPrefix(strings.TrimSpace(code), "]d2"), "èи")
			if code != "" {
				codes = append(codes, code)
			}
		}
	}
	return codes
}

func readTransferReferences(file *fileElement) []api.EdiReference {
	references := []api.EdiReference{}
	for _, waybill := range file.Document.Waybills {
		references = append(references, api.EdiReference{Number: cleanText(waybill.Number), Date: parseOptionalDate(waybill.Date)})
	}
	for _, reference := range file.Document.TransferHeader.References {
		references = append(references, api.EdiReference{
			Number:      cleanText(reference.Number),
			Date:        parseOptionalDate(reference.Date),
			FileID:      strings.TrimSpace(reference.FileID),
			IssuerTaxID: reference.Issuer.getTaxID(),
		})
	}
	return references
}
