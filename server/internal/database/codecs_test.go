package database_test

import (
	"testing"

	"github.com/shopspring/decimal"

	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

func TestPostgreSQLReadsEncodedDecimalsWithTheirScale(t *testing.T) {
	pool := testdb.Create(t)
	var numbers []decimal.Decimal
	var expected []string
	for _, coefficient := range []int64{0, 7, -10000, 123456789, 999999999999999, -1000000000000000} {
		for scale := range int32(18) {
			number := decimal.New(coefficient, -scale)
			numbers, expected = append(numbers, number), append(expected, number.StringFixed(scale))
		}
	}

	var actual []string
	err := pool.QueryRow(t.Context(), `SELECT $1::numeric[]::text[]`, numbers).Scan(&actual)

	testassert.RequireNoError(t, err)
	testassert.ExpectEqual(t, "texts", actual, expected)
}

func TestNullDecimalsSurviveRoundTrip(t *testing.T) {
	pool := testdb.Create(t)
	expected := []decimal.NullDecimal{decimal.NewNullDecimal(decimal.New(-1250, -3)), {}, decimal.NewNullDecimal(decimal.New(1, 30))}

	var actual []decimal.NullDecimal
	err := pool.QueryRow(t.Context(), `SELECT $1::numeric[]`, expected).Scan(&actual)

	testassert.RequireNoError(t, err)
	testassert.ExpectEqual(t, "decimals", actual, expected)
}
