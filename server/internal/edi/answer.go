package edi

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/connection"
	"zapas/internal/database"
	"zapas/internal/problem"
)

// Reasons for which a document cannot be signed or rejected.
var (
	ErrNotConnected     = problem.Conflict("edi_not_connected", "the facility has no connection to an EDI operator")
	ErrImported         = problem.Conflict("edi_imported", "an imported file is answered at its own operator")
	ErrAlreadyAnswered  = problem.Conflict("edi_already_answered", "the document is already signed or rejected")
	ErrNoAnswerRequired = problem.Conflict("edi_no_answer_required", "the document needs no signature")
	ErrAnswerInProgress = problem.Conflict("edi_answer_in_progress", "the operator has not confirmed the previous answer yet")
)

// RequestSigning records the request to sign each document. Service.SendAnswers carries it out.
func RequestSigning(ctx context.Context, db database.Querier, principal auth.Principal, ids []uuid.UUID) (api.EdiActionResultList, error) {
	return requestAnswers(ctx, db, principal, ids, api.EdiActionSign, "")
}

// RequestRejection records the request to reject each document. Service.SendAnswers carries it out.
func RequestRejection(ctx context.Context, db database.Querier, principal auth.Principal, ids []uuid.UUID, reason string) (api.EdiActionResultList, error) {
	if reason = strings.TrimSpace(reason); reason == "" {
		return api.EdiActionResultList{}, problem.InvalidField("reason", "required")
	}
	return requestAnswers(ctx, db, principal, ids, api.EdiActionReject, reason)
}

func requestAnswers(ctx context.Context, db database.Querier, principal auth.Principal, ids []uuid.UUID, action api.EdiAction, reason string) (api.EdiActionResultList, error) {
	if err := principal.RequireRole(api.RoleManager, api.RoleAccountant); err != nil {
		return api.EdiActionResultList{}, err
	}
	isConnected, err := connection.IsConfigured(ctx, db, principal.FacilityID, api.ConnectionKindEdi)
	if err != nil {
		return api.EdiActionResultList{}, err
	}
	return runBulkAction(ctx, db, principal.FacilityID, ids, func(tx pgx.Tx, summary api.EdiDocumentSummary) (*uuid.UUID, error) {
		if summary.PendingAction != nil && *summary.PendingAction == action {
			return nil, nil
		}
		if err := checkAnswerable(summary); err != nil {
			return nil, err
		}
		if !isConnected {
			return nil, ErrNotConnected
		}
		return nil, saveAnswer(ctx, tx, principal, summary, action, reason)
	})
}

func checkAnswerable(summary api.EdiDocumentSummary) error {
	if err := checkInForce(summary); err != nil {
		return err
	}
	switch {
	case summary.Signature == api.EdiSignatureExternal:
		return ErrImported
	case summary.Signature == api.EdiSignatureNotRequired:
		return ErrNoAnswerRequired
	case summary.Signature == api.EdiSignatureSigned || summary.Signature == api.EdiSignatureRejected:
		return ErrAlreadyAnswered
	case summary.PendingAction != nil:
		return ErrAnswerInProgress
	default:
		return nil
	}
}

// saveAnswer resumes an interrupted answer with the same statement, which keeps its operation id.
func saveAnswer(ctx context.Context, tx pgx.Tx, principal auth.Principal, summary api.EdiDocumentSummary, action api.EdiAction, reason string) error {
	hasDiscrepancies := action == api.EdiActionSign && summary.HasShortDelivery
	var operationID uuid.UUID
	err := tx.QueryRow(ctx, `
		INSERT INTO edi_answers (id, facility_id, document_id, action, reason, has_discrepancies, requested_by)
		VALUES (
			coalesce((
				SELECT id FROM edi_answers
				WHERE document_id = $2 AND state = 'interrupted' AND (action, reason, has_discrepancies) = ($3, $4, $5)
			), gen_random_uuid()),
			$1, $2, $3, $4, $5, $6)
		ON CONFLICT (id) DO UPDATE SET state = 'pending', requested_by = $6, requested_at = clock_timestamp(), due_at = now()
		RETURNING id`, principal.FacilityID, summary.ID, action, reason, hasDiscrepancies, principal.EmployeeID).Scan(&operationID)
	if err != nil {
		return fmt.Errorf("save request to %s document %s: %w", action, summary.ID, err)
	}
	return audit.Record(ctx, tx, principal, "edi_document.answer_requested", summary.ID, audit.Details{
		"action": action, "reason": reason, "has_discrepancies": hasDiscrepancies, "total": summary.Total, "operation_id": operationID,
	})
}
