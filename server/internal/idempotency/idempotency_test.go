package idempotency_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/encryption"
	"parwell.app/server/internal/idempotency"
	"parwell.app/server/internal/testfixture"
)

// countingWriter runs a write whose response body holds the number of times that it has run.
type countingWriter struct {
	store    idempotency.Store
	runCount atomic.Int32
}

func newCountingWriter(f *testfixture.Fixture) *countingWriter {
	f.T.Helper()
	keyring, err := encryption.NewKeyring("secret")
	require.NoError(f.T, err)
	return &countingWriter{store: idempotency.Store{Database: f.DB, Keyring: keyring}}
}

func (w *countingWriter) sendRequest(ctx context.Context, request idempotency.Request) (string, error) {
	response, err := w.store.RunOnce(ctx, request, func(context.Context) (idempotency.Response, error) {
		return idempotency.Response{Status: http.StatusOK, Body: fmt.Appendf(nil, "response %d", w.runCount.Add(1))}, nil
	})
	return string(response.Body), err
}

func newRequest() idempotency.Request {
	return idempotency.Request{UserID: uuid.New(), Key: "key", Content: []byte("content")}
}

func TestKeyIsScopedToItsUser(t *testing.T) {
	f := testfixture.New(t)
	writer := newCountingWriter(f)
	_, err := writer.sendRequest(f.Ctx, newRequest())
	require.NoError(t, err)

	body, err := writer.sendRequest(f.Ctx, newRequest())

	require.NoError(t, err)
	assert.Equal(t, "response 2", body)
}

func TestKeyLasts30Days(t *testing.T) {
	f := testfixture.New(t)
	writer, request := newCountingWriter(f), newRequest()
	_, err := writer.sendRequest(f.Ctx, request)
	require.NoError(t, err)
	f.Clock.Advance(30 * 24 * time.Hour)

	body, err := writer.sendRequest(f.Ctx, request)

	require.NoError(t, err)
	assert.Equal(t, "response 1", body)
}

func TestFailedWriteRollsBackWithItsKey(t *testing.T) {
	f := testfixture.New(t)
	errInjected := errors.New("injected failure")

	_, err := newCountingWriter(f).store.RunOnce(f.Ctx, newRequest(), func(ctx context.Context) (idempotency.Response, error) {
		_, err := catalog.CreateCategory(ctx, f.DB, f.Owner.Actor, catalog.CategoryInput{Name: "Hygiene"})
		require.NoError(t, err)
		return idempotency.Response{}, errInjected
	})

	require.ErrorIs(t, err, errInjected)
	assert.Zero(t, f.CountRows("categories"))
	assert.Zero(t, f.CountRows("idempotency_keys"))
}

func TestStoredResponseIsEncrypted(t *testing.T) {
	f := testfixture.New(t)

	body, err := newCountingWriter(f).sendRequest(f.Ctx, newRequest())

	require.NoError(t, err)
	stored, err := database.FindOne[struct{ EncryptedResponse []byte }](f.DB.Query(f.Ctx).Table("idempotency_keys"))
	require.NoError(t, err)
	assert.NotContains(t, string(stored.EncryptedResponse), body)
}

func TestCleanupDeletesOnlyKeysPastTheirLifetime(t *testing.T) {
	f := testfixture.New(t)
	writer := newCountingWriter(f)
	for _, key := range []string{"46 days old", "30 days old"} {
		_, err := writer.sendRequest(f.Ctx, idempotency.Request{UserID: f.Owner.UserID, Key: key})
		require.NoError(t, err)
		f.Clock.Advance(16 * 24 * time.Hour)
	}
	f.Clock.Advance(14 * 24 * time.Hour)

	require.NoError(t, idempotency.DeleteExpiredKeys(f.Ctx, f.DB))

	keys, err := database.FindAll[string](f.DB.Query(f.Ctx).Raw("SELECT key FROM idempotency_keys"))
	require.NoError(t, err)
	assert.Equal(t, []string{"30 days old"}, keys)
}
