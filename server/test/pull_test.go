package test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"chalkline.app/server/dev/testserver"
)

func TestAPullReturnsOnlyWhatChangedAfterItsCursor(t *testing.T) {
	club := startServer(t).CreateClub()
	club.Admin.Save(club.NewDocument("note"))
	cursor := club.Admin.Pull("").Cursor

	saved := club.Admin.Save(club.NewDocument("event"))

	assert.Equal(t, []Object{saved.Document}, club.Admin.Pull(cursor).Documents)
}

func TestAPullWithNothingNewStillListsClubsAndMemberships(t *testing.T) {
	club := startServer(t).CreateClub()
	club.Admin.Save(club.NewDocument("note"))
	first := club.Admin.Pull("")

	second := club.Admin.Pull(first.Cursor)

	assert.Empty(t, second.Documents)
	assert.Equal(t, first.Clubs, second.Clubs)
	assert.Equal(t, first.Memberships, second.Memberships)
	assert.Equal(t, first.Cursor, second.Cursor)
}

func TestAnInstantIsAPositionInEveryClub(t *testing.T) {
	server := startServer(t)
	user := server.SignUp()
	first, second := user.CreateClub("First"), user.CreateClub("Second")
	user.Save(first.NewDocument("note"))
	user.Save(second.NewDocument("note"))
	since := server.Clock.Now().Add(time.Second).Format(time.RFC3339)
	server.Clock.Advance(time.Minute)

	expected := []Object{user.Save(first.NewDocument("note")).Document, user.Save(second.NewDocument("note")).Document}

	assert.Equal(t, expected, user.Pull(since).Documents)
}

func TestANewlyJoinedClubStartsFromItsBeginning(t *testing.T) {
	server := startServer(t)
	joined, own := server.CreateClub(), server.CreateClub()
	older := joined.Admin.Save(joined.NewDocument("note"))
	own.Admin.Save(own.NewDocument("note"))
	cursor := own.Admin.Pull("").Cursor

	joined.Join(own.Admin, "viewer")

	assert.Equal(t, []Object{older.Document}, own.Admin.Pull(cursor).Documents)
}

func TestARejoinedClubStartsFromItsBeginning(t *testing.T) {
	club := startServer(t).CreateClub()
	club.Admin.Save(club.NewDocument("note"))
	member := club.AddMember("viewer")
	cursor := member.Pull("").Cursor

	club.Revoke(member)
	club.Join(member.User, "viewer")

	assert.Len(t, member.Pull(cursor).Documents, 1)
}

func TestAnotherUsersCursorGivesNoAccess(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()
	cursor := club.Admin.Pull("").Cursor
	club.Admin.Save(club.NewDocument("note"))

	assert.Empty(t, server.SignUp().Pull(cursor).Documents)
}

func TestAnInvalidCursorNamesItsParameter(t *testing.T) {
	startServer(t).SignUp().Call("GET", "/sync?since=yesterday", nil).RequireInvalidField("since")
}

func TestAPageEndsAt500DocumentsAcrossClubs(t *testing.T) {
	user := startServer(t).SignUp()
	for _, club := range []*testserver.Club{user.CreateClub("First"), user.CreateClub("Second")} {
		for range 251 {
			user.Save(club.NewDocument("event"))
		}
	}

	first := user.Pull("")
	second := user.Pull(first.Cursor)

	assert.Len(t, first.Documents, 500)
	assert.True(t, first.HasMore)
	assert.Equal(t, 2, *first.RemainingCount)
	assert.Len(t, second.Documents, 2)
	assert.False(t, second.HasMore)
}

func TestAPageEndsAt2MB(t *testing.T) {
	club := startServer(t).CreateClub()
	const documentCount = 36
	for range documentCount {
		club.Admin.Save(withFields(club.NewDocument("note"), Object{"body": strings.Repeat("語", 20000)}))
	}

	response := club.Admin.Call("GET", "/sync", nil)

	assert.InDelta(t, 2_000_000, len(response.Body), 61_000)
	assert.Less(t, len(response.Body), 2<<20)
	documents, _ := club.Admin.PullAll("")
	assert.Len(t, documents, documentCount)
}

func TestAReaderMissesNothingWhile32WritersWrite(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()
	const writerCount, writesPerWriter = 32, 20
	var expectedIDs []any
	var writers errgroup.Group
	for range writerCount {
		var requests []testserver.Request
		for range writesPerWriter {
			event := club.NewDocument("event")
			expectedIDs = append(expectedIDs, event["id"])
			requests = append(requests, club.Admin.NewWriteRequest(event, uuid.NewString()))
		}
		writers.Go(func() error { return sendInOrder(server, requests) })
	}
	writeErrors := make(chan error, 1)
	go func() { writeErrors <- writers.Wait() }()

	var pulled []Object
	for cursor, isLastPull := "", false; !isLastPull; {
		isLastPull = len(writeErrors) > 0
		var documents []Object
		documents, cursor = club.Admin.PullAll(cursor)
		pulled = append(pulled, documents...)
	}

	require.NoError(t, <-writeErrors)
	assert.ElementsMatch(t, expectedIDs, listValues(pulled, "id"))
}

func sendInOrder(server *testserver.Server, requests []testserver.Request) error {
	for _, request := range requests {
		response, err := server.TrySend(request)
		if err != nil {
			return err
		}
		if response.Status != http.StatusOK {
			return fmt.Errorf("status %d: %s", response.Status, response.Body)
		}
	}
	return nil
}
