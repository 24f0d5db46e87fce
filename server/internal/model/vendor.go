package model

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"parwell.app/server/internal/money"
)

// Vendor is a supplier. AccountNumber is the organization's account with it.
type Vendor struct {
	ID            uuid.UUID
	OrgID         uuid.UUID
	Name          string
	ContactName   string
	Email         string
	Phone         string
	AccountNumber string
	Notes         string
	Archived      bool
	SearchText    string
}

// Pack is a price for a number of stock units. An item bought singly has a PackSize of 1.
type Pack struct {
	PackSize  int
	PackPrice decimal.Decimal
}

// GetUnitCost returns the price of one stock unit, for display. Amounts come from CalculateValue.
func (p Pack) GetUnitCost() decimal.Decimal {
	return p.PackPrice.DivRound(decimal.NewFromInt(int64(p.PackSize)), money.UnitCostDigits)
}

// CalculateValue returns the price of quantity stock units.
func (p Pack) CalculateValue(currency money.Currency, quantity int) decimal.Decimal {
	return currency.Prorate(p.PackPrice, quantity, p.PackSize)
}

// RoundUpToPacks returns the stock units in the fewest whole packs that cover quantity.
func (p Pack) RoundUpToPacks(quantity int) int {
	return (quantity + p.PackSize - 1) / p.PackSize * p.PackSize
}

// VendorItem is a vendor's item number, pack size and price for a variant.
type VendorItem struct {
	ID         uuid.UUID
	OrgID      uuid.UUID
	VendorID   uuid.UUID
	VariantID  uuid.UUID
	ItemNumber string
	Pack
}
