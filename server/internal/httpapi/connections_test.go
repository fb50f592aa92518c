package httpapi_test

import (
	"bytes"
	"encoding/json"
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"

	"zapas/api"
	diadocsimulator "zapas/dev/simulator/diadoc"
	"zapas/dev/simulator/iiko"
	taxsimulator "zapas/dev/simulator/taxservice"
	markingsimulator "zapas/dev/simulator/trueapi"
	"zapas/internal/connection"
	"zapas/internal/edi"
	"zapas/internal/fiscal"
	"zapas/internal/testassert"
)

const taxConnectionPath = "/connections/tax_service"

func init() {
	registerAccessCases(map[string]accessCase{
		"listConnections": func(s *testServer) accessRequest {
			return accessRequest{path: "/connections", privateText: s.connectTaxService().URL}
		},
		"saveConnection": func(s *testServer) accessRequest {
			// Without a secret, only the facility that has stored one can save.
			return accessRequest{path: taxConnectionPath, body: object{"values": object{"url": s.connectTaxService().URL}}}
		},
		"deleteConnection": func(*testServer) accessRequest {
			return accessRequest{path: taxConnectionPath, isCallerScoped: true}
		},
		"testConnection": func(s *testServer) accessRequest {
			s.connectTaxService()
			return accessRequest{path: taxConnectionPath + "/test"}
		},
	})
}

func (s *testServer) serveSimulator(simulator http.Handler) string {
	server := httptest.NewServer(simulator)
	s.t.Cleanup(server.Close)
	return server.URL
}

func (s *testServer) connectTaxService() connection.Connection {
	account := taxsimulator.DescribeConnection(s.serveSimulator(taxsimulator.New()))
	testassert.RequireNoError(s.t, s.Connections.Save(s.t.Context(), s.facility.Manager, account))
	return account
}

func (s *testServer) describeOperator() connection.Connection {
	operator := diadocsimulator.New()
	return operator.OpenBox("box").DescribeConnection(s.serveSimulator(operator), "director")
}

func (c *testClient) saveConnection(account connection.Connection) testResponse {
	values := map[string]string{"url": account.URL}
	maps.Copy(values, account.Settings)
	maps.Copy(values, account.Secrets)
	return c.send("PUT", "/connections/"+string(account.Kind), api.ConnectionInput{Values: values})
}

// expectTestResult expects success if expectedCode is empty.
func (c *testClient) expectTestResult(kind api.ConnectionKind, expectedCode string) {
	c.t.Helper()
	var result struct {
		ErrorCode string `json:"error_code"`
	}
	testassert.RequireNoError(c.t, json.Unmarshal(c.send("POST", "/connections/"+string(kind)+"/test", nil).expectStatus(http.StatusOK).body, &result))
	if result.ErrorCode != expectedCode {
		c.t.Errorf("error_code of %s = %q, expected %q", kind, result.ErrorCode, expectedCode)
	}
}

func TestEnteredConnectionPassesItsTest(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signIn(s.facility.Manager)
	inventory := iiko.New(iiko.CreateSampleState(), iiko.Options{TimeZone: s.facility.Manager.TimeZone})

	for _, account := range []connection.Connection{
		inventory.DescribeConnection(s.serveSimulator(inventory), true),
		s.describeOperator(),
		taxsimulator.DescribeConnection(s.serveSimulator(taxsimulator.New())),
		{Kind: api.ConnectionKindMarking, URL: s.serveSimulator(markingsimulator.New()), Settings: map[string]string{edi.SettingCertificateID: "director"}},
	} {
		client.saveConnection(account).expectStatus(http.StatusOK)

		client.expectTestResult(account.Kind, "")
	}
}

func TestFailedTestIsListedAsLastErrorWithoutSecrets(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client, account := s.signIn(s.facility.Manager), s.describeOperator()
	account.Secrets[edi.SecretClientSecret] = "mistyped secret"
	client.saveConnection(account).expectStatus(http.StatusOK)

	client.expectTestResult(account.Kind, "edi_credentials_refused")

	response := client.send("GET", "/connections", nil)
	for _, listed := range decodeResponse[api.ConnectionList](response).Items {
		if hasError := listed.LastError != nil; hasError != (listed.Kind == account.Kind) {
			t.Errorf("last_error of %s = %v, expected one only for %s", listed.Kind, listed.LastError, account.Kind)
		}
	}
	for name, secret := range account.Secrets {
		if bytes.Contains(response.body, []byte(secret)) {
			t.Errorf("the list contains %s: %s", name, response.body)
		}
	}
}

// findConnection returns the listed connection of kind.
func (c *testClient) findConnection(kind api.ConnectionKind) api.Connection {
	listed := decodeResponse[api.ConnectionList](c.send("GET", "/connections", nil)).Items
	return listed[slices.IndexFunc(listed, func(candidate api.Connection) bool { return candidate.Kind == kind })]
}

func TestFailedTestIsListedWithItsCode(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client, account := s.signIn(s.facility.Manager), s.connectTaxService()
	account.Secrets[fiscal.SecretMasterToken] = "mistyped token"
	client.saveConnection(account).expectStatus(http.StatusOK)

	client.expectTestResult(account.Kind, "tax_service_credentials_refused")

	testassert.ExpectEqual(t, "last_failure", client.findConnection(account.Kind).LastFailure, &api.JobError{Code: "tax_service_credentials_refused"})
}

func TestLastErrorWithoutCodeIsListedAsText(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	account := s.connectTaxService()
	s.execSQL(`UPDATE connections SET last_error = 'connection refused' WHERE facility_id = $1`, s.facility.ID)

	listed := s.signIn(s.facility.Manager).findConnection(account.Kind)

	testassert.ExpectEqual(t, "last_error", listed.LastError, new("connection refused"))
	testassert.ExpectEqual(t, "last_failure", listed.LastFailure, nil)
}

func TestOmittedSecretIsKeptForTheSameAddress(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client, account := s.signIn(s.facility.Manager), s.connectTaxService()
	account.URL, account.Secrets = account.URL+"/", nil

	client.saveConnection(account).expectStatus(http.StatusOK)

	client.expectTestResult(account.Kind, "")
}

func TestStoredSecretIsNotSentToNewAddress(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client, account := s.signIn(s.facility.Manager), s.connectTaxService()
	account.URL, account.Secrets = s.serveSimulator(taxsimulator.New()), nil

	params := client.saveConnection(account).expectProblem(http.StatusUnprocessableEntity, "connection_secret_required")

	if params["field"] != fiscal.SecretMasterToken {
		t.Errorf("field = %v, expected %s", params["field"], fiscal.SecretMasterToken)
	}
}

func TestSecondAddressOfConnectionMustBeAllowedToo(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	account := s.describeOperator()
	// The harness allows only plain HTTP.
	account.Settings[edi.SettingIdentityURL] = strings.Replace(account.URL, "http:", "https:", 1)

	s.signIn(s.facility.Manager).saveConnection(account).expectProblem(http.StatusUnprocessableEntity, "host_not_allowed")
}

func TestSettingOutsideTheFormSurvivesSaving(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	account := s.connectTaxService()
	s.execSQL(`UPDATE connections SET settings = '{"department": "7"}'`)

	s.signIn(s.facility.Manager).saveConnection(account).expectStatus(http.StatusOK)

	saved, err := s.Connections.Load(t.Context(), s.facility.ID, account.Kind)
	if err != nil || saved.Settings["department"] != "7" {
		t.Errorf("error = %v, settings = %v; expected department 7", err, saved.Settings)
	}
}
