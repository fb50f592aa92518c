package recognition

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the decoder.
	_ "image/png"  // Registers the decoder.
	"runtime"
	"slices"
	"strings"

	_ "golang.org/x/image/webp" // Registers the decoder.

	"zapas/internal/recognition/program"
)

const (
	// scanLongSide is the size in pixels at which a scanned PDF page is rendered: A4 at 300 dpi.
	scanLongSide = 3508
	// minScanSquareInches is the area from which an image is the page. An A5 page has 48.
	minScanSquareInches = 40
	// minLargePixelCount is above the size of any photo that the app sends.
	minLargePixelCount = 16_000_000
)

// Dimensions is what the limits of recognition apply to.
type Dimensions struct {
	PageCount int
	// MaxPixelCount is that of the largest image.
	MaxPixelCount int64
}

// CheckLimits returns ErrTooManyPages, ErrImageTooLarge or nil.
func (d Dimensions) CheckLimits() error {
	switch {
	case d.PageCount > MaxPageCount:
		return ErrTooManyPages
	case d.MaxPixelCount > MaxPixelCount:
		return ErrImageTooLarge
	}
	return nil
}

// MeasureFile reads the dimensions of a file without decoding any pixel.
func MeasureFile(ctx context.Context, content []byte) (Dimensions, error) {
	dimensions, _, err := inspectFile(ctx, content)
	return dimensions, convertProgramError(err)
}

// source is one page of the input: an image, or a page of a PDF.
type source struct {
	content []byte
	// pdfPageNumber counts from 1, and is 0 for an image.
	pdfPageNumber int
	// isScan marks a PDF page that is a picture. Its text layer, if any, is a scanner's unchecked OCR.
	isScan bool
	// isLarge marks a page of a file with an image of minLargePixelCount or more.
	isLarge bool
}

func listSources(ctx context.Context, files [][]byte) ([]source, error) {
	var sources []source
	for _, content := range files {
		dimensions, images, err := inspectFile(ctx, content)
		if err != nil {
			return nil, err
		}
		if err := (Dimensions{len(sources) + dimensions.PageCount, dimensions.MaxPixelCount}).CheckLimits(); err != nil {
			return nil, err
		}
		for index := range dimensions.PageCount {
			page := source{content: content, isLarge: dimensions.MaxPixelCount >= minLargePixelCount}
			if isPDF(content) {
				page.pdfPageNumber = index + 1
				page.isScan = slices.ContainsFunc(images, func(embedded program.PDFImage) bool {
					return embedded.PageNumber == page.pdfPageNumber && embedded.SquareInches >= minScanSquareInches
				})
			}
			sources = append(sources, page)
		}
	}
	return sources, nil
}

// inspectFile also returns the embedded images of a PDF.
func inspectFile(ctx context.Context, content []byte) (Dimensions, []program.PDFImage, error) {
	if len(content) > MaxFileSize {
		return Dimensions{}, nil, ErrFileTooLarge
	}
	if isPDF(content) {
		return inspectPDF(ctx, content)
	}
	config, format, err := image.DecodeConfig(bytes.NewReader(content))
	switch {
	case !slices.Contains([]string{"jpeg", "png", "webp"}, format):
		return Dimensions{}, nil, ErrUnsupportedFormat
	case err != nil || config.Width == 0 || config.Height == 0:
		return Dimensions{}, nil, ErrDamagedFile
	}
	return Dimensions{PageCount: 1, MaxPixelCount: int64(config.Width) * int64(config.Height)}, nil, nil
}

// isPDF allows bytes before the signature, as PDF viewers do.
func isPDF(content []byte) bool {
	return bytes.Contains(content[:min(len(content), 1024)], []byte("%PDF-"))
}

// inspectPDF skips the images of a PDF with too many pages, because listing them reads every page.
func inspectPDF(ctx context.Context, content []byte) (Dimensions, []program.PDFImage, error) {
	pageCount, err := program.CountPDFPages(ctx, content)
	dimensions := Dimensions{PageCount: pageCount}
	switch {
	case err != nil:
		return Dimensions{}, nil, convertPDFError(err)
	case pageCount == 0:
		return Dimensions{}, nil, ErrDamagedFile
	case pageCount > MaxPageCount:
		return dimensions, nil, nil
	}
	images, err := program.ListPDFImages(ctx, content)
	for _, embedded := range images {
		dimensions.MaxPixelCount = max(dimensions.MaxPixelCount, embedded.PixelCount)
	}
	return dimensions, images, convertPDFError(err)
}

// convertPDFError attributes a failure of Poppler to the file.
func convertPDFError(err error) error {
	failure, isExit := errors.AsType[*program.ExitError](err)
	switch {
	case !isExit:
		return err
	case strings.Contains(failure.Stderr, "Incorrect password"):
		return ErrEncryptedFile
	}
	return fmt.Errorf("%w: %w", ErrDamagedFile, err)
}

// decodeImage ignores EXIF orientation, because every reader of the result accepts any rotation.
func (s source) decodeImage(ctx context.Context) (image.Image, error) {
	if s.pdfPageNumber > 0 {
		img, err := program.RenderPDFPage(ctx, s.content, s.pdfPageNumber, scanLongSide)
		return img, convertPDFError(err)
	}
	img, _, err := image.Decode(bytes.NewReader(s.content))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrDamagedFile, err)
	}
	if s.isLarge {
		// The decoder's buffers can be four times the image; later steps should reuse that memory.
		runtime.GC()
	}
	return img, nil
}
