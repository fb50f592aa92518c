package connection

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/database"
	"zapas/internal/problem"
)

// ErrFailed is the failure of a call whose cause has no code of its own.
var ErrFailed = problem.Conflict("connection_failed", "the call to the outside system failed")

// Status is a connection without its secrets, and the result of its last call.
type Status struct {
	Kind        api.ConnectionKind
	URL         string
	Settings    map[string]string
	LastError   *string
	LastFailure *api.JobError
	LastUsedAt  *time.Time
}

// ListStatuses returns the facility's connections by kind. It decrypts nothing, so it also works
// after ENCRYPTION_KEY has changed.
func ListStatuses(ctx context.Context, db database.Querier, facilityID uuid.UUID) (map[api.ConnectionKind]Status, error) {
	rows, _ := db.Query(ctx, `SELECT kind, url, settings, last_error, last_failure, last_used_at FROM connections WHERE facility_id = $1`, facilityID)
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

// DescribeFailure returns callError as a problem with code. A problem in callError's chain, such as
// ErrHostNotAllowed, is more specific and is returned instead.
func DescribeFailure(callError error, code string) *problem.Error {
	if cause, isProblem := errors.AsType[*problem.Error](callError); isProblem {
		return cause
	}
	return problem.Conflict(cmp.Or(code, ErrFailed.Code), ErrFailed.Detail)
}

// RecordResult stores callError as the connection's last error: its text without secrets, and its
// cause as DescribeFailure gives it for code. A nil callError clears both.
func (s *Service) RecordResult(ctx context.Context, facilityID uuid.UUID, connection Connection, callError error, code string) error {
	var lastError *string
	var lastFailure *api.JobError
	if callError != nil {
		lastError, lastFailure = new(connection.Secrets.Redact(callError)), problem.ToJobError(DescribeFailure(callError, code))
	}
	// The call may have failed because ctx ended.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), requestTimeout)
	defer cancel()
	_, err := s.pool.Exec(ctx, `UPDATE connections SET last_error = $3, last_failure = $4, last_used_at = now() WHERE facility_id = $1 AND kind = $2`,
		facilityID, connection.Kind, lastError, lastFailure)
	if err != nil {
		return fmt.Errorf("record result of the %s connection: %w", connection.Kind, err)
	}
	return nil
}
