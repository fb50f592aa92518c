package database_test

import (
	"errors"
	"testing"

	"zapas/internal/database"
	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

func TestCheckSchemaRefusesOnlyMissingMigrations(t *testing.T) {
	t.Parallel()
	pool := testdb.Create(t)
	for statement, expected := range map[string]error{
		`SELECT`: nil,
		`UPDATE schema_migrations SET version = version + 1, dirty = true`: nil,
		`UPDATE schema_migrations SET version = version - 1`:               database.ErrSchemaOutdated,
		`UPDATE schema_migrations SET dirty = true`:                        database.ErrSchemaOutdated,
		`DROP TABLE schema_migrations`:                                     database.ErrSchemaOutdated,
	} {
		tx, err := pool.Begin(t.Context())
		testassert.RequireNoError(t, err)
		_, setupError := tx.Exec(t.Context(), statement)

		actual := database.CheckSchema(t.Context(), tx)

		if err := errors.Join(setupError, tx.Rollback(t.Context())); err != nil || !errors.Is(actual, expected) {
			t.Errorf("after %s: setup error = %v, CheckSchema error = %v; expected %v", statement, err, actual, expected)
		}
	}
}
