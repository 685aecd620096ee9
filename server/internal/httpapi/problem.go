package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"verandah/server/api"
	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
)

// writeProblem responds with err as RFC 9457 problem details and ends the request.
func writeProblem(c *gin.Context, err error) {
	applicationError := classifyError(err)
	c.Set(errorKey, applicationError)
	c.Abort()
	if c.Writer.Written() {
		return
	}

	if retryAfter, isFound := applicationError.Parameters[apperror.RetryAfterParameter]; isFound {
		c.Header("Retry-After", fmt.Sprint(retryAfter))
	}
	status := applicationError.Code.GetHTTPStatus()
	c.Header("Content-Type", "application/problem+json")
	c.JSON(status, api.Problem{
		Title:      http.StatusText(status),
		Status:     status,
		Code:       api.ErrorCode(applicationError.Code),
		Detail:     applicationError.Detail,
		Parameters: newErrorParameters(applicationError.Parameters),
		Errors: mapSlice(applicationError.Fields, func(field apperror.FieldError) api.FieldError {
			return api.FieldError{Field: field.Field, Code: api.ErrorCode(field.Code), Parameters: newErrorParameters(field.Parameters)}
		}),
	})
}

// classifyError gives a code to the failures that any statement can meet.
func classifyError(err error) *apperror.Error {
	switch applicationError := apperror.From(err); {
	case applicationError.Code != apperror.Internal:
		return applicationError
	case errors.Is(err, context.DeadlineExceeded), errors.Is(err, context.Canceled), database.IsUnavailable(err):
		return apperror.ServiceUnavailable.Errorf("a service that this operation needs is unavailable").WithCause(err)
	case database.IsMissingReference(err):
		return apperror.NotFound.Errorf("an account or listing was deleted during the request").WithCause(err)
	default:
		return applicationError
	}
}

// writeMalformedRequest discards the decoder's error, which quotes the request.
func writeMalformedRequest(c *gin.Context, _ error) {
	writeProblem(c, apperror.MalformedRequest.Errorf("request does not match the operation's media type or parameter formats"))
}

func newErrorParameters(parameters apperror.Parameters) api.ErrorParameters {
	if parameters == nil {
		return api.ErrorParameters{}
	}
	return parameters
}
