package apperror

import "net/http"

// Codes for phone numbers and verification codes.
var (
	PhoneInvalid          = define("phone_invalid", http.StatusUnprocessableEntity)
	PhoneNotMobile        = define("phone_not_mobile", http.StatusUnprocessableEntity)
	CodeIncorrect         = define("code_incorrect", http.StatusUnprocessableEntity)
	CodeExpired           = define("code_expired", http.StatusUnprocessableEntity)
	CodeAttemptsExhausted = define("code_attempts_exhausted", http.StatusUnprocessableEntity)
	CodeResendTooSoon     = define("code_resend_too_soon", http.StatusTooManyRequests)
	SMSUnavailable        = define("sms_unavailable", http.StatusServiceUnavailable)
)
