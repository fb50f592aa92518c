package reliability

import (
	"archive/zip"
	"bytes"
	"compress/flate"
	"compress/zlib"
	"errors"
	"fmt"
	"image"
	"image/png"
	"io"
	"slices"
	"strings"
	"testing"

	"github.com/xuri/excelize/v2"

	"zapas/dev/paper"
	"zapas/internal/testassert"
)

const (
	megabyte  = 1 << 20
	sheetPath = "xl/worksheets/sheet1.xml"
)

// fillText repeats unit up to size bytes between prefix and suffix.
func fillText(prefix, unit, suffix string, size int) []byte {
	return slices.Concat([]byte(prefix), bytes.Repeat([]byte(unit), (size-len(prefix)-len(suffix))/len(unit)), []byte(suffix))
}

// createArchive returns a ZIP file with the entries of template, which may be nil, and content under each of names.
func createArchive(t *testing.T, template *zip.Reader, content []byte, names ...string) []byte {
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	archive.RegisterCompressor(zip.Deflate, func(output io.Writer) (io.WriteCloser, error) { return flate.NewWriter(output, flate.BestSpeed) })
	for _, name := range names {
		entry, err := archive.Create(name)
		testassert.RequireNoError(t, err)
		_, err = entry.Write(content)
		testassert.RequireNoError(t, err)
	}
	if template != nil {
		for _, entry := range template.File {
			if !slices.Contains(names, entry.Name) {
				testassert.RequireNoError(t, archive.Copy(entry))
			}
		}
	}
	testassert.RequireNoError(t, archive.Close())
	return buffer.Bytes()
}

// createWorkbook returns a valid xlsx file in which content replaces the part at path.
func createWorkbook(t *testing.T, path string, content []byte) []byte {
	workbook := excelize.NewFile()
	testassert.RequireNoError(t, workbook.SetCellValue("Sheet1", "A1", "Dish"))
	buffer, err := workbook.WriteToBuffer()
	testassert.RequireNoError(t, err)
	template, err := zip.NewReader(bytes.NewReader(buffer.Bytes()), int64(buffer.Len()))
	testassert.RequireNoError(t, err)
	return createArchive(t, template, content, path)
}

func createTransferXML(unit string, size int) []byte {
	return fillText(`<?xml version="1.0" encoding="UTF-8"?><Файл ВерсФорм="5.03"><Документ КНД="1115131">`, unit, `</Документ></Файл>`, size)
}

func createBlankPNG(t *testing.T, width, height int) []byte {
	var buffer bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	testassert.RequireNoError(t, encoder.Encode(&buffer, image.NewGray(image.Rect(0, 0, width, height))))
	return buffer.Bytes()
}

func createReceiptsPDF(t *testing.T, pageCount int) []byte {
	pdf, err := paper.RenderReceiptsPDF(slices.Repeat([]string{"1"}, pageCount*paper.ReceiptsPerPage))
	testassert.RequireNoError(t, err)
	return pdf
}

// createImagePDF returns a page that shows one black image. Poppler rebuilds the missing cross-reference table.
func createImagePDF(t *testing.T, width, height int) []byte {
	var pixels bytes.Buffer
	compressor := zlib.NewWriter(&pixels)
	_, err := compressor.Write(make([]byte, (width+7)/8*height))
	testassert.RequireNoError(t, errors.Join(err, compressor.Close()))
	return fmt.Appendf(nil, strings.Join([]string{
		"%%PDF-1.4",
		"1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj",
		"2 0 obj <</Type /Pages /Count 1 /Kids [3 0 R]>> endobj",
		"3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources <</XObject <</I 5 0 R>>>>>> endobj",
		"4 0 obj <</Length 24>> stream\n595 0 0 842 0 0 cm /I Do\nendstream endobj",
		"5 0 obj <</Subtype /Image /Width %d /Height %d /ColorSpace /DeviceGray /BitsPerComponent 1 /Filter /FlateDecode /Length %d>>",
		"stream\n%s\nendstream endobj",
		"trailer <</Root 1 0 R>>",
	}, "\n"), width, height, pixels.Len(), pixels.Bytes())
}
