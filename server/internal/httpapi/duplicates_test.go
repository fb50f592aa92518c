package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"

	"zapas/api"
)

func init() {
	registerAccessCases(map[string]accessCase{
		"linkDuplicateDocument": func(s *testServer) accessRequest {
			first, second := saveTestCopies(s)
			return accessRequest{path: formatLinkPath(second), body: object{"first_document_id": first.ID}}
		},
	})
}

func formatLinkPath(draft api.Document) string {
	return "/documents/" + draft.ID.String() + "/link"
}

// saveTestCopies saves two draft receipts of one delivery, each with its own photo.
func saveTestCopies(s *testServer) (first, second api.Document) {
	client := s.signIn(s.facility.Manager)
	supplier := decodeResponse[api.Supplier](client.send(http.MethodPost, "/suppliers", object{"name": uuid.NewString()}))
	saveCopy := func(number string) api.Document {
		return decodeResponse[api.Document](client.send(http.MethodPut, "/documents/"+uuid.NewString(), object{
			"type": "receipt", "date": "2026-03-01", "number": number, "supplier_id": supplier.ID,
			"attachment_ids": []uuid.UUID{client.uploadFile(api.SectionPhotoBill, "bill.jpg", sampleFile)},
		}))
	}
	return saveCopy("№ А-58"), saveCopy("a-58")
}

func TestLinkMovesTheOriginalsAndDeletesTheDraft(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signIn(s.facility.Merchandiser)
	first, second := saveTestCopies(s)

	linked := decodeResponse[api.Document](client.send(http.MethodPost, formatLinkPath(second), object{"first_document_id": first.ID}))

	expected := slices.Concat(first.AttachmentIds, second.AttachmentIds)
	if linked.ID != first.ID || !slices.Equal(linked.AttachmentIds, expected) {
		t.Errorf("document %s has attachments %v, expected %s with %v", linked.ID, linked.AttachmentIds, first.ID, expected)
	}
	remaining := decodeResponse[api.DocumentList](client.send(http.MethodGet, "/documents", nil))
	if len(remaining.Items) != 1 {
		t.Errorf("document count = %d, expected 1", len(remaining.Items))
	}
}

func TestLinkNeedsAnotherCopyOfTheDelivery(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	_, draft := saveTestCopies(s)
	otherDelivery, _ := saveTestCopies(s)

	for _, firstID := range []uuid.UUID{draft.ID, otherDelivery.ID} {
		s.signIn(s.facility.Manager).send(http.MethodPost, formatLinkPath(draft), object{"first_document_id": firstID}).
			expectProblem(http.StatusConflict, "document_not_duplicate")
	}
}

func TestLinkOfAStaleVersionChangesNothing(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signIn(s.facility.Manager)
	first, second := saveTestCopies(s)

	client.send(http.MethodPost, formatLinkPath(second), object{"first_document_id": first.ID, "version": second.Version + 1}).
		expectProblem(http.StatusConflict, "version_conflict")

	actual := decodeResponse[api.Document](client.send(http.MethodGet, "/documents/"+first.ID.String(), nil))
	if !slices.Equal(actual.AttachmentIds, first.AttachmentIds) {
		t.Errorf("attachments = %v, expected %v", actual.AttachmentIds, first.AttachmentIds)
	}
}
