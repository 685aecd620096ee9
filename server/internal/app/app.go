// Package app builds the services, router and workers from their external dependencies.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"gocloud.dev/blob"
	"gorm.io/gorm"

	"verandah/server/internal/clock"
	"verandah/server/internal/commute"
	"verandah/server/internal/httpapi"
	"verandah/server/internal/job"
	"verandah/server/internal/notification"
	"verandah/server/internal/ratelimit"
	"verandah/server/internal/realtime"
	"verandah/server/internal/translation"
)

const shutdownTimeout = 25 * time.Second

// Dependencies holds everything that an entry point chooses. The caller migrates DB first and closes DB and Bucket last.
type Dependencies struct {
	DB *gorm.DB
	// DatabaseURL is DB's address, for the connections that LISTEN.
	DatabaseURL string
	Bucket      *blob.Bucket
	Clock       clock.Clock
	Logger      *slog.Logger
	Secret      []byte
	Limits      ratelimit.Limits
	SMSSender   notification.SMSSender
	MailSender  notification.MailSender
	// PushSender is nil when push is off.
	PushSender     notification.PushSender
	Translator     translation.Translator
	Router         *commute.Router
	TrustedProxies []string
	Middlewares    []gin.HandlerFunc
}

// App is one server instance.
type App struct {
	httpapi.Services
	Engine   *gin.Engine
	Jobs     *job.Queue
	Realtime *realtime.Server
	logger   *slog.Logger
}

// New builds a stopped instance.
func New(ctx context.Context, dependencies Dependencies) (*App, error) {
	db := dependencies.DB
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	jobs, err := job.NewQueue(ctx, pool, dependencies.DatabaseURL, dependencies.Logger)
	if err != nil {
		return nil, err
	}
	services := newServices(dependencies, db, jobs)
	registerJobs(services, jobs.Registry)

	engine, err := httpapi.NewRouter(httpapi.RouterOptions{
		Services:       services,
		DB:             db,
		Logger:         dependencies.Logger,
		TrustedProxies: dependencies.TrustedProxies,
		Middlewares:    dependencies.Middlewares,
	})
	if err != nil {
		return nil, err
	}
	realtimeServer := &realtime.Server{
		DatabaseURL: dependencies.DatabaseURL, Auth: services.Auth, Chat: services.Chat, Logger: dependencies.Logger,
	}
	return &App{Services: services, Engine: engine, Jobs: jobs, Realtime: realtimeServer, logger: dependencies.Logger}, nil
}

// Serve handles requests, sockets and jobs until ctx ends, then lets running work finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	workContext := context.WithoutCancel(ctx)
	if err := a.Realtime.Start(workContext); err != nil {
		return fmt.Errorf("start socket server: %w", err)
	}
	if err := a.Jobs.Start(workContext); err != nil {
		a.Realtime.Stop()
		return fmt.Errorf("start job queue: %w", err)
	}

	mux := http.NewServeMux()
	mux.Handle("/socket.io/", a.Realtime)
	mux.Handle("/", a.Engine)
	server := &http.Server{
		Handler:           mux,
		ReadHeaderTimeout: 10 * time.Second,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    16 << 10,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()

	var serveError error
	select {
	case serveError = <-serveErrors:
	case <-ctx.Done():
	}

	shutdownContext, cancel := context.WithTimeout(workContext, shutdownTimeout)
	defer cancel()
	jobErrors := make(chan error, 1)
	go func() { jobErrors <- a.Jobs.Stop(shutdownContext) }()
	shutdownError := server.Shutdown(shutdownContext)
	a.Realtime.Stop()
	return errors.Join(serveError, shutdownError, <-jobErrors)
}
