package jobs

import (
	"context"
	"errors"
	"slices"

	"github.com/jackc/pgx/v5/pgxpool"
)

// ListKinds returns every kind of job.
func ListKinds() []*Kind { return slices.Clone(kinds) }

// String returns the name that logs and metrics use.
func (k *Kind) String() string { return k.name }

// HasPending reports whether RunPending would process a row.
func (k *Kind) HasPending(ctx context.Context, pool *pgxpool.Pool) (bool, error) {
	ids, err := k.listPending(ctx, pool)
	return len(ids) > 0, err
}

// RunPending runs the kind's pending rows one by one, without Redis and without the worker's lock.
func (k *Kind) RunPending(ctx context.Context, resources Resources) (err error) {
	// RunScans locks each facility that it serves.
	if resources.lockPool, err = openLockPool(ctx, resources.Pool); err != nil {
		return err
	}
	defer resources.lockPool.Close()

	ids, err := k.listPending(ctx, resources.Pool)
	for _, id := range ids {
		err = errors.Join(err, k.run(ctx, resources, id))
	}
	return err
}
