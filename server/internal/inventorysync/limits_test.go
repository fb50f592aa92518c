package inventorysync_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"golang.org/x/sync/errgroup"

	"zapas/api"
	"zapas/dev/simulator/iiko"
	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

// The simulator has one slot, and the fixture fails on overlapping requests.
func TestFacilitiesOfOneServerSendNoConcurrentRequests(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	other := testdb.CreateFacility(t, f.Pool)
	f.RequireNoError(f.service.Connections.Save(t.Context(), other.Manager, f.simulator.DescribeConnection(f.server.URL+"/resto", false)))
	id := f.requestPost(api.DocumentTypeReceipt, "5")

	var replicas errgroup.Group
	for range 2 {
		replicas.Go(func() error { return f.service.Sync(t.Context(), f.ID) })
		replicas.Go(func() error { return f.service.SendDocuments(t.Context(), f.ID) })
	}
	replicas.Go(func() error { return f.service.Sync(t.Context(), other.ID) })

	f.RequireNoError(replicas.Wait())
	testassert.ExpectEqual(t, "posted copies", f.countPosted(id), 1)
	testassert.ExpectEqual(t, "taken licence slots", f.simulator.CountTokens(), 0)
}

func (f *fixture) waitUntilLockWaiterCount(expectedCount string) {
	const selectWaiterCount = `SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`
	for f.queryText(selectWaiterCount) != expectedCount {
		time.Sleep(5 * time.Millisecond)
	}
}

func TestPostHasPriorityOverRunningSync(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	started, released := make(chan struct{}), make(chan struct{})
	blockFirstRequest := sync.OnceFunc(func() {
		close(started)
		<-released
	})
	f.server = httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		blockFirstRequest()
		f.simulator.ServeHTTP(w, r)
	}))
	t.Cleanup(f.server.Close)
	f.saveConnection(true)
	f.requestPost(api.DocumentTypeReceipt, "5")
	f.simulator.TakePaths()

	var replicas errgroup.Group
	replicas.Go(func() error { return f.service.Sync(t.Context(), f.ID) })
	<-started
	replicas.Go(func() error { return f.service.SendDocuments(t.Context(), f.ID) })
	f.waitUntilLockWaiterCount("1")
	close(released)

	f.RequireNoError(replicas.Wait())
	beforePost, _, _ := strings.Cut(strings.Join(f.simulator.TakePaths(), " "), "/import/")
	testassert.ExpectEqual(t, "reports before the Post", strings.Count(beforePost, "/reports/"), 0)
}

func TestTokenOfFailedLogoutIsReusedAndReleased(t *testing.T) {
	t.Parallel()
	f := createFixture(t, iiko.Options{})
	f.simulator.PlanFaults(iiko.Fault{Kind: iiko.FaultLostRequest, Path: "logout", Count: 1})
	f.postDocument(api.DocumentTypeReceipt, "5")
	testassert.ExpectEqual(t, "taken licence slots", f.simulator.CountTokens(), 1)

	f.postDocument(api.DocumentTypeReceipt, "5")

	testassert.ExpectEqual(t, "taken licence slots", f.simulator.CountTokens(), 0)
}
