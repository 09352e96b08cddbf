package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline.app/server/api"
	"chalkline.app/server/dev/testserver"
)

func TestAcceptingAnInviteSharesTheClubsDocuments(t *testing.T) {
	club := startServer(t).CreateClub()
	saved := club.Admin.Save(club.NewDocument("exercise"))

	viewer := club.AddMember("viewer")

	assert.Equal(t, []Object{saved.Document}, viewer.Pull("").Documents)
}

func TestAcceptingAnInviteConfirmsTheAddress(t *testing.T) {
	viewer := startServer(t).CreateClub().AddMember("viewer")

	assert.True(t, viewer.Pull("").User.IsEmailConfirmed)
}

func TestSigningUpWithAnInvitedAddressGivesNoAccess(t *testing.T) {
	server := startServer(t)
	email := testserver.GenerateEmail()
	server.CreateClub().Invite(email, "editor")

	page := server.SignUpAs(email).Pull("")

	assert.Empty(t, page.Clubs)
	assert.Empty(t, page.Memberships)
}

func TestAnInviteIsDescribedWithoutBeingConsumed(t *testing.T) {
	server := startServer(t)
	club, user := server.CreateClub(), server.SignUp()
	club.Admin.Call("PATCH", "/account", Object{"displayName": "Ada"})
	invite := club.Invite(user.Account.Email, "editor")

	summary := testserver.Decode[api.InviteSummary](server.Call("GET", "/invites/"+invite.Token, nil))

	assert.Equal(t, api.InviteSummary{
		ClubID: club.ClubID, ClubName: "Riverside FC", InviterName: "Ada", InvitedEmail: user.Account.Email, Role: "editor", ExpiresAt: summary.ExpiresAt,
	}, summary)
	user.Accept(invite).RequireStatus(http.StatusOK)
}

func TestAnInviteWorksBefore14Days(t *testing.T) {
	server := startServer(t)
	email := testserver.GenerateEmail()
	invite := server.CreateClub().Invite(email, "viewer")

	server.Clock.Advance(14*day - time.Minute)

	server.SignUpAs(email).Accept(invite).RequireStatus(http.StatusOK)
}

func TestAnInviteExpiresAt14Days(t *testing.T) {
	server := startServer(t)
	email := testserver.GenerateEmail()
	invite := server.CreateClub().Invite(email, "viewer")

	server.Clock.Advance(14 * day)

	server.SignUpAs(email).Accept(invite).RequireError(http.StatusGone, "invite_expired")
}

func TestAUsedInviteCannotBeReusedAfterRevocation(t *testing.T) {
	server := startServer(t)
	club, user := server.CreateClub(), server.SignUp()
	invite := club.Invite(user.Account.Email, "editor")
	user.Accept(invite).RequireStatus(http.StatusOK)
	club.Admin.Call("DELETE", invite.MembershipPath, nil).RequireStatus(http.StatusNoContent)

	user.Accept(invite).RequireError(http.StatusGone, "invite_expired")
}

func TestAnInviteIsOnlyForTheInvitedAddress(t *testing.T) {
	server := startServer(t)
	invite := server.CreateClub().Invite(testserver.GenerateEmail(), "editor")

	server.SignUp().Accept(invite).RequireError(http.StatusForbidden, "invite_email_mismatch")
}

func TestACancelledInviteCannotBeAccepted(t *testing.T) {
	server := startServer(t)
	club, user := server.CreateClub(), server.SignUp()
	invite := club.Invite(user.Account.Email, "editor")

	club.Admin.Call("DELETE", invite.MembershipPath, nil).RequireStatus(http.StatusNoContent)

	user.Accept(invite).RequireError(http.StatusGone, "invite_expired")
}

func TestInvitingAMemberOrAPendingAddressSaysAlreadyOnStaff(t *testing.T) {
	club := startServer(t).CreateClub()
	pendingEmail := testserver.GenerateEmail()
	club.Invite(pendingEmail, "viewer")

	for _, email := range []string{strings.ToUpper(club.Admin.Account.Email), pendingEmail} {
		response := club.Admin.Call("POST", club.Path+"/invites", Object{"email": email, "role": "viewer"})
		assert.Equal(t, "Already on staff", response.RequireError(http.StatusConflict, "membership_exists").Message)
	}
}

func TestAnAddressCanBeInvitedAgainAfterItsInviteExpired(t *testing.T) {
	server := startServer(t)
	club, email := server.CreateClub(), testserver.GenerateEmail()
	club.Invite(email, "viewer")
	server.Clock.Advance(14 * day)
	club.Admin = club.Admin.SignInAgain()

	invite := club.Invite(email, "editor")

	server.SignUpAs(email).Accept(invite).RequireStatus(http.StatusOK)
}

func TestResendingAnInviteReplacesItsLinkAndRestartsIts14Days(t *testing.T) {
	server := startServer(t)
	club, email := server.CreateClub(), testserver.GenerateEmail()
	first := club.Invite(email, "viewer")
	server.Clock.Advance(10 * day)

	mail := server.WaitForMail(email, "invited", func() {
		club.Admin.SignInAgain().Call("POST", first.MembershipPath+"/resend", nil).RequireStatus(http.StatusOK)
	})
	server.Clock.Advance(10 * day)

	user := server.SignUpAs(email)
	user.Accept(first).RequireStatus(http.StatusGone)
	user.Accept(testserver.Invite{Token: testserver.ExtractToken(mail)}).RequireStatus(http.StatusOK)
}

func TestAClubHasAtMost200Staff(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()
	require.NoError(t, server.DB.Exec(`
		INSERT INTO memberships (id, club_id, role, status, invited_email, created_at)
		SELECT gen_random_uuid(), ?, 'viewer', 'invited', n || '@chalkline.test', now() FROM generate_series(1, 198) n`, club.ClubID).Error)
	club.Invite(testserver.GenerateEmail(), "viewer")

	response := club.Admin.Call("POST", club.Path+"/invites", Object{"email": testserver.GenerateEmail(), "role": "viewer"})

	assert.Contains(t, response.RequireError(http.StatusConflict, "staff_limit_reached").Message, "200")
}

func TestMarkupInAClubNameStaysTextInTheMail(t *testing.T) {
	server := startServer(t)
	club, email := server.SignUp().CreateClub(`<b>Reds</b> & "Blues"`), testserver.GenerateEmail()

	club.Invite(email, "viewer")

	mail := server.Mailbox.List(email)[0]
	assert.Contains(t, mail.Text, `<b>Reds</b> & "Blues"`)
	assert.Contains(t, mail.HTML, "&lt;b&gt;Reds&lt;/b&gt; &amp;")
	assert.NotContains(t, mail.HTML, "<b>")
}

func TestALineBreakInAClubNameAddsNoMailHeader(t *testing.T) {
	server := startServer(t)
	club, email := server.SignUp().CreateClub("Reds\r\nReply-To: other@chalkline.test"), testserver.GenerateEmail()

	club.Invite(email, "viewer")

	mail := server.Mailbox.List(email)[0]
	assert.Equal(t, "You're invited to join Reds Reply-To: other@chalkline.test on Chalkline", mail.Subject)
	assert.Empty(t, mail.ReplyTo)
}
