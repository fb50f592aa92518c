package edi

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/connector/diadoc"
)

const codeInvalidSignature = "edi_signature_invalid"

// recheckDelay lets the operator forward a signed document to the marking system, and that system apply it.
const recheckDelay = 15 * time.Minute

var signaturesByStatus = map[string]api.EdiSignature{
	diadoc.StatusSigned:                  api.EdiSignatureSigned,
	diadoc.StatusSignedWithDiscrepancies: api.EdiSignatureSigned,
	diadoc.StatusRejected:                api.EdiSignatureRejected,
	diadoc.StatusInvalidSignature:        api.EdiSignatureError,
	diadoc.StatusNotRequired:             api.EdiSignatureNotRequired,
}

// refreshDocument stores the operator's current record of the document id.
func (s *Service) refreshDocument(ctx context.Context, system auth.Principal, source operator, id uuid.UUID, key diadoc.DocumentKey) error {
	record, err := source.client.GetDocument(ctx, key)
	if err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error { return applyOperatorRecord(ctx, tx, system, id, record) })
}

// applyOperatorRecord is the only place where a document becomes signed or rejected. It also settles
// the document's open answers. A record that still awaits a signature changes nothing, so a stale
// one cannot undo a verdict.
func applyOperatorRecord(ctx context.Context, tx pgx.Tx, system auth.Principal, id uuid.UUID, record diadoc.Document) error {
	summary, err := lockSummary(ctx, tx, system.FacilityID, id)
	if err != nil {
		return err
	}
	batch := &pgx.Batch{}
	if signature, hasVerdict := signaturesByStatus[record.RecipientResponseStatus]; hasVerdict {
		queueVerdict(batch, system, summary, signature, record.RecipientResponseStatus == diadoc.StatusSignedWithDiscrepancies)
	}
	if record.RevocationStatus == diadoc.RevocationAccepted && !summary.IsRevoked {
		batch.Queue(`UPDATE edi_documents SET is_revoked = true WHERE id = $1`, id)
		batch.Queue(`UPDATE edi_answers SET state = 'failed' WHERE document_id = $1 AND state IN ('pending', 'sent', 'interrupted')`, id)
		audit.Queue(batch, system, "edi_document.revoked", id, nil)
	}
	if batch.Len() == 0 {
		return nil
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("apply status %s to document %s: %w", record.RecipientResponseStatus, id, err)
	}
	return notifyChange(ctx, tx, system.FacilityID)
}

func queueVerdict(batch *pgx.Batch, system auth.Principal, summary api.EdiDocumentSummary, signature api.EdiSignature, hasDiscrepancies bool) {
	var errorCode *string
	if signature == api.EdiSignatureError {
		errorCode = new(codeInvalidSignature)
		// A pending answer is a new attempt, which this verdict does not concern.
		batch.Queue(`UPDATE edi_answers SET state = 'failed' WHERE document_id = $1 AND state IN ('sent', 'interrupted')`, summary.ID)
	} else {
		batch.Queue(`
			UPDATE edi_answers SET state = CASE
				WHEN content IS NOT NULL AND (action, $2) IN (('sign', 'signed'), ('reject', 'rejected')) THEN 'confirmed' ELSE 'failed' END
			WHERE document_id = $1 AND state IN ('pending', 'sent', 'interrupted')`, summary.ID, string(signature))
	}
	batch.Queue(`UPDATE edi_documents SET signature = $2, signature_error = $3, has_discrepancies = $4 WHERE id = $1`,
		summary.ID, signature, errorCode, hasDiscrepancies)
	if signature == summary.Signature {
		return
	}
	audit.Queue(batch, system, "edi_document.signature_changed", summary.ID, audit.Details{"signature": signature})
	if signature == api.EdiSignatureSigned && summary.CodeCount > 0 {
		batch.Queue(`
			UPDATE edi_documents SET recheck_at = now() + $2, check_due_at = least(check_due_at, now() + $2) WHERE id = $1`, summary.ID, recheckDelay)
	}
}
