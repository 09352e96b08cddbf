-- +goose Up
-- body is the whole document as the API returns it. It is json, since jsonb rejects \u0000.
CREATE TABLE documents (
    id                 uuid PRIMARY KEY,
    club_id            uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    document_type      text NOT NULL,
    version            bigint NOT NULL,
    author_id          uuid NOT NULL,
    conflict_source_id uuid,
    board_sport        text NOT NULL,
    body_size          integer NOT NULL,
    body               json COMPRESSION lz4 NOT NULL
);
CREATE UNIQUE INDEX documents_club_id_version ON documents (club_id, version);
-- MAIN keeps a compressed exercise in its row, which saves a TOAST insert and lookup.
ALTER TABLE documents ALTER body SET STORAGE MAIN;

-- result is the response body. It is null when the outcome was role_forbidden.
CREATE TABLE write_records (
    club_id         uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    user_id         uuid NOT NULL,
    idempotency_key text COLLATE "C" NOT NULL,
    document_id     uuid NOT NULL,
    created_at      timestamptz NOT NULL,
    result          bytea COMPRESSION lz4,
    PRIMARY KEY (club_id, user_id, idempotency_key)
);
CREATE INDEX write_records_created_at ON write_records (created_at);
ALTER TABLE write_records ALTER result SET STORAGE MAIN;

-- +goose Down
DROP TABLE write_records, documents;
