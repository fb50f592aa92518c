package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/database"
)

// GetProfile returns what the app needs to know about the principal.
func GetProfile(ctx context.Context, db database.Querier, principal auth.Principal) (profile api.Profile, err error) {
	if profile.Employee, err = GetEmployee(ctx, db, principal.FacilityID, principal.EmployeeID); err != nil {
		return api.Profile{}, err
	}
	if profile.Facility, err = GetFacility(ctx, db, principal.FacilityID); err != nil {
		return api.Profile{}, err
	}
	if principal.LocationID == uuid.Nil {
		profile.BindingRetryAfterSeconds, err = newBindingLimit(principal).getLockSeconds(ctx, db)
		return profile, err
	}

	profile.Location = &api.Location{ID: principal.LocationID}
	err = db.QueryRow(ctx, `SELECT name FROM locations WHERE facility_id = $1 AND id = $2`,
		principal.FacilityID, principal.LocationID).Scan(&profile.Location.Name)
	if err != nil {
		return api.Profile{}, fmt.Errorf("read location %s: %w", principal.LocationID, err)
	}
	return profile, nil
}
