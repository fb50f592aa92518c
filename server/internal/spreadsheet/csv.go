package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"regexp"
	"unicode/utf8"

	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// sampleSize is the bytes at the start of a file that decide its separator.
const sampleSize = 16 << 10

// maxRecordSize, in bytes, bounds the cells that the reader allocates for one row.
const maxRecordSize = 1 << 20

var (
	separatorLinePattern = regexp.MustCompile(`^"?sep=([,;\t|])"?\r?\n`)
	lineEndPattern       = regexp.MustCompile(`\r+\n?`)
)

func readCSV(content []byte) (Sheet, error) {
	// Excel's plain "CSV" format on a Russian system is Windows-1251, which has no byte order mark.
	encoding := unicode.UTF8
	if !utf8.Valid(content) {
		encoding = charmap.Windows1251
	}
	text, _, err := transform.Bytes(unicode.BOMOverride(encoding.NewDecoder()), content)
	if err != nil || bytes.IndexByte(text, 0) >= 0 {
		return Sheet{}, ErrUnreadable
	}
	text = lineEndPattern.ReplaceAllLiteral(text, []byte("\n"))

	separator := findSeparator(text[:min(len(text), sampleSize)])
	if match := separatorLinePattern.FindSubmatch(text); match != nil {
		separator, text = match[1][0], text[len(match[0]):]
	}
	if bytes.Count(text, []byte{separator}) > maxCellCount {
		return Sheet{}, ErrTooManyCells
	}

	var sheet Sheet
	var collector rowCollector
	source := &io.LimitedReader{R: bytes.NewReader(text)}
	reader := createReader(source, separator)
	for {
		source.N = maxRecordSize
		cells, err := reader.Read()
		if source.N == 0 {
			return Sheet{}, ErrUnreadable
		}
		if errors.Is(err, io.EOF) {
			return sheet, nil
		}
		if err != nil {
			return Sheet{}, ErrUnreadable
		}
		number, _ := reader.FieldPos(0)
		if err := collector.add(&sheet, number, cells); err != nil {
			return Sheet{}, err
		}
	}
}

func createReader(source io.Reader, separator byte) *csv.Reader {
	reader := csv.NewReader(source)
	reader.Comma, reader.FieldsPerRecord, reader.ReuseRecord = rune(separator), -1, true
	reader.LazyQuotes, reader.TrimLeadingSpace = true, separator != '\t'
	return reader
}

// findSeparator returns the separator that divides the most lines. A comma needs a clear lead,
// because it also stands in names and decimals.
func findSeparator(sample []byte) byte {
	best, bestCount := byte(','), countDividedRecords(sample, ',')/2
	for _, separator := range []byte{';', '\t', '|'} {
		if count := countDividedRecords(sample, separator); count > bestCount {
			best, bestCount = separator, count
		}
	}
	return best
}

func countDividedRecords(sample []byte, separator byte) (count int) {
	records, _ := createReader(bytes.NewReader(sample), separator).ReadAll()
	for _, record := range records {
		if len(record) > 1 {
			count++
		}
	}
	return count
}
