// Command dev is the development entry point. It runs the real server with a
// settable clock, a fake receipt verifier, and stand-ins for SMTP, S3 and Redis.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"chalkline.app/server/dev/devdb"
	"chalkline.app/server/dev/standin"
	"chalkline.app/server/internal/app"
	"chalkline.app/server/internal/config"
	"chalkline.app/server/internal/database"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, env.ToMap(os.Environ()))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, environment map[string]string) error {
	setDefaults(environment)
	services, err := standin.Start(ctx, environment)
	if err != nil {
		return err
	}
	defer services.Close()
	settings, err := config.Load(services.Environment)
	if err != nil {
		return err
	}

	if environment["DEV_RESET_DATABASE"] == "true" {
		if err := devdb.Drop(ctx, settings.Database.URL); err != nil {
			return err
		}
	}
	db, err := devdb.Open(ctx, settings.Database.URL, settings.Database.MaxConnections)
	if err != nil {
		return err
	}
	defer database.Close(db)

	clock := &standin.Clock{}
	server, err := app.New(ctx, settings, app.Dependencies{
		DB:              db,
		Logger:          slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		Now:             clock.Now,
		ReceiptVerifier: standin.ReceiptVerifier{},
	})
	if err != nil {
		return err
	}
	server.Handler = devRoutes{db: db, clock: clock, mailbox: services.Mailbox}.wrap(server.Handler)
	listeners, err := app.Listen(ctx, settings)
	if err != nil {
		return err
	}
	return server.Run(ctx, listeners)
}

func setDefaults(environment map[string]string) {
	setDefault := func(name, value string) { environment[name] = cmp.Or(environment[name], value) }
	setDefault("DATABASE_URL", "postgres:///chalkline_dev")
	setDefault("HTTP_ADDR", "127.0.0.1:8080")
	setDefault("PUBLIC_URL", "http://"+environment["HTTP_ADDR"])
	// Dev servers that share a real Redis must not take each other's jobs.
	setDefault("REDIS_NAMESPACE", fmt.Sprintf("chalkline-dev-%d", os.Getpid()))
}
