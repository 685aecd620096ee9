package realtime

import (
	"bufio"
	"net"
	"net/http"
)

// upgradeWriter drops its ResponseWriter once the connection is hijacked. The library keeps the writer
// for the life of the socket, and with it 10 KB of net/http buffers that nothing uses.
type upgradeWriter struct {
	http.ResponseWriter
}

func (w *upgradeWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	connection, buffer, err := http.NewResponseController(w.ResponseWriter).Hijack()
	if err == nil {
		w.ResponseWriter = hijackedWriter{header: w.Header()}
	}
	return connection, buffer, err
}

// hijackedWriter behaves as net/http's writer does after a hijack.
type hijackedWriter struct {
	header http.Header
}

func (w hijackedWriter) Header() http.Header { return w.header }

func (hijackedWriter) Write([]byte) (int, error) { return 0, http.ErrHijacked }

func (hijackedWriter) WriteHeader(int) {}
