package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"chalkline.app/server/internal/config"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 60 * time.Second
	writeTimeout      = 120 * time.Second
	idleTimeout       = 120 * time.Second
	shutdownTimeout   = 15 * time.Second
	maxHeaderBytes    = 32 << 10
)

// Listeners holds the sockets of the API and of the metrics.
type Listeners struct {
	API     net.Listener
	Metrics net.Listener
}

// Listen binds HTTP_ADDR and METRICS_ADDR.
func Listen(ctx context.Context, settings config.Config) (Listeners, error) {
	var listenConfig net.ListenConfig
	apiListener, err := listenConfig.Listen(ctx, "tcp", settings.HTTPAddr)
	if err != nil {
		return Listeners{}, fmt.Errorf("bind HTTP_ADDR: %w", err)
	}
	metricsListener, err := listenConfig.Listen(ctx, "tcp", settings.MetricsAddr)
	if err != nil {
		return Listeners{}, errors.Join(fmt.Errorf("bind METRICS_ADDR: %w", err), apiListener.Close())
	}
	return Listeners{API: apiListener, Metrics: metricsListener}, nil
}

// Run serves until ctx is done. It then finishes the requests and jobs in
// progress, closes the sockets, and returns.
func (a *App) Run(ctx context.Context, listeners Listeners) error {
	defer a.redis.Close()
	a.logger.InfoContext(ctx, "listening", "http_addr", listeners.API.Addr().String(), "metrics_addr", listeners.Metrics.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	// The hub outlives the API, so that the last requests still announce their changes.
	hubCtx, stopHub := context.WithCancel(context.WithoutCancel(ctx))
	group.Go(func() error {
		defer stopHub()
		return a.serveHTTP(ctx, listeners.API, a.Handler)
	})
	group.Go(func() error {
		a.hub.Run(hubCtx)
		return nil
	})
	group.Go(func() error { return a.serveHTTP(ctx, listeners.Metrics, a.metrics.Handler()) })
	group.Go(func() error { return a.Jobs.Run(ctx) })
	return group.Wait()
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("shut down %s: %w", listener.Addr(), err), server.Close())
	}
	return nil
}
