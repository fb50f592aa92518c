package planner

import (
	"slices"
	"strings"

	"github.com/agnivade/levenshtein"

	"zapas/internal/vocabulary"
)

// minDistinctiveLength is the length from which a word is rarely one letter away from another real word.
const minDistinctiveLength = 8

// dictionary holds known words by their first letter. An entry that ends in * is a prefix.
type dictionary map[rune][]string

var (
	numberWords    = slices.Concat(vocabulary.GetNumbers("en").ListWords(), vocabulary.GetNumbers("ru").ListWords())
	baseDictionary = buildBaseDictionary()
)

func buildBaseDictionary() dictionary {
	words := dictionary{}
	for _, fileName := range []string{"glossary.txt", "cues.txt"} {
		for _, current := range readSections(fileName) {
			words.add(strings.Fields(strings.Join(slices.Concat(current.lines...), " "))...)
		}
	}
	words.add(vocabulary.ListUnitWords()...)
	words.add(numberWords...)
	return words
}

func (d dictionary) add(words ...string) {
	for _, word := range words {
		d[getDictionaryKey(word)] = append(d[getDictionaryKey(word)], word)
	}
}

// getDictionaryKey joins the initials that sound alike when unstressed.
func getDictionaryKey(word string) rune {
	switch initial := getInitial(word); initial {
	case 'а':
		return 'о'
	case 'и', 'э':
		return 'е'
	case 'з':
		return 'с'
	default:
		return initial
	}
}

// correctSpelling replaces each unknown word by the nearest word of the catalogue or the vocabulary.
func (index *Index) correctSpelling(tokens []token) {
	for position := range tokens {
		current := &tokens[position]
		if current.isWord() && len([]rune(current.text)) >= 3 && !index.isKnownWord(current.text) {
			typed := []rune(current.text)
			current.text = findNearestWord(current.text, index.words, baseDictionary)
			current.isGuessed = current.text != string(typed) && len(typed) < minDistinctiveLength && !isTransposition(typed, []rune(current.text))
		}
	}
}

func (index *Index) isKnownWord(word string) bool {
	stem := vocabulary.GetStem(word)
	return index.entriesByKey[stem] != nil || glossaryPhrasesByStem[stem] != nil || index.entriesByKey[getSoundKey(word, true)] != nil ||
		slices.ContainsFunc(baseDictionary[getDictionaryKey(word)], func(pattern string) bool { return matchesPattern(word, pattern) })
}

// findNearestWord returns word itself if nothing is within one typing error, or two for a long word.
func findNearestWord(word string, dictionaries ...dictionary) string {
	letters := []rune(word)
	nearest, limit := word, 1.6
	if len(letters) >= 9 {
		limit = 2.6
	}
	for _, words := range dictionaries {
		for _, known := range words[getDictionaryKey(word)] {
			if distance := measureDistance(letters, known); distance < limit {
				nearest, limit = strings.TrimSuffix(known, "*"), distance
			}
		}
	}
	return nearest
}

// measureDistance counts typing errors. A match that ignores the ending costs half an error more.
func measureDistance(letters []rune, known string) float64 {
	const unrelated = 9.0
	prefix, isPrefix := strings.CutSuffix(known, "*")
	knownLetters := []rune(prefix)
	distance := unrelated
	// In a short word a changed letter usually makes another real word, and a swapped or dropped one does not.
	isLongEnough := len(letters) >= 5 && len(knownLetters) >= 4 || len(knownLetters) == len(letters)+1 && len(letters) >= 4
	if isTransposition(letters, knownLetters) {
		return 0.9
	}
	if isLongEnough && max(len(letters)-len(knownLetters), len(knownLetters)-len(letters)) <= 2 {
		distance = float64(levenshtein.ComputeDistance(string(letters), prefix))
	}
	if !isPrefix && vocabulary.IsCyrillic(known) {
		knownLetters = []rune(strings.TrimRight(known, "аеиоуыьюяй"))
	} else if !isPrefix {
		return distance
	}
	for length := len(knownLetters) - 1; length <= len(knownLetters)+1 && len(knownLetters) >= 5; length++ {
		if length < 5 || length > len(letters) || !isPrefix && len(letters)-length > 2 {
			continue
		}
		if isTransposition(letters[:length], knownLetters) {
			return min(distance, 1.4)
		}
		if levenshtein.ComputeDistance(string(letters[:length]), string(knownLetters)) <= 1 {
			distance = min(distance, 1.5)
		}
	}
	return distance
}

// isTransposition reports whether swapping two adjacent letters of a gives b.
func isTransposition(a, b []rune) bool {
	if len(a) != len(b) || len(a) < 4 {
		return false
	}
	for index := range len(a) - 1 {
		if a[index] != b[index] {
			return a[index] == b[index+1] && a[index+1] == b[index] && slices.Equal(a[index+2:], b[index+2:])
		}
	}
	return false
}
