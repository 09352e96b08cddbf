package document

import (
	"cmp"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
)

// maxPredictedWriterCount bounds the predictor's memory.
const maxPredictedWriterCount = 10_000

type writerKey struct {
	clubID uuid.UUID
	userID uuid.UUID
}

func getWriterKey(request WriteRequest) writerKey {
	return writerKey{clubID: request.Document.ClubID, userID: request.UserID}
}

// statePredictor predicts that a write is an ordinary one: nothing has changed
// in the club since the writer's previous write, the idempotency key is new, and there is no conflict.
type statePredictor struct {
	clubStates *lru.Cache[writerKey, clubState]
}

func newStatePredictor() statePredictor {
	clubStates, _ := lru.New[writerKey, clubState](maxPredictedWriterCount) // It fails only for a size below 1.
	return statePredictor{clubStates: clubStates}
}

func (p statePredictor) recordState(request WriteRequest, state clubState) {
	p.clubStates.Add(getWriterKey(request), state)
}

func (p statePredictor) predictState(request WriteRequest) (writeState, bool) {
	write := request.Document
	previousState, exists := p.clubStates.Get(getWriterKey(request))
	state := writeState{clubState: previousState, isPredicted: true}
	if write.Version != 0 {
		stored := write
		stored.AuthorID = cmp.Or(write.AuthorID, request.UserID)
		state.stored = &stored
	}
	return state, exists
}

// The revision alone does not verify a prediction: it does not cover the sign-in
// or the document, and a restore from backup or a manual UPDATE bypasses it.
const (
	matchClubSQL = `
	AND (last_version, document_count, subscription_status, subscription_expires_at, trial_ends_at) IS NOT DISTINCT FROM (?, ?, ?, ?, ?)
	AND EXISTS (SELECT FROM memberships WHERE club_id = ? AND user_id = ? AND role = ? AND status = 'active')
	AND EXISTS (SELECT FROM auth_sessions WHERE id = ?)
	AND NOT EXISTS (SELECT FROM write_records WHERE club_id = ? AND user_id = ? AND idempotency_key = ?)`
	matchNoDocumentSQL = `
	AND NOT EXISTS (SELECT FROM documents WHERE id = ?)`
	matchDocumentSQL = `
	AND EXISTS (SELECT FROM documents WHERE id = ?
		AND (club_id, document_type, version, author_id, conflict_source_id, board_sport) IS NOT DISTINCT FROM (?, ?, ?, ?, ?, ?))`
)

// buildPredictionCondition returns the SQL condition on the club's row that holds when state is true.
func buildPredictionCondition(request WriteRequest, state writeState) (string, []any) {
	write, subscription := request.Document, state.subscription
	values := []any{
		state.lastVersion, state.documentCount, subscription.SubscriptionStatus, subscription.SubscriptionExpiresAt, subscription.TrialEndsAt,
		write.ClubID, request.UserID, state.role,
		request.AuthSessionID,
		write.ClubID, request.UserID, request.IdempotencyKey,
		write.ID,
	}
	stored := state.stored
	if stored == nil {
		return matchClubSQL + matchNoDocumentSQL, values
	}
	return matchClubSQL + matchDocumentSQL, append(values,
		stored.ClubID, stored.Type, stored.Version, stored.AuthorID, stored.ConflictSourceID, stored.BoardSport)
}
