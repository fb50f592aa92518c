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
	"zapas/internal/testassert"
)

func (f *fixture) expectSignature(id uuid.UUID, expected api.EdiSignature, expectedError *string) {
	f.T.Helper()
	summary := f.getDocument(id).Summary
	testassert.ExpectEqual(f.T, "signature", summary.Signature, expected)
	testassert.ExpectEqual(f.T, "signature error", summary.SignatureError, expectedError)
	testassert.ExpectEqual(f.T, "pending action", summary.PendingAction, (*api.EdiAction)(nil))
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
		testassert.ExpectEqual(f.T, "title count", len(f.box.ListAnswers(key)), 1)
	}
	testassert.ExpectEqual(f.T, "signed count", len(f.listDocuments(edi.Filter{Signature: new(api.EdiSignatureSigned)})), len(keys))
	testassert.ExpectEqual(f.T, "operation id count", f.countOperationIDs(), len(keys))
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
	testassert.ExpectEqual(t, "title count", len(f.box.ListAnswers(key)), 1)
	testassert.ExpectEqual(t, "signature", sent.Summary.Signature, api.EdiSignatureAwaiting)
	testassert.ExpectEqual(t, "pending action", sent.Summary.PendingAction, new(api.EdiActionSign))
	testassert.ExpectEqual(t, "requester", sent.LastAnswer.EmployeeName, "Accountant")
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
	testassert.ExpectEqual(t, "patch and operation id counts", []int{len(f.box.ListOperationIDs()), f.countOperationIDs()}, []int{2, 1})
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
	testassert.ExpectEqual(t, "operation id count", f.countOperationIDs(), 2)
}

func TestExpiredCertificateSendsNothing(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	id, _ := f.receiveDocument(createTransfer("1"))
	f.useCertificate(signing.ExpiredCertificateID)

	f.signDocuments(id)

	f.expectSignature(id, api.EdiSignatureError, new("edi_certificate_expired"))
	testassert.ExpectEqual(t, "operation id count", f.countOperationIDs(), 0)
}

func TestOneRefusedRowStopsNoOther(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	invoice := createTransfer("1")
	invoice.Function = "СЧФ"
	invoiceID, _ := f.receiveDocument(invoice)
	waybillID, _ := f.receiveDocument(createWaybill("T-1", ""))

	codes := f.signDocuments(invoiceID, f.importDocument(createTransfer("2")), uuid.New(), waybillID)

	testassert.ExpectEqual(t, "problems", codes, []string{edi.ErrNoAnswerRequired.Code, edi.ErrImported.Code, "not_found", ""})
	f.expectSignature(waybillID, api.EdiSignatureSigned, nil)
}

func TestDocumentRejectedElsewhereIsNotSigned(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	id, key := f.receiveDocument(createTransfer("1"))
	f.box.SetStatus(key, diadoc.StatusRejected)

	f.signDocuments(id)

	f.expectSignature(id, api.EdiSignatureRejected, nil)
	testassert.ExpectEqual(t, "operation id count", f.countOperationIDs(), 0)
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
	testassert.ExpectEqual(t, "has discrepancies", f.getDocument(id).Summary.HasDiscrepancies, true)
}

func TestRejectionSendsTheReasonAsText(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	id, key := f.receiveDocument(createTransfer("1"))

	_, err := edi.RequestRejection(t.Context(), f.Pool, f.Accountant, []uuid.UUID{id}, "Цена <не та>")
	f.RequireNoError(err)
	f.RequireNoError(f.service.SendAnswers(t.Context(), f.ID))

	f.expectSignature(id, api.EdiSignatureRejected, nil)
	testassert.ExpectEqual(t, "reason is sent", bytes.Contains(f.box.ListAnswers(key)[0], []byte("Цена &lt;не та&gt;")), true)
}
