package apperror

import "net/http"

// Codes for student email and ID verification.
var (
	EmailInvalid        = define("email_invalid", http.StatusUnprocessableEntity)
	EmailNotStudent     = define("email_not_student", http.StatusUnprocessableEntity)
	EmailInUse          = define("email_in_use", http.StatusConflict)
	MailUnavailable     = define("mail_unavailable", http.StatusServiceUnavailable)
	IDSubmissionPending = define("id_submission_pending", http.StatusConflict)
)
