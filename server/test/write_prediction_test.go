package test

import (
	"net/http"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"chalkline.app/server/dev/testserver"
)

// createClubWithNote returns a club whose admin has written once, so the server predicts the admin's next write.
func createClubWithNote(server *testserver.Server) (*testserver.Club, Object) {
	club := server.CreateClub()
	return club, club.Admin.Save(club.NewDocument("note")).Document
}

func TestOnlyTheFirstOfAWritersOrdinaryWritesReadsBeforeItCommits(t *testing.T) {
	backend := testserver.NewBackend(t)
	var readCount atomic.Int64
	countStateRead := func(query *gorm.DB) {
		if strings.Contains(query.Statement.SQL.String(), "JOIN write_records") {
			readCount.Add(1)
		}
	}
	require.NoError(t, backend.DB.Callback().Row().After("gorm:row").Register("count_state_reads", countStateRead))
	club, note := createClubWithNote(backend.StartInstance())

	club.Admin.Save(withFields(note, Object{"title": "Edited"}))
	club.Admin.Save(club.NewDocument("exercise"))

	assert.Equal(t, int64(1), readCount.Load())
}

func TestAPredictedWriteIsRefusedAfterSignOut(t *testing.T) {
	club, note := createClubWithNote(startServer(t))
	club.Admin.Call(http.MethodPost, "/auth/logout", nil).RequireStatus(http.StatusNoContent)

	club.Admin.Put(note).RequireStatus(http.StatusUnauthorized)
}

func TestAPredictedWriteObeysAChangeThatLeftTheRevisionAlone(t *testing.T) {
	cases := []struct {
		statement      string
		expectedStatus int
		expectedCode   string
	}{
		{"UPDATE clubs SET trial_ends_at = '2000-01-01'", http.StatusPaymentRequired, "subscription_expired"},
		{"UPDATE clubs SET document_count = 50000", http.StatusConflict, "document_limit_reached"},
		{"UPDATE memberships SET role = 'viewer'", http.StatusForbidden, "role_forbidden"},
		{"UPDATE memberships SET status = 'revoked'", http.StatusForbidden, "membership_revoked"},
	}
	for _, current := range cases {
		t.Run(current.expectedCode, func(t *testing.T) {
			server := startServer(t)
			club, _ := createClubWithNote(server)
			require.NoError(t, server.DB.Exec(current.statement).Error)

			club.Admin.Put(club.NewDocument("note")).RequireError(current.expectedStatus, current.expectedCode)
		})
	}
}

func TestAPredictedRefusalIsNotReturnedAfterTheTrialIsExtended(t *testing.T) {
	server := startServer(t)
	club, note := createClubWithNote(server)
	club.ExpireTrial()
	require.NoError(t, server.DB.Exec("UPDATE clubs SET trial_ends_at = '2100-01-01'").Error)

	club.Admin.Put(note).RequireStatus(http.StatusOK)
}

func TestAPredictedWriteCannotChangeTheAuthor(t *testing.T) {
	club, note := createClubWithNote(startServer(t))

	saved := club.Admin.Save(withFields(note, Object{"authorId": uuid.NewString()})).Document

	assert.Equal(t, note["authorId"], saved["authorId"])
}

func TestAPredictedWriteCannotSetTheConflictSource(t *testing.T) {
	club, note := createClubWithNote(startServer(t))

	saved := club.Admin.Save(withFields(note, Object{"conflictSourceId": uuid.NewString()})).Document

	assert.NotContains(t, saved, "conflictSourceId")
}

func TestAPredictedWriteCannotTakeAnotherClubsDocument(t *testing.T) {
	server := startServer(t)
	_, note := createClubWithNote(server)
	other, _ := createClubWithNote(server)

	response := other.Admin.Put(withFields(note, Object{"clubId": other.ClubID}))

	response.RequireError(http.StatusConflict, "document_identity_mismatch")
}

func TestAPredictedWriteConflictsWithAnEditOnAnotherInstance(t *testing.T) {
	server := startServer(t)
	club, note := createClubWithNote(server)
	otherDevice := *club.Admin
	otherDevice.Server = server.StartInstance()
	otherDevice.Save(withFields(note, Object{"title": "Other instance", "updatedAt": earlier}))

	result := club.Admin.Save(withFields(note, Object{"title": "This instance", "updatedAt": later}))

	assert.Equal(t, "Other instance", result.ConflictCopy["title"])
}
