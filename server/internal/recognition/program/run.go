// Package program runs Tesseract, Poppler and ZXingReader as subprocesses, so that a crash or a
// hang on a hostile file cannot affect the server.
package program

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"time"
)

// Program is an executable, or a Tesseract language, and the Debian package that provides it.
type Program struct {
	Name    string `json:"name"`
	Package string `json:"package"`
}

var (
	tesseract   = Program{"tesseract", "tesseract-ocr"}
	russianData = Program{"rus.traineddata", "tesseract-ocr-rus"}
	englishData = Program{"eng.traineddata", "tesseract-ocr-eng"}
	pdfinfo     = Program{"pdfinfo", "poppler-utils"}
	pdfimages   = Program{"pdfimages", "poppler-utils"}
	pdftotext   = Program{"pdftotext", "poppler-utils"}
	pdftoppm    = Program{"pdftoppm", "poppler-utils"}
	zxingReader = Program{"ZXingReader", "zxing-cpp-tools"}
)

const (
	ocrTimeout     = 2 * time.Minute
	defaultTimeout = 45 * time.Second
	maxOutputSize  = 64 << 20
	// limitMemoryScript runs its arguments with at most 1 GB of heap, because Go cannot set a resource
	// limit between fork and exec. The call fails only where the limit is already lower.
	limitMemoryScript = `ulimit -d 1048576 2>/dev/null; exec "$0" "$@"`
)

// ErrTimeout reports a program that was killed for running too long.
var ErrTimeout = errors.New("program timed out")

// MissingError reports a program that is not installed.
type MissingError struct{ Program }

func (e *MissingError) Error() string {
	return fmt.Sprintf("%s is not installed (Debian package %s)", e.Name, e.Package)
}

// ExitError reports a program that refused its input or crashed.
type ExitError struct {
	Program Program
	Stderr  string
	Cause   error
}

func (e *ExitError) Error() string {
	return fmt.Sprintf("%s: %v: %.500s", e.Program.Name, e.Cause, e.Stderr)
}

// FindMissing returns the programs and languages that are not installed.
func FindMissing(ctx context.Context) []Program {
	var missing []Program
	for _, program := range []Program{tesseract, pdfinfo, pdfimages, pdftotext, pdftoppm, zxingReader} {
		if _, err := exec.LookPath(program.Name); err != nil {
			missing = append(missing, program)
		}
	}
	return append(missing, findMissingLanguages(ctx)...)
}

func findMissingLanguages(ctx context.Context) []Program {
	// Without Tesseract the output is empty, and both languages count as missing.
	output, _ := runProgram(ctx, defaultTimeout, tesseract, nil, "--list-langs")
	installed := strings.Fields(string(output))
	return slices.DeleteFunc([]Program{russianData, englishData}, func(language Program) bool {
		return slices.Contains(installed, strings.TrimSuffix(language.Name, ".traineddata"))
	})
}

// limitedBuffer fails a write beyond maxOutputSize, which ends the program with a broken pipe.
type limitedBuffer struct{ content bytes.Buffer }

func (buffer *limitedBuffer) Write(data []byte) (int, error) {
	if buffer.content.Len()+len(data) > maxOutputSize {
		return 0, fmt.Errorf("output exceeds %d bytes", maxOutputSize)
	}
	return buffer.content.Write(data)
}

// runProgram returns the standard output of program, also when it exits with an error.
func runProgram(ctx context.Context, timeout time.Duration, program Program, input []byte, args ...string) ([]byte, error) {
	path, err := exec.LookPath(program.Name)
	if err != nil {
		return nil, &MissingError{program}
	}
	runCtx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()

	var stdout, stderr limitedBuffer
	command := exec.CommandContext(runCtx, "/bin/sh", append([]string{"-c", limitMemoryScript, path}, args...)...)
	// OpenMP threads give Tesseract no speedup and stall it when several instances share cores.
	command.Env = append(os.Environ(), "OMP_THREAD_LIMIT=1")
	command.Stdin, command.Stdout, command.Stderr = bytes.NewReader(input), &stdout, &stderr
	command.WaitDelay = time.Second

	err = command.Run()
	switch {
	case err == nil:
		return stdout.content.Bytes(), nil
	case ctx.Err() != nil:
		return nil, fmt.Errorf("run %s: %w", program.Name, ctx.Err())
	case runCtx.Err() != nil:
		return nil, fmt.Errorf("run %s for %s: %w", program.Name, timeout, ErrTimeout)
	}
	return stdout.content.Bytes(), &ExitError{program, strings.TrimSpace(stderr.content.String()), err}
}

// withImageFiles writes images as temporary PGM files, which exist while use runs.
func withImageFiles(images []*image.Gray, use func(paths []string) error) (err error) {
	directory, err := os.MkdirTemp("", "zapas-recognition-")
	if err != nil {
		return fmt.Errorf("create temporary directory: %w", err)
	}
	defer func() { err = errors.Join(err, os.RemoveAll(directory)) }()

	paths := make([]string, len(images))
	for index, img := range images {
		content := fmt.Appendf(nil, "P5\n%d %d\n255\n", img.Rect.Dx(), img.Rect.Dy())
		for y := img.Rect.Min.Y; y < img.Rect.Max.Y; y++ {
			content = append(content, img.Pix[img.PixOffset(img.Rect.Min.X, y):][:img.Rect.Dx()]...)
		}
		paths[index] = filepath.Join(directory, fmt.Sprintf("%d.pgm", index))
		if err := os.WriteFile(paths[index], content, 0o600); err != nil {
			return fmt.Errorf("write temporary image: %w", err)
		}
	}
	return use(paths)
}
