package inventorysync

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/document"
	"zapas/internal/posting"
)

// The values of documents.posting_error that the app words, beside api.InventoryErrorCode. Any other
// value is the system's own text.
const (
	CodeConfirmationRequired   = "confirmation_required"
	CodeConfirmedNotApplied    = "confirmed_not_applied"
	CodeCancelInSystem         = "cancel_in_inventory_system"
	CodeWriteoffAccountMissing = "writeoff_account_missing"
	CodeDisconnected           = "inventory_system_disconnected"
	// A sync sets these on a posted document that the system no longer agrees with, and clears them.
	CodeUnpostedInLockedPeriod = "unposted_in_locked_period"
	CodeVarianceMissing        = "variance_missing_in_inventory_system"
)

// sentDocument is a row of inventory_documents with the state of its document.
type sentDocument struct {
	Number                 string
	DocumentID, LocationID uuid.UUID
	Type                   api.DocumentType
	State                  api.DocumentState
	PostingStatus          api.PostingStatus
	PostingError           string
	Version                int
	// IsUnchanged means that the document's lines are still those that were sent.
	IsUnchanged bool

	OccurredAt           *time.Time
	DraftID, LastError   string
	HasMovements         bool
	RequestedAt          time.Time
	SendCount, MissCount int
}

// listSentDocuments returns the facility's rows that match condition, oldest request first. condition sees
// inventory_documents i and documents d, and arguments from $2 on.
func listSentDocuments(ctx context.Context, db database.Querier, facilityID uuid.UUID, condition string, arguments ...any) ([]sentDocument, error) {
	rows, _ := db.Query(ctx, `
		SELECT i.number, i.document_id, d.location_id, d.type, d.state, d.posting_status, d.version,
			coalesce(d.posting_error, '') AS posting_error,
			coalesce(d.state <> 'draft' OR d.version = i.settled_version, false) AS is_unchanged,
			i.occurred_at, i.draft_id, i.last_error, i.has_movements, i.requested_at, i.send_count, i.miss_count
		FROM inventory_documents i JOIN documents d ON d.id = i.document_id
		WHERE i.facility_id = $1 AND (`+condition+`) ORDER BY i.requested_at`, append([]any{facilityID}, arguments...)...)
	sent, err := pgx.CollectRows(rows, pgx.RowToStructByName[sentDocument])
	if err != nil {
		return nil, fmt.Errorf("list sent documents: %w", err)
	}
	return sent, nil
}

func isInProgress(status api.PostingStatus) bool {
	return status == api.PostingStatusPending || status == api.PostingStatusUnknown
}

// getTargetState returns the state that a Post or Cancel of a document in state leads to.
func getTargetState(state api.DocumentState) api.DocumentState {
	if state == api.DocumentStatePosted {
		return api.DocumentStateCancelled
	}
	return api.DocumentStatePosted
}

// outcome ends a Post or Cancel, or hands it to a manager.
type outcome func(ctx context.Context, tx pgx.Tx, operation *posting.Operation) error

// confirmOperation changes the document's state and its movements.
func confirmOperation(ctx context.Context, tx pgx.Tx, operation *posting.Operation) error {
	d := operation.Document
	movements, err := posting.BuildMovements(ctx, tx, d, false)
	if err != nil {
		return err
	}
	if err := invalidateSnapshots(ctx, tx, operation.Writer(), d.FacilityID, movements); err != nil {
		return err
	}
	return operation.Confirm(ctx)
}

// failOperation keeps the state and makes the document editable again.
func failOperation(postingError string) outcome {
	return func(ctx context.Context, _ pgx.Tx, operation *posting.Operation) error {
		return operation.SetStatus(ctx, api.PostingStatusFailed, &postingError)
	}
}

func clearError(ctx context.Context, _ pgx.Tx, operation *posting.Operation) error {
	return operation.SetStatus(ctx, api.PostingStatusIdle, nil)
}

func requestConfirmation(ctx context.Context, _ pgx.Tx, operation *posting.Operation) error {
	return operation.SetStatus(ctx, api.PostingStatusUnknown, new(CodeConfirmationRequired))
}

// changeSentDocument runs change under the locks of the ledger and the document. It does nothing if someone
// has changed the document's state or number, or started or ended a request, since sent was read.
func changeSentDocument(ctx context.Context, db database.Querier, principal auth.Principal, sent sentDocument, change outcome) error {
	principal.LocationID = sent.LocationID
	return pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		operation, err := posting.Begin(ctx, tx, principal, sent.DocumentID, getTargetState(sent.State), api.PostingRequest{})
		if err != nil {
			return err
		}
		d, wasInProgress := operation.Document, isInProgress(sent.PostingStatus)
		if d.State != sent.State || *d.ExternalID != sent.Number || isInProgress(d.PostingStatus) != wasInProgress || !wasInProgress && d.Version != sent.Version {
			return nil
		}
		return change(ctx, tx, operation)
	})
}

// settleRequest applies result and ends the attempts.
func settleRequest(ctx context.Context, db database.Querier, principal auth.Principal, sent sentDocument, result outcome) error {
	return changeSentDocument(ctx, db, principal, sent, func(ctx context.Context, tx pgx.Tx, operation *posting.Operation) error {
		if err := result(ctx, tx, operation); err != nil {
			return err
		}
		return endAttempts(ctx, tx, operation.Document)
	})
}

// endAttempts notes that a posted production has movements, because one always does. A stocktake
// loses its own when a backdated document removes its variance, so they count only for a failed Cancel.
func endAttempts(ctx context.Context, tx pgx.Tx, d api.Document) error {
	_, err := tx.Exec(ctx, `
		UPDATE inventory_documents SET next_attempt_at = NULL, settled_version = $3, has_movements = $4 OR has_movements AND $5
		WHERE facility_id = $1 AND number = $2`,
		d.FacilityID, d.ExternalID, d.Version, d.Type == api.DocumentTypeProduction && d.State == api.DocumentStatePosted,
		d.PostingStatus == api.PostingStatusFailed)
	if err != nil {
		return fmt.Errorf("end attempts of document %s: %w", d.ID, err)
	}
	return nil
}

// ConfirmOutcome settles, on a manager's word, a Post or Cancel that no lookup could prove.
func ConfirmOutcome(ctx context.Context, db database.Querier, principal auth.Principal, id uuid.UUID, input api.PostingOutcome) (result api.Document, err error) {
	if err := principal.RequireRole(api.RoleManager); err != nil {
		return result, err
	}
	seen, err := document.Get(ctx, db, principal, id)
	if err != nil {
		return result, err
	}
	target := getTargetState(seen.State)
	err = pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		operation, err := posting.Begin(ctx, tx, principal, id, target, api.PostingRequest{})
		if err != nil {
			return err
		}
		switch d := operation.Document; {
		case d.Version != input.Version || d.State != seen.State:
			return document.ErrVersionConflict.With("version", d.Version)
		case d.PostingError == nil || *d.PostingError != CodeConfirmationRequired:
			return document.ErrInvalidState.With("state", d.State)
		}
		if err := audit.Record(ctx, tx, principal, "document.outcome_confirmed", id, audit.Details{"is_posted": input.IsPosted}); err != nil {
			return err
		}
		finish := failOperation(CodeConfirmedNotApplied)
		if input.IsPosted == (target == api.DocumentStatePosted) {
			finish = confirmOperation
		}
		if err := finish(ctx, tx, operation); err != nil {
			return err
		}
		result = operation.Document
		return endAttempts(ctx, tx, result)
	})
	return result, err
}
