package httpapi_test

import (
	"bytes"
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

// accessCase creates records in s.facility and returns a request that its manager may send.
type accessCase func(s *testServer) accessRequest

// accessRequest is also sent by another facility's manager, who by default must be refused.
type accessRequest struct {
	path string
	body any
	// isCallerScoped marks a request that names no record, such as a list, and so may succeed for
	// another facility.
	isCallerScoped bool
	// privateText, such as a record's id, must be in the owner's response and not in the other
	// facility's, which may then succeed.
	privateText string
}

// accessCases holds a case for each operationId. Each resource's test file adds its own in init.
var accessCases = map[string]accessCase{}

func registerAccessCases(cases map[string]accessCase) {
	maps.Copy(accessCases, cases)
}

type declaredAccess struct {
	Public, Unbound, Admin bool
	Sections               []api.Section
	Roles                  []api.Role
	Plan                   api.Plan
}

func TestEveryOperationEnforcesAccess(t *testing.T) {
	t.Parallel()
	contract, err := loadContract()
	testassert.RequireNoError(t, err)
	shared := newTestServer(t)
	stranger := testdb.CreateFacility(t, shared.Pool).Manager

	for _, route := range contract.routes {
		t.Run(route.Operation.OperationID, func(t *testing.T) {
			createRequest := accessCases[route.Operation.OperationID]
			if createRequest == nil {
				t.Fatal("the operation has no case; add one with registerAccessCases")
			}
			access := readDeclaredAccess(t, route)
			s := *shared
			s.t, s.facility = t, testdb.CreateFacility(t, shared.Pool)
			request := createRequest(&s)

			if !access.Public {
				checkDeclaredAccess(&s, route.Method, request, access)
			}
			checkFacilityIsolation(&s, route.Method, request, stranger)
		})
	}
}

func readDeclaredAccess(t *testing.T, route *routers.Route) (access declaredAccess) {
	extension, isDeclared := route.Operation.Extensions["x-access"]
	if !isDeclared {
		t.Fatal("the operation declares no x-access")
	}
	encoded, err := json.Marshal(extension)
	testassert.RequireNoError(t, err)
	testassert.RequireNoError(t, json.Unmarshal(encoded, &access))
	return access
}

// checkDeclaredAccess takes each declared right from the manager in turn and expects a refusal.
func checkDeclaredAccess(s *testServer, method string, request accessRequest, access declaredAccess) {
	manager := s.facility.Manager
	client := s.signIn(manager)
	expectForbidden := func(role api.Role, sections []api.Section, isAdmin bool) {
		const update = `UPDATE employees SET role = $2, sections = $3, is_admin = $4 WHERE id = $1`
		s.execSQL(update, manager.EmployeeID, role, sections, isAdmin)
		client.send(method, request.path, request.body).expectProblem(http.StatusForbidden, "forbidden")
		s.execSQL(update, manager.EmployeeID, manager.Role, manager.Sections, manager.IsAdmin)
	}

	s.newClient("").send(method, request.path, request.body).expectProblem(http.StatusUnauthorized, "session_expired")
	if !access.Unbound {
		s.signInOnDevice(manager, uuid.NewString()).send(method, request.path, request.body).
			expectProblem(http.StatusForbidden, "device_not_bound")
	}
	if len(access.Sections) > 0 {
		expectForbidden(manager.Role, slices.DeleteFunc(slices.Clone(manager.Sections), func(section api.Section) bool {
			return slices.Contains(access.Sections, section)
		}), true)
	}
	for _, role := range []api.Role{api.RoleMerchandiser, api.RoleAccountant} {
		if len(access.Roles) > 0 && !slices.Contains(access.Roles, role) {
			expectForbidden(role, manager.Sections, true)
		}
	}
	if access.Admin {
		expectForbidden(manager.Role, manager.Sections, false)
	}
	if access.Plan != "" {
		s.execSQL(`UPDATE facilities SET plan = 'basic' WHERE id = $1`, s.facility.ID)
		client.send(method, request.path, request.body).expectProblem(http.StatusForbidden, "plan_required")
		s.execSQL(`UPDATE facilities SET plan = 'ai' WHERE id = $1`, s.facility.ID)
	}
}

// checkFacilityIsolation also expects the owner's request to succeed, which proves that the
// stranger was refused for the facility and not for a faulty request.
func checkFacilityIsolation(s *testServer, method string, request accessRequest, stranger auth.Principal) {
	strangerResponse := s.signIn(stranger).send(method, request.path, request.body)
	ownerResponse := s.signIn(s.facility.Manager).send(method, request.path, request.body)

	if ownerResponse.status >= http.StatusMultipleChoices {
		s.t.Errorf("owner's status = %d, expected 2xx; body: %s", ownerResponse.status, ownerResponse.body)
	}
	maySucceed := request.isCallerScoped || request.privateText != ""
	if statusClass := strangerResponse.status / 100; statusClass == 5 || (statusClass != 4 && !maySucceed) {
		s.t.Errorf("another facility's status = %d, expected a refusal; body: %s", strangerResponse.status, strangerResponse.body)
	}
	if privateText := []byte(request.privateText); len(privateText) > 0 {
		if !bytes.Contains(ownerResponse.body, privateText) {
			s.t.Errorf("owner's response lacks %q: %s", privateText, ownerResponse.body)
		}
		if bytes.Contains(strangerResponse.body, privateText) {
			s.t.Errorf("another facility's response contains %q: %s", privateText, strangerResponse.body)
		}
	}
}
