package document

import (
	"database/sql"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline.app/server/internal/club"
)

var errRevisionChanged = errors.New("the club's revision changed between the read and the commit")

// writeState is everything that a write depends on, read from one snapshot.
type writeState struct {
	role               club.Role
	subscription       club.Subscription
	revision           int64
	lastVersion        int64
	documentCount      int
	memberIDs          []uuid.UUID
	recordedDocumentID uuid.NullUUID
	recordedResult     []byte
	stored             *Document
}

// The stored body is fetched only for a conflict, which is the only case that reads it.
const readWriteStateSQL = `
SELECT m.role, c.subscription_status, c.subscription_expires_at, c.trial_ends_at,
       c.revision, c.last_version, c.document_count,
       (SELECT json_agg(user_id) FROM memberships WHERE club_id = c.id AND status = 'active'),
       r.document_id, r.result,
       d.club_id, coalesce(d.document_type, ''), coalesce(d.version, 0), d.author_id,
       d.conflict_source_id, coalesce(d.board_sport, ''), CASE WHEN d.version <> ? THEN d.body END
FROM memberships m
JOIN clubs c ON c.id = m.club_id
LEFT JOIN write_records r ON r.club_id = m.club_id AND r.user_id = m.user_id AND r.idempotency_key = ?
LEFT JOIN documents d ON d.id = ?
WHERE m.club_id = ? AND m.user_id = ? AND m.status = 'active'
  AND EXISTS (SELECT FROM auth_sessions WHERE id = ?)`

func readWriteState(db *gorm.DB, request WriteRequest) (writeState, error) {
	var (
		write         = request.Document
		state         writeState
		stored        = Document{ID: write.ID}
		memberIDsJSON []byte
		storedBody    []byte
	)
	query := db.Raw(readWriteStateSQL, write.Version, request.IdempotencyKey, write.ID, write.ClubID, request.UserID, request.AuthSessionID)
	err := query.Row().Scan(
		&state.role, &state.subscription.SubscriptionStatus, &state.subscription.SubscriptionExpiresAt, &state.subscription.TrialEndsAt,
		&state.revision, &state.lastVersion, &state.documentCount,
		&memberIDsJSON,
		&state.recordedDocumentID, &state.recordedResult,
		&stored.ClubID, &stored.Type, &stored.Version, &stored.AuthorID,
		&stored.ConflictSourceID, &stored.BoardSport, &storedBody,
	)
	if errors.Is(err, sql.ErrNoRows) {
		return writeState{}, club.ErrMembershipRevoked
	}
	if err != nil {
		return writeState{}, fmt.Errorf("read write state: %w", err)
	}
	if err := json.Unmarshal(memberIDsJSON, &state.memberIDs); err != nil {
		return writeState{}, fmt.Errorf("decode member ids: %w", err)
	}
	if storedBody != nil {
		if stored, err = decodeStored(storedBody); err != nil {
			return writeState{}, err
		}
	}
	if stored.Type != "" {
		state.stored = &stored
	}
	return state, nil
}

// writeChanges is what a write commits. A write inserts at most one row, either
// a new document or a conflict copy, and updates at most one.
type writeChanges struct {
	lastVersion int64
	inserted    *Document
	updated     *Document
	// result is nil for role_forbidden.
	result []byte
}

// The parts of the commit statement. Each later part reads from locked, which
// is empty when the revision has changed, so all of them apply or none does.
const (
	lockClubSQL = `WITH locked AS (
	UPDATE clubs SET revision = revision + 1, last_version = ?, document_count = ?
	WHERE id = ? AND revision = ? RETURNING id)`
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
	documentCount := state.documentCount
	if changes.inserted != nil {
		documentCount++
	}
	statement := lockClubSQL
	values := []any{changes.lastVersion, documentCount, request.Document.ClubID, state.revision}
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
		return errRevisionChanged
	}
	return nil
}
