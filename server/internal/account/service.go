// Package account manages users, their sessions and passwords, and the life cycle of organizations.
package account

import (
	"crypto/rand"
	"fmt"
	"strings"

	"golang.org/x/crypto/bcrypt"

	"parwell.app/server/internal/database"
	"parwell.app/server/internal/encryption"
	"parwell.app/server/internal/mail"
)

// Options configures a Service.
type Options struct {
	// TokenSecret signs session tokens.
	TokenSecret string
	// PasswordCost is bcrypt's work factor.
	PasswordCost int
	// AddressAttemptLimit bounds the requests without a token from one network address in each attemptWindow.
	AddressAttemptLimit int
	// Keyring digests reset codes.
	Keyring *encryption.Keyring
	Mail    *mail.Outbox
}

// Service holds the use cases that need the server's secrets.
type Service struct {
	db      *database.Database
	options Options
	// decoyPasswordHash is compared for an unknown email, so that timing does not reveal which have accounts.
	decoyPasswordHash []byte
}

// NewService returns a Service that stores accounts in db.
func NewService(db *database.Database, options Options) (*Service, error) {
	decoyPasswordHash, err := bcrypt.GenerateFromPassword([]byte(rand.Text()), options.PasswordCost)
	if err != nil {
		return nil, fmt.Errorf("hash password at cost %d: %w", options.PasswordCost, err)
	}
	return &Service{db: db, options: options, decoyPasswordHash: decoyPasswordHash}, nil
}

// NormalizeEmail returns the form in which addresses are stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}
