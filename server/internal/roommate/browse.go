package roommate

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"verandah/server/internal/database"
	"verandah/server/internal/geography"
	"verandah/server/internal/model"
)

// No index can order by what two people have in common, so only a bounded set of candidates is scored:
// the newest profiles overall and in each of the viewer's suburbs, or only those in each of the filter's suburbs.
// The other profiles follow, newest first.
const (
	newestCandidateCount    = 200
	candidateCountPerSuburb = 50
	campusSuburbCount       = 5
	// scoredCursorOffset puts every score above every time in microseconds, so that one cursor pages both parts.
	scoredCursorOffset = 1 << 60
)

// Roommate is a published profile as one viewer sees it.
type Roommate struct {
	User     *model.User
	Profile  Profile
	InCommon CommonTraits

	cursor database.Cursor
}

// ListRoommates returns the profiles that pass filter, those with the most in common with viewer first.
func (s *Service) ListRoommates(ctx context.Context, viewer *model.User, filter Filter, request database.PageRequest) (database.Page[Roommate], error) {
	var page database.Page[Roommate]
	cursor := database.Cursor{Value: math.MaxInt64}
	var err error
	if request.Cursor != "" {
		if cursor, err = database.DecodeCursor(request.Cursor); err != nil {
			return page, err
		}
	}
	viewerProfile, err := s.getViewerProfile(ctx, viewer)
	if err != nil {
		return page, err
	}

	search := profileSearch{db: s.DB.WithContext(ctx), viewer: viewerProfile, filter: filter, cursor: cursor}
	roommates, err := search.listCandidates()
	if err != nil {
		return page, err
	}
	if missingCount := request.GetSize() + 1 - len(roommates); missingCount > 0 {
		remainder, err := search.listRemainder(missingCount)
		if err != nil {
			return page, err
		}
		roommates = append(roommates, remainder...)
	}

	page = database.NewPage(roommates, request, func(roommate Roommate) database.Cursor { return roommate.cursor })
	page.Items, err = attachUsers(search.db, page.Items)
	return page, err
}

// profileSearch selects the profiles that follow cursor.
type profileSearch struct {
	db     *gorm.DB
	viewer Profile
	filter Filter
	cursor database.Cursor
}

func (p profileSearch) listCandidates() ([]Roommate, error) {
	if p.cursor.Value < scoredCursorOffset {
		return nil, nil
	}
	var profiles []Profile
	err := p.selectMatchesAmong(p.selectCandidateIDs()).Find(&profiles).Error
	if err != nil {
		return nil, fmt.Errorf("list roommate candidates: %w", err)
	}

	var roommates []Roommate
	for _, profile := range profiles {
		traits := findCommonTraits(p.viewer, profile)
		cursor := database.Cursor{Value: scoredCursorOffset + traits.getScore(), ID: profile.UserID}
		if compareCursors(cursor, p.cursor) < 0 {
			roommates = append(roommates, Roommate{Profile: profile, InCommon: traits, cursor: cursor})
		}
	}
	slices.SortFunc(roommates, func(first, second Roommate) int { return compareCursors(second.cursor, first.cursor) })
	return roommates, nil
}

func (p profileSearch) listRemainder(limit int) ([]Roommate, error) {
	isRemaining := gorm.Expr("(saved_at, user_id) < (?, ?) AND user_id NOT IN (?)", p.cursor.GetTime(), p.cursor.ID, p.selectCandidateIDs())
	query := p.filter.selectMatches(p.db, p.viewer.UserID).Where(isRemaining).Order("saved_at DESC, user_id DESC")
	if len(p.filter.SuburbIDs) > 0 {
		entries := gorm.Expr(`SELECT DISTINCT saved_at, user_id FROM roommate_suburb_entries
			WHERE suburb_id = ANY (?) AND ? ORDER BY saved_at DESC, user_id DESC`, bindSuburbIDs(p.filter.SuburbIDs), isRemaining)
		query = p.selectMatchesAmong(entries).Order("entry.saved_at DESC, entry.user_id DESC")
	}

	var profiles []Profile
	err := query.Limit(limit).Find(&profiles).Error
	if err != nil {
		return nil, fmt.Errorf("list roommate profiles: %w", err)
	}

	roommates := make([]Roommate, len(profiles))
	for index, profile := range profiles {
		cursor := database.NewTimeCursor(profile.SavedAt, profile.UserID)
		roommates[index] = Roommate{Profile: profile, InCommon: findCommonTraits(p.viewer, profile), cursor: cursor}
	}
	return roommates, nil
}

