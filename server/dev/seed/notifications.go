package seed

import (
	"context"
	"strconv"
	"time"

	"verandah/server/internal/model"
	"verandah/server/internal/notification"
)

func (s *seeder) seedNotifications(context.Context) error {
	const day = 24 * time.Hour
	for _, sample := range []struct {
		userName, noticeType, listingTitle string
		targetType                         notification.TargetType
		age                                time.Duration
	}{
		{verifiedStudentName, "saved_search_matched", "Sunny room with a study desk", notification.TargetListing, 4 * day},
		{verifiedStudentName, "saved_search_matched", "Loft room near the beach", notification.TargetListing, 2 * day},
		{verifiedStudentName, "saved_search_matched", "Blue room a short walk from campus", notification.TargetListing, 3 * time.Hour},
		{hostName, "listing_availability_asked", "Sunny room with a study desk", notification.TargetHostListing, 3 * day},
	} {
		user, listing := s.users[sample.userName], s.listings[sample.listingTitle]
		err := s.app.Notifications.Send(s.db, notification.Notice{
			UserID:     user.ID,
			Type:       sample.noticeType,
			Parameters: map[string]string{"suburb": listing.Suburb, "rentWeekly": strconv.Itoa(listing.RentWeekly)},
			Target:     notification.Target{Type: sample.targetType, ID: listing.ID},
		})
		if err != nil {
			return err
		}
		err = s.db.Model(&model.Notification{}).Where("user_id = ? AND type = ? AND target_id = ?", user.ID, sample.noticeType, listing.ID).
			Updates(map[string]any{"created_at": s.db.NowFunc().Add(-sample.age), "is_read": sample.age > day}).Error
		if err != nil {
			return err
		}
	}
	return nil
}
