package test

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"verandah/server/api"
	"verandah/server/internal/app"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

const signInPhone = "+61491570110"

func requestSignInCode(server *testserver.Server, phone string) *testserver.Response {
	return server.NewAnonymousClient().Post("/auth/phone", api.SignInCodeRequest{Phone: phone})
}

func submitSignInCode(server *testserver.Server, phone, code string) *testserver.Response {
	return server.NewAnonymousClient().Post("/auth/verify", api.SignInRequest{Phone: phone, Code: code})
}

func signInWithPhone(server *testserver.Server, phone string) *testserver.Response {
	requestSignInCode(server, phone).RequireSuccess()
	return submitSignInCode(server, phone, server.GetLastSMSCode())
}

func TestFirstSignInCreatesAccountWithOnlyPhoneVerified(t *testing.T) {
	server := testserver.New(t)

	actual := testserver.Decode[api.Session](signInWithPhone(server, signInPhone)).User

	assert.True(t, actual.PhoneVerified)
	assert.False(t, actual.IsOnboarded)
	assert.Equal(t, api.IDStatusNone, actual.IDStatus)
}

func TestSignInTokenAuthenticatesRequests(t *testing.T) {
	server := testserver.New(t)
	session := testserver.Decode[api.Session](signInWithPhone(server, signInPhone))
	client := &testserver.Client{Server: server, Token: session.Token}

	actual := testserver.Decode[api.User](client.Get("/me"))

	assert.Equal(t, session.User.ID, actual.ID)
}

func TestSpellingsOfOneNumberShareOneAccount(t *testing.T) {
	server := testserver.New(t)

	for _, phone := range []string{"0491 570 110", "+61 0491 570 110", "+61491570110"} {
		signInWithPhone(server, phone).RequireSuccess()
	}

	assert.Equal(t, 1, server.CountRows("users", "true"))
}

func TestSignInReturnsExistingProfile(t *testing.T) {
	server := testserver.New(t)
	host := server.CreateVerifiedHost(testserver.WithLanguage("ko"), testserver.WithDisplayName("Jiwoo"))

	actual := testserver.Decode[api.Session](signInWithPhone(server, host.Phone)).User

	assert.Equal(t, testserver.Decode[api.User](host.Get("/me")), actual)
	assert.Equal(t, api.LanguageKo, actual.Language)
}

func TestCodeIsSentInRequestedLanguage(t *testing.T) {
	server := testserver.New(t)

	server.NewAnonymousClient().Post("/auth/phone", testserver.Object{"phone": signInPhone, "language": "vi"}).RequireSuccess()

	assert.Contains(t, server.SMS.ListMessages()[0].Text, "mã Verandah")
}

func TestPastedCodeWithSpaceIsAccepted(t *testing.T) {
	server := testserver.New(t)
	requestSignInCode(server, signInPhone).RequireSuccess()
	code := server.GetLastSMSCode()

	actual := submitSignInCode(server, signInPhone, code[:3]+" "+code[3:])

	assert.Equal(t, http.StatusOK, actual.Status)
}

func TestWrongCodeIsRejected(t *testing.T) {
	server := testserver.New(t)
	requestSignInCode(server, signInPhone).RequireSuccess()

	submitSignInCode(server, signInPhone, "1").AssertFieldError("code", apperror.CodeIncorrect)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := testserver.New(t)
	requestSignInCode(server, signInPhone).RequireSuccess()
	server.Clock.Advance(10 * time.Minute)

	submitSignInCode(server, signInPhone, server.GetLastSMSCode()).AssertProblem(apperror.CodeExpired)
}

func TestCodeIsSingleUse(t *testing.T) {
	server := testserver.New(t)
	signInWithPhone(server, signInPhone).RequireSuccess()

	submitSignInCode(server, signInPhone, server.GetLastSMSCode()).AssertProblem(apperror.CodeExpired)
}

func TestFiveWrongAttemptsExhaustTheCode(t *testing.T) {
	server := testserver.New(t)
	requestSignInCode(server, signInPhone).RequireSuccess()
	for range 5 {
		submitSignInCode(server, signInPhone, "1")
	}

	submitSignInCode(server, signInPhone, server.GetLastSMSCode()).AssertProblem(apperror.CodeAttemptsExhausted)
}

