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
	"zapas/internal/live"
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

// UpdateFacility changes the settings of the actor's facility.
func UpdateFacility(ctx context.Context, db database.Querier, actor auth.Principal, input api.FacilityInput) (facility api.Facility, err error) {
	if input.Name, err = parseName(input.Name); err != nil {
		return api.Facility{}, err
	}
	err = pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		_, err := tx.Exec(ctx, `
			UPDATE facilities SET name = $2, opens_at = $3::text::time, closes_at = $4::text::time, weight_barcode_layout = $5
			WHERE id = $1`, actor.FacilityID, input.Name, input.OpensAt, input.ClosesAt, input.WeightBarcodeLayout)
		if err != nil {
			return fmt.Errorf("update facility %s: %w", actor.FacilityID, err)
		}
		if facility, err = GetFacility(ctx, tx, actor.FacilityID); err != nil {
			return err
		}
		return recordChange(ctx, tx, actor, live.ResourceProfile, "facility.updated", actor.FacilityID, audit.Details{
			"name": input.Name, "opens_at": input.OpensAt, "closes_at": input.ClosesAt, "weight_barcode_layout": input.WeightBarcodeLayout,
		})
	})
	return facility, err
}

// SetPlan changes the plan of the actor's facility.
func SetPlan(ctx context.Context, db database.Querier, actor auth.Principal, plan api.Plan) error {
	if !plan.Valid() {
		return problem.InvalidField("plan", "enum")
	}
	return pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `UPDATE facilities SET plan = $2 WHERE id = $1`, actor.FacilityID, plan); err != nil {
			return fmt.Errorf("set plan of facility %s: %w", actor.FacilityID, err)
		}
		return recordChange(ctx, tx, actor, live.ResourceProfile, "facility.plan_set", actor.FacilityID, audit.Details{"plan": plan})
	})
}

// ListFacilities returns the id, name, plan and time zone of every facility, oldest first.
func ListFacilities(ctx context.Context, db database.Querier) ([]api.Facility, error) {
	rows, _ := db.Query(ctx, `SELECT id, name, plan, timezone FROM facilities ORDER BY created_at, id`)
	facilities, err := pgx.CollectRows(rows, pgx.RowToStructByNameLax[api.Facility])
	if err != nil {
		return nil, fmt.Errorf("list facilities: %w", err)
	}
	return facilities, nil
}

// GetSetupProgress reports which first steps the principal's facility has taken.
func GetSetupProgress(ctx context.Context, db database.Querier, principal auth.Principal) (api.SetupProgress, error) {
	rows, _ := db.Query(ctx, `
		SELECT EXISTS (SELECT FROM stores WHERE facility_id = $1 AND location_id = $2) AS has_stores,
			EXISTS (SELECT FROM items WHERE facility_id = $1) AS has_items,
			EXISTS (SELECT FROM employees WHERE facility_id = $1 AND id <> $3) AS has_colleagues,
			EXISTS (SELECT FROM balances WHERE facility_id = $1) AS has_stock_history`,
		principal.FacilityID, principal.LocationID, principal.EmployeeID)
	progress, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByName[api.SetupProgress])
	if err != nil {
		return api.SetupProgress{}, fmt.Errorf("read setup progress of facility %s: %w", principal.FacilityID, err)
	}
	return progress, nil
}
