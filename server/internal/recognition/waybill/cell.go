package waybill

import (
	"image"
	"slices"

	"github.com/shopspring/decimal"

	"zapas/internal/recognition/layout"
)

// cell is a printed number with every reading of it.
type cell struct {
	words layout.Words
	texts []string
	// isExact marks text from a PDF's text layer, which is never second-guessed.
	isExact bool
	// decimalCount is the number of decimals that the column prints, or 0 if it varies.
	decimalCount int
	isRate       bool
	candidates   []candidate
}

// candidate is a value and the number of readings that gave it.
type candidate struct {
	value     decimal.Decimal
	voteCount int
}

func newCell(words layout.Words, isExact bool, decimalCount int) *cell {
	c := &cell{words: words, isExact: isExact, decimalCount: decimalCount}
	c.addReading(words.Text())
	return c
}

func newRateCell(words layout.Words, isExact bool) *cell {
	c := &cell{words: words, isExact: isExact, isRate: true}
	c.addReading(words.Text())
	return c
}

// addReading keeps the candidates sorted by votes; the earlier reading wins a tie.
func (c *cell) addReading(text string) {
	c.texts = append(c.texts, text)
	value, isNumber := c.parseReading(text)
	if !isNumber {
		return
	}
	index := slices.IndexFunc(c.candidates, func(other candidate) bool { return other.value.Equal(value) })
	if index < 0 {
		index = len(c.candidates)
		c.candidates = append(c.candidates, candidate{value: value})
	}
	c.candidates[index].voteCount++
	slices.SortStableFunc(c.candidates, func(a, b candidate) int { return b.voteCount - a.voteCount })
}

func (c *cell) parseReading(text string) (decimal.Decimal, bool) {
	if c.isRate {
		return parseRate(text)
	}
	number, isNumber := parseNumber(text)
	// OCR often loses the decimal comma; the column's format tells where it was.
	if !c.isExact && number.decimalCount == 0 && countDigits(text) > c.decimalCount {
		return number.value.Shift(int32(-c.decimalCount)), isNumber
	}
	return number.value, isNumber
}

// listValues returns the values read, the most frequent first. A nil cell has none.
func (c *cell) listValues() []decimal.Decimal {
	if c == nil {
		return nil
	}
	values := make([]decimal.Decimal, len(c.candidates))
	for index, current := range c.candidates {
		values[index] = current.value
	}
	return values
}

// getBestValue returns the most frequent value, or zero.
func (c *cell) getBestValue() decimal.Decimal {
	if !c.hasValue() {
		return decimal.Zero
	}
	return c.candidates[0].value
}

func (c *cell) hasValue() bool {
	return c != nil && len(c.candidates) > 0
}

// mayBeNumber also accepts ink that the first reading did not make out.
func (c *cell) mayBeNumber() bool {
	text := c.words.Text()
	return c.hasValue() || len(c.words) > 0 && !c.isExact && countLetters(text) <= countDigits(text)+2
}

func (c *cell) countVotes(value decimal.Decimal) int {
	if c != nil {
		for _, current := range c.candidates {
			if current.value.Equal(value) {
				return current.voteCount
			}
		}
	}
	return 0
}

// isCertain reports whether the text is exact, or several readings agree and none differs.
func (c *cell) isCertain() bool {
	return c.hasValue() && (c.isExact || len(c.candidates) == 1 && c.candidates[0].voteCount >= 2)
}

// measureSupport scores value against the readings: above 1 if it was read, and below 1, by the
// similarity of the digits, if it was not.
func (c *cell) measureSupport(value decimal.Decimal) float64 {
	if c == nil {
		return 0
	}
	if voteCount := c.countVotes(value); voteCount > 0 {
		return 1 + 0.5*float64(voteCount)/float64(len(c.texts))
	}
	digits := keepRunes(value.StringFixed(max(int32(c.decimalCount), countDecimals(value))), isDigit)
	similarity := 0.0
	for _, text := range c.texts {
		similarity = max(similarity, measureSimilarity(digits, keepRunes(text, isDigit)))
	}
	return 0.8 * similarity
}

func countDecimals(value decimal.Decimal) int32 {
	var count int32
	for !value.Shift(count).IsInteger() {
		count++
	}
	return count
}

// getNumberBox returns the area to read again, without a unit that follows the number.
func (c *cell) getNumberBox() image.Rectangle {
	words := c.words
	if last := len(words) - 1; last > 0 && countDigits(words[last].Text) == 0 && countLetters(words[last].Text) > 0 {
		words = words[:last]
	}
	return words.Box()
}
