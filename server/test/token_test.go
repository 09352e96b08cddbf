package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline.app/server/dev/testserver"
)

func refreshTokens(server *testserver.Server, refreshToken string) testserver.Response {
	return server.Call("POST", "/auth/refresh", Object{"refreshToken": refreshToken})
}

func TestAnAccessTokenExpiresAfter15Minutes(t *testing.T) {
	server := startServer(t)
	user := server.SignUp()

	server.Clock.Advance(14 * time.Minute)
	user.Call("GET", "/account", nil).RequireStatus(http.StatusOK)

	server.Clock.Advance(time.Minute)
	user.Call("GET", "/account", nil).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestARefreshTokenExpiresAfter90Days(t *testing.T) {
	server := startServer(t)
	phone := server.SignUp()
	tablet := phone.SignInAgain()

	server.Clock.Advance(89 * day)
	refreshTokens(server, phone.RefreshToken).RequireStatus(http.StatusOK)

	server.Clock.Advance(day)
	refreshTokens(server, tablet.RefreshToken).RequireError(http.StatusUnauthorized, "invalid_refresh_token")
}

func TestARefreshTokenIsNotAnAccessToken(t *testing.T) {
	user := startServer(t).SignUp()
	user.AccessToken = user.RefreshToken

	user.Call("GET", "/account", nil).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestAnAccessTokenIsNotARefreshToken(t *testing.T) {
	server := startServer(t)

	refreshTokens(server, server.SignUp().AccessToken).RequireError(http.StatusUnauthorized, "invalid_refresh_token")
}

func TestATokenSignedWithAnotherAlgorithmIsRejected(t *testing.T) {
	server := startServer(t)
	user := server.SignUp()
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(user.AccessToken, claims)
	require.NoError(t, err)

	user.AccessToken, err = jwt.NewWithClaims(jwt.SigningMethodHS512, claims).SignedString([]byte(server.Environment["JWT_SECRET"]))
	require.NoError(t, err)

	user.Call("GET", "/account", nil).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestRepeatingARefreshReturnsTheSameSuccessor(t *testing.T) {
	server := startServer(t)
	user := server.SignUp()

	first := server.ToUser(refreshTokens(server, user.RefreshToken))
	server.Clock.Advance(time.Hour)
	second := server.ToUser(refreshTokens(server, user.RefreshToken))

	assert.NotEqual(t, user.RefreshToken, first.RefreshToken)
	assert.Equal(t, first.RefreshToken, second.RefreshToken)
}

func TestAnOlderRefreshTokenEndsTheSignIn(t *testing.T) {
	server := startServer(t)
	oldest := server.SignUp()
	previous := server.ToUser(refreshTokens(server, oldest.RefreshToken))
	newest := server.ToUser(refreshTokens(server, previous.RefreshToken))

	refreshTokens(server, oldest.RefreshToken).RequireError(http.StatusUnauthorized, "invalid_refresh_token")

	refreshTokens(server, newest.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestLogOutStopsBothTokensAtOnce(t *testing.T) {
	server := startServer(t)
	user := server.SignUp()

	user.Call("POST", "/auth/logout", nil).RequireStatus(http.StatusNoContent)

	user.Call("GET", "/account", nil).RequireStatus(http.StatusUnauthorized)
	refreshTokens(server, user.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestLogOutStopsWritesAndPulls(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()

	club.Admin.Call("POST", "/auth/logout", nil)

	club.Admin.Put(club.NewDocument("note")).RequireError(http.StatusUnauthorized, "unauthorized")
	club.Admin.Call("GET", "/sync", nil).RequireError(http.StatusUnauthorized, "unauthorized")
	assert.Zero(t, server.CountRows("documents"))
}
