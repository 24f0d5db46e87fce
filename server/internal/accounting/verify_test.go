package accounting_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/accounting"
	"parwell.app/server/internal/journal"
	"parwell.app/server/internal/ratelimit"
	"parwell.app/server/internal/testfixture"
)

func sendTestEvent(f *testfixture.Fixture) (*accounting.TestResult, error) {
	return f.App.Accounting.SendTestEvent(f.Ctx, f.Owner.Actor)
}

func TestTestEventReportsSuccess(t *testing.T) {
	f := testfixture.New(t)
	receiver := f.ConnectAccounting()

	result, err := sendTestEvent(f)

	require.NoError(t, err)
	assert.True(t, result.IsSuccess)
	assert.Contains(t, string(receiver.ListRequests(path)[0].Body), `"type":"connection.test"`)
}

func TestTestEventReportsFailure(t *testing.T) {
	f := testfixture.New(t)
	f.ConnectAccounting().SetStatusCode(path, http.StatusUnauthorized)

	result, err := sendTestEvent(f)

	require.NoError(t, err)
	assert.Equal(t, &accounting.TestResult{Message: "The accounting system denied access. Check its signing secret (HTTP 401)."}, result)
}

func TestTestEventNeedsConnection(t *testing.T) {
	_, err := sendTestEvent(testfixture.New(t))

	assert.ErrorIs(t, err, journal.ErrNotConnected)
}

func TestTestEventsAreRateLimited(t *testing.T) {
	f := testfixture.New(t)
	receiver := f.ConnectAccounting()

	var err error
	for range 21 {
		_, err = sendTestEvent(f)
	}

	require.ErrorIs(t, err, ratelimit.ErrRateLimited)
	assert.Len(t, receiver.ListRequests(path), 20)
}

func TestTestEventWithIdempotencyKeyHoldsNoConnection(t *testing.T) {
	f, server := testfixture.New(t), startBlockingServer(t)
	f.SetAccountingEndpoint(server.url)
	request := f.NewRequest(f.Owner, http.MethodPost, "/organization/accounting/test", nil)
	request.Header.Set("Idempotency-Key", "key")
	statusCodes := make(chan int)

	go func() { statusCodes <- f.Serve(request).Code }()
	server.waitForRequests(t, 1)

	assert.Zero(t, f.DB.Pool().Stats().InUse)
	server.release()
	assert.Equal(t, http.StatusOK, <-statusCodes)
}
