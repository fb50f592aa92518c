// Package teststorage gives each test an empty bucket on an in-memory S3 server.
package teststorage

import (
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"

	"zapas/internal/storage"
)

// Create returns a bucket that lasts until the test ends.
func Create(t testing.TB) *storage.Bucket {
	t.Helper()
	server := httptest.NewServer(gofakes3.New(s3mem.New(), gofakes3.WithAutoBucket(true)).Server())
	t.Cleanup(server.Close)
	return storage.NewBucket(storage.Config{
		Endpoint: server.URL, Region: "us-east-1", Bucket: "test", AccessKeyID: "test", SecretAccessKey: "test",
	})
}
