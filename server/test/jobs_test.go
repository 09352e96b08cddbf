package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline.app/server/dev/testserver"
)

// withOwnRedis gives a test a Redis stand-in that it may stop.
var withOwnRedis = map[string]string{"REDIS_URL": ""}

func TestAMailAcceptedWhileSMTPIsDownIsSentLater(t *testing.T) {
	server := startServer(t)
	email := testserver.GenerateEmail()
	server.Mailbox.IsDown.Store(true)
	server.Call("POST", "/auth/magic", Object{"email": email}).RequireStatus(http.StatusAccepted)
	server.WaitUntil("a delivery has failed", func() bool { return strings.Contains(server.GetLogs(), "job failed") })

	mail := server.WaitForMail(email, "sign-in code", func() { server.Mailbox.IsDown.Store(false) })

	verifyCode(server, email, testserver.ExtractCode(mail)).RequireStatus(http.StatusOK)
}

func TestAMailAcceptedWhileRedisIsDownIsSentLater(t *testing.T) {
	server := startServer(t, withOwnRedis)
	email := testserver.GenerateEmail()
	server.Redis.Close()
	server.Call("POST", "/auth/magic", Object{"email": email}).RequireStatus(http.StatusAccepted)

	mail := server.WaitForMail(email, "sign-in code", func() { require.NoError(t, server.Redis.Restart()) })

	verifyCode(server, email, testserver.ExtractCode(mail)).RequireStatus(http.StatusOK)
}

func TestMailedSecretsAreNeitherStoredNorLogged(t *testing.T) {
	server := startServer(t)
	club, email := server.CreateClub(), testserver.GenerateEmail()
	invite := club.Invite(email, "viewer")
	code, signInToken := server.RequestSignInMail(email)
	server.Call("GET", "/open/sign-in/"+signInToken, nil)
	server.Call("GET", "/invites/"+invite.Token, nil)
	server.Call("GET", "/invites/"+invite.Token+"/unknown", nil)

	recorded := dumpDatabase(t, server) + server.GetLogs()

	for _, secret := range []string{invite.Token, signInToken, ">" + code + "<", testserver.Password, club.Admin.AccessToken} {
		assert.NotContains(t, recorded, secret)
	}
	assert.Contains(t, server.GetLogs(), `"route":"GET /invites/:token"`)
}

func TestTheExpiryJobRemovesWhatHasExpired(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()
	club.Admin.Save(club.NewDocument("note"))
	club.Invite(testserver.GenerateEmail(), "viewer")
	guessWrongCodes(server, testserver.GenerateEmail(), "", 1)
	waitForExport(club)
	server.Clock.Advance(90 * day)

	require.NoError(t, server.App.Jobs.EnqueueExpiry(t.Context()))

	for _, table := range []string{"email_challenges", "wrong_codes", "auth_sessions", "exports", "write_records"} {
		server.WaitUntil(table+" is empty", func() bool { return server.CountRows(table) == 0 })
	}
	server.WaitUntil("the export's file is deleted", func() bool { return len(server.ListFileKeys()) == 0 })
	assert.Equal(t, 1, server.CountRows("memberships"))
	assert.Equal(t, 1, server.CountRows("documents"))
}

func TestTheExpiryJobKeepsWhatIsStillValid(t *testing.T) {
	server := startServer(t)
	club, user := server.CreateClub(), server.SignUp()
	invite := club.Invite(user.Account.Email, "viewer")
	_, token := server.RequestSignInMail(testserver.GenerateEmail())

	require.NoError(t, server.App.Jobs.EnqueueExpiry(t.Context()))
	server.WaitUntil("the job has run", func() bool {
		return strings.Contains(string(server.Download(server.MetricsURL).Body), `kind="expire",result="success"`)
	})

	user.Accept(invite).RequireStatus(http.StatusOK)
	verifyToken(server, token).RequireStatus(http.StatusOK)
}
