package listing

import (
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/geography"
	"verandah/server/internal/model"
	"verandah/server/internal/scam"
)

const (
	// A pin is plausible within this distance of its suburb's centre.
	nearSuburbMetres = 5000
	// Rural localities are larger, so a pin is also plausible if few other suburbs' centres are nearer to it.
	maxNearerSuburbCount = 3
)

// checkListing runs the automated checks that a listing must pass to leave the draft state, and after every later edit.
func checkListing(tx *gorm.DB, listing *model.Listing) error {
	fields := slices.Concat(checkRequiredFields(listing), checkListingText(listing))
	if listing.AvailableFrom != nil && listing.AvailableUntil != nil && !listing.AvailableUntil.After(*listing.AvailableFrom) {
		fields = append(fields, apperror.FieldError{Field: "availableUntil", Code: apperror.AvailableUntilTooEarly})
	}
	if listing.SuburbID != nil && hasPin(listing) && !isPinPlausible(*listing.SuburbID, getPin(listing)) {
		fields = append(fields, apperror.FieldError{Field: "location", Code: apperror.PinOutsideSuburb})
	}

	bondFields, err := checkBondCap(tx, listing)
	if err != nil {
		return err
	}
	videoFields, err := checkVideo(tx, listing)
	if err != nil {
		return err
	}
	if fields = slices.Concat(fields, bondFields, videoFields); len(fields) > 0 {
		return apperror.NewValidationError(fields...)
	}
	return nil
}

func checkRequiredFields(listing *model.Listing) []apperror.FieldError {
	var fields []apperror.FieldError
	require := func(field string, isPresent bool) {
		if !isPresent {
			fields = append(fields, apperror.FieldError{Field: field, Code: apperror.FieldRequired})
		}
	}
	require("title", listing.Title != "")
	require("description", listing.Description != "")
	require("rentWeekly", listing.RentWeekly != 0)
	require("bondAmount", listing.BondAmount != nil)
	require("availableFrom", listing.AvailableFrom != nil)
	require("suburbId", listing.SuburbID != nil)
	require("addressLine", listing.AddressLine != "")
	require("location", hasPin(listing))
	if len(listing.Photos) == 0 {
		fields = append(fields, apperror.FieldError{Field: "photos", Code: apperror.PhotoRequired})
	}
	return fields
}

func checkListingText(listing *model.Listing) []apperror.FieldError {
	return slices.Concat(
		CheckPublicText("title", listing.Title, listing.AddressLine),
		CheckPublicText("description", listing.Description, listing.AddressLine),
		CheckPublicText("billsNote", listing.BillsNote, listing.AddressLine),
		CheckPublicText("houseRules", strings.Join(listing.HouseRules, ".\n"), listing.AddressLine),
	)
}

// CheckPublicText reports a street address, contact details or a scam pattern in text that every member can read.
// The street of addressLine, which may be empty, counts as an address even without a number.
func CheckPublicText(field, text, addressLine string) []apperror.FieldError {
	flags := scam.CheckListingText(text)
	switch {
	case containsStreetAddress(text, addressLine):
		return []apperror.FieldError{{Field: field, Code: apperror.TextContainsAddress}}
	case slices.Contains(flags, scam.FlagOffPlatformContact) || slices.Contains(flags, scam.FlagUnknownLink):
		return []apperror.FieldError{{Field: field, Code: apperror.TextContainsContactDetails}}
	case len(flags) > 0:
		return []apperror.FieldError{{Field: field, Code: apperror.TextContainsScamPattern}}
	default:
		return nil
	}
}

func checkBondCap(tx *gorm.DB, listing *model.Listing) ([]apperror.FieldError, error) {
	if listing.SuburbID == nil || listing.BondAmount == nil || listing.RentWeekly == 0 {
		return nil, nil
	}
	var rule model.BondRule
	if err := tx.Take(&rule, "state = ?", listing.State).Error; err != nil {
		return nil, fmt.Errorf("read bond rule of state %s: %w", listing.State, err)
	}
	maxBondAmount := rule.GetMaxBondAmount(listing.RentWeekly)
	if *listing.BondAmount <= maxBondAmount {
		return nil, nil
	}
	parameters := apperror.Parameters{"bondAmount": *listing.BondAmount, "maxBondAmount": maxBondAmount, "maxWeeks": rule.MaxWeeks}
	return []apperror.FieldError{{Field: "bondAmount", Code: apperror.BondExceedsCap, Parameters: parameters}}, nil
}

func checkVideo(tx *gorm.DB, listing *model.Listing) ([]apperror.FieldError, error) {
	video, err := findVideo(tx, listing.ID)
	if err != nil || video == nil || video.IsFilmedByHost {
		return nil, err
	}
	return []apperror.FieldError{{Field: "isVideoFilmedByHost", Code: apperror.VideoConfirmationRequired}}, nil
}

func isPinPlausible(suburbID int, pin geography.Point) bool {
	suburb, _ := geography.FindSuburb(suburbID)
	distanceMetres := geography.GetDistanceMetres(pin, suburb.Point)
	if distanceMetres <= nearSuburbMetres {
		return true
	}
	nearerSuburbCount := 0
	for _, other := range geography.ListSuburbs() {
		if geography.GetDistanceMetres(pin, other.Point) < distanceMetres {
			nearerSuburbCount++
		}
	}
	return nearerSuburbCount <= maxNearerSuburbCount && distanceMetres <= 10*nearSuburbMetres
}

func hasPin(listing *model.Listing) bool {
	return getPin(listing) != geography.Point{}
}

func getPin(listing *model.Listing) geography.Point {
	return geography.Point{Lat: listing.Lat, Lng: listing.Lng}
}
