package worker_test

import (
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/database"
	"parwell.app/server/internal/mail"
	"parwell.app/server/internal/mail/mailtest"
	"parwell.app/server/internal/testfixture"
	"parwell.app/server/internal/worker"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

func queueMail(f *testfixture.Fixture) {
	f.T.Helper()
	require.NoError(f.T, f.App.Accounts.RequestPasswordReset(f.Ctx, f.Owner.Email, ""))
}

// waitUntilDelivered waits for an empty outbox, and requires that smtp has received expectedCount messages.
func waitUntilDelivered(f *testfixture.Fixture, smtp *mailtest.Server, expectedCount int) {
	f.T.Helper()
	require.Eventually(f.T, func() bool { return f.CountRows("pending_mails") == 0 }, waitTimeout, pollInterval)
	require.Len(f.T, smtp.ListMessages(), expectedCount)
}

func TestCommittedMailIsDeliveredWithoutScan(t *testing.T) {
	smtp := testfixture.StartSMTPServer(t)
	settings := testfixture.NewWorkerSettings(t, smtp)
	settings["OUTBOX_SCAN_INTERVAL"] = "1h"
	f := testfixture.NewWithSettings(t, settings)
	f.StartWorker()
	// The scan at startup may deliver the first mail, but not the second.
	queueMail(f)
	waitUntilDelivered(f, smtp, 1)

	queueMail(f)

	waitUntilDelivered(f, smtp, 2)
}

func TestMailIsDeliveredAfterSMTPOutage(t *testing.T) {
	smtp := testfixture.StartSMTPServer(t)
	f := testfixture.NewWithSettings(t, testfixture.NewWorkerSettings(t, smtp))
	f.StartWorker()
	smtp.SetRejection(mailtest.ErrUnavailable)
	queueMail(f)
	require.Eventually(t, func() bool { return smtp.CountRejections() >= 3 }, waitTimeout, pollInterval)

	smtp.SetRejection(nil)

	waitUntilDelivered(f, smtp, 1)
}

func TestMailIsDeliveredAfterRedisOutageWithDataLoss(t *testing.T) {
	smtp, redis := testfixture.StartSMTPServer(t), miniredis.RunT(t)
	settings := testfixture.NewWorkerSettings(t, smtp)
	settings["REDIS_URL"] = "redis://" + redis.Addr()
	f := testfixture.NewWithSettings(t, settings)
	f.StartWorker()
	smtp.SetRejection(mailtest.ErrUnavailable)
	queueMail(f)
	require.Eventually(t, func() bool { return smtp.CountRejections() > 0 }, waitTimeout, pollInterval)

	redis.Close()
	redis.FlushAll()
	queueMail(f)
	smtp.SetRejection(nil)
	require.NoError(t, redis.Restart())

	waitUntilDelivered(f, smtp, 2)
}

func TestCommitDoesNotBlockWhenWorkerReceivesNothing(t *testing.T) {
	f := testfixture.New(t)
	bufferSize := cap(f.DB.CommittedDeliveries())

	err := database.RunWithoutResult(f.Ctx, f.DB, func(tx *database.Transaction) error {
		for range bufferSize + 1 {
			tx.ScheduleDelivery(mail.DeliveryKind, uuid.New())
		}
		return nil
	})

	require.NoError(t, err)
	assert.Len(t, f.DB.CommittedDeliveries(), bufferSize)
}

func TestWorkerDeletesOnlyExpiredSessions(t *testing.T) {
	f := testfixture.NewWithSettings(t, testfixture.NewWorkerSettings(t, testfixture.StartSMTPServer(t)))
	f.Clock.Advance(90 * 24 * time.Hour)
	user := f.SignUp("Una User")

	f.StartWorker()

	require.Eventually(t, func() bool { return f.CountRows("sessions") == 1 }, waitTimeout, pollInterval)
	_, err := f.App.Accounts.Authenticate(f.Ctx, user.Token)
	require.NoError(t, err)
}

func TestBackoffDoublesUpToMax(t *testing.T) {
	backoff := worker.Backoff{Initial: time.Second, Max: 5 * time.Second}

	for retryCount, expected := range map[int]time.Duration{0: time.Second, 2: 4 * time.Second, 3: 5 * time.Second, 1000: 5 * time.Second} {
		assert.Equal(t, expected, backoff.GetDelay(retryCount), "retryCount %d", retryCount)
	}
}
