package httpapi

import (
	"archive/zip"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"

	"golang.org/x/sync/semaphore"
)

// The weight of a file is its size and what it unpacks to. Parsing takes up to twelve times that.
const (
	maxSmallUploadWeight = 4 << 20
	smallUploadCapacity  = 8 << 20
)

// uploadLimiter bounds the uploaded bytes that a process holds in memory at once. A request waits
// with its file on disk, so a slow client holds no share of the limit. Large files go one at a time,
// and apart from small ones, so that a photo never waits for a large import.
type uploadLimiter struct{ small, large *semaphore.Weighted }

func newUploadLimiter() *uploadLimiter {
	return &uploadLimiter{small: semaphore.NewWeighted(smallUploadCapacity), large: semaphore.NewWeighted(1)}
}

// wrapHandler delays handler until the process has the memory for the request's file.
func (l *uploadLimiter) wrapHandler(handler http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		err := l.admitFile(r.Context(), r.Body, func(content io.Reader) {
			r.Body = io.NopCloser(content)
			handler(w, r)
		})
		if err != nil {
			// Unless the file is too large, the transfer broke off or timed out, and may be repeated.
			writeError(w, r, errors.Join(errUnavailable, err))
		}
	}
}

// admitFile copies body to a temporary file, waits until the file's weight fits and calls use with its
// content. The weight counts until use returns.
func (l *uploadLimiter) admitFile(ctx context.Context, body io.Reader, use func(content io.Reader)) error {
	file, err := os.CreateTemp("", "zapas-upload-")
	if err != nil {
		return fmt.Errorf("create temporary file: %w", err)
	}
	defer file.Close()
	// The open file stays readable, and a crash leaves nothing behind.
	unlinkError := os.Remove(file.Name())
	size, err := io.Copy(file, body)
	if err := errors.Join(unlinkError, err); err != nil {
		return fmt.Errorf("copy body to temporary file: %w", err)
	}

	capacity, weight := l.small, measureUploadWeight(file, size)
	if weight > maxSmallUploadWeight {
		capacity, weight = l.large, 1
	}
	if err := capacity.Acquire(ctx, weight); err != nil {
		return fmt.Errorf("wait for admission of a file of %d bytes: %w", size, err)
	}
	defer capacity.Release(weight)
	use(io.NewSectionReader(file, 0, size))
	return nil
}

// measureUploadWeight is exact only up to maxSmallUploadWeight. archive/zip refuses an entry that is
// larger than its directory declares.
func measureUploadWeight(file io.ReaderAt, size int64) int64 {
	// The directory of a large archive would itself take much memory.
	if size > maxSmallUploadWeight {
		return size
	}
	weight := size
	if archive, err := zip.NewReader(file, size); err == nil {
		for _, entry := range archive.File {
			weight += int64(min(entry.UncompressedSize64, maxSmallUploadWeight))
		}
	}
	return weight
}
