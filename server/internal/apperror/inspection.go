package apperror

import "net/http"

// Codes for adding slots. SlotTooFarAhead and SlotLimitReached have the parameter maximum; the others have time.
var (
	SlotInPast       = define("slot_in_past", http.StatusUnprocessableEntity)
	SlotTooFarAhead  = define("slot_too_far_ahead", http.StatusUnprocessableEntity)
	SlotTimeSkipped  = define("slot_time_skipped", http.StatusUnprocessableEntity)
	SlotOverlap      = define("slot_overlap", http.StatusUnprocessableEntity)
	SlotLimitReached = define("slot_limit_reached", http.StatusUnprocessableEntity)
)

// Codes for requesting and changing inspections.
var (
	SlotUnavailable            = define("slot_unavailable", http.StatusConflict)
	InspectionOwnListing       = define("inspection_own_listing", http.StatusForbidden)
	InspectionAlreadyRequested = define("inspection_already_requested", http.StatusConflict)
	InspectionStatusConflict   = define("inspection_status_conflict", http.StatusConflict)
	InspectionStarted          = define("inspection_started", http.StatusConflict)
)
