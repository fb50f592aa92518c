package edi

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"
	"golang.org/x/sync/errgroup"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/connection"
	"zapas/internal/connector/diadoc"
	"zapas/internal/connector/signer"
)

const (
	// operatorConcurrency is the number of parallel requests that the operator advises.
	operatorConcurrency = 4
	// maxVerdictWait is the longest pause for which SendAnswers stays running; later polls are left to the next call.
	maxVerdictWait = 3 * time.Second
	// verdictTimeout is how long a sent answer is polled before the user is asked to send it again.
	verdictTimeout = time.Hour
)

// SelectFacilitiesWithDueAnswers is the query of the facilities for which SendAnswers has work.
const SelectFacilitiesWithDueAnswers = `SELECT DISTINCT facility_id FROM edi_answers WHERE state IN ('pending', 'sent') AND due_at <= now()`

// answer is an open row of edi_answers with its document.
type answer struct {
	ID               uuid.UUID
	DocumentID       uuid.UUID
	Action           api.EdiAction
	Reason           string
	HasDiscrepancies bool
	RequestedAt      time.Time
	IsSent           bool
	Content          []byte
	Signature        []byte
	MessageID        string
	EntityID         string
}

func (a answer) getDocumentKey() diadoc.DocumentKey {
	return diadoc.DocumentKey{MessageID: a.MessageID, EntityID: a.EntityID}
}

// SendAnswers sends the facility's requested signatures and rejections, and polls briefly for the
// operator's verdicts. Two calls for one facility must not overlap.
func (s *Service) SendAnswers(ctx context.Context, facilityID uuid.UUID) error {
	system, err := auth.LoadSystemPrincipal(ctx, s.pool, facilityID, uuid.Nil)
	if err != nil {
		return err
	}
	for {
		if err := s.processDueAnswers(ctx, system); err != nil {
			return err
		}
		var delay *time.Duration
		err := s.pool.QueryRow(ctx, `SELECT min(due_at) - now() FROM edi_answers WHERE facility_id = $1 AND state IN ('pending', 'sent')`,
			facilityID).Scan(&delay)
		if err != nil {
			return fmt.Errorf("find next due answer: %w", err)
		}
		if delay == nil || *delay > maxVerdictWait {
			return nil
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(*delay):
		}
	}
}

func (s *Service) processDueAnswers(ctx context.Context, system auth.Principal) error {
	rows, _ := s.pool.Query(ctx, `
		SELECT a.id, a.document_id, a.action, a.reason, a.has_discrepancies, a.requested_at, a.state = 'sent' AS is_sent,
			a.content, a.signature, d.message_id, d.entity_id
		FROM edi_answers a JOIN edi_documents d ON d.id = a.document_id
		WHERE a.facility_id = $1 AND a.state IN ('pending', 'sent') AND a.due_at <= now()
		ORDER BY a.requested_at`, system.FacilityID)
	answers, err := pgx.CollectRows(rows, pgx.RowToStructByName[answer])
	if err != nil {
		return fmt.Errorf("list due answers: %w", err)
	}
	var group errgroup.Group
	group.SetLimit(operatorConcurrency)
	for _, due := range answers {
		group.Go(func() error { return s.processAnswer(ctx, system, due) })
	}
	return group.Wait()
}

// processAnswer stores a failure of the operator or the signer with the document, and returns any other.
func (s *Service) processAnswer(ctx context.Context, system auth.Principal, due answer) error {
	source, err := s.loadOperator(ctx, system.FacilityID)
	if err == nil && !due.IsSent {
		err = s.sendAnswer(ctx, system, source, due)
	}
	if errorCode := getErrorCode(err); errorCode != "" {
		if !errors.Is(err, connection.ErrNotConfigured) {
			if err := s.recordResult(ctx, system.FacilityID, source.account, err); err != nil {
				return err
			}
		}
		// After a refusal the answer certainly has not arrived. Any other failure keeps the operation id.
		isRefused := errors.Is(err, diadoc.ErrRefused) || errors.Is(err, diadoc.ErrConflict)
		return s.stopAnswer(ctx, system, due, errorCode, isRefused)
	}
	if err != nil {
		return err
	}

	if err := s.refreshDocument(ctx, system, source, due.DocumentID, due.getDocumentKey()); err != nil && getErrorCode(err) == "" {
		return err
	}
	age := time.Since(due.RequestedAt)
	if due.IsSent && age > verdictTimeout {
		return s.stopAnswer(ctx, system, due, codeUnavailable, false)
	}
	pollInterval := min(max(age/4, 250*time.Millisecond), time.Minute)
	if _, err := s.pool.Exec(ctx, `UPDATE edi_answers SET due_at = now() + $2 WHERE id = $1`, due.ID, pollInterval); err != nil {
		return fmt.Errorf("schedule poll of answer %s: %w", due.ID, err)
	}
	return nil
}

// sendAnswer looks the document up first: an earlier attempt may have arrived, or someone may have
// answered in the operator's own interface.
func (s *Service) sendAnswer(ctx context.Context, system auth.Principal, source operator, due answer) error {
	record, err := source.client.GetDocument(ctx, due.getDocumentKey())
	if err != nil {
		return err
	}
	if isOpen(record) {
		err = s.postAnswer(ctx, system, source, due, record)
	}
	if errors.Is(err, diadoc.ErrConflict) {
		if lookupError := s.refreshDocument(ctx, system, source, due.DocumentID, record.DocumentKey); lookupError != nil {
			return lookupError
		}
	}
	if err != nil {
		return err
	}
	if _, err := s.pool.Exec(ctx, `UPDATE edi_answers SET state = 'sent' WHERE id = $1 AND state = 'pending'`, due.ID); err != nil {
		return fmt.Errorf("mark answer %s as sent: %w", due.ID, err)
	}
	return nil
}

