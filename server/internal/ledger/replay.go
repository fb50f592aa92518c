package ledger

import (
	"container/heap"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// replay propagates changes, in memory, through the part of a ledger that has been loaded.
// An entry's current outcome follows from its predecessor's, its carried value and its fallback
// price, unless the entry is in queue. So only entries whose inputs changed are valued again.
type replay struct {
	timelines map[int64]*timeline
	prices    priceHistory
	queue     entryQueue
	// carriedChanges are added to the stored value of an inflow, so that outflows
	// that did not change need not be loaded.
	carriedChanges map[position]decimal.Decimal
}

func newReplay() *replay {
	return &replay{timelines: map[int64]*timeline{}, prices: priceHistory{}, carriedChanges: map[position]decimal.Decimal{}}
}

// startTimes maps an id to the time from which its data is needed.
type startTimes[ID comparable] map[ID]time.Time

func (times startTimes[ID]) include(id ID, occurredAt time.Time) {
	if start, exists := times[id]; !exists || occurredAt.Before(start) {
		times[id] = occurredAt
	}
}

// missingData is what must be loaded before a replay is complete.
type missingData struct {
	// timelines are the balances that a changed cost flows into.
	timelines startTimes[int64]
	// prices are the items that need a fallback cost.
	prices startTimes[uuid.UUID]
}

func (missing missingData) isEmpty() bool {
	return len(missing.timelines) == 0 && len(missing.prices) == 0
}

// runQueue values the queued entries, and those that they affect, in ledger order.
// The outcomes are final only if the result is empty.
func (r *replay) runQueue() missingData {
	missing := missingData{timelines: startTimes[int64]{}, prices: startTimes[uuid.UUID]{}}
	var unpriced []*entry
	for len(r.queue) > 0 {
		e := r.queue.dequeue()
		result, isPriced := r.computeOutcome(e)
		if !isPriced {
			missing.prices.include(e.ItemID, e.OccurredAt)
			unpriced = append(unpriced, e)
			continue
		}

		previous := e.current.outcome
		e.current.outcome = result
		if e.next != nil && !result.balance.equal(previous.balance) {
			r.queue.enqueue(e.next)
		}
		if e.TargetIndex != nil && !result.value.Equal(previous.value) {
			r.carryChange(e, previous.value.Sub(result.value), missing.timelines)
		}
	}
	for _, e := range unpriced {
		r.queue.enqueue(e)
	}
	return missing
}

// computeOutcome returns false if e needs a fallback price that is not loaded.
func (r *replay) computeOutcome(e *entry) (result outcome, isPriced bool) {
	carriedValue := e.stored.outcome.value
	if change, exists := r.carriedChanges[e.position]; exists {
		carriedValue = carriedValue.Add(change)
	}
	isPriced = true
	result = applyMovement(*e.balanceBefore, &e.Movement, carriedValue, func() decimal.NullDecimal {
		isPriced = r.prices.covers(e.ItemID, e.OccurredAt)
		return r.prices.findFallback(e.ItemID, e.position)
	})
	return result, isPriced
}

// carryChange adds change to the inflow that outflow targets, and includes its balance in missing if it is not loaded.
func (r *replay) carryChange(outflow *entry, change decimal.Decimal, missing startTimes[int64]) {
	target := outflow.position.withLineIndex(*outflow.TargetIndex)
	r.carriedChanges[target] = r.carriedChanges[target].Add(change)
	t := r.timelines[*outflow.targetBalanceID]
	if t == nil || t.loadedFrom.After(outflow.OccurredAt) {
		missing.include(*outflow.targetBalanceID, outflow.OccurredAt)
	} else if inflow := t.findEntry(target); inflow != nil {
		r.queue.enqueue(inflow)
	}
}

// enqueueAffected queues the entries of t, which has just been loaded, whose inputs may differ from the stored ones.
func (r *replay) enqueueAffected(t *timeline) {
	followsChange := false
	for _, e := range t.entries {
		_, hasCarriedChange := r.carriedChanges[e.position]
		if !e.isRemoved && (e.isNew || followsChange || hasCarriedChange || e.stored.outcome.usesFallback) {
			r.queue.enqueue(e)
		}
		followsChange = e.isNew || e.isRemoved
	}
}

// addEntry attaches e to the timeline of its balance, creating it if necessary.
func (r *replay) addEntry(e *entry) {
	t := r.ensureTimeline(e.balanceID, e.Key)
	e.current = e.stored
	t.entries = append(t.entries, e)
}

func (r *replay) ensureTimeline(balanceID int64, key Key) *timeline {
	if r.timelines[balanceID] == nil {
		r.timelines[balanceID] = &timeline{key: key, balanceID: balanceID}
	}
	return r.timelines[balanceID]
}

// addUnsavedPrices completes the prices of loadedItems with the new receipts.
func (r *replay) addUnsavedPrices(loadedItems startTimes[uuid.UUID]) {
	for _, t := range r.timelines {
		if _, isLoaded := loadedItems[t.key.ItemID]; !isLoaded {
			continue
		}
		for _, e := range t.entries {
			if e.isNew && e.setsPrice() {
				r.prices.add(e.ItemID, e.position, e.Qty, e.Value.Decimal)
			}
		}
	}
}

// entryQueue is a min-heap in ledger order that holds an entry at most once.
type entryQueue []*entry

func (q *entryQueue) enqueue(e *entry) {
	if !e.isQueued {
		e.isQueued = true
		heap.Push(q, e)
	}
}

func (q *entryQueue) dequeue() *entry {
	e := heap.Pop(q).(*entry)
	e.isQueued = false
	return e
}

func (q *entryQueue) Len() int           { return len(*q) }
func (q *entryQueue) Less(i, j int) bool { return compareEntries((*q)[i], (*q)[j]) < 0 }
func (q *entryQueue) Swap(i, j int)      { (*q)[i], (*q)[j] = (*q)[j], (*q)[i] }
func (q *entryQueue) Push(e any)         { *q = append(*q, e.(*entry)) }

func (q *entryQueue) Pop() any {
	last := (*q)[len(*q)-1]
	*q = (*q)[:len(*q)-1]
	return last
}
