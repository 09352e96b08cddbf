package test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline.app/server/dev/sample"
	"chalkline.app/server/dev/testserver"
)

const (
	earlier = "2026-09-01T10:00:00.000Z"
	later   = "2026-09-01T11:00:00.000Z"
)

func TestEveryDocumentTypeIsStoredAsItWasSent(t *testing.T) {
	club := startServer(t).CreateClub()

	for _, documentType := range sample.Types {
		document := club.NewDocument(documentType)
		result := club.Admin.Save(document)

		expected, err := json.Marshal(withFields(document, Object{"version": result.Document["version"], "authorId": club.Admin.Account.ID}))
		require.NoError(t, err)
		actual, err := json.Marshal(result.Document)
		require.NoError(t, err)
		assert.JSONEq(t, string(expected), string(actual))
	}
}

func TestAnEditOfTheStoredVersionIsStoredWhateverItsClock(t *testing.T) {
	club := startServer(t).CreateClub()
	first := club.Admin.Save(withFields(club.NewDocument("note"), Object{"updatedAt": later})).Document

	second := club.Admin.Save(withFields(first, Object{"title": "Edited", "updatedAt": earlier}))

	assert.Equal(t, "stored", second.Outcome)
	assert.Nil(t, second.ConflictCopy)
	assert.Equal(t, []Object{second.Document}, club.Admin.Pull("").Documents)
}

func TestALaterConcurrentEditWinsAndKeepsTheStoredOneAsACopy(t *testing.T) {
	club := startServer(t).CreateClub()
	base := club.Admin.Save(club.NewDocument("exercise")).Document
	club.Admin.Save(withFields(base, Object{"title": "Phone", "updatedAt": earlier}))

	result := club.Admin.Save(withFields(base, Object{"title": "Tablet", "updatedAt": later}))

	assert.Equal(t, "stored", result.Outcome)
	assert.Equal(t, "Tablet", result.Document["title"])
	assert.Equal(t, "Phone", result.ConflictCopy["title"])
	assert.Equal(t, base["id"], result.ConflictCopy["conflictSourceId"])
	assert.Equal(t, []Object{result.Document, result.ConflictCopy}, club.Admin.Pull("").Documents)
}

func TestAnEarlierConcurrentEditBecomesTheCopy(t *testing.T) {
	club := startServer(t).CreateClub()
	base := club.Admin.Save(club.NewDocument("exercise")).Document
	winner := club.Admin.Save(withFields(base, Object{"title": "Phone", "updatedAt": later})).Document

	result := club.Admin.Save(withFields(base, Object{"title": "Tablet", "updatedAt": earlier}))

	assert.Equal(t, "superseded", result.Outcome)
	assert.Equal(t, winner, result.Document)
	assert.Equal(t, "Tablet", result.ConflictCopy["title"])
	assert.Equal(t, []Object{winner, result.ConflictCopy}, club.Admin.Pull("").Documents)
}

func TestEditsOfOneVersionSentAtOnceAreAllKept(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()
	base := club.Admin.Save(club.NewDocument("note")).Document
	var titles []any
	var requests []testserver.Request
	for index := range 16 {
		titles = append(titles, fmt.Sprint("Edit ", index))
		requests = append(requests, club.Admin.NewWriteRequest(withFields(base, Object{"title": titles[index]}), uuid.NewString()))
	}

	server.SendAll(requests...)

	assert.ElementsMatch(t, titles, listValues(club.Admin.Pull("").Documents, "title"))
}

func TestADeleteKeepsTheContent(t *testing.T) {
	club := startServer(t).CreateClub()
	saved := club.Admin.Save(club.NewDocument("exercise")).Document

	club.Admin.Save(withFields(saved, Object{"deleted": true}))

	pulled := club.Admin.Pull("").Documents[0]
	assert.Equal(t, withFields(saved, Object{"deleted": true, "version": pulled["version"]}), pulled)
}

func TestVersionsKeepGrowingWhenTheServersClockGoesBack(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()
	first := club.Admin.Save(club.NewDocument("note")).Document

	server.Clock.Advance(-time.Hour)
	second := club.Admin.Save(club.NewDocument("note")).Document

	assert.Equal(t, int64(first["version"].(float64))+1, int64(second["version"].(float64)))
}

func TestARetryReturnsTheRecordedOutcomeEvenAfterALaterEdit(t *testing.T) {
	club := startServer(t).CreateClub()
	note := club.NewDocument("note")
	first := club.Admin.PutWithKey(note, "key")
	club.Admin.Save(withFields(testserver.Decode[testserver.WriteResult](first).Document, Object{"title": "Later edit"}))

	retry := club.Admin.PutWithKey(note, "key")

	assert.Equal(t, string(first.Body), string(retry.Body))
	assert.Equal(t, []any{"Later edit"}, listValues(club.Admin.Pull("").Documents, "title"))
}

