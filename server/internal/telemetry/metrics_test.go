package telemetry

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
)

func scrapeMetrics(t *testing.T, metrics *Metrics) string {
	t.Helper()
	recorder := httptest.NewRecorder()
	metrics.NewHandler(slog.New(slog.DiscardHandler)).ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/metrics", nil))
	return recorder.Body.String()
}

func scrapeAfterRequest(t *testing.T, method, path string) string {
	t.Helper()
	gin.SetMode(gin.TestMode)
	metrics := NewMetrics()
	router := gin.New()
	router.Use(metrics.RecordRequest)
	router.GET("/listings/:id", func(c *gin.Context) { c.Status(http.StatusNoContent) })
	router.ServeHTTP(httptest.NewRecorder(), httptest.NewRequestWithContext(t.Context(), method, path, nil))
	return scrapeMetrics(t, metrics)
}

func TestRequestIsLabelledWithItsRouteTemplate(t *testing.T) {
	actual := scrapeAfterRequest(t, http.MethodGet, "/listings/42")

	assert.Contains(t, actual, `verandah_http_request_duration_seconds_count{method="GET",route="/listings/:id",status="204"} 1`)
}

func TestUnknownPathAndMethodAddNoLabelValue(t *testing.T) {
	actual := scrapeAfterRequest(t, "PROPFIND", "/unknown")

	assert.Contains(t, actual, `verandah_http_request_duration_seconds_count{method="unmatched",route="unmatched",status="404"} 1`)
}

func TestSocketCountIsReadAtScrapeTime(t *testing.T) {
	metrics := NewMetrics()
	socketCount := 0
	metrics.RegisterSockets(func() int { return socketCount })
	socketCount = 3

	assert.Contains(t, scrapeMetrics(t, metrics), "verandah_connected_sockets 3")
}
