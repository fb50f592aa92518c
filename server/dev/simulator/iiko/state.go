package iiko

import (
	"time"

	"github.com/shopspring/decimal"
)

// Document types and statuses, as the server names them.
const (
	TypeInvoice    = "INCOMING_INVOICE"
	TypeWriteoff   = "WRITEOFF_DOCUMENT"
	TypeTransfer   = "INTERNAL_TRANSFER"
	TypeProduction = "PRODUCTION_DOCUMENT"
	TypeInventory  = "INCOMING_INVENTORY"
	TypeSales      = "SALES_DOCUMENT"

	StatusNew       = "NEW"
	StatusProcessed = "PROCESSED"
)

// State is the server's database. Ids are in lower case.
type State struct {
	Departments, Stores, Suppliers, Accounts []Record
	Products                                 []Product
	Charts                                   []Chart
	// Documents with the same Date apply in the order of this slice.
	Documents []Document
	Sales     []Sale
}

// Record is a department, a store, a supplier or an expense account.
type Record struct {
	ID, Name, ParentID, TaxID string
	IsDeleted                 bool
}

// Product has a Unit that is one of the server's unit names, such as "кг".
type Product struct {
	ID, Name, Type, Unit string
	IsDeleted            bool
	Containers           []Container
	Barcode              string
}

// Container holds Count main units.
type Container struct {
	Name, Barcode string
	Count         decimal.Decimal
}

// Chart is a recipe card. Of a product's charts, the last one with the latest DateFrom applies.
type Chart struct {
	ID        string          `json:"id"`
	ProductID string          `json:"assembledProductId"`
	DateFrom  string          `json:"dateFrom"`
	Amount    decimal.Decimal `json:"assembledAmount"`
	Items     []ChartItem     `json:"items"`
	Text      string          `json:"technologyDescription"`
}

// ChartItem is an ingredient with its gross and net amounts.
type ChartItem struct {
	ProductID    string          `json:"productId"`
	AmountIn     decimal.Decimal `json:"amountIn"`
	AmountMiddle decimal.Decimal `json:"amountMiddle"`
}

// Document takes stock from StoreFrom and puts it in StoreTo; a stocktake counts StoreTo.
type Document struct {
	ID, Type, Number, Status, Comment string
	Date                              time.Time
	StoreFrom, StoreTo                string
	SupplierID, AccountID             string
	Lines                             []Line
}

// Line has a Sum, with VAT, only in an invoice.
type Line struct {
	ProductID   string
	Amount, Sum decimal.Decimal
}

// Sale is a day's total of one dish.
type Sale struct {
	Date                    time.Time
	DepartmentID, ProductID string
	Amount, Revenue, Cost   decimal.Decimal
}
