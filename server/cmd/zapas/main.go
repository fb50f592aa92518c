// Command zapas is the production server and its support tools. Each subcommand has its own file,
// which adds it to commands in init.
package main

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"maps"
	"os"
	"os/signal"
	"slices"
	"syscall"

	"zapas/internal/application"
	"zapas/internal/config"
)

type command struct {
	summary string
	run     func(ctx context.Context, arguments []string) error
}

var commands = map[string]command{}

func main() {
	if len(os.Args) < 2 || commands[os.Args[1]].run == nil {
		printUsage(os.Stderr)
		os.Exit(2)
	}

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := commands[os.Args[1]].run(ctx, os.Args[2:]); err != nil {
		fmt.Fprintf(os.Stderr, "zapas %s: %v\n", os.Args[1], err)
		os.Exit(1)
	}
}

func printUsage(output io.Writer) {
	fmt.Fprint(output, "Usage: zapas COMMAND [ARGUMENTS]\n\n")
	for _, name := range slices.Sorted(maps.Keys(commands)) {
		fmt.Fprintf(output, "  %-19s %s\n", name, commands[name].summary)
	}
}

// openApplication creates the services from the environment. The caller closes them.
func openApplication(ctx context.Context) (application.Dependencies, config.Config, error) {
	settings, err := config.Load[config.Config]()
	if err != nil {
		return application.Dependencies{}, config.Config{}, err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	dependencies, err := application.Open(ctx, settings, logger)
	return dependencies, settings, err
}

// refuseArguments keeps a command such as `zapas migrate --help` from running.
func refuseArguments(arguments []string) error {
	if len(arguments) > 0 {
		return fmt.Errorf("unexpected argument %q", arguments[0])
	}
	return nil
}
