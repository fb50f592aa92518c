package assistant

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/assistant/planner"
	"zapas/internal/attachment"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/document"
	"zapas/internal/importer"
	"zapas/internal/photobill"
	"zapas/internal/problem"
	"zapas/internal/recognition"
	"zapas/internal/spreadsheet"
	"zapas/internal/storage"
)

// PendingAnswersQuery selects the answers that wait for AnswerAttachments.
const PendingAnswersQuery = `SELECT id FROM assistant_messages WHERE is_pending`

var (
	errSeveralSpreadsheets = problem.Invalid("several_spreadsheets", "a spreadsheet must be the message's only attachment")
	errInvalidRows         = problem.Invalid("invalid_rows", "the table has figures that cannot be read")
	errUnknownTable        = problem.Invalid("unknown_table", "the table is no waybill, count sheet, recipe or price list")
)

// pendingAnswer is an answer that waits for its question's attachments to be read.
type pendingAnswer struct {
	ID, QuestionID, EmployeeID, LocationID uuid.UUID
	// Plan is that of the question's Text alone.
	Plan          planner.Plan
	Text          string
	AttachmentIDs []uuid.UUID
}

// deferAnswer returns the pending answer to a message with the files ids, or refuses files that are too large to read.
func (t *tools) deferAnswer(ctx context.Context, plan planner.Plan, ids []uuid.UUID) (answer, error) {
	err := attachment.CheckRecognitionLimits(ctx, t.db, t.principal.FacilityID, ids)
	if problem.GetCode(err) != "" {
		t.plan, t.wording = plan, wordings[plan.Language]
		return t.explainFileFailure(err), nil
	}
	return answer{plan: plan, isPending: true}, err
}

// AnswerAttachments completes the pending answer id. What the files say only fills the lines of a
// plan: their text never reaches the planner as a message.
func (s *Service) AnswerAttachments(ctx context.Context, id uuid.UUID) error {
	rows, _ := s.pool.Query(ctx, `
		SELECT a.id, a.question_id, a.employee_id, a.location_id, a.plan, q.text, q.attachment_ids
		FROM assistant_messages a JOIN assistant_messages q ON q.id = a.question_id WHERE a.id = $1 AND a.is_pending`, id)
	pending, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByPos[pendingAnswer])
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read pending answer %s: %w", id, err)
	}
	principal, err := auth.LoadPrincipal(ctx, s.pool, pending.EmployeeID, pending.LocationID)
	if err == nil {
		err = s.completeAnswer(ctx, principal, pending)
	}
	// After an outage or a shutdown the answer stays pending, and the job runs again.
	if err == nil || errors.Is(ctx.Err(), context.Canceled) || errors.Is(err, storage.ErrUnavailable) || database.IsUnavailable(err) {
		return err
	}
	// The user waits for an answer, so any other failure is stored as one and is not tried again.
	failure := (&tools{wording: wordings[pending.Plan.Language], plan: pending.Plan}).explainFileFailure(err)
	_, saveErr := s.pool.Exec(context.WithoutCancel(ctx), `UPDATE assistant_messages SET is_pending = false, text = $2, plan = '{}' WHERE id = $1`, id, failure.text)
	if problem.GetCode(err) != "" {
		return saveErr
	}
	return errors.Join(err, saveErr)
}

func (t *tools) explainFileFailure(err error) answer {
	if refusal, ok := errors.AsType[*problem.Error](err); ok && t.templates.Lookup("refusal."+refusal.Code) != nil {
		t.plan.Intent = planner.IntentUnknown
		return t.explainRefusal(refusal)
	}
	return t.formatAnswer("refusal.file", nil)
}

func (s *Service) completeAnswer(ctx context.Context, principal auth.Principal, pending pendingAnswer) error {
	var fingerprint string
	if err := s.pool.QueryRow(ctx, selectFingerprint, principal.FacilityID).Scan(&fingerprint); err != nil {
		return fmt.Errorf("compute catalogue fingerprint of facility %s: %w", principal.FacilityID, err)
	}
	t, err := s.newTools(ctx, s.pool, principal, fingerprint)
	if err != nil {
		return err
	}
	t.wording = wordings[pending.Plan.Language]
	plan := pending.Plan
	if plan.Intent != planner.IntentDeclined {
		table, isScan, err := s.readTable(ctx, principal, pending.AttachmentIDs)
		if err != nil {
			return err
		}
		plan.Intent = t.classifyTable(pending.Text, table, isScan)
		if isScan && plan.Intent == planner.IntentWaybill {
			return s.answerWaybill(ctx, t, pending)
		}
		if plan, err = t.planTable(plan, pending.Text, table); err != nil {
			return err
		}
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		t.db = tx
		result, err := t.run(ctx, plan)
		if err != nil {
			return err
		}
		_, err = saveAnswer(ctx, tx, principal, pending.QuestionID, result)
		return err
	})
}

