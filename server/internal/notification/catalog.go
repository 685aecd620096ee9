package notification

import (
	"bytes"
	"embed"
	"encoding/json"
	"fmt"
	"io/fs"
	"regexp"
	"time"
)

// TimeZoneParameter names the parameter with the IANA zone in which {name:time} placeholders are shown.
const TimeZoneParameter = "timeZone"

const (
	actorPlaceholder = "actor"
	timeFormat       = "time"
	defaultLanguage  = "en"
)

//go:embed catalog/*.json
var catalogFiles embed.FS

// placeholderPattern matches {name} and {name:format}. A format is "time" or the name of a term group.
var placeholderPattern = regexp.MustCompile(`\{(\w+)(?::(\w+))?\}`)

// localizedText maps a language code to text.
type localizedText map[string]string

func (text localizedText) get(language string) string {
	if translated, ok := text[language]; ok {
		return translated
	}
	return text[defaultLanguage]
}

type catalogEntry struct {
	Category Category      `json:"category"`
	Title    localizedText `json:"title"`
	Body     localizedText `json:"body"`
}

// catalog is the union of the files in catalog/, one for each feature.
type catalog struct {
	Types map[string]catalogEntry `json:"types"`
	// Terms maps a group and a code, such as a rejection reason, to its text.
	Terms map[string]map[string]localizedText `json:"terms"`
}

var embeddedCatalog = mustLoadCatalog()

func mustLoadCatalog() catalog {
	loaded, err := loadCatalog(catalogFiles)
	if err != nil {
		panic(err)
	}
	return loaded
}

func loadCatalog(files fs.FS) (catalog, error) {
	merged := catalog{Types: map[string]catalogEntry{}, Terms: map[string]map[string]localizedText{}}
	paths, err := fs.Glob(files, "catalog/*.json")
	if err != nil {
		return catalog{}, err
	}
	for _, path := range paths {
		if err := merged.addFile(files, path); err != nil {
			return catalog{}, fmt.Errorf("load %s: %w", path, err)
		}
	}
	return merged, nil
}

func (c catalog) addFile(files fs.FS, path string) error {
	content, err := fs.ReadFile(files, path)
	if err != nil {
		return err
	}
	var file catalog
	decoder := json.NewDecoder(bytes.NewReader(content))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&file); err != nil {
		return err
	}
	if err := copyUniqueKeys(c.Types, file.Types); err != nil {
		return err
	}
	return copyUniqueKeys(c.Terms, file.Terms)
}

func copyUniqueKeys[Value any](destination, source map[string]Value) error {
	for key, value := range source {
		if _, exists := destination[key]; exists {
			return fmt.Errorf("key %q is defined in another file", key)
		}
		destination[key] = value
	}
	return nil
}

// validateParameters returns the entry of the notice's type if the notice can fill each of its placeholders.
func (c catalog) validateParameters(noticeType string, parameters map[string]string) (catalogEntry, error) {
	entry, ok := c.Types[noticeType]
	if !ok {
		return entry, fmt.Errorf("notification type %q is not in the catalog", noticeType)
	}
	for _, match := range placeholderPattern.FindAllStringSubmatch(entry.Title[defaultLanguage]+entry.Body[defaultLanguage], -1) {
		if match[1] == actorPlaceholder {
			continue
		}
		if _, err := c.formatParameter(match[1], match[2], parameters, defaultLanguage); err != nil {
			return entry, fmt.Errorf("notification type %q: %w", noticeType, err)
		}
	}
	return entry, nil
}

// renderText returns a notification's title and body. actorName is nil if the actor's account is deleted.
func (c catalog) renderText(noticeType, language string, actorName *string, parameters map[string]string) (title, body string) {
	entry, ok := c.Types[noticeType]
	if !ok {
		// A newer instance can store a type that this one lacks during a rolling deployment.
		return c.Terms["common"]["unknownType"].get(language), ""
	}
	// Replacement is a single pass, so braces in a name or a parameter stay text.
	replacePlaceholder := func(placeholder string) string {
		match := placeholderPattern.FindStringSubmatch(placeholder)
		if match[1] == actorPlaceholder {
			if actorName == nil {
				return c.Terms["common"]["deletedUser"].get(language)
			}
			return *actorName
		}
		value, err := c.formatParameter(match[1], match[2], parameters, language)
		if err != nil {
			// Send validated the parameters, so the catalog has changed since the row was stored.
			return ""
		}
		return value
	}
	return placeholderPattern.ReplaceAllStringFunc(entry.Title.get(language), replacePlaceholder),
		placeholderPattern.ReplaceAllStringFunc(entry.Body.get(language), replacePlaceholder)
}

func (c catalog) formatParameter(name, format string, parameters map[string]string, language string) (string, error) {
	value, ok := parameters[name]
	if !ok {
		return "", fmt.Errorf("parameter %q is missing", name)
	}
	switch format {
	case "":
		return value, nil
	case timeFormat:
		instant, err := time.Parse(time.RFC3339, value)
		if err != nil {
			return "", fmt.Errorf("parameter %q is not an RFC 3339 time: %w", name, err)
		}
		return c.formatTime(instant, parameters[TimeZoneParameter], language)
	default:
		term, ok := c.Terms[format][value]
		if !ok {
			return "", fmt.Errorf("parameter %q has code %q, which is not in term group %q", name, value, format)
		}
		return term.get(language), nil
	}
}
