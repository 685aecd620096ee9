-- +goose Up
CREATE TABLE threads (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    type text NOT NULL CHECK (type IN ('listing', 'roommate', 'group')),
    listing_id uuid REFERENCES listings ON DELETE SET NULL,
    -- The two users of a listing or roommate thread. The initiator of a listing thread is the seeker.
    initiator_id uuid REFERENCES users ON DELETE SET NULL,
    recipient_id uuid REFERENCES users ON DELETE SET NULL,
    -- These two columns change with every message. They have no index, so that the update is heap-only.
    last_sequence integer NOT NULL DEFAULT 0,
    last_message_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
) WITH (fillfactor = 80);

CREATE UNIQUE INDEX threads_listing_seeker_key ON threads (listing_id, initiator_id);
CREATE UNIQUE INDEX threads_roommate_pair_key
    ON threads (least(initiator_id, recipient_id), greatest(initiator_id, recipient_id))
    WHERE type = 'roommate' AND initiator_id IS NOT NULL AND recipient_id IS NOT NULL;
CREATE INDEX threads_initiator_index ON threads (initiator_id);
CREATE INDEX threads_recipient_index ON threads (recipient_id);

CREATE TABLE thread_members (
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The thread's last_sequence when the user joined. The user reads only later messages.
    joined_sequence integer NOT NULL DEFAULT 0,
    last_read_sequence integer NOT NULL DEFAULT 0,
    PRIMARY KEY (thread_id, user_id)
);

CREATE INDEX thread_members_user_index ON thread_members (user_id);

CREATE TABLE messages (
    -- The clientMessageId of message:send.
    id uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    sequence integer NOT NULL,
    sender_id uuid REFERENCES users ON DELETE SET NULL,
    kind text NOT NULL CHECK (kind IN ('text', 'listing', 'deleted')),
    text text NOT NULL,
    lang language_code NOT NULL,
    translations jsonb NOT NULL DEFAULT '{}',
    scam_flags text[] NOT NULL DEFAULT '{}',
    has_payment_reminder boolean NOT NULL DEFAULT false,
    shared_listing_id uuid REFERENCES listings ON DELETE SET NULL,
    sent_at timestamptz NOT NULL,
    UNIQUE (thread_id, sequence)
);

CREATE INDEX messages_sender_index ON messages (sender_id, sent_at);
CREATE INDEX messages_shared_listing_index ON messages (shared_listing_id) WHERE shared_listing_id IS NOT NULL;

-- The time of the message whose expiry ends a sender's rate limit, or NULL if the sender is under it.
-- A volatile function takes a new snapshot, so it sees what was committed while its caller waited for a lock.
-- +goose StatementBegin
CREATE FUNCTION get_rate_limited_since(user_id uuid, window_start timestamptz, allowed_count integer) RETURNS timestamptz
LANGUAGE plpgsql VOLATILE AS $$
DECLARE
    sent_times timestamptz[] := ARRAY(
        SELECT sent_at FROM messages WHERE sender_id = user_id AND sent_at > window_start ORDER BY sent_at DESC);
BEGIN
    RETURN sent_times[allowed_count];
END
$$;
-- +goose StatementEnd

-- Each block in both directions.
CREATE VIEW blocked_pairs AS
SELECT blocker_id AS user_id, blocked_id AS other_id FROM blocks
UNION ALL
SELECT blocked_id, blocker_id FROM blocks;

-- The threads that viewer_id may open. A block hides a two-user thread from both users.
CREATE VIEW visible_threads AS
SELECT threads.*, members.user_id AS viewer_id, members.last_read_sequence
FROM thread_members members
JOIN threads ON threads.id = members.thread_id
WHERE NOT EXISTS (SELECT FROM blocked_pairs WHERE user_id = threads.initiator_id AND other_id = threads.recipient_id);

-- The users who receive what sender_id sends to a thread.
CREATE VIEW thread_recipients AS
SELECT senders.thread_id, senders.user_id AS sender_id, users.id AS user_id, users.language
FROM thread_members senders
JOIN thread_members members ON members.thread_id = senders.thread_id AND members.user_id <> senders.user_id
JOIN users ON users.id = members.user_id AND users.suspended_at IS NULL
WHERE NOT EXISTS (SELECT FROM blocked_pairs WHERE user_id = senders.user_id AND other_id = members.user_id);

-- The messages that viewer_id may read.
CREATE VIEW visible_messages AS
SELECT messages.*, members.user_id AS viewer_id
FROM thread_members members
JOIN messages ON messages.thread_id = members.thread_id AND messages.sequence > members.joined_sequence
WHERE NOT EXISTS (SELECT FROM blocked_pairs WHERE user_id = members.user_id AND other_id = messages.sender_id);

-- visible_threads with unread_count, which stops at 100 so that its cost is bounded.
CREATE VIEW thread_summaries AS
SELECT thread.*, CASE WHEN thread.last_read_sequence >= thread.last_sequence THEN 0 ELSE (
    SELECT count(*) FROM (
        SELECT FROM visible_messages message
        WHERE message.viewer_id = thread.viewer_id AND message.thread_id = thread.id
          AND message.sequence > thread.last_read_sequence AND message.sender_id IS DISTINCT FROM thread.viewer_id
        LIMIT 100
    ) unread
) END AS unread_count
FROM visible_threads thread;
