// Package translation translates chat messages with a bundled phrase table and
// optional self-hosted engines.
package translation

import (
	"context"
	"errors"
	"fmt"
	"time"
)

// ErrUnavailable is wrapped by every error that a Translator in this package
// returns. Those errors contain neither the text nor an API key.
var ErrUnavailable = errors.New("translation unavailable")

// errUnsupported marks input that a healthy translator cannot handle.
var errUnsupported = fmt.Errorf("%w: unsupported text or language pair", ErrUnavailable)

// Translator translates text into targetLanguage. sourceLanguage is the sender's
// interface language, which may differ from the language of the text.
type Translator interface {
	Translate(ctx context.Context, text, sourceLanguage, targetLanguage string) (string, error)
}

// Config holds the engines' settings. An engine with an empty URL is not used.
type Config struct {
	LibreTranslateURL    string
	LibreTranslateAPIKey string
	// ChatCompletionsURL is the server's origin, its API base (ending in /v1) or the full endpoint.
	ChatCompletionsURL    string
	ChatCompletionsModel  string
	ChatCompletionsAPIKey string
}

// New returns a Translator that tries the phrase table, then LibreTranslate,
// then the chat-completions server.
func New(config Config) Translator {
	translators := []Translator{NewPhraseTable()}
	if config.LibreTranslateURL != "" {
		engine := newLibreTranslate(config.LibreTranslateURL, config.LibreTranslateAPIKey)
		translators = append(translators, newCircuitBreaker(engine, time.Now))
	}
	if config.ChatCompletionsURL != "" {
		engine := newChatCompletions(config.ChatCompletionsURL, config.ChatCompletionsModel, config.ChatCompletionsAPIKey)
		translators = append(translators, newCircuitBreaker(engine, time.Now))
	}
	return NewChain(translators...)
}

type chain []Translator

// NewChain returns a Translator that returns the first successful translation.
func NewChain(translators ...Translator) Translator {
	return chain(translators)
}

func (c chain) Translate(ctx context.Context, text, sourceLanguage, targetLanguage string) (string, error) {
	failures := []error{ErrUnavailable}
	for _, translator := range c {
		translatedText, err := translator.Translate(ctx, text, sourceLanguage, targetLanguage)
		if err == nil {
			return translatedText, nil
		}
		if !errors.Is(err, errUnsupported) {
			failures = append(failures, err)
		}
		if ctx.Err() != nil {
			break
		}
	}
	return "", errors.Join(failures...)
}
