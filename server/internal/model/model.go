// Package model declares the database rows and their enumerations.
package model

// State is one of the five Australian states that Verandah covers.
type State string

// The covered states.
const (
	StateNSW State = "NSW"
	StateVIC State = "VIC"
	StateQLD State = "QLD"
	StateSA  State = "SA"
	StateWA  State = "WA"
)

// Language is an ISO 639-1 code.
type Language string

// LanguageEnglish is the default language.
const LanguageEnglish Language = "en"

// Languages lists the supported languages.
var Languages = []Language{LanguageEnglish, "zh", "hi", "ne", "es", "vi", "ko", "pt", "th", "id"}
