package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"maps"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"zapas/internal/attachment"
	"zapas/internal/problem"
)

const (
	maxJSONSize = 4 << 20
	// maxPublicJSONSize keeps a caller without a session from making the server allocate much.
	maxPublicJSONSize = 16 << 10
	// maxJSONObjectCount is ten objects for each line of the largest document. A decoded object takes
	// some 400 bytes however short its text is.
	maxJSONObjectCount = 20_000
)

// validateRequest limits the body's size and checks the query and a JSON body against the contract.
// It catches what decoding hides, such as a missing required number.
func validateRequest(w http.ResponseWriter, r *http.Request, operation operation) error {
	if err := validateQuery(r, operation.queryParameters); err != nil {
		return err
	}

	limit := int64(maxJSONSize)
	if operation.acceptsFile {
		limit = attachment.MaxSize
	} else if operation.access.Public {
		limit = maxPublicJSONSize
	}
	if r.ContentLength > limit {
		return &http.MaxBytesError{Limit: limit}
	}
	r.Body = http.MaxBytesReader(w, r.Body, limit)
	if operation.bodySchema == nil {
		return nil
	}

	body, err := readBody(r.Body)
	if err != nil {
		return err
	}
	r.Body = io.NopCloser(bytes.NewReader(body))
	if len(body) == 0 {
		return nil // The generated code refuses an absent body if it is required.
	}
	if bytes.Count(body, []byte("{")) > maxJSONObjectCount {
		return errRequestTooLarge
	}
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return newMalformedRequestError(err)
	}
	if err := operation.bodySchema.VisitJSON(value, openapi3.VisitAsRequest()); err != nil {
		return describeSchemaError(err)
	}
	return nil
}

// readBody returns the whole body of a request or an upload.
func readBody(body io.Reader) ([]byte, error) {
	content, err := io.ReadAll(body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); err != nil && !isTooLarge {
		// The transfer broke off, so the client may repeat the request.
		return nil, errors.Join(errUnavailable, err)
	}
	return content, err
}

// validateQuery treats a parameter without a value as absent.
func validateQuery(r *http.Request, parameters []*openapi3.Parameter) error {
	if len(parameters) == 0 {
		return nil
	}
	query := r.URL.Query()
	maps.DeleteFunc(query, func(_ string, values []string) bool { return slices.Equal(values, []string{""}) })
	r.URL.RawQuery = query.Encode()

	input := &openapi3filter.RequestValidationInput{Request: r, QueryParams: query, Options: &openapi3filter.Options{SkipSettingDefaults: true}}
	for _, parameter := range parameters {
		if err := openapi3filter.ValidateParameter(r.Context(), input, parameter); err != nil {
			return describeSchemaError(err, parameter.Name)
		}
	}
	return nil
}

// describeSchemaError names the field and the rule but not the value, which can be a password.
func describeSchemaError(err error, path ...string) error {
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return problem.InvalidField(strings.Join(path, "."), "required")
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return problem.InvalidField(strings.Join(path, "."), "type")
	}
	refusal := problem.InvalidField(strings.Join(append(path, schemaError.JSONPointer()...), "."), schemaError.SchemaField)
	switch schemaError.SchemaField {
	case "maxItems":
		return refusal.With("limit", schemaError.Schema.MaxItems)
	case "maxLength":
		return refusal.With("limit", schemaError.Schema.MaxLength)
	case "maximum":
		return refusal.With("limit", schemaError.Schema.Max)
	default:
		return refusal
	}
}
