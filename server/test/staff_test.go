package test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline.app/server/api"
	"chalkline.app/server/dev/testserver"
)

func TestARoleChangeAppliesToTheNextWrite(t *testing.T) {
	club := startServer(t).CreateClub()
	member := club.AddMember("editor")
	member.Save(club.NewDocument("note"))

	club.SetRole(member, "viewer")

	member.Put(club.NewDocument("note")).RequireError(http.StatusForbidden, "role_forbidden")
}

func TestTransferringAdminMovesTheOwner(t *testing.T) {
	club := startServer(t).CreateClub()
	member := club.AddMember("viewer")

	changed := testserver.Decode[api.Membership](club.Admin.Call("PATCH", member.MembershipPath, Object{"role": "admin"}))

	assert.Equal(t, api.RoleAdmin, changed.Role)
	assert.Equal(t, member.Account.ID, member.Pull("").Clubs[0].OwnerID)
}

func TestAPendingInviteCannotBecomeAdmin(t *testing.T) {
	club := startServer(t).CreateClub()
	invite := club.Invite(testserver.GenerateEmail(), "editor")

	club.Admin.Call("PATCH", invite.MembershipPath, Object{"role": "admin"}).RequireInvalidField("role")
}

func TestTheSoleAdminCanNeitherLeaveNorStepDown(t *testing.T) {
	club := startServer(t).CreateClub()
	club.AddMember("editor")
	founder := club.GetFounder()

	founder.Call("DELETE", founder.MembershipPath, nil).RequireError(http.StatusConflict, "sole_admin")
	founder.Call("PATCH", founder.MembershipPath, Object{"role": "editor"}).RequireError(http.StatusConflict, "sole_admin")
}

func TestTwoAdminsLeavingAtOnceLeaveOneAsOwner(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()
	admins := []testserver.Member{club.GetFounder(), club.AddMember("editor")}
	club.SetRole(admins[1], "admin")

	statuses := listStatuses(server.SendAll(
		admins[0].NewRequest("DELETE", admins[0].MembershipPath, nil),
		admins[1].NewRequest("DELETE", admins[1].MembershipPath, nil),
	))

	require.ElementsMatch(t, []int{http.StatusNoContent, http.StatusConflict}, statuses)
	remaining := admins[slices.Index(statuses, http.StatusConflict)]
	assert.Equal(t, remaining.Account.ID, remaining.Pull("").Clubs[0].OwnerID)
}

func TestAViewerCanLeave(t *testing.T) {
	club := startServer(t).CreateClub()
	viewer := club.AddMember("viewer")

	viewer.Call("DELETE", viewer.MembershipPath, nil).RequireStatus(http.StatusNoContent)

	assert.Len(t, club.Admin.Pull("").Memberships, 1)
}

func TestARevokedMemberPullsNothingOfTheClub(t *testing.T) {
	club := startServer(t).CreateClub()
	editor := club.AddMember("editor")
	cursor := editor.Pull("").Cursor
	club.Admin.Save(club.NewDocument("note"))

	club.Revoke(editor)

	page := editor.Pull(cursor)
	assert.Empty(t, page.Clubs)
	assert.Empty(t, page.Memberships)
	assert.Empty(t, page.Documents)
}
