package httpapi

import (
	"archive/zip"
	"bytes"
	"context"
	"errors"
	"io"
	"testing"
	"testing/synctest"
	"time"

	"zapas/internal/testassert"
)

func createArchive(t *testing.T, expandedSize int) []byte {
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	entry, err := archive.Create("sheet.xml")
	testassert.RequireNoError(t, err)
	_, err = entry.Write(make([]byte, expandedSize))
	testassert.RequireNoError(t, errors.Join(err, archive.Close()))
	return buffer.Bytes()
}

// admitWithTimeout must run in a synctest bubble, where the timeout takes no real time.
func admitWithTimeout(t *testing.T, limiter *uploadLimiter, content []byte) error {
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	return limiter.admitFile(ctx, bytes.NewReader(content), func(io.Reader) {})
}

func TestOnlyLargeFilesWaitForALargeFile(t *testing.T) {
	for name, test := range map[string]struct {
		content  []byte
		expected error
	}{
		"a photo":                      {make([]byte, 1<<20), nil},
		"a large file":                 {make([]byte, maxSmallUploadWeight+1), context.DeadlineExceeded},
		"a small archive that expands": {createArchive(t, maxSmallUploadWeight), context.DeadlineExceeded},
	} {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				limiter := newUploadLimiter()
				var actual error

				err := limiter.admitFile(t.Context(), bytes.NewReader(createArchive(t, maxSmallUploadWeight)), func(io.Reader) {
					actual = admitWithTimeout(t, limiter, test.content)
				})

				testassert.RequireNoError(t, err)
				if !errors.Is(actual, test.expected) {
					t.Errorf("admitFile error = %v, expected %v", actual, test.expected)
				}
			})
		})
	}
}

func TestFinishedFileFreesItsCapacity(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter, archive := newUploadLimiter(), createArchive(t, maxSmallUploadWeight)
		testassert.RequireNoError(t, admitWithTimeout(t, limiter, archive))

		testassert.RequireNoError(t, admitWithTimeout(t, limiter, archive))
	})
}

func TestAdmittedContentIsTheBody(t *testing.T) {
	expected := createArchive(t, 100)
	var actual []byte
	var readError error

	err := newUploadLimiter().admitFile(t.Context(), bytes.NewReader(expected), func(content io.Reader) { actual, readError = io.ReadAll(content) })

	testassert.RequireNoError(t, errors.Join(err, readError))
	testassert.ExpectEqual(t, "content", actual, expected)
}
