package jobs

import (
	"context"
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
