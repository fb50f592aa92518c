package waybill

import (
	"cmp"
	"context"
	"image"
	"slices"
	"strings"

	"zapas/internal/recognition/layout"
)

// header holds the fields above the goods.
type header struct {
	supplierName, taxID, number, date string
}

// doubtfulConfidence is the OCR confidence below which a word may be in the Latin alphabet.
const doubtfulConfidence = 0.75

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
	return rereadNames(ctx, page.Rereader, items)
}

func readTaxID(ctx context.Context, rereader Rereader, lines []layout.Words) (string, error) {
	mentions := findTaxIDMentions(lines)
	for attempt := 0; rereader != nil && attempt < AttemptCount && chooseTaxID(mentions) == ""; attempt++ {
		var doubtful []*taxIDMention
		var boxes []image.Rectangle
		for _, mention := range mentions {
			if mention.party != partyBuyer && (mention.isLabelled || mention.party == partySupplier) {
				doubtful, boxes = append(doubtful, mention), append(boxes, mention.word.Box)
			}
		}
		texts, err := rereader.RereadNumbers(ctx, boxes, attempt)
		if err != nil {
			return "", err
		}
		for index, text := range texts {
			doubtful[index].texts = append(doubtful[index].texts, strings.ReplaceAll(text, " ", ""))
		}
	}
	return chooseTaxID(mentions), nil
}

func readTitle(_ context.Context, _ Rereader, found title) (number, date string, err error) {
	return cleanNumber(found.number.Text()), parseDate(found.date.Text()), nil
}

// rereadNames reads the doubtful words of the names with both alphabets. The first reading is
// Russian only, which is a third faster.
func rereadNames(ctx context.Context, rereader Rereader, items []*item) error {
	var doubtful []*layout.Word
	var boxes []image.Rectangle
	for _, it := range items {
		for index, word := range it.name {
			if word.Confidence < doubtfulConfidence && word.Box.Dx() > word.Box.Dy() {
				doubtful, boxes = append(doubtful, &it.name[index]), append(boxes, word.Box)
			}
		}
	}
	readings, err := rereader.RereadText(ctx, boxes)
	for index, words := range readings {
		if len(words) > 0 && words.MinConfidence() > doubtful[index].Confidence+0.1 {
			doubtful[index].Text = words.Text()
		}
	}
	for _, it := range items {
		it.line.RawText = it.name.Text()
	}
	return err
}
