package test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/internal/verification"
	"verandah/server/test/mediafixture"
	"verandah/server/test/testserver"
)

func getIDVerification(client *testserver.Client) api.IDVerification {
	return testserver.Decode[api.IDVerification](client.Get("/verify/id"))
}

func applyIDDecision(server *testserver.Server, decision verification.IDDecision) error {
	return server.DB.Transaction(func(tx *gorm.DB) error {
		_, err := server.App.Verification.DecideIDSubmission(tx, decision)
		return err
	})
}

func approveIDSubmission(server *testserver.Server, submission model.IDSubmission) {
	require.NoError(server.T, applyIDDecision(server, verification.IDDecision{SubmissionID: submission.ID, IsApproved: true}))
}

func rejectIDSubmission(server *testserver.Server, submission model.IDSubmission) {
	require.NoError(server.T, applyIDDecision(server, verification.IDDecision{SubmissionID: submission.ID, RejectionReason: model.IDRejectionBlurry}))
}

func TestNewMemberHasNoIDSubmission(t *testing.T) {
	student := testserver.New(t).CreateUnverifiedStudent()

	assert.Equal(t, api.IDVerification{IDStatus: api.IDStatusNone}, getIDVerification(student))
}

func TestIDSubmissionMakesTheMemberPending(t *testing.T) {
	student := testserver.New(t).CreateUnverifiedStudent()

	student.SubmitID(nil)

	assert.Equal(t, api.IDStatusPending, getIDVerification(student).IDStatus)
}

func TestApprovedIDSubmissionAppliesItsName(t *testing.T) {
	student := testserver.New(t).CreateUnverifiedStudent()
	submission := student.SubmitID(testserver.Object{"displayName": " Nguyễn  O'Brien "})
	student.Patch("/me", testserver.Object{"displayName": "Unreviewed name"}).RequireSuccess()

	approveIDSubmission(student.Server, submission)

	actual := testserver.Decode[api.User](student.Get("/me"))
	assert.Equal(t, api.IDStatusVerified, actual.IDStatus)
	assert.Equal(t, "Nguyễn O'Brien", actual.DisplayName)
}

func TestRejectedIDSubmissionShowsItsReason(t *testing.T) {
	student := testserver.New(t).CreateUnverifiedStudent()

	rejectIDSubmission(student.Server, student.SubmitID(nil))

	actual := getIDVerification(student)
	assert.Equal(t, api.IDStatusRejected, actual.IDStatus)
	assert.Equal(t, new(api.IDRejectionReasonBlurry), actual.LatestSubmission.RejectionReason)
}

func TestRejectedIDSubmissionAllowsAnother(t *testing.T) {
	student := testserver.New(t).CreateUnverifiedStudent()
	rejectIDSubmission(student.Server, student.SubmitID(nil))

	expected := student.SubmitID(nil)

	actual := getIDVerification(student)
	assert.Equal(t, api.IDStatusPending, actual.IDStatus)
	assert.Equal(t, expected.ID, actual.LatestSubmission.ID)
}

func TestPendingIDSubmissionRefusesAnother(t *testing.T) {
	student := testserver.New(t).CreateUnverifiedStudent()
	student.SubmitID(nil)

	student.PostID(nil).AssertProblem(apperror.IDSubmissionPending)
}

func TestRepeatedIDSubmissionChangesNothing(t *testing.T) {
	student := testserver.New(t).CreateUnverifiedStudent()
	expected := student.SubmitID(nil)

	actual := student.SubmitID(testserver.Object{"id": expected.ID, "displayName": "Another name"})

	assert.Equal(t, expected, actual)
	assert.Equal(t, 2, student.Server.CountRows("media", "true"))
}

func TestIDSubmissionCannotReuseAnotherMembersID(t *testing.T) {
	server := testserver.New(t)
	submission := server.CreateUnverifiedStudent().SubmitID(nil)

	server.CreateUnverifiedStudent().PostID(testserver.Object{"id": submission.ID}).AssertProblem(apperror.Conflict)
}

func TestNameChangeIDSubmissionKeepsTheMemberVerified(t *testing.T) {
	student := testserver.New(t).CreateVerifiedStudent()

	submission := student.SubmitID(testserver.Object{"displayName": "New name"})
	whilePending := testserver.Decode[api.User](student.Get("/me"))
	rejectIDSubmission(student.Server, submission)
	afterRejection := testserver.Decode[api.User](student.Get("/me"))

	for _, actual := range []api.User{whilePending, afterRejection} {
		assert.Equal(t, api.IDStatusVerified, actual.IDStatus)
		assert.Equal(t, student.DisplayName, actual.DisplayName)
	}
}

func TestInvalidIDSubmissionNamesTheField(t *testing.T) {
	student := testserver.New(t).CreateUnverifiedStudent()

	for _, testCase := range []struct {
		field    string
		value    any
		expected apperror.Code
	}{
		{"id", "1", apperror.FieldInvalid},
		{"id", uuid.Nil, apperror.FieldInvalid},
		{"documentType", "library_card", apperror.FieldInvalid},
		{"displayName", "  ", apperror.FieldRequired},
		{"displayName", "a\x00b", apperror.FieldInvalid},
		{"displayName", strings.Repeat("李", 61), apperror.FieldTooLong},
		{"document", nil, apperror.FieldRequired},
		{"selfie", mediafixture.NewJPEG(t, 400, 400)[:900], apperror.ImageCorrupt},
	} {
		student.PostID(testserver.Object{testCase.field: testCase.value}).AssertFieldError(testCase.field, testCase.expected)
	}

	assert.Equal(t, api.IDStatusNone, getIDVerification(student).IDStatus)
}

func TestIDSubmissionTakesOneDecision(t *testing.T) {
	server := testserver.New(t)
	submission := server.CreateUnverifiedStudent().SubmitID(nil)
	rejectIDSubmission(server, submission)

	err := applyIDDecision(server, verification.IDDecision{SubmissionID: submission.ID, IsApproved: true})

	assert.True(t, apperror.HasCode(err, apperror.Conflict))
}

func TestOwnIDSubmissionCannotBeDecided(t *testing.T) {
	moderator := testserver.New(t).CreateModerator()

	err := applyIDDecision(moderator.Server, verification.IDDecision{SubmissionID: moderator.SubmitID(nil).ID, ModeratorID: moderator.ID, IsApproved: true})

	assert.True(t, apperror.HasCode(err, apperror.Forbidden))
}

func TestIDSubmissionRejectionNeedsAReason(t *testing.T) {
	server := testserver.New(t)

	err := applyIDDecision(server, verification.IDDecision{SubmissionID: server.CreateUnverifiedStudent().SubmitID(nil).ID})

	assert.True(t, apperror.HasCode(err, apperror.ValidationFailed))
}

func TestIDSubmissionImagesAreDeleted30DaysAfterTheDecision(t *testing.T) {
	server := testserver.New(t)
	submission := server.CreateUnverifiedStudent().SubmitID(nil)
	server.Clock.Advance(40 * 24 * time.Hour)
	server.RunScheduledJob(verification.ImageDeletionJobName)
	approveIDSubmission(server, submission)
	server.Clock.Advance(30*24*time.Hour - time.Hour)
	server.RunScheduledJob(verification.ImageDeletionJobName)
	require.NotEmpty(t, server.ListBlobKeys())

	server.Clock.Advance(2 * time.Hour)
	server.RunScheduledJob(verification.ImageDeletionJobName)

	assert.Empty(t, server.ListBlobKeys())
}
