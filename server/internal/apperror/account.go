package apperror

import "net/http"

// Codes for profile changes.
var (
	VerifiedNameLocked        = define("verified_name_locked", http.StatusUnprocessableEntity)
	AdultConfirmationRequired = define("adult_confirmation_required", http.StatusUnprocessableEntity)
)
