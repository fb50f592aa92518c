package jobs

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"

	"zapas/internal/database"
	"zapas/internal/testdb"
)

func TestJobIsCancelledWhenItsLockIsLost(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithTimeout(t.Context(), 30*time.Second)
	defer cancel()
	kind := &Kind{name: "test", run: func(ctx context.Context, resources Resources, _ uuid.UUID) error {
		_, err := resources.Pool.Exec(t.Context(), `
			SELECT pg_terminate_backend(pid) FROM pg_locks
			WHERE locktype = 'advisory' AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`)
		if err != nil {
			t.Error(err)
		}
		<-ctx.Done()
		return context.Cause(ctx)
	}}

	err := runExclusively(ctx, Resources{Pool: testdb.Create(t)}, kind, uuid.New())

	if !database.IsUnavailable(err) {
		t.Errorf("runExclusively error = %v, expected the loss of the lock connection", err)
	}
}
