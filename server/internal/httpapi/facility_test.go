package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/go-cmp/cmp"

	"zapas/api"
	"zapas/internal/testassert"
)

var facilityInput = api.FacilityInput{
	Name: "Harbour", OpensAt: "18:00", ClosesAt: "02:30",
	WeightBarcodeLayout: api.WeightBarcodeLayout{Prefixes: []string{"21"}, ItemDigits: 6, WeightDecimals: 2},
}

func init() {
	registerAccessCases(map[string]accessCase{
		"updateFacility": func(s *testServer) accessRequest {
			return accessRequest{path: "/facility", body: facilityInput, privateText: s.facility.ID.String()}
		},
		"getSetupProgress": func(*testServer) accessRequest {
			return accessRequest{path: "/facility/setup", isCallerScoped: true}
		},
		"listLocations": func(s *testServer) accessRequest {
			return accessRequest{path: "/locations", privateText: s.facility.KitchenID.String()}
		},
		"createLocation": func(*testServer) accessRequest {
			return accessRequest{path: "/locations", body: object{"name": "Terrace"}, isCallerScoped: true}
		},
		"renameLocation": func(s *testServer) accessRequest {
			return accessRequest{path: "/locations/" + s.facility.LocationID.String(), body: object{"name": "Harbour"}}
		},
		"renameStore": func(s *testServer) accessRequest {
			return accessRequest{path: "/stores/" + s.facility.BarID.String(), body: object{"name": "Cellar"}}
		},
		"listAuditLog": func(s *testServer) accessRequest {
			return accessRequest{path: "/audit-log", privateText: s.issueAccessCode(s.facility.Accountant).String()}
		},
	})
}

func TestFacilitySettingsReachEveryProfile(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)

	s.signIn(s.facility.Manager).send("PUT", "/facility", facilityInput).expectStatus(http.StatusOK)

	facility := decodeResponse[api.Profile](s.signIn(s.facility.Merchandiser).send("GET", "/me", nil)).Facility
	actual := api.FacilityInput{Name: facility.Name, OpensAt: facility.OpensAt, ClosesAt: facility.ClosesAt, WeightBarcodeLayout: facility.WeightBarcodeLayout}
	testassert.ExpectEqual(t, "settings", actual, facilityInput)
}

func TestTakenLocationOrStoreNameIsRefused(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signIn(s.facility.Manager)

	client.send("POST", "/locations", object{"name": " TEST location"}).expectProblem(http.StatusConflict, "location_name_taken")
	client.send("PUT", "/stores/"+s.facility.BarID.String(), object{"name": "kitchen"}).expectProblem(http.StatusConflict, "store_name_taken")
}

func TestAuditLogPagesThroughOneCategoryNewestFirst(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signIn(s.facility.Manager)
	client.send("POST", "/locations", object{"name": "Terrace"}).expectStatus(http.StatusOK)
	s.execSQL(`INSERT INTO audit_log (facility_id, action, entity_id) VALUES ($1, 'sales.imported', $1)`, s.facility.ID)
	s.issueAccessCode(s.facility.Accountant)

	const path = "/audit-log?category=administration&limit=2"
	first := decodeResponse[api.AuditLog](client.send("GET", path, nil))
	last := decodeResponse[api.AuditLog](client.send("GET", path+"&cursor="+*first.NextCursor, nil))

	var actual []string
	for _, entry := range append(first.Items, last.Items...) {
		actual = append(actual, entry.Action+" "+*entry.EntityName)
	}
	expected := []string{"access_code.issued Accountant", "location.created Terrace", "device.bound Test phone"}
	if difference := cmp.Diff(expected, actual); difference != "" || last.NextCursor != nil {
		t.Errorf("last cursor = %v, entries (-expected +actual):\n%s", last.NextCursor, difference)
	}
}
