package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math"
	"math/big"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/problem"
)

const (
	accessCodeLength   = 6
	accessCodeLifetime = 72 * time.Hour
)

// AccessCode binds one phone of one employee to a location. Only its hash is stored.
type AccessCode struct {
	ID        uuid.UUID
	Code      string
	ExpiresAt time.Time
}

// IssueAccessCode creates a random 6-digit code for employeeID at locationID.
func (s *Service) IssueAccessCode(ctx context.Context, actor auth.Principal, employeeID, locationID uuid.UUID) (AccessCode, error) {
	code, err := generateDigits(accessCodeLength)
	if err != nil {
		return AccessCode{}, err
	}
	return s.SaveAccessCode(ctx, actor, employeeID, locationID, code)
}

// SaveAccessCode stores code and expires the employee's earlier codes, so that a guess can match
// only one. It returns problem.ErrNotFound unless both ids are in the actor's facility.
func (s *Service) SaveAccessCode(ctx context.Context, actor auth.Principal, employeeID, locationID uuid.UUID, code string) (AccessCode, error) {
	result := AccessCode{Code: code}
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		err := tx.QueryRow(ctx, `
			WITH expired AS (
				UPDATE access_codes SET expires_at = now()
				WHERE facility_id = $1 AND employee_id = $2 AND used_at IS NULL AND expires_at > now()
			)
			INSERT INTO access_codes (facility_id, employee_id, location_id, code_hash, expires_at)
			SELECT e.facility_id, e.id, l.id, $4, now() + $5
			FROM employees e JOIN locations l USING (facility_id)
			WHERE e.facility_id = $1 AND e.id = $2 AND l.id = $3 AND e.is_active
			RETURNING id, expires_at`,
			actor.FacilityID, employeeID, locationID, s.hashAccessCode(employeeID, code), accessCodeLifetime,
		).Scan(&result.ID, &result.ExpiresAt)
		if errors.Is(err, pgx.ErrNoRows) {
			return problem.ErrNotFound
		}
		if err != nil {
			return fmt.Errorf("save access code of employee %s: %w", employeeID, err)
		}
		return recordChange(ctx, tx, actor, resourceAccessCodes, "access_code.issued", result.ID,
			audit.Details{"employee_id": employeeID, "location_id": locationID})
	})
	return result, err
}

// ListAccessCodes returns the facility's codes that are neither used nor expired, newest first.
func ListAccessCodes(ctx context.Context, db database.Querier, facilityID uuid.UUID) ([]api.AccessCode, error) {
	rows, _ := db.Query(ctx, `
		SELECT c.id, c.employee_id, e.name AS employee_name, l.name AS location_name, c.expires_at
		FROM access_codes c JOIN employees e ON e.id = c.employee_id JOIN locations l ON l.id = c.location_id
		WHERE c.facility_id = $1 AND c.used_at IS NULL AND c.expires_at > now()
		ORDER BY c.created_at DESC`, facilityID)
	codes, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.AccessCode])
	if err != nil {
		return nil, fmt.Errorf("list access codes of facility %s: %w", facilityID, err)
	}
	return codes, nil
}

// ExpireAccessCode returns problem.ErrNotFound unless id is a usable code of the actor's facility.
func ExpireAccessCode(ctx context.Context, db database.Querier, actor auth.Principal, id uuid.UUID) error {
	return pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		var employeeID uuid.UUID
		err := tx.QueryRow(ctx, `
			UPDATE access_codes SET expires_at = now()
			WHERE facility_id = $1 AND id = $2 AND used_at IS NULL AND expires_at > now()
			RETURNING employee_id`, actor.FacilityID, id).Scan(&employeeID)
		if errors.Is(err, pgx.ErrNoRows) {
			return problem.ErrNotFound
		}
		if err != nil {
			return fmt.Errorf("expire access code %s: %w", id, err)
		}
		return recordChange(ctx, tx, actor, resourceAccessCodes, "access_code.expired", id, audit.Details{"employee_id": employeeID})
	})
}

func generateDigits(digitCount int) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(int64(math.Pow10(digitCount))))
	if err != nil {
		return "", fmt.Errorf("generate %d random digits: %w", digitCount, err)
	}
	return fmt.Sprintf("%0*d", digitCount, number), nil
}

func (s *Service) useAccessCode(ctx context.Context, tx pgx.Tx, employeeID uuid.UUID, code string) (locationID uuid.UUID, err error) {
	err = tx.QueryRow(ctx, `
		UPDATE access_codes SET used_at = now()
		WHERE employee_id = $1 AND code_hash = $2 AND used_at IS NULL AND expires_at > now()
		RETURNING location_id`, employeeID, s.hashAccessCode(employeeID, code)).Scan(&locationID)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, ErrAccessCodeInvalid
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("use access code of employee %s: %w", employeeID, err)
	}
	return locationID, nil
}

// hashAccessCode is keyed, because a plain hash of six digits is reversed by trying them all.
func (s *Service) hashAccessCode(employeeID uuid.UUID, code string) []byte {
	return computeMAC(s.accessCodeKey, employeeID.String()+":"+code)
}
