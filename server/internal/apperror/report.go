package apperror

import "net/http"

// Codes for reports.
var (
	SelfReport           = define("self_report", http.StatusUnprocessableEntity)
	ReportTargetNotFound = define("report_target_not_found", http.StatusNotFound)
)
