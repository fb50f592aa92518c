package httpapi

import (
	"context"

	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/fiscal"
	"zapas/internal/jobs"
	"zapas/internal/page"
)

func (s *Server) ListCashReceipts(ctx context.Context, request api.ListCashReceiptsRequestObject) (api.ListCashReceiptsResponseObject, error) {
	pageRequest, err := page.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	receipts, err := fiscal.List(ctx, s.pool, getPrincipal(ctx), pageRequest)
	return api.ListCashReceipts200JSONResponse(receipts), err
}

func (s *Server) AddCashReceipt(ctx context.Context, request api.AddCashReceiptRequestObject) (api.AddCashReceiptResponseObject, error) {
	principal := getPrincipal(ctx)
	receipt, err := runInTransaction(ctx, s, func(tx pgx.Tx) (api.CashReceipt, error) {
		return fiscal.Add(ctx, tx, principal, request.ID, request.Body.Payload)
	})
	if err == nil && receipt.IsFetching {
		s.jobs.Enqueue(ctx, jobs.FetchCashReceipts, principal.FacilityID)
	}
	return api.AddCashReceipt200JSONResponse(receipt), err
}

func (s *Server) RemoveCashReceipt(ctx context.Context, request api.RemoveCashReceiptRequestObject) (api.RemoveCashReceiptResponseObject, error) {
	return api.RemoveCashReceipt204Response{}, fiscal.Remove(ctx, s.pool, getPrincipal(ctx), request.ID)
}

func (s *Server) RetryCashReceipt(ctx context.Context, request api.RetryCashReceiptRequestObject) (api.RetryCashReceiptResponseObject, error) {
	principal := getPrincipal(ctx)
	if err := fiscal.Retry(ctx, s.pool, principal, request.ID); err != nil {
		return nil, err
	}
	s.jobs.Enqueue(ctx, jobs.FetchCashReceipts, principal.FacilityID)
	return api.RetryCashReceipt204Response{}, nil
}

func (s *Server) ConfirmCashReceipts(ctx context.Context, request api.ConfirmCashReceiptsRequestObject) (api.ConfirmCashReceiptsResponseObject, error) {
	results, err := fiscal.Confirm(ctx, s.pool, getPrincipal(ctx), request.Body.Receipts)
	return api.ConfirmCashReceipts200JSONResponse(results), err
}

func (s *Server) ListCashReceiptFiles(ctx context.Context, request api.ListCashReceiptFilesRequestObject) (api.ListCashReceiptFilesResponseObject, error) {
	pageRequest, err := page.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	files, err := fiscal.ListFiles(ctx, s.pool, getPrincipal(ctx), pageRequest)
	return api.ListCashReceiptFiles200JSONResponse(files), err
}

func (s *Server) ScanCashReceiptFile(ctx context.Context, request api.ScanCashReceiptFileRequestObject) (api.ScanCashReceiptFileResponseObject, error) {
	if err := fiscal.SubmitFile(ctx, s.pool, getPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	s.jobs.Enqueue(ctx, jobs.RunScans, request.ID)
	return api.ScanCashReceiptFile204Response{}, nil
}

func (s *Server) RemoveCashReceiptFile(ctx context.Context, request api.RemoveCashReceiptFileRequestObject) (api.RemoveCashReceiptFileResponseObject, error) {
	return api.RemoveCashReceiptFile204Response{}, fiscal.RemoveFile(ctx, s.pool, getPrincipal(ctx), request.ID)
}
