package assistant

import (
	"context"
	"fmt"
	"sync"

	"github.com/google/uuid"

	"zapas/internal/account"
	"zapas/internal/assistant/planner"
	"zapas/internal/auth"
	"zapas/internal/catalog"
	"zapas/internal/database"
	"zapas/internal/recipe"
)

// indexCache keeps each location's planner.Index, because stemming a catalogue takes longer than a report.
type indexCache struct {
	entriesByLocation sync.Map
}

type cachedIndex struct {
	fingerprint string
	index       *planner.Index
}

// load returns the index of principal's location as db sees it. xmin changes with every write of a
// row, so the fingerprint shows a change that any replica made.
func (c *indexCache) load(ctx context.Context, db database.Querier, principal auth.Principal) (*planner.Index, error) {
	var fingerprint string
	err := db.QueryRow(ctx, `
		SELECT count(*) || ':' || coalesce(sum(xmin::text::bigint), 0) FROM (
			SELECT xmin FROM items WHERE facility_id = $1 UNION ALL SELECT xmin FROM suppliers WHERE facility_id = $1
			UNION ALL SELECT xmin FROM stores WHERE facility_id = $1 UNION ALL SELECT xmin FROM recipe_cards WHERE facility_id = $1) records`,
		principal.FacilityID).Scan(&fingerprint)
	if err != nil {
		return nil, fmt.Errorf("compute catalogue fingerprint of facility %s: %w", principal.FacilityID, err)
	}
	if entry, ok := c.entriesByLocation.Load(principal.LocationID); ok && entry.(cachedIndex).fingerprint == fingerprint {
		return entry.(cachedIndex).index, nil
	}
	names, err := loadCatalog(ctx, db, principal)
	if err != nil {
		return nil, err
	}
	index := planner.NewIndex(names)
	c.entriesByLocation.Store(principal.LocationID, cachedIndex{fingerprint, index})
	return index, nil
}

func loadCatalog(ctx context.Context, db database.Querier, principal auth.Principal) (names planner.Catalog, err error) {
	if names.Items, err = catalog.ListAllItems(ctx, db, principal.FacilityID); err != nil {
		return names, err
	}
	if names.Suppliers, err = catalog.ListAllSuppliers(ctx, db, principal.FacilityID); err != nil {
		return names, err
	}
	if names.Stores, err = account.ListStores(ctx, db, principal); err != nil {
		return names, err
	}
	book, err := recipe.LoadBook(ctx, db, principal.FacilityID)
	names.HasRecipe = map[uuid.UUID]bool{}
	for dishID := range book {
		names.HasRecipe[dishID] = true
	}
	return names, err
}
