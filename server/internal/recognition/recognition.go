// Package recognition reads waybills, plain tables and fiscal QR codes from photos and PDFs.
//
// Each call uses one CPU core and runs its subprocesses one at a time, so the caller's worker
// pool bounds the load. A file is the content of a JPEG, PNG, WebP or PDF.
package recognition

import (
	"context"
	"runtime"
	"slices"

	"golang.org/x/sync/semaphore"

	"zapas/internal/recognition/waybill"
)

// The result of RecognizeWaybill.
type (
	Waybill = waybill.Waybill
	Line    = waybill.Line
	Field   = waybill.Field
)

// ProgressFunc receives the number of finished pages, starting with 0. It may be nil.
type ProgressFunc func(doneCount, pageCount int)

// forEachPage checks the limits of all files and then calls read for each page, numbered from 1.
func forEachPage(ctx context.Context, files [][]byte, onProgress ProgressFunc, read func(pageNumber int, s source) error) error {
	sources, err := listSources(ctx, files)
	if err != nil {
		return convertProgramError(err)
	}
	if onProgress == nil {
		onProgress = func(int, int) {}
	}
	onProgress(0, len(sources))
	for index, page := range sources {
		if err := withMemoryLimit(ctx, page, func() error { return read(index+1, page) }); err != nil {
			return convertProgramError(err)
		}
		onProgress(index+1, len(sources))
	}
	return nil
}

// largePageSlot admits one large page at a time in the process, because it can take 500 MB.
var largePageSlot = semaphore.NewWeighted(1)

func withMemoryLimit(ctx context.Context, page source, read func() error) error {
	if page.isLarge {
		if err := largePageSlot.Acquire(ctx, 1); err != nil {
			return err
		}
		defer largePageSlot.Release(1)
		// The next large page should reuse this one's memory.
		defer runtime.GC()
	}
	if err := ctx.Err(); err != nil {
		return err
	}
	return read()
}

// RecognizeWaybill reads one document from files, which hold its pages in order.
func RecognizeWaybill(ctx context.Context, files [][]byte, onProgress ProgressFunc) (Waybill, error) {
	var reader waybill.Reader
	var unreadablePages []int
	hasText := false
	err := forEachPage(ctx, files, onProgress, func(pageNumber int, s source) error {
		page, err := readPage(ctx, s, "rus")
		if err != nil {
			return err
		}
		if len(page.Lines) == 0 {
			unreadablePages = append(unreadablePages, pageNumber)
			return nil
		}
		hasText = true
		if err := reader.AddPage(ctx, pageNumber, page); err != nil {
			return err
		}
		if reader.CountLines() > MaxLineCount {
			return ErrTooManyLines
		}
		return nil
	})
	switch {
	case err != nil:
		return Waybill{}, err
	case !hasText:
		return Waybill{}, ErrNoText
	case reader.CountLines() == 0:
		return Waybill{}, ErrNoTable
	}
	document := reader.Finish()
	document.UnreadablePages = unreadablePages
	return document, nil
}

// ReadRows returns the text of a file from top to bottom, in Russian and English. A row of a
// ruled table has one string for each column, empty cells included. Any other text line is a row
// that is cut at its wide gaps. It returns ErrNoText if there is no row.
func ReadRows(ctx context.Context, content []byte) ([][]string, error) {
	var rows [][]string
	err := forEachPage(ctx, [][]byte{content}, nil, func(_ int, s source) error {
		page, err := readPage(ctx, s, "rus+eng")
		for _, row := range page.ListRows() {
			texts := make([]string, len(row))
			for index, cell := range row {
				texts[index] = cell.Text()
			}
			if slices.Max(texts) != "" {
				rows = append(rows, texts)
			}
		}
		return err
	})
	if err == nil && len(rows) == 0 {
		return nil, ErrNoText
	}
	return rows, err
}
