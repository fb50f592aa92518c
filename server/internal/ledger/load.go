package ledger

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/internal/database"
)

// entryColumns are the columns of movements m that scanEntries reads.
const entryColumns = `m.ctid, m.balance_id, m.occurred_at, m.posting_order, m.line_index, m.store_id, m.item_id,
	m.kind, m.stated_qty, m.stated_value, m.target_balance_id, m.target_line_index,
	m.qty, m.balance_qty, m.last_cost, m.uses_fallback, m.has_no_cost,
	m.value, m.cost_correction, m.balance_value, m.total_in_qty, m.total_in_value,
	nullif(m.deferred_value, 0), nullif(m.deferred_balance_value, 0)`

const reverseLedgerOrder = `occurred_at DESC, posting_order DESC, line_index DESC`

func scanEntries(rows pgx.Rows, visit func(*entry)) error {
	var e entry
	var deferredValue, deferredBalanceValue decimal.NullDecimal
	result, booked := &e.stored.outcome, &e.stored.booking
	_, err := pgx.ForEachRow(rows, []any{
		&e.rowID, &e.balanceID, &e.OccurredAt, &e.position.postingOrder, &e.position.lineIndex, &e.StoreID, &e.ItemID,
		(*string)(&e.Kind), &e.Qty, &e.Value, &e.targetBalanceID, &e.TargetIndex,
		&result.qty, &result.balance.qty, &result.balance.lastCost, &result.usesFallback, &result.hasNoCost,
		&booked.value, &booked.costCorrection, &booked.balanceValue, &booked.totalInQty, &booked.totalInValue,
		&deferredValue, &deferredBalanceValue,
	}, func() error {
		e.position.unixMicro = e.OccurredAt.UnixMicro()
		result.value = addDeferral(booked.value, deferredValue)
		result.balance.value = addDeferral(booked.balanceValue, deferredBalanceValue)
		visit(new(e))
		return nil
	})
	return err
}

// loadTimelines creates the timelines of starts, or extends them back in time.
func (r *replay) loadTimelines(ctx context.Context, querier database.Querier, facilityID uuid.UUID, starts startTimes[int64]) error {
	var balanceIDs []int64
	var fromTimes []time.Time
	var untilTimes []*time.Time
	for balanceID, from := range starts {
		var until *time.Time
		if t := r.timelines[balanceID]; t != nil && t.isLoaded {
			until = new(t.loadedFrom)
			t.opening = figures{}
		}
		balanceIDs, fromTimes, untilTimes = append(balanceIDs, balanceID), append(fromTimes, from), append(untilTimes, until)
	}

	// The ORDER BY clauses make each lookup a range of the primary key.
	rows, _ := querier.Query(ctx, `
		SELECT `+entryColumns+`
		FROM unnest($2::bigint[], $3::timestamptz[], $4::timestamptz[]) AS u (balance_id, from_time, until_time),
		LATERAL (
			(SELECT ctid, * FROM movements WHERE balance_id = u.balance_id AND occurred_at < u.from_time
				ORDER BY `+reverseLedgerOrder+` LIMIT 1)
			UNION ALL
			(SELECT ctid, * FROM movements WHERE balance_id = u.balance_id
				AND occurred_at >= u.from_time AND occurred_at < coalesce(u.until_time, 'infinity')
				ORDER BY occurred_at, posting_order, line_index OFFSET 0)
		) m WHERE m.facility_id = $1`, facilityID, balanceIDs, fromTimes, untilTimes)
	err := scanEntries(rows, func(e *entry) {
		if e.OccurredAt.Before(starts[e.balanceID]) {
			r.ensureTimeline(e.balanceID, e.Key).opening = e.stored
		} else {
			r.addEntry(e)
		}
	})
	if err != nil {
		return fmt.Errorf("load movements of %d balances: %w", len(starts), err)
	}

	for balanceID, from := range starts {
		t := r.timelines[balanceID]
		if t == nil {
			return fmt.Errorf("balance %d has no movement to replay from %s", balanceID, from)
		}
		t.isLoaded, t.loadedFrom = true, from
		t.linkEntries()
		r.enqueueAffected(t)
	}
	return nil
}

// ListDocumentMovements returns what is posted for documentID, without the fields that only serve reports.
func ListDocumentMovements(ctx context.Context, querier database.Querier, facilityID, documentID uuid.UUID) ([]Movement, error) {
	var movements []Movement
	rows, _ := querier.Query(ctx, `
		SELECT `+entryColumns+` FROM movements m
		WHERE posting_order = (SELECT posting_order FROM ledger_postings WHERE facility_id = $1 AND source_key = $2)
		ORDER BY line_index`, facilityID, documentID.String())
	if err := scanEntries(rows, func(e *entry) { movements = append(movements, e.Movement) }); err != nil {
		return nil, fmt.Errorf("list movements of document %s: %w", documentID, err)
	}
	return movements, nil
}
