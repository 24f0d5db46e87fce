package importer

import (
	"fmt"
	"slices"
	"strconv"

	"parwell.app/server/internal/spreadsheet"
)

const sampleCount = 3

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

// mapColumns applies the user's corrections, then proposes a column for each remaining field.
func mapColumns(source table, corrections []ColumnCorrection, questions *questionList) columnMapping {
	mapping := columnMapping{}
	isCorrected := map[int]bool{}
	for _, correction := range corrections {
		isCorrected[correction.Index] = true
		if correction.Field != FieldIgnored {
			mapping[correction.Field] = correction.Index
		}
	}
	for _, field := range mappableFields {
		if mapping.hasField(field) {
			continue
		}
		candidates := slices.DeleteFunc(findColumns(source, field), func(index int) bool { return isCorrected[index] })
		if columnIndex, isChosen := chooseColumn(source, field, candidates, questions); isChosen {
			mapping[field] = columnIndex
		}
	}
	return mapping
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
	populated := slices.DeleteFunc(slices.Clone(candidates), func(index int) bool { return len(listSamples(source, index)) == 0 })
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
