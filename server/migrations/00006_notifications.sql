-- +goose Up
-- The text is rendered at read time, so it follows the user's language and the actor's name.
CREATE TABLE notifications (
    id          uuid PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type        text NOT NULL,
    actor_id    uuid REFERENCES users ON DELETE SET NULL,
    parameters  jsonb NOT NULL,
    target_type text NOT NULL,
    target_id   uuid,
    is_read     boolean NOT NULL,
    created_at  timestamptz NOT NULL
);
CREATE INDEX notifications_user_index ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX notifications_unread_index ON notifications (user_id) WHERE NOT is_read;
CREATE INDEX notifications_actor_index ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX notifications_created_index ON notifications (created_at);

CREATE TABLE muted_notification_categories (
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    category text NOT NULL,
    PRIMARY KEY (user_id, category)
);

-- A token ends with its session, so a signed-out phone receives nothing.
CREATE TABLE device_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    platform   text NOT NULL CHECK (platform IN ('ios', 'android')),
    token      text NOT NULL UNIQUE
);
CREATE INDEX device_tokens_user_index ON device_tokens (user_id);
