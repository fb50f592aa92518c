package waybill

import (
	"cmp"
	"context"
	"image"
	"regexp"
	"slices"
	"strings"

	"zapas/internal/recognition/layout"
)

// header holds the fields above the goods.
type header struct {
	supplierName, taxID, number, date string
}

// lowConfidence is the OCR confidence below which a word may be in the Latin alphabet.
const lowConfidence = 0.85

// minLatinConfidence keeps a blurred Russian word from turning into Latin look-alikes.
const minLatinConfidence = 0.7

var (
	russianWordPattern   = regexp.MustCompile(`^\PL*[А-ЯЁ]?[а-яё]+\PL*$`)
	russianNumberPattern = regexp.MustCompile(`^[А-ЯЁ]*[\d/-]+[А-ЯЁ]*$`)
)

// readText fills the header fields that earlier pages left empty, and improves the item names.
func (r *Reader) readText(ctx context.Context, page Page, items []*item) error {
	lines := page.Lines
	if len(items) > 0 {
		top := items[0].row.Words().Box().Min.Y
		lines = slices.DeleteFunc(slices.Clone(lines), func(line layout.Words) bool { return line.Box().Min.Y >= top })
	}
	if r.header.taxID == "" {
		taxID, err := readTaxID(ctx, page.Rereader, lines)
		if err != nil {
			return err
		}
		r.header.taxID = taxID
	}
	r.header.supplierName = cmp.Or(r.header.supplierName, findSupplierName(lines))
	if r.header.date == "" {
		number, date, err := readTitle(ctx, page.Rereader, findTitle(lines))
		if err != nil {
			return err
		}
		if date != "" || r.header.number == "" {
			r.header.number, r.header.date = number, date
		}
	}
	if page.Rereader == nil {
		return nil
	}
	names := make([]layout.Words, len(items))
	for index, it := range items {
		names[index] = it.name
	}
	return rereadInLatin(ctx, page.Rereader, names...)
}

func readTaxID(ctx context.Context, rereader Rereader, lines []layout.Words) (string, error) {
	mentions := findTaxIDMentions(lines)
	for attempt := 0; rereader != nil && attempt < AttemptCount && chooseTaxID(mentions) == ""; attempt++ {
		var uncertain []*taxIDMention
		var boxes []image.Rectangle
		for _, mention := range mentions {
			if mention.party != partyBuyer && (mention.isLabelled || mention.party == partySupplier) {
				uncertain, boxes = append(uncertain, mention), append(boxes, mention.word.Box)
			}
		}
		texts, err := rereader.RereadNumbers(ctx, boxes, attempt)
		if err != nil {
			return "", err
		}
		for index, text := range texts {
			uncertain[index].texts = append(uncertain[index].texts, strings.ReplaceAll(text, " ", ""))
		}
	}
	return chooseTaxID(mentions), nil
}

// readTitle reads the uncertain words of the number and the date again. They have no checksum, so
// digits are decided by a vote.
func readTitle(ctx context.Context, rereader Rereader, found title) (number, date string, err error) {
	words := slices.Concat(found.number, found.date)
	if rereader != nil {
		if err := voteOnDigits(ctx, rereader, words); err != nil {
			return "", "", err
		}
		if !russianNumberPattern.MatchString(cleanNumber(words[:len(found.number)].Text())) {
			if err := rereadInLatin(ctx, rereader, words[:len(found.number)]); err != nil {
				return "", "", err
			}
		}
	}
	number = cleanNumber(words[:len(found.number)].Text())
	if rereader != nil {
		number = restoreDigits(number)
	}
	return number, parseDate(words[len(found.number):].Text()), nil
}

// voteOnDigits replaces the text of each uncertain numeric word with its most frequent reading.
func voteOnDigits(ctx context.Context, rereader Rereader, words layout.Words) error {
	const highConfidence, attemptCount = 0.9, 3
	var indexes []int
	var boxes []image.Rectangle
	for index, word := range words {
		isNumeric := countLetters(digitReplacer.Replace(word.Text)) == 0 && !strings.ContainsAny(word.Text, "№«»\"")
		if isNumeric && word.Confidence < highConfidence && 2*word.Box.Dx() > word.Box.Dy() {
			indexes, boxes = append(indexes, index), append(boxes, word.Box)
		}
	}
	readings := make([][]string, len(indexes))
	for attempt := range attemptCount {
		texts, err := rereader.RereadNumbers(ctx, boxes, attempt)
		if err != nil {
			return err
		}
		for position, text := range texts {
			readings[position] = append(readings[position], text)
		}
	}
	for position, index := range indexes {
		texts := slices.Insert(readings[position], 0, words[index].Text)
		countVotes := func(text string) int {
			digits := keepRunes(text, isDigit)
			return len(slices.DeleteFunc(slices.Clone(texts), func(other string) bool { return digits == "" || keepRunes(other, isDigit) != digits }))
		}
		if best := slices.MaxFunc(texts, func(a, b string) int { return countVotes(a) - countVotes(b) }); countVotes(best) >= 2 {
			words[index].Text, words[index].Confidence = best, highConfidence
		}
	}
	return nil
}

// rereadInLatin replaces uncertain words that read much better in the Latin alphabet. The first
// reading is Russian only, which is a third faster.
func rereadInLatin(ctx context.Context, rereader Rereader, groups ...layout.Words) error {
	var uncertain []*layout.Word
	var boxes []image.Rectangle
	for _, words := range groups {
		for index, word := range words {
			if word.Confidence < lowConfidence && word.Box.Dx() > word.Box.Dy() {
				uncertain, boxes = append(uncertain, &words[index]), append(boxes, word.Box)
			}
		}
	}
	readings, err := rereader.RereadLatin(ctx, boxes)
	for index, words := range readings {
		margin := 0.1
		if russianWordPattern.MatchString(uncertain[index].Text) {
			margin = 0.35
		}
		if words.MinConfidence() > max(uncertain[index].Confidence+margin, minLatinConfidence) && hasLatinOnlyLetter(words.Text()) {
			uncertain[index].Text = words.Text()
		}
	}
	return err
}
