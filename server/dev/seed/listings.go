package seed

import (
	"context"
	"encoding/csv"
	"errors"
	"fmt"
	"math"
	"math/rand/v2"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"verandah/server/internal/geography"
	"verandah/server/internal/listing"
	"verandah/server/internal/model"
)

var (
	// The street names are invented.
	streetNames = []string{"Wattlebird Lane", "Currawong Street", "Banksia Road", "Lorikeet Avenue", "Paperbark Crescent"}

	roomDescriptions = map[model.RoomType][]string{
		model.RoomPrivate: {
			"Your own room with a comfortable bed, a built-in wardrobe and plenty of morning light.",
			"A private room at the back of the home, away from traffic, with space to study.",
			"A freshly painted room with a big window and lots of storage.",
		},
		model.RoomShared:  {"One bed in a tidy twin room, with your own wardrobe and shelf space."},
		model.RoomEnsuite: {"A large bedroom with its own bathroom, so there is no queue before an early class."},
	}
	homeDescriptions = []string{
		"We are students and young workers who cook together on Sundays and keep weeknights quiet.",
		"The kitchen is fully equipped, and the supermarket and bus stop are a few minutes away on foot.",
		"We have hosted students from many countries and are happy to help you settle in.",
		"The living room opens onto a sunny outdoor area. We split the cleaning on a simple roster.",
	}
)

func (s *seeder) seedListings(ctx context.Context) error {
	file, err := dataFiles.Open("data/listings.csv")
	if err != nil {
		return err
	}
	defer file.Close()
	rows, err := csv.NewReader(file).ReadAll()
	if err != nil {
		return err
	}
	library, err := s.storeSampleMedia(ctx)
	if err != nil {
		return err
	}

	return s.db.Transaction(func(tx *gorm.DB) error {
		for index, row := range rows[1:] {
			if err := s.createListing(tx, library, index, row); err != nil {
				return fmt.Errorf("create listing %q: %w", row[7], err)
			}
		}
		return nil
	})
}

// createListing bypasses the fake-listing checks, which would hold these listings for sharing their pictures.
func (s *seeder) createListing(tx *gorm.DB, library mediaLibrary, index int, row []string) error {
	host := s.users[row[0]]
	suburb, isFound := geography.FindSuburbByName(row[1], model.State(row[2]))
	if !isFound {
		return fmt.Errorf("no suburb in %s has name %q", row[2], row[1])
	}
	rentWeekly, err := strconv.Atoi(row[4])
	if err != nil {
		return err
	}

	now := tx.NowFunc()
	content := newListingContent(index, model.RoomType(row[3]), rentWeekly, now)
	content.Title, content.HouseholdGender, content.SuburbID = row[7], model.HouseholdGender(row[6]), &suburb.ID
	for _, name := range []string{
		"bedroom-" + row[5], fmt.Sprintf("living-%02d", 1+index%4), fmt.Sprintf("kitchen-%02d", 1+index%3), fmt.Sprintf("bathroom-%02d", 1+index%2),
	} {
		key, err := library.attachCopy(tx, name+".jpg", host.ID)
		if err != nil {
			return err
		}
		content.Photos = append(content.Photos, key.String())
	}

	random := rand.New(rand.NewPCG(uint64(index), 0))
	pin := geography.OffsetPoint(suburb.Point, 350*random.Float64(), 2*math.Pi*random.Float64())
	centre := geography.OffsetPoint(pin, 100+200*random.Float64(), 2*math.Pi*random.Float64())
	content.Lat, content.Lng = pin.Lat, pin.Lng
	publishedAt := now.Add(-time.Duration(1+index*5) * time.Hour)
	hasVideo := index%3 != 0 || index == 0
	created := &model.Listing{
		ID: uuid.New(), HostID: host.ID, Status: model.ListingLive, ListingContent: content, Language: host.Language,
		VerifiedBadge: hasVideo && library.has(videoName),
		Suburb:        suburb.Name, State: suburb.State, Postcode: suburb.Postcode, ApproximateLat: centre.Lat, ApproximateLng: centre.Lng,
		ClearedPhotos: content.Photos, ClearedRentWeekly: rentWeekly,
		PublishedAt: &publishedAt, HostActiveAt: now, CreatedAt: publishedAt, UpdatedAt: publishedAt,
	}
	s.listings[created.Title] = created

	offset := &model.LocationOffset{HostID: host.ID, PinLat: pin.Lat, PinLng: pin.Lng, ApproximateLat: centre.Lat, ApproximateLng: centre.Lng}
	if err := errors.Join(tx.Create(created).Error, tx.Create(offset).Error); err != nil {
		return err
	}
	if created.VerifiedBadge {
		key, err := library.attachCopy(tx, videoName, host.ID)
		if err != nil {
			return err
		}
		if err := tx.Create(&model.Video{ListingID: created.ID, MediaKey: key, IsFilmedByHost: true, Status: model.VideoVerified}).Error; err != nil {
			return err
		}
	}
	return errors.Join(s.app.Listings.RefreshCommutes(tx, created), listing.RefreshSearchEntries(tx, created.ID))
}

// newListingContent varies the details by index, so that every filter has both matches and misses.
func newListingContent(index int, roomType model.RoomType, rentWeekly int, now time.Time) model.ListingContent {
	roomTexts := roomDescriptions[roomType]
	content := model.ListingContent{
		Description:      roomTexts[index%len(roomTexts)] + " " + homeDescriptions[index%len(homeDescriptions)],
		RoomType:         roomType,
		RentWeekly:       rentWeekly,
		BondAmount:       new(rentWeekly * []int{4, 4, 2}[index%3]),
		AvailableFrom:    new(now.Truncate(24*time.Hour).AddDate(0, 0, []int{21, 7, 0, 14, 35}[index%5])),
		MinimumStayWeeks: []*int{new(12), new(24), nil, new(8)}[index%4],
		Furnished:        index%6 != 5,
		BillsIncluded:    index%5 != 1 && index%5 != 3,
		Amenities:        append(pq.StringArray{"wifi", "desk", "laundry"}, []string{"bedroom_lock", "heating", "air_conditioning", "parking"}[:1+index%4]...),
		HouseRulePresets: append(pq.StringArray{"no_smoking"}, []string{"quiet_after_10pm", "shared_cleaning", "shoes_off", "no_parties"}[:1+index%4]...),
		HouseRules:       pq.StringArray{},
		OccupantCount:    2 + index%3,
		IsHostResident:   index%4 == 0,
		AddressLine:      fmt.Sprintf("%d %s", 14+index, streetNames[index%len(streetNames)]),
	}
	if !content.BillsIncluded {
		content.BillsWeeklyEstimate, content.BillsNote = new(25+5*(index%4)), "Power, water and internet are split evenly."
	}
	if index%7 == 6 {
		content.AvailableUntil = new(content.AvailableFrom.AddDate(0, 6, 0))
	}
	if index%4 == 2 {
		content.HouseRules = pq.StringArray{"Please tell us before friends stay over."}
	}
	return content
}
