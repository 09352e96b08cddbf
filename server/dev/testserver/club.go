package testserver

import (
	"bytes"
	"encoding/base64"
	"image"
	"image/png"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"chalkline.app/server/api"
	"chalkline.app/server/dev/sample"
	"chalkline.app/server/internal/subscription"
)

// Club is a club with its founder, and a generator of its documents.
type Club struct {
	*sample.Generator
	Admin *User
	// Path is /clubs/{id}.
	Path string
}

// Member is a user with the path of their membership, /memberships/{id}.
type Member struct {
	*User
	MembershipPath string
}

// Invite is a pending invite with its mailed token.
type Invite struct {
	Token          string
	MembershipPath string
}

// CreateClub signs up a new admin with a new club.
func (s *Server) CreateClub() *Club {
	return s.SignUp().CreateClub("Riverside FC")
}

// CreateClub creates a club with the user as its admin.
func (u *User) CreateClub(name string) *Club {
	created := Decode[api.Club](u.Call(http.MethodPost, "/clubs", Object{"id": uuid.New(), "name": name}))
	return &Club{Generator: sample.NewGenerator(created.ID, 1), Admin: u, Path: "/clubs/" + created.ID.String()}
}

// Invite invites an address and reads the token from the mail.
func (c *Club) Invite(email, role string) Invite {
	var membership api.Membership
	mail := c.Admin.Server.WaitForMail(email, "invited", func() {
		membership = Decode[api.Membership](c.Admin.Call(http.MethodPost, c.Path+"/invites", Object{"email": email, "role": role}))
	})
	return Invite{Token: ExtractToken(mail), MembershipPath: "/memberships/" + membership.ID.String()}
}

// Accept attempts to accept an invite.
func (u *User) Accept(invite Invite) Response {
	return u.Call(http.MethodPost, "/invites/"+invite.Token+"/accept", nil)
}

// AddMember signs up a new user, who joins by invite.
func (c *Club) AddMember(role string) Member {
	return c.Join(c.Admin.Server.SignUp(), role)
}

// Join adds an existing user by invite.
func (c *Club) Join(user *User, role string) Member {
	invite := c.Invite(user.Account.Email, role)
	user.Accept(invite).RequireStatus(http.StatusOK)
	return Member{User: user, MembershipPath: invite.MembershipPath}
}

// SetRole requires the founder's change of a role to succeed.
func (c *Club) SetRole(member Member, role string) {
	c.Admin.Call(http.MethodPatch, member.MembershipPath, Object{"role": role}).RequireStatus(http.StatusOK)
}

// Revoke requires the founder's removal of a member to succeed.
func (c *Club) Revoke(member Member) {
	c.Admin.Call(http.MethodDelete, member.MembershipPath, nil).RequireStatus(http.StatusNoContent)
}

// GetFounder returns the founder as a Member.
func (c *Club) GetFounder() Member {
	memberships := c.Admin.Pull("").Memberships
	index := slices.IndexFunc(memberships, func(membership api.Membership) bool {
		return membership.ClubID == c.ClubID && membership.InvitedEmail == c.Admin.Account.Email
	})
	return Member{User: c.Admin, MembershipPath: "/memberships/" + memberships[index].ID.String()}
}

// ExpireTrial ends the club's trial without moving the clock.
func (c *Club) ExpireTrial() {
	server := c.Admin.Server
	_, err := subscription.ApplyOverride(server.t.Context(), server.DB, c.ClubID, subscription.Override{TrialEndsAt: new(server.Clock.Now().Add(-time.Second))})
	require.NoError(server.t, err)
}

// SubmitReceipt submits a receipt of the stand-in's format.
func (c *Club) SubmitReceipt(purchaseID, status string, expiresAt time.Time) Response {
	return c.Admin.Call(http.MethodPut, c.Path+"/subscription", NewReceiptBody(purchaseID, status, expiresAt))
}

// NewReceiptBody returns a ReceiptSubmission that the stand-in accepts.
func NewReceiptBody(purchaseID, status string, expiresAt time.Time) Object {
	return Object{"receipt": "fake:" + purchaseID + ":" + status + ":" + expiresAt.Format(time.RFC3339)}
}

// NewCrestBody returns a CrestUpload with a square PNG.
func NewCrestBody(sidePixels int) Object {
	var file bytes.Buffer
	if err := png.Encode(&file, image.NewGray(image.Rect(0, 0, sidePixels, sidePixels))); err != nil {
		panic(err)
	}
	return Object{"imageBase64": base64.StdEncoding.EncodeToString(file.Bytes())}
}
