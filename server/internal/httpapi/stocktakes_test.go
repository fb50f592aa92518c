package httpapi_test

import (
	"time"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/catalog"
	"zapas/internal/stocktake"
	"zapas/internal/testassert"
)

func init() {
	createEntryPath := func(s *testServer) string {
		return "/documents/" + s.openKitchenCount() + "/count-entries/" + uuid.NewString()
	}
	registerAccessCases(map[string]accessCase{
		"listStocktakes": func(s *testServer) accessRequest {
			return accessRequest{path: "/stocktakes", privateText: s.openKitchenCount()}
		},
		"openStocktake": func(s *testServer) accessRequest {
			s.openKitchenCount()
			return accessRequest{path: "/stocktakes", body: object{"id": uuid.New(), "store_id": s.facility.KitchenID}}
		},
		"getStocktake": func(s *testServer) accessRequest {
			return accessRequest{path: "/stocktakes/" + s.openKitchenCount()}
		},
		"getStocktakeReview": func(s *testServer) accessRequest {
			return accessRequest{path: "/stocktakes/" + s.openKitchenCount() + "/review"}
		},
		"zeroUncountedItems": func(s *testServer) accessRequest {
			body := object{"item_ids": []uuid.UUID{s.createCountedItem()}}
			return accessRequest{path: "/stocktakes/" + s.openKitchenCount() + "/zero-counts", body: body}
		},
		"saveCountEntry": func(s *testServer) accessRequest {
			body := object{"item_id": s.createCountedItem(), "qty": "2", "counted_at": time.Now()}
			return accessRequest{path: createEntryPath(s), body: body}
		},
		"undoCountEntry": func(s *testServer) accessRequest {
			return accessRequest{path: createEntryPath(s)}
		},
	})
}

func (s *testServer) openKitchenCount() (id string) {
	input := api.StocktakeInput{ID: uuid.New(), StoreID: s.facility.KitchenID}
	opened, err := stocktake.Open(s.t.Context(), s.Pool, s.facility.Manager, input)
	testassert.RequireNoError(s.t, err)
	return opened.Summary.ID.String()
}

func (s *testServer) createCountedItem() uuid.UUID {
	item, err := catalog.CreateItem(s.t.Context(), s.Pool, s.facility.ID, api.ItemInput{Name: "Milk", Unit: api.UnitL})
	testassert.RequireNoError(s.t, err)
	return item.ID
}
