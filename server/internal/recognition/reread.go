package recognition

import (
	"context"
	"image"

	"zapas/internal/recognition/layout"
	"zapas/internal/recognition/program"
	"zapas/internal/recognition/raster"
	"zapas/internal/recognition/waybill"
)

// rereader implements waybill.Rereader on the ink of a page without its rules.
type rereader struct{ ink *image.Gray }

const numberCharacters = "0123456789,.-%/ "

// numberAttempts lists the ways to read a number, the most successful first. The English model
// is a different network from the Russian one, so it makes different mistakes.
var numberAttempts = [waybill.AttemptCount]struct {
	language string
	mode     int
	filter   func(ink *image.Gray) *image.Gray
}{
	{"eng", program.ModeLine, func(ink *image.Gray) *image.Gray { return ink }},
	// The raised floor removes what is left of a stamp.
	{"eng", program.ModeLine, func(ink *image.Gray) *image.Gray { return sharpenInk(ink, 0.3) }},
	{"rus", program.ModeLine, func(ink *image.Gray) *image.Gray { return sharpenInk(ink, 0.2) }},
	// Blurring joins the dots of halftone and dot-matrix print.
	{"eng", program.ModeLine, func(ink *image.Gray) *image.Gray { return raster.StretchContrast(raster.Blur(ink, 1.5), 0.2) }},
	// The raw mode skips layout analysis, which rejects lone digits, but needs a tight margin.
	{"eng", program.ModeRawLine, func(ink *image.Gray) *image.Gray {
		return raster.StretchContrast(raster.Crop(ink, ink.Rect.Inset(ocrMargin-3)), 0.4)
	}},
}

func (r rereader) cropArea(box image.Rectangle) *image.Gray {
	return raster.Pad(raster.Crop(r.ink, box.Inset(-2)), ocrMargin)
}

func (r rereader) RereadNumbers(ctx context.Context, boxes []image.Rectangle, attempt int) ([]string, error) {
	method := numberAttempts[attempt]
	inks := make([]*image.Gray, len(boxes))
	for index, box := range boxes {
		inks[index] = method.filter(r.cropArea(box))
	}
	readings, err := readInk(ctx, inks, program.OCROptions{Language: method.language, Mode: method.mode, Characters: numberCharacters})
	texts := make([]string, len(readings))
	for index, words := range readings {
		texts[index] = words.Text()
	}
	return texts, err
}

func (r rereader) RereadLatin(ctx context.Context, boxes []image.Rectangle) ([]layout.Words, error) {
	inks := make([]*image.Gray, len(boxes))
	for index, box := range boxes {
		inks[index] = r.cropArea(box)
	}
	return readInk(ctx, inks, program.OCROptions{Language: "eng", Mode: program.ModeLine})
}
