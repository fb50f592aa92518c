package account

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/problem"
)

// NewFacility is the input of CreateFacility.
type NewFacility struct {
	Name         string
	Plan         api.Plan
	TimeZone     string
	ReclaimsVAT  bool
	LocationName string
}

// CreateFacility creates a facility with its first location, and returns the system principal at
// that location, which can then create employees and stores.
func CreateFacility(ctx context.Context, db database.Querier, input NewFacility) (system auth.Principal, err error) {
	if !input.Plan.Valid() {
		return auth.Principal{}, problem.InvalidField("plan", "enum")
	}
	// Go reads "" and "Local" as time zones, but PostgreSQL and the app do not.
	if _, err := auth.LoadTimeZone(input.TimeZone); err != nil || input.TimeZone == "" || input.TimeZone == "Local" {
		return auth.Principal{}, problem.InvalidField("timezone", "timezone")
	}

	err = pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		facilityID, locationID := uuid.New(), uuid.New()
		_, err := tx.Exec(ctx, `
			WITH facility AS (
				INSERT INTO facilities (id, name, plan, timezone, reclaims_vat) VALUES ($1, $2, $3, $4, $5)
			)
			INSERT INTO locations (id, facility_id, name) VALUES ($6, $1, $7)`,
			facilityID, strings.TrimSpace(input.Name), input.Plan, input.TimeZone, input.ReclaimsVAT,
			locationID, strings.TrimSpace(input.LocationName))
		if err != nil {
			return fmt.Errorf("create facility %q: %w", input.Name, err)
		}
		if system, err = auth.LoadSystemPrincipal(ctx, tx, facilityID, locationID); err != nil {
			return err
		}
		return audit.Record(ctx, tx, system, "facility.created", facilityID, audit.Details{"name": input.Name, "plan": input.Plan})
	})
	return system, err
}

// GetFacility returns the facility's settings, or problem.ErrNotFound.
func GetFacility(ctx context.Context, db database.Querier, facilityID uuid.UUID) (api.Facility, error) {
	// The row is read as JSON because the API's date and layout types are not pgx scan targets.
	var facility api.Facility
	err := db.QueryRow(ctx, `
		SELECT to_json(facility) FROM (
			SELECT id, name, plan, timezone, reclaims_vat, lock_date, weight_barcode_layout,
				to_char(opens_at, 'HH24:MI') AS opens_at, to_char(closes_at, 'HH24:MI') AS closes_at,
				array(SELECT kind FROM connections WHERE facility_id = $1 ORDER BY kind) AS connections
			FROM facilities WHERE id = $1
		) facility`, facilityID).Scan(&facility)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Facility{}, problem.ErrNotFound
	}
	if err != nil {
		return api.Facility{}, fmt.Errorf("read facility %s: %w", facilityID, err)
	}
	return facility, nil
}
