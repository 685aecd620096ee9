-- +goose Up
CREATE TABLE reports (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    reporter_id    uuid REFERENCES users ON DELETE SET NULL,
    is_automatic   boolean NOT NULL DEFAULT false,
    target_type    text NOT NULL CHECK (target_type IN ('user', 'listing', 'message')),
    target_id      uuid NOT NULL,
    target_user_id uuid REFERENCES users ON DELETE SET NULL,
    reason         text NOT NULL CHECK (reason IN ('scam', 'fake', 'abuse', 'other')),
    note           text NOT NULL DEFAULT '',
    evidence       jsonb NOT NULL,
    status         text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
    decided_at     timestamptz,
    created_at     timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX reports_one_open_automatic_key ON reports (target_id) WHERE is_automatic AND status = 'open';
CREATE INDEX reports_target_index ON reports (target_id, created_at);
CREATE INDEX reports_open_index ON reports (created_at, id) WHERE status = 'open';
CREATE INDEX reports_open_target_index ON reports (target_id, created_at, id) WHERE status = 'open';
CREATE INDEX reports_decided_index ON reports (decided_at) WHERE decided_at IS NOT NULL;
CREATE INDEX reports_reporter_index ON reports (reporter_id);
CREATE INDEX reports_target_user_index ON reports (target_user_id);
