package test

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline.app/server/api"
	"chalkline.app/server/dev/testserver"
)

const (
	allowed   = "allowed"
	anonymous = "unauthorized"
	revoked   = "membership_revoked"
	forbidden = "role_forbidden"
	mismatch  = "invite_email_mismatch"
)

var callerNames = [...]string{"anonymous", "non-member", "revoked", "viewer", "editor", "admin", "invited"}

var expectedByAccess = map[access][len(callerNames)]string{
	anyone:   {allowed, allowed, allowed, allowed, allowed, allowed, allowed},
	signedIn: {anonymous, allowed, allowed, allowed, allowed, allowed, allowed},
	invitee:  {anonymous, mismatch, mismatch, mismatch, mismatch, mismatch, allowed},
	members:  {anonymous, revoked, revoked, allowed, allowed, allowed, revoked},
	editors:  {anonymous, revoked, revoked, forbidden, allowed, allowed, revoked},
	admins:   {anonymous, revoked, revoked, forbidden, forbidden, allowed, revoked},
}

func TestEveryOperationHasARowInTheRouteTable(t *testing.T) {
	t.Parallel()
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	var operationIDs []string
	for _, pathItem := range spec.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			operationIDs = append(operationIDs, operation.OperationID)
		}
	}

	assert.ElementsMatch(t, operationIDs, slices.Collect(maps.Keys(routesByOperationID)))
}

func TestEveryRouteAgainstEveryKindOfCaller(t *testing.T) {
	t.Parallel()
	for operationID, tested := range routesByOperationID {
		t.Run(operationID, func(t *testing.T) {
			current, invited := newScenario(startServer(t))
			callers := addCallers(current.club, invited)
			expected := expectedByAccess[tested.access]

			// The callers who are refused go first, because an allowed request can change the club.
			for _, isAllowedPass := range []bool{false, true} {
				for index, caller := range callers {
					if (expected[index] == allowed) == isAllowedPass {
						current.caller = caller
						assert.Equal(t, expected[index], callRoute(t, tested, current), callerNames[index])
					}
				}
			}
		})
	}
}

// addCallers returns one user for each of callerNames.
func addCallers(club *testserver.Club, invited *testserver.User) [len(callerNames)]*testserver.User {
	server := club.Admin.Server
	withoutToken := server.SignUp()
	withoutToken.AccessToken = ""
	former := club.AddMember("editor")
	club.Revoke(former)
	// A second admin, so that the sole-admin rule does not hide the access rule.
	admin := club.AddMember("editor")
	club.SetRole(admin, "admin")
	return [...]*testserver.User{withoutToken, server.SignUp(), former.User, club.AddMember("viewer").User, club.AddMember("editor").User, admin.User, invited}
}

// callRoute returns allowed, or the error's code.
func callRoute(t *testing.T, tested route, current scenario) string {
	t.Helper()
	method, path, body := tested.newRequest(current)
	if path == "/ws" {
		if current.server.Dial(current.caller.AccessToken).IsAccepted() {
			return allowed
		}
		return anonymous
	}
	response := current.caller.Call(method, path, body)
	if response.Status < http.StatusBadRequest {
		return allowed
	}
	var apiError api.APIError
	require.NoError(t, json.Unmarshal(response.Body, &apiError))
	return string(apiError.Code)
}
