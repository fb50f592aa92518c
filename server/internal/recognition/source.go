package recognition

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the decoder.
	_ "image/png"  // Registers the decoder.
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
}

// CheckFile returns the number of pages in content, or the refusal that recognition would give
// for its format or size. It decodes no pixels, so an upload handler can call it.
func CheckFile(ctx context.Context, content []byte) (pageCount int, err error) {
	sources, err := listSources(ctx, [][]byte{content})
	return len(sources), convertProgramError(err)
}

func listSources(ctx context.Context, files [][]byte) ([]source, error) {
	var sources []source
	for _, content := range files {
		if len(content) > MaxFileSize {
			return nil, ErrFileTooLarge
		}
		if isPDF(content) {
			pageCount, err := checkPDF(ctx, content)
			if err != nil {
				return nil, err
			}
			for index := range pageCount {
				sources = append(sources, source{content, index + 1})
			}
		} else {
			if err := checkImage(content); err != nil {
				return nil, err
			}
			sources = append(sources, source{content: content})
		}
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

func checkImage(content []byte) error {
	config, format, err := image.DecodeConfig(bytes.NewReader(content))
	switch {
	case !slices.Contains([]string{"jpeg", "png", "webp"}, format):
		return ErrUnsupportedFormat
	case err != nil || config.Width == 0 || config.Height == 0:
		return ErrDamagedFile
	case int64(config.Width)*int64(config.Height) > MaxPixelCount:
		return ErrImageTooLarge
	}
	return nil
}

func checkPDF(ctx context.Context, content []byte) (pageCount int, err error) {
	pageCount, err = program.CountPDFPages(ctx, content)
	switch {
	case err != nil:
		return 0, convertPDFError(err)
	case pageCount == 0:
		return 0, ErrDamagedFile
	case pageCount > MaxPageCount:
		return 0, ErrTooManyPages
	}
	pixelCount, err := program.MeasureLargestPDFImage(ctx, content)
	if pixelCount > MaxPixelCount {
		return 0, ErrImageTooLarge
	}
	return pageCount, convertPDFError(err)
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
	return img, nil
}
