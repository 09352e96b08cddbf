package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"chalkline.app/server/api"
	"chalkline.app/server/internal/club"
	"chalkline.app/server/internal/input"
)

func (s *server) CreateInvite(c *gin.Context, clubID api.ID) {
	var body api.InviteCreation
	if !s.bindBody(c, &body) {
		return
	}
	email, err := input.NormalizeEmail(body.Email)
	if hasFailed(c, err) || !s.isInviteAllowed(c, email) {
		return
	}
	invite, err := s.Clubs.Invite(c.Request.Context(), getPrincipal(c).UserID, clubID, email, club.Role(body.Role))
	respond(c, invite, err, toMembership)
}

func (s *server) ResendInvite(c *gin.Context, membershipID api.ID) {
	ctx, userID := c.Request.Context(), getPrincipal(c).UserID
	invite, err := s.Clubs.GetMembershipAsAdmin(ctx, userID, membershipID)
	if hasFailed(c, err) || !s.isInviteAllowed(c, invite.InvitedEmail) {
		return
	}
	invite, err = s.Clubs.ResendInvite(ctx, userID, membershipID)
	respond(c, invite, err, toMembership)
}

func (s *server) GetInvite(c *gin.Context, token api.Token) {
	if !s.isIPAllowed(c) {
		return
	}
	invite, err := s.Clubs.GetInvite(c.Request.Context(), token)
	respond(c, invite, err, toInviteSummary)
}

func (s *server) AcceptInvite(c *gin.Context, token api.Token) {
	if !s.isIPAllowed(c) {
		return
	}
	membership, err := s.Clubs.AcceptInvite(c.Request.Context(), getPrincipal(c).UserID, token)
	respond(c, membership, err, toMembership)
}

func (s *server) ChangeRole(c *gin.Context, membershipID api.ID) {
	var body api.MembershipUpdate
	if !s.bindBody(c, &body) {
		return
	}
	membership, err := s.Clubs.ChangeRole(c.Request.Context(), getPrincipal(c).UserID, membershipID, club.Role(body.Role))
	respond(c, membership, err, toMembership)
}

func (s *server) RemoveMembership(c *gin.Context, membershipID api.ID) {
	respondWithoutBody(c, http.StatusNoContent, s.Clubs.RemoveMembership(c.Request.Context(), getPrincipal(c).UserID, membershipID))
}

func (s *server) isInviteAllowed(c *gin.Context, email string) bool {
	return s.isIPAllowed(c) && s.isUserAllowed(c, invitesPerUser) && s.isAllowed(c, invitesPerAddress, email)
}
