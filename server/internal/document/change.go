package document

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/problem"
)

// Delete deletes the draft id in tx and leaves a tombstone. Deleting it again succeeds. version may be nil.
func Delete(ctx context.Context, tx database.Querier, principal auth.Principal, id uuid.UUID, version *int) error {
	draft, err := Lock(ctx, tx, principal.FacilityID, id)
	if errors.Is(err, problem.ErrNotFound) {
		return checkDeleted(ctx, tx, principal.FacilityID, id)
	}
	if err != nil {
		return err
	}
	if err := CheckEdit(principal, draft); err != nil {
		return err
	}
	if version == nil {
		version = &draft.Version
	}
	if err := checkEditable(draft, version); err != nil {
		return err
	}

	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM documents WHERE facility_id = $1 AND id = $2`, draft.FacilityID, id)
	batch.Queue(`INSERT INTO document_tombstones (facility_id, document_id) VALUES ($1, $2)`, draft.FacilityID, id)
	audit.Queue(batch, principal, "document.deleted", id, audit.Details{"type": draft.Type, "number": draft.Number})
	QueueNotification(batch, draft)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("delete document %s: %w", id, err)
	}
	return nil
}

// checkDeleted returns problem.ErrNotFound unless id has a tombstone.
func checkDeleted(ctx context.Context, db database.Querier, facilityID, id uuid.UUID) error {
	var isDeleted bool
	err := db.QueryRow(ctx, `SELECT EXISTS (SELECT FROM document_tombstones WHERE facility_id = $1 AND document_id = $2)`,
		facilityID, id).Scan(&isDeleted)
	if err != nil {
		return fmt.Errorf("find tombstone of %s: %w", id, err)
	}
	if !isDeleted {
		return problem.ErrNotFound
	}
	return nil
}

// Attach adds originals to the document id, in any state, as when a second copy of a delivery is
// linked to the first.
func Attach(ctx context.Context, tx database.Querier, principal auth.Principal, id uuid.UUID, attachmentIDs ...uuid.UUID) error {
	document, err := Lock(ctx, tx, principal.FacilityID, id)
	if err != nil {
		return err
	}
	if err := CheckRead(principal, document); err != nil {
		return err
	}
	merged := mergeIDs(document.AttachmentIds, attachmentIDs)
	if len(merged) == len(document.AttachmentIds) {
		return nil
	}

	batch := &pgx.Batch{}
	batch.Queue(`UPDATE documents SET attachment_ids = $3, version = version + 1, updated_at = now() WHERE facility_id = $1 AND id = $2`,
		document.FacilityID, id, merged)
	audit.Queue(batch, principal, "document.attached", id, audit.Details{"attachment_ids": attachmentIDs})
	QueueNotification(batch, document)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("attach to document %s: %w", id, err)
	}
	return nil
}
