// Package ratelimit counts actions in PostgreSQL, so that limits hold across instances.
package ratelimit

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"verandah/server/internal/apperror"
)

// Limits holds the number of actions that each window allows.
type Limits struct {
	CodesPerRecipientHour int
	CodesPerRecipientDay  int
	CodesPerIPHour        int
	CodesPerDay           int
	CodeResendDelay       time.Duration
	MessagesPerMinute     int
	ThreadsPerDay         int
	UploadsPerHour        int
	ReportsPerDay         int
	InvitationsPerDay     int
	ListingsPerDay        int
	// InspectionsPerDay keeps a seeker from flooding a host with notifications by requesting and cancelling.
	InspectionsPerDay int
	// ReceiptChecksPerHour protects the text recognition workers, which all users share.
	ReceiptChecksPerHour int
}

// GetDefaultLimits returns the production limits.
func GetDefaultLimits() Limits {
	return Limits{
		CodesPerRecipientHour: 5,
		CodesPerRecipientDay:  10,
		CodesPerIPHour:        100,
		CodesPerDay:           10_000,
		CodeResendDelay:       30 * time.Second,
		MessagesPerMinute:     60,
		ThreadsPerDay:         50,
		UploadsPerHour:        200,
		ReportsPerDay:         50,
		InvitationsPerDay:     30,
		ListingsPerDay:        50,
		InspectionsPerDay:     30,
		ReceiptChecksPerHour:  20,
	}
}

// Counter limits the actions under Key to Limit in each Window, which starts at its first action.
// Key must hold no phone number or address. A user's key ends with the user's ID.
type Counter struct {
	Key    string
	Limit  int
	Window time.Duration
}

// Consume counts one action on each counter and returns a RateLimited error if one is exhausted.
// Rolling tx back uncounts the action.
func Consume(tx *gorm.DB, counters ...Counter) error {
	now := tx.NowFunc()
	for _, counter := range counters {
		var state struct {
			HitCount  int
			ExpiresAt time.Time
		}
		err := tx.Raw(`
			INSERT INTO rate_limit_counters AS counter (key, hit_count, expires_at) VALUES (?, 1, ?)
			ON CONFLICT (key) DO UPDATE SET
				hit_count = CASE WHEN counter.expires_at > ? THEN counter.hit_count + 1 ELSE 1 END,
				expires_at = CASE WHEN counter.expires_at > ? THEN counter.expires_at ELSE excluded.expires_at END
			RETURNING hit_count, expires_at`, counter.Key, now.Add(counter.Window), now, now).Scan(&state).Error
		if err != nil {
			return fmt.Errorf("count rate-limited action: %w", err)
		}
		if state.HitCount > counter.Limit {
			return apperror.RateLimited.Errorf("limit of %d in %s is exhausted", counter.Limit, counter.Window).
				WithRetryAfter(state.ExpiresAt.Sub(now))
		}
	}
	return nil
}

// Refund uncounts one action that failed through no fault of the user.
func Refund(tx *gorm.DB, counters ...Counter) error {
	for _, counter := range counters {
		if err := tx.Exec("UPDATE rate_limit_counters SET hit_count = hit_count - 1 WHERE key = ? AND hit_count > 0", counter.Key).Error; err != nil {
			return fmt.Errorf("refund rate-limited action: %w", err)
		}
	}
	return nil
}

// DeleteUserCounters removes the counters whose key ends with userID.
func DeleteUserCounters(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec("DELETE FROM rate_limit_counters WHERE key LIKE ?", "%"+userID.String()).Error
}

// DeleteExpiredCounters removes the counters whose window has ended.
func DeleteExpiredCounters(db *gorm.DB) error {
	return db.Exec("DELETE FROM rate_limit_counters WHERE expires_at <= ?", db.NowFunc()).Error
}
