package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/http/pprof"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"verandah/server/internal/app"
	"verandah/server/internal/config"
	"verandah/server/internal/media"
	"verandah/server/internal/telemetry"
)

func runServer(ctx context.Context, environment map[string]string, logOutput io.Writer) error {
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	if err := media.CheckPrograms(); err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(logOutput, &slog.HandlerOptions{Level: settings.LogLevel}))
	dependencies, err := newDependencies(settings, logger)
	if err != nil {
		return err
	}
	dependencies.Bucket, err = openBucket(ctx, settings)
	if err != nil {
		return err
	}

	err = withDatabase(settings.DatabaseURL, func(db *gorm.DB) error {
		if err := applyMigrations(ctx, db); err != nil {
			return err
		}
		dependencies.DB = db
		return serveApplication(ctx, settings, dependencies)
	})
	return errors.Join(err, dependencies.Bucket.Close())
}

func serveApplication(ctx context.Context, settings config.Config, dependencies app.Dependencies) error {
	pool, err := dependencies.DB.DB()
	if err != nil {
		return err
	}
	metrics := telemetry.NewMetrics()
	dependencies.Middlewares = []gin.HandlerFunc{metrics.RecordRequest}
	application, err := app.New(ctx, dependencies)
	if err != nil {
		return err
	}
	metrics.RegisterDatabase(pool)
	metrics.RegisterSockets(application.Realtime.CountSockets)

	var listenConfig net.ListenConfig
	metricsListener, err := listenConfig.Listen(ctx, "tcp", string(settings.MetricsListenAddress))
	if err != nil {
		return fmt.Errorf("METRICS_LISTEN_ADDRESS: %w", err)
	}
	metricsRouter := http.NewServeMux()
	metricsRouter.Handle("/", metrics.NewHandler(dependencies.Logger))
	metricsRouter.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	metricsRouter.Handle("GET /debug/pprof/heap", pprof.Handler("heap"))
	metricsServer := &http.Server{Handler: metricsRouter, ReadHeaderTimeout: 10 * time.Second}
	defer func() { _ = metricsServer.Close() }()
	go func() {
		if err := metricsServer.Serve(metricsListener); !errors.Is(err, http.ErrServerClosed) {
			dependencies.Logger.Error("metrics server stopped", "error", err)
		}
	}()

	listener, err := listenConfig.Listen(ctx, "tcp", string(settings.ListenAddress))
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS: %w", err)
	}
	dependencies.Logger.Info("listening", "address", listener.Addr().String(), "metricsAddress", metricsListener.Addr().String())
	application.Jobs.EnableSchedules()
	return application.Serve(ctx, listener)
}
