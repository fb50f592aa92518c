package database

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4/source"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"zapas/migrations"
)

// ErrSchemaOutdated means that the database lacks a migration of this binary.
var ErrSchemaOutdated = errors.New("the database lacks migrations; run `zapas migrate`")

// CheckSchema returns ErrSchemaOutdated unless every embedded migration is applied. A newer schema
// passes, so that replicas of the previous release can restart during an upgrade.
func CheckSchema(ctx context.Context, db Querier) error {
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return fmt.Errorf("list migrations: %w", err)
	}
	latest, err := source.Parse(fileNames[len(fileNames)-1])
	if err != nil {
		return fmt.Errorf("parse name of the last migration: %w", err)
	}

	var isApplied bool
	err = db.QueryRow(ctx, `SELECT version > $1 OR (version = $1 AND NOT dirty) FROM schema_migrations`, latest.Version).Scan(&isApplied)
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	isEmpty := errors.Is(err, pgx.ErrNoRows) || (isPostgresError && postgresError.Code == pgerrcode.UndefinedTable)
	if err != nil && !isEmpty {
		return fmt.Errorf("read schema version: %w", err)
	}
	if !isApplied {
		return ErrSchemaOutdated
	}
	return nil
}
