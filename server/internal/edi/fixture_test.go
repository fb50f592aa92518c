package edi_test

import (
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	diadocsimulator "zapas/dev/simulator/diadoc"
	"zapas/dev/simulator/signing"
	"zapas/dev/simulator/supplierxml"
	markingsimulator "zapas/dev/simulator/trueapi"
	"zapas/internal/attachment"
	"zapas/internal/connection"
	"zapas/internal/connector/diadoc"
	"zapas/internal/edi"
	"zapas/internal/edi/edixml"
	"zapas/internal/testrecords"
	"zapas/internal/teststorage"
)

const milkGTIN = "04600000000015"

// fixture is a facility that is connected to both simulators.
type fixture struct {
	*testrecords.Fixture
	attachments *attachment.Service
	connections *connection.Service
	service     *edi.Service
	operator    *diadocsimulator.Simulator
	operatorURL string
	box         *diadocsimulator.Box
	marking     *markingsimulator.Simulator
}

func createFixture(t testing.TB) *fixture {
	t.Helper()
	f := &fixture{Fixture: testrecords.Create(t), operator: diadocsimulator.New(), marking: markingsimulator.New()}
	f.box = f.operator.OpenBox("box")
	f.attachments = attachment.NewService(f.Pool, teststorage.Create(t))
	operatorServer, markingServer := httptest.NewServer(f.operator), httptest.NewServer(f.marking)
	t.Cleanup(operatorServer.Close)
	t.Cleanup(markingServer.Close)

	var err error
	f.connections, err = connection.NewService(f.Pool, "test key", connection.Allowlist{operatorServer.URL, markingServer.URL})
	f.RequireNoError(err)
	f.operatorURL = operatorServer.URL
	f.useCertificate("director")
	f.RequireNoError(f.connections.Save(t.Context(), f.Manager, connection.Connection{
		Kind: api.ConnectionKindMarking, URL: markingServer.URL, Settings: map[string]string{edi.SettingCertificateID: "director"},
	}))
	f.restartService()
	return f
}

func (f *fixture) restartService() {
	f.service = edi.NewService(f.Pool, f.attachments, f.connections, signing.Signer{})
}

func (f *fixture) useCertificate(certificateID string) {
	f.RequireNoError(f.connections.Save(f.T.Context(), f.Manager, f.box.DescribeConnection(f.operatorURL, certificateID)))
}

func createTransfer(number string, markCodes ...string) supplierxml.Document {
	return supplierxml.Document{
		Number:   number,
		Date:     time.Date(2027, 1, 5, 0, 0, 0, 0, time.UTC),
		Supplier: supplierxml.Party{Name: "ООО «Ферма»", TaxID: "7700000016"},
		Buyer:    supplierxml.Party{Name: "ООО «Кафе»", TaxID: "7700000023"},
		Lines: []supplierxml.Line{{
			Name: "Молоко отборное", UnitName: "л", Qty: decimal.NewFromInt(10), Amount: decimal.NewFromInt(1220), VATRate: 22, MarkCodes: markCodes,
		}},
	}
}

func createWaybill(number, transferNumber string) supplierxml.Document {
	waybill := createTransfer(number)
	waybill.IsWaybill, waybill.TransferNumber = true, transferNumber
	return waybill
}

func (f *fixture) importContent(content []byte) []api.EdiImportResult {
	f.T.Helper()
	results, err := edi.Import(f.T.Context(), f.Pool, f.attachments, f.Merchandiser, edixml.File{Name: "file", Content: content})
	f.RequireNoError(err)
	return results.Items
}

func (f *fixture) importDocument(document supplierxml.Document) uuid.UUID {
	f.T.Helper()
	return *f.importContent(document.Encode())[0].ID
}

func (f *fixture) syncInbox() {
	f.T.Helper()
	f.RequireNoError(f.service.SyncInbox(f.T.Context(), f.ID))
}

// receiveDocument passes document through the operator.
func (f *fixture) receiveDocument(document supplierxml.Document) (id uuid.UUID, key diadoc.DocumentKey) {
	f.T.Helper()
	key = f.box.Deliver(document.Encode())
	f.syncInbox()
	f.RequireNoError(f.Pool.QueryRow(f.T.Context(), `SELECT id FROM edi_documents WHERE message_id = $1`, key.MessageID).Scan(&id))
	return id, key
}

func (f *fixture) getDocument(id uuid.UUID) api.EdiDocument {
	f.T.Helper()
	document, err := edi.Get(f.T.Context(), f.Pool, f.ID, id)
	f.RequireNoError(err)
	return document
}

func (f *fixture) listDocuments(filter edi.Filter) []api.EdiDocumentSummary {
	f.T.Helper()
	page, err := edi.List(f.T.Context(), f.Pool, f.ID, filter, nil, new(2000))
	f.RequireNoError(err)
	return page.Items
}

// signDocuments returns the problem code of each request, or "" for an accepted one.
func (f *fixture) signDocuments(ids ...uuid.UUID) []string {
	f.T.Helper()
	results, err := edi.RequestSigning(f.T.Context(), f.Pool, f.Accountant, ids)
	f.RequireNoError(err)
	f.RequireNoError(f.service.SendAnswers(f.T.Context(), f.ID))
	return listProblemCodes(results.Items)
}

func (f *fixture) createReceipts(ids ...uuid.UUID) []api.EdiActionResult {
	f.T.Helper()
	results, err := edi.CreateReceipts(f.T.Context(), f.Pool, f.Accountant, ids)
	f.RequireNoError(err)
	return results.Items
}

func listProblemCodes(results []api.EdiActionResult) []string {
	codes := make([]string, len(results))
	for index, result := range results {
		if result.Problem != nil {
			codes[index] = result.Problem.Code
		}
	}
	return codes
}
