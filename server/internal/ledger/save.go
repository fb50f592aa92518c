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
	var inserted, updated, deleted []*entry
	for _, t := range timelines {
		t.book(w.lockedUntil)
		for _, e := range t.entries {
			switch {
			case e.isRemoved:
				// prepareEntries has deleted the movements of postings.
				if e.Kind == KindRevaluation && !e.isNew {
					deleted = append(deleted, e)
				}
			case e.isNew:
				inserted = append(inserted, e)
			case !e.current.equal(e.stored):
				updated = append(updated, e)
			}
		}
	}
	// Inserting in ledger order keeps the table clustered by time for period scans.
	slices.SortFunc(inserted, compareEntries)

	batch := &pgx.Batch{}
	if len(deleted) > 0 {
		w.queueDelete(batch, deleted)
	}
	if len(updated) > 0 {
		w.queueUpdate(batch, updated)
	}
	if len(inserted) > 0 {
		w.queueInsert(batch, inserted)
	}
	w.queueBalances(batch, timelines)
	batch.Queue(`
		INSERT INTO ledgers (facility_id, revision) VALUES ($1, 1)
		ON CONFLICT (facility_id) DO UPDATE SET revision = ledgers.revision + 1`, w.facilityID)
	// A cost can flow to another location, so the event goes to the whole facility.
	live.Queue(batch, live.Event{Resource: "stock", FacilityID: w.facilityID})
	if err := w.tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("save %d new and %d changed movements: %w", len(inserted), len(updated), err)
	}
	return nil
}

// figureArrays are the parameters $2 to $17, in the order of keyColumns and figureColumns.
const (
	figureArrays = `$2::bigint[], $3::timestamptz[], $4::bigint[], $5::integer[],
		$6::numeric[], $7::numeric[], $8::numeric[], $9::numeric[], $10::numeric[], $11::numeric[],
		$12::numeric[], $13::numeric[], $14::numeric[], $15::numeric[], $16::boolean[], $17::boolean[]`
	keyColumns    = `balance_id, occurred_at, posting_order, line_index`
	figureColumns = `qty, value, cost_correction, balance_qty, balance_value, total_in_qty,
		total_in_value, last_cost, deferred_value, deferred_balance_value, uses_fallback, has_no_cost`
)

func (w *Writer) getKeyArguments(entries []*entry) []any {
	return []any{
		w.facilityID,
		mapSlice(entries, func(e *entry) int64 { return e.balanceID }),
		mapSlice(entries, func(e *entry) time.Time { return e.OccurredAt }),
		mapSlice(entries, func(e *entry) int64 { return e.position.postingOrder }),
		mapSlice(entries, func(e *entry) int { return e.position.lineIndex }),
	}
}

func (w *Writer) getFigureArguments(entries []*entry) []any {
	return append(w.getKeyArguments(entries),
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

func (w *Writer) queueInsert(batch *pgx.Batch, entries []*entry) {
	batch.Queue(`
		INSERT INTO movements (facility_id, `+keyColumns+`, `+figureColumns+`,
			store_id, item_id, document_id, supplier_id, kind, reason, purchase_amount,
			stated_qty, stated_value, target_balance_id, target_line_index, is_estimated)
		SELECT $1, * FROM unnest(`+figureArrays+`,
			$18::uuid[], $19::uuid[], $20::uuid[], $21::uuid[], $22::text[], $23::text[], $24::numeric[],
			$25::numeric[], $26::numeric[], $27::bigint[], $28::integer[], $29::boolean[])`,
		append(w.getFigureArguments(entries),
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
		)...)
}

// matchesKey joins movements m to the rows u by primary key. Comparing
// facility_id through IS NOT DISTINCT FROM keeps the planner off movements_period.
const matchesKey = `(m.balance_id, m.occurred_at, m.posting_order, m.line_index)
	= (u.balance_id, u.occurred_at, u.posting_order, u.line_index) AND m.facility_id IS NOT DISTINCT FROM $1`

func (w *Writer) queueUpdate(batch *pgx.Batch, entries []*entry) {
	batch.Queue(`
		UPDATE movements m SET (`+figureColumns+`) = (
			u.qty, u.value, u.cost_correction, u.balance_qty, u.balance_value, u.total_in_qty,
			u.total_in_value, u.last_cost, u.deferred_value, u.deferred_balance_value, u.uses_fallback, u.has_no_cost)
		FROM unnest(`+figureArrays+`) AS u (`+keyColumns+`, `+figureColumns+`)
		WHERE `+matchesKey, w.getFigureArguments(entries)...)
}

func (w *Writer) queueDelete(batch *pgx.Batch, entries []*entry) {
	batch.Queue(`
		DELETE FROM movements m
		USING unnest($2::bigint[], $3::timestamptz[], $4::bigint[], $5::integer[]) AS u (`+keyColumns+`)
		WHERE `+matchesKey, w.getKeyArguments(entries)...)
}

func (w *Writer) queueBalances(batch *pgx.Batch, timelines []*timeline) {
	batch.Queue(`
		UPDATE balances b SET qty = u.qty, value = u.value, last_cost = u.last_cost
		FROM unnest($2::bigint[], $3::numeric[], $4::numeric[], $5::numeric[]) AS u (id, qty, value, last_cost)
		WHERE b.id = u.id AND b.id = ANY ($2) AND b.facility_id IS NOT DISTINCT FROM $1`,
		w.facilityID,
		mapSlice(timelines, func(t *timeline) int64 { return t.balanceID }),
		mapSlice(timelines, func(t *timeline) decimal.Decimal { return t.closing.qty }),
		mapSlice(timelines, func(t *timeline) decimal.Decimal { return t.closing.value }),
		mapSlice(timelines, func(t *timeline) decimal.NullDecimal { return t.closing.lastCost }),
	)
}
