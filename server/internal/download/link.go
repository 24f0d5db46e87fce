// Package download issues short-lived links to files, for a browser or a viewer that has no bearer token.
package download

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/encryption"
)

const linkLifetime = 5 * time.Minute

// ErrLinkExpired is returned for a token that is expired or that this server did not issue.
var ErrLinkExpired = apperror.New(apperror.KindNotFound, "link_expired", "This link has expired. Open the file again from Parwell.")

// Link names a file and the session that asked for it. The session's access is checked again at download.
type Link struct {
	SessionID uuid.UUID
	OrderID   uuid.UUID
	ExpiresAt time.Time
}

// NewLink returns a link to an order's PDF that starts at now.
func NewLink(sessionID, orderID uuid.UUID, now time.Time) Link {
	return Link{SessionID: sessionID, OrderID: orderID, ExpiresAt: now.Add(linkLifetime)}
}

// EncodeToken returns link as URL-safe text that cannot be read or forged without the keyring.
func EncodeToken(keyring *encryption.Keyring, link Link) (string, error) {
	encoded, err := json.Marshal(link)
	if err != nil {
		return "", fmt.Errorf("encode link to order %s: %w", link.OrderID, err)
	}
	return base64.RawURLEncoding.EncodeToString(keyring.Encrypt(encoded)), nil
}

// DecodeToken returns the link of a token that is still valid at now.
func DecodeToken(keyring *encryption.Keyring, token string, now time.Time) (Link, error) {
	ciphertext, err := base64.RawURLEncoding.DecodeString(token)
	if err != nil {
		return Link{}, ErrLinkExpired
	}
	var link Link
	encoded, err := keyring.Decrypt(ciphertext)
	if err != nil || json.Unmarshal(encoded, &link) != nil || !now.Before(link.ExpiresAt) {
		return Link{}, ErrLinkExpired
	}
	return link, nil
}
