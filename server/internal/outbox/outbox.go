// Package outbox records background jobs in the transaction that causes them.
// Package jobs relays the rows to asynq, so a job is neither lost while Redis
// is down nor run for a transaction that rolled back.
package outbox

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const relayBatchSize = 100

// Kind names what a job does.
type Kind string

// The job kinds. The subject of DeleteFiles is a key prefix; any other subject is a row's id.
const (
	MailChallenge      Kind = "mail_challenge"
	MailInvite         Kind = "mail_invite"
	MailSupportMessage Kind = "mail_support_message"
	BuildExport        Kind = "build_export"
	DeleteFiles        Kind = "delete_files"
)

// Job is a job that has not reached the queue yet. It holds no secret.
type Job struct {
	ID      uuid.UUID
	Kind    Kind
	Subject string
}

// TableName implements GORM's Tabler.
func (Job) TableName() string { return "outbox_jobs" }

// Add records a job in tx.
func Add(tx *gorm.DB, kind Kind, subject string) error {
	// Version 7 ids sort by creation time, which is the relay order.
	id, err := uuid.NewV7()
	if err != nil {
		return fmt.Errorf("generate job id: %w", err)
	}
	if err := tx.Create(&Job{ID: id, Kind: kind, Subject: subject}).Error; err != nil {
		return fmt.Errorf("add %s job: %w", kind, err)
	}
	return nil
}

// Relay hands a batch of jobs to enqueue, and removes them if it accepts all.
func Relay(ctx context.Context, db *gorm.DB, enqueue func(context.Context, Job) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var batch []Job
		err := tx.Raw("SELECT * FROM outbox_jobs ORDER BY id LIMIT ? FOR UPDATE SKIP LOCKED", relayBatchSize).Scan(&batch).Error
		if err != nil {
			return fmt.Errorf("read outbox: %w", err)
		}
		if len(batch) == 0 {
			return nil
		}
		for _, job := range batch {
			if err := enqueue(ctx, job); err != nil {
				return fmt.Errorf("enqueue %s job: %w", job.Kind, err)
			}
		}
		return tx.Delete(&batch).Error
	})
}
