package money_test

import (
	"math/big"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"parwell.app/server/internal/money"
	"parwell.app/server/internal/testfixture/propertytest"
)

func TestMultiplyRoundsHalfAwayFromZeroToMinorUnit(t *testing.T) {
	testCases := []struct {
		currency money.Currency
		unitCost string
		quantity int
		expected string
	}{
		{"USD", "0.068", 3000, "204.00"},
		{"USD", "1.005", 1, "1.01"},
		{"USD", "1.005", -1, "-1.01"},
		{"USD", "0.0049", -1, "0.00"},
		{"JPY", "12.5", 1, "13"},
		{"KWD", "0.0005", 3, "0.002"},
	}
	for _, testCase := range testCases {
		amount := testCase.currency.Multiply(decimal.RequireFromString(testCase.unitCost), testCase.quantity)

		assert.Equal(t, testCase.expected, testCase.currency.FormatAmount(amount), "%+v", testCase)
	}
}

func TestFormatUnitCostShowsTwoToFourDecimalPlaces(t *testing.T) {
	for unitCost, expected := range map[string]string{"0": "0.00", "2.5000": "2.50", "0.0680": "0.068", "1.2345": "1.2345"} {
		assert.Equal(t, expected, money.FormatUnitCost(decimal.RequireFromString(unitCost)))
	}
}

func TestIsValidAcceptsOnlyISO4217Codes(t *testing.T) {
	for code, expected := range map[money.Currency]bool{"USD": true, "JPY": true, "usd": false, "ZZZ": false, "": false} {
		assert.Equal(t, expected, code.IsValid(), "code %q", code)
	}
}

func drawAmount(t *rapid.T) (money.Currency, decimal.Decimal) {
	currency := rapid.SampledFrom([]money.Currency{"USD", "JPY", "KWD"}).Draw(t, "currency")
	return currency, decimal.New(rapid.Int64Range(0, 1e18).Draw(t, "minorUnits"), -currency.GetDigits())
}

func TestProrateIsWithinHalfMinorUnitOfExactShare(t *testing.T) {
	propertytest.Check(t, 500, func(t *rapid.T) {
		currency, total := drawAmount(t)
		whole := rapid.IntRange(1, 1e9).Draw(t, "whole")
		part := rapid.IntRange(-whole, whole).Draw(t, "part")

		share := currency.Prorate(total, part, whole)

		deviation := new(big.Rat).Mul(total.Rat(), big.NewRat(int64(part), int64(whole)))
		deviation.Abs(deviation.Sub(deviation, share.Rat()))
		assert.LessOrEqual(t, deviation.Cmp(decimal.New(5, -currency.GetDigits()-1).Rat()), 0)
	})
}

func TestSuccessiveSharesExhaustTotalWithoutExceedingIt(t *testing.T) {
	propertytest.Check(t, 500, func(t *rapid.T) {
		currency, remainingValue := drawAmount(t)

		for remainingCount := rapid.IntRange(1, 50).Draw(t, "unitCount"); remainingCount > 0; {
			part := rapid.IntRange(1, remainingCount).Draw(t, "part")
			remainingValue = remainingValue.Sub(currency.Prorate(remainingValue, part, remainingCount))
			remainingCount -= part
			require.False(t, remainingValue.IsNegative())
		}

		assert.Equal(t, "0", remainingValue.String())
	})
}
