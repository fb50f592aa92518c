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

// scanLongSide is the size in pixels at which a scanned PDF page is rendered: A4 at 300 dpi.
const scanLongSide = 3508

// source is one page of the input: an image, or a page of a PDF.
type source struct {
	content []byte
	// pdfPageNumber counts from 1, and is 0 for an image.
	pdfPageNumber int
	// isScan marks a PDF page that is a picture. Its text layer, if any, is a scanner's unchecked OCR.
	isScan bool
}

func listSources(ctx context.Context, files [][]byte) ([]source, error) {
	var sources []source
	for _, content := range files {
		if len(content) > MaxFileSize {
			return nil, ErrFileTooLarge
		}
		listPages := listImagePages
		if isPDF(content) {
			listPages = listPDFPages
		}
		pages, err := listPages(ctx, content)
		if err != nil {
			return nil, err
		}
		sources = append(sources, pages...)
		if len(sources) > MaxPageCount {
			return nil, ErrTooManyPages
		}
	}
	return sources, nil
}

// isPDF allows bytes before the signature, as PDF viewers do.
func isPDF(content []byte) bool {
	return bytes.Contains(content[:min(len(content), 1024)], []byte("%PDF-"))
}

func listImagePages(_ context.Context, content []byte) ([]source, error) {
	config, format, err := image.DecodeConfig(bytes.NewReader(content))
	switch {
	case !slices.Contains([]string{"jpeg", "png", "webp"}, format):
		return nil, ErrUnsupportedFormat
	case err != nil || config.Width == 0 || config.Height == 0:
		return nil, ErrDamagedFile
	case int64(config.Width)*int64(config.Height) > MaxPixelCount:
		return nil, ErrImageTooLarge
	}
	return []source{{content: content}}, nil
}

func listPDFPages(ctx context.Context, content []byte) ([]source, error) {
	// An A5 page has 48 square inches.
	const minScanSquareInches = 40
	pageCount, err := program.CountPDFPages(ctx, content)
	switch {
	case err != nil:
		return nil, convertPDFError(err)
	case pageCount == 0:
		return nil, ErrDamagedFile
	case pageCount > MaxPageCount:
		return nil, ErrTooManyPages
	}
	images, err := program.ListPDFImages(ctx, content)
	if err != nil {
		return nil, convertPDFError(err)
	}
	if slices.ContainsFunc(images, func(embedded program.PDFImage) bool { return embedded.PixelCount > MaxPixelCount }) {
		return nil, ErrImageTooLarge
	}
	pages := make([]source, pageCount)
	for index := range pages {
		pages[index] = source{content, index + 1, slices.ContainsFunc(images, func(embedded program.PDFImage) bool {
			return embedded.PageNumber == index+1 && embedded.SquareInches >= minScanSquareInches
		})}
	}
	return pages, nil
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
	if err == nil && img.Bounds().Dx()*img.Bounds().Dy() > MaxPixelCount/2 {
		// The decoder's buffers can be four times the image; later steps should reuse that memory.
		runtime.GC()
	}
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrDamagedFile, err)
	}
	return img, nil
}
