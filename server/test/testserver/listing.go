package testserver

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"verandah/server/api"
	"verandah/server/internal/geography"
	"verandah/server/internal/listing"
	"verandah/server/internal/model"
)

// The private values of a listing fixture, for tests that look for them in responses.
const (
	ListingAddressLine = "14 Wattlebird Lane"
	ListingLat         = -33.924613
	ListingLng         = 151.227391
)

// ListingOption changes a listing before it is stored.
type ListingOption func(*model.Listing)

// InSuburb moves a listing to the centre of suburb.
func InSuburb(suburb geography.Suburb) ListingOption {
	return func(listing *model.Listing) {
		listing.SuburbID, listing.Suburb, listing.State, listing.Postcode = &suburb.ID, suburb.Name, suburb.State, suburb.Postcode
		listing.Lat, listing.Lng = suburb.Lat, suburb.Lng
	}
}

// WithRent sets the weekly rent and a bond of four weeks.
func WithRent(rentWeekly int) ListingOption {
	return func(listing *model.Listing) { listing.RentWeekly, listing.BondAmount = rentWeekly, new(4*rentWeekly) }
}

// WithStatus sets the listing's status.
func WithStatus(status model.ListingStatus) ListingOption {
	return func(listing *model.Listing) { listing.Status = status }
}

// CreateLiveListing stores a searchable private room in Kingsford NSW at $300 a week with a $1,200 bond.
// Its photo has a media row and no blob.
func (s *Server) CreateLiveListing(host *Client, options ...ListingOption) *model.Listing {
	now := s.Clock.Now()
	photo := model.Media{OwnerID: &host.ID, Purpose: model.MediaListingPhoto, Status: model.MediaReady, ContentType: "image/jpeg", AttachedAt: &now}
	require.NoError(s.T, s.DB.Create(&photo).Error)

	row := &model.Listing{
		ID:       uuid.New(),
		HostID:   host.ID,
		Status:   model.ListingLive,
		Language: host.Language,
		ListingContent: model.ListingContent{
			Title:            "Sunny room with a study desk",
			Description:      "A quiet room in a friendly share house.",
			RoomType:         model.RoomPrivate,
			AvailableFrom:    new(time.Date(2027, time.February, 1, 0, 0, 0, 0, time.UTC)),
			HouseholdGender:  model.HouseholdMixed,
			Amenities:        pq.StringArray{},
			HouseRulePresets: pq.StringArray{},
			HouseRules:       pq.StringArray{},
			Photos:           pq.StringArray{photo.ID.String()},
			AddressLine:      ListingAddressLine,
		},
		PublishedAt:  &now,
		HostActiveAt: now,
		UpdatedAt:    now,
	}
	InSuburb(s.GetSuburb("Kingsford", model.StateNSW))(row)
	WithRent(300)(row)
	row.Lat, row.Lng = ListingLat, ListingLng
	for _, option := range options {
		option(row)
	}
	approximateLocation := geography.OffsetPoint(geography.Point{Lat: row.Lat, Lng: row.Lng}, 200, 1)
	row.ApproximateLat, row.ApproximateLng = approximateLocation.Lat, approximateLocation.Lng
	s.Transact(func(tx *gorm.DB) error {
		if err := tx.Create(row).Error; err != nil {
			return err
		}
		if err := s.App.Listings.RefreshCommutes(tx, row); err != nil {
			return err
		}
		return listing.RefreshSearchEntries(tx, row.ID)
	})
	return row
}

// NewListingContent returns content that passes the automated checks, with a newly uploaded photo.
func (c *Client) NewListingContent() Object {
	return Object{
		"title":         "Sunny room with a study desk",
		"description":   "A quiet room in a friendly share house.",
		"rentWeekly":    300,
		"bondAmount":    1200,
		"availableFrom": "2027-02-01",
		"photos":        []uuid.UUID{c.UploadPhoto(model.MediaListingPhoto)},
		"suburbId":      c.Server.GetSuburb("Kingsford", model.StateNSW).ID,
		"addressLine":   ListingAddressLine,
		"location":      api.Coordinates{Lat: ListingLat, Lng: ListingLng},
	}
}

// GetHostListingPath returns the path of a listing for its host.
func GetHostListingPath(listingID uuid.UUID) string {
	return "/host/listings/" + listingID.String()
}

// SaveDraft creates a draft and returns its ID.
func (c *Client) SaveDraft(content Object) uuid.UUID {
	return Decode[api.HostListing](c.Put(GetHostListingPath(uuid.New()), content)).ID
}

// PublishListing creates and submits a listing, and returns it after its background checks.
func (c *Client) PublishListing(content Object) api.HostListing {
	listingID := c.SaveDraft(content)
	c.Post(GetHostListingPath(listingID)+"/publish", nil).RequireSuccess()
	c.Server.WaitForJobs()
	return c.GetHostListing(listingID)
}

// EditListing replaces a listing's content and returns it after its background checks.
func (c *Client) EditListing(listingID uuid.UUID, content Object) api.HostListing {
	c.Put(GetHostListingPath(listingID), content).RequireSuccess()
	c.Server.WaitForJobs()
	return c.GetHostListing(listingID)
}

// GetHostListing returns one of the client's own listings.
func (c *Client) GetHostListing(listingID uuid.UUID) api.HostListing {
	return Decode[api.HostListing](c.Get(GetHostListingPath(listingID)))
}

// GetListing returns a listing's detail.
func (c *Client) GetListing(listingID uuid.UUID) api.Listing {
	return Decode[api.Listing](c.Get("/listings/" + listingID.String()))
}

// SearchListingIDs follows every cursor of a search and returns the IDs in order.
func (c *Client) SearchListingIDs(query string) []uuid.UUID {
	listingIDs := []uuid.UUID{}
	for cursorParameter := ""; ; {
		page := Decode[api.ListingPage](c.Get("/listings?" + query + cursorParameter))
		for _, item := range page.Items {
			listingIDs = append(listingIDs, item.ID)
		}
		if page.NextCursor == nil {
			return listingIDs
		}
		cursorParameter = "&cursor=" + *page.NextCursor
	}
}

// AssertSearchEntriesMatchSource asserts that the table search_entries equals its view.
func (s *Server) AssertSearchEntriesMatchSource() {
	s.T.Helper()
	var actual, expected []string
	require.NoError(s.T, s.DB.Raw("SELECT entry::text FROM search_entries entry ORDER BY 1").Scan(&actual).Error)
	require.NoError(s.T, s.DB.Raw("SELECT entry::text FROM search_entry_source entry ORDER BY 1").Scan(&expected).Error)
	require.Equal(s.T, expected, actual)
}
