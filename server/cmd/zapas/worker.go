package main

import (
	"context"
	"os"
	"strconv"

	"golang.org/x/sys/unix"
)

// workerNiceness lets an API or a PostgreSQL on the same host run ahead of the jobs.
const workerNiceness = 10

func init() {
	commands["worker"] = command{summary: "Run background jobs", run: runWorker}
}

func runWorker(ctx context.Context, arguments []string) error {
	if err := refuseArguments(arguments); err != nil {
		return err
	}
	dependencies, settings, err := openApplication(ctx)
	if err != nil {
		return err
	}
	defer dependencies.Close()

	if settings.HasLowWorkerPriority {
		lowerThreadPriorities()
		lowerSessionPriority()
		dependencies.Jobs.IsRecognitionIdle = true
	}
	dependencies.RunsWorker = true
	return runApplication(ctx, dependencies, settings)
}

// lowerThreadPriorities visits each thread, because Linux keeps the niceness per thread. Later
// threads and subprocesses inherit it.
func lowerThreadPriorities() {
	threads, _ := os.ReadDir("/proc/self/task") // Other systems keep their priority.
	for _, thread := range threads {
		if threadID, err := strconv.Atoi(thread.Name()); err == nil {
			// This fails for a thread that has ended or already has a lower priority.
			_ = unix.Setpriority(unix.PRIO_PROCESS, threadID, workerNiceness)
		}
	}
}

// lowerSessionPriority matters where Linux divides the CPU between sessions first (sched_autogroup):
// each PostgreSQL backend is a session, so a thread's priority does not count against it. A worker
// that does not lead its session may share it with the API, and leaves it alone.
func lowerSessionPriority() {
	const maxNiceness = "19"
	if sessionID, err := unix.Getsid(0); err == nil && sessionID == os.Getpid() {
		_ = os.WriteFile("/proc/self/autogroup", []byte(maxNiceness), 0) // Only kernels with autogroups have the file.
	}
}
