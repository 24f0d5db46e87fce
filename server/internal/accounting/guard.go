package accounting

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"syscall"

	"code.dny.dev/ssrf"
)

var (
	errMalformedEndpoint   = errors.New("endpoint is not an absolute HTTP URL")
	errEndpointCredentials = errors.New("endpoint contains user information")
	errInsecureEndpoint    = errors.New("endpoint scheme is not https")
	errNonPublicAddress    = errors.New("address is not public")
)

// publicAddresses knows IANA's registries of special-purpose addresses.
var publicAddresses = ssrf.New()

// AddressPolicy keeps an owner from aiming the server at the network that it runs in.
// Its zero value allows only HTTPS to public addresses.
type AddressPolicy struct {
	// AllowedNetworks may be reached although they are not public.
	AllowedNetworks []netip.Prefix
	// AllowPlainLoopback permits loopback addresses, with or without TLS.
	AllowPlainLoopback bool
}

// CheckAddress returns an error unless the server may connect to address.
func (p AddressPolicy) CheckAddress(address netip.Addr) error {
	address = address.Unmap()
	isAllowed := p.AllowPlainLoopback && address.IsLoopback() ||
		slices.ContainsFunc(p.AllowedNetworks, func(network netip.Prefix) bool { return network.Contains(address) })
	if !isAllowed && publicAddresses.SafeAddr(address) != nil {
		return fmt.Errorf("%w: %s", errNonPublicAddress, address)
	}
	return nil
}

// CheckEndpoint refuses what the URL alone shows to be wrong. It resolves no name, since the answer could
// change before the connection is made. checkDialedAddress covers names.
func (p AddressPolicy) CheckEndpoint(endpoint string) error {
	parsed, err := url.Parse(endpoint)
	if err != nil || parsed.Hostname() == "" || !isValidPort(parsed.Port()) || strings.Contains(endpoint, " ") {
		return errMalformedEndpoint
	}
	if parsed.User != nil {
		return errEndpointCredentials
	}
	address, isLiteral := parseHostAddress(parsed.Hostname())
	isPlainAllowed := p.AllowPlainLoopback && address.IsLoopback()
	if parsed.Scheme != "https" && (parsed.Scheme != "http" || !isPlainAllowed) {
		return errInsecureEndpoint
	}
	if isLiteral {
		return p.CheckAddress(address)
	}
	return nil
}

// checkDialedAddress is a net.Dialer.Control function: it sees each resolved address before a packet is sent to it.
func (p AddressPolicy) checkDialedAddress(_, address string, _ syscall.RawConn) error {
	addressPort, err := netip.ParseAddrPort(address)
	if err != nil {
		return fmt.Errorf("parse dialed address %q: %w", address, err)
	}
	return p.CheckAddress(addressPort.Addr())
}

func parseHostAddress(host string) (address netip.Addr, isLiteral bool) {
	if strings.EqualFold(host, "localhost") {
		host = "127.0.0.1"
	}
	address, err := netip.ParseAddr(host)
	return address, err == nil
}

func isValidPort(port string) bool {
	number, err := strconv.ParseUint(port, 10, 16)
	return port == "" || err == nil && number > 0
}
