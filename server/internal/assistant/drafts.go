package assistant

import (
	"cmp"
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"
	openapi "github.com/oapi-codegen/runtime/types"

	"zapas/api"
	"zapas/internal/amount"
	"zapas/internal/assistant/planner"
	"zapas/internal/document"
	"zapas/internal/ledger"
	"zapas/internal/problem"
	"zapas/internal/recipe"
)

var (
	errDraftChanged = problem.Conflict("draft_changed", "the draft of the previous answer is no longer a draft")
	errNoRecipe     = problem.Invalid("no_recipe", "the item has no active recipe card")
	errOneDish      = problem.Invalid("one_dish", "a production has one dish")
	errOneStore     = problem.Invalid("one_store", "a transfer needs two stores")
)

func (t *tools) checkDraftAccess(documentType api.DocumentType) error {
	section := document.GetSection(documentType, api.DocumentSourceAssistant)
	return document.CheckEdit(t.principal, api.Document{LocationID: t.principal.LocationID, Section: section})
}

func (t *tools) draftTransfer(ctx context.Context) (result answer, err error) {
	plan := &t.plan
	if len(t.index.Stores) < 2 {
		return result, errOneStore
	}
	if plan.FromStoreID != nil && plan.ToStoreID != nil && *plan.FromStoreID == *plan.ToStoreID {
		plan.ToStoreID = nil
	}
	if plan.FromStoreID == nil {
		if plan.FromStoreID, err = t.inferStore(ctx, t.listLineItemIDs(), plan.ToStoreID); err != nil || plan.FromStoreID == nil {
			return t.ask(planner.Gap{Kind: planner.GapFromStore}), err
		}
	}
	if plan.ToStoreID == nil {
		if plan.ToStoreID, err = t.inferStore(ctx, nil, plan.FromStoreID); err != nil || plan.ToStoreID == nil {
			return t.ask(planner.Gap{Kind: planner.GapToStore}), err
		}
	}
	return t.saveDraft(ctx, api.DocumentInput{StoreFromID: plan.FromStoreID, StoreToID: plan.ToStoreID, Lines: t.buildLines()})
}

func (t *tools) draftConsumption(ctx context.Context) (answer, error) {
	if ok, err := t.resolveStore(ctx, t.listLineItemIDs()); !ok {
		return t.ask(planner.Gap{Kind: planner.GapStore}), err
	}
	reason := cmp.Or(t.plan.Reason, api.ConsumptionReasonKitchenUse)
	return t.saveDraft(ctx, api.DocumentInput{StoreFromID: t.plan.StoreID, Reason: &reason, Lines: t.buildLines()})
}

func (t *tools) draftReceipt(ctx context.Context) (answer, error) {
	if ok, err := t.resolveStore(ctx, t.listLineItemIDs()); !ok {
		return t.ask(planner.Gap{Kind: planner.GapStore}), err
	}
	return t.saveDraft(ctx, api.DocumentInput{StoreToID: t.plan.StoreID, SupplierID: t.plan.SupplierID, Number: t.plan.DocumentNumber, Lines: t.buildLines()})
}

func (t *tools) draftProduction(ctx context.Context) (answer, error) {
	if len(t.plan.Lines) > 1 {
		return answer{}, errOneDish
	}
	dish := t.index.ItemsByID[t.plan.Lines[0].ItemIDs[0]]
	card, err := t.loadCard(ctx, dish)
	if err != nil {
		return answer{}, err
	}
	var ingredientIDs []uuid.UUID
	for _, line := range card.Lines {
		ingredientIDs = append(ingredientIDs, line.ItemID)
	}
	if ok, err := t.resolveStore(ctx, ingredientIDs); !ok {
		return t.ask(planner.Gap{Kind: planner.GapStore}), err
	}
	portions := amount.RoundQty(t.plan.Lines[0].GetStockQty(dish))
	return t.saveDraft(ctx, api.DocumentInput{StoreFromID: t.plan.StoreID, StoreToID: t.plan.StoreID, RecipeID: &card.ID, Portions: &portions})
}

func (t *tools) loadCard(ctx context.Context, dish api.Item) (recipe.Card, error) {
	book, err := recipe.LoadBook(ctx, t.db, t.principal.FacilityID)
	card, ok := book[dish.ID]
	if err == nil && !ok {
		err = errNoRecipe.With("Item", dish.Name)
	}
	return card, err
}

func (t *tools) listLineItemIDs() []uuid.UUID {
	var ids []uuid.UUID
	for _, line := range t.plan.Lines {
		ids = append(ids, line.ItemIDs...)
	}
	return ids
}

