package test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func getCampusQuery(server *testserver.Server) string {
	return "campusId=" + server.GetCampus("UNSW Kensington").ID.String()
}

func TestSearchWithoutMatchReturnsEmptyArray(t *testing.T) {
	server := testserver.New(t)

	actual := server.CreateUnverifiedStudent().Get("/listings")

	assert.JSONEq(t, `{"items": [], "nextCursor": null, "totalCount": 0}`, string(actual.Body))
}

func TestEachFilterExcludesListingsThatDoNotMatch(t *testing.T) {
	server := testserver.New(t)
	host, seeker := server.CreateVerifiedHost(), server.CreateUnverifiedStudent()
	carlton := server.GetSuburb("Carlton", model.StateVIC)
	expected := server.CreateLiveListing(host, testserver.InSuburb(carlton), testserver.WithRent(200), func(listing *model.Listing) {
		listing.RoomType, listing.HouseholdGender = model.RoomEnsuite, model.HouseholdFemale
		listing.Furnished, listing.BillsIncluded = true, true
		listing.AvailableFrom = new(time.Date(2027, time.January, 20, 0, 0, 0, 0, time.UTC))
	})
	server.CreateLiveListing(host, func(listing *model.Listing) { listing.AvailableUntil = new(listing.AvailableFrom.AddDate(0, 3, 0)) })

	for _, query := range []string{
		"state=VIC", fmt.Sprint("suburbId=", carlton.ID), "maxRentWeekly=200", "roomType=ensuite", "householdGender=female",
		"furnished=true", "billsIncluded=true", "moveIn=2027-01-20", "moveIn=2027-05-02", "bounds=-38,144,-37,145",
		"campusId=" + server.GetCampus("UniMelb Parkville").ID.String(),
	} {
		assert.Equal(t, []uuid.UUID{expected.ID}, seeker.SearchListingIDs(query), query)
	}
}

func TestCommuteFilterExcludesLongerCommutes(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	expected := server.CreateLiveListing(host)
	server.CreateLiveListing(host, testserver.InSuburb(server.GetSuburb("Penrith", model.StateNSW)))

	actual := server.CreateUnverifiedStudent().SearchListingIDs(getCampusQuery(server) + "&maxCommuteMinutes=30")

	assert.Equal(t, []uuid.UUID{expected.ID}, actual)
}

func TestListingWithoutCommuteSortsLastAndFailsCommuteFilter(t *testing.T) {
	server := testserver.New(t)
	host, seeker := server.CreateVerifiedHost(), server.CreateUnverifiedStudent()
	unroutable, routable := server.CreateLiveListing(host), server.CreateLiveListing(host)
	server.DB.Exec("UPDATE listing_commutes SET minutes = NULL, source = NULL, journey = NULL WHERE listing_id = ?", unroutable.ID)
	server.Transact(func(tx *gorm.DB) error { return server.App.Listings.RefreshHostListings(tx, host.ID) })

	assert.Equal(t, []uuid.UUID{routable.ID, unroutable.ID}, seeker.SearchListingIDs(getCampusQuery(server)+"&sort=commute&limit=1"))
	assert.Equal(t, []uuid.UUID{routable.ID}, seeker.SearchListingIDs(getCampusQuery(server)+"&maxCommuteMinutes=300"))
}

func TestEachSortOrdersListingsAcrossPages(t *testing.T) {
	server := testserver.New(t)
	host, seeker := server.CreateVerifiedHost(), server.CreateUnverifiedStudent()
	create := func(suburbName string, rentWeekly int) uuid.UUID {
		return server.CreateLiveListing(host, testserver.InSuburb(server.GetSuburb(suburbName, model.StateNSW)), testserver.WithRent(rentWeekly)).ID
	}
	burwood, kingsford, penrith := create("Burwood", 200), create("Kingsford", 400), create("Penrith", 300)

	for query, expected := range map[string][]uuid.UUID{
		"sort=newest":                       {penrith, kingsford, burwood},
		"sort=rent":                         {burwood, penrith, kingsford},
		"sort=commute":                      {kingsford, burwood, penrith},
		"sort=distance":                     {kingsford, burwood, penrith},
		"sort=distance&lat=-33.7&lng=150.7": {penrith, burwood, kingsford},
	} {
		assert.Equal(t, expected, seeker.SearchListingIDs(getCampusQuery(server)+"&limit=1&"+query), query)
	}
}

