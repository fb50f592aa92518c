package posting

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
	"zapas/internal/ledger"
	"zapas/internal/problem"
)

// Operation is one Post or Cancel inside a transaction, which the caller must
// roll back after any error.
//
// Where the ledger alone decides, the steps are Begin, Validate and Apply. Where
// an inventory control system decides, they are Begin, Validate, CheckStock and
// SetStatus(pending); then, after its answer, Begin with Confirm or SetStatus.
type Operation struct {
	// Document is the locked document, as the steps so far have left it.
	Document api.Document
	// IsRepeated means that the request has already succeeded: Document is the
	// answer, and no further step may run.
	IsRepeated bool

	tx        pgx.Tx
	writer    *ledger.Writer
	principal auth.Principal
	target    api.DocumentState
	request   api.PostingRequest
	// isConnected says that the facility has an inventory control system.
	isConnected bool
	// confirmedDeficits are the negative balances that a manager accepted.
	confirmedDeficits []api.StockDeficit
}

// Begin locks the ledger and the document id, and checks that principal may
// change the document's state to target.
func Begin(ctx context.Context, tx pgx.Tx, principal auth.Principal, id uuid.UUID, target api.DocumentState, request api.PostingRequest) (*Operation, error) {
	batch := &pgx.Batch{}
	writer := ledger.QueueLock(batch, tx, principal.FacilityID)
	stored := document.QueueLock(batch, principal.FacilityID, id)
	firstResult := document.QueueFindOperation(batch, principal.FacilityID, id, request.OperationID)
	isConnected := queueConnectionCheck(batch, principal.FacilityID)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("lock document %s: %w", id, err)
	}
	if stored.ID == uuid.Nil {
		return nil, problem.ErrNotFound
	}
	if err := document.CheckEdit(principal, *stored); err != nil {
		return nil, err
	}
	if target == api.DocumentStateCancelled {
		if err := principal.RequireRole(api.RoleManager); err != nil {
			return nil, err
		}
	}

	o := &Operation{Document: *stored, tx: tx, writer: writer, principal: principal, target: target, request: request, isConnected: *isConnected}
	if firstResult.ID != uuid.Nil {
		o.Document, o.IsRepeated = *firstResult, true
	} else if o.hasReachedTarget() {
		o.IsRepeated = true
		return o, o.sendWithResult(ctx, &pgx.Batch{})
	}
	return o, nil
}

// hasReachedTarget reports whether another request made this change to the version that the caller saw.
func (o *Operation) hasReachedTarget() bool {
	version := o.request.Version
	return o.Document.State == o.target && !o.isInProgress() &&
		(version == nil || *version == o.Document.Version || *version == o.Document.Version-1)
}

func (o *Operation) isInProgress() bool {
	return o.Document.PostingStatus == api.PostingStatusPending || o.Document.PostingStatus == api.PostingStatusUnknown
}

// Apply writes the ledger and the new state. It refuses a locked period and unconfirmed negative stock.
func (o *Operation) Apply(ctx context.Context) error {
	if err := o.runLedger(ctx, o.writer.Apply); err != nil {
		return err
	}
	return o.saveState(ctx)
}

// CheckStock refuses what Apply would refuse, without changing the ledger.
func (o *Operation) CheckStock(ctx context.Context) error {
	return o.runLedger(ctx, o.writer.Preview)
}

// Confirm is Apply for a change that an inventory control system has accepted, so it refuses nothing.
func (o *Operation) Confirm(ctx context.Context) error {
	postings, err := o.buildPostings(ctx)
	if err != nil {
		return err
	}
	if err := o.writer.Import(ctx, postings...); err != nil {
		return err
	}
	return o.saveState(ctx)
}

// SetStatus records the progress of an inventory control system and keeps the state.
func (o *Operation) SetStatus(ctx context.Context, status api.PostingStatus, errorText *string) error {
	o.Document.PostingStatus, o.Document.PostingError = status, errorText
	return o.saveDocument(ctx, "document.posting_"+string(status), audit.Details{"target_state": o.target, "error": errorText})
}

// Writer returns the locked ledger, for changes that belong to the same transaction.
func (o *Operation) Writer() *ledger.Writer {
	return o.writer
}

func (o *Operation) runLedger(ctx context.Context, run func(context.Context, ...ledger.Posting) ([]ledger.Deficit, error)) error {
	postings, err := o.buildPostings(ctx)
	if err != nil {
		return err
	}
	deficits, err := run(ctx, postings...)
	if err != nil {
		return err
	}
	return o.checkDeficits(ctx, deficits)
}

func (o *Operation) saveState(ctx context.Context) error {
	details := audit.Details{"previous_state": o.Document.State}
	o.Document.State, o.Document.PostingStatus, o.Document.PostingError = o.target, api.PostingStatusIdle, nil
	if o.target == api.DocumentStatePosted {
		o.Document.DuplicateOfID = nil
	}
	return o.saveDocument(ctx, "document."+string(o.target), details)
}

// saveDocument writes Document as its next version, with action in the audit log.
func (o *Operation) saveDocument(ctx context.Context, action string, details audit.Details) error {
	d := &o.Document
	d.Version++
	d.UpdatedAt = time.Now().UTC().Truncate(time.Microsecond)
	if o.request.CountOrder != nil {
		details["count_order"] = o.request.CountOrder
	}

	batch := &pgx.Batch{}
	batch.Queue(`
		UPDATE documents SET state = $3, version = $4, posting_status = $5, posting_error = $6,
			occurred_at = $7, is_time_defaulted = $8, updated_at = $9
		WHERE facility_id = $1 AND id = $2`,
		d.FacilityID, d.ID, d.State, d.Version, d.PostingStatus, d.PostingError, d.OccurredAt, d.IsTimeDefaulted, d.UpdatedAt)
	if len(o.confirmedDeficits) > 0 {
		audit.Queue(batch, o.principal, "document.negative_stock_confirmed", d.ID, audit.Details{"deficits": o.confirmedDeficits})
	}
	audit.Queue(batch, o.principal, action, d.ID, details)
	document.QueueNotification(batch, *d)
	return o.sendWithResult(ctx, batch)
}

// sendWithResult sends batch and stores Document as the answer to the operation id.
func (o *Operation) sendWithResult(ctx context.Context, batch *pgx.Batch) error {
	document.QueueOperation(batch, o.request.OperationID, o.Document)
	if err := o.tx.SendBatch(ctx, batch).Close(); err != nil {
		if database.IsUniqueViolation(err, "document_operations_pkey") {
			return problem.InvalidField("operation_id", "unique")
		}
		return fmt.Errorf("save state of document %s: %w", o.Document.ID, err)
	}
	return nil
}
