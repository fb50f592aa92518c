package catalog

import (
	"cmp"
	"slices"

	"zapas/api"
)

const (
	suggestionCount = 3
	// minSuggestionScore leaves out items that share only a syllable with the line.
	minSuggestionScore = 0.25
	// minShareOfBestScore leaves out a chance resemblance when another item fits far better.
	minShareOfBestScore = 0.6
	// numberConflictPenalty ranks "cream 20%" below any other cream for a line of "cream 33%".
	numberConflictPenalty = 0.6
)

// Matcher finds items by name among a facility's items that are not archived. It is safe for concurrent use.
type Matcher struct {
	entries          []matcherEntry
	entriesByKey     map[string][]int
	entriesByTrigram map[string][]int
}

type matcherEntry struct {
	item         api.Item
	name         parsedName
	trigramCount int
}

// Match is an unambiguous Item or, if that is nil, up to three Suggestions with the best first.
type Match struct {
	Item        *api.Item
	Suggestions []api.Item
}

// NewMatcher indexes items.
func NewMatcher(items []api.Item) *Matcher {
	matcher := &Matcher{entriesByKey: map[string][]int{}, entriesByTrigram: map[string][]int{}}
	for _, item := range items {
		if item.IsArchived {
			continue
		}
		index := len(matcher.entries)
		name := parseName(item.Name)
		trigrams := name.listTrigrams()
		matcher.entries = append(matcher.entries, matcherEntry{item: item, name: name, trigramCount: len(trigrams)})
		key := name.getKey()
		matcher.entriesByKey[key] = append(matcher.entriesByKey[key], index)
		for _, trigram := range trigrams {
			matcher.entriesByTrigram[trigram] = append(matcher.entriesByTrigram[trigram], index)
		}
	}
	return matcher
}

// Match returns the only item that text names: the same words and numbers in any order and
// inflection, apart from packaging. One more or one fewer word gives suggestions instead.
func (m *Matcher) Match(text string) Match {
	name := parseName(text)
	var sameGoods, sameSpelling []*api.Item
	for _, index := range m.entriesByKey[name.getKey()] {
		entry := &m.entries[index]
		if len(name.words) > 0 && isSameGoods(name, entry.name, entry.item.Unit) {
			sameGoods = append(sameGoods, &entry.item)
		}
		if GetNameKey(entry.item.Name) == GetNameKey(text) {
			sameSpelling = append(sameSpelling, &entry.item)
		}
	}
	for _, candidates := range [][]*api.Item{sameSpelling, sameGoods} {
		if len(candidates) == 1 {
			return Match{Item: candidates[0]}
		}
	}
	return Match{Suggestions: m.suggestItems(name)}
}

// suggestItems ranks items by shared trigrams. Covering the item's name weighs more than covering
// the line, because suppliers add brands and grades.
func (m *Matcher) suggestItems(name parsedName) []api.Item {
	trigrams := name.listTrigrams()
	sharedCounts := make([]int, len(m.entries))
	for _, trigram := range trigrams {
		for _, index := range m.entriesByTrigram[trigram] {
			sharedCounts[index]++
		}
	}

	type candidate struct {
		index     int
		textScore float64
		score     float64
	}
	var candidates []candidate
	for index, sharedCount := range sharedCounts {
		entry := &m.entries[index]
		score := 0.6*float64(sharedCount)/float64(entry.trigramCount) + 0.4*float64(sharedCount)/float64(len(trigrams))
		if sharedCount == 0 || score < minSuggestionScore {
			continue
		}
		current := candidate{index: index, textScore: score, score: score}
		if hasConflictingNumbers(name, entry.name) {
			current.score *= numberConflictPenalty
		}
		candidates = append(candidates, current)
	}
	slices.SortFunc(candidates, func(a, b candidate) int { return cmp.Or(cmp.Compare(b.score, a.score), a.index-b.index) })

	var suggestions []api.Item
	for _, current := range candidates[:min(suggestionCount, len(candidates))] {
		if current.textScore >= minShareOfBestScore*candidates[0].score {
			suggestions = append(suggestions, m.entries[current.index].item)
		}
	}
	return suggestions
}
