package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":  "postgres:///chalkline",
		"PUBLIC_URL":    "https://chalkline.test",
		"REDIS_URL":     "redis://127.0.0.1:6379",
		"JWT_SECRET":    strings.Repeat("s", 32),
		"SMTP_HOST":     "127.0.0.1",
		"SMTP_FROM":     "Chalkline <no-reply@chalkline.test>",
		"SUPPORT_EMAIL": "support@chalkline.test",
		"S3_BUCKET":     "chalkline",
	}
}

func TestTheDefaultsAreSafeForProduction(t *testing.T) {
	config, err := Load(newEnvironment())

	require.NoError(t, err)
	assert.Empty(t, config.TrustedProxies)
	assert.Equal(t, TLSStart, config.SMTP.TLS)
	assert.Equal(t, 12, config.BcryptCost)
	assert.Equal(t, "127.0.0.1:9090", config.MetricsAddr)
}

func TestAMissingSettingIsNamed(t *testing.T) {
	for name := range newEnvironment() {
		environment := newEnvironment()
		delete(environment, name)

		_, err := Load(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestAnInvalidSettingIsNamed(t *testing.T) {
	invalidValues := map[string]string{
		"JWT_SECRET":               "short",
		"PUBLIC_URL":               "chalkline.test",
		"REDIS_URL":                "127.0.0.1:6379",
		"S3_ENDPOINT":              "bucket",
		"S3_ACCESS_KEY_ID":         "without-a-secret",
		"SMTP_FROM":                "Chalkline",
		"SMTP_TLS":                 "maybe",
		"BCRYPT_COST":              "3",
		"DATABASE_MAX_CONNECTIONS": "0",
	}
	for name, value := range invalidValues {
		environment := newEnvironment()
		environment[name] = value

		_, err := Load(environment)

		assert.ErrorContains(t, err, name)
	}
}
