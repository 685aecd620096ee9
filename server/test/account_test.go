package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

func changePhone(user *testserver.Client, phone string) *testserver.Response {
	user.Post("/me/phone", testserver.Object{"phone": phone}).RequireSuccess()
	return user.Put("/me/phone", testserver.Object{"phone": phone, "code": user.Server.GetLastSMSCode()})
}

func suspendAccount(user *testserver.Client) {
	user.Server.Transact(func(tx *gorm.DB) error { return user.Server.App.Accounts.SuspendUser(tx, user.ID) })
}

func TestNamesInAnyScriptAreStoredUnchanged(t *testing.T) {
	student := testserver.New(t).CreateUnverifiedStudent()

	for _, expected := range []string{"काव्य", "Nguyễn", "李", "O'Brien"} {
		actual := testserver.Decode[api.User](student.Patch("/me", testserver.Object{"displayName": " " + expected + "\u200b"}))

		assert.Equal(t, expected, actual.DisplayName)
	}
}

func TestInvalidProfileChangeNamesItsField(t *testing.T) {
	student := testserver.New(t).CreateVerifiedStudent()

	for _, testCase := range []struct {
		field        string
		value        any
		expectedCode apperror.Code
	}{
		{"displayName", "\u3164 ", apperror.FieldRequired},
		{"displayName", "Someone Else", apperror.VerifiedNameLocked},
		{"isAdult", false, apperror.AdultConfirmationRequired},
		{"role", "moderator", apperror.FieldInvalid},
		{"campusId", uuid.New(), apperror.FieldInvalid},
		{"bio", "WhatsApp me on 0491 570 110", apperror.TextContainsContactDetails},
	} {
		student.Patch("/me", testserver.Object{testCase.field: testCase.value}).AssertFieldError(testCase.field, testCase.expectedCode)
	}
}

func TestSwitchingRoleKeepsListings(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	listing := server.CreateLiveListing(host)

	host.Patch("/me", testserver.Object{"role": "student"}).RequireSuccess()

	assert.Equal(t, api.ListingStatusLive, host.GetHostListing(listing.ID).Status)
}

func TestReplacedPhotoIsDeleted(t *testing.T) {
	student := testserver.New(t).CreateUnverifiedStudent()
	firstKey, secondKey := student.UploadPhoto(model.MediaAvatar), student.UploadPhoto(model.MediaAvatar)
	student.Put("/me/photo", testserver.Object{"key": firstKey}).RequireSuccess()

	actual := testserver.Decode[api.User](student.Put("/me/photo", testserver.Object{"key": secondKey}))

	assert.Equal(t, &secondKey, actual.PhotoKey)
	assert.Equal(t, http.StatusNotFound, student.GetMedia(firstKey).Status)
}

func TestChangedPhoneSignsInToTheSameAccount(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateVerifiedStudent()

	changePhone(student, "0491 570 110").RequireSuccess()

	assert.Equal(t, student.ID, testserver.Decode[api.Session](signInWithPhone(server, signInPhone)).User.ID)
}

func TestPhoneChangeSignsOutOnlyOtherDevices(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateVerifiedStudent()
	otherDevice := server.SignIn(student.User)

	changePhone(student, signInPhone).RequireSuccess()

	otherDevice.Get("/me").AssertProblem(apperror.Unauthenticated)
	student.Get("/me").RequireSuccess()
}

func TestPhoneOfAnotherAccountIsRefused(t *testing.T) {
	server := testserver.New(t)

	changePhone(server.CreateVerifiedStudent(), server.CreateVerifiedHost().Phone).AssertProblem(apperror.PhoneInUse)
}

func TestSignInCodeDoesNotChangeAPhone(t *testing.T) {
	server := testserver.New(t)
	requestSignInCode(server, signInPhone).RequireSuccess()

	actual := server.CreateVerifiedStudent().Put("/me/phone", testserver.Object{"phone": signInPhone, "code": server.GetLastSMSCode()})

	actual.AssertProblem(apperror.CodeExpired)
}

func TestSuspensionHidesListings(t *testing.T) {
	server := testserver.New(t)
	host, seeker := server.CreateVerifiedHost(), server.CreateVerifiedStudent()
	listing := server.CreateLiveListing(host)

	suspendAccount(host)

	assert.Empty(t, seeker.SearchListingIDs(""))
	seeker.Get("/listings/" + listing.ID.String()).AssertProblem(apperror.ListingNotFound)
}

func TestLiftedSuspensionRestoresListings(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost()
	listing := server.CreateLiveListing(host)
	suspendAccount(host)

	server.Transact(func(tx *gorm.DB) error { return server.App.Accounts.LiftSuspension(tx, host.ID) })

	assert.Equal(t, []uuid.UUID{listing.ID}, server.CreateVerifiedStudent().SearchListingIDs(""))
}

func TestSuspensionRevokesTokensAndSockets(t *testing.T) {
	host := testserver.New(t).CreateVerifiedHost()
	socket := host.ConnectSocket()

	suspendAccount(host)

	socket.WaitUntilClosed()
	host.Get("/me").AssertProblem(apperror.Unauthenticated)
}

func TestIDCheckNeedsTheAdultConfirmation(t *testing.T) {
	student := testserver.New(t).CreateUnverifiedStudent(func(user *model.User) { user.AdultConfirmedAt = nil })

	student.PostID(nil).AssertProblem(apperror.AdultConfirmationRequired)
}
