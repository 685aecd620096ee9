package bond

import (
	"context"
	"net/url"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/input"
	"verandah/server/internal/model"
)

const maxListedChangeCount = 20

// ListRules returns the rules of every state.
func (s *Service) ListRules(ctx context.Context) ([]model.BondRule, error) {
	var rules []model.BondRule
	err := s.DB.WithContext(ctx).Order("state").Find(&rules).Error
	return rules, err
}

// UpdateRule replaces the rules of rule.State and records who changed them.
func (s *Service) UpdateRule(ctx context.Context, moderatorID uuid.UUID, rule model.BondRule) (model.BondRule, error) {
	rule, err := normalizeRule(rule)
	if err != nil {
		return model.BondRule{}, err
	}
	rule.UpdatedAt = s.Clock.Now()
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var stored model.BondRule
		if err := tx.Clauses(database.ForUpdate).Take(&stored, "state = ?", rule.State).Error; err != nil {
			return err
		}
		removeStaleTranslations(rule.Notes, stored.Notes)
		if err := tx.Save(&rule).Error; err != nil {
			return err
		}
		return tx.Create(&model.BondRuleChange{State: rule.State, ModeratorID: &moderatorID, Rule: rule}).Error
	})
	return rule, err
}

// ListRuleChanges returns the latest edits of a state's rules, newest first.
func (s *Service) ListRuleChanges(ctx context.Context, state model.State) ([]model.BondRuleChange, error) {
	var changes []model.BondRuleChange
	err := s.DB.WithContext(ctx).Preload("Moderator").Where("state = ?", state).
		Order("created_at DESC").Limit(maxListedChangeCount).Find(&changes).Error
	return changes, err
}

func normalizeRule(rule model.BondRule) (model.BondRule, error) {
	if rule.LodgeBody = input.CleanLine(rule.LodgeBody); rule.LodgeBody == "" {
		return rule, apperror.FieldRequired.Errorf("lodgeBody is blank").WithField("lodgeBody")
	}
	websiteURL, isOfficial := normalizeWebsiteURL(rule.WebsiteURL)
	if !isOfficial {
		return rule, apperror.BondWebsiteNotOfficial.Errorf("websiteUrl is not an HTTPS address under gov.au").WithField("websiteUrl")
	}
	rule.WebsiteURL = websiteURL

	notes := map[string]string{}
	for language, text := range rule.Notes {
		if !slices.Contains(model.Languages, model.Language(language)) {
			return rule, apperror.FieldInvalid.Errorf("notes has a key that is not a supported language").WithField("notes")
		}
		if text = input.TrimText(text); text != "" {
			notes[language] = text
		}
	}
	if notes[string(model.LanguageEnglish)] == "" {
		return rule, apperror.FieldRequired.Errorf("notes.en is blank").WithField("notes")
	}
	rule.Notes = notes
	return rule, nil
}

// normalizeWebsiteURL accepts only government sites, because users are sent there to confirm their bond.
func normalizeWebsiteURL(address string) (normalized string, isOfficial bool) {
	address = input.CleanLine(address)
	if !strings.Contains(address, "://") {
		address = "https://" + address
	}
	parsed, err := url.Parse(address)
	if err != nil || parsed.Scheme != "https" || parsed.User != nil {
		return "", false
	}
	return parsed.String(), strings.HasSuffix(strings.ToLower(parsed.Host), ".gov.au")
}

// removeStaleTranslations deletes from notes each translation that was written for other English text.
// Its readers get the English text until a moderator translates it again.
func removeStaleTranslations(notes, storedNotes map[string]string) {
	if english := string(model.LanguageEnglish); notes[english] == storedNotes[english] {
		return
	}
	for language, text := range notes {
		if text == storedNotes[language] {
			delete(notes, language)
		}
	}
}
