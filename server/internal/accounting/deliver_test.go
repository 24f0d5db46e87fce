package accounting_test

import (
	"context"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/account"
	"parwell.app/server/internal/accounting/accountingtest"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func listEventIDs(receiver *accountingtest.Receiver) []string {
	return lo.Map(receiver.ListRequests(path), func(request accountingtest.Request, _ int) string { return request.Header.Get("Webhook-Id") })
}

func listEntryIDs(f *testfixture.Fixture) []string {
	return lo.Map(f.ListJournalEntries(), func(entry model.JournalEntry, _ int) string { return entry.ID.String() })
}

func TestPayloadMatchesDocumentation(t *testing.T) {
	f := testfixture.New(t)
	receiver := f.ConnectAccounting()
	_, err := account.UpdateOrganization(f.Ctx, f.DB, f.Owner.Actor, account.OrganizationChanges{TimeZone: "Pacific/Auckland"})
	require.NoError(t, err)

	entry := attemptOneEntry(f)

	assert.JSONEq(t, fmt.Sprintf(`{
		"id": %[1]q, "type": "journal_entry.created", "timestamp": "2027-03-10T12:00:00Z",
		"data": {
			"id": %[1]q, "organizationId": %[2]q, "date": "2027-03-11", "sourceType": "adjustment", "sourceId": %[3]q,
			"description": "Gauze", "locations": [{"id": %[4]q, "name": "Downtown"}], "currency": "USD", "total": "2.50",
			"lines": [{"account": "5000", "debit": "2.50", "credit": "0.00"}, {"account": "1400", "debit": "0.00", "credit": "2.50"}]
		}}`, entry.ID, entry.OrgID, entry.SourceID, f.LocationID), string(receiver.ListRequests(path)[0].Body))
}

func TestRequestIsSignedWithConnectionSecret(t *testing.T) {
	f := testfixture.New(t)
	f.Clock.Set(time.Now())
	receiver := f.ConnectAccounting()
	connection, err := f.App.Accounting.GetConnection(f.Ctx, f.Owner.Actor)
	require.NoError(t, err)
	verifier, err := standardwebhooks.NewWebhook(connection.SigningSecret)
	require.NoError(t, err)

	attemptOneEntry(f)

	request := receiver.ListRequests(path)[0]
	assert.NoError(t, verifier.Verify(request.Body, request.Header))
}

func TestEntryIDIsIdempotencyKey(t *testing.T) {
	f := testfixture.New(t)
	receiver := f.ConnectAccounting()

	entry := attemptOneEntry(f)

	header := receiver.ListRequests(path)[0].Header
	assert.Equal(t, entry.ID.String(), header.Get("Webhook-Id"))
	assert.Equal(t, entry.ID.String(), header.Get("Idempotency-Key"))
}

func TestEntryFailsAfterFiveAttempts(t *testing.T) {
	f := testfixture.New(t)
	receiver := f.ConnectAccounting()
	receiver.SetStatusCode(path, http.StatusInternalServerError)
	postEntries(f.Organization, 1)

	var states []string
	for range 6 {
		deliverEntries(f)
		expireDelays(f)
		entry := f.ListJournalEntries()[0]
		states = append(states, fmt.Sprint(entry.SyncStatus, " ", entry.Attempts))
	}

	assert.Equal(t, []string{"pending 1", "pending 2", "pending 3", "pending 4", "failed 5", "failed 5"}, states)
	assert.Len(t, receiver.ListRequests(path), 5)
}

func TestBackoffDoubles(t *testing.T) {
	f := testfixture.NewWithSettings(t, map[string]string{"RETRY_DELAY": "1h", "MAX_RETRY_DELAY": "24h"})
	f.ConnectAccounting().SetStatusCode(path, http.StatusInternalServerError)
	postEntries(f.Organization, 1)

	delayHours := make([]int, 4)
	for index := range delayHours {
		deliverEntries(f)
		query := f.DB.Query(f.Ctx).Raw("SELECT round(extract(epoch FROM next_attempt_at - now()) / 3600)::int FROM journal_entries")
		require.NoError(t, query.Scan(&delayHours[index]).Error)
		expireDelays(f)
	}

	assert.Equal(t, []int{1, 2, 4, 8}, delayHours)
}

func TestEntryInBackoffDoesNotBlockNewerEntry(t *testing.T) {
	f := testfixture.New(t)
	receiver := f.ConnectAccounting()
	receiver.SetStatusCode(path, http.StatusBadRequest)
	attemptOneEntry(f)
	receiver.SetStatusCode(path, http.StatusOK)

	assert.Equal(t, model.JournalSynced, attemptOneEntry(f).SyncStatus)
	assert.Equal(t, 1, f.ListJournalEntries()[0].Attempts)
}

func TestSuccessClearsLastError(t *testing.T) {
	f := testfixture.New(t)
	receiver := f.ConnectAccounting()
	receiver.SetStatusCode(path, http.StatusInternalServerError)
	attemptOneEntry(f)
	receiver.SetStatusCode(path, http.StatusOK)
	expireDelays(f)

	deliverEntries(f)

	entry := f.ListJournalEntries()[0]
	assert.Equal(t, model.JournalSynced, entry.SyncStatus)
	assert.Nil(t, entry.LastError)
}

func TestConcurrentDeliveriesSendEachEntryOnce(t *testing.T) {
	f := testfixture.New(t)
	receiver := f.ConnectAccounting()
	postEntries(f.Organization, 40)

	errs := testfixture.CallConcurrently(6, func(int) error { return f.App.Accounting.DeliverEntries(f.Ctx, f.Owner.OrgID) })

	require.Empty(t, lo.Compact(errs))
	assert.ElementsMatch(t, listEntryIDs(f), listEventIDs(receiver))
}

func TestEntriesGoOnlyToTheirOwnOrganization(t *testing.T) {
	f := testfixture.New(t)
	receiver := f.ConnectAccounting()
	other := f.CreateOrganization("USD")
	other.ConnectAccounting()
	postEntries(other, 1)

	attemptOneEntry(f)

	assert.Equal(t, listEntryIDs(f), listEventIDs(receiver))
}

// startDelivery runs DeliverEntries until stop, which cancels it and waits for it.
func startDelivery(f *testfixture.Fixture) (stop func()) {
	ctx, cancel := context.WithCancel(f.Ctx)
	result := make(chan error, 1)
	go func() { result <- f.App.Accounting.DeliverEntries(ctx, f.Owner.OrgID) }()
	return func() {
		cancel()
		assert.ErrorIs(f.T, <-result, context.Canceled)
	}
}

func TestDeliveryHoldsNoConnectionWhileWaiting(t *testing.T) {
	f, server := testfixture.New(t), startBlockingServer(t)
	f.SetAccountingEndpoint(server.url)
	postEntries(f.Organization, 1)

	defer startDelivery(f)()
	server.waitForRequests(t, 1)

	assert.Zero(t, f.DB.Pool().Stats().InUse)
}

func TestEntryInFlightIsNotAttemptedAgain(t *testing.T) {
	f, server := testfixture.New(t), startBlockingServer(t)
	f.SetAccountingEndpoint(server.url)
	postEntries(f.Organization, 1)
	defer startDelivery(f)()
	server.waitForRequests(t, 1)

	deliverEntries(f)

	assert.EqualValues(t, 1, server.requestCount.Load())
}

func TestInterruptedAttemptIsRepeatedAfterLease(t *testing.T) {
	f, server := testfixture.New(t), startBlockingServer(t)
	f.SetAccountingEndpoint(server.url)
	postEntries(f.Organization, 1)
	stop := startDelivery(f)
	server.waitForRequests(t, 1)
	stop()
	server.release()
	expireDelays(f)

	deliverEntries(f)

	entry := f.ListJournalEntries()[0]
	assert.Equal(t, model.JournalSynced, entry.SyncStatus)
	assert.Equal(t, 1, entry.Attempts)
}

func TestPendingEntryWaitsWhileDisconnected(t *testing.T) {
	f := testfixture.New(t)
	f.ConnectAccounting()
	postEntries(f.Organization, 1)
	f.DisconnectAccounting()

	deliverEntries(f)

	assert.Zero(t, f.ListJournalEntries()[0].Attempts)
	assert.Nil(t, lo.Must(f.App.Accounting.GetNextDelay(f.Ctx, f.Owner.OrgID)))
	assert.Empty(t, lo.Must(f.App.Accounting.ListPendingOrganizationIDs(f.Ctx)))
}

func TestOrganizationIsListedOnceForManyPendingEntries(t *testing.T) {
	f := testfixture.New(t)
	f.ConnectAccounting()
	f.CreateOrganization("USD").ConnectAccounting()

	postEntries(f.Organization, 3)

	assert.Equal(t, []uuid.UUID{f.Owner.OrgID}, lo.Must(f.App.Accounting.ListPendingOrganizationIDs(f.Ctx)))
}

func TestNextDelayIsAtMostFirstRetryDelay(t *testing.T) {
	f := testfixture.NewWithSettings(t, map[string]string{"RETRY_DELAY": "1h", "MAX_RETRY_DELAY": "24h"})
	f.ConnectAccounting().SetStatusCode(path, http.StatusInternalServerError)
	attemptOneEntry(f)
	expireDelays(f)
	deliverEntries(f)

	assert.Equal(t, new(time.Hour), lo.Must(f.App.Accounting.GetNextDelay(f.Ctx, f.Owner.OrgID)))
}

func TestNoNextDelayWhenAllEntriesAreSynced(t *testing.T) {
	f := testfixture.New(t)
	f.ConnectAccounting()
	attemptOneEntry(f)

	assert.Nil(t, lo.Must(f.App.Accounting.GetNextDelay(f.Ctx, f.Owner.OrgID)))
}
