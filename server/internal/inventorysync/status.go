package inventorysync

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/connection"
	"zapas/internal/database"
)

// GetStatus returns connection.ErrNotConfigured for a standalone facility.
func GetStatus(ctx context.Context, db database.Querier, facilityID uuid.UUID) (api.InventorySync, error) {
	rows, _ := db.Query(ctx, `
		SELECT synced_at, coalesce(next_sync_at <= now(), true) AS is_running, error_code, error_text,
			CASE WHEN synced_at IS NULL THEN least(99, greatest(0, floor(
				100 * extract(epoch FROM resume_at - history_start) / greatest(1, extract(epoch FROM now() - history_start)))))::integer
			END AS progress_percent
		FROM connections LEFT JOIN inventory_syncs USING (facility_id) WHERE facility_id = $1 AND kind = 'iiko'`, facilityID)
	status, err := pgx.CollectOneRow(rows, pgx.RowToStructByName[api.InventorySync])
	if errors.Is(err, pgx.ErrNoRows) {
		return status, connection.ErrNotConfigured.With("kind", api.ConnectionKindIiko)
	}
	if err != nil {
		return status, fmt.Errorf("read sync state of facility %s: %w", facilityID, err)
	}
	return status, nil
}

// RequestSync makes the facility due for a sync, and returns its status.
func RequestSync(ctx context.Context, db database.Querier, facilityID uuid.UUID) (api.InventorySync, error) {
	if _, err := db.Exec(ctx, `UPDATE inventory_syncs SET next_sync_at = now() WHERE facility_id = $1`, facilityID); err != nil {
		return api.InventorySync{}, fmt.Errorf("request sync of facility %s: %w", facilityID, err)
	}
	return GetStatus(ctx, db, facilityID)
}
