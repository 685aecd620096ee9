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
	applicationError := apperror.From(err)
	isInterrupted := errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled)
	if applicationError.Code == apperror.Internal && (isInterrupted || database.IsUnavailable(err)) {
		applicationError = apperror.ServiceUnavailable.Errorf("a service that this operation needs is unavailable").WithCause(err)
	}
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
