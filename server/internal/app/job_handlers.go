package app

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"chalkline.app/server/internal/httpapi"
	"chalkline.app/server/internal/jobs"
	"chalkline.app/server/internal/objectstore"
	"chalkline.app/server/internal/outbox"
)

const (
	// At 5 minutes between retries, this outlasts an outage of a day.
	outageRetryCount = 300
	// Someone is waiting for an export, so it fails within a minute.
	exportRetryCount = 4
)

func newJobHandlers(services httpapi.Options, files *objectstore.Store) map[outbox.Kind]jobs.Handler {
	return map[outbox.Kind]jobs.Handler{
		outbox.MailChallenge:      {Run: withID(services.Auth.MailChallenge), MaxRetries: outageRetryCount},
		outbox.MailInvite:         {Run: withID(services.Clubs.MailInvite), MaxRetries: outageRetryCount},
		outbox.MailSupportMessage: {Run: withID(services.Support.MailMessage), MaxRetries: outageRetryCount},
		outbox.DeleteFiles:        {Run: files.DeletePrefix, MaxRetries: outageRetryCount},
		outbox.BuildExport: {
			Run:         withID(services.Exports.Build),
			MaxRetries:  exportRetryCount,
			OnExhausted: withID(services.Exports.MarkFailed),
		},
		jobs.ExpiryKind: {Run: func(ctx context.Context, _ string) error {
			return errors.Join(
				services.Auth.DeleteExpired(ctx),
				services.Clubs.ExpireInvites(ctx),
				services.Exports.DeleteExpired(ctx),
				services.Documents.DeleteExpiredWriteRecords(ctx),
			)
		}},
	}
}

// withID adapts a handler whose subject is a row's id.
func withID(handle func(context.Context, uuid.UUID) error) func(context.Context, string) error {
	return func(ctx context.Context, subject string) error {
		id, err := uuid.Parse(subject)
		if err != nil {
			return fmt.Errorf("parse job subject: %w", err)
		}
		return handle(ctx, id)
	}
}
