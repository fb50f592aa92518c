package edi_test

import (
	"os"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/document"
	"zapas/internal/edi"
	"zapas/internal/posting"
	"zapas/internal/testassert"
)

func (f *fixture) loadReceipt(id *uuid.UUID) api.Document {
	f.T.Helper()
	if id == nil {
		f.T.Fatal("the document has no receipt")
	}
	receipt, err := document.Load(f.T.Context(), f.Pool, f.ID, *id)
	f.RequireNoError(err)
	return receipt
}

func (f *fixture) importFixture(name string) uuid.UUID {
	f.T.Helper()
	content, err := os.ReadFile("edixml/testdata/" + name)
	f.RequireNoError(err)
	return *f.importContent(content)[0].ID
}

func TestReceiptKeepsTheStatedAmountsAndTheOriginal(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	id := f.importFixture("transfer_503.xml")

	receipt := f.loadReceipt(f.createReceipts(id)[0].ReceiptID)

	testassert.ExpectEqual(t, "total and VAT", []string{receipt.Total.String(), receipt.Vat.String()}, []string{"720", "20.01"})
	testassert.ExpectEqual(t, "attachments", receipt.AttachmentIds, []uuid.UUID{f.getDocument(id).Summary.AttachmentID})
	testassert.ExpectEqual(t, "quantity of the service", receipt.Lines[1].Qty, decimal.NewFromInt(1))
}

func TestOnlyATransferInForceGivesAReceipt(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	invoice, revision := createTransfer("1"), createTransfer("2")
	invoice.Function, revision.RevisionNumber = "СЧФ", 1
	revokedID, revokedKey := f.receiveDocument(createTransfer("3"))
	f.box.Revoke(revokedKey)
	f.syncInbox()
	supersededID, revisionID := f.importDocument(createTransfer("2")), f.importDocument(revision)

	results := f.createReceipts(f.importDocument(invoice), f.importFixture("correction_501.xml"), f.importDocument(createWaybill("T-1", "")),
		revokedID, supersededID, revisionID, revisionID)

	noDelivery := edi.ErrNoDelivery.Code
	testassert.ExpectEqual(t, "problems", listProblemCodes(results), []string{noDelivery, noDelivery, noDelivery, edi.ErrRevoked.Code, edi.ErrSuperseded.Code, "", edi.ErrHasReceipt.Code})

}

func TestRevisionOfAReceivedDeliveryCanOnlyBeLinkedToItsReceipt(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	for _, number := range []string{"1", "б/н"} {
		receiptID := f.createReceipts(f.importDocument(createTransfer(number)))[0].ReceiptID
		revision := createTransfer(number)
		revision.RevisionNumber = 1
		revisionID := f.importDocument(revision)

		results := f.createReceipts(revisionID)
		f.RequireNoError(edi.LinkReceipt(t.Context(), f.Pool, f.Accountant, revisionID))

		testassert.ExpectEqual(t, "problems", listProblemCodes(results), []string{edi.ErrDuplicateReceipt.Code})
		testassert.ExpectEqual(t, "receipt", f.getDocument(revisionID).Summary.ReceiptID, receiptID)
	}
}

func TestDocumentFollowsItsDraftToTheFirstCopy(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	id := f.importDocument(createTransfer("1"))
	draft := f.loadReceipt(f.createReceipts(id)[0].ReceiptID)
	paperID := uuid.New()
	paperInput := api.DocumentInput{Type: draft.Type, Date: draft.Date, Number: draft.Number, SupplierID: draft.SupplierID}

	f.RequireNoError(pgx.BeginFunc(t.Context(), f.Pool, func(tx pgx.Tx) error {
		_, err := document.Save(t.Context(), tx, f.Manager, paperID, paperInput)
		f.RequireNoError(err)
		_, err = posting.LinkDuplicate(t.Context(), tx, f.Accountant, draft.ID, paperID, nil)
		return err
	}))

	testassert.ExpectEqual(t, "receipt", f.getDocument(id).Summary.ReceiptID, &paperID)
}

func TestConcurrentRequestsForTwoCopiesGiveOneReceipt(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	firstID, _ := f.receiveDocument(createTransfer("1"))
	secondID, _ := f.receiveDocument(createTransfer("1"))

	var requests sync.WaitGroup
	for _, id := range []uuid.UUID{firstID, secondID, firstID, secondID} {
		requests.Go(func() { f.createReceipts(id) })
	}
	requests.Wait()

	draftCount, _, err := document.CountDrafts(t.Context(), f.Pool, f.Manager)
	f.RequireNoError(err)
	testassert.ExpectEqual(t, "draft count", draftCount, 1)
}

func TestDeletingTheDraftAllowsANewReceipt(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	id := f.importDocument(createTransfer("1"))
	f.RequireNoError(document.Delete(t.Context(), f.Pool, f.Accountant, *f.createReceipts(id)[0].ReceiptID, nil))

	testassert.ExpectEqual(t, "problems", listProblemCodes(f.createReceipts(id)), []string{""})
}
