package diadoc

import (
	"context"
	"encoding/xml"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/shopspring/decimal"
)

const (
	dateLayout     = "02.01.2006"
	dateTimeLayout = "02.01.2006T15:04:05-07:00"
)

// ErrUnsupportedTitle means that the client cannot build the recipient's title for a document's format.
var ErrUnsupportedTitle = errors.New("no recipient title for this format")

// Signatory is the owner of the certificate.
type Signatory struct {
	LastName   string
	FirstName  string
	MiddleName string
	Position   string
	// UsesPowerOfAttorney selects the machine-readable power of attorney that is the default in the box.
	UsesPowerOfAttorney bool
}

// Acceptance is what the recipient states by signing.
type Acceptance struct {
	BuyerName        string
	AcceptedAt       time.Time
	HasDiscrepancies bool
	Signatory        Signatory

	// The remaining fields apply to a transport waybill.
	DeliveryAddress string
	PackageCount    decimal.Decimal
	GrossWeightKg   decimal.Decimal
}

type nameElement struct {
	LastName   string `xml:",attr"`
	FirstName  string `xml:",attr"`
	MiddleName string `xml:",attr,omitempty"`
}

type signerElement struct {
	ConfirmationMethod int         `xml:"SignerPowersConfirmationMethod,attr"`
	Name               nameElement `xml:"Fio"`
	Position           struct {
		Source string `xml:"PositionSource,attr"`
		Title  string `xml:",chardata"`
	}
}

type buyerTitle struct {
	XMLName         xml.Name `xml:"UniversalTransferDocumentBuyerTitle"`
	AcceptanceDate  string   `xml:",attr"`
	DocumentCreator string   `xml:",attr"`
	ContentOperCode struct {
		TotalCode int `xml:",attr"`
	}
	Signer signerElement `xml:"Signers>Signer"`
}

type consigneeTitle struct {
	XMLName         xml.Name `xml:"LogisticsWaybillConsigneeTitle"`
	DocumentCreator string   `xml:",attr"`
	ConsigneeInfo   struct {
		ReceivingOperation int `xml:",attr"`
		CargoAcceptance    cargoAcceptance
	}
	Signer signerElement `xml:"Signers>Signer"`
}

type cargoAcceptance struct {
	StatedArrivalDateTime                   string `xml:",attr"`
	StatedArrivalDateTimeEnablingTimeZone   int    `xml:",attr"`
	ActualArrivalDateTime                   string `xml:",attr"`
	ActualArrivalDateTimeEnablingTimeZone   int    `xml:",attr"`
	ActualDepartureDateTime                 string `xml:",attr"`
	ActualDepartureDateTimeEnablingTimeZone int    `xml:",attr"`
	PlaceCount                              string `xml:",attr"`
	GrossWeightReceived                     string `xml:",attr"`
	CargoActualStatus                       string `xml:",attr"`
	Address                                 struct {
		Country string `xml:",attr"`
		Address string `xml:",attr"`
	} `xml:"DeliveryAddress>AddressLogisticsWaybill>ForeignAddress"`
}

// GenerateTitle returns the recipient's title of document: the bytes to sign and pass to PostTitle.
func (c *Client) GenerateTitle(ctx context.Context, document Document, acceptance Acceptance) ([]byte, error) {
	var title any
	titleIndex := "1"
	switch {
	case document.TypeNamedID == TypeWaybill:
		// The shipper and the carrier sign titles 0 and 1.
		titleIndex, title = "2", buildConsigneeTitle(acceptance)
	case strings.HasPrefix(document.Version, "utd970"):
		title = buildBuyerTitle(acceptance)
	default:
		return nil, fmt.Errorf("document version %q: %w", document.Version, ErrUnsupportedTitle)
	}
	return c.generateXML(ctx, "/GenerateTitleXml", title, url.Values{
		"boxId":               {c.config.BoxID},
		"documentTypeNamedId": {document.TypeNamedID},
		"documentFunction":    {document.Function},
		"documentVersion":     {document.Version},
		"titleIndex":          {titleIndex},
		"letterId":            {document.MessageID},
		"documentId":          {document.EntityID},
	})
}

