-- +goose Up
CREATE TABLE inspection_slots (
    id         uuid PRIMARY KEY,
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    starts_at  timestamptz NOT NULL,
    ends_at    timestamptz NOT NULL CHECK (ends_at > starts_at),
    removed_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT inspection_slots_no_overlap
        EXCLUDE USING gist (listing_id WITH =, tstzrange(starts_at, ends_at) WITH &&) WHERE (removed_at IS NULL)
);
CREATE INDEX inspection_slots_listing_index ON inspection_slots (listing_id, starts_at);

CREATE TABLE inspections (
    id               uuid PRIMARY KEY,
    slot_id          uuid NOT NULL REFERENCES inspection_slots ON DELETE CASCADE,
    listing_id       uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    seeker_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status           text NOT NULL CHECK (status IN ('requested', 'accepted', 'declined', 'confirmed', 'cancelled', 'completed')),
    reason           text NOT NULL DEFAULT ''
        CHECK (reason IN ('', 'by_host', 'by_seeker', 'slot_taken', 'expired', 'listing_closed', 'member_unavailable')),
    confirmed_at     timestamptz,
    next_reminder_at timestamptz,
    created_at       timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX inspections_one_active_request_key ON inspections (seeker_id, listing_id)
    WHERE status IN ('requested', 'accepted', 'confirmed');
CREATE UNIQUE INDEX inspections_one_booking_key ON inspections (slot_id) WHERE status IN ('accepted', 'confirmed');
CREATE INDEX inspections_seeker_index ON inspections (seeker_id, listing_id);
CREATE INDEX inspections_listing_index ON inspections (listing_id);
CREATE INDEX inspections_slot_index ON inspections (slot_id);
CREATE INDEX inspections_reminder_index ON inspections (next_reminder_at) WHERE next_reminder_at IS NOT NULL;
