package apperror

import "net/http"

// Codes for profile changes.
var (
	VerifiedNameLocked        = define("verified_name_locked", http.StatusUnprocessableEntity)
	AdultConfirmationRequired = define("adult_confirmation_required", http.StatusUnprocessableEntity)
	PhoneInUse                = define("phone_in_use", http.StatusConflict)
	PhoneUnchanged            = define("phone_unchanged", http.StatusUnprocessableEntity)
)
