// Command zapas is the production server and its support tools. Each subcommand has its own file,
// which adds it to commands in init.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"

	"github.com/jackc/pgx/v5/pgxpool"

	"zapas/internal/account"
	"zapas/internal/application"
	"zapas/internal/config"
	"zapas/internal/database"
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
	if err == nil {
		err = settings.CheckAddresses()
	}
	if err != nil {
		return application.Dependencies{}, config.Config{}, err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	dependencies, err := application.Open(ctx, settings, logger)
	if err != nil {
		return application.Dependencies{}, config.Config{}, err
	}
	if err := database.CheckSchema(ctx, dependencies.Pool); err != nil {
		dependencies.Close()
		return application.Dependencies{}, config.Config{}, err
	}
	return dependencies, settings, nil
}

// runApplication adds the metrics listener to dependencies and runs them until ctx ends.
func runApplication(ctx context.Context, dependencies application.Dependencies, settings config.Config) (err error) {
	if settings.MetricsAddress != "" {
		if dependencies.MetricsListener, err = net.Listen("tcp", settings.MetricsAddress); err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
		}
	}
	return application.Run(ctx, dependencies)
}

// openAccounts needs only DATABASE_URL and SESSION_SECRET. The caller closes the pool.
func openAccounts(ctx context.Context) (*pgxpool.Pool, *account.Service, error) {
	settings, err := config.Load[config.Accounts]()
	if err != nil {
		return nil, nil, err
	}
	pool, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return nil, nil, err
	}
	if err := database.CheckSchema(ctx, pool); err != nil {
		pool.Close()
		return nil, nil, err
	}
	return pool, account.NewService(pool, string(settings.SessionSecret)), nil
}

// parseFlags refuses positional arguments, such as the value in `-reclaims-vat false`, and a blank
// value of any of requiredNames.
func parseFlags(flags *flag.FlagSet, arguments []string, requiredNames ...string) error {
	if err := errors.Join(flags.Parse(arguments), refuseArguments(flags.Args())); err != nil {
		return err
	}
	for _, name := range requiredNames {
		if strings.TrimSpace(flags.Lookup(name).Value.String()) == "" {
			return fmt.Errorf("-%s is required", name)
		}
	}
	return nil
}

// refuseArguments keeps a command such as `zapas migrate --help` from running.
func refuseArguments(arguments []string) error {
	if len(arguments) > 0 {
		return fmt.Errorf("unexpected argument %q", arguments[0])
	}
	return nil
}
