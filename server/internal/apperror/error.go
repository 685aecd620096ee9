// Package apperror declares the errors that API clients receive, each with a stable code and an HTTP status.
package apperror

import (
	"errors"
	"fmt"
	"maps"
	"math"
	"slices"
	"strings"
	"time"
)

// RetryAfterParameter names the parameter that becomes the Retry-After header.
const RetryAfterParameter = "retryAfterSeconds"

// Code identifies a kind of error. The app localises it.
type Code string

var statusByCode = map[Code]int{}

func define(code Code, httpStatus int) Code {
	statusByCode[code] = httpStatus
	return code
}

// ListCodes returns every declared code in alphabetical order.
func ListCodes() []Code {
	return slices.Sorted(maps.Keys(statusByCode))
}

// GetHTTPStatus returns the status of a response with this code.
func (c Code) GetHTTPStatus() int {
	return statusByCode[c]
}

// Parameters holds the values for a localised message.
type Parameters = map[string]any

// Error is an expected failure. Detail reaches the client, so it must hold no private data.
type Error struct {
	Code       Code
	Detail     string
	Parameters Parameters
	Fields     []FieldError
	cause      error
}

// FieldError is a failure of one request field.
type FieldError struct {
	Field      string
	Code       Code
	Parameters Parameters
}

// Errorf returns an error with this code and a detail for programmers.
func (c Code) Errorf(format string, arguments ...any) *Error {
	return &Error{Code: c, Detail: fmt.Sprintf(format, arguments...)}
}

// NewValidationError returns a ValidationFailed error that names fields.
func NewValidationError(fields ...FieldError) *Error {
	descriptions := make([]string, len(fields))
	for index, field := range fields {
		descriptions[index] = fmt.Sprintf("%s: %s", field.Field, field.Code)
		if len(field.Parameters) > 0 {
			descriptions[index] += fmt.Sprintf(" %v", field.Parameters)
		}
	}
	return &Error{Code: ValidationFailed, Detail: strings.Join(descriptions, "; "), Fields: fields}
}

// WithParameters sets the values for the localised message.
func (e *Error) WithParameters(parameters Parameters) *Error {
	e.Parameters = parameters
	return e
}

// WithRetryAfter sets how long the client should wait.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	return e.WithParameters(Parameters{RetryAfterParameter: max(1, int(math.Ceil(delay.Seconds())))})
}

// WithField also reports the error, with its current parameters, against a request field.
func (e *Error) WithField(field string) *Error {
	e.Fields = append(e.Fields, FieldError{Field: field, Code: e.Code, Parameters: e.Parameters})
	return e
}

// WithCause records an underlying error, which is logged and never sent to the client.
func (e *Error) WithCause(cause error) *Error {
	e.cause = cause
	return e
}

func (e *Error) Error() string {
	if e.cause != nil {
		return fmt.Sprintf("%s: %s: %v", e.Code, e.Detail, e.cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

func (e *Error) Unwrap() error {
	return e.cause
}

// From returns the Error in err's chain, or an Internal error that hides err from the client.
func From(err error) *Error {
	if applicationError, isFound := errors.AsType[*Error](err); isFound {
		return applicationError
	}
	return Internal.Errorf("unexpected server error").WithCause(err)
}

// HasCode reports whether err's chain holds an Error with code.
func HasCode(err error, code Code) bool {
	return err != nil && From(err).Code == code
}
