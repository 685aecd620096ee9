// Command evaluate scores the production code against reference data. Each subcommand prints one
// JSON line per input row on standard output and its summary on standard error.
package main

import (
	"fmt"
	"maps"
	"os"
	"slices"
	"strings"
	_ "time/tzdata"
)

var subcommands = map[string]func(arguments []string) error{
	"arrivals": evaluateArrivals,
	"estimate": evaluateEstimate,
	"journeys": evaluateJourneys,
	"receipts": evaluateReceipts,
	"scam":     evaluateScam,
}

func main() {
	if err := runSubcommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "evaluate:", err)
		os.Exit(1)
	}
}

func runSubcommand(arguments []string) error {
	names := strings.Join(slices.Sorted(maps.Keys(subcommands)), ", ")
	if len(arguments) == 0 {
		return fmt.Errorf("missing subcommand; expected one of: %s", names)
	}
	subcommand, exists := subcommands[arguments[0]]
	if !exists {
		return fmt.Errorf("unknown subcommand %q; expected one of: %s", arguments[0], names)
	}
	return subcommand(arguments[1:])
}
