package posting_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/document"
	"zapas/internal/ledger"
	"zapas/internal/posting"
	"zapas/internal/problem"
	"zapas/internal/testdb"
)

func TestPostRefusesIncompleteDraft(t *testing.T) {
	f := newFixture(t)
	for name, test := range map[string]struct {
		change   func(*api.DocumentInput)
		expected *problem.Error
	}{
		"unmapped line":             {func(input *api.DocumentInput) { input.Lines[0].ItemID = nil }, posting.ErrUnmappedLines},
		"unknown pack":              {func(input *api.DocumentInput) { input.Lines[0].Unit = "crate" }, posting.ErrUnknownConversion},
		"no lines":                  {func(input *api.DocumentInput) { input.Lines = nil }, posting.ErrEmpty},
		"no store":                  {func(input *api.DocumentInput) { input.StoreToID = nil }, posting.ErrIncomplete},
		"production without output": {func(input *api.DocumentInput) { input.Type = api.DocumentTypeProduction }, posting.ErrIncomplete},
		"stocktake without counts": {
			func(input *api.DocumentInput) { input.Type, input.Lines = api.DocumentTypeStocktake, nil }, posting.ErrEmpty,
		},
	} {
		input := f.newReceipt(getTime(1, 9), "1", "100")
		test.change(&input)

		_, err := f.tryPost(f.save(input), api.PostingRequest{})

		if problem.GetCode(err) != test.expected.Code {
			t.Errorf("%s: error = %v, expected %s", name, err, test.expected.Code)
		}
	}
}

func TestPostRefusesStaleVersion(t *testing.T) {
	f := newFixture(t)
	id := f.post(f.newReceipt(getTime(1, 9), "1", "100"))
	f.cancel(id)

	_, err := f.tryPost(id, api.PostingRequest{Version: new(1)})

	f.expectProblem(err, document.ErrVersionConflict)
}

func TestCancelRefusesDraft(t *testing.T) {
	f := newFixture(t)

	_, err := f.tryCancel(f.save(f.newReceipt(getTime(1, 9), "1", "100")), api.PostingRequest{})

	f.expectProblem(err, document.ErrInvalidState)
}

func TestOnlyManagerCancels(t *testing.T) {
	f := newFixture(t)
	id := f.post(f.newReceipt(getTime(1, 9), "1", "100"))

	_, err := posting.Cancel(t.Context(), f.Pool, f.Merchandiser, id, api.PostingRequest{})

	f.expectProblem(err, problem.ErrForbidden)
}

func TestAccountantPostsOnlyElectronicReceipts(t *testing.T) {
	f := newFixture(t)
	manual, electronic := f.newReceipt(getTime(1, 9), "1", "100"), f.newReceipt(getTime(1, 9), "1", "100")
	electronic.Source = new(api.DocumentSourceEdi)

	_, manualErr := posting.Post(t.Context(), f.Pool, f.Accountant, f.save(manual), api.PostingRequest{})
	_, electronicErr := posting.Post(t.Context(), f.Pool, f.Accountant, f.save(electronic), api.PostingRequest{})

	f.expectProblem(manualErr, problem.ErrForbidden)
	f.RequireNoError(electronicErr)
}

func TestPostDoesNotFindDocumentOfAnotherLocation(t *testing.T) {
	f := newFixture(t)
	id := f.save(f.newReceipt(getTime(1, 9), "1", "100"))

	_, err := posting.Post(t.Context(), f.Pool, testdb.CreateLocation(t, f.Pool, f.ID).Manager, id, api.PostingRequest{})

	f.expectProblem(err, problem.ErrNotFound)
}

func TestOneDeliveryMovesStockOnce(t *testing.T) {
	f := newFixture(t)
	newDelivery := func(supplierID *uuid.UUID, number string) api.DocumentInput {
		input := f.newReceipt(getTime(1, 9), "1", "100")
		input.SupplierID, input.Number = supplierID, number
		return input
	}
	supplierID := f.createSupplier("North Sea")
	firstID := f.post(newDelivery(supplierID, "№ А-58"))
	f.post(newDelivery(f.createSupplier("South Sea"), "А-58"))

	_, err := f.tryPost(f.save(newDelivery(supplierID, "A-58")), api.PostingRequest{})

	if actual := f.expectProblem(err, posting.ErrDuplicate)["document_id"]; actual != firstID {
		t.Errorf("document_id = %v, expected %v", actual, firstID)
	}
	f.expectStock(f.KitchenID, "2 worth 200")
}

func TestRepeatedLinesAreSummedForNegativeStock(t *testing.T) {
	f := newFixture(t)
	f.post(f.newReceipt(getTime(1, 9), "6", "100"))

	_, err := f.tryPost(f.save(f.newInput(api.DocumentTypeTransfer, getTime(2, 9), "4", "3.5")), api.PostingRequest{})

	f.expectDeficit(err, "1.5")
	f.expectStock(f.KitchenID, "6 worth 600")
}

func TestMerchandiserCannotConfirmNegativeStock(t *testing.T) {
	f := newFixture(t)
	id := f.save(f.newInput(api.DocumentTypeConsumption, getTime(2, 9), "1"))

	_, err := posting.Post(t.Context(), f.Pool, f.Merchandiser, id, api.PostingRequest{ConfirmNegativeStock: true})

	f.expectProblem(err, problem.ErrForbidden)
	f.expectStock(f.KitchenID, "0 worth 0")
}

func TestCancelAfterUseNeedsAuditedConfirmation(t *testing.T) {
	f := newFixture(t)
	receiptID := f.post(f.newReceipt(getTime(1, 9), "8", "100"))
	f.post(f.newInput(api.DocumentTypeConsumption, getTime(2, 9), "6"))

	_, refusal := f.tryCancel(receiptID, api.PostingRequest{})
	_, err := f.tryCancel(receiptID, api.PostingRequest{ConfirmNegativeStock: true})

	f.expectDeficit(refusal, "6")
	f.RequireNoError(err)
	f.expectStock(f.KitchenID, "-6 worth 0")
	history, err := audit.ListHistory(t.Context(), f.Pool, f.ID, receiptID)
	f.RequireNoError(err)
	var actions []string
	for _, entry := range history {
		actions = append(actions, entry.Action)
	}
	if expected := []string{"document.created", "document.posted", "document.negative_stock_confirmed", "document.cancelled"}; !slices.Equal(actions, expected) {
		t.Errorf("history = %v, expected %v", actions, expected)
	}
}

func TestLockDateRefusesPostAndCancel(t *testing.T) {
	f := newFixture(t)
	postedID := f.post(f.newReceipt(getTime(1, 9), "1", "100"))
	f.RequireNoError(ledger.SetLockDate(t.Context(), f.Pool, f.Accountant, new(getTime(1, 9))))

	_, postErr := f.tryPost(f.save(f.newReceipt(getTime(1, 23), "1", "100")), api.PostingRequest{})
	_, cancelErr := f.tryCancel(postedID, api.PostingRequest{})

	f.expectProblem(postErr, ledger.ErrPeriodLocked)
	if actual := f.expectProblem(cancelErr, ledger.ErrPeriodLocked)["lock_date"]; actual != "2026-03-01" {
		t.Errorf("lock_date = %v, expected 2026-03-01", actual)
	}
}
