package ledger

import (
	"cmp"
	"slices"
	"time"

	"github.com/shopspring/decimal"
)

// Deficit is a negative balance that an operation creates or deepens.
type Deficit struct {
	Key
	// Qty is the largest shortfall, as a positive number.
	Qty decimal.Decimal
	// OccurredAt is when the shortfall first appears.
	OccurredAt time.Time
}

// findDeficits returns the earliest deficit first.
func (r *replay) findDeficits() []Deficit {
	var deficits []Deficit
	for _, t := range r.timelines {
		if deficit, exists := t.findDeficit(); exists {
			deficits = append(deficits, deficit)
		}
	}
	slices.SortFunc(deficits, func(a, b Deficit) int {
		return cmp.Or(a.OccurredAt.Compare(b.OccurredAt), b.Qty.Cmp(a.Qty))
	})
	return deficits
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
