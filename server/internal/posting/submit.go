package posting

import (
	"context"
	"crypto/rand"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/problem"
)

// externalNumberLength gives 50 random bits, so that facilities and installations that share an
// inventory control system need no common counter.
const externalNumberLength = 10

// Refusals of a Post in a connected facility. Each has the parameter "name".
var (
	ErrSupplierNotLinked = problem.Invalid("supplier_not_in_inventory_system", "the inventory control system has no such supplier")
	ErrStoreNotLinked    = problem.Invalid("store_not_in_inventory_system", "the inventory control system has no such store")
)

func queueConnectionCheck(batch *pgx.Batch, facilityID uuid.UUID) *bool {
	isConnected := new(bool)
	batch.Queue(`SELECT EXISTS (SELECT FROM connections WHERE facility_id = $1 AND kind = 'iiko')`, facilityID).
		QueryRow(func(row pgx.Row) error { return row.Scan(isConnected) })
	return isConnected
}

// submit refuses what Apply would refuse, and leaves the change pending for the inventory control system.
func (o *Operation) submit(ctx context.Context) error {
	isPost := o.target == api.DocumentStatePosted
	// The system never sees a delivery that was refused whole, or a document posted before the connection.
	movesNothing := o.Document.Type != api.DocumentTypeStocktake && len(getMovingLines(o.Document)) == 0
	if movesNothing || !isPost && o.Document.ExternalID == nil {
		return o.Apply(ctx)
	}
	if isPost {
		if err := o.checkLinks(ctx); err != nil {
			return err
		}
		// Each Post has a new number: what the system does with a repeated one is not documented.
		o.Document.ExternalID = new("Z" + rand.Text()[:externalNumberLength])
	}
	if err := o.CheckStock(ctx); err != nil {
		return err
	}
	_, err := o.tx.Exec(ctx, `
		WITH numbered AS (UPDATE documents SET external_id = $3 WHERE facility_id = $1 AND id = $2)
		INSERT INTO inventory_documents (facility_id, document_id, number) VALUES ($1, $2, $3)
		ON CONFLICT (number) DO UPDATE
		SET requested_at = DEFAULT, next_attempt_at = DEFAULT, send_count = 0, miss_count = 0, last_error = ''`,
		o.Document.FacilityID, o.Document.ID, o.Document.ExternalID)
	if err != nil {
		return fmt.Errorf("queue document %s: %w", o.Document.ID, err)
	}
	return o.SetStatus(ctx, api.PostingStatusPending, nil)
}

// checkLinks refuses a store or a supplier that the system lacks, because its API cannot create them.
func (o *Operation) checkLinks(ctx context.Context) error {
	d := o.Document
	var storeName, supplierName *string
	err := o.tx.QueryRow(ctx, `
		SELECT (SELECT min(name) FROM stores WHERE facility_id = $1 AND id IN ($2, $3) AND external_id IS NULL),
			(SELECT name FROM suppliers WHERE facility_id = $1 AND id = $4 AND external_id IS NULL)`,
		d.FacilityID, d.StoreFromID, d.StoreToID, d.SupplierID).Scan(&storeName, &supplierName)
	switch {
	case err != nil:
		return fmt.Errorf("check links of document %s: %w", d.ID, err)
	case storeName != nil:
		return ErrStoreNotLinked.With("name", *storeName)
	case supplierName != nil:
		return ErrSupplierNotLinked.With("name", *supplierName)
	}
	return nil
}
