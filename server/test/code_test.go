package test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"chalkline.app/server/dev/testserver"
)

func verifyCode(server *testserver.Server, email, code string) testserver.Response {
	return server.Call("POST", "/auth/verify", Object{"email": email, "code": code})
}

func verifyToken(server *testserver.Server, token string) testserver.Response {
	return server.Call("POST", "/auth/verify", Object{"token": token})
}

func guessWrongCodes(server *testserver.Server, email, correctCode string, guessCount int) {
	wrongCode := "000000"
	if correctCode == wrongCode {
		wrongCode = "000001"
	}
	for range guessCount {
		verifyCode(server, email, wrongCode).RequireError(http.StatusBadRequest, "invalid_code")
	}
}

func TestACodeCreatesAConfirmedAccountWithoutAPassword(t *testing.T) {
	server := startServer(t)
	email := testserver.GenerateEmail()
	code, _ := server.RequestSignInMail(email)

	user := server.ToUser(verifyCode(server, email, code))

	assert.Equal(t, email, user.Account.Email)
	assert.True(t, user.Account.IsEmailConfirmed)
	assert.False(t, user.Account.HasPassword)
}

func TestACodeWorksBefore15Minutes(t *testing.T) {
	server := startServer(t)
	email := testserver.GenerateEmail()
	code, _ := server.RequestSignInMail(email)

	server.Clock.Advance(14 * time.Minute)

	verifyCode(server, email, code).RequireStatus(http.StatusOK)
}

func TestACodeAndItsLinkExpireAt15Minutes(t *testing.T) {
	server := startServer(t)
	email := testserver.GenerateEmail()
	code, token := server.RequestSignInMail(email)

	server.Clock.Advance(15 * time.Minute)

	verifyCode(server, email, code).RequireError(http.StatusBadRequest, "invalid_code")
	verifyToken(server, token).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestAUsedCodeCannotBeReusedAndSpendsItsLink(t *testing.T) {
	server := startServer(t)
	email := testserver.GenerateEmail()
	code, token := server.RequestSignInMail(email)
	verifyCode(server, email, code).RequireStatus(http.StatusOK)

	verifyCode(server, email, code).RequireError(http.StatusBadRequest, "invalid_code")
	verifyToken(server, token).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestALinkUsedTwiceAtOnceSignsInOnce(t *testing.T) {
	server := startServer(t)
	_, token := server.RequestSignInMail(testserver.GenerateEmail())
	request := testserver.Request{Method: "POST", Path: "/auth/verify", Body: Object{"token": token}}

	responses := server.SendAll(request, request)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusBadRequest}, listStatuses(responses))
}

func TestACodeWorksOnItsFifthAttempt(t *testing.T) {
	server := startServer(t)
	email := testserver.GenerateEmail()
	code, _ := server.RequestSignInMail(email)

	guessWrongCodes(server, email, code, 4)

	verifyCode(server, email, code).RequireStatus(http.StatusOK)
}

