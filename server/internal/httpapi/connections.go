package httpapi

import (
	"context"

	"zapas/api"
	"zapas/internal/connection"
	"zapas/internal/jobs"
)

func (s *Server) ListConnections(ctx context.Context, _ api.ListConnectionsRequestObject) (api.ListConnectionsResponseObject, error) {
	connections, err := s.connectionForms.List(ctx, getPrincipal(ctx).FacilityID)
	return api.ListConnections200JSONResponse{Items: connections}, err
}

func (s *Server) SaveConnection(ctx context.Context, request api.SaveConnectionRequestObject) (api.SaveConnectionResponseObject, error) {
	saved, err := s.connectionForms.Save(ctx, getPrincipal(ctx), request.Kind, request.Body.Values)
	if err == nil && request.Kind == api.ConnectionKindIiko {
		s.jobs.Enqueue(ctx, jobs.SyncInventorySystem, getPrincipal(ctx).FacilityID)
	}
	return api.SaveConnection200JSONResponse(saved), err
}

func (s *Server) DeleteConnection(ctx context.Context, request api.DeleteConnectionRequestObject) (api.DeleteConnectionResponseObject, error) {
	return api.DeleteConnection204Response{}, connection.Delete(ctx, s.pool, getPrincipal(ctx), request.Kind)
}

func (s *Server) TestConnection(ctx context.Context, request api.TestConnectionRequestObject) (api.TestConnectionResponseObject, error) {
	result, err := s.connectionForms.Test(ctx, getPrincipal(ctx).FacilityID, request.Kind)
	return api.TestConnection200JSONResponse(result), err
}
