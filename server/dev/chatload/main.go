// Command chatload tests the production binary's chat on loopback, against a PostgreSQL cluster that it
// creates and deletes. It runs on Linux, as any user but root. docs/reliability.md describes its use.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	"time"
)

const (
	usage = `usage:
  chatload [OPTION]... durability SERVER_PATH     send messages while an instance and PostgreSQL crash
  chatload [OPTION]... capacity SERVER_PATH...    measure each server, then pgbench on the same statements`
	runTimeout   = 25 * time.Minute
	pollInterval = 50 * time.Millisecond
)

type options struct {
	firstPort    int
	socketCount  int
	messageCount int
	concurrency  int
	receiptPath  string
}

func main() {
	var settings options
	flag.IntVar(&settings.firstPort, "first-port", 18400, "the first of five free loopback ports")
	flag.IntVar(&settings.socketCount, "socket-count", 5000, "capacity: connected users")
	flag.IntVar(&settings.messageCount, "message-count", 10_000, "capacity: measured messages")
	flag.IntVar(&settings.concurrency, "concurrency", 64, "capacity: messages in flight")
	flag.StringVar(&settings.receiptPath, "receipt-path", "internal/bond/receipt/testdata/vic_bond_1303_scan.pdf", "durability: a scanned receipt")
	flag.Usage = func() {
		fmt.Fprintln(os.Stderr, usage)
		flag.PrintDefaults()
	}
	flag.Parse()

	if err := runCommand(settings, flag.Args()); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(settings options, arguments []string) error {
	var runScenario func(context.Context, *deployment, options, []string) error
	switch {
	case len(arguments) == 2 && arguments[0] == "durability":
		runScenario = runDurability
	case len(arguments) >= 2 && arguments[0] == "capacity":
		runScenario = runCapacity
	default:
		return errors.New(usage)
	}

	ctx, stop := signal.NotifyContext(context.Background(), syscall.SIGINT, syscall.SIGTERM)
	defer stop()
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()

	target := &deployment{firstPort: settings.firstPort}
	defer target.remove()
	if err := target.create(ctx); err != nil {
		return err
	}
	return runScenario(ctx, target, settings, arguments[1:])
}

// retryUntilSuccess repeats attempt until it returns nil or ctx ends.
func retryUntilSuccess(ctx context.Context, attempt func() error) error {
	for {
		err := attempt()
		if err == nil {
			return nil
		}
		select {
		case <-ctx.Done():
			return errors.Join(ctx.Err(), err)
		case <-time.After(pollInterval):
		}
	}
}