func TestACodeStopsWorkingAfterFiveWrongGuesses(t *testing.T) {
	server := startServer(t)
	email := testserver.GenerateEmail()
	code, _ := server.RequestSignInMail(email)

	guessWrongCodes(server, email, code, 5)

	verifyCode(server, email, code).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestTenWrongCodesBlockAnAddressForADay(t *testing.T) {
	server := startServer(t)
	email := testserver.GenerateEmail()
	guessWrongCodes(server, email, "", 10)

	code, _ := server.RequestSignInMail(email)
	verifyCode(server, email, code).RequireError(http.StatusTooManyRequests, "rate_limited")

	server.Clock.Advance(day)
	code, _ = server.RequestSignInMail(email)
	verifyCode(server, email, code).RequireStatus(http.StatusOK)
}

func TestALinkWorksWhileWrongCodesBlockTheAddress(t *testing.T) {
	server := startServer(t)
	email := testserver.GenerateEmail()
	code, token := server.RequestSignInMail(email)

	guessWrongCodes(server, email, code, 10)

	verifyToken(server, token).RequireStatus(http.StatusOK)
}

func TestACodeDoesNotSignInToAnotherAddress(t *testing.T) {
	server := startServer(t)
	code, _ := server.RequestSignInMail(testserver.GenerateEmail())

	verifyCode(server, testserver.GenerateEmail(), code).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestOnlyTheThreeNewestMailsWork(t *testing.T) {
	server := startServer(t)
	email := testserver.GenerateEmail()
	var tokens [4]string
	for index := range tokens {
		_, tokens[index] = server.RequestSignInMail(email)
	}

	verifyToken(server, tokens[0]).RequireError(http.StatusBadRequest, "invalid_code")
	verifyToken(server, tokens[1]).RequireStatus(http.StatusOK)
}

func TestOpeningTheLinkPageConsumesNothing(t *testing.T) {
	server := startServer(t)
	_, token := server.RequestSignInMail(testserver.GenerateEmail())

	page := server.Call("GET", "/open/sign-in/"+token, nil)

	assert.Contains(t, string(page.Body), `href="chalkline://sign-in/`+token+`"`)
	verifyToken(server, token).RequireStatus(http.StatusOK)
}

func TestTheLinkPageEscapesItsToken(t *testing.T) {
	page := startServer(t).Call("GET", "/open/invite/"+url.PathEscape(`"><img src=x>`), nil)

	page.RequireStatus(http.StatusOK)
	assert.NotContains(t, string(page.Body), "<img")
}

func TestConfirmingWithTheAccountsOwnTokenKeepsThePassword(t *testing.T) {
	server := startServer(t)
	email := testserver.GenerateEmail()
	var user *testserver.User
	mail := server.WaitForMail(email, "Confirm", func() { user = server.SignUpAs(email) })

	confirmed := server.ToUser(user.Call("POST", "/auth/verify", Object{"email": email, "code": testserver.ExtractCode(mail)}))

	assert.True(t, confirmed.Account.IsEmailConfirmed)
	assert.False(t, confirmed.IsPasswordCleared)
	server.LogIn(email, testserver.Password).RequireStatus(http.StatusOK)
}

func TestTheConfirmationCodeCanBeResent(t *testing.T) {
	server := startServer(t)
	email := testserver.GenerateEmail()
	var user *testserver.User
	server.WaitForMail(email, "Confirm", func() { user = server.SignUpAs(email) })

	mail := server.WaitForMail(email, "Confirm", func() { user.Call("POST", "/account/confirmation", nil) })

	user.Call("POST", "/auth/verify", Object{"email": email, "code": testserver.ExtractCode(mail)}).RequireStatus(http.StatusOK)
}

func TestWhoeverRegisteredAnAddressFirstLosesAccessWhenItsOwnerVerifiesIt(t *testing.T) {
	server := startServer(t)
	registrant := server.SignUp()
	email := registrant.Account.Email
	code, _ := server.RequestSignInMail(email)

	owner := server.ToUser(verifyCode(server, email, code))

	assert.True(t, owner.IsPasswordCleared)
	assert.False(t, owner.Account.HasPassword)
	registrant.Call("GET", "/account", nil).RequireStatus(http.StatusUnauthorized)
	refreshTokens(server, registrant.RefreshToken).RequireStatus(http.StatusUnauthorized)
	server.LogIn(email, testserver.Password).RequireStatus(http.StatusUnauthorized)
}

func TestSigningInByCodeToAConfirmedAddressKeepsItsPasswordAndDevices(t *testing.T) {
	server := startServer(t)
	member := server.CreateClub().AddMember("viewer")
	code, _ := server.RequestSignInMail(member.Account.Email)

	tablet := server.ToUser(verifyCode(server, member.Account.Email, code))

	assert.True(t, tablet.Account.HasPassword)
	member.Call("GET", "/account", nil).RequireStatus(http.StatusOK)
}

func TestAnExpiredBearerTokenDoesNotSpendTheCode(t *testing.T) {
	server := startServer(t)
	user := server.SignUp()
	server.Clock.Advance(time.Hour)
	_, token := server.RequestSignInMail(user.Account.Email)

	user.Call("POST", "/auth/verify", Object{"token": token}).RequireError(http.StatusUnauthorized, "unauthorized")

	user = server.ToUser(refreshTokens(server, user.RefreshToken))
	assert.True(t, server.ToUser(user.Call("POST", "/auth/verify", Object{"token": token})).Account.HasPassword)
}
