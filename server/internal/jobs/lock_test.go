package jobs

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"

	"zapas/internal/database"
	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

const fromAdvisoryLocks = `FROM pg_locks WHERE locktype = 'advisory' AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`

func createResources(t *testing.T) Resources {
	pool := testdb.Create(t)
	lockPool, err := openLockPool(t.Context(), pool)
	testassert.RequireNoError(t, err)
	t.Cleanup(lockPool.Close)
	return Resources{Pool: pool, lockPool: lockPool}
}

func TestFinishedJobReleasesItsLock(t *testing.T) {
	t.Parallel()
	resources := createResources(t)

	testassert.RequireNoError(t, runExclusively(t.Context(), resources, newKind(func() error { return nil }), uuid.New()))

	var lockCount int
	testassert.RequireNoError(t, resources.Pool.QueryRow(t.Context(), `SELECT count(*) `+fromAdvisoryLocks).Scan(&lockCount))
	testassert.ExpectEqual(t, "lockCount", lockCount, 0)
}

func TestConsecutiveJobsShareOneLockConnection(t *testing.T) {
	t.Parallel()
	resources := createResources(t)

	for range 3 {
		testassert.RequireNoError(t, runExclusively(t.Context(), resources, newKind(func() error { return nil }), uuid.New()))
	}

	testassert.ExpectEqual(t, "connection count", resources.lockPool.Stat().NewConnsCount(), 1)
}

func TestJobIsCancelledWhenItsLockIsLost(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithTimeout(t.Context(), 30*time.Second)
	defer cancel()
	kind := &Kind{name: "test", run: func(ctx context.Context, resources Resources, _ uuid.UUID) error {
		_, err := resources.Pool.Exec(t.Context(), `SELECT pg_terminate_backend(pid) `+fromAdvisoryLocks)
		if err != nil {
			t.Error(err)
		}
		<-ctx.Done()
		return context.Cause(ctx)
	}}

	err := runExclusively(ctx, createResources(t), kind, uuid.New())

	if !database.IsUnavailable(err) {
		t.Errorf("runExclusively error = %v, expected the loss of the lock connection", err)
	}
}
