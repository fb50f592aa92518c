package ledger

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// prepareEntries deletes the stored movements of postings and returns them as
// removed entries, followed by the new entries. It takes one round trip.
func (w *Writer) prepareEntries(ctx context.Context, postings []Posting) ([]*entry, error) {
	var entries []*entry
	postingOrders := map[string]int64{}
	balanceIDs := map[Key]int64{}
	sourceKeys := mapSlice(postings, Posting.getSourceKey)

	batch := &pgx.Batch{}
	batch.Queue(`
		DELETE FROM movements m
		WHERE posting_order = ANY (ARRAY(SELECT posting_order FROM ledger_postings WHERE facility_id = $1 AND source_key = ANY ($2)))
		RETURNING `+entryColumns, w.facilityID, sourceKeys,
	).Query(func(rows pgx.Rows) error {
		return scanEntries(rows, func(e *entry) {
			e.isRemoved = true
			entries = append(entries, e)
		})
	})
	batch.Queue(`
		INSERT INTO ledger_postings (facility_id, source_key, external_number)
		SELECT $1, * FROM unnest($2::text[], $3::text[])
		ON CONFLICT (facility_id, source_key) DO UPDATE SET external_number = excluded.external_number
		RETURNING source_key, posting_order`,
		w.facilityID, sourceKeys, mapSlice(postings, func(posting Posting) string { return posting.ExternalNumber }),
	).Query(func(rows pgx.Rows) error {
		var sourceKey string
		var postingOrder int64
		_, err := pgx.ForEachRow(rows, []any{&sourceKey, &postingOrder}, func() error {
			postingOrders[sourceKey] = postingOrder
			return nil
		})
		return err
	})
	w.queueBalanceIDs(batch, postings, balanceIDs)
	if err := w.tx.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("prepare %d postings: %w", len(postings), err)
	}

	for _, posting := range postings {
		entries = append(entries, createEntries(posting, postingOrders[posting.getSourceKey()], balanceIDs)...)
	}
	return entries, nil
}

// queueBalanceIDs fills balanceIDs for the keys of postings, creating the missing balances.
func (w *Writer) queueBalanceIDs(batch *pgx.Batch, postings []Posting, balanceIDs map[Key]int64) {
	var storeIDs, itemIDs []uuid.UUID
	for _, posting := range postings {
		for _, movement := range posting.Movements {
			if _, isListed := balanceIDs[movement.Key]; !isListed {
				balanceIDs[movement.Key] = 0
				storeIDs, itemIDs = append(storeIDs, movement.StoreID), append(itemIDs, movement.ItemID)
			}
		}
	}
	batch.Queue(`
		WITH requested AS MATERIALIZED (
			SELECT store_id, item_id,
				(SELECT id FROM balances b WHERE b.store_id = u.store_id AND b.item_id = u.item_id AND b.facility_id = $1) AS id
			FROM unnest($2::uuid[], $3::uuid[]) AS u (store_id, item_id)
		), created AS (
			INSERT INTO balances (facility_id, store_id, item_id)
			SELECT $1, store_id, item_id FROM requested WHERE id IS NULL
			RETURNING store_id, item_id, id
		)
		SELECT * FROM requested WHERE id IS NOT NULL UNION ALL SELECT * FROM created`, w.facilityID, storeIDs, itemIDs,
	).Query(func(rows pgx.Rows) error {
		var key Key
		var balanceID int64
		_, err := pgx.ForEachRow(rows, []any{&key.StoreID, &key.ItemID, &balanceID}, func() error {
			balanceIDs[key] = balanceID
			return nil
		})
		return err
	})
}

func createEntries(posting Posting, postingOrder int64, balanceIDs map[Key]int64) []*entry {
	entries := make([]*entry, len(posting.Movements))
	for index, movement := range posting.Movements {
		// PostgreSQL stores microseconds.
		movement.OccurredAt = movement.OccurredAt.Truncate(time.Microsecond)
		entries[index] = &entry{
			Movement:   movement,
			position:   position{movement.OccurredAt.UnixMicro(), postingOrder, index},
			documentID: posting.DocumentID,
			balanceID:  balanceIDs[movement.Key],
			isNew:      true,
		}
		if movement.TargetIndex != nil {
			entries[index].targetBalanceID = new(balanceIDs[posting.Movements[*movement.TargetIndex].Key])
		}
	}
	return entries
}

// mapSlice returns one column of rows, for an array parameter.
func mapSlice[Row, Value any](rows []Row, getValue func(Row) Value) []Value {
	values := make([]Value, len(rows))
	for index, row := range rows {
		values[index] = getValue(row)
	}
	return values
}
