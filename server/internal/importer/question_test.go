package importer

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/spreadsheet"
)

func TestAmbiguousNumberRaisesQuestionInsteadOfValue(t *testing.T) {
	file := parseCSV(t, "SKU;Qty\nA;1.234\n", Options{})

	require.Len(t, file.questions, 1)
	assert.Contains(t, file.questions[0].Message, "Row 2, Qty: “1.234”")
	assert.Empty(t, getQuantities(file))
}

func TestAnswerResolvesAmbiguousNumber(t *testing.T) {
	file := parseCSV(t, "SKU;Qty\nA;1.234\n", Options{Answers: map[string]string{decimalSeparatorQuestionKey: ","}})

	assert.Equal(t, map[string]int{"A": 1234}, getQuantities(file))
}

func TestUnknownAnswerLeavesQuestionOpen(t *testing.T) {
	file := parseCSV(t, "SKU;Qty\nA;1.234\n", Options{Answers: map[string]string{decimalSeparatorQuestionKey: "maybe"}})

	assert.Empty(t, file.questions[0].Answer)
}

func TestOtherNumbersResolveAmbiguousNumber(t *testing.T) {
	for _, row := range []string{"A;8,50 €;1.234", "A;$8.50;1,234"} {
		file := parseCSV(t, "SKU;Cost;Qty\n"+row, Options{})

		assert.Empty(t, file.questions, row)
		assert.Equal(t, map[string]int{"A": 1234}, getQuantities(file), row)
	}
}

func TestMixedSeparatorsRaiseQuestion(t *testing.T) {
	assert.Len(t, parseCSV(t, "SKU;Cost\nA;8,50\nB;8.50\nC;1.234\n", Options{}).questions, 1)
}

func TestWorkbookNumbersDoNotResolveAmbiguousText(t *testing.T) {
	sheet := readSheet(t, "Stock", "SKU;Cost\nA;8.5\nB;1.234\n")
	sheet.IsWorkbook = true

	assert.Len(t, parseFile([]spreadsheet.Sheet{sheet}, Options{}, nil).questions, 1)
}

func TestRepeatedHeaderNameRaisesQuestion(t *testing.T) {
	file := parseCSV(t, "SKU,Qty,Qty\nA,4,5\n", Options{Answers: map[string]string{"quantity_column": "2"}})

	assert.Len(t, file.questions, 1)
	assert.Equal(t, map[string]int{"A": 5}, getQuantities(file))
}

func TestOnlyItemSheetIsChosenWithoutQuestion(t *testing.T) {
	sheets := []spreadsheet.Sheet{readSheet(t, "Notes", "Count on Fridays"), readSheet(t, "Stock", "SKU,Qty\nA,4")}

	file := parseFile(sheets, Options{}, nil)

	assert.Empty(t, file.questions)
	assert.Equal(t, map[string]int{"A": 4}, getQuantities(file))
}

func TestSeveralItemSheetsRaiseQuestion(t *testing.T) {
	sheets := []spreadsheet.Sheet{readSheet(t, "May", "SKU,Qty\nA,4"), readSheet(t, "June", "SKU,Qty\nA,5")}

	file := parseFile(sheets, Options{Answers: map[string]string{sheetQuestionKey: "June"}}, nil)

	assert.Len(t, file.questions, 1)
	assert.Equal(t, map[string]int{"A": 5}, getQuantities(file))
}
