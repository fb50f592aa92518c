package planner

import (
	"cmp"
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"zapas/internal/calendar"
	"zapas/internal/vocabulary"
)

// mentionKind orders the kinds of names by their priority in a tie.
type mentionKind int

const (
	kindItem mentionKind = iota
	kindCategory
	kindSupplier
	kindStore
	kindQuantity
	kindAmount
	kindPrice
	kindPeriod
)

// mention is the tokens from start up to end that name a record or state a value.
type mention struct {
	kind       mentionKind
	start, end int
	// isExcluded marks "not the bar" and "except fish".
	isExcluded bool

	// entries are the records that a name fits equally well. Goods that the catalogue lacks have none.
	entries    []*entry
	isFull     bool
	isDoubtful bool

	value decimal.Decimal
	unit  string

	period Period
}

// message is a text while it is being read.
type message struct {
	index    *Index
	language Language
	numbers  *vocabulary.Numbers
	today    time.Time

	tokens   []token
	mentions []mention
	// documentNumber is the text after "№" or "invoice".
	documentNumber string
	// features holds the cues that count and the features of intents.txt.
	features map[string]bool
	// isNegated means that the message negates or withdraws an action.
	isNegated bool
}

func readMessage(text string, index *Index, now time.Time, defaultLanguage Language) *message {
	m := &message{index: index, tokens: tokenize(text), today: calendar.GetDate(now).Time}
	index.correctSpelling(m.tokens)
	annotate(m.tokens)
	m.findNames()
	m.language = m.detectLanguage(defaultLanguage)
	m.numbers = vocabulary.GetNumbers(string(m.language))
	m.findPeriods()
	m.findNumbers()
	slices.SortFunc(m.mentions, func(a, b mention) int { return cmp.Compare(a.start, b.start) })
	m.splitClauses()
	m.applyNegations()
	m.collectFeatures()
	return m
}

// detectLanguage goes by the words around the names, which may be in the catalogue's language.
func (m *message) detectLanguage(defaultLanguage Language) Language {
	balance := 0
	for _, word := range m.tokens {
		if word.isWord() && !word.isClaimed {
			// Russian messages borrow Latin words, such as "ABC", and English ones borrow no Cyrillic.
			balance += 3*boolToInt(vocabulary.IsCyrillic(word.text)) - 1
		}
	}
	switch {
	case balance > 0:
		return Russian
	case balance < 0:
		return English
	case defaultLanguage != "":
		return defaultLanguage
	case slices.ContainsFunc(m.tokens, func(word token) bool { return vocabulary.IsCyrillic(word.text) }):
		return Russian
	default:
		return English
	}
}

// getToken returns the zero token for a position outside the message.
func (m *message) getToken(position int) token {
	if position < 0 || position >= len(m.tokens) {
		return token{}
	}
	return m.tokens[position]
}

// isCue reports whether the token at position is unclaimed and has one of cues.
func (m *message) isCue(position int, cues ...string) bool {
	word := m.getToken(position)
	return !word.isClaimed && word.hasCue(cues...)
}

// findCue returns the position of the first unclaimed token with one of cues, or -1.
func (m *message) findCue(cues ...string) int {
	return slices.IndexFunc(m.tokens, func(word token) bool { return !word.isClaimed && word.hasCue(cues...) })
}

// has reports whether the message has one of features.
func (m *message) has(features ...string) bool {
	return slices.ContainsFunc(features, func(feature string) bool { return m.features[feature] })
}

func (m *message) claim(start, end int) {
	for position := start; position < min(end, len(m.tokens)); position++ {
		m.tokens[position].isClaimed = true
	}
}

func (m *message) addMention(added mention) {
	m.claim(added.start, added.end)
	m.mentions = append(m.mentions, added)
}

// listMentions returns the mentions of kinds that are not excluded, in the order of the text.
func (m *message) listMentions(kinds ...mentionKind) []mention {
	return slices.DeleteFunc(slices.Clone(m.mentions), func(current mention) bool {
		return current.isExcluded || !slices.Contains(kinds, current.kind)
	})
}

// getPreposition returns the token before position, passing over articles and quotation marks.
func (m *message) getPreposition(position int) token {
	for position--; position >= 0; position-- {
		word := m.tokens[position]
		if word.isClaimed {
			break
		}
		if isDeterminer := slices.Equal(word.cues, []string{"stop"}) || word.hasCue("article"); !isDeterminer && !word.isQuote() {
			return word
		}
	}
	return token{}
}

// isUnknown reports whether the token at position is a word that nothing explains.
func (m *message) isUnknown(position int) bool {
	word := m.getToken(position)
	return word.isWord() && !word.isClaimed && word.cues == nil && !isUnitWord(word.text) && !slices.Contains(numberWords, word.text)
}

// readUnknownWords returns the unknown words from position on, after any stop words, as typed.
func (m *message) readUnknownWords(position int) string {
	for m.isCue(position, "stop") && !m.isCue(position, "from", "to", "in", "for", "conjunction") {
		position++
	}
	end := position
	for m.isUnknown(end) {
		end++
	}
	if end == position {
		return ""
	}
	return joinSources(m.tokens[position:end])
}

func (m *message) countUnknownWords() int {
	count := 0
	for position := range m.tokens {
		count += boolToInt(m.isUnknown(position))
	}
	return count
}

func (m *message) splitClauses() {
	clause := 0
	for position := range m.tokens {
		if word := m.tokens[position]; !word.isClaimed && (word.isSeparator() || word.text == "-" || word.hasCue("contrast")) {
			clause++
		}
		m.tokens[position].clause = clause
	}
}
