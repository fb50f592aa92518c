package scan

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"zapas/api"
	"zapas/internal/attachment"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/problem"
	"zapas/internal/recognition"
	"zapas/internal/storage"
)

const (
	// Timeout bounds the recognition of all pages of one scan.
	Timeout = 20 * time.Minute
	// maxAttemptCount stops a file that crashes the worker from doing so forever.
	maxAttemptCount  = 3
	revertTimeout    = time.Minute
	revertRetryDelay = 500 * time.Millisecond
	// isPending includes a running scan, whose worker may have crashed.
	isPending = `status IN ('queued', 'running') AND NOT is_removed`
	// SelectPending selects the id of each scan that needs a worker.
	SelectPending = `SELECT id FROM scans WHERE ` + isPending
)

// ErrFailed is stored in a scan after maxAttemptCount failures of the server.
var ErrFailed = problem.New(http.StatusInternalServerError, "recognition_failed", "recognition failed repeatedly")

var errSuperseded = errors.New("the scan was changed or removed during recognition")

// Input is a scan's content.
type Input struct {
	ID uuid.UUID
	// Principal is the system, at the scan's location.
	Principal  auth.Principal
	Files      [][]byte
	OnProgress recognition.ProgressFunc
}

// Output is a finished recognition.
type Output struct {
	// Result is stored in the scan as JSON. It may be nil.
	Result any
	// Save runs in the transaction that marks the scan as done.
	Save func(ctx context.Context, tx pgx.Tx) error
}

// Recognizer reads the scans of one section. A *problem.Error fails the scan for good.
type Recognizer func(ctx context.Context, input Input) (Output, error)

// Runner recognises queued scans.
type Runner struct {
	Pool        *pgxpool.Pool
	Attachments *attachment.Service
	Recognizers map[api.Section]Recognizer
}

// attempt is one run over the attachments that the scan had when it started.
type attempt struct {
	Key
	AttachmentIDs []uuid.UUID
	AttemptCount  int
}

// ListWaitingFacilities returns the facilities with pending scans, the one whose turn it is first.
func (r Runner) ListWaitingFacilities(ctx context.Context) ([]uuid.UUID, error) {
	rows, _ := r.Pool.Query(ctx, `
		SELECT facility_id FROM (SELECT facility_id, min(created_at) AS created_at FROM scans WHERE `+isPending+` GROUP BY 1) waiting
		LEFT JOIN (SELECT * FROM scheduled_runs WHERE job_name = 'scan') turns USING (facility_id)
		ORDER BY turns.finished_at NULLS FIRST, waiting.created_at`)
	facilityIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return nil, fmt.Errorf("list facilities with pending scans: %w", err)
	}
	return facilityIDs, nil
}

// RunNext recognises one scan of the facility, if it has any, and moves the facility to the end of
// the queue. Photo bills go first, because a driver waits. It must not run twice at once for one facility.
func (r Runner) RunNext(ctx context.Context, facilityID uuid.UUID) error {
	rows, _ := r.Pool.Query(ctx, `
		UPDATE scans SET status = 'running', attempt_count = attempt_count + 1
		WHERE id = (SELECT id FROM scans WHERE facility_id = $1 AND `+isPending+` ORDER BY section <> 'photo_bill', created_at LIMIT 1)
		RETURNING id, facility_id, location_id, section, attachment_ids, attempt_count`, facilityID)
	current, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByName[attempt])
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("start next scan of facility %s: %w", facilityID, err)
	}

	err = r.recognizeScan(ctx, current)
	if refusal := problem.ToJobError(err); refusal != nil {
		err = current.updateScan(ctx, r.Pool, `status = 'failed', error = $3`, refusal)
	} else if errors.Is(err, storage.ErrUnavailable) || database.IsUnavailable(err) || errors.Is(err, context.Canceled) {
		err = errors.Join(err, r.revertAttemptCount(ctx, current))
	}
	if errors.Is(err, errSuperseded) {
		err = nil
	}
	_, turnError := r.Pool.Exec(ctx, `
		INSERT INTO scheduled_runs (facility_id, job_name, finished_at) VALUES ($1, 'scan', now())
		ON CONFLICT (facility_id, job_name) DO UPDATE SET finished_at = now()`, facilityID)
	return errors.Join(err, turnError)
}

// revertAttemptCount follows an outage or a cancellation, which says nothing about the file. It waits
// for PostgreSQL, which can be the cause.
func (r Runner) revertAttemptCount(ctx context.Context, current attempt) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), revertTimeout)
	defer cancel()
	for {
		err := current.updateScan(ctx, r.Pool, `attempt_count = attempt_count - 1`)
		if !database.IsUnavailable(err) || ctx.Err() != nil {
			return err
		}
		time.Sleep(revertRetryDelay)
	}
}

func (r Runner) recognizeScan(ctx context.Context, current attempt) error {
	if current.AttemptCount > maxAttemptCount {
		return ErrFailed
	}
	ctx, cancelTimeout := context.WithTimeoutCause(ctx, Timeout, recognition.ErrTimeout)
	defer cancelTimeout()
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)

	input, err := r.loadInput(ctx, current)
	if err != nil {
		return err
	}
	input.OnProgress = func(doneCount, pageCount int) {
		if err := current.updateScan(ctx, r.Pool, `done_page_count = $3, page_count = $4`, doneCount, pageCount); err != nil {
			cancel(err)
		}
	}
	output, err := r.Recognizers[current.Section](ctx, input)
	if ctx.Err() != nil {
		return context.Cause(ctx)
	}
	if err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, r.Pool, func(tx pgx.Tx) error {
		if err := current.updateScan(ctx, tx, `status = 'done', result = $3`, output.Result); err != nil {
			return err
		}
		return output.Save(ctx, tx)
	})
}

func (r Runner) loadInput(ctx context.Context, current attempt) (Input, error) {
	principal, err := auth.LoadSystemPrincipal(ctx, r.Pool, current.FacilityID, current.LocationID)
	if err != nil {
		return Input{}, err
	}
	input := Input{ID: current.ID, Principal: principal}
	for _, id := range current.AttachmentIDs {
		_, content, err := r.Attachments.Read(ctx, principal, id)
		if err != nil {
			return Input{}, err
		}
		input.Files = append(input.Files, content)
	}
	return input, nil
}

// updateScan applies assignments, whose arguments start at $3, or returns errSuperseded.
func (a attempt) updateScan(ctx context.Context, db database.Querier, assignments string, arguments ...any) error {
	result, err := db.Exec(ctx, `
		UPDATE scans SET `+assignments+` WHERE id = $1 AND attachment_ids = $2 AND status = 'running' AND NOT is_removed`,
		append([]any{a.ID, a.AttachmentIDs}, arguments...)...)
	if err != nil {
		return fmt.Errorf("update running scan %s: %w", a.ID, err)
	}
	if result.RowsAffected() == 0 {
		return errSuperseded
	}
	return notifyChange(ctx, db, a.Key)
}
