// Package inventory is the contract between Zapas and a restaurant's inventory control system.
// Ids are the system's own, and quantities are in the system's unit of each product.
package inventory

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/shopspring/decimal"
)

// System is one session with an inventory control system. It is not safe for concurrent use.
//
// A write that fails with a *Refusal or ErrUnavailable was not applied. After any other error its
// outcome is unknown. Periods are [from, until) and at most a month long.
type System interface {
	ReadStructure(ctx context.Context) (Structure, error)
	ReadCatalog(ctx context.Context) (Catalog, error)
	ListOperations(ctx context.Context, from, until time.Time) ([]Operation, error)
	ListBalances(ctx context.Context, at time.Time) ([]Balance, error)
	ListSales(ctx context.Context, from, until time.Time) ([]Sale, error)

	CreateProduct(ctx context.Context, product NewProduct) (id string, err error)
	SaveRecipe(ctx context.Context, recipe Recipe) (id string, err error)

	// CreateDraft moves no stock, so it may be repeated. It returns "" for a type that Post creates.
	CreateDraft(ctx context.Context, document Document) (draftID string, err error)
	Post(ctx context.Context, document Document) error
	// Unpost may be repeated. It returns ErrCannotUnpost if only the system's own interface can do it.
	Unpost(ctx context.Context, document Document) error
	LookUp(ctx context.Context, document Document) (Status, error)
	// CheckUnpost returns nil if Unpost can serve every type, and ErrCannotUnpost if it is not set up to.
	CheckUnpost(ctx context.Context) error

	// Close releases what the session holds in the system.
	Close(ctx context.Context) error
}

var (
	// ErrUnavailable means that the system did not take the request, but may take it later.
	ErrUnavailable = errors.New("inventory control system is unavailable")
	// ErrNoLicence and ErrLoginRefused are the causes of ErrUnavailable that the restaurant can remove.
	ErrNoLicence    = fmt.Errorf("%w: no licence or no free slot", ErrUnavailable)
	ErrLoginRefused = fmt.Errorf("%w: login refused", ErrUnavailable)
	// ErrCannotUnpost means that the connection has no way to un-post this type of document.
	ErrCannotUnpost = errors.New("document type cannot be un-posted through this connection")
)

// Refusal is the system's definite answer. Text is in its language and meant for the user; it is
// empty if the system gave no reason.
type Refusal struct{ Text string }

func (r *Refusal) Error() string { return cmp.Or(r.Text, "request refused without a reason") }

// Fault is an internal error of the system, so the outcome is unknown. Some are about the data, and say so in Text.
type Fault struct {
	Status int
	Text   string
}

func (f *Fault) Error() string { return fmt.Sprintf("HTTP %d: %s", f.Status, f.Text) }

// IsRefusal reports whether err's chain holds a *Refusal.
func IsRefusal(err error) bool {
	_, ok := errors.AsType[*Refusal](err)
	return ok
}

// Status is what a lookup proves about a document.
type Status int

// The results of System.LookUp.
const (
	// StatusUnprovable means that the system shows no trace, and might show none of a posted document.
	StatusUnprovable Status = iota
	StatusPosted
	// StatusNotPosted covers an absent document, a draft and a deleted document.
	StatusNotPosted
)

// DocumentType is a kind of document in the system.
type DocumentType string

// The values of DocumentType. Sales and other documents are only read.
const (
	TypeReceipt    DocumentType = "receipt"
	TypeWriteoff   DocumentType = "writeoff"
	TypeTransfer   DocumentType = "transfer"
	TypeProduction DocumentType = "production"
	TypeStocktake  DocumentType = "stocktake"
	TypeSales      DocumentType = "sales"
	TypeOther      DocumentType = "other"
)

// Document is a document that Zapas sends.
type Document struct {
	Type DocumentType
	// Number is unique in the system, and identifies the document in a lookup.
	Number, Comment, DraftID string
	// HadMovements says that it had movements while posted, so that their absence proves it un-posted.
	HadMovements bool
	OccurredAt   time.Time

	DepartmentID, StoreFromID, StoreToID string
	// AccountID is the expense account of a write-off.
	AccountID                  string
	SupplierID, SupplierNumber string
	SupplierDate               time.Time
	// Lines of a production name only its output.
	Lines []Line
}

// Line is one product of a Document. Amount includes VAT; only receipts have money.
type Line struct {
	ProductID                 string
	Qty, Amount, VATRate, VAT decimal.Decimal
}

// Record is a department, store, supplier or account.
type Record struct {
	ID, Name string
	// DepartmentID is set for a store, and TaxID for a supplier.
	DepartmentID, TaxID string
	IsDeleted           bool
}

// Structure is the organisation: its restaurants, their stores, and the accounts that write-offs can use.
type Structure struct {
	Departments, Stores, ExpenseAccounts []Record
}

// Catalog holds the suppliers, the products that can be in stock or sold, and today's recipe cards.
type Catalog struct {
	Suppliers []Record
	Products  []Product
	Recipes   []Recipe
}

// Product is an item of the system.
type Product struct {
	ID, Name, UnitName string
	IsDeleted          bool
	Packs              []Pack
	Barcodes           []Barcode
}

// Pack holds Qty of its product.
type Pack struct {
	Name string
	Qty  decimal.Decimal
}

// Barcode stands for Qty of its product.
type Barcode struct {
	Code string
	Qty  decimal.Decimal
}

// ProductRole says what a new product is for.
type ProductRole int

// The values of ProductRole.
const (
	RoleGoods ProductRole = iota
	RolePreparation
	RoleDish
)

// NewProduct is an item that was created in Zapas. Unit is "kg", "l" or "pcs".
type NewProduct struct {
	Name, Unit string
	Role       ProductRole
}

// Recipe makes OutputQty of ProductID.
type Recipe struct {
	ID, ProductID, Instructions string
	OutputQty                   decimal.Decimal
	Lines                       []RecipeLine
}

// RecipeLine is one ingredient. AppliesTo is nil if every department uses it.
type RecipeLine struct {
	ProductID        string
	GrossQty, NetQty decimal.Decimal
	AppliesTo        func(departmentID string) bool
}

// Operation is a posted document of the system with its movements.
type Operation struct {
	ID, Number, SupplierID string
	Type                   DocumentType
	OccurredAt             time.Time
	Movements              []Movement
}

// Movement is a signed change of one balance; for a stocktake, the variance.
type Movement struct {
	StoreID, ProductID string
	Qty, Value         decimal.Decimal
	// PurchaseAmount is a receipt's amount with VAT.
	PurchaseAmount decimal.Decimal
}

// Balance is the stock of one product in one store. A zero balance may be absent.
type Balance struct {
	StoreID, ProductID string
	Qty, Value         decimal.Decimal
}

// Sale is one day's total of one dish in one department.
type Sale struct {
	Date                    time.Time
	DepartmentID, ProductID string
	Qty, Revenue, Cost      decimal.Decimal
}
