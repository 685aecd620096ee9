package apperror

import "net/http"

// Codes for reading and changing listings.
var (
	ListingNotFound       = define("listing_not_found", http.StatusNotFound)
	AddressHidden         = define("address_hidden", http.StatusForbidden)
	CampusRequired        = define("campus_required", http.StatusUnprocessableEntity)
	ListingStatusConflict = define("listing_status_conflict", http.StatusConflict)
)

// Field codes of the automated listing checks. BondExceedsCap has the parameters maxBondAmount and maxWeeks.
var (
	BondExceedsCap             = define("bond_exceeds_cap", http.StatusUnprocessableEntity)
	PhotoRequired              = define("photo_required", http.StatusUnprocessableEntity)
	PinOutsideSuburb           = define("pin_outside_suburb", http.StatusUnprocessableEntity)
	AddressLocked              = define("address_locked", http.StatusUnprocessableEntity)
	AvailableUntilTooEarly     = define("available_until_too_early", http.StatusUnprocessableEntity)
	VideoConfirmationRequired  = define("video_confirmation_required", http.StatusUnprocessableEntity)
	TextContainsAddress        = define("text_contains_address", http.StatusUnprocessableEntity)
	TextContainsContactDetails = define("text_contains_contact_details", http.StatusUnprocessableEntity)
	TextContainsScamPattern    = define("text_contains_scam_pattern", http.StatusUnprocessableEntity)
)
