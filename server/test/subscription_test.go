package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"chalkline.app/server/api"
	"chalkline.app/server/dev/testserver"
)

func TestTheTrialEndsAfter30DaysByTheServersClock(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()

	server.Clock.Advance(30*day - time.Minute)
	club.Admin.SignInAgain().Save(club.NewDocument("note"))

	server.Clock.Advance(time.Minute)
	admin := club.Admin.SignInAgain()
	admin.Put(club.NewDocument("note")).RequireError(http.StatusPaymentRequired, "subscription_expired")
	assert.Equal(t, api.SubscriptionStatusExpired, admin.Pull("").Clubs[0].SubscriptionStatus)
}

func TestAnExpiredClubCanStillReadExportRevokeAndDelete(t *testing.T) {
	club := startServer(t).CreateClub()
	club.Admin.Save(club.NewDocument("note"))
	editor := club.AddMember("editor")

	club.ExpireTrial()

	assert.Len(t, editor.Pull("").Documents, 1)
	club.Admin.Call("POST", club.Path+"/exports", nil).RequireStatus(http.StatusAccepted)
	club.Revoke(editor)
	club.Admin.Call("DELETE", club.Path, nil).RequireStatus(http.StatusNoContent)
}

func TestAnExpiredClubCannotInviteRenameOrUploadACrest(t *testing.T) {
	club := startServer(t).CreateClub()

	club.ExpireTrial()

	club.Admin.Call("POST", club.Path+"/invites", Object{"email": testserver.GenerateEmail(), "role": "viewer"}).RequireStatus(http.StatusPaymentRequired)
	club.Admin.Call("PATCH", club.Path, Object{"name": "Renamed"}).RequireStatus(http.StatusPaymentRequired)
	club.Admin.Call("PUT", club.Path+"/crest", testserver.NewCrestBody(8)).RequireStatus(http.StatusPaymentRequired)
}

func TestAWriteRefusedWith402SucceedsUnderTheSameKeyAfterPayment(t *testing.T) {
	club := startServer(t).CreateClub()
	club.ExpireTrial()
	note := club.NewDocument("note")
	club.Admin.PutWithKey(note, "key").RequireStatus(http.StatusPaymentRequired)

	paid := testserver.Decode[api.Club](club.SubmitReceipt("p1", "active", time.Now().Add(30*day)))

	assert.Equal(t, api.SubscriptionStatusActive, paid.SubscriptionStatus)
	club.Admin.PutWithKey(note, "key").RequireStatus(http.StatusOK)
}

func TestACanceledSubscriptionAllowsWritesUntilItsExpiry(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()
	club.ExpireTrial()
	club.SubmitReceipt("p1", "canceled", time.Now().Add(10*time.Minute)).RequireStatus(http.StatusOK)

	club.Admin.Save(club.NewDocument("note"))

	server.Clock.Advance(10 * time.Minute)
	club.Admin.Put(club.NewDocument("note")).RequireStatus(http.StatusPaymentRequired)
}

func TestAForgedReceiptChangesNothing(t *testing.T) {
	club := startServer(t).CreateClub()
	club.ExpireTrial()

	response := club.Admin.Call("PUT", club.Path+"/subscription", Object{"receipt": `{"status":"active","expiresAt":"2099-01-01T00:00:00Z"}`})

	response.RequireError(http.StatusUnprocessableEntity, "invalid_receipt")
	assert.Equal(t, api.SubscriptionStatusExpired, club.Admin.Pull("").Clubs[0].SubscriptionStatus)
}

func TestAClientCannotSendASubscriptionStatus(t *testing.T) {
	club := startServer(t).CreateClub()

	club.Admin.Call("PATCH", club.Path, Object{"name": "Riverside", "subscriptionStatus": "active"}).RequireInvalidField("subscriptionStatus")
}

func TestOneReceiptServesOneClub(t *testing.T) {
	user := startServer(t).SignUp()
	expiresAt := time.Now().Add(30 * day)
	user.CreateClub("First").SubmitReceipt("p1", "active", expiresAt).RequireStatus(http.StatusOK)

	user.CreateClub("Second").SubmitReceipt("p1", "active", expiresAt).RequireError(http.StatusConflict, "receipt_in_use")
}

func TestRestoringALapsedPurchaseDoesNotEndTheTrial(t *testing.T) {
	club := startServer(t).CreateClub()

	restored := testserver.Decode[api.Club](club.SubmitReceipt("old", "expired", time.Now().Add(-day)))

	assert.Equal(t, api.SubscriptionStatusTrial, restored.SubscriptionStatus)
}

func TestTheClubsOwnPurchaseCanLapse(t *testing.T) {
	club := startServer(t).CreateClub()
	club.SubmitReceipt("p1", "active", time.Now().Add(30*day))

	refunded := testserver.Decode[api.Club](club.SubmitReceipt("p1", "expired", time.Now()))

	assert.Equal(t, api.SubscriptionStatusExpired, refunded.SubscriptionStatus)
}
