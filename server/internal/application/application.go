package application

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"zapas/internal/httpapi"
	"zapas/internal/metrics"
	"zapas/internal/recognition"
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
		group.Go(func() error { return serveAPI(ctx, dependencies) })
		group.Go(func() error {
			dependencies.Hub.Run(ctx)
			return nil
		})
	}
	if dependencies.MetricsListener != nil {
		group.Go(func() error { return serveMetrics(ctx, dependencies) })
	}
	if dependencies.RunsWorker {
		for _, missing := range recognition.FindMissingPrograms(ctx) {
			dependencies.Logger.Warn("recognition program is missing", "program", missing.Name, "package", missing.Package)
		}
		group.Go(func() error { return dependencies.Jobs.RunWorker(ctx, dependencies.GetJobResources()) })
	}
	return group.Wait()
}

func serveAPI(ctx context.Context, dependencies Dependencies) error {
	handler, err := httpapi.NewHandler(dependencies.Dependencies)
	if err != nil {
		return err
	}
	if dependencies.Middleware != nil {
		handler = dependencies.Middleware(handler)
	}
	return serveHTTP(ctx, dependencies.Listener, handler, dependencies.Logger.With("server", "api"))
}

// serveMetrics also answers the health check, which a worker has no other address for.
func serveMetrics(ctx context.Context, dependencies Dependencies) error {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", metrics.NewHandler(dependencies.Pool))
	mux.HandleFunc("GET /healthz", httpapi.HandleHealth)
	return serveHTTP(ctx, dependencies.MetricsListener, mux, dependencies.Logger.With("server", "metrics"))
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.TransferTimeout,
		WriteTimeout:      httpapi.TransferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}

	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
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
