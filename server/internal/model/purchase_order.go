package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// The statuses of a purchase order.
const (
	OrderDraft             DocumentStatus = "draft"
	OrderSubmitted         DocumentStatus = "submitted"
	OrderApproved          DocumentStatus = "approved"
	OrderRejected          DocumentStatus = "rejected"
	OrderSent              DocumentStatus = "sent"
	OrderPartiallyReceived DocumentStatus = "partially_received"
	OrderReceived          DocumentStatus = "received"
	OrderReconciled        DocumentStatus = "reconciled"
	OrderCancelled         DocumentStatus = "cancelled"
)

// OpenOrderStatuses lists, in order, the statuses from which an order can still move.
var OpenOrderStatuses = TextArray[DocumentStatus]{
	OrderDraft, OrderSubmitted, OrderApproved, OrderSent, OrderPartiallyReceived, OrderReceived,
}

// PurchaseOrder is an order from one vendor for one location. LineCount and the totals sum its lines.
type PurchaseOrder struct {
	Document
	VendorID         uuid.UUID
	LocationID       uuid.UUID
	CreatedBy        uuid.UUID
	ApprovedBy       *uuid.UUID
	ExpectedDate     *time.Time
	LineCount        int
	Total            decimal.Decimal
	ReceivedTotal    decimal.Decimal
	OutstandingTotal decimal.Decimal
	// ReorderID is the draft that reconciliation created for the shortfall.
	ReorderID *uuid.UUID
	ClosedAt  *time.Time
}

// OrderLine is one variant on an order. Its quantities are in stock units.
type OrderLine struct {
	ID               uuid.UUID
	OrgID            uuid.UUID
	OrderID          uuid.UUID
	Position         int
	VariantID        uuid.UUID
	VendorItemNumber string
	QtyOrdered       int
	QtyReceived      int
	Pack
	// ReceivedValue is what the line has posted to the payable account.
	ReceivedValue decimal.Decimal
	// ReceivedAt is when stock last arrived on this line.
	ReceivedAt *time.Time
	Flagged    bool
	FlagNote   string
}

// GetShortfall returns the quantity that was ordered and has not arrived.
func (l OrderLine) GetShortfall() int {
	return max(l.QtyOrdered-l.QtyReceived, 0)
}

// Receipt is one delivery against a purchase order.
type Receipt struct {
	ID                uuid.UUID
	OrgID             uuid.UUID
	OrderID           uuid.UUID
	MemberID          uuid.UUID
	PackingSlipNumber string
	Note              string
	Total             decimal.Decimal
	ReceivedAt        time.Time
}

// ReceiptLine is the quantity that one delivery brought for one order line.
type ReceiptLine struct {
	OrgID       uuid.UUID
	ReceiptID   uuid.UUID
	OrderLineID uuid.UUID
	Quantity    int
}