func TestNewCodeRestoresAttempts(t *testing.T) {
	server := testserver.New(t)
	requestSignInCode(server, signInPhone).RequireSuccess()
	for range 5 {
		submitSignInCode(server, signInPhone, "1")
	}
	server.Clock.Advance(30 * time.Second)

	assert.Equal(t, http.StatusOK, signInWithPhone(server, signInPhone).Status)
}

func TestResendWithinThirtySecondsIsRefused(t *testing.T) {
	server := testserver.New(t)
	requestSignInCode(server, signInPhone).RequireSuccess()

	actual := requestSignInCode(server, signInPhone)

	actual.AssertProblem(apperror.CodeResendTooSoon)
	assert.NotEmpty(t, actual.Header.Get("Retry-After"))
}

func TestSixthCodeInAnHourIsRateLimitedOnEveryInstance(t *testing.T) {
	server := testserver.New(t)
	for range 5 {
		requestSignInCode(server, signInPhone).RequireSuccess()
		server.Clock.Advance(time.Minute)
	}

	requestSignInCode(server.StartSecondInstance(), signInPhone).AssertProblem(apperror.RateLimited)
}

func TestEleventhCodeInADayIsRateLimited(t *testing.T) {
	server := testserver.New(t)
	for range 10 {
		requestSignInCode(server, signInPhone).RequireSuccess()
		server.Clock.Advance(time.Hour)
	}

	requestSignInCode(server, signInPhone).AssertProblem(apperror.RateLimited)
}

func TestForwardedHeaderFromUntrustedClientDoesNotEvadeIPLimit(t *testing.T) {
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.Limits.CodesPerIPHour = 1 })
	requestSignInCode(server, signInPhone).RequireSuccess()
	header := http.Header{"Content-Type": {"application/json"}, "X-Forwarded-For": {"192.0.2.7"}}

	actual := server.NewAnonymousClient().Send(http.MethodPost, "/auth/phone", header, strings.NewReader(`{"phone": "+61491570156"}`))

	actual.AssertProblem(apperror.RateLimited)
}

func TestDailyCodeTotalIsEnforced(t *testing.T) {
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.Limits.CodesPerDay = 1 })
	requestSignInCode(server, signInPhone).RequireSuccess()

	requestSignInCode(server, "+61491570156").AssertProblem(apperror.RateLimited)
}

func TestGatewayOutageDoesNotUseUpTheNumbersLimit(t *testing.T) {
	server := testserver.New(t)
	server.SMS.SetError(errors.New("gateway is down"))
	for range 6 {
		requestSignInCode(server, signInPhone).AssertProblem(apperror.SMSUnavailable)
	}
	server.SMS.SetError(nil)

	assert.Equal(t, http.StatusOK, signInWithPhone(server, signInPhone).Status)
}

func TestPhoneOfDeletedSuspendedAccountCannotRegister(t *testing.T) {
	server := testserver.New(t)
	server.DB.Create(&model.SuspendedPhone{PhoneHMAC: server.App.Auth.GetPhoneHMAC(signInPhone)})

	signInWithPhone(server, signInPhone).AssertProblem(apperror.AccountSuspended)
}

func TestSignOutRevokesTheToken(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateVerifiedStudent()

	student.Post("/auth/sign-out", nil).RequireSuccess()

	student.Get("/me").AssertProblem(apperror.Unauthenticated)
}

func TestSignOutKeepsOtherSessions(t *testing.T) {
	server := testserver.New(t)
	student := server.CreateVerifiedStudent()

	server.SignIn(student.User).Post("/auth/sign-out", nil).RequireSuccess()

	assert.Equal(t, http.StatusOK, student.Get("/me").Status)
}

func TestSignInLogsNoPhoneCodeOrToken(t *testing.T) {
	server := testserver.New(t)

	session := testserver.Decode[api.Session](signInWithPhone(server, signInPhone))

	for _, secret := range []string{"491570110", " " + server.GetLastSMSCode(), session.Token} {
		assert.NotContains(t, server.Logs.String(), secret)
	}
}

func TestCleanupDeletesExpiredCodes(t *testing.T) {
	server := testserver.New(t)
	requestSignInCode(server, signInPhone).RequireSuccess()
	server.Clock.Advance(time.Hour)

	server.RunScheduledJob("delete_expired_credentials")

	assert.Zero(t, server.CountRows("verification_codes", "true"))
}
