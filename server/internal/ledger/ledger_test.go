package ledger_test

import (
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/shopspring/decimal"

	"zapas/internal/ledger"
	"zapas/internal/problem"
	"zapas/internal/testassert"
)

func TestBackdatedReceiptRevaluesTransferredStock(t *testing.T) {
	f := newFixture(t)
	f.apply(newReceipt(f.kitchen, 1, 10, 1000), newTransfer(f.kitchen, f.bar, 5, 4))

	f.apply(newReceipt(f.kitchen, 2, 10, 2000))

	f.expectBalance(f.bar, nil, "4 worth 600")
}

func TestRepostKeepsItsOrderWithinOneInstant(t *testing.T) {
	f := newFixture(t)
	receipt := newReceipt(f.kitchen, 1, 5, 500)
	f.apply(receipt, newCount(f.kitchen, 1, 4), newCancellation(receipt))

	f.apply(receipt)

	f.expectBalance(f.kitchen, nil, "4 worth 400")
}

func TestSurplusPrefersLatestEarlierReceiptOfFacility(t *testing.T) {
	f := newFixture(t)

	f.apply(newCount(f.bar, 5, 2), newReceipt(f.kitchen, 9, 1, 300), newReceipt(f.kitchen, 3, 1, 200), newReceipt(f.kitchen, 1, 1, 100))

	f.expectBalance(f.bar, nil, "2 worth 400")
}

func TestSurplusOfItemNeverReceivedHasNoCost(t *testing.T) {
	f := newFixture(t)
	f.apply(newCount(f.bar, 5, 2))

	balances, err := ledger.ListBalances(t.Context(), f.pool, f.ID, ledger.BalanceFilter{})

	testassert.RequireNoError(t, err)
	if len(balances) != 1 || !balances[0].HasNoCost {
		t.Errorf("balances = %+v, expected one without a cost", balances)
	}
}

func TestBackdatedIssueReportsDeficitThatLaterReceiptCovers(t *testing.T) {
	f := newFixture(t)
	f.apply(newReceipt(f.kitchen, 1, 5, 500), newIssue(f.kitchen, 5, 4), newReceipt(f.kitchen, 9, 20, 2000))

	deficits := f.apply(newIssue(f.kitchen, 2, 3))

	if len(deficits) != 1 || deficits[0].Qty.String() != "2" || !deficits[0].OccurredAt.Equal(getNoon(5)) {
		t.Errorf("deficits = %+v, expected 2 on day 5", deficits)
	}
}

func TestPreviewLeavesLedgerUnchanged(t *testing.T) {
	f := newFixture(t)
	f.apply(newReceipt(f.kitchen, 1, 5, 500))

	var deficits []ledger.Deficit
	testassert.RequireNoError(t, f.runWithWriter(func(writer *ledger.Writer) (err error) {
		deficits, err = writer.Preview(t.Context(), newIssue(f.kitchen, 2, 7))
		return err
	}))

	if len(deficits) != 1 {
		t.Errorf("deficits = %+v, expected one", deficits)
	}
	f.expectBalance(f.kitchen, nil, "5 worth 500")
}

func TestBackdatingBeforeCountChangesVarianceNotBalance(t *testing.T) {
	f := newFixture(t)
	stocktake := newCount(f.kitchen, 10, 14)
	counts := []ledger.Count{{ItemID: f.kitchen.ItemID, Qty: decimal.NewFromInt(14), FirstCountedAt: getNoon(10), CountedAt: getNoon(10)}}
	f.apply(newReceipt(f.kitchen, 1, 10, 1000), stocktake)

	f.apply(newReceipt(f.kitchen, 8, 6, 600))

	f.expectBalance(f.kitchen, nil, "14 worth 1400")
	variances, err := ledger.ComputeVariances(t.Context(), f.pool, f.ID, f.KitchenID, *stocktake.DocumentID, counts)
	testassert.RequireNoError(t, err)
	if actual := fmt.Sprint(variances[0].Qty, variances[0].Value); actual != "-2 -200" {
		t.Errorf("variance = %s, expected -2 -200", actual)
	}
}

func TestVarianceUsesBookAtLastEntryAndFlagsMovement(t *testing.T) {
	f := newFixture(t)
	f.apply(newReceipt(f.kitchen, 1, 20, 2000), newIssue(f.kitchen, 3, 2), newIssue(f.kitchen, 5, 1))
	count := ledger.Count{ItemID: f.kitchen.ItemID, Qty: decimal.NewFromInt(15), FirstCountedAt: getNoon(2), CountedAt: getNoon(4)}
	stocktake := newPosting(count.ToMovement(f.KitchenID))

	variances, err := ledger.ComputeVariances(t.Context(), f.pool, f.ID, f.KitchenID, *stocktake.DocumentID, []ledger.Count{count})
	f.apply(stocktake)

	testassert.RequireNoError(t, err)
	if actual := variances[0]; actual.Qty.String() != "-3" || actual.Value.String() != "-300" || !actual.HasMoved {
		t.Errorf("variance = %+v, expected -3 worth -300 with HasMoved", actual)
	}
	f.expectBalance(f.kitchen, nil, "14 worth 1400")
}

