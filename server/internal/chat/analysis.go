package chat

import (
	"context"
	"slices"
	"sync"
	"time"

	"verandah/server/internal/model"
	"verandah/server/internal/scam"
)

const translationTimeout = 3 * time.Second

// translateText returns the translations that finish in time. English is always requested, for the scam rules,
// and so is sourceLanguage if a recipient reads it, because the text may be in another language.
func (s *Service) translateText(ctx context.Context, text string, sourceLanguage model.Language, recipientLanguages []string) map[string]string {
	ctx, cancel := context.WithTimeout(ctx, translationTimeout)
	defer cancel()
	targetLanguages := slices.Concat(recipientLanguages, []string{string(model.LanguageEnglish)})
	slices.Sort(targetLanguages)

	translations := map[string]string{}
	var mutex sync.Mutex
	var waitGroup sync.WaitGroup
	for _, targetLanguage := range slices.Compact(targetLanguages) {
		waitGroup.Go(func() {
			translatedText, err := s.Translator.Translate(ctx, text, string(sourceLanguage), targetLanguage)
			if err != nil {
				s.Logger.DebugContext(ctx, "translation failed", "targetLanguage", targetLanguage, "error", err)
				return
			}
			mutex.Lock()
			defer mutex.Unlock()
			translations[targetLanguage] = translatedText
		})
	}
	waitGroup.Wait()
	return translations
}

func (s *Service) applyScamRules(message *model.Message, state sendState) {
	isInspectionConfirmed := state.InspectionStartsAt != nil
	result := scam.Check(scam.Message{
		Text:                  message.Text,
		EnglishTranslation:    message.Translations[string(model.LanguageEnglish)],
		IsSenderHost:          state.IsSenderHost,
		IsInspectionConfirmed: isInspectionConfirmed,
	})
	for _, flag := range result.Flags {
		message.ScamFlags = append(message.ScamFlags, string(flag))
	}
	message.HasPaymentReminder = result.HasPaymentRequest && isInspectionConfirmed && s.Clock.Now().Before(*state.InspectionStartsAt)
}
