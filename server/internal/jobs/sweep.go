package jobs

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
)

// maxWaitingTaskCount bounds the tasks of one queue that a sweep compares with the pending rows.
const maxWaitingTaskCount = 200_000

type taskKey struct{ kindName, payload string }

// sweep enqueues every due row that has no waiting task. A started task does not count, because
// its worker may have crashed; asynq's unique tasks would then block the row until their timeout.
func (q *Queue) sweep(ctx context.Context, resources Resources, kinds []*Kind) error {
	// A client registers each queue once, and Redis loses them when it is flushed.
	client, inspector := asynq.NewClient(q.redis), asynq.NewInspector(q.redis)
	defer client.Close()
	defer inspector.Close()
	isWaiting, err := listWaitingTasks(inspector)
	if err != nil {
		return err
	}

	var errs []error
	for _, kind := range kinds {
		ids, err := kind.listDue(ctx, resources.Pool)
		ids = slices.DeleteFunc(ids, func(id uuid.UUID) bool { return isWaiting[taskKey{kind.name, string(id[:])}] })
		errs = append(errs, err, enqueueTasks(ctx, client, kind, ids, asynq.MaxRetry(0)))
	}
	return errors.Join(errs...)
}

func listWaitingTasks(inspector *asynq.Inspector) (map[taskKey]bool, error) {
	queues, err := inspector.Queues()
	if err != nil {
		return nil, fmt.Errorf("list queues: %w", err)
	}
	isWaiting := map[taskKey]bool{}
	for _, queue := range queues {
		tasks, err := inspector.ListPendingTasks(queue, asynq.PageSize(maxWaitingTaskCount))
		if err != nil {
			return nil, fmt.Errorf("list tasks of queue %s: %w", queue, err)
		}
		for _, task := range tasks {
			isWaiting[taskKey{task.Type, string(task.Payload)}] = true
		}
	}
	return isWaiting, nil
}

// limitToPending returns the kind for a swept task, whose row another task may have finished
// meanwhile. A periodic job would otherwise run twice.
func (k *Kind) limitToPending() *Kind {
	limited := *k
	limited.run = func(ctx context.Context, resources Resources, id uuid.UUID) error {
		var isPending bool
		err := resources.Pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM (`+k.pendingQuery+`) pending (id) WHERE id = $1)`, id).Scan(&isPending)
		if err != nil || !isPending {
			return err
		}
		return k.run(ctx, resources, id)
	}
	return &limited
}
