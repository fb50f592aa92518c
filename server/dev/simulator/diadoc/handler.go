package diadoc

import (
	"bytes"
	"encoding/json"
	"encoding/xml"
	"io"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"zapas/dev/simulator/signing"
	client "zapas/internal/connector/diadoc"
	"zapas/internal/connector/signer"
)

type object = map[string]any

func (s *Simulator) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	route := r.Method + " " + r.URL.Path
	if route == "POST /simulator/deliveries" {
		s.deliverBody(w, r)
		return
	}

	s.mutex.Lock()
	defer s.mutex.Unlock()
	if route == "POST /connect/token" {
		s.grantToken(w, r)
		return
	}

	box := s.accessTokens[strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer ")]
	if box == nil {
		http.Error(w, "Invalid auth token", http.StatusUnauthorized)
		return
	}
	box.requestCount++
	if isEvery(box.faults.ThrottleEvery, box.requestCount) {
		http.Error(w, "<html><body>429 Too Many Requests</body></html>", http.StatusTooManyRequests)
		return
	}
	if query := r.URL.Query(); query.Has("boxId") && query.Get("boxId") != box.ID {
		http.Error(w, "Access to box is denied", http.StatusForbidden)
		return
	}

	switch route {
	case "GET /GetMyOrganizations":
		writeJSON(w, object{"Organizations": []object{{"Boxes": []object{{"BoxIdGuid": box.ID}}}}})
	case "GET /V8/GetNewEvents":
		box.listEvents(w, r)
	case "GET /V3/GetDocument":
		if found := box.findDocument(w, r.FormValue("messageId"), r.FormValue("entityId")); found != nil {
			writeJSON(w, found.record)
		}
	case "GET /V4/GetEntityContent":
		if found := box.findDocument(w, r.FormValue("messageId"), r.FormValue("entityId")); found != nil {
			writeXML(w, found.content)
		}
	case "POST /GenerateTitleXml":
		box.generateXML(w, r, r.FormValue("letterId"), r.FormValue("documentId"))
	case "POST /GenerateUniversalMessage":
		box.generateXML(w, r, r.FormValue("messageId"), r.FormValue("attachmentId"))
	case "POST /V4/PostMessagePatch":
		box.postPatch(w, r)
	default:
		http.NotFound(w, r)
	}
}

// deliverBody plays the supplier. It is not a part of the real API.
func (s *Simulator) deliverBody(w http.ResponseWriter, r *http.Request) {
	content, err := io.ReadAll(r.Body)
	if err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	writeJSON(w, s.OpenBox(r.URL.Query().Get("boxId")).Deliver(content))
}

func (s *Simulator) grantToken(w http.ResponseWriter, r *http.Request) {
	box := s.refreshTokens[r.FormValue("refresh_token")]
	switch {
	case r.FormValue("client_id") != ClientID || r.FormValue("client_secret") != ClientSecret:
		http.Error(w, `{"error":"invalid_client"}`, http.StatusBadRequest)
	case r.FormValue("grant_type") != "refresh_token" || box == nil:
		http.Error(w, `{"error":"invalid_grant"}`, http.StatusBadRequest)
	default:
		accessToken, refreshToken := uuid.NewString(), uuid.NewString()
		delete(s.refreshTokens, r.FormValue("refresh_token"))
		s.accessTokens[accessToken], s.refreshTokens[refreshToken] = box, box
		writeJSON(w, object{"access_token": accessToken, "refresh_token": refreshToken, "expires_in": 86400})
	}
}

func (b *Box) listEvents(w http.ResponseWriter, r *http.Request) {
	skipCount, _ := strconv.Atoi(r.FormValue("afterIndexKey"))
	events := b.events[min(max(skipCount, 0), len(b.events)):]
	writeJSON(w, object{"TotalCount": len(events), "Events": events[:min(len(events), client.EventPageSize)]})
}

// findDocument answers 404 and returns nil for an unknown document.
func (b *Box) findDocument(w http.ResponseWriter, messageID, entityID string) *document {
	found := b.documents[client.DocumentKey{MessageID: messageID, EntityID: entityID}]
	if found == nil {
		http.Error(w, "Document is not found", http.StatusNotFound)
	}
	return found
}

