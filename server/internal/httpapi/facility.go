package httpapi

import (
	"context"

	"zapas/api"
	"zapas/internal/account"
	"zapas/internal/audit"
)

func (s *Server) UpdateFacility(ctx context.Context, request api.UpdateFacilityRequestObject) (api.UpdateFacilityResponseObject, error) {
	facility, err := account.UpdateFacility(ctx, s.pool, getPrincipal(ctx), *request.Body)
	return api.UpdateFacility200JSONResponse(facility), err
}

func (s *Server) GetSetupProgress(ctx context.Context, _ api.GetSetupProgressRequestObject) (api.GetSetupProgressResponseObject, error) {
	progress, err := account.GetSetupProgress(ctx, s.pool, getPrincipal(ctx))
	return api.GetSetupProgress200JSONResponse(progress), err
}

func (s *Server) ListLocations(ctx context.Context, _ api.ListLocationsRequestObject) (api.ListLocationsResponseObject, error) {
	locations, err := account.ListLocations(ctx, s.pool, getPrincipal(ctx).FacilityID)
	return api.ListLocations200JSONResponse{Items: locations}, err
}

func (s *Server) CreateLocation(ctx context.Context, request api.CreateLocationRequestObject) (api.CreateLocationResponseObject, error) {
	location, err := account.CreateLocation(ctx, s.pool, getPrincipal(ctx), request.Body.Name)
	return api.CreateLocation200JSONResponse(location), err
}

func (s *Server) RenameLocation(ctx context.Context, request api.RenameLocationRequestObject) (api.RenameLocationResponseObject, error) {
	location, err := account.RenameLocation(ctx, s.pool, getPrincipal(ctx), request.ID, request.Body.Name)
	return api.RenameLocation200JSONResponse(location), err
}

func (s *Server) RenameStore(ctx context.Context, request api.RenameStoreRequestObject) (api.RenameStoreResponseObject, error) {
	store, err := account.RenameStore(ctx, s.pool, getPrincipal(ctx), request.ID, request.Body.Name)
	return api.RenameStore200JSONResponse(store), err
}

func (s *Server) ListAuditLog(ctx context.Context, request api.ListAuditLogRequestObject) (api.ListAuditLogResponseObject, error) {
	log, err := audit.ListLog(ctx, s.pool, getPrincipal(ctx).FacilityID, request.Params)
	return api.ListAuditLog200JSONResponse(log), err
}
