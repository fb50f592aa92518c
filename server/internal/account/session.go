package account

import (
	"context"
	"encoding/hex"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/problem"
)

const (
	sessionLifetime   = 90 * 24 * time.Hour
	maxSignInFailures = 10
	// lastSeenPrecision limits how often a request writes devices.last_seen_at.
	lastSeenPrecision = 5 * time.Minute
)

// Errors of sign-in and authentication.
var (
	ErrInvalidCredentials = problem.New(http.StatusUnauthorized, "invalid_credentials", "the email or password is wrong")
	ErrTooManyAttempts    = problem.New(http.StatusTooManyRequests, "too_many_attempts", "too many failed attempts")
	// ErrSessionExpired covers a token that is absent, invalid, expired or signed out.
	ErrSessionExpired = problem.New(http.StatusUnauthorized, "session_expired", "the request needs a valid session token")
	// ErrAccessRevoked tells the app to clear its cache.
	ErrAccessRevoked = problem.New(http.StatusUnauthorized, "access_revoked", "the employee is deactivated or the device is revoked")
)

// SignIn checks credentials and starts a session. Unknown emails are refused and rate-limited in
// the same way as wrong passwords.
func (s *Service) SignIn(ctx context.Context, credentials api.Credentials) (api.Session, error) {
	email := normalizeEmail(credentials.Email)
	limit := s.newSignInLimit(email)
	if _, err := limit.consume(ctx, s.pool); err != nil {
		return api.Session{}, err
	}

	var employeeID uuid.UUID
	var passwordHash string
	err := s.pool.QueryRow(ctx, `SELECT id, coalesce(password_hash, '') FROM employees WHERE email = $1 AND is_active`, email).
		Scan(&employeeID, &passwordHash)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return api.Session{}, fmt.Errorf("find employee by email: %w", err)
	}
	if err := s.checkPassword(ctx, passwordHash, credentials.Password); err != nil {
		return api.Session{}, err
	}
	if err := limit.reset(ctx, s.pool); err != nil {
		return api.Session{}, err
	}
	return s.CreateSession(ctx, employeeID, credentials.DeviceID)
}

func (s *Service) newSignInLimit(email string) attemptLimit {
	return s.newEmailLimit("sign-in", email, maxSignInFailures)
}

// newEmailLimit counts the attempts at action for email, whether or not an employee has it.
func (s *Service) newEmailLimit(action, email string, maxFailures int) attemptLimit {
	return attemptLimit{
		// The key is a MAC because users sometimes type their password as the email.
		keys:        []string{action + ":" + hex.EncodeToString(computeMAC(s.accessCodeKey, normalizeEmail(email)))},
		maxFailures: maxFailures,
		errLocked:   ErrTooManyAttempts,
	}
}

// CreateSession starts a session for an employee whose identity the caller has verified.
func (s *Service) CreateSession(ctx context.Context, employeeID uuid.UUID, installationID string) (api.Session, error) {
	sessionID := uuid.New()
	session := api.Session{ExpiresAt: time.Now().Add(sessionLifetime).UTC().Truncate(time.Second)}
	_, err := s.pool.Exec(ctx, `
		INSERT INTO sessions (id, facility_id, employee_id, installation_id, expires_at)
		SELECT $1, facility_id, id, $3, $4 FROM employees WHERE id = $2`,
		sessionID, employeeID, installationID, session.ExpiresAt)
	if err != nil {
		return api.Session{}, fmt.Errorf("create session of employee %s: %w", employeeID, err)
	}

	claims := jwt.RegisteredClaims{ID: sessionID.String(), Subject: employeeID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)}
	if session.Token, err = jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.tokenKey); err != nil {
		return api.Session{}, fmt.Errorf("sign token: %w", err)
	}
	principal, err := s.Authenticate(ctx, session.Token)
	if err != nil {
		return api.Session{}, err
	}
	session.Profile, err = GetProfile(ctx, s.pool, principal)
	return session, err
}

// Authenticate resolves token with one query for the session, employee, facility and device, so
// that a revocation acts on the next request. The device may be unbound.
func (s *Service) Authenticate(ctx context.Context, token string) (auth.Principal, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return auth.Principal{}, ErrSessionExpired
	}

	principal := auth.Principal{SessionID: sessionID}
	var timeZone string
	var isRevoked, isExpired, isLastSeenStale bool
	err = s.pool.QueryRow(ctx, `
		SELECT s.revoked_at IS NOT NULL OR NOT e.is_active, s.expires_at <= now(), s.installation_id,
			e.id, e.facility_id, e.role, e.sections, e.is_admin, f.plan, f.timezone, f.reclaims_vat,
			d.id, d.location_id, coalesce(d.last_seen_at < now() - $2::interval, false)
		FROM sessions s
		JOIN employees e ON e.id = s.employee_id
		JOIN facilities f ON f.id = e.facility_id
		LEFT JOIN devices d
			ON d.employee_id = e.id AND d.installation_id = s.installation_id AND d.revoked_at IS NULL
		WHERE s.id = $1`, sessionID, lastSeenPrecision,
	).Scan(&isRevoked, &isExpired, &principal.InstallationID,
		&principal.EmployeeID, &principal.FacilityID, &principal.Role, &principal.Sections, &principal.IsAdmin,
		&principal.Plan, &timeZone, &principal.ReclaimsVAT,
		&principal.DeviceID, &principal.LocationID, &isLastSeenStale)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return auth.Principal{}, ErrSessionExpired
	case err != nil:
		return auth.Principal{}, fmt.Errorf("read session %s: %w", sessionID, err)
	case isRevoked:
		return auth.Principal{}, ErrAccessRevoked
	case isExpired:
		return auth.Principal{}, ErrSessionExpired
	}

	if isLastSeenStale {
		if _, err := s.pool.Exec(ctx, `UPDATE devices SET last_seen_at = now() WHERE id = $1`, principal.DeviceID); err != nil {
			return auth.Principal{}, fmt.Errorf("update last_seen_at of device %s: %w", principal.DeviceID, err)
		}
	}
	principal.TimeZone, err = auth.LoadTimeZone(timeZone)
	return principal, err
}

// SignOut ends the principal's session and leaves the device bound.
func (s *Service) SignOut(ctx context.Context, principal auth.Principal) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `UPDATE sessions SET expires_at = now() WHERE id = $1`, principal.SessionID); err != nil {
			return fmt.Errorf("end session %s: %w", principal.SessionID, err)
		}
		return notifyProfileChange(ctx, tx, principal.FacilityID, principal.EmployeeID)
	})
}

func (s *Service) parseToken(token string) (sessionID uuid.UUID, err error) {
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.tokenKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired())
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

func normalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}
