package reliability

import (
	"context"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/dev/cluster"
	"zapas/internal/testassert"
)

const waybillCSV = "Name;Unit;Qty;Price;Amount\nTomatoes;kg;2;300;600\nMilk;l;3;90;270\nCheese;kg;1;800;800\n"

// assistantWorkload sends waybills of three lines to the assistant, which saves each as a draft.
type assistantWorkload struct {
	*client
	questionIDs []uuid.UUID
}

func createAssistantWorkload(t *testing.T, c *cluster.Cluster, counters *requestCounters, seed uint64) *assistantWorkload {
	return &assistantWorkload{client: createClient(t, c, createFacility(t, c), counters, seed)}
}

func (w *assistantWorkload) runWrites(ctx context.Context, done <-chan struct{}) (err error) {
	for err == nil && w.waitForNextWrite(done, 2*time.Second) {
		id, content := uuid.New(), []byte(waybillCSV)
		if w.random.IntN(3) == 0 {
			content = w.generateWaybillPDF()
		}
		w.questionIDs = append(w.questionIDs, id)
		if err = w.sendWrite(ctx, http.MethodPut, formatUploadPath(id, api.SectionAssistant), content); err == nil {
			err = w.sendWrite(ctx, http.MethodPost, "/assistant/messages", api.AssistantMessageInput{ID: &id, AttachmentIds: []uuid.UUID{id}})
		}
	}
	return err
}

func (w *assistantWorkload) listAnswers(ctx context.Context) (answers []api.AssistantMessage, err error) {
	var messages api.AssistantMessageList
	err = w.phone.Send(ctx, http.MethodGet, "/assistant/messages?limit=2000", nil, &messages)
	for _, message := range messages.Items {
		if message.QuestionID != nil {
			answers = append(answers, message)
		}
	}
	return answers, err
}

func (w *assistantWorkload) checkJobsFinished(ctx context.Context) error {
	answers, err := w.listAnswers(ctx)
	for _, answer := range answers {
		if answer.IsPending {
			return fmt.Errorf("answer %s is pending", answer.ID)
		}
	}
	return err
}

func (w *assistantWorkload) expectAcknowledgedWrites(t *testing.T) {
	answers, err := w.listAnswers(t.Context())
	testassert.RequireNoError(t, err)
	expectSameIDs(t, answers, func(answer api.AssistantMessage) uuid.UUID { return *answer.QuestionID }, w.questionIDs)

	var draftIDs []uuid.UUID
	for _, answer := range answers {
		if answer.Action == nil || answer.Action.DocumentID == nil {
			t.Errorf("answer %s = %q, expected a draft", answer.ID, answer.Text)
			continue
		}
		draftIDs = append(draftIDs, *answer.Action.DocumentID)
	}
	drafts := readResource[struct{ Items []api.DocumentSummary }](t, w.phone, "/documents?limit=2000").Items
	expectSameIDs(t, drafts, func(draft api.DocumentSummary) uuid.UUID { return draft.ID }, draftIDs)
	for _, draft := range drafts {
		testassert.ExpectEqual(t, "line count of draft "+draft.ID.String(), draft.LineCount, 3)
	}
	t.Logf("the assistant read %d files", len(answers))
}
