package apperror

import "net/http"

// Codes for moderation.
var (
	ModerationItemClosed = define("moderation_item_closed", http.StatusConflict)
	OwnModerationItem    = define("own_moderation_item", http.StatusForbidden)
)
