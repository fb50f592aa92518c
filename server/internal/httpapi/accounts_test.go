package httpapi_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"golang.org/x/crypto/bcrypt"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

func init() {
	registerAccessCases(map[string]accessCase{
		"createSession": func(s *testServer) accessRequest {
			return accessRequest{path: "/sessions", body: s.createCredentials(s.facility.Manager), isCallerScoped: true}
		},
		"deleteSession": func(*testServer) accessRequest {
			return accessRequest{path: "/sessions/current", isCallerScoped: true}
		},
		"bindDevice": func(s *testServer) accessRequest {
			return accessRequest{path: "/devices", body: s.createBinding(s.facility.Manager)}
		},
		"unbindDevice": func(*testServer) accessRequest {
			return accessRequest{path: "/devices/current", isCallerScoped: true}
		},
		"getProfile": func(s *testServer) accessRequest {
			return accessRequest{path: "/me", privateText: s.facility.ID.String()}
		},
		"listStores": func(s *testServer) accessRequest {
			return accessRequest{path: "/stores", privateText: s.facility.KitchenID.String()}
		},
		"createStore": func(s *testServer) accessRequest {
			return accessRequest{path: "/stores", body: api.StoreInput{Name: "Cellar", LocationID: &s.facility.LocationID}}
		},
	})
}

// createCredentials gives employee a password.
func (s *testServer) createCredentials(employee auth.Principal) api.Credentials {
	credentials := api.Credentials{Email: employee.EmployeeID.String() + "@example.com", Password: "correct horse", DeviceID: "phone"}
	hash, err := bcrypt.GenerateFromPassword([]byte(credentials.Password), bcrypt.MinCost)
	testassert.RequireNoError(s.t, err)
	s.execSQL(`UPDATE employees SET email = $2, password_hash = $3 WHERE id = $1`, employee.EmployeeID, credentials.Email, hash)
	return credentials
}

// createBinding issues a code that differs from wrongBinding.
func (s *testServer) createBinding(employee auth.Principal) api.DeviceBinding {
	issued, err := s.Accounts.SaveAccessCode(s.t.Context(), s.facility.Manager, employee.EmployeeID, employee.LocationID, "482913")
	testassert.RequireNoError(s.t, err)
	return api.DeviceBinding{AccessCode: issued.Code}
}

var wrongBinding = api.DeviceBinding{AccessCode: "000000"}

func lockDevice(client *testClient) {
	for range 5 {
		client.send("POST", "/devices", wrongBinding)
	}
}

func TestSignInAndBindingGiveTheRoleSectionsAndLocation(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	employee := s.facility.Accountant
	issued, err := s.Accounts.IssueAccessCode(t.Context(), s.facility.Manager, employee.EmployeeID, employee.LocationID)
	testassert.RequireNoError(t, err)

	session := decodeResponse[api.Session](s.newClient("").send("POST", "/sessions", s.createCredentials(employee)))
	profile := decodeResponse[api.Profile](s.newClient(session.Token).send("POST", "/devices", api.DeviceBinding{AccessCode: issued.Code}))

	if session.Profile.Location != nil || profile.Location.ID != s.facility.LocationID {
		t.Errorf("location = %v, then %v; expected none, then %s", session.Profile.Location, profile.Location, s.facility.LocationID)
	}
	expected := []api.Section{"edi", "warehouse_documents", "assistant", "analytics"}
	testassert.ExpectEqual(t, "sections", profile.Employee.Sections, expected)
}

func TestSignInIgnoresCaseAndSpacesOfEmail(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	credentials := s.createCredentials(s.facility.Manager)
	credentials.Email = " " + strings.ToUpper(credentials.Email) + " "

	s.newClient("").send("POST", "/sessions", credentials).expectStatus(http.StatusOK)
}

func TestSignInDoesNotRevealWhichEmailsExist(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	credentials := s.createCredentials(s.facility.Manager)
	credentials.Password = "wrong"

	knownEmail := s.newClient("").send("POST", "/sessions", credentials)
	credentials.Email = "nobody@example.com"
	unknownEmail := s.newClient("").send("POST", "/sessions", credentials)

	knownEmail.expectProblem(http.StatusUnauthorized, "invalid_credentials")
	if string(knownEmail.body) != string(unknownEmail.body) {
		t.Errorf("responses differ:\n%s\n%s", knownEmail.body, unknownEmail.body)
	}
}

func TestTenFailedSignInsLockTheEmail(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	credentials := s.createCredentials(s.facility.Manager)
	for range 10 {
		s.newClient("").send("POST", "/sessions", api.Credentials{Email: credentials.Email, Password: "wrong", DeviceID: "other"}).
			expectStatus(http.StatusUnauthorized)
	}

	s.newClient("").send("POST", "/sessions", credentials).expectProblem(http.StatusTooManyRequests, "too_many_attempts")
}

func TestFifthWrongAccessCodeLocksForFifteenMinutes(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signInOnDevice(s.facility.Manager, "phone")

	var actual []any
	for range 4 {
		params := client.send("POST", "/devices", wrongBinding).expectProblem(http.StatusUnprocessableEntity, "access_code_invalid")
		actual = append(actual, params["attempts_left"])
	}
	params := client.send("POST", "/devices", wrongBinding).expectProblem(http.StatusTooManyRequests, "device_locked")
	actual = append(actual, params["retry_after_seconds"])

	testassert.ExpectEqual(t, "attempts left, then lock seconds", actual, []any{4.0, 3.0, 2.0, 1.0, 900.0})
}

