package assistant

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/assistant/planner"
	"zapas/internal/auth"
	"zapas/internal/calendar"
	"zapas/internal/database"
	"zapas/internal/problem"
)

// answer is the result of a tool. plan is what the next message can continue.
type answer struct {
	text      string
	action    *api.AssistantAction
	details   api.AssistantDetails
	plan      planner.Plan
	isPending bool
}

// tools runs one plan as principal.
type tools struct {
	*wording
	db        database.Querier
	principal auth.Principal
	index     *catalogIndex
	// now is in the facility's time zone, and today is its date as the planner holds dates.
	now, today time.Time

	plan planner.Plan
}

// toolsByIntent is everything that a message can cause.
var toolsByIntent = map[planner.Intent]func(*tools, context.Context) (answer, error){
	planner.IntentBalance:    (*tools).answerBalance,
	planner.IntentPurchases:  (*tools).answerPurchases,
	planner.IntentSuppliers:  (*tools).answerSuppliers,
	planner.IntentPrice:      (*tools).answerPrice,
	planner.IntentMovement:   (*tools).answerMovement,
	planner.IntentSales:      (*tools).answerSales,
	planner.IntentABC:        (*tools).answerABC,
	planner.IntentNorms:      (*tools).answerNorms,
	planner.IntentFindings:   (*tools).answerFindings,
	planner.IntentReorder:    (*tools).answerReorder,
	planner.IntentRecipeInfo: (*tools).answerRecipe,
	planner.IntentPriceList:  (*tools).comparePriceList,

	planner.IntentTransfer:     (*tools).draftTransfer,
	planner.IntentConsumption:  (*tools).draftConsumption,
	planner.IntentReceipt:      (*tools).draftReceipt,
	planner.IntentProduction:   (*tools).draftProduction,
	planner.IntentWaybill:      (*tools).draftTableReceipt,
	planner.IntentStocktake:    (*tools).draftStocktake,
	planner.IntentRecipeNew:    (*tools).proposeRecipe,
	planner.IntentRecipeChange: (*tools).proposeRecipeChange,
}

func (s *Service) newTools(ctx context.Context, db database.Querier, principal auth.Principal, fingerprint string) (*tools, error) {
	index, err := s.indexes.load(ctx, db, principal, fingerprint)
	now := time.Now().In(principal.TimeZone)
	return &tools{db: db, principal: principal, index: index, now: now, today: calendar.GetDate(now).Time}, err
}

// run answers plan. A refusal of a domain package becomes an answer, and undoes what the tool wrote.
func (t *tools) run(ctx context.Context, plan planner.Plan) (result answer, err error) {
	t.plan, t.wording = plan, wordings[plan.Language]
	switch {
	case plan.Intent.IsQuestion():
		result, err = t.runQuestion(ctx)
	case toolsByIntent[plan.Intent] == nil:
		result = t.explain()
	default:
		db := t.db
		err = pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
			t.db = tx
			result, err = t.runAction(ctx)
			return err
		})
		t.db = db
	}
	if refusal, ok := errors.AsType[*problem.Error](err); ok {
		return t.explainRefusal(refusal), nil
	}
	result.plan = t.plan
	return result, err
}

func (t *tools) runQuestion(ctx context.Context) (answer, error) {
	if t.plan.Intent != planner.IntentBalance && t.plan.Intent != planner.IntentRecipeInfo {
		if err := t.principal.RequireSection(api.SectionAnalytics); err != nil {
			return answer{}, err
		}
	}
	isUnknown := func(line planner.Line) bool { return len(line.ItemIDs) == 0 }
	if lineIndex := slices.IndexFunc(t.plan.Lines, isUnknown); lineIndex >= 0 && t.plan.Intent != planner.IntentRecipeInfo {
		return t.ask(planner.Gap{Kind: planner.GapItem, LineIndex: lineIndex}), nil
	}
	if t.plan.Period != nil && t.plan.Period.From.After(t.today) {
		if t.plan.Period = nil; t.plan.Intent == planner.IntentSales || t.plan.Intent == planner.IntentPurchases {
			return t.formatAnswer("no_forecast", nil), nil
		}
	}
	return toolsByIntent[t.plan.Intent](t, ctx)
}

func (t *tools) runAction(ctx context.Context) (answer, error) {
	if t.plan.Intent.IsDraft() {
		if err := t.checkDraftAccess(api.DocumentType(t.plan.Intent)); err != nil {
			return answer{}, err
		}
	}
	if gap := t.plan.FindGap(t.index.Index, t.today); gap != nil {
		return t.ask(*gap), nil
	}
	return toolsByIntent[t.plan.Intent](t, ctx)
}

// explain answers an intent that has no tool.
func (t *tools) explain() answer {
	result := t.formatAnswer(string(t.plan.Intent), values{"Type": string(t.plan.OfferedIntent)})
	switch {
	case t.plan.Intent == planner.IntentUnclear:
		result.details.Choices = t.listPurposeChoices()
	case t.plan.OfferedIntent != "":
		result.details.Choices = []string{t.format("choice.prepare_draft", nil)}
	case t.plan.Intent == planner.IntentHelp || t.plan.Intent == planner.IntentUnknown || t.plan.Intent == planner.IntentOrder:
		result.details.Choices = []string{t.format("choice.stock", nil)}
		if t.principal.HasSection(api.SectionAnalytics) {
			result.details.Choices = append(result.details.Choices, t.format("choice.reorder", nil), t.format("choice.purchases", nil))
		}
	}
	return result
}

func (t *tools) explainRefusal(refusal *problem.Error) answer {
	key := "refusal." + refusal.Code
	if errors.Is(refusal, problem.ErrForbidden) && (t.plan.Intent.IsQuestion() || t.plan.Intent == planner.IntentPriceList) {
		key = "refusal.analytics"
	}
	if t.templates.Lookup(key) == nil {
		key = "refusal.other"
	}
	result := t.formatAnswer(key, refusal.Params)
	result.plan = planner.Plan{Language: t.plan.Language}
	return result
}

func (t *tools) getStoreName(id *uuid.UUID) string {
	for _, store := range t.index.Stores {
		if id != nil && store.ID == *id {
			return store.Name
		}
	}
	return ""
}

func (t *tools) getSupplierName(id *uuid.UUID) string {
	for _, supplier := range t.index.Suppliers {
		if id != nil && supplier.ID == *id {
			return supplier.Name
		}
	}
	return ""
}
