package planner

import (
	"slices"
	"strings"

	"zapas/internal/vocabulary"
)

var transliterator = strings.NewReplacer(
	"а", "a", "б", "b", "в", "v", "г", "g", "д", "d", "е", "e", "ж", "j", "з", "s", "и", "i", "й", "i", "к", "k", "л", "l",
	"м", "m", "н", "n", "о", "o", "п", "p", "р", "r", "с", "s", "т", "t", "у", "u", "ф", "f", "х", "h", "ц", "s", "ч", "ch",
	"ш", "sh", "щ", "sh", "ъ", "", "ы", "i", "ь", "", "э", "e", "ю", "u", "я", "a",
	"ch", "ch", "ck", "k", "ce", "se", "ci", "si", "c", "k", "gh", "g", "ph", "f", "q", "k", "w", "v", "x", "ks", "y", "i", "z", "s")

// getSound returns a key that "карбонары" shares with "carbonara", or "" for a word too short to tell.
func getSound(word string) string {
	sound := string(slices.Compact([]rune(trimEnding(transliterator.Replace(word)))))
	if len(sound) < 3 {
		return ""
	}
	return sound
}

// trimEnding removes a Russian case ending or an English plural from a word in Latin letters.
func trimEnding(word string) string {
	for _, ending := range []string{"ov", "ami", "om"} {
		if base, ok := strings.CutSuffix(word, ending); ok {
			return base
		}
	}
	return strings.TrimRight(strings.TrimSuffix(word, "s"), "aeiou")
}

// getSoundKey returns the key of word's sound in its own alphabet, or in the other one.
func getSoundKey(word string, isOtherAlphabet bool) string {
	sound := getSound(word)
	switch {
	case sound == "":
		return ""
	case vocabulary.IsCyrillic(word) != isOtherAlphabet:
		return "ru:" + sound
	default:
		return "en:" + sound
	}
}
