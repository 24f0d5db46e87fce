package accounting

import (
	"bytes"
	"context"
	"crypto/tls"
	"crypto/x509"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"strconv"
	"time"

	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
)

const maxResponseBytes = 64 << 10

// ClientOptions configures NewClient.
type ClientOptions struct {
	Policy AddressPolicy
	// Timeout limits one request, from the name lookup to the end of the response.
	Timeout time.Duration
	// CertificateAuthorities holds PEM certificates that are trusted beside the system's. It may be empty.
	CertificateAuthorities string
}

// Client posts signed events to the endpoints that its policy allows.
type Client struct {
	AddressPolicy
	http *http.Client
}

// statusError is a response other than 2xx.
type statusError struct {
	statusCode int
}

func (e statusError) Error() string {
	return fmt.Sprintf("endpoint responded with status %d", e.statusCode)
}

// NewClient returns a client that uses no proxy and follows no redirect, since either would bypass the policy.
func NewClient(options ClientOptions) (*Client, error) {
	roots, err := loadRootCertificates(options.CertificateAuthorities)
	if err != nil {
		return nil, err
	}
	dialer := &net.Dialer{Timeout: options.Timeout, Control: options.Policy.checkDialedAddress}
	return &Client{AddressPolicy: options.Policy, http: &http.Client{
		Timeout:       options.Timeout,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		Transport: &http.Transport{
			DialContext:            dialer.DialContext,
			TLSClientConfig:        &tls.Config{RootCAs: roots},
			TLSHandshakeTimeout:    options.Timeout,
			MaxResponseHeaderBytes: maxResponseBytes,
			MaxIdleConns:           100,
			MaxIdleConnsPerHost:    batchSize,
			IdleConnTimeout:        30 * time.Second,
			DisableCompression:     true,
		},
	}}, nil
}

// loadRootCertificates returns nil, which selects the system's roots, when additionalPEM is empty.
func loadRootCertificates(additionalPEM string) (*x509.CertPool, error) {
	if additionalPEM == "" {
		return nil, nil
	}
	roots, err := x509.SystemCertPool()
	if err != nil {
		return nil, fmt.Errorf("load system certificates: %w", err)
	}
	if !roots.AppendCertsFromPEM([]byte(additionalPEM)) {
		return nil, errors.New("ACCOUNTING_CA_FILE holds no PEM certificate")
	}
	return roots, nil
}

// sendEvent makes one request, signed at now. It returns nil only for a 2xx response.
func (c *Client) sendEvent(ctx context.Context, connection *Connection, event event, now time.Time) error {
	// The policy may have become stricter since the endpoint was stored.
	if err := c.CheckEndpoint(connection.Endpoint); err != nil {
		return err
	}
	request, err := buildSignedRequest(ctx, connection, event, now)
	if err != nil {
		return err
	}
	response, err := c.http.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	// The body is read only so that the connection can be reused.
	_, _ = io.CopyN(io.Discard, response.Body, maxResponseBytes)
	if response.StatusCode < http.StatusOK || response.StatusCode >= http.StatusMultipleChoices {
		return statusError{response.StatusCode}
	}
	return nil
}

func buildSignedRequest(ctx context.Context, connection *Connection, event event, now time.Time) (*http.Request, error) {
	eventID := event.ID.String()
	body, err := json.Marshal(event)
	if err != nil {
		return nil, fmt.Errorf("encode event %s: %w", eventID, err)
	}
	signer, err := standardwebhooks.NewWebhook(connection.SigningSecret)
	if err != nil {
		return nil, fmt.Errorf("decode signing secret: %w", err)
	}
	signature, err := signer.Sign(eventID, now, body)
	if err != nil {
		return nil, fmt.Errorf("sign event %s: %w", eventID, err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, connection.Endpoint, bytes.NewReader(body))
	if err != nil {
		return nil, errMalformedEndpoint
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("User-Agent", "Parwell")
	request.Header.Set("Idempotency-Key", eventID)
	request.Header.Set(standardwebhooks.HeaderWebhookID, eventID)
	request.Header.Set(standardwebhooks.HeaderWebhookTimestamp, strconv.FormatInt(now.Unix(), 10))
	request.Header.Set(standardwebhooks.HeaderWebhookSignature, signature)
	return request, nil
}
