package reliability

import (
	"context"
	"testing"
	"time"

	"zapas/dev/cluster"
	"zapas/internal/testassert"
)

// recoveryTimeout spans the three lookups that precede a second Post to iiko.
const recoveryTimeout = 150 * time.Second

func startCluster(t *testing.T) *cluster.Cluster {
	t.Helper()
	c, err := cluster.Start(t.Context(), map[string]string{"LOG_LEVEL": "error"})
	testassert.RequireNoError(t, err)
	t.Cleanup(func() {
		if t.Failed() {
			t.Logf("API log:\n%s\nworker log:\n%s", c.API.ReadLogTail(), c.Worker.ReadLogTail())
		}
		testassert.RequireNoError(t, c.Close())
	})
	return c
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
