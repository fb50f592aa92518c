package httpapi

import (
	"context"

	"zapas/api"
	"zapas/internal/inventorysync"
	"zapas/internal/jobs"
)

func (s *Server) getInventoryService() inventorysync.Service {
	return inventorysync.Service{Pool: s.pool, Connections: s.connections}
}

func (s *Server) GetInventorySync(ctx context.Context, _ api.GetInventorySyncRequestObject) (api.GetInventorySyncResponseObject, error) {
	status, err := inventorysync.GetStatus(ctx, s.pool, getPrincipal(ctx).FacilityID)
	return api.GetInventorySync200JSONResponse(status), err
}

func (s *Server) RequestInventorySync(ctx context.Context, _ api.RequestInventorySyncRequestObject) (api.RequestInventorySyncResponseObject, error) {
	facilityID := getPrincipal(ctx).FacilityID
	status, err := inventorysync.RequestSync(ctx, s.pool, facilityID)
	if err != nil {
		return nil, err
	}
	s.jobs.Enqueue(ctx, jobs.SyncInventorySystem, facilityID)
	return api.RequestInventorySync202JSONResponse(status), nil
}

func (s *Server) TestInventorySystem(ctx context.Context, _ api.TestInventorySystemRequestObject) (api.TestInventorySystemResponseObject, error) {
	result, err := s.getInventoryService().ListChoices(ctx, getPrincipal(ctx).FacilityID)
	return api.TestInventorySystem200JSONResponse(result), err
}

func (s *Server) GetInventorySettings(ctx context.Context, _ api.GetInventorySettingsRequestObject) (api.GetInventorySettingsResponseObject, error) {
	settings, err := s.getInventoryService().GetSettings(ctx, getPrincipal(ctx).FacilityID)
	return api.GetInventorySettings200JSONResponse(settings), err
}

func (s *Server) SaveInventorySettings(ctx context.Context, request api.SaveInventorySettingsRequestObject) (api.SaveInventorySettingsResponseObject, error) {
	settings, err := s.getInventoryService().SaveSettings(ctx, getPrincipal(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	s.jobs.Enqueue(ctx, jobs.SyncInventorySystem, getPrincipal(ctx).FacilityID)
	return api.SaveInventorySettings200JSONResponse(settings), nil
}

func (s *Server) ConfirmPostingOutcome(ctx context.Context, request api.ConfirmPostingOutcomeRequestObject) (api.ConfirmPostingOutcomeResponseObject, error) {
	settled, err := inventorysync.ConfirmOutcome(ctx, s.pool, getPrincipal(ctx), request.ID, *request.Body)
	return api.ConfirmPostingOutcome200JSONResponse(settled), err
}
