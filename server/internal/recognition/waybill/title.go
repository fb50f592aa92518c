package waybill

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"zapas/internal/recognition/layout"
)

var monthNames = []string{
	"января", "февраля", "марта", "апреля", "мая", "июня", "июля", "августа", "сентября", "октября", "ноября", "декабря",
}

var (
	numericDatePattern = regexp.MustCompile(`(?:^|\D)(\d{1,2}) ?[.,/-] ?(\d\d) ?[.,/-] ?(20\d\d|\d\d)(?:\D|$)`)
	compactDatePattern = regexp.MustCompile(`^\D*(\d\d)[., ]{0,2}(\d\d)[., ]{0,2}(20\d\d)(?:\D|$)`)
	writtenDatePattern = regexp.MustCompile(`([\dЗзОоб$]{1,2})[^\d\p{L}]*(\p{L}{3,9})\.? *(20 ?\d\d)`)
	isoDatePattern     = regexp.MustCompile(`(20\d\d)-(\d\d)-(\d\d)`)
	numberSignPattern  = regexp.MustCompile(`^(?:№|#|N[oеe°º2]\.?$|N[oe°º]|N$|М[еo°º]$|Мо$)+[.:]?`)
)

// parseDate returns the first date in text as YYYY-MM-DD, or "".
func parseDate(text string) string {
	if match := isoDatePattern.FindStringSubmatch(text); match != nil {
		return formatDate(match[3], match[2], match[1])
	}
	if match := writtenDatePattern.FindStringSubmatch(text); match != nil {
		if month := findMonth(match[2]); month > 0 {
			return formatDate(digitReplacer.Replace(match[1]), strconv.Itoa(month), strings.ReplaceAll(match[3], " ", ""))
		}
	}
	for _, pattern := range []*regexp.Regexp{numericDatePattern, compactDatePattern} {
		if match := pattern.FindStringSubmatch(text); match != nil {
			return formatDate(match[1], match[2], match[3])
		}
	}
	return ""
}

// findMonth returns the number of the month whose name is closest to word, or 0.
func findMonth(word string) int {
	word = normalizeText(word)
	best, bestSimilarity := 0, 0.55
	for index, name := range monthNames {
		if strings.HasPrefix(name, word) {
			return index + 1
		}
		if similarity := measureSimilarity(word, name); similarity > bestSimilarity {
			best, bestSimilarity = index+1, similarity
		}
	}
	return best
}

func formatDate(day, month, year string) string {
	if len(year) == 2 {
		year = "20" + year
	}
	date, err := time.Parse("2.1.2006", day+"."+month+"."+year)
	if err != nil {
		return ""
	}
	return date.Format(time.DateOnly)
}

// title holds the words of the document's number and date.
type title struct {
	number, date layout.Words
}

// findTitle looks for the boxes of a ТОРГ-12, and then for a line like "Накладная № 5 от …".
func findTitle(lines []layout.Words) title {
	if boxed := findBoxedTitle(lines); len(boxed.number) > 0 && len(boxed.date) > 0 {
		return boxed
	}
	var best title
	// A number with neither a title nor a date is an account or a house.
	bestScore := 1
	for index, line := range lines {
		for _, candidate := range splitTitles(line) {
			score := scoreTitleLabel(candidate.label.Text())
			if index > 0 && countLetters(candidate.label.Text()) == 0 {
				score = scoreTitleLabel(lines[index-1].Text())
			}
			if index+1 < len(lines) && len(candidate.date) == 0 && isDatePreposition(lines[index+1][0].Text) {
				candidate.date = lines[index+1]
			}
			if score > 0 && parseDate(candidate.date.Text()) != "" {
				score += 2
			}
			if score > bestScore {
				best, bestScore = candidate.title, score
			}
		}
	}
	return best
}

// scoreTitleLabel scores the words before a number: 0 if they name another document, such as the
// contract or the decree that approved the form.
func scoreTitleLabel(label string) int {
	isTitle := containsKeyword(label, "накладная", "фактура", "передаточный", "наоплату", "реализация") || containsExactly(label, "счет", "упд")
	switch {
	case containsKeyword(label, "исправлен", "основание", "приложение", "постановлен", "платежно", "транспортная", "отгрузке", "оплатапо", "доверенност"):
		return 0
	case isTitle:
		return 4
	case containsKeyword(label, "договор") || containsExactly(label, "заказу"):
		return 0
	}
	return 1
}

