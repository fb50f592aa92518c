package posting_test

import (
	"testing"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/posting"
)

// saveBillAfterCount leaves a book of 10, a count of 16 at 10:00 and a draft receipt of 6 with the default time, noon.
func (f *fixture) saveBillAfterCount() uuid.UUID {
	f.post(f.newReceipt(getTime(1, 9), "10", "100"))
	f.postCount(2, 10, "16")
	bill := f.newReceipt(getTime(2, 15), "6", "100")
	bill.OccurredAt = nil
	return f.save(bill)
}

func TestPostAsksAboutCountOnSameDay(t *testing.T) {
	f := newFixture(t)

	_, err := f.tryPost(f.saveBillAfterCount(), api.PostingRequest{})

	if actual := f.expectProblem(err, posting.ErrCountOrderRequired)["counted_at"]; actual != getTime(2, 10) {
		t.Errorf("counted_at = %v, expected %v", actual, getTime(2, 10))
	}
}

func TestBillBeforeCountLeavesCountedBalance(t *testing.T) {
	f := newFixture(t)

	_, err := f.tryPost(f.saveBillAfterCount(), api.PostingRequest{CountOrder: new(api.CountOrderBefore)})

	f.RequireNoError(err)
	f.expectStock(f.KitchenID, "16 worth 1600")
}

func TestBillAfterCountAddsToCountedBalance(t *testing.T) {
	f := newFixture(t)

	_, err := f.tryPost(f.saveBillAfterCount(), api.PostingRequest{CountOrder: new(api.CountOrderAfter)})

	f.RequireNoError(err)
	f.expectStock(f.KitchenID, "22 worth 2200")
}
