package posting_test

import (
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	openapi "github.com/oapi-codegen/runtime/types"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/document"
	"zapas/internal/posting"
	"zapas/internal/problem"
	"zapas/internal/stocktake"
)

func (f *fixture) openCount(employee auth.Principal) uuid.UUID {
	opened, err := stocktake.Open(f.T.Context(), f.Pool, employee, api.StocktakeInput{ID: uuid.New(), StoreID: f.KitchenID})
	f.RequireNoError(err)
	return opened.Summary.ID
}

func (f *fixture) saveEntry(employee auth.Principal, countID, entryID uuid.UUID, qty string, at time.Time) (api.CountEntry, error) {
	input := api.CountEntryInput{ItemID: f.itemID, Qty: *parseDecimal(qty), CountedAt: at}
	return stocktake.SaveEntry(f.T.Context(), f.Pool, employee, countID, entryID, input)
}

func (f *fixture) addEntry(employee auth.Principal, countID uuid.UUID, qty string, at time.Time) uuid.UUID {
	f.T.Helper()
	entry, err := f.saveEntry(employee, countID, uuid.New(), qty, at)
	f.RequireNoError(err)
	return entry.ID
}

func (f *fixture) postEntries(countID uuid.UUID) {
	f.T.Helper()
	_, err := f.tryPost(countID, api.PostingRequest{})
	f.RequireNoError(err)
}

func (f *fixture) reviewCount(countID uuid.UUID) api.StocktakeReview {
	f.T.Helper()
	review, err := stocktake.Review(f.T.Context(), f.Pool, f.Manager, countID)
	f.RequireNoError(err)
	return review
}

func (f *fixture) expectVariance(countID uuid.UUID, expected string) {
	f.T.Helper()
	difference := f.reviewCount(countID).Differences[0]
	if actual := fmt.Sprintf("%s worth %s", difference.Qty, difference.Value); actual != expected {
		f.T.Errorf("variance = %s, expected %s", actual, expected)
	}
}

// expectCountLines compares the document's lines as "[qty:qty_expr ...]".
func (f *fixture) expectCountLines(countID uuid.UUID, expected string) {
	f.T.Helper()
	var lines []string
	for _, line := range f.load(countID).Lines {
		lines = append(lines, line.Qty.String()+":"+line.QtyExpr)
	}
	if actual := fmt.Sprint(lines); actual != expected {
		f.T.Errorf("lines = %s, expected %s", actual, expected)
	}
}

func TestCountOfMovingItemUsesBookAtLastEntry(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 8), "20", "100"))
	countID := f.openCount(f.Manager)
	f.addEntry(f.Manager, countID, "10", getTime(2, 10))
	f.post(f.newInput(api.DocumentTypeConsumption, getTime(2, 11), "2"))
	f.addEntry(f.Merchandiser, countID, "5", getTime(2, 12))
	f.post(f.newInput(api.DocumentTypeConsumption, getTime(2, 13), "1"))
	isFlagged := f.reviewCount(countID).Differences[0].HasMoved

	f.postEntries(countID)

	f.expectVariance(countID, "-3 worth -300")
	f.expectStock(f.KitchenID, "14 worth 1400")
	if !isFlagged {
		t.Error("has_moved = false, expected true")
	}
}

func TestReceiptBackdatedBeforeEntryChangesVarianceNotBalance(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 8), "10", "100"))
	countID := f.openCount(f.Manager)
	f.addEntry(f.Manager, countID, "14", getTime(10, 10))
	f.postEntries(countID)
	f.expectVariance(countID, "4 worth 400")

	f.post(f.newReceipt(getTime(8, 12), "6", "100"))

	f.expectVariance(countID, "-2 worth -200")
	f.expectStock(f.KitchenID, "14 worth 1400")
}

func TestBillEnteredDuringOpenCountAsksForOrder(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 8), "10", "100"))
	countID := f.openCount(f.Manager)
	f.addEntry(f.Manager, countID, "16", getTime(2, 10))
	bill := f.newReceipt(getTime(2, 15), "6", "100")
	bill.Date, bill.OccurredAt = openapi.Date{Time: getTime(2, 15)}, nil
	billID := f.save(bill)

	_, err := f.tryPost(billID, api.PostingRequest{})
	f.expectProblem(err, posting.ErrCountOrderRequired)
	_, err = f.tryPost(billID, api.PostingRequest{CountOrder: new(api.CountOrderBefore)})
	f.RequireNoError(err)
	f.postEntries(countID)

	f.expectStock(f.KitchenID, "16 worth 1600")
}

func TestPhonesThatEachStartCountShareOne(t *testing.T) {
	f := newFixture(t)
	var group sync.WaitGroup

	for range 4 {
		group.Go(func() { f.addEntry(f.Merchandiser, f.openCount(f.Merchandiser), "2", getTime(1, 10)) })
	}
	group.Wait()

	f.expectCountLines(f.openCount(f.Manager), "[8:2+2+2+2]")
}

func TestRepeatedEntryCountsOnce(t *testing.T) {
	f := newFixture(t)
	countID := f.openCount(f.Manager)
	entryID := f.addEntry(f.Manager, countID, "3", getTime(1, 10))

	_, err := f.saveEntry(f.Manager, countID, entryID, "3", getTime(1, 10))

	f.RequireNoError(err)
	f.expectCountLines(countID, "[3:]")
}

