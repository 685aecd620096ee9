package moderation

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/database"
	"verandah/server/internal/model"
)

var queueKinds = []model.ModerationKind{model.ModerationReport, model.ModerationIdentity, model.ModerationVideo, model.ModerationListing}

// Item is one entry of the queue. ID is that of its ID submission, video or listing review, or of its oldest open report.
type Item struct {
	Kind      model.ModerationKind
	ID        uuid.UUID
	CreatedAt time.Time
	// SubjectID is the user whom a decision affects. It is nil once a reported user has deleted their account.
	SubjectID *uuid.UUID
	ListingID *uuid.UUID
	Subject   *model.User    `gorm:"-"`
	Listing   *model.Listing `gorm:"-"`

	TargetType     model.ReportTargetType
	TargetID       uuid.UUID
	ReportReason   model.ReportReason
	ReportCount    int
	ReportNote     string
	ReportEvidence model.ReportEvidence `gorm:"serializer:json"`
	// IsOwnReport reports whether the viewing moderator filed one of the reports.
	IsOwnReport bool

	DocumentType  model.IDDocumentType
	SubmittedName string
	DocumentKey   *uuid.UUID
	SelfieKey     *uuid.UUID

	VideoKey         uuid.UUID
	VideoDurationSec int

	Findings model.FakeListingEvidence `gorm:"serializer:json"`
}

// GetExcerpt returns the reported or first flagged message of a report item, or else the reporter's note.
func (i *Item) GetExcerpt() string {
	for _, message := range i.ReportEvidence.Messages {
		isFlagged := i.TargetType == model.ReportTargetUser && message.IsFromTargetUser && len(message.ScamFlags) > 0
		if message.ID == i.TargetID || isFlagged {
			return message.Text
		}
	}
	return i.ReportNote
}

// ListQueue returns the undecided items of kind, or of every kind when kind is empty, oldest first.
// It omits the items about moderatorID, which would tell them who reported them.
func (s *Service) ListQueue(ctx context.Context, moderatorID uuid.UUID, kind model.ModerationKind, request database.PageRequest) (database.Page[Item], error) {
	db := s.DB.WithContext(ctx)
	kinds := queueKinds
	if kind != "" {
		kinds = []model.ModerationKind{kind}
	}

	// Each kind reads one page from its own index. PostgreSQL would sort a UNION of them in full.
	var items []Item
	hasNextPage := false
	for _, kind := range kinds {
		query := selectItems(db, moderatorID, kind).Where("subject_id IS DISTINCT FROM ?", moderatorID)
		page, err := database.FindPage(query, request, database.TimeOrder{TimeColumn: "created_at", IDColumn: "id"}, getItemCursor)
		if err != nil {
			return page, fmt.Errorf("list queue items of kind %s: %w", kind, err)
		}
		items, hasNextPage = append(items, page.Items...), hasNextPage || page.NextCursor != nil
	}
	slices.SortFunc(items, func(first, second Item) int {
		return cmp.Or(first.CreatedAt.Compare(second.CreatedAt), bytes.Compare(first.ID[:], second.ID[:]))
	})

	page := database.NewPage(items, request, getItemCursor)
	if hasNextPage {
		page.NextCursor = new(getItemCursor(page.Items[len(page.Items)-1]).Encode())
	}
	return page, loadSubjectsAndListings(db, page.Items)
}

func getItemCursor(item Item) database.Cursor {
	return database.NewTimeCursor(item.CreatedAt, item.ID)
}

// selectItems selects the undecided items of kind, with the columns of Item.
func selectItems(db *gorm.DB, moderatorID uuid.UUID, kind model.ModerationKind) *gorm.DB {
	var source *gorm.DB
	switch kind {
	case model.ModerationIdentity:
		source = db.Raw(`
			SELECT id, created_at, user_id AS subject_id, document_type, display_name AS submitted_name, document_key, selfie_key
			FROM id_submissions WHERE status = 'pending'`)
	case model.ModerationVideo:
		source = db.Raw(`
			SELECT videos.id, videos.created_at, host_id AS subject_id, listing_id, media_key AS video_key, duration_sec AS video_duration_sec
			FROM videos JOIN media ON media.id = media_key JOIN listings ON listings.id = listing_id
			WHERE videos.status = 'pending' AND media.status = 'ready' AND listings.status NOT IN ('draft', 'removed')`)
	case model.ModerationListing:
		source = db.Raw(`
			SELECT review.id, review.created_at, host_id AS subject_id, listing_id, evidence AS findings
			FROM listing_reviews review JOIN listings ON listings.id = listing_id WHERE review.status = 'pending'`)
	default:
		source = db.Raw(`
			SELECT id, created_at, target_user_id AS subject_id, CASE WHEN target_type = 'listing' THEN target_id END AS listing_id,
				target_type, target_id, reason AS report_reason, note AS report_note, evidence AS report_evidence,
				(SELECT count(*) FROM reports WHERE target_id = oldest.target_id AND status = 'open') AS report_count,
				EXISTS (SELECT FROM reports WHERE target_id = oldest.target_id AND status = 'open' AND reporter_id = ?) AS is_own_report
			FROM reports oldest
			WHERE status = 'open' AND id = (
				SELECT id FROM reports WHERE target_id = oldest.target_id AND status = 'open' ORDER BY created_at, id LIMIT 1)`, moderatorID)
	}
	return db.Table("(?) item", source).Select("*, ?::text AS kind", kind)
}

func loadSubjectsAndListings(db *gorm.DB, items []Item) error {
	var subjectIDs, listingIDs []uuid.UUID
	for _, item := range items {
		subjectIDs, listingIDs = append(subjectIDs, getIDOrNil(item.SubjectID)), append(listingIDs, getIDOrNil(item.ListingID))
	}
	subjectsByID, err := database.FindByIDs(db, subjectIDs, func(user *model.User) uuid.UUID { return user.ID })
	if err != nil {
		return err
	}
	listingsByID, err := database.FindByIDs(db, listingIDs, func(listing *model.Listing) uuid.UUID { return listing.ID })
	if err != nil {
		return err
	}
	for index := range items {
		items[index].Subject, items[index].Listing = subjectsByID[subjectIDs[index]], listingsByID[listingIDs[index]]
	}
	return nil
}

// getIDOrNil returns uuid.Nil, which names no row, for an absent ID.
func getIDOrNil(id *uuid.UUID) uuid.UUID {
	if id == nil {
		return uuid.Nil
	}
	return *id
}
