package account

import (
	"context"
	"errors"
	"fmt"
	"net/mail"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/problem"
)

const employeeColumns = `id, name, email, role, sections, is_admin, is_active`

// ErrEmailTaken means that an employee of any facility already signs in with the email.
var ErrEmailTaken = problem.Conflict("email_taken", "an employee with this email exists")

// NewEmployee is the input of CreateEmployee.
type NewEmployee struct {
	Name  string
	Email string
	// PasswordHash comes from HashPassword. Without it the employee cannot sign in yet.
	PasswordHash string
	Role         api.Role
	// Sections is nil for the defaults of Role.
	Sections []api.Section
	IsAdmin  bool
}

// CreateEmployee adds an employee to the actor's facility.
func CreateEmployee(ctx context.Context, db database.Querier, actor auth.Principal, input NewEmployee) (employee api.Employee, err error) {
	email := normalizeEmail(input.Email)
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return api.Employee{}, problem.InvalidField("email", "email")
	}
	if input.Sections == nil {
		input.Sections = auth.GetDefaultSections(input.Role)
	}

	err = pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		rows, _ := tx.Query(ctx, `
			INSERT INTO employees (facility_id, name, email, password_hash, role, sections, is_admin)
			VALUES ($1, $2, $3, nullif($4, ''), $5, $6, $7) RETURNING `+employeeColumns,
			actor.FacilityID, strings.TrimSpace(input.Name), email, input.PasswordHash, input.Role, input.Sections, input.IsAdmin)
		employee, err = pgx.CollectExactlyOneRow(rows, pgx.RowToStructByName[api.Employee])
		if database.IsUniqueViolation(err, "employees_email_key") {
			return ErrEmailTaken
		}
		if err != nil {
			return fmt.Errorf("create employee: %w", err)
		}
		return audit.Record(ctx, tx, actor, "employee.created", employee.ID,
			audit.Details{"name": employee.Name, "role": employee.Role, "is_admin": employee.IsAdmin})
	})
	return employee, err
}

// GetEmployee returns problem.ErrNotFound if employeeID is not in facilityID.
func GetEmployee(ctx context.Context, db database.Querier, facilityID, employeeID uuid.UUID) (api.Employee, error) {
	rows, _ := db.Query(ctx, `SELECT `+employeeColumns+` FROM employees WHERE facility_id = $1 AND id = $2`, facilityID, employeeID)
	employee, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByName[api.Employee])
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Employee{}, problem.ErrNotFound
	}
	if err != nil {
		return api.Employee{}, fmt.Errorf("read employee %s: %w", employeeID, err)
	}
	return employee, nil
}
