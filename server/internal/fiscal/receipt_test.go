package fiscal_test

import (
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"

	"zapas/api"
	taxsimulator "zapas/dev/simulator/taxservice"
	"zapas/internal/document"
	"zapas/internal/fiscal"
	"zapas/internal/problem"
	"zapas/internal/testassert"
)

func TestFetchedReceiptBecomesCashPurchase(t *testing.T) {
	f := createFixture(t)
	tomatoes := f.CreateItem("Томаты", api.UnitKg)
	receipt := f.addAndFetchReceipt(buildPayload(validSign))

	purchase := f.confirmReceipt(receipt.ID)

	if purchase.Type != api.DocumentTypeCashPurchase || purchase.Total.String() != "1250.5" || purchase.SupplierID == nil ||
		!purchase.OccurredAt.Equal(receipt.IssuedAt) || purchase.Lines[0].ItemID == nil || *purchase.Lines[0].ItemID != tomatoes.ID {
		t.Errorf("purchase = %+v, expected 1250.5 from the seller at the receipt's time, with tomatoes mapped", purchase)
	}
}

func TestPersonalLineLeavesTotalMatched(t *testing.T) {
	f := createFixture(t)

	purchase := f.confirmReceipt(f.addAndFetchReceipt(buildPayload(validSign)).ID, 1)

	if purchase.LineCount != 2 || purchase.Total.String() != "890.5" || purchase.HasTotalMismatch {
		t.Errorf("purchase = %+v, expected 2 lines for 890.5 without a mismatch", purchase)
	}
}

func TestRepeatedConfirmationKeepsDocument(t *testing.T) {
	f := createFixture(t)
	receipt := f.addAndFetchReceipt(buildPayload(validSign))

	if first, second := f.confirmReceipt(receipt.ID), f.confirmReceipt(receipt.ID); first.ID != second.ID {
		t.Errorf("second document = %s, expected %s", second.ID, first.ID)
	}
}

func TestDeletedDraftReturnsReceiptToList(t *testing.T) {
	f := createFixture(t)
	purchase := f.confirmReceipt(f.addAndFetchReceipt(buildPayload(validSign)).ID)

	f.RequireNoError(document.Delete(t.Context(), f.Pool, f.Merchandiser, purchase.ID, nil))

	if receipt := f.listReceipts()[0]; !receipt.CanConfirm {
		t.Errorf("receipt = %+v, expected can_confirm", receipt)
	}
}

func TestAnotherSpellingIsDuplicateOfConfirmedReceipt(t *testing.T) {
	f := createFixture(t)
	purchase := f.confirmReceipt(f.addAndFetchReceipt(buildPayload(validSign)).ID)

	duplicate := f.addAndFetchReceipt(strings.Replace(buildPayload(validSign), "i=", "fd=00", 1))

	f.expectStatus(duplicate, api.CashReceiptStatusDuplicate, "")
	if actual := duplicate.OriginalDocumentID; actual == nil || *actual != purchase.ID {
		t.Errorf("original_document_id = %v, expected %s", actual, purchase.ID)
	}
	if code := getCode(f.tryConfirmReceipt(duplicate.ID).Error); code != fiscal.ErrDuplicate.Code {
		t.Errorf("confirmation error = %q, expected %s", code, fiscal.ErrDuplicate.Code)
	}
}

func TestConcurrentScansGiveOneOriginal(t *testing.T) {
	f := createFixture(t)
	var scans sync.WaitGroup
	for range 4 {
		scans.Go(func() { f.ExpectError(f.addReceipt(uuid.New(), buildPayload(validSign)), nil) })
	}
	scans.Wait()

	f.fetchReceipts()

	if receiptCount, requestCount := len(f.listReceipts()), f.simulator.CountSubmissions(); receiptCount != 4 || requestCount != 1 {
		t.Errorf("%d receipts and %d requests, expected 4 and 1", receiptCount, requestCount)
	}
}

func TestReplayDoesNotRestoreRemovedReceipt(t *testing.T) {
	f := createFixture(t)
	id := f.addAndFetchReceipt(buildPayload(validSign)).ID
	f.RequireNoError(fiscal.Remove(t.Context(), f.Pool, f.Merchandiser, id))

	f.RequireNoError(f.addReceipt(id, buildPayload(validSign)))

	if receipts := f.listReceipts(); len(receipts) != 0 {
		t.Errorf("receipts = %+v, expected none", receipts)
	}
}

func TestRefundIsNotImported(t *testing.T) {
	f := createFixture(t)

	refund := f.addAndFetchReceipt(buildPayload(validSign) + "&n=2")

	f.expectStatus(refund, api.CashReceiptStatusFailed, fiscal.ErrNotPurchase.Code)
	if code := getCode(f.tryConfirmReceipt(refund.ID).Error); code != fiscal.ErrNotPurchase.Code {
		t.Errorf("confirmation error = %q, expected %s", code, fiscal.ErrNotPurchase.Code)
	}
}

