package edi_test

import (
	"bytes"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	diadocsimulator "zapas/dev/simulator/diadoc"
	"zapas/dev/simulator/signing"
	"zapas/internal/connector/diadoc"
	"zapas/internal/document"
	"zapas/internal/edi"
)

func (f *fixture) expectSignature(id uuid.UUID, expected api.EdiSignature, expectedError *string) {
	f.T.Helper()
	summary := f.getDocument(id).Summary
	f.expectEqual("signature", expected, summary.Signature)
	f.expectEqual("signature error", expectedError, summary.SignatureError)
	f.expectEqual("pending action", (*api.EdiAction)(nil), summary.PendingAction)
}

func (f *fixture) countOperationIDs() int {
	return len(slices.Compact(slices.Sorted(slices.Values(f.box.ListOperationIDs()))))
}

func (f *fixture) receiveDocuments(documentCount int) (ids []uuid.UUID, keys []diadoc.DocumentKey) {
	for index := range documentCount {
		id, key := f.receiveDocument(createTransfer(strconv.Itoa(index)))
		ids, keys = append(ids, id), append(keys, key)
	}
	return ids, keys
}

func (f *fixture) expectEachSignedOnce(keys []diadoc.DocumentKey) {
	f.T.Helper()
	for _, key := range keys {
		f.expectEqual("title count", 1, len(f.box.ListAnswers(key)))
	}
	f.expectEqual("signed count", len(keys), len(f.listDocuments(edi.Filter{Signature: new(api.EdiSignatureSigned)})))
	f.expectEqual("operation id count", len(keys), f.countOperationIDs())
}

func TestSigningWithLostResponsesSignsEachDocumentOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	ids, keys := f.receiveDocuments(8)
	f.box.SetFaults(diadocsimulator.Faults{LoseResponseEvery: 2})

	f.signDocuments(ids...)

	f.expectEachSignedOnce(keys)
}

func BenchmarkSign100DocumentsWithLostResponses(b *testing.B) {
	for b.Loop() {
		b.StopTimer()
		f := createFixture(b)
		ids, keys := f.receiveDocuments(100)
		f.box.SetFaults(diadocsimulator.Faults{LoseResponseEvery: 3})
		b.StartTimer()

		f.signDocuments(ids...)

		f.expectEachSignedOnce(keys)
		b.ReportMetric(float64(len(f.box.ListOperationIDs())), "patches")
	}
}

func TestDocumentIsNotSignedUntilTheOperatorConfirms(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	id, key := f.receiveDocument(createTransfer("1"))
	f.box.SetFaults(diadocsimulator.Faults{VerificationDelay: time.Hour})
	_, err := edi.RequestSigning(t.Context(), f.Pool, f.Accountant, []uuid.UUID{id, id})
	f.RequireNoError(err)
	// An old request is polled rarely, so SendAnswers returns without a verdict.
	_, err = f.Pool.Exec(t.Context(), `UPDATE edi_answers SET requested_at = now() - interval '1 minute'`)
	f.RequireNoError(err)

	f.RequireNoError(f.service.SendAnswers(t.Context(), f.ID))

	sent := f.getDocument(id)
	f.expectEqual("title count", 1, len(f.box.ListAnswers(key)))
	f.expectEqual("signature", api.EdiSignatureAwaiting, sent.Summary.Signature)
	f.expectEqual("pending action", new(api.EdiActionSign), sent.Summary.PendingAction)
	f.expectEqual("requester", "Accountant", sent.LastAnswer.EmployeeName)
}

func TestRetryAfterAnOutageReusesTheOperationID(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	id, _ := f.receiveDocument(createTransfer("1"))
	f.box.SetFaults(diadocsimulator.Faults{IsPatchUnavailable: true})
	f.signDocuments(id)
	f.expectSignature(id, api.EdiSignatureError, new("edi_service_unavailable"))
	f.box.SetFaults(diadocsimulator.Faults{})

	f.signDocuments(id)

	f.expectSignature(id, api.EdiSignatureSigned, nil)
	f.expectEqual("patch and operation id counts", []int{2, 1}, []int{len(f.box.ListOperationIDs()), f.countOperationIDs()})
}

func TestLateSignatureErrorIsRetriedWithANewOperationID(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	id, _ := f.receiveDocument(createTransfer("1"))
	f.box.SetFaults(diadocsimulator.Faults{VerificationDelay: 50 * time.Millisecond})
	f.useCertificate(signing.UntrustedCertificateID)
	f.signDocuments(id)
	f.expectSignature(id, api.EdiSignatureError, new("edi_signature_invalid"))
	f.useCertificate("director")

	f.signDocuments(id)

	f.expectSignature(id, api.EdiSignatureSigned, nil)
	f.expectEqual("operation id count", 2, f.countOperationIDs())
}

func TestExpiredCertificateSendsNothing(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	id, _ := f.receiveDocument(createTransfer("1"))
	f.useCertificate(signing.ExpiredCertificateID)

	f.signDocuments(id)

	f.expectSignature(id, api.EdiSignatureError, new("edi_certificate_expired"))
	f.expectEqual("operation id count", 0, f.countOperationIDs())
}

func TestOneRefusedRowStopsNoOther(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	invoice := createTransfer("1")
	invoice.Function = "СЧФ"
	invoiceID, _ := f.receiveDocument(invoice)
	waybillID, _ := f.receiveDocument(createWaybill("T-1", ""))

	codes := f.signDocuments(invoiceID, f.importDocument(createTransfer("2")), uuid.New(), waybillID)

	f.expectEqual("problems", []string{edi.ErrNoAnswerRequired.Code, edi.ErrImported.Code, "not_found", ""}, codes)
	f.expectSignature(waybillID, api.EdiSignatureSigned, nil)
}

func TestDocumentRejectedElsewhereIsNotSigned(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	id, key := f.receiveDocument(createTransfer("1"))
	f.box.SetStatus(key, diadoc.StatusRejected)

	f.signDocuments(id)

	f.expectSignature(id, api.EdiSignatureRejected, nil)
	f.expectEqual("operation id count", 0, f.countOperationIDs())
}

func TestShortDeliverySignsWithDiscrepancies(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	id, _ := f.receiveDocument(createTransfer("1"))
	receipt := f.loadReceipt(f.createReceipts(id)[0].ReceiptID)
	input := document.ToInput(receipt)
	input.Lines[0].AcceptedQty, input.Lines[0].ShortageReason = new(decimal.NewFromInt(8)), "Leaked"
	_, err := document.Save(t.Context(), f.Pool, f.Merchandiser, receipt.ID, input)
	f.RequireNoError(err)

	f.signDocuments(id)

	f.expectSignature(id, api.EdiSignatureSigned, nil)
	f.expectEqual("has discrepancies", true, f.getDocument(id).Summary.HasDiscrepancies)
}

func TestRejectionSendsTheReasonAsText(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	id, key := f.receiveDocument(createTransfer("1"))

	_, err := edi.RequestRejection(t.Context(), f.Pool, f.Accountant, []uuid.UUID{id}, "Цена <не та>")
	f.RequireNoError(err)
	f.RequireNoError(f.service.SendAnswers(t.Context(), f.ID))

	f.expectSignature(id, api.EdiSignatureRejected, nil)
	f.expectEqual("reason is sent", true, bytes.Contains(f.box.ListAnswers(key)[0], []byte("Цена &lt;не та&gt;")))
}
