package testdb

import (
	"testing"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
)

// Facility is a standalone facility on the ai plan in Europe/Moscow that does not reclaim VAT.
type Facility struct {
	ID         uuid.UUID
	LocationID uuid.UUID

	KitchenID   uuid.UUID
	BarID       uuid.UUID
	WarehouseID uuid.UUID

	// Manager is the administrator. Each employee has the default sections of their role.
	Manager      auth.Principal
	Merchandiser auth.Principal
	Accountant   auth.Principal
}

// CreateFacility inserts a facility with one location, three stores and an employee per role.
func CreateFacility(t testing.TB, db database.Querier) Facility {
	t.Helper()
	facilityID := insertRow(t, db, `
		INSERT INTO facilities (name, plan, timezone) VALUES ('Test facility', 'ai', 'Europe/Moscow') RETURNING id`)
	return CreateLocation(t, db, facilityID)
}

// CreateLocation inserts a further location of facilityID, with its own stores and employees.
func CreateLocation(t testing.TB, db database.Querier, facilityID uuid.UUID) Facility {
	t.Helper()
	locationID := insertRow(t, db, `INSERT INTO locations (facility_id, name) VALUES ($1, 'Test location') RETURNING id`, facilityID)
	insertStore := func(name string) uuid.UUID {
		return insertRow(t, db, `INSERT INTO stores (facility_id, location_id, name) VALUES ($1, $2, $3) RETURNING id`,
			facilityID, locationID, name)
	}
	insertEmployee := func(role api.Role) auth.Principal {
		employeeID := insertRow(t, db, `
			INSERT INTO employees (facility_id, name, email, role, sections, is_admin)
			VALUES ($1, initcap($2), gen_random_uuid() || '@example.com', $2, $3, $2 = 'manager') RETURNING id`,
			facilityID, role, auth.GetDefaultSections(role))
		principal, err := auth.LoadPrincipal(t.Context(), db, employeeID, locationID)
		if err != nil {
			t.Fatal(err)
		}
		return principal
	}
	return Facility{
		ID:           facilityID,
		LocationID:   locationID,
		KitchenID:    insertStore("Kitchen"),
		BarID:        insertStore("Bar"),
		WarehouseID:  insertStore("Warehouse"),
		Manager:      insertEmployee(api.RoleManager),
		Merchandiser: insertEmployee(api.RoleMerchandiser),
		Accountant:   insertEmployee(api.RoleAccountant),
	}
}

func insertRow(t testing.TB, db database.Querier, query string, arguments ...any) uuid.UUID {
	t.Helper()
	var id uuid.UUID
	if err := db.QueryRow(t.Context(), query, arguments...).Scan(&id); err != nil {
		t.Fatalf("insert fixture row: %v", err)
	}
	return id
}
