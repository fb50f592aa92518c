package reliability

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"math/rand/v2"
	"net/http/httptest"
	"slices"
	"syscall"
	"testing"
	"time"

	"golang.org/x/sync/errgroup"

	"zapas/dev/cluster"
	"zapas/dev/simulator/taxservice"
	"zapas/internal/testassert"
)

var (
	faultCountFlag = flag.Int("faults", faultKindCount, "number of faults; each run of 7 has every kind once")
	seedFlag       = flag.Uint64("seed", 1, "seed of the faults and the writes")
	iikoFlag       = flag.Bool("iiko", false, "add a facility on iiko, whose lookups after a fault take minutes")
)

const (
	facilityCount  = 3
	faultKindCount = 7
	// maxDowntime bounds the random time between a fault and its repair.
	maxDowntime = 1500 * time.Millisecond
	// minWritesBetweenFaults proves that the cluster has recovered before the next fault.
	minWritesBetweenFaults = 40
)

// workload writes to one facility until done is closed, and then checks the result. Its seed selects
// one of the random sequences of seedFlag.
type workload interface {
	runWrites(ctx context.Context, done <-chan struct{}) error
	checkJobsFinished(ctx context.Context) error
	expectAcknowledgedWrites(t *testing.T)
}

type fault struct {
	name           string
	inject, repair func() error
}

func listFaults(ctx context.Context, c *cluster.Cluster) []fault {
	newSignalFault := func(name string, process *cluster.Process, signal syscall.Signal) fault {
		return fault{name, func() error { return process.Stop(signal) }, func() error { return process.Start(ctx) }}
	}
	return []fault{
		newSignalFault("kill the API", c.API, syscall.SIGKILL),
		newSignalFault("kill the worker", c.Worker, syscall.SIGKILL),
		newSignalFault("restart PostgreSQL", c.Postgres, syscall.SIGINT),
		// SIGQUIT skips the checkpoint, so the next start recovers from the write-ahead log.
		newSignalFault("crash PostgreSQL", c.Postgres, syscall.SIGQUIT),
		newSignalFault("kill Redis", c.Redis, syscall.SIGKILL),
		{"flush Redis", func() error { return c.FlushRedis(ctx) }, func() error { return nil }},
		{"stop the file store", c.Files.Stop, c.Files.Start},
	}
}

func TestFaultsLoseAndRepeatNoWrite(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	taxService := httptest.NewServer(taxservice.New())
	t.Cleanup(taxService.Close)
	counters := &requestCounters{}
	var workloads []workload
	for index := range uint64(facilityCount) {
		workloads = append(workloads, createStandaloneWorkload(t, c, taxService.URL, counters, 1+index))
	}
	workloads = append(workloads, createSigningWorkload(t, c, counters, 100), createAssistantWorkload(t, c, counters, 101))
	if *iikoFlag {
		workloads = append(workloads, createConnectedWorkload(t, c, counters, 102))
	}

	group, ctx := errgroup.WithContext(t.Context())
	faultsDone := make(chan struct{})
	for _, w := range workloads {
		group.Go(func() error { return w.runWrites(ctx, faultsDone) })
	}
	group.Go(func() error {
		defer close(faultsDone)
		return injectFaults(ctx, t, c, counters)
	})
	testassert.RequireNoError(t, group.Wait())

	recoveryStart := time.Now()
	for _, w := range workloads {
		testassert.RequireNoError(t, waitUntilNoError(t.Context(), func() error { return w.checkJobsFinished(t.Context()) }))
	}
	t.Logf("seed %d: %d faults, %d acknowledged writes, %d retries; the last job finished %s after the last write",
		*seedFlag, *faultCountFlag, counters.acknowledged.Load(), counters.retried.Load(), time.Since(recoveryStart).Round(time.Second))
	for _, w := range workloads {
		w.expectAcknowledgedWrites(t)
	}
	_, err := c.RunCommand("verify-ledger")
	testassert.RequireNoError(t, err)
}

func injectFaults(ctx context.Context, t *testing.T, c *cluster.Cluster, counters *requestCounters) error {
	random := rand.New(rand.NewPCG(*seedFlag, 0))
	var schedule []fault
	for len(schedule) < *faultCountFlag {
		faults := listFaults(ctx, c)
		random.Shuffle(len(faults), func(i, j int) { faults[i], faults[j] = faults[j], faults[i] })
		schedule = slices.Concat(schedule, faults)
	}

	for _, next := range schedule[:*faultCountFlag] {
		if err := counters.waitForWrites(ctx, minWritesBetweenFaults); err != nil {
			return err
		}
		downtime := time.Duration(random.Int64N(int64(maxDowntime))).Round(time.Millisecond)
		t.Logf("%s for %s", next.name, downtime)
		injectionError := next.inject()
		time.Sleep(downtime)
		if err := errors.Join(injectionError, next.repair()); err != nil {
			return fmt.Errorf("%s: %w", next.name, err)
		}
	}
	return counters.waitForWrites(ctx, minWritesBetweenFaults)
}
