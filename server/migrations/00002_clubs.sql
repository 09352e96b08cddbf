-- +goose Up
-- Every write updates its club's row. The fill factor leaves room for heap-only updates.
CREATE TABLE clubs (
    id                      uuid PRIMARY KEY,
    name                    text NOT NULL,
    owner_id                uuid NOT NULL REFERENCES users,
    trial_ends_at           timestamptz NOT NULL,
    subscription_status     text NOT NULL
        CHECK (subscription_status IN ('trial', 'active', 'expired', 'canceled')),
    subscription_expires_at timestamptz,
    purchase_id             text UNIQUE,
    crest_version           text,
    revision                bigint NOT NULL,
    last_version            bigint NOT NULL,
    document_count          integer NOT NULL,
    created_at              timestamptz NOT NULL
) WITH (fillfactor = 70);
CREATE INDEX clubs_owner_id ON clubs (owner_id);

CREATE TABLE memberships (
    id                uuid PRIMARY KEY,
    club_id           uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    user_id           uuid REFERENCES users ON DELETE CASCADE,
    role              text NOT NULL CHECK (role IN ('admin', 'editor', 'viewer')),
    status            text NOT NULL CHECK (status IN ('invited', 'active', 'revoked')),
    invited_email     text NOT NULL,
    inviter_id        uuid REFERENCES users ON DELETE SET NULL,
    invite_token_hash bytea UNIQUE,
    invite_expires_at timestamptz,
    created_at        timestamptz NOT NULL
);
CREATE INDEX memberships_club_id ON memberships (club_id);
CREATE INDEX memberships_user_id ON memberships (user_id, club_id);
CREATE INDEX memberships_inviter_id ON memberships (inviter_id);
CREATE INDEX memberships_invite_expires_at ON memberships (invite_expires_at) WHERE status = 'invited';
CREATE UNIQUE INDEX memberships_current_email ON memberships (invited_email, club_id) WHERE status <> 'revoked';

CREATE TABLE exports (
    id         uuid PRIMARY KEY,
    club_id    uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    status     text NOT NULL CHECK (status IN ('pending', 'ready', 'failed')),
    created_at timestamptz NOT NULL
);
CREATE INDEX exports_club_id ON exports (club_id);

-- +goose Down
DROP TABLE exports, memberships, clubs;
