package database_test

import (
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"golang.org/x/sync/errgroup"

	"zapas/internal/database"
	"zapas/internal/testdb"
)

func TestDecimalsSurviveRoundTrip(t *testing.T) {
	pool := testdb.Create(t)
	var expected []decimal.Decimal
	for _, coefficient := range []int64{0, 1, -1, 5, 9999, 10000, -10001, 2015100, 9999999999999999, 9223372036854775807} {
		for exponent := int32(-24); exponent <= 24; exponent++ {
			expected = append(expected, decimal.New(coefficient, exponent))
		}
	}

	var actual []decimal.Decimal
	err := pool.QueryRow(t.Context(), `SELECT $1::numeric[]`, expected).Scan(&actual)

	if difference := cmp.Diff(expected, actual); err != nil || difference != "" {
		t.Errorf("error = %v, difference (-expected +actual):\n%s", err, difference)
	}
}

func TestNullableValuesSurviveRoundTrip(t *testing.T) {
	pool := testdb.Create(t)
	type row struct {
		IDs          []*uuid.UUID
		ID, NullID   *uuid.UUID
		Qty, NullQty *decimal.Decimal
	}
	expected := row{IDs: []*uuid.UUID{new(uuid.New()), nil}, ID: new(uuid.New()), Qty: new(decimal.New(-1250, -3))}

	var actual row
	err := pool.QueryRow(t.Context(), `SELECT $1::uuid[], $2::uuid, $3::uuid, $4::numeric, $5::numeric`,
		expected.IDs, expected.ID, expected.NullID, expected.Qty, expected.NullQty,
	).Scan(&actual.IDs, &actual.ID, &actual.NullID, &actual.Qty, &actual.NullQty)

	if difference := cmp.Diff(expected, actual); err != nil || difference != "" {
		t.Errorf("error = %v, difference (-expected +actual):\n%s", err, difference)
	}
}

func TestReplicasMigrateConcurrently(t *testing.T) {
	pool := testdb.Create(t)
	if _, err := pool.Exec(t.Context(), `DROP SCHEMA public CASCADE; CREATE SCHEMA public`); err != nil {
		t.Fatal(err)
	}

	var replicas errgroup.Group
	for range 3 {
		replicas.Go(func() error { return database.Migrate(pool.Config().ConnString()) })
	}

	if err := replicas.Wait(); err != nil {
		t.Errorf("Migrate error = %v, expected nil", err)
	}
}
