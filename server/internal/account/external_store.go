package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"zapas/internal/database"
	"zapas/internal/live"
)

// ImportStore links an inventory control system's store to the location's unlinked store with its
// name, or creates one. A name that another store of the location has gets a part of externalID.
func ImportStore(ctx context.Context, tx database.Querier, facilityID, locationID uuid.UUID, externalID, name string) error {
	result, err := tx.Exec(ctx, `
		WITH target AS (
			SELECT coalesce(
				(SELECT id FROM stores WHERE facility_id = $1 AND external_id = $3),
				(SELECT id FROM stores WHERE facility_id = $1 AND location_id = $2 AND lower(name) = lower($4) AND external_id IS NULL),
				gen_random_uuid()) AS id
		)
		INSERT INTO stores AS s (id, facility_id, location_id, external_id, name)
		SELECT id, $1, $2, $3, $4 || CASE
			WHEN EXISTS (SELECT FROM stores WHERE location_id = $2 AND lower(name) = lower($4) AND id <> target.id)
			THEN ' (' || left($3, 4) || ')' ELSE '' END
		FROM target
		ON CONFLICT (id) DO UPDATE SET location_id = $2, external_id = $3, name = excluded.name
		WHERE (s.location_id, s.external_id, s.name) IS DISTINCT FROM ($2, $3, excluded.name)`, facilityID, locationID, externalID, name)
	if err != nil {
		return fmt.Errorf("import store %q: %w", name, err)
	}
	if result.RowsAffected() == 0 {
		return nil
	}
	return live.Notify(ctx, tx, live.Event{Resource: "stores", FacilityID: facilityID})
}
