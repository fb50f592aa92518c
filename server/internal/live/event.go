// Package live tells connected phones that a resource changed. Events travel between replicas
// through PostgreSQL LISTEN/NOTIFY and carry no data of the resource.
package live

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
)

const (
	channelName = "zapas_live"
	notifyQuery = `SELECT pg_notify('` + channelName + `', $1::json::text)`
)

// ResourceProfile is the resource to notify after a change to an employee, session, device or
// facility setting. Each socket that receives it is authenticated again.
const ResourceProfile = "profile"

// Event names a changed resource and its audience. A zero audience field does not restrict.
type Event struct {
	// Resource is the first segment of the API path, such as "documents" or "stock".
	Resource string `json:"resource"`
	// ID is the changed record, or uuid.Nil for the whole collection.
	ID uuid.UUID `json:"id,omitzero"`

	FacilityID uuid.UUID `json:"facility_id"`
	LocationID uuid.UUID `json:"location_id,omitzero"`
	EmployeeID uuid.UUID `json:"employee_id,omitzero"`
	// Sections restricts the event to employees with at least one of them.
	Sections []api.Section `json:"sections,omitempty"`
}

// Notify sends event when tx commits.
func Notify(ctx context.Context, tx database.Querier, event Event) error {
	if _, err := tx.Exec(ctx, notifyQuery, event); err != nil {
		return fmt.Errorf("notify change of %s: %w", event.Resource, err)
	}
	return nil
}

// Queue is Notify as a statement of batch.
func Queue(batch *pgx.Batch, event Event) {
	batch.Queue(notifyQuery, event)
}

// IsVisibleTo reports whether principal is in the event's audience.
func (e Event) IsVisibleTo(principal auth.Principal) bool {
	return e.FacilityID == principal.FacilityID &&
		(e.LocationID == uuid.Nil || e.LocationID == principal.LocationID) &&
		(e.EmployeeID == uuid.Nil || e.EmployeeID == principal.EmployeeID) &&
		(len(e.Sections) == 0 || principal.HasSection(e.Sections...))
}
