package importer

import (
	"cmp"
	"fmt"
	"strings"

	"github.com/shopspring/decimal"

	"parwell.app/server/internal/catalog"
	"parwell.app/server/internal/spreadsheet"
	"parwell.app/server/internal/stock"
)

// item holds the values that a file gives for one SKU. An empty or nil value is not given.
type item struct {
	// rowNumbers has several elements when the quantity is split over lots or bins.
	rowNumbers       []int
	sku              string
	productName      string
	variantName      string
	category         string
	unit             string
	unitCost         *decimal.Decimal
	quantity         *int
	reorderThreshold *int
}

func (i item) hasStockValues() bool {
	return i.quantity != nil || i.reorderThreshold != nil
}

// parseItems makes one item of each SKU's rows.
func (f *parsedFile) parseItems(rows []spreadsheet.Row) {
	var groups [][]spreadsheet.Row
	groupIndexes := map[string]int{}
	for _, row := range rows {
		sku := catalog.NormalizeSKU(f.mapping.getCell(row, FieldSKU).Text)
		if index, isRepeated := groupIndexes[sku]; isRepeated && sku != "" {
			groups[index] = append(groups[index], row)
			continue
		}
		groupIndexes[sku] = len(groups)
		groups = append(groups, []spreadsheet.Row{row})
	}
	stockPartColumns := findColumns(f.table, fieldStockPart)
	for _, group := range groups {
		f.parseGroup(group, stockPartColumns)
	}
}

// parseGroup accepts all rows of one SKU or none, because some of its lots would give a wrong total.
func (f *parsedFile) parseGroup(rows []spreadsheet.Row, stockPartColumns []int) {
	var total item
	var validRowNumbers []int
	invalidRowNumber := 0
	rowNumbersByPart := map[string]int{}
	for _, row := range rows {
		parser := rowParser{file: f, row: row}
		parsed := parser.parseItem()
		part := buildStockPartKey(row, stockPartColumns)
		if earlierRowNumber, isRepeated := rowNumbersByPart[part]; isRepeated {
			parser.addValueError(FieldSKU, fmt.Sprintf("is also on row %d. Keep one row for each SKU.", earlierRowNumber))
		} else {
			rowNumbersByPart[part] = row.Number
			parser.mergeItem(&total, parsed)
		}
		if len(parser.errors) == 0 {
			validRowNumbers = append(validRowNumbers, row.Number)
		} else if invalidRowNumber == 0 {
			invalidRowNumber = row.Number
		}
		f.errors = append(f.errors, parser.errors...)
	}
	total.rowNumbers = validRowNumbers
	if invalidRowNumber != 0 {
		f.rejectItem(total, FieldSKU, fmt.Sprintf("“%s” is also on row %d. Fix or remove that row first.", truncateText(total.sku), invalidRowNumber))
		return
	}
	f.items = append(f.items, total)
}

func buildStockPartKey(row spreadsheet.Row, stockPartColumns []int) string {
	var key strings.Builder
	for _, columnIndex := range stockPartColumns {
		key.WriteString(strings.ToLower(row.GetCell(columnIndex).Text) + "\n")
	}
	return key.String()
}

// mergeItem adds a lot's quantity to total. The other values must agree with those of earlier lots.
func (p *rowParser) mergeItem(total *item, lot item) {
	total.sku = cmp.Or(total.sku, lot.sku)
	agreements := []struct {
		field   Field
		isEqual bool
	}{
		{FieldProductName, mergeText(&total.productName, lot.productName)},
		{FieldVariantName, mergeText(&total.variantName, lot.variantName)},
		{FieldCategory, mergeText(&total.category, lot.category)},
		{FieldUnit, mergeText(&total.unit, lot.unit)},
		{FieldUnitCost, mergeValue(&total.unitCost, lot.unitCost, decimal.Decimal.Equal)},
		{FieldReorderThreshold, mergeValue(&total.reorderThreshold, lot.reorderThreshold, func(first, second int) bool { return first == second })},
	}
	for _, agreement := range agreements {
		if !agreement.isEqual {
			p.addValueError(agreement.field, "differs from an earlier row with this SKU.")
		}
	}
	switch {
	case lot.quantity == nil:
	case total.quantity == nil:
		total.quantity = lot.quantity
	case *total.quantity+*lot.quantity > stock.MaxQuantity:
		p.addValueError(FieldQuantity, "makes this SKU's total too large.")
	default:
		*total.quantity += *lot.quantity
	}
}

// mergeText fills an empty target and reports whether the two values agree.
func mergeText(target *string, value string) bool {
	*target = cmp.Or(*target, value)
	return isCompatibleText(*target, value)
}

// mergeValue fills a nil target and reports whether the two values agree.
func mergeValue[T any](target **T, value *T, isEqual func(T, T) bool) bool {
	*target = cmp.Or(*target, value)
	return value == nil || isEqual(**target, *value)
}

// isCompatibleText reports whether two optional values are equal, ignoring case, where both are given.
func isCompatibleText(first, second string) bool {
	return first == "" || second == "" || strings.EqualFold(first, second)
}
