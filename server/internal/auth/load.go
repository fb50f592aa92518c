package auth

import (
	"context"
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // Facility time zones do not depend on the host's zone database.

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/database"
)

// timeZones caches *time.Location by name, because time.LoadLocation parses a file on each call.
var timeZones sync.Map

// LoadTimeZone returns the IANA time zone with name.
func LoadTimeZone(name string) (*time.Location, error) {
	if cached, ok := timeZones.Load(name); ok {
		return cached.(*time.Location), nil
	}
	timeZone, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	timeZones.Store(name, timeZone)
	return timeZone, nil
}

// LoadSystemPrincipal returns the principal of background work that no employee started. It has a
// manager's rights. locationID may be uuid.Nil for work on the whole facility.
func LoadSystemPrincipal(ctx context.Context, db database.Querier, facilityID, locationID uuid.UUID) (Principal, error) {
	principal := Principal{
		FacilityID: facilityID,
		LocationID: locationID,
		Role:       api.RoleManager,
		Sections:   GetDefaultSections(api.RoleManager),
	}
	var timeZone string
	err := db.QueryRow(ctx, `SELECT plan, timezone, reclaims_vat FROM facilities WHERE id = $1`, facilityID).
		Scan(&principal.Plan, &timeZone, &principal.ReclaimsVAT)
	if err != nil {
		return Principal{}, fmt.Errorf("read facility %s: %w", facilityID, err)
	}
	principal.TimeZone, err = LoadTimeZone(timeZone)
	return principal, err
}

// LoadPrincipal returns the principal of background work that employeeID started at locationID.
func LoadPrincipal(ctx context.Context, db database.Querier, employeeID, locationID uuid.UUID) (Principal, error) {
	principal := Principal{EmployeeID: employeeID, LocationID: locationID}
	var timeZone string
	err := db.QueryRow(ctx, `
		SELECT e.facility_id, e.role, e.sections, e.is_admin, f.plan, f.timezone, f.reclaims_vat
		FROM employees e JOIN facilities f ON f.id = e.facility_id
		WHERE e.id = $1`, employeeID,
	).Scan(&principal.FacilityID, &principal.Role, &principal.Sections, &principal.IsAdmin,
		&principal.Plan, &timeZone, &principal.ReclaimsVAT)
	if err != nil {
		return Principal{}, fmt.Errorf("read employee %s: %w", employeeID, err)
	}
	principal.TimeZone, err = LoadTimeZone(timeZone)
	return principal, err
}
