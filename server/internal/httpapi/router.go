package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"verandah/server/api"
	"verandah/server/internal/apperror"
)

// RouterOptions configures NewRouter.
type RouterOptions struct {
	Services Services
	DB       *gorm.DB
	Logger   *slog.Logger
	// TrustedProxies lists the addresses or CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []string
	// Middlewares run before authentication on every request.
	Middlewares []gin.HandlerFunc
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the engine that serves every operation of openapi.yaml.
func NewRouter(options RouterOptions) (*gin.Engine, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}

	engine := gin.New()
	engine.ContextWithFallback = true
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set TrustedProxies %v: %w", options.TrustedProxies, err)
	}
	engine.Use(options.Middlewares...)
	engine.Use(logRequests(options.Logger), recoverPanics)
	engine.NoRoute(func(c *gin.Context) {
		writeProblem(c, apperror.NotFound.Errorf("no operation matches the method and path"))
	})

	handler := api.NewStrictHandlerWithOptions(
		&Handler{Services: options.Services, db: options.DB},
		[]api.StrictMiddlewareFunc{copyContext},
		api.StrictGinServerOptions{
			RequestErrorHandlerFunc:  writeMalformedRequest,
			HandlerErrorFunc:         writeProblem,
			ResponseErrorHandlerFunc: writeProblem,
		},
	)
	routes := engine.Group("", guardOperations(operations, options.Services.Auth))
	api.RegisterHandlersWithOptions(routes, handler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeMalformedRequest(c, err) },
	})
	return engine, nil
}

// copyContext protects handlers from Gin's pooled context, which database/sql may read after the request ends.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

// getHTTPRequest returns the request of a handler's ctx.
func getHTTPRequest(ctx context.Context) *http.Request {
	return ctx.Value(gin.ContextKey).(*gin.Context).Request
}

// getClientIP returns the caller's address, as seen by the outermost trusted proxy.
func getClientIP(ctx context.Context) netip.Addr {
	address, _ := netip.ParseAddr(ctx.Value(gin.ContextKey).(*gin.Context).ClientIP())
	return address
}
