package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"
)

func TestLostDatabaseFailsReadinessButNotHealth(t *testing.T) {
	t.Parallel()
	s := newTestServer(t)
	s.startLiveUpdates()
	getStatus := func(path string) int {
		recorder := httptest.NewRecorder()
		s.handler.ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, path, nil))
		return recorder.Code
	}
	statusBefore := getStatus("/readyz")

	s.Pool.Close()

	actual := []int{statusBefore, getStatus("/readyz"), getStatus("/healthz")}
	if expected := []int{http.StatusOK, http.StatusServiceUnavailable, http.StatusOK}; !slices.Equal(actual, expected) {
		t.Errorf("statuses = %v, expected %v", actual, expected)
	}
}