// selectMatchesAmong tests the user_id of each row of entries. OFFSET 0 keeps the planner from starting at a tag
// index instead, which reads every profile that has the tag.
func (p profileSearch) selectMatchesAmong(entries clause.Expr) *gorm.DB {
	match := p.filter.selectMatches(p.db, p.viewer.UserID).Where("user_id = entry.user_id")
	return p.db.Table("(?) entry, LATERAL (? OFFSET 0) profile", entries, match).Select("profile.*")
}

func (p profileSearch) selectCandidateIDs() clause.Expr {
	if len(p.filter.SuburbIDs) > 0 {
		return selectNewestInSuburbs(p.filter.SuburbIDs)
	}
	return gorm.Expr("? UNION (SELECT user_id FROM roommate_profiles WHERE visible ORDER BY saved_at DESC, user_id DESC LIMIT "+
		strconv.Itoa(newestCandidateCount)+")", selectNewestInSuburbs(p.listViewerSuburbIDs()))
}

// selectNewestInSuburbs has a literal limit, so that PostgreSQL reuses one plan.
func selectNewestInSuburbs(suburbIDs []int64) clause.Expr {
	return gorm.Expr(fmt.Sprintf(`
		SELECT DISTINCT user_id FROM unnest(?) AS suburb (id), LATERAL (
			SELECT user_id FROM roommate_suburb_entries WHERE suburb_id = suburb.id ORDER BY saved_at DESC, user_id DESC LIMIT %d
		) newest`, candidateCountPerSuburb), bindSuburbIDs(suburbIDs))
}

func bindSuburbIDs(suburbIDs []int64) clause.Expr {
	return database.HideFromPlanner(pq.Int64Array(suburbIDs), "integer[]")
}

// listViewerSuburbIDs returns the viewer's suburbs, or else those nearest to the viewer's campus.
func (p profileSearch) listViewerSuburbIDs() []int64 {
	campus, hasCampus := p.viewer.findCampus()
	if len(p.viewer.SuburbIDs) > 0 || !hasCampus {
		return p.viewer.SuburbIDs
	}
	suburbs := geography.SearchSuburbs(geography.SuburbQuery{State: campus.State, Origin: &campus.Point})
	var suburbIDs []int64
	for _, suburb := range suburbs[:min(campusSuburbCount, len(suburbs))] {
		suburbIDs = append(suburbIDs, int64(suburb.ID))
	}
	return suburbIDs
}

func compareCursors(first, second database.Cursor) int {
	return cmp.Or(cmp.Compare(first.Value, second.Value), bytes.Compare(first.ID[:], second.ID[:]))
}

// attachUsers sets each roommate's User, and drops a roommate whose account has just been deleted.
func attachUsers(db *gorm.DB, roommates []Roommate) ([]Roommate, error) {
	userIDs := make([]uuid.UUID, len(roommates))
	for index, roommate := range roommates {
		userIDs[index] = roommate.Profile.UserID
	}
	usersByID, err := database.FindByIDs(db, userIDs, func(user *model.User) uuid.UUID { return user.ID })
	if err != nil {
		return nil, err
	}
	for index, userID := range userIDs {
		roommates[index].User = usersByID[userID]
	}
	return slices.DeleteFunc(roommates, func(roommate Roommate) bool { return roommate.User == nil }), nil
}
