package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"
)

const readinessTimeout = 2 * time.Second

// HandleHealth answers 200 while the process serves. It checks no dependency, because restarting the
// process does not repair one.
func HandleHealth(w http.ResponseWriter, _ *http.Request) {
	w.WriteHeader(http.StatusOK)
}

// handleReadiness answers 200 while the replica reaches PostgreSQL and receives live events. Redis
// and S3 are left out: most requests work without them.
func (s *Server) handleReadiness(w http.ResponseWriter, r *http.Request) {
	ctx, cancel := context.WithTimeout(r.Context(), readinessTimeout)
	defer cancel()
	if err := s.pool.Ping(ctx); err != nil || !s.hub.IsListening() {
		writeError(w, r, errors.Join(errUnavailable, err))
		return
	}
	w.WriteHeader(http.StatusOK)
}
