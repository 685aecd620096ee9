package apperror

import "net/http"

// Codes for threads, messages and blocks. MessageTooLong has the parameter maximum.
var (
	ThreadNotFound   = define("thread_not_found", http.StatusNotFound)
	ThreadClosed     = define("thread_closed", http.StatusConflict)
	OwnListingThread = define("own_listing_thread", http.StatusUnprocessableEntity)
	MessageEmpty     = define("message_empty", http.StatusUnprocessableEntity)
	MessageTooLong   = define("message_too_long", http.StatusUnprocessableEntity)
	SelfBlock        = define("self_block", http.StatusUnprocessableEntity)
)
