package assistant

import (
	"context"
	"sync"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"

	"zapas/internal/account"
	"zapas/internal/assistant/planner"
	"zapas/internal/auth"
	"zapas/internal/catalog"
	"zapas/internal/database"
	"zapas/internal/recipe"
)

// The limits of indexCache.
const (
	maxCachedIndexCount = 1000
	maxCachedItemCount  = 50_000
)

// selectFingerprint changes with the catalogue of facility $1. xmin changes with every write of a
// row, so it shows a change that any replica made.
const selectFingerprint = `
	SELECT count(*) || ':' || coalesce(sum(xmin::text::bigint), 0) FROM (
		SELECT xmin FROM items WHERE facility_id = $1 UNION ALL SELECT xmin FROM suppliers WHERE facility_id = $1
		UNION ALL SELECT xmin FROM stores WHERE facility_id = $1 UNION ALL SELECT xmin FROM recipe_cards WHERE facility_id = $1) records`

// indexCache keeps the indexes of recently active locations, because building one takes longer than a report.
type indexCache struct {
	indexesByLocation *lru.Cache[uuid.UUID, *catalogIndex]
}

type catalogIndex struct {
	*planner.Index
	fingerprint string
	// getMatcher builds the matcher on its first call, since only an unknown name needs it.
	getMatcher func() *catalog.Matcher
}

func newIndexCache() indexCache {
	// lru.New fails only for a size below 1.
	indexes, _ := lru.New[uuid.UUID, *catalogIndex](maxCachedIndexCount)
	return indexCache{indexes}
}

// load returns the index of principal's location. fingerprint is the result of selectFingerprint.
func (c indexCache) load(ctx context.Context, db database.Querier, principal auth.Principal, fingerprint string) (*catalogIndex, error) {
	if index, ok := c.indexesByLocation.Get(principal.LocationID); ok && index.fingerprint == fingerprint {
		return index, nil
	}
	names, err := loadCatalog(ctx, db, principal)
	if err != nil {
		return nil, err
	}
	index := &catalogIndex{
		Index: planner.NewIndex(names), fingerprint: fingerprint,
		getMatcher: sync.OnceValue(func() *catalog.Matcher { return catalog.NewMatcher(names.Items) }),
	}
	c.add(principal.LocationID, index)
	return index, nil
}

// add evicts the least recently used indexes that exceed maxCachedItemCount, but never index itself.
func (c indexCache) add(locationID uuid.UUID, index *catalogIndex) {
	c.indexesByLocation.Add(locationID, index)
	itemCount := 0
	for _, cached := range c.indexesByLocation.Values() {
		itemCount += len(cached.Items)
	}
	for itemCount > maxCachedItemCount && c.indexesByLocation.Len() > 1 {
		if _, evicted, ok := c.indexesByLocation.RemoveOldest(); ok {
			itemCount -= len(evicted.Items)
		}
	}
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
