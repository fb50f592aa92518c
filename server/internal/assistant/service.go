// Package assistant answers an employee's messages. Package planner reads a message, and the tools
// here run the plan with the employee's own access. No tool posts, cancels, signs or approves.
// The rules are in docs/assistant.md.
package assistant

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"zapas/api"
	"zapas/internal/assistant/planner"
	"zapas/internal/attachment"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/live"
	"zapas/internal/page"
	"zapas/internal/problem"
)

// followUpTimeout is how long a message can continue the previous answer.
const followUpTimeout = 30 * time.Minute

const (
	// Each file name is a primary key lookup, so a message without files reads no attachment.
	messageColumns = `id, role, question_id, is_pending, text, action, details, created_at,
		array_remove(ARRAY(SELECT (SELECT file_name FROM attachments WHERE id = attachment_id) FROM unnest(attachment_ids) attachment_id), NULL) AS attachments`
	selectMessages = `SELECT ` + messageColumns + ` FROM assistant_messages WHERE facility_id = $1 AND location_id = $2 AND employee_id = $3`
)

// Service holds conversations.
type Service struct {
	pool        *pgxpool.Pool
	attachments *attachment.Service
	indexes     indexCache
}

// NewService returns a Service that reads the files of messages from attachments.
func NewService(pool *pgxpool.Pool, attachments *attachment.Service) *Service {
	return &Service{pool: pool, attachments: attachments, indexes: newIndexCache()}
}

// List returns a page of principal's conversation, latest first.
func (s *Service) List(ctx context.Context, principal auth.Principal, request page.Request) (api.AssistantMessageList, error) {
	after := page.Key{Time: time.Now().AddDate(1, 0, 0)}
	if request.After != nil {
		after = *request.After
	}
	rows, _ := s.pool.Query(ctx, selectMessages+` AND (created_at, id) < ($4, $5) ORDER BY created_at DESC, id DESC LIMIT $6`,
		principal.FacilityID, principal.LocationID, principal.EmployeeID, after.Time, after.ID, request.Size+1)
	messages, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.AssistantMessage])
	if err != nil {
		return api.AssistantMessageList{}, fmt.Errorf("list messages of employee %s: %w", principal.EmployeeID, err)
	}
	items, nextCursor := page.Split(request, messages, func(message api.AssistantMessage) page.Key {
		return page.Key{Time: message.CreatedAt, ID: message.ID}
	})
	return api.AssistantMessageList{Items: items, NextCursor: nextCursor}, nil
}

// Send stores a message and returns its answer. The answer to a message with attachments is pending
// until AnswerAttachments has run. A draft is saved in the answer's transaction, so a repeated
// input.ID creates no second one.
func (s *Service) Send(ctx context.Context, principal auth.Principal, input api.AssistantMessageInput) (message api.AssistantMessage, err error) {
	if input.Text = strings.TrimSpace(input.Text); input.Text == "" && len(input.AttachmentIds) == 0 {
		return message, problem.InvalidField("text", "required")
	}
	for _, id := range input.AttachmentIds {
		if _, err := attachment.Get(ctx, s.pool, principal, id); err != nil {
			return message, err
		}
	}
	if input.ID == nil {
		input.ID = new(uuid.New())
	}
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		state, err := insertQuestion(ctx, tx, principal, input)
		switch {
		case err != nil:
		case state.isNewQuestion:
			message, err = s.answerQuestion(ctx, tx, principal, input, state)
		default:
			message, err = getAnswer(ctx, tx, principal, *input.ID)
		}
		return err
	})
	return message, err
}

// conversationState is what an answer depends on besides its question.
type conversationState struct {
	isNewQuestion bool
	// previousPlan is the plan of the latest recent answer, or the zero Plan.
	previousPlan       planner.Plan
	catalogFingerprint string
}

