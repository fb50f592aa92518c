package document

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/database"
)

// operationRetention is how long a result is replayed. A later retry meets the version check.
const operationRetention = 60 * 24 * time.Hour

// QueueFindOperation reads the first result of operationID on documentID when batch runs. The
// result's ID stays uuid.Nil if operationID is nil or new. Queue it after locking the document.
func QueueFindOperation(batch *pgx.Batch, facilityID, documentID uuid.UUID, operationID *uuid.UUID) *api.Document {
	result := &api.Document{}
	if operationID == nil {
		return result
	}
	batch.Queue(`SELECT result FROM document_operations WHERE facility_id = $1 AND operation_id = $2 AND document_id = $3`,
		facilityID, operationID, documentID,
	).Query(func(rows pgx.Rows) error {
		var encoded []byte
		_, err := pgx.ForEachRow(rows, []any{&encoded}, func() error { return json.Unmarshal(encoded, result) })
		return err
	})
	return result
}

// QueueOperation stores result as the answer to operationID. It does nothing if operationID is nil.
func QueueOperation(batch *pgx.Batch, operationID *uuid.UUID, result api.Document) {
	if operationID != nil {
		batch.Queue(`
			INSERT INTO document_operations (facility_id, operation_id, document_id, result) VALUES ($1, $2, $3, $4)`,
			result.FacilityID, operationID, result.ID, result)
	}
}

// DeleteExpiredOperations deletes the facility's stored results that are older than operationRetention.
func DeleteExpiredOperations(ctx context.Context, db database.Querier, facilityID uuid.UUID) error {
	_, err := db.Exec(ctx, `DELETE FROM document_operations WHERE facility_id = $1 AND created_at < $2`,
		facilityID, time.Now().Add(-operationRetention))
	if err != nil {
		return fmt.Errorf("delete expired operations: %w", err)
	}
	return nil
}
