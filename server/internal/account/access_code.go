package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/problem"
)

const accessCodeLifetime = 72 * time.Hour

// AccessCode binds one phone of one employee to a location. Only its hash is stored.
type AccessCode struct {
	ID        uuid.UUID
	Code      string
	ExpiresAt time.Time
}

// IssueAccessCode creates a random 6-digit code for employeeID at locationID.
func (s *Service) IssueAccessCode(ctx context.Context, actor auth.Principal, employeeID, locationID uuid.UUID) (AccessCode, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return AccessCode{}, fmt.Errorf("generate access code: %w", err)
	}
	return s.SaveAccessCode(ctx, actor, employeeID, locationID, fmt.Sprintf("%06d", number))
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
		return audit.Record(ctx, tx, actor, "access_code.issued", result.ID,
			audit.Details{"employee_id": employeeID, "location_id": locationID})
	})
	return result, err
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
