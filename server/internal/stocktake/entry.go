package stocktake

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/auth"
	"zapas/internal/catalog"
	"zapas/internal/database"
	"zapas/internal/document"
	"zapas/internal/problem"
)

const (
	// maxClockLead bounds a counted_at that comes without the sender's clock.
	maxClockLead = 24 * time.Hour
	// A smaller offset may be network latency, and correcting it would reorder one phone's entries.
	minClockOffset = 5 * time.Second
	// An earlier counted_at comes from a clock that was reset.
	minCountYear = 2000
)

// ErrEntryChanged refuses a different entry under a used id.
var ErrEntryChanged = problem.Conflict("count_entry_changed", "entry_id is stored with another item_id or qty")

// SaveEntry adds an entry to the count documentID. Repeating it, also after its undo, changes
// nothing. After Post the entry is stored as late; repeating a late entry counts it if the
// document is a draft again, because the inventory control system refused the Post.
func SaveEntry(ctx context.Context, db database.Querier, principal auth.Principal, documentID, entryID uuid.UUID, input api.CountEntryInput) (_ api.CountEntry, err error) {
	input.Qty = amount.RoundQty(input.Qty)
	if !amount.IsInRange(&input.Qty) {
		return api.CountEntry{}, problem.InvalidField("qty", "range")
	}
	if input.CountedAt, err = correctClock(input, time.Now()); err != nil {
		return api.CountEntry{}, err
	}
	if input.CountedAt.Year() < minCountYear {
		return api.CountEntry{}, problem.InvalidField("counted_at", "range")
	}

	reads := &pgx.Batch{}
	items := catalog.QueueResolveItems(reads, principal.FacilityID, []uuid.UUID{input.ItemID})
	entry := queueEntryRead(reads, principal.FacilityID, documentID, entryID)
	err = changeCount(ctx, db, principal, documentID, reads, func(c *lockedCount) error {
		item, err := items.Get(input.ItemID)
		if err != nil {
			return err
		}
		isLate := document.CheckDraft(c.document) != nil
		if entry.exists && !entry.IsUndone && (entry.ItemID != item.ID || !entry.Qty.Equal(input.Qty)) {
			return ErrEntryChanged
		}
		if entry.exists && (entry.IsUndone || !entry.IsLate || isLate) {
			return nil
		}

		batch := c.buildWrite([]uuid.UUID{item.ID}, `
			INSERT INTO count_entries (facility_id, document_id, version, id, item_id, qty, qty_expr, counted_at, created_by, is_late)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
			ON CONFLICT (document_id, id) DO UPDATE SET is_late = false, version = $3`,
			entryID, item.ID, input.Qty, input.QtyExpr, input.CountedAt, database.ToNullableID(principal.EmployeeID), isLate)
		entry = queueEntryRead(batch, principal.FacilityID, documentID, entryID)
		return c.sendWrite(ctx, batch)
	})
	return entry.CountEntry, err
}

// correctClock returns input.CountedAt on the server's clock.
func correctClock(input api.CountEntryInput, now time.Time) (time.Time, error) {
	if input.SentAt != nil {
		countedAt := input.CountedAt
		if offset := now.Sub(*input.SentAt); offset.Abs() >= minClockOffset {
			countedAt = countedAt.Add(offset)
		}
		if countedAt.After(now) {
			return now, nil
		}
		return countedAt, nil
	}
	if input.CountedAt.After(now.Add(maxClockLead)) {
		return time.Time{}, problem.InvalidField("counted_at", "future")
	}
	return input.CountedAt, nil
}

// UndoEntry leaves a tombstone for entryID, which need not have arrived. An entry that Post
// counted cannot be undone; a late one can.
func UndoEntry(ctx context.Context, db database.Querier, principal auth.Principal, documentID, entryID uuid.UUID) error {
	reads := &pgx.Batch{}
	entry := queueEntryRead(reads, principal.FacilityID, documentID, entryID)
	return changeCount(ctx, db, principal, documentID, reads, func(c *lockedCount) error {
		if entry.IsUndone {
			return nil
		}
		var itemIDs []uuid.UUID
		if entry.exists && !entry.IsLate {
			if err := document.CheckDraft(c.document); err != nil {
				return err
			}
			itemIDs = append(itemIDs, entry.ItemID)
		}
		return c.sendWrite(ctx, c.buildWrite(itemIDs, `
			INSERT INTO count_entries (facility_id, document_id, version, id, is_undone) VALUES ($1, $2, $3, $4, true)
			ON CONFLICT (document_id, id) DO UPDATE SET is_undone = true, version = $3`, entryID))
	})
}

// ZeroItems counts each of requestedIDs as zero now, unless someone has counted it meanwhile.
func ZeroItems(ctx context.Context, db database.Querier, principal auth.Principal, documentID uuid.UUID, requestedIDs []uuid.UUID) error {
	reads := &pgx.Batch{}
	items := catalog.QueueResolveItems(reads, principal.FacilityID, requestedIDs)
	return changeCount(ctx, db, principal, documentID, reads, func(c *lockedCount) error {
		if err := document.CheckDraft(c.document); err != nil {
			return err
		}
		itemIDs := make([]uuid.UUID, len(requestedIDs))
		for index, requestedID := range requestedIDs {
			item, err := items.Get(requestedID)
			if err != nil {
				return err
			}
			itemIDs[index] = item.ID
		}
		return c.sendWrite(ctx, c.buildWrite(itemIDs, `
			INSERT INTO count_entries (facility_id, document_id, version, id, item_id, qty, counted_at, created_by)
			SELECT $1, $2, $3, gen_random_uuid(), item_id, 0, $5, $6 FROM (
				SELECT unnest($4::uuid[]) AS item_id
				EXCEPT SELECT item_id FROM count_entries WHERE facility_id = $1 AND document_id = $2 AND NOT is_undone AND NOT is_late
			) uncounted`, itemIDs, time.Now(), database.ToNullableID(principal.EmployeeID)))
	})
}

// storedEntry is the result of queueEntryRead. CountEntry is the zero value unless exists.
type storedEntry struct {
	api.CountEntry
	exists bool
}

// queueEntryRead returns a result that is filled when batch runs.
func queueEntryRead(batch *pgx.Batch, facilityID, documentID, entryID uuid.UUID) *storedEntry {
	stored := &storedEntry{}
	batch.Queue(selectEntries+` AND e.id = $3 ORDER BY e.is_line LIMIT 1`, facilityID, documentID, entryID).Query(func(rows pgx.Rows) error {
		entries, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.CountEntry])
		if len(entries) > 0 {
			stored.CountEntry, stored.exists = entries[0], true
		}
		return err
	})
	return stored
}
