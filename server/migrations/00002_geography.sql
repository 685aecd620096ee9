-- +goose Up
CREATE DOMAIN state_code AS text CHECK (VALUE IN ('NSW', 'VIC', 'QLD', 'SA', 'WA'));

CREATE TABLE campuses (
    id    uuid PRIMARY KEY,
    name  text NOT NULL,
    state state_code NOT NULL,
    lat   double precision NOT NULL,
    lng   double precision NOT NULL
);

CREATE TABLE suburbs (
    id       integer PRIMARY KEY,
    name     text NOT NULL,
    state    state_code NOT NULL,
    postcode text NOT NULL,
    lat      double precision NOT NULL,
    lng      double precision NOT NULL
);
