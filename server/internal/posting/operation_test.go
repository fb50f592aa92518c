package posting_test

import (
	"errors"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/document"
	"zapas/internal/posting"
)

const concurrentRequestCount = 8

// runConcurrently returns the number of calls that succeeded. Only negative_stock may refuse one.
func (f *fixture) runConcurrently(call func(index int) (api.Document, error)) (successCount int) {
	errs := make([]error, concurrentRequestCount)
	var group sync.WaitGroup
	for index := range errs {
		group.Go(func() { _, errs[index] = call(index) })
	}
	group.Wait()
	for _, err := range errs {
		if err == nil {
			successCount++
		} else if !errors.Is(err, posting.ErrNegativeStock) {
			f.T.Errorf("error = %v, expected none or negative_stock", err)
		}
	}
	return successCount
}

func TestCancelRestoresStockAndRepostTakesItAgain(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "10", "100"))
	id := f.post(f.newInput(api.DocumentTypeConsumption, getTime(2, 9), "4"))

	f.cancel(id)
	f.expectStock(f.KitchenID, "10 worth 1000")
	reposted, err := f.tryPost(id, api.PostingRequest{})

	f.RequireNoError(err)
	f.expectStock(f.KitchenID, "6 worth 600")
	if reposted.State != api.DocumentStatePosted || reposted.Version != 4 {
		t.Errorf("document is %s at version %d, expected posted at 4", reposted.State, reposted.Version)
	}
}

func TestRetryOfPostAfterCancelReturnsFirstResultAndStaysCancelled(t *testing.T) {
	f := newFixture(t)
	id := f.save(f.newReceipt(getTime(1, 9), "10", "100"))
	request := api.PostingRequest{OperationID: new(uuid.New())}
	first, err := f.tryPost(id, request)
	f.RequireNoError(err)
	f.cancel(id)

	repeated, err := f.tryPost(id, request)

	f.RequireNoError(err)
	if repeated.Version != first.Version || f.load(id).State != api.DocumentStateCancelled {
		t.Errorf("retry gave version %d and state %s, expected %d and cancelled", repeated.Version, f.load(id).State, first.Version)
	}
	f.expectStock(f.KitchenID, "0 worth 0")
}

func TestConcurrentPostsMoveStockOnce(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "10", "100"))
	id := f.save(f.newInput(api.DocumentTypeTransfer, getTime(2, 9), "2"))
	operationIDs := []uuid.UUID{uuid.New(), uuid.New()}

	f.runConcurrently(func(index int) (api.Document, error) {
		return f.tryPost(id, api.PostingRequest{OperationID: &operationIDs[index%2], Version: new(1)})
	})

	f.expectStock(f.BarID, "2 worth 200")
}

func TestConcurrentCancellationsRestoreStockOnce(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "10", "100"))
	id := f.post(f.newInput(api.DocumentTypeConsumption, getTime(2, 9), "4"))

	f.runConcurrently(func(int) (api.Document, error) { return f.tryCancel(id, api.PostingRequest{}) })

	f.expectStock(f.KitchenID, "10 worth 1000")
}

func TestConcurrentConsumptionsCannotShareTheSameStock(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "10", "100"))
	var ids []uuid.UUID
	for index := range concurrentRequestCount {
		ids = append(ids, f.save(f.newInput(api.DocumentTypeConsumption, getTime(2+index, 9), "3")))
	}

	successCount := f.runConcurrently(func(index int) (api.Document, error) { return f.tryPost(ids[index], api.PostingRequest{}) })

	if successCount != 3 {
		t.Errorf("%d consumptions were posted, expected 3", successCount)
	}
	f.expectStock(f.KitchenID, "1 worth 100")
}

func TestPendingDocumentMovesStockOnlyWhenConfirmed(t *testing.T) {
	f := newFixture(t)
	id := f.save(f.newReceipt(getTime(1, 9), "10", "100"))
	runSteps := func(steps func(*posting.Operation) error) {
		f.RequireNoError(pgx.BeginFunc(t.Context(), f.Pool, func(tx pgx.Tx) error {
			operation, err := posting.Begin(t.Context(), tx, f.Manager, id, api.DocumentStatePosted, api.PostingRequest{})
			if err != nil {
				return err
			}
			return steps(operation)
		}))
	}

	runSteps(func(o *posting.Operation) error {
		return errors.Join(o.Validate(t.Context()), o.CheckStock(t.Context()), o.SetStatus(t.Context(), api.PostingStatusPending, nil))
	})
	f.expectStock(f.KitchenID, "0 worth 0")
	_, err := f.tryPost(id, api.PostingRequest{})
	f.expectProblem(err, document.ErrPostingInProgress)
	runSteps(func(o *posting.Operation) error { return o.Confirm(t.Context()) })

	f.expectStock(f.KitchenID, "10 worth 1000")
}

func TestVerifyReportsDocumentThatDiffersFromItsMovements(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "10", "100"))
	_, err := f.Pool.Exec(t.Context(), `UPDATE documents SET state = 'cancelled'`)
	f.RequireNoError(err)

	messages, err := posting.Verify(t.Context(), f.Pool, f.ID)

	if err != nil || len(messages) != 1 {
		t.Errorf("Verify = %q, %v, expected one difference", messages, err)
	}
}
