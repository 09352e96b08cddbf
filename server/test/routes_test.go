package test

import (
	"time"

	"github.com/google/uuid"

	"chalkline.app/server/api"
	"chalkline.app/server/dev/sample"
	"chalkline.app/server/dev/testserver"
)

// scenario is a club with everything that a route can refer to.
type scenario struct {
	server *testserver.Server
	club   *testserver.Club
	// caller is who makes the request. An anonymous caller has no access token.
	caller     *testserver.User
	invite     testserver.Invite
	exportPath string
}

// access is the rule that decides who may call a route.
type access int

const (
	anyone access = iota
	signedIn
	invitee
	members
	editors
	admins
)

// route is one operation of the OpenAPI file with a valid request for it.
type route struct {
	access     access
	newRequest func(s scenario) (method, path string, body any)
}

func newFixedRoute(rule access, method, path string, body any) route {
	return route{rule, func(scenario) (string, string, any) { return method, path, body }}
}

func newClubRoute(rule access, method, suffix string, body any) route {
	return route{rule, func(s scenario) (string, string, any) { return method, s.club.Path + suffix, body }}
}

func newMembershipRoute(method, suffix string, body any) route {
	return route{admins, func(s scenario) (string, string, any) { return method, s.invite.MembershipPath + suffix, body }}
}

var routesByOperationID = map[string]route{
	"signUp": {anyone, func(scenario) (string, string, any) {
		return "POST", "/auth/signup", Object{"email": testserver.GenerateEmail(), "password": testserver.Password}
	}},
	"logIn": {anyone, func(s scenario) (string, string, any) {
		return "POST", "/auth/login", Object{"email": s.caller.Account.Email, "password": testserver.Password}
	}},
	"requestSignInCode": {anyone, func(scenario) (string, string, any) {
		return "POST", "/auth/magic", Object{"email": testserver.GenerateEmail()}
	}},
	"verifyEmail": {anyone, func(s scenario) (string, string, any) {
		email := testserver.GenerateEmail()
		code, _ := s.server.RequestSignInMail(email)
		return "POST", "/auth/verify", Object{"email": email, "code": code}
	}},
	"refreshTokens": {anyone, func(s scenario) (string, string, any) {
		return "POST", "/auth/refresh", Object{"refreshToken": s.caller.RefreshToken}
	}},
	"getInvite":        {anyone, func(s scenario) (string, string, any) { return "GET", "/invites/" + s.invite.Token, nil }},
	"getCapabilities":  newFixedRoute(anyone, "GET", "/capabilities", nil),
	"checkLiveness":    newFixedRoute(anyone, "GET", "/healthz", nil),
	"checkReadiness":   newFixedRoute(anyone, "GET", "/readyz", nil),
	"openSignInLink":   newFixedRoute(anyone, "GET", "/open/sign-in/token", nil),
	"openInviteLink":   newFixedRoute(anyone, "GET", "/open/invite/token", nil),
	"openExerciseLink": newFixedRoute(anyone, "GET", "/open/exercise/"+uuid.NewString(), nil),
	"openSessionLink":  newFixedRoute(anyone, "GET", "/open/session/"+uuid.NewString(), nil),
	"openMatchLink":    newFixedRoute(anyone, "GET", "/open/match/"+uuid.NewString(), nil),

	"openLiveUpdates":        newFixedRoute(signedIn, "GET", "/ws", nil),
	"logOut":                 newFixedRoute(signedIn, "POST", "/auth/logout", nil),
	"getAccount":             newFixedRoute(signedIn, "GET", "/account", nil),
	"updateAccount":          newFixedRoute(signedIn, "PATCH", "/account", Object{"displayName": "Ada", "defaultSport": "futsal"}),
	"deleteAccount":          newFixedRoute(signedIn, "DELETE", "/account", nil),
	"changePassword":         newFixedRoute(signedIn, "PUT", "/account/password", Object{"currentPassword": testserver.Password, "newPassword": testserver.Password}),
	"resendConfirmationCode": newFixedRoute(signedIn, "POST", "/account/confirmation", nil),
	"pullChanges":            newFixedRoute(signedIn, "GET", "/sync", nil),
	"createClub": {signedIn, func(scenario) (string, string, any) {
		return "POST", "/clubs", Object{"id": uuid.New(), "name": "Hillside"}
	}},
	"sendSupportMessage": {signedIn, func(scenario) (string, string, any) {
		return "POST", "/support", Object{"id": uuid.New(), "body": "Help"}
	}},

	"acceptInvite": {invitee, func(s scenario) (string, string, any) { return "POST", "/invites/" + s.invite.Token + "/accept", nil }},
	"getCrest":     newClubRoute(members, "GET", "/crest", nil),
	"putDocument": {editors, func(s scenario) (string, string, any) {
		exercise := s.club.NewDocument("exercise")
		return "PUT", sample.GetPath(exercise), exercise
	}},

	"renameClub":    newClubRoute(admins, "PATCH", "", Object{"name": "Hillside"}),
	"deleteClub":    newClubRoute(admins, "DELETE", "", nil),
	"uploadCrest":   newClubRoute(admins, "PUT", "/crest", testserver.NewCrestBody(8)),
	"deleteCrest":   newClubRoute(admins, "DELETE", "/crest", nil),
	"requestExport": newClubRoute(admins, "POST", "/exports", nil),
	"getExport":     {admins, func(s scenario) (string, string, any) { return "GET", s.exportPath, nil }},
	"createInvite": {admins, func(s scenario) (string, string, any) {
		return "POST", s.club.Path + "/invites", Object{"email": testserver.GenerateEmail(), "role": "viewer"}
	}},
	"submitReceipt":    newClubRoute(admins, "PUT", "/subscription", testserver.NewReceiptBody("p1", "active", time.Now().Add(day))),
	"changeRole":       newMembershipRoute("PATCH", "", Object{"role": "viewer"}),
	"resendInvite":     newMembershipRoute("POST", "/resend", nil),
	"removeMembership": newMembershipRoute("DELETE", "", nil),
}

// newScenario returns a scenario whose caller is the club's admin, and the user whom its invite is for.
func newScenario(server *testserver.Server) (scenario, *testserver.User) {
	club, invited := server.CreateClub(), server.SignUp()
	club.Admin.Call("PUT", club.Path+"/crest", testserver.NewCrestBody(8))
	export := testserver.Decode[api.ClubExport](club.Admin.Call("POST", club.Path+"/exports", nil))
	return scenario{
		server:     server,
		club:       club,
		caller:     club.Admin,
		invite:     club.Invite(invited.Account.Email, "editor"),
		exportPath: club.Path + "/exports/" + export.ID.String(),
	}, invited
}
