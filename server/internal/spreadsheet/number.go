package spreadsheet

import (
	"errors"
	"regexp"
	"strings"

	"github.com/shopspring/decimal"
	"golang.org/x/text/currency"
	"golang.org/x/text/width"
)

// DecimalSeparator is the character between a number's whole part and its fraction.
type DecimalSeparator string

// The decimal separators. UnknownSeparator means that nothing determines it.
const (
	UnknownSeparator DecimalSeparator = ""
	DecimalPoint     DecimalSeparator = "."
	DecimalComma     DecimalSeparator = ","
)

// Errors of ParseNumber.
var (
	ErrInvalidNumber   = errors.New("text is not a number")
	ErrAmbiguousNumber = errors.New("separator can mark thousands or decimals")
)

// maxNumberLength keeps arbitrary-precision arithmetic cheap.
const maxNumberLength = 40

var (
	signNormalizer = strings.NewReplacer("−", "-", "’", "'")
	groupRemover   = strings.NewReplacer(",", "", ".", "", " ", "", "'", "")

	// The exponent is limited to two digits for the same reason as maxNumberLength.
	plainNumberPattern = regexp.MustCompile(`^(\d+(\.\d*)?|\.\d+)([eE][+-]?\d{1,2})?$`)
	// wholePartPatterns match digits grouped in threes or in the Indian style.
	wholePartPatterns = map[DecimalSeparator]*regexp.Regexp{
		DecimalPoint: regexp.MustCompile(`^([1-9]\d{0,2}([, ']\d{3})+|[1-9]\d?(,\d{2})+,\d{3})$`),
		DecimalComma: regexp.MustCompile(`^([1-9]\d{0,2}([. ']\d{3})+)$`),
	}
	// The cent sign is absent on purpose: 50¢ is not 50.
	currencyPattern = regexp.MustCompile(`^(?:(?:[A-Z]{1,2} ?)?\$|[€£¥₹₩₪₺₽₱₫₦฿]|kr\.?|zł|Kč|Fr\.)$`)
	amountPattern   = regexp.MustCompile(`^(\D*?) ?([-+(]?[.,]?\d(?:.*\d)?\)?) ?(\D*)$`)
)

// ParseNumber reads a number with optional sign, digit grouping and exponent. The separator
// parameter decides only values that are valid both ways, such as 1.234.
func ParseNumber(cell Cell, separator DecimalSeparator) (decimal.Decimal, error) {
	if cell.HasDecimalPoint {
		separator = DecimalPoint
	}
	withPoint, isValidWithPoint := parseWithSeparator(cell.Text, DecimalPoint)
	if isValidWithPoint && !hasSeparator(cell.Text) {
		return withPoint, nil
	}
	withComma, isValidWithComma := parseWithSeparator(cell.Text, DecimalComma)
	switch {
	case isValidWithPoint && (!isValidWithComma || separator == DecimalPoint):
		return withPoint, nil
	case isValidWithComma && (!isValidWithPoint || separator == DecimalComma):
		return withComma, nil
	case isValidWithPoint:
		return decimal.Zero, ErrAmbiguousNumber
	}
	return decimal.Zero, ErrInvalidNumber
}

// IsAmbiguousNumber reports whether the cell's value depends on the decimal separator.
func IsAmbiguousNumber(cell Cell) bool {
	if !hasSeparator(cell.Text) {
		return false
	}
	_, err := ParseNumber(cell, UnknownSeparator)
	return errors.Is(err, ErrAmbiguousNumber)
}

// DetectDecimalSeparator returns the only separator with which text is a number, if there is one.
func DetectDecimalSeparator(text string) DecimalSeparator {
	if !hasSeparator(text) {
		return UnknownSeparator
	}
	_, isValidWithPoint := parseWithSeparator(text, DecimalPoint)
	_, isValidWithComma := parseWithSeparator(text, DecimalComma)
	switch {
	case isValidWithPoint == isValidWithComma:
		return UnknownSeparator
	case isValidWithPoint:
		return DecimalPoint
	}
	return DecimalComma
}

// TrimCurrency removes a currency sign or ISO 4217 code before or after an amount.
func TrimCurrency(cell Cell) Cell {
	if len(cell.Text) > maxNumberLength || strings.Trim(cell.Text, "0123456789.,") == "" {
		return cell
	}
	parts := amountPattern.FindStringSubmatch(width.Fold.String(cell.Text))
	if parts == nil {
		return cell
	}
	prefix, isNegative := strings.CutPrefix(parts[1], "-")
	if !isCurrencyOrEmpty(prefix) || !isCurrencyOrEmpty(parts[3]) {
		return cell
	}
	cell.Text = parts[2]
	if isNegative {
		cell.Text = "-" + cell.Text
	}
	return cell
}

func hasSeparator(text string) bool {
	return strings.ContainsAny(text, ".,．，")
}

func isCurrencyOrEmpty(text string) bool {
	if text == "" || currencyPattern.MatchString(text) {
		return true
	}
	_, err := currency.ParseISO(text)
	return err == nil && text == strings.ToUpper(text)
}

func parseWithSeparator(text string, separator DecimalSeparator) (decimal.Decimal, bool) {
	if len(text) > maxNumberLength {
		return decimal.Zero, false
	}
	unsigned, isNegative := cutSign(signNormalizer.Replace(width.Fold.String(text)))
	wholePart, fraction, hasFraction := strings.Cut(unsigned, string(separator))
	if strings.ContainsAny(wholePart, ",. '") {
		if !wholePartPatterns[separator].MatchString(wholePart) {
			return decimal.Zero, false
		}
		wholePart = groupRemover.Replace(wholePart)
	}
	plain := wholePart
	if hasFraction {
		plain += "." + fraction
	}
	if !plainNumberPattern.MatchString(plain) {
		return decimal.Zero, false
	}
	value, err := decimal.NewFromString(plain)
	if isNegative {
		value = value.Neg()
	}
	return value, err == nil
}

// cutSign removes a leading sign, or the parentheses that mark a negative number in accounting.
func cutSign(text string) (unsigned string, isNegative bool) {
	if strings.HasPrefix(text, "(") && strings.HasSuffix(text, ")") {
		return text[1 : len(text)-1], true
	}
	return strings.CutPrefix(strings.TrimPrefix(text, "+"), "-")
}
