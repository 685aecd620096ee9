package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"time"

	"gorm.io/gorm"

	"verandah/server/internal/clock"
	"verandah/server/internal/database"
	"verandah/server/migrations"
)

const startTimeout = 2 * time.Minute

// deployment is a temporary PostgreSQL cluster, a media directory and the processes that use them.
type deployment struct {
	firstPort        int
	directory        string
	programDirectory string
	secret           string
	db               *gorm.DB
	postgres         *exec.Cmd
	instances        []*instance
	// gateway stands for SMS, mail and translation, which no scenario needs. It answers 404.
	gateway *httptest.Server
}

// instance is one server process.
type instance struct {
	url     string
	command *exec.Cmd
}

func (d *deployment) create(ctx context.Context) (err error) {
	d.secret, d.gateway = rand.Text()+rand.Text(), httptest.NewServer(http.NotFoundHandler())
	if d.directory, err = os.MkdirTemp("", "verandah-chatload-"); err != nil {
		return err
	}
	if err := os.Mkdir(filepath.Join(d.directory, "media"), 0o700); err != nil {
		return err
	}
	programDirectory, err := runProgram(ctx, "pg_config", "--bindir")
	if err != nil {
		return err
	}
	d.programDirectory = strings.TrimSpace(programDirectory)
	_, err = runProgram(ctx, filepath.Join(d.programDirectory, "initdb"),
		"--no-sync", "--auth=trust", "--username=verandah", "--encoding=UTF8", "--no-locale", filepath.Join(d.directory, "postgres"))
	if err != nil {
		return err
	}
	if err := d.startPostgres(ctx); err != nil {
		return err
	}
	if d.db, err = database.Open(d.getDatabaseURL(), 2, clock.System{}); err != nil {
		return err
	}
	pool, err := d.db.DB()
	if err != nil {
		return err
	}
	return migrations.Apply(ctx, pool)
}

func (d *deployment) remove() {
	for _, running := range d.instances {
		running.kill()
	}
	d.crashPostgres()
	d.gateway.Close()
	_ = os.RemoveAll(d.directory)
}

// getDatabaseURL names the cluster's own Unix socket, so that no scenario can reach another PostgreSQL server.
func (d *deployment) getDatabaseURL() string {
	return fmt.Sprintf("postgres://verandah@/postgres?host=%s&port=%d", d.directory, d.firstPort)
}

// startPostgres keeps the default settings, which include fsync and synchronous commit.
func (d *deployment) startPostgres(ctx context.Context) error {
	d.postgres = exec.Command(filepath.Join(d.programDirectory, "postgres"), "-D", filepath.Join(d.directory, "postgres"),
		"-k", d.directory, "-p", strconv.Itoa(d.firstPort), "-c", "listen_addresses=")
	if err := d.postgres.Start(); err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	return retryUntilSuccess(ctx, func() error {
		_, err := runProgram(ctx, filepath.Join(d.programDirectory, "pg_isready"), "--dbname", d.getDatabaseURL())
		return err
	})
}

// crashPostgres stops the cluster without a checkpoint, so its next start replays the write-ahead log.
func (d *deployment) crashPostgres() {
	if d.postgres != nil && d.postgres.Process != nil {
		_ = d.postgres.Process.Signal(syscall.SIGQUIT)
		_ = d.postgres.Wait()
	}
}

// startInstance runs "serverPath serve" on the ports of index, which is 0 or 1. extraEnvironment overrides variables.
func (d *deployment) startInstance(ctx context.Context, serverPath string, index int, extraEnvironment ...string) (*instance, error) {
	port := d.firstPort + 1 + 2*index
	started := &instance{url: fmt.Sprintf("http://127.0.0.1:%d", port), command: exec.Command(serverPath, "serve")}
	gatewayHost, gatewayPort, _ := strings.Cut(d.gateway.Listener.Addr().String(), ":")
	started.command.Env = append([]string{
		"PATH=" + os.Getenv("PATH"), "TMPDIR=" + d.directory, "LOG_LEVEL=warn",
		"DATABASE_URL=" + d.getDatabaseURL(), "SECRET_KEY=" + d.secret, "MEDIA_DIRECTORY=" + filepath.Join(d.directory, "media"),
		fmt.Sprintf("LISTEN_ADDRESS=127.0.0.1:%d", port), fmt.Sprintf("METRICS_LISTEN_ADDRESS=127.0.0.1:%d", port+1),
		"KANNEL_URL=" + d.gateway.URL, "KANNEL_USERNAME=verandah", "KANNEL_PASSWORD=" + rand.Text(), "LIBRETRANSLATE_URL=" + d.gateway.URL,
		"SMTP_HOST=" + gatewayHost, "SMTP_PORT=" + gatewayPort, "MAIL_FROM=codes@verandah.example",
	}, extraEnvironment...)
	started.command.Stdout, started.command.Stderr = os.Stderr, os.Stderr
	if err := started.command.Start(); err != nil {
		return nil, err
	}
	d.instances = append(d.instances, started)

	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	return started, retryUntilSuccess(ctx, func() error { return started.getJSON(ctx, "", "/readyz", new(any)) })
}

// kill sends SIGKILL.
func (i *instance) kill() {
	_ = i.command.Process.Kill()
	_ = i.command.Wait()
}

func runProgram(ctx context.Context, path string, arguments ...string) (string, error) {
	output, err := exec.CommandContext(ctx, path, arguments...).CombinedOutput()
	if err != nil {
		return "", errors.Join(fmt.Errorf("run %s: %w", path, err), errors.New(string(output)))
	}
	return string(output), nil
}
