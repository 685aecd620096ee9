package translation

import (
	"context"
	"net/http"
	"slices"
	"strings"
	"sync/atomic"
	"time"
)

const (
	languageListLifetime = 10 * time.Minute
	// minDetectionConfidence is on LibreTranslate's scale of 0 to 100.
	minDetectionConfidence = 50
)

// libreTranslateCodes lists the codes that LibreTranslate's releases use for
// Simplified Chinese and Brazilian Portuguese, most specific first.
var libreTranslateCodes = map[string][]string{
	"zh": {"zh-Hans", "zh"},
	"pt": {"pt-BR", "pb", "pt"},
}

type libreTranslate struct {
	baseURL      string
	apiKey       string
	client       engineClient
	languageList atomic.Pointer[languageList]
}

type languageList struct {
	codes     []string
	expiresAt time.Time
}

type libreTranslateResponse struct {
	TranslatedText   string `json:"translatedText"`
	DetectedLanguage struct {
		Language   string  `json:"language"`
		Confidence float64 `json:"confidence"`
	} `json:"detectedLanguage"`
}

func newLibreTranslate(baseURL, apiKey string) *libreTranslate {
	return &libreTranslate{
		baseURL: strings.TrimRight(baseURL, "/"),
		apiKey:  apiKey,
		client:  newEngineClient("LibreTranslate", ""),
	}
}

func (l *libreTranslate) Translate(ctx context.Context, text, sourceLanguage, targetLanguage string) (string, error) {
	languages, err := l.getLanguageList(ctx)
	if err != nil {
		return "", err
	}
	targetCode := languages.findCode(targetLanguage)
	if targetCode == "" {
		return "", errUnsupported
	}
	response, err := l.requestTranslation(ctx, text, "auto", targetCode)
	if err != nil {
		return "", err
	}

	sourceCode := languages.findCode(sourceLanguage)
	detected := response.DetectedLanguage
	isConfident := detected.Confidence >= minDetectionConfidence
	if sourceCode == "" && (detected.Language != "en" || !isConfident) {
		// Without a model for the sender's language, detection picks a related one: Nepali is read as Hindi.
		return "", errUnsupported
	}
	if !isConfident && detected.Language != "" && detected.Language != sourceCode {
		response, err = l.requestTranslation(ctx, text, sourceCode, targetCode)
	}
	return response.TranslatedText, err
}

func (l *libreTranslate) requestTranslation(ctx context.Context, text, sourceCode, targetCode string) (libreTranslateResponse, error) {
	request := map[string]string{"q": text, "source": sourceCode, "target": targetCode, "format": "text"}
	if l.apiKey != "" {
		request["api_key"] = l.apiKey
	}
	var response libreTranslateResponse
	if err := l.client.sendRequest(ctx, http.MethodPost, l.baseURL+"/translate", request, &response); err != nil {
		return libreTranslateResponse{}, err
	}
	if !isUsableTranslation(response.TranslatedText) {
		return libreTranslateResponse{}, errUnsupported
	}
	return response, nil
}

func (l *libreTranslate) getLanguageList(ctx context.Context) (*languageList, error) {
	if cached := l.languageList.Load(); cached != nil && time.Now().Before(cached.expiresAt) {
		return cached, nil
	}
	var response []struct {
		Code string `json:"code"`
	}
	if err := l.client.sendRequest(ctx, http.MethodGet, l.baseURL+"/languages", nil, &response); err != nil {
		return nil, err
	}
	languages := &languageList{expiresAt: time.Now().Add(languageListLifetime)}
	for _, language := range response {
		languages.codes = append(languages.codes, language.Code)
	}
	l.languageList.Store(languages)
	return languages, nil
}

// findCode returns the server's code for language, or "" if the server lacks it.
func (l *languageList) findCode(language string) string {
	for _, code := range slices.Concat(libreTranslateCodes[language], []string{language}) {
		if slices.Contains(l.codes, code) {
			return code
		}
	}
	return ""
}

// isUsableTranslation rejects blank output and NUL, which PostgreSQL cannot store.
func isUsableTranslation(text string) bool {
	return strings.TrimSpace(text) != "" && !strings.ContainsRune(text, 0)
}
