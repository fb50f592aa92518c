package planner

import (
	"cmp"
	"slices"

	"zapas/internal/vocabulary"
)

// nameMatch is how far the start of a token list agrees with one entry.
type nameMatch struct {
	entry *entry
	// length counts tokens of the message, and coveredCount counts words of the entry.
	length       int
	coveredCount int
	// isFull means that every word of the name was given, apart from stop words and numbers.
	isFull bool
	// isLiteral means that the name's own words were used, not synonyms or translations.
	isLiteral bool
	// isVerbatim means that the name was given as it is written, as a tapped choice gives it.
	isVerbatim bool
}

// compareWords tells whether word of a message can stand for nameWord, and whether it is that word.
func compareWords(word, nameWord token) (isMatch, isLiteral bool) {
	if word.stem == nameWord.stem {
		return true, true
	}
	if slices.ContainsFunc(word.concepts, func(shared *concept) bool { return slices.Contains(nameWord.concepts, shared) }) {
		return true, false
	}
	isTransliteration := word.sound != "" && word.sound == nameWord.sound && vocabulary.IsCyrillic(word.text) != vocabulary.IsCyrillic(nameWord.text)
	return isTransliteration && word.cues == nil && (word.concepts == nil || nameWord.concepts == nil), false
}

func (m *message) matchEntry(start int, candidate *entry) nameMatch {
	match := nameMatch{entry: candidate, isLiteral: true}
	isCovered := make([]bool, len(candidate.words))
	var seenStems []string
	isAmbiguous := false
	for position := start; position < len(m.tokens); position++ {
		word := m.tokens[position]
		if m.isNameNumeral(position, candidate) {
			match.length = position - start + 1
			continue
		}
		if word.text == "%" && match.length == position-start || word.isQuote() {
			match.length += boolToInt(word.text == "%")
			continue
		}
		isMatched, isLiteral := false, false
		for index, nameWord := range candidate.words {
			if isMatch, isSame := compareWords(word, nameWord); isMatch && word.isWord() {
				isCovered[index], isMatched, isLiteral = true, true, isLiteral || isSame
			}
		}
		if !isMatched || slices.Contains(seenStems, word.stem) {
			break
		}
		seenStems = append(seenStems, word.stem)
		if !word.hasCue("stop") || position > start && !slices.Contains(isCovered, false) {
			match.length = position - start + 1
			match.isLiteral = match.isLiteral && isLiteral
			isAmbiguous = isAmbiguous || len(word.concepts) > 1
		}
	}

	match.isFull = !isAmbiguous || len(candidate.words) == 1 && match.isLiteral
	for index, nameWord := range candidate.words {
		match.coveredCount += boolToInt(isCovered[index])
		match.isFull = match.isFull && (isCovered[index] || nameWord.hasCue("stop") || isUnitWord(nameWord.text))
	}
	match.isVerbatim = joinSources(m.tokens[start:start+match.length]) == candidate.name
	return match
}

// isNameNumeral tells the 33 of "cream 33" from that of "cream 33 l".
func (m *message) isNameNumeral(position int, candidate *entry) bool {
	return slices.Contains(candidate.numerals, normalizeNumeral(m.tokens[position].text)) && !isUnitWord(m.getToken(position+1).text)
}

func (t token) isQuote() bool {
	return slices.Contains([]string{"«", "»", `"`, "“", "”"}, t.text)
}

// findNames claims the names of items, categories, stores and suppliers, longest first from the left.
func (m *message) findNames() {
	for position := 0; position < len(m.tokens); position++ {
		word := m.tokens[position]
		if !word.isWord() || word.isClaimed {
			continue
		}
		matches := m.listBestMatches(position)
		switch {
		case len(matches) > 0:
			m.addName(position, matches)
		case word.cues == nil && !isUnitWord(word.text) && slices.ContainsFunc(word.concepts, func(c *concept) bool { return c.isGoods }):
			end := position + 1
			for slices.Equal(m.getToken(end).concepts, word.concepts) {
				end++
			}
			m.addMention(mention{kind: kindItem, start: position, end: end})
		}
	}
}

// listBestMatches returns the matches at position that rank equally at the top, the closest first.
func (m *message) listBestMatches(position int) []nameMatch {
	var best []nameMatch
	isSeen := map[*entry]bool{}
	for _, candidate := range m.index.listEntries(m.tokens[position]) {
		if isSeen[candidate] {
			continue
		}
		isSeen[candidate] = true
		match := m.matchEntry(position, candidate)
		if !m.isAcceptable(position, match) {
			continue
		}
		order := 1
		if best != nil {
			order = slices.Compare(m.rankMatch(position, match), m.rankMatch(position, best[0]))
		}
		if order > 0 {
			best = nil
		}
		if order >= 0 {
			best = append(best, match)
		}
	}
	slices.SortStableFunc(best, func(a, b nameMatch) int {
		return cmp.Compare(len(a.entry.words)-a.coveredCount, len(b.entry.words)-b.coveredCount)
	})
	return best
}

// isAcceptable keeps a word with another job, such as "day" or "box", from standing for a longer name.
func (m *message) isAcceptable(position int, match nameMatch) bool {
	word := m.tokens[position]
	if match.length == 0 || word.hasCue("stop") && !match.isVerbatim && match.entry.kind != kindSupplier {
		return false
	}
	hasOtherJob := word.cues != nil || isUnitWord(word.text) || slices.Contains(numberWords, word.text)
	isWholeName := match.isFull && len(match.entry.words) == match.length && match.entry.words[0].text == word.text
	return !hasOtherJob || isWholeName || match.length > max(word.cueLength, 1) || match.isFull && match.length > 1
}

// rankMatch returns the criteria of a match in order of importance; greater is better.
func (m *message) rankMatch(position int, match nameMatch) []int {
	kindRank := -int(match.entry.kind)
	isGoods := slices.ContainsFunc(m.tokens[position].concepts, func(c *concept) bool { return c.isGoods })
	if match.entry.kind == kindSupplier && !isGoods {
		kindRank = -int(kindItem) + 1
	}
	if match.entry.kind == kindStore {
		kindRank = -int(kindItem) + 2
	}
	return []int{match.length, boolToInt(match.isFull), boolToInt(match.isLiteral), kindRank, boolToInt(match.isVerbatim && match.length > 1)}
}

func (m *message) addName(position int, matches []nameMatch) {
	name := mention{kind: matches[0].entry.kind, start: position, end: position + matches[0].length, isFull: matches[0].isFull}
	for _, match := range matches {
		name.entries = append(name.entries, match.entry)
	}
	// "Cream 10%" is not the catalogue's "Cream 20%".
	if m.getToken(name.end).isNumeral() && m.getToken(name.end+1).text == "%" {
		name.isDoubtful = len(name.entries[0].numerals) > 0
		name.end += 2
	} else if m.getToken(position-2).isNumeral() && m.isCue(position-1, "percent") {
		numeral := normalizeNumeral(m.tokens[position-2].text)
		entries := slices.DeleteFunc(slices.Clone(name.entries), func(current *entry) bool { return !slices.Contains(current.numerals, numeral) })
		if name.isDoubtful = len(entries) == 0 && len(name.entries[0].numerals) > 0; len(entries) > 0 {
			name.entries = entries
		}
		name.start -= 2
	}
	m.addMention(name)
}

func boolToInt(value bool) int {
	if value {
		return 1
	}
	return 0
}
