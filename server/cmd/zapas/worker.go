package main

import (
	"context"
	"os"
	"strconv"
	"syscall"
)

// workerNiceness lets an API or a PostgreSQL on the same host run ahead of recognition.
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

	lowerPriority()
	dependencies.RunsWorker = true
	return runApplication(ctx, dependencies, settings)
}

// lowerPriority visits each thread, because Linux keeps the niceness per thread. Later threads and
// the recognition programs inherit it.
func lowerPriority() {
	threads, _ := os.ReadDir("/proc/self/task") // Other systems keep their priority.
	for _, thread := range threads {
		if threadID, err := strconv.Atoi(thread.Name()); err == nil {
			// This fails for a thread that has ended or already has a lower priority.
			_ = syscall.Setpriority(syscall.PRIO_PROCESS, threadID, workerNiceness)
		}
	}
}
