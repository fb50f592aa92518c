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

	f.expectEqual("total and VAT", []string{"720", "20.01"}, []string{receipt.Total.String(), receipt.Vat.String()})
	f.expectEqual("attachments", []uuid.UUID{f.getDocument(id).Summary.AttachmentID}, receipt.AttachmentIds)
	f.expectEqual("quantity of the service", decimal.NewFromInt(1), receipt.Lines[1].Qty)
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
	f.expectEqual("problems", []string{noDelivery, noDelivery, noDelivery, edi.ErrRevoked.Code, edi.ErrSuperseded.Code, "", edi.ErrHasReceipt.Code},
		listProblemCodes(results))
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

		f.expectEqual("problems", []string{edi.ErrDuplicateReceipt.Code}, listProblemCodes(results))
		f.expectEqual("receipt", receiptID, f.getDocument(revisionID).Summary.ReceiptID)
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

	f.expectEqual("receipt", &paperID, f.getDocument(id).Summary.ReceiptID)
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
	f.expectEqual("draft count", 1, draftCount)
}

func TestDeletingTheDraftAllowsANewReceipt(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	id := f.importDocument(createTransfer("1"))
	f.RequireNoError(document.Delete(t.Context(), f.Pool, f.Accountant, *f.createReceipts(id)[0].ReceiptID, nil))

	f.expectEqual("problems", []string{""}, listProblemCodes(f.createReceipts(id)))
}
