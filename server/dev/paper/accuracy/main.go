// Command accuracy measures waybill recognition.
//
//	accuracy generate DIRECTORY FIRST_SEED COUNT   writes damaged photos and expected.json
//	accuracy measure DIRECTORY [NAME_PART]         compares the results with expected.json
//	accuracy compare DIRECTORY [NAME_PART]         also times plain Tesseract on each image
package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"strconv"
	"time"

	"github.com/shopspring/decimal"

	"zapas/dev/paper"
)

// expectedDocument is an entry of expected.json, whose keys are file names. Absent fields are not scored.
type expectedDocument struct {
	// Pages lists the files of a document that has several.
	Pages         []string         `json:"pages,omitempty"`
	SupplierTaxID string           `json:"supplier_tax_id"`
	Number        string           `json:"number"`
	Date          string           `json:"date"`
	Total         *decimal.Decimal `json:"total"`
	VAT           *decimal.Decimal `json:"vat"`
	Lines         []expectedLine   `json:"lines"`
}

type expectedLine struct {
	Name   string          `json:"name"`
	Unit   string          `json:"unit"`
	Qty    decimal.Decimal `json:"qty"`
	Amount decimal.Decimal `json:"amount"`
}

func main() {
	if err := run(context.Background(), os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, arguments []string) error {
	switch {
	case len(arguments) == 4 && arguments[0] == "generate":
		firstSeed, seedErr := strconv.ParseUint(arguments[2], 10, 32)
		count, countErr := strconv.ParseUint(arguments[3], 10, 32)
		if err := errors.Join(seedErr, countErr); err != nil {
			return err
		}
		return generateDocuments(ctx, arguments[1], firstSeed, count)
	case len(arguments) >= 2 && (arguments[0] == "measure" || arguments[0] == "compare"):
		return measureDocuments(ctx, arguments[1], append(arguments, "")[2], arguments[0] == "compare")
	}
	return errors.New("usage: accuracy generate DIRECTORY FIRST_SEED COUNT | measure|compare DIRECTORY [NAME_PART]")
}

func generateDocuments(ctx context.Context, directory string, firstSeed, count uint64) error {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return err
	}
	lineCounts := []int{3, 5, 8, 12, 4, 20, 6, 35, 10, 15, 60}
	documents := map[string]expectedDocument{}
	for seed := firstSeed; seed < firstSeed+count; seed++ {
		w := paper.GenerateWaybill(seed, paper.Forms[seed%uint64(len(paper.Forms))], lineCounts[seed%uint64(len(lineCounts))])
		photos, err := paper.PhotographPDF(ctx, paper.RenderPDF(w), paper.GenerateDamage(seed))
		if err != nil {
			return err
		}
		total, vat := w.ComputeTotals()
		name := fmt.Sprintf("%04d_%s", seed, w.Form)
		document := expectedDocument{SupplierTaxID: w.SupplierTaxID, Number: w.Number, Date: w.Date.Format(time.DateOnly), Total: &total, VAT: &vat}
		for _, line := range w.Lines {
			gross, _ := w.ComputeLine(line)
			document.Lines = append(document.Lines, expectedLine{line.Name, line.Unit, line.Qty, gross})
		}
		for index, photo := range photos {
			document.Pages = append(document.Pages, fmt.Sprintf("%s_%d.jpg", name, index+1))
			if err := os.WriteFile(filepath.Join(directory, document.Pages[index]), photo, 0o600); err != nil {
				return err
			}
		}
		documents[name] = document
	}
	content, err := json.MarshalIndent(documents, "", " ")
	if err != nil {
		return err
	}
	return os.WriteFile(filepath.Join(directory, "expected.json"), content, 0o600)
}
