package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline.app/server/dev/devdb"
	"chalkline.app/server/dev/testserver"
)

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	server := startServer(t)
	server.Call("GET", "/healthz", nil)

	server.WaitUntil("the request is counted", func() bool {
		return strings.Contains(string(server.Download(server.MetricsURL).Body), `_count{route="GET /healthz",status="200"} 1`)
	})
	server.Call("GET", "/metrics", nil).RequireError(http.StatusNotFound, "not_found")
}

func TestWithoutPostgreSQLTheServerIsAliveButNotReady(t *testing.T) {
	server := startServer(t)

	require.NoError(t, devdb.Drop(t.Context(), server.Environment["DATABASE_URL"]))

	server.Call("GET", "/healthz", nil).RequireStatus(http.StatusOK)
	server.Call("GET", "/readyz", nil).RequireError(http.StatusServiceUnavailable, "service_unavailable")
}

// A 401 here would sign the coach out, and a 403 would drop the club from the device.
func TestADatabaseOutageIsA500ThatRevealsNothing(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()

	require.NoError(t, devdb.Drop(t.Context(), server.Environment["DATABASE_URL"]))

	for _, response := range []testserver.Response{club.Admin.Put(club.NewDocument("note")), refreshTokens(server, club.Admin.RefreshToken)} {
		assert.Equal(t, "internal server error", response.RequireError(http.StatusInternalServerError, "internal_error").Message)
	}
}

func TestALargeResponseIsCompressed(t *testing.T) {
	server := startServer(t)
	club := server.CreateClub()
	club.Admin.Save(club.NewExercise(10, 60))
	request := club.Admin.NewRequest("GET", "/sync", nil)
	request.Headers = map[string]string{"Accept-Encoding": "gzip"}

	response, err := server.TrySend(request)

	require.NoError(t, err)
	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}