func TestEntryIDCannotBeReusedForAnotherQuantity(t *testing.T) {
	f := newFixture(t)
	countID := f.openCount(f.Manager)
	entryID := f.addEntry(f.Manager, countID, "3", getTime(1, 10))

	_, err := f.saveEntry(f.Manager, countID, entryID, "4", getTime(1, 10))

	f.expectProblem(err, stocktake.ErrEntryChanged)
}

func TestReplayDoesNotRestoreUndoneEntry(t *testing.T) {
	f := newFixture(t)
	countID := f.openCount(f.Manager)
	arrivedID, delayedID := f.addEntry(f.Manager, countID, "3", getTime(1, 10)), uuid.New()

	for _, entryID := range []uuid.UUID{arrivedID, delayedID} {
		f.RequireNoError(stocktake.UndoEntry(t.Context(), f.Pool, f.Manager, countID, entryID))
		_, err := f.saveEntry(f.Manager, countID, entryID, "3", getTime(1, 10))
		f.RequireNoError(err)
	}

	f.expectCountLines(countID, "[]")
}

func TestEntryTimeIsCorrectedForPhoneClock(t *testing.T) {
	f := newFixture(t)
	phoneNow := time.Now().Add(5 * time.Hour)
	input := api.CountEntryInput{ItemID: f.itemID, CountedAt: phoneNow.Add(-time.Hour), SentAt: &phoneNow}

	entry, err := stocktake.SaveEntry(t.Context(), f.Pool, f.Manager, f.openCount(f.Manager), uuid.New(), input)

	f.RequireNoError(err)
	if age := time.Since(entry.CountedAt).Round(10 * time.Minute); age != time.Hour {
		t.Errorf("age of entry = %s, expected 1h", age)
	}
}

func TestEntryFromResetClockIsRefused(t *testing.T) {
	f := newFixture(t)

	_, err := f.saveEntry(f.Manager, f.openCount(f.Manager), uuid.New(), "3", time.Unix(0, 0))

	f.ExpectError(err, problem.InvalidField("counted_at", "range"))
}

func TestEntryAfterPostIsKeptButNotCounted(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 8), "10", "100"))
	countID := f.openCount(f.Manager)
	f.addEntry(f.Manager, countID, "7", getTime(2, 10))
	f.postEntries(countID)

	lateID := f.addEntry(f.Merchandiser, countID, "3", getTime(2, 9))

	f.expectStock(f.KitchenID, "7 worth 700")
	if late := f.reviewCount(countID).LateEntries; len(late) != 1 || late[0].ID != lateID {
		t.Errorf("late_entries = %+v, expected entry %s", late, lateID)
	}
}

func TestPostedEntryCannotBeUndone(t *testing.T) {
	f := newFixture(t)
	countID := f.openCount(f.Manager)
	entryID := f.addEntry(f.Manager, countID, "7", getTime(2, 10))
	f.postEntries(countID)

	err := stocktake.UndoEntry(t.Context(), f.Pool, f.Manager, countID, entryID)

	f.expectProblem(err, document.ErrInvalidState)
}

func TestPostOfReviewThatMissedEntryIsConflict(t *testing.T) {
	f := newFixture(t)
	countID := f.openCount(f.Manager)
	f.addEntry(f.Manager, countID, "7", getTime(2, 10))
	reviewedVersion := f.reviewCount(countID).Summary.Version
	f.addEntry(f.Merchandiser, countID, "3", getTime(2, 11))

	_, err := f.tryPost(countID, api.PostingRequest{Version: &reviewedVersion})

	f.expectProblem(err, document.ErrVersionConflict)
}

func TestUncountedItem(t *testing.T) {
	for name, testCase := range map[string]struct {
		isZeroed bool
		expected string
	}{
		"keeps its stock when left":   {false, "10 worth 1000"},
		"loses its stock when zeroed": {true, "0 worth 0"},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.post(f.newReceipt(getTime(1, 8), "10", "100"))
			countID := f.openCount(f.Manager)
			f.RequireNoError(stocktake.ZeroItems(t.Context(), f.Pool, f.Manager, countID, []uuid.UUID{f.createItem("Dill")}))

			if uncounted := f.reviewCount(countID).Uncounted; testCase.isZeroed {
				f.RequireNoError(stocktake.ZeroItems(t.Context(), f.Pool, f.Manager, countID, []uuid.UUID{uncounted[0].ItemID}))
			}
			f.postEntries(countID)

			f.expectStock(f.KitchenID, testCase.expected)
		})
	}
}

func TestEntriesAddToRowsOfCountSheet(t *testing.T) {
	f := newFixture(t)
	rows := []api.DocumentLine{{RawText: "halibut", Qty: *parseDecimal("1500"), Unit: "g"}}
	draft, err := stocktake.CreateDraft(t.Context(), f.Pool, f.Manager, uuid.New(), f.KitchenID, api.DocumentSourceAssistant, rows)
	f.RequireNoError(err)

	f.addEntry(f.Merchandiser, f.openCount(f.Merchandiser), "2", draft.OccurredAt.Add(time.Second))

	f.expectCountLines(draft.ID, "[3.5:1.5+2]")
}
