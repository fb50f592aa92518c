package main

import (
	"context"
)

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

	dependencies.RunsWorker = true
	return runApplication(ctx, dependencies, settings)
}
