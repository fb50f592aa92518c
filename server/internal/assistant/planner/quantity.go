package planner

import (
	"regexp"
	"slices"

	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/vocabulary"
)

// maxNumberWordCount bounds the words that one number is read from.
const maxNumberWordCount = 12

var digitGroupPattern = regexp.MustCompile(`^\d{3}([.,]\d\d?)?$`)

// readNumber returns the number in the unclaimed tokens from position on, and their count.
func (m *message) readNumber(position int) (decimal.Decimal, int) {
	var words []string
	for next := position; next < min(len(m.tokens), position+maxNumberWordCount) && !m.tokens[next].isClaimed; next++ {
		words = append(words, m.tokens[next].text)
	}
	// "2 160" is one number.
	if len(words) > 1 && m.tokens[position].isNumeral() && len(words[0]) <= 3 && digitGroupPattern.MatchString(words[1]) && !isUnitWord(m.getToken(position+2).text) {
		if value, wordCount := m.numbers.Read([]string{words[0] + words[1]}); wordCount > 0 {
			return value, 2
		}
	}
	return m.numbers.Read(words)
}

// findNumbers claims quantities, amounts, prices and the document's number.
func (m *message) findNumbers() {
	for position := 0; position < len(m.tokens); position++ {
		if m.tokens[position].isClaimed {
			continue
		}
		value, wordCount := m.readNumber(position)
		end := position + wordCount
		switch {
		case wordCount == 0:
			m.findSingleUnit(position)
		case m.addFraction(mention{start: position, end: end, value: value}):
		case m.getToken(end).text == "%" || m.isCue(end, "clock") || m.isCue(position-1, "most", "least"):
			position = end
		case m.isCue(position-1, "number_sign") && m.tokens[position].isNumeral() && !isUnitWord(m.getToken(end).text):
			m.documentNumber = m.tokens[position].source
			m.claim(position, position+1)
		default:
			m.addNumber(mention{start: position, end: end, value: value})
		}
	}
}

// addFraction reports whether it added fraction to the quantity before it: "a kilo and a half", «2 кг с половиной».
func (m *message) addFraction(fraction mention) bool {
	last := len(m.mentions) - 1
	isFraction := m.numbers.IsDenominator(m.tokens[fraction.end-1].text) && slices.Contains(m.numbers.FractionJoiners, m.getToken(fraction.start-1).text)
	if !isFraction || last < 0 || m.mentions[last].kind != kindQuantity || m.mentions[last].end != fraction.start-1 || m.isBeforeUnit(fraction.end) {
		return false
	}
	quantity := &m.mentions[last]
	quantity.value, quantity.end = quantity.value.Add(fraction.value), fraction.end
	m.claim(quantity.start, quantity.end)
	return true
}

// isBeforeUnit recognises the "kilo" of "half kilo" and "half a kilo".
func (m *message) isBeforeUnit(position int) bool {
	return isUnitWord(m.getToken(position + boolToInt(m.isCue(position, "article"))).text)
}

// findSingleUnit reads "a kilo" and "ящик" as one of that unit.
func (m *message) findSingleUnit(position int) {
	word := m.tokens[position]
	if isUnitWord(word.text) && (m.isCue(position-1, "article") || word.hasCue("single_unit") && !m.isCue(position-1, "vague", "how_much")) {
		m.addMention(mention{kind: kindQuantity, start: position, end: position + 1, value: decimal.NewFromInt(1), unit: word.text})
	}
}

func (m *message) addNumber(number mention) {
	unitPosition := number.end
	for m.getToken(unitPosition).text == "of" || m.isCue(unitPosition, "times") || m.isCue(unitPosition, "article") && number.value.LessThan(decimal.NewFromInt(1)) {
		unitPosition++
	}
	unit, preposition := m.getToken(unitPosition), m.getPreposition(number.start)
	if preposition.text == ":" {
		preposition = m.getPreposition(number.start - 1)
	}
	moneyFactor, isMoney := m.numbers.FindMoneyFactor(unit.text)
	isBeforeName := unit.isClaimed && m.isItemAt(unitPosition)
	switch {
	case isMoney || unit.text == "₽":
		if number.end = unitPosition + 1; isMoney {
			number.value = number.value.Mul(moneyFactor)
		}
		m.addMoney(number, preposition)
	case isUnitWord(unit.text) && !unit.isClaimed:
		number.end, number.unit = unitPosition+1, unit.text
		m.addQuantity(number)
	case m.isCue(unitPosition, "servings"):
		number.end, number.unit = unitPosition+1, string(api.UnitPcs)
		m.addQuantity(number)
	case m.numbers.IsDenominator(m.tokens[number.start].text) && number.value.LessThan(decimal.NewFromInt(1)):
		// "Half of the milk" states no quantity.
	case !isBeforeName && (preposition.hasCue("for", "rate", "total") || m.isFollowedAsMoney(number.end)):
		m.addMoney(number, preposition)
	case m.tokens[number.start].text == "one" && !isBeforeName && len(m.tokens) > 1:
	default:
		m.addQuantity(number)
	}
}

// isFollowedAsMoney recognises what follows the number in "90 each", "90 a litre" and "5000 for 4 kg".
func (m *message) isFollowedAsMoney(end int) bool {
	_, wordCount := m.readNumber(end + 1)
	return m.isCue(end, "each", "total") || m.isCue(end, "article", "for") && isUnitWord(m.getToken(end+1+wordCount).text)
}

func (m *message) isItemAt(position int) bool {
	for _, current := range m.mentions {
		if current.start == position && current.kind == kindItem {
			return true
		}
	}
	return false
}

// addQuantity adds "200 g" to a "1 kg" just before it. "-5" and "2-3" get the value zero, which is asked for again.
func (m *message) addQuantity(quantity mention) {
	quantity.kind = kindQuantity
	isAfterHyphen := m.getToken(quantity.start-1).text == "-" && !m.tokens[quantity.start].isSpaced
	if last := len(m.mentions) - 1; last >= 0 && m.mentions[last].kind == kindQuantity {
		previous := &m.mentions[last]
		major, isMajor := vocabulary.FindMeasure(previous.unit)
		minor, isMinor := vocabulary.FindMeasure(quantity.unit)
		isRemainder := previous.end == quantity.start && isMajor && isMinor && major.Unit == minor.Unit && minor.Factor.LessThan(major.Factor)
		isRange := previous.end == quantity.start-1 && previous.unit == "" && (isAfterHyphen || m.isCue(previous.end, "alternative"))
		if isRemainder {
			previous.value = previous.value.Add(quantity.value.Mul(minor.Factor).Div(major.Factor))
		} else if isRange {
			previous.value, previous.unit = decimal.Zero, quantity.unit
		}
		if isRemainder || isRange {
			previous.end = quantity.end
			m.claim(previous.start, previous.end)
			return
		}
	}
	if isAfterHyphen && m.getToken(quantity.start-1).isSpaced {
		quantity.value = decimal.Zero
	}
	m.addMention(quantity)
}

// addMoney tells a price ("at 90", "90 each", "90 за литр") from the amount of a line.
func (m *message) addMoney(money mention, preposition token) {
	money.kind = kindAmount
	if preposition.hasCue("rate") || m.isCue(money.end, "each") {
		money.kind = kindPrice
	}
	if unit := m.getToken(money.end + 1); isUnitWord(unit.text) && m.isCue(money.end, "each", "for", "article") {
		money.kind, money.unit, money.end = kindPrice, unit.text, money.end+2
	}
	m.addMention(money)
}
