// Package config reads the server's settings from the environment and validates them.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"net/url"
	"slices"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"
)

const minJWTSecretBytes = 32

// Config holds every setting of `chalkline serve`. docs/deployment.md describes each.
type Config struct {
	Database Database
	SMTP     SMTP `envPrefix:"SMTP_"`
	S3       S3   `envPrefix:"S3_"`

	HTTPAddr       string   `env:"HTTP_ADDR" envDefault:":8080"`
	MetricsAddr    string   `env:"METRICS_ADDR" envDefault:"127.0.0.1:9090"`
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`

	RedisURL       string `env:"REDIS_URL,notEmpty"`
	RedisNamespace string `env:"REDIS_NAMESPACE" envDefault:"chalkline"`

	JWTSecret            string `env:"JWT_SECRET,notEmpty"`
	BcryptCost           int    `env:"BCRYPT_COST" envDefault:"12"`
	RateLimitIPPerMinute int    `env:"RATE_LIMIT_IP_PER_MINUTE" envDefault:"30"`

	SupportEmail    string        `env:"SUPPORT_EMAIL,notEmpty"`
	JobPollInterval time.Duration `env:"JOB_POLL_INTERVAL" envDefault:"500ms"`
	LogLevel        slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
}

// Database holds the settings that the operator commands also need.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// SMTP holds the mail server's settings.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	TLS      string `env:"TLS" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// The values of SMTP_TLS.
const (
	TLSStart    = "starttls"
	TLSImplicit = "implicit"
	TLSNone     = "none"
)

// S3 holds the object store's settings. Without keys, the AWS SDK's default
// credential chain applies.
type S3 struct {
	Bucket          string `env:"BUCKET,notEmpty"`
	Region          string `env:"REGION" envDefault:"us-east-1"`
	Endpoint        string `env:"ENDPOINT"`
	AccessKeyID     string `env:"ACCESS_KEY_ID"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY"`
}

// Load reads every setting from environment.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	if err := config.validate(); err != nil {
		return Config{}, fmt.Errorf("invalid configuration: %w", err)
	}
	return config, nil
}

// LoadDatabase reads only the database settings from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	database, err := env.ParseAsWithOptions[Database](env.Options{Environment: environment})
	if err != nil {
		return Database{}, fmt.Errorf("read configuration: %w", err)
	}
	return database, nil
}

func (c Config) validate() error {
	rules := []struct {
		isMet   bool
		message string
	}{
		{len(c.JWTSecret) >= minJWTSecretBytes, fmt.Sprintf("JWT_SECRET must have at least %d bytes", minJWTSecretBytes)},
		{hasScheme(c.PublicURL, "http", "https"), "PUBLIC_URL must be an http or https URL"},
		{hasScheme(c.RedisURL, "redis", "rediss"), "REDIS_URL must be a redis or rediss URL"},
		{c.S3.Endpoint == "" || hasScheme(c.S3.Endpoint, "http", "https"), "S3_ENDPOINT must be an http or https URL"},
		{(c.S3.AccessKeyID == "") == (c.S3.SecretAccessKey == ""), "S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set together"},
		{isMailAddress(c.SMTP.From), "SMTP_FROM must be a mail address"},
		{isMailAddress(c.SupportEmail), "SUPPORT_EMAIL must be a mail address"},
		{slices.Contains([]string{TLSStart, TLSImplicit, TLSNone}, c.SMTP.TLS), "SMTP_TLS must be starttls, implicit or none"},
		{c.BcryptCost >= bcrypt.MinCost && c.BcryptCost <= bcrypt.MaxCost, "BCRYPT_COST must be from 4 to 31"},
		{c.Database.MaxConnections >= 2, "DATABASE_MAX_CONNECTIONS must be at least 2"},
		{c.RateLimitIPPerMinute > 0, "RATE_LIMIT_IP_PER_MINUTE must be positive"},
		{c.JobPollInterval > 0, "JOB_POLL_INTERVAL must be positive"},
	}
	var violations []error
	for _, rule := range rules {
		if !rule.isMet {
			violations = append(violations, errors.New(rule.message))
		}
	}
	return errors.Join(violations...)
}

func hasScheme(rawURL string, schemes ...string) bool {
	parsed, err := url.Parse(rawURL)
	return err == nil && parsed.Host != "" && slices.Contains(schemes, parsed.Scheme)
}

func isMailAddress(address string) bool {
	_, err := mail.ParseAddress(address)
	return err == nil
}
