package importer

import (
	"regexp"
	"slices"

	"parwell.app/server/internal/spreadsheet"
)

// headerSearchRowCount is the number of leading rows in which the header is looked for.
const headerSearchRowCount = 50

var totalsLabelPattern = regexp.MustCompile(`(?i)^((grand|sub)[ -]?)?(totals?|sum|summe|gesamt)( ?[:(].*)?$`)

// table is a sheet split into its header and data rows.
type table struct {
	// header has no cells when the sheet starts with data.
	header      spreadsheet.Row
	rows        []spreadsheet.Row
	columnCount int
	// fieldCount is the number of fields in a well-formed CSV row.
	fieldCount int
	isWorkbook bool
	// secondHeaderNumber is the row number at which a table with other columns starts, or 0.
	secondHeaderNumber int
}

func newTable(sheet spreadsheet.Sheet) table {
	header, body := splitHeader(sheet.Rows)
	result := table{header: header, columnCount: len(header.Cells), isWorkbook: sheet.IsWorkbook}
	for _, row := range body {
		if slices.Equal(row.Cells, header.Cells) {
			continue
		}
		if result.secondHeaderNumber == 0 && isItemHeader(row) {
			result.secondHeaderNumber = row.Number
			continue
		}
		if len(result.rows) == 0 || row.FieldCount < result.fieldCount {
			result.fieldCount = row.FieldCount
		}
		result.columnCount = max(result.columnCount, len(row.Cells))
		result.rows = append(result.rows, row)
	}
	// Some exports end each data row, but not the header, with a separator.
	result.fieldCount = max(result.fieldCount, header.FieldCount)
	return result
}

// getColumnName returns the column's header, or a name such as "Column C" when it has none.
func (t table) getColumnName(columnIndex int) string {
	if header := t.header.GetCell(columnIndex).Text; header != "" {
		return truncateText(header)
	}
	return "Column " + spreadsheet.FormatColumnLetter(columnIndex)
}

func (t table) hasValues(columnIndex int) bool {
	return slices.ContainsFunc(t.rows, func(row spreadsheet.Row) bool { return row.GetCell(columnIndex).Text != "" })
}

// hasExtraFields reports a CSV row whose values have shifted, usually because of an unquoted comma.
func (t table) hasExtraFields(row spreadsheet.Row) bool {
	if t.isWorkbook || len(t.header.Cells) == 0 {
		return false
	}
	return row.FieldCount > t.fieldCount || len(row.Cells) > t.header.FieldCount
}

// splitHeader takes the row that names the most fields as the header. When no row names two, it
// takes the first row that is wider than a title, unless that row holds a number and so is data.
func splitHeader(rows []spreadsheet.Row) (header spreadsheet.Row, body []spreadsheet.Row) {
	candidates := rows[:min(len(rows), headerSearchRowCount)]
	bestIndex, bestFieldCount, maxFilledCount := 0, 0, 0
	for index, row := range candidates {
		if fieldCount := len(listNamedFields(row)); fieldCount > bestFieldCount {
			bestIndex, bestFieldCount = index, fieldCount
		}
		maxFilledCount = max(maxFilledCount, countFilledCells(row))
	}
	if bestFieldCount < 2 {
		bestIndex = max(0, slices.IndexFunc(candidates, func(row spreadsheet.Row) bool {
			return countFilledCells(row) > maxFilledCount/2
		}))
		if hasNumber(rows[bestIndex]) {
			return spreadsheet.Row{}, rows[bestIndex:]
		}
	}
	return rows[bestIndex], rows[bestIndex+1:]
}

func isItemHeader(row spreadsheet.Row) bool {
	if hasNumber(row) {
		return false
	}
	fields := listNamedFields(row)
	return len(fields) >= 2 && slices.Contains(fields, FieldSKU)
}

// isTotalsRow requires that the row has no SKU of its own, so that a product named "Total" is kept.
func isTotalsRow(row spreadsheet.Row, sku string) bool {
	if sku != "" {
		return totalsLabelPattern.MatchString(sku)
	}
	return slices.ContainsFunc(row.Cells, func(cell spreadsheet.Cell) bool {
		return totalsLabelPattern.MatchString(cell.Text)
	})
}

func listNamedFields(row spreadsheet.Row) []Field {
	var fields []Field
	for _, cell := range row.Cells {
		if match, isFound := findSynonym(cell.Text); isFound && !slices.Contains(fields, match.field) {
			fields = append(fields, match.field)
		}
	}
	return fields
}

func hasNumber(row spreadsheet.Row) bool {
	return slices.ContainsFunc(row.Cells, func(cell spreadsheet.Cell) bool {
		if cell.Text == "" || cell.Text[0] < '0' || cell.Text[0] > '9' {
			return false
		}
		_, err := spreadsheet.ParseNumber(cell, spreadsheet.DecimalPoint)
		return err == nil
	})
}

func countFilledCells(row spreadsheet.Row) int {
	count := 0
	for _, cell := range row.Cells {
		if cell.Text != "" {
			count++
		}
	}
	return count
}
