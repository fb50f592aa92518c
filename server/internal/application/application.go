package application

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"zapas/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 25 * time.Second
	maxHeaderBytes    = 64 << 10
)

// Run serves HTTP and runs jobs until ctx ends, then lets the work in progress finish.
func Run(ctx context.Context, dependencies Dependencies) error {
	group, ctx := errgroup.WithContext(ctx)
	if dependencies.Listener != nil {
		group.Go(func() error { return serveHTTP(ctx, dependencies) })
		group.Go(func() error {
			dependencies.Hub.Run(ctx)
			return nil
		})
	}
	if dependencies.RunsWorker {
		group.Go(func() error { return dependencies.Jobs.RunWorker(ctx, dependencies.GetJobResources()) })
	}
	return group.Wait()
}

func serveHTTP(ctx context.Context, dependencies Dependencies) error {
	handler, err := httpapi.NewHandler(dependencies.Dependencies)
	if err != nil {
		return err
	}
	if dependencies.Middleware != nil {
		handler = dependencies.Middleware(handler)
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.TransferTimeout,
		WriteTimeout:      httpapi.TransferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(dependencies.Logger.Handler(), slog.LevelWarn),
	}

	dependencies.Logger.InfoContext(ctx, "listening", "address", dependencies.Listener.Addr().String())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(dependencies.Listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		return errors.Join(fmt.Errorf("finish requests in progress: %w", err), server.Close())
	}
	return nil
}
