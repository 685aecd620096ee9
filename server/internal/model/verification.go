package model

import (
	"time"

	"github.com/google/uuid"
)

// IDDocumentType is the kind of identity document in a submission.
type IDDocumentType string

// The accepted documents.
const (
	IDDocumentPassport      IDDocumentType = "passport"
	IDDocumentDriverLicence IDDocumentType = "driver_licence"
	IDDocumentNationalID    IDDocumentType = "national_id"
)

// IDRejectionReason is a code that the app and the notification localise.
type IDRejectionReason string

// The rejection reasons.
const (
	IDRejectionBlurry              IDRejectionReason = "blurry"
	IDRejectionDocumentExpired     IDRejectionReason = "document_expired"
	IDRejectionDocumentUnsupported IDRejectionReason = "document_unsupported"
	IDRejectionNameMismatch        IDRejectionReason = "name_mismatch"
	IDRejectionSelfieMismatch      IDRejectionReason = "selfie_mismatch"
	IDRejectionUnderage            IDRejectionReason = "underage"
	IDRejectionOther               IDRejectionReason = "other"
)

// IDRejectionReasons lists the rejection reasons.
var IDRejectionReasons = []IDRejectionReason{
	IDRejectionBlurry, IDRejectionDocumentExpired, IDRejectionDocumentUnsupported,
	IDRejectionNameMismatch, IDRejectionSelfieMismatch, IDRejectionUnderage, IDRejectionOther,
}

// IDSubmission is one request for an identity check. Its Status is never IDStatusNone.
type IDSubmission struct {
	ID              uuid.UUID `gorm:"default:gen_random_uuid()"`
	UserID          uuid.UUID
	DocumentType    IDDocumentType
	DisplayName     string
	DocumentKey     *uuid.UUID
	SelfieKey       *uuid.UUID
	Status          IDStatus
	RejectionReason *IDRejectionReason
	DecidedAt       *time.Time
	CreatedAt       time.Time
}
