-- +goose Up
CREATE DOMAIN language_code AS text CHECK (VALUE IN ('en', 'zh', 'hi', 'ne', 'es', 'vi', 'ko', 'pt', 'th', 'id'));

-- An account exists only after its phone is verified, and email is set only after it is verified.
CREATE TABLE users (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    phone              text NOT NULL CONSTRAINT users_phone_key UNIQUE,
    email              text CONSTRAINT users_email_key UNIQUE,
    role               text NOT NULL DEFAULT 'student' CHECK (role IN ('student', 'host', 'moderator')),
    language           language_code NOT NULL DEFAULT 'en',
    display_name       text NOT NULL DEFAULT '',
    photo_key          uuid,
    bio                text NOT NULL DEFAULT '',
    gender             text NOT NULL DEFAULT 'unspecified' CHECK (gender IN ('unspecified', 'female', 'male', 'non_binary')),
    id_status          text NOT NULL DEFAULT 'none' CHECK (id_status IN ('none', 'pending', 'verified', 'rejected')),
    campus_id          uuid REFERENCES campuses,
    adult_confirmed_at timestamptz,
    suspended_at       timestamptz,
    created_at         timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX users_suspended_index ON users (suspended_at, id) WHERE suspended_at IS NOT NULL;

CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TABLE verification_codes (
    subject_hmac  bytea PRIMARY KEY,
    code_hmac     bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    sent_at       timestamptz NOT NULL
);

CREATE TABLE rate_limit_counters (
    key        text PRIMARY KEY,
    hit_count  integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- Outlives the account of a member who deletes it while suspended.
CREATE TABLE suspended_phones (
    phone_hmac bytea PRIMARY KEY,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_index ON blocks (blocked_id, blocker_id);
