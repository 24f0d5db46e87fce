package worker

import (
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/samber/lo"

	"parwell.app/server/internal/database"
)

const deliveryTimeout = 2 * time.Minute

// rescheduleError makes asynq run a task again after delay, without counting a failure.
type rescheduleError struct {
	delay time.Duration
}

func (e rescheduleError) Error() string {
	return fmt.Sprintf("task rescheduled with delay %s", e.delay)
}

func isFailure(err error) bool {
	_, isRescheduled := errors.AsType[rescheduleError](err)
	return !isRescheduled
}

// enqueueCommitted creates a task for each row as its transaction commits.
func (w *Worker) enqueueCommitted(ctx context.Context, client *asynq.Client) {
	committed := w.options.Database.CommittedDeliveries()
	ticker := time.NewTicker(w.options.PollInterval)
	defer ticker.Stop()
	// An existing task may have finished reading before the commit, so a conflict is retried until that task ends.
	var conflicts []database.Delivery
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			conflicts = w.enqueueAll(ctx, client, conflicts)
		case first := <-committed:
			// A burst repeats one id many times, and needs only one round trip to Redis for it.
			buffered, _, _, _ := lo.Buffer(committed, len(committed))
			conflicts = lo.Union(conflicts, w.enqueueAll(ctx, client, lo.Uniq(append([]database.Delivery{first}, buffered...))))
		}
	}
}

// enqueueAll returns the deliveries that already have a task.
func (w *Worker) enqueueAll(ctx context.Context, client *asynq.Client, deliveries []database.Delivery) (conflicts []database.Delivery) {
	for _, delivery := range deliveries {
		if err := w.enqueueDelivery(ctx, client, delivery); errors.Is(err, asynq.ErrTaskIDConflict) {
			conflicts = append(conflicts, delivery)
		} else {
			w.logFailure(ctx, "enqueue failed", err)
		}
	}
	return conflicts
}

// enqueuePending creates the tasks that were lost to a crash or an outage of Redis.
func (w *Worker) enqueuePending(ctx context.Context, client *asynq.Client) {
	for kind := range w.options.Outboxes {
		w.logFailure(ctx, "outbox scan failed", w.enqueueOutbox(ctx, client, kind))
	}
}

func (w *Worker) enqueueOutbox(ctx context.Context, client *asynq.Client, kind string) error {
	ids, err := w.options.Outboxes[kind].ListPendingIDs(ctx)
	if err != nil {
		return err
	}
	for _, id := range ids {
		err := w.enqueueDelivery(ctx, client, database.Delivery{Kind: kind, ID: id})
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return err
		}
	}
	return nil
}

// enqueueDelivery returns asynq.ErrTaskIDConflict when the row has a task, so a scan does not shorten its backoff.
func (w *Worker) enqueueDelivery(ctx context.Context, client *asynq.Client, delivery database.Delivery) error {
	taskID := delivery.Kind + ":" + delivery.ID.String()
	// Retries are unlimited because asynq archives an exhausted task under its id, which would block the row.
	_, err := client.EnqueueContext(ctx, asynq.NewTask(delivery.Kind, delivery.ID[:]),
		asynq.TaskID(taskID), asynq.Queue(w.getQueueName(delivery.Kind)), asynq.MaxRetry(math.MaxInt32), asynq.Timeout(deliveryTimeout))
	if err != nil {
		return fmt.Errorf("enqueue task %s: %w", taskID, err)
	}
	return nil
}

func (w *Worker) processTask(ctx context.Context, task *asynq.Task) error {
	outbox, ok := w.options.Outboxes[task.Type()]
	if !ok {
		return fmt.Errorf("no outbox of kind %q: %w", task.Type(), asynq.RevokeTask)
	}
	id, err := uuid.FromBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("parse payload %x: %w", task.Payload(), asynq.RevokeTask)
	}
	nextDelay, err := runDelivery(ctx, outbox, id)
	w.logFailure(ctx, "delivery failed", err)
	if nextDelay != nil {
		return rescheduleError{*nextDelay}
	}
	return err
}

func runDelivery(ctx context.Context, outbox Outbox, id uuid.UUID) (nextDelay *time.Duration, err error) {
	if err := outbox.Deliver(ctx, id); err != nil || outbox.GetNextDelay == nil {
		return nil, err
	}
	return outbox.GetNextDelay(ctx, id)
}

func (w *Worker) getRetryDelay(retryCount int, err error, task *asynq.Task) time.Duration {
	if reschedule, ok := errors.AsType[rescheduleError](err); ok {
		return reschedule.delay
	}
	return w.options.Outboxes[task.Type()].Backoff.GetDelay(retryCount)
}