// resolveStore reports whether the plan has a store, after inferring it from itemIDs if it had none.
func (t *tools) resolveStore(ctx context.Context, itemIDs []uuid.UUID) (ok bool, err error) {
	if t.plan.StoreID == nil {
		t.plan.StoreID, err = t.inferStore(ctx, itemIDs, nil)
	}
	return t.plan.StoreID != nil, err
}

// inferStore returns the only store besides otherID, or the one that holds more of itemIDs than any
// other. It returns nil if there is no such store.
func (t *tools) inferStore(ctx context.Context, itemIDs []uuid.UUID, otherID *uuid.UUID) (*uuid.UUID, error) {
	stores := slices.DeleteFunc(slices.Clone(t.index.Stores), func(store api.Store) bool { return otherID != nil && store.ID == *otherID })
	if len(stores) == 1 {
		return &stores[0].ID, nil
	}
	itemCounts := map[uuid.UUID]int{}
	for _, itemID := range itemIDs {
		balances, err := ledger.ListBalances(ctx, t.db, t.principal.FacilityID, ledger.BalanceFilter{LocationID: t.principal.LocationID, ItemID: &itemID})
		if err != nil {
			return nil, err
		}
		for _, balance := range balances {
			if balance.Qty.IsPositive() {
				itemCounts[balance.StoreID]++
			}
		}
	}
	slices.SortFunc(stores, func(a, b api.Store) int { return cmp.Compare(itemCounts[b.ID], itemCounts[a.ID]) })
	if len(stores) == 0 || itemCounts[stores[0].ID] == itemCounts[stores[1].ID] {
		return nil, nil
	}
	return &stores[0].ID, nil
}

func (t *tools) buildLines() []api.DocumentLine {
	var lines []api.DocumentLine
	for _, line := range t.plan.Lines {
		item := t.index.ItemsByID[line.ItemIDs[0]]
		built := api.DocumentLine{ID: uuid.New(), ItemID: &item.ID, Qty: amount.RoundQty(line.GetStockQty(item))}
		if total := line.GetAmount(item); total != nil && t.plan.Intent == planner.IntentReceipt {
			built.Amount = new(amount.RoundMoney(*total))
		}
		lines = append(lines, built)
	}
	return lines
}

// saveDraft completes input from the plan and saves it, or applies it to the previous answer's draft.
func (t *tools) saveDraft(ctx context.Context, input api.DocumentInput) (result answer, err error) {
	id := uuid.New()
	input.Type, input.Source, input.IsTimeDefaulted = api.DocumentType(t.plan.Intent), new(api.DocumentSourceAssistant), true
	input.Date = openapi.Date{Time: t.today}
	if t.plan.Period != nil {
		input.Date.Time = t.plan.Period.From
	}
	if t.plan.IsAmendment && t.plan.DocumentID != nil {
		id = *t.plan.DocumentID
		if input, err = t.amendDraft(ctx, id, input); err != nil {
			return result, err
		}
	}
	draft, err := recipe.SaveDocument(ctx, t.db, t.principal, id, input)
	t.plan.DocumentID = &id
	return t.describeDraft(draft), err
}

// amendDraft returns the stored draft id, with any edits that the user made to it, changed by amendment.
func (t *tools) amendDraft(ctx context.Context, id uuid.UUID, amendment api.DocumentInput) (api.DocumentInput, error) {
	stored, err := document.Get(ctx, t.db, t.principal, id)
	if _, isRefusal := errors.AsType[*problem.Error](err); isRefusal || err == nil && stored.State != api.DocumentStateDraft {
		err = errDraftChanged
	}
	input := document.ToInput(stored)
	if amendment.Portions != nil {
		input.Portions, input.Lines = amendment.Portions, nil
	}
	for lineIndex, line := range amendment.Lines {
		index := slices.IndexFunc(input.Lines, func(other api.DocumentLine) bool { return other.ItemID != nil && *other.ItemID == *line.ItemID })
		if index >= 0 && t.plan.Lines[lineIndex].Edit == planner.EditSet {
			input.Lines[index] = line
		} else {
			input.Lines = append(input.Lines, line)
		}
	}
	return input, err
}

func (t *tools) describeDraft(draft api.Document) answer {
	result := t.formatAnswer("draft", values{
		"Type": string(draft.Type), "IsAmendment": t.plan.IsAmendment, "UnmappedCount": draft.UnmappedLineCount, "IsDuplicate": draft.DuplicateOfID != nil,
		"LacksSupplier": draft.Type == api.DocumentTypeReceipt && draft.SupplierID == nil,
		"LacksPrices":   draft.Type == api.DocumentTypeReceipt && draft.Total.IsZero(),
	})
	result.action = &api.AssistantAction{Type: api.AssistantActionTypeDraftDocument, DocumentID: &draft.ID}
	return result
}
