package ledger

import (
	"fmt"
	"testing"

	"github.com/shopspring/decimal"
)

func TestCostingRules(t *testing.T) {
	newMovement := func(kind Kind, qty, value string) Movement {
		movement := Movement{Kind: kind, Qty: decimal.RequireFromString(qty)}
		if value != "" {
			movement.Value = decimal.NewNullDecimal(decimal.RequireFromString(value))
		}
		return movement
	}
	newReceipt := func(qty, value string) Movement { return newMovement(KindReceipt, qty, value) }
	newIssue := func(qty string) Movement { return newMovement(KindConsumption, "-"+qty, "") }
	newCount := func(qty string) Movement { return newMovement(KindCount, qty, "") }

	for _, test := range []struct {
		name      string
		movements []Movement
		// expected describes the last movement: value, cost correction and resulting balance.
		expected string
	}{
		{"an issue takes the average pro rata", []Movement{newReceipt("10", "1000"), newReceipt("10", "2000"), newIssue("5")}, "-750, 0, 15 worth 2250"},
		{"an issue rounds half up", []Movement{newReceipt("2", "0.05"), newIssue("1")}, "-0.03, 0, 1 worth 0.02"},
		{"the last issue takes the whole value", []Movement{newReceipt("108", "3750"), newIssue("7"), newIssue("101")}, "-3506.94, 0, 0 worth 0"},
		{"an issue into negative stock uses the last cost", []Movement{newReceipt("2", "200"), newIssue("5")}, "-500, 0, -3 worth -300"},
		{"a surplus uses the last cost", []Movement{newReceipt("2", "200"), newIssue("2"), newCount("3")}, "300, 0, 3 worth 300"},
		{"a receipt revalues the negative stock it covers", []Movement{newReceipt("2", "200"), newIssue("5"), newReceipt("10", "1200")}, "1200, -60, 7 worth 840"},
		{"a partly covered deficit keeps its cost", []Movement{newReceipt("2", "200"), newIssue("5"), newReceipt("1", "120")}, "120, -20, -2 worth -200"},
		{"an exactly covered deficit has no value", []Movement{newReceipt("2", "200"), newIssue("5"), newReceipt("3", "360")}, "360, -60, 0 worth 0"},
		{"a shortage leaves pro rata", []Movement{newReceipt("3", "100"), newCount("1")}, "-66.67, 0, 1 worth 33.33"},
		{"a snapshot sets quantity and value", []Movement{newReceipt("3", "100"), newMovement(KindSnapshot, "5", "210")}, "110, 0, 5 worth 210"},
		{"an empty snapshot has no value", []Movement{newReceipt("3", "100"), newMovement(KindSnapshot, "0", "0.02")}, "-100, 0, 0 worth 0"},
		{"an imported issue keeps its own cost", []Movement{newReceipt("4", "400"), newMovement(KindConsumption, "-1", "-90")}, "-90, 0, 3 worth 310"},
		{"an imported issue of everything leaves no value", []Movement{newReceipt("4", "400"), newMovement(KindConsumption, "-4", "-390")}, "-390, -10, 0 worth 0"},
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
