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
// It returns the operations that no document of Zapas accounts for, and the posted documents whose
// state in the system no lookup can prove.
func (s *session) followOwnDocuments(ctx context.Context, p period, operations []inventory.Operation) (foreign []inventory.Operation, unprovable []sentDocument, err error) {
	operationsByNumber := map[string]inventory.Operation{}
	for _, operation := range operations {
		operationsByNumber[operation.Number] = operation
	}
	sentDocuments, err := listSentDocuments(ctx, s.pool, s.principal.FacilityID,
		`d.external_id = i.number AND (i.number = ANY ($2) OR i.occurred_at >= $3 AND i.occurred_at < $4)`, listNumbers(operations), p.from, p.until)
	if err != nil {
		return nil, nil, err
	}

	isOwn := map[string]bool{}
	for _, sent := range sentDocuments {
		if operation, isPosted := operationsByNumber[sent.Number]; isPosted {
			isOwn[sent.Number], err = s.followPosted(ctx, sent, operation)
		} else if sent.State == api.DocumentStatePosted && !isInProgress(sent.PostingStatus) {
			var status inventory.Status
			if status, err = s.followLookup(ctx, sent); status == inventory.StatusUnprovable {
				unprovable = append(unprovable, sent)
			}
		}
		if err != nil {
			return nil, nil, err
		}
	}
	return slices.DeleteFunc(operations, func(operation inventory.Operation) bool { return isOwn[operation.Number] }), unprovable, nil
}

func listNumbers(operations []inventory.Operation) []string {
	numbers := make([]string, len(operations))
	for index, operation := range operations {
		numbers[index] = operation.Number
	}
	return numbers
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

// followLookup looks up a posted document, and cancels it if the system has un-posted it.
func (s *session) followLookup(ctx context.Context, sent sentDocument) (inventory.Status, error) {
	status, err := s.lookUpDocument(ctx, sent)
	switch {
	case err != nil:
		return status, err
	case status == inventory.StatusNotPosted:
		return status, settleRequest(ctx, s.pool, s.principal, sent, cancelUnlessLocked)
	case status == inventory.StatusPosted && (sent.PostingError == CodeUnpostedInLockedPeriod || sent.PostingError == CodeVarianceMissing):
		return status, changeSentDocument(ctx, s.pool, s.principal, sent, clearError)
	default:
		return status, nil
	}
}

// cancelUnlessLocked leaves a document of a locked day posted and flags it; a snapshot books the difference.
func cancelUnlessLocked(ctx context.Context, tx pgx.Tx, operation *posting.Operation) error {
	d := operation.Document
	movements, err := ledger.ListDocumentMovements(ctx, tx, d.FacilityID, d.ID)
	isLocked := slices.ContainsFunc(movements, func(m ledger.Movement) bool { return operation.Writer().CheckOpen(m.OccurredAt) != nil })
	switch {
	case err != nil:
		return err
	case !isLocked:
		return confirmOperation(ctx, tx, operation)
	case d.PostingError != nil && *d.PostingError == CodeUnpostedInLockedPeriod:
		return nil
	default:
		return failOperation(CodeUnpostedInLockedPeriod)(ctx, tx, operation)
	}
}

// flagMissingVariances flags each stocktake of unprovable that has a variance in the ledger, because
// the system would report one if it still had the stocktake posted. Its period must be imported
// first: a backdated document can remove the variance on both sides.
func (s *session) flagMissingVariances(ctx context.Context, unprovable []sentDocument) error {
	for _, sent := range unprovable {
		var hasVariance bool
		err := s.pool.QueryRow(ctx, `
			SELECT EXISTS (SELECT FROM ledger_postings p JOIN movements m USING (posting_order)
				WHERE p.facility_id = $1 AND p.source_key = $2 AND m.kind = 'count' AND m.qty <> 0)`,
			s.principal.FacilityID, sent.DocumentID.String()).Scan(&hasVariance)
		switch {
		case err != nil:
			return fmt.Errorf("find variance of stocktake %s: %w", sent.DocumentID, err)
		case hasVariance && sent.PostingStatus == api.PostingStatusIdle:
			err = changeSentDocument(ctx, s.pool, s.principal, sent, failOperation(CodeVarianceMissing))
		case !hasVariance && sent.PostingError == CodeVarianceMissing:
			err = changeSentDocument(ctx, s.pool, s.principal, sent, clearError)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// followFailedDocuments looks up each posted document whose Cancel failed or that a sync has flagged,
// however old it is.
func (s *session) followFailedDocuments(ctx context.Context) error {
	sentDocuments, err := listSentDocuments(ctx, s.pool, s.principal.FacilityID,
		`d.external_id = i.number AND d.state = 'posted' AND d.posting_status = 'failed'`)
	for _, sent := range sentDocuments {
		if _, err := s.followLookup(ctx, sent); err != nil {
			return err
		}
	}
	return err
}
