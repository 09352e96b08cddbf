package document

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/auth"
	"chalkline.app/server/internal/club"
	"chalkline.app/server/internal/database"
)

// MaxDocumentCount is the number of documents that a club can hold, deleted ones included.
const MaxDocumentCount = 50_000

// writeRecordLifetime is how long a retry finds its recorded outcome.
const writeRecordLifetime = 30 * 24 * time.Hour

// Service writes and pulls documents.
type Service struct {
	db       *gorm.DB
	now      func() time.Time
	notifier club.Notifier
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time, notifier club.Notifier) *Service {
	return &Service{db: db, now: now, notifier: notifier}
}

// WriteRequest is one user's write. An empty IdempotencyKey records no outcome.
type WriteRequest struct {
	auth.Principal
	IdempotencyKey string
	Document       Document
}

// writeReport is the result of a write. A recorded role_forbidden has no result.
type writeReport struct {
	result          json.RawMessage
	notifiedUserIDs []uuid.UUID
}

// Write applies the write rule and returns the WriteResult JSON. It refuses an
// ended sign-in as it does a non-member, with club.ErrMembershipRevoked.
//
// The first attempt reads without a lock, then commits in one statement that
// takes the club's row lock and succeeds only if the club's revision is still
// the one that it read. That is two round trips. If the club changed in between,
// the second attempt holds the lock from before its read, so it cannot fail that way.
func (s *Service) Write(ctx context.Context, request WriteRequest) (json.RawMessage, error) {
	db := s.db.WithContext(ctx)
	report, err := s.attemptWrite(db, request)
	if errors.Is(err, errRevisionChanged) {
		err = db.Transaction(func(tx *gorm.DB) (err error) {
			if _, err := club.Lock(tx, request.Document.ClubID); err != nil {
				return err
			}
			report, err = s.attemptWrite(tx, request)
			return err
		})
	}
	if database.IsUniqueViolation(err, "documents_pkey") {
		return nil, errIdentityMismatch // Another club took the id at the same moment.
	}
	if err != nil {
		return nil, fmt.Errorf("write document: %w", err)
	}
	if report.result == nil {
		return nil, club.ErrRoleForbidden
	}
	s.notifier.NotifyClubChanged(request.Document.ClubID, report.notifiedUserIDs)
	return report.result, nil
}

func (s *Service) attemptWrite(db *gorm.DB, request WriteRequest) (writeReport, error) {
	state, err := readWriteState(db, request)
	if err != nil {
		return writeReport{}, err
	}
	if state.recordedDocumentID.Valid {
		if state.recordedDocumentID.UUID != request.Document.ID {
			return writeReport{}, apperror.New(apperror.IdempotencyKeyReused, "the Idempotency-Key was used for another document")
		}
		// The first attempt may have ended between its commit and its notification.
		return writeReport{result: state.recordedResult, notifiedUserIDs: state.memberIDs}, nil
	}

	now := s.now()
	if !state.role.CanEdit() {
		return writeReport{}, commitWrite(db, request, state, writeChanges{lastVersion: state.lastVersion}, now)
	}
	if err := state.subscription.CheckWritable(now); err != nil {
		return writeReport{}, err
	}
	changes, err := planChanges(request, state, now)
	if err != nil {
		return writeReport{}, err
	}
	return writeReport{result: changes.result, notifiedUserIDs: state.memberIDs}, commitWrite(db, request, state, changes, now)
}

func planChanges(request WriteRequest, state writeState, now time.Time) (writeChanges, error) {
	resolution, err := Resolve(request.Document, state.stored, request.UserID, now)
	if err != nil {
		return writeChanges{}, err
	}
	changes := writeChanges{lastVersion: resolution.assignVersions(state.lastVersion, now), inserted: resolution.ConflictCopy}
	switch {
	case state.stored == nil:
		changes.inserted = &resolution.Document
	case resolution.IsDocumentWritten:
		changes.updated = &resolution.Document
	}
	if changes.inserted != nil && state.documentCount >= MaxDocumentCount {
		return writeChanges{}, apperror.New(apperror.DocumentLimitReached, "a club holds at most %d documents, deleted ones included", MaxDocumentCount)
	}
	changes.result = resolution.encode()
	return changes, nil
}

// DeleteExpiredWriteRecords forgets the outcomes of old idempotency keys.
func (s *Service) DeleteExpiredWriteRecords(ctx context.Context) error {
	err := s.db.WithContext(ctx).Exec("DELETE FROM write_records WHERE created_at <= ?", s.now().Add(-writeRecordLifetime)).Error
	if err != nil {
		return fmt.Errorf("delete expired write records: %w", err)
	}
	return nil
}
