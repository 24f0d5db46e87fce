package model

import (
	"time"

	"github.com/google/uuid"
)

// InvitationState is the stored state of an invitation. An open one may have expired.
type InvitationState string

// The invitation states.
const (
	InvitationOpen     InvitationState = "open"
	InvitationAccepted InvitationState = "accepted"
	InvitationRevoked  InvitationState = "revoked"
)

// Invitation offers grants to the user who has Email and knows the code.
type Invitation struct {
	ID    uuid.UUID
	OrgID uuid.UUID
	// InviterID is the member who issued the current code.
	InviterID uuid.UUID
	Email     string
	Grants
	CodeDigest []byte
	State      InvitationState
	SentAt     time.Time
	ExpiresAt  time.Time
}
