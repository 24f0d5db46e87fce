package accounting

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// The request bypasses CheckEndpoint, as a name that resolves to a private address does.
func TestClientRefusesNonPublicAddressAtConnectTime(t *testing.T) {
	server := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { t.Error("the server was reached") }))
	defer server.Close()
	client, err := NewClient(ClientOptions{Timeout: time.Minute})
	require.NoError(t, err)

	_, err = client.http.Get(server.URL) //nolint:bodyclose // A refused request has no response.

	require.ErrorIs(t, err, errNonPublicAddress)
	assert.Contains(t, describeFailure(err), "private network")
}

func TestClientUsesNoProxy(t *testing.T) {
	client, err := NewClient(ClientOptions{Timeout: time.Minute})
	require.NoError(t, err)

	assert.Nil(t, client.http.Transport.(*http.Transport).Proxy)
}

func TestClientRefusesInvalidCertificateAuthorities(t *testing.T) {
	_, err := NewClient(ClientOptions{CertificateAuthorities: "not PEM"})

	assert.ErrorContains(t, err, "ACCOUNTING_CA_FILE")
}
