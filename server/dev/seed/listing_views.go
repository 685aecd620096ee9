package seed

import "context"

// seedListingViews has each student view each listing on about half of the days since its publication.
func (s *seeder) seedListingViews(context.Context) error {
	return s.db.Exec(`
		INSERT INTO listing_views (listing_id, viewer_id, viewed_on)
		SELECT listings.id, users.id, day
		FROM listings, users, generate_series(listings.published_at, ?, interval '1 day') AS day
		WHERE users.role = 'student' AND hashtext(concat(listings.title, users.display_name, day - listings.published_at)) % 2 = 0
		ON CONFLICT DO NOTHING`, s.db.NowFunc()).Error
}
