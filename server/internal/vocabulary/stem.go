package vocabulary

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/kljensen/snowball/english"
	"github.com/kljensen/snowball/russian"
)

const (
	// stemCacheSize holds the words of many catalogues, which mostly share them.
	stemCacheSize = 20_000
	// A repeated pass leaves more letters than the first, so that «романо» does not become «ром».
	minStemLength, minRepeatedStemLength = 2, 4
)

var (
	// lru.New fails only for a size below 1.
	stemsByWord, _ = lru.New[string, string](stemCacheSize)

	fleetingVowelPattern = regexp.MustCompile(`^(.{3,})[ое]([кц])$`)
	// Snowball gives «печенье» (biscuits) the stem of «печень» (liver).
	biscuitsPattern = regexp.MustCompile(`^печень(е|я|ем)$`)
)

// IsCyrillic reports whether word has a Cyrillic letter.
func IsCyrillic(word string) bool {
	return strings.ContainsFunc(word, func(letter rune) bool { return unicode.Is(unicode.Cyrillic, letter) })
}

// GetStem returns what the forms of a Russian or English word share. word is in lower case, with е for ё.
func GetStem(word string) string {
	stem, ok := stemsByWord.Get(word)
	if !ok {
		// A clone does not keep the whole text that word was cut from in memory.
		word = strings.Clone(word)
		stem = computeStem(word)
		stemsByWord.Add(word, stem)
	}
	return stem
}

// computeStem stems a Russian word until it stops changing, because Snowball takes some noun endings
// for verb endings: «сметана» gives «смета» and «сметану» gives «сметан».
func computeStem(word string) string {
	if !IsCyrillic(word) {
		return english.Stem(word, true)
	}
	if biscuitsPattern.MatchString(word) {
		return "печенье"
	}
	for minLength := minStemLength; ; minLength = minRepeatedStemLength {
		stem := russian.Stem(word, true)
		if stem == word || utf8.RuneCountInString(stem) < minLength {
			return fleetingVowelPattern.ReplaceAllString(word, "$1$2")
		}
		word = stem
	}
}
