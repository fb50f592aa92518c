package restaurant_test

import (
	"testing"

	"zapas/dev/demo/restaurant"
	"zapas/internal/posting"
	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

func TestHistoryPostsWithoutNegativeStockAndEqualsItsReplay(t *testing.T) {
	pool := testdb.Create(t)
	facility := testdb.CreateFacility(t, pool)
	seeded, err := restaurant.SeedCatalog(t.Context(), pool, restaurant.Options{
		Manager: facility.Manager, Receiver: facility.Merchandiser, Language: "ru",
		KitchenID: facility.KitchenID, BarID: facility.BarID, WarehouseID: facility.WarehouseID,
	})
	testassert.RequireNoError(t, err)

	testassert.RequireNoError(t, seeded.SeedHistory(t.Context(), pool))

	differences, err := posting.Verify(t.Context(), pool, facility.ID)
	if err != nil || len(differences) > 0 {
		t.Errorf("Verify = %v, %v; expected no difference", differences, err)
	}
}
