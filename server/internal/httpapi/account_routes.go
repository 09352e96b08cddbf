package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"chalkline.app/server/api"
	"chalkline.app/server/internal/auth"
	"chalkline.app/server/internal/club"
)

func (s *server) GetAccount(c *gin.Context) {
	user, err := s.Auth.GetUser(c.Request.Context(), getPrincipal(c).UserID)
	respond(c, user, err, toUser)
}

func (s *server) UpdateAccount(c *gin.Context) {
	var body api.AccountUpdate
	if !s.bindBody(c, &body) {
		return
	}
	ctx, userID := c.Request.Context(), getPrincipal(c).UserID
	var user auth.User
	err := s.Clubs.ChangeMember(ctx, userID, func() (err error) {
		user, err = s.Auth.UpdateProfile(ctx, userID, auth.ProfileUpdate{DisplayName: body.DisplayName, DefaultSport: (*string)(body.DefaultSport)})
		return err
	})
	respond(c, user, err, toUser)
}

func (s *server) DeleteAccount(c *gin.Context) {
	ctx, userID := c.Request.Context(), getPrincipal(c).UserID
	err := s.Clubs.ChangeMember(ctx, userID, func() error { return s.Auth.DeleteAccount(ctx, userID, club.LeaveAll) })
	respondWithoutBody(c, http.StatusNoContent, err)
}

func (s *server) ChangePassword(c *gin.Context) {
	var body api.PasswordChange
	if !s.bindBody(c, &body) || !s.isUserAllowed(c, passwordAttemptsPerAddress) {
		return
	}
	err := s.Auth.ChangePassword(c.Request.Context(), getPrincipal(c), getValue(body.CurrentPassword), body.NewPassword)
	respondWithoutBody(c, http.StatusNoContent, err)
}

func (s *server) ResendConfirmationCode(c *gin.Context) {
	user, err := s.Auth.GetUser(c.Request.Context(), getPrincipal(c).UserID)
	if hasFailed(c, err) || !s.isIPAllowed(c) || !s.isAllowed(c, codeMailsPerAddress, user.Email) {
		return
	}
	respondWithoutBody(c, http.StatusAccepted, s.Auth.RequestConfirmationCode(c.Request.Context(), user))
}

func (s *server) SendSupportMessage(c *gin.Context) {
	var body api.SupportMessageCreation
	if !s.bindBody(c, &body) || !s.isUserAllowed(c, supportMessagesPerUser) {
		return
	}
	message, err := s.Support.Submit(c.Request.Context(), getPrincipal(c).UserID, body.ID, body.Body)
	respond(c, message, err, toSupportMessage)
}
