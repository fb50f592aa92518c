package httpapi_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/dev/paper"
	"zapas/internal/attachment"
	"zapas/internal/jobs"
	"zapas/internal/photobill"
	"zapas/internal/testassert"
)

func init() {
	createPath := func(s *testServer) string { return "/photo-bills/" + s.submitBill([]byte("page")).ID.String() }
	registerAccessCases(map[string]accessCase{
		"listPhotoBills": func(s *testServer) accessRequest {
			return accessRequest{path: "/photo-bills", privateText: s.submitBill([]byte("page")).ID.String()}
		},
		"getPhotoBill":    func(s *testServer) accessRequest { return accessRequest{path: createPath(s)} },
		"deletePhotoBill": func(s *testServer) accessRequest { return accessRequest{path: createPath(s)} },
		"retryPhotoBill":  func(s *testServer) accessRequest { return accessRequest{path: createPath(s) + "/retry"} },
		"savePhotoBill": func(s *testServer) accessRequest {
			return accessRequest{path: createPath(s), body: object{"attachment_ids": []uuid.UUID{s.storeScanFile(api.SectionPhotoBill, []byte("page"))}}}
		},
		"linkPhotoBill": func(s *testServer) accessRequest {
			_, bill := s.createDuplicateBill()
			return accessRequest{path: "/photo-bills/" + bill.ID.String() + "/link"}
		},
		"getPhotoBillCrop": func(s *testServer) accessRequest {
			id := s.submitBill([]byte("page")).ID
			s.execSQL(`INSERT INTO photo_bill_crops VALUES ($1, $2, $2, 'jpeg')`, s.facility.ID, id)
			return accessRequest{path: "/photo-bills/" + id.String() + "/crops/" + id.String()}
		},
	})
}

func (s *testServer) storeScanFile(section api.Section, content []byte) uuid.UUID {
	file, err := s.Attachments.Save(s.t.Context(), s.facility.Manager, attachment.Upload{ID: uuid.New(), Section: section, FileName: "scan", Content: content})
	testassert.RequireNoError(s.t, err)
	return file.ID
}

func (s *testServer) submitBill(content []byte) api.PhotoBill {
	body := object{"attachment_ids": []uuid.UUID{s.storeScanFile(api.SectionPhotoBill, content)}}
	return decodeResponse[api.PhotoBill](s.signIn(s.facility.Manager).send(http.MethodPut, "/photo-bills/"+uuid.NewString(), body))
}

func (s *testServer) recognizeBill(content []byte) api.PhotoBill {
	id := s.submitBill(content).ID
	s.runJobs(jobs.RunScans)
	return decodeResponse[api.PhotoBill](s.signIn(s.facility.Manager).send(http.MethodGet, "/photo-bills/"+id.String(), nil))
}

func (s *testServer) createDuplicateBill() (original api.Document, bill api.PhotoBill) {
	pdf := paper.RenderPDF(paper.CreateThreeLineWaybill())
	original, err := photobill.CreateDraft(s.t.Context(), s.Pool, s.Attachments, s.facility.Manager, uuid.New(), s.storeScanFile(api.SectionAssistant, pdf))
	testassert.RequireNoError(s.t, err)
	return original, s.recognizeBill(pdf)
}

func TestLinkAttachesPagesToOriginal(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signIn(s.facility.Merchandiser)
	original, bill := s.createDuplicateBill()

	client.send(http.MethodPost, "/photo-bills/"+bill.ID.String()+"/link", nil).expectStatus(http.StatusNoContent)

	original = decodeResponse[api.Document](client.send(http.MethodGet, "/documents/"+original.ID.String(), nil))
	if !slices.Contains(original.AttachmentIds, bill.AttachmentIds[0]) {
		t.Errorf("attachment_ids = %v, expected to contain %s", original.AttachmentIds, bill.AttachmentIds[0])
	}
}

// savedBill is a recognised bill and the receipt that was saved from it, with its first line mapped.
type savedBill struct {
	*testServer
	client  *testClient
	path    string
	bill    api.PhotoBill
	receipt api.Document
}

func createSavedBill(s *testServer) savedBill {
	client, waybill := s.signIn(s.facility.Merchandiser), paper.CreateThreeLineWaybill()
	decodeResponse[api.Supplier](client.send(http.MethodPost, "/suppliers", object{"name": "Farm", "tax_id": waybill.SupplierTaxID}))
	item := decodeResponse[api.Item](client.send(http.MethodPost, "/items", object{"name": "Tomatoes", "unit": "kg"}))
	bill := s.recognizeBill(paper.RenderPDF(waybill))
	draft := bill.Result.Draft
	draft.Lines[0].ItemID = &item.ID
	receipt := decodeResponse[api.Document](client.send(http.MethodPut, "/documents/"+bill.ID.String(), draft))
	return savedBill{testServer: s, client: client, path: "/photo-bills/" + bill.ID.String(), bill: bill, receipt: receipt}
}

func (b savedBill) getFirstCrop() testResponse {
	return b.client.send(http.MethodGet, b.path+"/crops/"+b.receipt.Lines[0].ID.String(), nil)
}

func (b savedBill) countListedBills() int {
	return len(decodeResponse[api.PhotoBillList](b.client.send(http.MethodGet, "/photo-bills", nil)).Items)
}

