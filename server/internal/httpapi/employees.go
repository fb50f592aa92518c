package httpapi

import (
	"context"

	"zapas/api"
	"zapas/internal/account"
	"zapas/internal/auth"
)

func (s *Server) ListEmployees(ctx context.Context, _ api.ListEmployeesRequestObject) (api.ListEmployeesResponseObject, error) {
	defaultSections := map[string][]api.Section{}
	for _, role := range []api.Role{api.RoleManager, api.RoleMerchandiser, api.RoleAccountant} {
		defaultSections[string(role)] = auth.GetDefaultSections(role)
	}
	employees, err := account.ListEmployees(ctx, s.pool, getPrincipal(ctx).FacilityID)
	return api.ListEmployees200JSONResponse{Items: employees, DefaultSections: defaultSections}, err
}

func (s *Server) CreateEmployee(ctx context.Context, request api.CreateEmployeeRequestObject) (api.CreateEmployeeResponseObject, error) {
	body := request.Body
	input := account.NewEmployee{Name: body.Name, Email: body.Email, Role: body.Role, IsAdmin: body.IsAdmin != nil && *body.IsAdmin}
	if body.Sections != nil {
		input.Sections = *body.Sections
	}
	employee, err := account.CreateEmployee(ctx, s.pool, getPrincipal(ctx), input)
	return api.CreateEmployee200JSONResponse(employee), err
}

func (s *Server) UpdateEmployee(ctx context.Context, request api.UpdateEmployeeRequestObject) (api.UpdateEmployeeResponseObject, error) {
	employee, err := account.UpdateEmployee(ctx, s.pool, getPrincipal(ctx), request.ID, *request.Body)
	return api.UpdateEmployee200JSONResponse(employee), err
}

func (s *Server) ListAccessCodes(ctx context.Context, _ api.ListAccessCodesRequestObject) (api.ListAccessCodesResponseObject, error) {
	codes, err := account.ListAccessCodes(ctx, s.pool, getPrincipal(ctx).FacilityID)
	return api.ListAccessCodes200JSONResponse{Items: codes}, err
}

func (s *Server) IssueAccessCode(ctx context.Context, request api.IssueAccessCodeRequestObject) (api.IssueAccessCodeResponseObject, error) {
	issued, err := s.accounts.IssueAccessCode(ctx, getPrincipal(ctx), request.Body.EmployeeID, request.Body.LocationID)
	return api.IssueAccessCode200JSONResponse{Code: issued.Code, ExpiresAt: issued.ExpiresAt}, err
}

func (s *Server) ExpireAccessCode(ctx context.Context, request api.ExpireAccessCodeRequestObject) (api.ExpireAccessCodeResponseObject, error) {
	return api.ExpireAccessCode204Response{}, account.ExpireAccessCode(ctx, s.pool, getPrincipal(ctx), request.ID)
}

func (s *Server) ListDevices(ctx context.Context, _ api.ListDevicesRequestObject) (api.ListDevicesResponseObject, error) {
	devices, err := account.ListDevices(ctx, s.pool, getPrincipal(ctx))
	return api.ListDevices200JSONResponse{Items: devices}, err
}

func (s *Server) RevokeDevice(ctx context.Context, request api.RevokeDeviceRequestObject) (api.RevokeDeviceResponseObject, error) {
	return api.RevokeDevice204Response{}, account.RevokeDevice(ctx, s.pool, getPrincipal(ctx), request.ID)
}
