// Package testrecords creates items, suppliers and drafts for tests.
package testrecords

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	openapi "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/catalog"
	"zapas/internal/document"
	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

// Date is the date of the documents that BuildReceipt returns.
var Date = openapi.Date{Time: time.Date(2026, time.March, 2, 0, 0, 0, 0, time.UTC)}

// Fixture is a facility in its own database. Its methods fail T on an error, except TrySave.
type Fixture struct {
	testdb.Facility
	T    testing.TB
	Pool *pgxpool.Pool
}

// Create returns a facility with an empty catalogue.
func Create(t testing.TB) *Fixture {
	pool := testdb.Create(t)
	return &Fixture{Facility: testdb.CreateFacility(t, pool), T: t, Pool: pool}
}

// RequireNoError ends the test if err is not nil.
func (f *Fixture) RequireNoError(err error) {
	f.T.Helper()
	testassert.RequireNoError(f.T, err)
}

// ExpectError fails the test unless actual is expected.
func (f *Fixture) ExpectError(actual, expected error) {
	f.T.Helper()
	if !errors.Is(actual, expected) {
		f.T.Errorf("error = %v, expected %v", actual, expected)
	}
}

// CreateItem returns the item with name and unit, creating it if needed.
func (f *Fixture) CreateItem(name string, unit api.Unit, packs ...api.Pack) api.Item {
	f.T.Helper()
	item, err := catalog.CreateItem(f.T.Context(), f.Pool, f.ID, api.ItemInput{Name: name, Unit: unit, Packs: packs})
	f.RequireNoError(err)
	return item
}

// CreateSupplier returns the supplier with name, creating it if needed.
func (f *Fixture) CreateSupplier(name string) api.Supplier {
	f.T.Helper()
	supplier, err := catalog.CreateSupplier(f.T.Context(), f.Pool, f.ID, api.SupplierInput{Name: name})
	f.RequireNoError(err)
	return supplier
}

// BuildLine returns a line of qty of item at price.
func BuildLine(item api.Item, qty, price string) api.DocumentLine {
	return api.DocumentLine{ID: uuid.New(), ItemID: &item.ID, Qty: decimal.RequireFromString(qty), Price: new(decimal.RequireFromString(price))}
}

// BuildReceipt returns a receipt into the kitchen, without a supplier.
func (f *Fixture) BuildReceipt(lines ...api.DocumentLine) api.DocumentInput {
	return api.DocumentInput{Type: api.DocumentTypeReceipt, Date: Date, StoreToID: &f.KitchenID, Lines: lines}
}

// Save saves input as the manager's new draft.
func (f *Fixture) Save(input api.DocumentInput) api.Document {
	f.T.Helper()
	draft, err := f.TrySave(f.Manager, uuid.New(), input)
	f.RequireNoError(err)
	return draft
}

// TrySave runs document.Save in its own transaction.
func (f *Fixture) TrySave(principal auth.Principal, id uuid.UUID, input api.DocumentInput) (draft api.Document, err error) {
	err = pgx.BeginFunc(f.T.Context(), f.Pool, func(tx pgx.Tx) error {
		draft, err = document.Save(f.T.Context(), tx, principal, id, input)
		return err
	})
	return draft, err
}
