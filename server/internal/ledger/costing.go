package ledger

import (
	"github.com/shopspring/decimal"

	"zapas/internal/amount"
)

// balance is the state of one Key between two movements.
type balance struct {
	qty   decimal.Decimal
	value decimal.Decimal
	// lastCost is the unit cost after the latest inflow that had a cost.
	lastCost decimal.NullDecimal
}

func (b balance) equal(other balance) bool {
	return b.value.Equal(other.value) && b.qty.Equal(other.qty) &&
		b.lastCost.Valid == other.lastCost.Valid && b.lastCost.Decimal.Equal(other.lastCost.Decimal)
}

// outcome is the effect of one movement, regardless of the lock date.
type outcome struct {
	qty   decimal.Decimal
	value decimal.Decimal
	// balance.value differs from the previous value plus value by the cost correction.
	balance balance
	// usesFallback marks a value that depends on the receipts of the whole facility.
	usesFallback bool
	hasNoCost    bool
}

func (o outcome) equal(other outcome) bool {
	return o.balance.equal(other.balance) && o.qty.Equal(other.qty) && o.value.Equal(other.value) &&
		o.usesFallback == other.usesFallback && o.hasNoCost == other.hasNoCost
}

// fallbackFunc returns the unit cost for a store that has none; it is invalid
// if the facility never received the item.
type fallbackFunc func() decimal.NullDecimal

// applyMovement values movement against the balance before it. carriedValue is
// the cost of the outflows that target movement.
func applyMovement(before balance, movement *Movement, carriedValue decimal.Decimal, findFallback fallbackFunc) outcome {
	switch {
	case movement.Kind.IsAbsolute() && movement.Value.Valid:
		return setBalance(before, movement.Qty, movement.Value.Decimal)
	case movement.Kind.IsAbsolute():
		return moveAtCurrentCost(before, movement.Qty.Sub(before.qty), findFallback)
	case movement.Value.Valid:
		return moveAtStatedValue(before, movement.Qty, movement.Value.Decimal)
	case movement.Kind == KindTransferIn || movement.Kind == KindProductionOutput:
		return receiveDerivedValue(before, movement.Qty, carriedValue)
	default:
		return moveAtCurrentCost(before, movement.Qty, findFallback)
	}
}

func setBalance(before balance, qty, value decimal.Decimal) outcome {
	after := balance{qty: qty, lastCost: before.lastCost}
	if !qty.IsZero() {
		after.value = value
		after.lastCost = decimal.NewNullDecimal(divideCost(value, qty))
	}
	return outcome{qty: qty.Sub(before.qty), value: after.value.Sub(before.value), balance: after}
}

func moveAtStatedValue(before balance, qty, value decimal.Decimal) outcome {
	if qty.IsPositive() {
		return receive(before, qty, value)
	}
	after := setBalance(before, before.qty.Add(qty), before.value.Add(value)).balance
	return outcome{qty: qty, value: value, balance: after}
}

// moveAtCurrentCost values an issue (negative qty) or a surplus (positive qty).
func moveAtCurrentCost(before balance, qty decimal.Decimal, findFallback fallbackFunc) outcome {
	if qty.IsZero() {
		return outcome{balance: before}
	}

	// Stock on hand leaves pro rata. Only unpricedQty needs a unit cost.
	value, unpricedQty := decimal.Zero, qty
	if qty.IsNegative() && before.qty.IsPositive() {
		takenQty := decimal.Max(qty, before.qty.Neg())
		value, unpricedQty = prorate(before.value, takenQty, before.qty), qty.Sub(takenQty)
	}
	cost := before.lastCost
	usesFallback := !cost.Valid && !unpricedQty.IsZero()
	if usesFallback {
		cost = findFallback()
	}
	if !unpricedQty.IsZero() {
		value = value.Add(amount.RoundMoney(unpricedQty.Mul(cost.Decimal)))
	}

	result := outcome{qty: qty, value: value, balance: balance{before.qty.Add(qty), before.value.Add(value), before.lastCost}}
	if qty.IsPositive() {
		result = receiveDerivedValue(before, qty, value)
	}
	result.usesFallback = usesFallback
	result.hasNoCost = !cost.Valid
	return result
}

// receiveDerivedValue is receive for a value that the ledger computed. Unlike a
// free delivery, a zero value here does not give the store a cost.
func receiveDerivedValue(before balance, qty, value decimal.Decimal) outcome {
	result := receive(before, qty, value)
	if value.IsZero() && !before.lastCost.Valid {
		result.balance.lastCost = before.lastCost
		result.hasNoCost = true
	}
	return result
}

// receive adds a positive qty. Into negative stock it revalues the quantity that
// it covers: a positive remainder has the incoming price, a negative one keeps its own.
func receive(before balance, qty, value decimal.Decimal) outcome {
	after := balance{qty: before.qty.Add(qty)}
	switch {
	case !before.qty.IsNegative():
		after.value = before.value.Add(value)
		after.lastCost = decimal.NewNullDecimal(divideCost(after.value, after.qty))
	case after.qty.IsNegative():
		after.value = prorate(before.value, after.qty, before.qty)
		after.lastCost = decimal.NewNullDecimal(divideCost(value, qty))
	default:
		after.value = prorate(value, after.qty, qty)
		after.lastCost = decimal.NewNullDecimal(divideCost(value, qty))
	}
	return outcome{qty: qty, value: value, balance: after}
}

func prorate(value, partQty, totalQty decimal.Decimal) decimal.Decimal {
	return value.Mul(partQty).DivRound(totalQty, amount.MoneyPlaces)
}

func divideCost(value, qty decimal.Decimal) decimal.Decimal {
	return value.DivRound(qty, amount.PricePlaces)
}
