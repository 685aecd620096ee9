package apperror

import "net/http"

// Bond rule and receipt errors.
var (
	BondWebsiteNotOfficial    = define("bond_website_not_official", http.StatusUnprocessableEntity)
	ReceiptListingUnavailable = define("receipt_listing_unavailable", http.StatusUnprocessableEntity)
)
