package httpapi

import (
	"context"
	"time"

	openapi "github.com/oapi-codegen/runtime/types"

	"zapas/api"
	"zapas/internal/ledger"
)

func (s *Server) ListStock(ctx context.Context, request api.ListStockRequestObject) (api.ListStockResponseObject, error) {
	page, err := ledger.ListStock(ctx, s.pool, getPrincipal(ctx), request.Params)
	return api.ListStock200JSONResponse(page), err
}

func (s *Server) GetLockDate(ctx context.Context, _ api.GetLockDateRequestObject) (api.GetLockDateResponseObject, error) {
	lockDate, err := ledger.GetLockDate(ctx, s.pool, getPrincipal(ctx).FacilityID)
	var response api.GetLockDate200JSONResponse
	if lockDate != nil {
		response.LockDate = &openapi.Date{Time: *lockDate}
	}
	return response, err
}

func (s *Server) SetLockDate(ctx context.Context, request api.SetLockDateRequestObject) (api.SetLockDateResponseObject, error) {
	var lockDate *time.Time
	if request.Body.LockDate != nil {
		lockDate = &request.Body.LockDate.Time
	}
	return api.SetLockDate200JSONResponse(*request.Body), ledger.SetLockDate(ctx, s.pool, getPrincipal(ctx), lockDate)
}
