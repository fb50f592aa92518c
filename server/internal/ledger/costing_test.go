package ledger

import (
	"fmt"
	"testing"

	"github.com/shopspring/decimal"
)

func TestCostingRules(t *testing.T) {
	move := func(kind Kind, qty, value string) Movement {
		movement := Movement{Kind: kind, Qty: decimal.RequireFromString(qty)}
		if value != "" {
			movement.Value = decimal.NewNullDecimal(decimal.RequireFromString(value))
		}
		return movement
	}
	receipt := func(qty, value string) Movement { return move(KindReceipt, qty, value) }
	issue := func(qty string) Movement { return move(KindConsumption, "-"+qty, "") }
	count := func(qty string) Movement { return move(KindCount, qty, "") }

	for _, test := range []struct {
		name      string
		movements []Movement
		// expected describes the last movement: value, cost correction and resulting balance.
		expected string
	}{
		{"an issue takes the average pro rata", []Movement{receipt("10", "1000"), receipt("10", "2000"), issue("5")}, "-750, 0, 15 worth 2250"},
		{"an issue rounds half up", []Movement{receipt("2", "0.05"), issue("1")}, "-0.03, 0, 1 worth 0.02"},
		{"the last issue takes the whole value", []Movement{receipt("108", "3750"), issue("7"), issue("101")}, "-3506.94, 0, 0 worth 0"},
		{"an issue into negative stock uses the last cost", []Movement{receipt("2", "200"), issue("5")}, "-500, 0, -3 worth -300"},
		{"a surplus uses the last cost", []Movement{receipt("2", "200"), issue("2"), count("3")}, "300, 0, 3 worth 300"},
		{"a receipt revalues the negative stock it covers", []Movement{receipt("2", "200"), issue("5"), receipt("10", "1200")}, "1200, -60, 7 worth 840"},
		{"a partly covered deficit keeps its cost", []Movement{receipt("2", "200"), issue("5"), receipt("1", "120")}, "120, -20, -2 worth -200"},
		{"an exactly covered deficit has no value", []Movement{receipt("2", "200"), issue("5"), receipt("3", "360")}, "360, -60, 0 worth 0"},
		{"a shortage leaves pro rata", []Movement{receipt("3", "100"), count("1")}, "-66.67, 0, 1 worth 33.33"},
		{"a snapshot sets quantity and value", []Movement{receipt("3", "100"), move(KindSnapshot, "5", "210")}, "110, 0, 5 worth 210"},
		{"an empty snapshot has no value", []Movement{receipt("3", "100"), move(KindSnapshot, "0", "0.02")}, "-100, 0, 0 worth 0"},
		{"an imported issue keeps its own cost", []Movement{receipt("4", "400"), move(KindConsumption, "-1", "-90")}, "-90, 0, 3 worth 310"},
		{"an imported issue of everything leaves no value", []Movement{receipt("4", "400"), move(KindConsumption, "-4", "-390")}, "-390, -10, 0 worth 0"},
	} {
		t.Run(test.name, func(t *testing.T) {
			var last figures
			for _, movement := range test.movements {
				last.outcome = applyMovement(last.outcome.balance, &movement, decimal.Zero, func() decimal.NullDecimal { return decimal.NullDecimal{} })
				last.booking = bookOutcome(last.booking, last.outcome)
			}

			actual := fmt.Sprintf("%s, %s, %s worth %s", last.booking.value, last.booking.costCorrection, last.outcome.balance.qty, last.booking.balanceValue)
			if actual != test.expected {
				t.Errorf("last movement = %q, expected %q", actual, test.expected)
			}
		})
	}
}
