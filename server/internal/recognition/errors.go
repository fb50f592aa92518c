package recognition

import (
	"context"
	"errors"
	"net/http"

	"zapas/internal/problem"
	"zapas/internal/recognition/program"
)

// Limits of the input. They are checked before anything is decoded.
const (
	MaxFileSize   = 25 << 20
	MaxPageCount  = 50
	MaxPixelCount = 60_000_000
	// MaxLineCount is checked after each page.
	MaxLineCount = 2000
)

// The refusals of this package. Compare with errors.Is; problem.GetCode gives the code to store.
// Any other error is a failure of the server.
var (
	ErrFileTooLarge  = problem.TooLarge("file_too_large", "the file is larger than 25 MB", MaxFileSize)
	ErrTooManyPages  = problem.TooLarge("too_many_pages", "the document has more than 50 pages", MaxPageCount)
	ErrImageTooLarge = problem.TooLarge("image_too_large", "an image has more than 60 megapixels", MaxPixelCount)
	ErrTooManyLines  = problem.TooLarge("too_many_lines", "the document has more than 2000 lines", MaxLineCount)

	ErrUnsupportedFormat = problem.Invalid("unsupported_file_format", "the file is not a JPEG, PNG, WebP or PDF")
	ErrDamagedFile       = problem.Invalid("file_damaged", "the file is truncated or damaged")
	ErrEncryptedFile     = problem.Invalid("file_encrypted", "the PDF needs a password")
	// ErrNoText means a blank, dark or badly blurred photo.
	ErrNoText = problem.Invalid("photo_unreadable", "no page has readable text")
	// ErrNoTable means readable text that is not a waybill, or a photo that misses the table.
	ErrNoTable = problem.Invalid("waybill_table_not_found", "no page has a table with quantities, prices and amounts")
	ErrTimeout = problem.Invalid("recognition_timeout", "a recognition program exceeded its timeout")
	// ErrProgramMissing has the parameters "program" and "package".
	ErrProgramMissing = problem.New(http.StatusServiceUnavailable, "recognition_program_missing", "a recognition program is not installed")
)

// Program is a required executable or language file and its Debian package.
type Program = program.Program

// FindMissingPrograms returns what must be installed before every function of this package works.
func FindMissingPrograms(ctx context.Context) []Program {
	return program.FindMissing(ctx)
}

// convertProgramError turns a missing program and a timeout into refusals.
func convertProgramError(err error) error {
	if missing, isMissing := errors.AsType[*program.MissingError](err); isMissing {
		return ErrProgramMissing.With("program", missing.Name).With("package", missing.Package)
	}
	if errors.Is(err, program.ErrTimeout) {
		return ErrTimeout
	}
	return err
}
