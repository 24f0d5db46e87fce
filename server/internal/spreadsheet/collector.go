package spreadsheet

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

const (
	// maxRowCount allows 100,000 data rows with titles, a header and totals around them.
	maxRowCount      = 100_100
	maxColumnCount   = 500
	maxCellCount     = 5_000_000
	maxUnpackedBytes = 100 << 20
)

var errTooMuchData = newReadError("This file holds too much data. Remove the columns you don't need, or split it into smaller files.")

// rowCollector normalizes rows and enforces the size limits while a file is being read.
type rowCollector struct {
	sheets    []Sheet
	rowCount  int
	cellCount int
	// textBytes bounds workbooks that repeat one long shared string in many cells.
	textBytes int
}

// newRow returns the normalized row, which has no cells when all values are blank.
func (c *rowCollector) newRow(rowNumber int, values []string) (Row, error) {
	for len(values) > 0 && strings.TrimSpace(values[len(values)-1]) == "" {
		values = values[:len(values)-1]
	}
	if len(values) == 0 {
		return Row{}, nil
	}
	if err := c.checkLimits(rowNumber, values); err != nil {
		return Row{}, err
	}
	cells := make([]Cell, len(values))
	for columnIndex, value := range values {
		// ContainsRune also matches invalid UTF-8 when it is given RuneError.
		if strings.ContainsRune(value, utf8.RuneError) {
			return Row{}, newCellError(rowNumber, columnIndex, `has a character that can't be read. Save the file as "CSV UTF-8" or .xlsx and try again.`)
		}
		cells[columnIndex].Text = normalizeText(value)
	}
	return Row{Number: rowNumber, Cells: cells}, nil
}

func (c *rowCollector) checkLimits(rowNumber int, values []string) error {
	c.rowCount++
	c.cellCount += len(values)
	for _, value := range values {
		c.textBytes += len(value)
	}
	switch {
	case c.rowCount > maxRowCount:
		return newReadError("This file has more than 100,000 rows. Split it into smaller files.")
	case len(values) > maxColumnCount:
		return newReadError("Row %d has more than %d columns. Remove the columns you don't need.", rowNumber, maxColumnCount)
	case c.cellCount > maxCellCount || c.textBytes > maxUnpackedBytes:
		return errTooMuchData
	}
	return nil
}

func (c *rowCollector) addSheet(sheet Sheet) {
	if len(sheet.Rows) > 0 {
		c.sheets = append(c.sheets, sheet)
	}
}

// normalizeText makes text that looks equal compare equal: it composes accents, drops zero-width
// spaces, and reduces each run of white space or control characters to one space.
func normalizeText(text string) string {
	text = strings.Map(func(character rune) rune {
		switch {
		case character == '\u200B' || character == '\uFEFF':
			return -1
		case unicode.IsControl(character):
			return ' '
		}
		return character
	}, text)
	return norm.NFC.String(strings.Join(strings.Fields(text), " "))
}
