package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"strconv"
	"strings"
)

const (
	minSecretLength             = 32
	minSecretDistinctCharacters = 10
)

// The types in this file validate themselves. Their errors never repeat a value that can hold a credential.

// Secret is a key that is long and varied enough to have been generated randomly.
type Secret string

// UnmarshalText implements encoding.TextUnmarshaler.
func (s *Secret) UnmarshalText(text []byte) error {
	value := strings.TrimSpace(string(text))
	distinctCharacters := map[rune]bool{}
	for _, character := range value {
		distinctCharacters[character] = true
	}
	// A string occurs inside its own doubling before len(value) only if it repeats a shorter pattern.
	isPeriodic := value != "" && strings.Index((value + value)[1:], value) < len(value)-1
	if len(value) < minSecretLength || len(distinctCharacters) < minSecretDistinctCharacters || isPeriodic {
		return fmt.Errorf("must be at least %d random characters; generate one with `openssl rand -hex 32`", minSecretLength)
	}
	*s = Secret(value)
	return nil
}

// LogValue implements slog.LogValuer.
func (Secret) LogValue() slog.Value { return slog.StringValue("[redacted]") }

// ServiceURL is the base URL of an HTTP service. URL is nil if the variable is not set.
type ServiceURL struct {
	URL *url.URL
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (s *ServiceURL) UnmarshalText(text []byte) error {
	parsed, err := url.Parse(strings.TrimSpace(string(text)))
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.Hostname() == "" || parsed.RawQuery != "" {
		return errors.New("must be an http:// or https:// URL with a host and without a query")
	}
	s.URL = parsed
	return nil
}

// String returns the URL, or an empty string if the variable is not set.
func (s ServiceURL) String() string {
	if s.URL == nil {
		return ""
	}
	return s.URL.String()
}

// ListenAddress is a TCP address in the form HOST:PORT.
type ListenAddress string

// UnmarshalText implements encoding.TextUnmarshaler.
func (a *ListenAddress) UnmarshalText(text []byte) error {
	_, port, splitErr := net.SplitHostPort(string(text))
	if _, err := strconv.ParseUint(port, 10, 16); splitErr != nil || err != nil {
		return fmt.Errorf("is %q, expected HOST:PORT", text)
	}
	*a = ListenAddress(text)
	return nil
}

// Network is an IP address or a CIDR range.
type Network string

// UnmarshalText implements encoding.TextUnmarshaler.
func (n *Network) UnmarshalText(text []byte) error {
	value := strings.TrimSpace(string(text))
	prefix, err := netip.ParsePrefix(value)
	if err != nil && net.ParseIP(value) == nil {
		return fmt.Errorf("contains %q, expected an IP address or CIDR range", value)
	}
	if err == nil && prefix.Bits() == 0 {
		return fmt.Errorf("contains %q, which lets any client choose its own address for rate limits", value)
	}
	*n = Network(value)
	return nil
}

// MailAddress is an RFC 5322 address with an optional display name.
type MailAddress mail.Address

// UnmarshalText implements encoding.TextUnmarshaler.
func (a *MailAddress) UnmarshalText(text []byte) error {
	parsed, err := mail.ParseAddress(string(text))
	if err != nil {
		return fmt.Errorf("is %q, expected an address such as \"Verandah <codes@example.org>\"", text)
	}
	*a = MailAddress(*parsed)
	return nil
}
