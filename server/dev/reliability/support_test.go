package reliability

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/dev/cluster"
	"zapas/dev/demo"
	"zapas/internal/testassert"
)

type object = map[string]any

// recoveryTimeout spans the three lookups that precede a second Post to iiko.
const recoveryTimeout = 150 * time.Second

func startCluster(t *testing.T) *cluster.Cluster {
	t.Helper()
	// A worker of low priority would get no CPU time while other tests keep the host busy.
	c, err := cluster.Start(t.Context(), map[string]string{
		"LOG_LEVEL": "error", "WORKER_LOW_PRIORITY": "false", "SIGNER_PROGRAM": createSignerProgram(t),
	})
	testassert.RequireNoError(t, err)
	t.Cleanup(func() {
		if t.Failed() {
			t.Logf("API log:\n%s\nworker log:\n%s", c.API.ReadLogTail(), c.Worker.ReadLogTail())
		}
		testassert.RequireNoError(t, c.Close())
	})
	return c
}

func createFacility(t *testing.T, c *cluster.Cluster) demo.Facility {
	t.Helper()
	facility, err := c.CreateFacility(t.Context())
	testassert.RequireNoError(t, err)
	return facility
}

func formatUploadPath(id uuid.UUID, section api.Section) string {
	return fmt.Sprintf("/attachments/%s?section=%s&file_name=file", id, section)
}

// waitUntilNoError returns the last error of check if recoveryTimeout passes or ctx ends first.
func waitUntilNoError(ctx context.Context, check func() error) error {
	ctx, cancel := context.WithTimeout(ctx, recoveryTimeout)
	defer cancel()
	for {
		err := check()
		if err == nil || ctx.Err() != nil {
			return err
		}
		time.Sleep(100 * time.Millisecond)
	}
}

func readResource[T any](t *testing.T, phone *cluster.Phone, path string) (result T) {
	t.Helper()
	testassert.RequireNoError(t, phone.Send(t.Context(), http.MethodGet, path, nil, &result))
	return result
}

func expectSameIDs[Record any](t *testing.T, records []Record, getID func(Record) uuid.UUID, expectedIDs []uuid.UUID) {
	t.Helper()
	if len(records) != len(expectedIDs) {
		t.Errorf("%T has %d records, expected %d", records, len(records), len(expectedIDs))
	}
	for _, record := range records {
		if !slices.Contains(expectedIDs, getID(record)) {
			t.Errorf("%T %s was never written", record, getID(record))
		}
	}
}
