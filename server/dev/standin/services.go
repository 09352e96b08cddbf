package standin

import (
	"context"
	"fmt"
	"maps"
	"net"
	"net/http/httptest"

	"github.com/alicebob/miniredis/v2"
	"github.com/emersion/go-smtp"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
)

// Bucket is the name of the S3 stand-in's bucket.
const Bucket = "chalkline"

// defaultSettings are the development values of the settings that a release must be given.
var defaultSettings = map[string]string{
	"METRICS_ADDR":             "127.0.0.1:0",
	"JWT_SECRET":               "development-secret-that-protects-nothing",
	"BCRYPT_COST":              "4",
	"RATE_LIMIT_IP_PER_MINUTE": "100000",
	"DATABASE_MAX_CONNECTIONS": "8",
	"JOB_POLL_INTERVAL":        "100ms",
	"SMTP_FROM":                "Chalkline <no-reply@chalkline.test>",
	"SUPPORT_EMAIL":            "support@chalkline.test",
}

// Services is a set of running stand-ins.
type Services struct {
	// Environment is the server's complete configuration.
	Environment map[string]string
	Mailbox     *Mailbox
	// Files and Redis are nil when the environment named a real service.
	Files *s3mem.Backend
	Redis *miniredis.Miniredis

	closers []func()
}

// Start runs a stand-in, on a free loopback port, for each of SMTP, S3 and
// Redis that environment gives no address for.
func Start(ctx context.Context, environment map[string]string) (*Services, error) {
	services := &Services{Environment: maps.Clone(defaultSettings), Mailbox: &Mailbox{}}
	maps.Copy(services.Environment, environment)
	starters := map[string]func(context.Context) error{
		"SMTP_HOST": services.startSMTP,
		"S3_BUCKET": services.startS3,
		"REDIS_URL": services.startRedis,
	}
	for setting, start := range starters {
		if environment[setting] != "" {
			continue
		}
		if err := start(ctx); err != nil {
			services.Close()
			return nil, fmt.Errorf("start the stand-in for %s: %w", setting, err)
		}
	}
	return services, nil
}

// Close stops the stand-ins.
func (s *Services) Close() {
	for _, closeService := range s.closers {
		closeService()
	}
}

func (s *Services) startSMTP(ctx context.Context) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return err
	}
	server := smtp.NewServer(s.Mailbox)
	server.EnableSMTPUTF8 = true
	go func() { _ = server.Serve(listener) }()
	s.closers = append(s.closers, func() { _ = server.Close() })
	s.Environment["SMTP_TLS"] = "none"
	s.Environment["SMTP_HOST"], s.Environment["SMTP_PORT"], err = net.SplitHostPort(listener.Addr().String())
	return err
}

func (s *Services) startS3(context.Context) error {
	s.Files = s3mem.New()
	server := httptest.NewServer(gofakes3.New(s.Files).Server())
	s.closers = append(s.closers, server.Close)
	maps.Copy(s.Environment, map[string]string{
		"S3_ENDPOINT":          server.URL,
		"S3_BUCKET":            Bucket,
		"S3_ACCESS_KEY_ID":     "development",
		"S3_SECRET_ACCESS_KEY": "development",
	})
	return s.Files.CreateBucket(Bucket)
}

func (s *Services) startRedis(context.Context) (err error) {
	if s.Redis, err = miniredis.Run(); err != nil {
		return err
	}
	s.closers = append(s.closers, s.Redis.Close)
	s.Environment["REDIS_URL"] = "redis://" + s.Redis.Addr()
	return nil
}
