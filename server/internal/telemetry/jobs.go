package telemetry

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/prometheus/client_golang/prometheus"
)

const jobQueryTimeout = 2 * time.Second

// Completed jobs are left out: they are most of the table, and need no attention.
const jobQuery = `
	SELECT kind, state::text, count(*), greatest(extract(epoch FROM now() - min(scheduled_at)), 0)::float8
	FROM river_job
	WHERE state IN ('available', 'running', 'retryable', 'discarded')
	GROUP BY kind, state`

var (
	jobCountDescription = prometheus.NewDesc(namespace+"_jobs",
		"Number of background jobs by kind and state, across all instances.", []string{"kind", "state"}, nil)
	jobAgeDescription = prometheus.NewDesc(namespace+"_oldest_job_age_seconds",
		"Time since the earliest scheduled time among those jobs.", []string{"kind", "state"}, nil)
)

// jobCollector reads the job queue at each scrape.
type jobCollector struct {
	db *sql.DB
}

func (c jobCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- jobCountDescription
	descriptions <- jobAgeDescription
}

func (c jobCollector) Collect(metrics chan<- prometheus.Metric) {
	if err := c.collectRows(metrics); err != nil {
		metrics <- prometheus.NewInvalidMetric(jobCountDescription, fmt.Errorf("count jobs: %w", err))
	}
}

func (c jobCollector) collectRows(metrics chan<- prometheus.Metric) error {
	ctx, cancel := context.WithTimeout(context.Background(), jobQueryTimeout)
	defer cancel()
	rows, err := c.db.QueryContext(ctx, jobQuery)
	if err != nil {
		return err
	}
	defer func() { _ = rows.Close() }()

	for rows.Next() {
		var kind, state string
		var jobCount, ageSeconds float64
		if err := rows.Scan(&kind, &state, &jobCount, &ageSeconds); err != nil {
			return err
		}
		metrics <- prometheus.MustNewConstMetric(jobCountDescription, prometheus.GaugeValue, jobCount, kind, state)
		metrics <- prometheus.MustNewConstMetric(jobAgeDescription, prometheus.GaugeValue, ageSeconds, kind, state)
	}
	return rows.Err()
}
