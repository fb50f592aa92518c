package inventorysync

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/internal/amount"
	"zapas/internal/database"
	"zapas/internal/ledger"
)

// externalDecimalPlaces is the precision of a quantity that the system accepts.
const externalDecimalPlaces = 9

// link ties a record to its id in the system.
type link struct {
	ID         uuid.UUID
	ExternalID string
	// UnitFactor is an item's stock units per unit of the system.
	UnitFactor decimal.Decimal
}

func (l link) importQty(qty decimal.Decimal) decimal.Decimal {
	return amount.RoundQty(qty.Mul(l.UnitFactor))
}

func (l link) exportQty(qty decimal.Decimal) decimal.Decimal {
	return qty.DivRound(l.UnitFactor, externalDecimalPlaces)
}

type linkTable struct {
	byID         map[uuid.UUID]link
	byExternalID map[string]link
}

// getExternalID returns "" for a nil or unlinked id.
func (table linkTable) getExternalID(id *uuid.UUID) string {
	if id == nil {
		return ""
	}
	return table.byID[*id].ExternalID
}

// links holds the facility's linked records. A department's link has the id of its location.
type links struct {
	items, stores, suppliers, departments linkTable
}

// findKey returns false for a store of an unmapped department, and for a product that is not imported.
func (l *links) findKey(storeID, productID string) (key ledger.Key, item link, exists bool) {
	store, hasStore := l.stores.byExternalID[storeID]
	item, hasItem := l.items.byExternalID[productID]
	return ledger.Key{StoreID: store.ID, ItemID: item.ID}, item, hasStore && hasItem
}

func (s *session) getLinks(ctx context.Context) (_ *links, err error) {
	if s.cachedLinks == nil {
		s.cachedLinks, err = loadLinks(ctx, s.pool, s.principal.FacilityID)
	}
	return s.cachedLinks, err
}

func loadLinks(ctx context.Context, db database.Querier, facilityID uuid.UUID) (*links, error) {
	const linkedRows = ` WHERE facility_id = $1 AND external_id IS NOT NULL`
	l := &links{}
	batch := &pgx.Batch{}
	for table, query := range map[*linkTable]string{
		&l.items:       `SELECT id, external_id, external_unit_factor FROM items` + linkedRows,
		&l.stores:      `SELECT id, external_id, 1::numeric FROM stores` + linkedRows,
		&l.suppliers:   `SELECT id, external_id, 1::numeric FROM suppliers` + linkedRows,
		&l.departments: `SELECT key::uuid, value, 1::numeric FROM inventory_syncs, jsonb_each_text(departments) WHERE facility_id = $1`,
	} {
		*table = linkTable{map[uuid.UUID]link{}, map[string]link{}}
		batch.Queue(query, facilityID).Query(func(rows pgx.Rows) error {
			loaded, err := pgx.CollectRows(rows, pgx.RowToStructByPos[link])
			for _, row := range loaded {
				table.byID[row.ID], table.byExternalID[row.ExternalID] = row, row
			}
			return err
		})
	}
	if err := db.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("load links of facility %s: %w", facilityID, err)
	}
	return l, nil
}
