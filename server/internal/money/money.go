// Package money rounds and formats decimal amounts.
package money

import (
	"github.com/bojanz/currency"
	"github.com/shopspring/decimal"
)

// UnitCostDigits is the most decimal places that a unit cost or a pack price keeps.
const UnitCostDigits = 4

// Currency is an ISO 4217 code.
type Currency string

// IsValid reports whether the code names a currency in use.
func (c Currency) IsValid() bool {
	_, ok := currency.GetDigits(string(c))
	return ok
}

// GetDigits returns the number of decimal places in the currency's minor unit.
func (c Currency) GetDigits() int32 {
	digits, _ := currency.GetDigits(string(c))
	return int32(digits)
}

// Multiply returns quantity × unitCost, rounded half away from zero to the minor unit.
func (c Currency) Multiply(unitCost decimal.Decimal, quantity int) decimal.Decimal {
	return c.Prorate(unitCost, quantity, 1)
}

// Prorate returns total × part ÷ whole, rounded once, half away from zero, to the minor unit.
func (c Currency) Prorate(total decimal.Decimal, part, whole int) decimal.Decimal {
	return total.Mul(decimal.NewFromInt(int64(part))).DivRound(decimal.NewFromInt(int64(whole)), c.GetDigits())
}

// FormatAmount writes an amount with the minor unit's decimal places.
func (c Currency) FormatAmount(amount decimal.Decimal) string {
	return amount.StringFixed(c.GetDigits())
}

// FormatUnitCost writes a unit cost with two decimal places, or more when it has more.
func FormatUnitCost(unitCost decimal.Decimal) string {
	if unitCost.Equal(unitCost.Round(2)) {
		return unitCost.StringFixed(2)
	}
	return unitCost.String()
}
