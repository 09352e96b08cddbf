package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"chalkline.app/server/dev/testserver"
)

func TestSignUpNormalizesTheEmail(t *testing.T) {
	server := startServer(t)

	user := server.SignUpAs("  Coach@Example.ORG ")

	assert.Equal(t, "coach@example.org", user.Account.Email)
	server.LogIn("COACH@example.org", testserver.Password).RequireStatus(http.StatusOK)
}

func TestSignUpRejectsATakenEmail(t *testing.T) {
	server := startServer(t)
	user := server.SignUp()

	response := server.Call("POST", "/auth/signup", Object{"email": user.Account.Email, "password": "another password"})

	response.RequireError(http.StatusConflict, "email_taken")
}

func TestSignUpNamesTheInvalidField(t *testing.T) {
	server := startServer(t)
	cases := []struct{ email, password, expectedField string }{
		{"not an address", testserver.Password, "email"},
		{"Coach <coach@example.org>", testserver.Password, "email"},
		{"coach@example.org\r\nBcc: other@example.org", testserver.Password, "email"},
		{"coach\x00@example.org", testserver.Password, "email"},
		{"coach@example.org", "short", "password"},
		{"coach@example.org", strings.Repeat("é", 37), "password"},
	}

	for _, c := range cases {
		server.Call("POST", "/auth/signup", Object{"email": c.email, "password": c.password}).RequireInvalidField(c.expectedField)
	}

	assert.Zero(t, server.CountRows("users"))
}

func TestLogInGivesTheSameErrorForAWrongPasswordAndAnUnknownAddress(t *testing.T) {
	server := startServer(t)
	user := server.SignUp()

	wrongPassword := server.LogIn(user.Account.Email, "wrong password").RequireError(http.StatusUnauthorized, "invalid_credentials")
	unknownAddress := server.LogIn(testserver.GenerateEmail(), "wrong password").RequireError(http.StatusUnauthorized, "invalid_credentials")

	assert.Equal(t, wrongPassword, unknownAddress)
}

func TestLogInRejectsAPasswordThatOnlySharesItsFirst72Bytes(t *testing.T) {
	server := startServer(t)
	email, password := testserver.GenerateEmail(), strings.Repeat("é", 36)
	server.Call("POST", "/auth/signup", Object{"email": email, "password": password}).RequireStatus(http.StatusOK)

	server.LogIn(email, password+"x").RequireInvalidField("password")
}

func TestChangingThePasswordRequiresTheCurrentOne(t *testing.T) {
	user := startServer(t).SignUp()

	for _, body := range []Object{{"newPassword": "new password"}, {"currentPassword": "wrong", "newPassword": "new password"}} {
		user.Call("PUT", "/account/password", body).RequireError(http.StatusUnprocessableEntity, "wrong_password")
	}
}

func TestChangingThePasswordReplacesTheOldOne(t *testing.T) {
	server := startServer(t)
	user := server.SignUp()

	user.Call("PUT", "/account/password", Object{"currentPassword": testserver.Password, "newPassword": "new password"}).RequireStatus(http.StatusNoContent)

	server.LogIn(user.Account.Email, testserver.Password).RequireStatus(http.StatusUnauthorized)
	server.LogIn(user.Account.Email, "new password").RequireStatus(http.StatusOK)
}

func TestChangingThePasswordEndsOnlyTheOtherSignIns(t *testing.T) {
	phone := startServer(t).SignUp()
	tablet := phone.SignInAgain()

	phone.Call("PUT", "/account/password", Object{"currentPassword": testserver.Password, "newPassword": "new password"})

	phone.Call("GET", "/account", nil).RequireStatus(http.StatusOK)
	tablet.Call("GET", "/account", nil).RequireStatus(http.StatusUnauthorized)
}

func TestAMailedCodeReplacesAForgottenPasswordFor15Minutes(t *testing.T) {
	server := startServer(t)
	user := server.SignUp()
	_, token := server.RequestSignInMail(user.Account.Email)
	user = server.ToUser(user.Call("POST", "/auth/verify", Object{"token": token}))

	user.Call("PUT", "/account/password", Object{"newPassword": "new password"}).RequireStatus(http.StatusNoContent)

	server.Clock.Advance(15 * time.Minute)
	user = server.ToUser(refreshTokens(server, user.RefreshToken))
	user.Call("PUT", "/account/password", Object{"newPassword": "newer password"}).RequireError(http.StatusUnprocessableEntity, "wrong_password")
}
