package httpapi_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/testfixture"
)

func TestInternalErrorHidesItsCause(t *testing.T) {
	f := testfixture.New(t)
	require.NoError(t, f.DB.Query(f.Ctx).Exec("ALTER TABLE alerts RENAME TO renamed_alerts").Error)

	response := f.Send(f.Owner, http.MethodGet, "/alerts", nil)

	assert.Equal(t, "internal", testfixture.DecodeResponse[generated.Error](t, response, http.StatusInternalServerError).Code)
	assert.NotContains(t, response.Body.String(), "alerts")
}

func TestOnlyReadinessFailsWithoutDatabase(t *testing.T) {
	f := testfixture.New(t)
	require.NoError(t, f.DB.Close())

	assert.Equal(t, http.StatusOK, f.Send(nil, http.MethodGet, "/healthz", nil).Code)
	assert.Equal(t, http.StatusServiceUnavailable, f.Send(nil, http.MethodGet, "/readyz", nil).Code)
}

func TestResponseIsNotCacheable(t *testing.T) {
	f := testfixture.New(t)

	assert.Equal(t, "no-store", f.Send(f.Owner, http.MethodGet, "/stock", nil).Header().Get("Cache-Control"))
}

func TestSignInLimitIgnoresForwardedAddressAndSendsRetryAfter(t *testing.T) {
	f := testfixture.New(t)
	var response *httptest.ResponseRecorder

	for index := range 11 {
		request := f.NewRequest(nil, http.MethodPost, "/auth/sign-in", testfixture.JSON{"email": f.Owner.Email, "password": "incorrect"})
		request.Header.Set("X-Forwarded-For", fmt.Sprintf("198.51.100.%d", index))
		response = f.Serve(request)
	}

	assert.Equal(t, http.StatusTooManyRequests, response.Code)
	assert.Equal(t, "900", response.Header().Get("Retry-After"))
}
