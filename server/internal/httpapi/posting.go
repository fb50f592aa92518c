package httpapi

import (
	"cmp"
	"context"

	"zapas/api"
	"zapas/internal/jobs"
	"zapas/internal/posting"
)

func (s *Server) PostDocument(ctx context.Context, request api.PostDocumentRequestObject) (api.PostDocumentResponseObject, error) {
	posted, err := posting.Post(ctx, s.pool, getPrincipal(ctx), request.ID, *cmp.Or(request.Body, &api.PostingRequest{}))
	if err == nil && posted.PostingStatus == api.PostingStatusPending {
		s.jobs.Enqueue(ctx, jobs.SendInventoryDocuments, posted.FacilityID)
		return api.PostDocument202JSONResponse(posted), nil
	}
	return api.PostDocument200JSONResponse(posted), err
}

func (s *Server) CancelDocument(ctx context.Context, request api.CancelDocumentRequestObject) (api.CancelDocumentResponseObject, error) {
	cancelled, err := posting.Cancel(ctx, s.pool, getPrincipal(ctx), request.ID, *cmp.Or(request.Body, &api.PostingRequest{}))
	if err == nil && cancelled.PostingStatus == api.PostingStatusPending {
		s.jobs.Enqueue(ctx, jobs.SendInventoryDocuments, cancelled.FacilityID)
		return api.CancelDocument202JSONResponse(cancelled), nil
	}
	return api.CancelDocument200JSONResponse(cancelled), err
}
