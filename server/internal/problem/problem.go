// Package problem defines the errors that clients see. Any other error is reported to them as an
// internal error without details.
package problem

import (
	"errors"
	"fmt"
	"maps"
	"net/http"
)

// Error is a refusal with a stable Code. The app words its message from Code and Params.
type Error struct {
	Status int
	Code   string
	Detail string
	Params map[string]any
}

// Errors that every domain shares.
var (
	// ErrNotFound also covers a record of another facility or location.
	ErrNotFound = New(http.StatusNotFound, "not_found", "the record does not exist")
	// ErrForbidden means that the caller's role or sections do not permit the action.
	ErrForbidden = New(http.StatusForbidden, "forbidden", "the employee has no access to this action")
)

// New returns an error that is sent with the HTTP status.
func New(status int, code, detail string) *Error {
	return &Error{Status: status, Code: code, Detail: detail}
}

// Invalid returns an error for input that breaks a rule (422).
func Invalid(code, detail string) *Error {
	return New(http.StatusUnprocessableEntity, code, detail)
}

// Conflict returns an error for an action that the current state does not permit (409).
func Conflict(code, detail string) *Error {
	return New(http.StatusConflict, code, detail)
}

// TooLarge returns an error for input above limit (413).
func TooLarge(code, detail string, limit int) *Error {
	return New(http.StatusRequestEntityTooLarge, code, detail).With("limit", limit)
}

// InvalidField returns the validation_failed error for a request field that breaks rule.
func InvalidField(field, rule string) *Error {
	return Invalid("validation_failed", fmt.Sprintf("field %s breaks rule %s", field, rule)).
		With("field", field).With("rule", rule)
}

// With returns a copy of e with one more parameter.
func (e *Error) With(name string, value any) *Error {
	result := *e
	result.Params = make(map[string]any, len(e.Params)+1)
	maps.Copy(result.Params, e.Params)
	result.Params[name] = value
	return &result
}

func (e *Error) Error() string {
	if len(e.Params) == 0 {
		return e.Code + ": " + e.Detail
	}
	return fmt.Sprintf("%s: %s %v", e.Code, e.Detail, e.Params)
}

// Is compares codes, so that errors.Is matches a copy made by With.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// GetCode returns the code of the *Error in err's chain, or "" if there is none.
func GetCode(err error) string {
	if refusal, ok := errors.AsType[*Error](err); ok {
		return refusal.Code
	}
	return ""
}
