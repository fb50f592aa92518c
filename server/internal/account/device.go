package account

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/problem"
)

const maxAccessCodeFailures = 5

// Errors of device binding.
var (
	ErrAccessCodeInvalid = problem.Invalid("access_code_invalid", "the access code is wrong, used or expired")
	ErrDeviceLocked      = problem.New(http.StatusTooManyRequests, "device_locked", "too many wrong access codes")
	ErrDeviceNotBound    = problem.New(http.StatusForbidden, "device_not_bound", "the device is not bound to a location")
	ErrCurrentDevice     = problem.Conflict("current_device", "the calling device can be unbound but not revoked")
)

// newBindingLimit counts per employee as well as per device, so that reinstalling the app does not
// lift the lock.
func newBindingLimit(principal auth.Principal) attemptLimit {
	return attemptLimit{
		keys: []string{
			fmt.Sprintf("bind-device:%s:%s", principal.FacilityID, principal.InstallationID),
			fmt.Sprintf("bind-employee:%s", principal.EmployeeID),
		},
		maxFailures: maxAccessCodeFailures,
		errLocked:   ErrDeviceLocked,
	}
}

// RedeemAccessCode binds the principal's device to the location of one of the employee's own access
// codes. The fifth consecutive failure returns ErrDeviceLocked.
func (s *Service) RedeemAccessCode(ctx context.Context, principal auth.Principal, binding api.DeviceBinding) (api.Profile, error) {
	limit := newBindingLimit(principal)
	attemptsLeft, err := limit.consume(ctx, s.pool)
	if err != nil {
		return api.Profile{}, err
	}

	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if principal.LocationID, err = s.useAccessCode(ctx, tx, principal.EmployeeID, binding.AccessCode); err != nil {
			return err
		}
		var deviceName string
		if binding.Name != nil {
			deviceName = *binding.Name
		}
		if err := BindDevice(ctx, tx, principal, deviceName); err != nil {
			return err
		}
		return limit.reset(ctx, tx)
	})
	switch {
	case errors.Is(err, ErrAccessCodeInvalid) && attemptsLeft == 0:
		return api.Profile{}, ErrDeviceLocked.With("retry_after_seconds", int(lockDuration.Seconds()))
	case errors.Is(err, ErrAccessCodeInvalid):
		return api.Profile{}, ErrAccessCodeInvalid.With("attempts_left", attemptsLeft)
	case err != nil:
		return api.Profile{}, err
	}
	return GetProfile(ctx, s.pool, principal)
}

// BindDevice binds principal.InstallationID to principal.LocationID, replacing an earlier binding.
// The caller has verified the right to do so.
func BindDevice(ctx context.Context, tx database.Querier, principal auth.Principal, deviceName string) error {
	var deviceID uuid.UUID
	err := tx.QueryRow(ctx, `
		INSERT INTO devices (facility_id, employee_id, location_id, installation_id, name)
		VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (employee_id, installation_id) WHERE revoked_at IS NULL
		DO UPDATE SET location_id = excluded.location_id, name = excluded.name, bound_at = now()
		RETURNING id`,
		principal.FacilityID, principal.EmployeeID, principal.LocationID, principal.InstallationID, deviceName).Scan(&deviceID)
	if err != nil {
		return fmt.Errorf("bind device of employee %s: %w", principal.EmployeeID, err)
	}
	details := audit.Details{"location_id": principal.LocationID, "name": deviceName}
	if err := recordChange(ctx, tx, principal, resourceDevices, "device.bound", deviceID, details); err != nil {
		return err
	}
	return notifyProfileChange(ctx, tx, principal.FacilityID, principal.EmployeeID)
}

// UnbindDevice removes the binding of the principal's device, if any. The session stays valid.
func UnbindDevice(ctx context.Context, db database.Querier, principal auth.Principal) error {
	if principal.DeviceID == uuid.Nil {
		return nil
	}
	return pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `UPDATE devices SET revoked_at = now() WHERE id = $1`, principal.DeviceID); err != nil {
			return fmt.Errorf("unbind device %s: %w", principal.DeviceID, err)
		}
		if err := notifyProfileChange(ctx, tx, principal.FacilityID, principal.EmployeeID); err != nil {
			return err
		}
		return recordChange(ctx, tx, principal, resourceDevices, "device.unbound", principal.DeviceID, nil)
	})
}

// ListDevices returns the bound devices of the principal's facility, most recently seen first.
func ListDevices(ctx context.Context, db database.Querier, principal auth.Principal) ([]api.Device, error) {
	rows, _ := db.Query(ctx, `
		SELECT d.id, d.name, d.employee_id, e.name AS employee_name, l.name AS location_name, d.last_seen_at, d.id = $2 AS is_current
		FROM devices d JOIN employees e ON e.id = d.employee_id JOIN locations l ON l.id = d.location_id
		WHERE d.facility_id = $1 AND d.revoked_at IS NULL
		ORDER BY is_current DESC, d.last_seen_at DESC, d.id`, principal.FacilityID, principal.DeviceID)
	devices, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.Device])
	if err != nil {
		return nil, fmt.Errorf("list devices of facility %s: %w", principal.FacilityID, err)
	}
	return devices, nil
}

// RevokeDevice ends the binding and the sessions of device id. Its next request is refused with
// ErrAccessRevoked.
func RevokeDevice(ctx context.Context, db database.Querier, actor auth.Principal, id uuid.UUID) error {
	if id == actor.DeviceID {
		return ErrCurrentDevice
	}
	return pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		var employeeID uuid.UUID
		err := tx.QueryRow(ctx, `
			WITH device AS (
				UPDATE devices SET revoked_at = now() WHERE facility_id = $1 AND id = $2 AND revoked_at IS NULL
				RETURNING employee_id, installation_id
			), revoked_sessions AS (
				UPDATE sessions SET revoked_at = now() WHERE (employee_id, installation_id) IN (TABLE device)
			)
			SELECT employee_id FROM device`, actor.FacilityID, id).Scan(&employeeID)
		if errors.Is(err, pgx.ErrNoRows) {
			return problem.ErrNotFound
		}
		if err != nil {
			return fmt.Errorf("revoke device %s: %w", id, err)
		}
		if err := notifyProfileChange(ctx, tx, actor.FacilityID, employeeID); err != nil {
			return err
		}
		return recordChange(ctx, tx, actor, resourceDevices, "device.revoked", id, audit.Details{"employee_id": employeeID})
	})
}
