// Package worker runs background jobs. PostgreSQL holds the pending work and asynq schedules the attempts,
// so losing Redis delays work and loses none.
package worker

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"parwell.app/server/internal/database"
)

const cleanupInterval = time.Hour

var errInvalidRedisURL = errors.New("REDIS_URL must have the form redis://[:password@]host:port[/database], or rediss:// for TLS")

// Outbox is a table whose pending rows are delivered to an external service.
type Outbox struct {
	// ListPendingIDs returns every row that still needs delivery.
	ListPendingIDs func(ctx context.Context) ([]uuid.UUID, error)
	// Deliver makes one attempt, and an error schedules another. It may be called for a row that is no longer pending.
	Deliver func(ctx context.Context, id uuid.UUID) error
	// GetNextDelay, if set, is called after Deliver succeeds, and schedules another call unless it returns nil.
	// It serves an outbox that keeps its own schedule.
	GetNextDelay func(ctx context.Context, id uuid.UUID) (*time.Duration, error)
	Backoff      Backoff
	// Concurrency is the number of Deliver calls that one server runs at once.
	Concurrency int
}

// Cleanup deletes expired rows.
type Cleanup func(ctx context.Context, db *database.Database) error

// Options configures New.
type Options struct {
	Database *database.Database
	Logger   *slog.Logger
	RedisURL string
	// QueueName prefixes the queue of each outbox.
	// It must be the same for the servers of one database, and differ from that of any other.
	QueueName string
	// PollInterval is how often Redis is checked for tasks that are due.
	PollInterval time.Duration
	// ScanInterval is how often the outboxes are checked for pending rows that have no task.
	ScanInterval time.Duration
	// Outboxes maps each kind passed to Transaction.ScheduleDelivery to its outbox.
	Outboxes map[string]Outbox
	Cleanups []Cleanup
}

// Worker delivers the rows of its outboxes and runs its cleanups.
type Worker struct {
	options Options
	redis   asynq.RedisConnOpt
}

// New checks options. It does not connect.
func New(options Options) (*Worker, error) {
	redis, err := asynq.ParseRedisURI(options.RedisURL)
	if err != nil {
		// The parser's error quotes the URL, which may hold a password.
		return nil, errInvalidRedisURL
	}
	return &Worker{options: options, redis: redis}, nil
}

// Run works until ctx is canceled, then waits for the deliveries in progress. It outlasts an outage of Redis.
func (w *Worker) Run(ctx context.Context) error {
	// Each outbox has its own queue and workers, so that a slow service delays no other.
	for kind, outbox := range w.options.Outboxes {
		server := w.newServer(kind, outbox)
		if err := server.Start(asynq.HandlerFunc(w.processTask)); err != nil {
			return fmt.Errorf("start asynq server on queue %q: %w", w.getQueueName(kind), err)
		}
		defer server.Shutdown()
	}
	client := asynq.NewClient(w.redis)

	var loops sync.WaitGroup
	loops.Go(func() { w.enqueueCommitted(ctx, client) })
	loops.Go(func() { runPeriodically(ctx, w.options.ScanInterval, func() { w.enqueuePending(ctx, client) }) })
	loops.Go(func() { runPeriodically(ctx, cleanupInterval, func() { w.runCleanups(ctx) }) })
	loops.Wait()
	return client.Close()
}

func (w *Worker) newServer(kind string, outbox Outbox) *asynq.Server {
	return asynq.NewServer(w.redis, asynq.Config{
		Concurrency:              outbox.Concurrency,
		Queues:                   map[string]int{w.getQueueName(kind): 1},
		TaskCheckInterval:        w.options.PollInterval,
		DelayedTaskCheckInterval: w.options.PollInterval,
		RetryDelayFunc:           w.getRetryDelay,
		IsFailure:                isFailure,
		Logger:                   asynqLogger{w.options.Logger},
		LogLevel:                 asynq.WarnLevel,
	})
}

func (w *Worker) getQueueName(kind string) string {
	return w.options.QueueName + ":" + kind
}

func (w *Worker) runCleanups(ctx context.Context) {
	for _, cleanup := range w.options.Cleanups {
		w.logFailure(ctx, "cleanup failed", cleanup(ctx, w.options.Database))
	}
}

// logFailure ignores a nil err, and any error caused by shutdown.
func (w *Worker) logFailure(ctx context.Context, message string, err error) {
	if err != nil && !errors.Is(ctx.Err(), context.Canceled) {
		w.options.Logger.ErrorContext(ctx, message, "error", err)
	}
}

// runPeriodically calls run at once, and then every interval until ctx is canceled.
func runPeriodically(ctx context.Context, interval time.Duration, run func()) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for {
		run()
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}
