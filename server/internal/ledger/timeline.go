package ledger

import (
	"slices"
	"time"

	"github.com/shopspring/decimal"
)

// timeline is the history of one balance from loadedFrom on.
type timeline struct {
	key        Key
	balanceID  int64
	isLoaded   bool
	loadedFrom time.Time
	// opening belongs to the last movement before loadedFrom.
	opening figures
	// entries are in ledger order and include removed movements.
	entries []*entry
	// closing is the balance after the entries replayed so far.
	closing balance
}

func compareEntries(a, b *entry) int {
	return a.position.compare(b.position)
}

// book sets the booking of every entry from its outcome. Entries before
// lockedUntil keep theirs, and a revaluation at lockedUntil takes the difference.
func (t *timeline) book(lockedUntil time.Time) {
	if !lockedUntil.IsZero() && !t.loadedFrom.After(lockedUntil) {
		t.ensureRevaluation(lockedUntil)
	}
	previous := t.opening
	for _, e := range t.entries {
		switch {
		case e.isRemoved:
			continue
		case e.OccurredAt.Before(lockedUntil):
			e.current.booking = e.stored.booking
		case e.Kind == KindRevaluation:
			e.current.outcome = outcome{balance: previous.outcome.balance}
			e.current.booking = bookOutcome(previous.booking, e.current.outcome)
			e.isRemoved = e.current.booking.costCorrection.IsZero()
		default:
			e.current.booking = bookOutcome(previous.booking, e.current.outcome)
		}
		previous = e.current
	}
}

func (t *timeline) ensureRevaluation(occurredAt time.Time) {
	// Posting order 0 puts it before every other movement at occurredAt.
	revaluation := &entry{
		Movement:  Movement{Key: t.key, Kind: KindRevaluation, OccurredAt: occurredAt},
		position:  position{unixMicro: occurredAt.UnixMicro()},
		balanceID: t.balanceID,
		isNew:     true,
	}
	if index, exists := slices.BinarySearchFunc(t.entries, revaluation, compareEntries); !exists {
		t.entries = slices.Insert(t.entries, index, revaluation)
	}
}

// Deficit is a negative balance that an operation creates or deepens.
type Deficit struct {
	Key
	// Qty is the largest shortfall, as a positive number.
	Qty decimal.Decimal
	// OccurredAt is when the shortfall first appears.
	OccurredAt time.Time
}

// findDeficit compares the replayed quantities with the stored ones after each posting.
func (t *timeline) findDeficit() (Deficit, bool) {
	deficit := Deficit{Key: t.key}
	storedQty := t.opening.outcome.balance.qty
	currentQty := storedQty
	for index, e := range t.entries {
		if !e.isNew {
			storedQty = e.stored.outcome.balance.qty
		}
		if !e.isRemoved {
			currentQty = e.current.outcome.balance.qty
		}
		postingContinues := index+1 < len(t.entries) &&
			t.entries[index+1].position.withLineIndex(0) == e.position.withLineIndex(0)
		if postingContinues || !currentQty.IsNegative() || !currentQty.LessThan(storedQty) {
			continue
		}
		if deficit.Qty.IsZero() {
			deficit.OccurredAt = e.OccurredAt
		}
		deficit.Qty = decimal.Max(deficit.Qty, currentQty.Neg())
	}
	return deficit, deficit.Qty.IsPositive()
}
