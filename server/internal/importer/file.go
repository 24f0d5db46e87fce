package importer

import (
	"fmt"
	"slices"
	"strings"

	"parwell.app/server/internal/spreadsheet"
)

// parsedFile is a file as the user's options interpret it. It depends on no stored catalog or stock.
type parsedFile struct {
	table            table
	kind             Kind
	mapping          columnMapping
	questions        []Question
	decimalSeparator spreadsheet.DecimalSeparator
	rowCount         int
	// items holds the SKUs whose rows are all valid, in file order.
	items []item
	// prices holds the valid rows of a price list, which has no items.
	prices []priceRow
	errors []RowError
}

// parseFile interprets the sheets. A row that names one of otherLocationNames is an error, so that
// a list of several locations is not booked to one.
func parseFile(sheets []spreadsheet.Sheet, options Options, otherLocationNames []string) *parsedFile {
	questions := questionList{answers: options.Answers}
	file := &parsedFile{table: newTable(chooseSheet(sheets, &questions))}
	file.kind = chooseKind(file.table, options)
	file.mapping = mapColumns(file.table, file.kind, options.Columns, &questions)
	file.decimalSeparator = chooseDecimalSeparator(file.table, file.mapping, &questions)
	file.questions = questions.items

	rows := slices.DeleteFunc(slices.Clone(file.table.rows), file.isIgnoredRow)
	file.rowCount = len(rows)
	if !file.mapping.hasField(FieldSKU) {
		return file
	}
	rows = file.rejectMisplacedRows(rows, otherLocationNames)
	if file.kind == KindPriceList {
		file.parsePrices(rows)
	} else {
		file.parseItems(rows)
	}
	return file
}

// hasValues reports whether a column that is mapped to one of fields holds a value.
func (f *parsedFile) hasValues(fields ...Field) bool {
	return slices.ContainsFunc(fields, func(field Field) bool {
		return f.mapping.hasField(field) && f.table.hasValues(f.mapping[field])
	})
}

// hasStockValues reports whether the file needs a location.
func (f *parsedFile) hasStockValues() bool {
	return f.hasValues(FieldQuantity, FieldReorderThreshold)
}

func (f *parsedFile) isIgnoredRow(row spreadsheet.Row) bool {
	if isTotalsRow(row, f.mapping.getCell(row, FieldSKU).Text) {
		return true
	}
	for _, columnIndex := range f.mapping {
		if row.GetCell(columnIndex).Text != "" {
			return false
		}
	}
	return len(f.mapping) > 0
}

// rejectMisplacedRows reports and removes the rows of a second table and of other locations.
func (f *parsedFile) rejectMisplacedRows(rows []spreadsheet.Row, otherLocationNames []string) []spreadsheet.Row {
	var locationColumns []int
	if f.hasStockValues() {
		locationColumns = findColumns(f.table, fieldLocation)
	}
	return slices.DeleteFunc(rows, func(row spreadsheet.Row) bool {
		if headerNumber := f.table.secondHeaderNumber; headerNumber != 0 && row.Number > headerNumber {
			f.addError(row.Number, FieldSKU, fmt.Sprintf("A table with other columns starts at row %d. Import it as its own file.", headerNumber))
			return true
		}
		for _, columnIndex := range locationColumns {
			name := row.GetCell(columnIndex).Text
			if slices.ContainsFunc(otherLocationNames, func(other string) bool { return strings.EqualFold(other, name) }) {
				message := fmt.Sprintf("This row is for %s. Import it with that location chosen.", name)
				f.errors = append(f.errors, RowError{RowNumber: row.Number, Column: f.table.getColumnName(columnIndex), Message: message})
				return true
			}
		}
		return false
	})
}

func (f *parsedFile) addError(rowNumber int, field Field, message string) {
	f.errors = append(f.errors, f.newRowError(rowNumber, field, message))
}

// newRowError names the field's column, or the SKU column when the field has none.
func (f *parsedFile) newRowError(rowNumber int, field Field, message string) RowError {
	if !f.mapping.hasField(field) {
		field = FieldSKU
	}
	return RowError{RowNumber: rowNumber, Column: f.table.getColumnName(f.mapping[field]), Message: message}
}

// rejectItem reports an error on each of the item's rows.
func (f *parsedFile) rejectItem(rejected item, field Field, message string) {
	for _, rowNumber := range rejected.rowNumbers {
		f.addError(rowNumber, field, message)
	}
}
