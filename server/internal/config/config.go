// Package config reads the production server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"path/filepath"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"
)

// Database is the part of the configuration that every command needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config is the configuration of the serve command. docs/configuration.md describes each variable.
type Config struct {
	Database

	ListenAddress        ListenAddress `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsListenAddress ListenAddress `env:"METRICS_LISTEN_ADDRESS" envDefault:"127.0.0.1:9464"`
	TrustedProxies       []Network     `env:"TRUSTED_PROXIES" envDefault:"127.0.0.1,::1"`
	SecretKey            Secret        `env:"SECRET_KEY,notEmpty"`
	DailyCodeLimit       int           `env:"DAILY_CODE_LIMIT" envDefault:"10000"`
	LogLevel             slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
	TransitFeedDirectory string        `env:"TRANSIT_FEED_DIRECTORY"`

	MediaDirectory    string     `env:"MEDIA_DIRECTORY"`
	S3Bucket          string     `env:"S3_BUCKET"`
	S3URL             ServiceURL `env:"S3_URL"`
	S3Region          string     `env:"S3_REGION" envDefault:"us-east-1"`
	S3AccessKeyID     string     `env:"S3_ACCESS_KEY_ID"`
	S3SecretAccessKey string     `env:"S3_SECRET_ACCESS_KEY"`

	KannelURL      ServiceURL `env:"KANNEL_URL,notEmpty"`
	KannelUsername string     `env:"KANNEL_USERNAME,notEmpty"`
	KannelPassword string     `env:"KANNEL_PASSWORD,notEmpty"`
	SMSFrom        string     `env:"SMS_FROM" envDefault:"Verandah"`

	SMTPHost     string      `env:"SMTP_HOST,notEmpty"`
	SMTPPort     uint16      `env:"SMTP_PORT" envDefault:"587"`
	SMTPUsername string      `env:"SMTP_USERNAME"`
	SMTPPassword string      `env:"SMTP_PASSWORD"`
	MailFrom     MailAddress `env:"MAIL_FROM,notEmpty"`

	LibreTranslateURL     ServiceURL `env:"LIBRETRANSLATE_URL"`
	LibreTranslateAPIKey  string     `env:"LIBRETRANSLATE_API_KEY"`
	ChatCompletionsURL    ServiceURL `env:"CHAT_COMPLETIONS_URL"`
	ChatCompletionsModel  string     `env:"CHAT_COMPLETIONS_MODEL"`
	ChatCompletionsAPIKey string     `env:"CHAT_COMPLETIONS_API_KEY"`

	GorushURL   ServiceURL `env:"GORUSH_URL"`
	GorushToken string     `env:"GORUSH_TOKEN"`
	IOSBundleID string     `env:"IOS_BUNDLE_ID" envDefault:"au.verandah.app"`
}

// Load reads environment. Its error has one line for each missing or invalid variable.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, describeParseErrors(err)
	}
	return config, errors.Join(config.validateDatabase(), config.validateServer(), config.validateMedia(), config.validateServices())
}

// LoadDatabase reads only DATABASE_URL.
func LoadDatabase(environment map[string]string) (Database, error) {
	database, err := env.ParseAsWithOptions[Database](env.Options{Environment: environment})
	if err != nil {
		return Database{}, describeParseErrors(err)
	}
	return database, database.validateDatabase()
}

// describeParseErrors names the variable in each error; the library names the struct field.
func describeParseErrors(err error) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	described := make([]error, len(aggregate.Errors))
	for index, cause := range aggregate.Errors {
		described[index] = cause
		if parseError, ok := errors.AsType[env.ParseError](cause); ok {
			field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
			variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
			described[index] = fmt.Errorf("%s: %w", variable, parseError.Err)
		}
		if emptyError, ok := errors.AsType[env.EmptyVarError](cause); ok {
			described[index] = fmt.Errorf("%s: is required", emptyError.Key)
		}
	}
	return errors.Join(described...)
}

func (d Database) validateDatabase() error {
	// The parser's error is dropped because it can repeat the password.
	if _, err := pgx.ParseConfig(d.DatabaseURL); err != nil {
		return errors.New("DATABASE_URL: must be a PostgreSQL connection string such as postgres://USER:PASSWORD@HOST/DATABASE")
	}
	return nil
}

func (c Config) validateServer() error {
	if c.DailyCodeLimit < 1 {
		return fmt.Errorf("DAILY_CODE_LIMIT: is %d, expected at least 1", c.DailyCodeLimit)
	}
	return nil
}

func (c Config) validateMedia() error {
	switch {
	case (c.MediaDirectory == "") == (c.S3Bucket == ""):
		return errors.New("MEDIA_DIRECTORY, S3_BUCKET: set exactly one")
	case c.MediaDirectory != "" && !filepath.IsAbs(c.MediaDirectory):
		return fmt.Errorf("MEDIA_DIRECTORY: is %q, expected an absolute path", c.MediaDirectory)
	case c.S3Bucket != "" && (c.S3URL.URL == nil || c.S3AccessKeyID == "" || c.S3SecretAccessKey == ""):
		return errors.New("S3_URL, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY: all are required with S3_BUCKET")
	default:
		return nil
	}
}

func (c Config) validateServices() error {
	var problems []error
	if (c.SMTPUsername == "") != (c.SMTPPassword == "") {
		problems = append(problems, errors.New("SMTP_USERNAME, SMTP_PASSWORD: set both or neither"))
	}
	if strings.ContainsAny(c.SMTPHost, ":/ ") {
		problems = append(problems, errors.New("SMTP_HOST: must be a host name without a scheme or port; the port goes in SMTP_PORT"))
	}
	if c.LibreTranslateURL.URL == nil && c.ChatCompletionsURL.URL == nil {
		problems = append(problems, errors.New("LIBRETRANSLATE_URL, CHAT_COMPLETIONS_URL: set at least one translation engine"))
	}
	if (c.ChatCompletionsURL.URL == nil) != (c.ChatCompletionsModel == "") {
		problems = append(problems, errors.New("CHAT_COMPLETIONS_URL, CHAT_COMPLETIONS_MODEL: set both or neither"))
	}
	return errors.Join(problems...)
}
