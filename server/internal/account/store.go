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
	name, err := parseName(input.Name)
	if err != nil {
		return api.Store{}, err
	}
	store := api.Store{LocationID: actor.LocationID, Name: name}
	if input.LocationID != nil {
		store.LocationID = *input.LocationID
	}

	err = pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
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
		return recordChange(ctx, tx, actor, resourceStores, "store.created", store.ID, audit.Details{"name": store.Name})
	})
	return store, err
}

// RenameStore returns problem.ErrNotFound if id is not in the actor's facility.
func RenameStore(ctx context.Context, db database.Querier, actor auth.Principal, id uuid.UUID, name string) (store api.Store, err error) {
	if name, err = parseName(name); err != nil {
		return api.Store{}, err
	}
	err = pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		rows, _ := tx.Query(ctx, `UPDATE stores SET name = $3 WHERE facility_id = $1 AND id = $2 RETURNING id, location_id, name`,
			actor.FacilityID, id, name)
		store, err = pgx.CollectExactlyOneRow(rows, pgx.RowToStructByName[api.Store])
		switch {
		case errors.Is(err, pgx.ErrNoRows):
			return problem.ErrNotFound
		case database.IsUniqueViolation(err, "stores_name_key"):
			return ErrStoreNameTaken.With("name", name)
		case err != nil:
			return fmt.Errorf("rename store %s: %w", id, err)
		}
		return recordChange(ctx, tx, actor, resourceStores, "store.renamed", id, audit.Details{"name": name})
	})
	return store, err
}

func parseName(text string) (string, error) {
	name := strings.TrimSpace(text)
	if name == "" {
		return "", problem.InvalidField("name", "required")
	}
	return name, nil
}
