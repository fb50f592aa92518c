// Package database opens PostgreSQL connection pools and migrates the schema.
package database

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const defaultMaxConnections = 20

// Querier is a *pgxpool.Pool or a pgx.Tx. Begin on a transaction creates a savepoint.
type Querier interface {
	Begin(ctx context.Context) (pgx.Tx, error)
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row
	SendBatch(ctx context.Context, batch *pgx.Batch) pgx.BatchResults
	CopyFrom(ctx context.Context, table pgx.Identifier, columns []string, rows pgx.CopyFromSource) (int64, error)
}

// Open connects to databaseURL. The URL parameter pool_max_conns overrides the pool size.
func Open(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		config.MaxConns = defaultMaxConnections
	}
	// A new connection plans every statement again, so connections that opened together must not expire together.
	if config.MaxConnLifetimeJitter == 0 {
		config.MaxConnLifetimeJitter = config.MaxConnLifetime
	}
	// JIT compilation takes longer than any query of this application runs.
	config.ConnConfig.RuntimeParams["jit"] = "off"
	config.AfterConnect = func(_ context.Context, connection *pgx.Conn) error {
		registerCodecs(connection.TypeMap())
		return nil
	}

	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return pool, nil
}

// IsUniqueViolation reports whether err violates the unique constraint or index constraintName.
func IsUniqueViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == pgerrcode.UniqueViolation && postgresError.ConstraintName == constraintName
}

// IsUnavailable reports whether err is a lost or refused connection, or a transaction that
// PostgreSQL gave up, so that the same work can succeed later.
func IsUnavailable(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && !isConnectError {
		return pgerrcode.IsOperatorIntervention(postgresError.Code) || pgerrcode.IsTransactionRollback(postgresError.Code)
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}
