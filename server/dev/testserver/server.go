// Package testserver runs the real server in process, on a database of its own, for one test.
package testserver

import (
	"context"
	"log/slog"
	"maps"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"chalkline.app/server/dev/devdb"
	"chalkline.app/server/dev/standin"
	"chalkline.app/server/internal/app"
	"chalkline.app/server/internal/config"
	"chalkline.app/server/internal/database"
)

const (
	// WaitTimeout bounds every wait. It is generous, since a passing test never reaches it.
	WaitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

// Backend is a migrated database and the stand-ins that server instances share.
type Backend struct {
	*standin.Services
	DB    *gorm.DB
	Clock *standin.Clock
	t     testing.TB
}

// Server is one running instance.
type Server struct {
	*Backend
	App        *app.App
	URL        string
	MetricsURL string
	logs       *logBuffer
}

// Start runs one instance on a new Backend. Each overrides map replaces settings.
func Start(t testing.TB, overrides ...map[string]string) *Server {
	t.Helper()
	return NewBackend(t, overrides...).StartInstance()
}

// NewBackend creates a database and starts the stand-ins. Redis is the real one
// at TEST_REDIS_URL when that is set, unless an override clears REDIS_URL.
func NewBackend(t testing.TB, overrides ...map[string]string) *Backend {
	t.Helper()
	databaseURL, err := devdb.GenerateScratchURL()
	require.NoError(t, err)
	environment := map[string]string{
		"DATABASE_URL":             databaseURL,
		"DATABASE_MAX_CONNECTIONS": "6",
		"HTTP_ADDR":                "127.0.0.1:0",
		"PUBLIC_URL":               "https://chalkline.test",
		"REDIS_URL":                os.Getenv("TEST_REDIS_URL"),
		"REDIS_NAMESPACE":          "chalkline-test-" + uuid.NewString(),
		"JOB_POLL_INTERVAL":        "20ms",
	}
	for _, override := range overrides {
		maps.Copy(environment, override)
	}
	services, err := standin.Start(t.Context(), environment)
	require.NoError(t, err)
	t.Cleanup(services.Close)
	settings, err := config.LoadDatabase(services.Environment)
	require.NoError(t, err)

	t.Cleanup(func() { require.NoError(t, devdb.Drop(context.Background(), databaseURL)) })
	db, err := devdb.Open(t.Context(), databaseURL, settings.MaxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return &Backend{Services: services, DB: db, Clock: &standin.Clock{}, t: t}
}

// StartInstance runs a server on the backend until the test ends.
func (b *Backend) StartInstance() *Server {
	t := b.t
	settings, err := config.Load(b.Environment)
	require.NoError(t, err)
	logs := &logBuffer{}
	instance, err := app.New(t.Context(), settings, app.Dependencies{
		DB:              b.DB,
		Logger:          slog.New(slog.NewJSONHandler(logs, nil)),
		Now:             b.Clock.Now,
		ReceiptVerifier: standin.ReceiptVerifier{},
	})
	require.NoError(t, err)
	listeners, err := app.Listen(t.Context(), settings)
	require.NoError(t, err)

	runErrors := make(chan error, 1)
	go func() { runErrors <- instance.Run(t.Context(), listeners) }()
	server := b.Connect("http://" + listeners.API.Addr().String())
	server.App, server.MetricsURL, server.logs = instance, "http://"+listeners.Metrics.Addr().String()+"/metrics", logs
	t.Cleanup(func() {
		// Shutdown waits 5 seconds for a connection that was dialed but never used.
		httpClient.CloseIdleConnections()
		require.NoError(t, <-runErrors)
		for line := range strings.Lines(logs.String()) {
			if t.Failed() && !strings.Contains(line, `"level":"INFO"`) {
				t.Log(line)
			}
		}
	})
	return server
}

// Connect returns a Server for an instance that runs elsewhere on this backend.
func (b *Backend) Connect(url string) *Server {
	return &Server{Backend: b, URL: url}
}

// GetLogs returns everything that the instance has logged.
func (s *Server) GetLogs() string {
	return s.logs.String()
}

// WaitUntil polls condition, and fails the test after WaitTimeout.
func (b *Backend) WaitUntil(description string, condition func() bool) {
	b.t.Helper()
	for deadline := time.Now().Add(WaitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(b.t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

// CountRows returns the number of rows in a table.
func (b *Backend) CountRows(table string) int {
	var rowCount int64
	require.NoError(b.t, b.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// ListFileKeys returns the keys in the S3 stand-in.
func (b *Backend) ListFileKeys() []string {
	objects, err := b.Files.ListBucket(standin.Bucket, nil, gofakes3.ListBucketPage{})
	require.NoError(b.t, err)
	var keys []string
	for _, object := range objects.Contents {
		keys = append(keys, object.Key)
	}
	return keys
}

type logBuffer struct {
	mutex   sync.Mutex
	content strings.Builder
}

func (l *logBuffer) Write(line []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.content.Write(line)
}

func (l *logBuffer) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.content.String()
}
