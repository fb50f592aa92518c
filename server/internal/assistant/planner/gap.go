package planner

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/amount"
)

// GapKind is what a plan lacks.
type GapKind string

// FindGap reports the kinds up to GapDate. Stores are left to the tools, which can infer them from stock.
const (
	GapItem GapKind = "item"
	GapQty  GapKind = "qty"
	// GapUnit is a quantity in a unit that does not convert to the item's.
	GapUnit      GapKind = "unit"
	GapDish      GapKind = "dish"
	GapDishName  GapKind = "dish_name"
	GapOutput    GapKind = "output"
	GapDate      GapKind = "date"
	GapStore     GapKind = "store"
	GapFromStore GapKind = "from_store"
	GapToStore   GapKind = "to_store"
)

// Gap is the one thing to ask for next. LineIndex is the line that lacks an item, a quantity or a unit.
type Gap struct {
	Kind      GapKind `json:"kind"`
	LineIndex int     `json:"line_index"`
}

// FindGap returns what keeps an action from running, or nil. today is the facility's current day.
func (p Plan) FindGap(index *Index, today time.Time) *Gap {
	if !p.Intent.IsAction() {
		return nil
	}
	if gap := p.findDishGap(index); gap != nil {
		return gap
	}
	if len(p.Lines) == 0 && p.Intent != IntentRecipeChange {
		return &Gap{Kind: GapItem}
	}
	for lineIndex, line := range p.Lines {
		needsQty := line.Edit != EditRemove && line.Edit != EditReplace && !p.inheritsQty(lineIndex, index)
		switch {
		case len(line.ItemIDs) != 1 || line.IsDoubtful:
			return &Gap{GapItem, lineIndex}
		case line.Edit == EditReplace && lineIndex == len(p.Lines)-1:
			return &Gap{GapItem, lineIndex + 1}
		case !needsQty:
		case !line.Qty.IsPositive() || !amount.IsInRange(&line.Qty):
			return &Gap{GapQty, lineIndex}
		case line.GetStockQty(index.ItemsByID[line.ItemIDs[0]]).IsZero():
			return &Gap{GapUnit, lineIndex}
		}
	}
	if p.Intent.IsDraft() && p.Period != nil && (!p.Period.IsDay() || p.Period.From.After(today)) {
		return &Gap{Kind: GapDate}
	}
	return nil
}

// inheritsQty reports whether the line takes the quantity of the ingredient that it replaces.
// A number of pieces does not stand for a weight or a volume.
func (p Plan) inheritsQty(lineIndex int, index *Index) bool {
	line := p.Lines[lineIndex]
	if lineIndex == 0 || p.Lines[lineIndex-1].Edit != EditReplace || !line.Qty.IsZero() || len(line.ItemIDs) == 0 {
		return false
	}
	isCounted := func(line Line) bool { return index.ItemsByID[line.ItemIDs[0]].Unit == api.UnitPcs }
	return isCounted(line) == isCounted(p.Lines[lineIndex-1])
}

func (p Plan) findDishGap(index *Index) *Gap {
	switch {
	case p.Intent == IntentRecipeNew && p.Dish.Text == "":
		return &Gap{Kind: GapDishName}
	case p.Intent != IntentRecipeChange:
		return nil
	case len(p.Dish.ItemIDs) != 1:
		return &Gap{Kind: GapDish}
	case len(p.Lines) == 0 && p.ScaleFactor == nil && !p.Dish.GetStockQty(index.ItemsByID[p.Dish.ItemIDs[0]]).IsPositive():
		return &Gap{Kind: GapOutput}
	default:
		return nil
	}
}

// fillGap returns previous with the message as the answer to its gap. ok is false if the message does not answer it.
func (m *message) fillGap(previous Plan) (plan Plan, ok bool) {
	plan, gap := previous, *previous.Gap
	plan.Gap, plan.Lines = nil, slices.Clone(previous.Lines)
	if previous.Dish != nil {
		plan.Dish = new(*previous.Dish)
	}
	if gap.Kind == GapDishName {
		plan.Dish.Text = capitalize(joinSources(m.tokens))
		return plan, len(m.tokens) > 0 && len(m.tokens) <= maxNameWordCount
	}
	if m.has("skip") && len(m.mentions) == 0 && gap.Kind == GapItem && gap.LineIndex < len(plan.Lines) {
		plan.Lines = slices.Delete(plan.Lines, gap.LineIndex, gap.LineIndex+1)
		return plan, true
	}
	if len(m.mentions) == 0 || m.countUnknownWords() > 1 {
		return plan, false
	}

	given := m.buildPlan(IntentUnknown, "")
	m.fillStores(&plan, gap.Kind)
	if given.Period != nil {
		plan.Period = given.Period
	}
	if given.SupplierID != nil {
		plan.SupplierID = given.SupplierID
	}
	lineIntent := plan.Intent
	if gap.Kind == GapDish {
		lineIntent = IntentRecipeInfo
	}
	lines := m.listLines(m.mentions, lineIntent)
	switch {
	case len(lines) == 0:
	case gap.Kind == GapDish || gap.Kind == GapOutput:
		plan.Dish.merge(lines[0], m.index)
	case gap.Kind != GapItem && gap.Kind != GapQty && gap.Kind != GapUnit:
		return plan, false
	case gap.LineIndex >= len(plan.Lines):
		plan.Lines = append(plan.Lines, lines...)
	case gap.Kind != GapItem && lines[0].Text != "" && !slices.Contains(lines[0].ItemIDs, plan.Lines[gap.LineIndex].ItemIDs[0]):
		return plan, false
	default:
		plan.Lines[gap.LineIndex].merge(lines[0], m.index)
		plan.Lines = append(plan.Lines, lines[1:]...)
	}
	return plan, true
}

// maxNameWordCount tells the name of a dish from a new request.
const maxNameWordCount = 8

func (m *message) fillStores(plan *Plan, kind GapKind) {
	from, to, other := m.findStores()
	if plan.Intent != IntentTransfer {
		if m.has("has_store") {
			m.setRecords(plan, plan.Intent)
		}
		return
	}
	if other != nil && to == nil && (kind == GapToStore || from != nil) {
		to = other
	} else if other != nil && from == nil {
		from = other
	}
	if from != nil {
		plan.FromStoreID = from
	}
	if to != nil {
		plan.ToStoreID = to
	}
}

// merge takes what given states and keeps the rest.
func (l *Line) merge(given Line, index *Index) {
	if given.Text != "" {
		offered := l.ItemIDs
		l.Text, l.ItemIDs, l.IsDoubtful = given.Text, given.ItemIDs, given.IsDoubtful
		l.narrow(func(id uuid.UUID) bool { return slices.Contains(offered, id) })
	}
	if !given.Qty.IsZero() {
		l.Qty, l.Unit = given.Qty, given.Unit
	}
	if given.Amount != nil || given.Price != nil {
		l.Amount, l.Price, l.PriceUnit = given.Amount, given.Price, given.PriceUnit
	}
	l.narrowByUnit(index)
}
