-- +goose Up
-- The audit trail. Names and titles are joined at read time, so a row stops identifying a deleted user.
CREATE TABLE moderation_decisions (
    id           uuid PRIMARY KEY,
    moderator_id uuid REFERENCES users ON DELETE SET NULL,
    subject_id   uuid REFERENCES users ON DELETE SET NULL,
    listing_id   uuid REFERENCES listings ON DELETE SET NULL,
    kind         text NOT NULL CHECK (kind IN ('report', 'identity', 'video', 'listing', 'suspension')),
    action       text NOT NULL CHECK (action IN ('approve', 'reject', 'warn', 'remove_listing', 'suspend_user', 'lift_suspension')),
    reason       text NOT NULL,
    note         text NOT NULL DEFAULT '',
    created_at   timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX moderation_decisions_time_index ON moderation_decisions (created_at, id);
CREATE INDEX moderation_decisions_subject_index ON moderation_decisions (subject_id, created_at);
CREATE INDEX moderation_decisions_moderator_index ON moderation_decisions (moderator_id);
CREATE INDEX moderation_decisions_listing_index ON moderation_decisions (listing_id) WHERE listing_id IS NOT NULL;

-- A note is free text that may name its subject, so it is erased with the subject's account.
-- +goose StatementBegin
CREATE FUNCTION erase_decision_note() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.note := '';
    RETURN NEW;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER moderation_decisions_erase_note BEFORE INSERT OR UPDATE ON moderation_decisions
    FOR EACH ROW WHEN (NEW.subject_id IS NULL) EXECUTE FUNCTION erase_decision_note();
