// Package supplierxml composes supplier documents in the tax service's formats, for demo data and tests.
package supplierxml

import (
	"bytes"
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"fmt"
	"text/template"
	"time"

	"github.com/shopspring/decimal"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"

	"zapas/internal/amount"
)

//go:embed *.xml.tmpl
var templateFiles embed.FS

var templates = template.Must(template.New("").
	Funcs(template.FuncMap{"increment": func(index int) int { return index + 1 }}).
	ParseFS(templateFiles, "*.xml.tmpl"))

// Party is a company.
type Party struct {
	Name  string
	TaxID string
}

// Line is goods, or in a waybill cargo, whose Qty is both its package count and its weight.
type Line struct {
	Name     string
	Article  string
	UnitName string
	Qty      decimal.Decimal
	// Amount includes VAT.
	Amount    decimal.Decimal
	VATRate   int64
	MarkCodes []string
}

// Document is a УПД 5.03 or, if IsWaybill is set, an ЭТрН.
type Document struct {
	IsWaybill bool
	// Function defaults to СЧФДОП.
	Function       string
	Number         string
	Date           time.Time
	RevisionNumber int
	Supplier       Party
	Buyer          Party
	Lines          []Line
	// TransferNumber is the УПД of the same date that a waybill refers to.
	TransferNumber string
}

// Encode returns the file as operators deliver it, in windows-1251.
func (d Document) Encode() []byte {
	name := "transfer.xml.tmpl"
	if d.IsWaybill {
		name = "waybill.xml.tmpl"
	}
	var content bytes.Buffer
	writer := encoding.HTMLEscapeUnsupported(charmap.Windows1251.NewEncoder()).Writer(&content)
	if err := templates.ExecuteTemplate(writer, name, d); err != nil {
		panic(fmt.Errorf("execute %s: %w", name, err))
	}
	return content.Bytes()
}

// FileID is the same for the same document.
func (d Document) FileID() string {
	digest := sha256.Sum256(fmt.Append(nil, d.Number, d.RevisionNumber))
	return fmt.Sprintf("%s_%s_%s_%x", d.Buyer.TaxID, d.Supplier.TaxID, d.Date.Format("20060102"), digest[:16])
}

// Totals returns the sums of the lines' values.
func (d Document) Totals() map[string]string {
	var total, vat decimal.Decimal
	for _, line := range d.Lines {
		total, vat = total.Add(line.Amount), vat.Add(line.VAT())
	}
	return map[string]string{"Amount": total.StringFixed(2), "VAT": vat.StringFixed(2), "NetAmount": total.Sub(vat).StringFixed(2)}
}

// VAT returns the tax within Amount.
func (l Line) VAT() decimal.Decimal {
	return amount.ComputeVAT(l.Amount, decimal.NewFromInt(l.VATRate))
}

// UnitCode returns the OKEI code of UnitName.
func (l Line) UnitCode() string {
	if code, isKnown := map[string]string{"кг": "166", "л": "112", "шт": "796"}[l.UnitName]; isKnown {
		return code
	}
	return "778"
}

// CreateUnitCodes returns codeCount marking codes of one product. Their serials start with serialPrefix.
func CreateUnitCodes(gtin, serialPrefix string, codeCount int) []string {
	codes := make([]string, codeCount)
	for index := range codes {
		digest := sha256.Sum256(fmt.Append(nil, gtin, serialPrefix, index))
		codes[index] = fmt.Sprintf("01%s21%.13s", gtin, serialPrefix+base64.RawURLEncoding.EncodeToString(digest[:]))
	}
	return codes
}
