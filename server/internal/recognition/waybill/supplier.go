package waybill

import (
	"regexp"
	"slices"
	"strings"

	"zapas/internal/recognition/layout"
	"zapas/internal/taxid"
)

// party is the side of the deal that a label names. Its value is its weight in favour of the supplier.
type party int

const (
	partyUnknown  party = 0
	partySupplier party = 3
	// partyShipper is usually, but not always, the supplier.
	partyShipper party = 1
	partyBuyer   party = -3
)

var (
	digitRunPattern     = regexp.MustCompile(`\d+`)
	organizationPattern = regexp.MustCompile(`(?:^|[^\p{L}])(?:[ОO0]{3}|[ЗОП]?АО|ИП|Общество|Индивидуальный|Акционерное)(?:[^\p{L}\d]|$)`)
	taxIDLabelPattern   = regexp.MustCompile(`ИНН\D{0,6}\d{8}`)
	nameEndPattern      = regexp.MustCompile(`,|ИНН|\(\d|\s\d{6}`)
	companyFormPattern  = regexp.MustCompile(`^[ОO0о]{3}([^\d\p{L}])`)
)

func classifyParty(word string) party {
	switch letters := extractLetters(word); {
	case countLetters(word) > 24:
		return partyUnknown
	case containsKeyword(word, "покупател", "грузополучател", "плательщик", "заказчик"):
		// "Получатель" alone is the payee in an invoice's bank details, and is one letter from "покупатель".
		if strings.HasPrefix(letters, "получател") {
			return partyUnknown
		}
		return partyBuyer
	case containsKeyword(word, "поставщик", "продавец", "продавца", "исполнитель"):
		return partySupplier
	case containsKeyword(word, "грузоотправител"):
		return partyShipper
	}
	return partyUnknown
}

// findParty returns the party that the word at wordIndex describes: that of the nearest label on
// its left or, because a label may be aligned with any line of its text, in a nearby line.
func findParty(lines []layout.Words, lineIndex, wordIndex int) party {
	word := lines[lineIndex][wordIndex]
	findLabel := func(words layout.Words) party {
		for _, other := range slices.Backward(words) {
			if found := classifyParty(other.Text); found != partyUnknown && other.Box.Min.X <= word.Box.Min.X {
				return found
			}
		}
		return partyUnknown
	}
	if found := findLabel(lines[lineIndex][:wordIndex]); found != partyUnknown {
		return found
	}

	// The search ends at another party's tax ID. A line that starts with the organization's name
	// has its label beside or below it.
	before := lines[lineIndex][:wordIndex].Text()
	likelyDirection := -1
	if organizationPattern.MatchString(before) || strings.ContainsAny(before, `"«»“”`) {
		likelyDirection = 1
	}
	best, bestDistance := partyUnknown, 5*word.Box.Dy()
	for _, direction := range []int{likelyDirection, -likelyDirection} {
		for index := lineIndex + direction; index >= 0 && index < len(lines) && !taxIDLabelPattern.MatchString(lines[index].Text()); index += direction {
			distance := direction * (layout.GetCenter(lines[index].Box()).Y - layout.GetCenter(word.Box).Y)
			if direction != likelyDirection {
				distance *= 2
			}
			if found := findLabel(lines[index]); found != partyUnknown && distance < bestDistance {
				best, bestDistance = found, distance
			}
		}
	}
	return best
}

// taxIDMention is a word that may hold a tax ID.
type taxIDMention struct {
	word  layout.Word
	party party
	// isLabelled means that "ИНН" precedes the word.
	isLabelled bool
	texts      []string
}

