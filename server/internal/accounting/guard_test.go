package accounting_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/accounting"
)

// These tests call pure functions: no address below is resolved or dialed.

func TestCheckAddressRefusesNonPublicAddress(t *testing.T) {
	for _, address := range []string{
		"0.0.0.0", "127.0.0.1", "127.8.8.8", "10.1.2.3", "172.16.0.1", "192.168.1.1", "169.254.1.1", "100.64.0.1",
		"198.18.0.1", "224.0.0.1", "255.255.255.255",
		"::", "::1", "fe80::1", "fe80::1%eth0", "fd00::1", "ff02::1", "::ffff:10.0.0.1", "::10.0.0.1", "64:ff9b::a00:1", "2002:a00:1::",
	} {
		assert.Error(t, accounting.AddressPolicy{}.CheckAddress(netip.MustParseAddr(address)), address)
	}
}

func TestCheckAddressAcceptsPublicAddress(t *testing.T) {
	for _, address := range []string{"172.32.0.1", "100.128.0.1", "::ffff:172.32.0.1", "2a00::1"} {
		assert.NoError(t, accounting.AddressPolicy{}.CheckAddress(netip.MustParseAddr(address)), address)
	}
}

func TestCheckAddressAcceptsOnlyAllowedPrivateNetwork(t *testing.T) {
	policy := accounting.AddressPolicy{AllowedNetworks: []netip.Prefix{netip.MustParsePrefix("10.1.0.0/16")}}

	require.NoError(t, policy.CheckAddress(netip.MustParseAddr("10.1.2.3")))
	assert.Error(t, policy.CheckAddress(netip.MustParseAddr("10.2.0.1")))
}

func TestCheckEndpointAcceptsHTTPS(t *testing.T) {
	for _, endpoint := range []string{"https://books.example", "HTTPS://books.example:8443/in?token=1", "https://[2a00::1]/in"} {
		assert.NoError(t, accounting.AddressPolicy{}.CheckEndpoint(endpoint), endpoint)
	}
}

func TestCheckEndpointRefusesInvalidURL(t *testing.T) {
	for _, endpoint := range []string{
		"", "books.example/in", "https://", "https:///in", "http://books.example", "ftp://books.example", "https://a:b@books.example",
		"https://books.example:0", "https://books.example:70000", "https://books.example/a b", "https://books.example/\r\nX:1",
		"https://10.0.0.1", "https://[::1]", "https://LOCALHOST", "http://127.0.0.1",
	} {
		assert.Error(t, accounting.AddressPolicy{}.CheckEndpoint(endpoint), endpoint)
	}
}

func TestPlainLoopbackPolicyAllowsOnlyLoopback(t *testing.T) {
	policy := accounting.AddressPolicy{AllowPlainLoopback: true}

	for _, endpoint := range []string{"http://127.0.0.1:8080/in", "http://localhost:8080", "http://[::1]:8080"} {
		require.NoError(t, policy.CheckEndpoint(endpoint), endpoint)
	}
	for _, endpoint := range []string{"http://books.example", "http://10.0.0.1", "https://10.0.0.1", "ftp://127.0.0.1"} {
		assert.Error(t, policy.CheckEndpoint(endpoint), endpoint)
	}
}

func TestAllowedNetworkStillNeedsHTTPS(t *testing.T) {
	policy := accounting.AddressPolicy{AllowedNetworks: []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}}

	assert.Error(t, policy.CheckEndpoint("http://127.0.0.1"))
}
