package recognition_test

import (
	"bytes"
	"encoding/binary"
	"errors"
	"hash/crc32"
	"image"
	"image/png"
	"slices"
	"strings"
	"testing"

	"zapas/dev/paper"
	"zapas/internal/recognition"
	"zapas/internal/testassert"
)

func encodeBlankPNG(t *testing.T) []byte {
	t.Helper()
	var encoded bytes.Buffer
	testassert.RequireNoError(t, png.Encode(&encoded, image.NewNRGBA(image.Rect(0, 0, 200, 200))))
	return encoded.Bytes()
}

// encodeOversizedPNG declares 8000×8000 pixels and lacks their data, so decoding it would fail.
func encodeOversizedPNG(t *testing.T) []byte {
	t.Helper()
	content := encodeBlankPNG(t)
	binary.BigEndian.PutUint32(content[16:], 8000)
	binary.BigEndian.PutUint32(content[20:], 8000)
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(content[12:29]))
	return content
}

// pdfWithOversizedImage has no cross-reference table, which Poppler rebuilds.
const pdfWithOversizedImage = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Count 1/Kids[3 0 R]>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</XObject<</Scan 5 0 R>>>>>> endobj
4 0 obj <</Length 8>> stream
/Scan Do
endstream endobj
5 0 obj <</Subtype/Image/Width 8000/Height 8000/ColorSpace/DeviceGray/BitsPerComponent 8/Length 1>> stream
0
endstream endobj
trailer <</Root 1 0 R>>
`

func TestRefusals(t *testing.T) {
	blank := encodeBlankPNG(t)
	key := "<" + strings.Repeat("ab", 32) + ">"
	encrypted := strings.Replace(pdfWithOversizedImage, "/Root", "/ID[(a)(a)]/Encrypt<</Filter/Standard/V 1/R 2/P -4/O"+key+"/U"+key+">>/Root", 1)
	longPDF := paper.RenderPDF(paper.GenerateWaybill(1, paper.FormTorg12, 2000))
	tests := map[string]struct {
		files    [][]byte
		expected error
	}{
		"a file above 25 MB":         {[][]byte{make([]byte, recognition.MaxFileSize+1)}, recognition.ErrFileTooLarge},
		"an image above 60 MP":       {[][]byte{encodeOversizedPNG(t)}, recognition.ErrImageTooLarge},
		"a PDF image above 60 MP":    {[][]byte{[]byte(pdfWithOversizedImage)}, recognition.ErrImageTooLarge},
		"a PDF above 50 pages":       {[][]byte{longPDF}, recognition.ErrTooManyPages},
		"more than 50 photos":        {slices.Repeat([][]byte{blank}, 51), recognition.ErrTooManyPages},
		"an empty file":              {[][]byte{{}}, recognition.ErrUnsupportedFormat},
		"a text file":                {[][]byte{[]byte("qty;price")}, recognition.ErrUnsupportedFormat},
		"a truncated image":          {[][]byte{blank[:60]}, recognition.ErrDamagedFile},
		"a truncated PDF":            {[][]byte{longPDF[:100]}, recognition.ErrDamagedFile},
		"a PDF with a password":      {[][]byte{[]byte(encrypted)}, recognition.ErrEncryptedFile},
		"a blank photo":              {[][]byte{blank}, recognition.ErrNoText},
		"text that is not a waybill": {[][]byte{renderReceipts(t, createPayloads(2))}, recognition.ErrNoTable},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			_, err := recognition.RecognizeWaybill(t.Context(), test.files, nil)

			if !errors.Is(err, test.expected) {
				t.Errorf("error = %v, expected %v", err, test.expected)
			}
		})
	}
}

func TestMissingProgramIsNamedWithItsPackage(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	_, err := recognition.ScanReceipts(t.Context(), encodeBlankPNG(t), nil)

	if !errors.Is(err, recognition.ErrProgramMissing) || !strings.Contains(err.Error(), "zxing-cpp-tools") {
		t.Errorf("error = %v, expected %v naming zxing-cpp-tools", err, recognition.ErrProgramMissing)
	}
}

func TestInstalledProgramsAreNotMissing(t *testing.T) {
	testassert.ExpectEqual(t, "missing count", len(recognition.FindMissingPrograms(t.Context())), 0)
}

func TestProgramOutsidePathIsMissing(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	expected := recognition.Program{Name: "tesseract", Package: "tesseract-ocr"}
	if missing := recognition.FindMissingPrograms(t.Context()); !slices.Contains(missing, expected) {
		t.Errorf("missing = %v with an empty PATH, expected %v among them", missing, expected)
	}
}
