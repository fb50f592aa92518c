// Package posting posts and cancels documents: it validates them, turns them
// into ledger movements and changes their state, in one transaction.
package posting

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
)

// Post posts a draft or a cancelled document in the ledger. A refusal changes
// nothing. Posting a posted document, or repeating request.OperationID, succeeds
// without moving stock. In a connected facility the result is only pending, and
// package inventorysync completes it.
func Post(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID, request api.PostingRequest) (api.Document, error) {
	return changeState(ctx, db, principal, id, api.DocumentStatePosted, request)
}

// Cancel removes the movements of a posted document. It repeats and refuses as Post does.
func Cancel(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID, request api.PostingRequest) (api.Document, error) {
	return changeState(ctx, db, principal, id, api.DocumentStateCancelled, request)
}

func changeState(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID, target api.DocumentState, request api.PostingRequest) (api.Document, error) {
	var result api.Document
	err := pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		operation, err := Begin(ctx, tx, principal, id, target, request)
		if err != nil {
			return err
		}
		if !operation.IsRepeated {
			if err := operation.Validate(ctx); err != nil {
				return err
			}
			finish := operation.Apply
			if operation.isConnected {
				finish = operation.submit
			}
			if err := finish(ctx); err != nil {
				return err
			}
		}
		result = operation.Document
		return nil
	})
	return result, err
}
