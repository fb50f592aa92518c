package posting

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/document"
	"zapas/internal/edi"
	"zapas/internal/problem"
)

// ErrNotDuplicate refuses a link between documents of different deliveries.
var ErrNotDuplicate = problem.Conflict("document_not_duplicate", "first_document_id is not another copy of this delivery")

// LinkDuplicate settles ErrDuplicate. It gives the originals and the electronic documents of the
// draft draftID to the document firstID, deletes the draft and returns that document. version may be nil.
func LinkDuplicate(ctx context.Context, tx pgx.Tx, principal auth.Principal, draftID, firstID uuid.UUID, version *int) (api.Document, error) {
	draft, err := document.Lock(ctx, tx, principal.FacilityID, draftID)
	if err != nil {
		return api.Document{}, err
	}
	if err := document.CheckEdit(principal, draft); err != nil {
		return api.Document{}, err
	}
	first, err := document.Lock(ctx, tx, principal.FacilityID, firstID)
	if err != nil {
		return api.Document{}, err
	}
	if first.State == api.DocumentStateCancelled || !document.AreCopies(draft, first) {
		return api.Document{}, ErrNotDuplicate
	}

	if err := document.Attach(ctx, tx, principal, firstID, draft.AttachmentIds...); err != nil {
		return api.Document{}, err
	}
	if err := edi.ReplaceReceipt(ctx, tx, principal, draftID, firstID); err != nil {
		return api.Document{}, err
	}
	if err := document.Delete(ctx, tx, principal, draftID, version); err != nil {
		return api.Document{}, err
	}
	return document.Get(ctx, tx, principal, firstID)
}
