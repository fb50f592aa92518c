package inventorysync_test

import (
	"testing"

	"zapas/api"
	"zapas/dev/simulator/iiko"
	"zapas/internal/inventorysync"
	"zapas/internal/problem"
	"zapas/internal/testassert"
)

func (f *fixture) saveWrongSecret(name string) {
	account := f.simulator.DescribeConnection(f.server.URL, true)
	account.Secrets[name] = "wrong secret"
	f.RequireNoError(f.service.Connections.Save(f.T.Context(), f.Manager, account))
}

func TestCheckConnectionNamesItsFailure(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		injectFault func(*fixture)
		expected    api.JobError
	}{
		"taken slot":     {func(f *fixture) { f.simulator.TakeSlot() }, api.JobError{Code: "inventory_system_no_licence"}},
		"stopped server": {func(f *fixture) { f.server.Close() }, api.JobError{Code: "inventory_system_unavailable"}},
		"wrong password": {
			func(f *fixture) { f.saveWrongSecret(inventorysync.SecretPassword) },
			api.JobError{Code: "inventory_system_login_refused"},
		},
		"wrong cloud key": {
			func(f *fixture) { f.saveWrongSecret(inventorysync.SecretCloudAPIKey) },
			api.JobError{Code: "inventory_system_login_refused", Params: map[string]any{"is_cloud": true}},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			f := createUnsyncedFixture(t, iiko.Options{})
			testCase.injectFault(f)

			err := f.service.CheckConnection(t.Context(), f.ID)

			testassert.ExpectEqual(t, "failure", problem.ToJobError(err), &testCase.expected)
		})
	}
}
