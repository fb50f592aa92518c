package edixml

import (
	"cmp"
	"slices"
	"strings"

	"zapas/api"
)

// shipmentElement is the shipper's title of a transport waybill. The driver's personal data is not read.
type shipmentElement struct {
	Number          string                 `xml:"НомерТрН,attr"`
	Date            string                 `xml:"ДатаТрН,attr"`
	Revision        revisionElement        `xml:"ИспрТрН"`
	Shipper         partyElement           `xml:"СвГО>РекИдентГО"`
	Consignee       partyElement           `xml:"СвГП>РекИдентГП"`
	DeliveryAddress addressElement         `xml:"СвГП>АдресДостГр"`
	Carrier         partyElement           `xml:"СвПер"`
	Cargo           lineList[cargoElement] `xml:"СвГруз>ОпГруз"`
	Vehicle         struct {
		Number string `xml:"РегНомер,attr"`
	} `xml:"СвТС>ТС"`
	References []struct {
		Number string        `xml:"НомерДок,attr"`
		Date   string        `xml:"ДатаДок,attr"`
		FileID string        `xml:"ИдДок,attr"`
		Issuer issuerElement `xml:"ИдРекСост"`
	} `xml:"СопрДок>ДокПерЦенн"`
}

type cargoElement struct {
	Name         string `xml:"НаимГруз,attr"`
	PackageCount string `xml:"КолМестГр,attr"`
	Weight       struct {
		Gross string `xml:"МасБрутЗнач,attr"`
	} `xml:"ПлМасГруз"`
}

type addressElement struct {
	Comment    string `xml:"АдрКоммент,attr"`
	Structured struct {
		PostalCode string `xml:"Индекс,attr"`
		City       string `xml:"Город,attr"`
		Locality   string `xml:"НаселПункт,attr"`
		Street     string `xml:"Улица,attr"`
		Building   string `xml:"Дом,attr"`
	} `xml:"АдресРФ"`
	FreeForm struct {
		Text string `xml:"АдрТекст,attr"`
	} `xml:"АдресИнф"`
}

func (a addressElement) getText() string {
	parts := []string{a.Structured.PostalCode, a.Structured.City, a.Structured.Locality, a.Structured.Street, a.Structured.Building}
	return cleanText(cmp.Or(strings.Join(slices.DeleteFunc(parts, isAbsent), ", "), a.FreeForm.Text, a.Comment))
}

func readWaybill(reader *valueReader, file *fileElement) api.EdiContent {
	shipment := file.Document.Shipment
	document := api.EdiContent{
		Kind:           api.EdiKindTransportWaybill,
		Form:           api.EdiFormWaybill,
		Number:         reader.readRequiredText("НомерТрН", shipment.Number),
		Date:           reader.readDate("ДатаТрН", shipment.Date),
		RevisionNumber: reader.readRevisionNumber("НомИспр", shipment.Revision.Number),
		SupplierName:   shipment.Shipper.getName(),
		SupplierTaxID:  shipment.Shipper.getTaxID(),
		BuyerName:      shipment.Consignee.getName(),
		BuyerTaxID:     shipment.Consignee.getTaxID(),
		CurrencyCode:   RoubleCode,
		References:     []api.EdiReference{},
		Lines:          make([]api.EdiLine, 0, len(shipment.Cargo)),
		Transport: &api.EdiTransport{
			CarrierName:     shipment.Carrier.getName(),
			VehicleNumber:   cleanText(shipment.Vehicle.Number),
			DeliveryAddress: shipment.DeliveryAddress.getText(),
		},
	}
	for _, reference := range shipment.References {
		document.References = append(document.References, api.EdiReference{
			Number:      cleanText(reference.Number),
			Date:        parseOptionalDate(reference.Date),
			FileID:      strings.TrimSpace(reference.FileID),
			IssuerTaxID: reference.Issuer.getTaxID(),
		})
	}
	for index, cargo := range shipment.Cargo {
		reader.lineNumber = index + 1
		document.Lines = append(document.Lines, api.EdiLine{
			RawText:       cleanText(cargo.Name),
			Qty:           reader.readDecimal("КолМестГр", cargo.PackageCount),
			GrossWeightKg: reader.readDecimal("МасБрутЗнач", cargo.Weight.Gross),
			MarkCodes:     []string{},
		})
	}
	return document
}
