// Package planner turns a Russian or English message into a Plan. It reads no database: the names
// come from an Index, and the vocabulary from the files in data/.
//
// A message passes through tokens, spelling correction, cues, names, periods, numbers, negation and
// intent scoring, and is then joined with the previous plan if it continues that.
package planner

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
)

// Language is the language of a message and of its answer.
type Language string

// The supported languages.
const (
	English Language = "en"
	Russian Language = "ru"
)

// Intent is what a message asks for. The value of a draft's intent is its document type.
type Intent string

// Intents that have weights in data/intents.txt.
const (
	IntentTransfer     Intent = "transfer"
	IntentConsumption  Intent = "consumption"
	IntentReceipt      Intent = "receipt"
	IntentProduction   Intent = "production"
	IntentRecipeNew    Intent = "recipe_new"
	IntentRecipeChange Intent = "recipe_change"

	IntentBalance    Intent = "balance"
	IntentPurchases  Intent = "purchases"
	IntentSuppliers  Intent = "suppliers"
	IntentPrice      Intent = "price"
	IntentMovement   Intent = "movement"
	IntentSales      Intent = "sales"
	IntentABC        Intent = "abc"
	IntentNorms      Intent = "norms"
	IntentFindings   Intent = "findings"
	IntentReorder    Intent = "reorder"
	IntentRecipeInfo Intent = "recipe_info"
)

// Intents that only an attached table has.
const (
	IntentWaybill   Intent = "waybill"
	IntentStocktake Intent = "stocktake"
	IntentPriceList Intent = "price_list"
)

// Intents that run no tool.
const (
	// IntentRestricted asks to post, cancel, sign, approve or delete.
	IntentRestricted Intent = "restricted"
	// IntentOrder asks to order goods from a supplier.
	IntentOrder Intent = "order"
	// IntentUnrequested describes an action as a question, a hypothesis or a remark, or in unknown words.
	IntentUnrequested Intent = "unrequested"
	// IntentUnclear names goods without saying what to do with them.
	IntentUnclear Intent = "unclear"
	// IntentDeclined negates or withdraws an action.
	IntentDeclined Intent = "declined"
	IntentHelp     Intent = "help"
	IntentThanks   Intent = "thanks"
	IntentUnknown  Intent = "unknown"
)

// IsDraft reports whether i creates a draft document.
func (i Intent) IsDraft() bool {
	return slices.Contains([]Intent{IntentTransfer, IntentConsumption, IntentReceipt, IntentProduction}, i)
}

// IsAction reports whether i creates a draft document or a recipe proposal.
func (i Intent) IsAction() bool {
	return i.IsDraft() || i == IntentRecipeNew || i == IntentRecipeChange
}

// IsQuestion reports whether i is answered from a query.
func (i Intent) IsQuestion() bool {
	return slices.Contains([]Intent{
		IntentBalance, IntentPurchases, IntentSuppliers, IntentPrice, IntentMovement, IntentSales,
		IntentABC, IntentNorms, IntentFindings, IntentReorder, IntentRecipeInfo,
	}, i)
}

// Plan is a message as a tool needs it. It is stored with the answer, so that the next message can continue it.
type Plan struct {
	Intent   Intent   `json:"intent"`
	Language Language `json:"language"`
	// OfferedIntent is the draft that a "yes" would create.
	OfferedIntent Intent `json:"offered_intent,omitempty"`
	// Text is the message of IntentUnclear, which is read again once its purpose is known.
	Text string `json:"text,omitempty"`
	// Gap is what the answer asked for, if it was a question back.
	Gap *Gap `json:"gap,omitempty"`
	// DocumentID is the draft that the plan led to. IsAmendment means that Lines change that draft.
	DocumentID  *uuid.UUID `json:"document_id,omitempty"`
	IsAmendment bool       `json:"is_amendment,omitempty"`

	// Lines are the lines of a draft or a card, or the items that a question is about.
	Lines      []Line     `json:"lines,omitempty"`
	Category   string     `json:"category,omitempty"`
	SupplierID *uuid.UUID `json:"supplier_id,omitempty"`
	// StoreID is the store of a question, and of a draft other than a transfer.
	StoreID     *uuid.UUID `json:"store_id,omitempty"`
	FromStoreID *uuid.UUID `json:"from_store_id,omitempty"`
	ToStoreID   *uuid.UUID `json:"to_store_id,omitempty"`
	Period      *Period    `json:"period,omitempty"`
	// ExcludedItemIDs are the items that a question leaves out, such as those of "except fish".
	ExcludedItemIDs []uuid.UUID `json:"excluded_item_ids,omitempty"`
	// Aspects are the cues that refine a question, such as "margin" or "least".
	Aspects []string `json:"aspects,omitempty"`

	Reason         api.ConsumptionReason `json:"reason,omitempty"`
	DocumentNumber string                `json:"document_number,omitempty"`

	// Dish is the dish of a card. Its Qty is the output, and its Text names a dish that is not an item yet.
	Dish *Line `json:"dish,omitempty"`
	// ScaleFactor multiplies a card, as "double" does.
	ScaleFactor *decimal.Decimal `json:"scale_factor,omitempty"`
}

var aspectCues = []string{
	"most", "least", "use", "popular", "margin", "food_cost", "idle", "rise", "cheap", "days_left", "nutrition", "write_off", "purchase", "spend",
}

