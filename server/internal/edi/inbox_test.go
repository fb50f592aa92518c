package edi_test

import (
	"archive/zip"
	"bytes"
	"strconv"
	"sync"
	"testing"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"zapas/api"
	diadocsimulator "zapas/dev/simulator/diadoc"
	"zapas/internal/connector/diadoc"
	"zapas/internal/edi"
	"zapas/internal/edi/edixml"
	"zapas/internal/testassert"
)

func TestConcurrentImportsOfResavedCopiesGiveOneDocument(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	original := createTransfer("1").Encode()

	var imports sync.WaitGroup
	for _, content := range [][]byte{original, original, bytes.ReplaceAll(original, []byte("\n"), []byte("\r\n"))} {
		imports.Go(func() { f.importContent(content) })
	}
	imports.Wait()

	testassert.ExpectEqual(t, "document count", len(f.listDocuments(edi.Filter{})), 1)
}

func TestConcurrentSyncsStoreEachDocumentOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	const documentCount = 5
	for index := range documentCount {
		f.box.Deliver(createTransfer(strconv.Itoa(index + 1)).Encode())
	}

	var syncs errgroup.Group
	for range 3 {
		syncs.Go(func() error { return f.service.SyncInbox(t.Context(), f.ID) })
	}
	f.RequireNoError(syncs.Wait())

	testassert.ExpectEqual(t, "document count", len(f.listDocuments(edi.Filter{})), documentCount)
}

func TestImportGivesEachFileOfAnArchiveItsOwnResult(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	valid := createTransfer("1").Encode()
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	for index, content := range [][]byte{valid[:300], valid, valid, []byte("<notice/>")} {
		entry, err := writer.Create(strconv.Itoa(index) + ".xml")
		f.RequireNoError(err)
		_, err = entry.Write(content)
		f.RequireNoError(err)
	}
	f.RequireNoError(writer.Close())

	var statuses []api.EdiImportResultStatus
	for _, result := range f.importContent(archive.Bytes()) {
		statuses = append(statuses, result.Status)
	}

	testassert.ExpectEqual(t, "statuses", statuses, []api.EdiImportResultStatus{"failed", "imported", "duplicate", "skipped"})
}

func TestFeedIsReadAcrossPagesAndResumesAfterARestart(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	_, key := f.receiveDocument(createTransfer("1"))
	for range diadoc.EventPageSize {
		f.box.DeliverNotice()
	}
	f.box.SetStatus(key, diadoc.StatusSigned)
	f.box.Deliver(createTransfer("2").Encode())
	f.box.SetFaults(diadocsimulator.Faults{ThrottleEvery: 4})
	f.operator.ExpireAccessTokens()
	f.restartService()

	f.syncInbox()

	documents := f.listDocuments(edi.Filter{})
	testassert.ExpectEqual(t, "document count", len(documents), 2)
	testassert.ExpectEqual(t, "signatures", []api.EdiSignature{documents[0].Signature, documents[1].Signature}, []api.EdiSignature{"awaiting", "signed"})
}

func TestDocumentFromTheOperatorTakesOverItsImportedCopy(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	importedID := f.importDocument(createTransfer("1"))

	receivedID, _ := f.receiveDocument(createTransfer("1"))

	testassert.ExpectEqual(t, "id", receivedID, importedID)
	testassert.ExpectEqual(t, "signature", f.getDocument(importedID).Summary.Signature, api.EdiSignatureAwaiting)
}

func TestUnreadableFileIsListedAndDoesNotStopTheFeed(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.box.Deliver(createTransfer("1").Encode()[:300])

	f.receiveDocument(createTransfer("2"))

	unreadable := f.listDocuments(edi.Filter{})[0]
	testassert.ExpectEqual(t, "read error", unreadable.ReadError, &edixml.ErrTruncated.Code)
	testassert.ExpectEqual(t, "answer refusal", unreadable.AnswerRefusal, &edi.ErrUnreadable.Code)
}

func TestOversizedFileDoesNotStopTheFeed(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.box.Deliver(make([]byte, 33<<20))
	f.box.Deliver(createTransfer("2").Encode())

	f.syncInbox()

	testassert.ExpectEqual(t, "document count", len(f.listDocuments(edi.Filter{})), 1)
}

func TestUndecryptableSecretsAreShownInTheInbox(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	_, err := f.Pool.Exec(t.Context(), `UPDATE connections SET secrets = ''`)
	f.RequireNoError(err)

	f.syncInbox()

	inbox, err := edi.GetInbox(t.Context(), f.Pool, f.ID)
	f.RequireNoError(err)
	testassert.ExpectEqual(t, "sync error", inbox.SyncError, new("connection_undecryptable"))
}

