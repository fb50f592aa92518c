package httpapi_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/testassert"
)

func init() {
	registerAccessCases(map[string]accessCase{
		"listEmployees": func(s *testServer) accessRequest {
			return accessRequest{path: "/employees", privateText: s.facility.Accountant.EmployeeID.String()}
		},
		"createEmployee": func(*testServer) accessRequest {
			return accessRequest{path: "/employees", body: uniqueEmployee{}, isCallerScoped: true}
		},
		"updateEmployee": func(s *testServer) accessRequest {
			return accessRequest{path: formatEmployeePath(s.facility.Accountant), body: describeEmployee(s.facility.Accountant)}
		},
		"listAccessCodes": func(s *testServer) accessRequest {
			return accessRequest{path: "/access-codes", privateText: s.issueAccessCode(s.facility.Accountant).String()}
		},
		"issueAccessCode": func(s *testServer) accessRequest {
			body := api.AccessCodeInput{EmployeeID: s.facility.Accountant.EmployeeID, LocationID: s.facility.LocationID}
			return accessRequest{path: "/access-codes", body: body}
		},
		"expireAccessCode": func(s *testServer) accessRequest {
			return accessRequest{path: "/access-codes/" + s.issueAccessCode(s.facility.Accountant).String()}
		},
		"listDevices": func(s *testServer) accessRequest {
			return accessRequest{path: "/bound-devices", privateText: s.facility.Manager.EmployeeID.String()}
		},
		"revokeDevice": func(s *testServer) accessRequest {
			return accessRequest{path: s.signIn(s.facility.Accountant).getDevicePath(s)}
		},
	})
}

// uniqueEmployee encodes with a new email each time, because an email is unique across facilities.
type uniqueEmployee struct{}

func (uniqueEmployee) MarshalJSON() ([]byte, error) {
	return []byte(`{"name": "Cook", "role": "merchandiser", "email": "` + uuid.NewString() + `@example.com"}`), nil
}

func formatEmployeePath(employee auth.Principal) string {
	return "/employees/" + employee.EmployeeID.String()
}

// describeEmployee keeps the role and the email of createCredentials.
func describeEmployee(employee auth.Principal) api.EmployeeInput {
	return api.EmployeeInput{Name: "Renamed", Email: employee.EmployeeID.String() + "@example.com", Role: employee.Role}
}

func (s *testServer) issueAccessCode(employee auth.Principal) uuid.UUID {
	issued, err := s.Accounts.IssueAccessCode(s.t.Context(), s.facility.Manager, employee.EmployeeID, employee.LocationID)
	testassert.RequireNoError(s.t, err)
	return issued.ID
}

func (c *testClient) getDevicePath(s *testServer) string {
	principal, err := s.Accounts.Authenticate(s.t.Context(), c.token)
	testassert.RequireNoError(s.t, err)
	return "/bound-devices/" + principal.DeviceID.String()
}

func (c *testClient) setActive(employee auth.Principal, isActive bool) testResponse {
	input := describeEmployee(employee)
	input.IsActive = &isActive
	return c.send("PUT", formatEmployeePath(employee), input)
}

// promoteMerchandiser returns a second administrator, who has no password yet.
func (s *testServer) promoteMerchandiser() auth.Principal {
	employee := s.facility.Merchandiser
	employee.Role = api.RoleManager
	s.execSQL(`UPDATE employees SET role = 'manager', is_admin = true WHERE id = $1`, employee.EmployeeID)
	return employee
}

func TestNewEmployeeHasTheSectionsOfTheRole(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)

	actual := decodeResponse[api.Employee](s.signIn(s.facility.Manager).send("POST", "/employees",
		object{"name": " Anna ", "email": " Anna@Example.com", "role": "accountant"}))

	expected := api.Employee{
		ID: actual.ID, Name: "Anna", Email: "anna@example.com", Role: api.RoleAccountant,
		Sections: auth.GetDefaultSections(api.RoleAccountant), IsActive: true,
	}
	testassert.ExpectEqual(t, "employee", actual, expected)
}

func TestInvalidEmployeeIsRefused(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signIn(s.facility.Manager)
	for _, test := range []struct {
		field          string
		value          any
		expectedStatus int
		expectedCode   string
	}{
		{"email", s.createCredentials(s.facility.Manager).Email, http.StatusConflict, "email_taken"},
		{"email", "Anna <anna@example.com>", http.StatusUnprocessableEntity, "validation_failed"},
		{"name", "\u00a0", http.StatusUnprocessableEntity, "validation_failed"},
		{"sections", []string{"edi", "edi"}, http.StatusUnprocessableEntity, "validation_failed"},
		{"is_admin", true, http.StatusUnprocessableEntity, "administrator_not_manager"},
	} {
		body := object{"name": "Anna", "email": "anna@example.com", "role": "accountant"}
		body[test.field] = test.value

		client.send("POST", "/employees", body).expectProblem(test.expectedStatus, test.expectedCode)
		client.send("PUT", formatEmployeePath(s.facility.Accountant), body).expectProblem(test.expectedStatus, test.expectedCode)
	}
}