func findTaxIDMentions(lines []layout.Words) []*taxIDMention {
	var mentions []*taxIDMention
	for lineIndex, line := range lines {
		for wordIndex, word := range line {
			digitCount := countDigits(word.Text)
			precedingText := line[max(0, wordIndex-3) : wordIndex+1].Text()
			isLabelled := containsExactly(precedingText, "инн", "иин", "кпп") || strings.Contains(word.Text, "/")
			// A blurred number may have been read as letters.
			followsLabel := wordIndex > 0 && word.Box.Dx() > 3*word.Box.Dy() && classifyParty(word.Text) == partyUnknown &&
				(containsExactly(line[wordIndex-1].Text, "инн") || containsKeyword(line[wordIndex-1].Text, "продавца") && isLabelled)
			if digitCount < 8 && !followsLabel {
				continue
			}
			// OCR may split a number at a wide digit.
			if next := wordIndex + 1; digitCount < 10 && next < len(line) && countLetters(line[next].Text) == 0 {
				word = layout.Word{Text: word.Text + line[next].Text, Box: word.Box.Union(line[next].Box)}
			}
			mentions = append(mentions, &taxIDMention{word, findParty(lines, lineIndex, wordIndex), isLabelled, []string{word.Text}})
		}
	}
	return mentions
}

// parseTaxID returns the tax ID with valid check digits in text, or "".
func parseTaxID(text string) string {
	const branchCodeLength = 9
	for _, digits := range digitRunPattern.FindAllString(digitReplacer.Replace(text), -1) {
		// The slash of "ИНН/КПП" may be lost or read as a digit; a bank account also has 20 digits.
		// Both codes start with the same region.
		if len(digits) == 10+branchCodeLength || len(digits) == 11+branchCodeLength && digits[:2] == digits[11:13] && strings.ContainsAny(digits[10:11], "17") {
			digits = digits[:10]
		}
		if taxid.IsValid(digits) {
			return digits
		}
	}
	return ""
}

// chooseTaxID returns the tax ID that the labels attribute to the supplier, or "".
func chooseTaxID(mentions []*taxIDMention) string {
	scores := map[string]int{}
	var order []string
	isFirst := true
	for _, mention := range mentions {
		if !mention.isLabelled && mention.party != partySupplier {
			continue
		}
		for _, text := range mention.texts {
			if taxID := parseTaxID(text); taxID != "" {
				scores[taxID] += int(mention.party)
				// Every form names the supplier first.
				if isFirst {
					scores[taxID]++
				}
				order = append(order, taxID)
				break
			}
		}
		isFirst = isFirst && !mention.isLabelled
	}
	best := ""
	for _, taxID := range order {
		if scores[taxID] > scores[best] {
			best = taxID
		}
	}
	return best
}

// findSupplierName returns the text after the supplier's label, up to the address or tax ID.
func findSupplierName(lines []layout.Words) string {
	for lineIndex, line := range lines {
		index := slices.IndexFunc(line, func(word layout.Word) bool {
			return classifyParty(word.Text) == partySupplier && !strings.HasSuffix(extractLetters(word.Text), "а")
		})
		if index < 0 {
			continue
		}
		// Text of several lines may start above or below its label.
		candidates := []layout.Words{line[index+1:]}
		for _, otherIndex := range []int{lineIndex - 1, lineIndex + 1} {
			if otherIndex >= 0 && otherIndex < len(lines) && classifyParty(lines[otherIndex][0].Text) == partyUnknown {
				candidates = append(candidates, lines[otherIndex])
			}
		}
		for _, words := range candidates {
			if name := cutName(words); organizationPattern.MatchString(name) {
				return name
			}
		}
		return cutName(candidates[0])
	}
	return ""
}

func cutName(words layout.Words) string {
	for len(words) > 0 && (classifyParty(words[0].Text) == partySupplier || countLetters(words[0].Text)+countDigits(words[0].Text) == 0) {
		words = words[1:]
	}
	if len(words) == 0 {
		return ""
	}
	name := layout.SplitPhrases(words)[0].Text()
	if end := nameEndPattern.FindStringIndex(name); end != nil {
		name = name[:end[0]]
	}
	return companyFormPattern.ReplaceAllString(strings.Trim(name, " .:_|"), "ООО$1")
}
