package recognition_test

import (
	"fmt"
	"slices"
	"testing"

	"zapas/dev/paper"
	"zapas/internal/recognition"
	"zapas/internal/testassert"
)

func createPayloads(count int) []string {
	payloads := make([]string, count)
	for index := range payloads {
		payloads[index] = fmt.Sprintf("t=20270108T0930&s=%d.50&fn=9999078900001234&i=%d&fp=12345678%d&n=1", 100+index, index+1, index)
	}
	return payloads
}

func renderReceipts(t *testing.T, payloads []string) []byte {
	t.Helper()
	pdf, err := paper.RenderReceiptsPDF(payloads)
	testassert.RequireNoError(t, err)
	return pdf
}

func expectScanned(t *testing.T, content []byte, expected []string) {
	t.Helper()
	actual, err := recognition.ScanReceipts(t.Context(), content, nil)
	if slices.Sort(actual); err != nil || !slices.Equal(actual, expected) {
		t.Errorf("payloads = %q with error %v, expected %q", actual, err, expected)
	}
}

func TestEveryCodeOnPhotoOfEightReceipts(t *testing.T) {
	payloads := createPayloads(8)
	damage := paper.Damage{LongSide: 3000, Rotation: 4, PerspectiveY: 0.1, Shadow: 0.3, Blur: 0.8, Noise: 3}

	expectScanned(t, photographPDF(t, renderReceipts(t, payloads), damage)[0], payloads)
}

func TestRepeatedAndOtherCodesInPDFAreLeftOut(t *testing.T) {
	payloads := createPayloads(6)

	expectScanned(t, renderReceipts(t, append(slices.Clone(payloads), payloads[0], "https://example.com/menu")), payloads)
}

func TestImageWithoutCodeGivesNoPayload(t *testing.T) {
	expectScanned(t, encodeBlankPNG(t), nil)
}