type labelledTitle struct {
	title
	label layout.Words
}

// splitTitles returns each "label № number от date" in line. OCR may lose the sign or the "от".
func splitTitles(line layout.Words) []labelledTitle {
	const maxDateWordCount, maxNumberWordCount, maxLabelWordCount, bankAccountLength = 6, 4, 5, 20
	var titles []labelledTitle
	for index := 0; index < len(line); index++ {
		hasSign := numberSignPattern.MatchString(line[index].Text)
		followsName := index > 0 && countDigits(line[index].Text) > 0 && scoreTitleLabel(line[index-1].Text) > 1
		if !hasSign && !followsName {
			continue
		}
		rest := line[index:]
		end := slices.IndexFunc(rest[:min(len(rest), maxNumberWordCount+1)], func(word layout.Word) bool { return isDatePreposition(word.Text) })
		if end < 0 {
			end = min(len(rest), 1)
			if cleanNumber(rest[:end].Text()) == "" {
				end = min(len(rest), 2)
			}
		}
		// The label ends at a wide gap, before which an unrelated column of text may stand.
		label := line[max(0, index-maxLabelWordCount):index]
		for start := len(label) - 1; start > 0; start-- {
			if label[start].Box.Min.X-label[start-1].Box.Max.X > 3*label[start].Box.Dy() && scoreTitleLabel(label[start:].Text()) > 1 {
				label = label[start:]
				break
			}
		}
		if digitCount := countDigits(rest[:end].Text()); digitCount > 0 && digitCount < bankAccountLength || containsExactly(rest[:end].Text(), "бн") {
			titles = append(titles, labelledTitle{title{rest[:end], rest[end:min(len(rest), end+maxDateWordCount)]}, label})
		}
		index += max(end-1, 0)
	}
	return titles
}

var datePrepositionPattern = regexp.MustCompile(`^[^\p{L}\d]*[о0](?:т|г|r)(?:$|[^\p{L}])`)

func isDatePreposition(text string) bool {
	return datePrepositionPattern.MatchString(normalizeText(text))
}

// findBoxedTitle reads the cell below "Дата составления", and the number to the left of it.
func findBoxedTitle(lines []layout.Words) title {
	for index, line := range lines {
		captionIndex := slices.IndexFunc(line, func(word layout.Word) bool { return containsKeyword(word.Text, "составления") })
		if captionIndex < 0 {
			continue
		}
		caption := line[captionIndex].Box
		for _, below := range lines[index+1:] {
			// Pieces of the box's frame read as bars or as nothing.
			phrases := layout.SplitPhrases(slices.DeleteFunc(slices.Clone(below), func(word layout.Word) bool {
				isFrame := countLetters(word.Text)+countDigits(word.Text) == 0 && 5*word.Box.Dx() < 2*word.Box.Dy()
				return isFrame || containsKeyword(word.Text, "товарная", "накладная")
			}))
			for phraseIndex, phrase := range phrases {
				box := phrase.Box()
				isBelow := box.Max.X > caption.Min.X && box.Min.X < caption.Max.X && box.Min.Y-caption.Max.Y < 3*caption.Dy()
				if isBelow && phraseIndex > 0 && countDigits(phrase.Text()) > 0 {
					return title{phrases[phraseIndex-1], phrase}
				}
			}
		}
	}
	return title{}
}

var spacedSeparatorPattern = regexp.MustCompile(` ?([-/]) ?`)

// cleanNumber removes the number sign and stray marks around a document number.
func cleanNumber(text string) string {
	var words []string
	for _, word := range strings.Fields(strings.NewReplacer("—", "-", "–", "-").Replace(text)) {
		if len(words) == 0 {
			word = numberSignPattern.ReplaceAllString(word, "")
		}
		if word != "" {
			words = append(words, word)
		}
	}
	return strings.Trim(spacedSeparatorPattern.ReplaceAllString(strings.Join(words, " "), "$1"), ` _.,:;|'"‘’«»-()[]`)
}

var misreadDigitPattern = regexp.MustCompile(`[ОOоo]+0|\d[ОOоo]+\d|\$`)

// restoreDigits corrects the digits that OCR takes for letters after a prefix, as in "РН000123".
func restoreDigits(number string) string {
	return misreadDigitPattern.ReplaceAllStringFunc(number, digitReplacer.Replace)
}
