package spreadsheet_test

import (
	"archive/zip"
	"bytes"
	"errors"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/xuri/excelize/v2"

	"zapas/internal/problem"
	"zapas/internal/spreadsheet"
	"zapas/internal/testassert"
)

// createWorkbook returns an xlsx file with values at the cells that their keys name.
func createWorkbook(t testing.TB, values map[string]any) []byte {
	workbook := excelize.NewFile()
	for cell, value := range values {
		testassert.RequireNoError(t, workbook.SetCellValue("Sheet1", cell, value))
	}
	buffer, err := workbook.WriteToBuffer()
	testassert.RequireNoError(t, err)
	return buffer.Bytes()
}

// createOversizedArchive returns a small zip file whose entry declares a gigabyte.
func createOversizedArchive(t testing.TB) []byte {
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "xl/sharedStrings.xml", Method: zip.Deflate, UncompressedSize64: 1 << 30})
	testassert.RequireNoError(t, errors.Join(err, archive.Close()))
	return buffer.Bytes()
}

func TestRowsKeepTheirNumbers(t *testing.T) {
	expected := []spreadsheet.Row{{Number: 1, Cells: []string{"Milk, 3.2%", "2.5"}}, {Number: 4, Cells: []string{"", "7"}}}
	for name, content := range map[string][]byte{
		"csv":  []byte("\"Milk, 3.2%\", 2.5 ,\n\n,,\n,7\n"),
		"xlsx": createWorkbook(t, map[string]any{"A1": "Milk, 3.2%", "B1": 2.5, "A3": " ", "B4": 7}),
	} {
		sheets, err := spreadsheet.Read(content)
		if err != nil {
			t.Fatalf("%s: %v", name, err)
		}

		testassert.ExpectEqual(t, name+" rows", sheets[0].Rows, expected)
	}
}

func TestRefusalsNameTheirCause(t *testing.T) {
	for name, test := range map[string]struct {
		content  []byte
		expected error
	}{
		"an image":            {[]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR"), spreadsheet.ErrUnreadable},
		"a truncated archive": {createWorkbook(t, nil)[:500], spreadsheet.ErrUnreadable},
		"an xls file":         {[]byte("\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"), spreadsheet.ErrLegacyFormat},
		"a declared gigabyte": {createOversizedArchive(t), spreadsheet.ErrTooLarge},
		"a distant column":    {createWorkbook(t, map[string]any{"XFD1": 1}), spreadsheet.ErrTooManyColumns},
		"too many rows":       {[]byte(strings.Repeat("a\n", 101_000)), spreadsheet.ErrTooManyRows},
		"too many cells":      {[]byte(strings.Repeat(";", 5_000_001)), spreadsheet.ErrTooManyCells},
	} {
		if _, err := spreadsheet.Read(test.content); !errors.Is(err, test.expected) {
			t.Errorf("%s: error = %v, expected %v", name, err, test.expected)
		}
	}
}

func checkRead(t *testing.T, content []byte) {
	sheets, err := spreadsheet.Read(content)
	if err != nil && problem.GetCode(err) == "" {
		t.Fatalf("error = %v, expected a refusal with a code", err)
	}
	for _, sheet := range sheets {
		for _, row := range sheet.Rows {
			if text := strings.Join(row.Cells, " "); len(row.Cells) == 0 || !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
				t.Fatalf("row %d = %q, expected text that PostgreSQL accepts", row.Number, row.Cells)
			}
		}
	}
}

func FuzzRead(f *testing.F) {
	f.Add([]byte("sep=;\r\nДата;Блюдо\r\n01.03.2026;\"Суп \"\"дня\"\"\"\r\n"))
	f.Add([]byte("\xff\xfea\x00\t\x00b\x00\n\x00"))
	f.Add(createWorkbook(f, map[string]any{"A1": "Milk", "B2": 2.5}))
	f.Fuzz(checkRead)
}

// FuzzReadSheet changes the XML inside an archive, which FuzzRead cannot do without breaking its checksum.
func FuzzReadSheet(f *testing.F) {
	template := createWorkbook(f, map[string]any{"A1": "Milk"})
	source, err := zip.NewReader(bytes.NewReader(template), int64(len(template)))
	testassert.RequireNoError(f, err)
	f.Add(`<row r="1"><c r="A1" t="s"><v>0</v></c><c r="B1" s="1"><f>1+1</f><v>2</v></c></row><row><c t="inlineStr"><is><t>a_x0041_</t></is></c></row>`)
	f.Add(`<row r="-5"><c t="s"><v>-1</v></c><c t="s"><v>99</v></c></row><row r="99999999999"/>`)
	f.Add(`<row><c t="inlineStr"><is><t>_x0000__xD800_</t></is></c></row>`)
	f.Fuzz(func(t *testing.T, rowsXML string) {
		const sheetPath = "xl/worksheets/sheet1.xml"
		var buffer bytes.Buffer
		archive := zip.NewWriter(&buffer)
		sheet, err := archive.CreateHeader(&zip.FileHeader{Name: sheetPath})
		if err == nil {
			_, err = sheet.Write([]byte(`<worksheet><sheetData>` + rowsXML + `</sheetData></worksheet>`))
		}
		for _, entry := range source.File {
			if entry.Name != sheetPath {
				err = errors.Join(err, archive.Copy(entry))
			}
		}
		testassert.RequireNoError(t, errors.Join(err, archive.Close()))
		checkRead(t, buffer.Bytes())
	})
}
