// Package jobs runs background work on asynq. Delivery is at least once, so
// every handler must tolerate a repeat.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"chalkline.app/server/internal/outbox"
)

const (
	workerCount     = 4
	jobTimeout      = 10 * time.Minute
	maxRetryDelay   = 5 * time.Minute
	shutdownTimeout = 10 * time.Second

	// ExpiryKind is the job that the scheduler enqueues every expiryInterval.
	ExpiryKind     outbox.Kind = "expire"
	expiryInterval             = 10 * time.Minute
)

// Handler runs the jobs of one kind.
type Handler struct {
	Run        func(ctx context.Context, subject string) error
	MaxRetries int
	// OnExhausted, if set, runs after the last retry has failed.
	OnExhausted func(ctx context.Context, subject string) error
}

// Options holds the dependencies of a Runner.
type Options struct {
	DB           *gorm.DB
	Redis        *redis.Client
	Queue        string
	PollInterval time.Duration
	Handlers     map[outbox.Kind]Handler
	Logger       *slog.Logger
	// ObserveJob is called after every attempt.
	ObserveJob func(kind string, err error)
}

// Runner relays the outbox to asynq and processes the queue.
type Runner struct {
	options Options
	client  *asynq.Client
}

// NewRunner returns a Runner.
func NewRunner(options Options) *Runner {
	return &Runner{options: options, client: asynq.NewClientFromRedisClient(options.Redis)}
}

// Run works until ctx is done, then waits for the running jobs.
func (r *Runner) Run(ctx context.Context) error {
	logger := asynqLogger{r.options.Logger}
	server := asynq.NewServerFromRedisClient(r.options.Redis, asynq.Config{
		Concurrency:              workerCount,
		Queues:                   map[string]int{r.options.Queue: 1},
		TaskCheckInterval:        r.options.PollInterval,
		DelayedTaskCheckInterval: 4 * r.options.PollInterval,
		RetryDelayFunc:           r.getRetryDelay,
		ShutdownTimeout:          shutdownTimeout,
		Logger:                   logger,
		LogLevel:                 asynq.WarnLevel,
	})
	if err := server.Start(asynq.HandlerFunc(r.processTask)); err != nil {
		return fmt.Errorf("start job server: %w", err)
	}
	defer server.Shutdown()

	relayTicks, expiryTicks := time.Tick(r.options.PollInterval), time.Tick(expiryInterval)
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-relayTicks:
			r.logFailure(ctx, "outbox relay failed", outbox.Relay(ctx, r.options.DB, r.enqueueJob))
		case <-expiryTicks:
			r.logFailure(ctx, "scheduling expiry failed", r.EnqueueExpiry(ctx))
		}
	}
}

// EnqueueExpiry queues the expiry job, unless another instance's is waiting.
func (r *Runner) EnqueueExpiry(ctx context.Context) error {
	return r.enqueue(ctx, ExpiryKind, "", asynq.Unique(expiryInterval))
}

func (r *Runner) enqueueJob(ctx context.Context, job outbox.Job) error {
	return r.enqueue(ctx, job.Kind, job.Subject, asynq.TaskID(job.ID.String()))
}

func (r *Runner) enqueue(ctx context.Context, kind outbox.Kind, subject string, deduplication asynq.Option) error {
	_, err := r.client.EnqueueContext(ctx, asynq.NewTask(string(kind), []byte(subject)), deduplication,
		asynq.Queue(r.options.Queue), asynq.MaxRetry(r.options.Handlers[kind].MaxRetries), asynq.Timeout(jobTimeout))
	if errors.Is(err, asynq.ErrTaskIDConflict) || errors.Is(err, asynq.ErrDuplicateTask) {
		return nil
	}
	return err
}

func (r *Runner) processTask(ctx context.Context, task *asynq.Task) error {
	handler, isKnown := r.options.Handlers[outbox.Kind(task.Type())]
	if !isKnown {
		return fmt.Errorf("no handler for job kind %q", task.Type())
	}
	subject := string(task.Payload())
	err := handler.Run(ctx, subject)
	r.options.ObserveJob(task.Type(), err)
	if err == nil {
		return nil
	}
	retryCount, _ := asynq.GetRetryCount(ctx)
	r.options.Logger.WarnContext(ctx, "job failed", "kind", task.Type(), "subject", subject, "retry_count", retryCount, "error", err)
	if retryCount >= handler.MaxRetries && handler.OnExhausted != nil {
		return errors.Join(err, handler.OnExhausted(context.WithoutCancel(ctx), subject))
	}
	return err
}

// getRetryDelay doubles from twice the poll interval up to maxRetryDelay.
func (r *Runner) getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	const maxDoublings = 20
	return min(r.options.PollInterval<<min(retryCount+1, maxDoublings), maxRetryDelay)
}

func (r *Runner) logFailure(ctx context.Context, message string, err error) {
	if err != nil && ctx.Err() == nil {
		r.options.Logger.WarnContext(ctx, message, "error", err)
	}
}
