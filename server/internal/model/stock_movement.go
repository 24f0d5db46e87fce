package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// MovementReason says why a quantity changed.
type MovementReason string

// The reasons for a movement.
const (
	ReasonUsed            MovementReason = "used"
	ReasonDamaged         MovementReason = "damaged"
	ReasonExpired         MovementReason = "expired"
	ReasonCountCorrection MovementReason = "count_correction"
	ReasonOther           MovementReason = "other"
	ReasonOpeningBalance  MovementReason = "opening_balance"
	ReasonReceipt         MovementReason = "receipt"
	ReasonReconciliation  MovementReason = "reconciliation"
	ReasonTransferOut     MovementReason = "transfer_out"
	ReasonTransferIn      MovementReason = "transfer_in"
	ReasonTransferLoss    MovementReason = "transfer_loss"
)

// MovementSourceType is the kind of document that caused a movement.
type MovementSourceType string

// The sources of a movement. The source id of a receipt or a reconciliation is that of the order.
const (
	SourceAdjustment MovementSourceType = "adjustment"
	SourceProduct    MovementSourceType = "product"
	SourceImport     MovementSourceType = "import"
	SourceReceipt    MovementSourceType = "receipt"
	SourceReconcile  MovementSourceType = "reconcile"
	SourceTransfer   MovementSourceType = "transfer"
)

// StockMovement is one immutable, signed change to a stock level.
type StockMovement struct {
	ID         uuid.UUID
	OrgID      uuid.UUID
	LocationID uuid.UUID
	VariantID  uuid.UUID
	// SequenceNumber counts the stock level's movements from 1.
	SequenceNumber int
	LotID          *uuid.UUID
	MemberID       uuid.UUID
	Quantity       int
	Value          decimal.Decimal
	OnHandAfter    int
	ValueAfter     decimal.Decimal
	Reason         MovementReason
	Note           string
	SourceType     MovementSourceType
	SourceID       uuid.UUID
	SourceLabel    string
	// ReversedMovementID is set on an undo, which keeps the reason of the movement that it reverses.
	ReversedMovementID *uuid.UUID
	At                 time.Time
}

// GetLevelKey returns the key of the stock level that the movement changed.
func (m StockMovement) GetLevelKey() StockLevelKey {
	return StockLevelKey{LocationID: m.LocationID, VariantID: m.VariantID}
}
