package connection

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/database"
)

// Status is a connection without its secrets, and the result of its last call.
type Status struct {
	Kind       api.ConnectionKind
	URL        string
	Settings   map[string]string
	LastError  *string
	LastUsedAt *time.Time
}

// ListStatuses returns the facility's connections by kind. It decrypts nothing, so it also works
// after ENCRYPTION_KEY has changed.
func ListStatuses(ctx context.Context, db database.Querier, facilityID uuid.UUID) (map[api.ConnectionKind]Status, error) {
	rows, _ := db.Query(ctx, `SELECT kind, url, settings, last_error, last_used_at FROM connections WHERE facility_id = $1`, facilityID)
	statuses, err := pgx.CollectRows(rows, pgx.RowToStructByName[Status])
	if err != nil {
		return nil, fmt.Errorf("list connections of facility %s: %w", facilityID, err)
	}
	statusesByKind := map[api.ConnectionKind]Status{}
	for _, status := range statuses {
		statusesByKind[status.Kind] = status
	}
	return statusesByKind, nil
}
