package planner

import (
	"slices"
	"unicode"

	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/vocabulary"
)

// Edit is a change to one ingredient of a card.
type Edit string

// EditReplace removes an ingredient, and the next line takes its quantity unless it states one.
const (
	EditSet      Edit = "set"
	EditAdd      Edit = "add"
	EditSubtract Edit = "subtract"
	EditRemove   Edit = "remove"
	EditReplace  Edit = "replace"
)

var scaleFactorsByCue = map[string]string{"double": "2", "triple": "3", "halve": "0.5"}

// setNewRecipe reads "recipe for NAME, 4 portions: 200 g of this, 100 ml of that".
func (m *message) setNewRecipe(plan *Plan) {
	start, end := m.findDishName()
	plan.Dish = &Line{Text: capitalize(joinSources(m.tokens[start:end]))}
	var ingredients []mention
	for _, current := range m.mentions {
		switch {
		case current.kind == kindItem && current.start == start && current.end == end && current.isFull:
			plan.Dish.ItemIDs = m.listItemIDs(current)
		case current.start >= start && current.start < end:
		case m.isOutput(current):
			plan.Dish.Qty, plan.Dish.Unit = current.value, current.unit
		default:
			ingredients = append(ingredients, current)
		}
	}
	plan.Lines = m.listLines(ingredients, IntentRecipeNew)
}

// isOutput recognises "for 4 portions" and "yield 2 l".
func (m *message) isOutput(quantity mention) bool {
	if quantity.kind != kindQuantity && quantity.kind != kindAmount {
		return false
	}
	return (m.getPreposition(quantity.start).hasCue("yield", "for") || m.tokens[quantity.end-1].hasCue("servings")) && !m.isItemAt(quantity.end)
}

// findDishName returns the bounds of the name after the word "recipe" or else before it. They are equal if there is none.
func (m *message) findDishName() (start, end int) {
	cue := m.findCue("recipe", "named")
	if cue < 0 {
		return 0, 0
	}
	start = cue
	for m.isCue(start, "recipe", "named", "stop") && !m.isCue(start, "with") || m.getToken(start).isQuote() {
		start++
	}
	// A colon before the first quantity ends the name, which may then hold "with".
	hasColon := false
	isBoundary := func(position int) bool {
		word := m.tokens[position]
		return !word.isWord() || word.hasCue("yield") || word.hasCue("with") && !hasColon ||
			slices.ContainsFunc(m.mentions, func(current mention) bool { return current.kind >= kindQuantity && current.start == position })
	}
	isListAfterColon := slices.ContainsFunc(m.listMentions(kindQuantity), func(quantity mention) bool {
		return m.tokens[quantity.start].clause == m.getToken(start).clause
	})
	if m.getToken(start).text == ":" && (!isListAfterColon || slices.ContainsFunc(m.tokens[start+1:], func(word token) bool { return word.text == ":" })) {
		start++
	}
	hasColon = slices.ContainsFunc(m.tokens[min(start, len(m.tokens)):], func(word token) bool { return word.text == ":" || word.isQuote() })
	end = start
	for end < len(m.tokens) && !isBoundary(end) {
		end++
	}
	for end > start && m.isCue(end-1, "stop") {
		end--
	}
	if end == start {
		start, end = cue, cue
		for m.getToken(start-1).isWord() && !m.isCue(start-1, "create", "edit", "stop", "polite") {
			start--
		}
	}
	return start, end
}

func capitalize(text string) string {
	letters := []rune(text)
	if len(letters) > 0 {
		letters[0] = unicode.ToUpper(letters[0])
	}
	return string(letters)
}

// setExistingRecipe reads the dish, its new output and the edits of its ingredients.
func (m *message) setExistingRecipe(plan *Plan) {
	dish, hasDish := m.findDish(plan.Intent)
	plan.Dish = &Line{}
	if hasDish {
		*plan.Dish = m.newLine(dish, IntentRecipeInfo)
	}
	hasIngredients := len(m.listMentions(kindItem)) > boolToInt(hasDish)
	var ingredients []mention
	for _, current := range m.mentions {
		isNumber := current.kind == kindQuantity || current.kind == kindAmount
		switch {
		case hasDish && current.start == dish.start:
		case isNumber && (!hasIngredients || plan.Intent == IntentRecipeInfo || m.has("scale") && m.isOutput(current)):
			plan.Dish.Qty, plan.Dish.Unit = current.value, current.unit
		default:
			ingredients = append(ingredients, current)
		}
	}
	if measure, ok := vocabulary.FindMeasure(plan.Dish.Unit); ok && measure.Unit == api.UnitPcs {
		plan.Dish.narrowByUnit(m.index)
	}
	for cue, factor := range scaleFactorsByCue {
		if m.has(cue) {
			plan.ScaleFactor = new(decimal.RequireFromString(factor))
		}
	}
	if replaced := m.findReplacedItem(); replaced != nil && plan.Intent == IntentRecipeChange {
		line := m.newLine(*replaced, plan.Intent)
		line.Edit = EditReplace
		plan.Lines = append(plan.Lines, line)
	}
	for _, builder := range m.listLineBuilders(ingredients, IntentRecipeChange) {
		isReplacement := len(plan.Lines) > 0 && plan.Lines[len(plan.Lines)-1].Edit == EditReplace
		if builder.Edit = m.findEdit(builder); isReplacement || builder.Edit == EditReplace && builder.hasQty && len(ingredients) == 2 {
			builder.Edit = EditSet
		}
		plan.Lines = append(plan.Lines, builder.Line)
	}
}

// findReplacedItem returns the item after "instead of", or nil.
func (m *message) findReplacedItem() *mention {
	for _, name := range m.mentions {
		position := name.start - 1
		for m.isCue(position, "stop") {
			position--
		}
		if name.kind == kindItem && name.isExcluded && m.getToken(position).hasCue("substitution") {
			return &name
		}
	}
	return nil
}

// findDish prefers the dish next to the word "recipe" or after "in", because an ingredient can have a card too.
func (m *message) findDish(intent Intent) (mention, bool) {
	names := m.listMentions(kindItem)
	dishes := slices.DeleteFunc(slices.Clone(names), func(name mention) bool { return !m.isDish(name) })
	for _, dish := range dishes {
		if m.getPreposition(dish.start).hasCue("recipe", "in", "from") || m.isCue(dish.end, "recipe") {
			return dish, true
		}
	}
	if len(dishes) > 0 {
		return dishes[len(dishes)-1], true
	}
	if len(names) > 0 && intent == IntentRecipeInfo {
		return names[0], true
	}
	return mention{}, false
}

// findEdit goes by the last verb before the line. "Increase by" adds, and "increase to" sets.
func (m *message) findEdit(builder lineBuilder) Edit {
	verb := m.findCue("edit")
	for position := range builder.start {
		if m.isCue(position, "edit") {
			verb = position
		}
	}
	isDifference := slices.ContainsFunc(m.listMentions(kindQuantity), func(quantity mention) bool {
		return quantity.value.Equal(builder.Qty) && m.getPreposition(quantity.start).hasCue("by")
	})
	switch {
	case m.isCue(verb, "replace"):
		return EditReplace
	case m.isCue(verb, "remove") && !builder.hasQty:
		return EditRemove
	case m.isCue(verb, "remove"), m.isCue(verb, "decrease") && isDifference:
		return EditSubtract
	case m.isCue(verb, "add"), m.isCue(verb, "increase") && isDifference:
		return EditAdd
	default:
		return EditSet
	}
}
