package assistant

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	openapi "github.com/oapi-codegen/runtime/types"

	"zapas/api"
	"zapas/internal/attachment"
	"zapas/internal/auth"
	"zapas/internal/calendar"
	"zapas/internal/document"
	"zapas/internal/posting"
	"zapas/internal/recipe"
	"zapas/internal/testrecords"
	"zapas/internal/teststorage"
)

// fixture is a kitchen that received 10 l of milk for 890 and 4 kg of halibut for 5,000 today.
type fixture struct {
	*testrecords.Fixture
	service       *Service
	milk, halibut api.Item
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	records := testrecords.Create(t)
	f := &fixture{Fixture: records, service: NewService(records.Pool, attachment.NewService(records.Pool, teststorage.Create(t)))}
	f.milk, f.halibut = f.CreateItem("Milk", api.UnitL), f.CreateItem("Halibut fillet", api.UnitKg)
	supplier := f.CreateSupplier("Northern Farm")
	receipt := f.Save(api.DocumentInput{
		Type: api.DocumentTypeReceipt, Date: openapi.Date{Time: f.getToday()}, SupplierID: &supplier.ID, StoreToID: &f.KitchenID,
		Lines: []api.DocumentLine{testrecords.BuildLine(f.milk, "10", "89"), testrecords.BuildLine(f.halibut, "4", "1250")},
	})
	_, err := posting.Post(t.Context(), f.Pool, f.Manager, receipt.ID, api.PostingRequest{})
	f.RequireNoError(err)
	return f
}

func (f *fixture) getToday() time.Time {
	return calendar.GetDate(time.Now().In(f.Manager.TimeZone)).Time
}

// ask returns the answer to the last of texts.
func (f *fixture) ask(principal auth.Principal, texts ...string) (message api.AssistantMessage) {
	f.T.Helper()
	for _, text := range texts {
		var err error
		message, err = f.service.Send(f.T.Context(), principal, api.AssistantMessageInput{Text: text})
		f.RequireNoError(err)
	}
	return message
}

// attach sends content as the manager and returns the completed answer.
func (f *fixture) attach(text string, content []byte) api.AssistantMessage {
	f.T.Helper()
	ctx := f.T.Context()
	file, err := f.service.attachments.Save(ctx, f.Manager, attachment.Upload{ID: uuid.New(), Section: api.SectionAssistant, FileName: "file", Content: content})
	f.RequireNoError(err)
	pending, err := f.service.Send(ctx, f.Manager, api.AssistantMessageInput{Text: text, AttachmentIds: []uuid.UUID{file.ID}})
	f.RequireNoError(err)
	f.RequireNoError(f.service.AnswerAttachments(ctx, pending.ID))
	message, err := getAnswer(ctx, f.Pool, f.Manager, *pending.QuestionID)
	f.RequireNoError(err)
	return message
}

func (f *fixture) getDraft(message api.AssistantMessage) api.Document {
	f.T.Helper()
	if message.Action == nil || message.Action.DocumentID == nil {
		f.T.Fatalf("answer %q has no draft", message.Text)
	}
	draft, err := document.Get(f.T.Context(), f.Pool, f.Manager, *message.Action.DocumentID)
	f.RequireNoError(err)
	return draft
}

func (f *fixture) getProposal(message api.AssistantMessage) api.Recipe {
	f.T.Helper()
	if message.Action == nil || message.Action.RecipeID == nil {
		f.T.Fatalf("answer %q has no proposal", message.Text)
	}
	card, err := recipe.Get(f.T.Context(), f.Pool, f.Manager, *message.Action.RecipeID)
	f.RequireNoError(err)
	return card
}

// approveChowder activates a card of 2 portions from 0.4 kg of halibut and 1 l of milk.
func (f *fixture) approveChowder() {
	card := f.getProposal(f.ask(f.Manager, "create a recipe for Chowder for 2 portions: 400 g halibut, 1 l milk"))
	f.RequireNoError(recipe.Approve(f.T.Context(), f.Pool, f.Manager, card.ID))
}

func (f *fixture) expectDraftCount(expected int) {
	f.T.Helper()
	var actual int
	f.RequireNoError(f.Pool.QueryRow(f.T.Context(), `SELECT count(*) FROM documents WHERE state = 'draft'`).Scan(&actual))
	if actual != expected {
		f.T.Errorf("draft count = %d, expected %d", actual, expected)
	}
}

func (f *fixture) expectText(message api.AssistantMessage, expected string) {
	f.T.Helper()
	if !strings.Contains(strings.ReplaceAll(message.Text, "\u00a0", " "), expected) {
		f.T.Errorf("answer = %q, expected it to contain %q", message.Text, expected)
	}
}
