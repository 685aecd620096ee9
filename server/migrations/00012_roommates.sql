-- +goose Up
CREATE TABLE roommate_profiles (
    user_id           uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    budget_weekly_max integer NOT NULL,
    suburb_ids        integer[] NOT NULL,
    languages         text[] NOT NULL,
    lifestyle         text[] NOT NULL,
    move_in           date NOT NULL,
    visible           boolean NOT NULL,
    saved_at          timestamptz NOT NULL
);
CREATE INDEX roommate_profiles_newest_index ON roommate_profiles (saved_at, user_id) WHERE visible;
CREATE INDEX roommate_profiles_budget_index ON roommate_profiles (budget_weekly_max) WHERE visible;
CREATE INDEX roommate_profiles_move_in_index ON roommate_profiles (move_in) WHERE visible;
CREATE INDEX roommate_profiles_tags_index ON roommate_profiles USING gin (suburb_ids, languages, lifestyle) WHERE visible;
-- Serves the gender filter when few users match, which would otherwise read every profile.
CREATE INDEX users_gender_index ON users (gender);

-- Derived from the visible profiles, because an index on suburb_ids cannot return a suburb's newest profiles first.
CREATE TABLE roommate_suburb_entries (
    user_id   uuid NOT NULL REFERENCES roommate_profiles ON DELETE CASCADE,
    suburb_id integer NOT NULL REFERENCES suburbs,
    saved_at  timestamptz NOT NULL,
    PRIMARY KEY (user_id, suburb_id)
);
CREATE INDEX roommate_suburb_entries_newest_index ON roommate_suburb_entries (suburb_id, saved_at, user_id);

-- The profiles that others may see, blocks aside. A host has no Roommates tab, so the profile waits for the student role.
CREATE VIEW published_roommate_profiles AS
SELECT roommate_profiles.*, users.campus_id, users.gender
FROM roommate_profiles
JOIN users ON users.id = roommate_profiles.user_id
WHERE visible AND users.suspended_at IS NULL AND users.role = 'student' AND users.id_status = 'verified';

-- A group has the ID of its thread, and is deleted with it.
CREATE TABLE groups (
    id         uuid PRIMARY KEY REFERENCES threads ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);

CREATE TABLE group_members (
    group_id  uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    joined_at timestamptz NOT NULL,
    PRIMARY KEY (group_id, user_id)
);
CREATE INDEX group_members_user_index ON group_members (user_id);

-- An answered invitation is kept, so that a retry of its request does not invite again.
CREATE TABLE invitations (
    id         uuid PRIMARY KEY,
    group_id   uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    inviter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    invitee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status     text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'withdrawn')),
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX invitations_one_pending_key ON invitations (group_id, invitee_id) WHERE status = 'pending';
CREATE INDEX invitations_group_index ON invitations (group_id);
CREATE INDEX invitations_inviter_index ON invitations (inviter_id);
CREATE INDEX invitations_invitee_index ON invitations (invitee_id, status, created_at);
