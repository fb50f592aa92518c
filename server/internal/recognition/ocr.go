package recognition

import (
	"context"
	"image"

	"zapas/internal/recognition/layout"
	"zapas/internal/recognition/program"
	"zapas/internal/recognition/raster"
	"zapas/internal/recognition/waybill"
)

const (
	// ocrMargin is the blank border in pixels that Tesseract needs around text.
	ocrMargin = 10
	// minLegibility separates text from noise and from upside-down text, which scores about 0.1.
	minLegibility = 0.25
)

// readImagePage reads every fragment of text separately, so that no word spans two cells and a
// bent line does not mix with its neighbours.
func readImagePage(ctx context.Context, page *raster.Page, language string) (waybill.Page, error) {
	if page == nil {
		return waybill.Page{}, nil
	}
	words, err := readFragments(ctx, page, page.Fragments, language)
	if err != nil {
		return waybill.Page{}, err
	}
	if measureLegibility(words) < minLegibility {
		if words, err = readTurnedOver(ctx, page, words, language); err != nil {
			return waybill.Page{}, err
		}
	}
	if measureLegibility(words) < minLegibility/2 {
		return waybill.Page{}, nil
	}
	return waybill.Page{
		Page:     layout.ArrangePage(words, page.Rules, page.TextHeight),
		Rereader: rereader{page.Text},
		Crop:     newCropFunc(page.Ink, page.TextHeight),
	}, nil
}

// readTurnedOver turns page by 180 degrees and returns its new words, if its longest fragments then
// read better than words did. Otherwise it leaves page as it was and returns words.
func readTurnedOver(ctx context.Context, page *raster.Page, words layout.Words, language string) (layout.Words, error) {
	const sampleCount = 8
	page.TurnOver()
	sample, err := readFragments(ctx, page, page.Fragments[:min(sampleCount, len(page.Fragments))], language)
	if err != nil {
		return nil, err
	}
	if measureLegibility(sample) <= 1.3*measureLegibility(words) {
		page.TurnOver()
		return words, nil
	}
	rest, err := readFragments(ctx, page, page.Fragments[min(sampleCount, len(page.Fragments)):], language)
	return append(sample, rest...), err
}

// measureLegibility returns the share of the text's width that lies in confidently read words.
func measureLegibility(words layout.Words) float64 {
	legible, total := 0, 1
	for _, word := range words {
		total += word.Box.Dx()
		if word.Confidence > 0.8 && len([]rune(word.Text)) >= 3 {
			legible += word.Box.Dx()
		}
	}
	return float64(legible) / float64(total)
}

// readFragments returns the words of fragments in page coordinates. An unreadable fragment becomes
// a word without text, so that its cell can be read again.
func readFragments(ctx context.Context, page *raster.Page, fragments []raster.Fragment, language string) (layout.Words, error) {
	images := make([]*image.Gray, len(fragments))
	for index, fragment := range fragments {
		images[index] = raster.Invert(page.RenderFragment(fragment, ocrMargin))
	}
	readings, err := program.ReadWords(ctx, images, program.OCROptions{Language: language, Mode: program.ModeBlock})
	if err != nil {
		return nil, err
	}
	var words layout.Words
	for index, reading := range readings {
		box := fragments[index].Box
		if len(reading) == 0 {
			words = append(words, layout.Word{Box: box})
			continue
		}
		for wordIndex := range reading {
			reading[wordIndex].Box = reading[wordIndex].Box.Add(box.Min).Sub(image.Pt(ocrMargin, ocrMargin))
		}
		if isSingleLine(reading) {
			fitWordBoxes(reading, box, page.TextHeight)
		}
		words = append(words, reading...)
	}
	return words, nil
}

func isSingleLine(words layout.Words) bool {
	for index := 1; index < len(words); index++ {
		if words[index].Box.Min.X < words[index-1].Box.Min.X {
			return false
		}
	}
	return true
}

// fitWordBoxes makes the words of one line fill box without overlapping. Tesseract's own boxes
// leave out the characters that it missed and sometimes run into the next word.
func fitWordBoxes(words layout.Words, box image.Rectangle, textHeight int) {
	for index := range words {
		current := &words[index].Box
		if box.Dy() < 3*textHeight || len(words) == 1 {
			current.Min.Y, current.Max.Y = box.Min.Y, box.Max.Y
		}
		if index+1 < len(words) {
			current.Max.X = max(current.Min.X+1, min(current.Max.X, words[index+1].Box.Min.X-textHeight/4))
		}
	}
	words[0].Box.Min.X, words[len(words)-1].Box.Max.X = box.Min.X, box.Max.X
}

// rereader reads areas of a page's ink again.
type rereader struct{ ink *image.Gray }

const numberCharacters = "0123456789,.-%/ "

// numberAttempts lists the ways to read a number, the most successful first.
var numberAttempts = [waybill.AttemptCount]struct {
	language string
	mode     int
	filter   func(ink *image.Gray) *image.Gray
}{
	{"eng", program.ModeLine, func(ink *image.Gray) *image.Gray { return ink }},
	// Sharpening separates blurred digits, and the raised floor removes a faded stamp.
	{"eng", program.ModeLine, func(ink *image.Gray) *image.Gray { return raster.StretchContrast(raster.Sharpen(ink, 2), 0.3) }},
	{"rus", program.ModeLine, func(ink *image.Gray) *image.Gray { return raster.StretchContrast(raster.Sharpen(ink, 2), 0.2) }},
	// Blurring joins the dots of halftone and dot-matrix print.
	{"eng", program.ModeLine, func(ink *image.Gray) *image.Gray { return raster.StretchContrast(raster.Blur(ink, 1.5), 0.15) }},
	{"eng", program.ModeRawLine, func(ink *image.Gray) *image.Gray { return raster.StretchContrast(ink, 0.45) }},
}

func (r rereader) cropArea(box image.Rectangle) *image.Gray {
	return raster.Pad(raster.Crop(r.ink, box.Inset(-2)), ocrMargin)
}

func (r rereader) RereadNumbers(ctx context.Context, boxes []image.Rectangle, attempt int) ([]string, error) {
	method := numberAttempts[attempt]
	images := make([]*image.Gray, len(boxes))
	for index, box := range boxes {
		images[index] = raster.Invert(method.filter(r.cropArea(box)))
	}
	readings, err := program.ReadWords(ctx, images, program.OCROptions{Language: method.language, Mode: method.mode, Characters: numberCharacters})
	texts := make([]string, len(readings))
	for index, words := range readings {
		texts[index] = words.Text()
	}
	return texts, err
}

func (r rereader) RereadLatin(ctx context.Context, boxes []image.Rectangle) ([]layout.Words, error) {
	images := make([]*image.Gray, len(boxes))
	for index, box := range boxes {
		images[index] = raster.Invert(r.cropArea(box))
	}
	return program.ReadWords(ctx, images, program.OCROptions{Language: "eng", Mode: program.ModeLine})
}
