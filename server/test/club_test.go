package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"chalkline.app/server/api"
	"chalkline.app/server/dev/testserver"
)

func TestANewClubHasA30DayTrialAndItsFounderAsAdmin(t *testing.T) {
	admin := startServer(t).CreateClub().Admin

	page := admin.Pull("")

	assert.Equal(t, api.SubscriptionStatusTrial, page.Clubs[0].SubscriptionStatus)
	assert.WithinDuration(t, page.ServerTime.Add(30*day), page.Clubs[0].TrialEndsAt, time.Minute)
	assert.Equal(t, admin.Account.ID, page.Clubs[0].OwnerID)
	assert.Equal(t, api.RoleAdmin, page.Memberships[0].Role)
}

func TestRepeatingClubCreationReturnsTheSameClub(t *testing.T) {
	server := startServer(t)
	request := server.SignUp().NewRequest("POST", "/clubs", Object{"id": uuid.New(), "name": "Riverside"})

	responses := server.SendAll(request, request)

	assert.Equal(t, testserver.Decode[api.Club](responses[0]), testserver.Decode[api.Club](responses[1]))
	assert.Equal(t, 1, server.CountRows("memberships"))
}

func TestAnotherClubsIDCannotBeTaken(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()

	server.SignUp().Call("POST", "/clubs", Object{"id": club.ClubID, "name": "Mine"}).RequireError(http.StatusConflict, "club_id_taken")
}

func TestAUserOwnsAtMostTenClubs(t *testing.T) {
	user := startServer(t).SignUp()
	for range 10 {
		user.CreateClub("Club")
	}

	apiError := user.Call("POST", "/clubs", Object{"id": uuid.New(), "name": "Eleventh"}).RequireError(http.StatusConflict, "club_limit_reached")

	assert.Contains(t, apiError.Message, "10")
}

func TestRenamingAClubReachesItsMembers(t *testing.T) {
	club := startServer(t).CreateClub()
	viewer := club.AddMember("viewer")

	renamed := testserver.Decode[api.Club](club.Admin.Call("PATCH", club.Path, Object{"name": " Hillside "}))

	assert.Equal(t, "Hillside", renamed.Name)
	assert.Equal(t, []api.Club{renamed}, viewer.Pull("").Clubs)
}

func TestADeletedClubIsARevokedMembership(t *testing.T) {
	club := startServer(t).CreateClub()
	editor := club.AddMember("editor")

	club.Admin.Call("DELETE", club.Path, nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, editor.Pull("").Clubs)
	editor.Put(club.NewDocument("note")).RequireError(http.StatusForbidden, "membership_revoked")
}

func TestDeletingAClubDeletesItsDocuments(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()
	club.Admin.Save(club.NewDocument("note"))

	club.Admin.Call("DELETE", club.Path, nil)

	assert.Zero(t, server.CountRows("documents"))
	assert.Zero(t, server.CountRows("write_records"))
}
