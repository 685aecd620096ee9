// Command dev runs the server for development, with recording fakes for SMS, mail and push, and with sample data.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"gocloud.dev/blob/fileblob"

	"verandah/server/dev/fake"
	"verandah/server/dev/seed"
	"verandah/server/internal/app"
	"verandah/server/internal/clock"
	"verandah/server/internal/commute"
	"verandah/server/internal/database"
	"verandah/server/internal/media"
	"verandah/server/internal/ratelimit"
	"verandah/server/internal/translation"
)

const connectionCount = 16

func main() {
	listenAddress := flag.String("listen-address", ":8080", "`HOST:PORT` to serve on; the default is reachable from phones on this network")
	isEphemeral := flag.Bool("ephemeral", false, "use a temporary database and media directory, dropped on exit")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), syscall.SIGINT, syscall.SIGTERM)
	err := runServer(ctx, *listenAddress, *isEphemeral)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, listenAddress string, isEphemeral bool) (err error) {
	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))
	if err := media.CheckPrograms(); err != nil {
		logger.Warn("videos or receipts will not work", "error", err)
	}
	listener, err := net.Listen("tcp", listenAddress)
	if err != nil {
		return err
	}

	storage, err := openStorage(ctx, isEphemeral)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, storage.release()) }()
	db, err := database.Open(storage.databaseURL, connectionCount, clock.System{})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	bucket, err := fileblob.OpenBucket(storage.mediaDirectory, &fileblob.Options{CreateDir: true, NoTempDir: true})
	if err != nil {
		return err
	}
	router, err := commute.NewRouter(os.Getenv("TRANSIT_FEED_DIRECTORY"), logger)
	if err != nil {
		return err
	}

	smsSender, mailSender, pushSender := fake.NewSMSSender(logger), fake.NewMailSender(logger), fake.NewPushSender(logger)
	application, err := app.New(ctx, app.Dependencies{
		DB:          db,
		DatabaseURL: storage.databaseURL,
		Bucket:      bucket,
		Clock:       clock.System{},
		Logger:      logger,
		Secret:      []byte("development secret, never used in production"),
		Limits:      getDevelopmentLimits(),
		SMSSender:   smsSender,
		MailSender:  mailSender,
		PushSender:  pushSender,
		Router:      router,
		Translator: translation.New(translation.Config{
			LibreTranslateURL:     os.Getenv("LIBRETRANSLATE_URL"),
			LibreTranslateAPIKey:  os.Getenv("LIBRETRANSLATE_API_KEY"),
			ChatCompletionsURL:    os.Getenv("CHAT_COMPLETIONS_URL"),
			ChatCompletionsModel:  os.Getenv("CHAT_COMPLETIONS_MODEL"),
			ChatCompletionsAPIKey: os.Getenv("CHAT_COMPLETIONS_API_KEY"),
		}),
		Middlewares: []gin.HandlerFunc{allowBrowserPreview()},
	})
	if err != nil {
		return err
	}
	application.Engine.GET("/dev/sms", func(c *gin.Context) { c.JSON(http.StatusOK, smsSender.ListMessages()) })
	application.Engine.GET("/dev/mail", func(c *gin.Context) { c.JSON(http.StatusOK, mailSender.ListMessages()) })
	application.Engine.GET("/dev/push", func(c *gin.Context) { c.JSON(http.StatusOK, pushSender.ListMessages()) })
	application.Engine.POST("/dev/users/:id/verify", newVerifyUserHandler(db))

	if err := seed.SeedOnce(ctx, db, application); err != nil {
		return fmt.Errorf("seed sample data: %w", err)
	}
	logger.Info("API is listening", "address", listener.Addr().String())
	application.Jobs.EnableSchedules()
	return application.Serve(ctx, listener)
}

// getDevelopmentLimits lets one machine sign in to the same test logins again and again.
func getDevelopmentLimits() ratelimit.Limits {
	const codeLimit = 100_000
	limits := ratelimit.GetDefaultLimits()
	limits.CodesPerRecipientHour, limits.CodesPerRecipientDay = codeLimit, codeLimit
	limits.CodesPerIPHour, limits.CodesPerDay = codeLimit, codeLimit
	limits.CodeResendDelay = 0
	return limits
}

func allowBrowserPreview() gin.HandlerFunc {
	config := cors.DefaultConfig()
	config.AllowAllOrigins = true
	config.AddAllowHeaders("Authorization", "Range")
	config.AddExposeHeaders("Retry-After")
	return cors.New(config)
}
