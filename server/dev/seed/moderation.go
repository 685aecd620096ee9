package seed

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"verandah/server/internal/model"
	"verandah/server/internal/moderation"
	"verandah/server/internal/report"
)

const (
	reportedListingTitle = "Loft room near the beach"
	reportedHostName     = "Alex Reid"
)

func (s *seeder) seedReports(ctx context.Context) error {
	var flaggedMessage model.Message
	if err := s.db.Take(&flaggedMessage, "sender_id = ? AND scam_flags <> '{}'", s.users[reportedHostName].ID).Error; err != nil {
		return fmt.Errorf("find flagged message of %q: %w", reportedHostName, err)
	}
	listingID := s.listings[reportedListingTitle].ID

	for _, sample := range []struct {
		reporterName string
		age          time.Duration
		request      report.Request
	}{
		{"Priya Sharma", 3 * time.Hour, report.Request{
			TargetType: model.ReportTargetListing, TargetID: listingID, Reason: model.ReportFake, Note: "I saw these photos on a listing in another city.",
		}},
		{"Camila Santos", time.Hour, report.Request{
			TargetType: model.ReportTargetListing, TargetID: listingID, Reason: model.ReportScam, Note: "The host will not offer a viewing time.",
		}},
		{verifiedStudentName, 10 * time.Minute, report.Request{
			TargetType: model.ReportTargetMessage, TargetID: flaggedMessage.ID, Reason: model.ReportScam, Note: "I have not seen the room yet.",
		}},
	} {
		sample.request.ID = uuid.New()
		created, err := s.app.Reports.CreateReport(ctx, s.users[sample.reporterName].ID, sample.request)
		if err != nil {
			return err
		}
		if err := s.db.Model(created).Update("created_at", created.CreatedAt.Add(-sample.age)).Error; err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) seedSuspension(ctx context.Context) error {
	user := &model.User{DisplayName: "Jordan Blake", Phone: "+12025550191", Role: model.RoleHost, AdultConfirmedAt: new(s.db.NowFunc())}
	if err := s.db.Create(user).Error; err != nil {
		return err
	}
	created, err := s.app.Reports.CreateReport(ctx, s.users["Jiwoo Kim"].ID, report.Request{
		ID: uuid.New(), TargetType: model.ReportTargetUser, TargetID: user.ID, Reason: model.ReportScam,
	})
	if err != nil {
		return err
	}
	return s.app.Moderation.DecideItem(ctx, model.ModerationReport, created.ID, moderation.Decision{
		ID: uuid.New(), ModeratorID: s.users[moderatorName].ID, ReportIDs: []uuid.UUID{created.ID},
		Action: model.ActionSuspendUser, Reason: model.ReasonScam, Note: "Asked for a holding deposit in gift cards.",
	})
}

// seedPendingVideo gives a listing a copy of the sample video, which is absent without ffmpeg.
func (s *seeder) seedPendingVideo(context.Context) error {
	var videos []model.Media
	if err := s.db.Limit(1).Find(&videos, "purpose = ?", model.MediaListingVideo).Error; err != nil || len(videos) == 0 {
		return err
	}
	listing := s.listings["Cosy single near the shops"]
	key, err := mediaLibrary{videoName: videos[0]}.attachCopy(s.db, videoName, listing.HostID)
	if err != nil {
		return err
	}
	return s.db.Create(&model.Video{
		ListingID: listing.ID, MediaKey: key, IsFilmedByHost: true, Status: model.VideoPending, CreatedAt: s.db.NowFunc().Add(-40 * time.Minute),
	}).Error
}

// seedHeldListing publishes a cheap room with another host's photo, which the fake-listing checks then hold.
func (s *seeder) seedHeldListing(ctx context.Context) error {
	var originalPhoto model.Media
	if err := s.db.Take(&originalPhoto, "id = ?", s.listings["Bright ensuite near the light rail"].Photos[0]).Error; err != nil {
		return err
	}
	draft := *s.listings[reportedListingTitle]
	draft.ID, draft.Status, draft.Title = uuid.New(), model.ListingDraft, "Luxury room at a bargain price"
	draft.RentWeekly, draft.BondAmount = 120, new(480)
	draft.VerifiedBadge, draft.ClearedPhotos, draft.PublishedAt, draft.CommutesComputedAt = false, nil, nil, nil

	err := s.db.Transaction(func(tx *gorm.DB) error {
		key, err := mediaLibrary{"original": originalPhoto}.attachCopy(tx, "original", draft.HostID)
		draft.Photos = pq.StringArray{key.String()}
		return errors.Join(err, tx.Create(&draft).Error)
	})
	if err != nil {
		return err
	}
	_, err = s.app.Listings.PublishListing(ctx, draft.HostID, draft.ID)
	return err
}
