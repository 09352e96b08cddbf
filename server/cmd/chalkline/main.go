// Command chalkline is the release entry point: the server and its operator commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"runtime/debug"
	"slices"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"chalkline.app/server/internal/app"
	"chalkline.app/server/internal/config"
	"chalkline.app/server/internal/database"
	"chalkline.app/server/migrations"
)

const usage = `usage:
  chalkline serve
  chalkline migrate
  chalkline clubs --email ADDRESS
  chalkline subscription set --club ID --status trial|active|canceled|expired [--until DATE]`

// defaultGCPercent applies unless GOGC is set. The live heap is small, so Go's
// default of 100 would collect after every few dozen writes.
const defaultGCPercent = 300

func main() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "chalkline:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, args []string, environment map[string]string, output io.Writer) error {
	switch {
	case slices.Equal(args, []string{"serve"}):
		return serve(ctx, environment, output)
	case slices.Equal(args, []string{"migrate"}):
		return withDatabase(ctx, environment, func(db *gorm.DB) error { return migrations.Apply(ctx, db) })
	case len(args) >= 1 && args[0] == "clubs":
		return withDatabase(ctx, environment, func(db *gorm.DB) error { return printClubs(ctx, db, args[1:], output) })
	case len(args) >= 2 && args[0] == "subscription" && args[1] == "set":
		return withDatabase(ctx, environment, func(db *gorm.DB) error { return setSubscription(ctx, db, args[2:], output) })
	default:
		return errors.New(usage)
	}
}

func serve(ctx context.Context, environment map[string]string, output io.Writer) error {
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: settings.LogLevel}))
	redis.SetLogger(redisLogger{logger})
	return withDatabase(ctx, environment, func(db *gorm.DB) error {
		if err := migrations.CheckApplied(ctx, db); err != nil {
			return err
		}
		server, err := app.New(ctx, settings, app.Dependencies{DB: db, Logger: logger, Now: time.Now})
		if err != nil {
			return err
		}
		listeners, err := app.Listen(ctx, settings)
		if err != nil {
			return err
		}
		return server.Run(ctx, listeners)
	})
}

func withDatabase(ctx context.Context, environment map[string]string, action func(*gorm.DB) error) error {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings.URL, settings.MaxConnections)
	if err != nil {
		return err
	}
	return errors.Join(action(db), database.Close(db))
}

// redisLogger keeps the messages of go-redis in the structured log.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.WarnContext(ctx, "go-redis", "detail", fmt.Sprintf(format, args...))
}
