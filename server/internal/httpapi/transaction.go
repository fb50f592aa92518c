package httpapi

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// runInTransaction commits if operation succeeds, and returns its result.
func runInTransaction[Result any](ctx context.Context, s *Server, operation func(tx pgx.Tx) (Result, error)) (result Result, err error) {
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		result, err = operation(tx)
		return err
	})
	return result, err
}
