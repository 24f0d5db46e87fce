package accounting

import (
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"net/http"
)

// describeFailure words err for a bookkeeper. It quotes neither the endpoint nor the response,
// because members other than the owner read it.
func describeFailure(err error) string {
	if status, ok := errors.AsType[statusError](err); ok {
		return fmt.Sprintf("%s (HTTP %d).", describeStatus(status.statusCode), status.statusCode)
	}
	dnsError, isDNSError := errors.AsType[*net.DNSError](err)
	networkError, isNetworkError := errors.AsType[net.Error](err)
	_, isCertificateError := errors.AsType[*tls.CertificateVerificationError](err)
	switch {
	case errors.Is(err, errMalformedEndpoint):
		return "Enter the full web address, starting with https://"
	case errors.Is(err, errEndpointCredentials):
		return "The address can't contain a user name or password."
	case errors.Is(err, errInsecureEndpoint):
		return "The address must start with https://"
	case errors.Is(err, errNonPublicAddress):
		return "The address leads to a private network. Parwell only sends to public internet addresses."
	case isDNSError && dnsError.IsNotFound:
		return "The accounting system's address wasn't found. Check its spelling."
	case isCertificateError:
		return "The accounting system's security certificate isn't valid."
	case isNetworkError && networkError.Timeout():
		return "The accounting system didn't answer in time."
	default:
		return "Parwell couldn't reach the accounting system."
	}
}

func describeStatus(statusCode int) string {
	switch {
	case statusCode == http.StatusUnauthorized || statusCode == http.StatusForbidden:
		return "The accounting system denied access. Check its signing secret"
	case statusCode == http.StatusNotFound || statusCode == http.StatusGone:
		return "The accounting system doesn't know this address"
	case statusCode == http.StatusTooManyRequests:
		return "The accounting system is too busy"
	case statusCode >= http.StatusInternalServerError:
		return "The accounting system had a problem on its side"
	case statusCode >= http.StatusBadRequest:
		return "The accounting system refused what Parwell sent"
	default:
		return "The address forwards to another one. Use the final address in Settings"
	}
}
