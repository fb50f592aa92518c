package jobs

import (
	"context"
	"errors"
	"log/slog"
	"runtime"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"

	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

const noPendingRows = `SELECT id FROM facilities WHERE false`

func createQueue(t *testing.T, redis *miniredis.Miniredis) *Queue {
	queue, err := NewQueue("redis://"+redis.Addr(), slog.New(slog.DiscardHandler))
	testassert.RequireNoError(t, err)
	return queue
}

func startWorker(t *testing.T, resources Resources, kinds ...*Kind) *Queue {
	queue := createQueue(t, miniredis.RunT(t))
	var worker sync.WaitGroup
	worker.Go(func() {
		if err := errors.Join(queue.runWorker(t.Context(), resources, kinds), queue.Close()); err != nil {
			t.Error(err)
		}
	})
	t.Cleanup(worker.Wait)
	return queue
}

// newBlockingKind returns a kind whose jobs report their start and then run until the test ends.
func newBlockingKind(t *testing.T, queue, pendingQuery string) (*Kind, <-chan uuid.UUID) {
	started := make(chan uuid.UUID, 1000)
	return &Kind{
		name: queue + "_test", queue: queue, timeout: time.Minute, pendingQuery: pendingQuery,
		run: func(_ context.Context, _ Resources, id uuid.UUID) error {
			started <- id
			<-t.Context().Done()
			return nil
		},
	}, started
}

func expectStart(t *testing.T, started <-chan uuid.UUID, expected uuid.UUID) {
	t.Helper()
	select {
	case actual := <-started:
		if actual != expected {
			t.Fatalf("started job = %s, expected %s", actual, expected)
		}
	case <-time.After(30 * time.Second):
		t.Fatalf("job %s did not start", expected)
	}
}

func TestSweepRunsPendingRowThatRedisDoesNotKnow(t *testing.T) {
	t.Parallel()
	pool := testdb.Create(t)
	facility := testdb.CreateFacility(t, pool)
	kind, started := newBlockingKind(t, queueInteractive, `SELECT id FROM facilities`)

	startWorker(t, Resources{Pool: pool}, kind)

	expectStart(t, started, facility.ID)
}

func TestRecognitionBacklogDoesNotDelayOtherQueues(t *testing.T) {
	t.Parallel()
	recognition, recognitionStarted := newBlockingKind(t, queueRecognition, noPendingRows)
	interactive, interactiveStarted := newBlockingKind(t, queueInteractive, noPendingRows)
	queue := startWorker(t, Resources{Pool: testdb.Create(t)}, recognition, interactive)
	firstID, interactiveID := uuid.New(), uuid.New()
	queue.Enqueue(t.Context(), recognition, firstID)
	expectStart(t, recognitionStarted, firstID)
	for range runtime.GOMAXPROCS(0) + 10 {
		queue.Enqueue(t.Context(), recognition, uuid.New())
	}

	queue.Enqueue(t.Context(), interactive, interactiveID)

	expectStart(t, interactiveStarted, interactiveID)
}

func TestOneRowNeverRunsTwiceAtOnce(t *testing.T) {
	t.Parallel()
	resources := createResources(t)
	kind, started := newBlockingKind(t, queueInteractive, noPendingRows)
	id := uuid.New()
	startWorker(t, resources, kind).Enqueue(t.Context(), kind, id)
	expectStart(t, started, id)

	err := runExclusively(t.Context(), resources, kind, id)

	if !errors.Is(err, errBusy) {
		t.Errorf("runExclusively error = %v, expected %v", err, errBusy)
	}
}

func TestNightlyJobIsDueOncePerDay(t *testing.T) {
	t.Parallel()
	pool := testdb.Create(t)
	testdb.CreateFacility(t, pool)
	var actual []int
	runPending := func() {
		ids, err := CleanAccounts.listPending(t.Context(), pool)
		if err = errors.Join(err, CleanAccounts.RunPending(t.Context(), Resources{Pool: pool})); err != nil {
			t.Fatal(err)
		}
		actual = append(actual, len(ids))
	}

	runPending()
	runPending()
	_, err := pool.Exec(t.Context(), `UPDATE scheduled_runs SET finished_at = finished_at - interval '1 day'`)
	testassert.RequireNoError(t, err)
	runPending()

	testassert.ExpectEqual(t, "due facility counts", actual, []int{1, 0, 1})
}

func TestEveryPendingQueryIsValid(t *testing.T) {
	t.Parallel()
	pool := testdb.Create(t)

	for _, kind := range kinds {
		if _, err := kind.listPending(t.Context(), pool); err != nil {
			t.Error(err)
		}
		if err := kind.limitToPending().run(t.Context(), Resources{Pool: pool}, uuid.New()); err != nil {
			t.Errorf("%s: %v", kind.name, err)
		}
	}
}
