package ledger

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/internal/live"
)

// save writes what the replay changed, in one round trip.
func (w *Writer) save(ctx context.Context, r *replay) error {
	timelines := slices.Collect(maps.Values(r.timelines))
	batch := &pgx.Batch{}
	var changed []*entry
	for _, t := range timelines {
		t.book(w.lockedUntil)
		for _, e := range t.entries {
			switch {
			case e.isRemoved:
				// prepareEntries has already deleted the movements of postings.
				if e.Kind == KindRevaluation && !e.isNew {
					batch.Queue(`DELETE FROM movements WHERE facility_id = $1 AND balance_id = $2 AND occurred_at = $3 AND kind = 'revaluation'`,
						w.facilityID, e.balanceID, e.OccurredAt)
				}
			case e.isNew || !e.current.equal(e.stored):
				changed = append(changed, e)
			}
		}
	}
	// Inserting in ledger order keeps the table clustered by time for period scans.
	slices.SortFunc(changed, compareEntries)

	w.queueMovements(batch, changed)
	w.queueBalances(batch, timelines)
	batch.Queue(`
		INSERT INTO ledgers (facility_id, revision) VALUES ($1, 1)
		ON CONFLICT (facility_id) DO UPDATE SET revision = ledgers.revision + 1`, w.facilityID)
	// A cost can flow to another location, so the event goes to the whole facility.
	live.Queue(batch, live.Event{Resource: "stock", FacilityID: w.facilityID})
	if err := w.tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("save %d movements: %w", len(changed), err)
	}
	return nil
}

// queueMovements inserts the new entries and updates the figures of the others.
// Unlike an UPDATE joined to arrays, an upsert has one plan whatever the table's statistics.
func (w *Writer) queueMovements(batch *pgx.Batch, entries []*entry) {
	batch.Queue(`
		INSERT INTO movements (facility_id, balance_id, occurred_at, posting_order, line_index,
			store_id, item_id, document_id, supplier_id, kind, reason, purchase_amount,
			stated_qty, stated_value, target_balance_id, target_line_index, is_estimated,
			qty, value, cost_correction, balance_qty, balance_value, total_in_qty,
			total_in_value, last_cost, deferred_value, deferred_balance_value, uses_fallback, has_no_cost)
		SELECT $1, * FROM unnest($2::bigint[], $3::timestamptz[], $4::bigint[], $5::integer[],
			$6::uuid[], $7::uuid[], $8::uuid[], $9::uuid[], $10::text[], $11::text[], $12::numeric[],
			$13::numeric[], $14::numeric[], $15::bigint[], $16::integer[], $17::boolean[],
			$18::numeric[], $19::numeric[], $20::numeric[], $21::numeric[], $22::numeric[], $23::numeric[],
			$24::numeric[], $25::numeric[], $26::numeric[], $27::numeric[], $28::boolean[], $29::boolean[])
		ON CONFLICT (balance_id, occurred_at, posting_order, line_index) DO UPDATE SET
			qty = excluded.qty, value = excluded.value, cost_correction = excluded.cost_correction,
			balance_qty = excluded.balance_qty, balance_value = excluded.balance_value,
			total_in_qty = excluded.total_in_qty, total_in_value = excluded.total_in_value, last_cost = excluded.last_cost,
			deferred_value = excluded.deferred_value, deferred_balance_value = excluded.deferred_balance_value,
			uses_fallback = excluded.uses_fallback, has_no_cost = excluded.has_no_cost`,
		w.facilityID,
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

		mapSlice(entries, func(e *entry) decimal.Decimal { return e.current.outcome.qty }),
		mapSlice(entries, func(e *entry) decimal.Decimal { return e.current.booking.value }),
		mapSlice(entries, func(e *entry) decimal.Decimal { return e.current.booking.costCorrection }),
		mapSlice(entries, func(e *entry) decimal.Decimal { return e.current.outcome.balance.qty }),
		mapSlice(entries, func(e *entry) decimal.Decimal { return e.current.booking.balanceValue }),
		mapSlice(entries, func(e *entry) decimal.Decimal { return e.current.booking.totalInQty }),
		mapSlice(entries, func(e *entry) decimal.Decimal { return e.current.booking.totalInValue }),
		mapSlice(entries, func(e *entry) decimal.NullDecimal { return e.current.outcome.balance.lastCost }),
		mapSlice(entries, func(e *entry) decimal.Decimal { return e.current.outcome.value.Sub(e.current.booking.value) }),
		mapSlice(entries, func(e *entry) decimal.Decimal {
			return e.current.outcome.balance.value.Sub(e.current.booking.balanceValue)
		}),
		mapSlice(entries, func(e *entry) bool { return e.current.outcome.usesFallback }),
		mapSlice(entries, func(e *entry) bool { return e.current.outcome.hasNoCost }),
	)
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
