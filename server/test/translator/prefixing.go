// Package translator holds the Translator fake for API tests and benchmarks.
package translator

import "context"

// Prefixing marks text with the target language: "Hello" becomes "[vi] Hello".
// Like a real engine, it leaves text that is already in the target language unchanged.
type Prefixing struct{}

// Translate implements translation.Translator.
func (Prefixing) Translate(_ context.Context, text, sourceLanguage, targetLanguage string) (string, error) {
	if sourceLanguage == targetLanguage {
		return text, nil
	}
	return "[" + targetLanguage + "] " + text, nil
}
