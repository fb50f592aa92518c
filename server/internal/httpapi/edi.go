package httpapi

import (
	"context"

	"zapas/api"
	"zapas/internal/edi"
	"zapas/internal/edi/edixml"
	"zapas/internal/jobs"
)

func (s *Server) GetEdiInbox(ctx context.Context, _ api.GetEdiInboxRequestObject) (api.GetEdiInboxResponseObject, error) {
	inbox, err := edi.GetInbox(ctx, s.pool, getPrincipal(ctx).FacilityID)
	return api.GetEdiInbox200JSONResponse(inbox), err
}

func (s *Server) SyncEdiInbox(ctx context.Context, _ api.SyncEdiInboxRequestObject) (api.SyncEdiInboxResponseObject, error) {
	s.jobs.Enqueue(ctx, jobs.SyncEdiInbox, getPrincipal(ctx).FacilityID)
	return api.SyncEdiInbox204Response{}, nil
}

func (s *Server) ImportEdiFile(ctx context.Context, request api.ImportEdiFileRequestObject) (api.ImportEdiFileResponseObject, error) {
	content, err := readBody(request.Body)
	if err != nil {
		return nil, err
	}
	principal := getPrincipal(ctx)
	results, err := edi.Import(ctx, s.pool, s.attachments, principal, edixml.File{Name: request.Params.FileName, Content: content})
	if err != nil {
		return nil, err
	}
	s.jobs.Enqueue(ctx, jobs.CheckMarkCodes, principal.FacilityID)
	return api.ImportEdiFile200JSONResponse(results), nil
}

func (s *Server) SignEdiDocuments(ctx context.Context, request api.SignEdiDocumentsRequestObject) (api.SignEdiDocumentsResponseObject, error) {
	principal := getPrincipal(ctx)
	results, err := edi.RequestSigning(ctx, s.pool, principal, request.Body.Ids)
	if err != nil {
		return nil, err
	}
	s.jobs.Enqueue(ctx, jobs.SendEdiAnswers, principal.FacilityID)
	return api.SignEdiDocuments200JSONResponse(results), nil
}

func (s *Server) RejectEdiDocuments(ctx context.Context, request api.RejectEdiDocumentsRequestObject) (api.RejectEdiDocumentsResponseObject, error) {
	principal := getPrincipal(ctx)
	results, err := edi.RequestRejection(ctx, s.pool, principal, request.Body.Ids, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	s.jobs.Enqueue(ctx, jobs.SendEdiAnswers, principal.FacilityID)
	return api.RejectEdiDocuments200JSONResponse(results), nil
}

func (s *Server) CreateEdiReceipts(ctx context.Context, request api.CreateEdiReceiptsRequestObject) (api.CreateEdiReceiptsResponseObject, error) {
	results, err := edi.CreateReceipts(ctx, s.pool, getPrincipal(ctx), request.Body.Ids)
	return api.CreateEdiReceipts200JSONResponse(results), err
}

func (s *Server) ListEdiDocuments(ctx context.Context, request api.ListEdiDocumentsRequestObject) (api.ListEdiDocumentsResponseObject, error) {
	params := request.Params
	filter := edi.Filter{Kind: params.Kind, Signature: params.Signature, HasMarked: params.HasMarked}
	page, err := edi.List(ctx, s.pool, getPrincipal(ctx).FacilityID, filter, params.Cursor, params.Limit)
	return api.ListEdiDocuments200JSONResponse(page), err
}

func (s *Server) GetEdiDocument(ctx context.Context, request api.GetEdiDocumentRequestObject) (api.GetEdiDocumentResponseObject, error) {
	result, err := edi.Get(ctx, s.pool, getPrincipal(ctx).FacilityID, request.ID)
	return api.GetEdiDocument200JSONResponse(result), err
}

func (s *Server) LinkEdiReceipt(ctx context.Context, request api.LinkEdiReceiptRequestObject) (api.LinkEdiReceiptResponseObject, error) {
	return api.LinkEdiReceipt204Response{}, edi.LinkReceipt(ctx, s.pool, getPrincipal(ctx), request.ID)
}

func (s *Server) LinkEdiDocuments(ctx context.Context, request api.LinkEdiDocumentsRequestObject) (api.LinkEdiDocumentsResponseObject, error) {
	return api.LinkEdiDocuments204Response{}, edi.Link(ctx, s.pool, getPrincipal(ctx), request.ID, request.LinkedID)
}

func (s *Server) UnlinkEdiDocuments(ctx context.Context, request api.UnlinkEdiDocumentsRequestObject) (api.UnlinkEdiDocumentsResponseObject, error) {
	return api.UnlinkEdiDocuments204Response{}, edi.Unlink(ctx, s.pool, getPrincipal(ctx), request.ID, request.LinkedID)
}

func (s *Server) ListMarkCodes(ctx context.Context, request api.ListMarkCodesRequestObject) (api.ListMarkCodesResponseObject, error) {
	page, err := edi.ListMarkCodes(ctx, s.pool, getPrincipal(ctx).FacilityID, request.ID, request.Params.Cursor, request.Params.Limit)
	return api.ListMarkCodes200JSONResponse(page), err
}

func (s *Server) CheckMarkCodes(ctx context.Context, request api.CheckMarkCodesRequestObject) (api.CheckMarkCodesResponseObject, error) {
	facilityID := getPrincipal(ctx).FacilityID
	if err := edi.RequestCheck(ctx, s.pool, facilityID, request.ID); err != nil {
		return nil, err
	}
	s.jobs.Enqueue(ctx, jobs.CheckMarkCodes, facilityID)
	return api.CheckMarkCodes204Response{}, nil
}

func (s *Server) MatchMarkCode(ctx context.Context, request api.MatchMarkCodeRequestObject) (api.MatchMarkCodeResponseObject, error) {
	match, err := edi.MatchMarkCode(ctx, s.pool, getPrincipal(ctx).FacilityID, request.ID, *request.Body)
	return api.MatchMarkCode200JSONResponse(match), err
}
