package recognition_test

import (
	"bytes"
	"fmt"
	"image/jpeg"
	"slices"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"zapas/dev/paper"
	"zapas/internal/recognition"
)

func photograph(t *testing.T, pdf []byte, damage paper.Damage) [][]byte {
	t.Helper()
	photos, err := paper.PhotographPDF(t.Context(), pdf, damage)
	if err != nil {
		t.Fatal(err)
	}
	return photos
}

func recognize(t *testing.T, files ...[]byte) recognition.Waybill {
	t.Helper()
	document, err := recognition.RecognizeWaybill(t.Context(), files, nil)
	if err != nil {
		t.Fatal(err)
	}
	return document
}

// assertRecognized compares the header and the numbers of each line, which must all be verified.
func assertRecognized(t *testing.T, printed paper.Waybill, document recognition.Waybill) {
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
	if difference := cmp.Diff(expected, actual); difference != "" {
		t.Errorf("document differs (-expected +actual):\n%s", difference)
	}
}

func TestTextPDFOfEachFormOverSeveralPages(t *testing.T) {
	for seed, form := range paper.Forms {
		t.Run(string(form), func(t *testing.T) {
			printed := paper.GenerateWaybill(uint64(seed), form, 60)

			document := recognize(t, paper.RenderPDF(printed))

			assertRecognized(t, printed, document)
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
	if err != nil {
		t.Fatal(err)
	}

	assertRecognized(t, paper.CreateThreeLineWaybill(), recognize(t, photo))
}

func TestPhotoInAnyRotation(t *testing.T) {
	for _, rotation := range []float64{93, 176, 235} {
		t.Run(fmt.Sprint(rotation), func(t *testing.T) {
			printed, damage := paper.CreateThreeLineWaybill(), paper.LightDamage
			damage.Rotation = rotation

			document := recognize(t, photograph(t, paper.RenderPDF(printed), damage)...)

			assertRecognized(t, printed, document)
		})
	}
}

func TestShadedCreasedPhotoOfTorg12(t *testing.T) {
	printed := paper.GenerateWaybill(2, paper.FormTorg12, 4)
	damage := paper.Damage{LongSide: 2600, Rotation: -4, PerspectiveY: 0.12, Shadow: 0.4, Blur: 0.7, Noise: 3, Crease: 0.02}

	document := recognize(t, photograph(t, paper.RenderPDF(printed), damage)...)

	assertRecognized(t, printed, document)
}

func TestLineCropIsJPEGStrip(t *testing.T) {
	line := recognize(t, paper.RenderPDF(paper.CreateThreeLineWaybill())).Lines[0]

	config, err := jpeg.DecodeConfig(bytes.NewReader(line.Crop))

	if err != nil || config.Width < 10*config.Height {
		t.Errorf("crop is %d×%d with error %v, expected a wide strip", config.Width, config.Height, err)
	}
}

func TestProgressAndBlankPageAreReported(t *testing.T) {
	files := [][]byte{paper.RenderPDF(paper.CreateThreeLineWaybill()), encodeBlankPNG(t)}
	var progress [][2]int

	document, err := recognition.RecognizeWaybill(t.Context(), files, func(doneCount, pageCount int) {
		progress = append(progress, [2]int{doneCount, pageCount})
	})

	if expected := [][2]int{{0, 2}, {1, 2}, {2, 2}}; err != nil || !slices.Equal(progress, expected) {
		t.Errorf("progress = %v with error %v, expected %v", progress, err, expected)
	}
	if !slices.Equal(document.UnreadablePages, []int{2}) {
		t.Errorf("UnreadablePages = %v, expected [2]", document.UnreadablePages)
	}
}

func TestReadRowsReturnsTableCells(t *testing.T) {
	rows, err := recognition.ReadRows(t.Context(), paper.RenderPDF(paper.CreateThreeLineWaybill()))

	expected := []string{"3", "3317", "Сыр Моцарелла", "8", "кг", "827,50"}
	if err != nil || !slices.ContainsFunc(rows, func(row []string) bool { return slices.Equal(row[:min(len(row), 6)], expected) }) {
		t.Errorf("rows = %q with error %v, expected one that starts with %q", rows, err, expected)
	}
}
