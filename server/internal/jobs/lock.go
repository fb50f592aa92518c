package jobs

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	// maxLockConnectionCount is never reached: the concurrency of the queues bounds the locks.
	maxLockConnectionCount = 10_000
	maxLockIdleTime        = time.Minute
	unlockTimeout          = 5 * time.Second
)

var errBusy = errors.New("another worker is running the job")

// openLockPool returns connections for advisory locks alone, so that a long job takes none of
// pool's. They are reused, because opening one costs PostgreSQL more than most jobs do.
func openLockPool(ctx context.Context, pool *pgxpool.Pool) (*pgxpool.Pool, error) {
	config := pool.Config()
	config.MinConns, config.MinIdleConns, config.MaxConns, config.MaxConnIdleTime = 0, 0, maxLockConnectionCount, maxLockIdleTime
	lockPool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create pool of lock connections: %w", err)
	}
	return lockPool, nil
}

// runExclusively runs job id under an advisory lock, which a crashed worker releases, or returns errBusy.
func runExclusively(ctx context.Context, resources Resources, kind *Kind, id uuid.UUID) error {
	lockConnection, err := resources.lockPool.Acquire(ctx)
	if err != nil {
		return fmt.Errorf("acquire lock connection: %w", err)
	}
	defer releaseLockConnection(ctx, lockConnection)

	var isLocked bool
	err = lockConnection.QueryRow(ctx, `SELECT pg_try_advisory_lock(hashtextextended($1, 0))`, kind.name+":"+id.String()).Scan(&isLocked)
	if err != nil {
		return fmt.Errorf("lock %s job %s: %w", kind.name, id, err)
	}
	if !isLocked {
		return errBusy
	}

	// A restart of PostgreSQL releases the lock, so the job must stop before another worker starts it.
	ctx, cancel := context.WithCancelCause(ctx)
	var watcher sync.WaitGroup
	defer watcher.Wait()
	defer cancel(nil)
	watcher.Go(func() {
		// Nothing notifies this connection: the call returns only when the connection or ctx ends.
		_, err := lockConnection.Conn().WaitForNotification(ctx)
		cancel(err)
	})
	return kind.runWithBackoff(ctx, resources, id)
}

func releaseLockConnection(ctx context.Context, connection *pgxpool.Conn) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), unlockTimeout)
	defer cancel()
	if _, err := connection.Exec(ctx, `SELECT pg_advisory_unlock_all()`); err != nil {
		_ = connection.Conn().Close(ctx) // The end of the session releases its lock, and the pool drops it.
	}
	connection.Release()
}