func TestReceiptHasPrintedHeaderLineSumAndOriginal(t *testing.T) {
	t.Parallel()

	saved := createSavedBill(newTestServer(t))

	if receipt := saved.receipt; receipt.SupplierID == nil || receipt.Number != "418" || receipt.Date.String() != "2027-01-08" ||
		receipt.Total.String() != "12715" || receipt.HasTotalMismatch || !slices.Equal(receipt.AttachmentIds, saved.bill.AttachmentIds) {
		t.Errorf("receipt = %+v, expected No. 418 of 2027-01-08 for 12715 with its supplier and attachment", receipt)
	}
}

func TestDraftBillKeepsItsCropsAndStaysListed(t *testing.T) {
	t.Parallel()
	saved := createSavedBill(newTestServer(t))

	saved.runJobs(jobs.DeletePhotoBillCrops)

	testassert.ExpectEqual(t, "crop type", http.DetectContentType(saved.getFirstCrop().expectStatus(http.StatusOK).body), "image/jpeg")
	testassert.ExpectEqual(t, "bill count", saved.countListedBills(), 1)
}

func TestDeletedDraftDiscardsBillAndFreesItsCrops(t *testing.T) {
	t.Parallel()
	saved := createSavedBill(newTestServer(t))
	saved.client.send(http.MethodDelete, "/documents/"+saved.bill.ID.String(), nil).expectStatus(http.StatusNoContent)

	saved.runJobs(jobs.DeletePhotoBillCrops)

	saved.getFirstCrop().expectStatus(http.StatusNotFound)
	testassert.ExpectEqual(t, "bill count", saved.countListedBills(), 0)
}

func TestEarlierBillGainsMappingAndDuplicateOfSavedCopy(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	earlier := s.recognizeBill(paper.RenderPDF(paper.CreateThreeLineWaybill()))
	saved := createSavedBill(s)

	result := decodeResponse[api.PhotoBill](saved.client.send(http.MethodGet, "/photo-bills/"+earlier.ID.String(), nil)).Result

	testassert.ExpectEqual(t, "item_id", result.Draft.Lines[0].ItemID, saved.receipt.Lines[0].ItemID)
	testassert.ExpectEqual(t, "duplicate_of_id", result.DuplicateOfID, &saved.receipt.ID)
}

func TestReplayKeepsResultOfSavedBill(t *testing.T) {
	t.Parallel()
	saved := createSavedBill(newTestServer(t))

	replayed := decodeResponse[api.PhotoBill](saved.client.send(http.MethodPut, saved.path, object{"attachment_ids": saved.bill.AttachmentIds}))

	if replayed.Status != api.RecognitionStatusDone || !replayed.IsSaved {
		t.Errorf("status = %s, is_saved = %t, expected done and true", replayed.Status, replayed.IsSaved)
	}
}

func TestPagesOfSavedBillCannotChange(t *testing.T) {
	t.Parallel()
	saved := createSavedBill(newTestServer(t))
	pageID := saved.storeScanFile(api.SectionPhotoBill, []byte("page"))

	response := saved.client.send(http.MethodPut, saved.path, object{"attachment_ids": []uuid.UUID{pageID}})

	response.expectProblem(http.StatusConflict, "photo_bill_saved")
}

func TestLineWithoutUnitIsNotVerified(t *testing.T) {
	t.Parallel()
	waybill := paper.CreateThreeLineWaybill()
	waybill.Lines[1].Unit = ""

	result := newTestServer(t).recognizeBill(paper.RenderPDF(waybill)).Result

	if line, reading := result.Draft.Lines[1], result.Readings[1]; line.IsVerified || !slices.Contains(reading.DerivedFields, "unit") {
		t.Errorf("is_verified = %t, derived_fields = %v, expected false and unit", line.IsVerified, reading.DerivedFields)
	}
}

func TestPhotoBillFailsWithCause(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	var blackPhoto bytes.Buffer
	testassert.RequireNoError(t, png.Encode(&blackPhoto, image.NewGray(image.Rect(0, 0, 200, 200))))

	for expected, content := range map[string][]byte{"photo_unreadable": blackPhoto.Bytes(), "unsupported_file_format": []byte("text")} {
		if bill := s.recognizeBill(content); bill.Status != api.RecognitionStatusFailed || bill.Error.Code != expected {
			t.Errorf("status = %s, error = %+v, expected failed with %s", bill.Status, bill.Error, expected)
		}
	}
}

func TestPhotoBillNamesMissingProgram(t *testing.T) {
	s := newTestServer(t)
	t.Setenv("PATH", t.TempDir())

	bill := s.recognizeBill(paper.RenderPDF(paper.CreateThreeLineWaybill()))

	if bill.Error == nil || bill.Error.Code != "recognition_program_missing" || bill.Error.Params["package"] != "poppler-utils" {
		t.Errorf("error = %+v, expected recognition_program_missing with the package poppler-utils", bill.Error)
	}
}

func TestPrivateAttachmentBecomesDraftThatColleaguesCanRead(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	attachmentID := s.storeScanFile(api.SectionAssistant, paper.RenderPDF(paper.CreateThreeLineWaybill()))

	draft, err := photobill.CreateDraft(t.Context(), s.Pool, s.Attachments, s.facility.Manager, uuid.New(), attachmentID)

	testassert.RequireNoError(t, err)
	if draft.SupplierID == nil || draft.LineCount != 3 || draft.Total.String() != "12715" {
		t.Errorf("draft = %+v, expected a supplier and 3 lines for 12715", draft)
	}
	s.signIn(s.facility.Accountant).send(http.MethodGet, "/attachments/"+draft.AttachmentIds[0].String(), nil).expectStatus(http.StatusOK)
}
