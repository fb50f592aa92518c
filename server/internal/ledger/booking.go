package ledger

import "github.com/shopspring/decimal"

// booking holds the money that reports show for a movement. It follows the
// outcome until the movement is locked, and never changes afterwards.
type booking struct {
	value          decimal.Decimal
	costCorrection decimal.Decimal
	balanceValue   decimal.Decimal
	// totalInQty and totalInValue sum all inflows of the Key up to this movement.
	totalInQty   decimal.Decimal
	totalInValue decimal.Decimal
}

func (b booking) equal(other booking) bool {
	return b.value.Equal(other.value) && b.costCorrection.Equal(other.costCorrection) &&
		b.balanceValue.Equal(other.balanceValue) &&
		b.totalInQty.Equal(other.totalInQty) && b.totalInValue.Equal(other.totalInValue)
}

// bookOutcome continues previous with result. Whatever the movement's own value
// does not explain is its cost correction, including a difference that a locked
// previous could not take.
func bookOutcome(previous booking, result outcome) booking {
	next := booking{
		value:          result.value,
		costCorrection: result.balance.value.Sub(previous.balanceValue).Sub(result.value),
		balanceValue:   result.balance.value,
		totalInQty:     previous.totalInQty,
		totalInValue:   previous.totalInValue,
	}
	if result.qty.IsPositive() {
		next.totalInQty = next.totalInQty.Add(result.qty)
		next.totalInValue = next.totalInValue.Add(result.value)
	}
	return next
}

// computeDeferral returns what a replay adds to a booked figure, which is zero unless the movement is locked.
func computeDeferral(replayed, booked decimal.Decimal) decimal.Decimal {
	if replayed.Equal(booked) {
		return decimal.Zero
	}
	return replayed.Sub(booked)
}

// addDeferral is the inverse of computeDeferral.
func addDeferral(booked decimal.Decimal, deferral decimal.NullDecimal) decimal.Decimal {
	if !deferral.Valid {
		return booked
	}
	return booked.Add(deferral.Decimal)
}