// generateXML wraps the request's data. As with the real service, each call gives a file with a new id.
func (b *Box) generateXML(w http.ResponseWriter, r *http.Request, messageID, entityID string) {
	if b.findDocument(w, messageID, entityID) == nil {
		return
	}
	data, err := io.ReadAll(r.Body)
	if err != nil || xml.Unmarshal(data, new(struct{})) != nil {
		http.Error(w, "Invalid user data XML", http.StatusBadRequest)
		return
	}
	writeXML(w, []byte(`<Файл ИдФайл="`+uuid.NewString()+`">`+string(data)+`</Файл>`))
}

func (b *Box) postPatch(w http.ResponseWriter, r *http.Request) {
	operationID := strings.ToLower(r.FormValue("operationId"))
	b.operationIDs = append(b.operationIDs, operationID)
	if b.faults.IsPatchUnavailable {
		w.Header().Set("Retry-After", "3600")
		http.Error(w, "Service is unavailable", http.StatusServiceUnavailable)
		return
	}
	var patch client.Patch
	if json.NewDecoder(r.Body).Decode(&patch) != nil || patch.BoxID != b.ID || len(patch.RecipientTitles)+len(patch.UniversalMessages) != 1 {
		http.Error(w, "Invalid patch", http.StatusBadRequest)
		return
	}
	if !b.appliedOperations[operationID] {
		if !b.applyPatch(w, patch) {
			return
		}
		b.appliedOperations[operationID] = true
		if isEvery(b.faults.LoseResponseEvery, len(b.appliedOperations)) {
			panic(http.ErrAbortHandler)
		}
	}
	writeJSON(w, object{"MessageId": patch.MessageID})
}

// applyPatch answers with an error and returns false if the document cannot take the patch.
func (b *Box) applyPatch(w http.ResponseWriter, patch client.Patch) bool {
	isTitle := len(patch.RecipientTitles) == 1
	var target *document
	if isTitle {
		target = b.findDocument(w, patch.MessageID, patch.RecipientTitles[0].ParentEntityID)
	} else {
		target = b.findDocument(w, patch.MessageID, patch.UniversalMessages[0].ParentEntityID)
	}
	if target == nil {
		return false
	}
	status := target.record.RecipientResponseStatus
	if target.isVerifying || status != client.StatusAwaiting && status != client.StatusInvalidSignature {
		http.Error(w, "Document already has a response", http.StatusConflict)
		return false
	}

	if isTitle {
		b.acceptTitle(target, patch.RecipientTitles[0].SignedContent)
	} else {
		target.answers = append(target.answers, patch.UniversalMessages[0].UniversalMessageContent.Content)
		target.record.RecipientResponseStatus = client.StatusRejected
		b.appendPatchEvent(target.record.DocumentKey)
	}
	return true
}

func (b *Box) acceptTitle(target *document, title client.SignedContent) {
	target.answers = append(target.answers, title.Content)
	target.record.RecipientResponseStatus, target.isVerifying = client.StatusAwaiting, true
	verifySignature := func() {
		switch {
		case !signing.IsValid(title.Signature, signer.FormatDetached, title.Content):
			target.record.RecipientResponseStatus = client.StatusInvalidSignature
		case bytes.Contains(title.Content, []byte(`TotalCode="2"`)):
			target.record.RecipientResponseStatus = client.StatusSignedWithDiscrepancies
		default:
			target.record.RecipientResponseStatus = client.StatusSigned
		}
		target.isVerifying = false
		b.appendPatchEvent(target.record.DocumentKey)
	}
	if b.faults.VerificationDelay == 0 {
		verifySignature()
		return
	}
	time.AfterFunc(b.faults.VerificationDelay, func() {
		b.simulator.mutex.Lock()
		defer b.simulator.mutex.Unlock()
		verifySignature()
	})
}

func isEvery(period, count int) bool {
	return period > 0 && count%period == 0
}

func writeJSON(w http.ResponseWriter, value any) {
	w.Header().Set("Content-Type", "application/json; charset=utf-8")
	_ = json.NewEncoder(w).Encode(value)
}

func writeXML(w http.ResponseWriter, content []byte) {
	w.Header().Set("Content-Type", "application/xml")
	_, _ = w.Write(content)
}
