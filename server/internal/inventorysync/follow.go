package inventorysync

import (
	"context"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/connector/inventory"
	"zapas/internal/database"
	"zapas/internal/ledger"
	"zapas/internal/posting"
)

// followOwnDocuments gives the documents that Zapas sent in p the state that they have in the system.
// It returns the operations that no document of Zapas accounts for.
func (s *session) followOwnDocuments(ctx context.Context, p period, operations []inventory.Operation) ([]inventory.Operation, error) {
	operationsByNumber := map[string]inventory.Operation{}
	numbers := []string{}
	for _, operation := range operations {
		operationsByNumber[operation.Number] = operation
		numbers = append(numbers, operation.Number)
	}
	sentDocuments, err := listSentDocuments(ctx, s.pool, s.principal.FacilityID,
		`d.external_id = i.number AND (i.number = ANY ($2) OR i.occurred_at >= $3 AND i.occurred_at < $4)`, numbers, p.from, p.until)
	if err != nil {
		return nil, err
	}

	isOwn := map[string]bool{}
	for _, sent := range sentDocuments {
		if operation, isPosted := operationsByNumber[sent.Number]; isPosted {
			isOwn[sent.Number], err = s.followPosted(ctx, sent, operation)
		} else if sent.State == api.DocumentStatePosted && !isInProgress(sent.PostingStatus) {
			err = s.followIfCancelled(ctx, sent)
		}
		if err != nil {
			return nil, err
		}
	}
	return slices.DeleteFunc(operations, func(operation inventory.Operation) bool { return isOwn[operation.Number] }), nil
}

// followPosted returns false if sent can no longer stand for operation: it was edited, or another copy
// of its delivery is posted. The operation is then imported like any other.
func (s *session) followPosted(ctx context.Context, sent sentDocument, operation inventory.Operation) (isOwn bool, err error) {
	if sent.OccurredAt == nil || !sent.OccurredAt.Equal(operation.OccurredAt) {
		_, err := s.pool.Exec(ctx, `UPDATE inventory_documents SET occurred_at = $3 WHERE facility_id = $1 AND number = $2`,
			s.principal.FacilityID, sent.Number, operation.OccurredAt)
		if err != nil {
			return false, fmt.Errorf("record time of document %s: %w", sent.Number, err)
		}
	}
	if sent.State == api.DocumentStatePosted {
		return true, nil
	}
	if !sent.IsUnchanged && !isInProgress(sent.PostingStatus) {
		return false, nil
	}
	err = settleRequest(ctx, s.pool, s.principal, sent, confirmOperation)
	if database.IsUniqueViolation(err, "documents_posted_delivery") {
		return false, nil
	}
	return true, err
}

// followIfCancelled leaves a document of a locked day posted; a snapshot books the difference.
func (s *session) followIfCancelled(ctx context.Context, sent sentDocument) error {
	reference, err := s.buildReference(ctx, sent)
	if err != nil {
		return err
	}
	if status, err := s.system.LookUp(ctx, reference); err != nil || status != inventory.StatusNotPosted {
		return err
	}
	return settleRequest(ctx, s.pool, s.principal, sent, func(ctx context.Context, tx pgx.Tx, operation *posting.Operation) error {
		movements, err := ledger.ListDocumentMovements(ctx, tx, s.principal.FacilityID, sent.DocumentID)
		isLocked := slices.ContainsFunc(movements, func(m ledger.Movement) bool { return operation.Writer().CheckOpen(m.OccurredAt) != nil })
		if err != nil || isLocked {
			return err
		}
		return confirmOperation(ctx, tx, operation)
	})
}

// followRequestedCancellations looks up each document whose Cancel failed, however old it is.
func (s *session) followRequestedCancellations(ctx context.Context) error {
	sentDocuments, err := listSentDocuments(ctx, s.pool, s.principal.FacilityID,
		`d.external_id = i.number AND d.state = 'posted' AND d.posting_status = 'failed'`)
	for _, sent := range sentDocuments {
		if err := s.followIfCancelled(ctx, sent); err != nil {
			return err
		}
	}
	return err
}
