package httpapi

import (
	"context"

	"zapas/api"
	"zapas/internal/document"
	"zapas/internal/edi"
)

func (s *Server) GetHome(ctx context.Context, _ api.GetHomeRequestObject) (api.GetHomeResponseObject, error) {
	principal := getPrincipal(ctx)
	var counters api.HomeCounters
	var err error
	counters.DraftDocuments, counters.OpenStocktakes, err = document.CountDrafts(ctx, s.pool, principal)
	if err != nil {
		return nil, err
	}
	counters.UnsignedEdiDocuments, err = edi.CountUnsigned(ctx, s.pool, principal, nil)
	return api.GetHome200JSONResponse(counters), err
}
