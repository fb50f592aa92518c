package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/dev/simulator/iiko"
	"zapas/internal/jobs"
	"zapas/internal/testassert"
)

func init() {
	requestConnected := func(path string, body any) accessCase {
		return func(s *testServer) accessRequest {
			connectIiko(s)
			return accessRequest{path: path, body: body}
		}
	}
	registerAccessCases(map[string]accessCase{
		"getInventorySync":     requestConnected("/inventory-system/sync", nil),
		"requestInventorySync": requestConnected("/inventory-system/sync", nil),
		"testInventorySystem":  requestConnected("/inventory-system/test", nil),
		"getInventorySettings": requestConnected("/inventory-system/settings", nil),
		"saveInventorySettings": requestConnected("/inventory-system/settings",
			object{"departments": []object{}, "writeoff_account_id": nil, "default_supplier_id": nil}),
		"confirmPostingOutcome": func(s *testServer) accessRequest {
			path := saveKitchenDocument(s, "receipt", createKitchenItem(s))
			s.execSQL(`UPDATE documents SET posting_status = 'unknown', posting_error = 'confirmation_required' WHERE facility_id = $1`, s.facility.ID)
			return accessRequest{path: path + "/posting-outcome", body: object{"is_posted": true, "version": 1}}
		},
	})
}

func connectIiko(s *testServer) *iiko.Simulator {
	simulator := iiko.New(iiko.CreateSampleState(), iiko.Options{TimeZone: s.facility.Manager.TimeZone})
	testassert.RequireNoError(s.t, s.Connections.Save(s.t.Context(), s.facility.Manager, simulator.DescribeConnection(s.serveSimulator(simulator), true)))
	return simulator
}

func TestConnectedPostAndCancelAreAcceptedAndCompletedByJob(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	connectIiko(s).AddDocument(iiko.TypeInvoice, "1", time.Now().Add(-time.Hour), iiko.MilkID, 10, 900)
	s.runJobs(jobs.SyncInventorySystem)
	client := s.signIn(s.facility.Manager)
	getMilk := func() api.StockBalance {
		return decodeResponse[api.StockList](client.send("GET", "/stock", nil)).Items[0]
	}
	path := "/documents/" + uuid.NewString()
	client.send("PUT", path, object{
		"type": "consumption", "date": time.Now().In(s.facility.Manager.TimeZone).Format(time.DateOnly), "store_from_id": s.facility.KitchenID,
		"lines": []object{{"id": uuid.New(), "item_id": getMilk().ItemID, "qty": "2"}},
	}).expectStatus(http.StatusOK)

	for _, step := range []struct{ action, expectedQty string }{{"/post", "8"}, {"/cancel", "10"}} {
		client.send("POST", path+step.action, object{}).expectStatus(http.StatusAccepted)
		s.runJobs(jobs.SendInventoryDocuments)

		if actual := getMilk().Qty.String(); actual != step.expectedQty {
			t.Errorf("qty after %s = %s, expected %s", step.action, actual, step.expectedQty)
		}
	}
}

func TestInventorySystemTestListsChoicesAndLogsOut(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	simulator := connectIiko(s)

	result := decodeResponse[api.InventorySystemTest](s.signIn(s.facility.Manager).send("POST", "/inventory-system/test", nil))

	if len(result.Departments) != 1 || len(result.Accounts) != 1 || !result.CanUnpost || simulator.CountTokens() != 0 {
		t.Errorf("result = %+v with %d tokens, expected one department, one account, can_unpost and no token", result, simulator.CountTokens())
	}
}
