package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/httpapi/generated"
	"parwell.app/server/internal/testfixture"
)

func serveWithFixedKey(f *testfixture.Fixture, request *http.Request) *httptest.ResponseRecorder {
	request.Header.Set("Idempotency-Key", "fixed-key")
	return f.Serve(request)
}

func TestResentRequestAppliesOnceAndReturnsFirstResponse(t *testing.T) {
	f := testfixture.New(t)
	level := f.CreateItem(testfixture.Item{OnHand: 5})
	previousEntryCount := f.CountRows("activity_entries")

	first := serveWithFixedKey(f, newUsageRequest(f, level.StockLevelKey, 1, level.Version))
	second := serveWithFixedKey(f, newUsageRequest(f, level.StockLevelKey, 1, level.Version))

	assert.Equal(t, http.StatusOK, second.Code)
	assert.Equal(t, first.Body.String(), second.Body.String())
	assert.Equal(t, 4, f.GetLevel(level.StockLevelKey).OnHand)
	assert.Equal(t, previousEntryCount+1, f.CountRows("activity_entries"))
}

func TestConcurrentResendsApplyOnce(t *testing.T) {
	f := testfixture.New(t)

	responses := testfixture.CallConcurrently(16, func(int) *httptest.ResponseRecorder {
		return serveWithFixedKey(f, f.NewRequest(f.Owner, http.MethodPost, "/categories", testfixture.JSON{"name": "Hygiene"}))
	})

	for _, response := range responses {
		assert.Equal(t, http.StatusCreated, response.Code)
		assert.Equal(t, responses[0].Body.String(), response.Body.String())
	}
	assert.Equal(t, 1, f.CountRows("categories"))
}

func TestKeyWithAnotherRequestGives422(t *testing.T) {
	f := testfixture.New(t)
	level, otherLevel := f.CreateItem(testfixture.Item{OnHand: 5}), f.CreateItem(testfixture.Item{OnHand: 5})
	require.Equal(t, http.StatusOK, serveWithFixedKey(f, newUsageRequest(f, level.StockLevelKey, 1, level.Version)).Code)
	requests := map[string]*http.Request{
		"another body": newUsageRequest(f, level.StockLevelKey, 2, level.Version),
		"another path": newUsageRequest(f, otherLevel.StockLevelKey, 1, otherLevel.Version),
	}
	for name, request := range requests {
		refusal := testfixture.DecodeResponse[generated.Error](t, serveWithFixedKey(f, request), http.StatusUnprocessableEntity)

		assert.Equal(t, "idempotency_key_reused", refusal.Code, name)
	}
}

func TestKeyOfRefusedRequestCanBeSentAgain(t *testing.T) {
	f := testfixture.New(t)
	level := f.CreateItem(testfixture.Item{OnHand: 5})
	require.Equal(t, http.StatusConflict, serveWithFixedKey(f, newUsageRequest(f, level.StockLevelKey, 1, level.Version-1)).Code)

	response := serveWithFixedKey(f, newUsageRequest(f, level.StockLevelKey, 1, level.Version))

	assert.Equal(t, http.StatusOK, response.Code)
}

func TestKeyLongerThan128CharactersGives400(t *testing.T) {
	f := testfixture.New(t)
	request := f.NewRequest(f.Owner, http.MethodPost, "/categories", testfixture.JSON{"name": "Hygiene"})
	request.Header.Set("Idempotency-Key", strings.Repeat("k", 129))

	assert.Equal(t, http.StatusBadRequest, f.Serve(request).Code)
}
