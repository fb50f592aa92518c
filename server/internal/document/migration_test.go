package document_test

import (
	"io/fs"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"

	"zapas/internal/testassert"
	"zapas/internal/testdb"
	"zapas/migrations"
)

const lineTimeMigration = "0130_document_list_indexes.up.sql"

// applyMigrations runs the migrations whose file name satisfies isSelected, in their order.
func applyMigrations(t *testing.T, tx pgx.Tx, isSelected func(name string) bool) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	testassert.RequireNoError(t, err)
	for _, name := range names {
		if isSelected(name) {
			script, err := fs.ReadFile(migrations.Files, name)
			testassert.RequireNoError(t, err)
			_, err = tx.Exec(t.Context(), string(script))
			testassert.RequireNoError(t, err)
		}
	}
}

func TestMigrationGivesStoredLinesTheirDocumentsTime(t *testing.T) {
	t.Parallel()
	tx, err := testdb.Create(t).Begin(t.Context())
	testassert.RequireNoError(t, err)
	defer func() { testassert.RequireNoError(t, tx.Rollback(t.Context())) }()
	_, err = tx.Exec(t.Context(), `CREATE SCHEMA earlier; SET LOCAL search_path = earlier, public`)
	testassert.RequireNoError(t, err)
	applyMigrations(t, tx, func(name string) bool { return name < lineTimeMigration })
	expected := time.Date(2026, time.March, 2, 9, 30, 0, 0, time.UTC)
	_, err = tx.Exec(t.Context(), `
		WITH f AS (INSERT INTO facilities (name, plan, timezone) VALUES ('Bistro', 'basic', 'UTC') RETURNING id),
			l AS (INSERT INTO locations (facility_id, name) SELECT id, 'Riverside' FROM f RETURNING *),
			d AS (
				INSERT INTO documents (id, facility_id, location_id, type, date, occurred_at)
				SELECT gen_random_uuid(), facility_id, id, 'receipt', '2026-03-02', $1 FROM l RETURNING *)
		INSERT INTO document_lines (facility_id, document_id, position, id, qty) SELECT facility_id, id, 1, gen_random_uuid(), 1 FROM d`, expected)
	testassert.RequireNoError(t, err)

	applyMigrations(t, tx, func(name string) bool { return name == lineTimeMigration })

	var actual time.Time
	testassert.RequireNoError(t, tx.QueryRow(t.Context(), `SELECT occurred_at FROM document_lines`).Scan(&actual))
	testassert.ExpectEqual(t, "occurred_at", actual, expected)
}
