package accounting_test

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
	path         = testfixture.AccountingPath
)

// postEntries makes entryCount adjustments, each of which posts one entry of 2.50.
func postEntries(organization *testfixture.Organization, entryCount int) {
	key := organization.CreateItem(testfixture.Item{Name: "Gauze", OnHand: entryCount}).StockLevelKey
	for range entryCount {
		organization.MustAdjustStock(key, -1, model.ReasonUsed)
	}
}

func deliverEntries(f *testfixture.Fixture) {
	f.T.Helper()
	require.NoError(f.T, f.App.Accounting.DeliverEntries(f.Ctx, f.Owner.OrgID))
}

// expireDelays ends every backoff and lease, which run on PostgreSQL's clock.
func expireDelays(f *testfixture.Fixture) {
	f.T.Helper()
	require.NoError(f.T, f.DB.Query(f.Ctx).Exec("UPDATE journal_entries SET next_attempt_at = now()").Error)
}

// attemptOneEntry posts an entry and returns it after its first attempt.
func attemptOneEntry(f *testfixture.Fixture) model.JournalEntry {
	f.T.Helper()
	postEntries(f.Organization, 1)
	deliverEntries(f)
	entries := f.ListJournalEntries()
	return entries[len(entries)-1]
}

func waitForStatus(t *testing.T, organization *testfixture.Organization, expected model.JournalSyncStatus) {
	t.Helper()
	require.Eventually(t, func() bool {
		return lo.EveryBy(organization.ListJournalEntries(), func(entry model.JournalEntry) bool { return entry.SyncStatus == expected })
	}, waitTimeout, pollInterval)
}

func startServer(t *testing.T, handler http.HandlerFunc) (url string) {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server.URL
}

// blockingServer responds with 200 only after release is called.
type blockingServer struct {
	url          string
	requestCount atomic.Int32
	release      func()
}

func startBlockingServer(t *testing.T) *blockingServer {
	t.Helper()
	released := make(chan struct{})
	server := &blockingServer{release: func() { close(released) }}
	server.url = startServer(t, func(http.ResponseWriter, *http.Request) {
		server.requestCount.Add(1)
		select {
		case <-released:
		case <-t.Context().Done():
		}
	})
	return server
}

func (s *blockingServer) waitForRequests(t *testing.T, expectedCount int32) {
	t.Helper()
	require.Eventually(t, func() bool { return s.requestCount.Load() >= expectedCount }, waitTimeout, pollInterval)
}
