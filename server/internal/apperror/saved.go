package apperror

import "net/http"

// SavedLimitReached has the parameter maximum.
var SavedLimitReached = define("saved_limit_reached", http.StatusUnprocessableEntity)
