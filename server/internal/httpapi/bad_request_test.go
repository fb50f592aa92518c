package httpapi_test

import (
	"encoding/json"
	"flag"
	"fmt"
	"maps"
	"math"
	"math/rand/v2"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"

	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

var mutationCountFlag = flag.Int("mutations", 8, "bad requests per operation; 1000 sends all of them")

// mutation turns an operation's valid request into one with a single bad value.
type mutation struct {
	description string
	apply       func(request accessRequest) accessRequest
}

func TestBadRequestIsNeverAServerError(t *testing.T) {
	t.Parallel()
	contract, err := loadContract()
	testassert.RequireNoError(t, err)
	shared := newTestServer(t)

	for _, route := range contract.routes {
		t.Run(route.Operation.OperationID, func(t *testing.T) {
			s := *shared
			s.t = t
			createRequest := func() (*testClient, accessRequest) {
				s.facility = testdb.CreateFacility(t, s.Pool)
				request := accessCases[route.Operation.OperationID](&s)
				return s.signIn(s.facility.Manager), request
			}
			client, valid := createRequest()

			for _, next := range drawMutations(slices.Concat(listParameterMutations(route), listBodyMutations(t, route, valid))) {
				request := next.apply(valid)
				response := next.expectNoServerError(client, route.Method, request.path, request.body)
				if response.status < http.StatusMultipleChoices && route.Method != http.MethodGet {
					// A write that succeeded would send the next one down the path of a repetition.
					client, valid = createRequest()
				}
			}
		})
	}
}

func TestExtremeDocumentCausesNoLaterServerError(t *testing.T) {
	t.Parallel()
	contract, err := loadContract()
	testassert.RequireNoError(t, err)
	s := newTestServer(t)
	client, itemID := s.signIn(s.facility.Manager), createTestItem(s, "Tomatoes").ID
	today := time.Now().In(s.facility.Manager.TimeZone).Format(time.DateOnly)
	goods := object{"id": uuid.New(), "item_id": itemID, "qty": "3", "price": "100", "vat_rate": "10"}
	output := object{"id": uuid.New(), "item_id": createTestItem(s, "Soup").ID, "qty": "2", "kind": "output"}
	ingredient := object{"id": uuid.New(), "item_id": itemID, "qty": "1", "kind": "ingredient"}
	kitchenID, barID := s.facility.KitchenID, s.facility.BarID

	for _, document := range []object{
		{"type": "receipt", "date": today, "store_to_id": kitchenID, "lines": []object{goods}},
		{"type": "transfer", "date": today, "store_from_id": kitchenID, "store_to_id": barID, "lines": []object{goods}},
		{"type": "consumption", "date": today, "store_from_id": barID, "reason": "sales", "lines": []object{goods}},
		{"type": "production", "date": today, "store_from_id": kitchenID, "store_to_id": kitchenID, "lines": []object{output, ingredient}},
		{"type": "stocktake", "date": today, "store_to_id": kitchenID, "lines": []object{goods}},
	} {
		valid := accessRequest{body: document}
		for _, next := range drawMutations(listBodyMutations(t, contract.routes["PUT /v1/documents/{id}"], valid)) {
			next.description = fmt.Sprint(document["type"], " with ", next.description)
			path := "/documents/" + uuid.NewString()
			if next.expectNoServerError(client, http.MethodPut, path, next.apply(valid).body).status != http.StatusOK {
				continue
			}
			confirmation := object{"confirm_negative_stock": true, "count_order": "after"}
			next.expectNoServerError(client, http.MethodPost, path+"/post", confirmation)
			for _, readPath := range []string{path, "/stock", "/findings", "/reorder-list", "/reports/stock_balance", "/reports/purchases_by_item"} {
				next.expectNoServerError(client, http.MethodGet, readPath, nil)
			}
			next.expectNoServerError(client, http.MethodPost, path+"/cancel", confirmation)
			next.expectNoServerError(client, http.MethodDelete, path, nil)
		}
	}
}

func drawMutations(mutations []mutation) []mutation {
	rand.New(rand.NewPCG(1, 0)).Shuffle(len(mutations), func(i, j int) { mutations[i], mutations[j] = mutations[j], mutations[i] })
	return mutations[:min(len(mutations), *mutationCountFlag)]
}

func (m mutation) expectNoServerError(client *testClient, method, path string, body any) testResponse {
	client.t.Helper()
	response := client.send(method, path, body)
	if response.status >= http.StatusInternalServerError {
		client.t.Errorf("%s: status of %s %.100s = %d, expected less than 500", m.description, method, path, response.status)
	}
	return response
}

// listBadValues returns values that schema refuses, and extreme ones that it accepts.
func listBadValues(schema *openapi3.Schema) []any {
	for len(schema.AllOf) == 1 {
		schema = schema.AllOf[0].Value
	}
	switch {
	case len(schema.Enum) > 0:
		return append([]any{"unknown"}, schema.Enum...)
	case schema.Format == "uuid":
		return []any{"1", uuid.Nil, uuid.Max}
	case schema.Format == "date":
		return []any{"2026-02-30", "0000-01-01", "1900-01-01", "2199-12-31", "9999-12-31"}
	case schema.Format == "date-time":
		return []any{"2026-01-01", "0001-01-01T00:00:00Z", "1900-01-01T00:00:00+23:59", "2199-12-31T23:59:59.999999999Z"}
	case strings.HasSuffix(schema.Pattern, `(\.\d+)?$`):
		return []any{"1,5", "1e999999999", "0", "-1", "-100", "0.000000001", "999999999999999.9999"}
	case schema.Type.Is("string"):
		return []any{" ", "a", "\x00", "\xff", `%_\'"(`, "\u0301\u200b😀", strings.Repeat("я", 5000)}
	case schema.Type.Is("integer"), schema.Type.Is("number"):
		return []any{"a", -1, 0, 0.5, math.MaxInt32, math.MaxInt32 + 1, math.MaxInt64, 1e300}
	case schema.Type.Is("boolean"):
		return []any{"a", true, false}
	default:
		return []any{"a", []any{}, []any{nil}, object{}, object{"": "\x00"}}
	}
}

func listParameterMutations(route *routers.Route) (mutations []mutation) {
	for _, reference := range slices.Concat(route.PathItem.Parameters, route.Operation.Parameters) {
		parameter := reference.Value
		for _, value := range listBadValues(parameter.Schema.Value) {
			text := fmt.Sprint(value)
			mutations = append(mutations, mutation{fmt.Sprintf("%s = %.40q", parameter.Name, text), func(request accessRequest) accessRequest {
				path, rawQuery, _ := strings.Cut(request.path, "?")
				segments := strings.Split(path, "/")
				query, _ := url.ParseQuery(rawQuery)
				if parameter.In == openapi3.ParameterInPath {
					segments[slices.Index(strings.Split(route.Path, "/"), "{"+parameter.Name+"}")] = url.PathEscape(text)
				} else {
					query.Set(parameter.Name, text)
				}
				request.path = strings.Join(segments, "/") + "?" + query.Encode()
				return request
			}})
		}
	}
	return mutations
}

func listBodyMutations(t *testing.T, route *routers.Route, valid accessRequest) (mutations []mutation) {
	if route.Operation.RequestBody == nil {
		return nil
	}
	for _, text := range []string{"", "null", "{", "PK\x03\x04", "%PDF-", "\xff\xfe\x00"} {
		mutations = append(mutations, mutation{fmt.Sprintf("body = %q", text), func(request accessRequest) accessRequest {
			request.body = text
			return request
		}})
	}
	content := route.Operation.RequestBody.Value.Content["application/json"]
	if content == nil {
		return mutations
	}
	visitFields(content.Schema.Value, convertToJSONValue(t, valid.body), nil, func(path []string, schema *openapi3.Schema) {
		changes := map[string]func(any) any{"null": func(any) any { return nil }}
		for _, value := range listBadValues(schema) {
			changes[fmt.Sprintf("%.40q", fmt.Sprint(value))] = func(any) any { return value }
		}
		if schema.Type.Is("array") {
			changes["its elements twice"] = func(current any) any {
				elements, _ := current.([]any)
				return slices.Repeat(elements, 2)
			}
		}
		for _, name := range slices.Sorted(maps.Keys(changes)) {
			mutations = append(mutations, mutation{strings.Join(path, ".") + " = " + name, func(request accessRequest) accessRequest {
				request.body = json.RawMessage(encodeJSON(t, changeField(convertToJSONValue(t, request.body), path, changes[name])))
				return request
			}})
		}
	})
	return mutations
}

// visitFields visits each declared property of value, present or not, and the first element of each array.
func visitFields(schema *openapi3.Schema, value any, path []string, visit func(path []string, schema *openapi3.Schema)) {
	visitChild := func(child *openapi3.Schema, value any, name string) {
		childPath := slices.Concat(path, []string{name})
		visit(childPath, child)
		visitFields(child, value, childPath, visit)
	}
	for _, part := range schema.AllOf {
		visitFields(part.Value, value, path, visit)
	}
	if fields, isObject := value.(object); isObject || len(path) == 0 {
		for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
			visitChild(schema.Properties[name].Value, fields[name], name)
		}
	}
	if elements, _ := value.([]any); len(elements) > 0 && schema.Items != nil {
		visitChild(schema.Items.Value, elements[0], "0")
	}
}

func changeField(value any, path []string, change func(current any) any) any {
	if len(path) == 0 {
		return change(value)
	}
	if elements, isArray := value.([]any); isArray {
		elements[0] = changeField(elements[0], path[1:], change)
		return elements
	}
	fields, isObject := value.(object)
	if !isObject {
		fields = object{}
	}
	fields[path[0]] = changeField(fields[path[0]], path[1:], change)
	return fields
}

func encodeJSON(t *testing.T, value any) []byte {
	encoded, err := json.Marshal(value)
	testassert.RequireNoError(t, err)
	return encoded
}

func convertToJSONValue(t *testing.T, body any) (value any) {
	testassert.RequireNoError(t, json.Unmarshal(encodeJSON(t, body), &value))
	return value
}
