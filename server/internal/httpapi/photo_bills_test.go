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

func TestPhotoBillBecomesReceipt(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signIn(s.facility.Merchandiser)
	waybill := paper.CreateThreeLineWaybill()
	supplier := decodeResponse[api.Supplier](client.send(http.MethodPost, "/suppliers", object{"name": "Farm", "tax_id": waybill.SupplierTaxID}))
	item := decodeResponse[api.Item](client.send(http.MethodPost, "/items", object{"name": "Tomatoes", "unit": "kg"}))
	first, second := s.recognizeBill(paper.RenderPDF(waybill)), s.recognizeBill(paper.RenderPDF(waybill))
	firstPath, draft := "/photo-bills/"+first.ID.String(), first.Result.Draft
	draft.Lines[0].ItemID = &item.ID
	receipt := decodeResponse[api.Document](client.send(http.MethodPut, "/documents/"+first.ID.String(), draft))
	second = decodeResponse[api.PhotoBill](client.send(http.MethodGet, "/photo-bills/"+second.ID.String(), nil))

	t.Run("the receipt has the printed header, the line sum and the original", func(t *testing.T) {
		if *receipt.SupplierID != supplier.ID || receipt.Number != "418" || receipt.Date.String() != "2027-01-08" ||
			receipt.Total.String() != "12715" || receipt.HasTotalMismatch || receipt.AttachmentIds[0] != first.AttachmentIds[0] {
			t.Errorf("receipt = %+v, expected No. 418 of 2027-01-08 for 12715 with its attachment", receipt)
		}
	})

	t.Run("each line has a crop", func(t *testing.T) {
		for _, line := range receipt.Lines {
			body := client.send(http.MethodGet, firstPath+"/crops/"+line.ID.String(), nil).expectStatus(http.StatusOK).body
			if actual := http.DetectContentType(body); actual != "image/jpeg" {
				t.Errorf("crop of %q has type %s, expected image/jpeg", line.RawText, actual)
			}
		}
	})

	t.Run("a mapping applies to a bill that was recognised earlier", func(t *testing.T) {
		if actual := second.Result.Draft.Lines[0].ItemID; actual == nil || *actual != item.ID {
			t.Errorf("item_id = %v, expected %s", actual, item.ID)
		}
	})

	t.Run("a second copy names the first as its duplicate", func(t *testing.T) {
		if actual := second.Result.DuplicateOfID; actual == nil || *actual != receipt.ID {
			t.Errorf("duplicate_of_id = %v, expected %s", actual, receipt.ID)
		}
	})

	t.Run("a replay keeps the result", func(t *testing.T) {
		replayed := decodeResponse[api.PhotoBill](client.send(http.MethodPut, firstPath, object{"attachment_ids": first.AttachmentIds}))

		if replayed.Status != api.RecognitionStatusDone || !replayed.IsSaved {
			t.Errorf("status = %s, is_saved = %t, expected done and true", replayed.Status, replayed.IsSaved)
		}
	})

	t.Run("the pages of a saved bill cannot change", func(t *testing.T) {
		client.send(http.MethodPut, firstPath, object{"attachment_ids": second.AttachmentIds}).expectProblem(http.StatusConflict, "photo_bill_saved")
	})

	t.Run("deleting the draft discards the bill and frees its crops", func(t *testing.T) {
		client.send(http.MethodDelete, "/documents/"+first.ID.String(), nil).expectStatus(http.StatusNoContent)
		testassert.RequireNoError(t, photobill.DeleteUnusedCrops(t.Context(), s.Pool, s.facility.ID))

		client.send(http.MethodGet, firstPath+"/crops/"+receipt.Lines[0].ID.String(), nil).expectStatus(http.StatusNotFound)
		if bills := decodeResponse[api.PhotoBillList](client.send(http.MethodGet, "/photo-bills", nil)).Items; len(bills) != 1 || bills[0].ID != second.ID {
			t.Errorf("bills = %+v, expected only %s", bills, second.ID)
		}
	})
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
