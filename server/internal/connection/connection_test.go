package connection_test

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"golang.org/x/sync/errgroup"

	"zapas/api"
	"zapas/internal/connection"
	"zapas/internal/database"
	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

const password = "correct horse"

var sample = connection.Connection{
	Kind:     api.ConnectionKindIiko,
	URL:      "https://iiko.example.com/resto",
	Settings: map[string]string{"login": "zapas"},
	Secrets:  connection.Secrets{"password": password},
}

func saveSample(t *testing.T) (*connection.Service, database.Querier, testdb.Facility) {
	pool := testdb.Create(t)
	facility := testdb.CreateFacility(t, pool)
	service, err := connection.NewService(pool, "test key", connection.Allowlist{"iiko.example.com"})
	testassert.RequireNoError(t, err)
	testassert.RequireNoError(t, service.Save(t.Context(), facility.Manager, sample))
	return service, pool, facility
}

func TestLoadReturnsSavedConnection(t *testing.T) {
	service, _, facility := saveSample(t)

	actual, err := service.Load(t.Context(), facility.ID, sample.Kind)

	testassert.RequireNoError(t, err)
	testassert.ExpectEqual(t, "connection", actual, sample)
}

func TestAnotherFacilityIsNotConfigured(t *testing.T) {
	service, db, _ := saveSample(t)

	_, err := service.Load(t.Context(), testdb.CreateFacility(t, db).ID, sample.Kind)

	if !errors.Is(err, connection.ErrNotConfigured) {
		t.Errorf("Load error = %v, expected %v", err, connection.ErrNotConfigured)
	}
}

func TestDatabaseHoldsNoSecretInPlainText(t *testing.T) {
	service, db, facility := saveSample(t)
	callError := fmt.Errorf(`Get "https://iiko.example.com/auth?pass=5baa61e4": %s is refused`, password)
	testassert.RequireNoError(t, service.RecordResult(t.Context(), facility.ID, sample, callError, ""))

	var stored string
	err := db.QueryRow(t.Context(), `
		SELECT concat(settings, encode(secrets, 'escape'), last_error, (SELECT json_agg(details) FROM audit_log)) FROM connections`,
	).Scan(&stored)

	if err != nil || strings.Contains(stored, password) || strings.Contains(stored, "5baa61e4") || !strings.Contains(stored, "is refused") {
		t.Errorf("error = %v, stored = %s; expected the last error without secrets", err, stored)
	}
}

func TestConnectionPrintsWithoutSecrets(t *testing.T) {
	encoded, err := json.Marshal(sample)

	if printed := fmt.Sprintf("%+v %s", sample, encoded); err != nil || strings.Contains(printed, password) {
		t.Errorf("error = %v, printed = %s; expected no secret", err, printed)
	}
}

func TestSaveRefusesUnlistedHost(t *testing.T) {
	service, _, facility := saveSample(t)

	err := service.Save(t.Context(), facility.Manager, connection.Connection{Kind: sample.Kind, URL: "https://other.example.com"})

	if !errors.Is(err, connection.ErrHostNotAllowed) {
		t.Errorf("Save error = %v, expected %v", err, connection.ErrHostNotAllowed)
	}
}

func TestAllowlistMatchesSchemeHostAndPort(t *testing.T) {
	allowlist := connection.Allowlist{"", "api.example.com", " *.iiko.example", "http://till.example:8080", "http://lab.example:*"}
	cases := map[string]bool{
		"https://api.example.com/v1":            true,
		"https://API.example.com:443":           true,
		"https://cafe.iiko.example":             true,
		"http://till.example:8080":              true,
		"http://lab.example:9000":               true,
		"http://api.example.com":                false,
		"https://api.example.com:8443":          false,
		"https://api.example.com.other.example": false,
		"https://api.example.com@other.example": false,
		"https://notiiko.example":               false,
		"http://till.example":                   false,
		"https://":                              false,
	}
	for text, expected := range cases {
		address, err := url.Parse(text)
		testassert.RequireNoError(t, err)
		if actual := allowlist.Check(address) == nil; actual != expected {
			t.Errorf("%s is allowed = %t, expected %t", text, actual, expected)
		}
	}
}

func TestClientRefusesRedirectToUnlistedOrigin(t *testing.T) {
	unlisted := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
		t.Error("the unlisted server received a request")
	}))
	defer unlisted.Close()
	listed := httptest.NewServer(http.RedirectHandler(unlisted.URL, http.StatusFound))
	defer listed.Close()
	service, err := connection.NewService(nil, "test key", connection.Allowlist{listed.URL})
	testassert.RequireNoError(t, err)

	response, err := service.HTTPClient.Get(listed.URL)
	if err == nil {
		response.Body.Close()
	}

	if !errors.Is(err, connection.ErrHostNotAllowed) {
		t.Errorf("Get error = %v, expected %v", err, connection.ErrHostNotAllowed)
	}
}

func TestRefusedHostIsRecordedWithItsNameInsteadOfTheCallersCode(t *testing.T) {
	service, db, facility := saveSample(t)
	callError := fmt.Errorf("service is unavailable: %w", connection.ErrHostNotAllowed.With("host", "iiko.example.com"))

	testassert.RequireNoError(t, service.RecordResult(t.Context(), facility.ID, sample, callError, "inventory_system_unavailable"))

	statuses, err := connection.ListStatuses(t.Context(), db, facility.ID)
	testassert.RequireNoError(t, err)
	expected := &api.JobError{Code: "host_not_allowed", Params: map[string]any{"host": "iiko.example.com"}}
	testassert.ExpectEqual(t, "last failure", statuses[sample.Kind].LastFailure, expected)
}

func TestConcurrentRotationsEachGetThePreviousValue(t *testing.T) {
	service, _, facility := saveSample(t)

	var rotations errgroup.Group
	for range 8 {
		rotations.Go(func() error {
			return service.RotateSecret(t.Context(), facility.ID, sample.Kind, "token", func(stored connection.Connection) (string, error) {
				return stored.Secrets["token"] + "+", nil
			})
		})
	}

	testassert.RequireNoError(t, rotations.Wait())
	actual, err := service.Load(t.Context(), facility.ID, sample.Kind)
	testassert.RequireNoError(t, err)
	testassert.ExpectEqual(t, "secrets", actual.Secrets, connection.Secrets{"password": password, "token": "++++++++"})
}
