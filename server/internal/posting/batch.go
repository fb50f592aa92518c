package posting

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/ledger"
)

// ChangeStates posts or cancels the documents ids in tx with one replay of the ledger, where a Post
// each would replay all later movements each time. ids must be in the order of their movement times,
// and none may be a stocktake. It refuses as Post does, with the deficits of all documents together.
func ChangeStates(ctx context.Context, tx pgx.Tx, principal auth.Principal, ids []uuid.UUID, target api.DocumentState, confirmsNegativeStock bool) error {
	var operations []*Operation
	var postings []ledger.Posting
	for _, id := range ids {
		operation, err := Begin(ctx, tx, principal, id, target, api.PostingRequest{ConfirmNegativeStock: confirmsNegativeStock})
		if err != nil {
			return err
		}
		if operation.IsRepeated {
			continue
		}
		if err := operation.Validate(ctx); err != nil {
			return err
		}
		built, err := operation.buildPostings(ctx)
		if err != nil {
			return err
		}
		operations, postings = append(operations, operation), append(postings, built...)
	}
	if len(operations) == 0 {
		return nil
	}

	// The last document's history records the confirmation.
	last := operations[len(operations)-1]
	deficits, err := last.writer.Apply(ctx, postings...)
	if err != nil {
		return err
	}
	if err := last.checkDeficits(ctx, deficits); err != nil {
		return err
	}
	for _, operation := range operations {
		if err := operation.saveState(ctx); err != nil {
			return err
		}
	}
	return nil
}
