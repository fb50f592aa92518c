package account

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"strings"
	"text/template"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/mailer"
	"zapas/internal/problem"
)

const maxResetRequests = 3

// PendingResetRequestsQuery selects the ids that SendResetMail has yet to process.
const PendingResetRequestsQuery = `SELECT id FROM password_reset_requests WHERE expires_at > now()`

// Each language has one file, which is the body and defines "subject".
//
//go:embed templates/*.tmpl
var mailTemplates embed.FS

type passwordMail struct {
	EmployeeName string
	FacilityName string
	IsInvitation bool
	Code         string
	ExpiresAt    time.Time
}

// RequestPasswordReset stores a request for SendResetMail and returns its id. It does not look the
// email up, so that neither its result nor its duration reveals which emails exist.
func (s *Service) RequestPasswordReset(ctx context.Context, request api.PasswordResetRequest) (uuid.UUID, error) {
	email, err := parseEmail(request.Email)
	if err != nil {
		return uuid.Nil, err
	}
	if _, err := s.newEmailLimit("request-reset", email, maxResetRequests).consume(ctx, s.pool); err != nil {
		return uuid.Nil, err
	}
	id := uuid.New()
	_, err = s.pool.Exec(ctx, `INSERT INTO password_reset_requests (id, email, language, expires_at) VALUES ($1, $2, $3, now() + $4)`,
		id, email, request.Language, sourceRequest.lifetime)
	if err != nil {
		return uuid.Nil, fmt.Errorf("save password reset request: %w", err)
	}
	return id, nil
}

// SendResetMail mails a new code if request id names an active employee, and deletes the request.
func (s *Service) SendResetMail(ctx context.Context, sender mailer.Sender, id uuid.UUID) error {
	var email string
	var language api.MailLanguage
	err := s.pool.QueryRow(ctx, `SELECT email, language FROM password_reset_requests WHERE id = $1`, id).Scan(&email, &language)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read password reset request %s: %w", id, err)
	}
	if err := s.mailNewResetCode(ctx, sender, email, language); err != nil && !errors.Is(err, problem.ErrNotFound) {
		return err
	}
	if _, err := s.pool.Exec(ctx, `DELETE FROM password_reset_requests WHERE id = $1`, id); err != nil {
		return fmt.Errorf("delete password reset request %s: %w", id, err)
	}
	return nil
}

func (s *Service) mailNewResetCode(ctx context.Context, sender mailer.Sender, email string, language api.MailLanguage) error {
	facilityID, employeeID, err := FindEmployee(ctx, s.pool, email)
	if err != nil {
		return err
	}
	system, err := auth.LoadSystemPrincipal(ctx, s.pool, facilityID, uuid.Nil)
	if err != nil {
		return err
	}
	issued, err := s.issuePasswordCode(ctx, system, employeeID, sourceRequest)
	if err != nil {
		return err
	}
	return s.MailPasswordCode(ctx, sender, system, employeeID, issued, language)
}

// MailPasswordCode sends issued as an invitation, or as a reset code if the employee has a password.
func (s *Service) MailPasswordCode(ctx context.Context, sender mailer.Sender, actor auth.Principal, employeeID uuid.UUID, issued api.IssuedCode, language api.MailLanguage) error {
	employee, err := GetEmployee(ctx, s.pool, actor.FacilityID, employeeID)
	if err != nil {
		return err
	}
	facility, err := GetFacility(ctx, s.pool, actor.FacilityID)
	if err != nil {
		return err
	}
	content := passwordMail{
		EmployeeName: employee.Name,
		FacilityName: facility.Name,
		IsInvitation: !employee.HasPassword,
		Code:         issued.Code[:passwordCodeLength/2] + " " + issued.Code[passwordCodeLength/2:],
		ExpiresAt:    issued.ExpiresAt.In(actor.TimeZone),
	}

	mailTemplate, err := template.ParseFS(mailTemplates, fmt.Sprintf("templates/%s.tmpl", language))
	if err != nil {
		return fmt.Errorf("parse mail template %s: %w", language, err)
	}
	var subject, body strings.Builder
	if err := errors.Join(mailTemplate.ExecuteTemplate(&subject, "subject", content), mailTemplate.Execute(&body, content)); err != nil {
		return fmt.Errorf("render mail template %s: %w", language, err)
	}
	return sender.Send(ctx, mailer.Message{To: employee.Email, Subject: subject.String(), Text: body.String()})
}
