-- +goose Up
CREATE TABLE outbox_jobs (
    id      uuid PRIMARY KEY,
    kind    text NOT NULL,
    subject text NOT NULL
);

-- +goose Down
DROP TABLE outbox_jobs;
