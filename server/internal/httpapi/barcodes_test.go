package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/catalog"
	"zapas/internal/testassert"
)

const linkedBarcodePath = "/barcode-links/00041273005187"

func init() {
	registerAccessCases(map[string]accessCase{
		"listBarcodeLinks": func(s *testServer) accessRequest {
			return accessRequest{path: "/barcode-links", privateText: s.linkBarcode(object{}).String()}
		},
		"saveBarcodeLink": func(s *testServer) accessRequest {
			return accessRequest{path: linkedBarcodePath, body: object{"item_id": s.createCountedItem(), "pack_qty": "1"}}
		},
		"deleteBarcodeLink": func(*testServer) accessRequest {
			return accessRequest{path: linkedBarcodePath, isCallerScoped: true}
		},
	})
}

// linkBarcode completes body with one litre of milk and saves it as the merchandiser.
func (s *testServer) linkBarcode(body object) (itemID uuid.UUID) {
	itemID = s.createCountedItem()
	body["item_id"], body["pack_qty"] = itemID, "1"
	s.signIn(s.facility.Merchandiser).send(http.MethodPut, linkedBarcodePath, body).expectStatus(http.StatusNoContent)
	return itemID
}

func listBarcodeLinks(client *testClient) []api.BarcodeLink {
	return decodeResponse[api.BarcodeLinkList](client.send(http.MethodGet, "/barcode-links", nil)).Items
}

func TestSameBarcodeLinkFromSecondPhoneIsOneLink(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	manager := s.signIn(s.facility.Manager)
	itemID := s.linkBarcode(object{})

	manager.send(http.MethodPut, linkedBarcodePath, object{"item_id": itemID, "pack_qty": "1.0"}).expectStatus(http.StatusNoContent)

	if links := listBarcodeLinks(manager); len(links) != 1 || links[0].ItemID != itemID {
		t.Errorf("links = %+v, expected one to item %s", links, itemID)
	}
}

func TestDifferentBarcodeLinkIsRefusedAndNamesCurrentItem(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	manager := s.signIn(s.facility.Manager)
	itemID := s.linkBarcode(object{})

	response := manager.send(http.MethodPut, linkedBarcodePath, object{"item_id": itemID, "pack_qty": "12"})

	if params := response.expectProblem(http.StatusConflict, "barcode_linked"); params["item_name"] != "Milk" {
		t.Errorf("params = %v, expected item_name Milk", params)
	}
}

func TestConfirmedBarcodeLinkReplacesCurrentOne(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	manager := s.signIn(s.facility.Manager)
	itemID := s.linkBarcode(object{})

	manager.send(http.MethodPut, linkedBarcodePath, object{"item_id": itemID, "pack_qty": "12", "replace": true})

	if actual := listBarcodeLinks(manager)[0].PackQty.String(); actual != "12" {
		t.Errorf("pack_qty = %s, expected 12", actual)
	}
}

func TestReplayDoesNotRestoreDeletedBarcodeLink(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	manager := s.signIn(s.facility.Manager)
	body := object{"operation_id": uuid.New()}
	s.linkBarcode(body)
	manager.send(http.MethodDelete, linkedBarcodePath, nil).expectStatus(http.StatusNoContent)

	s.linkBarcode(body)

	if links := listBarcodeLinks(manager); len(links) != 0 {
		t.Errorf("links = %+v, expected none", links)
	}
}

func TestMatcherMapsLineByLinkedBarcode(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	itemID := s.createCountedItem()
	s.signIn(s.facility.Manager).send(http.MethodPut, linkedBarcodePath, object{"item_id": itemID, "pack_qty": "0.95"})
	lines := []api.DocumentLine{{RawText: "Пастеризованное", Gtin: "041273005187", Unit: "шт"}}

	testassert.RequireNoError(t, catalog.MatchLines(t.Context(), s.Pool, s.facility.ID, nil, lines))

	if line := lines[0]; line.ItemID == nil || *line.ItemID != itemID || line.Factor == nil || line.Factor.String() != "0.95" {
		t.Errorf("item_id = %v, factor = %v, expected %s and 0.95", line.ItemID, line.Factor, itemID)
	}
}
