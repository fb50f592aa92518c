package barcode

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/database"
	"zapas/internal/live"
)

// ImportLinks stores an inventory control system's barcodes, which are GTIN-14. A link that an employee made stays.
func ImportLinks(ctx context.Context, tx database.Querier, facilityID uuid.UUID, links []api.BarcodeLink) error {
	if len(links) == 0 {
		return nil
	}
	result, err := tx.Exec(ctx, `
		INSERT INTO barcode_links AS l (facility_id, barcode, item_id, pack_qty)
		SELECT DISTINCT ON (barcode) $1::uuid, barcode, item_id, pack_qty
		FROM json_populate_recordset(NULL::barcode_links, $2) WHERE pack_qty > 0 ORDER BY barcode, item_id
		ON CONFLICT (facility_id, barcode) DO UPDATE SET item_id = excluded.item_id, pack_qty = excluded.pack_qty
		WHERE l.created_by IS NULL AND (l.item_id, l.pack_qty) <> (excluded.item_id, excluded.pack_qty)`, facilityID, links)
	if err != nil {
		return fmt.Errorf("import %d barcode links: %w", len(links), err)
	}
	if result.RowsAffected() == 0 {
		return nil
	}
	return live.Notify(ctx, tx, live.Event{Resource: resourceName, FacilityID: facilityID})
}
