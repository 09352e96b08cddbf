package main

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline.app/server/dev/testserver"
)

func runCommand(t *testing.T, environment map[string]string, commandLine string) (string, error) {
	t.Helper()
	var output strings.Builder
	err := run(t.Context(), strings.Fields(commandLine), environment, &output)
	return output.String(), err
}

func TestServeRefusesToStartWithoutItsSettings(t *testing.T) {
	_, err := runCommand(t, map[string]string{"LOG_LEVEL": "info"}, "serve")

	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "SMTP_HOST", "S3_BUCKET", "JWT_SECRET"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestServeRefusesToStartUntilMigrateHasRun(t *testing.T) {
	t.Parallel()
	backend := testserver.NewBackend(t)
	require.NoError(t, backend.DB.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)

	_, err := runCommand(t, backend.Environment, "serve")
	require.ErrorContains(t, err, "chalkline migrate")

	_, err = runCommand(t, backend.Environment, "migrate")
	require.NoError(t, err)
	assert.Zero(t, backend.CountRows("documents"))
}

func TestSubscriptionSetLetsAnExpiredClubWriteThroughItsLastDay(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	club := server.CreateClub()
	club.ExpireTrial()

	_, err := runCommand(t, server.Environment, fmt.Sprintf("subscription set --club %s --status active --until 2099-06-30", club.ClubID))

	require.NoError(t, err)
	club.Admin.Put(club.NewDocument("note")).RequireStatus(http.StatusOK)
	assert.Equal(t, time.Date(2099, 7, 1, 0, 0, 0, 0, time.UTC), *club.Admin.Pull("").Clubs[0].SubscriptionExpiresAt)
}

func TestSubscriptionSetNamesAnInvalidArgument(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	clubID := server.CreateClub().ClubID.String()
	expectedByArguments := map[string]string{
		"--club riverside --status expired":                      "--club",
		"--club " + uuid.NewString() + " --status expired":       "does not exist",
		"--club " + clubID + " --status active":                  "--until",
		"--club " + clubID + " --status paid --until 2099-01-01": `status "paid"`,
	}

	for arguments, expected := range expectedByArguments {
		_, err := runCommand(t, server.Environment, "subscription set "+arguments)
		assert.ErrorContains(t, err, expected)
	}
}

func TestClubsListsTheClubsOfAnAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	club := server.CreateClub()

	output, err := runCommand(t, server.Environment, "clubs --email "+club.Admin.Account.Email)

	require.NoError(t, err)
	assert.Equal(t, club.ClubID.String()+"\ttrial\t\"Riverside FC\"\n", output)
}
