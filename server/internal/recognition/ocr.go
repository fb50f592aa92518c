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
		if words, err = readRotated180(ctx, page, words, language); err != nil {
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

// readRotated180 rotates page by 180 degrees and returns its new words, if its longest fragments then
// read better than words did. Otherwise it leaves page as it was and returns words.
func readRotated180(ctx context.Context, page *raster.Page, words layout.Words, language string) (layout.Words, error) {
	const sampleCount = 8
	page.Rotate180()
	sample, err := readFragments(ctx, page, page.Fragments[:min(sampleCount, len(page.Fragments))], language)
	if err != nil {
		return nil, err
	}
	if measureLegibility(sample) <= 1.3*measureLegibility(words) {
		page.Rotate180()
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
		images[index] = page.RenderFragment(fragment, ocrMargin)
	}
	readings, err := readInk(ctx, images, program.OCROptions{Language: language, Mode: program.ModeBlock})
	if err != nil {
		return nil, err
	}

	// Tesseract discards a short word whose letters have blurred into one blob.
	var emptyIndexes []int
	var sharpened []*image.Gray
	for index, reading := range readings {
		if size := fragments[index].Box.Size(); len(reading) == 0 && size.X > size.Y && size.Y < 3*page.TextHeight {
			emptyIndexes, sharpened = append(emptyIndexes, index), append(sharpened, sharpenInk(images[index], 0.15))
		}
	}
	retried, err := readInk(ctx, sharpened, program.OCROptions{Language: language, Mode: program.ModeLine})
	if err != nil {
		return nil, err
	}
	for position, index := range emptyIndexes {
		readings[index] = retried[position]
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

func readInk(ctx context.Context, inks []*image.Gray, options program.OCROptions) ([]layout.Words, error) {
	images := make([]*image.Gray, len(inks))
	for index, ink := range inks {
		images[index] = raster.Invert(ink)
	}
	return program.ReadWords(ctx, images, options)
}

// sharpenInk separates blurred letters, and drops ink up to floorShare of the darkest.
func sharpenInk(ink *image.Gray, floorShare float64) *image.Gray {
	return raster.StretchContrast(raster.Sharpen(ink, 2), floorShare)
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
