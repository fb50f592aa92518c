package httpapi

import (
	"bufio"
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/google/uuid"

	"zapas/internal/auth"
	"zapas/internal/metrics"
)

// requestState collects what the inner handlers learn about a request.
type requestState struct {
	principal auth.Principal
	err       error
}

type requestStateKey struct{}

func getRequestState(ctx context.Context) *requestState {
	return ctx.Value(requestStateKey{}).(*requestState)
}

// logRequests gives each request an id, turns a panic into an internal error, measures it and logs one
// line. The line has no headers, query or body, which can hold secrets.
func (s *Server) logRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		start, requestID, state := time.Now(), uuid.NewString(), &requestState{}
		r = r.WithContext(context.WithValue(r.Context(), requestStateKey{}, state))
		recorder := &statusRecorder{ResponseWriter: w, status: http.StatusOK}
		w.Header().Set("X-Request-Id", requestID)
		w.Header().Set("X-Content-Type-Options", "nosniff")
		w.Header().Set("Cache-Control", "no-store")

		defer func() {
			if cause := recover(); cause != nil {
				writeError(recorder, r, fmt.Errorf("panic: %v\n%s", cause, debug.Stack()))
			}
			if recorder.status != http.StatusSwitchingProtocols {
				metrics.RequestDuration.WithLabelValues(r.Pattern, strconv.Itoa(recorder.status)).Observe(time.Since(start).Seconds())
			}
			attributes := []slog.Attr{
				slog.String("request_id", requestID),
				slog.String("method", r.Method),
				slog.String("path", r.URL.Path),
				slog.Int("status", recorder.status),
				slog.Int64("duration_ms", time.Since(start).Milliseconds()),
			}
			if state.principal.EmployeeID != uuid.Nil {
				attributes = append(attributes,
					slog.Any("facility_id", state.principal.FacilityID), slog.Any("employee_id", state.principal.EmployeeID))
			}
			if state.err != nil {
				attributes = append(attributes, slog.String("error", state.err.Error()))
			}
			level := slog.LevelInfo
			if recorder.status == http.StatusInternalServerError {
				level = slog.LevelError
			}
			s.logger.LogAttrs(r.Context(), level, "request", attributes...)
		}()
		next.ServeHTTP(recorder, r)
	})
}

type statusRecorder struct {
	http.ResponseWriter
	status int
}

func (r *statusRecorder) WriteHeader(status int) {
	r.status = status
	r.ResponseWriter.WriteHeader(status)
}

// Hijack lets the live socket take over the connection.
func (r *statusRecorder) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	r.status = http.StatusSwitchingProtocols
	return http.NewResponseController(r.ResponseWriter).Hijack()
}
