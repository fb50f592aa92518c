package planner

import (
	"embed"
	"slices"
	"strings"

	"zapas/internal/vocabulary"
)

//go:embed data/*.txt
var dataFiles embed.FS

// section is a "[header]" of a data file with the comma-separated entries of each line below it.
type section struct {
	header string
	lines  [][]string
}

func readSections(fileName string) []section {
	content, err := dataFiles.ReadFile("data/" + fileName)
	if err != nil {
		panic(err)
	}
	var sections []section
	for line := range strings.Lines(string(content)) {
		switch line = strings.TrimSpace(line); {
		case line == "" || line[0] == '#':
		case line[0] == '[':
			sections = append(sections, section{header: strings.Trim(line, "[]")})
		default:
			last := &sections[len(sections)-1]
			last.lines = append(last.lines, strings.Split(line, ", "))
		}
	}
	return sections
}

type cuePhrase struct {
	words []string
	cues  []string
}

// concept is one line of the glossary.
type concept struct {
	isGoods bool
}

type glossaryPhrase struct {
	stems   []string
	concept *concept
}

var (
	cuePhrasesByInitial   = indexCuePhrases()
	glossaryPhrasesByStem = indexGlossary()
)

func getInitial(word string) rune {
	for _, letter := range word {
		return letter
	}
	return 0
}

func indexCuePhrases() map[rune][]cuePhrase {
	phrases := map[rune][]cuePhrase{}
	for _, current := range readSections("cues.txt") {
		for _, phrase := range slices.Concat(current.lines...) {
			initial := getInitial(phrase)
			phrases[initial] = append(phrases[initial], cuePhrase{words: strings.Fields(phrase), cues: strings.Fields(current.header)})
		}
	}
	return phrases
}

func indexGlossary() map[string][]glossaryPhrase {
	phrases := map[string][]glossaryPhrase{}
	for _, current := range readSections("glossary.txt") {
		for _, names := range current.lines {
			shared := &concept{isGoods: current.header == "goods"}
			for _, name := range names {
				var stems []string
				for word := range strings.FieldsSeq(name) {
					stems = append(stems, vocabulary.GetStem(word))
				}
				phrases[stems[0]] = append(phrases[stems[0]], glossaryPhrase{stems, shared})
				if len(stems) == 2 && vocabulary.IsCyrillic(name) {
					phrases[stems[1]] = append(phrases[stems[1]], glossaryPhrase{[]string{stems[1], stems[0]}, shared})
				}
			}
		}
	}
	return phrases
}

func matchesPattern(word, pattern string) bool {
	if prefix, isPrefix := strings.CutSuffix(pattern, "*"); isPrefix {
		return strings.HasPrefix(word, prefix)
	}
	return word == pattern
}

// annotate sets the stems, cues and concepts of tokens.
func annotate(tokens []token) {
	for index := range tokens {
		if current := &tokens[index]; current.isWord() {
			current.stem, current.sound = vocabulary.GetStem(current.text), getSound(current.text)
		}
	}
	for index := 0; index < len(tokens); {
		index += tagCues(tokens[index:])
	}
	tagSeparatedVerbs(tokens)
	for index := 0; index < len(tokens); {
		index += tagConcepts(tokens[index:])
	}
}

// tagCues tags the longest cue phrase at the start of tokens, and returns the number of tokens to skip.
func tagCues(tokens []token) int {
	var cues []string
	length := 0
	for _, phrase := range cuePhrasesByInitial[getInitial(tokens[0].text)] {
		count := len(phrase.words)
		if count < length || count > len(tokens) ||
			!slices.EqualFunc(tokens[:count], phrase.words, func(t token, pattern string) bool { return matchesPattern(t.text, pattern) }) {
			continue
		}
		if count > length {
			cues, length = nil, count
		}
		cues = append(cues, phrase.cues...)
	}
	for index := range length {
		tokens[index].cues = cues
	}
	tokens[0].cueLength = length
	return max(length, 1)
}

// tagSeparatedVerbs gives the verb of "take the garlic out" the cues of "take out".
func tagSeparatedVerbs(tokens []token) {
	verbIndex := -1
	for index, word := range tokens {
		switch {
		case word.hasCue("separable"):
			verbIndex = index
		case word.isSeparator():
			verbIndex = -1
		case word.hasCue("particle") && verbIndex >= 0:
			if phrase := []token{tokens[verbIndex], word}; tagCues(phrase) == len(phrase) {
				tokens[verbIndex].cues = slices.Concat(tokens[verbIndex].cues, phrase[0].cues)
			}
			verbIndex = -1
		}
	}
}

// tagConcepts is tagCues for the glossary.
func tagConcepts(tokens []token) int {
	var concepts []*concept
	length := 0
	for _, phrase := range glossaryPhrasesByStem[tokens[0].stem] {
		count := len(phrase.stems)
		if count < length || count > len(tokens) ||
			!slices.EqualFunc(tokens[:count], phrase.stems, func(t token, stem string) bool { return t.stem == stem }) {
			continue
		}
		if count > length {
			concepts, length = nil, count
		}
		if !slices.Contains(concepts, phrase.concept) {
			concepts = append(concepts, phrase.concept)
		}
	}
	for index := range length {
		tokens[index].concepts = concepts
	}
	return max(length, 1)
}

func isUnitWord(word string) bool {
	_, isMeasure := vocabulary.FindMeasure(word)
	_, isPack := vocabulary.FindPackKind(word)
	return isMeasure || isPack
}
