package httpapi

import (
	"errors"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/shopspring/decimal"

	"zapas/internal/problem"
)

func TestOperationWithoutAccessRuleIsRefused(t *testing.T) {
	rule, err := parseAccessRule(nil)

	err = errors.Join(err, new(Server).checkAccess(httptest.NewRequest(http.MethodGet, "/", nil), rule))

	if !errors.Is(err, problem.ErrForbidden) {
		t.Errorf("checkAccess error = %v, expected %v", err, problem.ErrForbidden)
	}
}

func TestMisspeltAccessRuleIsRefused(t *testing.T) {
	if _, err := parseAccessRule(map[string]any{"section": []string{"edi"}}); err == nil {
		t.Error("parseAccessRule error = nil, expected an unknown field")
	}
}

func TestValidateTagsCompareDecimalsAsNumbers(t *testing.T) {
	type line struct {
		Qty decimal.Decimal `json:"qty" validate:"gt=0"`
	}
	type body struct {
		Lines []line `json:"lines" validate:"dive"`
	}
	type request struct{ Body body }

	err := describeTagError(tagValidator.Struct(request{body{[]line{{decimal.New(1, -3)}, {decimal.Zero}}}}))

	refusal, _ := errors.AsType[*problem.Error](err)
	if refusal == nil || refusal.Params["field"] != "lines.1.qty" || refusal.Params["rule"] != "gt" {
		t.Errorf("error = %v, expected field lines.1.qty and rule gt", err)
	}
}
