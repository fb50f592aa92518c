package jobs

import (
	"context"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

func expectWaitingTasksAfterSweep(t *testing.T, queue *Queue, resources Resources, kind *Kind, expected int) {
	t.Helper()
	testassert.RequireNoError(t, queue.sweep(t.Context(), resources, []*Kind{kind}))
	inspector := asynq.NewInspector(queue.redis)
	defer inspector.Close()
	if tasks, err := inspector.ListPendingTasks(kind.queue); err != nil || len(tasks) != expected {
		t.Errorf("waiting tasks = %d, error = %v, expected %d", len(tasks), err, expected)
	}
}

func TestSweepKeepsOneWaitingTaskPerRow(t *testing.T) {
	t.Parallel()
	resources, queue := Resources{Pool: testdb.Create(t)}, createQueue(t, miniredis.RunT(t))
	testdb.CreateFacility(t, resources.Pool)
	kind, _ := newBlockingKind(t, queueBatch, `SELECT id FROM facilities`)
	expectWaitingTasksAfterSweep(t, queue, resources, kind, 1)

	expectWaitingTasksAfterSweep(t, queue, resources, kind, 1)
}

func TestSweepRestoresTasksAfterRedisIsFlushed(t *testing.T) {
	t.Parallel()
	resources, redis := Resources{Pool: testdb.Create(t)}, miniredis.RunT(t)
	testdb.CreateFacility(t, resources.Pool)
	kind, _ := newBlockingKind(t, queueBatch, `SELECT id FROM facilities`)
	queue := createQueue(t, redis)
	expectWaitingTasksAfterSweep(t, queue, resources, kind, 1)

	redis.FlushAll()

	expectWaitingTasksAfterSweep(t, queue, resources, kind, 1)
	expectWaitingTasksAfterSweep(t, queue, resources, kind, 1)
}

func TestSweepEnqueuesRowWhoseTaskWasStarted(t *testing.T) {
	t.Parallel()
	resources := Resources{Pool: testdb.Create(t)}
	facility := testdb.CreateFacility(t, resources.Pool)
	kind, started := newBlockingKind(t, queueInteractive, `SELECT id FROM facilities`)
	queue := startWorker(t, resources, kind)
	expectStart(t, started, facility.ID)
	// No worker reads this queue, so the new task stays there to be counted.
	idleKind := *kind
	idleKind.queue = "idle"

	expectWaitingTasksAfterSweep(t, queue, resources, &idleKind, 1)
}

func TestSweptTaskSkipsFinishedRow(t *testing.T) {
	t.Parallel()
	kind := &Kind{pendingQuery: noPendingRows, run: func(context.Context, Resources, uuid.UUID) error {
		t.Error("the job ran for a row that is not pending")
		return nil
	}}

	if err := kind.limitToPending().run(t.Context(), Resources{Pool: testdb.Create(t)}, uuid.New()); err != nil {
		t.Error(err)
	}
}
