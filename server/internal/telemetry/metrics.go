// Package telemetry exports Prometheus metrics.
package telemetry

import (
	"database/sql"
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

const (
	namespace = "verandah"
	// unmatchedLabel replaces a path or method chosen by the client, which would add a series per value.
	unmatchedLabel = "unmatched"
)

// Metrics holds one instance's metrics.
type Metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
}

// NewMetrics returns the HTTP, Go runtime and process metrics.
func NewMetrics() *Metrics {
	metrics := &Metrics{
		registry: prometheus.NewRegistry(),
		requestDuration: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Namespace: namespace,
			Name:      "http_request_duration_seconds",
			Help:      "Duration of HTTP requests by method, route template and status code.",
			Buckets:   []float64{0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 15, 60},
		}, []string{"method", "route", "status"}),
	}
	metrics.registry.MustRegister(
		metrics.requestDuration,
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
	)
	return metrics
}

// RegisterDatabase adds the connection pool and job queue metrics.
func (m *Metrics) RegisterDatabase(db *sql.DB) {
	m.registry.MustRegister(collectors.NewDBStatsCollector(db, namespace), jobCollector{db: db})
}

// RegisterSockets adds a gauge that calls countSockets at each scrape.
func (m *Metrics) RegisterSockets(countSockets func() int) {
	m.registry.MustRegister(prometheus.NewGaugeFunc(prometheus.GaugeOpts{
		Namespace: namespace,
		Name:      "connected_sockets",
		Help:      "Number of authenticated sockets connected to this instance.",
	}, func() float64 { return float64(countSockets()) }))
}

// RecordRequest is Gin middleware. It must precede the recovery middleware to see a panic's status.
func (m *Metrics) RecordRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()

	method, route := c.Request.Method, c.FullPath()
	if route == "" {
		method, route = unmatchedLabel, unmatchedLabel
	}
	m.requestDuration.WithLabelValues(method, route, strconv.Itoa(c.Writer.Status())).Observe(time.Since(startTime).Seconds())
}

// NewHandler serves GET /metrics. While the database is down, it serves every metric but the job queue's.
func (m *Metrics) NewHandler(logger *slog.Logger) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{
		ErrorHandling: promhttp.ContinueOnError,
		ErrorLog:      slog.NewLogLogger(logger.Handler(), slog.LevelError),
	}))
	return mux
}