func TestFeedFailureIsShownInTheInbox(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	account := f.box.DescribeConnection(f.operatorURL, "director")
	account.Secrets[edi.SecretClientSecret] = "wrong"
	f.RequireNoError(f.connections.Save(t.Context(), f.Manager, account))

	f.syncInbox()

	inbox, err := edi.GetInbox(t.Context(), f.Pool, f.ID)
	f.RequireNoError(err)
	testassert.ExpectEqual(t, "sync error", inbox.SyncError, new("edi_credentials_refused"))
}

func TestCheckConnectionSignsInToBothServices(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	for _, kind := range []api.ConnectionKind{api.ConnectionKindEdi, api.ConnectionKindMarking} {
		f.RequireNoError(f.service.CheckConnection(t.Context(), f.ID, kind))
	}
}

func TestListFiltersAndPages(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	markedID := f.importDocument(createTransfer("1", "02"+milkGTIN+"3712"))
	waybillID := f.importDocument(createWaybill("2", ""))
	awaitingID, _ := f.receiveDocument(createTransfer("3"))
	listIDs := func(filter edi.Filter) (ids []uuid.UUID) {
		for page := (api.EdiDocumentList{}); ids == nil || page.NextCursor != nil; {
			var err error
			page, err = edi.List(t.Context(), f.Pool, f.ID, filter, page.NextCursor, new(1))
			f.RequireNoError(err)
			ids = append(ids, page.Items[0].ID)
		}
		return ids
	}

	testassert.ExpectEqual(t, "all", listIDs(edi.Filter{}), []uuid.UUID{awaitingID, waybillID, markedID})
	testassert.ExpectEqual(t, "marked", listIDs(edi.Filter{HasMarked: new(true)}), []uuid.UUID{markedID})
	testassert.ExpectEqual(t, "waybills", listIDs(edi.Filter{Kind: new(api.EdiKindTransportWaybill)}), []uuid.UUID{waybillID})
	testassert.ExpectEqual(t, "awaiting", listIDs(edi.Filter{Signature: new(api.EdiSignatureAwaiting)}), []uuid.UUID{awaitingID})
}

func TestCountUnsignedLeavesOutSignedRevokedAndImportedDocuments(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	_, keys := f.receiveDocuments(4)
	f.box.SetStatus(keys[0], diadoc.StatusSigned)
	f.box.SetStatus(keys[1], diadoc.StatusInvalidSignature)
	f.box.Revoke(keys[2])
	f.syncInbox()
	f.importDocument(createTransfer("imported"))

	unsignedCount, err := edi.CountUnsigned(t.Context(), f.Pool, f.Accountant, nil)

	f.RequireNoError(err)
	testassert.ExpectEqual(t, "unsigned count", unsignedCount, 2)
}

func TestExactReferenceLinksInEitherOrderOfArrival(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	firstTransferID, firstWaybillID := f.importDocument(createTransfer("А-1")), f.importDocument(createWaybill("T-1", "№ a-1"))
	secondWaybillID, secondTransferID := f.importDocument(createWaybill("T-2", "2")), f.importDocument(createTransfer("2"))

	testassert.ExpectEqual(t, "link of the first transfer", f.getDocument(firstTransferID).Summary.LinkedID, &firstWaybillID)
	testassert.ExpectEqual(t, "link of the second waybill", f.getDocument(secondWaybillID).Summary.LinkedID, &secondTransferID)
}

func TestReferenceDoesNotLinkAnotherSuppliersDocument(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	transfer := createTransfer("1")
	transfer.Supplier.TaxID = "7700000030"
	f.importDocument(transfer)

	waybill := f.getDocument(f.importDocument(createWaybill("T-1", "1")))

	testassert.ExpectEqual(t, "links and suggestions", len(waybill.Links)+len(waybill.SuggestedLinks), 0)
}

func TestSuggestedWaybillCanBeLinkedAndUnlinked(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	transferID, waybillID := f.importDocument(createTransfer("1")), f.importDocument(createWaybill("T-1", ""))
	countLinks := func() []int {
		transfer := f.getDocument(transferID)
		return []int{len(transfer.Links), len(transfer.SuggestedLinks)}
	}

	f.RequireNoError(edi.Link(t.Context(), f.Pool, f.Accountant, waybillID, transferID))
	testassert.ExpectEqual(t, "links and suggestions after Link", countLinks(), []int{1, 0})

	f.RequireNoError(edi.Unlink(t.Context(), f.Pool, f.Accountant, transferID, waybillID))
	testassert.ExpectEqual(t, "links and suggestions after Unlink", countLinks(), []int{0, 1})
}