// HasAspect reports whether the question has one of aspects.
func (p Plan) HasAspect(aspects ...string) bool {
	return slices.ContainsFunc(aspects, func(aspect string) bool { return slices.Contains(p.Aspects, aspect) })
}

// Parse returns the plan of text. now is in the facility's time zone. previous is the plan of the
// conversation's last answer, or the zero Plan.
func Parse(text string, index *Index, now time.Time, previous Plan) Plan {
	m := readMessage(text, index, now, previous.Language)
	if plan, ok := m.continuePlan(previous); ok {
		return plan
	}
	plan := m.buildPlan(m.chooseIntent())
	m.inheritSubject(&plan, previous)
	return plan
}

func (m *message) buildPlan(intent, offeredIntent Intent) Plan {
	plan := Plan{Intent: intent, OfferedIntent: offeredIntent, Language: m.language, Period: m.getPeriod()}
	if offeredIntent != "" {
		intent = offeredIntent
	}
	m.setRecords(&plan, intent)
	for _, reason := range []api.ConsumptionReason{api.ConsumptionReasonSpoilage, api.ConsumptionReasonBreakage, api.ConsumptionReasonStaffMeal} {
		if (intent == IntentConsumption || intent == IntentMovement) && m.has(string(reason)) {
			plan.Reason = reason
		}
	}
	switch {
	case intent.IsDraft():
		plan.Lines, plan.DocumentNumber = m.listLines(m.mentions, intent), m.documentNumber
	case intent == IntentUnclear:
		plan.Text = joinSources(m.tokens)
		m.setSubject(&plan)
	case intent == IntentRecipeNew:
		m.setNewRecipe(&plan)
	case intent == IntentRecipeChange || intent == IntentRecipeInfo:
		m.setExistingRecipe(&plan)
	case intent.IsQuestion():
		m.setSubject(&plan)
	}
	// "Enough for the weekend" asks about the stock that there is now.
	if periods := m.listMentions(kindPeriod); intent == IntentBalance && len(periods) > 0 && m.getPreposition(periods[0].start).text == "for" && m.has("have") {
		plan.Period = nil
	}
	if intent.IsQuestion() {
		plan.Aspects = slices.DeleteFunc(slices.Clone(aspectCues), func(cue string) bool { return !m.has(cue) })
		if intent == IntentSales && m.isNegated {
			plan.Aspects = append(plan.Aspects, "least")
		}
	}
	return plan
}

// setSubject sets the items or the category of a question.
func (m *message) setSubject(plan *Plan) {
	for _, name := range m.mentions {
		switch {
		case name.isExcluded:
			plan.ExcludedItemIDs = append(plan.ExcludedItemIDs, m.listItemIDs(name)...)
		case name.kind == kindItem:
			plan.Lines = append(plan.Lines, m.newLine(name, plan.Intent))
		case name.kind == kindCategory:
			plan.Category = name.entries[0].name
		}
	}
	if len(plan.Lines) > 0 {
		plan.Category = ""
	}
	if m.has("has_subject") || !slices.Contains([]Intent{IntentBalance, IntentPrice, IntentMovement, IntentPurchases}, plan.Intent) {
		return
	}
	// An unknown word in the place of the goods must not turn the question into one about everything.
	for position, word := range m.tokens {
		isBeforeGoods := word.hasCue("how_much") && (m.language == English || plan.Intent == IntentBalance) || word.hasCue("price", "cost")
		if text := m.readUnknownWords(position + 1); isBeforeGoods && text != "" {
			plan.Lines = []Line{{Text: text}}
		}
	}
}

// findStores returns the stores after "from" and after "to", and one with neither.
func (m *message) findStores() (from, to, other *uuid.UUID) {
	for _, store := range m.listMentions(kindStore) {
		id, word, preposition := &store.entries[0].id, m.tokens[store.end-1], m.getPreposition(store.start)
		// In Russian "в бар" and "бару" are directions, and "в баре" is a location.
		isRussianDirection := m.language == Russian && (preposition.hasCue("in") && !strings.HasSuffix(word.text, "е") || strings.HasSuffix(word.text, "у"))
		switch {
		case preposition.hasCue("from") && from == nil:
			from = id
		case to == nil && (preposition.hasCue("to") || isRussianDirection || preposition.hasCue("for") && !preposition.hasCue("in") ||
			preposition.hasCue("refill") || m.isCue(store.end, "need")):
			to = id
		case other == nil:
			other = id
		case to == nil && *other != *id:
			to = id
		}
	}
	return from, to, other
}

// setRecords sets the supplier and the stores.
func (m *message) setRecords(plan *Plan, intent Intent) {
	if suppliers := m.listMentions(kindSupplier); len(suppliers) > 0 {
		plan.SupplierID = &suppliers[0].entries[0].id
	}
	from, to, other := m.findStores()
	switch {
	case intent == IntentTransfer && from != nil:
		plan.FromStoreID, plan.ToStoreID = from, cmp.Or(to, other)
	case intent == IntentTransfer:
		plan.FromStoreID, plan.ToStoreID = other, to
	case intent == IntentReceipt || intent == IntentProduction:
		plan.StoreID = cmp.Or(to, other, from)
	default:
		plan.StoreID = cmp.Or(from, other, to)
	}
}
