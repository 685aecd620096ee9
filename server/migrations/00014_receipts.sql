-- +goose Up
-- The listing's terms and the cap are copied, so a later edit of either does not change a result.
CREATE TABLE receipt_checks (
    id          uuid PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    listing_id  uuid REFERENCES listings ON DELETE SET NULL,
    file_key    uuid NOT NULL UNIQUE REFERENCES media ON DELETE CASCADE,
    state       state_code NOT NULL,
    suburb      text NOT NULL,
    rent_weekly integer NOT NULL,
    bond_amount integer NOT NULL,
    max_weeks   integer NOT NULL,
    result      text NOT NULL CHECK (result IN ('pending', 'pass', 'warn', 'fail')),
    findings    jsonb NOT NULL,
    created_at  timestamptz NOT NULL
);
CREATE INDEX receipt_checks_user_index ON receipt_checks (user_id, created_at, id);
CREATE INDEX receipt_checks_listing_index ON receipt_checks (listing_id);
CREATE INDEX receipt_checks_pending_index ON receipt_checks (created_at) WHERE result = 'pending';
