package model

import (
	"time"

	"github.com/google/uuid"
)

// PendingMail is a message that has not been delivered yet.
type PendingMail struct {
	ID               uuid.UUID
	EncryptedMessage []byte
	CreatedAt        time.Time
}
