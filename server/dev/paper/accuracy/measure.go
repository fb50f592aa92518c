package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"syscall"

	"github.com/agnivade/levenshtein"
	"github.com/shopspring/decimal"

	"zapas/internal/recognition"
)

type score struct {
	lineCount, exactCount, verifiedCount, wrongVerifiedCount, extraCount int
	similarNameCount, unitCount, fieldCount, exactFieldCount             int
	// pageSeconds and plainRatios have one value for each document.
	pageSeconds, plainRatios []float64
}

func measureDocuments(ctx context.Context, directory, namePart string, shouldCompare bool) error {
	content, err := os.ReadFile(filepath.Join(directory, "expected.json"))
	if err != nil {
		return err
	}
	var documents map[string]expectedDocument
	if err := json.Unmarshal(content, &documents); err != nil {
		return fmt.Errorf("parse expected.json: %w", err)
	}
	var total score
	for _, name := range slices.Sorted(maps.Keys(documents)) {
		if !strings.Contains(name, namePart) {
			continue
		}
		expected := documents[name]
		if len(expected.Pages) == 0 {
			expected.Pages = []string{name}
		}
		files := make([][]byte, len(expected.Pages))
		for index, page := range expected.Pages {
			if files[index], err = os.ReadFile(filepath.Join(directory, page)); err != nil {
				return err
			}
		}

		start := getCPUSeconds()
		actual, err := recognition.RecognizeWaybill(ctx, files, nil)
		seconds := getCPUSeconds() - start
		total.pageSeconds = append(total.pageSeconds, seconds/float64(len(files)))
		fmt.Printf("%s: %d lines, %.1f CPU s, error: %v\n", name, len(expected.Lines), seconds, err)
		total.addHeader(expected, actual)
		total.addLines(expected.Lines, actual.Lines)
		if shouldCompare && !strings.HasSuffix(name, ".pdf") {
			plainSeconds, err := timePlainTesseract(ctx, files)
			if err != nil {
				return err
			}
			total.plainRatios = append(total.plainRatios, seconds/plainSeconds)
		}
	}
	total.printSummary()
	return nil
}

func getUsage(who int) syscall.Rusage {
	var usage syscall.Rusage
	// Getrusage fails only for an invalid who.
	_ = syscall.Getrusage(who, &usage)
	return usage
}

// getCPUSeconds includes finished subprocesses.
func getCPUSeconds() float64 {
	self, children := getUsage(syscall.RUSAGE_SELF), getUsage(syscall.RUSAGE_CHILDREN)
	return float64(self.Utime.Nano()+self.Stime.Nano()+children.Utime.Nano()+children.Stime.Nano()) / 1e9
}

func timePlainTesseract(ctx context.Context, files [][]byte) (float64, error) {
	start := getCPUSeconds()
	for _, file := range files {
		command := exec.CommandContext(ctx, "tesseract", "stdin", "stdout", "-l", "rus+eng")
		command.Stdin, command.Env = bytes.NewReader(file), append(os.Environ(), "OMP_THREAD_LIMIT=1")
		if err := command.Run(); err != nil {
			return 0, fmt.Errorf("run plain tesseract: %w", err)
		}
	}
	return getCPUSeconds() - start, nil
}

func (s *score) addHeader(expected expectedDocument, actual recognition.Waybill) {
	formatMoney := func(value *decimal.Decimal) string {
		if value == nil {
			return ""
		}
		return value.StringFixed(2)
	}
	for _, field := range [][3]string{
		{"tax ID", expected.SupplierTaxID, actual.SupplierTaxID}, {"number", expected.Number, actual.Number},
		{"date", expected.Date, actual.Date}, {"total", formatMoney(expected.Total), formatMoney(actual.Total)},
		{"VAT", formatMoney(expected.VAT), formatMoney(actual.VAT)},
	} {
		if field[1] == "" {
			continue
		}
		s.fieldCount++
		if field[1] == field[2] {
			s.exactFieldCount++
		} else {
			fmt.Printf("  %s: expected %q, actual %q\n", field[0], field[1], field[2])
		}
	}
}

// addLines pairs lines by quantity and amount, so that a dropped line does not shift the rest.
func (s *score) addLines(expected []expectedLine, actual []recognition.Line) {
	s.lineCount += len(expected)
	s.extraCount += max(0, len(actual)-len(expected))
	remaining := slices.Clone(expected)
	for _, line := range actual {
		index := slices.IndexFunc(remaining, func(other expectedLine) bool {
			return other.Qty.Equal(line.Qty) && other.Amount.Equal(line.Amount)
		})
		if index < 0 {
			fmt.Printf("  wrong: %.30q qty %s amount %s verified %v\n", line.RawText, line.Qty, line.Amount, line.IsVerified)
			if line.IsVerified {
				s.wrongVerifiedCount++
			}
			continue
		}
		s.exactCount++
		if line.IsVerified {
			s.verifiedCount++
		}
		if name := remaining[index].Name; 10*levenshtein.ComputeDistance(name, line.RawText) <= len([]rune(name)) {
			s.similarNameCount++
		}
		if remaining[index].Unit == line.Unit {
			s.unitCount++
		}
		remaining = slices.Delete(remaining, index, index+1)
	}
	for _, line := range remaining[:min(len(remaining), 3)] {
		fmt.Printf("  missed: %.30q qty %s amount %s\n", line.Name, line.Qty, line.Amount)
	}
}

func (s *score) printSummary() {
	printShare := func(label string, count, total int) {
		fmt.Printf("%-36s %d of %d (%.1f%%)\n", label, count, total, 100*float64(count)/float64(max(total, 1)))
	}
	printMedian := func(label string, values []float64) {
		if slices.Sort(values); len(values) > 0 {
			fmt.Printf("%-36s median %.2f, maximum %.2f\n", label, values[len(values)/2], values[len(values)-1])
		}
	}
	printShare("Lines exact in quantity and amount", s.exactCount, s.lineCount)
	printShare("Lines exact and verified", s.verifiedCount, s.lineCount)
	fmt.Printf("%-36s %d\n%-36s %d\n", "Wrong lines marked verified", s.wrongVerifiedCount, "Surplus lines", s.extraCount)
	printShare("Names at least 90% similar", s.similarNameCount, s.lineCount)
	printShare("Units", s.unitCount, s.lineCount)
	printShare("Header fields", s.exactFieldCount, s.fieldCount)
	printMedian("CPU seconds a page", s.pageSeconds)
	printMedian("CPU time / plain Tesseract", s.plainRatios)
	// Linux reports kilobytes.
	fmt.Printf("%-36s %d MB\n", "Peak memory without subprocesses", getUsage(syscall.RUSAGE_SELF).Maxrss>>10)
}