func TestLockDateEndsAtMidnightOfFacility(t *testing.T) {
	f := newFixture(t)
	f.setLockDay(5)
	midnight := getNoon(5).Add(12 * time.Hour)
	locked, open := newIssue(f.kitchen, 5, 1), newIssue(f.kitchen, 5, 1)
	locked.Movements[0].OccurredAt, open.Movements[0].OccurredAt = midnight.Add(-time.Second), midnight

	_, lockedErr := f.tryApply(locked)
	_, openErr := f.tryApply(open)

	if !errors.Is(lockedErr, ledger.ErrPeriodLocked) || openErr != nil {
		t.Errorf("errors = %v and %v, expected period_locked and none", lockedErr, openErr)
	}
}

func TestCostThatArrivesAfterLockIsBookedOnFirstOpenDay(t *testing.T) {
	f := newFixture(t)
	f.apply(newCount(f.bar, 2, 3))
	f.setLockDay(5)

	f.apply(newReceipt(f.kitchen, 9, 1, 100))

	f.expectBalance(f.bar, new(getNoon(5)), "3 worth 0")
	f.expectBalance(f.bar, new(getNoon(6)), "3 worth 300")
}

func TestOpeningDaysBooksDifferenceThatLockedInflowHadAbsorbed(t *testing.T) {
	f := newFixture(t)
	snapshot := newReceipt(f.kitchen, 1, 10, 1000)
	snapshot.Movements[0].Kind = ledger.KindSnapshot
	f.apply(snapshot, newIssue(f.bar, 1, 2), newTransfer(f.kitchen, f.bar, 4, 5))
	f.setLockDay(4)
	f.apply(newReceipt(f.kitchen, 9, 1, 300))

	f.setLockDay(2)

	f.expectBalance(f.bar, new(getNoon(3)), "-2 worth -600")
}

func TestImportBooksLockedMovementOnFirstOpenDay(t *testing.T) {
	f := newFixture(t)
	stored := ledger.Posting{ExternalID: "invoice 1", Movements: newReceipt(f.kitchen, 1, 5, 500).Movements}
	late := ledger.Posting{ExternalID: "invoice 2", Movements: newReceipt(f.kitchen, 2, 1, 100).Movements}
	f.apply(stored)
	f.setLockDay(5)

	testassert.RequireNoError(t, f.runWithWriter(func(writer *ledger.Writer) error { return writer.Import(t.Context(), stored, late) }))

	f.expectBalance(f.kitchen, new(getNoon(5)), "5 worth 500")
	f.expectBalance(f.kitchen, new(getNoon(6)), "6 worth 600")
}

func TestMerchandiserCannotSetLockDate(t *testing.T) {
	f := newFixture(t)

	err := ledger.SetLockDate(t.Context(), f.pool, f.Merchandiser, new(getNoon(1)))

	if !errors.Is(err, problem.ErrForbidden) {
		t.Errorf("error = %v, expected %v", err, problem.ErrForbidden)
	}
}

func TestLockDateCannotBeInFuture(t *testing.T) {
	f := newFixture(t)

	err := ledger.SetLockDate(t.Context(), f.pool, f.Manager, new(time.Now().AddDate(0, 0, 2)))

	if !errors.Is(err, ledger.ErrLockDateInFuture) {
		t.Errorf("error = %v, expected %v", err, ledger.ErrLockDateInFuture)
	}
}

func TestNegativeFilterOmitsOtherBalances(t *testing.T) {
	f := newFixture(t)
	f.apply(newReceipt(f.kitchen, 1, 5, 500), newIssue(f.bar, 2, 1))

	balances, err := ledger.ListBalances(t.Context(), f.pool, f.ID, ledger.BalanceFilter{IsNegative: true})

	testassert.RequireNoError(t, err)
	if len(balances) != 1 || balances[0].StoreID != f.BarID {
		t.Errorf("balances = %+v, expected only that of the bar", balances)
	}
}

func TestTurnoverSeparatesInflowsFromOutflows(t *testing.T) {
	f := newFixture(t)
	f.apply(newReceipt(f.kitchen, 1, 10, 1000), newReceipt(f.kitchen, 3, 10, 2000), newIssue(f.kitchen, 4, 5), newIssue(f.kitchen, 6, 1))

	turnovers, err := ledger.ListTurnovers(t.Context(), f.pool, f.ID, ledger.BalanceFilter{}, getNoon(3), getNoon(6))

	testassert.RequireNoError(t, err)
	row := turnovers[0]
	actual := fmt.Sprint(row.OpeningQty, row.OpeningValue, row.InQty, row.InValue, row.OutQty, row.OutValue, row.ClosingQty, row.ClosingValue)
	if expected := "10 1000 10 2000 5 750 15 2250"; actual != expected {
		t.Errorf("turnover = %s, expected %s", actual, expected)
	}
}

func TestVerifyReportsAlteredFigures(t *testing.T) {
	f := newFixture(t)
	f.apply(newReceipt(f.kitchen, 1, 10, 1000), newTransfer(f.kitchen, f.bar, 2, 4))
	_, err := f.pool.Exec(t.Context(), `UPDATE balances SET qty = 7 WHERE qty = 6; UPDATE movements SET value = 401 WHERE kind = 'transfer_in'`)
	testassert.RequireNoError(t, err)

	messages, err := ledger.Verify(t.Context(), f.pool, f.ID)

	testassert.RequireNoError(t, err)
	if len(messages) != 2 {
		t.Errorf("messages = %q, expected one for each store", messages)
	}
}
