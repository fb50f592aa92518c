package recognition

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/jpeg"
	"slices"
	"unicode"

	"zapas/internal/recognition/layout"
	"zapas/internal/recognition/program"
	"zapas/internal/recognition/raster"
	"zapas/internal/recognition/waybill"
)

// textLongSide is the size in pixels at which a PDF page with text is rendered to find its rules.
const textLongSide = 2400

// minLineCount is the number of text lines in black below which a page may be printed in blue.
const minLineCount = 4

// readPage returns the arranged words of a page, from its text layer if that is usable and from
// OCR otherwise. The result has no lines if the page is unreadable.
func readPage(ctx context.Context, s source, language string) (waybill.Page, error) {
	if s.pdfPageNumber > 0 && !s.isScan {
		words, err := program.ReadPDFWords(ctx, s.content, s.pdfPageNumber, textLongSide)
		if err != nil {
			return waybill.Page{}, convertPDFError(err)
		}
		if isUsableTextLayer(words) {
			return readTextPage(ctx, s, words)
		}
	}
	img, err := s.decodeImage(ctx)
	if err != nil {
		return waybill.Page{}, err
	}
	page, err := readImagePage(ctx, raster.PreparePage(img, raster.BlackInk), language)
	if err != nil || len(page.Lines) >= minLineCount {
		return page, err
	}
	return readImagePage(ctx, raster.PreparePage(img, raster.AnyInk), language)
}

// isUsableTextLayer rejects a scanner's watermark, sideways text and fonts without a Unicode mapping.
func isUsableTextLayer(words layout.Words) bool {
	const minWordCount = 12
	usableCount, longCount := 0, 0
	for _, word := range words {
		runes := []rune(word.Text)
		if len(runes) < 4 {
			continue
		}
		longCount++
		isGarbled := slices.ContainsFunc(runes, func(r rune) bool {
			return !unicode.IsGraphic(r) || r == unicode.ReplacementChar || r >= 'À' && r <= 'ÿ' && r != '×'
		})
		if !isGarbled && word.Box.Dx() > word.Box.Dy() {
			usableCount++
		}
	}
	return len(words) >= minWordCount && 3*usableCount > 2*longCount
}

func readTextPage(ctx context.Context, s source, words layout.Words) (waybill.Page, error) {
	img, err := program.RenderPDFPage(ctx, s.content, s.pdfPageNumber, textLongSide)
	if err != nil {
		return waybill.Page{}, convertPDFError(err)
	}
	heights := make([]int, len(words))
	for index, word := range words {
		heights[index] = word.Box.Dy()
	}
	slices.Sort(heights)
	// A word's box spans the font's ascent and descent, twice the height of a lower-case letter.
	textHeight := min(max(heights[len(heights)/2]/2, 6), 60)
	ink := raster.Invert(raster.ExtractLuminance(img))
	rules := raster.FindRules(ink, textHeight)
	return waybill.Page{
		Page: layout.ArrangePage(layout.CutAtRules(words, rules.Vertical), rules, textHeight),
		Crop: newCropFunc(ink, textHeight),
	}, nil
}

func newCropFunc(ink *image.Gray, textHeight int) waybill.CropFunc {
	const maxWidth, quality = 1800, 70
	return func(box image.Rectangle) ([]byte, error) {
		crop := raster.Crop(ink, box.Inset(-textHeight*2/3).Intersect(ink.Rect))
		if crop.Rect.Dx() > maxWidth {
			crop = raster.Scale(crop, maxWidth/float64(crop.Rect.Dx()))
		}
		var encoded bytes.Buffer
		if err := jpeg.Encode(&encoded, raster.Invert(crop), &jpeg.Options{Quality: quality}); err != nil {
			return nil, fmt.Errorf("encode crop %v: %w", box, err)
		}
		return encoded.Bytes(), nil
	}
}
