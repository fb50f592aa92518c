package recognition_test

import (
	"fmt"
	"slices"
	"testing"

	"zapas/dev/paper"
	"zapas/internal/recognition"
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
	if err != nil {
		t.Fatal(err)
	}
	return pdf
}

func assertScanned(t *testing.T, content []byte, expected []string) {
	t.Helper()
	actual, err := recognition.ScanReceipts(t.Context(), content, nil)
	if slices.Sort(actual); err != nil || !slices.Equal(actual, expected) {
		t.Errorf("payloads = %q with error %v, expected %q", actual, err, expected)
	}
}

func TestEveryCodeOnPhotoOfEightReceipts(t *testing.T) {
	payloads := createPayloads(8)
	damage := paper.Damage{LongSide: 3000, Rotation: 4, PerspectiveY: 0.1, Shadow: 0.3, Blur: 0.8, Noise: 3}

	assertScanned(t, photograph(t, renderReceipts(t, payloads), damage)[0], payloads)
}

func TestRepeatedAndOtherCodesInPDFAreLeftOut(t *testing.T) {
	payloads := createPayloads(6)

	assertScanned(t, renderReceipts(t, append(slices.Clone(payloads), payloads[0], "https://example.com/menu")), payloads)
}

func TestImageWithoutCodeGivesNoPayload(t *testing.T) {
	assertScanned(t, encodeBlankPNG(t), nil)
}
