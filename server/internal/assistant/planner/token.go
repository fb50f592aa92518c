package planner

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// token is a word, a numeral or a sign of a message or of a name.
type token struct {
	// text is in lower case with е for ё, and is replaced by spelling correction.
	text string
	// source is the token as typed, and isSpaced tells whether white space precedes it.
	source   string
	isSpaced bool
	// isOrdinal marks a numeral that was typed as "5th" or "5-го".
	isOrdinal bool
	// isGuessed marks a corrected word that may instead be a real word that the vocabulary lacks.
	isGuessed bool

	stem  string
	sound string
	// concepts are the glossary lines that the token is a part of.
	concepts []*concept
	// cues belong to the cue phrase that covers the token. cueLength is set on the phrase's first token.
	cues      []string
	cueLength int

	clause int
	// isClaimed means that a name, a period or a number has taken the token, so its cues do not count.
	isClaimed bool
}

var (
	tokenPattern = regexp.MustCompile(`\d{4}-\d\d-\d\d|\d{1,2}:\d\d|\d{1,2}/\d{1,2}(?:/\d{2,4})?|\d+(?:[.,]\d+)*` +
		`|\pL+(?:['’]\pL+)?|-+>|=>|[-−–—,;:.!?%₽№@=/×→«»"“”()\n]`)
	contractionPattern = regexp.MustCompile(`['’](s|re|ve|d|m)$|['’]`)

	ordinalSuffixes = []string{"st", "nd", "rd", "th", "го", "ого", "е", "ое", "й", "м"}
)

func tokenize(text string) []token {
	text = norm.NFC.String(text)
	var tokens []token
	previousEnd := 0
	for _, bounds := range tokenPattern.FindAllStringIndex(text, -1) {
		next := token{source: text[bounds[0]:bounds[1]], isSpaced: bounds[0] > previousEnd || previousEnd == 0}
		next.text = strings.ReplaceAll(strings.ToLower(next.source), "ё", "е")
		previousEnd = bounds[1]
		tokens = appendToken(tokens, next)
	}
	return tokens
}

// appendToken normalises contractions, arrows, hyphens, ordinals and the prefix of "полкило".
func appendToken(tokens []token, next token) []token {
	last := len(tokens) - 1
	if last >= 1 && tokens[last].text == "-" && !tokens[last].isSpaced && !next.isSpaced && next.isWord() {
		next.source = "-" + next.source
		tokens, last = tokens[:last], last-1
	}
	if last >= 0 && !next.isSpaced && tokens[last].isNumeral() && slices.Contains(ordinalSuffixes, next.text) {
		tokens[last].isOrdinal = true
		return tokens
	}
	if unit, ok := strings.CutPrefix(next.text, "пол"); ok && len(unit) > len("л") && isUnitWord(unit) {
		return append(tokens, token{text: "пол", source: next.source, isSpaced: next.isSpaced}, token{text: unit})
	}
	if word, ok := strings.CutSuffix(strings.ReplaceAll(next.text, "’", "'"), "'ll"); ok {
		return append(tokens, token{text: word, source: next.source, isSpaced: next.isSpaced}, token{text: "will"})
	}
	switch {
	case strings.HasSuffix(next.text, ">"):
		next.text = "→"
	case strings.ContainsAny(next.text, "−–—"):
		next.text = "-"
	case strings.ContainsAny(next.text, "'’"):
		next.text = contractionPattern.ReplaceAllString(next.text, "")
	}
	return append(tokens, next)
}

func (t token) isWord() bool {
	return strings.ContainsFunc(t.text, unicode.IsLetter)
}

func (t token) isNumeral() bool {
	return t.text != "" && t.text[0] >= '0' && t.text[0] <= '9'
}

func (t token) isSeparator() bool {
	return len(t.text) == 1 && strings.ContainsAny(t.text, ",;.!?\n")
}

func (t token) hasCue(cues ...string) bool {
	return slices.ContainsFunc(cues, func(cue string) bool { return slices.Contains(t.cues, cue) })
}

func joinSources(tokens []token) string {
	var text strings.Builder
	for _, current := range tokens {
		if current.isSpaced {
			text.WriteByte(' ')
		}
		text.WriteString(current.source)
	}
	return strings.TrimSpace(text.String())
}
