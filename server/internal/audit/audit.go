// Package audit writes and reads the append-only log of state changes and administrative actions.
package audit

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
)

// Details holds the values that explain an entry. It must not hold secrets.
type Details = map[string]any

const insertEntry = `
	INSERT INTO audit_log (facility_id, employee_id, action, entity_id, details)
	VALUES ($1, $2, $3, $4, coalesce($5::jsonb, '{}'))`

// Record logs action, named "entity.past_tense_verb", in the transaction that performs it.
// details may be nil.
func Record(ctx context.Context, tx database.Querier, actor auth.Principal, action string, entityID uuid.UUID, details Details) error {
	if _, err := tx.Exec(ctx, insertEntry, actor.FacilityID, database.ToNullableID(actor.EmployeeID), action, entityID, details); err != nil {
		return fmt.Errorf("record %s of %s: %w", action, entityID, err)
	}
	return nil
}

// Queue is Record as a statement of batch.
func Queue(batch *pgx.Batch, actor auth.Principal, action string, entityID uuid.UUID, details Details) {
	batch.Queue(insertEntry, actor.FacilityID, database.ToNullableID(actor.EmployeeID), action, entityID, details)
}

// ListHistory returns the entries of entityID, oldest first.
func ListHistory(ctx context.Context, db database.Querier, facilityID, entityID uuid.UUID) ([]api.AuditEntry, error) {
	rows, _ := db.Query(ctx, `
		SELECT a.id, a.action, a.entity_id, a.employee_id, e.name AS employee_name, a.details, a.created_at
		FROM audit_log a LEFT JOIN employees e ON e.id = a.employee_id
		WHERE a.facility_id = $1 AND a.entity_id = $2
		ORDER BY a.id`, facilityID, entityID)
	entries, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.AuditEntry])
	if err != nil {
		return nil, fmt.Errorf("list history of %s: %w", entityID, err)
	}
	return entries, nil
}
