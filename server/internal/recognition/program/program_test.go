package program

import (
	"context"
	"errors"
	"runtime"
	"testing"
	"time"
	"unicode/utf8"
)

var sleep = Program{"sleep", "coreutils"}

func TestRunKillsProgramAtTimeout(t *testing.T) {
	_, err := runProgram(t.Context(), 20*time.Millisecond, sleep, nil, "60")

	if !errors.Is(err, ErrTimeout) {
		t.Errorf("runProgram error = %v, expected %v", err, ErrTimeout)
	}
}

func TestRunReportsCancellationAsSuch(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := runProgram(ctx, time.Minute, sleep, nil, "60")

	if !errors.Is(err, context.Canceled) {
		t.Errorf("runProgram error = %v, expected %v", err, context.Canceled)
	}
}

func TestRunLimitsMemoryOfProgram(t *testing.T) {
	if runtime.GOOS != "linux" {
		t.Skip("other systems do not count mapped memory towards the limit")
	}

	_, err := runProgram(t.Context(), time.Minute, Program{"dd", "coreutils"}, []byte("input"), "bs=1500M")

	if _, isExit := errors.AsType[*ExitError](err); !isExit {
		t.Errorf("runProgram error = %v, expected dd to fail to allocate its buffer", err)
	}
}

func TestMissingLanguageIsNamed(t *testing.T) {
	t.Setenv("TESSDATA_PREFIX", t.TempDir())

	_, err := runTesseract(t.Context(), nil, OCROptions{Language: "rus", Mode: ModeLine})

	if missing, isMissing := errors.AsType[*MissingError](err); !isMissing || missing.Program != russianData {
		t.Errorf("runTesseract error = %v, expected missing %v", err, russianData)
	}
}

func FuzzParseTSV(f *testing.F) {
	f.Add([]byte("level\tpage_num\n5\t1\t0\t0\t0\t0\t36.75\t35.14\t54.13\t7.54\t100\tСчёт\u00a01\n5\t1\t0\t0\t0\t0\tNaN\t1\t1\t1\t1\t\xff"))
	f.Fuzz(func(t *testing.T, output []byte) {
		for _, record := range parseTSV(output) {
			if !utf8.ValidString(record.text) || record.level == wordLevel && record.text == "" {
				t.Errorf("record %+v has empty or invalid text", record)
			}
		}
	})
}
