package httpapi

import (
	"context"

	"zapas/api"
	"zapas/internal/report"
)

func (s *Server) GetReport(ctx context.Context, request api.GetReportRequestObject) (api.GetReportResponseObject, error) {
	params := request.Params
	result, err := report.Compute(ctx, s.pool, getPrincipal(ctx), request.Kind, api.ReportFilters{
		From: params.From, To: params.To, StoreID: params.StoreID, SupplierID: params.SupplierID, ItemID: params.ItemID,
		Category: params.Category, Basis: params.Basis,
	})
	return api.GetReport200JSONResponse(result), err
}

func (s *Server) GetReorderList(ctx context.Context, _ api.GetReorderListRequestObject) (api.GetReorderListResponseObject, error) {
	items, err := report.ListReorders(ctx, s.pool, getPrincipal(ctx))
	return api.GetReorderList200JSONResponse{Items: items}, err
}

func (s *Server) GetMonthEnd(ctx context.Context, request api.GetMonthEndRequestObject) (api.GetMonthEndResponseObject, error) {
	checklist, err := report.GetMonthEnd(ctx, s.pool, getPrincipal(ctx), request.Params.Date)
	return api.GetMonthEnd200JSONResponse(checklist), err
}
