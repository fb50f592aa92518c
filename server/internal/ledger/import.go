package ledger

import (
	"context"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"
)

// Import is Apply for postings that an inventory control system has already
// accepted, so it refuses nothing. A posting that is stored in the locked period
// stays as it is, and a new movement dated there is booked on the first open day.
func (w *Writer) Import(ctx context.Context, postings ...Posting) error {
	rows, _ := w.tx.Query(ctx, `
		SELECT source_key FROM ledger_postings p
		WHERE facility_id = $1 AND source_key = ANY ($2)
			AND (SELECT min(occurred_at) FROM movements m WHERE m.posting_order = p.posting_order) < $3`,
		w.facilityID, mapSlice(postings, Posting.getSourceKey), w.lockedUntil)
	isLocked := map[string]bool{}
	var sourceKey string
	if _, err := pgx.ForEachRow(rows, []any{&sourceKey}, func() error {
		isLocked[sourceKey] = true
		return nil
	}); err != nil {
		return fmt.Errorf("find locked postings: %w", err)
	}

	var accepted []Posting
	for _, posting := range postings {
		if isLocked[posting.getSourceKey()] {
			continue
		}
		posting.Movements = slices.Clone(posting.Movements)
		for index, movement := range posting.Movements {
			if movement.OccurredAt.Before(w.lockedUntil) {
				posting.Movements[index].OccurredAt = w.lockedUntil
			}
		}
		accepted = append(accepted, posting)
	}
	_, err := w.Apply(ctx, accepted...)
	return err
}
