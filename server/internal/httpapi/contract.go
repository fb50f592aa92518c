package httpapi

import (
	"bytes"
	"encoding/json"
	"fmt"
	"slices"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"zapas/api"
)

// operation is what the middleware needs from one operation of the contract.
type operation struct {
	// access is nil if the operation declares no x-access.
	access          *accessRule
	queryParameters []*openapi3.Parameter
	// bodySchema is nil if the operation takes no JSON body.
	bodySchema  *openapi3.Schema
	acceptsFile bool
}

// loadOperations returns the operations by their http.ServeMux pattern.
var loadOperations = sync.OnceValues(func() (map[string]operation, error) {
	contract, err := openapi3.NewLoader().LoadFromData(api.Contract)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI contract: %w", err)
	}
	operations := map[string]operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, declaration := range pathItem.Operations() {
			if operations[method+" "+basePath+path], err = parseOperation(pathItem, declaration); err != nil {
				return nil, fmt.Errorf("operation %s: %w", declaration.OperationID, err)
			}
		}
	}
	return operations, nil
})

func parseOperation(pathItem *openapi3.PathItem, declaration *openapi3.Operation) (result operation, err error) {
	if result.access, err = parseAccessRule(declaration.Extensions["x-access"]); err != nil {
		return operation{}, fmt.Errorf("parse x-access: %w", err)
	}
	for _, parameter := range slices.Concat(pathItem.Parameters, declaration.Parameters) {
		if parameter.Value.In == openapi3.ParameterInQuery {
			result.queryParameters = append(result.queryParameters, parameter.Value)
		}
	}
	if declaration.RequestBody == nil {
		return result, nil
	}
	if content := declaration.RequestBody.Value.Content["application/json"]; content != nil {
		result.bodySchema = content.Schema.Value
		allowNullOptionals(result.bodySchema, map[*openapi3.Schema]bool{})
	} else {
		result.acceptsFile = true
	}
	return result, nil
}

// parseAccessRule refuses unknown keys, because a misspelt restriction would grant access.
func parseAccessRule(extension any) (rule *accessRule, err error) {
	encoded, err := json.Marshal(extension)
	if err != nil {
		return nil, err
	}
	decoder := json.NewDecoder(bytes.NewReader(encoded))
	decoder.DisallowUnknownFields()
	err = decoder.Decode(&rule)
	return rule, err
}

// allowNullOptionals lets a request send null for an optional property, as if it were absent.
func allowNullOptionals(schema *openapi3.Schema, visited map[*openapi3.Schema]bool) {
	if visited[schema] {
		return
	}
	visited[schema] = true
	for _, child := range slices.Concat(schema.AllOf, schema.OneOf, schema.AnyOf, openapi3.SchemaRefs{schema.Items}) {
		if child != nil {
			allowNullOptionals(child.Value, visited)
		}
	}
	for name, property := range schema.Properties {
		allowNullOptionals(property.Value, visited)
		if !property.Value.Nullable && !slices.Contains(schema.Required, name) {
			// The copy keeps a shared schema strict where it is required.
			nullable := *property.Value
			nullable.Nullable = true
			schema.Properties[name] = nullable.NewRef()
		}
	}
}
