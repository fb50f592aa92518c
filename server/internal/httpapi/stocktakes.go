package httpapi

import (
	"cmp"
	"context"

	"zapas/api"
	"zapas/internal/posting"
	"zapas/internal/stocktake"
)

func (s *Server) ListStocktakes(ctx context.Context, _ api.ListStocktakesRequestObject) (api.ListStocktakesResponseObject, error) {
	summaries, err := stocktake.List(ctx, s.pool, getPrincipal(ctx))
	return api.ListStocktakes200JSONResponse{Items: summaries}, err
}

func (s *Server) OpenStocktake(ctx context.Context, request api.OpenStocktakeRequestObject) (api.OpenStocktakeResponseObject, error) {
	opened, err := stocktake.Open(ctx, s.pool, getPrincipal(ctx), *request.Body)
	return api.OpenStocktake200JSONResponse(opened), err
}

func (s *Server) GetStocktake(ctx context.Context, request api.GetStocktakeRequestObject) (api.GetStocktakeResponseObject, error) {
	afterVersion := *cmp.Or(request.Params.AfterVersion, new(0))
	found, err := stocktake.Get(ctx, s.pool, getPrincipal(ctx), request.ID, afterVersion)
	return api.GetStocktake200JSONResponse(found), err
}

func (s *Server) GetStocktakeReview(ctx context.Context, request api.GetStocktakeReviewRequestObject) (api.GetStocktakeReviewResponseObject, error) {
	review, err := posting.ReviewStocktake(ctx, s.pool, getPrincipal(ctx), request.ID)
	return api.GetStocktakeReview200JSONResponse(review), err
}

func (s *Server) ZeroUncountedItems(ctx context.Context, request api.ZeroUncountedItemsRequestObject) (api.ZeroUncountedItemsResponseObject, error) {
	return api.ZeroUncountedItems204Response{}, stocktake.ZeroItems(ctx, s.pool, getPrincipal(ctx), request.ID, request.Body.ItemIds)
}

func (s *Server) SaveCountEntry(ctx context.Context, request api.SaveCountEntryRequestObject) (api.SaveCountEntryResponseObject, error) {
	entry, err := stocktake.SaveEntry(ctx, s.pool, getPrincipal(ctx), request.ID, request.EntryID, *request.Body)
	return api.SaveCountEntry200JSONResponse(entry), err
}

func (s *Server) UndoCountEntry(ctx context.Context, request api.UndoCountEntryRequestObject) (api.UndoCountEntryResponseObject, error) {
	return api.UndoCountEntry204Response{}, stocktake.UndoEntry(ctx, s.pool, getPrincipal(ctx), request.ID, request.EntryID)
}