func isOpen(record diadoc.Document) bool {
	status := record.RecipientResponseStatus
	return record.RevocationStatus != diadoc.RevocationAccepted && (status == diadoc.StatusAwaiting || status == diadoc.StatusInvalidSignature)
}

func (s *Service) postAnswer(ctx context.Context, system auth.Principal, source operator, due answer, record diadoc.Document) (err error) {
	if due.Content == nil {
		if due.Action == api.EdiActionReject {
			due.Content, err = source.client.GenerateRejection(ctx, record.DocumentKey, due.Reason)
		} else {
			due.Content, due.Signature, err = s.createSignedTitle(ctx, system, source, due, record)
		}
		if err != nil {
			return err
		}
		if _, err := s.pool.Exec(ctx, `UPDATE edi_answers SET content = $2, signature = $3 WHERE id = $1`, due.ID, due.Content, due.Signature); err != nil {
			return fmt.Errorf("store content of answer %s: %w", due.ID, err)
		}
	}

	if due.Action == api.EdiActionReject {
		return source.client.PostRejection(ctx, due.ID.String(), record.DocumentKey, due.Content)
	}
	title := diadoc.SignedContent{Content: due.Content, Signature: due.Signature}
	if readSignatory(source.account).UsesPowerOfAttorney {
		title.PowerOfAttorney = &diadoc.PowerOfAttorney{UseDefault: true}
	}
	return source.client.PostTitle(ctx, due.ID.String(), record.DocumentKey, title)
}

// createSignedTitle dates the acceptance by the receipt's movement time, or else by the request.
func (s *Service) createSignedTitle(ctx context.Context, system auth.Principal, source operator, due answer, record diadoc.Document) (title, signature []byte, err error) {
	var content api.EdiContent
	var acceptedAt time.Time
	err = s.pool.QueryRow(ctx, `
		SELECT d.content, coalesce((
			SELECT max(r.occurred_at) FROM `+deliveryReceipts+`), $3)
		FROM edi_documents d WHERE d.facility_id = $1 AND d.id = $2`, system.FacilityID, due.DocumentID, due.RequestedAt).Scan(&content, &acceptedAt)
	if err != nil {
		return nil, nil, fmt.Errorf("read document %s for signing: %w", due.DocumentID, err)
	}
	acceptance := diadoc.Acceptance{
		BuyerName:        content.BuyerName,
		AcceptedAt:       acceptedAt.In(system.TimeZone),
		HasDiscrepancies: due.HasDiscrepancies,
		Signatory:        readSignatory(source.account),
	}
	if content.Transport != nil {
		acceptance.DeliveryAddress = content.Transport.DeliveryAddress
		for _, cargo := range content.Lines {
			acceptance.PackageCount = acceptance.PackageCount.Add(*cmp.Or(cargo.Qty, &decimal.Decimal{}))
			acceptance.GrossWeightKg = acceptance.GrossWeightKg.Add(*cmp.Or(cargo.GrossWeightKg, &decimal.Decimal{}))
		}
	}

	if title, err = source.client.GenerateTitle(ctx, record, acceptance); err != nil {
		return nil, nil, err
	}
	signature, err = s.signer.Sign(ctx, signer.Request{
		FacilityID: system.FacilityID, CertificateID: source.account.Settings[SettingCertificateID], Format: signer.FormatDetached, Content: title,
	})
	return title, signature, err
}

func readSignatory(account connection.Connection) diadoc.Signatory {
	return diadoc.Signatory{
		LastName:            account.Settings[SettingSignerLastName],
		FirstName:           account.Settings[SettingSignerFirstName],
		MiddleName:          account.Settings[SettingSignerMiddleName],
		Position:            account.Settings[SettingSignerPosition],
		UsesPowerOfAttorney: account.Settings[SettingUsesPowerOfAttorney] == "true",
	}
}

// stopAnswer shows errorCode on the document, unless a verdict has settled the answer meanwhile.
func (s *Service) stopAnswer(ctx context.Context, system auth.Principal, due answer, errorCode string, isRefused bool) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if _, err := lockSummary(ctx, tx, system.FacilityID, due.DocumentID); err != nil {
			return err
		}
		result, err := tx.Exec(ctx, `
			WITH stopped AS (
				UPDATE edi_answers SET state = CASE WHEN $3 THEN 'failed' ELSE 'interrupted' END
				WHERE id = $1 AND state IN ('pending', 'sent') RETURNING document_id)
			UPDATE edi_documents SET signature = 'error', signature_error = $2 WHERE id = (SELECT document_id FROM stopped)`,
			due.ID, errorCode, isRefused)
		if err != nil {
			return fmt.Errorf("stop answer %s: %w", due.ID, err)
		}
		if result.RowsAffected() == 0 {
			return nil
		}
		if err := audit.Record(ctx, tx, system, "edi_document.answer_failed", due.DocumentID, audit.Details{"code": errorCode}); err != nil {
			return err
		}
		return notifyChange(ctx, tx, system.FacilityID)
	})
}
