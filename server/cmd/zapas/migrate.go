package main

import (
	"context"

	"zapas/internal/config"
	"zapas/internal/database"
)

func init() {
	commands["migrate"] = command{summary: "Apply pending database migrations", run: runMigrate}
}

func runMigrate(_ context.Context, arguments []string) error {
	if err := refuseArguments(arguments); err != nil {
		return err
	}
	settings, err := config.Load[config.Database]()
	if err != nil {
		return err
	}
	return database.Migrate(settings.DatabaseURL)
}
