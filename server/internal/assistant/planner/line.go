package planner

import (
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/catalog"
	"zapas/internal/vocabulary"
)

// Line is goods with what the message says about them.
type Line struct {
	// Text is the name as typed.
	Text string `json:"text,omitempty"`
	// ItemIDs are the items that Text fits, the closest first. IsDoubtful asks even about a single one.
	ItemIDs    []uuid.UUID `json:"item_ids,omitempty"`
	IsDoubtful bool        `json:"is_doubtful,omitempty"`

	// Qty is zero if it is missing. Unit is the word as typed, and empty for the item's unit.
	Qty  decimal.Decimal `json:"qty,omitzero"`
	Unit string          `json:"unit,omitempty"`
	// NetQty is set for a row of a recipe table that has one.
	NetQty *decimal.Decimal `json:"net_qty,omitempty"`
	// Price is per PriceUnit. An empty PriceUnit means the pack if Unit is one, and otherwise the item's unit.
	Price     *decimal.Decimal `json:"price,omitempty"`
	PriceUnit string           `json:"price_unit,omitempty"`
	Amount    *decimal.Decimal `json:"amount,omitempty"`

	// Edit is what the line does to an existing card.
	Edit Edit `json:"edit,omitempty"`
}

// findFactor returns the item's stock units in one unit, or nil if that is unknown.
func findFactor(item api.Item, unit string) *decimal.Decimal {
	if factor := catalog.FindFactor(item, unit, ""); factor != nil {
		return factor
	}
	if kind, ok := vocabulary.FindPackKind(unit); ok && kind.IsSingle && item.Unit == api.UnitPcs {
		return new(decimal.NewFromInt(1))
	}
	if measure, ok := vocabulary.FindMeasure(unit); ok && measure.Unit == api.UnitKg && item.UnitWeight != nil && item.UnitWeight.IsPositive() {
		return new(measure.Factor.Div(*item.UnitWeight))
	}
	return nil
}

// GetStockQty returns Qty in the unit of item, or zero if the conversion is unknown.
func (l Line) GetStockQty(item api.Item) decimal.Decimal {
	if factor := findFactor(item, l.Unit); factor != nil {
		return l.Qty.Mul(*factor)
	}
	return decimal.Zero
}

// GetAmount returns the stated amount, or the one that the price gives, or nil.
func (l Line) GetAmount(item api.Item) *decimal.Decimal {
	if l.Amount != nil || l.Price == nil {
		return l.Amount
	}
	priceUnit := l.PriceUnit
	if _, isPack := vocabulary.FindPackKind(l.Unit); isPack && priceUnit == "" {
		priceUnit = l.Unit
	}
	if factor := findFactor(item, priceUnit); factor != nil {
		return new(l.GetStockQty(item).Mul(*l.Price).Div(*factor))
	}
	return nil
}

// listItemIDs returns the items of a name or of a category.
func (m *message) listItemIDs(name mention) []uuid.UUID {
	var ids []uuid.UUID
	for _, current := range name.entries {
		if name.kind == kindItem {
			ids = append(ids, current.id)
		}
	}
	if name.kind == kindCategory {
		ids = m.index.ListCategoryItemIDs(name.entries[0].name)
	}
	return ids
}

// ListCategoryItemIDs returns the items of category that are not archived.
func (index *Index) ListCategoryItemIDs(category string) []uuid.UUID {
	var ids []uuid.UUID
	for _, item := range index.Items {
		if item.Category == category && !item.IsArchived {
			ids = append(ids, item.ID)
		}
	}
	return ids
}

// newLine keeps the dishes of an ambiguous name where intent is about dishes, and the other items elsewhere.
func (m *message) newLine(name mention, intent Intent) Line {
	line := Line{Text: joinSources(m.tokens[name.start:name.end]), ItemIDs: m.listItemIDs(name), IsDoubtful: name.isDoubtful || name.kind == kindCategory}
	isAboutDishes := intent == IntentProduction || intent == IntentSales || intent == IntentRecipeInfo
	line.narrow(func(id uuid.UUID) bool { return m.index.HasRecipe[id] == isAboutDishes })
	return line
}

