// Package waybill extracts the header and lines of a Russian waybill or invoice from arranged
// words. It trusts arithmetic over OCR: columns are those whose numbers multiply and add up, and a
// line is verified only if separately read cells agree with one another.
package waybill

import (
	"image"

	"github.com/shopspring/decimal"
)

// Waybill is a recognized document. A field that was not found is empty or nil.
type Waybill struct {
	SupplierName string `json:"supplier_name"`
	// SupplierTaxID always has valid check digits.
	SupplierTaxID string `json:"supplier_tax_id"`
	Number        string `json:"number"`
	// Date has the format YYYY-MM-DD.
	Date string `json:"date"`
	// Total and VAT are the printed totals.
	Total *decimal.Decimal `json:"total"`
	VAT   *decimal.Decimal `json:"vat"`
	// LineSum is the sum of the line amounts.
	LineSum decimal.Decimal `json:"line_sum"`
	// IsTotalMatched is false if Total is missing or differs from LineSum by more than rounding:
	// a line or a page may be missing.
	IsTotalMatched bool   `json:"is_total_matched"`
	Lines          []Line `json:"lines"`
	// SkippedPages lists, from 1, the pages whose lines are left out because they repeat a page or
	// follow a complete document.
	SkippedPages []int `json:"skipped_pages,omitempty"`
	// UnreadablePages lists, from 1, the pages on which no text could be read.
	UnreadablePages []int `json:"unreadable_pages,omitempty"`
}

// Field names a value of a line.
type Field string

// The values that can be derived or repaired.
const (
	FieldQty    Field = "qty"
	FieldPrice  Field = "price"
	FieldAmount Field = "amount"
)

// Line is a row of goods. A quantity or amount that could be neither read nor derived is zero.
type Line struct {
	RawText string `json:"raw_text"`
	Article string `json:"article"`
	// GTIN is a barcode that is printed with the name. Its check digit is not tested.
	GTIN string          `json:"gtin,omitempty"`
	Qty  decimal.Decimal `json:"qty"`
	// Unit is the supplier's word, such as "кг" or "упак".
	Unit string `json:"unit"`
	// Price is Amount / Qty, so it includes VAT. PrintedPrice may exclude it.
	Price        decimal.Decimal `json:"price"`
	PrintedPrice decimal.Decimal `json:"printed_price"`
	// Amount includes VAT.
	Amount decimal.Decimal `json:"amount"`
	// VATRate is nil for a line without VAT, and if the document gives no rate.
	VATRate *decimal.Decimal `json:"vat_rate"`
	// VAT is nil if the table has no VAT column.
	VAT *decimal.Decimal `json:"vat"`
	// Confidence ranges from 0 to 1 and reflects the arithmetic checks.
	Confidence float64 `json:"confidence"`
	// IsVerified means that quantity, price and amount were each read and satisfy the arithmetic.
	IsVerified bool `json:"is_verified"`
	// HasArithmeticError means that the values contradict one another and are given as read.
	HasArithmeticError bool `json:"has_arithmetic_error"`
	// DerivedFields were unreadable and are computed from the other cells. RepairedFields were
	// read differently and are replaced by the value that satisfies the arithmetic.
	DerivedFields  []Field `json:"derived_fields,omitempty"`
	RepairedFields []Field `json:"repaired_fields,omitempty"`
	// PageNumber counts from 1 across all files.
	PageNumber int `json:"page_number"`
	// Crop is a JPEG image of the row.
	Crop []byte `json:"-"`
}

// CropFunc returns a JPEG image of box.
type CropFunc func(box image.Rectangle) ([]byte, error)