// GenerateRejection returns the refusal to sign a document: the bytes to pass, unsigned, to PostRejection.
func (c *Client) GenerateRejection(ctx context.Context, key DocumentKey, reason string) ([]byte, error) {
	const statusCodeRejection = 3999
	var message struct {
		XMLName xml.Name `xml:"UniversalMessage"`
		Info    struct {
			StatusCode int `xml:",attr"`
			PlainText  string
		} `xml:"UniversalMessageInfos>UniversalMessageInfo"`
	}
	message.Info.StatusCode, message.Info.PlainText = statusCodeRejection, reason
	query := url.Values{"boxId": {c.config.BoxID}, "messageId": {key.MessageID}, "attachmentId": {key.EntityID}}
	return c.generateXML(ctx, "/GenerateUniversalMessage", message, query)
}

func (c *Client) generateXML(ctx context.Context, path string, element any, query url.Values) ([]byte, error) {
	body, err := xml.Marshal(element)
	if err != nil {
		return nil, fmt.Errorf("encode request of %s: %w", path, err)
	}
	return c.send(ctx, http.MethodPost, path, query, contentTypeXML, body)
}

func buildBuyerTitle(acceptance Acceptance) buyerTitle {
	const totalCodeAccepted, totalCodeAcceptedWithDiscrepancies = 1, 2
	title := buyerTitle{
		AcceptanceDate:  acceptance.AcceptedAt.Format(dateLayout),
		DocumentCreator: acceptance.BuyerName,
		Signer:          buildSigner(acceptance.Signatory),
	}
	title.ContentOperCode.TotalCode = totalCodeAccepted
	if acceptance.HasDiscrepancies {
		title.ContentOperCode.TotalCode = totalCodeAcceptedWithDiscrepancies
	}
	return title
}

func buildConsigneeTitle(acceptance Acceptance) consigneeTitle {
	const hasTimeZone, countryCodeRussia = 1, "643"
	acceptedAt := acceptance.AcceptedAt.Format(dateTimeLayout)
	cargo := cargoAcceptance{
		StatedArrivalDateTime:                   acceptedAt,
		StatedArrivalDateTimeEnablingTimeZone:   hasTimeZone,
		ActualArrivalDateTime:                   acceptedAt,
		ActualArrivalDateTimeEnablingTimeZone:   hasTimeZone,
		ActualDepartureDateTime:                 acceptedAt,
		ActualDepartureDateTimeEnablingTimeZone: hasTimeZone,
		PlaceCount:                              acceptance.PackageCount.StringFixed(0),
		GrossWeightReceived:                     acceptance.GrossWeightKg.StringFixed(3),
		CargoActualStatus:                       describeAcceptance(acceptance),
	}
	// ForeignAddress is the schema's free-text form of an address in any country.
	cargo.Address.Country, cargo.Address.Address = countryCodeRussia, acceptance.DeliveryAddress
	title := consigneeTitle{DocumentCreator: acceptance.BuyerName, Signer: buildSigner(acceptance.Signatory)}
	title.ConsigneeInfo.CargoAcceptance = cargo
	return title
}

func describeAcceptance(acceptance Acceptance) string {
	if acceptance.HasDiscrepancies {
		return "Принято с расхождениями"
	}
	return "Принято без расхождений"
}

func buildSigner(signatory Signatory) signerElement {
	const confirmedByCertificate, confirmedByRegisteredPowerOfAttorney = 1, 4
	signer := signerElement{ConfirmationMethod: confirmedByCertificate, Name: buildName(signatory)}
	if signatory.UsesPowerOfAttorney {
		signer.ConfirmationMethod = confirmedByRegisteredPowerOfAttorney
	}
	signer.Position.Source, signer.Position.Title = "Manual", signatory.Position
	return signer
}

func buildName(signatory Signatory) nameElement {
	return nameElement{LastName: signatory.LastName, FirstName: signatory.FirstName, MiddleName: signatory.MiddleName}
}
