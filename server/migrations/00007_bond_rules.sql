-- +goose Up
CREATE TABLE bond_rules (
    state           state_code PRIMARY KEY,
    max_weeks       integer NOT NULL CHECK (max_weeks > 0),
    lodge_body      text NOT NULL,
    lodge_days      integer NOT NULL CHECK (lodge_days > 0),
    lodge_days_unit text NOT NULL CHECK (lodge_days_unit IN ('business', 'calendar'))
);

INSERT INTO bond_rules (state, max_weeks, lodge_body, lodge_days, lodge_days_unit) VALUES
    ('NSW', 4, 'NSW Fair Trading', 10, 'business'),
    ('VIC', 4, 'Residential Tenancies Bond Authority', 10, 'business'),
    ('QLD', 4, 'Residential Tenancies Authority', 10, 'calendar'),
    ('SA', 4, 'Consumer and Business Services', 14, 'calendar'),
    ('WA', 4, 'Bond Administrator', 14, 'calendar');
