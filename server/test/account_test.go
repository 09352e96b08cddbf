package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline.app/server/api"
	"chalkline.app/server/dev/testserver"
)

func TestUpdatingOneProfileFieldKeepsTheOther(t *testing.T) {
	user := startServer(t).SignUp()

	user.Call("PATCH", "/account", Object{"displayName": "  Ada  "})
	updated := testserver.Decode[api.User](user.Call("PATCH", "/account", Object{"defaultSport": "hockey"}))

	assert.Equal(t, "Ada", updated.DisplayName)
	assert.Equal(t, api.SportHockey, updated.DefaultSport)
}

func TestADisplayNameMustBeStorableText(t *testing.T) {
	user := startServer(t).SignUp()

	for _, displayName := range []string{"   ", "A\x00da", strings.Repeat("a", 81)} {
		user.Call("PATCH", "/account", Object{"displayName": displayName}).RequireInvalidField("displayName")
	}
}

func TestASoleAdminCannotDeleteTheirAccount(t *testing.T) {
	user := startServer(t).SignUp()
	first, second := user.CreateClub("First"), user.CreateClub("Second")

	apiError := user.Call("DELETE", "/account", nil).RequireError(http.StatusConflict, "sole_admin")

	assert.ElementsMatch(t, []api.ClubReference{{ID: first.ClubID, Name: "First"}, {ID: second.ClubID, Name: "Second"}}, *apiError.Clubs)
}

func TestDeletingAnAccountLeavesTheClubsContent(t *testing.T) {
	club := startServer(t).CreateClub()
	editor := club.AddMember("editor")
	saved := editor.Save(club.NewDocument("exercise"))

	editor.Call("DELETE", "/account", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []Object{saved.Document}, club.Admin.Pull("").Documents)
}

func TestDeletingAnAccountRemovesTheAddressAndNameFromEveryTable(t *testing.T) {
	server := startServer(t)
	user := server.SignUp()
	email := user.Account.Email
	user.Call("PATCH", "/account", Object{"displayName": "Ada Unique"})
	formerClub := server.CreateClub()
	formerClub.Revoke(formerClub.Join(user, "viewer"))
	server.CreateClub().Join(user, "editor")
	server.CreateClub().Invite(email, "viewer")
	user.Call("POST", "/support", Object{"id": uuid.New(), "body": "This is Ada Unique."})
	guessWrongCodes(server, email, "", 1)

	user.Call("DELETE", "/account", nil).RequireStatus(http.StatusNoContent)

	dump := dumpDatabase(t, server)
	assert.NotContains(t, dump, email)
	assert.NotContains(t, dump, "Ada Unique")
}

func TestDeletingTheOwnersAccountPassesOwnershipToTheOtherAdmin(t *testing.T) {
	club := startServer(t).CreateClub()
	owner := club.AddMember("editor")
	club.SetRole(owner, "admin")

	owner.Call("DELETE", "/account", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, club.Admin.Account.ID, club.Admin.Pull("").Clubs[0].OwnerID)
}

func TestTwoAdminsDeletingTheirAccountsAtOnceLeaveOneAdmin(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()
	other := club.AddMember("editor")
	club.SetRole(other, "admin")

	responses := server.SendAll(club.Admin.NewRequest("DELETE", "/account", nil), other.NewRequest("DELETE", "/account", nil))

	assert.ElementsMatch(t, []int{http.StatusNoContent, http.StatusConflict}, listStatuses(responses))
}

func TestASupportMessageIsMailedWithTheSenderAsReplyTo(t *testing.T) {
	server := startServer(t)
	user := server.SignUp()

	mail := server.WaitForMail("support@chalkline.test", "Support", func() {
		user.Call("POST", "/support", Object{"id": uuid.New(), "body": "The PDF is blank."}).RequireStatus(http.StatusOK)
	})

	assert.Contains(t, mail.Text, "The PDF is blank.")
	assert.Contains(t, mail.ReplyTo, user.Account.Email)
}

func TestRepeatingASupportMessageReturnsTheStoredOne(t *testing.T) {
	server := startServer(t)
	user := server.SignUp()
	body := Object{"id": uuid.New(), "body": "Help"}

	first, second := user.Call("POST", "/support", body), user.Call("POST", "/support", body)

	assert.Equal(t, testserver.Decode[api.SupportMessage](first), testserver.Decode[api.SupportMessage](second))
	assert.Equal(t, 1, server.CountRows("support_messages"))
}

func TestAnotherUsersSupportMessageIDRevealsNothing(t *testing.T) {
	server := startServer(t)
	messageID := uuid.New()
	server.SignUp().Call("POST", "/support", Object{"id": messageID, "body": "Private"})

	server.SignUp().Call("POST", "/support", Object{"id": messageID, "body": "Mine"}).RequireInvalidField("id")
}

// dumpDatabase returns every row of every table as text.
func dumpDatabase(t *testing.T, server *testserver.Server) string {
	t.Helper()
	var dump string
	require.NoError(t, server.DB.Raw("SELECT schema_to_xml('public', true, false, '')::text").Scan(&dump).Error)
	require.Contains(t, dump, "<users>")
	return dump
}
