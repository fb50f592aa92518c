package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/dev/paper"
	"zapas/internal/jobs"
	"zapas/internal/testassert"
)

func init() {
	body := object{"payload": "t=20260302T0930&s=100.00&fn=9999078900001234&i=1&fp=123456789&n=1"}
	addReceipt := func(s *testServer) string {
		id := uuid.NewString()
		s.signIn(s.facility.Manager).send(http.MethodPut, "/cash-receipts/"+id, body).expectStatus(http.StatusOK)
		return id
	}
	addFile := func(s *testServer) string { return s.submitReceiptFile([]byte("file")) }
	registerAccessCases(map[string]accessCase{
		"listCashReceipts": func(s *testServer) accessRequest {
			return accessRequest{path: "/cash-receipts", privateText: addReceipt(s)}
		},
		"addCashReceipt": func(s *testServer) accessRequest {
			return accessRequest{path: "/cash-receipts/" + addReceipt(s), body: body}
		},
		"removeCashReceipt": func(s *testServer) accessRequest { return accessRequest{path: "/cash-receipts/" + addReceipt(s)} },
		"retryCashReceipt": func(s *testServer) accessRequest {
			return accessRequest{path: "/cash-receipts/" + addReceipt(s) + "/retry"}
		},
		"confirmCashReceipts": func(s *testServer) accessRequest {
			return accessRequest{path: "/cash-purchases", body: object{"receipts": []object{{"id": addReceipt(s)}}}, privateText: `"error":null`}
		},
		"listCashReceiptFiles": func(s *testServer) accessRequest {
			return accessRequest{path: "/cash-receipt-files", privateText: addFile(s)}
		},
		"scanCashReceiptFile":   func(s *testServer) accessRequest { return accessRequest{path: "/cash-receipt-files/" + addFile(s)} },
		"removeCashReceiptFile": func(s *testServer) accessRequest { return accessRequest{path: "/cash-receipt-files/" + addFile(s)} },
	})
}

func (s *testServer) submitReceiptFile(content []byte) (id string) {
	id = s.storeScanFile(api.SectionCashReceipts, content).String()
	s.signIn(s.facility.Manager).send(http.MethodPut, "/cash-receipt-files/"+id, nil).expectStatus(http.StatusNoContent)
	return id
}

func TestFileWithoutFiscalCodeStaysListedWithCause(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	pdf, err := paper.RenderReceiptsPDF([]string{"fn=1&fp=2"})
	testassert.RequireNoError(t, err)
	s.submitReceiptFile(pdf)

	s.runJobs(jobs.RunScans)

	files := decodeResponse[api.CashReceiptFileList](s.signIn(s.facility.Manager).send(http.MethodGet, "/cash-receipt-files", nil)).Items
	if len(files) != 1 || files[0].Error == nil || files[0].Error.Code != "cash_receipt_codes_not_found" {
		t.Errorf("files = %+v, expected one with cash_receipt_codes_not_found", files)
	}
}
