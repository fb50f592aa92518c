package httpapi_test

import (
	"bytes"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/dev/simulator/supplierxml"
	"zapas/dev/simulator/trueapi"
	"zapas/internal/connection"
	"zapas/internal/edi"
	"zapas/internal/testassert"
)

func createEdiFile(isWaybill bool) []byte {
	return supplierxml.Document{
		IsWaybill: isWaybill, Number: "4480", Date: time.Now(), Supplier: supplierxml.Party{Name: "Farm", TaxID: "7700000016"},
		Lines: []supplierxml.Line{{
			Name: "Milk", UnitName: "шт", Qty: decimal.NewFromInt(1), Amount: decimal.NewFromInt(110), VATRate: 10,
			MarkCodes: supplierxml.CreateUnitCodes("04600000000015", "5", 1),
		}},
	}.Encode()
}

func importEdiFile(s *testServer, content []byte) string {
	results := decodeResponse[api.EdiImportResultList](s.signIn(s.facility.Manager).send("POST", "/edi-inbox/import", content))
	return results.Items[0].ID.String()
}

func init() {
	createDocumentCase := func(suffix string, body any) accessCase {
		return func(s *testServer) accessRequest {
			return accessRequest{path: "/edi-documents/" + importEdiFile(s, createEdiFile(false)) + suffix, body: body}
		}
	}
	buildLinkRequest := func(s *testServer) accessRequest {
		return accessRequest{path: "/edi-documents/" + importEdiFile(s, createEdiFile(false)) + "/links/" + importEdiFile(s, createEdiFile(true))}
	}
	// A bulk action answers 200 to anyone, and only the owner's result says more than not_found.
	createBulkCase := func(path, ownerText string) accessCase {
		return func(s *testServer) accessRequest {
			body := object{"ids": []string{importEdiFile(s, createEdiFile(false))}, "reason": "Wrong price"}
			return accessRequest{path: path, body: body, privateText: ownerText}
		}
	}
	registerAccessCases(map[string]accessCase{
		"getEdiInbox":  func(*testServer) accessRequest { return accessRequest{path: "/edi-inbox", isCallerScoped: true} },
		"syncEdiInbox": func(*testServer) accessRequest { return accessRequest{path: "/edi-inbox/sync", isCallerScoped: true} },
		"importEdiFile": func(s *testServer) accessRequest {
			return accessRequest{path: "/edi-inbox/import", body: createEdiFile(false), privateText: importEdiFile(s, createEdiFile(false))}
		},
		"listEdiDocuments": func(s *testServer) accessRequest {
			return accessRequest{path: "/edi-documents", privateText: importEdiFile(s, createEdiFile(false))}
		},
		"signEdiDocuments":   createBulkCase("/edi-inbox/sign", edi.ErrImported.Code),
		"rejectEdiDocuments": createBulkCase("/edi-inbox/reject", edi.ErrImported.Code),
		"createEdiReceipts":  createBulkCase("/edi-inbox/receipts", "receipt_id"),
		"getEdiDocument":     createDocumentCase("", nil),
		"listMarkCodes":      createDocumentCase("/mark-codes", nil),
		"matchMarkCode":      createDocumentCase("/mark-codes/match", object{"code": "1"}),
		"linkEdiDocuments":   buildLinkRequest,
		"unlinkEdiDocuments": buildLinkRequest,
		"checkMarkCodes": func(s *testServer) accessRequest {
			marking := connection.Connection{Kind: api.ConnectionKindMarking, URL: s.serveSimulator(trueapi.New())}
			testassert.RequireNoError(s.t, s.Connections.Save(s.t.Context(), s.facility.Manager, marking))
			return createDocumentCase("/mark-codes/check", nil)(s)
		},
		"linkEdiReceipt": func(s *testServer) accessRequest {
			id := importEdiFile(s, createEdiFile(false))
			s.signIn(s.facility.Manager).send("POST", "/edi-inbox/receipts", object{"ids": []string{id}}).expectStatus(http.StatusOK)
			return accessRequest{path: "/edi-documents/" + id + "/receipt-link"}
		},
	})
}

func TestImportedFileIsServedWithItsOriginalBytes(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	content := createEdiFile(false)
	client := s.signIn(s.facility.Accountant)

	imported := decodeResponse[api.EdiDocument](client.send("GET", "/edi-documents/"+importEdiFile(s, content), nil))
	response := client.send("GET", "/attachments/"+imported.Summary.AttachmentID.String(), nil)

	if !bytes.Equal(response.body, content) {
		t.Errorf("downloaded %d bytes that differ from the %d imported", len(response.body), len(content))
	}
}

func TestBulkActionRefusesASelectionAboveTheLimit(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)

	response := s.signIn(s.facility.Accountant).send("POST", "/edi-inbox/sign", object{"ids": make([]uuid.UUID, edi.MaxSelectionSize+1)})

	response.expectProblem(http.StatusRequestEntityTooLarge, edi.ErrSelectionTooLarge.Code)
}
