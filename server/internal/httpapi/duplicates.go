package httpapi

import (
	"context"

	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/posting"
)

func (s *Server) LinkDuplicateDocument(ctx context.Context, request api.LinkDuplicateDocumentRequestObject) (api.LinkDuplicateDocumentResponseObject, error) {
	first, err := runInTransaction(ctx, s, func(tx pgx.Tx) (api.Document, error) {
		return posting.LinkDuplicate(ctx, tx, getPrincipal(ctx), request.ID, request.Body.FirstDocumentID, request.Body.Version)
	})
	return api.LinkDuplicateDocument200JSONResponse(first), err
}
