package httpapi

import (
	"context"

	"zapas/api"
	"zapas/internal/jobs"
	"zapas/internal/mailer"
)

func (s *Server) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, s.accounts.ChangePassword(ctx, getPrincipal(ctx), *request.Body)
}

func (s *Server) IssuePasswordCode(ctx context.Context, request api.IssuePasswordCodeRequestObject) (api.IssuePasswordCodeResponseObject, error) {
	principal := getPrincipal(ctx)
	issued, err := s.accounts.IssuePasswordCode(ctx, principal, request.ID)
	if err != nil {
		return nil, err
	}

	response := api.IssuePasswordCode200JSONResponse{Code: issued.Code, ExpiresAt: issued.ExpiresAt, MailStatus: api.MailStatusSent}
	if !s.mail.IsConfigured() {
		response.MailStatus = api.MailStatusNotConfigured
	} else if err := s.accounts.MailPasswordCode(ctx, s.mail, principal, request.ID, issued, request.Body.Language); err != nil {
		// The administrator can still pass the code on, so the failure reaches only the request's log line.
		getRequestState(ctx).err = err
		response.MailStatus = api.MailStatusFailed
	}
	return response, nil
}

func (s *Server) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	if !s.mail.IsConfigured() {
		return nil, mailer.ErrNotConfigured
	}
	id, err := s.accounts.RequestPasswordReset(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	s.jobs.Enqueue(ctx, jobs.SendResetMail, id)
	return api.RequestPasswordReset204Response{}, nil
}

func (s *Server) ResetPassword(ctx context.Context, request api.ResetPasswordRequestObject) (api.ResetPasswordResponseObject, error) {
	return api.ResetPassword204Response{}, s.accounts.ResetPassword(ctx, *request.Body)
}
