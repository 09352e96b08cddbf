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
	db        *gorm.DB
	now       func() time.Time
	notifier  club.Notifier
	predictor statePredictor
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time, notifier club.Notifier) *Service {
	return &Service{db: db, now: now, notifier: notifier, predictor: newStatePredictor()}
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
	// committedState is the club's state after the write. It is nil for a retry and for role_forbidden.
	committedState *clubState
}

// Write applies the write rule and returns the WriteResult JSON. It refuses an
// ended sign-in as it does a non-member, with club.ErrMembershipRevoked.
//
// Every attempt applies the same rule to a writeState, then commits in one
// statement that takes the club's row lock and succeeds only if that state is
// true. The attempts differ in where the state comes from:
//
//  1. A prediction from the writer's previous write, which needs no read.
//  2. A read without the lock.
//  3. A read under the lock, which cannot be stale.
func (s *Service) Write(ctx context.Context, request WriteRequest) (json.RawMessage, error) {
	db := s.db.WithContext(ctx)
	report, err := s.writeWithPrediction(db, request)
	if errors.Is(err, errStaleState) {
		report, err = s.writeWithRead(db, request)
	}
	if errors.Is(err, errStaleState) {
		report, err = s.writeWithLock(db, request)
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
	if report.committedState != nil {
		s.predictor.recordState(request, *report.committedState)
	}
	s.notifier.NotifyClubChanged(request.Document.ClubID, report.notifiedUserIDs)
	return report.result, nil
}

func (s *Service) writeWithPrediction(db *gorm.DB, request WriteRequest) (writeReport, error) {
	state, isPredicted := s.predictor.predictState(request)
	if !isPredicted {
		return writeReport{}, errStaleState
	}
	report, err := s.attemptWrite(db, request, state)
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return writeReport{}, errStaleState // Only a commit verifies a prediction.
	}
	return report, err
}

func (s *Service) writeWithRead(db *gorm.DB, request WriteRequest) (writeReport, error) {
	state, err := readWriteState(db, request)
	if err != nil {
		return writeReport{}, err
	}
	return s.attemptWrite(db, request, state)
}

func (s *Service) writeWithLock(db *gorm.DB, request WriteRequest) (report writeReport, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		if _, err := club.Lock(tx, request.Document.ClubID); err != nil {
			return err
		}
		report, err = s.writeWithRead(tx, request)
		return err
	})
	return report, err
}

func (s *Service) attemptWrite(db *gorm.DB, request WriteRequest, state writeState) (writeReport, error) {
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
	committedState := state.applyChanges(changes)
	report := writeReport{result: changes.result, notifiedUserIDs: state.memberIDs, committedState: &committedState}
	return report, commitWrite(db, request, state, changes, now)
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
