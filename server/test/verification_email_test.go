package test

import (
	"context"
	"errors"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"

	"verandah/server/api"
	"verandah/server/internal/app"
	"verandah/server/internal/apperror"
	"verandah/server/internal/notification"
	"verandah/server/test/testserver"
)

const studentEmailAddress = "name@student.unsw.edu.au"

type unavailableMailSender struct{}

func (unavailableMailSender) SendMail(context.Context, notification.Mail) error {
	return errors.New("greeting timeout")
}

func requestStudentEmailCode(client *testserver.Client, email string) *testserver.Response {
	return client.Post("/verify/email", testserver.Object{"email": email})
}

func confirmStudentEmail(client *testserver.Client, email, code string) *testserver.Response {
	return client.Post("/verify/email/confirm", testserver.Object{"email": email, "code": code})
}

func verifyStudentEmail(client *testserver.Client, email string) *testserver.Response {
	requestStudentEmailCode(client, email).RequireSuccess()
	return confirmStudentEmail(client, email, client.Server.GetLastMailCode())
}

func TestStudentEmailIsVerifiedOverSMTP(t *testing.T) {
	inbox := make(chan notification.Mail, 1)
	student := testserver.New(t, testserver.WithSMTPServer(t, inbox)).CreateUnverifiedStudent(testserver.WithLanguage("vi"))
	requestStudentEmailCode(student, " Name@Student.UNSW.edu.au ").RequireSuccess()
	mail := <-inbox
	code := regexp.MustCompile(`\d{6}`).FindString(mail.Body)

	actual := testserver.Decode[api.User](confirmStudentEmail(student, " Name@Student.UNSW.edu.au ", code[:3]+" "+code[3:]))

	assert.Equal(t, studentEmailAddress, mail.To)
	assert.Contains(t, mail.Body, "Nhập mã này")
	assert.True(t, actual.StudentEmailVerified)
	assert.Equal(t, new(studentEmailAddress), actual.Email)
}

func TestStudentEmailNeedsAUniversityDomain(t *testing.T) {
	student := testserver.New(t).CreateUnverifiedStudent()

	actual := requestStudentEmailCode(student, "name@example.com").AssertFieldError("email", apperror.EmailNotStudent)

	assert.Equal(t, "example.com", actual.Parameters["domain"])
	assert.Empty(t, student.Server.Mail.ListMessages())
}

func TestStudentEmailCodeVerifiesOnlyItsAddress(t *testing.T) {
	student := testserver.New(t).CreateUnverifiedStudent()
	requestStudentEmailCode(student, studentEmailAddress).RequireSuccess()

	confirmStudentEmail(student, "other@student.unsw.edu.au", student.Server.GetLastMailCode()).AssertProblem(apperror.CodeExpired)
}

func TestStudentEmailCodeVerifiesOnlyItsRequester(t *testing.T) {
	server := testserver.New(t)
	requestStudentEmailCode(server.CreateUnverifiedStudent(), studentEmailAddress).RequireSuccess()

	confirmStudentEmail(server.CreateUnverifiedStudent(), studentEmailAddress, server.GetLastMailCode()).AssertProblem(apperror.CodeExpired)
}

func TestStudentEmailVerifiesOneAccount(t *testing.T) {
	server := testserver.New(t)
	verifyStudentEmail(server.CreateUnverifiedStudent(), studentEmailAddress).RequireSuccess()

	verifyStudentEmail(server.CreateUnverifiedStudent(), "Name+second@student.unsw.edu.au").AssertProblem(apperror.EmailInUse)
}

func TestStudentEmailFailureAllowsAnImmediateRetry(t *testing.T) {
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.MailSender = unavailableMailSender{} })
	student := server.CreateUnverifiedStudent()
	requestStudentEmailCode(student, studentEmailAddress).AssertProblem(apperror.MailUnavailable)

	requestStudentEmailCode(student, studentEmailAddress).AssertProblem(apperror.MailUnavailable)
}
