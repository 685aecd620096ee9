package test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"verandah/server/internal/app"
	"verandah/server/internal/apperror"
	"verandah/server/test/testserver"
)

func allowOneListingPerDay(dependencies *app.Dependencies) {
	dependencies.Limits.ListingsPerDay = 1
}

func TestNewListingsAreRateLimited(t *testing.T) {
	host := testserver.New(t, allowOneListingPerDay).CreateUnverifiedStudent()
	host.SaveDraft(testserver.Object{})

	host.Put(testserver.GetHostListingPath(uuid.New()), testserver.Object{}).AssertProblem(apperror.RateLimited)
}

func TestListingRateLimitDoesNotCountEdits(t *testing.T) {
	host := testserver.New(t, allowOneListingPerDay).CreateUnverifiedStudent()
	listingID := host.SaveDraft(testserver.Object{})

	actual := host.EditListing(listingID, testserver.Object{"title": "Garden room"})

	assert.Equal(t, "Garden room", *actual.Content.Title)
}
