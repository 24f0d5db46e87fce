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
	// Price is the signed amount that the units are worth. When nil, the level's moving average applies.
	Price              *decimal.Decimal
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

// calculatePrice returns the signed amount of movement. Prorating the level's total, and not multiplying
// a rounded average, makes the last unit take exactly the value that remains.
func calculatePrice(currency money.Currency, level *model.StockLevelDetail, movement Movement) decimal.Decimal {
	switch {
	case movement.Price != nil:
		return *movement.Price
	case level.OnHand == 0:
		return currency.Multiply(level.UnitCost, movement.Quantity)
	default:
		return currency.Prorate(level.Value, movement.Quantity, level.OnHand)
	}
}

// limitToRemainingValue returns the change in the level's value for a movement at price. It is the price,
// unless that would leave a negative value or value without units; then it is all that remains.
func limitToRemainingValue(level *model.StockLevelDetail, quantity int, price decimal.Decimal) decimal.Decimal {
	if level.OnHand+quantity == 0 || level.Value.Add(price).IsNegative() {
		return level.Value.Neg()
	}
	return price
}
