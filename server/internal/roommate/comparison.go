package roommate

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"verandah/server/internal/geography"
	"verandah/server/internal/model"
)

const (
	similarBudgetDifference = 40
	similarMoveInDifference = 14 * 24 * time.Hour
)

// The weight of each trait in a score. A shared state outweighs the rest together, because two people
// who look in different states cannot share a home.
const (
	stateWeight     = 100
	campusWeight    = 4
	suburbWeight    = 3
	languageWeight  = 2
	lifestyleWeight = 2
	budgetWeight    = 1
	moveInWeight    = 1
)

// Profile is a row of published_roommate_profiles.
type Profile struct {
	model.RoommateProfile
	CampusID *uuid.UUID
}

// CommonTraits is what two profiles have in common.
type CommonTraits struct {
	IsSameState     bool
	IsSameCampus    bool
	SuburbIDs       []int64
	Languages       []string
	Lifestyle       []string
	IsSimilarBudget bool
	IsSimilarMoveIn bool
}

// getViewerProfile returns what others are compared with. Without a profile, that is the viewer's campus and language.
func (s *Service) getViewerProfile(ctx context.Context, viewer *model.User) (Profile, error) {
	profile, err := s.GetProfile(ctx, viewer.ID)
	if err != nil {
		return Profile{}, err
	}
	if profile == nil {
		profile = &model.RoommateProfile{UserID: viewer.ID, Languages: []string{string(viewer.Language)}}
	}
	return Profile{RoommateProfile: *profile, CampusID: viewer.CampusID}, nil
}

func findCommonTraits(viewer, other Profile) CommonTraits {
	budgetDifference := viewer.BudgetWeeklyMax - other.BudgetWeeklyMax
	return CommonTraits{
		IsSameState:     len(intersectSlices(viewer.listStates(), other.listStates())) > 0,
		IsSameCampus:    viewer.CampusID != nil && other.CampusID != nil && *viewer.CampusID == *other.CampusID,
		SuburbIDs:       intersectSlices(other.SuburbIDs, viewer.SuburbIDs),
		Languages:       intersectSlices(other.Languages, viewer.Languages),
		Lifestyle:       intersectSlices(other.Lifestyle, viewer.Lifestyle),
		IsSimilarBudget: max(budgetDifference, -budgetDifference) <= similarBudgetDifference,
		IsSimilarMoveIn: viewer.MoveIn.Sub(other.MoveIn).Abs() <= similarMoveInDifference,
	}
}

func (t CommonTraits) getScore() int64 {
	score := suburbWeight*len(t.SuburbIDs) + languageWeight*len(t.Languages) + lifestyleWeight*len(t.Lifestyle)
	if t.IsSameState {
		score += stateWeight
	}
	if t.IsSameCampus {
		score += campusWeight
	}
	if t.IsSimilarBudget {
		score += budgetWeight
	}
	if t.IsSimilarMoveIn {
		score += moveInWeight
	}
	return int64(score)
}

// listStates returns the states of the profile's suburbs or, without suburbs, of its campus.
func (p Profile) listStates() []model.State {
	var states []model.State
	for _, suburbID := range p.SuburbIDs {
		if suburb, isFound := geography.FindSuburb(int(suburbID)); isFound {
			states = append(states, suburb.State)
		}
	}
	if len(states) > 0 {
		return states
	}
	if campus, isFound := p.findCampus(); isFound {
		return []model.State{campus.State}
	}
	return nil
}

func (p Profile) findCampus() (geography.Campus, bool) {
	if p.CampusID == nil {
		return geography.Campus{}, false
	}
	return geography.FindCampus(*p.CampusID)
}

// intersectSlices returns the elements of first that are also in second, in first's order.
func intersectSlices[Element comparable](first, second []Element) []Element {
	return slices.DeleteFunc(slices.Clone(first), func(element Element) bool { return !slices.Contains(second, element) })
}
