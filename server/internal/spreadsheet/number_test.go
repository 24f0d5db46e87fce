package spreadsheet_test

import (
	"fmt"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/number"
	"pgregory.net/rapid"

	"parwell.app/server/internal/spreadsheet"
)

func parseAmount(text string, separator spreadsheet.DecimalSeparator) (decimal.Decimal, error) {
	return spreadsheet.ParseNumber(spreadsheet.TrimCurrency(spreadsheet.Cell{Text: text}), separator)
}

func TestParseNumberReadsUnambiguousText(t *testing.T) {
	for text, expected := range map[string]string{
		"12": "12", "12.0": "12", "0.068": "0.068", "0,068": "0.068", "151,97": "151.97", ".5": "0.5",
		"1,234.5": "1234.5", "1.234,5": "1234.5", "1 234,5": "1234.5", "1'234.50": "1234.5",
		"1,234,567": "1234567", "1.234.567": "1234567", "1,23,456": "123456", "1234.567": "1234.567",
		"6.8E-2": "0.068", "1,5E+03": "1500", "１２．５": "12.5", "+5": "5", "-5": "-5", "−5": "-5", "(5)": "-5",
		"$8.50": "8.5", "$.50": "0.5", "8,50 €": "8.5", "US$ 8.50": "8.5", "CHF 8.50": "8.5", "kr. 8,50": "8.5", "-$5": "-5",
	} {
		t.Run(text, func(t *testing.T) {
			value, err := parseAmount(text, spreadsheet.UnknownSeparator)

			require.NoError(t, err)
			assert.Equal(t, expected, value.String())
		})
	}
}

func TestParseNumberRejectsOtherText(t *testing.T) {
	for _, text := range []string{"n/a", "NaN", "#REF!", "-", ".", "12 boxes", "12 BOX", "about 5", "50¢", "5%", "1,2,3", "1.2.3", "12 34", "1/2", "1e999999999"} {
		t.Run(text, func(t *testing.T) {
			_, err := parseAmount(text, spreadsheet.DecimalPoint)

			assert.ErrorIs(t, err, spreadsheet.ErrInvalidNumber)
		})
	}
}

func TestParseNumberDoesNotGuessAmbiguousText(t *testing.T) {
	for _, text := range []string{"1.234", "1,234", "12.000", "$999,999"} {
		_, err := parseAmount(text, spreadsheet.UnknownSeparator)

		assert.ErrorIs(t, err, spreadsheet.ErrAmbiguousNumber, text)
	}
}

func TestParseNumberResolvesAmbiguousTextWithSeparator(t *testing.T) {
	withPoint, _ := parseAmount("1.234", spreadsheet.DecimalPoint)
	withComma, _ := parseAmount("1.234", spreadsheet.DecimalComma)

	assert.Equal(t, []string{"1.234", "1234"}, []string{withPoint.String(), withComma.String()})
}

func TestParseNumberInvertsRegionalFormatting(t *testing.T) {
	separators := map[string]spreadsheet.DecimalSeparator{
		"en-US": spreadsheet.DecimalPoint, "en-IN": spreadsheet.DecimalPoint, "de-CH": spreadsheet.DecimalPoint, "de-DE": spreadsheet.DecimalComma,
	}
	rapid.Check(t, func(t *rapid.T) {
		locale := rapid.SampledFrom([]string{"en-US", "en-IN", "de-CH", "de-DE"}).Draw(t, "locale")
		expected := decimal.New(rapid.Int64Range(0, 1e12).Draw(t, "digits"), -rapid.Int32Range(0, 4).Draw(t, "scale"))
		text := message.NewPrinter(language.MustParse(locale)).Sprint(number.Decimal(expected.InexactFloat64(), number.MaxFractionDigits(4)))

		value, err := parseAmount(text, separators[locale])

		require.NoError(t, err, text)
		assert.True(t, expected.Equal(value), fmt.Sprint(text, " was read as ", value))
	})
}
