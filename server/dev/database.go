package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"path/filepath"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"zapas/internal/database"
)

// prepareDatabase creates the database if it is absent and migrates it. It returns the directory of
// the database's stored files.
func prepareDatabase(ctx context.Context, databaseURL string, shouldReset bool) (dataDirectory string, err error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := poolConfig.ConnConfig.Database
	if name == "" {
		return "", errors.New("DATABASE_URL names no database")
	}
	poolConfig.ConnConfig.Database = "postgres"
	server, err := pgx.ConnectConfig(ctx, poolConfig.ConnConfig)
	if err != nil {
		return "", fmt.Errorf("PostgreSQL is required: start it or set DATABASE_URL (%s)", strings.Join(strings.Fields(err.Error()), " "))
	}
	defer server.Close(ctx)

	identifier := pgx.Identifier{name}.Sanitize()
	dataDirectory = filepath.Join(cmp.Or(os.Getenv("DATA_DIRECTORY"), "../.data"), "files-"+url.PathEscape(name))
	if shouldReset {
		if _, err := server.Exec(ctx, "DROP DATABASE IF EXISTS "+identifier+" WITH (FORCE)"); err != nil {
			return "", fmt.Errorf("drop database %s: %w", name, err)
		}
		if err := os.RemoveAll(dataDirectory); err != nil {
			return "", err
		}
	}

	var exists bool
	if err := server.QueryRow(ctx, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, name).Scan(&exists); err != nil {
		return "", fmt.Errorf("find database %s: %w", name, err)
	}
	if !exists {
		if _, err := server.Exec(ctx, "CREATE DATABASE "+identifier); err != nil {
			return "", fmt.Errorf("create database %s: %w", name, err)
		}
	}
	return dataDirectory, database.Migrate(databaseURL)
}
