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

const (
	// concurrency stays well below the connection pool's size, since a delivery may hold a connection.
	concurrency     = 4
	cleanupInterval = time.Hour
)

var errInvalidRedisURL = errors.New("REDIS_URL must have the form redis://[:password@]host:port[/database], or rediss:// for TLS")

// Outbox is a table whose pending rows are delivered to an external service.
type Outbox struct {
	// ListPendingIDs returns every row that still needs delivery.
	ListPendingIDs func(ctx context.Context) ([]uuid.UUID, error)
	// Deliver makes one attempt, and an error schedules another. An outbox that limits attempts counts them
	// in its row and returns nil after the last. It may be called for a row that is no longer pending.
	Deliver func(ctx context.Context, id uuid.UUID) error
	Backoff Backoff
}

// Cleanup deletes expired rows.
type Cleanup func(ctx context.Context, db *database.Database) error

// Options configures New.
type Options struct {
	Database *database.Database
	Logger   *slog.Logger
	RedisURL string
	// QueueName must be the same for the servers of one database, and differ from that of any other.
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
	server := asynq.NewServer(w.redis, asynq.Config{
		Concurrency:              concurrency,
		Queues:                   map[string]int{w.options.QueueName: 1},
		TaskCheckInterval:        w.options.PollInterval,
		DelayedTaskCheckInterval: w.options.PollInterval,
		RetryDelayFunc:           w.getRetryDelay,
		Logger:                   asynqLogger{w.options.Logger},
		LogLevel:                 asynq.WarnLevel,
	})
	if err := server.Start(asynq.HandlerFunc(w.processTask)); err != nil {
		return fmt.Errorf("start asynq server on queue %q: %w", w.options.QueueName, err)
	}
	client := asynq.NewClient(w.redis)

	var loops sync.WaitGroup
	loops.Go(func() { w.enqueueCommitted(ctx, client) })
	loops.Go(func() { runPeriodically(ctx, w.options.ScanInterval, func() { w.enqueuePending(ctx, client) }) })
	loops.Go(func() { runPeriodically(ctx, cleanupInterval, func() { w.runCleanups(ctx) }) })
	loops.Wait()
	server.Shutdown()
	return client.Close()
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
