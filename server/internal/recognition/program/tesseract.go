package program

import (
	"context"
	"errors"
	"image"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"zapas/internal/recognition/layout"
)

// Page segmentation modes of Tesseract.
const (
	ModeBlock   = 6
	ModeLine    = 7
	ModeRawLine = 13
)

// OCROptions selects the model and the expected content.
type OCROptions struct {
	// Language is "rus", "eng" or "rus+eng".
	Language string
	Mode     int
	// Characters restricts the output if it is not empty.
	Characters string
}

// ReadWords returns the words of each image. One process reads them all, because loading the
// model costs as much as reading thirty table cells.
func ReadWords(ctx context.Context, images []*image.Gray, options OCROptions) ([]layout.Words, error) {
	if len(images) == 0 {
		return nil, nil
	}
	output, err := runTesseract(ctx, images, options)
	if err != nil {
		return nil, err
	}
	words := make([]layout.Words, len(images))
	for _, record := range parseTSV(output) {
		if record.level == wordLevel && record.pageNumber >= 1 && record.pageNumber <= len(images) {
			words[record.pageNumber-1] = append(words[record.pageNumber-1], record.convertToWord(1))
		}
	}
	return words, nil
}

var progressPattern = regexp.MustCompile(`(?m)^Page \d+ : `)

// runTesseract returns TSV output. Tesseract 5.3 divides by zero on rare images of noise; the
// batch is then repeated with that image blank.
func runTesseract(ctx context.Context, images []*image.Gray, options OCROptions) (output []byte, err error) {
	const maxCrashCount = 4
	images = slices.Clone(images)
	for range maxCrashCount {
		err = withImageFiles(images, func(paths []string) (err error) {
			output, err = runProgram(ctx, ocrTimeout, tesseract, []byte(strings.Join(paths, "\n")+"\n"),
				"stdin", "stdout", "-l", options.Language, "--psm", strconv.Itoa(options.Mode), "--dpi", "300",
				"-c", "tessedit_do_invert=0", "-c", "tessedit_char_whitelist="+options.Characters,
				"-c", "tessedit_create_tsv=1")
			return err
		})
		failure, isExit := errors.AsType[*ExitError](err)
		if !isExit {
			return output, err
		}
		startedCount := len(progressPattern.FindAllString(failure.Stderr, len(images)))
		if startedCount == 0 {
			break
		}
		images[startedCount-1] = image.NewGray(image.Rect(0, 0, 1, 1))
	}
	if missing := findMissingLanguages(ctx); len(missing) > 0 {
		return nil, &MissingError{missing[0]}
	}
	return nil, err
}

const (
	pageLevel = 1
	wordLevel = 5
)

// tsvRecord is a row of the TSV format that Tesseract and pdftotext share.
type tsvRecord struct {
	level, pageNumber                    int
	left, top, width, height, confidence float64
	text                                 string
}

// parseTSV skips the header, malformed rows and words without text.
func parseTSV(output []byte) []tsvRecord {
	const numberCount = 11
	var records []tsvRecord
	for line := range strings.Lines(string(output)) {
		fields := strings.SplitN(line, "\t", numberCount+1)
		var numbers []float64
		for _, field := range fields[:len(fields)-1] {
			if number, err := strconv.ParseFloat(field, 64); err == nil && math.Abs(number) < 1e6 {
				numbers = append(numbers, number)
			}
		}
		if len(numbers) != numberCount {
			continue
		}
		record := tsvRecord{
			level: int(numbers[0]), pageNumber: int(numbers[1]),
			left: numbers[6], top: numbers[7], width: numbers[8], height: numbers[9], confidence: numbers[10],
			text: strings.Join(strings.Fields(strings.ToValidUTF8(strings.ReplaceAll(fields[numberCount], "\x00", ""), "")), " "),
		}
		if record.level != wordLevel || record.text != "" {
			records = append(records, record)
		}
	}
	return records
}

func (record tsvRecord) convertToWord(scale float64) layout.Word {
	return layout.Word{
		Text: record.text,
		Box: image.Rect(int(record.left*scale), int(record.top*scale),
			int((record.left+record.width)*scale), int((record.top+record.height)*scale)),
		Confidence: record.confidence / 100,
	}
}
