package worker_test

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/database"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/worker"
)

const testKind = "test"

// startTestWorker runs deliver for the deliveries of testKind. Its scan finds nothing.
func startTestWorker(f *testfixture.Fixture, deliver func(ctx context.Context, id uuid.UUID) error) {
	testWorker, err := worker.New(worker.Options{
		Database: f.DB, Logger: slog.New(slog.DiscardHandler), RedisURL: "redis://" + miniredis.RunT(f.T).Addr(),
		PollInterval: pollInterval, ScanInterval: time.Hour,
		Outboxes: map[string]worker.Outbox{testKind: {
			ListPendingIDs: func(context.Context) ([]uuid.UUID, error) { return nil, nil }, Deliver: deliver, Concurrency: 2,
		}},
	})
	require.NoError(f.T, err)
	ctx, cancel := context.WithCancel(f.Ctx)
	result := make(chan error, 1)
	go func() { result <- testWorker.Run(ctx) }()
	f.T.Cleanup(func() {
		cancel()
		assert.NoError(f.T, <-result)
	})
}

func commitDelivery(f *testfixture.Fixture, id uuid.UUID) {
	require.NoError(f.T, database.RunWithoutResult(f.Ctx, f.DB, func(tx *database.Transaction) error {
		tx.ScheduleDelivery(testKind, id)
		return nil
	}))
}

func receiveID(t *testing.T, ids <-chan uuid.UUID) uuid.UUID {
	t.Helper()
	select {
	case id := <-ids:
		return id
	case <-time.After(waitTimeout):
		require.FailNow(t, "no delivery started before the timeout")
		return uuid.Nil
	}
}

func TestDeliveryCommittedWhileItsTaskRunsStartsAnotherTask(t *testing.T) {
	f := testfixture.New(t)
	id, otherID := uuid.New(), uuid.New()
	startedIDs, resume := make(chan uuid.UUID, 3), make(chan struct{})
	startTestWorker(f, func(_ context.Context, id uuid.UUID) error {
		startedIDs <- id
		<-resume
		return nil
	})
	commitDelivery(f, id)
	require.Equal(t, id, receiveID(t, startedIDs))

	commitDelivery(f, id)
	// Commits are enqueued in order, so the start of otherID shows that id has met its running task.
	commitDelivery(f, otherID)
	require.Equal(t, otherID, receiveID(t, startedIDs))
	close(resume)

	assert.Equal(t, id, receiveID(t, startedIDs))
}
