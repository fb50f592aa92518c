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

// Verify replays the facility's movements from their stated figures and returns
// one message per balance that differs from what is stored. querier must read
// one snapshot if the ledger can change meanwhile.
func Verify(ctx context.Context, querier database.Querier, facilityID uuid.UUID) ([]string, error) {
	v, err := newVerifier(ctx, querier, facilityID)
	if err != nil {
		return nil, err
	}
	rows, _ := querier.Query(ctx, `SELECT `+entryColumns+` FROM movements m WHERE facility_id = $1
		ORDER BY occurred_at, posting_order, line_index`, facilityID)
	if err := scanEntries(rows, v.checkEntry); err != nil {
		return nil, fmt.Errorf("replay movements of facility %s: %w", facilityID, err)
	}

	var key Key
	var stored balance
	rows, _ = querier.Query(ctx, `SELECT store_id, item_id, qty, value, last_cost FROM balances WHERE facility_id = $1`, facilityID)
	_, err = pgx.ForEachRow(rows, []any{&key.StoreID, &key.ItemID, &stored.qty, &stored.value, &stored.lastCost}, func() error {
		v.checkBalance(key, stored)
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("read balances of facility %s: %w", facilityID, err)
	}
	return v.messages, nil
}

// verifier holds one state per balance, so its memory does not grow with the movements.
type verifier struct {
	prices        priceHistory
	latest        map[Key]figures
	carriedValues map[position]decimal.Decimal
	hasFailed     map[Key]bool
	messages      []string
}

func newVerifier(ctx context.Context, querier database.Querier, facilityID uuid.UUID) (*verifier, error) {
	var itemIDs []uuid.UUID
	err := querier.QueryRow(ctx, `SELECT ARRAY(SELECT DISTINCT item_id FROM balances WHERE facility_id = $1)`, facilityID).Scan(&itemIDs)
	if err != nil {
		return nil, fmt.Errorf("list items of facility %s: %w", facilityID, err)
	}
	v := &verifier{
		prices: priceHistory{}, latest: map[Key]figures{},
		carriedValues: map[position]decimal.Decimal{}, hasFailed: map[Key]bool{},
	}
	starts := startTimes[uuid.UUID]{}
	for _, itemID := range itemIDs {
		starts.include(itemID, time.Time{})
	}
	return v, v.prices.load(ctx, querier, facilityID, starts)
}

func (v *verifier) checkEntry(e *entry) {
	previous := v.latest[e.Key]
	expected := applyMovement(previous.outcome.balance, &e.Movement, v.carriedValues[e.position], func() decimal.NullDecimal {
		return v.prices.findFallback(e.ItemID, e.position)
	})
	delete(v.carriedValues, e.position)
	if e.TargetIndex != nil {
		target := e.position.withLineIndex(*e.TargetIndex)
		v.carriedValues[target] = v.carriedValues[target].Sub(expected.value)
	}
	v.latest[e.Key] = figures{outcome: expected, booking: e.stored.booking}

	actual, booked := e.stored.outcome, e.stored.booking
	if !actual.equal(expected) {
		v.reportDifference(e.Key, "movement at %s has qty %s, value %s and balance %s worth %s; a replay gives %s, %s and %s worth %s",
			e.OccurredAt.Format(time.RFC3339), actual.qty, actual.value, actual.balance.qty, actual.balance.value,
			expected.qty, expected.value, expected.balance.qty, expected.balance.value)
	}
	// A locked booking may differ from the outcome, but must continue the previous booking.
	if !booked.equal(bookOutcome(previous.booking, outcome{qty: actual.qty, value: booked.value, balance: balance{value: booked.balanceValue}})) {
		v.reportDifference(e.Key, "running totals at %s do not continue the previous movement", e.OccurredAt.Format(time.RFC3339))
	}
}

func (v *verifier) checkBalance(key Key, stored balance) {
	latest := v.latest[key]
	expected := latest.outcome.balance
	if !stored.equal(expected) || !latest.booking.balanceValue.Equal(stored.value) {
		v.reportDifference(key, "balance is %s worth %s; a replay gives %s worth %s, and the movements sum to %s",
			stored.qty, stored.value, expected.qty, expected.value, latest.booking.balanceValue)
	}
}

// reportDifference keeps only the first difference of key, since the later ones follow from it.
func (v *verifier) reportDifference(key Key, format string, arguments ...any) {
	if !v.hasFailed[key] {
		v.hasFailed[key] = true
		v.messages = append(v.messages, fmt.Sprintf("store %s, item %s: ", key.StoreID, key.ItemID)+fmt.Sprintf(format, arguments...))
	}
}
