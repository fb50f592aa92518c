package httpapi

import (
	"context"

	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/catalog"
)

func (s *Server) ListItems(ctx context.Context, request api.ListItemsRequestObject) (api.ListItemsResponseObject, error) {
	page, err := catalog.ListItems(ctx, s.pool, getPrincipal(ctx).FacilityID, request.Params.Cursor, request.Params.Limit)
	return api.ListItems200JSONResponse(page), err
}

func (s *Server) CreateItem(ctx context.Context, request api.CreateItemRequestObject) (api.CreateItemResponseObject, error) {
	principal := getPrincipal(ctx)
	if err := catalog.CheckCreate(principal); err != nil {
		return nil, err
	}
	item, err := runInTransaction(ctx, s, func(tx pgx.Tx) (api.Item, error) {
		return catalog.CreateItem(ctx, tx, principal.FacilityID, *request.Body)
	})
	return api.CreateItem200JSONResponse(item), err
}

func (s *Server) UpdateItem(ctx context.Context, request api.UpdateItemRequestObject) (api.UpdateItemResponseObject, error) {
	item, err := runInTransaction(ctx, s, func(tx pgx.Tx) (api.Item, error) {
		return catalog.UpdateItem(ctx, tx, getPrincipal(ctx).FacilityID, request.ID, *request.Body)
	})
	return api.UpdateItem200JSONResponse(item), err
}

func (s *Server) ListSuppliers(ctx context.Context, request api.ListSuppliersRequestObject) (api.ListSuppliersResponseObject, error) {
	page, err := catalog.ListSuppliers(ctx, s.pool, getPrincipal(ctx).FacilityID, request.Params.Cursor, request.Params.Limit)
	return api.ListSuppliers200JSONResponse(page), err
}

func (s *Server) CreateSupplier(ctx context.Context, request api.CreateSupplierRequestObject) (api.CreateSupplierResponseObject, error) {
	principal := getPrincipal(ctx)
	if err := catalog.CheckCreate(principal); err != nil {
		return nil, err
	}
	supplier, err := runInTransaction(ctx, s, func(tx pgx.Tx) (api.Supplier, error) {
		return catalog.CreateSupplier(ctx, tx, principal.FacilityID, *request.Body)
	})
	return api.CreateSupplier200JSONResponse(supplier), err
}

func (s *Server) UpdateSupplier(ctx context.Context, request api.UpdateSupplierRequestObject) (api.UpdateSupplierResponseObject, error) {
	supplier, err := runInTransaction(ctx, s, func(tx pgx.Tx) (api.Supplier, error) {
		return catalog.UpdateSupplier(ctx, tx, getPrincipal(ctx).FacilityID, request.ID, *request.Body)
	})
	return api.UpdateSupplier200JSONResponse(supplier), err
}
