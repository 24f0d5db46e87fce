package importer

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"

	"parwell.app/server/internal/spreadsheet"
)

const sampleCount = 3

// perUnitHeaderPattern matches a header such as "Unit cost" or "Price (each)".
var perUnitHeaderPattern = regexp.MustCompile(`(?i)unit|each|per ?item|\b(ea|pcs)\b`)

// columnMapping holds the column index of each mapped field.
type columnMapping map[Field]int

func (m columnMapping) hasField(field Field) bool {
	_, isMapped := m[field]
	return isMapped
}

// getCell returns an empty cell for a field that has no column.
func (m columnMapping) getCell(row spreadsheet.Row, field Field) spreadsheet.Cell {
	if columnIndex, isMapped := m[field]; isMapped {
		return row.GetCell(columnIndex)
	}
	return spreadsheet.Cell{}
}

// columnMapper builds a mapping in which no column has two fields.
type columnMapper struct {
	source    table
	questions *questionList
	mapping   columnMapping
	isTaken   map[int]bool
}

// mapColumns applies the user's corrections, then proposes a column for each remaining field of kind.
func mapColumns(source table, kind Kind, corrections []ColumnCorrection, questions *questionList) columnMapping {
	mapper := columnMapper{source: source, questions: questions, mapping: columnMapping{}, isTaken: map[int]bool{}}
	for _, correction := range corrections {
		mapper.isTaken[correction.Index] = true
		if correction.Field != FieldIgnored {
			mapper.mapping[correction.Field] = correction.Index
		}
	}
	for _, field := range fieldsByKind[kind] {
		mapper.proposeColumn(field, findColumns(source, field))
	}
	if kind == KindPriceList {
		mapper.proposeVendorItemNumber()
		mapper.proposePrice()
	}
	return mapper.mapping
}

// proposeColumn maps an unmapped field to the best of candidates that is not taken.
func (m columnMapper) proposeColumn(field Field, candidates []int) {
	if m.mapping.hasField(field) {
		return
	}
	candidates = slices.DeleteFunc(candidates, func(index int) bool { return m.isTaken[index] })
	if columnIndex, isChosen := chooseColumn(m.source, field, candidates, m.questions); isChosen {
		m.mapping[field], m.isTaken[columnIndex] = columnIndex, true
	}
}

// proposeVendorItemNumber takes a second code column, such as "Item #" beside "SKU", as the vendor's.
func (m columnMapper) proposeVendorItemNumber() {
	if m.mapping.hasField(FieldSKU) {
		m.proposeColumn(FieldVendorItemNumber, findColumns(m.source, FieldSKU))
	}
}

// proposePrice falls back on a header such as "Price" or "Cost". Beside a pack size, that is the
// pack's price unless the header says otherwise.
func (m columnMapper) proposePrice() {
	hasValues := func(field Field) bool { return m.mapping.hasField(field) && m.source.hasValues(m.mapping[field]) }
	if hasValues(FieldPackPrice) || hasValues(FieldUnitPrice) {
		return
	}
	var packColumns, unitColumns []int
	for _, index := range slices.Concat(findColumns(m.source, fieldPrice), findColumns(m.source, FieldUnitCost)) {
		if hasValues(FieldPackSize) && !perUnitHeaderPattern.MatchString(m.source.getColumnName(index)) {
			packColumns = append(packColumns, index)
		} else {
			unitColumns = append(unitColumns, index)
		}
	}
	m.proposeColumn(FieldPackPrice, packColumns)
	m.proposeColumn(FieldUnitPrice, unitColumns)
}

// findColumns returns the indexes of the columns whose header names field, best synonym first.
func findColumns(source table, field Field) []int {
	var indexes []int
	ranks := map[int]int{}
	for index, cell := range source.header.Cells {
		if match, isFound := findSynonym(cell.Text); isFound && match.field == field {
			indexes = append(indexes, index)
			ranks[index] = match.rank
		}
	}
	slices.SortStableFunc(indexes, func(first, second int) int { return ranks[first] - ranks[second] })
	return indexes
}

// chooseColumn prefers a column that holds values, and asks when several share the best header.
func chooseColumn(source table, field Field, candidates []int, questions *questionList) (columnIndex int, isChosen bool) {
	if len(candidates) == 0 {
		return 0, false
	}
	populated := slices.DeleteFunc(slices.Clone(candidates), func(index int) bool { return !source.hasValues(index) })
	if len(populated) == 0 {
		return candidates[0], true
	}
	header := source.getColumnName(populated[0])
	var options []QuestionOption
	for _, index := range populated {
		if normalizeHeader(source.getColumnName(index)) == normalizeHeader(header) {
			options = append(options, QuestionOption{
				Value: strconv.Itoa(index),
				Label: fmt.Sprintf("Column %s, which starts with %s", spreadsheet.FormatColumnLetter(index), listSamples(source, index)[0]),
			})
		}
	}
	if len(options) == 1 {
		return populated[0], true
	}
	answer := questions.askQuestion(string(field)+"_column", fmt.Sprintf("Several columns are named “%s”. Which one should be used?", header), options)
	columnIndex, err := strconv.Atoi(answer)
	return columnIndex, err == nil
}

// listSamples returns the column's first distinct values.
func listSamples(source table, columnIndex int) []string {
	samples := []string{}
	for _, row := range source.rows {
		text := truncateText(row.GetCell(columnIndex).Text)
		if text != "" && !slices.Contains(samples, text) {
			samples = append(samples, text)
		}
		if len(samples) == sampleCount {
			break
		}
	}
	return samples
}

// describeColumns lists every column that has a header or a value.
func describeColumns(source table, mapping columnMapping) []Column {
	fields := map[int]Field{}
	for field, columnIndex := range mapping {
		fields[columnIndex] = field
	}
	var columns []Column
	for index := range source.columnCount {
		column := Column{Index: index, Header: source.getColumnName(index), Field: FieldIgnored, Samples: listSamples(source, index)}
		if field, isMapped := fields[index]; isMapped {
			column.Field = field
		}
		if len(column.Samples) > 0 || source.header.GetCell(index).Text != "" {
			columns = append(columns, column)
		}
	}
	return columns
}
