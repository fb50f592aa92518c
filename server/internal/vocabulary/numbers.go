package vocabulary

import (
	"encoding/json"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/shopspring/decimal"
)

type valuedWords []struct {
	Value  decimal.Decimal `json:"value"`
	Factor decimal.Decimal `json:"factor"`
	Words  []string        `json:"words"`
}

func (entries valuedWords) findValue(word string) (decimal.Decimal, bool) {
	for _, entry := range entries {
		if slices.Contains(entry.Words, word) {
			return decimal.Max(entry.Value, entry.Factor), true
		}
	}
	return decimal.Zero, false
}

// Numbers holds the number words of one language. Its methods take words in lower case, with е for ё.
type Numbers struct {
	Cardinals       valuedWords `json:"cardinals"`
	Scales          valuedWords `json:"scales"`
	Denominators    valuedWords `json:"denominators"`
	Money           valuedWords `json:"money"`
	DecimalPoints   []string    `json:"decimal_points"`
	FractionJoiners []string    `json:"fraction_joiners"`
	Articles        []string    `json:"articles"`

	hasThousandsComma bool
}

var (
	numbersByLanguage = parseNumberWords()

	numeralPattern        = regexp.MustCompile(`^\d{1,12}([.,]\d{1,6})?$`)
	groupedNumeralPattern = regexp.MustCompile(`^[1-9]\d{0,2}(,\d{3}){1,3}(\.\d{1,6})?$`)
	fractionPattern       = regexp.MustCompile(`^(\d{1,2})/([1-9]\d?)$`)

	one, ten, hundred, thousand = decimal.New(1, 0), decimal.New(1, 1), decimal.New(1, 2), decimal.New(1, 3)
)

func parseNumberWords() (languages map[string]*Numbers) {
	if err := json.Unmarshal(source, &languages); err != nil {
		panic(fmt.Errorf("parse vocabulary.json: %w", err))
	}
	languages["en"].hasThousandsComma = true
	return languages
}

// GetNumbers returns the number words of language, which is "ru" or "en".
func GetNumbers(language string) *Numbers {
	return numbersByLanguage[language]
}

// ListWords returns the words that have a value: numbers, fractions and money.
func (n *Numbers) ListWords() []string {
	var words []string
	for _, entry := range slices.Concat(n.Cardinals, n.Scales, n.Denominators, n.Money) {
		words = append(words, entry.Words...)
	}
	return words
}

// FindMoneyFactor returns the roubles in one of word, such as "руб" or "kopecks".
func (n *Numbers) FindMoneyFactor(word string) (decimal.Decimal, bool) {
	return n.Money.findValue(word)
}

// IsDenominator reports whether word names a fraction, such as "half".
func (n *Numbers) IsDenominator(word string) bool {
	_, ok := n.Denominators.findValue(word)
	return ok
}

// Read returns the number at the start of words and how many words it takes, which is 0 if there is none.
func (n *Numbers) Read(words []string) (value decimal.Decimal, wordCount int) {
	// group is the part after the last thousand or million. Only a number below limit continues it.
	total, group, limit := decimal.Zero, decimal.Zero, decimal.New(1, 13)
	for wordCount < len(words) {
		rest := words[wordCount:]
		if fraction, count := n.readFraction(rest, wordCount > 0, wordCount > 0 && group.Add(total).IsZero()); count > 0 && group.IsInteger() {
			group, limit = group.Add(fraction), decimal.Zero
			wordCount += count
		} else if scale, count := n.readScale(rest); count > 0 && group.LessThan(thousand) {
			if group.IsZero() {
				group = one
			}
			group, limit = group.Mul(scale), decimal.Zero
			if scale.GreaterThanOrEqual(hundred) {
				limit = scale
			}
			if scale.GreaterThanOrEqual(thousand) {
				total, group = total.Add(group), decimal.Zero
			}
			wordCount += count
		} else if part, nextLimit, ok := n.readPart(rest[0]); ok && part.LessThan(limit) {
			group, limit = group.Add(part), nextLimit
			wordCount++
		} else if n.hasThousandsComma && wordCount > 0 && limit.GreaterThanOrEqual(hundred) && n.isJoinedCardinal(rest) {
			wordCount++
		} else {
			break
		}
	}
	return total.Add(group), wordCount
}

// isJoinedCardinal recognises "and fifty" of "two hundred and fifty".
func (n *Numbers) isJoinedCardinal(words []string) bool {
	_, isCardinal := n.Cardinals.findValue(getWord(words, 1))
	return isCardinal && slices.Contains(n.FractionJoiners, words[0])
}

// readPart reads a cardinal or a numeral, and returns the limit of the cardinal that may follow it.
func (n *Numbers) readPart(word string) (value, limit decimal.Decimal, ok bool) {
	if value, ok = n.Cardinals.findValue(word); ok {
		if value.GreaterThanOrEqual(hundred) {
			limit = hundred
		} else if value.IntPart() >= 20 {
			limit = ten
		}
		return value, limit, true
	}
	if n.hasThousandsComma && groupedNumeralPattern.MatchString(word) {
		word = strings.ReplaceAll(word, ",", "")
	} else if !numeralPattern.MatchString(word) {
		return value, limit, false
	}
	return decimal.RequireFromString(strings.ReplaceAll(word, ",", ".")), limit, true
}

func (n *Numbers) readScale(words []string) (decimal.Decimal, int) {
	offset := countLeading(words, n.Articles)
	if scale, ok := n.Scales.findValue(getWord(words, offset)); ok {
		return scale, offset + 1
	}
	return decimal.Zero, 0
}

// readFraction reads "1/4", "three quarters", "and a half", "point seven five", or "seven" after a zero.
func (n *Numbers) readFraction(words []string, followsNumber, followsZero bool) (decimal.Decimal, int) {
	if match := fractionPattern.FindStringSubmatch(words[0]); match != nil {
		return decimal.RequireFromString(match[1]).DivRound(decimal.RequireFromString(match[2]), 6), 1
	}
	pointCount := countLeading(words, n.DecimalPoints)
	offset := pointCount
	if followsNumber {
		offset += countLeading(words[offset:], n.FractionJoiners)
	}
	offset += countLeading(words[offset:], n.Articles)
	digits, digitWordCount := n.readDigits(words[offset:])
	end := offset + digitWordCount

	if denominator, ok := n.Denominators.findValue(getWord(words, end)); ok && (!followsNumber || offset > 0) {
		numerator := one
		if digits != "" {
			numerator = decimal.RequireFromString(digits)
		}
		return numerator.DivRound(denominator, 6), end + 1
	}
	if digits != "" && (pointCount > 0 || followsZero && offset == 0) {
		return decimal.RequireFromString("0." + digits), end
	}
	return decimal.Zero, 0
}

// readDigits spells out up to four whole cardinals: "zero five" is "05", and "seventy five" is "75".
func (n *Numbers) readDigits(words []string) (digits string, wordCount int) {
	limit := decimal.Zero
	for ; wordCount < min(len(words), 4); wordCount++ {
		value, nextLimit, ok := n.readPart(words[wordCount])
		if !ok || !value.IsInteger() {
			break
		}
		text := value.String()
		if value.LessThan(limit) {
			digits = digits[:len(digits)-len(text)]
		}
		digits, limit = digits+text, nextLimit
	}
	return digits, wordCount
}

// countLeading returns 1 if words start with one of candidates, and otherwise 0.
func countLeading(words, candidates []string) int {
	if slices.Contains(candidates, getWord(words, 0)) {
		return 1
	}
	return 0
}

func getWord(words []string, index int) string {
	if index < len(words) {
		return words[index]
	}
	return ""
}
