package planner

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// minScore is the least sum of weights that selects an intent.
const minScore = 2

var nonFiniteVerbPattern = regexp.MustCompile(`(ть|[сз]ти|ing)$`)

type intentWeights struct {
	intent  Intent
	weights map[string]float64
}

var weightsOfIntents = readIntentWeights()

func readIntentWeights() []intentWeights {
	var result []intentWeights
	for _, current := range readSections("intents.txt") {
		weights := map[string]float64{}
		for _, entry := range slices.Concat(current.lines...) {
			feature, text, _ := strings.Cut(entry, " ")
			weight, err := strconv.ParseFloat(text, 64)
			if err != nil {
				panic(err)
			}
			weights[feature] = weight
		}
		result = append(result, intentWeights{Intent(current.header), weights})
	}
	return result
}

// findBestIntent returns the intent with the highest score among those that isAllowed, or IntentUnknown.
func (m *message) findBestIntent(isAllowed func(Intent) bool) (best Intent, bestScore float64) {
	best = IntentUnknown
	for _, candidate := range weightsOfIntents {
		score := 0.0
		for feature, weight := range candidate.weights {
			if m.features[feature] {
				score += weight
			}
		}
		if isAllowed(candidate.intent) && score >= minScore && score > bestScore {
			best, bestScore = candidate.intent, score
		}
	}
	return best, bestScore
}

// cueIntent is an intent that one cue selects.
type cueIntent struct {
	cue    string
	intent Intent
}

// findIntentByCue returns the first of candidates whose cue the message has, or "".
func (m *message) findIntentByCue(candidates []cueIntent) Intent {
	for _, candidate := range candidates {
		if m.has(candidate.cue) {
			return candidate.intent
		}
	}
	return ""
}

// chooseIntent returns the intent, and the action that the message describes without asking for it, if any.
func (m *message) chooseIntent() (intent, unrequestedAction Intent) {
	action, _ := m.findBestIntent(m.isActionPossible)
	question, questionScore := m.findBestIntent(Intent.IsQuestion)
	isInquiry := m.isInquiry()
	hasActionVerb := slices.ContainsFunc(m.tokens, func(word token) bool { return word.hasCue("command") && !word.isClaimed })

	switch {
	case m.has("restricted") && !isInquiry && (!hasActionVerb || m.findCue("restricted") < m.findCue("command")):
		if action.IsDraft() && m.has("posting") && m.has("has_quantity") {
			return IntentRestricted, action
		}
		return IntentRestricted, ""
	case m.has("off_topic") && (questionScore < 4 || action != IntentUnknown || question == IntentBalance && !m.has("has_subject")):
		return IntentUnknown, ""
	case m.has("negated_action") && !isInquiry && (action == IntentUnknown || !hasActionVerb), m.isNegated && question == IntentUnknown && !hasActionVerb:
		return IntentDeclined, ""
	case action != IntentUnknown && !isInquiry && !m.has("hypothetical") && !m.isActionGoverned() && (hasActionVerb || !m.isNegated && (!m.has("remark") || m.has("create"))):
		if action.IsDraft() && !m.isDraftCertain() {
			return IntentUnrequested, action
		}
		return action, ""
	case m.has("order") && m.has("has_quantity", "command") && !isInquiry, m.has("has_bare_purchase") && !isInquiry:
		return IntentOrder, ""
	case action.IsDraft() && m.has("has_quantity") && (hasActionVerb || m.has("remark") || m.isActionGoverned()) && !m.has("question", "show") && !m.isPastQuestion():
		return IntentUnrequested, action
	case m.isPurposeUnclear(question):
		return IntentUnclear, ""
	case question != IntentUnknown:
		return question, ""
	case m.has("help"):
		return IntentHelp, ""
	case m.has("thanks"):
		return IntentThanks, ""
	default:
		return IntentUnknown, ""
	}
}

// isActionPossible requires an action to be commanded or to come with a quantity: "write-offs in
// December" asks for a report.
func (m *message) isActionPossible(intent Intent) bool {
	switch {
	case intent == IntentRecipeNew:
		return m.has("recipe") && m.has("create", "has_several_quantities", "has_recipe_text") || m.has("has_recipe_text")
	case intent == IntentRecipeChange:
		return m.has("edit", "scale", "has_implied_edit") && m.has("recipe", "has_dish", "scale")
	case !intent.IsDraft():
		return false
	case m.has("has_quantity"):
		return m.has(actionCues...) || m.has("has_used_up", "has_two_stores") || m.has("has_supplier") && m.has("has_money") && m.countUnknownWords() == 0
	default:
		period := m.getPeriod()
		return m.has("command", "create") && (period == nil || period.IsDay())
	}
}

// isInquiry reports whether the message asks about something rather than for it. "Can you move…?"
// is a request, and a question word after the action starts a subordinate clause, unless it opens a
// new clause after a statement.
func (m *message) isInquiry() bool {
	firstAction, firstQuestion := m.findCue(actionCues...), m.findCue("question")
	hasQuestionMark := slices.ContainsFunc(m.tokens, func(word token) bool { return word.text == "?" })
	isAfterthought := !m.has("command", "create", "edit") && firstQuestion > 0 && m.tokens[firstQuestion].clause != m.tokens[firstQuestion-1].clause
	if isAfterthought || m.has("inquiry") || m.has("give") && !m.has("has_two_stores") || firstQuestion >= 0 && (firstAction < 0 || firstQuestion <= firstAction || hasQuestionMark || m.has("how_much")) {
		return true
	}
	return !m.has("polite") && (hasQuestionMark || m.isCue(m.findOpeningWord(), "auxiliary") && !m.isCue(m.findOpeningWord()+1, "negation"))
}

// isActionGoverned reports whether the first action is an infinitive or a gerund that depends on an
// unknown word, as in "a shame to throw out" and «жалко выбрасывать». Only a wish or a need makes it a request.
func (m *message) isActionGoverned() bool {
	position := m.findCue(actionCues...)
	if position < 0 {
		return false
	}
	isAfterTo := m.getToken(position-1).text == "to"
	if !isAfterTo && !nonFiniteVerbPattern.MatchString(m.tokens[position].text) {
		return false
	}
	position -= 1 + boolToInt(isAfterTo)
	for m.isCue(position, "filler", "stop") && !m.isCue(position, "need", "wish", "conjunction") {
		position--
	}
	return m.isUnknown(position)
}

// isPastQuestion recognises "did we move…", which a report answers.
func (m *message) isPastQuestion() bool {
	return m.isCue(m.findOpeningWord(), "past_auxiliary")
}

// findOpeningWord returns the position of the first word after any greeting or conjunction.
func (m *message) findOpeningWord() int {
	position := 0
	for m.isCue(position, "help", "conjunction", "confirm") || m.getToken(position).isSeparator() {
		position++
	}
	return position
}
