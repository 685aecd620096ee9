-- +goose Up
CREATE TABLE saved_listings (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, listing_id)
);
CREATE INDEX saved_listings_listing_index ON saved_listings (listing_id);

-- campus_id is the nil UUID for a search without a campus, as in search_entries. A NULL filter matches everything.
CREATE TABLE saved_searches (
    id                  uuid PRIMARY KEY,
    user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    campus_id           uuid NOT NULL,
    state               state_code,
    suburb_id           integer REFERENCES suburbs,
    max_rent_weekly     integer,
    max_commute_minutes integer,
    room_type           text,
    bills_included      boolean,
    furnished           boolean,
    household_gender    text,
    move_in             date,
    created_at          timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX saved_searches_user_index ON saved_searches (user_id);
CREATE INDEX saved_searches_campus_index ON saved_searches (campus_id);

CREATE TABLE saved_search_alerts (
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (listing_id, user_id)
);
CREATE INDEX saved_search_alerts_user_index ON saved_search_alerts (user_id);
