package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/jobs"
)

const messagesPath = "/assistant/messages"

func init() {
	registerAccessCases(map[string]accessCase{
		"listAssistantMessages": func(s *testServer) accessRequest {
			answer := sendMessage(s.signIn(s.facility.Manager), object{"text": "hello"})
			return accessRequest{path: messagesPath, privateText: answer.ID.String()}
		},
		"sendAssistantMessage": func(s *testServer) accessRequest {
			body := object{"id": uuid.New(), "text": "hello"}
			sendMessage(s.signIn(s.facility.Manager), body)
			return accessRequest{path: messagesPath, body: body}
		},
		"listNutritionReferences": func(*testServer) accessRequest {
			return accessRequest{path: "/nutrition-references?name=milk", isCallerScoped: true}
		},
	})
}

func sendMessage(client *testClient, body object) api.AssistantMessage {
	return decodeResponse[api.AssistantMessage](client.send(http.MethodPost, messagesPath, body))
}

func TestAssistantMessages(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	manager := s.signIn(s.facility.Manager)

	t.Run("a message needs text or an attachment", func(*testing.T) {
		manager.send(http.MethodPost, messagesPath, object{"text": " "}).expectProblem(http.StatusUnprocessableEntity, "validation_failed")
	})

	t.Run("another employee's attachment is refused", func(*testing.T) {
		id := s.signIn(s.facility.Merchandiser).uploadFile(api.SectionAssistant, "count.csv", []byte("Item,Counted\nMilk,4\n"))

		manager.send(http.MethodPost, messagesPath, object{"attachment_ids": []uuid.UUID{id}}).expectProblem(http.StatusNotFound, "not_found")
	})

	t.Run("a job completes the answer to an attachment", func(t *testing.T) {
		id := manager.uploadFile(api.SectionAssistant, "count.csv", []byte("Item,Counted\nMilk,4\n"))
		pending := sendMessage(manager, object{"text": "count sheet for the bar", "attachment_ids": []uuid.UUID{id}})

		s.runJobs(jobs.AnswerAttachments)

		history := decodeResponse[api.AssistantMessageList](manager.send(http.MethodGet, messagesPath, nil)).Items
		if !pending.IsPending || history[0].IsPending || history[0].Action == nil || history[1].Attachments[0] != "count.csv" {
			t.Errorf("answer = %+v, then history = %+v, expected a pending answer that became a draft", pending, history)
		}
	})
}
