package assistant

import (
	"slices"
	"testing"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/testassert"
)

func TestTransferIsADraftOfTheNamedDay(t *testing.T) {
	f := newFixture(t)

	draft := f.getDraft(f.ask(f.Manager, "move 500 g halibut kitchen to bar yesterday"))

	if draft.State != api.DocumentStateDraft || *draft.StoreFromID != f.KitchenID || *draft.StoreToID != f.BarID ||
		!draft.Date.Equal(f.getToday().AddDate(0, 0, -1)) || draft.Lines[0].Qty.String() != "0.5" {
		t.Errorf("draft = %+v, expected yesterday's transfer of 0.5 kg from the kitchen to the bar", draft)
	}
}

func TestSourceStoreIsInferredAndDestinationIsAsked(t *testing.T) {
	f := newFixture(t)

	question := f.ask(f.Manager, "move 2 l of milk")
	draft := f.getDraft(f.ask(f.Manager, "Bar"))

	if !slices.Equal(slices.Sorted(slices.Values(question.Details.Choices)), []string{"Bar", "Warehouse"}) || *draft.StoreFromID != f.KitchenID || *draft.StoreToID != f.BarID {
		t.Errorf("choices = %v and draft = %+v, expected the two other stores and then Kitchen to Bar", question.Details.Choices, draft)
	}
}

func TestAmendmentChangesTheSameDraft(t *testing.T) {
	f := newFixture(t)

	draft := f.getDraft(f.ask(f.Manager, "write off 2 l of milk", "and 1 kg of halibut", "make it 3 kg"))

	f.expectDraftCount(1)
	if len(draft.Lines) != 2 || draft.Lines[1].Qty.String() != "3" {
		t.Errorf("lines = %+v, expected milk and 3 kg of halibut", draft.Lines)
	}
}

func TestRepeatedMessageCreatesOneDraft(t *testing.T) {
	f := newFixture(t)
	input := api.AssistantMessageInput{ID: new(uuid.New()), Text: "write off 2 l of milk"}

	for range 2 {
		_, err := f.service.Send(t.Context(), f.Manager, input)
		f.RequireNoError(err)
	}

	f.expectDraftCount(1)
}

func TestAccountantGetsNoDraft(t *testing.T) {
	f := newFixture(t)

	f.expectText(f.ask(f.Accountant, "write off 2 l of milk"), "You don't have access")

	f.expectDraftCount(0)
}

func TestProductionTakesItsLinesFromTheCard(t *testing.T) {
	f := newFixture(t)
	f.approveChowder()

	draft := f.getDraft(f.ask(f.Manager, "make 10 portions of chowder"))

	if len(draft.Lines) != 3 || draft.Lines[1].Qty.String() != "2" || *draft.StoreFromID != f.KitchenID {
		t.Errorf("draft = %+v, expected the output, 2 kg of halibut and the milk in the kitchen", draft)
	}
}

func TestRecipeChangesAreProposedWithTheirCost(t *testing.T) {
	f := newFixture(t)
	f.approveChowder()

	for text, expected := range map[string]string{
		"scale the chowder to 10 portions":           "2945",
		"change the halibut in the chowder to 200 g": "339",
		"добавь в техкарту чаудера 100 г палтуса":    "714",
		"remove the milk from the chowder recipe":    "500",
	} {
		if card := f.getProposal(f.ask(f.Manager, text)); card.Status != api.RecipeStatusProposed || card.Cost.String() != expected {
			t.Errorf("card of %q is %s and costs %s, expected a proposal that costs %s", text, card.Status, card.Cost, expected)
		}
	}
}

func TestUnknownVerbIsAskedAbout(t *testing.T) {
	f := newFixture(t)

	question := f.ask(f.Manager, "шлёпни 2 кг палтуса")

	testassert.ExpectEqual(t, "choices", question.Details.Choices, []string{"Списать", "Переместить", "Оприходовать", "Показать остаток"})
	f.expectDraftCount(0)
}

func TestChosenPurposeKeepsTheGoodsOfTheUnclearMessage(t *testing.T) {
	f := newFixture(t)

	draft := f.getDraft(f.ask(f.Manager, "ditch 2 kg of halibut", "Transfer", "Bar"))

	if draft.Type != api.DocumentTypeTransfer || *draft.Lines[0].ItemID != f.halibut.ID || draft.Lines[0].Qty.String() != "2" {
		t.Errorf("draft = %+v, expected a transfer of 2 kg of halibut", draft)
	}
}

func TestStatementWithAnUnknownWordIsOfferedAsADraft(t *testing.T) {
	f := newFixture(t)

	f.expectText(f.ask(f.Manager, "якобы списали 2 кг палтуса"), "Подготовить черновик списания?")

	f.expectDraftCount(0)
}
