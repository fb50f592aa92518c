package ledger

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/live"
	"zapas/internal/problem"
)

// ErrLockDateInFuture refuses a lock date after today.
var ErrLockDateInFuture = problem.Invalid("lock_date_in_future", "lock_date is after today")

// ErrPostingInLockedPeriod refuses to lock a day whose movements a pending Post or Cancel will change.
var ErrPostingInLockedPeriod = problem.Conflict("lock_date_posting_in_progress", "the inventory control system has not answered about a document on or before lock_date")

// GetLockDate returns the last closed day, or nil if every day is open.
func GetLockDate(ctx context.Context, querier database.Querier, facilityID uuid.UUID) (*time.Time, error) {
	var lockDate *time.Time
	if err := querier.QueryRow(ctx, `SELECT lock_date FROM facilities WHERE id = $1`, facilityID).Scan(&lockDate); err != nil {
		return nil, fmt.Errorf("read lock date of facility %s: %w", facilityID, err)
	}
	return lockDate, nil
}

// SetLockDate closes the days up to lockDate, a calendar date; nil opens all of
// them. Differences that were deferred return to the days that it opens.
func SetLockDate(ctx context.Context, querier database.Querier, principal auth.Principal, lockDate *time.Time) error {
	if err := principal.RequireRole(api.RoleManager, api.RoleAccountant); err != nil {
		return err
	}
	if lockDate != nil && lockDate.Format(time.DateOnly) > time.Now().In(principal.TimeZone).Format(time.DateOnly) {
		return ErrLockDateInFuture
	}
	return pgx.BeginFunc(ctx, querier, func(tx pgx.Tx) error {
		w, err := Lock(ctx, tx, principal.FacilityID)
		if err != nil {
			return err
		}
		previousLockedUntil := w.lockedUntil

		batch := &pgx.Batch{}
		batch.Queue(`UPDATE facilities SET lock_date = $2 WHERE id = $1`, w.facilityID, lockDate)
		audit.Queue(batch, principal, "facility.lock_date_set", w.facilityID,
			audit.Details{"lock_date": formatDate(lockDate), "previous_lock_date": formatDate(w.lockDate)})
		live.Queue(batch, live.Event{Resource: "lock_date", FacilityID: w.facilityID})
		live.Queue(batch, live.Event{Resource: live.ResourceProfile, FacilityID: w.facilityID})
		w.queueLockDateRead(batch)
		if err := tx.SendBatch(ctx, batch).Close(); err != nil {
			return fmt.Errorf("set lock date of facility %s: %w", w.facilityID, err)
		}
		if w.lockedUntil.Before(previousLockedUntil) {
			return w.rebookOpenedDays(ctx, previousLockedUntil)
		}
		return w.checkNoPendingPosting(ctx)
	})
}

// checkNoPendingPosting keeps a confirmed Cancel from finding its movements locked.
func (w *Writer) checkNoPendingPosting(ctx context.Context) error {
	var count int
	err := w.tx.QueryRow(ctx, `
		SELECT count(*) FROM documents d WHERE facility_id = $1 AND posting_status IN ('pending', 'unknown')
			AND least(occurred_at, (SELECT min(counted_at) FROM count_entries WHERE document_id = d.id)) < $2`,
		w.facilityID, w.lockedUntil).Scan(&count)
	if err != nil {
		return fmt.Errorf("count pending documents of facility %s: %w", w.facilityID, err)
	}
	if count > 0 {
		return ErrPostingInLockedPeriod.With("count", count)
	}
	return nil
}

func formatDate(date *time.Time) *string {
	if date == nil {
		return nil
	}
	return new(date.Format(time.DateOnly))
}

func (w *Writer) queueLockDateRead(batch *pgx.Batch) {
	batch.Queue(`SELECT lock_date, (lock_date + 1)::timestamp AT TIME ZONE timezone FROM facilities WHERE id = $1`, w.facilityID).
		QueryRow(func(row pgx.Row) error {
			var lockedUntil *time.Time
			err := row.Scan(&w.lockDate, &lockedUntil)
			w.lockedUntil = time.Time{}
			if lockedUntil != nil {
				w.lockedUntil = *lockedUntil
			}
			return err
		})
}

// rebookOpenedDays replays the balances that have a deferred difference on a day that
// was locked until previousLockedUntil, or at the end of the days that stay locked.
func (w *Writer) rebookOpenedDays(ctx context.Context, previousLockedUntil time.Time) error {
	starts := startTimes[int64]{}
	rows, _ := w.tx.Query(ctx, `
		SELECT balance_id, $2::timestamptz FROM movements
		WHERE facility_id = $1 AND occurred_at BETWEEN $2 AND $3
			AND (kind = 'revaluation' OR deferred_value <> 0 OR deferred_balance_value <> 0)
		UNION
		SELECT id, $2 FROM balances b WHERE facility_id = $1 AND (
			SELECT deferred_balance_value <> 0 FROM movements WHERE balance_id = b.id AND occurred_at < $2
			ORDER BY `+reverseLedgerOrder+` LIMIT 1)`, w.facilityID, w.lockedUntil, previousLockedUntil)
	if err := collectStartTimes(rows, starts); err != nil {
		return fmt.Errorf("find deferred differences: %w", err)
	}
	r := newReplay()
	if err := w.replayFrom(ctx, r, starts); err != nil {
		return err
	}
	return w.saveReplay(ctx, r)
}
