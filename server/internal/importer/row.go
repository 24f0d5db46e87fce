package importer

import (
	"errors"
	"fmt"
	"regexp"
	"unicode/utf8"

	"github.com/shopspring/decimal"

	"parwell.app/server/internal/spreadsheet"
	"parwell.app/server/internal/stock"
)

// These limits equal those of the product and vendor item schemas in the API contract.
const (
	maxCodeLength    = 100
	maxNameLength    = 200
	maxUnitLength    = 50
	maxVariantCount  = 200
	maxPackSize      = 1_000_000
	unitCostDecimals = 4
)

const (
	maxExcerptLength = 60
	// floatPrecision removes binary rounding noise, as in a formula result of 11.999999999999998.
	floatPrecision = 9
)

var (
	maxUnitCost = decimal.RequireFromString("999999999.9999")

	// shortenedNumberPattern matches what Excel writes in place of a long numeric code.
	shortenedNumberPattern  = regexp.MustCompile(`^\d([.,]\d+)?E\+\d{2}$`)
	spreadsheetErrorPattern = regexp.MustCompile(`^#(N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!)$`)
)

// rowParser converts the cells of one row and collects their errors.
type rowParser struct {
	file   *parsedFile
	row    spreadsheet.Row
	errors []RowError
	// hasAmbiguousNumber is true when a cell cannot be read until a question is answered.
	hasAmbiguousNumber bool
}

func (p *rowParser) checkFieldCount() (isValid bool) {
	if !p.file.table.hasExtraFields(p.row) {
		return true
	}
	p.errors = append(p.errors, RowError{
		RowNumber: p.row.Number,
		Column:    p.file.table.getColumnName(len(p.row.Cells) - 1),
		Message:   "This row has more cells than the header. Put quotation marks around values that contain a comma or semicolon.",
	})
	return false
}

func (p *rowParser) parseItem() item {
	if !p.checkFieldCount() {
		return item{}
	}
	return item{
		sku:              p.parseSKU(),
		productName:      p.parseText(FieldProductName, maxNameLength),
		variantName:      p.parseText(FieldVariantName, maxNameLength),
		category:         p.parseText(FieldCategory, maxNameLength),
		unit:             p.parseText(FieldUnit, maxUnitLength),
		unitCost:         p.parseAmount(FieldUnitCost, unitCostDecimals),
		quantity:         p.parseInteger(FieldQuantity, stock.MaxQuantity),
		reorderThreshold: p.parseInteger(FieldReorderThreshold, stock.MaxQuantity),
	}
}

func (p *rowParser) parseSKU() string {
	sku := p.parseCode(FieldSKU)
	if sku == "" {
		p.addError(FieldSKU, "The SKU is missing.")
	}
	return sku
}

func (p *rowParser) parseCode(field Field) string {
	code := p.parseText(field, maxCodeLength)
	if shortenedNumberPattern.MatchString(code) {
		p.addValueError(field, "is a long code that the spreadsheet shortened. Format the column as text and enter it again.")
	}
	return code
}

func (p *rowParser) parseText(field Field, maxLength int) string {
	text := p.file.mapping.getCell(p.row, field).Text
	switch {
	case utf8.RuneCountInString(text) > maxLength:
		p.addValueError(field, fmt.Sprintf("is longer than %d characters.", maxLength))
	case spreadsheetErrorPattern.MatchString(text):
		p.addValueError(field, "is a formula error.")
	}
	return text
}

func (p *rowParser) parseAmount(field Field, decimalCount int32) *decimal.Decimal {
	value, isValid := p.parseNumber(field, spreadsheet.TrimCurrency(p.file.mapping.getCell(p.row, field)), maxUnitCost)
	if !isValid {
		return nil
	}
	return new(value.Round(decimalCount))
}

func (p *rowParser) parseInteger(field Field, maximum int64) *int {
	value, isValid := p.parseNumber(field, p.file.mapping.getCell(p.row, field), decimal.NewFromInt(maximum))
	if !isValid {
		return nil
	}
	if !value.IsInteger() {
		p.addValueError(field, "isn't a whole number.")
		return nil
	}
	return new(int(value.IntPart()))
}

func (p *rowParser) parseNumber(field Field, cell spreadsheet.Cell, maximum decimal.Decimal) (value decimal.Decimal, isValid bool) {
	if cell.Text == "" {
		return value, false
	}
	value, err := spreadsheet.ParseNumber(cell, p.file.decimalSeparator)
	switch {
	case errors.Is(err, spreadsheet.ErrAmbiguousNumber):
		// An open question prevents the commit, so the row itself has no error.
		p.hasAmbiguousNumber = true
	case err != nil:
		p.addValueError(field, "isn't a number.")
	case value.IsNegative():
		p.addValueError(field, "is below zero.")
	case value.GreaterThan(maximum):
		p.addValueError(field, "is too large.")
	default:
		return value.Round(floatPrecision), true
	}
	return value, false
}

func (p *rowParser) addValueError(field Field, problem string) {
	p.addError(field, fmt.Sprintf("“%s” %s", truncateText(p.file.mapping.getCell(p.row, field).Text), problem))
}

func (p *rowParser) addError(field Field, message string) {
	p.errors = append(p.errors, p.file.newRowError(p.row.Number, field, message))
}

// truncateText shortens a cell's text for display.
func truncateText(text string) string {
	if len(text) <= maxExcerptLength || utf8.RuneCountInString(text) <= maxExcerptLength {
		return text
	}
	return fmt.Sprintf("%.*s…", maxExcerptLength, text)
}
