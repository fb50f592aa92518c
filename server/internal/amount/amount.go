// Package amount rounds money and quantities and computes document lines and totals. The app has
// a twin of this arithmetic; testdata/vectors.json tests both.
package amount

import (
	"fmt"
	"regexp"
	"strings"

	"github.com/shopspring/decimal"
)

// Decimal places of each kind of value.
const (
	MoneyPlaces = 2
	QtyPlaces   = 3
	PricePlaces = 4
)

var (
	hundred  = decimal.NewFromInt(100)
	maxValue = decimal.New(1, 12)

	typedNumberPattern  = regexp.MustCompile(`^-?((\d+|\d{1,3}([ \x{a0}\x{202f}]\d{3})+)([.,]\d*)?|[.,]\d+)$`)
	typedNumberReplacer = strings.NewReplacer(" ", "", "\u00a0", "", "\u202f", "", ",", ".")
)

// RoundMoney rounds half away from zero to 2 decimals.
func RoundMoney(value decimal.Decimal) decimal.Decimal { return value.Round(MoneyPlaces) }

// RoundQty rounds half away from zero to 3 decimals.
func RoundQty(value decimal.Decimal) decimal.Decimal { return value.Round(QtyPlaces) }

// IsInRange reports whether value is nil or in [0, 10^12), the range of every input figure.
func IsInRange(value *decimal.Decimal) bool {
	return value == nil || !value.IsNegative() && value.LessThan(maxValue)
}

// Parse reads a number as people type it: a comma or a point, and spaces between thousands.
func Parse(text string) (decimal.Decimal, error) {
	trimmed := strings.TrimSpace(text)
	if !typedNumberPattern.MatchString(trimmed) {
		return decimal.Zero, fmt.Errorf("text %q is not a number", text)
	}
	return decimal.NewFromString(typedNumberReplacer.Replace(trimmed))
}

// ComputeVAT returns the VAT that gross includes at rate percent.
func ComputeVAT(gross, rate decimal.Decimal) decimal.Decimal {
	return gross.Mul(rate).DivRound(hundred.Add(rate), MoneyPlaces)
}

// AddVAT returns net with VAT at rate percent.
func AddVAT(net, rate decimal.Decimal) decimal.Decimal {
	return net.Mul(hundred.Add(rate)).DivRound(hundred, MoneyPlaces)
}

// ScaleIngredient returns what portions of a card with outputQty take of one ingredient. The two
// results sum to the scaled grossQty.
func ScaleIngredient(grossQty, netQty, portions, outputQty decimal.Decimal) (ingredientQty, trimLossQty decimal.Decimal) {
	ingredientQty = netQty.Mul(portions).DivRound(outputQty, QtyPlaces)
	return ingredientQty, grossQty.Mul(portions).DivRound(outputQty, QtyPlaces).Sub(ingredientQty)
}

func roundOptional(value *decimal.Decimal, places int32) *decimal.Decimal {
	if value == nil {
		return nil
	}
	return new(value.Round(places))
}
