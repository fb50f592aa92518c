package account

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"zapas/api"
	"zapas/internal/audit"
	"zapas/internal/auth"
	"zapas/internal/database"
	"zapas/internal/live"
	"zapas/internal/problem"
)

// ErrStoreNameTaken means that the location has a store with the name, in any letter case.
var ErrStoreNameTaken = problem.Conflict("store_name_taken", "the location has a store with this name")

// ListStores returns the stores of the principal's location, oldest first.
func ListStores(ctx context.Context, db database.Querier, principal auth.Principal) ([]api.Store, error) {
	rows, _ := db.Query(ctx, `
		SELECT id, location_id, name FROM stores
		WHERE facility_id = $1 AND location_id = $2 ORDER BY created_at, id`, principal.FacilityID, principal.LocationID)
	stores, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.Store])
	if err != nil {
		return nil, fmt.Errorf("list stores of location %s: %w", principal.LocationID, err)
	}
	return stores, nil
}

// CreateStore returns problem.ErrNotFound if input.LocationID is not in the actor's facility.
func CreateStore(ctx context.Context, db database.Querier, actor auth.Principal, input api.StoreInput) (api.Store, error) {
	store := api.Store{LocationID: actor.LocationID, Name: strings.TrimSpace(input.Name)}
	if store.Name == "" {
		return api.Store{}, problem.InvalidField("name", "required")
	}
	if input.LocationID != nil {
		store.LocationID = *input.LocationID
	}

	err := pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		err := tx.QueryRow(ctx, `
			INSERT INTO stores (facility_id, location_id, name)
			SELECT facility_id, id, $3 FROM locations WHERE facility_id = $1 AND id = $2
			RETURNING id`, actor.FacilityID, store.LocationID, store.Name).Scan(&store.ID)
		switch {
		case errors.Is(err, pgx.ErrNoRows):
			return problem.ErrNotFound
		case database.IsUniqueViolation(err, "stores_name_key"):
			return ErrStoreNameTaken.With("name", store.Name)
		case err != nil:
			return fmt.Errorf("create store %q: %w", store.Name, err)
		}
		if err := audit.Record(ctx, tx, actor, "store.created", store.ID, audit.Details{"name": store.Name}); err != nil {
			return err
		}
		return live.Notify(ctx, tx, live.Event{Resource: "stores", ID: store.ID, FacilityID: actor.FacilityID, LocationID: store.LocationID})
	})
	return store, err
}
