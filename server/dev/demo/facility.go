package demo

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"zapas/api"
	"zapas/internal/account"
	"zapas/internal/auth"
	"zapas/internal/database"
)

// Roles lists the roles that a demo facility has one employee of.
var Roles = []api.Role{api.RoleManager, api.RoleMerchandiser, api.RoleAccountant}

// Options describes a demo facility.
type Options struct {
	Plan api.Plan `json:"plan"`
	// Language is "en" or "ru": the language of names.
	Language               string `json:"language"`
	ReclaimsVAT            bool   `json:"reclaims_vat"`
	HasInventoryConnection bool   `json:"has_inventory_connection"`
	// LacksCloudKey leaves the iiko connection able to cancel only receipts.
	LacksCloudKey bool `json:"lacks_cloud_key"`
}

// Translate returns the text in the facility's language.
func (o Options) Translate(english, russian string) string {
	if o.Language == "ru" {
		return russian
	}
	return english
}

// Facility is a restaurant in Europe/Moscow with one location. Its manager is the administrator.
type Facility struct {
	Options
	ID         uuid.UUID
	LocationID uuid.UUID

	KitchenID   uuid.UUID
	BarID       uuid.UUID
	WarehouseID uuid.UUID

	Manager      auth.Principal
	Merchandiser auth.Principal
	Accountant   auth.Principal
}

// GetEmployee returns the employee with role.
func (f Facility) GetEmployee(role api.Role) auth.Principal {
	return map[api.Role]auth.Principal{
		api.RoleManager: f.Manager, api.RoleMerchandiser: f.Merchandiser, api.RoleAccountant: f.Accountant,
	}[role]
}

// Login is an employee's email and password.
type Login struct {
	Email    string `json:"email"`
	Password string `json:"password"`
}

// EnsureFacility returns the facility of the manager in logins, and creates it if it is absent. An
// employee whose role has no login cannot sign in.
func EnsureFacility(ctx context.Context, db database.Querier, options Options, logins map[api.Role]Login) (Facility, error) {
	managerEmail := logins[api.RoleManager].Email
	facility, err := loadFacility(ctx, db, options, managerEmail)
	if !errors.Is(err, pgx.ErrNoRows) {
		return facility, err
	}
	if err := pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error { return createFacility(ctx, tx, options, logins) }); err != nil {
		return Facility{}, err
	}
	return loadFacility(ctx, db, options, managerEmail)
}

func createFacility(ctx context.Context, tx pgx.Tx, options Options, logins map[api.Role]Login) error {
	name := options.Translate("Harbour Bistro", "Кафе «Пристань»")
	if options.HasInventoryConnection {
		name = options.Translate("Linden Grill", "Ресторан «Липа»")
	}
	system, err := account.CreateFacility(ctx, tx, account.NewFacility{
		Name: name, Plan: options.Plan, TimeZone: "Europe/Moscow", ReclaimsVAT: options.ReclaimsVAT,
		LocationName: options.Translate("Riverside", "На набережной"),
	})
	if err != nil {
		return err
	}

	storeNames := []string{options.Translate("Kitchen", "Кухня"), options.Translate("Bar", "Бар"), options.Translate("Warehouse", "Склад")}
	for _, storeName := range storeNames {
		if _, err := account.CreateStore(ctx, tx, system, api.StoreInput{Name: storeName}); err != nil {
			return err
		}
	}

	employeeNames := []string{
		options.Translate("Anna Volkova", "Анна Волкова"),
		options.Translate("Pavel Orlov", "Павел Орлов"),
		options.Translate("Irina Sokolova", "Ирина Соколова"),
	}
	for index, role := range Roles {
		employee := account.NewEmployee{
			Name: employeeNames[index], Email: uuid.NewString() + "@example.com", Role: role, IsAdmin: role == api.RoleManager,
		}
		if login, hasLogin := logins[role]; hasLogin {
			// The lowest cost keeps browser tests, which create many facilities, quick.
			hash, err := bcrypt.GenerateFromPassword([]byte(login.Password), bcrypt.MinCost)
			if err != nil {
				return fmt.Errorf("hash password of %s: %w", login.Email, err)
			}
			employee.Email, employee.PasswordHash = login.Email, string(hash)
		}
		if _, err := account.CreateEmployee(ctx, tx, system, employee); err != nil {
			return err
		}
	}
	return nil
}

// loadFacility relies on the order in which createFacility inserts stores and employees.
func loadFacility(ctx context.Context, db database.Querier, options Options, managerEmail string) (Facility, error) {
	facility := Facility{Options: options}
	var storeIDs, employeeIDs []uuid.UUID
	err := db.QueryRow(ctx, `
		SELECT l.facility_id, l.id,
			array(SELECT id FROM stores WHERE location_id = l.id ORDER BY created_at),
			array(SELECT id FROM employees WHERE facility_id = l.facility_id ORDER BY created_at)
		FROM employees e JOIN locations l USING (facility_id)
		WHERE e.email = $1 ORDER BY l.created_at LIMIT 1`, managerEmail,
	).Scan(&facility.ID, &facility.LocationID, &storeIDs, &employeeIDs)
	if err != nil {
		return Facility{}, fmt.Errorf("find facility of %s: %w", managerEmail, err)
	}

	facility.KitchenID, facility.BarID, facility.WarehouseID = storeIDs[0], storeIDs[1], storeIDs[2]
	for index, employee := range []*auth.Principal{&facility.Manager, &facility.Merchandiser, &facility.Accountant} {
		if *employee, err = auth.LoadPrincipal(ctx, db, employeeIDs[index], facility.LocationID); err != nil {
			return Facility{}, err
		}
	}
	return facility, nil
}
