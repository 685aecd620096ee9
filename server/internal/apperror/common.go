package apperror

import "net/http"

// Codes that any operation may return.
var (
	Internal             = define("internal_error", http.StatusInternalServerError)
	ServiceUnavailable   = define("service_unavailable", http.StatusServiceUnavailable)
	MalformedRequest     = define("malformed_request", http.StatusBadRequest)
	ValidationFailed     = define("validation_failed", http.StatusUnprocessableEntity)
	RequestTooLarge      = define("request_too_large", http.StatusRequestEntityTooLarge)
	NotFound             = define("not_found", http.StatusNotFound)
	Conflict             = define("conflict", http.StatusConflict)
	Forbidden            = define("forbidden", http.StatusForbidden)
	Unauthenticated      = define("unauthenticated", http.StatusUnauthorized)
	VerificationRequired = define("verification_required", http.StatusForbidden)
	AccountSuspended     = define("account_suspended", http.StatusForbidden)
	RateLimited          = define("rate_limited", http.StatusTooManyRequests)
	InvalidCursor        = define("invalid_cursor", http.StatusUnprocessableEntity)
)

// Codes for a field that breaks its schema.
var (
	FieldRequired = define("field_required", http.StatusUnprocessableEntity)
	FieldInvalid  = define("field_invalid", http.StatusUnprocessableEntity)
	FieldTooShort = define("field_too_short", http.StatusUnprocessableEntity)
	FieldTooLong  = define("field_too_long", http.StatusUnprocessableEntity)
	FieldTooSmall = define("field_too_small", http.StatusUnprocessableEntity)
	FieldTooLarge = define("field_too_large", http.StatusUnprocessableEntity)
	FieldTooMany  = define("field_too_many", http.StatusUnprocessableEntity)
)
