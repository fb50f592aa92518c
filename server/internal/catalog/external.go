package catalog

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/database"
	"zapas/internal/live"
)

// ExternalItem holds the fields of an item that an inventory control system owns.
type ExternalItem struct {
	ExternalID, Name string
	Unit             api.Unit
	// UnitFactor is the number of Unit in one unit of the system.
	UnitFactor decimal.Decimal
	Packs      []api.Pack
	IsDeleted  bool
}

// ImportItems takes the system's whole list. An item that is not linked to a listed product is
// linked to one with its name and unit, and keeps its packs if that has none.
func ImportItems(ctx context.Context, tx database.Querier, facilityID uuid.UUID, imported []ExternalItem) error {
	stored, err := ListAllItems(ctx, tx, facilityID)
	if err != nil {
		return err
	}
	formatKey := func(name string, unit api.Unit) string { return GetNameKey(name) + "\n" + string(unit) }
	byExternalID, unlinked := map[string]api.Item{}, map[string]api.Item{}
	isListed := map[string]bool{}
	for _, external := range imported {
		isListed[external.ExternalID] = true
	}
	for _, item := range stored {
		if externalID := getValue(item.ExternalID); isListed[externalID] {
			byExternalID[externalID] = item
		} else {
			unlinked[formatKey(item.Name, item.Unit)] = item
		}
	}

	batch := &pgx.Batch{}
	for _, external := range imported {
		previous, isLinked := byExternalID[external.ExternalID]
		if key := formatKey(external.Name, external.Unit); !isLinked && !external.IsDeleted {
			previous = unlinked[key]
			delete(unlinked, key)
		}
		item := external.applyTo(previous)
		if isLinked && haveSameOwnedFields(item, previous) && item.IsArchived == previous.IsArchived {
			continue
		}
		batch.Queue(`
			INSERT INTO items (facility_id, id, name, name_key, unit, packs, is_archived, external_id, external_unit_factor)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
			ON CONFLICT (id) DO UPDATE SET (name, name_key, unit, packs, is_archived, external_id, external_unit_factor) = ($3, $4, $5, $6, $7, $8, $9)`,
			facilityID, item.ID, item.Name, GetNameKey(item.Name), item.Unit, item.Packs, item.IsArchived, external.ExternalID, external.UnitFactor)
	}
	return sendImport(ctx, tx, batch, facilityID, "items")
}

// applyTo returns item, which is the zero value for a new one, with the system's fields.
func (external ExternalItem) applyTo(item api.Item) api.Item {
	if item.ID == uuid.Nil {
		item.ID = uuid.New()
	}
	item.Name, item.Unit, item.IsArchived = cleanText(external.Name), external.Unit, item.IsArchived || external.IsDeleted
	if len(external.Packs) > 0 || item.Packs == nil {
		item.Packs = mergePacks([]api.Pack{}, external.Packs)
	}
	return item
}

// LinkItem records the id that the system gave to an item from Zapas.
func LinkItem(ctx context.Context, tx database.Querier, facilityID, id uuid.UUID, externalID string) error {
	batch := &pgx.Batch{}
	batch.Queue(`UPDATE items SET external_id = $3 WHERE facility_id = $1 AND id = $2`, facilityID, id, externalID)
	return sendImport(ctx, tx, batch, facilityID, "items")
}

// ImportSuppliers takes the system's whole list, with ExternalID set and without ID. A supplier that
// is not linked to a listed one is linked by tax id, or by name where one of the tax ids is empty.
func ImportSuppliers(ctx context.Context, tx database.Querier, facilityID uuid.UUID, imported []api.Supplier) error {
	stored, err := ListAllSuppliers(ctx, tx, facilityID)
	if err != nil {
		return err
	}
	byExternalID := map[string]api.Supplier{}
	for _, external := range imported {
		byExternalID[*external.ExternalID] = api.Supplier{}
	}
	var unlinked []api.Supplier
	for _, supplier := range stored {
		if _, isListed := byExternalID[getValue(supplier.ExternalID)]; isListed {
			byExternalID[*supplier.ExternalID] = supplier
		} else {
			unlinked = append(unlinked, supplier)
		}
	}

	batch := &pgx.Batch{}
	for _, supplier := range imported {
		supplier.Name, supplier.TaxID = cleanText(supplier.Name), cleanTaxID(supplier.TaxID)
		previous := byExternalID[*supplier.ExternalID]
		isLinked := previous.ID != uuid.Nil
		if !isLinked {
			previous.ID = uuid.New()
			if index := slices.IndexFunc(unlinked, func(other api.Supplier) bool { return isSameSupplier(supplier, other) }); index >= 0 {
				previous = unlinked[index]
				unlinked = slices.Delete(unlinked, index, index+1)
			}
		}
		// A tax id that only Zapas knows still matches electronic documents.
		if supplier.TaxID == "" {
			supplier.TaxID = previous.TaxID
		}
		if isLinked && supplier.Name == previous.Name && supplier.TaxID == previous.TaxID && supplier.IsArchived == previous.IsArchived {
			continue
		}
		batch.Queue(`
			INSERT INTO suppliers (facility_id, name_key, `+supplierColumns+`) VALUES ($1, $2, $3, $4, $5, $6, $7)
			ON CONFLICT (id) DO UPDATE SET (name_key, name, tax_id, is_archived, external_id) = ($2, $4, $5, $6, $7)`,
			facilityID, GetNameKey(supplier.Name), previous.ID, supplier.Name, supplier.TaxID, supplier.IsArchived, supplier.ExternalID)
	}
	return sendImport(ctx, tx, batch, facilityID, "suppliers")
}

func isSameSupplier(external, local api.Supplier) bool {
	if external.TaxID != "" && local.TaxID != "" {
		return !external.IsArchived && external.TaxID == local.TaxID
	}
	return !external.IsArchived && GetNameKey(external.Name) == GetNameKey(local.Name)
}

// sendImport notifies phones only if batch changes something, because they reload the whole list.
func sendImport(ctx context.Context, tx database.Querier, batch *pgx.Batch, facilityID uuid.UUID, resource string) error {
	if batch.Len() == 0 {
		return nil
	}
	live.Queue(batch, live.Event{Resource: resource, FacilityID: facilityID})
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("import %s: %w", resource, err)
	}
	return nil
}
