package test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
	"verandah/server/test/testserver"
)

var accessRefusalCodes = []apperror.Code{apperror.Unauthenticated, apperror.AccountSuspended, apperror.VerificationRequired, apperror.Forbidden}

// contractOperation is an operation of openapi.yaml, with a path that names no stored row.
type contractOperation struct {
	id     string
	method string
	path   string
}

func listContractOperations(t *testing.T) []contractOperation {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	var operations []contractOperation
	for pathTemplate, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			path := fillPathParameters(pathTemplate, slices.Concat(pathItem.Parameters, operation.Parameters))
			operations = append(operations, contractOperation{id: operation.OperationID, method: method, path: path})
		}
	}
	return operations
}

func fillPathParameters(path string, parameters openapi3.Parameters) string {
	for _, parameter := range parameters {
		value := uuid.NewString()
		if allowedValues := parameter.Value.Schema.Value.Enum; len(allowedValues) > 0 {
			value = fmt.Sprint(allowedValues[0])
		}
		path = strings.Replace(path, "{"+parameter.Value.Name+"}", value, 1)
	}
	return path
}

// createCallers returns new users, because some operations end a session or an account.
// The suspended user is a verified moderator, so that only the suspension can refuse them.
func createCallers(server *testserver.Server) map[callerKind]*testserver.Client {
	return map[callerKind]*testserver.Client{
		anonymousCaller:  server.NewAnonymousClient(),
		suspendedCaller:  server.CreateModerator(func(user *model.User) { user.SuspendedAt = new(server.Clock.Now()) }),
		unverifiedCaller: server.CreateUnverifiedStudent(),
		verifiedCaller:   server.CreateVerifiedStudent(),
		moderatorCaller:  server.CreateModerator(),
	}
}

// isAccessRefused relies on access being checked first: an admitted request may still fail validation or find nothing.
func isAccessRefused(t *testing.T, response *testserver.Response) bool {
	require.Less(t, response.Status, http.StatusInternalServerError, string(response.Body))
	if response.Status < http.StatusBadRequest {
		return false
	}
	var problem api.Problem
	require.NoError(t, json.Unmarshal(response.Body, &problem))
	return slices.Contains(accessRefusalCodes, apperror.Code(problem.Code))
}

func TestAccessTableHasOneRowForEachOperation(t *testing.T) {
	var expected []string
	for _, operation := range listContractOperations(t) {
		expected = append(expected, operation.id)
	}

	assert.ElementsMatch(t, expected, slices.Collect(maps.Keys(allowedCallersByOperationID)))
}

func TestEachOperationAdmitsOnlyItsAllowedCallers(t *testing.T) {
	server := testserver.New(t)

	for _, operation := range listContractOperations(t) {
		var actual []callerKind
		for kind, caller := range createCallers(server) {
			if !isAccessRefused(t, caller.SendJSON(operation.method, operation.path, nil)) {
				actual = append(actual, kind)
			}
		}

		assert.ElementsMatch(t, allowedCallersByOperationID[operation.id], actual, operation.id)
	}
}
