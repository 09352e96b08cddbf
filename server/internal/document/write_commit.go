package document

import (
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
)

var errStaleState = errors.New("the write's state does not match the database")

// writeChanges is what a write commits. A write inserts at most one row, either
// a new document or a conflict copy, and updates at most one.
type writeChanges struct {
	lastVersion int64
	inserted    *Document
	updated     *Document
	// result is nil for role_forbidden.
	result []byte
}

// applyChanges returns the club's state once changes are committed.
func (s clubState) applyChanges(changes writeChanges) clubState {
	s.revision++
	s.lastVersion = changes.lastVersion
	if changes.inserted != nil {
		s.documentCount++
	}
	return s
}

// The parts of the commit statement. Each later part reads from locked, which
// is empty when the state is stale, so all of them apply or none does.
const (
	lockClubSQL = `WITH locked AS (
	UPDATE clubs SET revision = ?, last_version = ?, document_count = ?
	WHERE id = ? AND revision = ?`
	returnLockedSQL   = ` RETURNING id)`
	insertDocumentSQL = `, inserted AS (
	INSERT INTO documents (club_id, id, document_type, author_id, version, conflict_source_id, board_sport, body_size, body)
	SELECT id, ?, ?, ?, ?, ?, ?, ?, ? FROM locked)`
	updateDocumentSQL = `, updated AS (
	UPDATE documents SET version = ?, conflict_source_id = ?, board_sport = ?, body_size = ?, body = ?
	FROM locked WHERE documents.id = ?)`
	recordOutcomeSQL = `, recorded AS (
	INSERT INTO write_records (club_id, user_id, idempotency_key, document_id, created_at, result)
	SELECT id, ?, ?, ?, ?, ? FROM locked)`
	selectLockedSQL = ` SELECT FROM locked`
)

func commitWrite(db *gorm.DB, request WriteRequest, state writeState, changes writeChanges, now time.Time) error {
	nextState := state.applyChanges(changes)
	statement := lockClubSQL
	values := []any{nextState.revision, nextState.lastVersion, nextState.documentCount, request.Document.ClubID, state.revision}
	if state.isPredicted {
		condition, conditionValues := buildPredictionCondition(request, state)
		statement += condition
		values = append(values, conditionValues...)
	}
	statement += returnLockedSQL
	if row := changes.inserted; row != nil {
		body := []byte(row.Encode())
		statement += insertDocumentSQL
		values = append(values, row.ID, row.Type, row.AuthorID, row.Version, row.ConflictSourceID, row.BoardSport, len(body), body)
	}
	if row := changes.updated; row != nil {
		body := []byte(row.Encode())
		statement += updateDocumentSQL
		values = append(values, row.Version, row.ConflictSourceID, row.BoardSport, len(body), body, row.ID)
	}
	if request.IdempotencyKey != "" {
		statement += recordOutcomeSQL
		values = append(values, request.UserID, request.IdempotencyKey, request.Document.ID, now, changes.result)
	}
	commit := db.Exec(statement+selectLockedSQL, values...)
	if commit.Error != nil {
		return fmt.Errorf("commit write: %w", commit.Error)
	}
	if commit.RowsAffected == 0 {
		return errStaleState
	}
	return nil
}
