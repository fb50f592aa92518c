// Package testdb gives each test its own migrated PostgreSQL database. It connects to
// TEST_DATABASE_URL, by default the local server, as a role that can create databases.
package testdb

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"

	"zapas/internal/database"
	"zapas/migrations"
)

// Create clones a template database and drops the clone after a passing test. Each set of
// migrations has its own template, so different checkouts can test concurrently.
func Create(t testing.TB) *pgxpool.Pool {
	t.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres:///postgres"))
	if err != nil {
		t.Fatalf("parse TEST_DATABASE_URL: %v", err)
	}
	// The host is a URL parameter because it can be a socket directory.
	options := url.Values{"host": {server.Host}, "synchronous_commit": {"off"}}
	clone := pgtestdb.Custom(quietTest{t}, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      "localhost",
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  server.Database,
		Options:                   options.Encode(),
		TestRole:                  &pgtestdb.Role{Username: server.User, Password: server.Password},
		ForceTerminateConnections: true,
	}, migrator{})

	pool, err := database.Open(t.Context(), clone.URL())
	if err != nil {
		t.Fatalf("open test database: %v", err)
	}
	t.Cleanup(pool.Close)
	return pool
}

// quietTest omits pgtestdb's log line, which benchmarks would print, unless the test fails.
type quietTest struct{ testing.TB }

func (t quietTest) Logf(format string, arguments ...any) {
	t.Cleanup(func() {
		if t.Failed() {
			t.TB.Logf(format, arguments...)
		}
	})
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(_ context.Context, _ *sql.DB, template pgtestdb.Config) error {
	return database.Migrate(template.URL())
}
