// Command verandah is the production server. docs/operations.md describes its deployment.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"

	"verandah/server/internal/app"
)

const usage = `usage:
  verandah serve                  apply pending migrations, then serve until SIGINT or SIGTERM
  verandah migrate                apply pending migrations
  verandah grant-moderator PHONE  make the account with this phone number a moderator

Settings come from environment variables; see docs/configuration.md`

func main() {
	app.ConfigureGarbageCollector()
	ctx, stop := signal.NotifyContext(context.Background(), syscall.SIGINT, syscall.SIGTERM)
	// Restoring the default handlers lets a second signal end a slow shutdown.
	context.AfterFunc(ctx, stop)

	if err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, environment map[string]string, output io.Writer) error {
	if len(arguments) == 0 {
		return errors.New(usage)
	}
	switch command, operands := arguments[0], arguments[1:]; {
	case command == "serve" && len(operands) == 0:
		return runServer(ctx, environment, output)
	case command == "migrate" && len(operands) == 0:
		return runMigrations(ctx, environment, output)
	case command == "grant-moderator" && len(operands) > 0:
		// The shell splits an unquoted number such as 0491 570 110.
		return grantModerator(ctx, environment, strings.Join(operands, " "), output)
	case command == "help" || command == "-h" || command == "--help":
		_, err := fmt.Fprintln(output, usage)
		return err
	default:
		return errors.New(usage)
	}
}
