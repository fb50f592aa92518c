package stocktake

import (
	"context"
	"fmt"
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
)

// ErrEntryChanged refuses a different entry under a used id.
var ErrEntryChanged = problem.Conflict("count_entry_changed", "entry_id is stored with another item_id or qty")

// SaveEntry adds an entry to the count documentID. Repeating it, also after its undo, changes
// nothing. After Post the entry is stored as late; repeating a late entry counts it if the
// document is a draft again, because the inventory control system refused the Post.
func SaveEntry(ctx context.Context, db database.Querier, principal auth.Principal, documentID, entryID uuid.UUID, input api.CountEntryInput) (entry api.CountEntry, err error) {
	input.Qty = amount.RoundQty(input.Qty)
	if !amount.IsInRange(&input.Qty) {
		return entry, problem.InvalidField("qty", "range")
	}
	if input.CountedAt, err = correctClock(input, time.Now()); err != nil {
		return entry, err
	}
	err = changeCount(ctx, db, principal, documentID, func(c *change) error {
		itemIDs, err := c.resolveItems(ctx, input.ItemID)
		if err != nil {
			return err
		}
		stored, err := c.findEntry(ctx, entryID)
		if err != nil {
			return err
		}
		isLate := document.CheckDraft(c.document) != nil
		if stored != nil && !stored.IsUndone && (stored.ItemID != itemIDs[0] || !stored.Qty.Equal(input.Qty)) {
			return ErrEntryChanged
		}
		if stored != nil && (stored.IsUndone || !stored.IsLate || isLate) {
			entry = *stored
			return nil
		}

		err = c.write(ctx, itemIDs, `
			INSERT INTO count_entries (facility_id, document_id, version, id, item_id, qty, qty_expr, counted_at, created_by, is_late)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
			ON CONFLICT (document_id, id) DO UPDATE SET is_late = false, version = $3`,
			entryID, itemIDs[0], input.Qty, input.QtyExpr, input.CountedAt, database.ToNullableID(principal.EmployeeID), isLate)
		if err != nil {
			return err
		}
		if stored, err = c.findEntry(ctx, entryID); err == nil {
			entry = *stored
		}
		return err
	})
	return entry, err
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
	return changeCount(ctx, db, principal, documentID, func(c *change) error {
		stored, err := c.findEntry(ctx, entryID)
		if err != nil || (stored != nil && stored.IsUndone) {
			return err
		}
		var itemIDs []uuid.UUID
		if stored != nil && !stored.IsLate {
			if err := document.CheckDraft(c.document); err != nil {
				return err
			}
			itemIDs = append(itemIDs, stored.ItemID)
		}
		return c.write(ctx, itemIDs, `
			INSERT INTO count_entries (facility_id, document_id, version, id, is_undone) VALUES ($1, $2, $3, $4, true)
			ON CONFLICT (document_id, id) DO UPDATE SET is_undone = true, version = $3`, entryID)
	})
}

// ZeroItems counts each of itemIDs as zero now, unless someone has counted it meanwhile.
func ZeroItems(ctx context.Context, db database.Querier, principal auth.Principal, documentID uuid.UUID, itemIDs []uuid.UUID) error {
	return changeCount(ctx, db, principal, documentID, func(c *change) error {
		if err := document.CheckDraft(c.document); err != nil {
			return err
		}
		itemIDs, err := c.resolveItems(ctx, itemIDs...)
		if err != nil {
			return err
		}
		return c.write(ctx, itemIDs, `
			INSERT INTO count_entries (facility_id, document_id, version, id, item_id, qty, counted_at, created_by)
			SELECT $1, $2, $3, gen_random_uuid(), item_id, 0, $5, $6 FROM (
				SELECT unnest($4::uuid[]) AS item_id
				EXCEPT SELECT item_id FROM count_entries WHERE facility_id = $1 AND document_id = $2 AND NOT is_undone AND NOT is_late
			) uncounted`, itemIDs, time.Now(), database.ToNullableID(principal.EmployeeID))
	})
}

func (c *change) resolveItems(ctx context.Context, requestedIDs ...uuid.UUID) ([]uuid.UUID, error) {
	items, err := catalog.ResolveItems(ctx, c.tx, c.document.FacilityID, requestedIDs)
	if err != nil {
		return nil, err
	}
	itemIDs := make([]uuid.UUID, len(requestedIDs))
	for index, requestedID := range requestedIDs {
		item, err := items.Get(requestedID)
		if err != nil {
			return nil, err
		}
		itemIDs[index] = item.ID
	}
	return itemIDs, nil
}

func (c *change) findEntry(ctx context.Context, entryID uuid.UUID) (*api.CountEntry, error) {
	rows, _ := c.tx.Query(ctx, selectEntries+` AND e.id = $3 ORDER BY e.is_line LIMIT 1`, c.document.FacilityID, c.document.ID, entryID)
	entries, err := pgx.CollectRows(rows, pgx.RowToAddrOfStructByName[api.CountEntry])
	if err != nil {
		return nil, fmt.Errorf("read count entry %s: %w", entryID, err)
	}
	if len(entries) == 0 {
		return nil, nil
	}
	return entries[0], nil
}
