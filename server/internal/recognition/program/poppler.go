package program

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/jpeg"
	"regexp"
	"strconv"
	"strings"

	"zapas/internal/recognition/layout"
)

var pageCountPattern = regexp.MustCompile(`(?m)^Pages:\s+(\d+)$`)

// CountPDFPages returns the number of pages without rendering any.
func CountPDFPages(ctx context.Context, pdf []byte) (int, error) {
	output, err := run(ctx, defaultTimeout, pdfinfo, pdf, "-")
	if err != nil {
		return 0, err
	}
	// The title and other metadata come first and can imitate the line.
	matches := pageCountPattern.FindAllSubmatch(output, -1)
	if len(matches) == 0 {
		return 0, nil
	}
	return strconv.Atoi(string(matches[len(matches)-1][1]))
}

// MeasureLargestPDFImage returns the pixel count of the largest embedded image without decoding any.
func MeasureLargestPDFImage(ctx context.Context, pdf []byte) (int64, error) {
	output, err := run(ctx, defaultTimeout, pdfimages, pdf, "-list", "-")
	if err != nil {
		return 0, err
	}
	var largest int64
	for line := range strings.Lines(string(output)) {
		var pageNumber, imageNumber, width, height int64
		var kind string
		if _, err := fmt.Sscan(line, &pageNumber, &imageNumber, &kind, &width, &height); err == nil {
			largest = max(largest, width*height)
		}
	}
	return largest, nil
}

// ReadPDFWords returns the text layer of a page, in the pixels of RenderPDFPage with the same longSide.
func ReadPDFWords(ctx context.Context, pdf []byte, pageNumber, longSide int) (layout.Words, error) {
	page := strconv.Itoa(pageNumber)
	output, err := run(ctx, defaultTimeout, pdftotext, pdf, "-tsv", "-f", page, "-l", page, "-", "-")
	if err != nil {
		return nil, err
	}
	var words layout.Words
	scale := 1.0
	for _, record := range parseTSV(output) {
		switch record.level {
		case pageLevel:
			scale = float64(longSide) / max(record.width, record.height, 1)
		case wordLevel:
			words = append(words, record.convertToWord(scale))
		}
	}
	return words, nil
}

// RenderPDFPage draws a page with longSide pixels on its longer side, whatever its paper size.
func RenderPDFPage(ctx context.Context, pdf []byte, pageNumber, longSide int) (image.Image, error) {
	page := strconv.Itoa(pageNumber)
	output, err := run(ctx, defaultTimeout, pdftoppm, pdf,
		"-f", page, "-l", page, "-scale-to", strconv.Itoa(longSide), "-jpeg", "-jpegopt", "quality=95", "-")
	if err != nil {
		return nil, err
	}
	img, err := jpeg.Decode(bytes.NewReader(output))
	if err != nil {
		return nil, &ExitError{Program: pdftoppm, Cause: err}
	}
	return img, nil
}
