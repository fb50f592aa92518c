package ledger

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/shopspring/decimal"

	"zapas/internal/live"
)

// updateChunkSize keeps the rows of one statement in the CPU cache while their columns are encoded.
const updateChunkSize = 256

// saveReplay writes what the replay changed, in one round trip.
func (w *Writer) saveReplay(ctx context.Context, r *replay) error {
	timelines := slices.Collect(maps.Values(r.timelines))
	batch := &pgx.Batch{}
	var inserted, updated []*entry
	for _, t := range timelines {
		t.bookEntries(w.lockedUntil)
		for _, e := range t.entries {
			switch {
			case e.isRemoved:
				// prepareEntries has already deleted the movements of postings.
				if e.Kind == KindRevaluation && !e.isNew {
					batch.Queue(`DELETE FROM movements WHERE facility_id = $1 AND balance_id = $2 AND occurred_at = $3 AND kind = 'revaluation'`,
						w.facilityID, e.balanceID, e.OccurredAt)
				}
			case e.isNew:
				inserted = append(inserted, e)
			case !e.current.equal(e.stored):
				updated = append(updated, e)
			}
		}
	}

	// In physical order each page is visited once.
	slices.SortFunc(updated, func(a, b *entry) int { return cmp.Compare(a.rowID.BlockNumber, b.rowID.BlockNumber) })
	for chunk := range slices.Chunk(updated, updateChunkSize) {
		queueUpdates(batch, chunk)
	}
	w.queueInserts(batch, inserted)
	w.queueBalances(batch, timelines)
	batch.Queue(`
		INSERT INTO ledgers (facility_id, revision) VALUES ($1, 1)
		ON CONFLICT (facility_id) DO UPDATE SET revision = ledgers.revision + 1`, w.facilityID)
	// A cost can flow to another location, so the event goes to the whole facility.
	live.Queue(batch, live.Event{Resource: "stock", FacilityID: w.facilityID})
	if err := w.tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("insert %d and update %d movements: %w", len(inserted), len(updated), err)
	}
	return nil
}

// figureColumns are the derived columns of movements, in the order of getFigureArrays.
const figureColumns = `qty, value, cost_correction, balance_qty, balance_value, total_in_qty, total_in_value,
	last_cost, deferred_value, deferred_balance_value, uses_fallback, has_no_cost`

func getFigureArrays(entries []*entry) []any {
	return []any{
		mapSlice(entries, func(e *entry) decimal.Decimal { return e.current.outcome.qty }),
		mapSlice(entries, func(e *entry) decimal.Decimal { return e.current.booking.value }),
		mapSlice(entries, func(e *entry) decimal.Decimal { return e.current.booking.costCorrection }),
		mapSlice(entries, func(e *entry) decimal.Decimal { return e.current.outcome.balance.qty }),
		mapSlice(entries, func(e *entry) decimal.Decimal { return e.current.booking.balanceValue }),
		mapSlice(entries, func(e *entry) decimal.Decimal { return e.current.booking.totalInQty }),
		mapSlice(entries, func(e *entry) decimal.Decimal { return e.current.booking.totalInValue }),
		mapSlice(entries, func(e *entry) decimal.NullDecimal { return e.current.outcome.balance.lastCost }),
		mapSlice(entries, func(e *entry) decimal.Decimal {
			return computeDeferral(e.current.outcome.value, e.current.booking.value)
		}),
		mapSlice(entries, func(e *entry) decimal.Decimal {
			return computeDeferral(e.current.outcome.balance.value, e.current.booking.balanceValue)
		}),
		mapSlice(entries, func(e *entry) bool { return e.current.outcome.usesFallback }),
		mapSlice(entries, func(e *entry) bool { return e.current.outcome.hasNoCost }),
	}
}

