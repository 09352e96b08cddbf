package test

import (
	"net/http"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline.app/server/dev/testserver"
	"chalkline.app/server/internal/websocket"
)

// startTwoInstances returns two servers on one backend, once both are subscribed to Redis.
func startTwoInstances(t *testing.T, overrides ...map[string]string) (first, second *testserver.Server) {
	t.Helper()
	first = startServer(t, overrides...)
	second = first.StartInstance()
	options, err := redis.ParseURL(first.Environment["REDIS_URL"])
	require.NoError(t, err)
	client := redis.NewClient(options)
	defer client.Close()
	channel := first.Environment["REDIS_NAMESPACE"] + ":live"
	first.WaitUntil("both instances are subscribed", func() bool { return client.PubSubNumSub(t.Context(), channel).Val()[channel] == 2 })
	return first, second
}

func TestAWriteIsAnnouncedToTheClubsMembers(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()
	socket := server.Subscribe(club.AddMember("viewer").User)

	club.Admin.Save(club.NewDocument("note"))

	assert.Equal(t, club.ClubID, socket.ReadClubID())
}

func TestAnOpenSocketHearsOfAClubJoinedLater(t *testing.T) {
	server := startServer(t)
	club, user := server.CreateClub(), server.SignUp()
	socket := server.Subscribe(user)

	club.Join(user, "viewer")

	assert.Equal(t, club.ClubID, socket.ReadClubID())
}

func TestAMembersNewNameAndAccountDeletionAreAnnouncedToTheStaff(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()
	member := club.AddMember("viewer")
	socket := server.Subscribe(club.Admin)

	member.Call("PATCH", "/account", Object{"displayName": "Ada"})
	assert.Equal(t, club.ClubID, socket.ReadClubID())

	member.Call("DELETE", "/account", nil)
	assert.Equal(t, club.ClubID, socket.ReadClubID())
}

func TestARevokedMemberHearsOfTheRevocationAndNothingMore(t *testing.T) {
	server := startServer(t)
	former, own := server.CreateClub(), server.CreateClub()
	member := former.Join(own.Admin, "editor")
	socket := server.Subscribe(member.User)
	former.Revoke(member)
	require.Equal(t, former.ClubID, socket.ReadClubID())

	former.Admin.Save(former.NewDocument("note"))
	own.Admin.Save(own.NewDocument("note"))

	assert.Equal(t, own.ClubID, socket.ReadClubID())
}

func TestASocketWithARejectedTokenIsClosed(t *testing.T) {
	server := startServer(t)
	user, signedOut := server.SignUp(), server.SignUp()
	signedOut.Call("POST", "/auth/logout", nil)

	for _, token := range []string{"", user.RefreshToken, signedOut.AccessToken} {
		assert.Equal(t, websocket.CloseUnauthorized, server.Dial(token).ReadCloseCode())
	}
}

func TestLogOutClosesOnlyThatSignInsSocket(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()
	tablet := club.Admin.SignInAgain()
	phoneSocket, tabletSocket := server.Subscribe(club.Admin), server.Subscribe(tablet)

	tablet.Call("POST", "/auth/logout", nil)
	club.Admin.Save(club.NewDocument("note"))

	assert.Equal(t, websocket.CloseUnauthorized, tabletSocket.ReadCloseCode())
	assert.Equal(t, club.ClubID, phoneSocket.ReadClubID())
}

func TestTwoInstancesDeliverEachOthersMessages(t *testing.T) {
	first, second := startTwoInstances(t)
	firstClub, secondClub := first.CreateClub(), second.CreateClub()
	socketOnSecond, socketOnFirst := second.Subscribe(firstClub.Admin), first.Subscribe(secondClub.Admin)

	firstClub.Admin.Save(firstClub.NewDocument("note"))
	secondClub.Admin.Save(secondClub.NewDocument("note"))

	assert.Equal(t, firstClub.ClubID, socketOnSecond.ReadClubID())
	assert.Equal(t, secondClub.ClubID, socketOnFirst.ReadClubID())
}

func TestLogOutClosesASocketOnAnotherInstance(t *testing.T) {
	first, second := startTwoInstances(t)
	user := first.SignUp()
	socket := second.Subscribe(user)

	user.Call("POST", "/auth/logout", nil)

	assert.Equal(t, websocket.CloseUnauthorized, socket.ReadCloseCode())
}

func TestWritesPullsAndLocalSocketsWorkWhileRedisIsDown(t *testing.T) {
	server := startServer(t, withOwnRedis)
	club := server.CreateClub()
	server.Redis.Close()
	socket := server.Subscribe(club.Admin)

	saved := club.Admin.Save(club.NewDocument("note"))

	assert.Equal(t, club.ClubID, socket.ReadClubID())
	assert.Equal(t, []Object{saved.Document}, club.Admin.Pull("").Documents)
	server.Call("GET", "/readyz", nil).RequireStatus(http.StatusOK)
}

func TestSocketsAreToldToPullWhenRedisComesBack(t *testing.T) {
	server := startServer(t, withOwnRedis)
	user := server.SignUp()
	server.Redis.Close()
	socket := server.Subscribe(user)

	require.NoError(t, server.Redis.Restart())

	socket.RequireReady()
}
