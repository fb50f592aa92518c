package httpapi

import (
	"cmp"
	"context"

	"zapas/api"
	"zapas/internal/posting"
)

func (s *Server) PostDocument(ctx context.Context, request api.PostDocumentRequestObject) (api.PostDocumentResponseObject, error) {
	posted, err := posting.Post(ctx, s.pool, getPrincipal(ctx), request.ID, *cmp.Or(request.Body, &api.PostingRequest{}))
	return api.PostDocument200JSONResponse(posted), err
}

func (s *Server) CancelDocument(ctx context.Context, request api.CancelDocumentRequestObject) (api.CancelDocumentResponseObject, error) {
	cancelled, err := posting.Cancel(ctx, s.pool, getPrincipal(ctx), request.ID, *cmp.Or(request.Body, &api.PostingRequest{}))
	return api.CancelDocument200JSONResponse(cancelled), err
}
