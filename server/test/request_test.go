package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/test/testserver"
)

func patchProfileWithBody(client *testserver.Client, body string) *testserver.Response {
	return client.Send(http.MethodPatch, "/me", http.Header{"Content-Type": {"application/json"}}, strings.NewReader(body))
}

func TestNULInAnyTextIsAFieldError(t *testing.T) {
	client := testserver.New(t).CreateUnverifiedStudent()

	client.Patch("/me", testserver.Object{"displayName": "Li\x00"}).AssertFieldError("displayName", apperror.FieldInvalid)
	client.Put(testserver.GetHostListingPath(uuid.New()), testserver.Object{"houseRules": []string{"\x00"}}).AssertFieldError("houseRules", apperror.FieldInvalid)
	client.Get("/suburbs?query=%00").AssertFieldError("query", apperror.FieldInvalid)
}

// GORM omits a zero primary key from its conditions, so a row with that ID would stand for every row.
func TestNilUUIDIsAFieldError(t *testing.T) {
	client := testserver.New(t).CreateUnverifiedStudent()
	receiptRequest := newReceiptRequest(client, matchingReceipt)
	receiptRequest.ID = uuid.Nil

	client.Post("/bond/receipts", receiptRequest).AssertFieldError("id", apperror.FieldInvalid)
	client.Put(testserver.GetHostListingPath(uuid.Nil), testserver.Object{}).AssertFieldError("id", apperror.FieldInvalid)
}

func TestDateInYearZeroIsAFieldError(t *testing.T) {
	client := testserver.New(t).CreateUnverifiedStudent()

	client.Get("/roommates?moveIn=0000-01-01").AssertFieldError("moveIn", apperror.FieldInvalid)
}

func TestJSONBodyOver64KBIsRefused(t *testing.T) {
	client := testserver.New(t).CreateUnverifiedStudent()

	client.Patch("/me", testserver.Object{"bio": strings.Repeat("a", 64<<10)}).AssertProblem(apperror.RequestTooLarge)
}

func TestMalformedBodyIsABadRequest(t *testing.T) {
	client := testserver.New(t).CreateUnverifiedStudent()

	for _, body := range []string{"", "{", "[]", "null", "{\"bio\": \"\xff\"}"} {
		patchProfileWithBody(client, body).AssertProblem(apperror.MalformedRequest)
	}
}

func TestPropertyInAnotherLetterCaseDoesNotBypassValidation(t *testing.T) {
	client := testserver.New(t).CreateUnverifiedStudent()

	patchProfileWithBody(client, `{"Role": "moderator"}`)

	assert.Equal(t, api.RoleStudent, testserver.Decode[api.User](client.Get("/me")).Role)
}

func TestMissingPropertyIsAFieldError(t *testing.T) {
	client := testserver.New(t).NewAnonymousClient()

	client.Post("/auth/verify", testserver.Object{"phone": "0491570110"}).AssertFieldError("code", apperror.FieldRequired)
}

func TestResponseEchoesTheRequestID(t *testing.T) {
	client := testserver.New(t).NewAnonymousClient()

	actual := client.Send(http.MethodGet, "/readyz", http.Header{"X-Request-Id": {"proxy-request-1"}}, nil)

	assert.Equal(t, "proxy-request-1", actual.RequireSuccess().Header.Get("X-Request-Id"))
}

func TestContractListsExactlyTheDeclaredErrorCodes(t *testing.T) {
	document, err := api.LoadDocument()
	require.NoError(t, err)

	var actual []apperror.Code
	for _, code := range document.Components.Schemas["ErrorCode"].Value.Enum {
		actual = append(actual, apperror.Code(code.(string)))
	}

	assert.ElementsMatch(t, apperror.ListCodes(), actual)
}