func TestRetriesSentAtOnceMakeOneConflictCopy(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()
	note := club.NewDocument("note")
	club.Admin.Save(note)
	request := club.Admin.NewWriteRequest(withFields(note, Object{"title": "Concurrent"}), "key")

	responses := server.SendAll(slices.Repeat([]testserver.Request{request}, 8)...)

	for _, response := range responses {
		assert.Equal(t, string(responses[0].Body), string(response.Body))
	}
	assert.Equal(t, 2, server.CountRows("documents"))
}

func TestIdempotencyKeysAreScopedToTheUser(t *testing.T) {
	club := startServer(t).CreateClub()
	club.Admin.PutWithKey(club.NewDocument("note"), "key")

	club.AddMember("editor").PutWithKey(club.NewDocument("note"), "key").RequireStatus(http.StatusOK)

	assert.Len(t, club.Admin.Pull("").Documents, 2)
}

func TestAKeyReusedForAnotherDocumentIsRefused(t *testing.T) {
	club := startServer(t).CreateClub()
	club.Admin.PutWithKey(club.NewDocument("note"), "key")

	club.Admin.PutWithKey(club.NewDocument("note"), "key").RequireError(http.StatusConflict, "idempotency_key_reused")
}

func TestARecordedOutcomeIsReturnedAfterDemotionAndExpiry(t *testing.T) {
	club := startServer(t).CreateClub()
	member, note := club.AddMember("editor"), club.NewDocument("note")
	member.PutWithKey(note, "key").RequireStatus(http.StatusOK)

	club.SetRole(member, "viewer")
	club.ExpireTrial()

	member.PutWithKey(note, "key").RequireStatus(http.StatusOK)
}

func TestARecordedOutcomeIsNotReturnedAfterRevocation(t *testing.T) {
	club := startServer(t).CreateClub()
	member, note := club.AddMember("editor"), club.NewDocument("note")
	member.PutWithKey(note, "key").RequireStatus(http.StatusOK)

	club.Revoke(member)

	member.PutWithKey(note, "key").RequireError(http.StatusForbidden, "membership_revoked")
}

func TestRoleForbiddenIsRecordedUnderItsKey(t *testing.T) {
	club := startServer(t).CreateClub()
	member, note := club.AddMember("viewer"), club.NewDocument("note")
	member.PutWithKey(note, "key").RequireError(http.StatusForbidden, "role_forbidden")

	club.SetRole(member, "editor")

	member.PutWithKey(note, "key").RequireError(http.StatusForbidden, "role_forbidden")
	member.PutWithKey(note, "new-key").RequireStatus(http.StatusOK)
}

func TestADocumentCannotBeMovedToAnotherClub(t *testing.T) {
	server := startServer(t)
	club, other := server.CreateClub(), server.CreateClub()
	saved := club.Admin.Save(club.NewDocument("note")).Document

	other.Admin.Put(withFields(saved, Object{"clubId": other.ClubID})).RequireError(http.StatusConflict, "document_identity_mismatch")

	assert.Equal(t, []Object{saved}, club.Admin.Pull("").Documents)
}

func TestADocumentCannotChangeItsType(t *testing.T) {
	club := startServer(t).CreateClub()
	saved := club.Admin.Save(club.NewDocument("note")).Document

	response := club.Admin.Put(withFields(club.NewDocument("event"), Object{"id": saved["id"], "version": saved["version"]}))

	response.RequireError(http.StatusConflict, "document_identity_mismatch")
}

func TestASavedBoardCannotChangeItsSport(t *testing.T) {
	club := startServer(t).CreateClub()
	saved := club.Admin.Save(withFields(club.NewDocument("exercise"), Object{"sport": "futsal"})).Document

	club.Admin.Put(withFields(saved, Object{"sport": "hockey"})).RequireInvalidField("sport")
}

func TestAnInvalidDocumentNamesItsFieldAndChangesNothing(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()

	club.Admin.Put(club.NewExercise(31, 1)).RequireInvalidField("frames")

	assert.Zero(t, server.CountRows("documents"))
}

func TestNULAndLoneSurrogatesDoNotBlockAWrite(t *testing.T) {
	club := startServer(t).CreateClub()

	result := club.Admin.Save(withFields(club.NewDocument("note"), Object{"title": "a\x00b", "body": json.RawMessage(`"\ud83d"`)}))

	assert.Equal(t, "a\x00b", result.Document["title"])
	assert.Equal(t, []Object{result.Document}, club.Admin.Pull("").Documents)
}

func TestABodyOver1MBIsTooLarge(t *testing.T) {
	club := startServer(t).CreateClub()

	response := club.Admin.Put(withFields(club.NewDocument("note"), Object{"body": strings.Repeat("a", 1<<20)}))

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, "payload_too_large").Message, "1 MB")
}

func TestAFullClubRefusesNewDocumentsButAcceptsEdits(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()
	require.NoError(t, server.DB.Exec("UPDATE clubs SET document_count = 49999").Error)
	last := club.Admin.Save(club.NewDocument("note")).Document

	apiError := club.Admin.Put(club.NewDocument("note")).RequireError(http.StatusConflict, "document_limit_reached")

	assert.Contains(t, apiError.Message, "50000")
	club.Admin.Put(withFields(last, Object{"title": "Edited"})).RequireStatus(http.StatusOK)
}
