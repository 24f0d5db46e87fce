package download_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/download"
	"parwell.app/server/internal/encryption"
)

var issueTime = time.Date(2027, time.March, 10, 12, 0, 0, 0, time.UTC)

func issueToken(t *testing.T, secret string) (*encryption.Keyring, download.Link, string) {
	t.Helper()
	keyring, err := encryption.NewKeyring(strings.Repeat(secret, 32))
	require.NoError(t, err)
	link := download.NewLink(uuid.New(), uuid.New(), issueTime)
	token, err := download.EncodeToken(keyring, link)
	require.NoError(t, err)
	return keyring, link, token
}

func TestTokenHoldsLinkUntilExpiry(t *testing.T) {
	keyring, link, token := issueToken(t, "a")

	decoded, err := download.DecodeToken(keyring, token, link.ExpiresAt.Add(-time.Second))

	require.NoError(t, err)
	assert.Equal(t, link, decoded)
}

func TestTokenThatServerDidNotIssueIsRefused(t *testing.T) {
	keyring, _, token := issueToken(t, "a")
	_, _, foreignToken := issueToken(t, "b")

	for name, text := range map[string]string{"other key": foreignToken, "truncated": token[:len(token)-4], "not base64": "%%%", "empty": ""} {
		_, err := download.DecodeToken(keyring, text, issueTime)

		assert.ErrorIs(t, err, download.ErrLinkExpired, name)
	}
}
