package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
)

const (
	enqueueTimeout = 2 * time.Second
	// maxBusyRetries bounds the retries of a task whose row another worker holds.
	maxBusyRetries = 5
)

// Queue hands jobs to the workers.
type Queue struct {
	// IsRecognitionIdle makes RunWorker give recognition only the CPU time that nothing else needs. A
	// process that also serves the API must not set it: the garbage collector waits for every thread.
	IsRecognitionIdle bool

	redis  asynq.RedisConnOpt
	client *asynq.Client
	logger *slog.Logger
}

// NewQueue does not contact Redis.
func NewQueue(redisURL string, logger *slog.Logger) (*Queue, error) {
	redis, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		// The parser's error quotes the URL, which can hold a password.
		return nil, errors.New("REDIS_URL must have the form redis://[:password@]host:port[/database]")
	}
	setRedisLogger(logger)
	return &Queue{redis: redis, client: asynq.NewClient(redis), logger: logger}, nil
}

// Enqueue starts the jobs of rows that are committed as pending. A failure is only logged, because
// the sweep enqueues the rows later.
func (q *Queue) Enqueue(ctx context.Context, kind *Kind, ids ...uuid.UUID) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	if err := enqueueTasks(ctx, q.client, kind, ids, asynq.MaxRetry(maxBusyRetries)); err != nil {
		q.logger.WarnContext(ctx, "job is left for the sweep", "kind", kind.name, "error", err)
	}
}

func enqueueTasks(ctx context.Context, client *asynq.Client, kind *Kind, ids []uuid.UUID, options ...asynq.Option) error {
	for _, id := range ids {
		task := asynq.NewTask(kind.name, id[:], asynq.Queue(kind.queue), asynq.Timeout(kind.timeout))
		if _, err := client.EnqueueContext(ctx, task, options...); err != nil {
			return fmt.Errorf("enqueue %s job %s: %w", kind.name, id, err)
		}
	}
	return nil
}

// Close releases the connections to Redis.
func (q *Queue) Close() error {
	return q.client.Close()
}
