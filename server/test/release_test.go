package test

import (
	"maps"
	"net/http"
	"os"
	"os/exec"
	"slices"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	gorilla "github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"chalkline.app/server/api"
	"chalkline.app/server/dev/release"
	"chalkline.app/server/dev/sample"
	"chalkline.app/server/dev/testserver"
)

// startRelease runs the release binary on backend until the test ends.
func startRelease(t *testing.T, backend *testserver.Backend) (*testserver.Server, *release.Process) {
	t.Helper()
	binaryPath, err := buildRelease()
	require.NoError(t, err)
	process, err := release.Serve(t.Context(), binaryPath, backend.Environment)
	require.NoError(t, err)
	t.Cleanup(func() { _ = process.Stop(os.Kill) })
	return backend.Connect(process.URL), process
}

func TestTheReleaseBinaryHasNoDevRoute(t *testing.T) {
	t.Parallel()
	server, _ := startRelease(t, testserver.NewBackend(t))

	server.Call("GET", "/dev/mailbox", nil).RequireStatus(http.StatusNotFound)
	server.Call("PUT", "/dev/clock", Object{"now": time.Now()}).RequireStatus(http.StatusNotFound)
	server.Call("PUT", "/dev/clubs/"+uuid.NewString()+"/subscription", Object{}).RequireStatus(http.StatusNotFound)
}

func TestTheReleaseBinaryImportsNoDevPackage(t *testing.T) {
	t.Parallel()

	dependencies, err := exec.CommandContext(t.Context(), "go", "list", "-deps", release.Package).Output()

	require.NoError(t, err)
	assert.Contains(t, string(dependencies), "chalkline.app/server/internal/app")
	assert.NotContains(t, string(dependencies), "chalkline.app/server/dev")
}

func TestTheReleaseBinaryAcceptsNoFakeReceipt(t *testing.T) {
	t.Parallel()
	server, _ := startRelease(t, testserver.NewBackend(t))

	server.CreateClub().SubmitReceipt("p1", "active", time.Now().Add(day)).RequireError(http.StatusConflict, "purchase_unavailable")

	assert.False(t, testserver.Decode[api.Capabilities](server.Call("GET", "/capabilities", nil)).IsPurchaseAvailable)
}

func TestAKilledServerLosesNoAcknowledgedWrite(t *testing.T) {
	t.Parallel()
	backend := testserver.NewBackend(t)
	server, process := startRelease(t, backend)
	club := server.CreateClub()
	var acknowledgedIDs sync.Map
	var writers sync.WaitGroup
	for seed := range uint64(8) {
		writers.Go(func() {
			generator := sample.NewGenerator(club.ClubID, seed)
			for range 1000 {
				event := generator.NewDocument("event")
				if sendInOrder(server, []testserver.Request{club.Admin.NewWriteRequest(event, uuid.NewString())}) != nil {
					return
				}
				acknowledgedIDs.Store(event["id"], true)
			}
		})
	}
	backend.WaitUntil("writes are under way", func() bool { return backend.CountRows("documents") >= 100 })

	require.ErrorContains(t, process.Stop(os.Kill), "killed")
	writers.Wait()

	club.Admin.Server, _ = startRelease(t, backend)
	documents, _ := club.Admin.PullAll("")
	expectedIDs := slices.Collect(maps.Keys(maps.Collect(acknowledgedIDs.Range)))
	require.NotEmpty(t, expectedIDs)
	assert.Subset(t, listValues(documents, "id"), expectedIDs)
}

func TestSIGTERMLetsARequestInProgressFinish(t *testing.T) {
	t.Parallel()
	backend := testserver.NewBackend(t)
	server, process := startRelease(t, backend)
	club := server.CreateClub()
	blocker := backend.DB.Begin()
	require.NoError(t, blocker.Exec("SELECT FROM clubs FOR UPDATE").Error)
	var pending errgroup.Group
	request := club.Admin.NewWriteRequest(club.NewDocument("note"), "key")
	pending.Go(func() error { return sendInOrder(server, []testserver.Request{request}) })
	backend.WaitUntil("the write waits for the lock", func() bool {
		return backend.DB.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").RowsAffected > 0
	})

	pending.Go(func() error { return process.Stop(syscall.SIGTERM) })
	backend.WaitUntil("new requests are refused", func() bool {
		_, err := server.TrySend(testserver.Request{Method: "GET", Path: "/healthz"})
		return err != nil
	})
	require.NoError(t, blocker.Rollback().Error)

	require.NoError(t, pending.Wait())
}

func TestSIGTERMClosesSocketsWithGoingAway(t *testing.T) {
	t.Parallel()
	server, process := startRelease(t, testserver.NewBackend(t))
	socket := server.Subscribe(server.SignUp())

	require.NoError(t, process.Stop(syscall.SIGTERM))

	assert.Equal(t, gorilla.CloseGoingAway, socket.ReadCloseCode())
}
