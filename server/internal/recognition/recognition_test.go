package recognition_test

import (
	"bytes"
	"fmt"
	"image/jpeg"
	"slices"
	"testing"
	"time"

	"zapas/dev/paper"
	"zapas/internal/recognition"
	"zapas/internal/testassert"
)

func photographPDF(t *testing.T, pdf []byte, damage paper.Damage) [][]byte {
	t.Helper()
	photos, err := paper.PhotographPDF(t.Context(), pdf, damage)
	testassert.RequireNoError(t, err)
	return photos
}

func recognizeWaybill(t *testing.T, files ...[]byte) recognition.Waybill {
	t.Helper()
	document, err := recognition.RecognizeWaybill(t.Context(), files, nil)
	testassert.RequireNoError(t, err)
	return document
}

// expectRecognized compares the header and the numbers of each line, which must all be verified.
func expectRecognized(t *testing.T, printed paper.Waybill, document recognition.Waybill) {
	t.Helper()
	total, vat := printed.ComputeTotals()
	expected := []string{fmt.Sprintln(printed.SupplierTaxID, printed.Number, printed.Date.Format(time.DateOnly), total, vat, true)}
	for _, line := range printed.Lines {
		gross, _ := printed.ComputeLine(line)
		expected = append(expected, fmt.Sprintln(line.Qty, line.Price, gross, true))
	}
	actual := []string{fmt.Sprintln(document.SupplierTaxID, document.Number, document.Date, document.Total, document.VAT, document.IsTotalMatched)}
	for _, line := range document.Lines {
		actual = append(actual, fmt.Sprintln(line.Qty, line.PrintedPrice, line.Amount, line.IsVerified))
	}
	testassert.ExpectEqual(t, "document", actual, expected)
}

func TestTextPDFOfEachFormOverSeveralPages(t *testing.T) {
	for seed, form := range paper.Forms {
		t.Run(string(form), func(t *testing.T) {
			printed := paper.GenerateWaybill(uint64(seed), form, 60)

			document := recognizeWaybill(t, paper.RenderPDF(printed))

			expectRecognized(t, printed, document)
			for index, line := range document.Lines[:min(len(document.Lines), len(printed.Lines))] {
				if expected := printed.Lines[index]; line.RawText != expected.Name || line.Unit != expected.Unit {
					t.Errorf("line %d is %q in %q, expected %q in %q", index, line.RawText, line.Unit, expected.Name, expected.Unit)
				}
			}
		})
	}
}

func TestThreeLinePhoto(t *testing.T) {
	photo, err := paper.CreateThreeLinePhoto(t.Context())
	testassert.RequireNoError(t, err)

	expectRecognized(t, paper.CreateThreeLineWaybill(), recognizeWaybill(t, photo))
}

func TestPhotoInAnyRotation(t *testing.T) {
	for _, rotation := range []float64{93, 176, 235} {
		t.Run(fmt.Sprint(rotation), func(t *testing.T) {
			printed, damage := paper.CreateThreeLineWaybill(), paper.LightDamage
			damage.Rotation = rotation

			document := recognizeWaybill(t, photographPDF(t, paper.RenderPDF(printed), damage)...)

			expectRecognized(t, printed, document)
		})
	}
}

func TestShadedCreasedPhotoOfTorg12(t *testing.T) {
	printed := paper.GenerateWaybill(2, paper.FormTorg12, 4)
	damage := paper.Damage{LongSide: 2600, Rotation: -4, PerspectiveY: 0.12, Shadow: 0.4, Blur: 0.7, Noise: 3, Crease: 0.02}

	document := recognizeWaybill(t, photographPDF(t, paper.RenderPDF(printed), damage)...)

	expectRecognized(t, printed, document)
}

func TestLineCropIsJPEGStrip(t *testing.T) {
	line := recognizeWaybill(t, paper.RenderPDF(paper.CreateThreeLineWaybill())).Lines[0]

	config, err := jpeg.DecodeConfig(bytes.NewReader(line.Crop))

	if err != nil || config.Width < 10*config.Height {
		t.Errorf("crop is %d×%d with error %v, expected a wide strip", config.Width, config.Height, err)
	}
}

func TestProgressIsReportedForEachPage(t *testing.T) {
	files := [][]byte{paper.RenderPDF(paper.CreateThreeLineWaybill()), encodeBlankPNG(t)}
	var progress [][2]int

	_, err := recognition.RecognizeWaybill(t.Context(), files, func(doneCount, pageCount int) {
		progress = append(progress, [2]int{doneCount, pageCount})
	})

	testassert.RequireNoError(t, err)
	testassert.ExpectEqual(t, "progress", progress, [][2]int{{0, 2}, {1, 2}, {2, 2}})
}

func TestBlankPageIsReportedAsUnreadable(t *testing.T) {
	document := recognizeWaybill(t, paper.RenderPDF(paper.CreateThreeLineWaybill()), encodeBlankPNG(t))

	testassert.ExpectEqual(t, "UnreadablePages", document.UnreadablePages, []int{2})
}

func TestReadRowsReturnsTableCells(t *testing.T) {
	rows, err := recognition.ReadRows(t.Context(), paper.RenderPDF(paper.CreateThreeLineWaybill()))

	expected := []string{"3", "3317", "Сыр Моцарелла", "8", "кг", "827,50"}
	if err != nil || !slices.ContainsFunc(rows, func(row []string) bool { return slices.Equal(row[:min(len(row), 6)], expected) }) {
		t.Errorf("rows = %q with error %v, expected one that starts with %q", rows, err, expected)
	}
}
