package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/problem"
)

const (
	// A password code alone opens an account, so it is longer than an access code.
	passwordCodeLength      = 10
	maxPasswordCodeFailures = 5
)

// passwordCodeSource is who asked for a code. An employee has at most one code from each.
type passwordCodeSource struct {
	name     string
	lifetime time.Duration
}

var (
	sourceAdministrator = passwordCodeSource{name: "administrator", lifetime: 72 * time.Hour}
	sourceRequest       = passwordCodeSource{name: "request", lifetime: time.Hour}
)

// Errors of changing a password.
var (
	ErrCurrentPasswordWrong = problem.Invalid("current_password_wrong", "current_password is wrong")
	ErrPasswordCodeInvalid  = problem.Invalid("password_code_invalid", "the password code is wrong, used or expired")
)

// ChangePassword keeps the principal's session and ends the employee's others. Wrong passwords
// count towards the sign-in lock.
func (s *Service) ChangePassword(ctx context.Context, principal auth.Principal, change api.PasswordChange) error {
	var email, currentHash string
	err := s.pool.QueryRow(ctx, `SELECT email, coalesce(password_hash, '') FROM employees WHERE facility_id = $1 AND id = $2`,
		principal.FacilityID, principal.EmployeeID).Scan(&email, &currentHash)
	if err != nil {
		return fmt.Errorf("read employee %s: %w", principal.EmployeeID, err)
	}
	if _, err := s.newSignInLimit(email).consume(ctx, s.pool); err != nil {
		return err
	}
	err = s.checkPassword(ctx, currentHash, change.CurrentPassword)
	if errors.Is(err, ErrInvalidCredentials) {
		return ErrCurrentPasswordWrong
	}
	if err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		return s.setPassword(ctx, tx, principal, email, change.NewPassword, "employee.password_changed")
	})
}

// IssuePasswordCode creates the code with which an employee sets a first or a new password. It
// returns problem.ErrNotFound unless employeeID is active in the actor's facility.
func (s *Service) IssuePasswordCode(ctx context.Context, actor auth.Principal, employeeID uuid.UUID) (api.IssuedCode, error) {
	return s.issuePasswordCode(ctx, actor, employeeID, sourceAdministrator)
}

func (s *Service) issuePasswordCode(ctx context.Context, actor auth.Principal, employeeID uuid.UUID, source passwordCodeSource) (issued api.IssuedCode, err error) {
	if issued.Code, err = generateDigits(passwordCodeLength); err != nil {
		return api.IssuedCode{}, err
	}
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		err := tx.QueryRow(ctx, `
			INSERT INTO password_codes (facility_id, employee_id, source, code_hash, expires_at)
			SELECT facility_id, id, $3, $4, now() + $5 FROM employees WHERE facility_id = $1 AND id = $2 AND is_active
			ON CONFLICT (employee_id, source) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at
			RETURNING expires_at`,
			actor.FacilityID, employeeID, source.name, s.hashPasswordCode(issued.Code), source.lifetime).Scan(&issued.ExpiresAt)
		if errors.Is(err, pgx.ErrNoRows) {
			return problem.ErrNotFound
		}
		if err != nil {
			return fmt.Errorf("save password code of employee %s: %w", employeeID, err)
		}
		return recordChange(ctx, tx, actor, resourceEmployees, "employee.password_code_issued", employeeID, nil)
	})
	return issued, err
}

// ResetPassword sets the password of the employee with reset.Email and ends their sessions. An
// unknown email is refused and rate-limited in the same way as a wrong code.
func (s *Service) ResetPassword(ctx context.Context, reset api.PasswordReset) error {
	limit := s.newEmailLimit("reset-password", reset.Email, maxPasswordCodeFailures)
	if _, err := limit.consume(ctx, s.pool); err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		var employee auth.Principal
		err := tx.QueryRow(ctx, `
			DELETE FROM password_codes c USING employees e
			WHERE e.id = c.employee_id AND e.email = $1 AND e.is_active AND c.code_hash = $2 AND c.expires_at > now()
			RETURNING e.facility_id, e.id`,
			normalizeEmail(reset.Email), s.hashPasswordCode(reset.Code)).Scan(&employee.FacilityID, &employee.EmployeeID)
		if errors.Is(err, pgx.ErrNoRows) {
			return ErrPasswordCodeInvalid
		}
		if err != nil {
			return fmt.Errorf("use password code: %w", err)
		}
		if err := s.setPassword(ctx, tx, employee, reset.Email, reset.NewPassword, "employee.password_reset"); err != nil {
			return err
		}
		return limit.reset(ctx, tx)
	})
}

// setPassword also deletes the employee's password codes, lifts the sign-in lock and ends every
// session but employee.SessionID.
func (s *Service) setPassword(ctx context.Context, tx pgx.Tx, employee auth.Principal, email, password, action string) error {
	hash, err := HashPassword(password)
	if err != nil {
		return err
	}
	// A revoked session keeps its expiry, so that its phone is still told to clear its cache.
	_, err = tx.Exec(ctx, `
		WITH deleted_codes AS (
			DELETE FROM password_codes WHERE employee_id = $1
		), ended_sessions AS (
			UPDATE sessions SET expires_at = now() WHERE employee_id = $1 AND id <> $2 AND revoked_at IS NULL
		)
		UPDATE employees SET password_hash = $3 WHERE id = $1`, employee.EmployeeID, employee.SessionID, hash)
	if err != nil {
		return fmt.Errorf("set password of employee %s: %w", employee.EmployeeID, err)
	}
	if err := s.newSignInLimit(email).reset(ctx, tx); err != nil {
		return err
	}
	if err := recordChange(ctx, tx, employee, resourceEmployees, action, employee.EmployeeID, nil); err != nil {
		return err
	}
	return notifyProfileChange(ctx, tx, employee.FacilityID, employee.EmployeeID)
}

func (s *Service) hashPasswordCode(code string) []byte {
	return computeMAC(s.accessCodeKey, "password:"+code)
}
