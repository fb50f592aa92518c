package posting_test

import (
	"context"
	"testing"
	"time"

	"zapas/api"
	"zapas/internal/ledger"
	"zapas/internal/posting"
)

// newSales consumes 13 on day 2, whose trading hours are the 13 from 10:00 to 23:00.
func (f *fixture) newSales() api.DocumentInput {
	sales := f.newInput(api.DocumentTypeConsumption, getTime(2, 12), "13")
	sales.Reason = new(api.ConsumptionReasonSales)
	return sales
}

func TestSalesAreSplitAroundPostedCount(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "20", "100"))
	f.postCount(2, 15, "14")

	f.post(f.newSales())

	f.expectStock(f.KitchenID, "6 worth 600")
}

func TestCountSplitsPostedSales(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "20", "100"))
	f.post(f.newSales())

	f.postCount(2, 15, "14")

	f.expectStock(f.KitchenID, "6 worth 600")
}

func TestCountAfterClosingFollowsAllSales(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "20", "100"))
	f.postCount(2, 23, "5")

	f.post(f.newSales())

	f.expectStock(f.KitchenID, "5 worth 500")
}

func TestReviewOfDraftCountEstimatesSalesAsPostingDoes(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "20", "100"))
	f.post(f.newSales())
	id := f.save(f.newInput(api.DocumentTypeStocktake, getTime(2, 15), "14"))

	for _, state := range []string{"draft", "posted"} {
		review, err := posting.ReviewStocktake(t.Context(), f.Pool, f.Manager, id)

		f.RequireNoError(err)
		if actual := review.Differences[0]; actual.Qty.String() != "-1" || !actual.IsEstimated {
			t.Errorf("%s difference = %+v, expected an estimated -1", state, actual)
		}
		_, err = f.tryPost(id, api.PostingRequest{})
		f.RequireNoError(err)
	}
}

func TestCancellingCountRejoinsSales(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "20", "100"))
	salesID := f.post(f.newSales())

	f.cancel(f.postCount(2, 15, "14"))

	movements, err := ledger.ListDocumentMovements(t.Context(), f.Pool, f.ID, salesID)
	if err != nil || len(movements) != 1 {
		t.Errorf("sales movements = %+v, %v, expected one", movements, err)
	}
	f.expectStock(f.KitchenID, "7 worth 700")
}

func TestReviewEstimatesSalesDespiteUnmappedLine(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "20", "100"))
	f.post(f.newSales())
	input := f.newInput(api.DocumentTypeStocktake, getTime(2, 15), "14", "3")
	input.Lines[1].ItemID = nil

	review, err := posting.ReviewStocktake(t.Context(), f.Pool, f.Manager, f.save(input))

	f.RequireNoError(err)
	if len(review.Differences) != 1 || review.Differences[0].Qty.String() != "-1" {
		t.Errorf("differences = %+v, expected one of -1", review.Differences)
	}
}

func TestReviewOfCountAfterClosingDoesNotWaitForLedgerLock(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "20", "100"))
	f.post(f.newSales())
	id := f.save(f.newInput(api.DocumentTypeStocktake, getTime(2, 23), "5"))
	ctx, cancel := context.WithTimeout(t.Context(), 30*time.Second)
	defer cancel()
	tx, err := f.Pool.Begin(ctx)
	f.RequireNoError(err)
	defer func() { f.RequireNoError(tx.Rollback(t.Context())) }()
	_, err = ledger.Lock(ctx, tx, f.ID)
	f.RequireNoError(err)

	_, err = posting.ReviewStocktake(ctx, f.Pool, f.Manager, id)

	f.RequireNoError(err)
}
