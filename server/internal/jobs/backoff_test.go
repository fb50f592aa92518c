package jobs

import (
	"context"
	"errors"
	"fmt"
	"testing"

	"github.com/google/uuid"

	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

func newKind(run func() error) *Kind {
	return &Kind{name: "test", run: func(context.Context, Resources, uuid.UUID) error { return run() }}
}

func TestRetryDelayDoublesUpToItsLimit(t *testing.T) {
	t.Parallel()
	pool, id := testdb.Create(t), uuid.New()
	errJob := errors.New("the job failed")
	kind := newKind(func() error { return errJob })

	var actualSeconds []int
	for range 9 {
		var seconds int
		// Rounding up to 10 seconds absorbs the time since the failure.
		runError := kind.runWithBackoff(t.Context(), Resources{Pool: pool}, id)
		err := pool.QueryRow(t.Context(), `SELECT ceil(extract(epoch FROM retry_at - now()) / 10)::integer * 10 FROM job_failures`).Scan(&seconds)
		if err != nil || !errors.Is(runError, errJob) {
			t.Fatal(err, runError)
		}
		actualSeconds = append(actualSeconds, seconds)
	}

	testassert.ExpectEqual(t, "delays in seconds", actualSeconds, []int{10, 20, 40, 80, 160, 320, 640, 900, 900})
}

func TestSweepSkipsOnlyTheJobsWhoseLastRunFailed(t *testing.T) {
	t.Parallel()
	resources := Resources{Pool: testdb.Create(t)}
	failing, succeeding := newKind(func() error { panic("the job has a bug") }), newKind(func() error { return nil })
	failedID, recoveredID, newID := uuid.New(), uuid.New(), uuid.New()
	failing.pendingQuery = fmt.Sprintf(`SELECT unnest('{%s,%s,%s}'::uuid[])`, failedID, recoveredID, newID)
	for _, id := range []uuid.UUID{failedID, recoveredID} {
		if err := failing.runWithBackoff(t.Context(), resources, id); err == nil {
			t.Fatal("error = nil, expected the panic")
		}
	}
	runError := succeeding.runWithBackoff(t.Context(), resources, recoveredID)

	actual, err := failing.listDue(t.Context(), resources.Pool)

	testassert.RequireNoError(t, errors.Join(runError, err))
	testassert.ExpectEqual(t, "due ids", actual, []uuid.UUID{recoveredID, newID})
}
