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

	f.expectEqual("document count", 1, len(f.listDocuments(edi.Filter{})))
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

	f.expectEqual("document count", documentCount, len(f.listDocuments(edi.Filter{})))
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

	f.expectEqual("statuses", []api.EdiImportResultStatus{"failed", "imported", "duplicate", "skipped"}, statuses)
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
	f.expectEqual("document count", 2, len(documents))
	f.expectEqual("signatures", []api.EdiSignature{"awaiting", "signed"}, []api.EdiSignature{documents[0].Signature, documents[1].Signature})
}

func TestDocumentFromTheOperatorTakesOverItsImportedCopy(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	importedID := f.importDocument(createTransfer("1"))

	receivedID, _ := f.receiveDocument(createTransfer("1"))

	f.expectEqual("id", importedID, receivedID)
	f.expectEqual("signature", api.EdiSignatureAwaiting, f.getDocument(importedID).Summary.Signature)
}

func TestUnreadableFileIsListedAndDoesNotStopTheFeed(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.box.Deliver(createTransfer("1").Encode()[:300])

	f.receiveDocument(createTransfer("2"))

	unreadable := f.listDocuments(edi.Filter{})[0]
	f.expectEqual("read error", &edixml.ErrTruncated.Code, unreadable.ReadError)
	f.expectEqual("answer refusal", &edi.ErrUnreadable.Code, unreadable.AnswerRefusal)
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
	f.expectEqual("sync error", new("edi_credentials_refused"), inbox.SyncError)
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

	f.expectEqual("all", []uuid.UUID{awaitingID, waybillID, markedID}, listIDs(edi.Filter{}))
	f.expectEqual("marked", []uuid.UUID{markedID}, listIDs(edi.Filter{HasMarked: new(true)}))
	f.expectEqual("waybills", []uuid.UUID{waybillID}, listIDs(edi.Filter{Kind: new(api.EdiKindTransportWaybill)}))
	f.expectEqual("awaiting", []uuid.UUID{awaitingID}, listIDs(edi.Filter{Signature: new(api.EdiSignatureAwaiting)}))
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
	f.expectEqual("unsigned count", 2, unsignedCount)
}

func TestExactReferenceLinksInEitherOrderOfArrival(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	firstTransferID, firstWaybillID := f.importDocument(createTransfer("А-1")), f.importDocument(createWaybill("T-1", "№ a-1"))
	secondWaybillID, secondTransferID := f.importDocument(createWaybill("T-2", "2")), f.importDocument(createTransfer("2"))

	f.expectEqual("link of the first transfer", &firstWaybillID, f.getDocument(firstTransferID).Summary.LinkedID)
	f.expectEqual("link of the second waybill", &secondTransferID, f.getDocument(secondWaybillID).Summary.LinkedID)
}

func TestReferenceDoesNotLinkAnotherSuppliersDocument(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	transfer := createTransfer("1")
	transfer.Supplier.TaxID = "7700000030"
	f.importDocument(transfer)

	waybill := f.getDocument(f.importDocument(createWaybill("T-1", "1")))

	f.expectEqual("links and suggestions", 0, len(waybill.Links)+len(waybill.SuggestedLinks))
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
	f.expectEqual("links and suggestions after Link", []int{1, 0}, countLinks())

	f.RequireNoError(edi.Unlink(t.Context(), f.Pool, f.Accountant, transferID, waybillID))
	f.expectEqual("links and suggestions after Unlink", []int{0, 1}, countLinks())
}
