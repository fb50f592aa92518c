package httpapi_test

import (
	"bytes"
	"mime"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/attachment"
	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

var sampleFile = []byte("<html>\x00\xff original bytes")

func init() {
	registerAccessCases(map[string]accessCase{
		"uploadAttachment": func(s *testServer) accessRequest {
			id := s.signIn(s.facility.Manager).uploadFile(api.SectionEdi, "a.xml", sampleFile)
			return accessRequest{path: formatUploadPath(id, api.SectionEdi, "a.xml"), body: sampleFile}
		},
		"getAttachment": func(s *testServer) accessRequest {
			id := s.signIn(s.facility.Manager).uploadFile(api.SectionEdi, "a.xml", sampleFile)
			return accessRequest{path: "/attachments/" + id.String() + "/description"}
		},
		"downloadAttachment": func(s *testServer) accessRequest {
			id := s.signIn(s.facility.Manager).uploadFile(api.SectionEdi, "a.xml", sampleFile)
			return accessRequest{path: "/attachments/" + id.String()}
		},
	})
}

func formatUploadPath(id uuid.UUID, section api.Section, fileName string) string {
	return "/attachments/" + id.String() + "?" + url.Values{"section": {string(section)}, "file_name": {fileName}}.Encode()
}

// uploadFile returns the id of the new attachment.
func (c *testClient) uploadFile(section api.Section, fileName string, content []byte) uuid.UUID {
	c.t.Helper()
	return decodeResponse[api.Attachment](c.send("PUT", formatUploadPath(uuid.New(), section, fileName), content)).ID
}

func TestDownloadReturnsOriginalBytesAndNameAsOpaqueFile(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	const fileName = "УПД \"№ 1\"\r\n.xml"
	id := s.signIn(s.facility.Merchandiser).uploadFile(api.SectionPhotoBill, fileName, sampleFile)

	response := s.signIn(s.facility.Accountant).send("GET", "/attachments/"+id.String(), nil).expectStatus(http.StatusOK)

	_, disposition, err := mime.ParseMediaType(response.header.Get("Content-Disposition"))
	testassert.RequireNoError(t, err)
	if !bytes.Equal(response.body, sampleFile) || disposition["filename"] != fileName ||
		response.header.Get("Content-Type") != "application/octet-stream" {
		t.Errorf("body = %q, header = %v; expected the upload as application/octet-stream", response.body, response.header)
	}
}

func TestUploadIsRefused(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signIn(s.facility.Accountant)
	takenID := client.uploadFile(api.SectionEdi, "a.xml", sampleFile)
	cases := []struct {
		id             uuid.UUID
		section        api.Section
		content        []byte
		expectedStatus int
		expectedCode   string
	}{
		{takenID, api.SectionEdi, []byte("other bytes"), http.StatusConflict, "attachment_id_taken"},
		{uuid.New(), api.SectionPhotoBill, sampleFile, http.StatusForbidden, "forbidden"},
		{uuid.New(), api.SectionEdi, []byte{}, http.StatusUnprocessableEntity, "file_empty"},
		{uuid.New(), api.SectionEdi, make([]byte, attachment.MaxSize+1), http.StatusRequestEntityTooLarge, "file_too_large"},
	}

	for _, testCase := range cases {
		client.send("PUT", formatUploadPath(testCase.id, testCase.section, "a.xml"), testCase.content).
			expectProblem(testCase.expectedStatus, testCase.expectedCode)
	}
}

func TestDownloadIsLimitedToLocationSectionAndOwner(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	owner, colleague := s.signIn(s.facility.Manager), s.signIn(s.facility.Merchandiser)
	otherLocation := s.signIn(testdb.CreateLocation(t, s.Pool, s.facility.ID).Manager)
	cases := []struct {
		section        api.Section
		reader         *testClient
		expectedStatus int
	}{
		{api.SectionEdi, otherLocation, http.StatusNotFound},
		{api.SectionAnalytics, colleague, http.StatusForbidden},
		{api.SectionAssistant, colleague, http.StatusNotFound},
		{api.SectionAssistant, owner, http.StatusOK},
	}

	for _, testCase := range cases {
		id := owner.uploadFile(testCase.section, "file", sampleFile)
		testCase.reader.send("GET", "/attachments/"+id.String(), nil).expectStatus(testCase.expectedStatus)
	}
}
