package httpapi

import (
	"bytes"
	"context"

	"zapas/api"
	"zapas/internal/jobs"
	"zapas/internal/page"
	"zapas/internal/photobill"
)

func (s *Server) ListPhotoBills(ctx context.Context, request api.ListPhotoBillsRequestObject) (api.ListPhotoBillsResponseObject, error) {
	pageRequest, err := page.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	bills, err := photobill.List(ctx, s.pool, getPrincipal(ctx), pageRequest)
	return api.ListPhotoBills200JSONResponse(bills), err
}

func (s *Server) GetPhotoBill(ctx context.Context, request api.GetPhotoBillRequestObject) (api.GetPhotoBillResponseObject, error) {
	bill, err := photobill.Get(ctx, s.pool, getPrincipal(ctx), request.ID)
	return api.GetPhotoBill200JSONResponse(bill), err
}

func (s *Server) SavePhotoBill(ctx context.Context, request api.SavePhotoBillRequestObject) (api.SavePhotoBillResponseObject, error) {
	bill, err := photobill.Save(ctx, s.pool, getPrincipal(ctx), request.ID, request.Body.AttachmentIds)
	if err != nil {
		return nil, err
	}
	s.jobs.Enqueue(ctx, jobs.RunScans, bill.ID)
	return api.SavePhotoBill200JSONResponse(bill), nil
}

func (s *Server) DeletePhotoBill(ctx context.Context, request api.DeletePhotoBillRequestObject) (api.DeletePhotoBillResponseObject, error) {
	return api.DeletePhotoBill204Response{}, photobill.Discard(ctx, s.pool, getPrincipal(ctx), request.ID)
}

func (s *Server) RetryPhotoBill(ctx context.Context, request api.RetryPhotoBillRequestObject) (api.RetryPhotoBillResponseObject, error) {
	if err := photobill.Retry(ctx, s.pool, getPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	s.jobs.Enqueue(ctx, jobs.RunScans, request.ID)
	return api.RetryPhotoBill204Response{}, nil
}

func (s *Server) LinkPhotoBill(ctx context.Context, request api.LinkPhotoBillRequestObject) (api.LinkPhotoBillResponseObject, error) {
	return api.LinkPhotoBill204Response{}, photobill.LinkToDuplicate(ctx, s.pool, getPrincipal(ctx), request.ID)
}

func (s *Server) GetPhotoBillCrop(ctx context.Context, request api.GetPhotoBillCropRequestObject) (api.GetPhotoBillCropResponseObject, error) {
	jpeg, err := photobill.GetCrop(ctx, s.pool, getPrincipal(ctx), request.ID, request.LineID)
	return api.GetPhotoBillCrop200ImageJpegResponse{Body: bytes.NewReader(jpeg), ContentLength: int64(len(jpeg))}, err
}
