// Command zapas is the production server and its support tools. Each subcommand has its own file,
// which adds it to commands in init.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"maps"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"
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
