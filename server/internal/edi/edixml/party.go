package edixml

import (
	"cmp"
	"strings"
)

// partyElement is a seller, buyer, shipper or carrier. Its identity holds exactly one child,
// whose name (СвЮЛУч, СвИП, СвФЛУч, СвИнНеУч and others) varies by format and legal form.
type partyElement struct {
	Identity struct {
		Details struct {
			CompanyName  string `xml:"НаимОрг,attr"`
			ForeignName  string `xml:"Наим,attr"`
			CompanyTaxID string `xml:"ИННЮЛ,attr"`
			PersonTaxID  string `xml:"ИННФЛ,attr"`
			Person       struct {
				LastName   string `xml:"Фамилия,attr"`
				FirstName  string `xml:"Имя,attr"`
				MiddleName string `xml:"Отчество,attr"`
			} `xml:"ФИО"`
		} `xml:",any"`
	} `xml:"ИдСв"`
}

func (p partyElement) getName() string {
	details := p.Identity.Details
	personName := details.Person.LastName + " " + details.Person.FirstName + " " + details.Person.MiddleName
	return cleanText(cmp.Or(details.CompanyName, details.ForeignName, personName))
}

func (p partyElement) getTaxID() string {
	return strings.TrimSpace(cmp.Or(p.Identity.Details.CompanyTaxID, p.Identity.Details.PersonTaxID))
}

// getFirstParty returns the principal party; a consolidated invoice lists several.
func getFirstParty(parties []partyElement) partyElement {
	if len(parties) == 0 {
		return partyElement{}
	}
	return parties[0]
}

// issuerElement names the author of a referenced document.
type issuerElement struct {
	CompanyTaxID string `xml:"ИННЮЛ"`
	PersonTaxID  string `xml:"ИННФЛ"`
}

func (i issuerElement) getTaxID() string {
	return strings.TrimSpace(cmp.Or(i.CompanyTaxID, i.PersonTaxID))
}
