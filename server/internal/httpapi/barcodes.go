package httpapi

import (
	"context"

	"zapas/api"
	"zapas/internal/barcode"
)

func (s *Server) ListBarcodeLinks(ctx context.Context, request api.ListBarcodeLinksRequestObject) (api.ListBarcodeLinksResponseObject, error) {
	page, err := barcode.ListLinks(ctx, s.pool, getPrincipal(ctx).FacilityID, request.Params.Cursor, request.Params.Limit)
	return api.ListBarcodeLinks200JSONResponse(page), err
}

func (s *Server) SaveBarcodeLink(ctx context.Context, request api.SaveBarcodeLinkRequestObject) (api.SaveBarcodeLinkResponseObject, error) {
	return api.SaveBarcodeLink204Response{}, barcode.SaveLink(ctx, s.pool, getPrincipal(ctx), request.Barcode, *request.Body)
}

func (s *Server) DeleteBarcodeLink(ctx context.Context, request api.DeleteBarcodeLinkRequestObject) (api.DeleteBarcodeLinkResponseObject, error) {
	return api.DeleteBarcodeLink204Response{}, barcode.DeleteLink(ctx, s.pool, getPrincipal(ctx), request.Barcode)
}
