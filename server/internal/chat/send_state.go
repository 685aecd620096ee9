package chat

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"verandah/server/internal/access"
	"verandah/server/internal/apperror"
	"verandah/server/internal/model"
)

const rateLimitWindow = time.Minute

// sendState is everything that a send needs to know before it writes.
type sendState struct {
	SenderName     string
	SenderLanguage model.Language
	SenderIDStatus model.IDStatus
	// ThreadType is nil unless the sender can see the thread.
	ThreadType   *model.ThreadType
	IsSenderHost bool
	IsResend     bool
	// RateLimitedSince is the time of the message whose expiry ends the rate limit, if it applies.
	RateLimitedSince *time.Time
	// InspectionStartsAt is the start of the two users' first confirmed inspection of the thread's listing.
	InspectionStartsAt *time.Time
	RecipientIDs       pq.StringArray
	RecipientLanguages pq.StringArray
	HasPushRecipient   bool
}

// SendStateSQL is the first of a send's two statements. The rate limit counts stored
// messages, so it adds no write and a resend is free.
const SendStateSQL = `
SELECT sender.display_name AS sender_name, sender.language AS sender_language, sender.id_status AS sender_id_status,
       thread.type AS thread_type,
       CASE thread.type WHEN 'listing' THEN thread.recipient_id IS NOT DISTINCT FROM sender.id ELSE sender.role = 'host' END AS is_sender_host,
       EXISTS (SELECT FROM messages WHERE id = @messageID) AS is_resend,
       get_rate_limited_since(sender.id, @windowStart, @allowedCount) AS rate_limited_since,
       (SELECT min(slot.starts_at) FROM inspections JOIN inspection_slots slot ON slot.id = inspections.slot_id
        WHERE inspections.listing_id = thread.listing_id AND inspections.seeker_id = thread.initiator_id
          AND inspections.status IN ('confirmed', 'completed')) AS inspection_starts_at,
       recipients.*
FROM sessions
JOIN users sender ON sender.id = sessions.user_id AND sender.suspended_at IS NULL
LEFT JOIN visible_threads thread ON thread.id = @threadID AND thread.viewer_id = @senderID
CROSS JOIN (
    SELECT array_agg(user_id) AS recipient_ids, array_agg(language::text) AS recipient_languages,
           bool_or(EXISTS (SELECT FROM device_tokens WHERE user_id = recipient.user_id)) IS TRUE AS has_push_recipient
    FROM thread_recipients recipient WHERE thread_id = @threadID AND sender_id = @senderID
) recipients
WHERE sessions.id = @sessionID AND sessions.expires_at > @now`

var sendStateStatement = newStatement(SendStateSQL)

func (s *Service) readSendState(ctx context.Context, request SendRequest) (sendState, error) {
	now := s.Clock.Now()
	var state sendState
	err := sendStateStatement.queryRow(s.DB.WithContext(ctx), map[string]any{
		"sessionID":    request.SessionID,
		"senderID":     request.SenderID,
		"threadID":     request.ThreadID,
		"messageID":    request.MessageID,
		"now":          now,
		"windowStart":  now.Add(-rateLimitWindow),
		"allowedCount": s.Limits.MessagesPerMinute,
	}).Scan(&state.SenderName, &state.SenderLanguage, &state.SenderIDStatus, &state.ThreadType, &state.IsSenderHost, &state.IsResend,
		&state.RateLimitedSince, &state.InspectionStartsAt, &state.RecipientIDs, &state.RecipientLanguages, &state.HasPushRecipient)
	if errors.Is(err, sql.ErrNoRows) {
		return state, apperror.Unauthenticated.Errorf("sessionId %s is revoked or expired", request.SessionID)
	}
	if err != nil {
		return state, fmt.Errorf("read state of threadId %s: %w", request.ThreadID, err)
	}
	return state, nil
}

func (s *Service) authorizeSend(request SendRequest, state sendState) error {
	if err := access.RequireVerifiedID(&model.User{IDStatus: state.SenderIDStatus}); err != nil {
		return err
	}
	switch {
	case state.ThreadType == nil:
		return newThreadNotFoundError(request.ThreadID)
	case *state.ThreadType != model.ThreadGroup && len(state.RecipientIDs) == 0:
		return apperror.ThreadClosed.Errorf("the other user of threadId %s is deleted or suspended", request.ThreadID)
	case state.RateLimitedSince != nil:
		return s.newRateLimitError(*state.RateLimitedSince)
	}
	return nil
}

func (s *Service) newRateLimitError(rateLimitedSince time.Time) error {
	return apperror.RateLimited.Errorf("limit of %d messages in %s is exhausted", s.Limits.MessagesPerMinute, rateLimitWindow).
		WithRetryAfter(rateLimitedSince.Add(rateLimitWindow).Sub(s.Clock.Now()))
}

// parseIDs converts the elements of a PostgreSQL uuid[] value.
func parseIDs(values []string) []uuid.UUID {
	ids := make([]uuid.UUID, len(values))
	for index, value := range values {
		ids[index] = uuid.MustParse(value)
	}
	return ids
}
