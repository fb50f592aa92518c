package main

import (
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"os"

	"github.com/google/uuid"

	"zapas/api"
	"zapas/internal/auth"
	"zapas/internal/connection"
)

func init() {
	commands["set-connection"] = command{summary: "Configure a facility's account at an outside system", run: runSetConnection}
}

// runSetConnection reads standard input, because other users of the host can see arguments.
func runSetConnection(ctx context.Context, arguments []string) error {
	flags := flag.NewFlagSet(`zapas set-connection < {"url": "...", "settings": {...}, "secrets": {...}}`, flag.ExitOnError)
	facility := flags.String("facility", "", "the facility's id")
	kind := flags.String("kind", "", "iiko, edi, marking or tax_service")
	if err := parseFlags(flags, arguments, "facility", "kind"); err != nil {
		return err
	}
	facilityID, err := uuid.Parse(*facility)
	if err != nil {
		return fmt.Errorf("parse -facility: %w", err)
	}

	var input connection.Connection
	decoder := json.NewDecoder(os.Stdin)
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&input); err != nil {
		return fmt.Errorf("read JSON with url, settings and secrets from standard input: %w", err)
	}
	input.Kind = api.ConnectionKind(*kind)

	dependencies, _, err := openApplication(ctx)
	if err != nil {
		return err
	}
	defer dependencies.Close()
	operator, err := auth.LoadSystemPrincipal(ctx, dependencies.Pool, facilityID, uuid.Nil)
	if err != nil {
		return err
	}
	return dependencies.Connections.Save(ctx, operator, input)
}