// readTable reads one spreadsheet, or photos and PDFs as the pages of one table. A scan without a
// plain table gives an empty one, because the waybill reader may still understand it.
func (s *Service) readTable(ctx context.Context, principal auth.Principal, ids []uuid.UUID) (table importer.GoodsTable, isScan bool, err error) {
	var pages spreadsheet.Sheet
	for _, id := range ids {
		file, content, err := s.attachments.Read(ctx, principal, id)
		if err != nil {
			return table, false, err
		}
		if file.ContentType != "application/pdf" && !strings.HasPrefix(file.ContentType, "image/") {
			if len(ids) > 1 {
				return table, false, errSeveralSpreadsheets
			}
			sheets, err := spreadsheet.Read(content)
			if err == nil {
				table, err = importer.ReadGoodsTable(sheets)
			}
			return table, false, err
		}
		rows, err := recognition.ReadRows(ctx, content)
		if err != nil {
			return table, true, err
		}
		for _, cells := range rows {
			pages.Rows = append(pages.Rows, spreadsheet.Row{Number: len(pages.Rows) + 1, Cells: cells})
		}
	}
	if table, err = importer.ReadGoodsTable([]spreadsheet.Sheet{pages}); problem.GetCode(err) != "" {
		return importer.GoodsTable{}, true, nil
	}
	return table, true, err
}

// classifyTable goes by the user's words, then by the title, and then by the columns.
func (t *tools) classifyTable(text string, table importer.GoodsTable, isScan bool) planner.Intent {
	intent := cmp.Or(t.index.ParseCaption(text).Intent, t.index.ParseCaption(strings.Join(table.Title, "\n")+"\n"+table.NameHeader).Intent)
	switch {
	case intent != "" && (len(table.Rows) > 0 || !isScan):
		return intent
	case table.HasFigure(importer.FigureCounted):
		return planner.IntentStocktake
	case table.HasFigure(importer.FigureAmount):
		return planner.IntentWaybill
	case table.HasFigure(importer.FigureGross, importer.FigureNet):
		return planner.IntentRecipeNew
	case table.HasFigure(importer.FigurePrice) && !table.HasFigure(importer.FigureQty):
		return planner.IntentPriceList
	case table.HasFigure(importer.FigureQty) && !table.HasFigure(importer.FigurePrice):
		return planner.IntentStocktake
	default:
		return planner.IntentWaybill
	}
}

// answerWaybill names the draft after the answer, so that a second run finds it.
func (s *Service) answerWaybill(ctx context.Context, t *tools, pending pendingAnswer) error {
	if err := t.checkDraftAccess(api.DocumentTypeReceipt); err != nil {
		return err
	}
	draft, err := document.Get(ctx, s.pool, t.principal, pending.ID)
	if errors.Is(err, problem.ErrNotFound) {
		draft, err = photobill.CreateDraft(ctx, s.pool, s.attachments, t.principal, pending.ID, pending.AttachmentIDs...)
	}
	if err != nil {
		return err
	}
	result := t.describeDraft(draft)
	result.plan = planner.Plan{Language: pending.Plan.Language}
	_, err = saveAnswer(ctx, s.pool, t.principal, pending.QuestionID, result)
	return err
}

// planTable returns the plan of message.Intent with the table's rows as its lines.
func (t *tools) planTable(message planner.Plan, text string, table importer.GoodsTable) (planner.Plan, error) {
	if numbers := table.InvalidRowNumbers; len(numbers) > 0 {
		return message, errInvalidRows.With("Rows", strings.Trim(strings.ReplaceAll(fmt.Sprint(numbers[:min(len(numbers), maxRowCount)]), " ", ", "), "[]"))
	}
	caption, title := t.index.ParseCaption(text), t.index.ParseCaption(strings.Join(table.Title, "\n"))
	plan := planner.Plan{
		Intent: message.Intent, Language: message.Language,
		StoreID: cmp.Or(caption.StoreID, title.StoreID), SupplierID: cmp.Or(caption.SupplierID, title.SupplierID),
	}
	if plan.Intent == planner.IntentRecipeNew {
		if plan.Dish = cmp.Or(caption.Dish, title.Dish); plan.Dish == nil {
			plan.Dish = &planner.Line{}
		}
	}
	for _, row := range table.Rows {
		line := planner.Line{Text: row.Name}
		if plan.Intent == planner.IntentRecipeNew || plan.Intent == planner.IntentPriceList {
			line = t.index.ParseName(row.Name)
		}
		line.Unit, line.Price, line.Amount = row.Unit, row.FindFigure(importer.FigurePrice), row.FindFigure(importer.FigureAmount)
		qty := row.FindFigure(importer.FigureCounted, importer.FigureGross, importer.FigureQty, importer.FigureNet)
		if qty != nil {
			line.Qty, line.NetQty = *qty, row.FindFigure(importer.FigureNet)
		}
		// A row of a count sheet with only its book quantity was not counted.
		isUncounted := table.HasFigure(importer.FigureCounted) && row.FindFigure(importer.FigureCounted) == nil
		if plan.Intent == planner.IntentPriceList && line.Price != nil || plan.Intent != planner.IntentPriceList && qty != nil && !isUncounted {
			plan.Lines = append(plan.Lines, line)
		}
	}
	if len(plan.Lines) == 0 {
		return plan, errUnknownTable
	}
	return plan, nil
}
