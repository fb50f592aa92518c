package iiko

import (
	"crypto/rand"
	"encoding/json"
	"net/http"
	"time"
)

var typesByCloudName = map[string]string{
	"incoming_invoice": TypeInvoice, "writeoff_document": TypeWriteoff, "internal_transfer": TypeTransfer,
	"production_document": TypeProduction, "incoming_inventory": TypeInventory,
}

type cloudRequest struct {
	APIKey, OrganizationID, DocumentID, From, To string
}

func (s *Simulator) registerCloud() {
	s.handleCloud("/api/v2/access_token", func(_ *http.Request, input cloudRequest) (int, any) {
		if input.APIKey != cloudAPIKey {
			return http.StatusUnauthorized, object{"message": "Invalid credentials"}
		}
		s.cloudToken = rand.Text()
		return http.StatusOK, object{"token": s.cloudToken}
	})
	s.handleCloud("/api/inventory/v1/{type}/{action}", func(r *http.Request, input cloudRequest) (int, any) {
		documentType := typesByCloudName[r.PathValue("type")]
		switch {
		case s.cloudToken == "" || r.Header.Get("Authorization") != "Bearer "+s.cloudToken:
			return http.StatusUnauthorized, object{"message": "Unauthorized"}
		case !hasRecord(s.state.Departments, input.OrganizationID):
			return http.StatusBadRequest, object{"message": "Organization is not found"}
		case documentType != "" && r.PathValue("action") == "list":
			return s.listInCloud(documentType, input)
		case documentType != "" && r.PathValue("action") == "unpost":
			return s.unpostInCloud(documentType, input)
		default:
			return http.StatusNotFound, object{"message": "The simulator has only the actions list and unpost"}
		}
	})
}

func (s *Simulator) handleCloud(path string, handler func(*http.Request, cloudRequest) (status int, body any)) {
	s.mux.HandleFunc("POST "+path, func(w http.ResponseWriter, r *http.Request) {
		var input cloudRequest
		if err := json.NewDecoder(r.Body).Decode(&input); err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
			return
		}
		status, body := handler(r, input)
		w.Header().Set("Content-Type", "application/json")
		w.WriteHeader(status)
		_ = writeJSON(w, body) // The response is buffered.
	})
}

// getCloudID differs from the server's id, because it is not known whether the two are the same.
func getCloudID(document Document) string {
	return DeriveID("cloud" + document.ID)
}

func (s *Simulator) listInCloud(documentType string, input cloudRequest) (int, any) {
	days, err := s.parseDays(time.DateOnly, input.From, input.To)
	if err != nil {
		return http.StatusBadRequest, object{"message": err.Error()}
	}
	listed := []object{}
	for _, document := range s.state.Documents {
		if document.Type == documentType && days.contains(document.Date) {
			listed = append(listed, object{
				"documentId": getCloudID(document), "number": document.Number, "comment": document.Comment,
				"processed": document.Status == StatusProcessed, "deleted": false,
			})
		}
	}
	return http.StatusOK, listed
}

// unpostInCloud reports a business refusal as a 500, as the cloud API does.
func (s *Simulator) unpostInCloud(documentType string, input cloudRequest) (int, any) {
	refusal := s.unpostDocument(func(stored Document) bool {
		return stored.Type == documentType && getCloudID(stored) == input.DocumentID
	})
	if refusal != "" {
		return http.StatusInternalServerError, object{"message": refusal}
	}
	return http.StatusOK, object{"documentId": input.DocumentID, "message": "Document is unposted"}
}
