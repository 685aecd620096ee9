package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"regexp"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"verandah/server/internal/apperror"
)

const (
	requestIDHeader = "X-Request-Id"
	errorKey        = "error"
)

var requestIDPattern = regexp.MustCompile(`^[\w-]{8,64}$`)

// logRequests writes one record for each request. It logs the route pattern, because paths and queries hold user data.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		requestID := c.GetHeader(requestIDHeader)
		if !requestIDPattern.MatchString(requestID) {
			requestID = uuid.NewString()
		}
		c.Header(requestIDHeader, requestID)
		c.Header("X-Content-Type-Options", "nosniff")
		connectionContext := c.Request.Context()

		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMicroseconds", time.Since(startedAt).Microseconds()),
		}
		if value, isFound := c.Get(errorKey); isFound {
			applicationError := value.(*apperror.Error)
			attributes = append(attributes, slog.String("code", string(applicationError.Code)))
			isClientConnected := connectionContext.Err() == nil
			if isClientConnected && applicationError.Code.GetHTTPStatus() >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", applicationError.Error()))
			}
		}
		logger.LogAttrs(connectionContext, level, "request", attributes...)
	}
}

// recoverPanics replaces gin.Recovery, which logs the request's headers and query.
func recoverPanics(c *gin.Context) {
	defer func() {
		if value := recover(); value != nil {
			writeProblem(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		}
	}()
	c.Next()
}
