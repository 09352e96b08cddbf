// Package app wires the server's packages together and runs them.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"chalkline.app/server/internal/auth"
	"chalkline.app/server/internal/club"
	"chalkline.app/server/internal/config"
	"chalkline.app/server/internal/document"
	"chalkline.app/server/internal/export"
	"chalkline.app/server/internal/httpapi"
	"chalkline.app/server/internal/jobs"
	"chalkline.app/server/internal/mail"
	"chalkline.app/server/internal/metrics"
	"chalkline.app/server/internal/objectstore"
	"chalkline.app/server/internal/ratelimit"
	"chalkline.app/server/internal/subscription"
	"chalkline.app/server/internal/support"
	"chalkline.app/server/internal/websocket"
)

// Dependencies is what an entry point hands in.
type Dependencies struct {
	DB     *gorm.DB
	Logger *slog.Logger
	Now    func() time.Time
	// ReceiptVerifier is nil when buying in the app is unavailable.
	ReceiptVerifier subscription.ReceiptVerifier
}

// App is one server instance.
type App struct {
	// Handler serves the API. An entry point may wrap it before Run.
	Handler http.Handler
	Jobs    *jobs.Runner

	metrics *metrics.Metrics
	hub     *websocket.Hub
	redis   *redis.Client
	logger  *slog.Logger
}

// New builds an App. It connects to nothing until Run.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	db, now, logger := dependencies.DB, dependencies.Now, dependencies.Logger
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	mailer, err := mail.NewSender(settings, logger)
	if err != nil {
		return nil, err
	}
	files, err := objectstore.New(ctx, settings.S3)
	if err != nil {
		return nil, err
	}
	redisClient, err := newRedisClient(settings.RedisURL)
	if err != nil {
		return nil, err
	}
	hub := websocket.NewHub(redisClient, settings.RedisNamespace, logger)
	accounts, err := auth.NewService(auth.Options{
		DB: db, Now: now, Mailer: mailer, Notifier: hub, Secret: []byte(settings.JWTSecret), BcryptCost: settings.BcryptCost,
	})
	if err != nil {
		return nil, err
	}
	clubs := club.NewService(db, now, mailer, hub, files)
	routes := httpapi.Options{
		Auth:                 accounts,
		Clubs:                clubs,
		Documents:            document.NewService(db, now, hub),
		Exports:              export.NewService(db, now, files),
		Subscriptions:        subscription.NewService(db, now, clubs, dependencies.ReceiptVerifier),
		Support:              support.NewService(db, now, mailer),
		Hub:                  hub,
		Limiter:              ratelimit.New(redisClient, settings.RedisNamespace, logger),
		Metrics:              metrics.New(pool, hub.CountSockets),
		Logger:               logger,
		Now:                  now,
		PingDatabase:         pool.PingContext,
		TrustedProxies:       settings.TrustedProxies,
		RateLimitIPPerMinute: settings.RateLimitIPPerMinute,
	}
	handler, err := httpapi.NewHandler(routes)
	if err != nil {
		return nil, err
	}
	runner := jobs.NewRunner(jobs.Options{
		DB:           db,
		Redis:        redisClient,
		Queue:        settings.RedisNamespace,
		PollInterval: settings.JobPollInterval,
		Handlers:     newJobHandlers(routes, files),
		Logger:       logger,
		ObserveJob:   routes.Metrics.ObserveJob,
	})
	return &App{Handler: handler, Jobs: runner, metrics: routes.Metrics, hub: hub, redis: redisClient, logger: logger}, nil
}

func newRedisClient(url string) (*redis.Client, error) {
	options, err := redis.ParseURL(url)
	if err != nil {
		// The parser's error can quote the URL, which can hold a password.
		return nil, errors.New("REDIS_URL is not a valid Redis URL")
	}
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}
