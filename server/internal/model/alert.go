package model

import (
	"time"

	"github.com/google/uuid"
)

// AlertState is the stage of an alert.
type AlertState string

// The states of an alert. A stock level has at most one active alert.
const (
	AlertActive    AlertState = "active"
	AlertDismissed AlertState = "dismissed"
	AlertResolved  AlertState = "resolved"
)

// Alert records that a stock level was low.
type Alert struct {
	ID         uuid.UUID
	OrgID      uuid.UUID
	LocationID uuid.UUID
	VariantID  uuid.UUID
	State      AlertState
	RaisedAt   time.Time
}
