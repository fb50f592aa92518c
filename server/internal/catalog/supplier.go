package catalog

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/database"
	"zapas/internal/live"
	"zapas/internal/problem"
	"zapas/internal/taxid"
)

// Errors of supplier operations.
var (
	ErrUnknownSupplier = problem.Invalid("unknown_supplier", "supplier_id is not a supplier of the facility")
	ErrInvalidTaxID    = problem.Invalid("invalid_tax_id", "tax_id must be 10 or 12 digits with valid check digits")
	ErrSupplierExists  = problem.Conflict("supplier_exists", "another supplier has this tax_id")
)

const (
	supplierColumns = `id, name, tax_id, is_archived, external_id`
	selectSuppliers = `SELECT ` + supplierColumns + ` FROM suppliers WHERE facility_id = $1`
)

// ListSuppliers returns a page of the facility's suppliers in name order, archived ones included.
func ListSuppliers(ctx context.Context, db database.Querier, facilityID uuid.UUID, cursor *string, limit *int) (api.SupplierList, error) {
	getID := func(supplier api.Supplier) uuid.UUID { return supplier.ID }
	suppliers, nextCursor, err := listPage(ctx, db, "suppliers", supplierColumns, getID, facilityID, cursor, limit)
	return api.SupplierList{Items: suppliers, NextCursor: nextCursor}, err
}

// ListAllSuppliers returns the facility's suppliers in name order, archived ones included.
func ListAllSuppliers(ctx context.Context, db database.Querier, facilityID uuid.UUID) ([]api.Supplier, error) {
	rows, _ := db.Query(ctx, selectSuppliers+` ORDER BY name_key, id`, facilityID)
	suppliers, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.Supplier])
	if err != nil {
		return nil, fmt.Errorf("list suppliers: %w", err)
	}
	return suppliers, nil
}

// FindSupplier returns the supplier id, following an alias, or nil if there is none.
func FindSupplier(ctx context.Context, db database.Querier, facilityID, id uuid.UUID) (*api.Supplier, error) {
	supplier, err := findRecord[api.Supplier](ctx, db, selectSuppliers+` AND id = `+followAlias("$2"), facilityID, id)
	if err != nil {
		return nil, fmt.Errorf("find supplier %s: %w", id, err)
	}
	return supplier, nil
}

// FindSupplierByTaxID returns nil if taxID is empty or no supplier has it.
func FindSupplierByTaxID(ctx context.Context, db database.Querier, facilityID uuid.UUID, taxID string) (*api.Supplier, error) {
	supplier, err := findRecord[api.Supplier](ctx, db,
		selectSuppliers+` AND tax_id = $2 AND tax_id <> '' ORDER BY external_id IS NULL, is_archived, id`, facilityID, taxID)
	if err != nil {
		return nil, fmt.Errorf("find supplier with tax_id %s: %w", taxID, err)
	}
	return supplier, nil
}

// CreateSupplier is FindOrCreateSupplier for a tax id that a user typed: it must pass its checksum.
func CreateSupplier(ctx context.Context, tx database.Querier, facilityID uuid.UUID, input api.SupplierInput) (api.Supplier, error) {
	if taxID := cleanTaxID(input.TaxID); taxID != "" && !taxid.IsValid(taxID) {
		return api.Supplier{}, ErrInvalidTaxID
	}
	return FindOrCreateSupplier(ctx, tx, facilityID, input)
}

// FindOrCreateSupplier returns the supplier with input's id, with its tax id, or with its name
// where one of the two tax ids is empty, and creates it only if there is none. input.ID is valid
// for the result from then on. The tax id is not validated, because a signed document states it.
func FindOrCreateSupplier(ctx context.Context, tx database.Querier, facilityID uuid.UUID, input api.SupplierInput) (api.Supplier, error) {
	supplier, err := buildSupplier(getOrCreateID(input.ID), input)
	if err != nil {
		return supplier, err
	}
	// One lock for all suppliers, because a match is by tax id or by name.
	if err := lockName(ctx, tx, facilityID, ""); err != nil {
		return supplier, err
	}
	if existing, err := FindSupplier(ctx, tx, facilityID, supplier.ID); err != nil || existing != nil {
		return getValue(existing), err
	}
	existing, err := findRecord[api.Supplier](ctx, tx, selectSuppliers+`
		AND (tax_id = $2 AND $2 <> '' OR name_key = $3 AND (tax_id = '' OR $2 = ''))
		ORDER BY tax_id = $2 DESC, external_id IS NULL, id`, facilityID, supplier.TaxID, GetNameKey(supplier.Name))
	if err != nil {
		return supplier, fmt.Errorf("find supplier %q: %w", supplier.Name, err)
	}
	if existing != nil {
		existing.IsArchived = false
		if existing.TaxID == "" {
			existing.TaxID = supplier.TaxID
		}
		supplier = *existing
	}
	if err := writeSupplier(ctx, tx, facilityID, supplier); err != nil {
		return supplier, err
	}
	return supplier, addAlias(ctx, tx, facilityID, input.ID, supplier.ID)
}

// UpdateSupplier replaces the editable fields of the supplier id.
func UpdateSupplier(ctx context.Context, tx database.Querier, facilityID, id uuid.UUID, input api.SupplierInput) (api.Supplier, error) {
	existing, err := FindSupplier(ctx, tx, facilityID, id)
	if err != nil {
		return api.Supplier{}, err
	}
	if existing == nil {
		return api.Supplier{}, problem.ErrNotFound
	}
	if existing.ExternalID != nil {
		return *existing, ErrExternallyOwned
	}
	supplier, err := buildSupplier(existing.ID, input)
	if err != nil {
		return supplier, err
	}
	if supplier.TaxID != "" && supplier.TaxID != existing.TaxID && !taxid.IsValid(supplier.TaxID) {
		return supplier, ErrInvalidTaxID
	}
	return supplier, writeSupplier(ctx, tx, facilityID, supplier)
}

func buildSupplier(id uuid.UUID, input api.SupplierInput) (api.Supplier, error) {
	supplier := api.Supplier{ID: id, Name: cleanText(input.Name), TaxID: cleanTaxID(input.TaxID), IsArchived: input.IsArchived}
	if supplier.Name == "" {
		return supplier, problem.InvalidField("name", "required")
	}
	return supplier, nil
}

func cleanTaxID(taxID string) string {
	return strings.Join(strings.Fields(taxID), "")
}

func writeSupplier(ctx context.Context, tx database.Querier, facilityID uuid.UUID, supplier api.Supplier) error {
	result, err := tx.Exec(ctx, `
		INSERT INTO suppliers (facility_id, name_key, `+supplierColumns+`) VALUES ($1, $2, $3, $4, $5, $6, $7)
		ON CONFLICT (id) DO UPDATE SET (name_key, name, tax_id, is_archived) = ($2, $4, $5, $6)
		WHERE suppliers.facility_id = $1`,
		facilityID, GetNameKey(supplier.Name), supplier.ID, supplier.Name, supplier.TaxID, supplier.IsArchived, supplier.ExternalID)
	switch {
	case database.IsUniqueViolation(err, "suppliers_tax_id"):
		return ErrSupplierExists.With("tax_id", supplier.TaxID)
	case err != nil:
		return fmt.Errorf("write supplier %s: %w", supplier.ID, err)
	case result.RowsAffected() == 0:
		return problem.ErrNotFound
	}
	return live.Notify(ctx, tx, live.Event{Resource: "suppliers", FacilityID: facilityID})
}
