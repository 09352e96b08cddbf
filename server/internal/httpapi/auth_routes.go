package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"chalkline.app/server/api"
	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/input"
)

func (s *server) SignUp(c *gin.Context) {
	var body api.Credentials
	if !s.isIPAllowed(c) || !s.bindBody(c, &body) {
		return
	}
	email, err := input.NormalizeEmail(body.Email)
	if hasFailed(c, err) || !s.isAllowed(c, codeMailsPerAddress, email) {
		return
	}
	grant, err := s.Auth.SignUp(c.Request.Context(), email, body.Password)
	respond(c, grant, err, toAuthResponse)
}

func (s *server) LogIn(c *gin.Context) {
	var body api.Credentials
	if !s.isIPAllowed(c) || !s.bindBody(c, &body) {
		return
	}
	email, err := input.NormalizeEmail(body.Email)
	if hasFailed(c, err) || !s.isAllowed(c, passwordAttemptsPerAddress, email) {
		return
	}
	grant, err := s.Auth.LogIn(c.Request.Context(), email, body.Password)
	if err == nil {
		s.Limiter.Reset(c.Request.Context(), passwordAttemptsPerAddress, email)
	}
	respond(c, grant, err, toAuthResponse)
}

func (s *server) RequestSignInCode(c *gin.Context) {
	var body api.SignInCodeRequest
	if !s.isIPAllowed(c) || !s.bindBody(c, &body) {
		return
	}
	email, err := input.NormalizeEmail(body.Email)
	if hasFailed(c, err) || !s.isAllowed(c, codeMailsPerAddress, email) {
		return
	}
	respondWithoutBody(c, http.StatusAccepted, s.Auth.RequestSignInCode(c.Request.Context(), email))
}

func (s *server) VerifyEmail(c *gin.Context) {
	var body api.VerifyRequest
	if !s.isIPAllowed(c) || !s.bindBody(c, &body) {
		return
	}
	if body.Token != nil {
		grant, err := s.Auth.VerifyToken(c.Request.Context(), getPrincipal(c), *body.Token)
		respond(c, grant, err, toAuthResponse)
		return
	}
	if body.Code == nil {
		abortWithError(c, apperror.NewInvalidField("code", "is required without token"))
		return
	}
	email, err := input.NormalizeEmail(getValue(body.Email))
	if hasFailed(c, err) {
		return
	}
	grant, err := s.Auth.VerifyCode(c.Request.Context(), getPrincipal(c), email, *body.Code)
	respond(c, grant, err, toAuthResponse)
}

func (s *server) RefreshTokens(c *gin.Context) {
	var body api.RefreshRequest
	if !s.bindBody(c, &body) {
		return
	}
	grant, err := s.Auth.RotateRefreshToken(c.Request.Context(), body.RefreshToken)
	respond(c, grant, err, toAuthResponse)
}

func (s *server) LogOut(c *gin.Context) {
	respondWithoutBody(c, http.StatusNoContent, s.Auth.LogOut(c.Request.Context(), getPrincipal(c)))
}
