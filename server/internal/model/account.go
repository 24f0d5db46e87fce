package model

import (
	"time"

	"github.com/google/uuid"

	"parwell.app/server/internal/money"
)

// User is an account. Email is stored in lower case.
type User struct {
	ID           uuid.UUID
	Email        string
	DisplayName  string
	PasswordHash string
	CreatedAt    time.Time
}

// Session backs one bearer token. Deleting the row revokes the token.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// PasswordReset holds the latest reset code of an address.
type PasswordReset struct {
	Email        string `gorm:"primaryKey"`
	CodeDigest   []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// Organization is one business. Every other business row belongs to exactly one.
type Organization struct {
	ID                 uuid.UUID
	Name               string
	Currency           money.Currency
	TimeZone           string
	AccountingEndpoint *string
	AccountCodes       *AccountCodes `gorm:"serializer:json"`
	// EncryptedSigningSecret is set exactly when AccountingEndpoint is.
	EncryptedSigningSecret []byte
	CreatedAt              time.Time
	// ClosedAt is set when the owner deletes their account, which leaves the organization without users.
	ClosedAt *time.Time
}

// AccountCodes names the organization's accounts in its accounting system.
type AccountCodes struct {
	Inventory string `json:"inventory"`
	COGS      string `json:"cogs"`
	Shrinkage string `json:"shrinkage"`
	Payable   string `json:"payable"`
}
