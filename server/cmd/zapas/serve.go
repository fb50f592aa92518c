package main

import (
	"context"
	"net"
)

func init() {
	commands["serve"] = command{summary: "Serve the API", run: runServe}
}

func runServe(ctx context.Context, arguments []string) error {
	if err := refuseArguments(arguments); err != nil {
		return err
	}
	dependencies, settings, err := openApplication(ctx)
	if err != nil {
		return err
	}
	defer dependencies.Close()

	if dependencies.Listener, err = net.Listen("tcp", net.JoinHostPort(settings.Host, settings.Port)); err != nil {
		return err
	}
	return runApplication(ctx, dependencies, settings)
}
