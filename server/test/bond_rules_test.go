package test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func getNSWBondRule(client *testserver.Client) api.BondRule {
	rules := testserver.Decode[api.BondRulePage](client.Get("/bond/rules")).Items
	return rules[slices.IndexFunc(rules, func(rule api.BondRule) bool { return rule.State == api.StateNSW })]
}

func editNSWBondRule(client *testserver.Client, edit func(*api.BondRuleContent)) *testserver.Response {
	rule := getNSWBondRule(client)
	content := api.BondRuleContent{
		MaxWeeks: rule.MaxWeeks, LodgeBody: rule.LodgeBody, LodgeDays: rule.LodgeDays,
		LodgeDaysUnit: rule.LodgeDaysUnit, WebsiteURL: rule.WebsiteURL, Notes: rule.Notes,
	}
	edit(&content)
	return client.Put("/bond/rules/NSW", content)
}

func TestEachStateStartsWithFourWeekCapAndNotesInTenLanguages(t *testing.T) {
	server := testserver.New(t)

	actual := testserver.Decode[api.BondRulePage](server.CreateUnverifiedStudent().Get("/bond/rules")).Items

	require.Len(t, actual, 5)
	for _, rule := range actual {
		assert.Equal(t, 4, rule.MaxWeeks, rule.State)
		assert.Len(t, rule.Notes, len(model.Languages), rule.State)
	}
}

func TestBondRuleEditReachesMembers(t *testing.T) {
	server := testserver.New(t)

	editNSWBondRule(server.CreateModerator(), func(content *api.BondRuleContent) { content.MaxWeeks = 2 }).RequireSuccess()

	assert.Equal(t, 2, getNSWBondRule(server.CreateVerifiedStudent()).MaxWeeks)
}

func TestOnlyModeratorsEditBondRules(t *testing.T) {
	server := testserver.New(t)

	response := editNSWBondRule(server.CreateVerifiedHost(), func(content *api.BondRuleContent) { content.MaxWeeks = 8 })

	response.AssertProblem(apperror.Forbidden)
}

func TestBondRuleEditRecordsModerator(t *testing.T) {
	server := testserver.New(t)
	moderator := server.CreateModerator(testserver.WithDisplayName("Nadia"))
	editNSWBondRule(moderator, func(content *api.BondRuleContent) { content.MaxWeeks = 3 }).RequireSuccess()

	actual := testserver.Decode[api.BondRuleChangePage](moderator.Get("/bond/rules/NSW/changes")).Items

	require.Len(t, actual, 1)
	assert.Equal(t, new("Nadia"), actual[0].ModeratorName)
	assert.Equal(t, 3, actual[0].MaxWeeks)
}

func TestEnglishBondNotesEditRemovesUnchangedTranslations(t *testing.T) {
	server := testserver.New(t)
	moderator := server.CreateModerator()

	editNSWBondRule(moderator, func(content *api.BondRuleContent) {
		content.Notes["en"] = "No exceptions."
		content.Notes["es"] = "Sin excepciones."
	}).RequireSuccess()

	assert.Equal(t, api.BondRuleNotes{"en": "No exceptions.", "es": "Sin excepciones."}, getNSWBondRule(moderator).Notes)
}

func TestBondNotesTranslationEditKeepsOtherLanguages(t *testing.T) {
	server := testserver.New(t)
	moderator := server.CreateModerator()

	editNSWBondRule(moderator, func(content *api.BondRuleContent) { content.Notes["es"] = "Corregido." }).RequireSuccess()

	assert.Len(t, getNSWBondRule(moderator).Notes, len(model.Languages))
}

func TestBondNotesRequireEnglish(t *testing.T) {
	server := testserver.New(t)

	response := editNSWBondRule(server.CreateModerator(), func(content *api.BondRuleContent) { content.Notes["en"] = " " })

	response.AssertFieldError("notes", apperror.FieldRequired)
}

func TestBondWebsiteMustBeGovernmentSite(t *testing.T) {
	server := testserver.New(t)
	moderator := server.CreateModerator()

	for _, address := range []string{"https://nsw.gov.au.example.com", "http://nsw.gov.au", "https://example.com/.gov.au", "not a site"} {
		response := editNSWBondRule(moderator, func(content *api.BondRuleContent) { content.WebsiteURL = address })

		response.AssertFieldError("websiteUrl", apperror.BondWebsiteNotOfficial)
	}
}

func TestBondWebsiteWithoutSchemeIsAccepted(t *testing.T) {
	server := testserver.New(t)

	response := editNSWBondRule(server.CreateModerator(), func(content *api.BondRuleContent) { content.WebsiteURL = " nsw.gov.au/bonds " })

	assert.Equal(t, "https://nsw.gov.au/bonds", testserver.Decode[api.BondRule](response).WebsiteURL)
}
