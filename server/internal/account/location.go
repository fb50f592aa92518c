package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/problem"
)

// ErrLocationNameTaken means that the facility has a location with the name, in any letter case.
var ErrLocationNameTaken = problem.Conflict("location_name_taken", "the facility has a location with this name")

// ListLocations returns the facility's locations and their stores, oldest first.
func ListLocations(ctx context.Context, db database.Querier, facilityID uuid.UUID) ([]api.LocationWithStores, error) {
	rows, _ := db.Query(ctx, `
		SELECT l.id, l.name, (
			SELECT coalesce(json_agg(json_build_object(
				'id', s.id, 'name', s.name,
				'is_external', s.external_id IS NOT NULL AND EXISTS (SELECT FROM connections WHERE facility_id = $1 AND kind = 'iiko')
			) ORDER BY s.created_at, s.id), '[]')
			FROM stores s WHERE s.location_id = l.id
		) AS stores
		FROM locations l WHERE l.facility_id = $1 ORDER BY l.created_at, l.id`, facilityID)
	locations, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.LocationWithStores])
	if err != nil {
		return nil, fmt.Errorf("list locations of facility %s: %w", facilityID, err)
	}
	return locations, nil
}

// CreateLocation adds a location to the actor's facility.
func CreateLocation(ctx context.Context, db database.Querier, actor auth.Principal, name string) (api.Location, error) {
	return saveLocation(ctx, db, actor, api.Location{ID: uuid.New(), Name: name}, "location.created",
		`INSERT INTO locations (facility_id, id, name) VALUES ($1, $2, $3)`)
}

// RenameLocation returns problem.ErrNotFound if id is not in the actor's facility.
func RenameLocation(ctx context.Context, db database.Querier, actor auth.Principal, id uuid.UUID, name string) (api.Location, error) {
	return saveLocation(ctx, db, actor, api.Location{ID: id, Name: name}, "location.renamed",
		`UPDATE locations SET name = $3 WHERE facility_id = $1 AND id = $2`)
}

// saveLocation runs statement with the facility id, the location id and the name.
func saveLocation(ctx context.Context, db database.Querier, actor auth.Principal, location api.Location, action, statement string) (_ api.Location, err error) {
	if location.Name, err = parseName(location.Name); err != nil {
		return api.Location{}, err
	}
	err = pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		if err := lockAdministration(ctx, tx, actor.FacilityID); err != nil {
			return err
		}
		var isTaken bool
		err := tx.QueryRow(ctx, `SELECT EXISTS (SELECT FROM locations WHERE facility_id = $1 AND id <> $2 AND lower(name) = lower($3))`,
			actor.FacilityID, location.ID, location.Name).Scan(&isTaken)
		if err != nil {
			return fmt.Errorf("find location %q: %w", location.Name, err)
		}
		if isTaken {
			return ErrLocationNameTaken.With("name", location.Name)
		}

		result, err := tx.Exec(ctx, statement, actor.FacilityID, location.ID, location.Name)
		if err != nil {
			return fmt.Errorf("save location %s: %w", location.ID, err)
		}
		if result.RowsAffected() == 0 {
			return problem.ErrNotFound
		}
		if err := recordChange(ctx, tx, actor, resourceLocations, action, location.ID, audit.Details{"name": location.Name}); err != nil {
			return err
		}
		return notifyProfileChange(ctx, tx, actor.FacilityID, uuid.Nil)
	})
	return location, err
}
