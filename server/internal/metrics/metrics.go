// Package metrics declares the process's Prometheus metrics. No label holds a facility's data.
package metrics

import (
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// The metrics that handlers and workers update.
var (
	RequestDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
		Name: "zapas_http_request_duration_seconds", Help: "Duration of HTTP requests, by route pattern and status.",
	}, []string{"route", "status"})
	OpenSockets = promauto.NewGauge(prometheus.GaugeOpts{
		Name: "zapas_live_sockets", Help: "Open sockets of live updates.",
	})
	JobDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
		Name: "zapas_job_duration_seconds", Help: "Duration of background jobs, by kind and outcome.",
		Buckets: prometheus.ExponentialBuckets(0.05, 4, 8),
	}, []string{"kind", "outcome"})
	PendingJobs = promauto.NewGaugeVec(prometheus.GaugeOpts{
		Name: "zapas_jobs_pending", Help: "Pending jobs at this worker's last sweep, by kind.",
	}, []string{"kind"})
)

// NewHandler serves the metrics above, those of the Go runtime and those of pool.
func NewHandler(pool *pgxpool.Pool) http.Handler {
	poolRegistry := prometheus.NewRegistry()
	factory := promauto.With(poolRegistry)
	factory.NewGaugeFunc(prometheus.GaugeOpts{Name: "zapas_database_connections_in_use", Help: "Acquired connections of the pool."},
		func() float64 { return float64(pool.Stat().AcquiredConns()) })
	factory.NewGaugeFunc(prometheus.GaugeOpts{Name: "zapas_database_connections_max", Help: "Size limit of the pool."},
		func() float64 { return float64(pool.Stat().MaxConns()) })
	factory.NewCounterFunc(prometheus.CounterOpts{Name: "zapas_database_wait_seconds_total", Help: "Time spent waiting for a connection."},
		func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })
	return promhttp.HandlerFor(prometheus.Gatherers{prometheus.DefaultGatherer, poolRegistry}, promhttp.HandlerOpts{})
}
