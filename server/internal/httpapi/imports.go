package httpapi

import (
	"context"

	"zapas/api"
	"zapas/internal/importer"
)

func (s *Server) ImportSales(ctx context.Context, request api.ImportSalesRequestObject) (api.ImportSalesResponseObject, error) {
	content, err := readBody(request.Body)
	if err != nil {
		return nil, err
	}
	result, err := importer.ImportSales(ctx, s.pool, getPrincipal(ctx), content, request.Params)
	return api.ImportSales200JSONResponse(result), err
}

func (s *Server) ImportItems(ctx context.Context, request api.ImportItemsRequestObject) (api.ImportItemsResponseObject, error) {
	content, err := readBody(request.Body)
	if err != nil {
		return nil, err
	}
	result, err := importer.ImportItems(ctx, s.pool, getPrincipal(ctx), content, request.Params)
	return api.ImportItems200JSONResponse(result), err
}