func TestRemovedSectionIsRefusedOnTheNextRequest(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	accountant := s.signIn(s.facility.Accountant)
	accountant.send("GET", "/edi-documents", nil).expectStatus(http.StatusOK)
	input := describeEmployee(s.facility.Accountant)
	input.Sections = &[]api.Section{}

	s.signIn(s.facility.Manager).send("PUT", formatEmployeePath(s.facility.Accountant), input).expectStatus(http.StatusOK)

	accountant.send("GET", "/edi-documents", nil).expectProblem(http.StatusForbidden, "forbidden")
}

func TestLastAdministratorWithPasswordCannotBeRemoved(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	s.promoteMerchandiser()
	client := s.signIn(s.facility.Manager)
	demotion := describeEmployee(s.facility.Manager)
	demotion.IsAdmin = new(false)

	client.setActive(s.facility.Manager, false).expectProblem(http.StatusConflict, "last_administrator")
	client.send("PUT", formatEmployeePath(s.facility.Manager), demotion).expectProblem(http.StatusConflict, "last_administrator")
}

func TestOnlyOneOfTwoAdministratorsCanLeaveAtOnce(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	statuses := make([]int, 2)
	var requests sync.WaitGroup
	administrators := []auth.Principal{s.facility.Manager, s.promoteMerchandiser()}
	var clients []*testClient
	for _, administrator := range administrators {
		s.createCredentials(administrator)
		clients = append(clients, s.signIn(administrator))
	}

	for index, administrator := range administrators {
		requests.Go(func() { statuses[index] = clients[index].setActive(administrator, false).status })
	}
	requests.Wait()

	if slices.Sort(statuses); !slices.Equal(statuses, []int{http.StatusOK, http.StatusConflict}) {
		t.Errorf("statuses = %v, expected one success and one conflict", statuses)
	}
}

func TestDeactivationClosesTheSocketAndOutlastsReactivation(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	manager, accountant := s.signIn(s.facility.Manager), s.signIn(s.facility.Accountant)
	binding := s.createBinding(s.facility.Accountant)
	socket := accountant.openSocket(s.startLiveUpdates()).expectMessage(readyMessage)

	manager.setActive(s.facility.Accountant, false).expectStatus(http.StatusOK)
	manager.setActive(s.facility.Accountant, true).expectStatus(http.StatusOK)

	socket.expectClose(4401, "access_revoked")
	accountant.send("GET", "/me", nil).expectProblem(http.StatusUnauthorized, "access_revoked")
	s.signInOnDevice(s.facility.Accountant, "phone").send("POST", "/devices", binding).
		expectProblem(http.StatusUnprocessableEntity, "access_code_invalid")
}

func TestRevocationEndsAccessOfThatDeviceOnly(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	manager, lostPhone, otherPhone := s.signIn(s.facility.Manager), s.signIn(s.facility.Accountant), s.signIn(s.facility.Accountant)
	socket := lostPhone.openSocket(s.startLiveUpdates()).expectMessage(readyMessage)

	manager.send("DELETE", lostPhone.getDevicePath(s), nil).expectStatus(http.StatusNoContent)

	socket.expectClose(4401, "access_revoked")
	lostPhone.send("GET", "/stores", nil).expectProblem(http.StatusUnauthorized, "access_revoked")
	otherPhone.send("GET", "/stores", nil).expectStatus(http.StatusOK)
}

func TestAdministratorCannotRevokeTheCallingDevice(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signIn(s.facility.Manager)

	client.send("DELETE", client.getDevicePath(s), nil).expectProblem(http.StatusConflict, "current_device")
}

func TestExpiredAccessCodeBindsNothing(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	manager := s.signIn(s.facility.Manager)
	binding := s.createBinding(s.facility.Accountant)
	codes := decodeResponse[api.AccessCodeList](manager.send("GET", "/access-codes", nil))

	manager.send("DELETE", "/access-codes/"+codes.Items[0].ID.String(), nil).expectStatus(http.StatusNoContent)

	s.signInOnDevice(s.facility.Accountant, "phone").send("POST", "/devices", binding).
		expectProblem(http.StatusUnprocessableEntity, "access_code_invalid")
}
