-- +goose Up
-- A filter group is a room type, a household gender and a 15-minute band of commutes; the last band has no end.
CREATE FUNCTION get_filter_group(room_type text, household_gender text, commute_minutes integer) RETURNS smallint
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN 100 * array_position('{private, shared, ensuite}', room_type)
        + 10 * array_position('{female, male, mixed}', household_gender)
        + least((commute_minutes - 1) / 15, 4);

-- commute_minutes is the shortest commute of the group, so a filter passes this row if it can pass any entry of the group.
CREATE TABLE filter_groups (
    id               smallint PRIMARY KEY GENERATED ALWAYS AS (get_filter_group(room_type, household_gender, commute_minutes)) STORED,
    room_type        text NOT NULL,
    household_gender text NOT NULL,
    commute_minutes  smallint NOT NULL
);
INSERT INTO filter_groups (room_type, household_gender, commute_minutes)
SELECT * FROM unnest('{private, shared, ensuite}'::text[]) room_type, unnest('{female, male, mixed}'::text[]) household_gender,
    unnest('{0, 16, 31, 46, 61}'::smallint[]) commute_minutes;

CREATE OR REPLACE VIEW search_entry_source AS
SELECT commute.campus_id,
       listings.id AS listing_id,
       coalesce(listings.published_at, listings.created_at) AS published_at,
       listings.approximate_lat AS lat,
       listings.approximate_lng AS lng,
       listings.suburb_id,
       listings.available_from,
       listings.available_until,
       coalesce(commute.minutes, 32767)::smallint AS commute_minutes,
       listings.rent_weekly::smallint AS rent_weekly,
       listings.furnished,
       listings.bills_included,
       listings.state,
       listings.room_type,
       listings.household_gender,
       get_filter_group(listings.room_type, listings.household_gender, coalesce(commute.minutes, 32767)) AS filter_group_id
FROM listings
JOIN users hosts ON hosts.id = listings.host_id
CROSS JOIN LATERAL (
    SELECT campus_id, minutes FROM listing_commutes WHERE listing_id = listings.id
    UNION ALL
    SELECT '00000000-0000-0000-0000-000000000000'::uuid, NULL
) commute
WHERE listings.status = 'live' AND hosts.suspended_at IS NULL;

DROP INDEX search_entries_suburb_index;

-- NOT NULL rejects a new room type or gender that has no group, which search would otherwise miss.
-- The expression fills the existing rows.
ALTER TABLE search_entries ADD COLUMN filter_group_id smallint NOT NULL
    GENERATED ALWAYS AS (get_filter_group(room_type, household_gender, commute_minutes)) STORED;
ALTER TABLE search_entries ALTER COLUMN filter_group_id DROP EXPRESSION;

-- These two find the matches of a narrow search without reading the rest of its campus's entries.
CREATE INDEX search_entries_group_index ON search_entries (campus_id, filter_group_id, rent_weekly, listing_id,
    commute_minutes, furnished, bills_included, available_from, published_at, lat, lng, available_until, state, room_type, household_gender);
CREATE INDEX search_entries_suburb_index ON search_entries (campus_id, suburb_id, listing_id,
    rent_weekly, commute_minutes, furnished, bills_included, available_from, published_at, lat, lng, available_until, state, room_type, household_gender);

-- A roommate search by suburb starts at roommate_suburb_entries.
DROP INDEX roommate_profiles_tags_index;
CREATE INDEX roommate_profiles_tags_index ON roommate_profiles USING gin (languages, lifestyle) WHERE visible;
