package planner

import (
	"regexp"
	"slices"

	"zapas/internal/vocabulary"
)

// commentCues judge, question or foresee what happens, so a statement with one is no request to record it.
var commentCues = []string{"findings", "norms", "compare", "sales", "rise", "expensive", "cheap", "judgement", "modal"}

// unfinishedVerbPattern matches the present and the future of a Russian verb: «привозит», «испортятся».
var unfinishedVerbPattern = regexp.MustCompile(`(?i)[еёиуюя]т(ся)?$`)

// intentsByChoiceCue reads the answer to IntentUnclear.
var intentsByChoiceCue = []cueIntent{
	{"write_off", IntentConsumption}, {"move", IntentTransfer}, {"receive", IntentReceipt}, {"produce", IntentProduction}, {"stock", IntentBalance},
}

// isDraftCertain reports whether the message is an unconditional command, or states a past event in words
// that are all understood. Goods that the catalogue lacks lead to a question in any case.
func (m *message) isDraftCertain() bool {
	if !m.has("has_subject") {
		return true
	}
	if m.has("condition", "objection") {
		return false
	}
	if m.hasImperative() {
		return true
	}
	isUnfinished := slices.ContainsFunc(m.tokens, func(word token) bool {
		return !word.isClaimed && word.hasCue(actionCues...) && unfinishedVerbPattern.MatchString(word.source)
	})
	// Without an imperative, the form of a command is a noun or a habit.
	return !m.hasDoubtfulWord() && !m.has(commentCues...) && !m.has("command") && !isUnfinished
}

func (m *message) hasDoubtfulWord() bool {
	return m.countUnknownWords() > 0 || slices.ContainsFunc(m.tokens, func(word token) bool { return word.isGuessed && !word.isClaimed })
}

func (m *message) hasImperative() bool {
	for position, word := range m.tokens {
		if m.isCue(position, "command", "create") && word.cueLength > 0 && !word.isGuessed && m.isImperative(position) {
			return true
		}
	}
	return false
}

// isImperative tells a command from the same word as a noun or after a subject: "the transfer", "they bin".
// A Russian imperative has a form of its own.
func (m *message) isImperative(position int) bool {
	word := m.tokens[position]
	if vocabulary.IsCyrillic(word.text) && !nonFiniteVerbPattern.MatchString(word.text) && !word.hasCue("noun") {
		return true
	}
	previous := m.getToken(position - 1)
	if word.hasCue("noun") || previous.text == "the" || m.getToken(position+word.cueLength).text == "of" {
		return false
	}
	for before := position - 1; before >= 0 && m.tokens[before].clause == word.clause && !m.isCue(before, "conjunction"); before-- {
		if m.isUnknown(before) || m.isCue(before, "subject") && previous.text != "to" {
			return false
		}
	}
	return true
}

// isPurposeUnclear reports whether only a name points to question, while an unknown word or a
// quantity suggests an action: «шлёпни 2 кг лосося».
func (m *message) isPurposeUnclear(question Intent) bool {
	isFallback := question == IntentBalance || question == IntentMovement
	switch {
	case !m.has("has_subject") || m.has("show"):
		return false
	case m.isCue(m.findOpeningWord(), "create") && m.hasImperative():
		return isFallback && !m.has("stock", "movement", "use", "write_off", "move")
	case m.has("question"):
		return false
	case m.has("has_quantity") && m.hasDoubtfulWord():
		return isFallback || !m.hasTopicCue()
	case m.isInquiry() || m.hasTopicCue():
		return false
	default:
		return m.hasDoubtfulWord() || m.has("has_quantity") && !m.has("need", "hypothetical")
	}
}

// resolvePurpose reads the unclear message again, with the intent that the reply names.
func (m *message) resolvePurpose(previous Plan) (Plan, bool) {
	intent := m.findIntentByCue(intentsByChoiceCue)
	isChoice := intent != "" && !m.has("has_subject", "has_quantity", "question", "hypothetical", "restricted") && !m.isNegated && m.countUnknownWords() == 0
	if !isChoice || intent.IsDraft() && m.isInquiry() {
		return Plan{}, false
	}
	plan := readMessage(previous.Text+". "+joinSources(m.tokens), m.index, m.today, m.language).buildPlan(intent, "")
	plan.Language = m.language
	return plan, true
}
