package httpapi

import (
	"context"

	"zapas/api"
	"zapas/internal/account"
)

func (s *Server) CreateSession(ctx context.Context, request api.CreateSessionRequestObject) (api.CreateSessionResponseObject, error) {
	session, err := s.accounts.SignIn(ctx, *request.Body)
	return api.CreateSession200JSONResponse(session), err
}

func (s *Server) DeleteSession(ctx context.Context, _ api.DeleteSessionRequestObject) (api.DeleteSessionResponseObject, error) {
	return api.DeleteSession204Response{}, s.accounts.SignOut(ctx, getPrincipal(ctx))
}

func (s *Server) BindDevice(ctx context.Context, request api.BindDeviceRequestObject) (api.BindDeviceResponseObject, error) {
	profile, err := s.accounts.RedeemAccessCode(ctx, getPrincipal(ctx), *request.Body)
	return api.BindDevice200JSONResponse(profile), err
}

func (s *Server) UnbindDevice(ctx context.Context, _ api.UnbindDeviceRequestObject) (api.UnbindDeviceResponseObject, error) {
	return api.UnbindDevice204Response{}, account.UnbindDevice(ctx, s.pool, getPrincipal(ctx))
}

func (s *Server) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := account.GetProfile(ctx, s.pool, getPrincipal(ctx))
	return api.GetProfile200JSONResponse(profile), err
}

func (s *Server) ListStores(ctx context.Context, _ api.ListStoresRequestObject) (api.ListStoresResponseObject, error) {
	stores, err := account.ListStores(ctx, s.pool, getPrincipal(ctx))
	return api.ListStores200JSONResponse{Items: stores}, err
}

func (s *Server) CreateStore(ctx context.Context, request api.CreateStoreRequestObject) (api.CreateStoreResponseObject, error) {
	store, err := account.CreateStore(ctx, s.pool, getPrincipal(ctx), *request.Body)
	return api.CreateStore200JSONResponse(store), err
}
