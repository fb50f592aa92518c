package jobs

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"zapas/internal/metrics"
	"zapas/internal/storage"
)

// The delay before the sweep repeats a failed job doubles from firstRetryDelay to maxRetryDelay.
// Enqueue ignores it, because a user has just asked for the work.
const (
	firstRetryDelay = 10 * time.Second
	maxRetryDelay   = 15 * time.Minute
	recordTimeout   = 5 * time.Second
)

// runWithBackoff runs job id, and delays its next sweep if it fails.
func (k *Kind) runWithBackoff(ctx context.Context, resources Resources, id uuid.UUID) error {
	start := time.Now()
	runError := k.runRecovering(ctx, resources, id)
	outcome := "succeeded"
	if runError != nil {
		outcome = "failed"
	}
	metrics.JobDuration.WithLabelValues(k.name, outcome).Observe(time.Since(start).Seconds())

	// An outage of the file store is no fault of the job, which must resume as soon as it ends. During
	// an outage of PostgreSQL the failure cannot be recorded, with the same effect.
	if errors.Is(runError, storage.ErrUnavailable) {
		return runError
	}
	// A job that has timed out must be recorded too.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), recordTimeout)
	defer cancel()
	if runError == nil {
		_, err := resources.Pool.Exec(ctx, `DELETE FROM job_failures WHERE job_name = $1 AND id = $2`, k.name, id)
		return err
	}
	_, err := resources.Pool.Exec(ctx, `
		INSERT INTO job_failures AS f (job_name, id, failure_count, retry_at) VALUES ($1, $2, 1, now() + $3)
		ON CONFLICT (job_name, id) DO UPDATE SET failure_count = f.failure_count + 1,
			retry_at = now() + least($3 * 2 ^ least(f.failure_count, 20), $4)`, k.name, id, firstRetryDelay, maxRetryDelay)
	return errors.Join(runError, err)
}

// runRecovering returns a panic as an error, so that it is logged and delayed like any failure.
func (k *Kind) runRecovering(ctx context.Context, resources Resources, id uuid.UUID) (err error) {
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("panic: %v\n%s", cause, debug.Stack())
		}
	}()
	return k.run(ctx, resources, id)
}

// listDue returns the pending rows that are not waiting after a failure, and deletes the old
// failures of rows that are no longer pending.
func (k *Kind) listDue(ctx context.Context, pool *pgxpool.Pool) ([]uuid.UUID, error) {
	pendingIDs, err := k.listPending(ctx, pool)
	if err != nil {
		return nil, err
	}
	metrics.PendingJobs.WithLabelValues(k.name).Set(float64(len(pendingIDs)))

	rows, _ := pool.Query(ctx, `
		WITH expired AS (DELETE FROM job_failures WHERE job_name = $1 AND retry_at < now() - interval '1 day')
		SELECT id FROM job_failures WHERE job_name = $1 AND retry_at > now()`, k.name)
	delayedIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return nil, fmt.Errorf("list delayed %s jobs: %w", k.name, err)
	}
	return slices.DeleteFunc(pendingIDs, func(id uuid.UUID) bool { return slices.Contains(delayedIDs, id) }), nil
}
