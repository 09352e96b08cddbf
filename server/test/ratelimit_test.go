package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"chalkline.app/server/dev/testserver"
)

func logInFrom(server *testserver.Server, forwardedFor string) testserver.Response {
	return server.Send(testserver.Request{
		Method:  "POST",
		Path:    "/auth/login",
		Body:    Object{"email": testserver.GenerateEmail(), "password": testserver.Password},
		Headers: map[string]string{"X-Forwarded-For": forwardedFor},
	})
}

func TestTenWrongPasswordsBlockAnAddressOnEveryInstance(t *testing.T) {
	first, second := startTwoInstances(t)
	email := first.SignUp().Account.Email
	for range 10 {
		first.LogIn(email, "wrong password").RequireStatus(http.StatusUnauthorized)
	}

	response := second.LogIn(email, testserver.Password)

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestSuccessfulLoginsDoNotCountAgainstAnAddress(t *testing.T) {
	server := startServer(t)
	email := server.SignUp().Account.Email

	for range 12 {
		server.LogIn(email, testserver.Password).RequireStatus(http.StatusOK)
	}
}

func TestAnAddressReceivesAtMostTenCodeMailsAnHour(t *testing.T) {
	server := startServer(t)
	body := Object{"email": testserver.GenerateEmail()}
	for range 10 {
		server.Call("POST", "/auth/magic", body).RequireStatus(http.StatusAccepted)
	}

	server.Call("POST", "/auth/magic", body).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestAnAddressReceivesAtMostTenInvitesAnHour(t *testing.T) {
	club := startServer(t).CreateClub()
	resendPath := club.Invite(testserver.GenerateEmail(), "viewer").MembershipPath + "/resend"
	for range 9 {
		club.Admin.Call("POST", resendPath, nil).RequireStatus(http.StatusOK)
	}

	club.Admin.Call("POST", resendPath, nil).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestAForwardedAddressIsIgnoredByDefault(t *testing.T) {
	server := startServer(t, map[string]string{"RATE_LIMIT_IP_PER_MINUTE": "1"})
	logInFrom(server, "192.0.2.1").RequireStatus(http.StatusUnauthorized)

	logInFrom(server, "192.0.2.2").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestClientsBehindATrustedProxyAreLimitedSeparately(t *testing.T) {
	server := startServer(t, map[string]string{"RATE_LIMIT_IP_PER_MINUTE": "1", "TRUSTED_PROXIES": "127.0.0.1"})
	logInFrom(server, "192.0.2.1").RequireStatus(http.StatusUnauthorized)

	logInFrom(server, "192.0.2.2").RequireStatus(http.StatusUnauthorized)
	logInFrom(server, "192.0.2.1").RequireStatus(http.StatusTooManyRequests)
}

func TestOneIPv6NetworkSharesALimit(t *testing.T) {
	server := startServer(t, map[string]string{"RATE_LIMIT_IP_PER_MINUTE": "1", "TRUSTED_PROXIES": "127.0.0.1"})
	logInFrom(server, "2001:db8::1").RequireStatus(http.StatusUnauthorized)

	logInFrom(server, "2001:db8::2").RequireStatus(http.StatusTooManyRequests)
}

// resetRateLimits needs withOwnRedis.
func resetRateLimits(server *testserver.Server) {
	for _, key := range server.Redis.Keys() {
		if strings.HasPrefix(key, "rate:") {
			server.Redis.Del(key)
		}
	}
}