func TestPagingReturnsTiedListingsExactlyOnce(t *testing.T) {
	server := testserver.New(t)
	host, seeker := server.CreateVerifiedHost(), server.CreateUnverifiedStudent()
	publishedAt := server.Clock.Now()
	var expected []uuid.UUID
	for range 7 {
		expected = append(expected, server.CreateLiveListing(host, func(listing *model.Listing) { listing.PublishedAt = &publishedAt }).ID)
	}

	for _, sort := range []string{"newest", "rent", "commute", "distance"} {
		assert.ElementsMatch(t, expected, seeker.SearchListingIDs(getCampusQuery(server)+"&limit=2&sort="+sort), sort)
	}
}

func TestFirstPageCountsEveryMatch(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	for range 3 {
		server.CreateLiveListing(host)
	}

	actual := testserver.Decode[api.ListingPage](host.Get("/listings?limit=1"))

	assert.Equal(t, new(3), actual.TotalCount)
}

func TestSearchOmitsListingsThatAreNotLive(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	for _, status := range []model.ListingStatus{model.ListingDraft, model.ListingPending, model.ListingPaused, model.ListingFilled, model.ListingRemoved} {
		server.CreateLiveListing(host, testserver.WithStatus(status))
	}

	assert.Empty(t, server.CreateUnverifiedStudent().SearchListingIDs(""))
}

func TestSearchOmitsListingsAcrossABlockInEitherDirection(t *testing.T) {
	server := testserver.New(t)
	seeker, blockedHost, blockingHost := server.CreateUnverifiedStudent(), server.CreateVerifiedHost(), server.CreateVerifiedHost()
	server.CreateLiveListing(blockedHost)
	server.CreateLiveListing(blockingHost)
	server.CreateBlock(seeker, blockedHost)
	server.CreateBlock(blockingHost, seeker)

	assert.Empty(t, seeker.SearchListingIDs(""))
}

func TestMapBoundsDoNotLocateTheExactPin(t *testing.T) {
	server := testserver.New(t)
	server.CreateLiveListing(server.CreateVerifiedHost())
	const margin = 0.0002

	actual := server.CreateUnverifiedStudent().SearchListingIDs(fmt.Sprintf("bounds=%f,%f,%f,%f",
		testserver.ListingLat-margin, testserver.ListingLng-margin, testserver.ListingLat+margin, testserver.ListingLng+margin))

	assert.Empty(t, actual)
}

func TestInvalidFilterNamesItsField(t *testing.T) {
	server := testserver.New(t)
	seeker := server.CreateUnverifiedStudent()

	for _, testCase := range []struct {
		query, expectedField string
		expectedCode         apperror.Code
	}{
		{"maxRentWeekly=49", "maxRentWeekly", apperror.FieldTooSmall},
		{"maxRentWeekly=2001", "maxRentWeekly", apperror.FieldTooLarge},
		{"maxRentWeekly=cheap", "maxRentWeekly", apperror.FieldInvalid},
		{"state=TAS", "state", apperror.FieldInvalid},
		{"moveIn=2027-02-30", "moveIn", apperror.FieldInvalid},
		{"campusId=unsw", "campusId", apperror.FieldInvalid},
		{"campusId=" + uuid.NewString(), "campusId", apperror.FieldInvalid},
		{"suburbId=999999", "suburbId", apperror.FieldInvalid},
		{"maxCommuteMinutes=30", "maxCommuteMinutes", apperror.CampusRequired},
		{"sort=commute", "sort", apperror.CampusRequired},
		{"sort=distance", "sort", apperror.CampusRequired},
		{"sort=distance&lat=-33", "lng", apperror.FieldRequired},
		{"sort=distance&lat=NaN&lng=151", "lat", apperror.FieldInvalid},
		{"bounds=-33,151,-34,152", "bounds", apperror.FieldInvalid},
		{"cursor=abc", "cursor", apperror.InvalidCursor},
	} {
		seeker.Get("/listings?"+testCase.query).AssertFieldError(testCase.expectedField, testCase.expectedCode)
	}
}

