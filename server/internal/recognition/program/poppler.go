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
	output, err := runProgram(ctx, defaultTimeout, pdfinfo, pdf, "-")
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

// PDFImage describes an embedded image.
type PDFImage struct {
	PageNumber int
	PixelCount int64
	// SquareInches is the area that the image covers on its page.
	SquareInches float64
}

// ListPDFImages returns the embedded images without decoding any.
func ListPDFImages(ctx context.Context, pdf []byte) ([]PDFImage, error) {
	output, err := runProgram(ctx, defaultTimeout, pdfimages, pdf, "-list", "-")
	if err != nil {
		return nil, err
	}
	var images []PDFImage
	for line := range strings.Lines(string(output)) {
		// The columns start with page, num, type, width and height, and end with x-ppi, y-ppi, size and ratio.
		fields := strings.Fields(line)
		if len(fields) < 9 {
			continue
		}
		var pageNumber int
		var width, height int64
		var densityX, densityY float64
		numbers := strings.Join([]string{fields[0], fields[3], fields[4], fields[len(fields)-4], fields[len(fields)-3]}, " ")
		if count, _ := fmt.Sscan(numbers, &pageNumber, &width, &height, &densityX, &densityY); count >= 3 {
			images = append(images, PDFImage{pageNumber, width * height, float64(width*height) / max(densityX*densityY, 1)})
		}
	}
	return images, nil
}

// ReadPDFWords returns the text layer of a page, in the pixels of RenderPDFPage with the same longSide.
func ReadPDFWords(ctx context.Context, pdf []byte, pageNumber, longSide int) (layout.Words, error) {
	page := strconv.Itoa(pageNumber)
	output, err := runProgram(ctx, defaultTimeout, pdftotext, pdf, "-tsv", "-f", page, "-l", page, "-", "-")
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
	output, err := runProgram(ctx, defaultTimeout, pdftoppm, pdf,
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