// queueUpdates addresses stored entries by ctid, so it searches no index.
func queueUpdates(batch *pgx.Batch, entries []*entry) {
	// A planner that knew the length of the arrays would prefer to scan the whole table, so a subquery hides it.
	batch.Queue(`
		UPDATE movements m SET (`+figureColumns+`) = (u.qty, u.value, u.cost_correction, u.balance_qty, u.balance_value,
			u.total_in_qty, u.total_in_value, u.last_cost, u.deferred_value, u.deferred_balance_value, u.uses_fallback, u.has_no_cost)
		FROM (
			SELECT unnest((SELECT $1::numeric[])), unnest((SELECT $2::numeric[])), unnest((SELECT $3::numeric[])), unnest((SELECT $4::numeric[])),
				unnest((SELECT $5::numeric[])), unnest((SELECT $6::numeric[])), unnest((SELECT $7::numeric[])), unnest((SELECT $8::numeric[])),
				unnest((SELECT $9::numeric[])), unnest((SELECT $10::numeric[])), unnest((SELECT $11::boolean[])), unnest((SELECT $12::boolean[])),
				unnest((SELECT $13::tid[]))
		) AS u (`+figureColumns+`, row_id)
		WHERE m.ctid = u.row_id`,
		append(getFigureArrays(entries), mapSlice(entries, func(e *entry) pgtype.TID { return e.rowID }))...)
}

// queueInserts writes new entries in ledger order, which keeps the table clustered by time for period scans.
func (w *Writer) queueInserts(batch *pgx.Batch, entries []*entry) {
	if len(entries) == 0 {
		return
	}
	slices.SortFunc(entries, compareEntries)
	batch.Queue(`
		INSERT INTO movements (`+figureColumns+`,
			balance_id, occurred_at, posting_order, line_index, store_id, item_id, document_id, supplier_id, kind, reason,
			purchase_amount, stated_qty, stated_value, target_balance_id, target_line_index, is_estimated, facility_id)
		SELECT *, $29 FROM unnest(
			$1::numeric[], $2::numeric[], $3::numeric[], $4::numeric[], $5::numeric[], $6::numeric[], $7::numeric[],
			$8::numeric[], $9::numeric[], $10::numeric[], $11::boolean[], $12::boolean[],
			$13::bigint[], $14::timestamptz[], $15::bigint[], $16::integer[], $17::uuid[], $18::uuid[], $19::uuid[], $20::uuid[], $21::text[], $22::text[],
			$23::numeric[], $24::numeric[], $25::numeric[], $26::bigint[], $27::integer[], $28::boolean[])`,
		append(getFigureArrays(entries),
			mapSlice(entries, func(e *entry) int64 { return e.balanceID }),
			mapSlice(entries, func(e *entry) time.Time { return e.OccurredAt }),
			mapSlice(entries, func(e *entry) int64 { return e.position.postingOrder }),
			mapSlice(entries, func(e *entry) int { return e.position.lineIndex }),
			mapSlice(entries, func(e *entry) uuid.UUID { return e.StoreID }),
			mapSlice(entries, func(e *entry) uuid.UUID { return e.ItemID }),
			mapSlice(entries, func(e *entry) *uuid.UUID { return e.documentID }),
			mapSlice(entries, func(e *entry) *uuid.UUID { return e.SupplierID }),
			mapSlice(entries, func(e *entry) string { return string(e.Kind) }),
			mapSlice(entries, func(e *entry) *string { return e.Reason }),
			mapSlice(entries, func(e *entry) decimal.NullDecimal { return e.PurchaseAmount }),
			mapSlice(entries, func(e *entry) decimal.Decimal { return e.Qty }),
			mapSlice(entries, func(e *entry) decimal.NullDecimal { return e.Value }),
			mapSlice(entries, func(e *entry) *int64 { return e.targetBalanceID }),
			mapSlice(entries, func(e *entry) *int { return e.TargetIndex }),
			mapSlice(entries, func(e *entry) bool { return e.IsEstimated }),
			w.facilityID,
		)...)
}

func (w *Writer) queueBalances(batch *pgx.Batch, timelines []*timeline) {
	batch.Queue(`
		INSERT INTO balances (facility_id, store_id, item_id, qty, value, last_cost)
		SELECT $1, * FROM unnest($2::uuid[], $3::uuid[], $4::numeric[], $5::numeric[], $6::numeric[])
		ON CONFLICT (store_id, item_id) DO UPDATE SET qty = excluded.qty, value = excluded.value, last_cost = excluded.last_cost`,
		w.facilityID,
		mapSlice(timelines, func(t *timeline) uuid.UUID { return t.key.StoreID }),
		mapSlice(timelines, func(t *timeline) uuid.UUID { return t.key.ItemID }),
		mapSlice(timelines, func(t *timeline) decimal.Decimal { return t.closing.qty }),
		mapSlice(timelines, func(t *timeline) decimal.Decimal { return t.closing.value }),
		mapSlice(timelines, func(t *timeline) decimal.NullDecimal { return t.closing.lastCost }),
	)
}
