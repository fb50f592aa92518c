// Package edi keeps a facility's inbox of electronic supplier documents: their arrival, links,
// goods receipts, signing and marking codes.
package edi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/database"
	"zapas/internal/live"
	"zapas/internal/problem"
)

// MaxSelectionSize is the limit of documents in one bulk action.
const MaxSelectionSize = 200

// ErrSelectionTooLarge refuses a whole bulk action.
var ErrSelectionTooLarge = problem.TooLarge("edi_selection_too_large", "ids has more documents than the limit", MaxSelectionSize)

// Refusals that the state of one document causes.
var (
	ErrUnreadable = problem.Conflict("edi_unreadable", "the document's file could not be read")
	ErrRevoked    = problem.Conflict("edi_revoked", "the document is revoked")
	ErrSuperseded = problem.Conflict("edi_superseded", "a later revision replaces the document")
)

func notifyChange(ctx context.Context, tx database.Querier, facilityID uuid.UUID) error {
	return live.Notify(ctx, tx, live.Event{Resource: "edi-documents", FacilityID: facilityID, Sections: []api.Section{api.SectionEdi}})
}

// lockSummary locks the document id until tx ends and then reads it.
func lockSummary(ctx context.Context, tx pgx.Tx, facilityID, id uuid.UUID) (api.EdiDocumentSummary, error) {
	if _, err := tx.Exec(ctx, `SELECT FROM edi_documents WHERE facility_id = $1 AND id = $2 FOR NO KEY UPDATE`, facilityID, id); err != nil {
		return api.EdiDocumentSummary{}, fmt.Errorf("lock electronic document %s: %w", id, err)
	}
	return getSummary(ctx, tx, facilityID, id)
}

// runBulkAction applies action to each document in its own transaction, so that one failure stops no other.
func runBulkAction(
	ctx context.Context, db database.Querier, facilityID uuid.UUID, ids []uuid.UUID,
	action func(tx pgx.Tx, summary api.EdiDocumentSummary) (receiptID *uuid.UUID, err error),
) (api.EdiActionResultList, error) {
	if len(ids) > MaxSelectionSize {
		return api.EdiActionResultList{}, ErrSelectionTooLarge
	}
	results := make([]api.EdiActionResult, len(ids))
	for index, id := range ids {
		var receiptID *uuid.UUID
		err := pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
			summary, err := lockSummary(ctx, tx, facilityID, id)
			if err != nil {
				return err
			}
			receiptID, err = action(tx, summary)
			return err
		})
		results[index] = api.EdiActionResult{ID: id, ReceiptID: receiptID}
		if err != nil {
			results[index] = api.EdiActionResult{ID: id, Problem: describeRefusal(ctx, err)}
		}
	}
	return api.EdiActionResultList{Items: results}, notifyChange(ctx, db, facilityID)
}

// describeRefusal logs an error that is not a problem, and reports it without its details.
func describeRefusal(ctx context.Context, err error) *api.EdiRefusal {
	refusal := &api.EdiRefusal{Code: "internal_error", Params: map[string]any{}}
	if cause, isProblem := errors.AsType[*problem.Error](err); isProblem {
		refusal.Code = cause.Code
		maps.Copy(refusal.Params, cause.Params)
	} else {
		slog.ErrorContext(ctx, "action on an electronic document failed", "error", err)
	}
	return refusal
}
