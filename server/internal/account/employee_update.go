package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
)

// UpdateEmployee changes employee id of the actor's facility. Deactivation also revokes the
// employee's devices, sessions and codes, so reactivation restores none of them.
func UpdateEmployee(ctx context.Context, db database.Querier, actor auth.Principal, id uuid.UUID, input api.EmployeeInput) (updated api.Employee, err error) {
	err = pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		if err := lockAdministration(ctx, tx, actor.FacilityID); err != nil {
			return err
		}
		current, err := GetEmployee(ctx, tx, actor.FacilityID, id)
		if err != nil {
			return err
		}
		if updated, err = applyEmployeeInput(current, input); err != nil {
			return err
		}
		if isActiveAdministrator(current) && !isActiveAdministrator(updated) {
			if err := requireOtherAdministrator(ctx, tx, actor.FacilityID, id); err != nil {
				return err
			}
		}
		if err := writeEmployee(ctx, tx, actor.FacilityID, current, updated); err != nil {
			return err
		}
		if err := notifyProfileChange(ctx, tx, actor.FacilityID, id); err != nil {
			return err
		}
		return recordChange(ctx, tx, actor, resourceEmployees, getUpdateAction(current, updated), id, describeEmployee(updated))
	})
	return updated, err
}

func applyEmployeeInput(employee api.Employee, input api.EmployeeInput) (_ api.Employee, err error) {
	if employee.Name, err = parseName(input.Name); err != nil {
		return api.Employee{}, err
	}
	if employee.Email, err = parseEmail(input.Email); err != nil {
		return api.Employee{}, err
	}
	employee.Role = input.Role
	if input.Sections != nil {
		employee.Sections = *input.Sections
	}
	if input.IsAdmin != nil {
		employee.IsAdmin = *input.IsAdmin
	}
	if input.IsActive != nil {
		employee.IsActive = *input.IsActive
	}
	if employee.IsAdmin && employee.Role != api.RoleManager {
		return api.Employee{}, ErrAdministratorRole
	}
	return employee, nil
}

func isActiveAdministrator(employee api.Employee) bool {
	return employee.IsAdmin && employee.IsActive
}

// requireOtherAdministrator does not count an administrator who has not accepted the invitation.
func requireOtherAdministrator(ctx context.Context, tx pgx.Tx, facilityID, employeeID uuid.UUID) error {
	var exists bool
	err := tx.QueryRow(ctx, `
		SELECT EXISTS (
			SELECT FROM employees WHERE facility_id = $1 AND id <> $2 AND is_admin AND is_active AND password_hash IS NOT NULL
		)`, facilityID, employeeID).Scan(&exists)
	if err != nil {
		return fmt.Errorf("find administrators of facility %s: %w", facilityID, err)
	}
	if !exists {
		return ErrLastAdministrator
	}
	return nil
}

func writeEmployee(ctx context.Context, tx pgx.Tx, facilityID uuid.UUID, current, updated api.Employee) error {
	batch := &pgx.Batch{}
	batch.Queue(`
		UPDATE employees SET name = $3, email = $4, role = $5, sections = $6, is_admin = $7, is_active = $8
		WHERE facility_id = $1 AND id = $2`,
		facilityID, updated.ID, updated.Name, updated.Email, updated.Role, updated.Sections, updated.IsAdmin, updated.IsActive)
	// A code may have been mailed to the previous address.
	if !updated.IsActive || updated.Email != current.Email {
		batch.Queue(`DELETE FROM password_codes WHERE employee_id = $1`, updated.ID)
	}
	if !updated.IsActive {
		batch.Queue(`UPDATE devices SET revoked_at = now() WHERE employee_id = $1 AND revoked_at IS NULL`, updated.ID)
		batch.Queue(`UPDATE sessions SET revoked_at = now() WHERE employee_id = $1 AND revoked_at IS NULL`, updated.ID)
		batch.Queue(`UPDATE access_codes SET expires_at = now() WHERE employee_id = $1 AND expires_at > now()`, updated.ID)
	}

	err := tx.SendBatch(ctx, batch).Close()
	if database.IsUniqueViolation(err, "employees_email_key") {
		return ErrEmailTaken
	}
	if err != nil {
		return fmt.Errorf("update employee %s: %w", updated.ID, err)
	}
	return nil
}

func getUpdateAction(current, updated api.Employee) string {
	switch {
	case current.IsActive == updated.IsActive:
		return "employee.updated"
	case updated.IsActive:
		return "employee.reactivated"
	default:
		return "employee.deactivated"
	}
}
