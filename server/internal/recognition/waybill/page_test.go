package waybill

import (
	"context"
	"image"
	"strings"
	"testing"

	"zapas/internal/recognition/layout"
	"zapas/internal/testassert"
)

const (
	plainHeader = "№|Товар|Кол-во|Ед.|Цена|Сумма"
	updHeader   = "№|Наименование товара|код|обозначение|Количество|Цена|Стоимость без налога|Налоговая ставка|Сумма налога|Стоимость с налогом"
)

// fakeRereader returns, for each word, its first reading or the text after "→" in its source.
type fakeRereader struct {
	words     layout.Words
	readCount int
}

func (f *fakeRereader) RereadNumbers(_ context.Context, boxes []image.Rectangle, _ int) ([]string, error) {
	texts := make([]string, len(boxes))
	for index, box := range boxes {
		var inside layout.Words
		for _, word := range f.words {
			if word.Box.In(box) {
				inside = append(inside, word)
			}
		}
		texts[index] = inside.Text()
		f.readCount++
	}
	return texts, nil
}

func (f *fakeRereader) RereadLatin(context.Context, []image.Rectangle) ([]layout.Words, error) {
	return nil, nil
}

// buildPage lays out lines of text. A line with "|" is a row of one ruled table, and "first→later"
// is a word that OCR reads differently on every later attempt.
func buildPage(lines ...string) (Page, *fakeRereader) {
	const lineHeight, letterWidth, columnWidth = 30, 10, 600
	var words layout.Words
	var table layout.Table
	rereader := &fakeRereader{}
	for lineIndex, line := range lines {
		var row layout.Row
		for column, text := range strings.Split(line, "|") {
			var cellWords layout.Words
			x := column * columnWidth
			for field := range strings.SplitSeq(text, " ") {
				first, later, isMisread := strings.Cut(field, "→")
				if !isMisread {
					later = first
				}
				box := image.Rect(x, lineIndex*lineHeight, x+letterWidth*max(len([]rune(first)), len([]rune(later))), lineIndex*lineHeight+20)
				if x = box.Max.X + letterWidth/2; field != "" {
					cellWords = append(cellWords, layout.Word{Text: first, Box: box, Confidence: 0.95})
					rereader.words = append(rereader.words, layout.Word{Text: later, Box: box})
				}
			}
			row, words = append(row, cellWords), append(words, cellWords...)
		}
		if len(row) > 1 && (table == nil || len(row) == len(table[0])) {
			table = append(table, row)
		}
	}
	page := Page{
		Page:     layout.Page{Lines: layout.GroupLines(words), TextHeight: letterWidth},
		Rereader: rereader,
		Crop:     func(image.Rectangle) ([]byte, error) { return nil, nil },
	}
	if table != nil {
		page.Tables = []layout.Table{table}
	}
	return page, rereader
}

func readPages(t *testing.T, pages ...Page) Waybill {
	t.Helper()
	var reader Reader
	for index, page := range pages {
		testassert.RequireNoError(t, reader.AddPage(t.Context(), index+1, page))
	}
	return reader.Finish()
}

func buildTextPage(lines ...string) Page {
	page, _ := buildPage(lines...)
	page.Rereader = nil
	return page
}

func readText(t *testing.T, lines ...string) Waybill {
	t.Helper()
	return readPages(t, buildTextPage(lines...))
}

func readPhoto(t *testing.T, lines ...string) Waybill {
	t.Helper()
	page, _ := buildPage(lines...)
	return readPages(t, page)
}

// expectLines compares each line as "qty amount", followed by its marks.
func expectLines(t *testing.T, document Waybill, expected ...string) {
	t.Helper()
	var actual []string
	for _, line := range document.Lines {
		text := line.Qty.String() + " " + line.Amount.StringFixed(2)
		if line.IsVerified {
			text += " verified"
		}
		if line.HasArithmeticError {
			text += " contradictory"
		}
		for _, field := range line.DerivedFields {
			text += " derived:" + string(field)
		}
		for _, field := range line.RepairedFields {
			text += " repaired:" + string(field)
		}
		actual = append(actual, text)
	}
	testassert.ExpectEqual(t, "lines", actual, expected)
}
