package httpapi

import (
	"context"

	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/document"
	"zapas/internal/recipe"
)

func (s *Server) ListDocuments(ctx context.Context, request api.ListDocumentsRequestObject) (api.ListDocumentsResponseObject, error) {
	params := request.Params
	filter := document.Filter{Type: params.Type, State: params.State, SupplierID: params.SupplierID, StoreID: params.StoreID, ItemID: params.ItemID}
	if params.Search != nil {
		filter.Search = *params.Search
	}
	if params.From != nil {
		filter.From = &params.From.Time
	}
	if params.To != nil {
		filter.To = &params.To.Time
	}
	page, err := document.List(ctx, s.pool, getPrincipal(ctx), filter, params.Cursor, params.Limit)
	return api.ListDocuments200JSONResponse(page), err
}

func (s *Server) GetDocument(ctx context.Context, request api.GetDocumentRequestObject) (api.GetDocumentResponseObject, error) {
	found, err := document.Get(ctx, s.pool, getPrincipal(ctx), request.ID)
	return api.GetDocument200JSONResponse(found), err
}

func (s *Server) SaveDocument(ctx context.Context, request api.SaveDocumentRequestObject) (api.SaveDocumentResponseObject, error) {
	principal := getPrincipal(ctx)
	draft, err := runInTransaction(ctx, s, func(tx pgx.Tx) (api.Document, error) {
		return recipe.SaveDocument(ctx, tx, principal, request.ID, *request.Body)
	})
	return api.SaveDocument200JSONResponse(draft), err
}

func (s *Server) DeleteDocument(ctx context.Context, request api.DeleteDocumentRequestObject) (api.DeleteDocumentResponseObject, error) {
	return api.DeleteDocument204Response{}, pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		return document.Delete(ctx, tx, getPrincipal(ctx), request.ID, request.Params.Version)
	})
}

func (s *Server) GetDocumentHistory(ctx context.Context, request api.GetDocumentHistoryRequestObject) (api.GetDocumentHistoryResponseObject, error) {
	found, err := document.Get(ctx, s.pool, getPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	entries, err := audit.ListHistory(ctx, s.pool, found.FacilityID, found.ID)
	return api.GetDocumentHistory200JSONResponse{Items: entries}, err
}
