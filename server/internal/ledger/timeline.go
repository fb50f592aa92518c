package ledger

import (
	"slices"
	"time"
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
	// closing is the balance after all entries; bookEntries sets it.
	closing balance
}

func compareEntries(a, b *entry) int {
	return a.position.compare(b.position)
}

// linkEntries sorts the entries and connects each to its neighbours.
func (t *timeline) linkEntries() {
	slices.SortFunc(t.entries, compareEntries)
	var previous *entry
	for _, e := range t.entries {
		if e.isRemoved {
			continue
		}
		e.balanceBefore = &t.opening.outcome.balance
		if previous != nil {
			previous.next, e.balanceBefore = e, &previous.current.outcome.balance
		}
		previous = e
	}
}

// findEntry returns the entry at target that is not removed, or nil.
func (t *timeline) findEntry(target position) *entry {
	index, _ := slices.BinarySearchFunc(t.entries, target, func(e *entry, target position) int { return e.position.compare(target) })
	// A repost has a removed and a new entry at one position.
	for ; index < len(t.entries) && t.entries[index].position == target; index++ {
		if !t.entries[index].isRemoved {
			return t.entries[index]
		}
	}
	return nil
}

// bookEntries sets the booking of every entry from its outcome. Entries before
// lockedUntil keep theirs, and a revaluation at lockedUntil takes the difference.
func (t *timeline) bookEntries(lockedUntil time.Time) {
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
	t.closing = previous.outcome.balance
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