func TestCursorOfAnotherSortIsNotAServerError(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	server.CreateLiveListing(host)
	server.CreateLiveListing(host)
	cursor := *testserver.Decode[api.ListingPage](host.Get("/listings?limit=1&sort=newest")).NextCursor

	actual := testserver.Decode[api.ListingPage](host.Get("/listings?sort=rent&cursor=" + cursor))

	assert.Empty(t, actual.Items)
}

func TestExpiringCommutesAreRecomputed(t *testing.T) {
	server := testserver.New(t)
	listing := server.CreateLiveListing(server.CreateVerifiedHost())
	server.DB.Exec("UPDATE listing_commutes SET minutes = NULL, journey = NULL")
	server.Clock.Advance(6*24*time.Hour + time.Minute)

	server.RunScheduledJob("refresh_commutes")

	assert.Zero(t, server.CountRows("listing_commutes", "listing_id = ? AND minutes IS NULL", listing.ID))
	server.AssertSearchEntriesMatchSource()
}

func TestCommuteFilterIsExactAtEachFilterGroupBoundary(t *testing.T) {
	server := testserver.New(t)
	host, seeker := server.CreateVerifiedHost(), server.CreateUnverifiedStudent()
	listing := server.CreateLiveListing(host)

	for _, minutes := range []int{2, 15, 16, 30, 31, 45, 46, 60, 61, 300} {
		server.DB.Exec("UPDATE listing_commutes SET minutes = ?", minutes)
		server.Transact(func(tx *gorm.DB) error { return server.App.Listings.RefreshHostListings(tx, host.ID) })

		query := getCampusQuery(server) + "&maxCommuteMinutes="
		assert.Equal(t, []uuid.UUID{listing.ID}, seeker.SearchListingIDs(fmt.Sprint(query, minutes)), minutes)
		assert.Empty(t, seeker.SearchListingIDs(fmt.Sprint(query, minutes-1)), minutes)
	}
}

func TestChangeThatIsNotSearchableKeepsTheSearchEntries(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	listing := server.CreateLiveListing(host)

	changeListingStatus(host, listing.ID, "confirm-availability")

	server.AssertSearchEntriesMatchSource()
	assert.Zero(t, server.CountRows("search_entries", "xmin = (SELECT xmin FROM listings)"))
}

func TestEachRoomTypeAndHouseholdGenderOfTheContractHasFilterGroups(t *testing.T) {
	server := testserver.New(t)
	document, err := api.LoadDocument()
	require.NoError(t, err)

	for column, schemaName := range map[string]string{"room_type": "RoomType", "household_gender": "HouseholdGender"} {
		var actual []string
		require.NoError(t, server.DB.Table("filter_groups").Distinct().Pluck(column, &actual).Error)

		assert.ElementsMatch(t, document.Components.Schemas[schemaName].Value.Enum, actual, column)
	}
}

// Search scans its columns by position, and the saved list by name.
func TestSearchResultEqualsTheSavedListingsCard(t *testing.T) {
	for name, setFlag := range map[string]testserver.ListingOption{
		"furnished":      func(listing *model.Listing) { listing.Furnished, listing.BillsIncluded = true, false },
		"bills included": func(listing *model.Listing) { listing.Furnished, listing.BillsIncluded = false, true },
	} {
		t.Run(name, func(t *testing.T) {
			server := testserver.New(t)
			seeker := server.CreateVerifiedStudent(withCampus(server, "UNSW Kensington"))
			listing := server.CreateLiveListing(server.CreateVerifiedHost(), setFlag)
			seeker.Put("/saved/listings/"+listing.ID.String(), nil).RequireSuccess()

			actual := testserver.Decode[api.ListingPage](seeker.Get("/listings?" + getCampusQuery(server))).Items

			require.Len(t, actual, 1)
			assert.Equal(t, testserver.Decode[api.ListingPage](seeker.Get("/saved/listings")).Items, actual)
		})
	}
}
