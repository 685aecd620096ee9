package roommate

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"verandah/server/internal/access"
	"verandah/server/internal/model"
)

// Filter narrows a list of profiles. A zero field matches every profile.
type Filter struct {
	MinBudgetWeekly int
	MaxBudgetWeekly int
	// A profile needs one of SuburbIDs, one of Languages and all of Lifestyle.
	SuburbIDs []int64
	Languages []string
	Lifestyle []string
	// MoveIn is the latest move-in date.
	MoveIn *time.Time
	Gender model.Gender
}

// selectProfiles starts a query of the profiles that viewerID may see, the viewer's own included.
func selectProfiles(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Table("published_roommate_profiles").Where("user_id NOT IN (?)", access.SelectHiddenUserIDs(viewerID))
}

// selectMatches starts a query of the other users' profiles that pass the filter, apart from SuburbIDs:
// the caller reads those from roommate_suburb_entries.
func (f Filter) selectMatches(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	query := selectProfiles(db, viewerID).Where("user_id <> ?", viewerID)
	if f.MinBudgetWeekly > 0 {
		query = query.Where("budget_weekly_max >= ?", f.MinBudgetWeekly)
	}
	if f.MaxBudgetWeekly > 0 {
		query = query.Where("budget_weekly_max <= ?", f.MaxBudgetWeekly)
	}
	if len(f.Languages) > 0 {
		query = query.Where("languages && ?", pq.StringArray(f.Languages))
	}
	if len(f.Lifestyle) > 0 {
		query = query.Where("lifestyle @> ?", pq.StringArray(f.Lifestyle))
	}
	if f.MoveIn != nil {
		query = query.Where("move_in <= ?", f.MoveIn.Format(time.DateOnly))
	}
	if f.Gender != "" {
		query = query.Where("gender = ?", f.Gender)
	}
	return query
}
