package document

import (
	"database/sql"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline.app/server/internal/club"
)

// clubState is the part of a writeState that is the same for every document.
type clubState struct {
	role          club.Role
	subscription  club.Subscription
	revision      int64
	lastVersion   int64
	documentCount int
	memberIDs     []uuid.UUID
}

// writeState is everything that a write depends on.
type writeState struct {
	clubState
	recordedDocumentID uuid.NullUUID
	recordedResult     []byte
	stored             *Document
	// isPredicted is false for a state that was read from one snapshot.
	isPredicted bool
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
