-- +goose Up
-- A row's id is its media key. storage_id prefixes its blobs, which copies of the row share.
-- Report evidence has no owner.
CREATE TABLE media (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id        uuid REFERENCES users ON DELETE SET NULL,
    storage_id      uuid NOT NULL DEFAULT gen_random_uuid(),
    purpose         text NOT NULL CHECK (purpose IN ('listing_photo', 'listing_video', 'avatar', 'id_document', 'id_selfie', 'receipt', 'evidence')),
    status          text NOT NULL CHECK (status IN ('processing', 'ready', 'failed')),
    failure_code    text NOT NULL DEFAULT '',
    content_type    text NOT NULL,
    byte_count      bigint NOT NULL,
    duration_sec    integer NOT NULL DEFAULT 0,
    perceptual_hash bit(256),
    attached_at     timestamptz,
    created_at      timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX media_owner_index ON media (owner_id);
CREATE INDEX media_unattached_index ON media (created_at) WHERE attached_at IS NULL;
CREATE INDEX media_storage_index ON media (storage_id);
CREATE INDEX media_processing_index ON media (created_at) WHERE status = 'processing';
