package inventorysync

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/connection"
	"zapas/internal/connector/inventory"
	"zapas/internal/database"
	"zapas/internal/problem"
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

// TestConnection logs in with the saved connection, reads three short lists and logs out. It records
// the result on the connection, and returns a failure as a problem with an api.InventoryErrorCode.
func (s Service) TestConnection(ctx context.Context, facilityID uuid.UUID) (result api.InventorySystemTest, err error) {
	err = s.withSession(ctx, facilityID, priorityUser, func(session *session) error {
		structure, callError := session.system.ReadStructure(ctx)
		if err := s.Connections.RecordResult(ctx, facilityID, session.connection, callError); err != nil {
			return err
		}
		if callError != nil {
			return problem.Conflict(string(getErrorCode(callError)), "the inventory control system did not accept the connection").
				With("text", session.connection.Secrets.Redact(callError))
		}
		result.Departments, result.Accounts = convertRecords(structure.Departments), convertRecords(structure.ExpenseAccounts)
		unpostError := session.system.CheckUnpost(ctx)
		result.CanUnpost = unpostError == nil
		if unpostError != nil && !errors.Is(unpostError, inventory.ErrCannotUnpost) {
			result.UnpostErrorCode = new(getErrorCode(unpostError))
		}
		return nil
	})
	return result, err
}

func convertRecords(records []inventory.Record) []api.InventoryRecord {
	converted := make([]api.InventoryRecord, len(records))
	for index, record := range records {
		converted[index] = api.InventoryRecord{ID: record.ID, Name: record.Name}
	}
	return converted
}
