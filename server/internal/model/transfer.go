package model

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// The statuses of a transfer.
const (
	TransferRequested DocumentStatus = "requested"
	TransferApproved  DocumentStatus = "approved"
	TransferRejected  DocumentStatus = "rejected"
	TransferInTransit DocumentStatus = "in_transit"
	TransferCompleted DocumentStatus = "completed"
	TransferCancelled DocumentStatus = "cancelled"
)

// PendingTransferStatuses lists, in order, the statuses from which a transfer can still move.
var PendingTransferStatuses = TextArray[DocumentStatus]{TransferRequested, TransferApproved, TransferInTransit}

// Transfer moves stock between two locations.
type Transfer struct {
	Document
	FromLocationID uuid.UUID
	ToLocationID   uuid.UUID
	RequestedBy    uuid.UUID
	ApprovedBy     *uuid.UUID
	ConfirmedBy    *uuid.UUID
}

// TransferLine is one variant on a transfer.
type TransferLine struct {
	ID           uuid.UUID
	OrgID        uuid.UUID
	TransferID   uuid.UUID
	Position     int
	VariantID    uuid.UUID
	QtyRequested int
	// QtySent equals QtyRequested until dispatch.
	QtySent     int
	QtyReceived *int
	// SentValue is the value that left the source, which the line carries through transit.
	SentValue decimal.Decimal
}
