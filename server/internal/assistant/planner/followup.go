package planner

import (
	"cmp"
	"slices"
)

// continuePlan returns previous as the message changes it, if the message has no intent of its own:
// it accepts an offer, names a purpose, answers a question back, amends a draft, or asks the same about something else.
func (m *message) continuePlan(previous Plan) (plan Plan, ok bool) {
	previous.Language = m.language
	isFragment := !m.hasOwnTopic()
	switch {
	case previous.OfferedIntent != "" && m.has("confirm") && len(m.mentions) == 0 && !m.isNegated && !m.isInquiry() && !m.has("restricted") && m.countUnknownWords() == 0:
		previous.Intent, previous.OfferedIntent = previous.OfferedIntent, ""
		return previous, true
	case previous.Intent == IntentUnclear:
		return m.resolvePurpose(previous)
	case !isFragment || m.isNegated && len(m.mentions) == 0:
		return Plan{}, false
	case previous.Gap != nil && !m.has("question") && (previous.Intent.IsQuestion() || !m.isInquiry()):
		return m.fillGap(previous)
	case m.countUnknownWords() > 0:
		return Plan{}, false
	case previous.Intent.IsDraft():
		return m.amendDraft(previous)
	case previous.Intent.IsQuestion() && len(m.mentions) > 0 && (m.opensAsContinuation() || !m.has("question", "show", "auxiliary", "have")):
		return m.repeatQuestion(previous), true
	default:
		return Plan{}, false
	}
}

// hasOwnTopic reports whether the message can stand without the previous one.
func (m *message) hasOwnTopic() bool {
	return m.hasTopicCue() || m.has("has_two_stores") && m.has("has_quantity") && m.has("has_subject") || m.has("off_topic", "restricted", "negated_action", "hypothetical", "remark", "need")
}

// hasTopicCue reports whether a cue, and not only a name, points to an intent.
func (m *message) hasTopicCue() bool {
	for _, word := range m.tokens {
		for _, candidate := range weightsOfIntents {
			if !word.isClaimed && slices.ContainsFunc(word.cues, func(cue string) bool { return candidate.weights[cue] >= minScore }) {
				return true
			}
		}
	}
	return false
}

func (m *message) opensAsContinuation() bool {
	return m.isCue(0, "continuation", "correction")
}

// amendDraft handles "and 2 kg of lemons" and "make it 3 kg" after a draft.
func (m *message) amendDraft(previous Plan) (Plan, bool) {
	lines := m.listLines(m.mentions, previous.Intent)
	isMarked := m.opensAsContinuation() || m.has("add")
	if !isMarked || m.isInquiry() || !m.has("has_quantity") || m.has("has_store", "has_period") || previous.Intent == IntentProduction && m.has("has_subject") {
		return Plan{}, false
	}
	if len(lines) == 1 && lines[0].Text == "" {
		if !m.has("correction") || len(previous.Lines) == 0 {
			return Plan{}, false
		}
		corrected := previous.Lines[len(previous.Lines)-1]
		corrected.merge(lines[0], m.index)
		lines[0] = corrected
	}
	for index := range lines {
		if lines[index].Edit = EditAdd; m.has("correction") {
			lines[index].Edit = EditSet
		}
	}
	previous.Lines, previous.IsAmendment = lines, true
	return previous, true
}

// repeatQuestion handles "and last month?" and "what about the bar?".
func (m *message) repeatQuestion(previous Plan) Plan {
	plan := m.buildPlan(previous.Intent, "")
	if !m.has("has_subject") {
		plan.Lines, plan.Category = previous.Lines, previous.Category
		if plan.Dish != nil && previous.Dish != nil {
			plan.Dish.Text, plan.Dish.ItemIDs = previous.Dish.Text, previous.Dish.ItemIDs
		}
	}
	if plan.ExcludedItemIDs == nil && !m.has("has_subject") {
		plan.ExcludedItemIDs = previous.ExcludedItemIDs
	}
	plan.StoreID, plan.SupplierID = cmp.Or(plan.StoreID, previous.StoreID), cmp.Or(plan.SupplierID, previous.SupplierID)
	plan.Period, plan.Aspects = cmp.Or(plan.Period, previous.Period), slices.Concat(plan.Aspects, previous.Aspects)
	return plan
}

// inheritSubject gives "where did it go?" and "move 2 kg of it" the goods of the previous plan.
func (m *message) inheritSubject(plan *Plan, previous Plan) {
	needsItem := plan.Intent == IntentPrice || plan.Intent == IntentMovement || plan.Intent == IntentBalance
	refersBack := m.has("pronoun") || needsItem && m.opensAsContinuation()
	source := previous.Lines
	if previous.Dish != nil {
		source = []Line{*previous.Dish}
	}
	if len(source) == 0 {
		return
	}
	goods := Line{Text: source[0].Text, ItemIDs: source[0].ItemIDs}
	switch {
	case plan.Dish != nil:
		if plan.Intent != IntentRecipeNew && plan.Dish.Text == "" && (refersBack || previous.Dish != nil) {
			plan.Dish.merge(goods, m.index)
		}
	case !refersBack || m.has("has_subject"):
	case len(plan.Lines) == 0:
		plan.Lines = []Line{goods}
	case plan.Lines[0].Text == "":
		plan.Lines[0].merge(goods, m.index)
	}
}
