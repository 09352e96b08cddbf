-- +goose Up
CREATE TABLE users (
    id                 uuid PRIMARY KEY,
    email              text NOT NULL UNIQUE,
    password_hash      text NOT NULL, -- Empty when the account has no password.
    display_name       text NOT NULL,
    default_sport      text NOT NULL,
    is_email_confirmed boolean NOT NULL,
    created_at         timestamptz NOT NULL
);

CREATE TABLE auth_sessions (
    id                 uuid PRIMARY KEY,
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    refresh_generation bigint NOT NULL,
    refreshed_at       timestamptz NOT NULL,
    email_verified_at  timestamptz
);
CREATE INDEX auth_sessions_user_id ON auth_sessions (user_id);

-- The hashes and the expiry are null until the mail job generates the secrets.
CREATE TABLE email_challenges (
    id            uuid PRIMARY KEY,
    email         text NOT NULL,
    purpose       text NOT NULL CHECK (purpose IN ('sign_in', 'confirmation')),
    code_hash     bytea,
    token_hash    bytea UNIQUE,
    attempt_count integer NOT NULL,
    expires_at    timestamptz,
    created_at    timestamptz NOT NULL
);
CREATE INDEX email_challenges_email ON email_challenges (email);

CREATE TABLE wrong_codes (
    email      text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX wrong_codes_email ON wrong_codes (email);

CREATE TABLE support_messages (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    body       text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX support_messages_user_id ON support_messages (user_id);

-- +goose Down
DROP TABLE support_messages, wrong_codes, email_challenges, auth_sessions, users;
