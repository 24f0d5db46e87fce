// Package spreadsheet reads CSV and XLSX files into rows of text and parses the numbers in them.
package spreadsheet

import (
	"bytes"
	"fmt"

	"github.com/xuri/excelize/v2"
)

// MaxFileBytes is the size limit of a file as it is uploaded.
const MaxFileBytes = 20 << 20

// Sheet is a CSV file or one visible worksheet of a workbook.
type Sheet struct {
	Name       string
	IsWorkbook bool
	// Rows omits empty rows.
	Rows []Row
}

// Row is one row of a sheet.
type Row struct {
	// Number is the 1-based row number that a spreadsheet program shows.
	Number int
	// Cells omits trailing empty cells.
	Cells []Cell
	// FieldCount is the number of CSV fields, empty ones included. It is 0 in a workbook.
	FieldCount int
}

// Cell is a cell's value with normalized white space and Unicode composition.
type Cell struct {
	Text string
	// HasDecimalPoint marks a workbook's numeric cell, such as 1.234, that would be ambiguous as text.
	HasDecimalPoint bool
}

// GetCell returns the cell at columnIndex, or an empty cell beyond the row's end.
func (r Row) GetCell(columnIndex int) Cell {
	if columnIndex >= len(r.Cells) {
		return Cell{}
	}
	return r.Cells[columnIndex]
}

// ReadError reports a file that cannot be read. Message is written for the user.
type ReadError struct {
	Message string
}

func (e *ReadError) Error() string { return e.Message }

// ErrFileTooLarge reports a file above MaxFileBytes.
var ErrFileTooLarge = newReadError("This file is larger than %d MB. Split it into smaller files.", MaxFileBytes>>20)

var (
	zipSignature          = []byte("PK\x03\x04")
	compoundFileSignature = []byte("\xD0\xCF\x11\xE0")
)

// ReadSheets returns the file's non-empty sheets, at least one. Every error is a *ReadError.
func ReadSheets(content []byte) ([]Sheet, error) {
	var collector rowCollector
	var err error
	switch {
	case len(content) > MaxFileBytes:
		err = ErrFileTooLarge
	case bytes.HasPrefix(content, compoundFileSignature):
		err = newReadError("This workbook has a password or is in the old .xls format. Save it as .xlsx without a password.")
	case bytes.HasPrefix(content, zipSignature):
		err = readWorkbook(content, &collector)
	default:
		err = readCSV(content, &collector)
	}
	if err != nil {
		return nil, err
	}
	if len(collector.sheets) == 0 {
		return nil, newReadError("This file is empty.")
	}
	return collector.sheets, nil
}

// FormatColumnLetter returns the letter of a 0-based column index, such as "C" for 2.
func FormatColumnLetter(columnIndex int) string {
	// The conversion fails only beyond column 16,384, which maxColumnCount excludes.
	letter, _ := excelize.ColumnNumberToName(columnIndex + 1)
	return letter
}

func newReadError(format string, arguments ...any) *ReadError {
	return &ReadError{Message: fmt.Sprintf(format, arguments...)}
}

func newCellError(rowNumber, columnIndex int, problem string) *ReadError {
	return newReadError("Row %d, column %s %s", rowNumber, FormatColumnLetter(columnIndex), problem)
}
