package edi_test

import (
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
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
	"zapas/internal/testdb"
	"zapas/internal/teststorage"
)

const milkGTIN = "04600000000015"

// fixture is a facility that is connected to both simulators.
type fixture struct {
	testdb.Facility
	t           testing.TB
	pool        *pgxpool.Pool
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
	f := &fixture{t: t, pool: testdb.Create(t), operator: diadocsimulator.New(), marking: markingsimulator.New()}
	f.Facility, f.box = testdb.CreateFacility(t, f.pool), f.operator.OpenBox("box")
	f.attachments = attachment.NewService(f.pool, teststorage.Create(t))
	operatorServer, markingServer := httptest.NewServer(f.operator), httptest.NewServer(f.marking)
	t.Cleanup(operatorServer.Close)
	t.Cleanup(markingServer.Close)

	var err error
	f.connections, err = connection.NewService(f.pool, "test key", connection.Allowlist{operatorServer.URL, markingServer.URL})
	f.requireNoError(err)
	f.operatorURL = operatorServer.URL
	f.useCertificate("director")
	f.requireNoError(f.connections.Save(t.Context(), f.Manager, connection.Connection{
		Kind: api.ConnectionKindMarking, URL: markingServer.URL, Settings: map[string]string{edi.SettingCertificateID: "director"},
	}))
	f.restartService()
	return f
}

func (f *fixture) restartService() {
	f.service = edi.NewService(f.pool, f.attachments, f.connections, signing.Signer{})
}

func (f *fixture) useCertificate(certificateID string) {
	f.requireNoError(f.connections.Save(f.t.Context(), f.Manager, f.box.DescribeConnection(f.operatorURL, certificateID)))
}

func (f *fixture) requireNoError(err error) {
	f.t.Helper()
	if err != nil {
		f.t.Fatal(err)
	}
}

func (f *fixture) expectEqual(name string, expected, actual any) {
	f.t.Helper()
	if difference := cmp.Diff(expected, actual); difference != "" {
		f.t.Errorf("%s differs (-expected +actual):\n%s", name, difference)
	}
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
	f.t.Helper()
	results, err := edi.Import(f.t.Context(), f.pool, f.attachments, f.Merchandiser, edixml.File{Name: "file", Content: content})
	f.requireNoError(err)
	return results.Items
}

func (f *fixture) importDocument(document supplierxml.Document) uuid.UUID {
	f.t.Helper()
	return *f.importContent(document.Encode())[0].ID
}

func (f *fixture) syncInbox() {
	f.t.Helper()
	f.requireNoError(f.service.SyncInbox(f.t.Context(), f.ID))
}

// receiveDocument passes document through the operator.
func (f *fixture) receiveDocument(document supplierxml.Document) (id uuid.UUID, key diadoc.DocumentKey) {
	f.t.Helper()
	key = f.box.Deliver(document.Encode())
	f.syncInbox()
	f.requireNoError(f.pool.QueryRow(f.t.Context(), `SELECT id FROM edi_documents WHERE message_id = $1`, key.MessageID).Scan(&id))
	return id, key
}

func (f *fixture) getDocument(id uuid.UUID) api.EdiDocument {
	f.t.Helper()
	document, err := edi.Get(f.t.Context(), f.pool, f.ID, id)
	f.requireNoError(err)
	return document
}

func (f *fixture) listDocuments(filter edi.Filter) []api.EdiDocumentSummary {
	f.t.Helper()
	page, err := edi.List(f.t.Context(), f.pool, f.ID, filter, nil, new(2000))
	f.requireNoError(err)
	return page.Items
}

// signDocuments returns the problem code of each request, or "" for an accepted one.
func (f *fixture) signDocuments(ids ...uuid.UUID) []string {
	f.t.Helper()
	results, err := edi.RequestSigning(f.t.Context(), f.pool, f.Accountant, ids)
	f.requireNoError(err)
	f.requireNoError(f.service.SendAnswers(f.t.Context(), f.ID))
	return listProblemCodes(results.Items)
}

func (f *fixture) createReceipts(ids ...uuid.UUID) []api.EdiActionResult {
	f.t.Helper()
	results, err := edi.CreateReceipts(f.t.Context(), f.pool, f.Accountant, ids)
	f.requireNoError(err)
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
