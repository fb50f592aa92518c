package ledger

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// replay recomputes, in memory, the part of a ledger that has been loaded.
type replay struct {
	timelines map[int64]*timeline
	prices    priceHistory
}

func newReplay() *replay {
	return &replay{timelines: map[int64]*timeline{}, prices: priceHistory{}}
}

// startTimes maps a balance id to the time from which it must be replayed.
type startTimes map[int64]time.Time

func (times startTimes) include(balanceID int64, occurredAt time.Time) {
	if start, exists := times[balanceID]; !exists || occurredAt.Before(start) {
		times[balanceID] = occurredAt
	}
}

// missingData is what must be loaded before a run is complete.
type missingData struct {
	// timelines are the balances that a changed cost flows into.
	timelines startTimes
	// priceItemIDs are the items that need a fallback cost.
	priceItemIDs map[uuid.UUID]bool
}

func (missing missingData) isEmpty() bool {
	return len(missing.timelines) == 0 && len(missing.priceItemIDs) == 0
}

// run sets the outcome of every entry. The outcomes are final only if the result is empty.
func (r *replay) run() missingData {
	missing := missingData{timelines: startTimes{}, priceItemIDs: map[uuid.UUID]bool{}}
	// An inflow gets its stored value plus the changes of its outflows, so
	// outflows that did not change need not be loaded.
	carriedChanges := map[position]decimal.Decimal{}

	for _, e := range r.rewind() {
		t := r.timelines[e.balanceID]
		carriedValue := e.stored.outcome.value
		if change, exists := carriedChanges[e.position]; exists {
			carriedValue = carriedValue.Add(change)
		}
		e.current.outcome = applyMovement(t.closing, &e.Movement, carriedValue, func() decimal.NullDecimal {
			if _, isLoaded := r.prices[e.ItemID]; !isLoaded {
				missing.priceItemIDs[e.ItemID] = true
			}
			return r.prices.findFallback(e.ItemID, e.position)
		})
		t.closing = e.current.outcome.balance

		if e.TargetIndex == nil || e.current.outcome.value.Equal(e.stored.outcome.value) {
			continue
		}
		target := e.position.withLineIndex(*e.TargetIndex)
		carriedChanges[target] = carriedChanges[target].Add(e.stored.outcome.value).Sub(e.current.outcome.value)
		if loaded := r.timelines[*e.targetBalanceID]; loaded == nil || loaded.loadedFrom.After(e.OccurredAt) {
			missing.timelines.include(*e.targetBalanceID, e.OccurredAt)
		}
	}
	return missing
}

// rewind resets every timeline to its opening balance and returns the entries
// to replay, in ledger order.
func (r *replay) rewind() []*entry {
	var entries []*entry
	for _, t := range r.timelines {
		t.closing = t.opening.outcome.balance
		slices.SortFunc(t.entries, compareEntries)
		for _, e := range t.entries {
			if !e.isRemoved {
				entries = append(entries, e)
			}
		}
	}
	slices.SortFunc(entries, compareEntries)
	return entries
}

// addEntry attaches e to the timeline of its balance, creating it if necessary.
func (r *replay) addEntry(e *entry) {
	t := r.ensureTimeline(e.balanceID, e.Key)
	t.entries = append(t.entries, e)
}

func (r *replay) ensureTimeline(balanceID int64, key Key) *timeline {
	if r.timelines[balanceID] == nil {
		r.timelines[balanceID] = &timeline{key: key, balanceID: balanceID}
	}
	return r.timelines[balanceID]
}

// addUnsavedPrices completes the loaded prices of itemIDs with the new receipts.
func (r *replay) addUnsavedPrices(itemIDs map[uuid.UUID]bool) {
	for _, t := range r.timelines {
		for _, e := range t.entries {
			if e.isNew && e.setsPrice() && itemIDs[e.ItemID] {
				r.prices.add(e.ItemID, e.position, e.Qty, e.Value.Decimal)
			}
		}
	}
}
