package application_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"golang.org/x/sync/errgroup"

	"zapas/internal/application"
	"zapas/internal/config"
	"zapas/internal/testassert"
	"zapas/internal/testdb"
)

func TestShutdownFinishesRequestInProgress(t *testing.T) {
	settings := config.Config{RedisURL: "redis://" + miniredis.RunT(t).Addr()}
	settings.DatabaseURL = testdb.Create(t).Config().ConnString()
	dependencies, err := application.Open(t.Context(), settings, slog.New(slog.DiscardHandler))
	testassert.RequireNoError(t, err)
	defer dependencies.Close()
	dependencies.Listener, err = net.Listen("tcp", "127.0.0.1:0")
	testassert.RequireNoError(t, err)
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	dependencies.Middleware = func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startShutdown()
			// Accept returns when the shutdown has closed the listener.
			_, _ = dependencies.Listener.Accept()
			next.ServeHTTP(w, r)
		})
	}
	var server errgroup.Group
	server.Go(func() error { return application.Run(ctx, dependencies) })

	response, err := http.Get("http://" + dependencies.Listener.Addr().String() + "/v1/me")
	testassert.RequireNoError(t, err)
	defer response.Body.Close()

	if err := server.Wait(); err != nil || response.StatusCode != http.StatusUnauthorized {
		t.Errorf("Run error = %v, status = %d; expected nil and 401", err, response.StatusCode)
	}
}
