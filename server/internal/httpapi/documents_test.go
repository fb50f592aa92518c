package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"zapas/api"
)

func init() {
	createPath := func(s *testServer) string { return "/documents/" + saveTestReceipt(s).ID.String() }
	registerAccessCases(map[string]accessCase{
		"getHome": func(*testServer) accessRequest { return accessRequest{path: "/home", isCallerScoped: true} },
		"listDocuments": func(s *testServer) accessRequest {
			return accessRequest{path: "/documents", privateText: saveTestReceipt(s).ID.String()}
		},
		"getDocument":        func(s *testServer) accessRequest { return accessRequest{path: createPath(s)} },
		"deleteDocument":     func(s *testServer) accessRequest { return accessRequest{path: createPath(s)} },
		"getDocumentHistory": func(s *testServer) accessRequest { return accessRequest{path: createPath(s) + "/history"} },
		"saveDocument": func(s *testServer) accessRequest {
			return accessRequest{path: createPath(s), body: object{"type": "receipt", "date": "2026-03-02", "version": 1}}
		},
	})
}

// saveTestReceipt saves a draft receipt of 3 kg for 1,000 into the kitchen.
func saveTestReceipt(s *testServer) api.Document {
	return decodeResponse[api.Document](s.signIn(s.facility.Manager).send(http.MethodPut, "/documents/"+uuid.NewString(), object{
		"type": "receipt", "date": "2026-03-01", "store_to_id": s.facility.KitchenID,
		"lines": []object{{"id": uuid.New(), "item_id": createTestItem(s, "Tomatoes").ID, "qty": "3", "amount": "1000"}},
	}))
}

func TestFetchedDocumentIsAnIdenticalWrite(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signIn(s.facility.Merchandiser)
	path := "/documents/" + saveTestReceipt(s).ID.String()
	fetched := client.send(http.MethodGet, path, nil).expectStatus(http.StatusOK)

	saved := client.send(http.MethodPut, path, string(fetched.body))

	if string(saved.body) != string(fetched.body) {
		t.Errorf("saved = %s, expected %s", saved.body, fetched.body)
	}
}

func TestHomeCountsDraftsApartFromStocktakes(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signIn(s.facility.Merchandiser)
	for _, documentType := range []string{"receipt", "transfer", "stocktake"} {
		client.send(http.MethodPut, "/documents/"+uuid.NewString(), object{"type": documentType, "date": "2026-03-01"}).
			expectStatus(http.StatusOK)
	}

	actual := decodeResponse[api.HomeCounters](client.send(http.MethodGet, "/home", nil))

	if actual.DraftDocuments != 2 || actual.OpenStocktakes != 1 {
		t.Errorf("counters = %+v, expected 2 drafts and 1 stocktake", actual)
	}
}

func TestHistoryNamesWhoCreatedTheDraft(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	path := "/documents/" + saveTestReceipt(s).ID.String() + "/history"

	entries := decodeResponse[api.DocumentHistory](s.signIn(s.facility.Accountant).send(http.MethodGet, path, nil)).Items

	if len(entries) != 1 || entries[0].Action != "document.created" || *entries[0].EmployeeName != "Manager" {
		t.Errorf("history = %+v, expected one document.created by Manager", entries)
	}
}
