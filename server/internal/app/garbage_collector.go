package app

import (
	"os"
	"runtime/debug"
)

// defaultGCPercent replaces Go's 100, with which 5,000 idle sockets can take over 300 MB. A lower value costs CPU time.
const defaultGCPercent = 60

// ConfigureGarbageCollector applies the production setting to the whole process, unless GOGC is set.
func ConfigureGarbageCollector() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
}