func TestLockSurvivesReinstallingAndChangingEmployee(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	manager, accountant := s.facility.Manager, s.facility.Accountant
	lockDevice(s.signInOnDevice(manager, "phone"))

	reinstalled := s.signInOnDevice(manager, "reinstalled").send("POST", "/devices", s.createBinding(manager))
	otherEmployee := s.signInOnDevice(accountant, "phone").send("POST", "/devices", s.createBinding(accountant))

	reinstalled.expectProblem(http.StatusTooManyRequests, "device_locked")
	otherEmployee.expectProblem(http.StatusTooManyRequests, "device_locked")
}

func TestAttemptDuringLockDoesNotExtendIt(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signInOnDevice(s.facility.Manager, "phone")
	lockDevice(client)
	s.execSQL(`UPDATE attempt_counters SET expires_at = now() + interval '5 minutes'`)

	client.send("POST", "/devices", wrongBinding)

	if actual := decodeResponse[api.Profile](client.send("GET", "/me", nil)).BindingRetryAfterSeconds; actual <= 0 || actual > 300 {
		t.Errorf("binding_retry_after_seconds = %d, expected 1 to 300", actual)
	}
}

func TestBindingWorksAfterLockEnds(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signInOnDevice(s.facility.Manager, "phone")
	lockDevice(client)

	s.execSQL(`UPDATE attempt_counters SET expires_at = now()`)

	client.send("POST", "/devices", s.createBinding(s.facility.Manager)).expectStatus(http.StatusOK)
}

func TestConcurrentGuessesDoNotExceedTheLimit(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signInOnDevice(s.facility.Manager, "phone")

	statuses := make([]int, 10)
	var guesses sync.WaitGroup
	for index := range statuses {
		guesses.Go(func() { statuses[index] = client.send("POST", "/devices", wrongBinding).status })
	}
	guesses.Wait()

	actual := map[int]int{}
	for _, status := range statuses {
		actual[status]++
	}
	testassert.ExpectEqual(t, "responses by status", actual, map[int]int{422: 4, 429: 6})
}

func TestUnusableAccessCodeIsRefused(t *testing.T) {
	t.Parallel()
	cases := map[string]func(s *testServer) api.DeviceBinding{
		"another employee's": func(s *testServer) api.DeviceBinding { return s.createBinding(s.facility.Accountant) },
		"used": func(s *testServer) api.DeviceBinding {
			binding := s.createBinding(s.facility.Manager)
			s.signInOnDevice(s.facility.Manager, "first").send("POST", "/devices", binding).expectStatus(http.StatusOK)
			return binding
		},
		"expired": func(s *testServer) api.DeviceBinding {
			binding := s.createBinding(s.facility.Manager)
			s.execSQL(`UPDATE access_codes SET expires_at = now()`)
			return binding
		},
	}
	for name, createBinding := range cases {
		t.Run(name, func(t *testing.T) {
			s := newTestServer(t)

			response := s.signInOnDevice(s.facility.Manager, "phone").send("POST", "/devices", createBinding(s))

			response.expectProblem(http.StatusUnprocessableEntity, "access_code_invalid")
		})
	}
}

func TestAccessEndsOnTheNextRequest(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		endAccess      func(s *testServer, client *testClient)
		expectedStatus int
		expectedCode   string
	}{
		"sign-out":      {func(_ *testServer, c *testClient) { c.send("DELETE", "/sessions/current", nil) }, 401, "session_expired"},
		"unbinding":     {func(_ *testServer, c *testClient) { c.send("DELETE", "/devices/current", nil) }, 403, "device_not_bound"},
		"deactivation":  {func(s *testServer, _ *testClient) { s.execSQL(`UPDATE employees SET is_active = false`) }, 401, "access_revoked"},
		"revocation":    {func(s *testServer, _ *testClient) { s.execSQL(`UPDATE sessions SET revoked_at = now()`) }, 401, "access_revoked"},
		"altered token": {func(_ *testServer, c *testClient) { c.token += "A" }, 401, "session_expired"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			s := newTestServer(t)
			client := s.signIn(s.facility.Merchandiser)

			testCase.endAccess(s, client)

			client.send("GET", "/stores", nil).expectProblem(testCase.expectedStatus, testCase.expectedCode)
		})
	}
}

func TestDeviceSeesOnlyTheStoresOfItsLocation(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	testdb.CreateLocation(t, s.Pool, s.facility.ID)
	client := s.signIn(s.facility.Manager)
	client.send("POST", "/stores", object{"name": " Cellar "}).expectStatus(http.StatusOK)

	var actual []string
	for _, store := range decodeResponse[api.StoreList](client.send("GET", "/stores", nil)).Items {
		actual = append(actual, store.Name)
	}

	testassert.ExpectEqual(t, "stores", actual, []string{"Kitchen", "Bar", "Warehouse", "Cellar"})
}

func TestStoreNameIsUniqueInItsLocation(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)

	response := s.signIn(s.facility.Manager).send("POST", "/stores", object{"name": "kitchen"})

	response.expectProblem(http.StatusConflict, "store_name_taken")
}
