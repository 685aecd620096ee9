package main

import (
	"fmt"
	"log/slog"
	"net/mail"
	"time"

	"verandah/server/internal/app"
	"verandah/server/internal/clock"
	"verandah/server/internal/commute"
	"verandah/server/internal/config"
	"verandah/server/internal/notification"
	"verandah/server/internal/ratelimit"
	"verandah/server/internal/translation"
)

// gatewayTimeout is below the app's 15 s request timeout, so the user gets the server's error.
const gatewayTimeout = 10 * time.Second

// newDependencies returns every dependency that needs no closing.
func newDependencies(settings config.Config, logger *slog.Logger) (app.Dependencies, error) {
	router, err := commute.NewRouter(settings.TransitFeedDirectory, logger)
	if err != nil {
		return app.Dependencies{}, fmt.Errorf("TRANSIT_FEED_DIRECTORY: %w", err)
	}
	dependencies := app.Dependencies{
		DatabaseURL: settings.DatabaseURL,
		Clock:       clock.System{},
		Logger:      logger,
		Secret:      []byte(settings.SecretKey),
		Limits:      ratelimit.GetDefaultLimits(),
		Router:      router,
		SMSSender: notification.NewKannelSender(notification.KannelOptions{
			BaseURL: settings.KannelURL.URL, Username: settings.KannelUsername, Password: settings.KannelPassword,
			From: settings.SMSFrom, Timeout: gatewayTimeout,
		}),
		MailSender: notification.NewSMTPSender(notification.SMTPOptions{
			Host: settings.SMTPHost, Port: int(settings.SMTPPort), Username: settings.SMTPUsername, Password: settings.SMTPPassword,
			From: mail.Address(settings.MailFrom), Timeout: gatewayTimeout,
		}),
		Translator: translation.New(translation.Config{
			LibreTranslateURL:     settings.LibreTranslateURL.String(),
			LibreTranslateAPIKey:  settings.LibreTranslateAPIKey,
			ChatCompletionsURL:    settings.ChatCompletionsURL.String(),
			ChatCompletionsModel:  settings.ChatCompletionsModel,
			ChatCompletionsAPIKey: settings.ChatCompletionsAPIKey,
		}),
	}
	dependencies.Limits.CodesPerDay = settings.DailyCodeLimit
	for _, network := range settings.TrustedProxies {
		dependencies.TrustedProxies = append(dependencies.TrustedProxies, string(network))
	}
	if settings.GorushURL.URL != nil {
		dependencies.PushSender = notification.NewGorushSender(notification.GorushOptions{
			BaseURL: settings.GorushURL.URL, BearerToken: settings.GorushToken, IOSBundleID: settings.IOSBundleID, Timeout: gatewayTimeout,
		})
	}
	return dependencies, nil
}
