package inventorysync

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/connection"
	"zapas/internal/connector/inventory"
	"zapas/internal/document"
	"zapas/internal/posting"
)

const (
	// maxUnsentAge is how long a request that has certainly not been applied keeps its document locked.
	maxUnsentAge = 2 * time.Minute
	// requiredMissCount lookups in a row must find nothing, because the request may still be running.
	requiredMissCount = 3
	minAttemptDelay   = 20 * time.Second
	maxAttemptDelay   = 5 * time.Minute
	maxSendCount      = 3
)

// SelectFacilitiesWithDueDocuments selects the facilities that SendDocuments has work for.
const SelectFacilitiesWithDueDocuments = `SELECT DISTINCT facility_id FROM inventory_documents WHERE next_attempt_at <= now()`

const dueCondition = `i.next_attempt_at <= now()`

// SendDocuments makes one attempt for each due Post and Cancel, in the order of their requests.
func (s Service) SendDocuments(ctx context.Context, facilityID uuid.UUID) error {
	err := s.withSession(ctx, facilityID, priorityUser, func(session *session) error {
		for {
			due, err := listSentDocuments(ctx, s.Pool, facilityID, dueCondition)
			if err != nil || len(due) == 0 {
				return err
			}
			for _, sent := range due {
				if err := (&attempt{session: session, sent: sent}).run(ctx); err != nil {
					return fmt.Errorf("send document %s: %w", sent.DocumentID, err)
				}
			}
		}
	})
	switch {
	case errors.Is(err, connection.ErrNotConfigured):
		return s.abandonDocuments(ctx, facilityID, CodeDisconnected)
	case errors.Is(err, connection.ErrUndecryptable):
		return s.abandonDocuments(ctx, facilityID, string(getErrorCode(err)))
	default:
		return err
	}
}

// abandonDocuments ends the requests of a facility that has no usable connection. Those that were
// never sent fail with postingError.
func (s Service) abandonDocuments(ctx context.Context, facilityID uuid.UUID, postingError string) error {
	principal, err := auth.LoadSystemPrincipal(ctx, s.Pool, facilityID, uuid.Nil)
	if err != nil {
		return err
	}
	due, err := listSentDocuments(ctx, s.Pool, facilityID, dueCondition)
	for _, sent := range due {
		result := failOperation(postingError)
		if sent.SendCount > 0 {
			result = requestConfirmation
		}
		err = errors.Join(err, settleRequest(ctx, s.Pool, principal, sent, result))
	}
	return err
}

// attempt advances one Post or Cancel. Its methods store the system's errors, and return only the database's.
type attempt struct {
	*session
	sent sentDocument
}

func (a *attempt) run(ctx context.Context) error {
	// Saving first keeps a document whose attempt fails here from blocking those after it.
	if err := a.save(ctx); err != nil {
		return err
	}
	switch {
	case a.sent.State == api.DocumentStatePosted:
		return a.cancel(ctx)
	case a.sent.SendCount > 0:
		return a.resolvePost(ctx)
	default:
		return a.post(ctx)
	}
}

func (a *attempt) post(ctx context.Context) error {
	external, err := a.preparePost(ctx, a.sent)
	if err != nil {
		return a.postpone(ctx, err)
	}
	a.sent.OccurredAt = &external.OccurredAt
	if external.DraftID == "" {
		if external.DraftID, err = a.system.CreateDraft(ctx, external); err != nil {
			return errors.Join(a.showUnknownIf(ctx, isOutcomeUnknown(err)), a.postpone(ctx, err))
		}
		a.sent.DraftID = external.DraftID
	}

	postError, err := a.send(ctx, func() error { return a.system.Post(ctx, external) })
	switch {
	case err != nil:
		return err
	case postError == nil:
		return a.settle(ctx, confirmOperation)
	case errors.Is(postError, inventory.ErrUnavailable):
		return a.postpone(ctx, postError)
	}

	// Even a refusal is looked up: it may be about an earlier request's document, or only a warning.
	status, lookupError := a.system.LookUp(ctx, external)
	switch {
	case status == inventory.StatusPosted:
		return a.settle(ctx, confirmOperation)
	case inventory.IsRefusal(postError) && (lookupError == nil || a.sent.SendCount == 1):
		return a.settle(ctx, failOperation(a.formatPostingError(postError)))
	default:
		return a.save(ctx)
	}
}

// resolvePost settles a Post with an unknown outcome by lookup, and sends it again only once that is safe.
func (a *attempt) resolvePost(ctx context.Context) error {
	// A process that crashed during the request has left the status pending.
	if err := a.showUnknownIf(ctx, true); err != nil {
		return err
	}
	status, err := a.lookUpDocument(ctx, a.sent)
	if err != nil {
		return a.postpone(ctx, err)
	}
	a.sent.MissCount++
	canSend := a.sent.SendCount < maxSendCount
	switch {
	case status == inventory.StatusPosted:
		return a.settle(ctx, confirmOperation)
	case a.sent.DraftID != "" && canSend:
		// Posting a draft by its id twice moves stock once.
		return a.post(ctx)
	case a.sent.MissCount < requiredMissCount:
		return a.save(ctx)
	case status == inventory.StatusUnprovable:
		return a.settle(ctx, requestConfirmation)
	case canSend:
		return a.post(ctx)
	default:
		return a.settle(ctx, failOperation(a.sent.LastError))
	}
}

