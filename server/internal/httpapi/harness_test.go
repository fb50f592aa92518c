package httpapi_test

import (
	"bytes"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"

	"zapas/api"
	"zapas/dev/mailsink"
	"zapas/dev/simulator/signing"
	"zapas/internal/account"
	"zapas/internal/attachment"
	"zapas/internal/auth"
	"zapas/internal/connection"
	"zapas/internal/edi"
	"zapas/internal/httpapi"
	"zapas/internal/jobs"
	"zapas/internal/live"
	"zapas/internal/mailer"
	"zapas/internal/testassert"
	"zapas/internal/testdb"
	"zapas/internal/teststorage"
)

// testServer is the real handler on its own database, bucket, Redis and mailbox, with one facility. No
// worker runs: a test calls runJobs. Connections may reach loopback simulators only.
type testServer struct {
	httpapi.Dependencies
	t        testing.TB
	handler  http.Handler
	mailbox  *mailsink.Sink
	facility testdb.Facility
}

func newTestServer(t testing.TB) *testServer {
	t.Helper()
	pool := testdb.Create(t)
	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}))
	connections, err := connection.NewService(pool, "test encryption key", connection.Allowlist{"http://127.0.0.1:*"})
	testassert.RequireNoError(t, err)
	queue, err := jobs.NewQueue("redis://"+miniredis.RunT(t).Addr(), logger)
	testassert.RequireNoError(t, err)
	t.Cleanup(func() { testassert.RequireNoError(t, queue.Close()) })

	mailbox := &mailsink.Sink{Logger: logger}
	smtpURL, err := mailbox.Start(t.Context())
	testassert.RequireNoError(t, err)
	mail, err := mailer.NewSender(smtpURL, "zapas@example.com")
	testassert.RequireNoError(t, err)

	attachments := attachment.NewService(pool, teststorage.Create(t))
	dependencies := httpapi.Dependencies{
		Pool:        pool,
		Accounts:    account.NewService(pool, "test session secret"),
		Attachments: attachments,
		Connections: connections,
		EDI:         edi.NewService(pool, attachments, connections, signing.Signer{}),
		Mail:        mail,
		Jobs:        queue,
		Hub:         live.NewHub(pool, logger),
		Logger:      logger,
	}
	handler, err := httpapi.NewHandler(dependencies)
	testassert.RequireNoError(t, err)
	return &testServer{Dependencies: dependencies, t: t, handler: handler, mailbox: mailbox, facility: testdb.CreateFacility(t, pool)}
}

// runJobs runs the pending rows of kind to completion.
func (s *testServer) runJobs(kind *jobs.Kind) {
	s.t.Helper()
	resources := jobs.Resources{Pool: s.Pool, Accounts: s.Accounts, Mail: s.Mail, Attachments: s.Attachments, Connections: s.Connections}
	testassert.RequireNoError(s.t, kind.RunPending(s.t.Context(), resources))
}

// execSQL arranges a state that no operation produces.
func (s *testServer) execSQL(query string, arguments ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), query, arguments...)
	testassert.RequireNoError(s.t, err)
}

// signIn returns a client of employee on a new device that is bound to employee.LocationID.
func (s *testServer) signIn(employee auth.Principal) *testClient {
	s.t.Helper()
	employee.InstallationID = uuid.NewString()
	testassert.RequireNoError(s.t, account.BindDevice(s.t.Context(), s.Pool, employee, "Test phone"))
	return s.signInOnDevice(employee, employee.InstallationID)
}

// signInOnDevice returns a client of employee without binding the device.
func (s *testServer) signInOnDevice(employee auth.Principal, installationID string) *testClient {
	s.t.Helper()
	session, err := s.Accounts.CreateSession(s.t.Context(), employee.EmployeeID, installationID)
	testassert.RequireNoError(s.t, err)
	return s.newClient(session.Token)
}

func (s *testServer) newClient(token string) *testClient {
	return &testClient{t: s.t, handler: s.handler, token: token}
}

type testClient struct {
	t       testing.TB
	handler http.Handler
	token   string
}

// object is a JSON object in a request.
type object = map[string]any

// send calls path, which is relative to /v1, and fails the test if the response breaks the contract.
// body is nil, []byte for a file, a string of JSON text, or a value to encode as JSON.
func (c *testClient) send(method, path string, body any) testResponse {
	c.t.Helper()
	content, contentType := []byte(nil), "application/json"
	switch value := body.(type) {
	case nil:
	case []byte:
		content, contentType = value, "application/octet-stream"
	case string:
		content = []byte(value)
	default:
		var err error
		content, err = json.Marshal(value)
		testassert.RequireNoError(c.t, err)
	}
	request := httptest.NewRequestWithContext(c.t.Context(), method, "/v1"+path, bytes.NewReader(content))
	request.Header.Set("Content-Type", contentType)
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}

	recorder := httptest.NewRecorder()
	c.handler.ServeHTTP(recorder, request)
	response := testResponse{t: c.t, status: recorder.Code, header: recorder.Header(), body: recorder.Body.Bytes()}
	response.validate(request)
	return response
}

type testResponse struct {
	t      testing.TB
	status int
	header http.Header
	body   []byte
}

func (r testResponse) expectStatus(expected int) testResponse {
	r.t.Helper()
	if r.status != expected {
		r.t.Fatalf("status = %d, expected %d; body: %s", r.status, expected, r.body)
	}
	return r
}

// expectProblem returns the parameters of the expected refusal.
func (r testResponse) expectProblem(expectedStatus int, expectedCode string) (params object) {
	r.t.Helper()
	var refusal api.Problem
	testassert.RequireNoError(r.t, json.Unmarshal(r.expectStatus(expectedStatus).body, &refusal))
	if refusal.Code != expectedCode {
		r.t.Fatalf("code = %s, expected %s; body: %s", refusal.Code, expectedCode, r.body)
	}
	if refusal.Params == nil {
		return nil
	}
	return *refusal.Params
}

// decodeResponse returns the body of a 2xx response.
func decodeResponse[T any](response testResponse) (result T) {
	response.t.Helper()
	if response.status >= http.StatusMultipleChoices {
		response.t.Fatalf("status = %d, expected 2xx; body: %s", response.status, response.body)
	}
	testassert.RequireNoError(response.t, json.Unmarshal(response.body, &result))
	return result
}

func (r testResponse) validate(request *http.Request) {
	r.t.Helper()
	contract, err := loadContract()
	testassert.RequireNoError(r.t, err)
	_, pattern := contract.mux.Handler(request)
	route := contract.routes[pattern]
	if route == nil {
		r.t.Fatalf("the contract has no operation for %s %s", request.Method, request.URL.Path)
	}
	err = openapi3filter.ValidateResponse(r.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.status,
		Header:                 r.header,
		Body:                   io.NopCloser(bytes.NewReader(r.body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: !strings.HasSuffix(r.header.Get("Content-Type"), "json")},
	})
	if err != nil {
		r.t.Fatalf("the response of %s breaks the contract: %v", route.Operation.OperationID, err)
	}
}

type testContract struct {
	mux    *http.ServeMux
	routes map[string]*routers.Route
}

var loadContract = sync.OnceValues(func() (testContract, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Contract)
	if err != nil {
		return testContract{}, err
	}
	contract := testContract{mux: http.NewServeMux(), routes: map[string]*routers.Route{}}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			pattern := method + " /v1" + path
			contract.mux.Handle(pattern, http.NotFoundHandler())
			contract.routes[pattern] = &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation}
		}
	}
	return contract, nil
})
