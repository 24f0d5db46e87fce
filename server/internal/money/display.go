package money

import (
	"github.com/bojanz/currency"
	"github.com/shopspring/decimal"
)

var displayFormatter = currency.NewFormatter(currency.NewLocale("en"))

// FormatForDisplay writes an amount or a price for people, such as "$1,204.50" or "$0.068".
func (c Currency) FormatForDisplay(amount decimal.Decimal) string {
	parsed, err := currency.NewAmount(amount.String(), string(c))
	if err != nil {
		return amount.String() + " " + string(c)
	}
	return displayFormatter.Format(parsed)
}
