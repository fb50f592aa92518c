package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/testdb"
)

func init() {
	registerAccessCases(map[string]accessCase{
		"postDocument": func(s *testServer) accessRequest {
			return accessRequest{path: saveKitchenDocument(s, "receipt", createKitchenItem(s)) + "/post"}
		},
		"cancelDocument": func(s *testServer) accessRequest {
			return accessRequest{path: postKitchenReceipt(s, createKitchenItem(s)) + "/cancel"}
		},
		"listStock": func(s *testServer) accessRequest {
			itemID := createKitchenItem(s)
			postKitchenReceipt(s, itemID)
			return accessRequest{path: "/stock?store_id=" + s.facility.KitchenID.String(), privateText: itemID.String()}
		},
		"getLockDate": func(s *testServer) accessRequest {
			s.execSQL(`UPDATE facilities SET lock_date = '2020-02-29' WHERE id = $1`, s.facility.ID)
			return accessRequest{path: "/lock-date", privateText: "2020-02-29"}
		},
		"setLockDate": func(*testServer) accessRequest {
			return accessRequest{path: "/lock-date", body: object{"lock_date": nil}, isCallerScoped: true}
		},
	})
}

func createKitchenItem(s *testServer) uuid.UUID {
	return createTestItem(s, uuid.NewString()).ID
}

// saveKitchenDocument returns the path of a draft of 2 units at 100, dated 2026-03-02.
func saveKitchenDocument(s *testServer, documentType string, itemID uuid.UUID) string {
	path := "/documents/" + uuid.NewString()
	s.signIn(s.facility.Manager).send("PUT", path, object{
		"type": documentType, "date": "2026-03-02", "store_from_id": s.facility.KitchenID, "store_to_id": s.facility.KitchenID,
		"lines": []object{{"id": uuid.New(), "item_id": itemID, "qty": "2", "price": "100"}},
	}).expectStatus(http.StatusOK)
	return path
}

func postKitchenReceipt(s *testServer, itemID uuid.UUID) string {
	path := saveKitchenDocument(s, "receipt", itemID)
	s.signIn(s.facility.Manager).send("POST", path+"/post", object{}).expectStatus(http.StatusOK)
	return path
}

func TestNegativeStockProblemTellsWhetherCallerCanConfirm(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	path := saveKitchenDocument(s, "consumption", createKitchenItem(s))

	params := s.signIn(s.facility.Merchandiser).send("POST", path+"/post", nil).expectProblem(http.StatusConflict, "negative_stock")

	deficit := params["deficits"].([]any)[0].(object)
	if params["can_confirm"] != false || deficit["deficit_qty"] != "2" || deficit["store_name"] != "Kitchen" {
		t.Errorf("params = %v, expected a deficit of 2 in Kitchen without can_confirm", params)
	}
}

func TestLockDateSetByAccountantRefusesPost(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	path := saveKitchenDocument(s, "receipt", createKitchenItem(s))

	s.signIn(s.facility.Accountant).send("PUT", "/lock-date", object{"lock_date": "2026-03-02"}).expectStatus(http.StatusOK)

	s.signIn(s.facility.Manager).send("POST", path+"/post", nil).expectProblem(http.StatusConflict, "period_locked")
}

func TestStockPagesListEachBalanceOnce(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	for range 3 {
		postKitchenReceipt(s, createKitchenItem(s))
	}
	client := s.signIn(s.facility.Merchandiser)

	first := decodeResponse[api.StockList](client.send("GET", "/stock?limit=2", nil))
	second := decodeResponse[api.StockList](client.send("GET", "/stock?limit=2&cursor="+*first.NextCursor, nil))

	itemIDs := map[uuid.UUID]bool{}
	for _, balance := range append(first.Items, second.Items...) {
		itemIDs[balance.ItemID] = balance.AvgCost.String() == "100"
	}
	if len(itemIDs) != 3 || len(second.Items) != 1 || second.NextCursor != nil || !itemIDs[second.Items[0].ItemID] {
		t.Errorf("pages = %+v and %+v, expected three balances at 100", first, second)
	}
}

func TestStockAtPastInstantOmitsLaterMovements(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	postKitchenReceipt(s, createKitchenItem(s))
	client := s.signIn(s.facility.Manager)

	before := decodeResponse[api.StockList](client.send("GET", "/stock?at=2026-03-02T08:59:59Z", nil))
	after := decodeResponse[api.StockList](client.send("GET", "/stock?at=2026-03-02T09:00:00Z", nil))

	if len(before.Items) != 0 || len(after.Items) != 1 {
		t.Errorf("balances = %+v before and %+v at noon, expected none and one", before.Items, after.Items)
	}
}

func TestStockOfAnotherLocationIsHidden(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	postKitchenReceipt(s, createKitchenItem(s))
	client := s.signIn(testdb.CreateLocation(t, s.Pool, s.facility.ID).Manager)

	page := decodeResponse[api.StockList](client.send("GET", "/stock?store_id="+s.facility.KitchenID.String(), nil))

	if len(page.Items) != 0 {
		t.Errorf("balances = %+v, expected none", page.Items)
	}
}
