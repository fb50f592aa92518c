package ledger_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/shopspring/decimal"

	"zapas/internal/ledger"
	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

// fixture is a facility with one item, whose balances are kitchen and bar.
type fixture struct {
	testdb.Facility
	t            *testing.T
	pool         *pgxpool.Pool
	kitchen, bar ledger.Key
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	return newFixtureIn(t, testdb.Create(t))
}

func newFixtureIn(t *testing.T, pool *pgxpool.Pool) *fixture {
	f := &fixture{Facility: testdb.CreateFacility(t, pool), t: t, pool: pool}
	itemID := f.createItem()
	f.kitchen, f.bar = ledger.Key{StoreID: f.KitchenID, ItemID: itemID}, ledger.Key{StoreID: f.BarID, ItemID: itemID}
	return f
}

func (f *fixture) createItem() uuid.UUID {
	id := uuid.New()
	_, err := f.pool.Exec(f.t.Context(), `INSERT INTO items (id, facility_id, name, name_key, unit) VALUES ($1, $2, $3, $3, 'kg')`, id, f.ID, id.String())
	testassert.RequireNoError(f.t, err)
	return id
}

// getNoon returns noon in Moscow on a day of March 2026.
func getNoon(day int) time.Time {
	return time.Date(2026, time.March, day, 9, 0, 0, 0, time.UTC)
}

func newPosting(movements ...ledger.Movement) ledger.Posting {
	return ledger.Posting{DocumentID: new(uuid.New()), Movements: movements}
}

func newMovement(kind ledger.Kind, key ledger.Key, day int, qty int64) ledger.Movement {
	return ledger.Movement{Kind: kind, Key: key, OccurredAt: getNoon(day), Qty: decimal.NewFromInt(qty)}
}

func newReceipt(key ledger.Key, day int, qty, value int64) ledger.Posting {
	movement := newMovement(ledger.KindReceipt, key, day, qty)
	movement.Value = decimal.NewNullDecimal(decimal.NewFromInt(value))
	return newPosting(movement)
}

func newIssue(key ledger.Key, day int, qty int64) ledger.Posting {
	return newPosting(newMovement(ledger.KindConsumption, key, day, -qty))
}

func newCount(key ledger.Key, day int, qty int64) ledger.Posting {
	return newPosting(newMovement(ledger.KindCount, key, day, qty))
}

func newTransfer(from, to ledger.Key, day int, qty int64) ledger.Posting {
	outflow := newMovement(ledger.KindTransferOut, from, day, -qty)
	outflow.TargetIndex = new(1)
	return newPosting(outflow, newMovement(ledger.KindTransferIn, to, day, qty))
}

func newCancellation(posting ledger.Posting) ledger.Posting {
	posting.Movements = nil
	return posting
}

func (f *fixture) runWithWriter(change func(*ledger.Writer) error) error {
	return pgx.BeginFunc(f.t.Context(), f.pool, func(tx pgx.Tx) error {
		writer, err := ledger.Lock(f.t.Context(), tx, f.ID)
		if err != nil {
			return err
		}
		return change(writer)
	})
}

func (f *fixture) tryApply(postings ...ledger.Posting) (deficits []ledger.Deficit, err error) {
	err = f.runWithWriter(func(writer *ledger.Writer) error {
		deficits, err = writer.Apply(f.t.Context(), postings...)
		return err
	})
	return deficits, err
}

// apply commits each posting in its own transaction and returns the deficits of the last.
func (f *fixture) apply(postings ...ledger.Posting) (deficits []ledger.Deficit) {
	f.t.Helper()
	for _, posting := range postings {
		var err error
		deficits, err = f.tryApply(posting)
		testassert.RequireNoError(f.t, err)
	}
	return deficits
}

// setLockDay sets the lock date to a day of March 2026; 0 clears it.
func (f *fixture) setLockDay(day int) {
	var lockDate *time.Time
	if day > 0 {
		lockDate = new(getNoon(day))
	}
	testassert.RequireNoError(f.t, ledger.SetLockDate(f.t.Context(), f.pool, f.Accountant, lockDate))
}

// describeBalances returns "qty worth value" of the non-zero balances at the instant at, or now if it is nil.
func (f *fixture) describeBalances(at *time.Time) map[ledger.Key]string {
	balances, err := ledger.ListBalances(f.t.Context(), f.pool, f.ID, ledger.BalanceFilter{At: at})
	testassert.RequireNoError(f.t, err)
	descriptions := map[ledger.Key]string{}
	for _, balance := range balances {
		if !balance.Qty.IsZero() || !balance.StockValue.IsZero() {
			descriptions[ledger.Key{StoreID: balance.StoreID, ItemID: balance.ItemID}] = fmt.Sprintf("%s worth %s", balance.Qty, balance.StockValue)
		}
	}
	return descriptions
}

func (f *fixture) expectBalance(key ledger.Key, at *time.Time, expected string) {
	f.t.Helper()
	if actual := f.describeBalances(at)[key]; actual != expected {
		f.t.Errorf("balance at %v = %q, expected %q", at, actual, expected)
	}
}
