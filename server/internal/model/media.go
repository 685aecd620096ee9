package model

import (
	"time"

	"github.com/google/uuid"
)

// MediaPurpose decides how a file is processed and who may read it.
type MediaPurpose string

// The media purposes.
const (
	MediaListingPhoto MediaPurpose = "listing_photo"
	MediaListingVideo MediaPurpose = "listing_video"
	MediaAvatar       MediaPurpose = "avatar"
	MediaIDDocument   MediaPurpose = "id_document"
	MediaIDSelfie     MediaPurpose = "id_selfie"
	MediaReceipt      MediaPurpose = "receipt"
	MediaEvidence     MediaPurpose = "evidence"
)

// MediaStatus is the state of a file's processing.
type MediaStatus string

// The processing states.
const (
	MediaProcessing MediaStatus = "processing"
	MediaReady      MediaStatus = "ready"
	MediaFailed     MediaStatus = "failed"
)

// Media is an uploaded file. Its ID is the media key.
type Media struct {
	ID             uuid.UUID `gorm:"default:gen_random_uuid()"`
	OwnerID        *uuid.UUID
	StorageID      uuid.UUID `gorm:"default:gen_random_uuid()"`
	Purpose        MediaPurpose
	Status         MediaStatus
	FailureCode    string
	ContentType    string
	ByteCount      int64
	DurationSec    int
	PerceptualHash *string
	AttachedAt     *time.Time
	CreatedAt      time.Time
}

// TableName overrides GORM's pluralisation.
func (Media) TableName() string { return "media" }
