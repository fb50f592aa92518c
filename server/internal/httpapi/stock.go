package httpapi

import (
	"context"
	"net/http"
	"time"

	openapi "github.com/oapi-codegen/runtime/types"

	"zapas/api"
	"zapas/internal/ledger"
)

func (s *Server) ListStock(ctx context.Context, request api.ListStockRequestObject) (api.ListStockResponseObject, error) {
	page, err := ledger.EncodeStockPage(ctx, s.pool, getPrincipal(ctx), request.Params)
	return encodedStockPage(page), err
}

type encodedStockPage []byte

func (page encodedStockPage) VisitListStockResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/json")
	_, err := w.Write(page)
	return err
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
