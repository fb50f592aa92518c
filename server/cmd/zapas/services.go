package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"

	"github.com/jackc/pgx/v5/pgxpool"

	"zapas/internal/account"
	"zapas/internal/application"
	"zapas/internal/config"
	"zapas/internal/database"
)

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