// cancel trusts only a lookup, so that nothing is shown as cancelled while the system has it posted.
func (a *attempt) cancel(ctx context.Context) error {
	status, err := a.lookUpDocument(ctx, a.sent)
	switch {
	case err != nil:
		return a.postpone(ctx, err)
	case status == inventory.StatusNotPosted:
		return a.settle(ctx, confirmOperation)
	case a.sent.SendCount >= maxSendCount && status == inventory.StatusUnprovable:
		return a.settle(ctx, requestConfirmation)
	case a.sent.SendCount >= maxSendCount:
		return a.settle(ctx, failOperation(a.sent.LastError))
	}

	d, err := document.Load(ctx, a.pool, a.principal.FacilityID, a.sent.DocumentID)
	if err != nil {
		return err
	}
	external, err := a.buildDocument(ctx, a.sent, d)
	if err != nil {
		return a.postpone(ctx, err)
	}
	unpostError, err := a.send(ctx, func() error { return a.system.Unpost(ctx, external) })
	switch {
	case err != nil:
		return err
	case errors.Is(unpostError, inventory.ErrCannotUnpost) && status == inventory.StatusUnprovable:
		return a.settle(ctx, requestConfirmation)
	case errors.Is(unpostError, inventory.ErrCannotUnpost):
		a.sent.HasMovements = true
		return errors.Join(a.save(ctx), a.settle(ctx, failOperation(CodeCancelInSystem)))
	case errors.Is(unpostError, inventory.ErrUnavailable):
		return a.postpone(ctx, unpostError)
	}

	switch status, _ := a.system.LookUp(ctx, external); {
	case status == inventory.StatusNotPosted:
		return a.settle(ctx, confirmOperation)
	case inventory.IsRefusal(unpostError):
		return a.settle(ctx, failOperation(a.formatPostingError(unpostError)))
	default:
		return errors.Join(a.showUnknownIf(ctx, true), a.save(ctx))
	}
}

// send counts the request before it leaves, so that a crash cannot hide it.
func (a *attempt) send(ctx context.Context, request func() error) (requestError, err error) {
	previous := a.sent
	a.sent.SendCount, a.sent.MissCount = previous.SendCount+1, 0
	a.sent.LastError = string(api.InventoryErrorCodeInventorySystemFailed)
	if err := a.save(ctx); err != nil {
		return nil, err
	}
	requestError = request()
	if errors.Is(requestError, inventory.ErrUnavailable) {
		a.sent = previous
	} else if requestError != nil {
		a.sent.LastError = a.formatPostingError(requestError)
	}
	return requestError, a.showUnknownIf(ctx, isOutcomeUnknown(requestError))
}

func isOutcomeUnknown(err error) bool {
	return err != nil && !inventory.IsRefusal(err) && !errors.Is(err, inventory.ErrUnavailable) && !errors.Is(err, inventory.ErrCannotUnpost)
}

func (s *session) lookUpDocument(ctx context.Context, sent sentDocument) (inventory.Status, error) {
	reference, err := s.buildReference(ctx, sent)
	if err != nil {
		return inventory.StatusUnprovable, err
	}
	return s.system.LookUp(ctx, reference)
}

// postpone gives up after cause only if no request can have been applied.
func (a *attempt) postpone(ctx context.Context, cause error) error {
	if a.sent.SendCount == 0 && (inventory.IsRefusal(cause) || time.Since(a.sent.RequestedAt) > maxUnsentAge) {
		return a.settle(ctx, failOperation(a.formatPostingError(cause)))
	}
	return a.save(ctx)
}

// formatPostingError returns err as a value of documents.posting_error.
func (a *attempt) formatPostingError(err error) string {
	if refusal, ok := errors.AsType[*inventory.Refusal](err); ok && refusal.Text != "" {
		return a.connection.Secrets.Redact(refusal)
	}
	if fault, ok := errors.AsType[*inventory.Fault](err); ok && fault.Text != "" {
		return a.connection.Secrets.Redact(errors.New(fault.Text))
	}
	return string(getErrorCode(err))
}

// save stores the attempt's progress and schedules the next, later the older the request is.
func (a *attempt) save(ctx context.Context) error {
	sent := a.sent
	delay := min(max(time.Since(sent.RequestedAt)/4, minAttemptDelay), maxAttemptDelay)
	_, err := a.pool.Exec(ctx, `
		UPDATE inventory_documents SET occurred_at = $3, draft_id = $4, has_movements = $5, send_count = $6, miss_count = $7,
			last_error = $8, next_attempt_at = now() + $9::interval
		WHERE facility_id = $1 AND number = $2 AND next_attempt_at IS NOT NULL`, a.principal.FacilityID, sent.Number,
		sent.OccurredAt, sent.DraftID, sent.HasMovements, sent.SendCount, sent.MissCount, sent.LastError, delay)
	if err != nil {
		return fmt.Errorf("save attempt %s: %w", sent.Number, err)
	}
	return nil
}

func (a *attempt) settle(ctx context.Context, result outcome) error {
	return settleRequest(ctx, a.pool, a.principal, a.sent, result)
}

func (a *attempt) showUnknownIf(ctx context.Context, isUnknown bool) error {
	if !isUnknown || a.sent.PostingStatus == api.PostingStatusUnknown {
		return nil
	}
	a.sent.PostingStatus = api.PostingStatusUnknown
	return changeSentDocument(ctx, a.pool, a.principal, a.sent, func(ctx context.Context, _ pgx.Tx, operation *posting.Operation) error {
		return operation.SetStatus(ctx, api.PostingStatusUnknown, nil)
	})
}
