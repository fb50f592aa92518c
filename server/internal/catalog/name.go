package catalog

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/vocabulary"
)

var (
	tokenPattern = regexp.MustCompile(`\d+(?:[.,]\d+)?|\pL+`)

	// neutralWords describe how goods are sold and do not change which item they are.
	neutralWords = strings.Fields(`вес весовой весовые весовая свежий свежие свежая свежее свеж охл охлажденный
		охлажденная охлажденное бзмж гост мдж жирность жирности в по fresh chilled loose of in`)
)

// parsedName is a name as sorted sets. A size is a number with a measure, in stock units: "0.95l".
type parsedName struct {
	words   []string
	numbers []string
	sizes   []string
}

func parseName(text string) parsedName {
	var name parsedName
	text = GetNameKey(text)
	if strings.ContainsAny(text, "xх×*/") && strings.ContainsFunc(text, unicode.IsDigit) {
		text = sizePattern.ReplaceAllStringFunc(text, removePackCount)
	}
	tokens := tokenPattern.FindAllString(text, -1)
	for index := 0; index < len(tokens); index++ {
		if token := tokens[index]; !unicode.IsDigit(rune(token[0])) {
			if _, isMeasure := vocabulary.FindMeasure(token); !isMeasure && !slices.Contains(neutralWords, token) {
				name.words = append(name.words, vocabulary.GetStem(token))
			}
			continue
		}
		number := decimal.RequireFromString(strings.Replace(tokens[index], ",", ".", 1))
		nextToken := ""
		if index+1 < len(tokens) {
			nextToken = tokens[index+1]
		}
		if measure, ok := vocabulary.FindMeasure(nextToken); ok {
			name.sizes = append(name.sizes, number.Mul(measure.Factor).String()+string(measure.Unit))
			index++
		} else {
			name.numbers = append(name.numbers, number.String())
		}
	}
	return parsedName{words: toSet(name.words), numbers: toSet(name.numbers), sizes: toSet(name.sizes)}
}

// removePackCount turns a match of sizePattern, "12 x 0.95 l", into "0.95 l".
func removePackCount(size string) string {
	match := sizePattern.FindStringSubmatch(size)
	if _, isMeasure := vocabulary.FindMeasure(match[3]); !isMeasure {
		return size
	}
	return match[2] + " " + match[3] + " "
}

func toSet(values []string) []string {
	slices.Sort(values)
	return slices.Compact(values)
}

// getKey is equal for names with the same words and numbers, in any order and inflection.
func (n parsedName) getKey() string {
	return strings.Join(slices.Concat(n.words, n.numbers), " ")
}

// isSameGoods compares a line with an item of the same key. A size that only the line states is
// packaging for an item held by weight or volume, and a different product for one held in pieces.
func isSameGoods(line, item parsedName, unit api.Unit) bool {
	return slices.Equal(line.sizes, item.sizes) || len(item.sizes) == 0 && unit != api.UnitPcs
}

// listTrigrams returns the set of three-letter windows of the name's words, which tolerates
// abbreviations and recognition errors. A number or a size is one element.
func (n parsedName) listTrigrams() []string {
	trigrams := slices.Concat(n.numbers, n.sizes)
	for _, word := range n.words {
		letters := []rune("^" + word + "$")
		for index := range len(letters) - 2 {
			trigrams = append(trigrams, string(letters[index:index+3]))
		}
	}
	return toSet(trigrams)
}

// hasConflictingNumbers reports whether both names state numbers and share none.
func hasConflictingNumbers(a, b parsedName) bool {
	isShared := func(number string) bool { return slices.Contains(b.numbers, number) }
	return len(a.numbers) > 0 && len(b.numbers) > 0 && !slices.ContainsFunc(a.numbers, isShared)
}
