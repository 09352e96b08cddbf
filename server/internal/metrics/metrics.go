// Package metrics collects the server's Prometheus metrics.
package metrics

import (
	"database/sql"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics is one server's registry.
type Metrics struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
	jobAttempts      *prometheus.CounterVec
}

// New registers the process, connection pool, socket, request and job metrics.
func New(pool *sql.DB, countSockets func() int) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "chalkline"),
	)
	factory := promauto.With(registry)
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "chalkline_open_sockets",
		Help: "Authenticated WebSocket connections.",
	}, func() float64 { return float64(countSockets()) })
	return &Metrics{
		registry: registry,
		requestDurations: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "chalkline_http_request_duration_seconds",
			Help:    "Time to serve a request, by route pattern and status.",
			Buckets: prometheus.ExponentialBuckets(0.001, 2.5, 11),
		}, []string{"route", "status"}),
		jobAttempts: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "chalkline_job_attempts_total",
			Help: "Background job attempts, by kind and result.",
		}, []string{"kind", "result"}),
	}
}

// Handler serves GET /metrics.
func (m *Metrics) Handler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}

// ObserveRequest records one served request.
func (m *Metrics) ObserveRequest(route string, status int, duration time.Duration) {
	m.requestDurations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// ObserveJob records one job attempt.
func (m *Metrics) ObserveJob(kind string, err error) {
	result := "success"
	if err != nil {
		result = "failure"
	}
	m.jobAttempts.WithLabelValues(kind, result).Inc()
}