// insertQuestion also reads the conversation's state, in the same round trip.
func insertQuestion(ctx context.Context, tx pgx.Tx, principal auth.Principal, input api.AssistantMessageInput) (state conversationState, err error) {
	batch := &pgx.Batch{}
	batch.Queue(`
		INSERT INTO assistant_messages (id, facility_id, location_id, employee_id, role, text, attachment_ids)
		VALUES ($1, $2, $3, $4, 'user', $5, coalesce($6::uuid[], '{}')) ON CONFLICT DO NOTHING`,
		input.ID, principal.FacilityID, principal.LocationID, principal.EmployeeID, input.Text, input.AttachmentIds,
	).Exec(func(tag pgconn.CommandTag) error {
		state.isNewQuestion = tag.RowsAffected() > 0
		return nil
	})
	batch.Queue(`
		SELECT coalesce((
			SELECT plan FROM assistant_messages
			WHERE facility_id = $1 AND location_id = $2 AND employee_id = $3 AND role = 'assistant' AND NOT is_pending AND created_at > $4
			ORDER BY created_at DESC LIMIT 1), '{}')`,
		principal.FacilityID, principal.LocationID, principal.EmployeeID, time.Now().Add(-followUpTimeout),
	).QueryRow(func(row pgx.Row) error { return row.Scan(&state.previousPlan) })
	batch.Queue(selectFingerprint, principal.FacilityID).QueryRow(func(row pgx.Row) error { return row.Scan(&state.catalogFingerprint) })
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return state, fmt.Errorf("insert message %s: %w", input.ID, err)
	}
	return state, nil
}

func (s *Service) answerQuestion(
	ctx context.Context, tx pgx.Tx, principal auth.Principal, input api.AssistantMessageInput, state conversationState,
) (api.AssistantMessage, error) {
	t, err := s.newTools(ctx, tx, principal, state.catalogFingerprint)
	if err != nil {
		return api.AssistantMessage{}, err
	}
	previous := state.previousPlan
	hasAttachments := len(input.AttachmentIds) > 0
	if hasAttachments {
		previous = planner.Plan{}
	}
	if previous.Language == "" && input.Language != nil {
		previous.Language = planner.Language(*input.Language)
	}

	var result answer
	if plan := planner.Parse(input.Text, t.index.Index, t.now, previous); hasAttachments {
		result, err = t.deferAnswer(ctx, plan, input.AttachmentIds)
	} else {
		result, err = t.run(ctx, plan)
	}
	if err != nil {
		return api.AssistantMessage{}, err
	}
	return saveAnswer(ctx, tx, principal, *input.ID, result)
}

// saveAnswer inserts the answer to questionID, or replaces its pending one.
func saveAnswer(ctx context.Context, tx database.Querier, principal auth.Principal, questionID uuid.UUID, result answer) (message api.AssistantMessage, err error) {
	batch := &pgx.Batch{}
	batch.Queue(`
		INSERT INTO assistant_messages (id, facility_id, location_id, employee_id, role, question_id, is_pending, text, action, details, plan)
		VALUES ($1, $2, $3, $4, 'assistant', $5, $6, $7, $8, $9, $10)
		ON CONFLICT (question_id) DO UPDATE SET is_pending = $6, text = $7, action = $8, details = $9, plan = $10
		RETURNING `+messageColumns,
		uuid.New(), principal.FacilityID, principal.LocationID, principal.EmployeeID, questionID,
		result.isPending, result.text, result.action, result.details, result.plan,
	).Query(func(rows pgx.Rows) (err error) {
		message, err = pgx.CollectExactlyOneRow(rows, pgx.RowToStructByName[api.AssistantMessage])
		return err
	})
	live.Queue(batch, live.Event{Resource: "assistant", FacilityID: principal.FacilityID, EmployeeID: principal.EmployeeID})
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return message, fmt.Errorf("save answer to message %s: %w", questionID, err)
	}
	return message, nil
}

func getAnswer(ctx context.Context, db database.Querier, principal auth.Principal, questionID uuid.UUID) (api.AssistantMessage, error) {
	rows, _ := db.Query(ctx, selectMessages+` AND question_id = $4`, principal.FacilityID, principal.LocationID, principal.EmployeeID, questionID)
	message, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByName[api.AssistantMessage])
	if errors.Is(err, pgx.ErrNoRows) {
		return message, problem.ErrNotFound
	}
	if err != nil {
		return message, fmt.Errorf("read answer to message %s: %w", questionID, err)
	}
	return message, nil
}
