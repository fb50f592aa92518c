package jobs

import (
	"context"
	"errors"
	"fmt"
	"runtime"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
)

const (
	sweepInterval = 15 * time.Second
	// pollInterval is the mean delay before an idle worker notices a task.
	pollInterval = 200 * time.Millisecond
)

// RunWorker executes jobs and sweeps for pending rows until ctx ends. Any number of processes may
// run it on one database.
func (q *Queue) RunWorker(ctx context.Context, resources Resources) error {
	return q.runWorker(ctx, resources, kinds)
}

func (q *Queue) runWorker(ctx context.Context, resources Resources, kinds []*Kind) (err error) {
	if resources.lockPool, err = openLockPool(ctx, resources.Pool); err != nil {
		return err
	}
	defer resources.lockPool.Close()

	handlers := asynq.NewServeMux()
	for _, kind := range kinds {
		handlers.HandleFunc(kind.name, func(ctx context.Context, task *asynq.Task) error {
			return q.handleTask(ctx, resources, kind, task)
		})
	}

	ctx, cancel := context.WithCancel(ctx)
	var shutdowns sync.WaitGroup
	defer shutdowns.Wait()
	defer cancel()
	concurrencyByQueue := map[string]int{queueInteractive: 8, queueRecognition: max(1, runtime.GOMAXPROCS(0)/2), queueAssistant: 2, queueBatch: 2}
	for queue, concurrency := range concurrencyByQueue {
		server := asynq.NewServer(q.redis, asynq.Config{
			Queues:                   map[string]int{queue: 1},
			Concurrency:              concurrency,
			TaskCheckInterval:        pollInterval,
			DelayedTaskCheckInterval: time.Second,
			RetryDelayFunc:           func(int, error, *asynq.Task) time.Duration { return time.Second },
			Logger:                   asynqLogger{q.logger},
			LogLevel:                 asynq.ErrorLevel,
		})
		if err := server.Start(handlers); err != nil {
			return fmt.Errorf("start workers of queue %s: %w", queue, err)
		}
		shutdowns.Go(func() {
			<-ctx.Done()
			server.Shutdown()
		})
	}

	for {
		if err := q.sweep(ctx, resources, kinds); err != nil && ctx.Err() == nil {
			q.logger.ErrorContext(ctx, "sweep failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(sweepInterval):
		}
	}
}

// handleTask logs a failure instead of returning it, because the sweep repeats unfinished rows.
func (q *Queue) handleTask(ctx context.Context, resources Resources, kind *Kind, task *asynq.Task) error {
	maxRetries, _ := asynq.GetMaxRetry(ctx)
	isSwept := maxRetries == 0
	if isSwept {
		kind = kind.limitToPending()
	}
	id, err := uuid.FromBytes(task.Payload())
	if err == nil {
		err = q.runWithPriority(ctx, resources, kind, id)
	}
	if errors.Is(err, errBusy) {
		// The row may have become pending again after the other worker read it.
		if !isSwept {
			return err
		}
	} else if err != nil {
		q.logger.ErrorContext(ctx, "job failed", "kind", kind.name, "id", id, "error", err)
	}
	return nil
}

func (q *Queue) runWithPriority(ctx context.Context, resources Resources, kind *Kind, id uuid.UUID) error {
	isRecognition := kind.queue == queueRecognition || kind.queue == queueAssistant
	if !isRecognition || !q.IsRecognitionIdle {
		return runExclusively(ctx, resources, kind, id)
	}
	// The priority lasts as long as the goroutine.
	result := make(chan error)
	go func() {
		if err := setIdlePriority(); err != nil {
			q.logger.WarnContext(ctx, "job runs at the worker's priority", "kind", kind.name, "error", err)
		}
		result <- runExclusively(ctx, resources, kind, id)
	}()
	return <-result
}
