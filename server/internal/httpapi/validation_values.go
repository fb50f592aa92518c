package httpapi

import (
	"context"
	"errors"
	"net/http"
	"reflect"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"
	"github.com/shopspring/decimal"

	"zapas/api"
	"zapas/internal/problem"
)

// Arithmetic on a decimal takes time in proportion to its digits and exponent.
const (
	maxIntegerDigits  = 15
	maxFractionDigits = 30
)

var tagValidator = newTagValidator()

// newTagValidator applies the `validate` tags that schemas declare in x-oapi-codegen-extra-tags.
// It compares decimals as numbers, so that `gt=0` works on them.
func newTagValidator() *validator.Validate {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(getJSONName)
	validate.RegisterCustomTypeFunc(func(value reflect.Value) any {
		return value.Interface().(decimal.Decimal).InexactFloat64()
	}, decimal.Decimal{})
	return validate
}

func getJSONName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
	return name
}

// validateDecodedRequest checks the values that the handler will receive.
func validateDecodedRequest(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		if violation := findViolation(reflect.ValueOf(request)); violation != nil {
			return nil, problem.InvalidField(strings.Trim(violation.field, "."), violation.rule)
		}
		if err := tagValidator.Struct(request); err != nil {
			return nil, describeTagError(err)
		}
		return next(ctx, w, r, request)
	}
}

func describeTagError(err error) error {
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	// The namespace has the form "SaveDocumentRequestObject.Body.lines[0].qty".
	segments := strings.SplitN(strings.NewReplacer("[", ".", "]", "").Replace(fieldErrors[0].Namespace()), ".", 3)
	refusal := problem.InvalidField(segments[len(segments)-1], fieldErrors[0].Tag())
	if limit := fieldErrors[0].Param(); limit != "" {
		return refusal.With("limit", limit)
	}
	return refusal
}

type violation struct{ field, rule string }

func (v *violation) prefixField(name string) *violation {
	v.field = name + "." + v.field
	return v
}

// findViolation looks for a value that no operation can store: text that PostgreSQL refuses, a
// decimal of unbounded size, or a time outside the years 1900 to 2199.
func findViolation(value reflect.Value) *violation {
	switch value.Kind() {
	case reflect.String:
		if text := value.String(); strings.ContainsRune(text, 0) || !utf8.ValidString(text) {
			return &violation{rule: "text"}
		}
	case reflect.Pointer, reflect.Interface:
		return findViolation(value.Elem())
	case reflect.Slice:
		for index := range value.Len() {
			if found := findViolation(value.Index(index)); found != nil {
				return found.prefixField(strconv.Itoa(index))
			}
		}
	case reflect.Map:
		for key, element := range value.Seq2() {
			if found := findViolation(key); found != nil {
				return found
			}
			if found := findViolation(element); found != nil {
				return found.prefixField(key.String())
			}
		}
	case reflect.Struct:
		return findStructViolation(value)
	}
	return nil
}

func findStructViolation(value reflect.Value) *violation {
	if number, ok := reflect.TypeAssert[decimal.Decimal](value); ok {
		exponent := int(number.Exponent())
		if exponent < -maxFractionDigits || exponent+number.NumDigits() > maxIntegerDigits {
			return &violation{rule: "range"}
		}
		return nil
	}
	if instant, ok := reflect.TypeAssert[time.Time](value); ok {
		if instant.Year() < 1900 || instant.Year() > 2199 {
			return &violation{rule: "range"}
		}
		return nil
	}
	for index := range value.NumField() {
		field := value.Field(index)
		if !field.CanInterface() {
			continue
		}
		if found := findViolation(field); found != nil {
			declaration := value.Type().Field(index)
			// An absent optional time that is not a pointer decodes as the year 1.
			if isAbsent := field.IsZero() && strings.Contains(declaration.Tag.Get("json"), ",omit"); !isAbsent {
				return found.prefixField(getJSONName(declaration))
			}
		}
	}
	return nil
}
