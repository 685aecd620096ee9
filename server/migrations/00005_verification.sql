-- +goose Up
-- Only the decision changes a row. The image keys become NULL when the images are deleted.
CREATE TABLE id_submissions (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    document_type    text NOT NULL CHECK (document_type IN ('passport', 'driver_licence', 'national_id')),
    display_name     text NOT NULL,
    document_key     uuid REFERENCES media ON DELETE SET NULL,
    selfie_key       uuid REFERENCES media ON DELETE SET NULL,
    status           text NOT NULL CHECK (status IN ('pending', 'verified', 'rejected')),
    rejection_reason text,
    decided_at       timestamptz,
    created_at       timestamptz NOT NULL DEFAULT now(),
    CHECK ((status = 'rejected') = (rejection_reason IS NOT NULL)),
    CHECK ((status = 'pending') = (decided_at IS NULL))
);
CREATE UNIQUE INDEX id_submissions_pending_user_key ON id_submissions (user_id) WHERE status = 'pending';
CREATE INDEX id_submissions_user_index ON id_submissions (user_id, created_at);
CREATE INDEX id_submissions_pending_index ON id_submissions (created_at, id) WHERE status = 'pending';
CREATE INDEX id_submissions_document_index ON id_submissions (document_key) WHERE document_key IS NOT NULL;
CREATE INDEX id_submissions_selfie_index ON id_submissions (selfie_key) WHERE selfie_key IS NOT NULL;
