package accounting_test

import (
	"net/http"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/journal"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func startFixtureWithWorker(t *testing.T, settings map[string]string) *testfixture.Fixture {
	t.Helper()
	f := testfixture.NewWithSettings(t, lo.Assign(testfixture.NewWorkerSettings(t, testfixture.StartSMTPServer(t)), settings))
	f.StartWorker()
	return f
}

func TestAcceptanceCheck10FailedEntrySyncsAfterRetry(t *testing.T) {
	f := startFixtureWithWorker(t, nil)
	receiver := f.ConnectAccounting()
	receiver.SetStatusCode(path, http.StatusInternalServerError)
	postEntries(f.Organization, 1)
	waitForStatus(t, f.Organization, model.JournalFailed)
	require.Len(t, receiver.ListRequests(path), 5)
	receiver.SetStatusCode(path, http.StatusOK)

	_, err := journal.RetryEntry(f.Ctx, f.DB, f.Owner.Actor, f.ListJournalEntries()[0].ID)

	require.NoError(t, err)
	waitForStatus(t, f.Organization, model.JournalSynced)
	assert.Equal(t, 1, f.ListJournalEntries()[0].Attempts)
}

func TestAllAttemptsRunWithoutScan(t *testing.T) {
	f := startFixtureWithWorker(t, map[string]string{"OUTBOX_SCAN_INTERVAL": "1h"})
	receiver := f.ConnectAccounting()
	receiver.SetStatusCode(path, http.StatusInternalServerError)

	postEntries(f.Organization, 3)

	waitForStatus(t, f.Organization, model.JournalFailed)
	assert.Len(t, receiver.ListRequests(path), 15)
}

func TestEntriesPostedDuringRedisOutageAreDeliveredAfterIt(t *testing.T) {
	redis := miniredis.RunT(t)
	f := startFixtureWithWorker(t, map[string]string{"REDIS_URL": "redis://" + redis.Addr()})
	receiver := f.ConnectAccounting()
	redis.Close()
	redis.FlushAll()

	postEntries(f.Organization, 20)
	require.NoError(t, redis.Restart())

	waitForStatus(t, f.Organization, model.JournalSynced)
	require.Len(t, f.ListJournalEntries(), 20)
	assert.ElementsMatch(t, listEntryIDs(f), listEventIDs(receiver))
}

func TestPendingEntryIsDeliveredAfterReconnection(t *testing.T) {
	f := testfixture.NewWithSettings(t, testfixture.NewWorkerSettings(t, testfixture.StartSMTPServer(t)))
	f.ConnectAccounting()
	postEntries(f.Organization, 1)
	f.DisconnectAccounting()
	f.StartWorker()

	receiver := f.ConnectAccounting()

	waitForStatus(t, f.Organization, model.JournalSynced)
	assert.Len(t, receiver.ListRequests(path), 1)
}

func TestHungEndpointDelaysNeitherOtherOrganizationNorMail(t *testing.T) {
	f := testfixture.NewWithSettings(t, lo.Assign(
		testfixture.NewWorkerSettings(t, testfixture.StartSMTPServer(t)), map[string]string{"ACCOUNTING_TIMEOUT": "1m"}))
	server := startBlockingServer(t)
	f.SetAccountingEndpoint(server.url)
	postEntries(f.Organization, 40)
	f.StartWorker()
	server.waitForRequests(t, 8)
	other := f.CreateOrganization("USD")
	other.ConnectAccounting()

	postEntries(other, 1)
	require.NoError(t, f.App.Accounts.RequestPasswordReset(f.Ctx, f.Owner.Email, ""))

	waitForStatus(t, other, model.JournalSynced)
	require.Eventually(t, func() bool { return f.CountRows("pending_mails") == 0 }, waitTimeout, pollInterval)
	assert.EqualValues(t, 8, server.requestCount.Load())
}
