package stock

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"parwell.app/server/internal/model"
	"parwell.app/server/internal/money"
)

// Movement is a requested change to one stock level.
type Movement struct {
	Key model.StockLevelKey
	// Quantity is signed and not 0.
	Quantity int
	// Value is the signed change in value. When nil, the level's moving average applies.
	Value              *decimal.Decimal
	Reason             model.MovementReason
	Note               string
	LotID              *uuid.UUID
	ReversedMovementID *uuid.UUID
}

// BuildCountMovement returns the movement that brings level to count, and false when it is there already.
// The first quantity of a level is an opening balance; any later one is a count correction.
func BuildCountMovement(level *model.StockLevelDetail, count int) (Movement, bool) {
	movement := Movement{Key: level.StockLevelKey, Quantity: count - level.OnHand, Reason: model.ReasonCountCorrection}
	if level.MovementCount == 0 {
		movement.Reason = model.ReasonOpeningBalance
	}
	return movement, movement.Quantity != 0
}

// calculateValue returns the signed value of movement. Prorating the level's total, and not multiplying
// a rounded average, makes the last unit take exactly the value that remains.
func calculateValue(currency money.Currency, level *model.StockLevelDetail, movement Movement) decimal.Decimal {
	switch {
	case movement.Value != nil:
		return *movement.Value
	case level.OnHand == 0:
		return currency.Multiply(level.UnitCost, movement.Quantity)
	default:
		return currency.Prorate(level.Value, movement.Quantity, level.OnHand)
	}
}
