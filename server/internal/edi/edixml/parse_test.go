package edixml_test

import (
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"zapas/api"
	"zapas/dev/simulator/supplierxml"
	"zapas/internal/edi/edixml"
	"zapas/internal/problem"
	"zapas/internal/testassert"
)

var fixtureNames = []string{"transfer_503", "transfer_501", "correction_501", "waybill_501"}

func readFixture(t testing.TB, name string) string {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", name))
	testassert.RequireNoError(t, err)
	return string(content)
}

func parseText(t *testing.T, text string) api.EdiContent {
	t.Helper()
	document, err := edixml.Parse([]byte(text))
	testassert.RequireNoError(t, err)
	return document
}

func encodeText(t *testing.T, target encoding.Encoding, text string) string {
	t.Helper()
	encoded, err := target.NewEncoder().String(text)
	testassert.RequireNoError(t, err)
	return encoded
}

func TestParseReadsEveryFormat(t *testing.T) {
	for _, name := range fixtureNames {
		t.Run(name, func(t *testing.T) {
			var expected api.EdiContent
			testassert.RequireNoError(t, json.Unmarshal([]byte(readFixture(t, name+".json")), &expected))

			actual := parseText(t, readFixture(t, name+".xml"))

			testassert.ExpectEqual(t, "content", actual, expected)
		})
	}
}

func TestParseIgnoresEncodingAndLineEndings(t *testing.T) {
	original := readFixture(t, "transfer_503.xml")
	declare := func(label string) string { return strings.Replace(original, "utf-8", label, 1) }
	copies := map[string]string{
		"windows-1251":                   encodeText(t, charmap.Windows1251, declare("WINDOWS-1251")),
		"UTF-16":                         encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), declare("UTF-16")),
		"UTF-8 with a byte order mark":   encodeText(t, unicode.UTF8BOM, original),
		"mark overrides the declaration": encodeText(t, unicode.UTF8BOM, declare("windows-1251")),
		"CRLF":                           strings.ReplaceAll(original, "\n", "\r\n"),
		"CR":                             strings.ReplaceAll(original, "\n", "\r"),
	}
	for name, text := range copies {
		t.Run(name, func(t *testing.T) {
			testassert.ExpectEqual(t, "content", parseText(t, text), parseText(t, original))
		})
	}
}

func TestParseReadsVATRates(t *testing.T) {
	expectedRates := map[string]string{
		"0%": "0", "22%": "22", "20/120": "20", "16,67%": "20", "18,03%": "22",
		"без НДС": "<nil>", "НДС исчисляется налоговым агентом": "<nil>",
	}
	for rate, expected := range expectedRates {
		text := strings.Replace(readFixture(t, "transfer_503.xml"), "10%", rate, 1)

		actual := fmt.Sprint(parseText(t, text).Lines[0].VatRate)

		if actual != expected {
			t.Errorf("rate %q = %s, expected %s", rate, actual, expected)
		}
	}
}

func TestParseNamesTheCauseOfARefusal(t *testing.T) {
	original := readFixture(t, "transfer_503.xml")
	replace := func(old, replacement string) string { return strings.Replace(original, old, replacement, 1) }
	testCases := map[string]struct {
		text     string
		expected error
	}{
		"empty":             {"", edixml.ErrNotXML},
		"PDF":               {"%PDF-1.7\n\xe2\xe3\xcf\xd3", edixml.ErrNotXML},
		"other XML":         {`<?xml version="1.0"?><order/>`, edixml.ErrUnsupportedDocument},
		"buyer's title":     {replace("1115131", "1115132"), edixml.ErrUnsupportedDocument},
		"newer format":      {replace("5.03", "5.09"), edixml.ErrUnsupportedVersion},
		"wrong declaration": {replace("utf-8", "windows-1251"), edixml.ErrEncodingMismatch},
		"unclosed element":  {replace("</СвПрод>", ""), edixml.ErrMalformed},
		"no number":         {replace(`НомерДок="СФ-4480"`, ""), edixml.ErrInvalidValue},
		"impossible date":   {replace("11.01.2027", "31.02.2027"), edixml.ErrInvalidValue},
		"huge exponent":     {replace(`КолТов="2"`, `КолТов="1e999999999"`), edixml.ErrInvalidValue},
		"long reference":    {replace("Т-77", strings.Repeat("7", 3000)), edixml.ErrInvalidValue},
		"too many lines":    {replace("<ТаблСчФакт>", "<ТаблСчФакт>"+strings.Repeat("<СведТов/>", edixml.MaxLineCount)), edixml.ErrTooManyLines},
		"too large":         {original + strings.Repeat(" ", edixml.MaxFileBytes), edixml.ErrFileTooLarge},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := edixml.Parse([]byte(testCase.text))

			if !errors.Is(err, testCase.expected) {
				t.Errorf("Parse error = %v, expected %v", err, testCase.expected)
			}
		})
	}
}

func TestParseReportsAFileCutAtAnyByteAsTruncated(t *testing.T) {
	text := strings.TrimSpace(readFixture(t, "waybill_501.xml"))
	for length := strings.Index(text, "\n"); length < len(text); length++ {
		if _, err := edixml.Parse([]byte(text[:length])); !errors.Is(err, edixml.ErrTruncated) {
			t.Fatalf("Parse of the first %d bytes: error = %v, expected %v", length, err, edixml.ErrTruncated)
		}
	}
}

func FuzzParse(f *testing.F) {
	for _, name := range fixtureNames {
		f.Add([]byte(readFixture(f, name+".xml")))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		document, err := edixml.Parse(content)
		if err != nil {
			if problem.GetCode(err) == "" {
				t.Errorf("error %v has no code", err)
			}
			return
		}
		if _, err := json.Marshal(document); err != nil || document.Number == "" || document.Lines == nil {
			t.Errorf("accepted document %+v is incomplete or cannot be encoded: %v", document, err)
		}
	})
}

func BenchmarkParse1000LinesWith20000Codes(b *testing.B) {
	document := supplierxml.Document{Number: "1", Date: time.Now()}
	for index := range 1000 {
		document.Lines = append(document.Lines, supplierxml.Line{
			Name: fmt.Sprintf("Молоко питьевое пастеризованное, партия %d", index), UnitName: "шт", VATRate: 10,
			Qty: decimal.NewFromInt(20), Amount: decimal.NewFromInt(1780),
			MarkCodes: supplierxml.CreateUnitCodes(fmt.Sprintf("046%011d", index), "5", 20),
		})
	}
	content := document.Encode()
	b.SetBytes(int64(len(content)))

	for b.Loop() {
		parsed, err := edixml.Parse(content)
		if err != nil || edixml.CountMarkCodes(parsed) != 20_000 {
			b.Fatalf("code count = %d, error = %v, expected 20000", edixml.CountMarkCodes(parsed), err)
		}
	}
}
