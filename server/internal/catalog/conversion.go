package catalog

import (
	"regexp"
	"strings"

	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/vocabulary"
)

// sizePattern matches "0,95 л", "12 x 0.95 l" and "500g*20" in a name key.
var sizePattern = regexp.MustCompile(`(?:(\d+)\s*(?:шт\.?|pcs)?\s*[xх×*]\s*)?(\d+(?:[.,]\d+)?)\s*([^\PLxх]+)\.?(?:\s*[xх×*/]\s*(\d+))?`)

// MapLine sets the line's item and resolves its unit and factor. A weight or volume always converts
// by its standard factor. Otherwise a factor that the line has is kept, because it is the one that
// the line used; Factor stays nil if the conversion is unknown.
func MapLine(line *api.DocumentLine, item api.Item) {
	line.ItemID = &item.ID
	line.SuggestedItemIds = nil
	if line.Unit = strings.TrimSpace(line.Unit); line.Unit == "" {
		line.Unit = string(item.Unit)
	}
	if line.Factor == nil || isWeightOrVolumeOf(line.Unit, item) {
		line.Factor = FindFactor(item, line.Unit, line.RawText)
	}
}

// FindFactor returns the item's stock units in one unit, or nil if that is unknown. unit is a
// measure, the name of one of the item's packs, or a pack word. text, which may be empty, is the
// supplier's name for the goods and can state the pack's size.
func FindFactor(item api.Item, unit, text string) *decimal.Decimal {
	if factor := findStandardFactor(item, unit); factor != nil {
		return factor
	}
	if factor := findStatedFactor(item, unit, text); factor != nil {
		return factor
	}
	return findPackFactor(item.Packs, unit)
}

func findStandardFactor(item api.Item, unit string) *decimal.Decimal {
	if unit == "" || unit == string(item.Unit) {
		return new(decimal.NewFromInt(1))
	}
	if measure, ok := vocabulary.FindMeasure(unit); ok && measure.Unit == item.Unit {
		return &measure.Factor
	}
	return nil
}

func isWeightOrVolumeOf(unit string, item api.Item) bool {
	measure, ok := vocabulary.FindMeasure(unit)
	return ok && measure.Unit == item.Unit && item.Unit != api.UnitPcs
}

// findStatedFactor reads the size from text: "0.95 l" for a piece or a bottle, "12 × 0.95 l" for a
// case. A piece of "12 × 0.95 l" and a case of "0.95 l" are ambiguous.
func findStatedFactor(item api.Item, unit, text string) *decimal.Decimal {
	measure, isMeasure := vocabulary.FindMeasure(unit)
	kind, isPack := vocabulary.FindPackKind(unit)
	isSingle := isPack && kind.IsSingle || isMeasure && measure.Unit == api.UnitPcs
	if item.Unit == api.UnitPcs || !isSingle && !isPack {
		return nil
	}

	var factors []decimal.Decimal
	for _, match := range sizePattern.FindAllStringSubmatch(GetNameKey(text), -1) {
		sizeMeasure, ok := vocabulary.FindMeasure(match[3])
		size, err := amount.Parse(match[2])
		if !ok || err != nil || sizeMeasure.Unit != item.Unit {
			continue
		}
		count, err := amount.Parse(match[1] + match[4])
		hasCount := err == nil
		if hasCount == isSingle || match[1] != "" && match[4] != "" {
			return nil
		}
		if hasCount {
			size = size.Mul(count)
		}
		factors = append(factors, size.Mul(sizeMeasure.Factor))
	}
	if len(factors) != 1 || !factors[0].IsPositive() || sizeRangePattern.MatchString(text) {
		return nil
	}
	return &factors[0]
}

// sizeRangePattern matches a calibre or an approximate weight, such as "3-4 кг" or "~1.5 kg".
var sizeRangePattern = regexp.MustCompile(`\d\s*[-–/]\s*\d|[~≈]`)

// findPackFactor prefers the pack named unit, then the only pack of unit's kind.
func findPackFactor(packs []api.Pack, unit string) *decimal.Decimal {
	var sameKind []api.Pack
	for _, pack := range packs {
		if GetNameKey(pack.Name) == GetNameKey(unit) {
			return &pack.Factor
		}
		firstWord, _, _ := strings.Cut(pack.Name, " ")
		if getUnitKey(firstWord) == getUnitKey(unit) {
			sameKind = append(sameKind, pack)
		}
	}
	if len(sameKind) != 1 {
		return nil
	}
	return &sameKind[0].Factor
}

// getUnitKey returns one spelling for all forms of a unit or pack word.
func getUnitKey(unit string) string {
	if measure, ok := vocabulary.FindMeasure(unit); ok {
		return measure.Factor.String() + string(measure.Unit)
	}
	if kind, ok := vocabulary.FindPackKind(unit); ok {
		return kind.Name
	}
	return GetNameKey(unit)
}
