package importer

import (
	"github.com/shopspring/decimal"

	"parwell.app/server/internal/spreadsheet"
)

// priceRow holds the values of one row of a price list. An empty or nil value is not given.
type priceRow struct {
	rowNumber  int
	sku        string
	vendorName string
	itemNumber string
	packSize   *int
	packPrice  *decimal.Decimal
	// unitPrice is unrounded, so that a pack's price loses no digits.
	unitPrice *decimal.Decimal
}

func (f *parsedFile) parsePrices(rows []spreadsheet.Row) {
	for _, row := range rows {
		parser := rowParser{file: f, row: row}
		parsed := parser.parsePrice()
		if len(parser.errors) == 0 && !parser.hasAmbiguousNumber {
			f.prices = append(f.prices, parsed)
		}
		f.errors = append(f.errors, parser.errors...)
	}
}

func (p *rowParser) parsePrice() priceRow {
	if !p.checkFieldCount() {
		return priceRow{}
	}
	return priceRow{
		rowNumber:  p.row.Number,
		sku:        p.parseSKU(),
		vendorName: p.parseText(FieldVendorName, maxNameLength),
		itemNumber: p.parseCode(FieldVendorItemNumber),
		packSize:   p.parsePackSize(),
		packPrice:  p.parseAmount(FieldPackPrice, unitCostDecimals),
		unitPrice:  p.parseAmount(FieldUnitPrice, floatPrecision),
	}
}

func (p *rowParser) parsePackSize() *int {
	packSize := p.parseInteger(FieldPackSize, maxPackSize)
	if packSize != nil && *packSize == 0 {
		p.addValueError(FieldPackSize, "isn't a pack size. Use 1 for an item that is bought singly.")
	}
	return packSize
}
