// Package ratelimit counts requests in Redis, so that all instances share each limit.
package ratelimit

import (
	"context"
	"encoding/hex"
	"log/slog"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"chalkline.app/server/internal/apperror"
	"chalkline.app/server/internal/secret"
)

const redisTimeout = time.Second

// Rule allows Count requests at once, and restores that allowance over Period.
type Rule struct {
	Name   string
	Count  int
	Period time.Duration
}

// Limiter applies rules. While Redis is unreachable it allows every request,
// so that an outage of Redis does not stop people from signing in.
type Limiter struct {
	limiter   *redis_rate.Limiter
	namespace string
	logger    *slog.Logger
}

// New returns a Limiter whose keys include namespace.
func New(client *redis.Client, namespace string, logger *slog.Logger) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), namespace: namespace, logger: logger}
}

// Consume counts one request by subject, and returns a RateLimited error past the rule's allowance.
func (l *Limiter) Consume(ctx context.Context, rule Rule, subject string) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	result, err := l.limiter.Allow(ctx, l.getKey(rule, subject), redis_rate.Limit{Rate: rule.Count, Burst: rule.Count, Period: rule.Period})
	if err != nil {
		l.logger.WarnContext(ctx, "rate limit was not applied", "rule", rule.Name, "error", err)
		return nil
	}
	if result.Allowed > 0 {
		return nil
	}
	limitError := apperror.New(apperror.RateLimited, "the limit of %d %s in %.0f min is reached", rule.Count, rule.Name, rule.Period.Minutes())
	limitError.RetryAfter = result.RetryAfter
	return limitError
}

// Reset restores subject's whole allowance.
func (l *Limiter) Reset(ctx context.Context, rule Rule, subject string) {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	if err := l.limiter.Reset(ctx, l.getKey(rule, subject)); err != nil {
		l.logger.WarnContext(ctx, "rate limit was not reset", "rule", rule.Name, "error", err)
	}
}

// getKey hashes the subject, which is often an email or IP address.
func (l *Limiter) getKey(rule Rule, subject string) string {
	return l.namespace + ":" + hex.EncodeToString(secret.HashToken(rule.Name+":"+subject))
}