func TestReceiptWithoutConnectionKeepsDateAndSum(t *testing.T) {
	f := createUnconnectedFixture(t)
	receipt := f.addAndFetchReceipt(canonicalPayload)

	purchase := f.confirmReceipt(receipt.ID)

	f.expectStatus(receipt, api.CashReceiptStatusFound, fiscal.ErrNotConnected.Code)
	if purchase.Date.String() != "2026-03-02" || purchase.PrintedTotal.String() != "1250.5" || purchase.LineCount != 0 {
		t.Errorf("purchase = %+v, expected 2026-03-02 and 1250.5 without lines", purchase)
	}
}

func TestRetryFetchesOnceConnected(t *testing.T) {
	f := createUnconnectedFixture(t)
	receipt := f.addAndFetchReceipt(buildPayload(validSign))
	f.saveConnection()

	f.RequireNoError(fiscal.Retry(t.Context(), f.Pool, f.Merchandiser, receipt.ID))

	f.expectStatus(f.fetchReceipts(), api.CashReceiptStatusFetched, "")
}

func TestUndecryptableSecretsEndTheFetchWithTheirCause(t *testing.T) {
	f := createFixture(t)
	_, err := f.Pool.Exec(t.Context(), `UPDATE connections SET secrets = ''`)
	f.RequireNoError(err)

	receipt := f.addAndFetchReceipt(buildPayload(validSign))

	f.expectStatus(receipt, api.CashReceiptStatusFound, "connection_undecryptable")
}

func TestPostedPurchaseLeavesTheList(t *testing.T) {
	f := createFixture(t)
	f.confirmReceipt(f.addAndFetchReceipt(buildPayload(validSign)).ID)
	testassert.ExpectEqual(t, "receipt count with a draft", len(f.listReceipts()), 1)

	_, err := f.Pool.Exec(t.Context(), `UPDATE documents SET state = 'posted'`)

	f.RequireNoError(err)
	testassert.ExpectEqual(t, "receipt count", len(f.listReceipts()), 0)
}

func TestInvalidSignIsNeverRequestedAgain(t *testing.T) {
	f := createFixture(t)
	receipt := f.addAndFetchReceipt(buildPayload(406))

	f.ExpectError(fiscal.Retry(t.Context(), f.Pool, f.Merchandiser, receipt.ID), fiscal.ErrNotRetryable)
	f.RequireNoError(fiscal.Remove(t.Context(), f.Pool, f.Merchandiser, receipt.ID))
	rescanned := f.addAndFetchReceipt(buildPayload(406))

	f.expectStatus(rescanned, api.CashReceiptStatusFailed, "cash_receipt_sign_invalid")
	if actual := f.simulator.CountSubmissions(); actual != 1 {
		t.Errorf("requests = %d, expected 1", actual)
	}
}

func TestCorrectedSumReplacesFailedReceipt(t *testing.T) {
	f := createFixture(t)
	f.simulator.FindAnswer = func(taxsimulator.TicketInfo) taxsimulator.Answer { return taxsimulator.Answer{Code: 453} }
	f.addAndFetchReceipt(strings.Replace(buildPayload(validSign), "1250", "1205", 1))
	f.simulator.FindAnswer = taxsimulator.GenerateAnswer

	f.expectStatus(f.addAndFetchReceipt(buildPayload(validSign)), api.CashReceiptStatusFetched, "")
}

func TestTransientFailureIsRetriedFiveTimes(t *testing.T) {
	f := createFixture(t)
	receipt := f.addAndFetchReceipt(buildPayload(404))
	f.expectStatus(receipt, api.CashReceiptStatusFound, "cash_receipt_not_stored")

	for receipt.IsFetching {
		_, err := f.Pool.Exec(t.Context(), `UPDATE cash_receipts SET fetch_at = now()`)
		f.RequireNoError(err)
		receipt = f.fetchReceipts()
	}

	f.expectStatus(receipt, api.CashReceiptStatusFailed, "cash_receipt_not_stored")
	if actual := f.simulator.CountSubmissions(); actual != 6 {
		t.Errorf("requests = %d, expected 6", actual)
	}
}

func TestOldReceiptThatIsNotStoredFailsAtOnce(t *testing.T) {
	f := createFixture(t)

	receipt := f.addAndFetchReceipt("t=20200302T0930&s=1&fn=9999078900001234&i=1&fp=404")

	f.expectStatus(receipt, api.CashReceiptStatusFailed, "cash_receipt_expired")
}

func TestCheckConnectionReportsRefusedToken(t *testing.T) {
	f := createFixture(t)
	f.RequireNoError(fiscal.CheckConnection(t.Context(), f.fetcher.Connections, f.ID))
	f.account.Secrets[fiscal.SecretMasterToken] = "wrong"
	f.saveConnection()

	err := fiscal.CheckConnection(t.Context(), f.fetcher.Connections, f.ID)

	if code := problem.GetCode(err); code != "tax_service_credentials_refused" || f.simulator.CountSubmissions() != 0 {
		t.Errorf("code = %q after %d requests, expected tax_service_credentials_refused after 0", code, f.simulator.CountSubmissions())
	}
}
