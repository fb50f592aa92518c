package account

import (
	"context"
	"errors"
	"fmt"
	"net/mail"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/problem"
)

const employeeColumns = `id, name, email, role, sections, is_admin, is_active, password_hash IS NOT NULL AS has_password`

// Errors of creating and updating employees.
var (
	// ErrEmailTaken means that an employee of any facility already signs in with the email.
	ErrEmailTaken        = problem.Conflict("email_taken", "an employee with this email exists")
	ErrAdministratorRole = problem.Invalid("administrator_not_manager", "only a manager can be an administrator")
	ErrLastAdministrator = problem.Conflict("last_administrator", "no other administrator can sign in")
)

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
	name, err := parseName(input.Name)
	if err != nil {
		return api.Employee{}, err
	}
	email, err := parseEmail(input.Email)
	if err != nil {
		return api.Employee{}, err
	}
	if input.IsAdmin && input.Role != api.RoleManager {
		return api.Employee{}, ErrAdministratorRole
	}
	if input.Sections == nil {
		input.Sections = auth.GetDefaultSections(input.Role)
	}

	err = pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		rows, _ := tx.Query(ctx, `
			INSERT INTO employees (facility_id, name, email, password_hash, role, sections, is_admin)
			VALUES ($1, $2, $3, nullif($4, ''), $5, $6, $7) RETURNING `+employeeColumns,
			actor.FacilityID, name, email, input.PasswordHash, input.Role, input.Sections, input.IsAdmin)
		employee, err = pgx.CollectExactlyOneRow(rows, pgx.RowToStructByName[api.Employee])
		if database.IsUniqueViolation(err, "employees_email_key") {
			return ErrEmailTaken
		}
		if err != nil {
			return fmt.Errorf("create employee: %w", err)
		}
		return recordChange(ctx, tx, actor, resourceEmployees, "employee.created", employee.ID, describeEmployee(employee))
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

// ListEmployees returns the facility's employees by name, including deactivated ones.
func ListEmployees(ctx context.Context, db database.Querier, facilityID uuid.UUID) ([]api.Employee, error) {
	rows, _ := db.Query(ctx, `SELECT `+employeeColumns+` FROM employees WHERE facility_id = $1 ORDER BY lower(name), id`, facilityID)
	employees, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.Employee])
	if err != nil {
		return nil, fmt.Errorf("list employees of facility %s: %w", facilityID, err)
	}
	return employees, nil
}

// FindEmployee returns problem.ErrNotFound unless an active employee of any facility has email.
func FindEmployee(ctx context.Context, db database.Querier, email string) (facilityID, employeeID uuid.UUID, err error) {
	err = db.QueryRow(ctx, `SELECT facility_id, id FROM employees WHERE email = $1 AND is_active`, normalizeEmail(email)).
		Scan(&facilityID, &employeeID)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, uuid.Nil, problem.ErrNotFound
	}
	if err != nil {
		return uuid.Nil, uuid.Nil, fmt.Errorf("find employee by email: %w", err)
	}
	return facilityID, employeeID, nil
}

func parseEmail(text string) (string, error) {
	email := normalizeEmail(text)
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return "", problem.InvalidField("email", "email")
	}
	return email, nil
}

func describeEmployee(employee api.Employee) audit.Details {
	return audit.Details{
		"name": employee.Name, "email": employee.Email, "role": employee.Role, "sections": employee.Sections, "is_admin": employee.IsAdmin,
	}
}
