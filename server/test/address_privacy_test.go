package test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

// addressProbe collects everything that a booking's seeker can receive about its listing.
type addressProbe struct {
	*testserver.Booking
	socket *testserver.Socket
	paths  map[string]string
}

func newAddressProbe(server *testserver.Server) *addressProbe {
	booking := server.CreateBooking()
	seeker, listingPath := booking.Seeker, "/listings/"+booking.Listing.ID.String()
	seeker.RegisterDevice()
	seeker.Put("/saved"+listingPath, nil).RequireSuccess()
	threadPath := "/threads/" + seeker.OpenListingThread(booking.Listing).ID.String()

	return &addressProbe{Booking: booking, socket: seeker.ConnectSocket(), paths: map[string]string{
		"search":        "/listings",
		"detail":        listingPath,
		"address":       listingPath + "/address",
		"translation":   listingPath + "/translation",
		"slots":         listingPath + "/slots",
		"host listing":  "/host" + listingPath,
		"host slots":    "/host" + listingPath + "/slots",
		"saved":         "/saved/listings",
		"threads":       "/threads",
		"thread":        threadPath,
		"messages":      threadPath + "/messages",
		"bond listings": "/bond/listings",
		"upcoming":      "/inspections?period=upcoming",
		"past":          "/inspections?period=past",
		"notifications": "/notifications",
	}}
}

// shareListing sends the listing as a card to a team, and puts a message in its thread.
func (p *addressProbe) shareListing() {
	server := p.Seeker.Server
	teamThreadID := server.CreateGroupThread(p.Seeker, server.CreateVerifiedStudent())
	require.Nil(server.T, shareChatListing(p.Seeker, teamThreadID, p.Listing).Error)
	p.paths["shared card"] = "/threads/" + teamThreadID.String() + "/messages"
	p.Host.SendTexts(p.Seeker.OpenListingThread(p.Listing).ID, "Hello")
}

// listRevealingSources names the sources that contain the address line or either exact coordinate.
func (p *addressProbe) listRevealingSources() []string {
	server := p.Seeker.Server
	server.WaitForJobs()
	contents := map[string]string{"pushes": fmt.Sprint(server.Push.ListMessages())}
	for name, path := range p.paths {
		response := p.Seeker.Get(path)
		require.Less(server.T, response.Status, http.StatusInternalServerError, name)
		contents[name] = string(response.Body)
	}
	for _, eventName := range []string{"message:new", "message:status", "scam:flag", "resource:changed"} {
		contents[eventName] = fmt.Sprintf("%s", testserver.ListEvents[json.RawMessage](p.socket, eventName))
	}
	contents["logs"] = server.Logs.String()

	privateValues := []string{testserver.ListingAddressLine, fmt.Sprint(testserver.ListingLat), fmt.Sprint(testserver.ListingLng)}
	var names []string
	for name, content := range contents {
		if slices.ContainsFunc(privateValues, func(value string) bool { return strings.Contains(content, value) }) {
			names = append(names, name)
		}
	}
	return names
}

func TestAddressAppearsOnlyForAConfirmedOrCompletedInspection(t *testing.T) {
	expectedByStatus := map[model.InspectionStatus][]string{
		model.InspectionRequested: nil,
		model.InspectionAccepted:  nil,
		model.InspectionDeclined:  nil,
		model.InspectionCancelled: nil,
		model.InspectionConfirmed: {"detail", "address", "upcoming"},
		model.InspectionCompleted: {"detail", "address", "past"},
	}
	for status, expected := range expectedByStatus {
		t.Run(string(status), func(t *testing.T) {
			probe := newAddressProbe(testserver.New(t))
			probe.AdvanceTo(status)
			probe.shareListing()

			assert.ElementsMatch(t, expected, probe.listRevealingSources())
		})
	}
}

func TestAddressStaysHiddenWhenAnotherSeekerConfirms(t *testing.T) {
	server := testserver.New(t)
	probe := newAddressProbe(server)
	probe.AdvanceTo(model.InspectionAccepted)

	server.CreateInspection(probe.Listing, server.CreateVerifiedStudent(), model.InspectionConfirmed)

	assert.Empty(t, probe.listRevealingSources())
}

func TestAddressOfACompletedInspectionDisappearsWithItsListingOrHost(t *testing.T) {
	for _, name := range []string{"listing removed", "seeker blocked", "host suspended"} {
		t.Run(name, func(t *testing.T) {
			probe := newAddressProbe(testserver.New(t))
			probe.AdvanceTo(model.InspectionCompleted)

			inspectionEndingChanges[name](probe.Booking)

			assert.Empty(t, probe.listRevealingSources())
		})
	}
}

func TestAddressIsAbsentFromARemovedListingsInspection(t *testing.T) {
	booking := testserver.New(t).CreateBooking().AdvanceTo(model.InspectionCompleted)

	inspectionEndingChanges["listing removed"](booking)

	assert.Nil(t, booking.Seeker.ListInspections(api.InspectionPeriodPast)[0].Address)
}

func TestAddressIsRefusedWithA403AfterACancellation(t *testing.T) {
	booking := testserver.New(t).CreateBooking().AdvanceTo(model.InspectionCancelled)

	booking.Seeker.Get("/listings/" + booking.Listing.ID.String() + "/address").AssertProblem(apperror.AddressHidden)
}
