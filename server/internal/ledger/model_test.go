package ledger_test

import (
	"fmt"
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"zapas/internal/ledger"
)

// The model replays whole postings from nothing, with no code of the ledger.

type modelBalance struct {
	qty, value decimal.Decimal
	cost       *decimal.Decimal
}

type modelMovement struct {
	ledger.Movement
	postingIndex, lineIndex int
}

// sortModelMovements takes postings in the order of their first posting.
func sortModelMovements(postings []ledger.Posting) []modelMovement {
	var movements []modelMovement
	for postingIndex, posting := range postings {
		for lineIndex, movement := range posting.Movements {
			movements = append(movements, modelMovement{movement, postingIndex, lineIndex})
		}
	}
	slices.SortStableFunc(movements, func(a, b modelMovement) int { return a.OccurredAt.Compare(b.OccurredAt) })
	return movements
}

func findModelPrice(movements []modelMovement, index int) decimal.Decimal {
	earlier := slices.Clone(movements[:index])
	slices.Reverse(earlier)
	for _, other := range append(earlier, movements[index:]...) {
		if other.Kind == ledger.KindReceipt && other.ItemID == movements[index].ItemID {
			return other.Value.Decimal.DivRound(other.Qty, 4)
		}
	}
	return decimal.Zero
}

func (b *modelBalance) receiveStock(qty, value decimal.Decimal, isPurchase bool) {
	total := b.qty.Add(qty)
	cost := value.DivRound(qty, 4)
	switch {
	case b.qty.Sign() >= 0:
		b.value = b.value.Add(value)
		cost = b.value.DivRound(total, 4)
	case total.Sign() >= 0:
		b.value = value.Mul(total).DivRound(qty, 2)
	default:
		b.value = b.value.Mul(total).DivRound(b.qty, 2)
	}
	b.qty = total
	if isPurchase || b.cost != nil || !value.IsZero() {
		b.cost = &cost
	}
}

func (b *modelBalance) issueStock(qty, cost decimal.Decimal) decimal.Decimal {
	var value decimal.Decimal
	switch {
	case qty.LessThanOrEqual(b.qty):
		value = b.value.Mul(qty).DivRound(b.qty, 2)
	case b.qty.IsPositive():
		value = b.value.Add(qty.Sub(b.qty).Mul(cost).Round(2))
	default:
		value = qty.Mul(cost).Round(2)
	}
	b.qty, b.value = b.qty.Sub(qty), b.value.Sub(value)
	return value
}

// replayModel returns the non-zero balances at the instant at, as describeBalances does.
func replayModel(postings []ledger.Posting, at time.Time) map[ledger.Key]string {
	movements := sortModelMovements(postings)
	balances := map[ledger.Key]modelBalance{}
	carried := map[[2]int]decimal.Decimal{}
	for index, m := range movements {
		if m.OccurredAt.After(at) {
			break
		}
		b := balances[m.Key]
		cost := findModelPrice(movements, index)
		if b.cost != nil {
			cost = *b.cost
		}
		switch {
		case m.Kind == ledger.KindSnapshot:
			b = modelBalance{m.Qty, m.Value.Decimal, new(m.Value.Decimal.DivRound(m.Qty, 4))}
		case m.Kind == ledger.KindReceipt:
			b.receiveStock(m.Qty, m.Value.Decimal, true)
		case m.Kind == ledger.KindCount && m.Qty.GreaterThan(b.qty):
			b.receiveStock(m.Qty.Sub(b.qty), m.Qty.Sub(b.qty).Mul(cost).Round(2), false)
		case m.Kind == ledger.KindCount && m.Qty.LessThan(b.qty):
			b.issueStock(b.qty.Sub(m.Qty), cost)
		case m.Kind == ledger.KindCount:
		case m.Qty.IsPositive():
			b.receiveStock(m.Qty, carried[[2]int{m.postingIndex, m.lineIndex}], false)
		case m.TargetIndex != nil:
			target := [2]int{m.postingIndex, *m.TargetIndex}
			carried[target] = carried[target].Add(b.issueStock(m.Qty.Neg(), cost))
		default:
			b.issueStock(m.Qty.Neg(), cost)
		}
		balances[m.Key] = b
	}

	descriptions := map[ledger.Key]string{}
	for key, b := range balances {
		if !b.qty.IsZero() {
			descriptions[key] = fmt.Sprintf("%s worth %s", b.qty, b.value)
		}
	}
	return descriptions
}

// findModelDeficits compares the quantities of two versions of the same
// postings after each posting, and returns the largest new or deeper shortfalls.
func findModelDeficits(before, after []ledger.Posting) map[ledger.Key]string {
	type step struct {
		modelMovement
		version int
	}
	var steps []step
	for postingIndex := range after {
		for version, postings := range [][]ledger.Posting{before, after} {
			for _, movement := range postings[postingIndex].Movements {
				steps = append(steps, step{modelMovement{Movement: movement, postingIndex: postingIndex}, version})
			}
		}
	}
	slices.SortStableFunc(steps, func(a, b step) int { return a.OccurredAt.Compare(b.OccurredAt) })

	quantities := [2]map[ledger.Key]decimal.Decimal{{}, {}}
	largest := map[ledger.Key]decimal.Decimal{}
	deficits := map[ledger.Key]string{}
	for index, s := range steps {
		if s.Kind == ledger.KindCount || s.Kind == ledger.KindSnapshot {
			quantities[s.version][s.Key] = s.Qty
		} else {
			quantities[s.version][s.Key] = quantities[s.version][s.Key].Add(s.Qty)
		}
		if index+1 < len(steps) && steps[index+1].postingIndex == s.postingIndex && steps[index+1].OccurredAt.Equal(s.OccurredAt) {
			continue
		}
		for key, qty := range quantities[1] {
			if qty.LessThan(quantities[0][key]) && qty.Neg().GreaterThan(largest[key]) {
				largest[key], deficits[key] = qty.Neg(), qty.Neg().String()
			}
		}
	}
	return deficits
}
