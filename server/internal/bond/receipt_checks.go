package bond

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/apperror"
	"verandah/server/internal/database"
	"verandah/server/internal/model"
	"verandah/server/internal/ratelimit"
)

// CheckRequest names an uploaded receipt and either a listing or typed terms to check it against.
type CheckRequest struct {
	ID         uuid.UUID
	FileKey    uuid.UUID
	ListingID  *uuid.UUID
	State      model.State
	RentWeekly int
	BondAmount int
}

// CreateCheck stores a pending check and queues it. A repeated request.ID returns the stored check.
func (s *Service) CreateCheck(ctx context.Context, userID uuid.UUID, request CheckRequest) (model.ReceiptCheck, error) {
	insertionError := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return s.insertCheck(tx, userID, request) })
	// A retry fails to insert, because its file is attached already, and then finds the earlier attempt's row.
	check, err := s.GetCheck(ctx, userID, request.ID)
	if err != nil && insertionError != nil {
		return check, insertionError
	}
	return check, err
}

func (s *Service) insertCheck(tx *gorm.DB, userID uuid.UUID, request CheckRequest) error {
	check, err := newPendingCheck(tx, userID, request)
	if err != nil {
		return err
	}
	if err := s.Media.Attach(tx, userID, model.MediaReceipt, request.FileKey); err != nil {
		return err
	}
	if err := tx.Create(&check).Error; database.IsViolation(err, "receipt_checks_pkey") {
		return apperror.Conflict.Errorf("id %s belongs to another check", request.ID)
	} else if err != nil {
		return err
	}
	counter := ratelimit.Counter{Key: "receipts:" + userID.String(), Limit: s.Limits.ReceiptChecksPerHour, Window: time.Hour}
	if err := ratelimit.Consume(tx, counter); err != nil {
		return err
	}
	return s.Jobs.Enqueue(tx, checkReceiptArgs{CheckID: check.ID})
}

// GetCheck returns one of the user's checks. Another user's check is reported as not found.
func (s *Service) GetCheck(ctx context.Context, userID, checkID uuid.UUID) (model.ReceiptCheck, error) {
	check, err := getOwnCheck(s.DB.WithContext(ctx), userID, checkID)
	return check, database.ReplaceNotFound(err, newCheckNotFoundError(checkID))
}

// ListChecks returns the user's checks, newest first.
func (s *Service) ListChecks(ctx context.Context, userID uuid.UUID, request database.PageRequest) (database.Page[model.ReceiptCheck], error) {
	return database.FindPage(s.DB.WithContext(ctx).Where("user_id = ?", userID), request,
		database.TimeOrder{TimeColumn: "created_at", IDColumn: "id", IsNewestFirst: true},
		func(check model.ReceiptCheck) database.Cursor {
			return database.NewTimeCursor(check.CreatedAt, check.ID)
		})
}

// DeleteCheck deletes one of the user's checks and its file.
func (s *Service) DeleteCheck(ctx context.Context, userID, checkID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		check, err := getOwnCheck(tx.Clauses(database.ForUpdate), userID, checkID)
		if err != nil {
			return database.ReplaceNotFound(err, newCheckNotFoundError(checkID))
		}
		if err := tx.Delete(&check).Error; err != nil {
			return err
		}
		return s.Media.Detach(tx, check.FileKey)
	})
}

func getOwnCheck(db *gorm.DB, userID, checkID uuid.UUID) (model.ReceiptCheck, error) {
	var check model.ReceiptCheck
	err := db.Take(&check, "id = ? AND user_id = ?", checkID, userID).Error
	return check, err
}

func newCheckNotFoundError(checkID uuid.UUID) error {
	return apperror.NotFound.Errorf("the caller has no receipt check with id %s", checkID)
}

func newPendingCheck(tx *gorm.DB, userID uuid.UUID, request CheckRequest) (model.ReceiptCheck, error) {
	check := model.ReceiptCheck{
		ID: request.ID, UserID: userID, ListingID: request.ListingID, FileKey: request.FileKey,
		State: request.State, RentWeekly: request.RentWeekly, BondAmount: request.BondAmount,
		Result: model.ReceiptPending, Findings: []model.ReceiptFinding{},
	}
	if request.ListingID != nil {
		var listing ContactedListing
		if err := selectContactedListings(tx, userID).Take(&listing, "listings.id = ?", *request.ListingID).Error; err != nil {
			return check, database.ReplaceNotFound(err, apperror.ReceiptListingUnavailable.
				Errorf("the caller has not inspected or messaged listingId %s, or it is hidden", *request.ListingID).WithField("listingId"))
		}
		check.State, check.Suburb, check.RentWeekly, check.BondAmount = listing.State, listing.Suburb, listing.RentWeekly, listing.BondAmount
	} else if err := requireTypedTerms(request); err != nil {
		return check, err
	}

	var rule model.BondRule
	err := tx.Select("max_weeks").Take(&rule, "state = ?", check.State).Error
	check.MaxWeeks = rule.MaxWeeks
	return check, err
}

func requireTypedTerms(request CheckRequest) error {
	var fieldErrors []apperror.FieldError
	addIfMissing := func(field string, isMissing bool) {
		if isMissing {
			fieldErrors = append(fieldErrors, apperror.FieldError{Field: field, Code: apperror.FieldRequired})
		}
	}
	addIfMissing("state", request.State == "")
	addIfMissing("rentWeekly", request.RentWeekly == 0)
	addIfMissing("bondAmount", request.BondAmount == 0)
	if len(fieldErrors) > 0 {
		return apperror.NewValidationError(fieldErrors...)
	}
	return nil
}
