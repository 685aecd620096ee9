package httpapi

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"verandah/server/api"
	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/auth"
	"verandah/server/internal/model"
)

// requestTimeout matches the app's timeout. File transfers are exempt.
const requestTimeout = 15 * time.Second

// The values of an operation's x-access, as described in openapi.yaml.
const (
	accessPublic    = "public"
	accessAccount   = "account"
	accessMember    = "member"
	accessVerified  = "verified"
	accessModerator = "moderator"
)

var accessLevels = []string{accessPublic, accessAccount, accessMember, accessVerified, accessModerator}

type operation struct {
	route       *routers.Route
	accessLevel string
	hasJSONBody bool
	isTransfer  bool
}

// loadOperations indexes the document's operations by method and Gin path.
var loadOperations = sync.OnceValues(func() (map[string]operation, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	// kin-openapi's security validation buffers the whole body, so guardOperations authenticates instead.
	document.Security = nil

	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			accessLevel, _ := definition.Extensions["x-access"].(string)
			if !slices.Contains(accessLevels, accessLevel) {
				return nil, fmt.Errorf("operation %s has x-access %q, expected one of %v", definition.OperationID, accessLevel, accessLevels)
			}
			body := definition.RequestBody
			hasJSONBody := body != nil && body.Value.Content.Get(gin.MIMEJSON) != nil
			operations[method+" "+toGinPath.Replace(path)] = operation{
				route:       &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				accessLevel: accessLevel,
				hasJSONBody: hasJSONBody,
				isTransfer:  (body != nil && !hasJSONBody) || strings.HasPrefix(path, "/media/"),
			}
		}
	}
	return operations, nil
})

// guardOperations authorises and validates each request before its handler runs.
func guardOperations(operations map[string]operation, authService *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations[c.Request.Method+" "+c.FullPath()]
		ctx := c.Request.Context()
		if !operation.isTransfer {
			var cancel context.CancelFunc
			ctx, cancel = context.WithTimeout(ctx, requestTimeout)
			defer cancel()
			c.Header("Cache-Control", "no-store")
		}

		caller, err := authorize(ctx, authService, operation.accessLevel, strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
		if err == nil {
			c.Request = c.Request.WithContext(auth.ContextWithCaller(ctx, caller))
			err = validateRequest(c, operation)
		}
		if err != nil {
			writeProblem(c, err)
			return
		}
		if operation.route.Operation.RequestBody != nil && !operation.hasJSONBody {
			c.Request.Body = newStallTimeoutBody(c.Writer, c.Request.Body, uploadStallTimeout)
		}
		c.Next()
	}
}

func authorize(ctx context.Context, authService *auth.Service, accessLevel, token string) (auth.Caller, error) {
	if accessLevel == accessAccount {
		return authService.AuthenticateAccount(ctx, token)
	}

	caller, err := authService.Authenticate(ctx, token)
	switch {
	case accessLevel == accessPublic && (apperror.HasCode(err, apperror.Unauthenticated) || apperror.HasCode(err, apperror.AccountSuspended)):
		return auth.Caller{}, nil
	case err != nil:
		return auth.Caller{}, err
	case accessLevel == accessVerified:
		return caller, access.RequireVerifiedID(caller.User)
	case accessLevel == accessModerator && caller.User.Role != model.RoleModerator:
		return auth.Caller{}, apperror.Forbidden.Errorf("role is %s, expected moderator", caller.User.Role)
	default:
		return caller, nil
	}
}
