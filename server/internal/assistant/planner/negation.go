package planner

import "slices"

// actionCues are the cues that can lead to a draft or a proposal.
var actionCues = []string{"move", "take", "write_off", "receive", "get", "produce", "create", "edit", "scale"}

// applyNegations gives each negation its scope. Before a name or a number it excludes that mention
// ("to the bar, not the kitchen"); otherwise it cancels the actions of its clause ("don't move"); and
// a clause with nothing else in it withdraws the message ("no, don't").
func (m *message) applyNegations() {
	firstAction := m.findCue(actionCues...)
	for position, word := range m.tokens {
		isAfterAction := firstAction >= 0 && firstAction < position
		switch {
		case word.isClaimed || word.cueLength == 0:
		case word.hasCue("decline"):
			m.cancelActions(func(other int) bool { return other < position || m.tokens[other].clause == word.clause })
		case !word.hasCue("negation"):
		case m.excludeNextMention(position, isAfterAction):
		case word.hasCue("exclusion"):
			m.cancelActions(func(other int) bool { return other == position+word.cueLength })
		case isAfterAction && m.isEmptyClause(word.clause):
			m.cancelActions(func(other int) bool { return other < position })
		case isAfterAction && (m.isUnknown(position+1) || m.isCue(position+1, "quality", "restricted")):
		default:
			m.cancelActions(func(other int) bool { return m.tokens[other].clause == word.clause })
		}
	}
}

// excludeNextMention reports whether the negation at position applies to the mention that follows it.
func (m *message) excludeNextMention(position int, isAfterAction bool) bool {
	negation := m.tokens[position]
	next := position + negation.cueLength
	for m.isCue(next, "stop") {
		next++
	}
	index := slices.IndexFunc(m.mentions, func(current mention) bool { return current.start == next })
	// "No milk was delivered" negates the delivery.
	precedesAction := !isAfterAction && !negation.hasCue("exclusion") && slices.ContainsFunc(m.tokens[position:], func(word token) bool {
		return word.clause == negation.clause && word.hasCue(actionCues...)
	})
	if index < 0 || precedesAction {
		return false
	}
	m.mentions[index].isExcluded = true
	m.claim(position, position+negation.cueLength)
	return true
}

func (m *message) isEmptyClause(clause int) bool {
	for position, word := range m.tokens {
		if word.clause == clause && (word.isClaimed || m.isUnknown(position) || word.hasCue("quality", "restricted") || word.hasCue(actionCues...)) {
			return false
		}
	}
	return true
}

// cancelActions replaces the cues of the actions in scope, so that they count for no draft.
func (m *message) cancelActions(isInScope func(position int) bool) {
	for position := range m.tokens {
		if isInScope(position) && m.isCue(position, actionCues...) {
			m.tokens[position].cues = []string{"negated_action"}
		}
	}
	m.isNegated = true
}
