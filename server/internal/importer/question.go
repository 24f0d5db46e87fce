package importer

import (
	"fmt"
	"slices"

	"parwell.app/server/internal/spreadsheet"
)

const (
	sheetQuestionKey            = "sheet"
	decimalSeparatorQuestionKey = "decimal_separator"
)

// questionList collects the questions that a file raises, with the answers given so far.
type questionList struct {
	answers map[string]string
	items   []Question
}

// askQuestion records a question and returns its answer, or "" when no option has been chosen.
func (l *questionList) askQuestion(key, message string, options []QuestionOption) string {
	question := Question{Key: key, Message: message, Options: options}
	if slices.ContainsFunc(options, func(option QuestionOption) bool { return option.Value == l.answers[key] }) {
		question.Answer = l.answers[key]
	}
	l.items = append(l.items, question)
	return question.Answer
}

// chooseSheet returns the only sheet that looks like an item list, or asks. Until the question is
// answered, it returns the first candidate.
func chooseSheet(sheets []spreadsheet.Sheet, questions *questionList) spreadsheet.Sheet {
	candidates := slices.DeleteFunc(slices.Clone(sheets), func(sheet spreadsheet.Sheet) bool {
		header, _ := splitHeader(sheet.Rows)
		return len(listNamedFields(header)) < 2
	})
	if len(candidates) == 0 {
		candidates = sheets
	}
	if len(candidates) == 1 {
		return candidates[0]
	}
	options := make([]QuestionOption, len(candidates))
	for index, sheet := range candidates {
		options[index] = QuestionOption{Value: sheet.Name, Label: sheet.Name}
	}
	answer := questions.askQuestion(sheetQuestionKey, "This workbook has several sheets. Which one do you want to import?", options)
	return candidates[max(0, slices.IndexFunc(candidates, func(sheet spreadsheet.Sheet) bool { return sheet.Name == answer }))]
}

// chooseDecimalSeparator decides how a value such as 1.234 is read: as the file's other numbers
// show, or else as the user answers.
func chooseDecimalSeparator(source table, mapping columnMapping, questions *questionList) spreadsheet.DecimalSeparator {
	var example spreadsheet.Cell
	var exampleAddress string
	isUsed := map[spreadsheet.DecimalSeparator]bool{}
	for _, row := range source.rows {
		if isTotalsRow(row, mapping.getCell(row, FieldSKU).Text) {
			continue
		}
		for _, field := range []Field{FieldUnitCost, FieldQuantity, FieldReorderThreshold, FieldPackSize, FieldPackPrice, FieldUnitPrice} {
			cell := spreadsheet.TrimCurrency(mapping.getCell(row, field))
			isUsed[spreadsheet.DetectDecimalSeparator(cell.Text)] = true
			if exampleAddress == "" && spreadsheet.IsAmbiguousNumber(cell) {
				example, exampleAddress = cell, fmt.Sprintf("Row %d, %s", row.Number, source.getColumnName(mapping[field]))
			}
		}
	}
	usesPoint, usesComma := isUsed[spreadsheet.DecimalPoint], isUsed[spreadsheet.DecimalComma]
	switch {
	case exampleAddress == "":
		return spreadsheet.UnknownSeparator
	case usesComma && !usesPoint:
		return spreadsheet.DecimalComma
	// A workbook stores its numeric cells with a point in every region, so they prove nothing about its text.
	case usesPoint && !usesComma && !source.isWorkbook:
		return spreadsheet.DecimalPoint
	}
	message := fmt.Sprintf("%s: “%s” can be read in two ways. How does this file write numbers?", exampleAddress, example.Text)
	return spreadsheet.DecimalSeparator(questions.askQuestion(decimalSeparatorQuestionKey, message, []QuestionOption{
		newSeparatorOption(example, spreadsheet.DecimalPoint, "1,000.50"),
		newSeparatorOption(example, spreadsheet.DecimalComma, "1.000,50"),
	}))
}

func newSeparatorOption(example spreadsheet.Cell, separator spreadsheet.DecimalSeparator, style string) QuestionOption {
	// An ambiguous number is valid with either separator.
	value, _ := spreadsheet.ParseNumber(example, separator)
	reading := fmt.Sprintf("between %s and %s", value.Floor(), value.Ceil())
	if value.IsInteger() {
		reading = value.String()
	}
	return QuestionOption{Value: string(separator), Label: fmt.Sprintf("Like %s, so this is %s", style, reading)}
}
