package assistant

import (
	"testing"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/assistant/planner"
	"zapas/internal/testassert"
)

func TestIndexCacheEvictsTheOldestIndexesAboveItsItemLimit(t *testing.T) {
	cache := newIndexCache()
	index := &catalogIndex{Index: &planner.Index{Catalog: planner.Catalog{Items: make([]api.Item, maxCachedItemCount/2)}}}
	locationIDs := []uuid.UUID{uuid.New(), uuid.New(), uuid.New()}

	for _, id := range locationIDs {
		cache.add(id, index)
	}

	testassert.ExpectEqual(t, "cached locations", cache.indexesByLocation.Keys(), locationIDs[1:])
}
