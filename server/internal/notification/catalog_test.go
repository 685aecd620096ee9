package notification

import (
	"maps"
	"slices"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var languageCodes = []string{"en", "zh", "hi", "ne", "es", "vi", "ko", "pt", "th", "id"}

func listCatalogTexts() map[string]localizedText {
	texts := map[string]localizedText{}
	for noticeType, entry := range embeddedCatalog.Types {
		texts[noticeType+".title"] = entry.Title
		texts[noticeType+".body"] = entry.Body
	}
	for group, terms := range embeddedCatalog.Terms {
		for code, text := range terms {
			texts[group+"."+code] = text
		}
	}
	return texts
}

// newTestCatalog returns the embedded terms with one type, "sample", that has the given English body.
func newTestCatalog(body string) catalog {
	terms := maps.Clone(embeddedCatalog.Terms)
	terms["sampleReason"] = map[string]localizedText{"blurry": {"en": "The photo is blurry.", "zh": "照片模糊。"}}
	return catalog{Types: map[string]catalogEntry{"sample": {Body: localizedText{"en": body}}}, Terms: terms}
}

func renderBody(body, language string, actorName *string, parameters map[string]string) string {
	_, rendered := newTestCatalog(body).renderText("sample", language, actorName, parameters)
	return rendered
}

func TestEachCatalogTextHasAllTenLanguages(t *testing.T) {
	for key, text := range listCatalogTexts() {
		assert.ElementsMatch(t, languageCodes, slices.Collect(maps.Keys(text)), key)
		assert.NotContains(t, slices.Collect(maps.Values(text)), "", key)
	}
}

func TestEachTranslationHasTheEnglishPlaceholders(t *testing.T) {
	for key, text := range listCatalogTexts() {
		expected := placeholderPattern.FindAllString(text["en"], -1)
		for language, translated := range text {
			assert.ElementsMatch(t, expected, placeholderPattern.FindAllString(translated, -1), "%s in %s", key, language)
		}
	}
}

func TestEachPlaceholderFormatIsDefined(t *testing.T) {
	formats := append(slices.Collect(maps.Keys(embeddedCatalog.Terms)), "", timeFormat)
	for key, text := range listCatalogTexts() {
		for _, match := range placeholderPattern.FindAllStringSubmatch(text["en"], -1) {
			assert.Contains(t, formats, match[2], key)
		}
	}
}

func TestEachTypeHasAKnownCategory(t *testing.T) {
	categories := []Category{CategoryMessages, CategoryInspections, CategoryRoommates, CategorySavedListings, CategoryAccount}
	for noticeType, entry := range embeddedCatalog.Types {
		assert.Contains(t, categories, entry.Category, noticeType)
	}
}

func TestEachLanguageNamesAllWeekdaysAndMonths(t *testing.T) {
	for _, language := range languageCodes {
		assert.Len(t, strings.Split(embeddedCatalog.Terms["calendar"]["weekdays"][language], ","), 7, language)
		assert.Len(t, strings.Split(embeddedCatalog.Terms["calendar"]["months"][language], ","), 12, language)
	}
}

func TestTypeDefinedInTwoFilesIsRejected(t *testing.T) {
	file := &fstest.MapFile{Data: []byte(`{"types": {"sample": {}}}`)}

	_, err := loadCatalog(fstest.MapFS{"catalog/a.json": file, "catalog/b.json": file})

	assert.ErrorContains(t, err, `catalog/b.json: key "sample"`)
}

func TestTimeIsShownAndLabelledInTheGivenZone(t *testing.T) {
	for _, testCase := range []struct{ language, zone, expected string }{
		{"en", "Australia/Sydney", "Mon 1 Feb, 10:00 am (Sydney time)"},
		{"en", "Australia/Perth", "Mon 1 Feb, 7:00 am (Perth time)"},
		{"en", "Australia/Broken_Hill", "Mon 1 Feb, 9:30 am (Broken Hill time)"},
		{"zh", "Australia/Sydney", "2月1日周一 10:00（悉尼时间）"},
	} {
		parameters := map[string]string{"startsAt": "2027-01-31T23:00:00Z", TimeZoneParameter: testCase.zone}

		assert.Equal(t, testCase.expected, renderBody("{startsAt:time}", testCase.language, nil, parameters))
	}
}

func TestReasonCodeIsLocalized(t *testing.T) {
	assert.Equal(t, "照片模糊。", renderBody("{reason:sampleReason}", "zh", nil, map[string]string{"reason": "blurry"}))
}

func TestPlaceholderSyntaxInUserTextStaysText(t *testing.T) {
	actual := renderBody("{actor}: {title}", "en", new("{title} $1"), map[string]string{"title": "{actor}"})

	assert.Equal(t, "{title} $1: {actor}", actual)
}

func TestUnknownTypeHasAGenericTitle(t *testing.T) {
	title, _ := embeddedCatalog.renderText("added_later", "en", nil, nil)

	assert.Equal(t, "You have an update", title)
}

func TestNoticeThatCannotFillItsPlaceholdersIsRejected(t *testing.T) {
	testCatalog := newTestCatalog("{startsAt:time} {reason:sampleReason}")
	for expected, parameters := range map[string]map[string]string{
		`"startsAt" is missing`:      {},
		"not an RFC 3339 time":       {"startsAt": "tomorrow"},
		"expected an IANA time zone": {"startsAt": "2027-01-31T23:00:00Z"},
		`has code "other"`:           {"startsAt": "2027-01-31T23:00:00Z", TimeZoneParameter: "Australia/Perth", "reason": "other"},
	} {
		_, err := testCatalog.validateParameters("sample", parameters)

		assert.ErrorContains(t, err, expected)
	}
}

func TestTargetWithoutItsRequiredIDIsRejected(t *testing.T) {
	_, err := normalizeTarget(Target{Type: TargetThread})

	assert.ErrorContains(t, err, "requires an ID")
}

func TestUnknownTargetTypeIsRejected(t *testing.T) {
	_, err := normalizeTarget(Target{Type: "website", ID: uuid.New()})

	assert.ErrorContains(t, err, "is unknown")
}

func TestZeroTargetOpensNoScreen(t *testing.T) {
	actual, err := normalizeTarget(Target{})

	require.NoError(t, err)
	assert.Equal(t, TargetNone, actual.Type)
}
