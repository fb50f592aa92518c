package httpapi_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

func formatReceipt(line string) string {
	return fmt.Sprintf(`{"type": "receipt", "date": "2026-03-01", "lines": [{"id": "%s", %s}]}`, uuid.New(), line)
}

func TestInvalidRequestNamesFieldAndRule(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signIn(s.facility.Manager)
	documentPath := "/documents/" + uuid.NewString()
	cases := []struct {
		method, path  string
		body          any
		expectedField string
		expectedRule  string
	}{
		{"POST", "/stores", `{}`, "name", "required"},
		{"POST", "/stores", `{"name": null}`, "name", "nullable"},
		{"POST", "/stores", `{"name": "a\u0000b"}`, "name", "text"},
		{"POST", "/stores", object{"name": strings.Repeat("я", 101)}, "name", "maxLength"},
		{"PUT", documentPath, `{"type": "gift", "date": "2026-03-01"}`, "type", "enum"},
		{"PUT", documentPath, `{"type": "receipt", "date": "0026-03-01"}`, "date", "range"},
		{"PUT", documentPath, formatReceipt(`"qty": "1e999999999"`), "lines.0.qty", "pattern"},
		{"PUT", documentPath, formatReceipt(`"qty": "1", "QTY": "1e9999"`), "lines.0.qty", "range"},
		{"PUT", documentPath, formatReceipt(`"qty": "1000000000000000"`), "lines.0.qty", "range"},
		{"PUT", documentPath, formatReceipt(`"qty": "` + strings.Repeat("9", 100_000) + `"`), "lines.0.qty", "maxLength"},
		{"GET", "/documents?limit=2001", nil, "limit", "maximum"},
		{"GET", "/documents?limit=many", nil, "limit", "type"},
		{"GET", "/documents?search=%00", nil, "search", "text"},
		{"GET", "/documents?search=%FF", nil, "search", "text"},
	}

	for _, testCase := range cases {
		params := client.send(testCase.method, testCase.path, testCase.body).expectProblem(http.StatusUnprocessableEntity, "validation_failed")
		if params["field"] != testCase.expectedField || params["rule"] != testCase.expectedRule {
			t.Errorf("params = %v, expected field %s and rule %s", params, testCase.expectedField, testCase.expectedRule)
		}
	}
}

func TestUnparsableBodyIsMalformed(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signIn(s.facility.Manager)

	for _, body := range []string{``, `{"name": "Cellar"`, `{"name": "Cellar", "location_id": "7"}`, strings.Repeat("[", 100_000)} {
		client.send("POST", "/stores", body).expectProblem(http.StatusBadRequest, "malformed_request")
	}
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)

	response := s.newClient("").send("POST", "/sessions", strings.Repeat(" ", 5<<20))

	response.expectProblem(http.StatusRequestEntityTooLarge, "request_too_large")
}

func TestNullAndEmptyOptionalValuesCountAsAbsent(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signIn(s.facility.Manager)

	client.send("POST", "/stores", `{"name": "Cellar", "location_id": null}`).expectStatus(http.StatusOK)
	client.send("GET", "/documents?store_id=&cursor=", nil).expectStatus(http.StatusOK)
}

func TestInternalErrorRevealsNoDetails(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	client := s.signIn(s.facility.Manager)
	s.execSQL(`ALTER TABLE stores RENAME TO hidden_table`)

	response := client.send("GET", "/stores", nil)

	response.expectProblem(http.StatusInternalServerError, "internal_error")
	if strings.Contains(string(response.body), "stores") || response.header.Get("X-Request-Id") == "" {
		t.Errorf("body = %s, header = %v; expected a request id and no SQL text", response.body, response.header)
	}
}

// Each value of each operation's sample body is replaced in turn with each of these.
var unusualValues = []any{nil, "", "\x00", "0", "-1", "999999999999999", uuid.Nil, uuid.Max, -1, 1 << 40, []any{}, []any{nil}}

func TestUnusualBodyValuesCauseNoServerError(t *testing.T) {
	t.Parallel()
	contract, err := loadContract()
	testassert.RequireNoError(t, err)
	shared := newTestServer(t)

	for _, route := range contract.routes {
		createRequest, declaration := accessCases[route.Operation.OperationID], route.Operation.RequestBody
		if createRequest == nil || declaration == nil || declaration.Value.Content["application/json"] == nil {
			continue
		}
		t.Run(route.Operation.OperationID, func(t *testing.T) {
			s := *shared
			s.t, s.facility = t, testdb.CreateFacility(t, shared.Pool)
			request := createRequest(&s)
			client := s.signIn(s.facility.Manager)
			encoded, err := json.Marshal(request.body)
			testassert.RequireNoError(t, err)
			var body any
			testassert.RequireNoError(t, json.Unmarshal(encoded, &body))

			replaceEachValue(body, func() {
				if response := client.send(route.Method, request.path, body); response.status == http.StatusInternalServerError {
					t.Errorf("status = 500 for body %v", body)
				}
			})
		})
	}
}

// replaceEachValue calls check once for each unusual value at each position in node.
func replaceEachValue(node any, check func()) {
	switch container := node.(type) {
	case map[string]any:
		for key, original := range container {
			for _, container[key] = range unusualValues {
				check()
			}
			container[key] = original
			replaceEachValue(original, check)
		}
	case []any:
		if len(container) > 0 {
			replaceEachValue(container[0], check)
		}
	}
}