// narrow keeps the items that satisfy isPreferred, if there are any.
func (l *Line) narrow(isPreferred func(uuid.UUID) bool) {
	if slices.ContainsFunc(l.ItemIDs, isPreferred) {
		l.ItemIDs = slices.DeleteFunc(slices.Clone(l.ItemIDs), func(id uuid.UUID) bool { return !isPreferred(id) })
	}
}

// narrowByUnit settles "2 кг масла" on butter, because oils are held in litres.
func (l *Line) narrowByUnit(index *Index) {
	l.narrow(func(id uuid.UUID) bool { return catalog.FindFactor(index.ItemsByID[id], l.Unit, "") != nil })
}

// lineBuilder pairs names with quantities in either order: a second name or quantity starts the next line.
type lineBuilder struct {
	Line
	hasName, hasQty bool
	// start is the position of the line's first mention.
	start int
}

func (m *message) listLineBuilders(mentions []mention, intent Intent) []lineBuilder {
	var builders []lineBuilder
	for _, current := range mentions {
		isName := current.kind == kindItem || current.kind == kindCategory
		if current.isExcluded || !isName && !slices.Contains([]mentionKind{kindQuantity, kindAmount, kindPrice}, current.kind) {
			continue
		}
		var last lineBuilder
		if len(builders) > 0 {
			last = builders[len(builders)-1]
		}
		// The second bare number of "tomatoes 5 kg 2115" is the amount.
		if intent == IntentReceipt && current.kind == kindQuantity && current.unit == "" && last.hasName && last.hasQty && !m.isItemAt(current.end) {
			current.kind = kindAmount
		}
		isAfterUnknownGoods := last.Text != "" && m.tokens[last.start].clause != m.tokens[current.start].clause
		if len(builders) == 0 || isName && (last.hasName || isAfterUnknownGoods) || current.kind == kindQuantity && last.hasQty {
			builders = append(builders, lineBuilder{start: current.start})
		}
		m.addToLine(&builders[len(builders)-1], current, intent)
	}
	for index := range builders {
		builders[index].narrowByUnit(m.index)
	}
	return builders
}

func (m *message) addToLine(builder *lineBuilder, current mention, intent Intent) {
	switch current.kind {
	case kindQuantity:
		builder.Qty, builder.Unit, builder.hasQty = current.value, current.unit, true
		if !builder.hasName {
			builder.Text = m.readUnknownWords(current.end)
		}
		if !builder.hasName && builder.Text == "" && m.isUnknown(current.start-1) {
			builder.Text = m.tokens[current.start-1].source
		}
	case kindAmount:
		builder.Amount = &current.value
	case kindPrice:
		builder.Price, builder.PriceUnit = &current.value, current.unit
	default:
		name := m.newLine(current, intent)
		builder.Text, builder.ItemIDs, builder.IsDoubtful, builder.hasName = name.Text, name.ItemIDs, name.IsDoubtful, true
	}
}

// listLines leaves out a name without a quantity that repeats another line or gives a purpose: "for the borscht".
func (m *message) listLines(mentions []mention, intent Intent) []Line {
	builders := m.listLineBuilders(mentions, intent)
	var lines []Line
	for _, builder := range builders {
		isPurpose := m.getPreposition(builder.start).hasCue("for", "in", "from")
		isRemark := !builder.hasQty && slices.ContainsFunc(builders, func(other lineBuilder) bool {
			return other.hasQty && other.hasName && (isPurpose || slices.Equal(other.ItemIDs, builder.ItemIDs))
		})
		if !isRemark {
			lines = append(lines, builder.Line)
		}
	}
	return lines
}

// ParseName returns the line of a name on its own, such as a cell of a table. It only looks up the
// name, so nothing in it can act as a request.
func (index *Index) ParseName(name string) Line {
	m := &message{index: index, tokens: tokenize(name)}
	annotate(m.tokens)
	m.findNames()
	line := Line{Text: name}
	if names := m.listMentions(kindItem); len(names) > 0 {
		line.ItemIDs = m.newLine(names[0], IntentRecipeNew).ItemIDs
		line.IsDoubtful = len(names) > 1 || names[0].isDoubtful || m.countUnknownWords() > 0
	}
	return line
}
