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

// These limits equal those of the product schemas in the API contract.
const (
	maxSKULength     = 100
	maxNameLength    = 200
	maxUnitLength    = 50
	maxVariantCount  = 200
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
}

func (p *rowParser) parseItem() item {
	if p.file.table.hasExtraFields(p.row) {
		p.errors = append(p.errors, RowError{
			RowNumber: p.row.Number,
			Column:    p.file.table.getColumnName(len(p.row.Cells) - 1),
			Message:   "This row has more cells than the header. Put quotation marks around values that contain a comma or semicolon.",
		})
		return item{}
	}
	return item{
		sku:              p.parseSKU(),
		productName:      p.parseText(FieldProductName, maxNameLength),
		variantName:      p.parseText(FieldVariantName, maxNameLength),
		category:         p.parseText(FieldCategory, maxNameLength),
		unit:             p.parseText(FieldUnit, maxUnitLength),
		unitCost:         p.parseUnitCost(),
		quantity:         p.parseQuantity(FieldQuantity),
		reorderThreshold: p.parseQuantity(FieldReorderThreshold),
	}
}

func (p *rowParser) parseSKU() string {
	sku := p.parseText(FieldSKU, maxSKULength)
	switch {
	case sku == "":
		p.addError(FieldSKU, "The SKU is missing.")
	case shortenedNumberPattern.MatchString(sku):
		p.addValueError(FieldSKU, "is a long code that the spreadsheet shortened. Format the column as text and enter it again.")
	}
	return sku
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

func (p *rowParser) parseUnitCost() *decimal.Decimal {
	value, isValid := p.parseNumber(FieldUnitCost, spreadsheet.TrimCurrency(p.file.mapping.getCell(p.row, FieldUnitCost)), maxUnitCost)
	if !isValid {
		return nil
	}
	return new(value.Round(unitCostDecimals))
}

func (p *rowParser) parseQuantity(field Field) *int {
	value, isValid := p.parseNumber(field, p.file.mapping.getCell(p.row, field), decimal.NewFromInt(stock.MaxQuantity))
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
