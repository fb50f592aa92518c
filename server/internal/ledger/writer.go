package ledger

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/internal/problem"
)

// ErrPeriodLocked refuses a change on or before the lock date.
var ErrPeriodLocked = problem.Conflict("period_locked", "the movement is on or before the lock date")

// Writer changes one facility's ledger inside a transaction.
type Writer struct {
	tx         pgx.Tx
	facilityID uuid.UUID
	lockDate   *time.Time
	// lockedUntil is the start of the first open day, or the zero time.
	lockedUntil time.Time
}

// Lock makes tx the only writer of the facility's ledger until tx ends. A cost
// can flow into any balance, so the rows that a change needs are not known in
// advance. Call Lock before locking documents, to keep one lock order.
func Lock(ctx context.Context, tx pgx.Tx, facilityID uuid.UUID) (*Writer, error) {
	batch := &pgx.Batch{}
	writer := QueueLock(batch, tx, facilityID)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("lock ledger of facility %s: %w", facilityID, err)
	}
	return writer, nil
}

// QueueLock is Lock as statements of batch. The result is usable after batch has run in tx.
func QueueLock(batch *pgx.Batch, tx pgx.Tx, facilityID uuid.UUID) *Writer {
	writer := &Writer{tx: tx, facilityID: facilityID}
	batch.Queue(`SELECT pg_advisory_xact_lock(hashtextextended('ledger:' || $1::uuid, 0))`, facilityID)
	// A separate statement, so that its snapshot is taken after the wait for the lock.
	writer.queueLockDateRead(batch)
	return writer
}

// CheckOpen returns ErrPeriodLocked if occurredAt is on or before the lock date.
func (w *Writer) CheckOpen(occurredAt time.Time) error {
	if w.lockDate != nil && occurredAt.Before(w.lockedUntil) {
		return ErrPeriodLocked.With("lock_date", w.lockDate.Format(time.DateOnly))
	}
	return nil
}

// Apply replaces the movements of the sources of postings, which must be
// distinct, and revalues what depends on them. It writes negative balances too
// and returns them; the caller refuses them by rolling back, as after any error.
func (w *Writer) Apply(ctx context.Context, postings ...Posting) ([]Deficit, error) {
	r, err := w.replayPostings(ctx, postings)
	if err != nil {
		return nil, err
	}
	return r.findDeficits(), w.saveReplay(ctx, r)
}

// Preview returns the result of Apply and leaves the ledger unchanged.
func (w *Writer) Preview(ctx context.Context, postings ...Posting) ([]Deficit, error) {
	savepoint, err := w.tx.Begin(ctx)
	if err != nil {
		return nil, fmt.Errorf("create savepoint: %w", err)
	}
	r, err := w.replayPostings(ctx, postings)
	if err := cmp.Or(err, savepoint.Rollback(ctx)); err != nil {
		return nil, err
	}
	return r.findDeficits(), nil
}

// replayPostings deletes the stored movements of postings, and computes the rest of the change in memory.
func (w *Writer) replayPostings(ctx context.Context, postings []Posting) (*replay, error) {
	changed, err := w.prepareEntries(ctx, postings)
	if err != nil {
		return nil, err
	}

	r := newReplay()
	starts := startTimes[int64]{}
	for _, e := range changed {
		if err := w.CheckOpen(e.OccurredAt); err != nil {
			return nil, err
		}
		r.addEntry(e)
		starts.include(e.balanceID, e.OccurredAt)
	}
	if err := w.includeFallbackUsers(ctx, changed, starts); err != nil {
		return nil, err
	}
	return r, w.replayFrom(ctx, r, starts)
}

// replayFrom loads and replays starts, then whatever the changed costs reach.
func (w *Writer) replayFrom(ctx context.Context, r *replay, starts startTimes[int64]) error {
	missing := missingData{timelines: starts}
	for !missing.isEmpty() {
		if len(missing.timelines) > 0 {
			if err := r.loadTimelines(ctx, w.tx, w.facilityID, missing.timelines); err != nil {
				return err
			}
		}
		if err := r.prices.load(ctx, w.tx, w.facilityID, missing.prices); err != nil {
			return err
		}
		r.addUnsavedPrices(missing.prices)
		missing = r.runQueue()
	}
	return nil
}

// includeFallbackUsers adds to starts the balances whose fallback cost the
// receipts in changed can alter: those after such a receipt, and those before
// it unless an earlier receipt exists.
func (w *Writer) includeFallbackUsers(ctx context.Context, changed []*entry, starts startTimes[int64]) error {
	var itemIDs []uuid.UUID
	var times []time.Time
	for _, e := range changed {
		if e.setsPrice() {
			itemIDs, times = append(itemIDs, e.ItemID), append(times, e.OccurredAt)
		}
	}
	if len(itemIDs) == 0 {
		return nil
	}
	// HAVING spares most items the search for an earlier receipt.
	rows, _ := w.tx.Query(ctx, `
		SELECT f.balance_id, f.occurred_at
		FROM (SELECT item_id, min(occurred_at) AS occurred_at
			FROM unnest($2::uuid[], $3::timestamptz[]) AS u (item_id, occurred_at) GROUP BY item_id
			HAVING EXISTS (SELECT FROM movements WHERE uses_fallback AND facility_id = $1 AND item_id = u.item_id)) changed,
		LATERAL (
			SELECT balance_id, min(occurred_at) AS occurred_at FROM movements
			WHERE uses_fallback AND facility_id = $1 AND item_id = changed.item_id AND occurred_at >= coalesce((
				SELECT changed.occurred_at FROM movements r
				WHERE r.kind = 'receipt' AND r.facility_id = $1 AND r.item_id = changed.item_id
					AND r.occurred_at < changed.occurred_at AND r.qty > 0
				ORDER BY r.occurred_at DESC LIMIT 1), '-infinity')
			GROUP BY balance_id) f`, w.facilityID, itemIDs, times)
	if err := collectStartTimes(rows, starts); err != nil {
		return fmt.Errorf("find movements with a fallback cost: %w", err)
	}
	return nil
}

// collectStartTimes includes rows of a balance id and a time in times.
func collectStartTimes(rows pgx.Rows, times startTimes[int64]) error {
	var balanceID int64
	var occurredAt time.Time
	_, err := pgx.ForEachRow(rows, []any{&balanceID, &occurredAt}, func() error {
		times.include(balanceID, occurredAt)
		return nil
	})
	return err
}
