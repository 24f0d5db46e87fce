package accounting_test

import (
	"encoding/pem"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/accounting"
	"parwell.app/server/internal/accounting/accountingtest"
	"parwell.app/server/internal/model"
	"parwell.app/server/internal/testfixture"
)

func TestOnly2xxIsSuccess(t *testing.T) {
	f := testfixture.New(t)
	receiver := f.ConnectAccounting()

	for statusCode, isSuccess := range map[int]bool{200: true, 202: true, 204: true, 304: false, 400: false, 409: false, 429: false, 503: false} {
		receiver.SetStatusCode(path, statusCode)

		assert.Equal(t, isSuccess, attemptOneEntry(f).SyncStatus == model.JournalSynced, "status %d", statusCode)
	}
}

func TestRedirectIsNotFollowed(t *testing.T) {
	f := testfixture.New(t)
	target := startServer(t, func(http.ResponseWriter, *http.Request) { t.Error("the redirect was followed") })
	f.SetAccountingEndpoint(startServer(t, http.RedirectHandler(target, http.StatusTemporaryRedirect).ServeHTTP))

	assert.Contains(t, *attemptOneEntry(f).LastError, "forwards to another")
}

func TestLastErrorQuotesNeitherResponseNorEndpoint(t *testing.T) {
	f := testfixture.New(t)
	f.SetAccountingEndpoint(startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		http.Error(writer, "stack trace", http.StatusInternalServerError)
	}) + "/token")

	assert.Equal(t, "The accounting system had a problem on its side (HTTP 500).", *attemptOneEntry(f).LastError)
}

func TestDroppedConnectionIsFailure(t *testing.T) {
	f := testfixture.New(t)
	f.SetAccountingEndpoint(startServer(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }))

	assert.Equal(t, "Parwell couldn't reach the accounting system.", *attemptOneEntry(f).LastError)
}

func TestRequestTimesOut(t *testing.T) {
	f := testfixture.NewWithSettings(t, map[string]string{"ACCOUNTING_TIMEOUT": "50ms"})
	f.SetAccountingEndpoint(startBlockingServer(t).url)

	assert.Equal(t, "The accounting system didn't answer in time.", *attemptOneEntry(f).LastError)
}

func TestUnboundedResponseIsNotReadInFull(t *testing.T) {
	f := testfixture.New(t)
	const maxChunkCount = 256
	chunkCounts := make(chan int, 1)
	f.SetAccountingEndpoint(startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		chunk, chunkCount := make([]byte, 1<<20), 0
		for ; chunkCount < maxChunkCount; chunkCount++ {
			if _, err := writer.Write(chunk); err != nil {
				break
			}
		}
		chunkCounts <- chunkCount
	}))

	assert.Equal(t, model.JournalSynced, attemptOneEntry(f).SyncStatus)
	assert.Less(t, <-chunkCounts, maxChunkCount)
}

func TestUntrustedCertificateIsFailure(t *testing.T) {
	f := testfixture.New(t)
	server := httptest.NewTLSServer(&accountingtest.Receiver{})
	defer server.Close()
	f.SetAccountingEndpoint(server.URL)

	assert.Contains(t, *attemptOneEntry(f).LastError, "certificate")
}

func TestConfiguredCertificateAuthorityIsTrusted(t *testing.T) {
	server := httptest.NewTLSServer(&accountingtest.Receiver{})
	defer server.Close()
	certificatePath := filepath.Join(t.TempDir(), "ca.pem")
	require.NoError(t, os.WriteFile(certificatePath, pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: server.Certificate().Raw}), 0o600))
	f := testfixture.NewWithSettings(t, map[string]string{"ACCOUNTING_CA_FILE": certificatePath})
	f.SetAccountingEndpoint(server.URL)

	assert.Equal(t, model.JournalSynced, attemptOneEntry(f).SyncStatus)
}

func TestAllowedNetworksSettingReachesPolicy(t *testing.T) {
	f := testfixture.NewWithSettings(t, map[string]string{"ACCOUNTING_ALLOWED_NETWORKS": "10.1.0.0/16,fd00::/8"})

	assert.Equal(t, "[10.1.0.0/16 fd00::/8]", fmt.Sprint(f.App.Accounting.Client.AllowedNetworks))
}

func TestStoredEndpointIsCheckedAgainstCurrentPolicy(t *testing.T) {
	f := testfixture.New(t)
	receiver := f.ConnectAccounting()
	productionClient, err := accounting.NewClient(accounting.ClientOptions{Timeout: time.Minute})
	require.NoError(t, err)
	f.App.Accounting.Client = productionClient

	assert.Contains(t, *attemptOneEntry(f).LastError, "https://")
	assert.Empty(t, receiver.ListRequests(path))
}
