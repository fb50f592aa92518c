package httpapi

import (
	"context"

	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/finding"
)

func (s *Server) ListFindings(ctx context.Context, request api.ListFindingsRequestObject) (api.ListFindingsResponseObject, error) {
	list := finding.List
	if request.Params.AllowStale {
		list = finding.ListStored
	}
	findings, err := list(ctx, s.pool, getPrincipal(ctx))
	return api.ListFindings200JSONResponse{Items: findings}, err
}

func (s *Server) SetFindingDismissal(ctx context.Context, request api.SetFindingDismissalRequestObject) (api.SetFindingDismissalResponseObject, error) {
	return api.SetFindingDismissal204Response{}, pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		return finding.SetDismissal(ctx, tx, getPrincipal(ctx), request.ID, request.Body.IsDismissed)
	})
}

func (s *Server) ListAveragePrices(ctx context.Context, _ api.ListAveragePricesRequestObject) (api.ListAveragePricesResponseObject, error) {
	prices, err := finding.ListAveragePrices(ctx, s.pool, getPrincipal(ctx))
	return api.ListAveragePrices200JSONResponse{Items: prices}, err
}
