package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"zapas/api"
)

func init() {
	createScopedCase := func(path string) accessCase {
		return func(*testServer) accessRequest { return accessRequest{path: path, isCallerScoped: true} }
	}
	registerAccessCases(map[string]accessCase{
		"getReport": func(s *testServer) accessRequest {
			return accessRequest{path: "/reports/purchases_by_item", privateText: postPriceRise(s).String()}
		},
		"getReorderList": createScopedCase("/reorder-list"),
		"getMonthEnd":    createScopedCase("/month-end?date=2026-03-31"),
		"listAveragePrices": func(s *testServer) accessRequest {
			return accessRequest{path: "/average-prices", privateText: postPriceRise(s).String()}
		},
		"listFindings": func(s *testServer) accessRequest {
			return accessRequest{path: "/findings", privateText: postPriceRise(s).String()}
		},
		"setFindingDismissal": func(s *testServer) accessRequest {
			postPriceRise(s)
			list := decodeResponse[api.FindingList](s.signIn(s.facility.Manager).send(http.MethodGet, "/findings", nil))
			return accessRequest{path: "/findings/" + list.Items[0].ID.String() + "/dismissal", body: object{"is_dismissed": true}}
		},
		"importSales": func(s *testServer) accessRequest {
			return accessRequest{path: "/imports/sales?is_preview=true&store_id=" + s.facility.KitchenID.String(), body: []byte("date,dish,qty,revenue")}
		},
		"importItems": func(s *testServer) accessRequest {
			return accessRequest{path: "/imports/items?store_id=" + s.facility.KitchenID.String(), body: []byte("name,unit\nSalt,kg")}
		},
	})
}

// postPriceRise receives one item at 100 and then at 110, and returns its id.
func postPriceRise(s *testServer) uuid.UUID {
	client, itemID := s.signIn(s.facility.Manager), createTestItem(s, "Halibut").ID
	for daysAgo, price := range []string{"110", "100"} {
		path := "/documents/" + uuid.NewString()
		client.send(http.MethodPut, path, object{
			"type": "receipt", "date": time.Now().AddDate(0, 0, -2-daysAgo).Format(time.DateOnly), "store_to_id": s.facility.KitchenID,
			"lines": []object{{"id": uuid.New(), "item_id": itemID, "qty": "1", "price": price}},
		}).expectStatus(http.StatusOK)
		client.send(http.MethodPost, path+"/post", object{}).expectStatus(http.StatusOK)
	}
	return itemID
}

func TestEveryReportFitsTheContract(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client, itemID := s.signIn(s.facility.Accountant), postPriceRise(s)

	for _, kind := range []string{"purchases_by_item", "purchases_by_supplier", "stock_balance", "product_movement", "sales", "abc"} {
		for _, query := range []string{"", "?basis=purchases&item_id=" + itemID.String() + "&store_id=" + s.facility.KitchenID.String()} {
			client.send(http.MethodGet, "/reports/"+kind+query, nil).expectStatus(http.StatusOK)
		}
	}
}

func TestReportRefusesAReversedPeriod(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)

	response := s.signIn(s.facility.Manager).send(http.MethodGet, "/reports/sales?from=2026-03-02&to=2026-03-01", nil)

	response.expectProblem(http.StatusUnprocessableEntity, "invalid_period")
}
