package spreadsheet

import (
	"archive/zip"
	"encoding/xml"
	"errors"

	"golang.org/x/net/html/charset"

	"zapas/internal/xmllimit"
)

// excelize holds one row of a sheet at a time, and the other parts of a workbook whole.
const (
	// maxRowElementCount allows a formatted cell in each of Excel's 16,384 columns.
	maxRowElementCount = 50_000
	// maxOtherElementCount covers the shared strings and styles of one workbook.
	maxOtherElementCount = 1_000_000
)

// checkStructure refuses an archive whose XML would take far more memory than its size.
func checkStructure(archive *zip.Reader) error {
	remainingCount := maxOtherElementCount
	for _, entry := range archive.File {
		part, err := entry.Open()
		if err != nil {
			return ErrUnreadable
		}
		guard := xmllimit.NewGuard(part, remainingCount)
		guard.Decoder.CharsetReader = charset.NewReaderLabel
		// Any other error ends a part that is not XML, or one at which excelize stops too.
		if err := errors.Join(skipPart(guard), part.Close()); errors.Is(err, xmllimit.ErrTooComplex) {
			return ErrTooManyCells
		}
		remainingCount = guard.RemainingElementCount
	}
	return nil
}

// skipPart reads tokens up to the first error, and gives each row an allowance of its own.
func skipPart(guard *xmllimit.Guard) error {
	for {
		token, err := guard.Token()
		if start, isStart := token.(xml.StartElement); isStart && start.Name.Local == "row" {
			remainingCount := guard.RemainingElementCount + 1
			guard.RemainingElementCount = maxRowElementCount
			err = skipElement(guard)
			guard.RemainingElementCount = remainingCount
		}
		if err != nil {
			return err
		}
	}
}

func skipElement(guard *xmllimit.Guard) error {
	for depth := 1; depth > 0; {
		token, err := guard.Token()
		if err != nil {
			return err
		}
		switch token.(type) {
		case xml.StartElement:
			depth++
		case xml.EndElement:
			depth--
		}
	}
	return nil
}
