package waybill

import (
	"strings"
	"unicode"

	"github.com/agnivade/levenshtein"
)

var cyrillicReplacer = strings.NewReplacer(
	"ё", "е", "a", "а", "b", "в", "c", "с", "e", "е", "h", "н", "k", "к", "m", "м", "o", "о", "p", "р", "t", "т", "x", "х", "y", "у")

// normalizeText lowers the case and replaces Latin look-alikes, for comparison with keywords.
func normalizeText(text string) string {
	return cyrillicReplacer.Replace(strings.ToLower(text))
}

// extractLetters returns the normalized letters of text, so that hyphenation and spacing do not matter.
func extractLetters(text string) string {
	return keepRunes(normalizeText(text), unicode.IsLetter)
}

// hasLatinOnlyLetter reports whether text has a Latin letter without a Cyrillic look-alike.
func hasLatinOnlyLetter(text string) bool {
	return strings.ContainsFunc(normalizeText(text), func(r rune) bool { return r >= 'a' && r <= 'z' })
}

func keepRunes(text string, shouldKeep func(rune) bool) string {
	return strings.Map(func(r rune) rune {
		if shouldKeep(r) {
			return r
		}
		return -1
	}, text)
}

func isDigit(r rune) bool {
	return r >= '0' && r <= '9'
}

func countDigits(text string) int {
	return len(keepRunes(text, isDigit))
}

func countLetters(text string) int {
	return len([]rune(keepRunes(text, unicode.IsLetter)))
}

// containsKeyword reports whether the letters of text contain one of keywords, which are written
// without spaces. A keyword of five letters or more may have one OCR error, and of ten, two.
func containsKeyword(text string, keywords ...string) bool {
	letters := []rune(extractLetters(text))
	for _, keyword := range keywords {
		pattern := []rune(keyword)
		if measureSubstringDistance(letters, pattern) <= min(len(pattern)/5, 2) {
			return true
		}
	}
	return false
}

// containsExactly is containsKeyword without tolerance.
func containsExactly(text string, keywords ...string) bool {
	letters := extractLetters(text)
	for _, keyword := range keywords {
		if strings.Contains(letters, keyword) {
			return true
		}
	}
	return false
}

// measureSubstringDistance returns the least edit distance between pattern and a substring of text.
func measureSubstringDistance(text, pattern []rune) int {
	distances := make([]int, len(pattern)+1)
	for index := range distances {
		distances[index] = index
	}
	best := len(pattern)
	for _, character := range text {
		diagonal := 0
		for index, expected := range pattern {
			substitution := diagonal
			if character != expected {
				substitution++
			}
			diagonal = distances[index+1]
			distances[index+1] = min(substitution, distances[index]+1, diagonal+1)
		}
		best = min(best, distances[len(pattern)])
	}
	return best
}

// measureSimilarity returns 1 for equal strings and 0 for strings with nothing in common.
func measureSimilarity(a, b string) float64 {
	length := max(len([]rune(a)), len([]rune(b)), 1)
	return 1 - float64(levenshtein.ComputeDistance(a, b))/float64(length)
}
